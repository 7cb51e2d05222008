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
import { IMPERIAL, METRIC, ownText } from '../../../../e2e/support/home.js';
import { tilesOf } from '../dayTiles.js';
import { dangersOf, describeDay } from '../dayWords.js';
import { marksOf } from '../notableDays.js';
import { readerOf } from '../reader.js';
import { offerOf } from '../statements/offer.js';
import { addDays, formatClock, HOUR } from '../time.js';
import { dayDetail } from './dayDetail.js';
import { daysOf } from './days.js';
import { hoursOf, hoursOfDate } from './hours.js';
import { isNotable, weekOf } from './week.js';

// Unless a test says otherwise, it is Tuesday 5 January at 14:00.
const [WEDNESDAY, SATURDAY] = ['2027-01-06', '2027-01-09'];
const GREY = () => ({ weather_code: 3 });
const grey = (...hourly) => constructedOutlook({ hourly: layers(GREY, ...hourly) });
const onDay =
  (number, variables) =>
  ({ day }) =>
    day === number ? variables : {};
const readerFor = (outlook, preferences = METRIC) => readerOf({ outlook, preferences });
const weekly = (outlook) => ownText(offerOf('weekly', outlook));
const note = (outlook, date) => ownText(offerOf('day', outlook, { date }));

/** Each day's marks, as in "Wettest: 6 mm, from 14:00 to 17:00". */
const marksIn = (outlook, preferences) =>
  weekOf(outlook).map((day) => {
    const marks = marksOf(day, readerFor(outlook, preferences));
    assert.equal(marks.length > 0, isNotable(day));
    return marks.map(({ label, reason }) => `${label}: ${reason}`).join('; ');
  });

const tilesOn = (outlook, date) =>
  Object.fromEntries(
    tilesOf(dayDetail(outlook, date), readerFor(outlook)).map(({ topic, figure, lines }) => [
      topic,
      [figure, ...lines].filter(Boolean).join(' | '),
    ]),
  );

test('opened at 22:10, there are 168 hours from 22:00', () => {
  const hours = hoursOf(constructedOutlook({ now: '2027-01-05T22:10Z' }), 168);
  const first = Date.parse('2027-01-05T22:00Z');
  assert.deepEqual(
    hours.map(({ end }) => end - HOUR),
    Array.from({ length: 168 }, (_, index) => first + index * HOUR),
  );
});

test('a day with a clock change has 23 or 25 hours', () => {
  for (const [now, date, count, start] of [
    ['2027-03-12T12:00Z', '2027-03-14', 23, ['00:00', '01:00', '03:00']],
    ['2026-10-30T12:00Z', '2026-11-01', 25, ['00:00', '01:00', '01:00']],
  ]) {
    const outlook = constructedOutlook({ now, timezone: 'America/New_York', hourly: () => wet(1) });
    const clocks = hoursOfDate(outlook, date).map((hour) => formatClock(hour.start, outlook.zone, false));
    assert.deepEqual([clocks.length, clocks.slice(0, 3), clocks.at(-1)], [count, start, '23:00']);
    assert.equal(dayDetail(outlook, date).rain, count);
  }
});

test("a day's hours, totals, row on Home and mention in the week all agree", () => {
  const outlook = grey(during(96 + 14, 96 + 17, wet(2)));
  const hours = hoursOfDate(outlook, SATURDAY).filter(({ rain }) => rain);
  assert.deepEqual(
    hours.map(({ rain }) => rain),
    [2, 2, 2],
  );
  assert.equal(daysOf(outlook)[4].rain, 6);
  assert.equal(tilesOn(outlook, SATURDAY).rain, '6 mm | 90% chance | From 14:00 to 17:00, 6 mm');
  assert.equal(describeDay(dayDetail(outlook, SATURDAY), readerFor(outlook)), 'Rain from 14:00 to 17:00');
  assert.equal(marksIn(outlook)[4], 'Wettest: 6 mm, from 14:00 to 17:00');
  assert.match(weekly(outlook), /[Ll]ight rain on Saturday from 14:00 to 17:00/);
  assert.equal(note(outlook, SATURDAY), 'Dry at first, then light rain for about 3 hours.');
});

