/** @import { Point } from '../contract/fields.js' */
/** @import { Place, PlaceToSave, Saved } from '../contract/places.js' */
/** @import { Plan } from '../contract/plans.js' */
import { refreshAccount } from '../account/useAccount';
import { codeOf, messageOf, request } from '../api';
import { isPending, makeChange } from '../changes';
import { prefetchForecast } from '../forecast/useForecast';
import { say } from '../messages';
import { usePreferenceStore } from '../preferences';
import { queryClient } from '../queryClient';
import { keys } from '../storedQueries';
import { listed } from '../weather/findingWords.js';
import { hasMoved } from '../weather/geo.js';
import { reorder } from '../weather/order.js';
import { titleOf } from '../weather/plans/activities.js';
import { sleep } from '../waiting';
import { beginChoice, knownPlaces, placesResource as resource, selectedAmong, showPlace } from './usePlaces';

/** How long a move waits for the new point's forecast. */
const FORECAST_WAIT = 3000;

export const ADDITIONS = 'add';

/** @param {Point} point */
export const additionOf = ({ lat, lon }) => `${ADDITIONS} ${lat},${lon}`;

/** @param {Place} place */
export const removalOf = ({ id }) => `remove ${id}`;

/**
 * @param {Place[]} places
 * @param {Point} point
 */
const deviceAt = (places, point) => places.find((place) => place.isDeviceLocation && !hasMoved(place, point));

/**
 * What saving a place and restoring one have in common.
 * @param {PlaceToSave} fields
 * @param {(place: Place) => void} onSaved
 */
function saving(fields, onSaved) {
  const before = (knownPlaces() ?? []).map(({ id }) => id);

  /** @param {Place[]} places */
  const savedIn = (places) =>
    fields.isDeviceLocation
      ? deviceAt(places, fields)
      : places.find(({ id, lat, lon }) => lat === fields.lat && lon === fields.lon && !before.includes(id));

  return {
    resource,
    send: async () => /** @type {Saved} */ (await request('POST', '/places', fields)).places,
    isMade: (/** @type {Place[]} */ places) => Boolean(savedIn(places)),
    onMade(/** @type {Place[]} */ places) {
      const place = savedIn(places);
      if (place) onSaved(place);
    },
  };
}

/**
 * Saves a place and shows it, unless another has been chosen meanwhile.
 * @param {PlaceToSave} fields
 * @param {() => boolean} [isChosen] Given if the choice began earlier.
 * @returns {Promise<boolean>} Whether it is now the place on Home.
 */
export async function addPlace(fields, isChosen) {
  const topic = additionOf(fields);
  if (isPending(topic)) return false;
  const isStillChosen = isChosen ?? beginChoice();
  const isSaved = await makeChange({
    ...saving(fields, (place) => isStillChosen() && showPlace(place)),
    topic,
    words: { subject: fields.name, verb: 'saved' },
    explain: (error) => ['duplicate_place', 'place_limit'].includes(codeOf(error) ?? '') && messageOf(error),
  });
  return isSaved && isStillChosen();
}

/**
 * Where a place stands before it is deleted, and the plans that go with it.
 * @param {Place} place
 */
function belongingsOf({ id }) {
  const places = knownPlaces() ?? [];
  return {
    index: Math.max(
      0,
      places.findIndex((place) => place.id === id),
    ),
    wasSelected: selectedAmong(places, usePreferenceStore.getState().selection)?.id === id,
    plans: /** @type {Plan[]} */ (queryClient.getQueryData(keys.plans) ?? []).filter(
      ({ placeId }) => placeId === id,
    ),
  };
}

/**
 * @param {Place} place
 * @param {ReturnType<typeof belongingsOf>} belongings
 */
function restorePlace(place, belongings) {
  const { index, wasSelected } = belongings;
  const isChosen = wasSelected ? beginChoice() : () => false;
  makeChange({
    ...saving({ ...place, index }, (restored) => {
      if (isChosen()) showPlace(restored);
      // The server has brought back all that hung on it.
      refreshAccount();
      for (const queryKey of [keys.plans, keys.inbox]) queryClient.invalidateQueries({ queryKey });
    }),
    topic: removalOf(place),
    words: { subject: place.name, verb: 'restored' },
    retry: () => restorePlace(place, belongings),
  });
}

/**
 * @param {Place} place
 * @returns {Promise<boolean>} Whether it is known to be gone.
 */
export async function removePlace(place) {
  const topic = removalOf(place);
  if (isPending(topic)) return false;
  let belongings = belongingsOf(place);

  return makeChange({
    resource,
    topic,
    send() {
      // Read again in its turn, since an earlier deletion changes them.
      belongings = belongingsOf(place);
      return request('DELETE', `/places/${place.id}`);
    },
    isMade: (/** @type {Place[]} */ places) => !places.some(({ id }) => id === place.id),
    onMade() {
      const titles = belongings.plans.map(titleOf);
      const plans = titles.length ? `, with its plan${titles.length > 1 ? 's' : ''} ${listed(titles)}` : '';
      say({ topic, text: `${place.name} deleted${plans}`, undo: () => restorePlace(place, belongings) });
    },
    words: { subject: place.name, verb: 'deleted' },
  });
}

/**
 * @param {Place} place
 * @param {boolean} alertsEnabled
 */
export const switchAlerts = ({ id, name }, alertsEnabled) =>
  makeChange({
    resource,
    topic: `alerts ${id}`,
    send: () => request('PATCH', `/places/${id}`, { alertsEnabled }),
    isMade: (/** @type {Place[]} */ places) =>
      places.every((place) => place.id !== id || place.alertsEnabled === alertsEnabled),
    preview: (places) => places.map((place) => (place.id === id ? { ...place, alertsEnabled } : place)),
    words: { subject: `The alert switch for ${name}`, verb: 'changed' },
  });

/** @param {Place} place */
export const renamingOf = ({ id }) => `rename ${id}`;

/**
 * @param {Place} place
 * @param {string} name Empty to go back to the one on the map.
 */
export const renamePlace = (place, name) =>
  makeChange({
    resource,
    topic: renamingOf(place),
    send: () => request('PATCH', `/places/${place.id}`, { name }),
    isMade: (/** @type {Place[]} */ places) =>
      places.some((each) => each.id === place.id && (name ? each.name === name : !each.mapName)),
    words: { subject: place.name, verb: 'renamed' },
  });

/** @param {string[]} ids */
export const reorderPlaces = (ids) =>
  makeChange({
    resource,
    topic: 'order',
    send: () => request('PUT', '/places/order', { ids }),
    preview: (places) => reorder(places, ids),
    isMade: (places) => reorder(places, ids).every((place, index) => place === places[index]),
    words: { subject: 'The order', verb: 'saved' },
  });

/**
 * The new point's forecast is fetched first, so that name and weather change together.
 * @param {PlaceToSave} position
 */
export const moveDevicePlace = (position) =>
  makeChange({
    resource,
    topic: 'move',
    async send() {
      /** @type {Saved} */
      const { place, places } = await request('PUT', '/places/device', position);
      await Promise.race([prefetchForecast(place), sleep(FORECAST_WAIT)]);
      return places;
    },
    isMade: (places) => Boolean(deviceAt(places, position)),
    // Its plans now keep another clock, if it has changed time zone.
    onMade: () => queryClient.invalidateQueries({ queryKey: keys.plans }),
  });
