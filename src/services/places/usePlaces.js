/** @import { Place } from '../weather/types.js' */
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../account/session';
import { request } from '../api';
import { queryClient } from '../queryClient';
import { keepOnlyPlaces, keys, useStoredValue } from '../storedQueries';

/** The device's place changes its id as it moves, so it is selected by this name. */
const DEVICE = 'device';

export const placesQuery = queryOptions({
  queryKey: keys.places,
  queryFn: () => /** @type {Promise<Place[]>} */ (request('GET', '/places')),
});

/** @param {Place} place */
export const selectionOf = (place) => (place.isDeviceLocation ? DEVICE : place.id);

/** The selected place, or the first if that one is gone. @param {Place[]} places @param {unknown} selection */
export const selectedAmong = (places, selection) =>
  places.find((place) => selectionOf(place) === selection) ?? places.at(0);

/** @param {Place} place */
export function selectPlace(place) {
  queryClient.setQueryData(keys.selection, selectionOf(place));
}

/** Keeps the list in step with the server, and the phone's store in step with the list. @param {boolean} enabled */
export function usePlacesSync(enabled) {
  const { data: places } = useQuery({ ...placesQuery, enabled });
  const userId = useSession((state) => state.session?.userId);
  useEffect(() => {
    if (!userId || !places) return;
    keepOnlyPlaces(
      userId,
      places.map((place) => place.id),
    );
  }, [userId, places]);
}

/** The saved places as last known, without causing a request. */
export function usePlaces() {
  const { data: places, error, refetch } = useQuery({ ...placesQuery, enabled: false });
  const selection = useStoredValue(keys.selection);
  return { places, selected: places && selectedAmong(places, selection), error, refetch };
}
