import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { zoneAround } from '../../../server/zones.js';
import {
  addDays,
  DAY,
  daysBetween,
  formatClock,
  formatHour,
  formatMoment,
  formatPlaceClock,
  localDate,
  weekday,
} from './time.js';

const at = Date.parse;

test('a date has its own weekday, wherever the phone is', () => {
  process.env.TZ = 'America/Denver';
  assert.equal(weekday('2027-01-09'), 'Saturday');
});

test('times follow the clock style', () => {
  const zone = zoneAround('America/Los_Angeles', at('2027-01-05T20:00Z'));
  const show = (format, time, hour12) => format(at(time), zone, hour12);
  assert.equal(show(formatClock, '2027-01-05T20:00Z', false), '12:00');
  assert.equal(show(formatClock, '2027-01-05T20:05Z', true), '12:05 PM');
  assert.equal(show(formatClock, '2027-01-06T08:05Z', true), '12:05 AM');
  assert.equal(show(formatHour, '2027-01-05T23:00Z', true), '3 PM');
  assert.equal(show(formatHour, '2027-01-05T23:00Z', false), '15:00');
});

test('a time on another day says which', () => {
  const now = at('2027-01-08T07:00Z');
  const show = (time) => formatMoment(at(time), now, zoneAround('UTC', now), false);
  assert.equal(show('2027-01-07T23:00Z'), '23:00 yesterday');
  assert.equal(show('2027-01-08T06:00Z'), '06:00');
  assert.equal(show('2027-01-09T01:00Z'), '01:00 tomorrow');
  assert.equal(show('2027-01-03T01:00Z'), '01:00 on 3 Jan');
});

test("a place's clock names its weekday when the phone is on another date", () => {
  const now = at('2027-01-06T21:12Z');
  assert.equal(formatPlaceClock(now, zoneAround('Asia/Tokyo', now), -420, false), '06:12 Thu');
  assert.equal(formatPlaceClock(now, zoneAround('America/Chicago', now), -420, false), '15:12');
});

test('property: the offsets that are sent agree with the full zone database', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const instants = fc.integer({ min: at('2026-01-01'), max: at('2029-01-01') });
  fc.assert(
    fc.property(zones, instants, fc.integer({ min: -DAY, max: 17 * DAY }), (timeZone, now, ahead) => {
      const zone = zoneAround(timeZone, now);
      const expected = moment.tz(now + ahead, timeZone).format('YYYY-MM-DD HH:mm');
      assert.equal(`${localDate(now + ahead, zone)} ${formatClock(now + ahead, zone, false)}`, expected);
    }),
    { seed: 11, numRuns: 600 },
  );
});

test('property: adding days and counting them are inverses', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -800, max: 800 }),
      (days) => daysBetween('2027-01-05', addDays('2027-01-05', days)) === days,
    ),
    { seed: 12 },
  );
});

test('a zone that a phone names by an alias keeps its offset', () => {
  assert.deepEqual(zoneAround('IST', Date.parse('2027-01-05')).offsets, [[0, 330]]);
});
