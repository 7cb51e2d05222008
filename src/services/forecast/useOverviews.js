/** @import { PlaceOverview } from '../contract/forecast.js' */
/** @import { Place } from '../contract/places.js' */
/** @import { PlaceRadar } from '../contract/radar.js' */
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { request } from '../api';
import { queryClient } from '../queryClient';
import { keys, pointId, useAskAgainFor } from '../storedQueries';
import { isFresh } from '../weather/age.js';
import { MINUTE } from '../weather/time.js';
import { standing } from '../weather/warnings.js';
import { useStoredForecasts } from './useForecast';
import { useWarnings } from './useWarnings';

/** @typedef {ReturnType<typeof useOverviews>['overviews'][number]} Overview */

/**
 * Every place's forecast for all the days that can be compared, in one request.
 * @param {Place[]} places
 * @param {number} now
 */
export function useOverviews(places, now) {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: keys.overviews,
    queryFn: () => /** @type {Promise<PlaceOverview[]>} */ (request('GET', '/overviews')),
    staleTime: ({ state }) =>
      state.data?.every(({ snapshot }) => snapshot && isFresh(snapshot, now)) ? Infinity : 0,
    refetchInterval: ({ state }) =>
      state.data?.some(({ snapshot }) => !snapshot || !isFresh(snapshot, now)) !== false && 2 * MINUTE,
    structuralSharing: false,
  });
  useAskAgainFor(places, data, refetch);
  const stored = useStoredForecasts(places);
  const { warningsAt } = useWarnings();

  const overviews = useMemo(
    () =>
      places.map((place, index) => {
        const sent = data?.find((each) => pointId(each) === pointId(place));
        const own = stored[index];
        // The forecast that Home and Day detail would show goes first, so that a row agrees with them.
        const isOwnBest = own && (isFresh(own, now) || own.fetchedAt >= (sent?.snapshot?.fetchedAt ?? 0));
        const snapshot = isOwnBest ? own : sent?.snapshot;
        const series = /** @type {PlaceRadar | undefined} */ (queryClient.getQueryData(keys.radar(place)))
          ?.series;
        return {
          place,
          snapshot,
          series,
          zone: snapshot?.zone ?? sent?.zone,
          warnings: standing(warningsAt(place), now),
        };
      }),
    [places, data, stored, now, warningsAt],
  );

  const isIncomplete = !isFetching && (error !== null || overviews.some(({ snapshot }) => !snapshot));
  return { overviews, isIncomplete, error, refetch };
}
