import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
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
import { RIDE, warningOf } from '../../../../e2e/support/plans.js';
import { questionFor } from '../../../../server/insights/question.js';
import { zoneAround } from '../../../../server/zones.js';
import { ACTIVITY_LIMITS } from '../limits.js';
import { readerOf } from '../reader.js';
import { offerOf } from '../statements/offer.js';
import { ACTIVITIES } from './activities.js';
import { judge } from './judge.js';
import { movedTo, nextWindow, planProblem } from './windows.js';
import { reasonOf } from './words.js';

const now = '2027-01-05T05:00Z';
const outlookWith = (hourly, more) => constructedOutlook({ now, hourly, ...more });
const judged = (hourly, plan, more) => judge(outlookWith(hourly, more), { ...RIDE, ...plan });
const levelOf = (...args) => judged(...args).verdict.level;
const iso = (time) => new Date(time).toISOString().slice(5, 16);
const SNOW = layers(temperatures({ 0: -3 }), during(16, 19, wet(2, 73)));

test('the limits depend on the activity', () => {
  const levels = (hourly) =>
    ['run', 'ride', 'garden', 'ski'].map((activity) => levelOf(hourly, { activity })).join(' ');
  assert.equal(levels(undefined), 'good good good poor');
  assert.equal(
    levels(layers(temperatures({ 0: 5 }), during(17, 18, { wind_gusts_10m: 50 }))),
    'mixed poor mixed mixed',
  );
  assert.equal(levels(temperatures({ 12: 14, 18: 12, 30: -2 })), 'good good poor mixed');
  assert.equal(levels(SNOW), 'poor poor poor good');
});

test('the reason is in figures, in the units of the reader', () => {
  const reason = (hourly, plan, preferences = METRIC) =>
    reasonOf(judged(hourly, plan).verdict, readerOf({ outlook: outlookWith(hourly), preferences }));
  assert.equal(reason(), 'Dry. Feels like 14°, gusts to 20 km/h.');
  assert.equal(
    reason(during(17, 18, wet(4)), { from: '16:00', to: '19:00' }),
    'Rain from 17:00 to 18:00, 4 mm. Feels like 14°, gusts to 20 km/h.',
  );
  assert.equal(
    reason(during(17, 18, { wind_gusts_10m: 95 }), {}, IMPERIAL),
    'Gusts to 59 mph. Dry. Feels like 57°.',
  );
  assert.equal(
    reason(during(17, 18, { precipitation_probability: 55 })),
    'Showers possible, 55%. Feels like 14°, gusts to 20 km/h.',
  );
  assert.match(reason(SNOW, { activity: 'ski' }), /^Fresh snow, 1\.\d cm\./);
});

test('thunder, ice, an official warning and unhealthy air are Poor for every activity', () => {
  const cool = temperatures({ 0: 4.5 });
  const warned = (level) => ({
    ...outlookWith(cool),
    warnings: [warningOf(now, '2027-01-05T17:05Z', { level })],
  });
  for (const activity of Object.keys(ACTIVITIES)) {
    for (const [name, outlook] of Object.entries({
      'dry thunder': outlookWith(layers(cool, during(17, 18, { weather_code: 95 }))),
      'freezing drizzle': outlookWith(layers(cool, during(17, 18, wet(0.1, 56)))),
      'icy roads': outlookWith(layers(temperatures({ 12: 3, 16: -1 }), during(11, 13, wet(2)))),
      air: outlookWith(cool, { air: { aqi: 151 } }),
      warning: warned('warning'),
    }))
      assert.equal(judge(outlook, { ...RIDE, activity }).verdict.level, 'poor', `${activity}, ${name}`);
    assert.notEqual(judge(warned('watch'), { ...RIDE, activity }).verdict.level, 'good');
  }
});

test('missing data, and a day beyond the forecast, are never Good', () => {
  for (const variable of ['precipitation', 'wind_gusts_10m', 'temperature_2m'])
    assert.equal(levelOf(stamps(16, 19, { [variable]: null })), 'unknown', variable);
  assert.equal(levelOf(during(17, 18, { wind_gusts_10m: null, weather_code: 95 })), 'poor');
  assert.equal(levelOf(undefined, { date: '2027-01-25' }), 'tooEarly');
  assert.deepEqual(
    [judged(undefined, { date: '2027-01-11' }).isEarly, judged(undefined, { date: '2027-01-12' }).isEarly],
    [false, true],
  );
});

test("a window follows the place's wall clock, across a clock change and midnight", () => {
  const windows = (plan, name, from, count) => {
    const found = [];
    for (let time = Date.parse(from); found.length < count; time = found.at(-1).end)
      found.push(nextWindow({ ...RIDE, date: null, ...plan }, zoneAround(name, time), time));
    return found.map(({ start, end }) => `${iso(start)} ${iso(end).slice(6)}`);
  };
  const early = { weekdays: [1, 2, 3, 4, 5], from: '06:30', to: '07:30' };
  assert.deepEqual(windows(early, 'America/New_York', '2027-03-12T00:00Z', 2), [
    '03-12T11:30 12:30',
    '03-15T10:30 11:30',
  ]);
  assert.deepEqual(windows(early, 'Asia/Kolkata', '2027-01-04T20:00Z', 1), ['01-05T01:00 02:00']);
  // Friday night's window is still the next one at 01:00 on Saturday.
  assert.deepEqual(windows({ weekdays: [5], from: '22:00', to: '02:00' }, 'UTC', '2027-01-09T01:00Z', 2), [
    '01-08T22:00 02:00',
    '01-15T22:00 02:00',
  ]);
  assert.deepEqual(
    windows({ weekdays: [0], from: '02:30', to: '03:00' }, 'America/New_York', '2027-03-13T00:00Z', 1),
    ['03-14T07:30 08:00'],
  );
});

