import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  constructedOutlook,
  during,
  layers,
  stamps,
  temperatures,
  wet,
} from '../../../../e2e/support/forecasts.js';
import { homeOf, IMPERIAL, METRIC } from '../../../../e2e/support/home.js';
import { dayFigures } from '../dayWords.js';
import { describeTemperatures, describeYesterday } from '../temperatureLine.js';
import { spanOf } from './span.js';

const at = (clock) => `2027-01-05T${clock}Z`;
const home = (options, readAt) => homeOf(constructedOutlook(options, readAt));
const COLD = temperatures({ 0: -4 });
const tomorrow = (...hourly) => home({ hourly: layers(...hourly) }).days[1];

test('a code for this hour is not falling while the slots are dry, and every card has one start', () => {
  const slots = (minutes) => (minutes > 45 && minutes <= 120 ? 0.4 : 0);
  const snow = home({ slots, hourly: layers(COLD, during(13, 16, wet(0.4, 73))) });
  assert.deepEqual([snow.present.condition, snow.hours[0].condition], ['overcast', 'overcast']);
  assert.match(snow.rain, /^Snow starts in 49 min/);
  assert.match(snow.briefing, /from 14:49/);
  assert.deepEqual([snow.hours[1].start, snow.hours[1].condition], [Date.parse(at('14:49')), 'snow']);

  const storm = home({ slots, hourly: during(13, 16, wet(2, 95)) });
  assert.equal(storm.present.condition, 'overcast');
  for (const text of [storm.briefing, storm.storm]) assert.match(text, /from 14:49/);
});

test('a wet slot now is rain, whatever the current code', () => {
  const { present, hours, days } = home({
    slots: (minutes) => (minutes <= 30 ? 0.4 : 0),
    current: { weather_code: 0 },
  });
  assert.deepEqual([present.condition, hours[0].condition, days[0].condition], ['rain', 'rain', 'rain']);
});

test('heavy rain in the current code, with dry slots after it, is ending', () => {
  const options = { current: { weather_code: 65 } };
  const { present, rain, briefing } = home(options, at('14:05'));
  assert.deepEqual([present.ending, present.condition], ['rain', 'overcast']);
  assert.equal(rain, 'Rain is ending · Then dry for at least 2 hours');
  assert.doesNotMatch(briefing, /raining|falling|stays dry/);
  assert.equal(home(options, at('14:20')).rain, 'No rain in the next 2 hours');
});

test("a span has its own figures, and midnight's warmth is not today's high", () => {
  const outlook = constructedOutlook({ now: at('11:00'), hourly: temperatures({ 0: 18, 6: 2 }) });
  const afternoon = spanOf(outlook, Date.parse(at('12:00')), Date.parse(at('18:00')));
  assert.equal(afternoon.high, 2);
  assert.doesNotMatch(homeOf(outlook).briefing, /18°/);
  assert.equal(describeTemperatures(outlook, METRIC), 'Feels like 1° · Was 18° at 00:00 · Low 2°');
});

test('a short span has the temperatures of its own ends, and its share of the rain', () => {
  const outlook = constructedOutlook({
    slotCount: 0,
    hourly: layers(temperatures({ 17: 10, 18: 6 }), during(17, 18, wet(4))),
  });
  const { high, low, rain } = spanOf(outlook, Date.parse(at('17:00')), Date.parse(at('17:45')));
  assert.deepEqual([high, low, rain], [10, 7, 3]);
});

test("from 12:00 on, the low is the coming night's", () => {
  const lineAt = (clock) =>
    describeTemperatures(
      constructedOutlook({ now: at(clock), hourly: temperatures({ 5: 4, 14: 12, 30: -3, 33: -9 }) }),
      METRIC,
    );
  assert.match(lineAt('11:59'), /High 12° · Low 4°$/);
  assert.match(lineAt('12:00'), /High 12° · Tonight −7°$/);
});

test("today's icon and chance are for the hours that remain", () => {
  const [today] = home({ hourly: during(2, 8, wet(3)) }).days;
  assert.deepEqual([today.condition, today.chance, today.rain], ['clear', 0, 0]);
});

test("a day's icon reflects its daylight, but shows a large amount, thunder or ice at any hour", () => {
  assert.equal(tomorrow(stamps(29, 29, { weather_code: 45 })).condition, 'clear');
  assert.equal(tomorrow(during(25, 27, wet(2.4))).condition, 'clear');
  assert.equal(tomorrow(during(25, 27, wet(2.5))).condition, 'rain');
  assert.equal(tomorrow(COLD, during(25, 27, { ...wet(1, 71), snowfall: 1 })).condition, 'snow');
  assert.equal(tomorrow(during(25, 26, wet(0, 95))).condition, 'thunder');
  assert.equal(tomorrow(during(25, 26, wet(0.1, 56))).condition, 'freezingDrizzle');
  assert.equal(tomorrow(COLD, during(35, 36, wet(0.1, 71))).condition, 'clear');
});

