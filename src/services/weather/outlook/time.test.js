import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  constructedOutlook,
  constructedReply,
  constructedSnapshot,
  snapshotOf,
} from '../../../../e2e/support/forecasts.js';
import { homeOf } from '../../../../e2e/support/home.js';
import { addDays, DAY, formatClock, HOUR, localDate, weekday } from '../time.js';
import { daysOf } from './days.js';
import { hoursOf } from './hours.js';
import { outlookOf } from './outlook.js';
import { stormRisk } from './storm.js';

const clocks = (outlook, count) =>
  hoursOf(outlook, count).map(({ start }) => formatClock(start, outlook.zone, false));

test('at 15:00 in New York, the hours of Los Angeles start at 12:00', () => {
  const outlook = constructedOutlook({ now: '2027-01-05T15:00-05:00', timezone: 'America/Los_Angeles' });
  assert.deepEqual(clocks(outlook, 2), ['12:00', '13:00']);
});

test('when the clocks go back, each day comes once and 01:00 twice', () => {
  const outlook = constructedOutlook({ now: '2026-10-31T23:00-04:00', timezone: 'America/New_York' });
  assert.deepEqual(clocks(outlook, 5), ['23:00', '00:00', '01:00', '01:00', '02:00']);
  assert.deepEqual(
    daysOf(outlook, 3).map(({ date }) => `${weekday(date)} ${date}`),
    ['Saturday 2026-10-31', 'Sunday 2026-11-01', 'Monday 2026-11-02'],
  );
});

test('in India the hours fall on :30, and a complete reply is not partial at 00:10', () => {
  const outlook = constructedOutlook({ now: '2027-01-05T00:10+05:30', timezone: 'Asia/Kolkata' });
  assert.deepEqual(clocks(outlook, 3), ['00:10', '00:30', '01:30']);
  assert.equal(stormRisk(outlook).partial, false);
});

test("Vancouver stays at UTC−7 in January 2027, and where the rules differ the reply's offset wins", () => {
  const now = '2027-01-05T19:00Z';
  assert.deepEqual(clocks(constructedOutlook({ now, timezone: 'America/Vancouver' }), 1), ['12:00']);
  const changedByDecree = {
    ...constructedReply({ now, timezone: 'Europe/Athens' }),
    timezone: 'Europe/Berlin',
  };
  assert.deepEqual(clocks(outlookOf(snapshotOf(changedByDecree, now), Date.parse(now)), 1), ['21:00']);
});

test('opened at 23:05, the 24 hours run into tomorrow', () => {
  const shown = clocks(constructedOutlook({ now: '2027-01-05T23:05Z' }), 24);
  assert.deepEqual([shown.length, shown[1], shown[23]], [24, '00:00', '22:00']);
});

test("the next morning, the past is gone and this hour's forecast replaces the old current values", () => {
  const options = {
    now: '2027-01-07T23:00Z',
    hourly: ({ hour }) => ({ temperature_2m: hour }),
    air: { aqi: 40 },
  };
  const outlook = constructedOutlook(options, '2027-01-08T07:00Z');
  assert.deepEqual([outlook.present.temp, outlook.present.humidity, outlook.air], [7, null, null]);
  assert.deepEqual([daysOf(outlook)[0].date, clocks(outlook, 1)], ['2027-01-08', ['07:00']]);
});

test('the snapshot holds the past 24 hours and every hour of the 16 days, with snowfall and wind direction', () => {
  const hourly = () => ({ snowfall: 0.1, wind_direction_10m: 90 });
  const { hours, fetchedAt } = constructedSnapshot({ hasYesterday: true, days: 17, hourly });
  assert.equal(hours.start, fetchedAt - DAY);
  assert.equal(hours.start + hours.temp.length * HOUR, Date.parse('2027-01-21T00:00Z'));
  assert.deepEqual([hours.snow.length, hours.windDir.length], [hours.temp.length, hours.temp.length]);
});

test('a polar night or day has no sun times, and its sky follows isDay', () => {
  for (const [length, isDay] of [
    [0, 0],
    [1, 1],
  ]) {
    const daily = (day) => ({
      sunrise: `${addDays('2027-01-05', day)}T00:00`,
      sunset: `${addDays('2027-01-05', day + length)}T00:00`,
    });
    const outlook = constructedOutlook({ daily, current: { is_day: isDay } });
    const [today] = daysOf(outlook);
    assert.deepEqual([today.sunrise, today.sunset, today.isDay], [null, null, isDay === 1]);
    assert.equal(outlook.present.band, isDay ? 'day' : 'night');
  }
});

test("dawn and dusk follow the place's sun", () => {
  const bandAt = (clock) => constructedOutlook({ now: `2027-01-05T${clock}Z` }).present.band;
  assert.deepEqual(['05:00', '06:00', '12:00', '19:45', '21:00'].map(bandAt), [
    'night',
    'dawn',
    'day',
    'dusk',
    'night',
  ]);
});

test('2 mm stamped 15:00 is shown in the 14:00 hour with its chance, gust and icon; the rest stays put', () => {
  const stamped = { precipitation: 2, precipitation_probability: 80, wind_gusts_10m: 50, weather_code: 61 };
  const hourly = ({ hour }) => (hour === 15 ? { ...stamped, cape: 900, wind_speed_10m: 30 } : {});
  const outlook = constructedOutlook({ now: '2027-01-05T10:00Z', hourly });
  const [two, three] = hoursOf(outlook, 6).slice(4);
  assert.deepEqual([two.rain, two.chance, two.gust, two.condition, two.wind], [2, 80, 50, 'rain', 10]);
  assert.deepEqual([three.rain, three.gust, three.condition, three.wind], [0, 20, 'clear', 30]);
  assert.equal(outlook.hours.find(({ cape }) => cape).time, three.start);
});

test('a null or impossible value stays unknown', () => {
  const { present, hours, days } = homeOf(
    constructedOutlook({
      current: { uv_index: null, relative_humidity_2m: 140 },
      hourly: ({ hour, day }) =>
        hour === 15 || day === 15 ? { temperature_2m: hour === 15 ? 999 : null } : {},
      daily: (day) => (day === 15 ? { temperature_2m_max: null, temperature_2m_min: null } : {}),
    }),
  );
  assert.deepEqual([present.uv, present.humidity, hours[1].temp, days[15].high], [null, null, null, null]);
});

test('property: for a day after any fetch, there are 24 hours from now and days that follow on from today', () => {
  const zones = [
    'UTC',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'America/St_Johns',
    'Pacific/Kiritimati',
    'America/Santiago',
  ];
  const times = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2028-01-01') });
  fc.assert(
    fc.property(fc.constantFrom(...zones), times, fc.nat(DAY), (timezone, fetched, later) => {
      const outlook = constructedOutlook({ now: fetched, timezone }, fetched + later);
      const hours = hoursOf(outlook, 24);
      assert.deepEqual([hours.length, hours[0].start], [24, fetched + later]);
      assert.ok(
        outlook.steps.every((step, index) => index === 0 || step.start === outlook.steps[index - 1].end),
      );
      const today = localDate(fetched + later, outlook.zone);
      daysOf(outlook).forEach(({ date }, index) => assert.equal(date, addDays(today, index)));
    }),
  );
});
