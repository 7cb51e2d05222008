import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constructedSnapshot, during, wet } from '../../../e2e/support/forecasts.js';
import { METRIC } from '../../../e2e/support/home.js';
import { warningOf } from '../../../e2e/support/plans.js';
import { bestAmong, comparedSpan, describeCompared, presentRow } from './compare.js';
import { formatRange } from './spanWords.js';

const now = Date.parse('2027-01-05T14:00Z');
const SATURDAY = { date: '2027-01-09', part: 'afternoon' };
const SHOWER = during(4 * 24 + 16, 4 * 24 + 18, wet(0.7));
const rowOf = (options, choice = SATURDAY, warnings = []) =>
  comparedSpan({ snapshot: constructedSnapshot(options), warnings }, now, choice);

test("a row shows the span in its place's own time", () => {
  for (const timezone of ['UTC', 'America/Denver', 'Asia/Tokyo']) {
    const row = rowOf({ timezone, hourly: SHOWER });
    const words = describeCompared(row, { ...METRIC, now, zone: row.zone });
    assert.deepEqual(
      [formatRange(row.hours, { zone: row.zone, hour12: false }), words],
      ['12:00–18:00', 'Rain from 16:00 · 1.4 mm · gusts 20 km/h'],
    );
  }
  assert.equal(rowOf({ timezone: 'Asia/Tokyo' }, { date: '2027-01-05', part: 'afternoon' }), 'over');
  assert.equal(rowOf({ days: 3 }), null);
});

const best = (...rows) => bestAmong([...rows.entries()]);

test('the places that stand out are best, and where none does, the list says why', () => {
  const [dry, rainy] = [rowOf(), rowOf({ hourly: SHOWER })];
  assert.deepEqual([best(rainy, dry, null).best, best(dry, rainy, dry).best], [[1], [0, 2]]);
  assert.deepEqual(
    [best(rainy, rainy), best(dry, dry), best(dry)].map(({ best, why }) => [best.length, why]),
    [
      [0, 'No place is both dry and safe then.'],
      [0, 'No place stands out.'],
      [0, null],
    ],
  );
});

test('a place with a hazard is never best, and its row names the hazard', () => {
  const tomorrow = { date: '2027-01-06', part: 'afternoon' };
  const rainy = rowOf({ hourly: () => wet(1) }, tomorrow);
  for (const [options, words] of [
    [{ hourly: () => ({ apparent_temperature: 42 }) }, /^Intense heat throughout, feels like 42°/],
    [{ hourly: () => ({ cape: 3500, lifted_index: -8 }) }, /^Storms could form throughout/],
    [{ air: { aqi: 320 } }, /^Bad air may last, US AQI 320/],
  ]) {
    const row = rowOf(options, tomorrow);
    assert.deepEqual(best(row, rainy).best, []);
    assert.match(describeCompared(row, { ...METRIC, now, zone: row.zone }), words);
  }
  const warned = rowOf({}, tomorrow, [warningOf(now, '2027-01-10T00:00Z')]);
  assert.deepEqual(best(warned, rainy).best, []);
});

test('a leader of which only the brief forecast is known waits for its whole one', () => {
  const brief = { ...rowOf(), isBrief: true };
  assert.deepEqual(best(rowOf({ hourly: SHOWER }), brief), {
    best: [],
    unsettled: [1],
    why: 'The best place is not known yet.',
  });
});

test('a row for now has the high, the low and the next rain', () => {
  const lineOf = (hourly) => presentRow({ snapshot: constructedSnapshot({ hourly }) }, now, METRIC).line;
  assert.equal(lineOf(), 'High 15° · Tonight 15° · Dry for 24 hours');
  assert.equal(lineOf(during(32, 34, wet(1))), 'High 15° · Tonight 15° · Rain from 08:00 tomorrow');
});
