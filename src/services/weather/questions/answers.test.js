import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  airHoursOf,
  constructedSnapshot,
  during,
  layers,
  temperatures,
  wet,
} from '../../../../e2e/support/forecasts.js';
import { METRIC } from '../../../../e2e/support/home.js';
import { RIDE, warningOf } from '../../../../e2e/support/plans.js';
import { outlookOf } from '../outlook/outlook.js';
import { answerOf } from './answer.js';
import { suggestionsFor } from './choices.js';
import { readQuestion } from './read.js';

const now = '2027-01-12T15:00Z';
const SNOW = { ...wet(0.8, 73), snowfall: 0.6 };
const WINTER = layers(
  temperatures({ 0: -4, 14: 1, 30: -7, 38: -2, 54: -4, 62: 3, 78: 2, 86: 9, 102: 5, 110: 12, 134: 10 }, 4),
  ({ hour, day }) => ({
    wind_speed_10m: 18,
    wind_gusts_10m: 28,
    wind_direction_10m: day < 2 ? 180 : 270,
    pressure_msl: 1020 - (24 * day + hour) / 4,
  }),
  ...[during(1, 4, SNOW), during(13, 18, SNOW), during(21, 23, SNOW), during(62, 65, wet(1))],
  during(134, 137, { ...wet(1), precipitation_probability: 35 }),
);
const COMMUTE = {
  ...RIDE,
  id: 'ride',
  date: null,
  weekdays: [1, 2, 3, 4, 5],
  from: '08:00',
  to: '08:45',
  back: { from: '17:00', to: '17:45' },
};

function outlookWith(hourly, warnings) {
  const airHours = { ...airHoursOf({ aqi: () => 35 }), start: Date.parse('2027-01-12') };
  const options = { now, hourly, airHours, hasYesterday: true, current: { wind_direction_10m: 180 } };
  const snapshot = constructedSnapshot({
    ...options,
    slots: (minutes) => (hourly === WINTER && minutes <= 180 ? 0.2 : 0),
  });
  return outlookOf(snapshot, Date.parse(now), null, warnings);
}

function answer(text, { hourly = WINTER, elsewhere = undefined, warnings, cover = 'checked', last } = {}) {
  const { query, leftOver } = readQuestion(text, {
    plans: [COMMUTE],
    last: last && readQuestion(last).query,
  });
  assert.deepEqual(leftOver, [], text);
  const subjects = (query.places.length ? query.places : ['here']).map((name) => ({
    name,
    cover,
    outlook: outlookWith(name === 'here' ? hourly : elsewhere, warnings),
  }));
  return answerOf(query, subjects, { preferences: METRIC, plan: query.planId && COMMUTE });
}

function said(...question) {
  const { so, text } = answer(...question);
  return [so, text].filter(Boolean).join(': ');
}

test('questions as people type them', () => {
  for (const [text, expected, last] of [
    ['how cold at the bus stop tmrw 7:15', '−6°, feeling as cold as −10°.'],
    ['when does it stop so i only shovel once', 'Snow until about 18:00. Then snow from 21:00 to 23:00.'],
    ['how much did we get overnight', 'About 1.8 cm of snow fell.'],
    ['duluth or here thursday', 'duluth is the best.'],
    ['when does this cold end', 'It turns warmer on Friday, with a high of 9° after today’s 1°.'],
    ['can i get to work dry if i leave now', 'no: Snow throughout, 0.6 cm.'],
    ['rain at half 5?', 'no: No rain is forecast. Snow until 18:00, 0.3 cm.'],
    ['which days this week can i bike in', /^None of its 3 times is Good|^Mixed each time/],
    ['wind sat 11-4 in knots', 'Up to 10 kn at 11:00, with gusts to 15 kn; it stays near W.'],
    ['when does it go round to the west', 'The wind is from W from about 00:00 on Thursday.'],
    ['any thunderstorms this arvo', 'no: No thunder is forecast.'],
    ['pressure dropping tomorrow?', 'yes: Falls from 1014 hPa at 00:00 to 1008 hPa at 23:00.'],
    ['air ok for a run now', 'yes: AQI 35, Good.'],
    ['will it rain on the 14th at 3', 'yes: Rain throughout, 1 mm.'],
    [
      'how sure is that',
      /^The chance of rain or snow is 90% at its highest\. High likely/,
      'will it rain on the 14th at 3',
    ],
    ['what time is sunset for photos', 'Sunset is at 19:30 today.'],
    ['will it snow on my way home', 'yes: Snow throughout, 0.5 cm.'],
    ['will it rain on sunday', 'maybe: Rain possible from 14:00 to 17:00, 35%, 3 mm if it comes.'],
    ['will it stay dry on friday', 'yes: It looks dry.'],
    ['more than 2 inches of snow tonight?', 'no: Snow from 21:00 to 23:00, 0.5 in.'],
    ['will it be above 10 on saturday', /^maybe: High 12°/],
    ['will it be above 70 F on saturday', /^no: High 54°/],
    ['will it freeze tomorrow', /^yes: Frost until 09:00\. High −2°/],
    ['do i need a coat tomorrow', /^yes: Between/],
    ['warmest day this week', 'Saturday is the warmest.'],
    ['will it rain on feb 20', 'The forecast reaches 27 January, and holds no climate records.'],
    ['did it snow last week', /^The forecast reaches/],
  ]) {
    if (typeof expected === 'string') assert.equal(said(text, { last }), expected, text);
    else assert.match(said(text, { last }), expected, text);
  }
});

