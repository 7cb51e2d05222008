import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { compact, expand } from './compact.js';

const asSent = (value) => JSON.parse(JSON.stringify(value));

test('a column is its decimals and then its steps', () => {
  const hours = { start: 5, temp: [0.3, 0.4, 0.2, -1.3], gaps: [1, null, 2] };
  assert.deepEqual(compact({ hours }).hours, { start: 5, temp: 'CGCFf', gaps: [1, null, 2] });
});

test('any column comes back exactly as plain JSON would give it', () => {
  const decimals = fc.tuple(fc.integer(), fc.nat(4)).map(([whole, count]) => whole / 10 ** count);
  const tenths = fc.integer({ min: -900, max: 900 }).map((whole) => whole / 10);
  const anything = fc.option(fc.double());
  const column = fc.oneof(...[decimals, tenths, anything].map((value) => fc.array(value)));
  fc.assert(
    fc.property(column, (temp) => {
      const plain = { fetchedAt: 1, hours: { start: 0, temp } };
      assert.deepEqual(expand(asSent(compact(plain))), asSent(plain));
    }),
    { numRuns: 3000, seed: 1 },
  );
});
