/** @import { Place } from '../contract/places.js' */
import { queryOptions, skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { codeOf, request } from '../api';
import { FRESH_FOR } from '../contract/limits.js';
import { now } from '../device/clock';
import { queryClient } from '../queryClient';
import { keys } from '../storedQueries';
import { isFresh } from '../weather/age.js';
import { MINUTE } from '../weather/time.js';

/** The server sends an old forecast while it fetches a new one, which it usually has after this long. */
const ASK_AGAIN_AFTER = 2500;

/**
 * Asks about a place as this phone knows it.
 * @template Reply
 * @param {'GET' | 'POST'} method
 * @param {Place} place
 * @param {string} path
 * @param {Record<string, string | boolean | undefined>} [options] What is undefined is left out.
 * @returns {Promise<Reply>}
 */
export async function requestAbout(method, place, path, options) {
  // Only the device's place can move.
  const revision = place.isDeviceLocation ? place.revision : undefined;
  const given = Object.entries({ revision, ...options }).filter(([, value]) => value !== undefined);
  const query = given.length
    ? `?${new URLSearchParams(given.map(([name, value]) => [name, String(value)]))}`
    : '';
  try {
    return await request(method, `/places/${place.id}/${path}${query}`);
  } catch (error) {
    // It was deleted or moved on another phone.
    if (codeOf(error) === 'place_not_found' || codeOf(error) === 'place_moved') {
      queryClient.invalidateQueries({ queryKey: keys.places });
    }
    throw error;
  }
}

/**
 * How many old forecasts in a row the server has sent, by place.
 * @type {Map<string, number>}
 */
const oldReplies = new Map();

/** @param {Place} place */
async function fetchForecast(place) {
  /** @type {import('../contract/forecast.js').Snapshot} */
  const snapshot = await requestAbout('GET', place, 'forecast');
  if (isFresh(snapshot, now())) oldReplies.delete(place.id);
  else oldReplies.set(place.id, (oldReplies.get(place.id) ?? 0) + 1);
  return snapshot;
}

/**
 * A snapshot ages from the provider's fetch, not from ours.
 * @param {Place | undefined} place
 */
export const forecastQuery = (place) =>
  queryOptions({
    queryKey: place ? keys.forecast(place) : ['no place'],
    queryFn: place ? () => fetchForecast(place) : skipToken,
    staleTime: ({ state }) => (state.data && isFresh(state.data, now()) ? Infinity : 0),
    refetchInterval({ state: { data, error } }) {
      if (!place || !data || error) return MINUTE;
      if (isFresh(data, now())) return data.fetchedAt + FRESH_FOR - now() + 1000;
      return Math.min(MINUTE, ASK_AGAIN_AFTER * 2 ** ((oldReplies.get(place.id) ?? 1) - 1));
    },
  });

/** @param {Place} place */
export const prefetchForecast = (place) => queryClient.prefetchQuery(forecastQuery(place));

/**
 * The stored snapshot at once, and a new one whenever it is over 15 minutes old.
 * @param {Place | undefined} place
 */
export function useForecast(place) {
  const { data, error, isFetching, isFetchedAfterMount, refetch } = useQuery(forecastQuery(place));
  return { snapshot: data, error, isFetching, hasAsked: isFetchedAfterMount, refetch };
}

/** @param {{ data?: import('../contract/forecast.js').Snapshot }[]} results */
const dataOf = (results) => results.map(({ data }) => data);

/**
 * Has these places' whole forecasts fetched.
 * @param {Place[]} places
 */
export const useWholeForecasts = (places) => useQueries({ queries: places.map(forecastQuery) });

/**
 * The forecast that this phone holds of each place, as it changes. It causes no request.
 * @param {Place[]} places
 */
export const useStoredForecasts = (places) =>
  useQueries({
    queries: places.map((place) => ({ ...forecastQuery(place), enabled: false })),
    combine: dataOf,
  });

/**
 * What these places' forecasts are labelled as.
 * @param {Place[]} places
 */
export const useSources = (places) =>
  useStoredForecasts([...new Set(places)]).map((snapshot) => snapshot?.source);
