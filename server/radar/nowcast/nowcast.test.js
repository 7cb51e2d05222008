import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { readFrame } from '../../../bench/greyFrames.js';
import { needsRecordings, radarEventPath } from '../../../e2e/support/programs.js';
import { NO_COVER, WET } from '../levels.js';
import { nowcast } from './nowcast.js';

const SIZE = { width: 401, height: 283 };

const frameOf = (levelAt, age) => ({
  age,
  levels: new Uint8Array(SIZE.width * SIZE.height).map((_, at) =>
    levelAt(at % SIZE.width, Math.floor(at / SIZE.width), age),
  ),
});
const castOf = (levelAt, ages = [2, 1, 0]) =>
  nowcast(
    ages.map((age) => frameOf(levelAt, age)),
    SIZE,
  ).frames;

/** A shower that is at (x, y) now, and moves by (dx, dy) pixels in each step. */
const shower =
  ({ x, y, dx, dy = 0, radius = 14, core = 75 }) =>
  (column, row, age) => {
    const level =
      WET + (core - WET) * (1 - (Math.hypot(column - x + dx * age, row - y + dy * age) / radius) ** 2);
    return level < 39 ? 0 : Math.round(level);
  };

const pixelsFrom = (least, levels) =>
  [...levels.keys()].filter((at) => levels[at] >= least && levels[at] !== NO_COVER);

function assertAround(levels, [x, y], least = WET) {
  const pixels = pixelsFrom(least, levels);
  const mean = (valueOf) => pixels.reduce((sum, at) => sum + valueOf(at), 0) / pixels.length;
  const middle = [mean((at) => at % SIZE.width), mean((at) => Math.floor(at / SIZE.width))];
  assert.ok(Math.hypot(middle[0] - x, middle[1] - y) < 5, `${middle} is not around ${[x, y]}`);
}

for (const [dx, dy] of [
  [0, 0],
  [10, 0],
  [-6, 9],
  [22, -5],
]) {
  test(`a shower that moves by ${dx}, ${dy} in a step is carried on`, () => {
    const frames = castOf(shower({ x: 170, y: 140, dx, dy, radius: 20 }));
    for (const lead of [1, 3, 6]) assertAround(frames[lead], [170 + lead * dx, 140 + lead * dy]);
  });
}

test('with a frame missing, the true intervals give the same speed', () => {
  for (const ages of [
    [3, 1, 0],
    [3, 2, 0],
  ])
    assertAround(castOf(shower({ x: 120, y: 140, dx: 10 }), ages)[6], [180, 140]);
});

test('a speck that does not move is not rain, and a small shower that moves is', () => {
  const speck = (x, y) => (Math.abs(x - 90) <= 1 && Math.abs(y - 60) <= 1 ? 80 : 0);
  assert.deepEqual(
    castOf(speck).map((levels) => pixelsFrom(WET, levels).length),
    Array(7).fill(0),
  );
  const small = shower({ x: 200, y: 200, dx: 5, radius: 4 });
  const frames = castOf((x, y, age) => speck(x, y) || small(x, y, age));
  assertAround(frames[0], [200, 200]);
  assertAround(frames[2], [210, 200]);
});

test('where all is dry, no motion is worked out', () => {
  assert.equal(
    nowcast(
      [2, 1, 0].map((age) => frameOf(() => 45, age)),
      SIZE,
    ).motion,
    null,
  );
});

test('the edge of cover neither holds the rain back nor gets any', () => {
  const moving = shower({ x: 130, y: 140, dx: 10, radius: 22 });
  const frames = castOf((x, y, age) => (x < 100 || y > 250 ? NO_COVER : moving(x, y, age)));
  assertAround(frames[6], [190, 140]);
  assert.equal(frames[6][140 * SIZE.width + 50], NO_COVER);
});

test('a small heavy core keeps its strength and its place beside wide light rain', () => {
  const [core, wide] = [
    shower({ x: 90, y: 70, dx: 8, radius: 12, core: 88 }),
    shower({ x: 220, y: 190, dx: 8, radius: 70, core: 60 }),
  ];
  const frames = castOf((x, y, age) => Math.max(core(x, y, age), wide(x, y, age)));
  for (const lead of [1, 3, 6]) assertAround(frames[lead], [90 + 8 * lead, 70], 80);
});

describe('real summer storms', needsRecordings, () => {
  test('heavy rain keeps its share of the wet area in every forecast frame', () => {
    const { frames } = JSON.parse(readFileSync(radarEventPath('mch-2016-07-11/event.json'), 'utf8'));
    const observed = frames
      .slice(6, 9)
      .map(({ file }, index) => ({ ...readFrame(radarEventPath(`mch-2016-07-11/${file}`)), age: 2 - index }));
    const shareOf = (levels) => pixelsFrom(32 + 40, levels).length / pixelsFrom(WET, levels).length;
    const [latest, ...ahead] = nowcast(observed, observed[0]).frames.map(shareOf);
    assert.ok(latest > 0.01);
    for (const share of ahead)
      assert.ok(share > 0.75 * latest && share < 1.33 * latest, `${share} against ${latest}`);
  });
});
