// What a user can set on one plan: its limits, its directions and its way back.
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
import { RIDE, warningOf } from '../../../../e2e/support/plans.js';
import { ACTIVITY_LIMITS, LIMIT_RANGES } from '../limits.js';
import { readerOf } from '../reader.js';
import { offerOf } from '../statements/offer.js';
import { zoneOfOffset } from '../time.js';
import { judge, weekOfPlan } from './judge.js';
import { LIMIT_KINDS, limitsProblem, stepped } from './ownLimits.js';
import { comingWindows, movedTo, planProblem } from './windows.js';
import { reasonOf } from './words.js';

const now = '2027-01-05T05:00Z';
const [NOW, UTC] = [Date.parse(now), zoneOfOffset(0)];
const blowing =
  (speed, from, gust = 30) =>
  () => ({ wind_speed_10m: speed, wind_direction_10m: from, wind_gusts_10m: gust });
const COMMUTE = {
  ...RIDE,
  date: null,
  weekdays: [1, 2, 3, 4, 5],
  from: '08:00',
  to: '08:45',
  back: { from: '17:00', to: '17:45' },
};

function told(hourly, plan, preferences = METRIC) {
  const outlook = constructedOutlook({ now, hourly });
  const { verdict } = judge(outlook, { ...RIDE, ...plan });
  return `${verdict.level}: ${reasonOf(verdict, readerOf({ outlook, preferences }))}`;
}

test("a plan's own limits take the place of its activity's", () => {
  assert.match(told(blowing(20, 0, 40)), /^mixed: Gusts to 40/);
  assert.match(told(blowing(20, 0, 40), { limits: { gust: [45, 60] } }), /^good/);
  assert.match(told(blowing(20, 0, 40), { limits: { gust: [20, 30] } }), /^poor/);
  assert.match(told(undefined, { limits: { cold: [14, 14] } }), /^poor: Cold/);
  assert.match(told(undefined, { limits: { cold: [5, 5] } }), /^good/);
});

test('rain that a plan can bear is still named, and a flood or thunder never passes', () => {
  const limits = { rain: [7.5, 7.5] };
  assert.match(told(during(17, 18, wet(2)), { limits }), /^good: Rain within its limit, 1.5 mm\./);
  assert.match(told(during(12, 20, wet(7)), { limits, from: '12:00', to: '20:00' }), /^mixed/);
  assert.match(told(during(17, 18, wet(2, 95)), { limits }), /^poor: Thunder/);
});

test('sailing needs a wind, from one of its directions', () => {
  const sail = { activity: 'sail', from: '12:00', to: '14:00', directions: [225, 270] };
  const inKnots = (hourly) => told(hourly, sail, { ...METRIC, windUnit: 'kn' });
  assert.equal(
    inKnots(blowing(22, 250)),
    'good: Dry. Feels like 14°, wind from WSW up to 12 kn, gusts to 16 kn.',
  );
  assert.match(
    inKnots(layers(blowing(22, 250), stamps(13, 13, { wind_speed_10m: 9 }))),
    /^mixed: Too little wind, down to 5 kn/,
  );
  assert.match(inKnots(blowing(4, 250)), /^poor: Too little wind/);
  assert.match(
    inKnots(layers(blowing(22, 250), stamps(13, 13, { wind_direction_10m: 0 }))),
    /^mixed: Wind from N, which is not/,
  );
  assert.match(inKnots(blowing(22, 90)), /^poor: Wind from E/);
  assert.match(inKnots(blowing(null, 250)), /^unknown/);
  assert.match(inKnots(blowing(22, null)), /^unknown/);
});

test('a headwind on the way out is a tailwind on the way back, and a breath of air is neither', () => {
  const sides = (hourly) =>
    weekOfPlan(constructedOutlook({ now, hourly }), { ...COMMUTE, heading: 270 })[0].turns.map(
      ({ verdict }) => verdict.wind?.side,
    );
  assert.deepEqual(sides(blowing(18, 290)), ['head', 'tail']);
  assert.deepEqual(sides(blowing(18, 350)), ['cross', 'cross']);
  assert.deepEqual(sides(blowing(5, 290)), [undefined, undefined]);
  assert.match(told(blowing(18, 290), { heading: 270 }), /a headwind of 18 km\/h/);
});