test('a better time is the nearest Good window, by daylight if the plan was, or there is none', () => {
  const better = (hourly, plan) => {
    const found = judged(hourly, plan).better;
    return found && `${found.date} ${found.from} ${found.to}`;
  };
  assert.equal(better(during(14, 18, wet(2))), '2027-01-05 18:00 18:45');
  assert.equal(better(during(17, 20, wet(2))), '2027-01-05 16:15 17:00');
  assert.equal(better(during(13, 19, wet(2))), '2027-01-06 17:00 17:45');
  assert.equal(better(during(13, 21, wet(2)), { from: '20:00', to: '21:00' }), '2027-01-05 21:00 22:00');
  assert.equal(better(during(13, 72, wet(2))), null);
  assert.equal(better(during(3, 6, wet(2)), { from: '05:00', to: '05:30' }), '2027-01-05 06:00 06:30');
});

test('a hazard does not end where its data does', () => {
  const unstable = { cape: 3500, lifted_index: -8 };
  const known = (hours) => (stamp) =>
    stamp.day * 24 + stamp.hour < hours ? unstable : { cape: null, lifted_index: null };
  for (const hourly of [() => unstable, known(18)]) {
    const { verdict, better } = judged(hourly);
    assert.deepEqual([verdict.concerns[0].type, better], ['unstable', null]);
    assert.equal(levelOf(hourly, { date: '2027-01-07' }), verdict.level);
  }
  assert.equal(levelOf(known(18), { date: '2027-01-09' }), 'good');

  const smoke = { now, air: { aqi: 300 } };
  for (const readAt of [now, '2027-01-05T12:00Z']) {
    const { verdict, better } = judge(constructedOutlook(smoke, readAt), RIDE);
    assert.deepEqual([verdict.level, better], ['poor', null]);
  }
});

test('a better time is free, at a waking hour, and else the least bad', () => {
  const weekly = { date: null, weekdays: [1, 2, 3, 4, 5] };
  assert.equal(judged(during(13, 21, wet(2)), weekly).better, null);
  const commute = { activity: 'commute', from: '06:00', to: '06:45', date: '2027-01-06' };
  assert.equal(judged(during(28, 34, wet(2)), commute).better.date, '2027-01-07');
  const { better } = judged(layers(() => ({ wind_gusts_10m: 38 }), during(14, 18, wet(2))));
  assert.deepEqual([better.from, better.level], ['18:00', 'mixed']);
});

test('adopting a better time moves only that window of a weekly plan', () => {
  const outlook = outlookWith(during(14, 18, wet(2)));
  const plan = { ...RIDE, date: null, weekdays: [2, 3] };
  const { window, better } = judge(outlook, plan);
  const moved = movedTo(plan, window, better);
  const next = judge(outlook, moved);
  assert.deepEqual([iso(next.window.start), next.verdict.level], ['01-05T18:00', 'good']);
  assert.equal(iso(nextWindow(moved, outlook.zone, next.window.end).start), '01-06T17:00');
});

test('a plan that cannot be says why', () => {
  const problem = (plan) =>
    planProblem({ ...RIDE, ...plan }, zoneAround('UTC', 0), Date.parse('2027-01-05T17:30Z'))?.message;
  assert.equal(problem({}), undefined);
  assert.equal(problem({ from: '06:00', to: '00:00' }), undefined);
  assert.match(problem({ to: '17:30' }), /already passed/);
  assert.match(problem({ to: '17:00' }), /same time/);
  assert.match(problem({ to: '16:00' }), /ends before it starts/);
  assert.match(problem({ date: null }), /weekday/);
  assert.match(problem({ date: '2029-01-01' }), /a year away/);
  assert.match(problem({ name: 'x'.repeat(41) }), /at most 40/);
});

test('the briefings speak of the next plan, and the model hears neither its name nor its time', () => {
  const plans = [
    { ...RIDE, name: 'Secret errand' },
    { ...RIDE, activity: 'run', from: '09:00', to: '10:00', isPaused: true },
  ];
  for (const kind of ['briefing', 'morning']) {
    const offer = offerOf(kind, outlookWith(during(14, 18, wet(2))), { plans });
    assert.match(ownText(offer), /Rain will catch your 17:00 ride\. A start at 18:00 looks good\./);
    assert.doesNotMatch(questionFor(offer, null).facts, /Secret|17:00/);
  }
  assert.match(ownText(offerOf('briefing', outlookWith(), { plans })), /your 17:00 ride/i);
});

test("the manual's table of limits is the code's", () => {
  const manual = readFileSync(new URL('../../../../docs/plans.md', import.meta.url), 'utf8').replaceAll(
    '−',
    '-',
  );
  for (const [activity, { rain, snow, gust, heat, cold }] of Object.entries(ACTIVITY_LIMITS)) {
    const { name } = ACTIVITIES[activity];
    const cells = [rain, snow, gust, heat, cold].map(
      (limit) => limit?.map((value) => (value || limit === cold ? value : 'any')).join(' / ') ?? 'welcome',
    );
    assert.ok(manual.includes(`| ${name} | ${cells.join(' | ')} |`), name);
  }
});
