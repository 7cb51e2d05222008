import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constructedSnapshot, snapshotOf } from '../../../../e2e/support/forecasts.js';
import { NOON, PREFERENCES } from '../../../../e2e/support/insights.js';
import { needsRecordings, recording } from '../../../../e2e/support/programs.js';
import { dayClock } from './parts.js';
import { presentInsight } from './present.js';

const now = Date.parse(NOON);

function words(kind, options, preferences) {
  const snapshot = constructedSnapshot({ now, ...options });
  return presentInsight({ kind, snapshot, now, preferences: { ...PREFERENCES, ...preferences }, reply: null })
    .text;
}

const atFour = (values) => ({ hourly: ({ hour, day }) => (!day && hour === 16 ? values : {}) });
const always = (values) => ({ hourly: () => values });

test('a score from wind alone says windy, thunderstorms unlikely', () => {
  const shear = atFour({ cape: 0, lifted_index: 8, wind_speed_10m: 20, wind_speed_80m: 60 });
  assert.match(words('storm', shear), /^It will be windy.*thunderstorms are unlikely/);
});

test('a high score without rain says that storms could form, not that they will', () => {
  const text = words('storm', atFour({ cape: 2500, lifted_index: -4 }));
  assert.match(text, /^Storms could form around 16:00.*No rain is forecast/);
  assert.doesNotMatch(text, /will/);
});

test('forecast thunder leads, whatever the score', () => {
  assert.match(
    words('storm', atFour({ weather_code: 95 })),
    /^Thunderstorms are forecast from about 15:00.*risk is low/,
  );
  assert.match(
    words('storm', always({ weather_code: 96, cape: null, lifted_index: null })),
    /^Thunderstorms.*hail possible/,
  );
});

test('missing storm data is not called low, and partial data is hedged', () => {
  assert.match(words('storm', always({ cape: null, lifted_index: null })), /lacks the data/);
  assert.match(words('storm', always({ lifted_index: null })), /^The available data/);
  assert.match(words('storm', {}), /^Thunderstorms are unlikely/);
});

test('a gust of 95 km/h is 59 mph or 26 m/s in prose', () => {
  for (const kind of ['briefing', 'storm']) {
    assert.match(words(kind, atFour({ wind_gusts_10m: 95 }), { windUnit: 'mph' }), / 59 mph/);
    assert.match(words(kind, atFour({ wind_gusts_10m: 95 }), { windUnit: 'ms' }), / 26 m\/s/);
  }
});

test('drizzle below 0 °C is never plain drizzle', () => {
  assert.match(
    words('briefing', always({ weather_code: 51, precipitation: 0.2, temperature_2m: -3 })),
    /may freeze/,
  );
});

test('unknown rain and wind are not called dry or calm', () => {
  const blank = always({ precipitation: null, wind_speed_10m: null, wind_gusts_10m: null });
  const text = words('briefing', { ...blank, slots: () => null });
  assert.match(text, /15°/);
  assert.doesNotMatch(text, /dry|calm|good day/);
});

test('the recorded forecasts get whole sentences', needsRecordings, () => {
  for (const name of [
    'sydney-16-days-clock-change',
    'new-york-freezing-drizzle',
    'enschede-null-lifted-index',
  ]) {
    const reply = JSON.parse(recording(`forecast/${name}.json`));
    const time = Date.parse(`${reply.current.time}Z`) - reply.utc_offset_seconds * 1000;
    const card = { snapshot: snapshotOf(reply, time), now: time, preferences: PREFERENCES, reply: null };
    const { text } = presentInsight({ kind: 'briefing', ...card });
    if (process.env.SHOW) console.log(text);
    assert.match(text, /^[A-Z][^{}—]*\d[^{}—]*\.$/);
  }
});

test('midnight follows the clock change, also where the change skips it', () => {
  const zone = (change, before, after) => ({
    name: '',
    offsets: [
      [0, before],
      [Date.parse(change), after],
    ],
  });
  const newYork = zone('2026-11-01T06:00Z', -240, -300);
  assert.equal(dayClock(Date.parse('2026-11-01T05:00Z'), newYork)(24), Date.parse('2026-11-02T05:00Z'));
  const santiago = zone('2026-09-06T04:00Z', -240, -180);
  assert.equal(dayClock(Date.parse('2026-09-05T20:00Z'), santiago)(24), Date.parse('2026-09-06T04:00Z'));
});

test('rain that comes before a later hazard is not left out', () => {
  const amounts = { 14: 1, 23: 12 };
  const hourly = ({ hour, day }) =>
    !day &&
    amounts[hour] && { precipitation: amounts[hour], precipitation_probability: 90, weather_code: 63 };
  assert.match(
    words('briefing', { hourly, slots: (minutes) => (minutes === 90 ? 1 : 0) }),
    /^Expect heavy rain tonight.*first rain arrives about 13:1\d/,
  );
});
