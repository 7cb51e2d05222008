import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constructedSnapshot, during, wet } from '../../../e2e/support/forecasts.js';
import { METRIC } from '../../../e2e/support/home.js';
import { warningOf } from '../../../e2e/support/plans.js';
import { bestAmong, comparedSpan, describeCompared, describeHours, presentRow } from './compare.js';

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
      [describeHours(row, false), words],
      ['12:00–18:00', 'Rain from 16:00 on · 1.4 mm · gusts 20 km/h'],
    );
  }
  assert.equal(rowOf({ timezone: 'Asia/Tokyo' }, { date: '2027-01-05', part: 'afternoon' }), 'over');
  assert.equal(rowOf({ days: 3 }), null);
});

test('the best place is marked only when it stands out, and never under a warning', () => {
  const [dry, rainy] = [rowOf(), rowOf({ hourly: SHOWER })];
  const warned = rowOf({}, SATURDAY, [warningOf(now, '2027-01-10T00:00Z')]);
  const best = (...rows) => bestAmong([...rows.entries()]);
  assert.deepEqual(
    [best(rainy, dry, null), best(dry, dry, rainy), best(rainy, rainy), best(dry), best(warned, rainy)],
    [1, undefined, undefined, undefined, undefined],
  );
});

test('a row for now has the high, the low and the next rain', () => {
  const lineOf = (hourly) => presentRow({ snapshot: constructedSnapshot({ hourly }) }, now, METRIC).line;
  assert.equal(lineOf(), 'High 15° · Tonight 15° · Dry for 24 hours');
  assert.equal(lineOf(during(32, 34, wet(1))), 'High 15° · Tonight 15° · Rain from 08:00 tomorrow');
});
