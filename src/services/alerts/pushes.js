/** @import { Push } from '../device/push' */
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useReader } from '../account/settings';
import { listenToPushes } from '../device/push';
import { knownPlaces } from '../places/usePlaces';
import { queryClient } from '../queryClient';
import { useSession } from '../session';
import { keys } from '../storedQueries';
import { isInForce } from '../weather/alerts/hazards.js';
import { URGENCY } from '../weather/notices/kinds.js';
import { wordEntries } from '../weather/notices/words.js';
import { MINUTE } from '../weather/time.js';
import { inboxQuery } from './inbox';
import { registerAgain, usePushPermission } from './registration';

const NONE = {
  /** Those that came while the app was open, newest first. The phone keeps no copy, so they stay until dismissed. */
  arrived: /** @type {(Push & { arrivedAt: number })[]} */ ([]),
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
  usePushes.setState(({ arrived }) => ({ arrived: [{ ...push, arrivedAt: Date.now() }, ...arrived] }));
}

/** The pushes that came while the app was open and are still true, the most urgent first, in the words that hold now. */
export function useArrivedPushes() {
  const arrived = usePushes((state) => state.arrived);
  const reader = useReader();
  const isFollowing = arrived.some(({ entries, expiresAt }) => entries && reader.now < Number(expiresAt));
  const { data: inbox, dataUpdatedAt } = useQuery({
    ...inboxQuery,
    enabled: isFollowing,
    refetchInterval: MINUTE / 2,
  });
  const urgencyOf = (/** @type {Push} */ { urgency }) => Number(urgency ?? URGENCY.briefing);
  return arrived
    .flatMap((push) => {
      const ids = push.entries?.split(',').map(Number) ?? [];
      // Until the inbox has caught up with the push, the push's own words stand.
      const isKnown = ids.length > 0 && dataUpdatedAt > push.arrivedAt;
      if (!inbox || !isKnown) return reader.now < Number(push.expiresAt) ? { ...push, warning: null } : [];
      const entries = ids.flatMap((id) =>
        inbox.alerts.filter((each) => each.id === id && isInForce(each, reader.now)),
      );
      if (entries.length === 0) return [];
      const [{ placeId, warning }] = entries;
      return { ...push, ...wordEntries(entries, reader), placeId, warning };
    })
    .sort((a, b) => urgencyOf(a) - urgencyOf(b));
}

export function usePushListener() {
  const isAllowed = usePushPermission() === 'granted';
  useEffect(() => {
    if (isAllowed) return listenToPushes({ onNewToken: registerAgain, onArrive: showPush, onOpen: openPush });
  }, [isAllowed]);
}
