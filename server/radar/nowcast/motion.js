// Dense Lucas-Kanade motion, from coarse grids to fine.
/** @import { Grid, Shift } from './grid.js' */
import { blur, carry, double, emptyGrid, halve } from './grid.js';

/** From the grid that is given, down to an eighth of it. */
const LEVELS = 4;

/** The radius in cells over which the motion is taken to be the same. */
const WINDOW = 9;
const ROUNDS = 2;

/** Where echoes have too little shape to show their motion, this keeps that of the coarser grid. */
const STIFFNESS = 0.001;

/**
 * @typedef {object} Frame
 * @property {Grid} echo
 * @property {Grid} cover
 * @property {number} age In steps of ten minutes before the latest.
 */

/**
 * Adds what one pair of frames says about the error in the motion to the sums of its least-squares equations.
 * @param {Float32Array[]} sums
 * @param {Frame} earlier
 * @param {Frame} later
 * @param {Shift} motion
 */
function addPair([xx, xy, yy, xt, yt], earlier, later, motion) {
  const span = earlier.age - later.age;
  const { width, height, values: after } = later.echo;
  const before = carry(earlier.echo, motion, span).values;
  const [covered, wasCovered] = [later.cover.values, carry(earlier.cover, motion, span).values];
  const [east, south] = [motion.east.values, motion.south.values];
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1, end = at + width - 2; at < end; at++) {
      // The edge of radar cover stands still, and would be taken for rain that does.
      if (covered[at] < 0.9 || wasCovered[at] < 0.9) continue;
      const dx = (span * (after[at + 1] - after[at - 1] + before[at + 1] - before[at - 1])) / 4;
      const dy =
        (span * (after[at + width] - after[at - width] + before[at + width] - before[at - width])) / 4;
      // Solving for the whole motion, and not its correction, lets the window smooth it too.
      const change = before[at] - after[at] + dx * east[at] + dy * south[at];
      xx[at] += dx * dx;
      xy[at] += dx * dy;
      yy[at] += dy * dy;
      xt[at] += dx * change;
      yt[at] += dy * change;
    }
  }
}

/**
 * @param {Frame[]} frames
 * @param {Shift} motion The best so far.
 * @param {Shift} coarser
 * @param {number} radius
 * @param {number} stiffness
 * @returns {Shift}
 */
function improve(frames, motion, coarser, radius, stiffness) {
  const size = frames[0].echo;
  const sums = [0, 1, 2, 3, 4].map(() => emptyGrid(size));
  for (let index = 1; index < frames.length; index++)
    addPair(
      sums.map(({ values }) => values),
      frames[index - 1],
      frames[index],
      motion,
    );
  const [xx, xy, yy, xt, yt] = sums.map((sum) => blur(sum, radius).values);
  const [east, south] = [emptyGrid(size), emptyGrid(size)];
  for (let at = 0; at < xx.length; at++) {
    const a = xx[at] + stiffness;
    const d = yy[at] + stiffness;
    const e = xt[at] + stiffness * coarser.east.values[at];
    const f = yt[at] + stiffness * coarser.south.values[at];
    const determinant = a * d - xy[at] * xy[at];
    east.values[at] = (d * e - xy[at] * f) / determinant;
    south.values[at] = (a * f - xy[at] * e) / determinant;
  }
  return { east, south };
}

/**
 * @param {Shift} shift
 * @param {{ width: number, height: number }} size
 * @returns {Shift}
 */
export const doubleShift = ({ east, south }, size) => ({
  east: double(east, size, 2),
  south: double(south, size, 2),
});

/**
 * How far the rain moves in ten minutes, in cells of the frames' grid.
 * @param {Frame[]} frames Oldest first.
 * @param {number} [levels]
 * @returns {Shift}
 */
export function motionOf(frames, levels = LEVELS) {
  const size = frames[0].echo;
  // Blurring lets a coarse grid see a long way. On a fine one it would wipe out small showers.
  const smooth =
    levels > 2
      ? frames
      : frames.map(({ echo, cover, age }) => ({ echo: blur(echo, 1), cover: blur(cover, 1), age }));
  let coarser = { east: emptyGrid(size), south: emptyGrid(size) };
  if (levels > 1) {
    const halves = frames.map(({ echo, cover, age }) => ({ echo: halve(echo), cover: halve(cover), age }));
    coarser = doubleShift(motionOf(halves, levels - 1), size);
  }
  // One motion for the whole area comes first, so that dry parts and lone showers have something to go by.
  const whole = Math.max(size.width, size.height);
  if (levels === 1)
    for (let round = 0; round < 4; round++) coarser = improve(smooth, coarser, coarser, whole, 1e-7);

  let motion = coarser;
  for (let round = 0; round < ROUNDS; round++) motion = improve(smooth, motion, coarser, WINDOW, STIFFNESS);
  return motion;
}
