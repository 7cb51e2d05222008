/** @import { Place } from '../contract/places.js' */
/** @import { PlaceRadar, RadarMap } from '../contract/radar.js' */
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/useAccount';
import { request } from '../api';
import { keys } from '../storedQueries';
import { MINUTE } from '../weather/time.js';
import { requestAbout } from './useForecast';

/** A new frame comes every ten minutes, at no fixed second. */
const ASK_EVERY = 2 * MINUTE;
const RETRY_AFTER = MINUTE / 3;

/** @param {Place | undefined} place */
export const radarQuery = (place) =>
  queryOptions({
    queryKey: place ? keys.radar(place) : ['no place', 'radar'],
    queryFn: place
      ? () => /** @type {Promise<PlaceRadar>} */ (requestAbout('GET', place, 'radar'))
      : skipToken,
    staleTime: ASK_EVERY / 2,
  });

/**
 * What radar says of a place. It is asked for beside the forecast, and nothing waits for it.
 * @param {Place | undefined} place
 * @param {boolean} [mayAsk] Without asking, it gives what another screen has had.
 */
export function usePlaceRadar(place, mayAsk = true) {
  const hasRadar = Boolean(useAccount()?.hasRadar);
  return useQuery({
    ...radarQuery(place),
    enabled: hasRadar && mayAsk,
    refetchInterval: ({ state }) => (state.error ? RETRY_AFTER : ASK_EVERY),
  }).data;
}

/** @param {boolean} isOnScreen */
export const useRadarMap = (isOnScreen) =>
  useQuery({
    queryKey: ['radar map'],
    queryFn: () => /** @type {Promise<RadarMap>} */ (request('GET', '/radar')),
    enabled: isOnScreen,
    refetchInterval: ({ state }) => (state.error || !state.data?.frames.length ? RETRY_AFTER : MINUTE),
    // Its addresses expire, so a later visit must not start from them.
    gcTime: 0,
  });