test('where hours fall on the half hour, rain over midnight counts for the day whose row shows it', () => {
  const outlook = constructedOutlook({ timezone: 'Asia/Kolkata', hourly: during(44, 52, wet(2)) });
  const totals = [WEDNESDAY, addDays(WEDNESDAY, 1)].map((date) => {
    const listed = hoursOfDate(outlook, date).reduce((sum, { rain }) => sum + rain, 0);
    assert.equal(dayDetail(outlook, date).rain, listed);
    return listed;
  });
  assert.equal(totals[0] + totals[1], 16);
});

test('rain that began the day before, goes on past midnight or has breaks says so', () => {
  const outlook = grey(
    during(22, 27, wet(1)),
    during(34, 35, wet(1)),
    during(36, 37, wet(1)),
    during(44, 50, wet(1)),
  );
  assert.equal(
    tilesOn(outlook, WEDNESDAY).rain,
    '9 mm | 90% chance | Until 03:00, 3 mm | On and off from 10:00 to 13:00, 2 mm | From 20:00, 4 mm',
  );
});

test('day 16 with null hours shows what is known, and a dash for the rest', () => {
  const nulls = Object.fromEntries(
    'temperature_2m apparent_temperature precipitation precipitation_probability weather_code wind_speed_10m wind_gusts_10m uv_index'
      .split(' ')
      .map((name) => [name, null]),
  );
  const unknownDay = {
    temperature_2m_max: null,
    temperature_2m_min: null,
    precipitation_sum: null,
    precipitation_probability_max: null,
    uv_index_max: null,
    weather_code: null,
  };
  const last = '2027-01-20';
  const from = (hour, daily) =>
    constructedOutlook({ hourly: stamps(360 + hour, 384, nulls), daily: (day) => (day === 15 ? daily : {}) });

  const partly = from(12, { ...unknownDay, temperature_2m_max: 21, precipitation_sum: 7, weather_code: 61 });
  assert.deepEqual(
    hoursOfDate(partly, last).map(({ temp }) => temp),
    [...Array(12).fill(15), ...Array(12).fill(null)],
  );
  assert.deepEqual([dayDetail(partly, last).high, dayDetail(partly, last).low], [21, null]);
  assert.equal(tilesOn(partly, last).rain, '7 mm | Not all of it is timed yet');
  assert.doesNotMatch(note(partly, last), /dry|\d:\d/);

  assert.deepEqual(tilesOn(from(0, unknownDay), last), {
    rain: '—',
    wind: '— | Gusts —',
    uv: '—',
    sun: '13 h | Sunrise 06:30 | Sunset 19:30',
    night: '—',
  });
  assert.doesNotMatch(note(from(0, unknownDay), last), /dry|rain|sun|\d/);
});

test('polar days are in words', () => {
  const midnightOf = (day) => `${addDays('2027-01-05', day)}T00:00`;
  const polar = (length) =>
    constructedOutlook({ daily: (day) => ({ sunrise: midnightOf(day), sunset: midnightOf(day + length) }) });
  assert.equal(tilesOn(polar(0), SATURDAY).sun, 'None | Polar night: the sun does not rise');
  assert.equal(tilesOn(polar(1), SATURDAY).sun, 'All day | Midnight sun: it does not set');
  assert.doesNotMatch(note(polar(0), SATURDAY) + weekly(polar(0)), /sunny/);
});

test('an even week says so, and marks no day', () => {
  const uneven = ({ day }) => ({ temperature_2m: 14 + (day % 3) });
  const dailyRain = ({ hour, day }) => (hour === 23 ? wet(3 + (day % 2)) : {});
  for (const outlook of [constructedOutlook(), grey(uneven), grey(dailyRain)]) {
    assert.deepEqual(marksIn(outlook), Array(7).fill(''));
    assert.match(weekly(outlook), /^(No day stands out|An even week)/);
  }
});