test('the best times are three that do not overlap, by daylight and clear of thunder', () => {
  const hourly = layers(
    during(96, 96 + 12, wet(3)),
    during(96 + 15, 96 + 16, wet(3, 95)),
    during(120 + 11, 144, wet(3)),
  );
  const { rows } = answer('best time for a 2h run this weekend', { hourly });
  assert.deepEqual(
    rows.map(({ title, level }) => `${title} ${level}`),
    ['Saturday 12:00–14:00 good', 'Saturday 17:00–19:00 good', 'Sunday 07:00–09:00 good'],
  );
  assert.match(
    said('can i run tomorrow', { hourly: () => wet(5) }),
    /^no: There is no good time then\. Rain/,
  );
});

test('what is not known is never a no, and never the best', () => {
  const hourly = ({ day }) =>
    day > 0 ? { precipitation: null, weather_code: null, wind_gusts_10m: null } : {};
  for (const text of [
    'will it rain on friday',
    'will it stay dry on friday',
    'any fog friday',
    'is it windy friday',
    'can i run friday at 9',
    'is pollen high',
  ])
    assert.equal(answer(text, { hourly }).so, undefined, text);
  assert.match(said('when will it rain', { hourly }), /part of that forecast is missing/);
  assert.equal(
    said('leeds or here on friday', { hourly, elsewhere: hourly }),
    'None is both dry and safe then.',
  );
});

test('what cannot be compared is told of each place', () => {
  const { rows } = answer('when does the snow stop in Duluth or here');
  assert.deepEqual(
    rows.map(({ title, text }) => `${title}: ${text.split('.')[0]}`),
    ['Duluth: No snow is forecast in the next 7 days', 'here: Snow until about 18:00'],
  );
});

test('an official warning is shown whatever was asked, and is never denied', () => {
  const warnings = [warningOf(now, '2027-01-12T18:45Z')];
  assert.deepEqual(answer('how warm is it', { hourly: () => ({}), warnings }).warnings, [
    'Tornado Warning until 18:45',
  ]);
  assert.equal(
    said('any thunder today', { hourly: () => ({}), warnings }),
    'maybe: No thunder is forecast, but there is an official warning.',
  );
  assert.equal(
    said('is a tornado coming', { warnings }),
    'There is an official Tornado Warning. Follow its instructions.',
  );
  assert.deepEqual(
    ['any warnings', 'any flood warnings'].map((text) => answer(text, { warnings }).so),
    ['yes', undefined],
  );
  assert.deepEqual(
    ['checked', 'unchecked', 'none', 'unsaved'].map((cover) => answer('any warnings', { cover }).so),
    ['no', undefined, undefined, undefined],
  );
});

test('the suggestions fit the weather, and each is read for sure', () => {
  const stormy = layers(during(16, 17, wet(3, 95)), () => ({ wind_gusts_10m: 70 }));
  const all = [WINTER, stormy, undefined].map((hourly) => suggestionsFor(outlookWith(hourly)));
  assert.deepEqual(
    all.map(([first]) => first),
    ['When does the snow stop?', 'When are the thunderstorms?', 'Best time for a walk today?'],
  );
  for (const text of all.flat()) assert.doesNotMatch(said(text), /could not read/);
});

test('a bitter cold that is still to come ends when it does, though no day is milder than today', () => {
  const until = (hour) => ({ hourly: temperatures({ 15: -4, 30: -28, [hour]: -28, [hour + 10]: -8 }) });
  assert.equal(
    said('when does this cold end', until(80)),
    'There is bitter cold until about 13:00 on Friday.',
  );
  assert.equal(said('when does this cold end', until(300)), 'There is bitter cold through the next 7 days.');
});
