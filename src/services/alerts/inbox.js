/** @import { Alert, Inbox } from '../contract/alerts.js' */
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { changeSettings } from '../account/settings';
import { useAccount } from '../account/useAccount';
import { request } from '../api';
import { INBOX_DAYS } from '../contract/limits.js';
import { usePlaces } from '../places/usePlaces';
import { usePreferenceStore } from '../preferences';
import { keys } from '../storedQueries';
import { useNow } from '../useNow';
import { isKnownHazard } from '../weather/alerts/words.js';
import { DAY, MINUTE } from '../weather/time.js';

/**
 * @param {number | null} [before]
 * @returns {Promise<Inbox>}
 */
const readInbox = (before) => request('GET', before ? `/alerts?before=${before}` : '/alerts');

/** The first page. It is the one that the phone stores. */
export const inboxQuery = queryOptions({ queryKey: keys.inbox, queryFn: () => readInbox() });

/**
 * An entry can come or change with no push, so the inbox is also asked for now and then.
 * @param {boolean} enabled
 */
export function useInboxSync(enabled) {
  useQuery({ ...inboxQuery, enabled, refetchInterval: 5 * MINUTE, notifyOnChangeProps: [] });
}

function useReadThrough() {
  const stored = useAccount()?.alertsReadThrough ?? 0;
  return usePreferenceStore((state) => Math.max(stored, state.unsentSettings.alertsReadThrough ?? 0));
}

/**
 * Leaves out what the server has since removed, which a stored page may still hold.
 * @param {Alert[]} alerts
 */
function useShown(alerts) {
  const { places = [] } = usePlaces();
  const now = useNow();
  return alerts.filter(
    ({ placeId, createdAt, hazard }) =>
      now - createdAt < INBOX_DAYS * DAY &&
      (!hazard || isKnownHazard(hazard)) &&
      places.some(({ id }) => id === placeId),
  );
}

/** It causes no request. */
export function useUnreadCount() {
  const readThrough = useReadThrough();
  const { data } = useQuery({ ...inboxQuery, enabled: false });
  return useShown(data?.alerts.filter(({ id }) => id > readThrough) ?? []).length;
}

/** For the open inbox. What it shows counts as read, but keeps its mark until the screen is left. */
export function useInbox() {
  const { data: first, error, refetch } = useQuery(inboxQuery);
  const older = useInfiniteQuery({
    queryKey: ['older alerts', first?.next],
    queryFn: ({ pageParam }) => readInbox(pageParam),
    initialPageParam: first?.next,
    getNextPageParam: ({ next }) => next,
    enabled: false,
    gcTime: 0,
  });
  const pages = [first, ...(older.data?.pages ?? [])];
  const byId = new Map(pages.flatMap((page) => page?.alerts ?? []).map((alert) => [alert.id, alert]));
  const alerts = useShown([...byId.values()]).sort((a, b) => b.createdAt - a.createdAt || a.id - b.id);

  const readThrough = useReadThrough();
  const [readAtOpening] = useState(readThrough);
  const newest = first?.alerts[0]?.id ?? 0;
  // The inbox stays mounted under a screen that was opened from it.
  const isInView = useIsFocused();
  useEffect(() => {
    if (isInView && newest > readThrough) changeSettings({ alertsReadThrough: newest });
  }, [isInView, newest, readThrough]);

  return {
    /** Undefined until some page is known. */
    alerts: first && alerts,
    isUnread: (/** @type {Alert} */ { id }) => id > readAtOpening,
    error,
    refetch,
    older: pages.at(-1)?.next
      ? { load: () => older.fetchNextPage(), isLoading: older.isFetching, error: older.error }
      : null,
  };
}
