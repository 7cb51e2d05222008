/** @import { Point } from '../contract/fields.js' */
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { MAX_TEXT_LENGTH } from '../contract/limits.js';

/** @typedef {'granted' | 'denied' | 'undetermined'} Permission */

export const UNNAMED = 'My location';

/** Well under the distance that moves the place, because it is measured from the last fix, not the saved point. */
const FOLLOW_METRES = 200;
const FIX_TIMEOUT = 15_000;
const NAME_TIMEOUT = 5000;

/** @param {Location.LocationObject} position @returns {Point} */
const toPoint = ({ coords }) => ({ lat: coords.latitude, lon: coords.longitude });

/**
 * Null if it fails or takes longer. Neither a fix nor the geocoder has a limit of its own.
 * @template Value
 * @param {number} limit
 * @param {Promise<Value>} promise
 * @returns {Promise<Value | null>}
 */
const within = (limit, promise) =>
  new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), limit);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });

/**
 * Permission is no use while location is off for the whole phone.
 * @param {Location.LocationPermissionResponse} response
 * @returns {Promise<Permission>}
 */
const toPermission = async ({ status }) =>
  status === 'granted' && !(await Location.hasServicesEnabledAsync()) ? 'denied' : status;

export const readPermission = () => Location.getForegroundPermissionsAsync().then(toPermission);

export const askPermission = () => Location.requestForegroundPermissionsAsync().then(toPermission);

export const currentPoint = () =>
  within(
    FIX_TIMEOUT,
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }).then(toPoint),
  );

/** Reports positions until the returned function is called. @param {(point: Point) => void} onPoint */
export function followPoint(onPoint) {
  let isFollowing = true;
  const watching = Location.watchPositionAsync(
    { accuracy: Location.Accuracy.Balanced, distanceInterval: FOLLOW_METRES },
    (position) => isFollowing && onPoint(toPoint(position)),
    // With location services off, the place stays where it was.
  ).catch(() => null);
  return () => {
    isFollowing = false;
    watching.then((subscription) => subscription?.remove());
  };
}

/** Names a point with the phone's own geocoder. @param {Point} point */
export async function namePoint({ lat, lon }) {
  const [address] =
    (await within(NAME_TIMEOUT, Location.reverseGeocodeAsync({ latitude: lat, longitude: lon }))) ?? [];
  const text = (/** @type {string | null | undefined} */ value) => (value ?? '').slice(0, MAX_TEXT_LENGTH);
  return {
    lat,
    lon,
    name: text(address?.city ?? address?.district ?? address?.subregion) || UNNAMED,
    region: text(address?.region),
    country: text(address?.country),
  };
}

/** A browser has no geocoder. */
export const CAN_FIND_ADDRESSES = Platform.OS !== 'web';

/**
 * Null if the phone's own geocoder does not find it. That is rate-limited, so it is never asked while someone types.
 * @param {string} address
 * @returns {Promise<Point | null>}
 */
export async function findAddress(address) {
  // Android's geocoder answers only an app that may use the location.
  if (Platform.OS === 'android') await askPermission();
  const [found] = (await within(FIX_TIMEOUT, Location.geocodeAsync(address))) ?? [];
  return found ? { lat: found.latitude, lon: found.longitude } : null;
}
