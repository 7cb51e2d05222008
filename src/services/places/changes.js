/** @import { Place, Point } from '../weather/types.js' */
import { MutationObserver } from '@tanstack/react-query';
import { create } from 'zustand';
import { useSession } from '../account/session';
import { markOnboarded } from '../account/useAccount';
import { ApiFailure, messageOf, request } from '../api';
import { prefetchForecast } from '../forecast/useForecast';
import { queryClient } from '../queryClient';
import { keys } from '../storedQueries';
import { reorder } from '../weather/order.js';
import { placesQuery, selectedAmong, selectPlace } from './usePlaces';

/** @typedef {Point & Partial<Place> & { name: string, index?: number }} NewPlace */
/** @typedef {{ place: Place, places: Place[] }} Saved */

/** @typedef {{ message: string, undo?: () => void }} Notice */

const NOTICE_LASTS = 8000;

/** What the last change to the list has to say. */
export const useNotice = create(() => ({
  notice: /** @type {Notice | null} */ (null),
}));

export const dismissNotice = () => useNotice.setState({ notice: null });
useSession.subscribe(dismissNotice);

/** It ends on time even if its screen is closed meanwhile. @param {Notice} notice */
function showNotice(notice) {
  useNotice.setState({ notice });
  setTimeout(() => useNotice.getState().notice === notice && dismissNotice(), NOTICE_LASTS);
}

const currentList = () => queryClient.getQueryData(placesQuery.queryKey) ?? [];

/** @param {Place[]} places */
function showList(places) {
  // A list that was asked for earlier would undo this change.
  queryClient.cancelQueries(placesQuery);
  queryClient.setQueryData(placesQuery.queryKey, places);
}

/**
 * Changes reach the server one at a time, in the order in which they were made.
 * @template Result
 * @param {() => Promise<Result>} mutationFn
 * @returns {Promise<Result>}
 */
const inTurn = (mutationFn) =>
  new MutationObserver(queryClient, { mutationFn, scope: { id: 'places' } }).mutate();

/** Saves and selects a place; rejects with the reason if it cannot. @param {NewPlace} fields @param {boolean} [select] */
export const addPlace = (fields, select = true) =>
  inTurn(async () => {
    /** @type {Saved} */
    const { place, places } = await request('POST', '/places', fields);
    if (select) selectPlace(place);
    markOnboarded();
    showList(places);
    dismissNotice();
  });

/** The new point's forecast is fetched first, so that name and weather change together. @param {NewPlace} position */
export const moveDevicePlace = (position) =>
  inTurn(async () => {
    const { session } = useSession.getState();
    /** @type {Saved} */
    const { place, places } = await request('PUT', '/places/device', position);
    await prefetchForecast(place.id);
    if (useSession.getState().session === session) showList(places);
  });

/** @param {NewPlace} fields @param {boolean} wasSelected */
async function undoRemoval(fields, wasSelected) {
  try {
    await addPlace(fields, wasSelected);
    queryClient.invalidateQueries({ queryKey: keys.glances });
  } catch (error) {
    const message = `${fields.name} was not restored. ${messageOf(error)}`;
    showNotice({ message, undo: () => undoRemoval(fields, wasSelected) });
  }
}

/** @param {Place} place @returns {Promise<boolean>} Whether it is gone. */
export const removePlace = (place) =>
  inTurn(async () => {
    const before = currentList();
    const index = before.findIndex(({ id }) => id === place.id);
    if (index < 0) return true;
    const wasSelected = selectedAmong(before, queryClient.getQueryData(keys.selection))?.id === place.id;
    try {
      await request('DELETE', `/places/${place.id}`);
    } catch (error) {
      if (!(error instanceof ApiFailure && error.code === 'place_not_found')) {
        showNotice({ message: `${place.name} was not deleted. ${messageOf(error)}` });
        return false;
      }
    }
    const places = currentList().filter(({ id }) => id !== place.id);
    if (wasSelected && places.length) selectPlace(places[0]);
    showList(places);
    showNotice({
      message: `${place.name} deleted`,
      undo: () => undoRemoval({ ...place, index }, wasSelected),
    });
    return true;
  });

let latestOrder = /** @type {string[]} */ ([]);

/** Shows the new order at once, and the old one again if it cannot be saved. @param {string[]} ids */
export function reorderPlaces(ids) {
  const before = currentList();
  latestOrder = ids;
  showList(reorder(before, ids));
  return inTurn(async () => {
    try {
      /** @type {Place[]} */
      const places = await request('PUT', '/places/order', { ids });
      if (latestOrder === ids) showList(places);
    } catch (error) {
      const oldIds = before.map(({ id }) => id);
      if (latestOrder === ids && currentList().length) showList(reorder(currentList(), oldIds));
      showNotice({ message: `The order was not saved. ${messageOf(error)}` });
    }
  });
}
