/** @import { Resource } from '../changes' */
/** @import { Place } from '../contract/places.js' */
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { markOnboarded } from '../account/useAccount';
import { request } from '../api';
import { usePreviewed } from '../changes';
import { usePreferenceStore } from '../preferences';
import { queryClient } from '../queryClient';
import { useSession, markSession } from '../session';
import { keepOnlyPlaces, keys, replaceData } from '../storedQueries';

/** Without a list there is nothing to show, so a failed first read is soon repeated. */
const RETRY_EVERY = 5000;

/** @returns {Promise<Place[]>} */
const readPlaces = () => request('GET', '/places');

/** @returns {Place[] | undefined} */
export const knownPlaces = () => queryClient.getQueryData(keys.places);

export const placesQuery = queryOptions({ queryKey: keys.places, queryFn: readPlaces });

/** @type {Resource<Place[]>} */
export const placesResource = {
  read: readPlaces,
  known: knownPlaces,
  accept: (places) => replaceData(keys.places, places),
};

/**
 * The selected place, or the first if that one is gone.
 * @param {Place[]} places
 * @param {string | null} selection An id.
 */
export const selectedAmong = (places, selection) => places.find(({ id }) => id === selection) ?? places.at(0);

let choices = 0;

/** Starts a choice of place that takes time. The returned test fails once a later choice has been made. */
export function beginChoice() {
  const [own, isSameSession] = [++choices, markSession()];
  return () => own === choices && isSameSession();
}

/** @param {Pick<Place, 'id'>} place */
export const showPlace = ({ id }) => usePreferenceStore.setState({ selection: id });

/**
 * The user's choice, which overrules any that is still under way.
 * @param {Pick<Place, 'id'>} place
 */
export function selectPlace(place) {
  beginChoice();
  showPlace(place);
}

/**
 * Keeps the list in step with the server, and the phone's store in step with the list.
 * @param {boolean} enabled
 */
export function usePlacesSync(enabled) {
  const { data: places } = useQuery({
    ...placesQuery,
    enabled,
    refetchInterval: ({ state }) => (state.data ? false : RETRY_EVERY),
  });
  const userId = useSession((state) => state.session?.userId);
  useEffect(() => {
    if (!userId || !places) return;
    const shown = selectedAmong(places, usePreferenceStore.getState().selection);
    if (shown) {
      markOnboarded();
      // A place that is on Home only for being first must stay there when the order changes.
      showPlace(shown);
    }
    keepOnlyPlaces(userId, places);
  }, [userId, places]);
}

/** The saved places as last known, with the changes that are on their way. It causes no request. */
export function usePlaces() {
  const { data: saved, error, refetch } = useQuery({ ...placesQuery, enabled: false });
  const places = usePreviewed(placesResource, saved);
  const selection = usePreferenceStore((state) => state.selection);
  return { places, selected: places && selectedAmong(places, selection), error, refetch };
}
