import { NO_COVER, WET } from '../levels.js';

/** A wet patch of at most this many pixels that does not move is a mast, a hill or a wind farm. */
const SPECK = 12;

/** @param {number} level */
const isWet = (level) => level >= WET && level !== NO_COVER;

/**
 * The pixels of the wet patch around one, as far as it takes to tell that it is more than a speck.
 * @param {Uint8Array} levels
 * @param {number} width
 * @param {number} start
 */
function patchAt(levels, width, start) {
  const patch = [start];
  for (let index = 0; index < patch.length && patch.length <= SPECK; index++) {
    for (const step of [1, -1, width, -width, width + 1, width - 1, 1 - width, -1 - width]) {
      const next = patch[index] + step;
      if (isWet(levels[next]) && !patch.includes(next)) patch.push(next);
    }
  }
  return patch;
}

/**
 * @template {{ levels: Uint8Array }} Frame
 * @param {Frame[]} frames Three, oldest first.
 * @param {{ width: number }} size
 * @returns {Frame[]}
 */
export function withoutSpecks(frames, { width }) {
  const [oldest, middle, latest] = frames.map(({ levels }) => levels);
  const cleaned = frames.map((frame) => ({ ...frame, levels: frame.levels.slice() }));
  for (let at = 0; at < latest.length; at++) {
    // A patch is looked at from a corner only, which spares the inside of every real shower.
    if (!isWet(latest[at]) || isWet(latest[at - 1]) || isWet(latest[at - width])) continue;
    const patch = patchAt(latest, width, at);
    if (patch.length > SPECK) continue;
    const hasStayed = [oldest, middle].some((levels) =>
      patch.some((pixel) => isWet(levels[pixel]) && patchAt(levels, width, pixel).length <= SPECK),
    );
    if (hasStayed) for (const { levels } of cleaned) for (const pixel of patch) levels[pixel] = 0;
  }
  return cleaned;
}
