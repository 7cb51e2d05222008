import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { constructedSnapshot } from '../../../e2e/support/forecasts.js';
import { presentInsight } from './insights/present.js';
import { stormLevel, stormRisk, stormScore } from './storm.js';

const SEVERE = { cape: 2500, lifted_index: -6, wind_speed_10m: 10, wind_speed_80m: 50 };

/** The risk at 10:20. */
function riskOf(hourly) {
  const snapshot = constructedSnapshot({ now: '2027-01-05T10:20Z', hourly });
  return stormRisk(snapshot, snapshot.fetchedAt);
}
const during =
  (hours, values) =>
  ({ hour }) =>
    hours.includes(hour) ? values : {};

test('full CAPE, lift and shear at 16:00 are severe, with the peak then', () => {
  assert.deepEqual(riskOf(during([16], SEVERE)).peak, {
    score: 100,
    level: 'severe',
    time: Date.parse('2027-01-05T16:00Z'),
  });
});

test('the window is this hour and the next 11, and the earliest peak wins', () => {
  assert.deepEqual(
    [9, 10, 21, 22].map((hour) => riskOf(during([hour], SEVERE)).peak.level),
    ['low', 'severe', 'severe', 'low'],
  );
  assert.equal(riskOf(during([13, 18], SEVERE)).peak.time, Date.parse('2027-01-05T13:00Z'));
});

test("the card's gust is the window's highest, not the peak's", () => {
  const snapshot = constructedSnapshot({
    now: '2027-01-05T10:20Z',
    hourly: ({ hour }) => ({ 12: SEVERE, 20: { wind_gusts_10m: 95 }, 23: { wind_gusts_10m: 120 } })[hour],
  });
  const preferences = { units: 'metric', windUnit: 'kmh', hour12: false };
  assert.match(
    presentInsight({ kind: 'storm', snapshot, now: snapshot.fetchedAt, preferences, reply: null }).text,
    / 95 km\/h/,
  );
});

test('the bands are under 25, under 50 and under 75', () => {
  assert.deepEqual([24.9, 25, 49.6, 50, 74.5, 75].map(stormLevel), [
    'low',
    'elevated',
    'elevated',
    'high',
    'high',
    'severe',
  ]);
});

test('an exact 50 is high, although floating point falls short of it', () => {
  assert.equal(stormScore({ cape: 2350, lifted: -1.7, wind: 10, wind80: 15.2 }), 50);
});

test('shear alone is elevated, in stable air', () => {
  const risk = riskOf(() => ({ cape: 0, lifted_index: 8, wind_speed_10m: 20, wind_speed_80m: 60 }));
  assert.deepEqual([risk.peak.level, risk.unstable], ['elevated', false]);
});

test('a thunder code leaves a low level low, and is reported', () => {
  const risk = riskOf(during([15], { weather_code: 95 }));
  assert.deepEqual([risk.peak.level, risk.thunderTime], ['low', Date.parse('2027-01-05T14:00Z')]);
});

test('a missing term adds 0 and makes the data partial', () => {
  assert.equal(riskOf(() => SEVERE).partial, false);
  for (const missing of ['lifted_index', 'wind_speed_10m', 'wind_speed_80m']) {
    const risk = riskOf(() => ({ ...SEVERE, [missing]: null }));
    assert.deepEqual([risk.peak.score, risk.partial], [70, true]);
  }
});

test('without CAPE and lifted index there is no level', () => {
  assert.equal(riskOf(() => ({ ...SEVERE, cape: null, lifted_index: null })).peak, null);
});

test('property: the score lies from 0 to 100, and more energy never lowers it', () => {
  const reading = (min, max) => fc.option(fc.double({ min, max, noNaN: true }));
  const hours = fc.record({
    cape: reading(0, 8000),
    lifted: reading(-15, 30),
    wind: reading(0, 200),
    wind80: reading(0, 200),
  });
  fc.assert(
    fc.property(hours, fc.nat(3000), (hour, more) => {
      const score = stormScore(hour);
      assert.ok(score >= 0 && score <= 100);
      assert.ok(
        stormScore({ ...hour, cape: (hour.cape ?? 0) + more, lifted: (hour.lifted ?? 0) - more / 500 }) >=
          score,
      );
    }),
    { seed: 51, numRuns: 1000 },
  );
});
