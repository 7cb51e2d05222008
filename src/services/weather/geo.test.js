import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findDuplicate, hasMoved, metresBetween } from './geo.js';
import { reorder } from './order.js';

const HERE = { lat: 40, lon: -105, isDeviceLocation: false };
const north = (metres) => ({ lat: HERE.lat + (metres / 6_371_000) * (180 / Math.PI), lon: HERE.lon });

test('a point up to 500 m from a fixed place repeats it', () => {
  assert.deepEqual(
    [300, 500, 501].map((metres) => findDuplicate([HERE], north(metres))),
    [HERE, HERE, undefined],
  );
  assert.equal(findDuplicate([{ ...HERE, isDeviceLocation: true }], HERE), undefined);
});

test('the device has moved when it is over 1 km away', () => {
  assert.deepEqual(
    [1000, 1001].map((metres) => hasMoved(HERE, north(metres))),
    [false, true],
  );
});

test('property: distance is symmetric and ignores where longitude wraps', () => {
  const points = fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lon: fc.double({ min: -80, max: 80, noNaN: true }),
  });
  const turned = ({ lat, lon }) => ({ lat, lon: lon > 0 ? lon - 180 : lon + 180 });
  fc.assert(
    fc.property(
      points,
      points,
      (a, b) => Math.abs(metresBetween(a, b) - metresBetween(turned(b), turned(a))) < 0.01,
    ),
    { seed: 61, numRuns: 500 },
  );
});

test('property: reordering from any list loses and revives nothing, and keeps the order asked for', () => {
  const ids = fc.array(fc.constantFrom(...'abcdefgh'));
  fc.assert(
    fc.property(ids, ids, (saved, asked) => {
      const before = [...new Set(saved)];
      const after = reorder(
        before.map((id) => ({ id })),
        asked,
      ).map(({ id }) => id);
      assert.deepEqual([...after].sort(), [...before].sort());
      assert.deepEqual(
        after.filter((id) => asked.includes(id)),
        [...new Set(asked)].filter((id) => before.includes(id)),
      );
    }),
    { seed: 62, numRuns: 500 },
  );
});
