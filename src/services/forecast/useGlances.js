/** @import { PlaceGlance, Snapshot } from '../contract/forecast.js' */
/** @import { Place } from '../contract/places.js' */
/** @import { PlaceRadar } from '../contract/radar.js' */
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { request } from '../api';
import { queryClient } from '../queryClient';
import { keys, pointId } from '../storedQueries';
import { isCurrent, isFresh } from '../weather/age.js';
import { glanceAt } from '../weather/outlook/outlook.js';
import { readRadar } from '../weather/outlook/radar.js';
import { MINUTE } from '../weather/time.js';

/**
 * Every place's weather and clock, in one request.
 * @param {Place[]} places
 * @param {number} now
 */
export function useGlances(places, now) {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: keys.glances,
    queryFn: () => /** @type {Promise<PlaceGlance[]>} */ (request('GET', '/glances')),
    refetchInterval: 5 * MINUTE,
  });

  /** @param {Place} place */
  const sentFor = (place) => data?.find((each) => pointId(each) === pointId(place));

  // A place was added, restored or moved after the request.
  const missing = data
    ? places
        .filter((place) => !sentFor(place))
        .map(pointId)
        .join()
    : '';
  useEffect(() => {
    if (missing) refetch();
  }, [missing, refetch]);

  /**
   * Offline, a stored forecast still knows this hour. Where Home has radar, the row goes by that too.
   * @param {Place} place
   * @returns {Pick<PlaceGlance, 'zone' | 'glance'> | undefined}
   */
  function glanceOf(place) {
    const sent = sentFor(place);
    const snapshot = /** @type {Snapshot | undefined} */ (queryClient.getQueryData(keys.forecast(place)));
    const series = /** @type {PlaceRadar | undefined} */ (queryClient.getQueryData(keys.radar(place)))
      ?.series;
    const hasRadar = snapshot && isFresh(snapshot, now) && readRadar(series, snapshot.source, now);
    if (!hasRadar && sent?.glance && isCurrent(sent.glance.fetchedAt, now)) return sent;
    return snapshot
      ? { zone: snapshot.zone, glance: glanceAt(snapshot, now, series) }
      : sent && { ...sent, glance: null };
  }

  const isIncomplete = !isFetching && (error !== null || places.some((place) => !glanceOf(place)?.glance));
  return { glanceOf, isIncomplete, error, refetch };
}
