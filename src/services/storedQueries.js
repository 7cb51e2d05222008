/** @import { QueryKey } from '@tanstack/react-query' */
/** @import { Place } from './contract/places.js' */
import { useEffect } from 'react';
import { queryClient } from './queryClient';
import { pruneEntries, readEntry, writeEntry } from './storage';

/**
 * Weather belongs to one revision of a place, so a late reply for its old point has nowhere to land.
 * @param {Pick<Place, 'id' | 'revision'>} place
 */
export const pointId = ({ id, revision }) => (revision ? `${id}@${revision}` : id);

const DAY_NOTE = 'day';

/** The keys of the queries that outlive a launch. Those of one place start with `place` and its point's id. */
export const keys = {
  account: ['account'],
  places: ['places'],
  plans: ['plans'],
  warnings: ['warnings'],
  overviews: ['overviews'],
  inbox: ['inbox'],
  forecast: (/** @type {Place} */ place) => ['place', pointId(place), 'forecast'],
  radar: (/** @type {Place} */ place) => ['place', pointId(place), 'radar'],
  seen: (/** @type {Place} */ place) => ['place', pointId(place), 'seen'],
  insight: (/** @type {Place} */ place, /** @type {string} */ kind) => ['place', pointId(place), kind],
  /** These are kept only in memory, because each new date would leave one more in the store. */
  dayNote: (/** @type {Place} */ place, /** @type {string} */ date) => [
    'place',
    pointId(place),
    DAY_NOTE,
    date,
  ],
};

/** What the first screen needs, besides its own place's weather. */
export const ACCOUNT_KEYS = [keys.account, keys.places, keys.plans, keys.warnings, keys.inbox];

/** @param {Place} place */
export const keysOfPlace = (place) => [
  keys.forecast(place),
  keys.radar(place),
  keys.insight(place, 'briefing'),
  keys.insight(place, 'storm'),
  keys.insight(place, 'weekly'),
];

/** Marks data as older than anything fetched, and as not worth writing back. */
export const RESTORED_AT = 1;

/**
 * Fills the cache from the phone's store.
 * @param {string} userId
 * @param {QueryKey[]} queryKeys
 * @param {() => boolean} isWanted
 */
export const restoreQueries = (userId, queryKeys, isWanted = () => true) =>
  Promise.all(
    queryKeys.map(async (key) => {
      const value = await readEntry(userId, key.join('/'));
      if (value !== undefined && isWanted() && queryClient.getQueryData(key) === undefined) {
        queryClient.setQueryData(key, value, { updatedAt: RESTORED_AT });
      }
    }),
  );

/**
 * Writes each new result to the phone's store, until the returned function is called.
 * @param {string} userId
 */
export const storeQueries = (userId) =>
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryKey, state } = event.query;
    const isStored =
      queryKey[0] === 'place'
        ? queryKey[2] !== DAY_NOTE
        : [...ACCOUNT_KEYS, keys.overviews].some(([name]) => name === queryKey[0]);
    if (isStored && state.dataUpdatedAt !== RESTORED_AT) writeEntry(userId, queryKey.join('/'), state.data);
  });

/**
 * Forgets the weather of every other point, with any reply still on its way.
 * @param {string} userId
 * @param {Place[]} places
 */
export function keepOnlyPlaces(userId, places) {
  const wanted = places.map(pointId);
  const isWanted = (/** @type {QueryKey} */ [kind, id]) => kind !== 'place' || wanted.includes(String(id));
  queryClient.removeQueries({ predicate: (query) => !isWanted(query.queryKey) });
  return pruneEntries(userId, (name) => isWanted(name.split('/')));
}

/**
 * Forgets all stored weather, and asks again for what is on screen.
 * @param {string} userId
 */
export function forgetWeather(userId) {
  const isWeather = (/** @type {QueryKey} */ [kind]) => kind === 'place' || kind === 'overviews';
  queryClient.resetQueries({ predicate: (query) => isWeather(query.queryKey) });
  return pruneEntries(userId, (name) => !isWeather(name.split('/')));
}

/**
 * Shows data that a change returned. A reply that was asked for earlier would undo it, so that is dropped.
 * @param {QueryKey} queryKey
 * @param {unknown} data
 */
export function replaceData(queryKey, data) {
  queryClient.cancelQueries({ queryKey }, { revert: false, silent: true });
  queryClient.setQueryData(queryKey, data);
}

/**
 * Asks again for something about all places, when one has been added, restored or moved since the last answer.
 * @param {Place[] | undefined} places
 * @param {Pick<Place, 'id' | 'revision'>[] | undefined} answered
 * @param {() => unknown} refetch
 */
export function useAskAgainFor(places, answered, refetch) {
  const known = answered?.map(pointId);
  const missing =
    known &&
    places
      ?.map(pointId)
      .filter((id) => !known.includes(id))
      .join();
  useEffect(() => {
    if (missing) refetch();
  }, [missing, refetch]);
}