for (const [what, hourly, expected, said] of [
  [
    'thunder',
    during(62, 64, wet(0.2, 95)),
    'Storms: Thunderstorms from 14:00 to 16:00',
    /[Tt]hunder.* on Thursday/,
  ],
  [
    'freezing rain',
    during(54, 56, wet(0.2, 66)),
    'Ice: Freezing drizzle from 06:00 to 08:00',
    /freeze on the roads on Thursday/,
  ],
  [
    'a gale',
    during(60, 62, { wind_gusts_10m: 95 }),
    'Gale: Damaging wind from 12:00 to 14:00, gusts to 95 km/h',
    /on Thursday, up to 95 km\/h/,
  ],
  [
    'heat',
    stamps(60, 62, { apparent_temperature: 38 }),
    'Heat: Intense heat from 12:00 to 15:00, feels like 38°',
    /on Thursday, feeling as hot as 38°/,
  ],
  [
    'snow',
    layers(stamps(49, 54, { temperature_2m: 1 }), during(50, 53, { ...wet(2, 73), snowfall: 2 })),
    'Snow: 6 cm, from 02:00 to 05:00',
    /6 cm/,
  ],
  [
    'a frost night',
    stamps(75, 76, { temperature_2m: -2 }),
    'Frost: Thursday night falls to −2°',
    /Frost on Thursday night/,
  ],
  [
    'the best day',
    onDay(2, { weather_code: 0 }),
    'Best day: Clear and dry, 15°',
    /best day is Thursday|Thursday is the pick/,
  ],
]) {
  test(`${what} makes a day notable, in figures and in the text`, () => {
    const highAtThree = ({ hour }) => ({ temperature_2m: hour === 15 ? 15 : 14 });
    const outlook = grey(highAtThree, hourly);
    assert.deepEqual(marksIn(outlook), ['', '', expected, '', '', '', '']);
    assert.match(weekly(outlook), said);
    assert.doesNotMatch(weekly(outlook), /stands out|even week/);
  });
}

test('a change is notable from 8 °C, whatever the units', () => {
  const dropTo = (degrees) => grey(temperatures({ 47: 15.1, 48: degrees }));
  assert.equal(marksIn(dropTo(7.1))[2], 'Colder: High of 7°, after 15° on Wednesday');
  assert.equal(marksIn(dropTo(7.1), IMPERIAL)[2], 'Colder: High of 45°, after 59° on Wednesday');
  assert.equal(marksIn(dropTo(7.2), IMPERIAL)[2], '');
});

test('a high storm risk on Home is never an even week or a dry day', () => {
  const outlook = constructedOutlook({ hourly: stamps(16, 17, { cape: 2500, lifted_index: -4 }) });
  assert.equal(marksIn(outlook)[0], 'Storms: Storms could form from 16:00 to 18:00');
  assert.match(note(outlook, '2027-01-05'), /could form from 16:00 to 18:00/);
  assert.doesNotMatch(weekly(outlook), /dry all week|No rain|stands out/);
});

test('the weekend is always covered, on any day and at any hour, even beside hazards', () => {
  const stormy = ({ hour }) =>
    hour === 16 ? { ...wet(30, 95), wind_gusts_10m: 100, apparent_temperature: 40 } : {};
  for (let hour = 0; hour < 7 * 24; hour += 5) {
    const now = Date.parse('2027-01-04T00:00Z') + hour * HOUR;
    for (const hourly of [GREY, stormy]) {
      const { statements } = offerOf('weekly', constructedOutlook({ now, hourly }));
      const weekend = statements.filter(({ statement }) => statement.topic.startsWith('weekend'));
      assert.ok(
        weekend.length > 0 && weekend.every(({ id, isRequired }) => isRequired && !/unknown/i.test(id)),
      );
      const isSunday = hour >= 6 * 24;
      assert.match(
        weekly(constructedOutlook({ now, hourly })),
        isSunday ? /Today (looks|should)|eavy rain today from/ : /weekend|Sunday/,
      );
    }
  }
  assert.match(weekly(constructedOutlook({ days: 3 })), /little (is known )?about the weekend/);
});

test('a day that is dangerous under a clear sky says so in its row', () => {
  const outlook = constructedOutlook({
    hourly: onDay(2, { temperature_2m: -25, apparent_temperature: -38 }),
  });
  assert.deepEqual(
    daysOf(outlook, 4).map((day) => dangersOf(day, METRIC)),
    [[], [], ['Bitter cold'], []],
  );
});
