/** @import { Point } from '../weather/types.js' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ApiFailure } from '../api';
import { askPermission, currentPoint, namePoint, readPermission, watchPoint } from '../device/location';
import { queryClient } from '../queryClient';
import { hasMoved } from '../weather/geo.js';
import { MINUTE } from '../weather/time.js';
import { addPlace, moveDevicePlace } from './changes';
import { usePlaces } from './usePlaces';

const PERMISSION = ['locationPermission'];

/** Read again on each foreground, since it is changed in the phone's settings. */
export const useLocationPermission = () => useQuery({ queryKey: PERMISSION, queryFn: readPermission }).data;

async function saveDevicePlace() {
  const permission = await askPermission();
  queryClient.setQueryData(PERMISSION, permission);
  if (permission !== 'granted')
    throw new ApiFailure('refused', 'Location is off for this app. Search for a place instead.');
  const point = await currentPoint().catch(() => {
    throw new ApiFailure('refused', 'Your location could not be found. Try again, or search for a place.');
  });
  await addPlace({ ...(await namePoint(point)), isDeviceLocation: true });
}

/** Asks for permission if need be, then saves and selects where the phone is. */
export const useSaveDevicePlace = () => useMutation({ mutationFn: saveDevicePlace });

/** Moves the device's place along with the phone while the app is open. @param {boolean} enabled */
export function useFollowDevice(enabled) {
  const device = usePlaces().places?.find((place) => place.isDeviceLocation);
  const isAllowed = useLocationPermission() === 'granted' && enabled;
  const { lat, lon } = device ?? {};

  useEffect(() => {
    if (!isAllowed || lat === undefined || lon === undefined) return;
    const stored = { lat, lon };
    let latest = stored;
    let isMoving = false;

    /** @param {Point} point */
    async function follow(point) {
      latest = point;
      if (isMoving || !hasMoved(stored, point)) return;
      isMoving = true;
      await moveDevicePlace(await namePoint(point)).catch(() => {});
      isMoving = false;
    }

    const stopWatching = watchPoint(follow);
    // A move that failed offline is tried again, even if the phone then lies still.
    const retry = setInterval(() => follow(latest), MINUTE);
    return () => {
      stopWatching();
      clearInterval(retry);
    };
  }, [isAllowed, lat, lon]);
}
