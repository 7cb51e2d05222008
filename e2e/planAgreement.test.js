// A verdict, its better time, a compared row and Day detail, over thousands of seeded forecasts.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  bestAmong,
  comparedSpan,
  describeCompared,
  PARTS,
  presentRow,
} from '../src/services/weather/compare.js';
import { dayDetail } from '../src/services/weather/outlook/dayDetail.js';
import { hoursOfDate } from '../src/services/weather/outlook/hours.js';
import { judge } from '../src/services/weather/plans/judge.js';
import { verdictOf } from '../src/services/weather/plans/verdict.js';
import { movedTo } from '../src/services/weather/plans/windows.js';
import { reasonOf } from '../src/services/weather/plans/words.js';
import { readerOf } from '../src/services/weather/reader.js';
import { describeTemperatures } from '../src/services/weather/temperatureLine.js';
import { HOUR } from '../src/services/weather/time.js';
import { eachForecast, FORECASTS } from './support/eachForecast.js';
import { METRIC } from './support/home.js';
import { isFit } from './support/planClaims.js';
import { randomPlan } from './support/plans.js';

const UNWORDED = /NaN|undefined|null|Infinity|[{}]/;
const overlapping = (parts, { start, end }) => parts.filter((part) => part.start < end && part.end > start);
const KINDS = [
  'wet',
  'thunder',
  'unstable',
  'ice',
  'icyRoads',
  'gale',
  'downpour',
  'heat',
  'cold',
  'air',
  'fog',
];
const timesOf = ({ certainty, spells }) => [
  certainty,
  ...spells.map(({ start, end, water }) => [start, end, water]),
];
const figuresOf = ({ high, low, rain, snow, gust, chance, condition }) => ({
  high,
  low,
  rain,
  snow,
  gust,
  chance,
  condition,
});

describe('plans and places, over seeded forecasts', { concurrency: true }, () => {
  test('a verdict agrees with the reply and Day detail, and its better time is better once adopted', async () => {
    const seen = new Set();
    await eachForecast(FORECASTS, (world) => {
      const { outlook, now, random, oracle } = world;
      const plan = randomPlan(random, outlook, 72);
      const { window, verdict, better } = judge(outlook, plan);
      seen.add(verdict.level + (better ? ', movable' : ''));
      assert.doesNotMatch(reasonOf(verdict, readerOf({ outlook, preferences: METRIC })), UNWORDED);
      if (verdict.level === 'good') assert.ok(isFit(plan.activity, window, world), 'Good against the reply');

      const wetOn = (date) => dayDetail(outlook, date)?.found('wet').spells ?? [];
      const wet = overlapping(
        [window.start, window.end].flatMap((time) => wetOn(oracle.dateOf(time))),
        window,
      );
      const told = verdict.concerns.filter(
        ({ type, isPossible }) => ['rain', 'snow'].includes(type) && !isPossible,
      );
      for (const concern of told) assert.ok(overlapping(wet, concern).length, 'a fall that Day detail lacks');
      if (verdict.isDry) assert.deepEqual(wet, []);

      if (!better) return;
      const adopted = judge(outlook, movedTo(plan, window, better));
      assert.deepEqual(
        [adopted.verdict.level, adopted.window.end - adopted.window.start],
        [better.level, window.end - window.start],
      );
      const shift = Math.abs(better.start - window.start) / HOUR;
      assert.ok(better.start >= now && (shift <= 3 || shift === 24 || shift === 48), 'how far it moves');
      assert.ok(
        better.level === 'mixed' || isFit(plan.activity, better, world),
        'the better time against the reply',
      );
    });
    assert.deepEqual([...seen].sort(), [
      'good',
      'mixed',
      'mixed, movable',
      'poor',
      'poor, movable',
      'unknown',
    ]);
  });

  test('a row of Places, Home, a Day and a plan have the same findings for the same hours', async () => {
    await eachForecast(FORECASTS, ({ snapshot, outlook, now, date, random }) => {
      const data = { snapshot };
      const present = presentRow(data, now, METRIC);
      assert.deepEqual([present.temp, present.condition], [outlook.present.temp, outlook.present.condition]);
      assert.ok(
        describeTemperatures(outlook, METRIC).endsWith(present.line.split(' · ').slice(0, 2).join(' · ')),
        present.line,
      );

      const day = dayDetail(outlook, date);
      const whole = comparedSpan(data, now, { date, part: 'all' });
      assert.deepEqual(figuresOf(whole), figuresOf(day));
      for (const kind of KINDS) assert.deepEqual(timesOf(whole.found(kind)), timesOf(day.found(kind)), kind);

      const row = comparedSpan(data, now, { date, part: random.pick(Object.keys(PARTS).slice(1)) });
      if (!row || row === 'over') return;
      const words = describeCompared(row, readerOf({ outlook, preferences: METRIC }));
      assert.doesNotMatch(words, UNWORDED);
      const { span } = row;
      const hours = overlapping(hoursOfDate(outlook, date), span);
      assert.ok(
        Math.abs(hours.reduce((sum, { rain }) => sum + rain, 0) - row.rain) < 0.01,
        "the row's rain against its hours",
      );
      const verdict = verdictOf(outlook, { activity: 'walk' }, span);
      assert.deepEqual([verdict.isDry, verdict.gust], [/(^| · )Dry/.test(words), row.gust], words);
      for (const kind of ['thunder', 'ice', 'icyRoads', 'rain', 'snow']) {
        const onDay = overlapping(day.found(kind).spells, span).length > 0;
        const onPlan = verdict.concerns.some(({ type }) => type === kind);
        assert.deepEqual([row.found(kind).spells.length > 0, onPlan], [onDay, onDay], kind);
      }
      // Among cold places, one is still the best.
      if (verdict.concerns.some(({ type, level }) => level === 'poor' && type !== 'cold'))
        assert.deepEqual(
          bestAmong([
            [0, row],
            [1, whole],
          ]).best.filter((key) => key === 0),
          [],
        );
    });
  });
});
