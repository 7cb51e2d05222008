// A region's nowcast: making it from the provider's tiles, and reading it back.
import { deserialize, serialize } from 'node:v8';
import { SCAN } from '../geometry.js';
import { FAINTEST, NO_COVER, SNOW, WET, ZERO_DBZ } from '../levels.js';
import { blur, emptyGrid, halve, sample } from '../nowcast/grid.js';
import { LEADS, nowcast } from '../nowcast/nowcast.js';
import { packBytes, unpackBytes } from './scans.js';

/** Pixels around the region that the nowcast sees: an hour of fast rain. */
const SEEN = 192;
const SEEN_WIDTH = SCAN + 2 * SEEN;

/** Pixels around it that are kept, to follow the rain between two frames at its edge. */
export const KEPT = 32;
export const KEPT_WIDTH = SCAN + 2 * KEPT;

/** The motion and the kind of precipitation are kept for cells of this many pixels. */
const CELL = 16;
const CELLS = SEEN_WIDTH / CELL;

/** A shorter wet or dry stretch between two frames is an accident of the grid. */
const SHORTEST_MINUTES = 3;

/** @typedef {{ frames: Uint8Array[], east: Float32Array, south: Float32Array, snow: Float32Array }} Region */

/**
 * The middle of four tiles.
 * @param {(Uint8Array | null)[]} scans
 * @param {number} missing The value of a tile that is not there.
 */
function mosaicOf(scans, missing) {
  const half = SEEN_WIDTH / 2;
  const mosaic = new Uint8Array(SEEN_WIDTH * SEEN_WIDTH).fill(missing);
  scans.forEach((packed, index) => {
    if (!packed) return;
    const scan = unpackBytes(packed);
    const [isRight, isLower] = [index % 2, index >> 1];
    for (let row = 0; row < half; row++) {
      const start = (row + (isLower ? 0 : SCAN - half)) * SCAN + (isRight ? 0 : SCAN - half);
      mosaic.set(scan.subarray(start, start + half), (row + isLower * half) * SEEN_WIDTH + isRight * half);
    }
  });
  return mosaic;
}

/**
 * Above 0 where what falls nearby is snow. That goes with the cold ground, so it is not carried along with the rain.
 * @param {Uint8Array} levels
 */
function snowOf(levels) {
  const votes = emptyGrid({ width: CELLS, height: CELLS });
  for (let at = 0; at < levels.length; at += 3) {
    if (levels[at] === 0) continue;
    const cell = Math.floor(at / SEEN_WIDTH / CELL) * CELLS + Math.floor((at % SEEN_WIDTH) / CELL);
    votes.values[cell] += levels[at] > SNOW ? 1 : -1;
  }
  const [near, far] = [blur(votes, 1).values, blur(votes, 10).values];
  return votes.values.map((own, cell) => own + near[cell] / 10 + far[cell] / 1000);
}

/** @param {Uint8Array} levels */
function keptPart(levels) {
  const kept = new Uint8Array(KEPT_WIDTH * KEPT_WIDTH);
  for (let row = 0; row < KEPT_WIDTH; row++) {
    const start = (row + SEEN - KEPT) * SEEN_WIDTH + SEEN - KEPT;
    kept.set(levels.subarray(start, start + KEPT_WIDTH), row * KEPT_WIDTH);
  }
  return kept;
}

/**
 * @param {{ frames: { scans: (Uint8Array | null)[], age: number }[], cover: (Uint8Array | null)[] | null }} task
 * @returns {Uint8Array}
 */
export function nowcastRegion({ frames, cover }) {
  const uncovered = cover && mosaicOf(cover, 1);
  const observed = frames.map(({ scans, age }) => ({ levels: mosaicOf(scans, 0), age }));
  const snow = snowOf(observed[2].levels);
  for (const { levels } of observed) {
    for (let at = 0; at < levels.length; at++) levels[at] = uncovered?.[at] ? NO_COVER : levels[at] % SNOW;
  }
  const { frames: ahead, motion } = nowcast(observed, { width: SEEN_WIDTH, height: SEEN_WIDTH });
  const [east, south] = [motion?.east, motion?.south].map((grid) =>
    grid ? halve(halve(grid)).values.map((cells) => 4 * cells) : new Float32Array(CELLS * CELLS),
  );
  return serialize({ frames: ahead.map((levels) => packBytes(keptPart(levels))), east, south, snow });
}

/**
 * @param {Uint8Array} bytes
 * @returns {Region}
 */
export const readRegion = (bytes) => deserialize(Buffer.from(bytes));

/**
 * @param {Float32Array} cells
 * @param {number} left
 * @param {number} top Both in pixels of the region.
 */
export const cellValue = (cells, left, top) =>
  sample(cells, CELLS, CELLS, (left + SEEN) / CELL - 0.5, (top + SEEN) / CELL - 0.5);

/**
 * Evens out the wet and dry stretches that are too short to be real, unless a frame of the map shows them.
 * @param {number[]} dbz
 */
function withoutFlicker(dbz) {
  for (let start = 1, end = 1; start < dbz.length; start = end) {
    while (end < dbz.length && dbz[end] > 0 === dbz[start] > 0) end++;
    const holdsFrame = Math.ceil(start / 10) * 10 < end;
    if (end - start < SHORTEST_MINUTES && !holdsFrame) dbz.fill(dbz[start - 1], start, end);
  }
  return dbz;
}

/**
 * What falls on one pixel in each minute. Between two frames it follows the rain from the first and toward the second.
 * @param {{ region: Uint8Array, left: number, top: number }} task
 */
export function seriesInRegion({ region, left, top }) {
  const { frames, east, south, snow } = readRegion(region);
  const levels = frames.map(unpackBytes);
  const [across, down] = [east, south].map((cells) => cellValue(cells, left, top));

  /**
   * @param {number} lead
   * @param {number} steps How long until what is read there arrives here.
   */
  function upwind(lead, steps) {
    const [x, y] = [left - steps * across, top - steps * down].map((at) =>
      Math.min(Math.max(Math.round(at) + KEPT, 0), KEPT_WIDTH - 1),
    );
    const level = levels[lead][y * KEPT_WIDTH + x];
    // A forecast frame has nothing under the threshold, so dry counts as just under it in all.
    return level === NO_COVER || level < WET ? (FAINTEST + WET) / 2 : level;
  }

  const dbz = Array.from({ length: 10 * LEADS + 1 }, (_, minute) => {
    const [lead, share] = [Math.floor(minute / 10), (minute % 10) / 10];
    const level = Math.round(
      (1 - share) * upwind(lead, share) + (share && share * upwind(lead + 1, share - 1)),
    );
    return level >= WET ? level - ZERO_DBZ : 0;
  });
  return { dbz: withoutFlicker(dbz), isSnow: cellValue(snow, left, top) > 0 };
}
