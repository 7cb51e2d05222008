/** @import { Point } from '../contract/fields.js' */
/** @import { Place } from '../contract/places.js' */
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { askPermission, currentPoint, namePoint, readPermission, followPoint } from '../device/location';
import { openPhoneSettings } from '../device/phoneSettings';
import { say, unsay } from '../messages';
import { usePreferenceStore } from '../preferences';
import { queryClient } from '../queryClient';
import { sleep } from '../waiting';
import { hasMoved } from '../weather/geo.js';
import { MINUTE } from '../weather/time.js';
import { ADDITIONS, addPlace, moveDevicePlace } from './changes';
import { beginChoice, usePlaces } from './usePlaces';

const PERMISSION = ['locationPermission'];
const LOCATING = `${ADDITIONS} here`;

/** Read again on each foreground, since it is changed in the phone's settings. */
export const useLocationPermission = () => useQuery({ queryKey: PERMISSION, queryFn: readPermission }).data;

async function askToLocate() {
  const permission = await askPermission();
  queryClient.setQueryData(PERMISSION, permission);
  return permission === 'granted';
}

/** Shows the prompt if the phone still has one to show, and else its settings. */
export async function turnOnLocation() {
  if ((await readPermission()) === 'denied') await openPhoneSettings();
  else await askToLocate();
}

/**
 * Where the phone is, after asking for permission if need be.
 * @param {(reason: string) => void} onFailure
 */
export async function findPhone(onFailure) {
  const isAllowed = await askToLocate();
  const point = isAllowed ? await currentPoint() : null;
  if (!isAllowed) onFailure('Location is off for this app. Search for a place instead.');
  else if (!point) onFailure('Your location could not be found. Try again, or search for a place.');
  return point;
}

/**
 * Saves and shows where the phone is. A later choice of place calls it off.
 * @returns {Promise<boolean>} Whether it is now the place on Home.
 */
export async function saveDevicePlace() {
  const isChosen = beginChoice();
  unsay(LOCATING);
  const point = await findPhone((text) => isChosen() && say({ topic: LOCATING, text }));
  if (!point) return false;
  const named = await namePoint(point);
  if (!isChosen()) return false;
  usePreferenceStore.setState({ lastFix: point });
  return addPlace({ ...named, isDeviceLocation: true }, isChosen);
}

/**
 * Whether a place is where this phone is. The device's place may have been put there by another phone of the account.
 * @param {Place | undefined} place
 */
export const useIsHere = (place) =>
  usePreferenceStore(({ lastFix }) =>
    Boolean(place?.isDeviceLocation && lastFix && !hasMoved(place, lastFix)),
  );

/**
 * The phone's position since the app opened, while it is wanted and allowed.
 * @param {boolean} isWanted
 */
function usePosition(isWanted) {
  const [position, setPosition] = useState(/** @type {Point | null} */ (null));
  const permission = useLocationPermission();
  const isFollowing = isWanted && permission === 'granted';

  useEffect(() => {
    if (permission && permission !== 'granted') usePreferenceStore.setState({ lastFix: null });
  }, [permission]);

  useEffect(() => {
    if (!isFollowing) return;
    const stop = followPoint((point) => {
      usePreferenceStore.setState({ lastFix: point });
      setPosition(point);
    });
    return () => {
      stop();
      setPosition(null);
    };
  }, [isFollowing]);
  return position;
}

/**
 * Brings the device's place to the phone while the app is open, also after another phone has taken it elsewhere.
 * @param {boolean} enabled
 */
export function useFollowDevice(enabled) {
  const device = usePlaces().places?.find((place) => place.isDeviceLocation);
  const position = usePosition(enabled && device !== undefined);
  const target = device && position && hasMoved(device, position) ? position : null;

  useEffect(() => {
    if (!target) return;
    let isWanted = true;
    /** @param {Point} point */
    async function follow(point) {
      const named = await namePoint(point);
      // A move that fails offline is tried again, even if the phone then lies still.
      while (isWanted && !(await moveDevicePlace(named))) await sleep(MINUTE / 4);
    }
    follow(target);
    return () => void (isWanted = false);
  }, [target]);
}
