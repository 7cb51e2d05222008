/** @import { Place, PlaceGlance, Snapshot } from '../weather/types.js' */
import { useQuery } from '@tanstack/react-query';
import { request } from '../api';
import { queryClient } from '../queryClient';
import { keys } from '../storedQueries';
import { glanceAt, isCurrent } from '../weather/snapshot.js';
import { MINUTE } from '../weather/time.js';

/** Every place's weather and clock, in one request. @param {number} now */
export function useGlances(now) {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: keys.glances,
    queryFn: () => /** @type {Promise<PlaceGlance[]>} */ (request('GET', '/glances')),
    refetchInterval: 5 * MINUTE,
  });

  /** Offline, a stored forecast still knows this hour. @param {Place} place @returns {PlaceGlance | undefined} */
  function glanceOf({ id }) {
    const sent = data?.find((each) => each.id === id);
    if (sent?.glance && isCurrent(sent.glance.fetchedAt, now)) return sent;
    const snapshot = /** @type {Snapshot | undefined} */ (queryClient.getQueryData(keys.forecast(id)));
    return snapshot
      ? { id, zone: snapshot.zone, glance: glanceAt(snapshot, now) }
      : sent && { ...sent, glance: null };
  }

  const isIncomplete = !isFetching && (error !== null || Boolean(data?.some(({ glance }) => !glance)));
  return { glanceOf, isIncomplete, error, refetch };
}
