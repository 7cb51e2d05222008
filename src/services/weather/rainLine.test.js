import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constructedOutlook, during, layers, temperatures, wet } from '../../../e2e/support/forecasts.js';
import { homeOf } from '../../../e2e/support/home.js';
import { barHeight, strengthOf } from './falls.js';
import { rainBars } from './outlook/nextTwoHours.js';

/** The forecast is fetched at 14:00. */
const line = (options, clock = '14:00') => homeOf(constructedOutlook(options, `2027-01-05T${clock}Z`)).rain;
const wetSlots =
  (first, last, mm = 0.4) =>
  (minutes) =>
    minutes >= first && minutes <= last ? mm : 0;
const degrees = (value) => temperatures({ 0: value });

test('the onset is interpolated between the stamps, and no later than the middle of its slot', () => {
  const lines = [0.1, 0.4, 2].map((mm) => line({ slots: wetSlots(45, 45, mm) }));
  assert.deepEqual(
    lines,
    [38, 34, 31].map((minutes) => `Rain starts in ${minutes} min · Ends about 14:45`),
  );
});

test('a slot stamped now or earlier is over', () => {
  assert.equal(line({ slots: wetSlots(-30, 0) }), 'No rain in the next 2 hours');
});

test('inside a wet slot the countdown runs on to 1 min, and then the rain lasts to the last wet stamp', () => {
  const headline = (clock) => line({ slots: wetSlots(45, 60) }, clock).split(' · ')[0];
  assert.deepEqual(['14:10', '14:31', '14:33', '14:34', '14:59:50'].map(headline), [
    'Rain starts in 24 min',
    'Rain starts in 3 min',
    'Rain starts in 1 min',
    'Rain for the next 26 min',
    'Rain for the next 1 min',
  ]);
});

test('rain that outlasts the window', () => {
  assert.equal(line({ slots: wetSlots(0, 180) }), 'Rain for at least the next 2 hours · Ends about 17:00');
});

test('past the slots the hours give the end, and where they cannot, no end is named', () => {
  const short = { slots: () => 0.4, slotCount: 5 };
  assert.equal(
    line({ ...short, hourly: during(14, 18, wet(1)) }),
    'Rain for at least the next 2 hours · Ends about 18:00',
  );
  assert.equal(
    line({ ...short, hourly: () => ({ precipitation: null, weather_code: null }) }),
    'Rain for at least the next 60 min',
  );
});

test('snow and freezing codes are named, and nothing below 0 °C is plain rain', () => {
  const name = (code, temp) =>
    line({ slots: wetSlots(45, 60), hourly: layers(degrees(temp), during(14, 15, wet(1, code))) }).split(
      ' starts',
    )[0];
  assert.deepEqual(
    [name(73, -2), name(66, -1), name(61, -1), name(51, -13.8), name(3, -5)],
    ['Snow', 'Freezing rain', 'Possibly freezing rain', 'Possibly freezing rain', 'Snow or freezing rain'],
  );
});

test('an hour whose quarters round to nothing is drizzle, sure or possible by its chance', () => {
  const drizzle = (chance) => during(15, 19, { ...wet(0.2, 51), precipitation_probability: chance });
  assert.equal(line({ hourly: drizzle(50) }), 'Drizzle starts in 60 min · Ends about 19:00');
  assert.equal(line({ hourly: drizzle(49) }), 'Drizzle possible · 49% chance from 15:00 to 19:00');
  assert.equal(
    line({ hourly: drizzle(50) }, '15:30'),
    'Drizzle for at least the next 2 hours · Ends about 19:00',
  );
});

test('null or short slots are never read as dry', () => {
  assert.equal(line({ slots: () => null }), 'Rain timing unavailable');
  assert.equal(line({ slotCount: 8 }), 'Rain timing unavailable');
  assert.equal(line({ slotCount: 9 }), 'No rain in the next 2 hours');
});

test('dry slots in an hour with a chance of 40% or more mean that showers are possible', () => {
  const chance = (percent) => line({ hourly: during(14, 15, { precipitation_probability: percent }) });
  assert.deepEqual(
    [chance(39), chance(40)],
    ['No rain in the next 2 hours', 'Showers possible · 40% chance until about 15:00'],
  );
});

test('the card says when rain returns, and when snow turns to rain', () => {
  const slots = (minutes) => (minutes <= 30 || minutes === 90 ? 0.4 : 0);
  assert.equal(line({ slots }), 'Rain for the next 30 min · Ends about 14:30 · More rain about 15:19');
  const hourly = layers(degrees(1), during(13, 15, wet(1, 71)), during(15, 16, wet(1, 61)));
  assert.equal(
    line({ slots: wetSlots(0, 120), hourly }),
    'Snow for the next 120 min · Turns to rain about 15:00 · Ends about 16:00',
  );
});

test('dry for 2 hours and wet later names the next rain', () => {
  assert.equal(
    line({ hourly: during(16, 18, wet(1)) }),
    'No rain in the next 2 hours · Next rain about 16:00',
  );
  assert.equal(
    line({ hourly: during(33, 34, wet(1)) }),
    'No rain in the next 2 hours · Next rain about 09:00 tomorrow',
  );
});

test('the bars cover the two hours, on a fixed scale', () => {
  const rates = rainBars(constructedOutlook({ slots: wetSlots(75, 90, 2) }), 8).map(({ rate }) => rate);
  assert.deepEqual(rates, [0, 0, 0, 0, 8, 8, 0, 0]);
  assert.deepEqual(
    [2.4, 2.5, 7.7].map((rate) => strengthOf(rate, 'rain')),
    ['light', 'moderate', 'heavy'],
  );
  assert.deepEqual(
    [2.5, 7.6, 99].map((rate) => barHeight(rate, 'rain')),
    [1 / 3, 2 / 3, 1],
  );
});