test('a weekly plan has a verdict for each way on each of its next seven days', () => {
  const week = weekOfPlan(constructedOutlook({ now, hourly: during(41, 42, wet(3)) }), COMMUTE);
  assert.deepEqual(
    week.map(({ date, turns }) => [date.slice(8), ...turns.map(({ verdict }) => verdict.level)].join(' ')),
    ['05 good good', '06 good poor', '07 good good', '08 good good', '11 good good'],
  );
});

test('moving one way leaves the other, on its day and in its order', () => {
  const outlook = constructedOutlook({ now: '2027-01-05T12:00Z', hourly: during(17, 18, wet(3)) });
  for (const plan of [COMMUTE, { ...COMMUTE, date: '2027-01-05', weekdays: [] }]) {
    const { window, better } = judge(outlook, plan);
    const coming = comingWindows(movedTo(plan, window, better), UTC, NOW);
    assert.deepEqual(
      coming.slice(0, 2).map(({ from }) => from),
      ['08:00', '16:15'],
    );
  }
  const early = { ...COMMUTE, back: { from: '09:00', to: '09:30' } };
  const wetUntilTen = layers(temperatures({ 0: 15 }), during(4, 10, wet(3)));
  assert.equal(judge(constructedOutlook({ now, hourly: wetUntilTen }), early).better, null);
});

test('the way back from a night shift is on the next day, and one that overlaps the way out is refused', () => {
  const shift = {
    ...COMMUTE,
    weekdays: [1],
    from: '21:00',
    to: '21:30',
    back: { from: '06:00', to: '06:30' },
  };
  assert.deepEqual(
    comingWindows(shift, UTC, NOW)
      .slice(0, 2)
      .map(({ date, from }) => `${date} ${from}`),
    ['2027-01-05 06:00', '2027-01-11 21:00'],
  );
  const fieldOf = (from, to) => planProblem({ ...COMMUTE, back: { from, to } }, UTC, NOW)?.field;
  assert.deepEqual(
    [
      fieldOf('08:45', '09:30'),
      fieldOf('08:30', '09:00'),
      fieldOf('17:00', '17:00'),
      fieldOf('17:00', '16:00'),
      fieldOf('07:30', '08:15'),
    ],
    [undefined, 'back', 'back', 'back', 'back'],
  );
});

test('in any units, every step of a limit shows another figure and can be saved', () => {
  const units = [METRIC, IMPERIAL, ...['ms', 'kn', 'bft'].map((windUnit) => ({ ...METRIC, windUnit }))];
  for (const preferences of units) {
    for (const [kind, { format }] of Object.entries(LIMIT_KINDS)) {
      for (const [index, by] of [
        [0, 1],
        [0, -1],
        [1, 1],
        [1, -1],
      ]) {
        let limit = ACTIVITY_LIMITS.sail[kind];
        for (let next; (next = stepped({ kind, limit, index, by }, preferences)); limit = next) {
          assert.notEqual(format(next[index], preferences), format(limit[index], preferences));
          assert.equal(limitsProblem({ [kind]: next }), null);
        }
        const [least, most] = LIMIT_RANGES[kind];
        assert.ok(
          Math.abs(limit[index] - (by > 0 ? most : least)) < (most - least) / 5,
          `${kind} stops short`,
        );
      }
    }
  }
  assert.match(limitsProblem({ gust: [50, 120] }), /^Gusts: a limit lies between 10 and 90/);
  assert.match(limitsProblem({ cold: [0, 5] }), /Poor cannot come before Mixed/);
});

test('a briefing does not call a round trip good when its way back is not', () => {
  const briefing = (hourly) =>
    ownText(offerOf('briefing', constructedOutlook({ now, hourly }), { plans: [COMMUTE] }));
  assert.match(briefing(), /Your 08:00 ride looks good/);
  assert.match(briefing(during(13, 21, wet(2))), /Rain will catch your 17:00 ride/);
});

test('no better time lies under an official warning of thunderstorms, however mild', () => {
  const outlook = constructedOutlook({ now, hourly: during(16, 19, wet(3)) });
  const betterUnder = (name) => {
    const warnings = [warningOf(now, '2027-01-09', { name, level: 'advisory', severity: 2 })];
    return judge({ ...outlook, warnings }, { ...RIDE, from: '17:00', to: '18:00' }).better;
  };
  assert.equal(betterUnder('yellow wind warning').level, 'mixed');
  assert.equal(betterUnder('yellow thunderstorm warning'), null);
});
