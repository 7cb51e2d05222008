// What the nowcast goes by. Fine clues are on a grid of 2 pixels, and wide ones on a grid of 4.
/** @import { Grid, Shift } from './grid.js' */
import { FAINTEST, NO_COVER, WET } from '../levels.js';
import { addTo, blur, blurCovered, carry, emptyGrid, halve } from './grid.js';
import { doubleShift, motionOf } from './motion.js';

/** @param {(level: number) => number} valueOf */
const tableOf = (valueOf) =>
  Float32Array.from({ length: 256 }, (_, level) => (level === NO_COVER ? 0 : valueOf(level)));

/** In tens of dBZ. Above 35 dBZ, rain that is stronger is no surer to last. */
const ECHO = tableOf((level) => Math.min(Math.max(level - FAINTEST + 1, 0), 29) / 10);
const IS_WET = tableOf((level) => Number(level >= WET));
const IS_COVERED = tableOf(() => 1);
const STRENGTH = tableOf((level) => Math.max(level - FAINTEST + 1, 0));

/** @typedef {{ width: number, height: number }} Size */

/**
 * The mean of a table's values over each 2 by 2 pixels.
 * @param {Uint8Array} levels
 * @param {Size} size
 * @param {Float32Array} table
 */
function readGrid(levels, { width, height }, table) {
  const grid = emptyGrid({ width: (width + 1) >> 1, height: (height + 1) >> 1 });
  const out = grid.values;
  for (let y = 0, at = 0; y < height; y += 2) {
    const top = y * width;
    const bottom = y + 1 < height ? top + width : top;
    for (let x = 0; x < width; x += 2) {
      const right = x + 1 < width ? x + 1 : x;
      const upper = table[levels[top + x]] + table[levels[top + right]];
      out[at++] = (upper + table[levels[bottom + x]] + table[levels[bottom + right]]) / 4;
    }
  }
  return grid;
}

/**
 * @typedef {object} Clues
 * @property {Shift} motion On the wide grid.
 * @property {Grid[]} fine These and the wide ones travel with the rain.
 * @property {Grid[]} wide
 * @property {Grid[]} fixed These stay with the ground, as rain on a mountain does. They are on the wide grid.
 * @property {Grid} strength On the fine grid.
 */

/**
 * @param {{ levels: Uint8Array, age: number }[]} frames Three, oldest first.
 * @param {Size} size
 * @returns {Clues}
 */
export function cluesOf(frames, size) {
  const { levels } = frames[2];
  const [echo, wet, cover] = [ECHO, IS_WET, IS_COVERED].map((table) => readGrid(levels, size, table));
  const wide = frames.map((frame, index) => ({
    age: frame.age,
    echo: halve(index === 2 ? echo : readGrid(frame.levels, size, ECHO)),
    cover: halve(index === 2 ? cover : readGrid(frame.levels, size, IS_COVERED)),
  }));
  const motion = motionOf(wide);
  const latest = wide[2];

  const covers = new Map([1, 2, 4, 8, 16].map((radius) => [radius, blur(latest.cover, radius)]));
  const around = (/** @type {Grid} */ grid, /** @type {number} */ radius) =>
    blurCovered(grid, /** @type {Grid} */ (covers.get(radius)), radius);

  /** How much each echo has grown in ten minutes, where both frames cover it. */
  const growths = wide.slice(0, 2).map((earlier) => {
    const growth = emptyGrid(latest.echo);
    const [before, wasCovered] = [earlier.echo, earlier.cover].map(
      (grid) => carry(grid, motion, earlier.age).values,
    );
    for (let at = 0; at < before.length; at++) {
      const isKnown = wasCovered[at] > 0.99 && latest.cover.values[at] > 0.99;
      growth.values[at] = isKnown ? (latest.echo.values[at] - before[at]) / earlier.age : 0;
    }
    return growth;
  });

  const wideWet = halve(wet);
  const meanEcho = wide.reduce((sum, frame) => addTo(sum, frame.echo, 1 / 3), emptyGrid(latest.echo));
  const fineCover = blur(cover, 1);
  const slowGrowth = [2, 4, 8].map((radius) => around(growths[0], radius));
  return {
    motion,
    fine: [echo, wet, blurCovered(echo, fineCover, 1), blurCovered(wet, fineCover, 1)],
    wide: [
      ...[1, 2, 4, 8, 16].map((radius) => around(latest.echo, radius)),
      ...[2, 8].map((radius) => around(wideWet, radius)),
      ...[1, 4].map((radius) => around(growths[1], radius)),
      around(growths[0], 1),
      ...slowGrowth,
      latest.cover,
      /** @type {Grid} */ (covers.get(4)),
    ],
    fixed: [...[1, 4].map((radius) => around(meanEcho, radius)), around(latest.echo, 2), ...slowGrowth],
    strength: readGrid(levels, size, STRENGTH),
  };
}

/**
 * Where each cell's weather comes from, at one lead after another. The path bends with the motion on its way.
 * @param {Shift} motion
 * @param {number} count
 * @param {Size} fineSize
 * @returns {Shift[]} On the fine grid.
 */
export function pathsOf(motion, count, fineSize) {
  let path = motion;
  return Array.from({ length: count }, (_, lead) => {
    if (lead > 0) {
      const [east, south] = [carry(motion.east, path), carry(motion.south, path)];
      path = { east: addTo(east, path.east, 1), south: addTo(south, path.south, 1) };
    }
    return doubleShift(path, fineSize);
  });
}
