/** @import { Point } from '../../src/services/weather/types.js' */

/** @typedef {Point & { key: string }} Cell */

/**
 * Neighbours share a cell, and providers learn no exact position. The default is about 1 km.
 * @param {Point} point
 * @param {number} [perDegree]
 * @returns {Cell}
 */
export function cellOf(point, perDegree = 100) {
  const lat = Math.round(point.lat * perDegree) / perDegree;
  const lon = Math.round(point.lon * perDegree) / perDegree;
  return { lat, lon, key: `${lat},${lon}` };
}
