/** @import { Push } from '../device/push' */
import { useEffect } from 'react';
import { create } from 'zustand';
import { listenToPushes } from '../device/push';
import { knownPlaces } from '../places/usePlaces';
import { queryClient } from '../queryClient';
import { useSession } from '../session';
import { keys } from '../storedQueries';
import { registerAgain, usePushPermission } from './registration';

const NONE = {
  /** Those that came while the app was open, newest first. The phone keeps no copy, so they stay until dismissed. */
  arrived: /** @type {Push[]} */ ([]),
  /** A tapped push, until its place or plan has been shown. */
  toOpen: /** @type {Push | null} */ (null),
};

export const usePushes = create(() => NONE);

useSession.subscribe(() => usePushes.setState(NONE));

/**
 * The push may come from a newer forecast than the one on this phone, however fresh that is.
 * @param {Push} push
 */
function catchUpWith({ placeId }) {
  const place = knownPlaces()?.find(({ id }) => id === placeId);
  for (const queryKey of place ? [keys.forecast(place), keys.radar(place)] : [])
    queryClient.invalidateQueries({ queryKey });
  for (const queryKey of placeId ? [keys.inbox, keys.warnings, keys.plans] : [])
    queryClient.invalidateQueries({ queryKey });
}

/** @param {Push} push */
export const dismissPush = ({ id }) =>
  usePushes.setState(({ arrived }) => ({ arrived: arrived.filter((each) => each.id !== id) }));

/** @param {Push} push */
export function openPush(push) {
  dismissPush(push);
  catchUpWith(push);
  if (push.placeId) usePushes.setState({ toOpen: push });
}

/** @param {Push} push */
function showPush(push) {
  // A resend replaces the first.
  dismissPush(push);
  catchUpWith(push);
  usePushes.setState(({ arrived }) => ({ arrived: [push, ...arrived] }));
}

export function usePushListener() {
  const isAllowed = usePushPermission() === 'granted';
  useEffect(() => {
    if (isAllowed) return listenToPushes({ onNewToken: registerAgain, onArrive: showPush, onOpen: openPush });
  }, [isAllowed]);
}
