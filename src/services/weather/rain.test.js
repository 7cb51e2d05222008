import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { constructedSnapshot } from '../../../e2e/support/forecasts.js';
import { rainOutlook } from './rain.js';
import { barHeight, intensityOf, rainLine } from './rainLine.js';
import { MINUTE } from './time.js';

/** The line for a forecast fetched at 14:00, read some minutes later. */
function lineOf(options, minutesLater = 0) {
  const snapshot = constructedSnapshot(options);
  const now = snapshot.fetchedAt + minutesLater * MINUTE;
  const { headline, detail } = rainLine(rainOutlook(snapshot, now), now, snapshot.zone, false);
  return detail ? [headline, detail] : [headline];
}

const wet =
  (from, to, mm = 1) =>
  (minutes) =>
    minutes >= from && minutes <= to ? mm : 0;
const stamped =
  (hours, values) =>
  ({ hour, day }) =>
    day === 0 && hours.includes(hour) ? values : {};

test('the onset is interpolated between the stamps', () => {
  const headlines = [0.1, 0.4, 2].map((mm) => lineOf({ slots: wet(45, 45, mm) })[0]);
  assert.deepEqual(headlines, ['Rain starts in 45 min', 'Rain starts in 34 min', 'Rain starts in 31 min']);
});

test('the line counts down as the clock moves', () => {
  const options = { slots: wet(45, 90, 0.4) };
  assert.deepEqual(lineOf(options, 10), ['Rain starts in 24 min', 'Ends about 15:30']);
  assert.deepEqual(lineOf(options, 40), ['Rain for the next 50 min', 'Ends about 15:30']);
  assert.deepEqual(lineOf(options, 90), ['No rain in the next 2 hours']);
});

test('a slot stamped now or earlier is over', () => {
  assert.deepEqual(lineOf({ slots: wet(-30, 0) }), ['No rain in the next 2 hours']);
  const overThisHour = { slots: wet(15, 15), hourly: stamped([15], { precipitation: 1 }) };
  assert.deepEqual(lineOf(overThisHour, 20), ['No rain in the next 2 hours']);
});

test('inside a wet slot, rain lasts to the last wet stamp in a row, and never 0 minutes', () => {
  const slots = (minutes) => ([15, 30, 60].includes(minutes) ? 0.5 : 0);
  assert.deepEqual(lineOf({ slots }, 5), ['Rain for the next 25 min', 'Ends about 14:30']);
  assert.equal(lineOf({ slots }, 29.9)[0], 'Rain for the next 1 min');
});

test('rain that outlasts the window', () => {
  assert.deepEqual(lineOf({ slots: wet(0, 180) }), [
    'Rain for at least the next 2 hours',
    'Ends about 17:00',
  ]);
});

test('past the slots the hours give the end, and where they cannot, no end is named', () => {
  const options = { slots: wet(0, 999), slotCount: 9 };
  assert.deepEqual(lineOf({ ...options, hourly: stamped([15, 16, 17, 18, 19], { precipitation: 2 }) }), [
    'Rain for at least the next 2 hours',
    'Ends about 19:00',
  ]);
  const noHours = { ...options, hourly: () => ({ precipitation: null }) };
  assert.deepEqual(lineOf(noHours), ['Rain for at least the next 2 hours']);
  assert.deepEqual(lineOf(noHours, 60), ['Rain for at least the next 60 min']);
});

test('snow and freezing codes are named', () => {
  const headline = (weather_code) =>
    lineOf({ slots: wet(45, 60, 0.4), hourly: stamped([15], { weather_code }) })[0];
  assert.equal(headline(73), 'Snow starts in 34 min');
  assert.equal(headline(66), 'Freezing rain starts in 34 min');
  assert.equal(headline(56), 'Freezing rain starts in 34 min');
  assert.equal(
    lineOf({ slots: wet(60, 60, 0.1), hourly: stamped([15], { weather_code: 71 }) })[0],
    'Snow starts in 60 min',
  );
});

test('rain that turns to ice says so', () => {
  const hourly = ({ hour }) => ({ weather_code: hour === 15 ? 61 : hour === 16 ? 67 : 3 });
  assert.deepEqual(lineOf({ slots: wet(45, 120, 0.4), hourly }), [
    'Rain starts in 34 min',
    'Turns to freezing rain about 15:00 · Ends about 16:00',
  ]);
});

