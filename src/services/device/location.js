/** @import { Point } from '../weather/types.js' */
import * as Location from 'expo-location';
import { MAX_TEXT_LENGTH } from '../weather/limits.js';

/** @typedef {'granted' | 'denied' | 'undetermined'} Permission */

export const UNNAMED = 'My location';

/** Well under the distance that moves the place, because it is measured from the last fix, not the saved point. */
const WATCH_METRES = 200;

/** @param {Location.LocationObject} position @returns {Point} */
const toPoint = ({ coords }) => ({ lat: coords.latitude, lon: coords.longitude });

/** @returns {Promise<Permission>} */
export const readPermission = async () => (await Location.getForegroundPermissionsAsync()).status;

/** @returns {Promise<Permission>} */
export const askPermission = async () => (await Location.requestForegroundPermissionsAsync()).status;

export const currentPoint = async () =>
  toPoint(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));

/** Reports positions until the returned function is called. @param {(point: Point) => void} onPoint */
export function watchPoint(onPoint) {
  const watching = Location.watchPositionAsync(
    { accuracy: Location.Accuracy.Balanced, distanceInterval: WATCH_METRES },
    (position) => onPoint(toPoint(position)),
    // With location services off, the place stays where it was.
  ).catch(() => null);
  return () => void watching.then((subscription) => subscription?.remove());
}

/** Names a point with the phone's own geocoder. @param {Point} point */
export async function namePoint({ lat, lon }) {
  const [address] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lon }).catch(() => []);
  const text = (/** @type {string | null | undefined} */ value) => (value ?? '').slice(0, MAX_TEXT_LENGTH);
  return {
    lat,
    lon,
    name: text(address?.city ?? address?.district ?? address?.subregion) || UNNAMED,
    region: text(address?.region),
    country: text(address?.country),
  };
}
