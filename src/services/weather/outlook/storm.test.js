import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { constructedOutlook, during, layers, stamps, wet } from '../../../../e2e/support/forecasts.js';
import { homeOf } from '../../../../e2e/support/home.js';
import { stormLevel, stormScore } from './stormScore.js';

/** The forecast is read at 14:00. */
const home = (...hourly) => homeOf(constructedOutlook({ slotCount: 9, hourly: layers(...hourly) }));
const air = (cape, lifted, wind, wind80) => ({
  cape,
  lifted_index: lifted,
  wind_speed_10m: wind,
  wind_speed_80m: wind80,
});
const SEVERE = air(2500, -6, 10, 50);

test('full CAPE, lift and shear at 16:00 are severe, and the earliest peak wins', () => {
  const { peak } = home(stamps(16, 18, SEVERE)).risk;
  assert.deepEqual(peak, { score: 100, level: 'severe', time: Date.parse('2027-01-05T16:00Z') });
});

test("the window is this hour and the next 11, and the gust is the window's highest", () => {
  assert.deepEqual(
    [25, 26].map((hour) => home(stamps(hour, hour, SEVERE)).risk.peak.level),
    ['severe', 'low'],
  );
  assert.match(home(stamps(16, 16, SEVERE), during(22, 23, { wind_gusts_10m: 95 })).storm, /95 km\/h/);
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

test('shear alone is elevated, and the words say windy with thunderstorms unlikely', () => {
  const { risk, storm } = home(() => air(0, 8, 20, 60));
  assert.equal(risk.peak.level, 'elevated');
  assert.match(storm, /windy/);
  assert.match(storm, /thunderstorms are unlikely/i);
});

test('a high score with no rain says that storms could form', () => {
  assert.match(home(stamps(16, 16, SEVERE)).storm, /No storm is forecast yet, but strong ones could form/);
});

test('thunder leaves the level alone, and leads the words', () => {
  const { risk, storm } = home(during(18, 19, { ...wet(3, 95), wind_gusts_10m: 70 }));
  assert.deepEqual([risk.peak.level, risk.thunder.start], ['low', Date.parse('2027-01-05T18:00Z')]);
  assert.match(storm, /^[^.]*thunder[^.]* from 18:00 to 19:00/i);
});

test('thunder in the current code counts, though no hour has it', () => {
  const { risk } = homeOf(constructedOutlook({ slots: () => 1, current: { weather_code: 95 } }));
  assert.deepEqual([risk.thunder.start, risk.thunder.isPossible], [Date.parse('2027-01-05T14:00Z'), false]);
});

test('a thunder code with no rain and a low chance could form, with little rain', () => {
  const { storm, briefing } = home(during(18, 20, { weather_code: 95, precipitation_probability: 19 }));
  for (const text of [storm, briefing])
    assert.match(text, /could form from 18:00 to 20:00, with little rain/);
});

test('a missing term adds 0 and makes the data partial', () => {
  for (const missing of ['lifted_index', 'wind_speed_10m', 'wind_speed_80m']) {
    const { peak, partial } = home(() => ({ ...SEVERE, [missing]: null })).risk;
    assert.deepEqual([peak.score, partial], [70, true]);
  }
});

test('without CAPE and lifted index there is no level', () => {
  assert.equal(home(() => air(null, null, 10, 60)).risk.peak, null);
});

test('property: the score lies from 0 to 100, and more energy never lowers it', () => {
  const value = (min, max) => fc.option(fc.double({ min, max, noNaN: true }));
  const hours = fc.record({
    cape: value(0, 9000),
    lifted: value(-20, 30),
    wind: value(0, 200),
    wind80: value(0, 200),
  });
  fc.assert(
    fc.property(hours, (hour) => {
      const score = stormScore(hour);
      return score >= 0 && score <= 100 && stormScore({ ...hour, cape: (hour.cape ?? 0) + 100 }) >= score;
    }),
  );
});
