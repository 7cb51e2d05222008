/** @import { Point } from '../contract/fields.js' */
import { DUPLICATE_METRES, MOVE_METRES } from '../contract/limits.js';

const EARTH_METRES = 6_371_000;
const RADIANS = Math.PI / 180;

/** Great-circle distance, to the millimetre so that a limit is not missed by floating point. @param {Point} a @param {Point} b */
export function metresBetween(a, b) {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  return Math.round(2000 * EARTH_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)))) / 1000;
}

/**
 * The fixed place that a new one would repeat. The device's place goes where it goes, so it is never compared.
 * @template {Point & { isDeviceLocation: boolean }} Saved
 * @param {Saved[]} places @param {Point} point
 */
export const findDuplicate = (places, point) =>
  places.find((place) => !place.isDeviceLocation && metresBetween(place, point) <= DUPLICATE_METRES);

/** @param {Point} stored @param {Point} position */
export const hasMoved = (stored, position) => metresBetween(stored, position) > MOVE_METRES;
