// Carries the latest rain along its motion. A fitted blend of clues ranks where it will be wet, the wet area is held
// nearly as it is, and the strengths of the latest frame are dealt out again, so that heavy rain stays heavy.
/** @import { Clues, Size } from './clues.js' */
/** @import { Grid, Shift } from './grid.js' */
import { NO_COVER, WET } from '../levels.js';
import { cluesOf, pathsOf } from './clues.js';
import { addTo, blur, carry, double, emptyGrid } from './grid.js';
import { withoutSpecks } from './specks.js';
import { WEIGHTS } from './weights.js';

export const LEADS = 6;

/** The wet area at each lead, against that of the latest rain as it is carried. It grows for the showers that are yet to form. */
const AREA = [1.04, 1.08, 1.11, 1.14, 1.16, 1.2];

const BINS = 1024;

/**
 * @param {Grid[]} grids
 * @param {number[]} weights
 */
const blend = (grids, weights) =>
  grids.reduce((sum, grid, index) => addTo(sum, grid, weights[index]), emptyGrid(grids[0]));

/**
 * The log odds of rain in each fine cell, but for a constant.
 * @param {Clues} clues
 * @param {Shift} path
 * @param {number[]} weights For the fine clues, then the wide, then the fixed.
 */
function oddsOf({ fine, wide, fixed }, path, weights) {
  const travelling = addTo(blend(fine, weights), double(blend(wide, weights.slice(fine.length)), fine[0]), 1);
  const staying = double(blend(fixed, weights.slice(fine.length + wide.length)), fine[0]);
  return addTo(carry(travelling, path), staying, 1);
}

/**
 * How many fine cells get each level when the latest frame is carried as it is.
 * @param {Uint8Array} levels
 * @param {Size} size
 * @param {Shift} path
 * @returns {{ counts: Float64Array, isKnown: Uint8Array }} A cell is unknown if its weather comes from beyond the cover.
 */
function carriedLevels(levels, { width, height }, { east, south }) {
  const counts = new Float64Array(256);
  const isKnown = new Uint8Array(east.values.length);
  for (let y = 0, at = 0; y < east.height; y++) {
    for (let x = 0; x < east.width; x++, at++) {
      const column = Math.round(2 * (x - east.values[at]));
      const row = Math.round(2 * (y - south.values[at]));
      if (column < 0 || row < 0 || column >= width || row >= height) continue;
      const level = levels[row * width + column];
      if (level === NO_COVER || levels[2 * (y * width + x)] === NO_COVER) continue;
      counts[level]++;
      isKnown[at] = 1;
    }
  }
  return { counts, isKnown };
}

/**
 * The value that so many of the known cells are above.
 * @param {Float32Array} values
 * @param {Uint8Array} isKnown
 * @param {number} count
 */
function thresholdFor(values, isKnown, count) {
  const [least, span] = [-8, 32];
  const histogram = new Uint32Array(BINS);
  for (let at = 0; at < values.length; at++) {
    const bin = (((values[at] - least) * BINS) / span) | 0;
    histogram[bin < 0 ? 0 : bin >= BINS ? BINS - 1 : bin] += isKnown[at];
  }
  let [bin, above] = [BINS, 0];
  while (bin > 0 && above < count) above += histogram[--bin];
  return count > 0 ? least + (bin * span) / BINS : Infinity;
}

/**
 * Deals the wet levels out to the wet pixels, the highest to those of the greatest strength.
 * @param {Float32Array} odds
 * @param {number} threshold
 * @param {Float32Array} strength In dBZ above the faintest echo.
 * @param {Float64Array} counts
 * @param {Uint8Array} latest
 */
function dealLevels(odds, threshold, strength, counts, latest) {
  const binsPerDbz = BINS / 128;
  const histogram = new Uint32Array(BINS);
  let pixels = 0;
  for (let at = 0; at < odds.length; at++) {
    if (odds[at] < threshold || latest[at] === NO_COVER) continue;
    histogram[(strength[at] * binsPerDbz) | 0]++;
    pixels++;
  }

  const total = counts.subarray(WET).reduce((sum, count) => sum + count, 0);
  const levelOfBin = new Uint8Array(BINS);
  for (let bin = 0, below = 0, level = WET, dealt = counts[WET]; bin < BINS; below += histogram[bin++]) {
    const share = (below + histogram[bin] / 2) / pixels;
    while (dealt < share * total) dealt += counts[++level];
    levelOfBin[bin] = level;
  }

  const levels = new Uint8Array(odds.length);
  for (let at = 0; at < odds.length; at++) {
    if (latest[at] === NO_COVER) levels[at] = NO_COVER;
    else if (odds[at] >= threshold) levels[at] = levelOfBin[(strength[at] * binsPerDbz) | 0];
  }
  return levels;
}

/**
 * The next hour, in steps of ten minutes.
 * @param {{ levels: Uint8Array, age: number }[]} observed Three frames, oldest first. An age is in steps before the last.
 * @param {Size} size
 * @param {number[][]} [weights] For each lead.
 * @returns {{ frames: Uint8Array[], motion: Shift | null }} The first frame is the latest, without what is not rain.
 *   The motion is on a grid of 4 pixels, in its cells; where all is dry there is none.
 */
export function nowcast(observed, size, weights = WEIGHTS) {
  const frames = withoutSpecks(observed, size);
  const latest = frames[2].levels;
  if (!hasRain(latest)) return { frames: Array(LEADS + 1).fill(latest), motion: null };

  const clues = cluesOf(frames, size);
  // Blurred in part, so that pixels at the rain's new edge are still ranked by how near they are to a core.
  const strength = blend([clues.strength, blur(clues.strength, 2)], [0.6, 0.4]);
  const ahead = pathsOf(clues.motion, LEADS, strength).map((path, lead) => {
    const odds = oddsOf(clues, path, weights[lead]);
    const { counts, isKnown } = carriedLevels(latest, size, path);
    const wetCells = counts.subarray(WET).reduce((sum, count) => sum + count, 0);
    const threshold = thresholdFor(odds.values, isKnown, wetCells * AREA[lead]);
    return dealLevels(
      double(odds, size).values,
      threshold,
      double(carry(strength, path), size).values,
      counts,
      latest,
    );
  });
  return { frames: [latest, ...ahead], motion: clues.motion };
}

/** @param {Uint8Array} levels */
function hasRain(levels) {
  for (let at = 0; at < levels.length; at++) if (levels[at] >= WET && levels[at] !== NO_COVER) return true;
  return false;
}
