/** @import { Snapshot } from '../weather/types.js' */
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { ApiFailure, request } from '../api';
import { now } from '../device/clock';
import { queryClient } from '../queryClient';
import { keys } from '../storedQueries';
import { FRESH_FOR } from '../weather/limits.js';
import { isFresh } from '../weather/snapshot.js';
import { MINUTE } from '../weather/time.js';

/** @param {string} placeId @returns {Promise<Snapshot>} */
async function fetchForecast(placeId) {
  try {
    return await request('GET', `/places/${placeId}/forecast`);
  } catch (error) {
    // It was deleted or moved on another phone.
    if (error instanceof ApiFailure && error.code === 'place_not_found') {
      queryClient.invalidateQueries({ queryKey: keys.places });
    }
    throw error;
  }
}

/** A snapshot ages from the provider's fetch, not from ours. @param {string | undefined} placeId */
const forecastQuery = (placeId) =>
  queryOptions({
    queryKey: keys.forecast(placeId ?? ''),
    queryFn: placeId ? () => fetchForecast(placeId) : skipToken,
    staleTime: ({ state }) => (state.data && isFresh(state.data, now()) ? Infinity : 0),
  });

/** @param {string} placeId */
export const prefetchForecast = (placeId) => queryClient.prefetchQuery(forecastQuery(placeId));

/** The stored snapshot at once, and a new one whenever it is over 15 minutes old. @param {string | undefined} placeId */
export function useForecast(placeId) {
  const { data, error, isFetching, isFetchedAfterMount, refetch } = useQuery({
    ...forecastQuery(placeId),
    refetchInterval: ({ state }) =>
      state.data && isFresh(state.data, now()) ? state.data.fetchedAt + FRESH_FOR - now() + 1000 : MINUTE,
  });
  return { snapshot: data, error, isFetching, hasAsked: isFetchedAfterMount, refetch };
}
