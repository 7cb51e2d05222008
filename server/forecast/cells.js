/** @import { Point } from '../../src/services/contract/fields.js' */
import { indexBy } from '../../src/services/weather/outlook/runs.js';

/** @typedef {Point & { key: number }} Cell */

/**
 * Neighbours share a cell, and providers learn no exact position. The default is about 1 km.
 * @param {Point} point
 * @param {number} [perDegree]
 * @returns {Cell}
 */
export function cellOf(point, perDegree = 100) {
  const row = Math.round(point.lat * perDegree);
  const column = Math.round(point.lon * perDegree);
  return { lat: row / perDegree, lon: column / perDegree, key: row * 361 * perDegree + column };
}

/**
 * The cell of about 1 km that has this key.
 * @param {number} key
 */
export function cellAt(key) {
  const row = Math.round(key / 36_100);
  return cellOf({ lat: row / 100, lon: (key - row * 36_100) / 100 });
}

/**
 * The cells that these places lie in, and the users who have one in each.
 * @param {{ cell: number, userId: string }[]} places
 */
export function cellsOf(places) {
  const inCell = indexBy(places, ({ cell }) => cell);
  return {
    cells: [...new Set(places.map(({ cell }) => cell))],
    usersOf: (/** @type {number} */ cell) => inCell(cell).map(({ userId }) => userId),
  };
}