test('the larger amount names the day', () => {
  const day = tomorrow(temperatures({ 0: 2 }), during(31, 32, wet(0.1, 71)), during(32, 43, wet(2, 63)));
  assert.deepEqual([day.condition, dayFigures(day, METRIC)], ['rain', ['22 mm rain']]);
});

test('snow is a depth: from snowfall, or else 0.7 cm for each mm', () => {
  const measured = tomorrow(COLD, during(30, 40, { ...wet(1, 73), snowfall: 1.2 }));
  assert.deepEqual(
    [dayFigures(measured, METRIC), dayFigures(measured, IMPERIAL)],
    [['12 cm snow'], ['5 in snow']],
  );
  assert.deepEqual(dayFigures(tomorrow(COLD, during(30, 40, wet(1, 73))), METRIC), ['7 cm snow']);
});

test("a day's row has a figure from 1 mm and from gusts of 60 km/h", () => {
  const figures = (mm, gust) =>
    dayFigures(tomorrow(during(30, 40, { ...wet(mm), wind_gusts_10m: gust })), METRIC);
  assert.deepEqual(figures(0.1, 60), ['1 mm rain', 'Gusts 60 km/h']);
  assert.deepEqual(figures(0, 59.9), []);
});

test('a snow code above 6 °C is rain', () => {
  const day = tomorrow(during(34, 37, { ...wet(1, 71), snowfall: 0.7 }));
  assert.deepEqual([day.condition, day.rain, day.snow], ['rain', 3, 0]);
});

test('frost is named from 15:00 on, after a day above freezing', () => {
  const frost = (clock, high) =>
    home({
      now: at(clock),
      hourly: temperatures({ 6: high - 1, 14: high, 30: Math.min(0, high) }),
    }).offers.briefing.statements.find(({ id }) => id === 'frost');
  assert.equal(frost('15:00', 8).isRequired, true);
  assert.equal(frost('15:00', -2), undefined);
  assert.match(home({ now: at('15:00'), hourly: temperatures({ 14: 8, 30: 0 }) }).briefing, /frost/i);
});

test('a clear, calm night with a low up to 2 °C may have frost', () => {
  const briefing = (low, more) =>
    home({ now: at('20:00'), hourly: layers(temperatures({ 14: 10, 30: low, 36: 10 }), () => more) })
      .briefing;
  assert.match(briefing(2, {}), /Frost is possible/);
  for (const text of [
    briefing(2.1, {}),
    briefing(2, { weather_code: 3 }),
    briefing(2, { wind_speed_10m: 25 }),
  ]) {
    assert.doesNotMatch(text, /frost/i);
  }
});

test('rain, and then below 0 °C within 6 hours, is a hazard of ice on roads', () => {
  const freezingAt = (hour) =>
    home({
      hourly: layers(temperatures({ [hour - 1]: 3, [hour]: -1 }), during(17, 19, wet(1))),
    }).offers.briefing.statements.find(({ id }) => id === 'icyRoads');
  assert.equal(freezingAt(25).statement.isHazard, true);
  assert.equal(freezingAt(26), undefined);
});

test("bad air is always called by its category's own word", () => {
  const words = {
    110: /unhealthy for sensitive groups/,
    151: /is unhealthy (for everyone|to breathe)/,
    250: /very unhealthy/,
    740: /hazardous/,
  };
  for (const [aqi, word] of Object.entries(words))
    assert.match(home({ air: { aqi: Number(aqi) } }).briefing, word);
});

test('no highest gust is lower than the present one', () => {
  const { hours, days, risk, briefing } = home({
    current: { wind_gusts_10m: 92 },
    hourly: () => ({ wind_gusts_10m: 60 }),
  });
  assert.deepEqual([hours[0].gust, days[0].gust, risk.window.gust], [92, 92, 92]);
  assert.match(briefing, /92 km\/h/);
});

test('yesterday is compared at the same hour, from 3 °C, without the 32', () => {
  const against = (yesterday, preferences) =>
    describeYesterday(
      constructedOutlook({ hasYesterday: true, hourly: stamps(-10, -10, { temperature_2m: yesterday }) }),
      preferences,
    );
  assert.equal(against(12.1, METRIC), null);
  assert.equal(against(12, METRIC), '3° warmer than this time yesterday');
  assert.equal(against(20, IMPERIAL), '9° cooler than this time yesterday');
  assert.equal(describeYesterday(constructedOutlook(), METRIC), null);
});
