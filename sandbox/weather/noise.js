/**
 * A repeatable number from 0 to 1.
 * @param {number} seed
 * @param {number} step
 */
export function random(seed, step) {
  const mixed = Math.imul(seed ^ Math.imul(step, 0x9e3779b1), 0x85ebca6b);
  return (Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 0) / 2 ** 32;
}

/**
 * @param {number} position
 * @param {(step: number) => number} valueAt
 */
function between(position, valueAt) {
  const step = Math.floor(position);
  const blend = (1 - Math.cos((position - step) * Math.PI)) / 2;
  return valueAt(step) * (1 - blend) + valueAt(step + 1) * blend;
}

/** @param {{ lat: number, lon: number }} point */
export const seedOf = ({ lat, lon }) => Math.round(lat * 4) * 2003 + Math.round(lon * 4);

/**
 * A smooth wave from 0 to 1. Each seed has as many as there are channels.
 * @param {number} seed
 * @param {number} channel
 * @param {number} position In periods.
 */
export const waveOf = (seed, channel, position) =>
  between(position, (step) => random(Math.imul(seed, 31) + channel * 7919, step));

/**
 * The same over a plane.
 * @param {number} x
 * @param {number} y
 */
export const patchesAt = (x, y) => between(y, (row) => waveOf(row, 9, x));
