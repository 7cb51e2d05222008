// Places that the user names: where they stand, a pin, coordinates or an address.
/** @import { Point } from '../contract/fields.js' */
import { findAddress, namePoint, UNNAMED } from '../device/location';
import { say, unsay } from '../messages';
import { formatCoordinates } from '../weather/coordinates.js';
import { ADDITIONS, addPlace } from './changes';
import { findPhone } from './devicePlace';

const FINDING = `${ADDITIONS} spot`;

/** @typedef {Awaited<ReturnType<typeof namePoint>> & { suggestion?: string }} Spot */

/**
 * A point with the name of its town, where the phone knows that, and else of its coordinates.
 * @param {Point} point
 * @returns {Promise<Spot>}
 */
export async function spotAt(point) {
  const named = await namePoint(point);
  return named.name === UNNAMED ? { ...named, name: formatCoordinates(point) } : named;
}

export async function spotHere() {
  unsay(ADDITIONS);
  const point = await findPhone((text) => say({ topic: FINDING, text }));
  return point && spotAt(point);
}

/** @param {string} address */
export async function spotOfAddress(address) {
  unsay(ADDITIONS);
  const point = await findAddress(address);
  if (point) return { ...(await spotAt(point)), suggestion: address.split(',')[0].trim() };
  say({
    topic: FINDING,
    text: 'That address was not found. Add its town, check the connection, or drop a pin.',
  });
  return null;
}

/**
 * @param {Spot} spot
 * @param {string} name Empty to keep the spot's own.
 * @returns {Promise<boolean>} Whether it is now the place on Home.
 */
export function saveSpot({ suggestion: _suggestion, ...spot }, name) {
  unsay(ADDITIONS);
  return addPlace(name && name !== spot.name ? { ...spot, name, mapName: spot.name } : spot);
}
