import assert from 'node:assert/strict';
import { test } from 'node:test';
import SunCalc from 'suncalc';
import {
  airHoursOf,
  constructedOutlook,
  during,
  layers,
  temperatures,
  wet,
} from '../../../e2e/support/forecasts.js';
import { METRIC } from '../../../e2e/support/home.js';
import { describeShape, measuresIn } from './measures.js';
import { moonAt } from './moon.js';
import { hoursOf } from './outlook/hours.js';
import { pressureNow } from './pressure.js';
import { readerOf } from './reader.js';
import { DAY, HOUR } from './time.js';

function shapeOf(id, options, preferences) {
  const outlook = constructedOutlook({ now: '2027-01-05T08:00Z', ...options });
  return describeShape(
    id,
    hoursOf(outlook, 24),
    readerOf({ outlook, preferences: { ...METRIC, ...preferences } }),
  );
}

test('each chart has one sentence on its shape', () => {
  const hourly = layers(
    temperatures({ 8: 6, 15: 12, 30: 2, 32: 4 }),
    during(17, 18, wet(2)),
    ({ hour, day }) => ({
      wind_speed_10m: 35 - Math.abs(12 - hour) - day,
      wind_gusts_10m: 55,
      wind_direction_10m: day === 0 && hour < 14 ? 180 : 270,
      pressure_msl: 1020 - (24 * day + hour) / 2,
      uv_index: hour === 13 ? 6.2 : 0,
      relative_humidity_2m: 55,
      visibility: day === 1 && hour === 5 ? 400 : 20_000,
    }),
  );
  const airHours = airHoursOf({
    aqi: (hour) => (hour === 18 ? 70 : 30),
    birch: (hour) => (hour === 14 ? 80 : 0),
  });
  const ids = ['temp', 'wind', 'pressure', 'uv', 'air', 'pollen', 'humidity', 'visibility'];
  assert.deepEqual(
    ids.map((id) =>
      shapeOf(id, { hourly, airHours, current: { wind_direction_10m: 180 } }, { windUnit: 'kn' }),
    ),
    [
      'Falls from 12° at 15:00 to 2° at 06:00 tomorrow, and is wettest at 17:00.',
      'Up to 19 kn at 12:00, with gusts to 30 kn; it goes round from S to W.',
      'Falls from 1016 hPa now to 1005 hPa at 07:00 tomorrow.',
      'Peaks at 6 at 13:00, which is high.',
      'Moderate at its worst, US AQI 70 at 18:00.',
      'Birch is the worst, and high at 14:00.',
      'Stays at 55%.',
      'Falls from 20 km now to 0.4 km at 05:00 tomorrow.',
    ],
  );
});

test('what the provider lacks has no chart, and a part that it lacks is not spoken for', () => {
  assert.deepEqual(measuresIn(hoursOf(constructedOutlook(), 24).slice(1)), ['temp', 'wind', 'uv']);
  assert.equal(shapeOf('pressure'), 'There is no forecast of this for these hours.');
  const hourly = ({ day }) => ({ pressure_msl: day ? null : 1013 });
  assert.equal(shapeOf('pressure', { hourly }), 'Steady, near 1013 hPa, in the hours that are known.');
});

test('fog is never shown with a clear view', () => {
  const outlook = constructedOutlook({ hourly: () => ({ weather_code: 45, visibility: 9000 }) });
  assert.deepEqual(
    hoursOf(outlook, 2).map(({ visibility }) => visibility),
    [1000, 1000],
  );
});

test('the trend of pressure is that of the last three hours', () => {
  const trendAt = (perHour) =>
    pressureNow(constructedOutlook({ hourly: ({ hour }) => ({ pressure_msl: 1000 + perHour * hour }) }))
      .trend;
  assert.deepEqual([0.3, 0.5, -0.5, -1.5].map(trendAt), ['Steady', 'Rising', 'Falling', 'Falling fast']);
  assert.equal(pressureNow(constructedOutlook()).trend, null);
});

test('the moon agrees with two eclipses, and all year with a library', () => {
  const [solar, lunar] = ['2027-08-02T10:05Z', '2028-12-31T16:48Z'].map(Date.parse);
  for (const [time, name] of [
    [solar, 'New moon'],
    [lunar, 'Full moon'],
  ]) {
    assert.equal(moonAt(time).name, name);
    assert.notEqual(moonAt(time - HOUR).next.name, name);
    assert.equal(moonAt(time - 9 * DAY).next.name, name);
    assert.ok(Math.abs(moonAt(time - 9 * DAY).next.time - time) < 2 * HOUR);
  }
  assert.deepEqual(
    [3, 11, 18, 26].map((days) => moonAt(solar + days * DAY).name),
    ['Waxing crescent', 'Waxing gibbous', 'Waning gibbous', 'Waning crescent'],
  );
  for (let time = solar; time < solar + 365 * DAY; time += 17 * HOUR) {
    const { lit, next } = moonAt(time);
    assert.ok(Math.abs(lit - 100 * SunCalc.getMoonIllumination(new Date(time)).fraction) < 3);
    assert.ok(next.time > time && next.time < time + 17 * DAY);
  }
});
