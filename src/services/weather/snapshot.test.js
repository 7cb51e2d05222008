import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { constructedSnapshot } from '../../../e2e/support/forecasts.js';
import { airAt, conditionsAt, daysFrom, glanceAt, hoursFrom } from './snapshot.js';
import { DAY, daysBetween, formatClock, HOUR, localDate, weekday } from './time.js';

const at = Date.parse;
const clocks = (snapshot, now = snapshot.fetchedAt) =>
  hoursFrom(snapshot, now, 24).map((hour) => formatClock(hour.time, snapshot.zone, false));
const today = (options) => daysFrom(constructedSnapshot(options), at('2027-01-05T14:00Z'))[0];

test('at 15:00 in New York, the hours of Los Angeles start at 12:00', () => {
  assert.equal(
    clocks(constructedSnapshot({ now: '2027-01-05T15:00-05:00', timezone: 'America/Los_Angeles' }))[0],
    '12:00',
  );
});

test('when the clocks go back, each day comes once and 01:00 twice', () => {
  const snapshot = constructedSnapshot({ now: '2026-10-31T20:00-04:00', timezone: 'America/New_York' });
  const days = daysFrom(snapshot, snapshot.fetchedAt).map(({ date }) => `${weekday(date)} ${date}`);
  assert.deepEqual(days.slice(0, 4), [
    'Saturday 2026-10-31',
    'Sunday 2026-11-01',
    'Monday 2026-11-02',
    'Tuesday 2026-11-03',
  ]);
  assert.deepEqual(clocks(snapshot).slice(4, 8), ['00:00', '01:00', '01:00', '02:00']);
});

test('with a part-hour offset, the hours fall where the data lies', () => {
  const hourly = ({ hour }) => ({ temperature_2m: hour });
  for (const [timezone, first, label] of [
    ['Asia/Kolkata', '19:30', 19],
    ['Asia/Kathmandu', '19:45', 19],
    ['America/St_Johns', '10:30', 11],
  ]) {
    const snapshot = constructedSnapshot({ timezone, hourly });
    assert.equal(clocks(snapshot)[0], first);
    assert.equal(hoursFrom(snapshot, snapshot.fetchedAt)[0].temp, label);
  }
});

test('opened at 23:05, the 24 hours run into tomorrow', () => {
  const hours = clocks(constructedSnapshot({ now: '2027-01-05T23:05Z' }));
  assert.deepEqual([hours.length, hours[0], hours.at(-1)], [24, '23:00', '22:00']);
});

test("the next morning, the past is gone and this hour's forecast replaces the old current values", () => {
  const snapshot = constructedSnapshot({
    now: '2027-01-07T23:00Z',
    hourly: ({ hour }) => ({ temperature_2m: hour, weather_code: hour === 23 ? 3 : 0 }),
    air: { aqi: 40, source: 'global', agency: null },
  });
  const now = at('2027-01-08T07:00Z');
  assert.equal(weekday(daysFrom(snapshot, now)[0].date), 'Friday');
  assert.equal(clocks(snapshot, now)[0], '07:00');
  const { temp, condition, humidity, isDay } = conditionsAt(snapshot, now);
  assert.deepEqual(
    { temp, condition, humidity, isDay },
    { temp: 7, condition: 'clear', humidity: null, isDay: true },
  );
  assert.equal(airAt(snapshot, now), null);
});

test('a polar night or day has no sun times, and its sky follows isDay', () => {
  for (const [polar, isDay, sunsetDay] of [
    ['night', 0, 0],
    ['day', 1, 1],
  ]) {
    const midnight = (day) => `2027-01-${String(5 + day).padStart(2, '0')}T00:00`;
    const snapshot = constructedSnapshot({
      now: '2027-01-05T00:10Z',
      current: { is_day: isDay },
      daily: (day) => ({ sunrise: midnight(day), sunset: midnight(day + sunsetDay) }),
    });
    const [day] = daysFrom(snapshot, snapshot.fetchedAt);
    assert.deepEqual([day.sunrise, day.sunset, day.polar], [null, null, polar]);
    assert.equal(glanceAt(snapshot, snapshot.fetchedAt).band, polar);
    assert.ok(hoursFrom(snapshot, snapshot.fetchedAt, 24).every((hour) => hour.isDay === Boolean(isDay)));
  }
});