test('below 0 °C nothing is called plain rain', () => {
  const cold = (weather_code) => ({
    slots: wet(45, 60, 0.4),
    hourly: () => ({ temperature_2m: -3, weather_code }),
  });
  assert.equal(lineOf(cold(61))[0], 'Possibly freezing rain starts in 34 min');
  assert.equal(lineOf(cold(51))[0], 'Possibly freezing rain starts in 34 min');
  assert.equal(lineOf(cold(3))[0], 'Snow or freezing rain starts in 34 min');
});

test('dry slots in an hour that holds 0.1 mm mean that drizzle is possible', () => {
  assert.equal(lineOf({ hourly: stamped([16], { precipitation: 0.1 }) })[0], 'Drizzle possible');
  assert.equal(
    lineOf({ hourly: stamped([16], { precipitation: 0.1, weather_code: 51, temperature_2m: -4 }) })[0],
    'Freezing drizzle possible',
  );
});

test('null or short slots are never read as dry', () => {
  assert.deepEqual(lineOf({ slots: () => null }), ['Rain timing unavailable']);
  assert.deepEqual(lineOf({ slotCount: 8 }), ['Rain timing unavailable']);
  assert.deepEqual(lineOf({ slotCount: 9 }), ['No rain in the next 2 hours']);
  assert.deepEqual(lineOf({ slots: (minutes) => (minutes === 30 ? null : minutes === 90 ? 1 : 0) }), [
    'Rain timing unavailable',
    'Next rain about 15:15',
  ]);
  assert.equal(lineOf({ slotCount: 4, slots: wet(45, 45, 0.4) })[0], 'Rain starts in 34 min');
});

test('dry for 2 hours and wet later names the next rain', () => {
  const hourly = stamped([17], { precipitation: 2, weather_code: 63 });
  assert.deepEqual(lineOf({ hourly }), ['No rain in the next 2 hours', 'Next rain about 16:00']);
  assert.deepEqual(lineOf({ hourly, slots: wet(165, 180) }), [
    'No rain in the next 2 hours',
    'Next rain about 16:30',
  ]);
  const overnight = ({ hour, day }) =>
    day === 1 && hour === 4 ? { precipitation: 1, weather_code: 73 } : {};
  assert.equal(lineOf({ hourly: overnight })[1], 'Next snow about 03:00 tomorrow');
});

test('the bars span exactly the two hours under them', () => {
  const snapshot = constructedSnapshot({ slots: wet(45, 45, 0.5) });
  const { bars } = rainOutlook(snapshot, snapshot.fetchedAt + 12 * MINUTE);
  assert.deepEqual(
    bars.map(({ span }) => span / MINUTE),
    [3, 15, 15, 15, 15, 15, 15, 15, 12],
  );
  assert.deepEqual(
    bars.slice(0, 4).map(({ rate }) => rate),
    [0, 0, 2, 0],
  );
});

test('the bars have a fixed scale', () => {
  assert.deepEqual([2.4, 2.5, 7.6, 7.7].map(intensityOf), ['light', 'moderate', 'moderate', 'heavy']);
  assert.deepEqual([0, 2.5, 7.6, 80].map(barHeight), [0, 1 / 3, 2 / 3, 1]);
});

test('property: the line agrees with the slots, whatever they hold and whenever it is read', () => {
  const amounts = fc.array(fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 0.05, 0.1, 0.4, 3, null), {
    minLength: 14,
    maxLength: 14,
  });
  fc.assert(
    fc.property(amounts, fc.integer({ min: 0, max: 60 }), (mm, later) => {
      const slots = (minutes) => mm[minutes / 15 - 1];
      const [headline] = lineOf({ slots, days: 2 }, later);
      const ahead = mm
        .map((amount, index) => ({ amount, stamp: (index + 1) * 15 - later }))
        .filter(({ stamp }) => stamp > 0 && stamp <= 120);
      const first = ahead.find(({ amount }) => amount === null || amount >= 0.1);
      const minutes = Number(/(-?\d+) min/.exec(headline)?.[1] ?? 1);
      assert.ok(minutes >= 1 && minutes <= 120, headline);
      if (!first) assert.doesNotMatch(headline, /for/);
      else if (first.amount === null) assert.equal(headline, 'Rain timing unavailable');
      else if (first.stamp <= 15) assert.match(headline, /^Rain for/);
      else
        assert.ok(
          headline.startsWith('Rain starts') && minutes <= first.stamp && minutes >= first.stamp - 15,
          headline,
        );
    }),
    { seed: 41, numRuns: 600 },
  );
});
