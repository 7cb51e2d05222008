/** @import { Place } from '../contract/places.js' */
/** @import { Look, Seen } from '../weather/looks.js' */
/** @import { WeatherView } from '../weather/types.js' */
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../queryClient';
import { useSession } from '../session';
import { readEntry } from '../storage';
import { keys } from '../storedQueries';
import { afterSeeing, describeChange, lookBefore } from '../weather/looks.js';
import { readerOf } from '../weather/reader.js';

/**
 * How a place's days and plans have looked on this phone.
 * @param {Place | undefined} place
 */
export function useSeenBefore(place) {
  const userId = useSession((state) => state.session?.userId ?? '');
  const queryKey = place ? keys.seen(place) : ['no place', 'seen'];
  const read = async () => /** @type {Seen} */ ((await readEntry(userId, queryKey.join('/'))) ?? {});
  return useQuery({ queryKey, queryFn: place ? read : skipToken, staleTime: Infinity }).data;
}

/**
 * Remembers how these days or plans look while they are on screen. That is stored with the place's weather, and so goes
 * with the place, or at sign-out.
 * @param {Place} place
 * @param {[key: string, look: Look][]} looks
 * @param {number} now
 */
export function useSeen(place, looks, now) {
  const seen = useSeenBefore(place);
  const isReady = useIsFocused() && seen !== undefined;

  useEffect(() => {
    const key = keys.seen(place);
    const before = /** @type {Seen | undefined} */ (queryClient.getQueryData(key));
    if (!isReady || !before) return;
    const after = afterSeeing(before, looks, now);
    if (looks.some(([name]) => JSON.stringify(after[name]) !== JSON.stringify(before[name])))
      queryClient.setQueryData(key, after);
  }, [isReady, place, looks, now]);
  return seen;
}

/**
 * The same for one day or plan, with what has changed since it was last seen on an earlier day.
 * @param {Place} place
 * @param {[key: string, look: Look][]} looks One, or none while there is no forecast.
 * @param {WeatherView | null | undefined} view
 */
export function useChange(place, looks, view) {
  const seen = useSeen(place, looks, view?.outlook.now ?? 0);
  const before = seen && looks.length > 0 && lookBefore(seen, looks[0]);
  return before && view ? describeChange(before, looks[0][1], readerOf(view)) : '';
}
