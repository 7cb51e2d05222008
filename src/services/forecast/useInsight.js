/** @import { InsightKind, InsightReply } from '../weather/insights/present.js' */
/** @import { Snapshot } from '../contract/forecast.js' */
/** @import { Place } from '../contract/places.js' */
/** @import { Preferences } from '../weather/types.js' */
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { now as clock } from '../device/clock';
import { keys } from '../storedQueries';
import { insightKey, presentInsight } from '../weather/insights/present.js';
import { isFresh } from '../weather/snapshot.js';
import { requestAbout } from './useForecast';

/** @typedef {{ key: string | null, fetchedAt: number, reply: InsightReply }} Asked */

/**
 * The text to show now. It is the template until the server has something better that is still true.
 * @param {InsightKind} kind
 * @param {{ place: Place, snapshot: Snapshot, now: number, preferences: Preferences, isOnScreen: boolean }} view
 */
export function useInsight(kind, { place, snapshot, now, preferences, isOnScreen }) {
  const key = useMemo(() => insightKey(kind, snapshot, now), [kind, snapshot, now]);
  const { data, refetch } = useQuery({
    queryKey: keys.insight(place, kind),
    queryFn: async () =>
      /** @type {Asked} */ ({
        key,
        fetchedAt: clock(),
        reply: await requestAbout('POST', place, `insights/${kind}`),
      }),
    enabled: false,
  });

  // A stale snapshot is about to be replaced, or cannot be; either way there is nothing to ask yet.
  const isDue =
    isOnScreen && key !== null && isFresh(snapshot, now) && !(data?.key === key && isFresh(data, now));
  useEffect(() => {
    if (isDue) refetch({ cancelRefetch: false });
  }, [isDue, data, now, place, refetch]);

  const reply = data?.reply ?? null;
  return useMemo(() => {
    const present = (/** @type {InsightReply | null} */ from) =>
      presentInsight({ kind, snapshot, now, preferences, reply: from });
    const insight = present(reply);
    return { ...insight, template: insight.isAi ? present(null).text : insight.text };
  }, [kind, snapshot, now, preferences, reply]);
}