test("dawn and dusk follow the place's sun", () => {
  const snapshot = constructedSnapshot({
    now: '2027-01-05T00:00Z',
    daily: () => ({ sunrise: '2027-01-05T09:30', sunset: '2027-01-05T15:00' }),
  });
  const bands = ['07:00', '09:10', '12:00', '15:20', '18:00'].map(
    (time) => glanceAt(snapshot, at(`2027-01-05T${time}Z`)).band,
  );
  assert.deepEqual(bands, ['night', 'dawn', 'day', 'dusk', 'night']);
});

test('2 mm stamped 15:00 is shown in the 14:00 hour with its chance, gust and icon; the rest stays put', () => {
  const stamped = {
    precipitation: 2,
    precipitation_probability: 80,
    wind_gusts_10m: 60,
    weather_code: 63,
    cape: 900,
    lifted_index: -3,
    wind_speed_10m: 33,
  };
  const snapshot = constructedSnapshot({ hourly: ({ hour }) => (hour === 15 ? stamped : {}) });
  const values = hoursFrom(snapshot, snapshot.fetchedAt, 2).map((hour) => [
    hour.precip,
    hour.chance,
    hour.gust,
    hour.condition,
    hour.cape,
    hour.lifted,
    hour.wind,
  ]);
  assert.deepEqual(values, [
    [2, 80, 60, 'rain', 0, 5, 10],
    [0, 0, 20, 'clear', 900, -3, 33],
  ]);
});

test("a day's icon reflects its daylight hours, but never hides thunder or ice", () => {
  const withCodeAt5 = (weather_code, more) =>
    today({ hourly: ({ hour }) => (hour === 5 ? { weather_code, ...more } : {}) }).condition;
  assert.equal(withCodeAt5(45), 'clear');
  assert.equal(withCodeAt5(95), 'thunder');
  assert.equal(withCodeAt5(97), 'heavyThunder');
  assert.equal(withCodeAt5(56), 'freezingDrizzle');
  assert.equal(withCodeAt5(61, { temperature_2m: -2 }), 'coldRain');
  assert.equal(today({ hourly: ({ hour }) => (hour === 16 ? { weather_code: 63 } : {}) }).condition, 'rain');
});

test('a null or impossible value stays unknown', () => {
  const snapshot = constructedSnapshot({
    current: { uv_index: null, relative_humidity_2m: -999, cloud_cover: 0 },
    daily: () => ({ temperature_2m_max: null }),
  });
  const { uv, humidity, cloud } = conditionsAt(snapshot, snapshot.fetchedAt);
  assert.deepEqual(
    [uv, humidity, cloud, daysFrom(snapshot, snapshot.fetchedAt)[0].max],
    [null, null, 0, null],
  );
});

test('property: for a day after any fetch, there are 24 hours from now and days that follow on from today', () => {
  const zones = fc.constantFrom(
    'America/New_York',
    'Australia/Sydney',
    'Asia/Kolkata',
    'Europe/London',
    'Pacific/Chatham',
    'Pacific/Kiritimati',
  );
  fc.assert(
    fc.property(
      zones,
      fc.integer({ min: at('2027-01-01'), max: at('2028-01-01') }),
      fc.integer({ min: 0, max: DAY }),
      (timezone, fetchedAt, age) => {
        const snapshot = constructedSnapshot({ timezone, now: fetchedAt });
        const now = fetchedAt + age;
        const hours = hoursFrom(snapshot, now, 24);
        assert.equal(hours.length, 24);
        assert.ok(hours[0].time <= now && now < hours[0].time + HOUR);
        daysFrom(snapshot, now).forEach((day, index) =>
          assert.equal(daysBetween(localDate(now, snapshot.zone), day.date), index),
        );
      },
    ),
    { seed: 31, numRuns: 150 },
  );
});
