/** @import { QueryKey } from '@tanstack/react-query' */
import { skipToken, useQuery } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { pruneEntries, readEntry, writeEntry } from './storage';

/** The keys of the queries that outlive a launch. Those of one place start with `place` and its id. */
export const keys = {
  account: ['account'],
  unsentSettings: ['unsentSettings'],
  hour12: ['hour12'],
  latestTime: ['latestTime'],
  places: ['places'],
  selection: ['selection'],
  glances: ['glances'],
  forecast: (/** @type {string} */ placeId) => ['place', placeId, 'forecast'],
  insight: (/** @type {string} */ placeId, /** @type {string} */ kind) => ['place', placeId, kind],
};

export const ACCOUNT_KEYS = Object.values(keys).filter((key) => Array.isArray(key));

/** @param {string} placeId */
export const keysOfPlace = (placeId) => [
  keys.forecast(placeId),
  keys.insight(placeId, 'briefing'),
  keys.insight(placeId, 'storm'),
];

/** Marks data as older than anything fetched, and as not worth writing back. */
export const RESTORED_AT = 1;

/** Fills the cache from the phone's store. @param {string} userId @param {QueryKey[]} queryKeys */
export const restoreQueries = (userId, queryKeys) =>
  Promise.all(
    queryKeys.map(async (key) => {
      const value = await readEntry(userId, key.join('/'));
      if (value !== undefined && queryClient.getQueryData(key) === undefined) {
        queryClient.setQueryData(key, value, { updatedAt: RESTORED_AT });
      }
    }),
  );

/** Writes each new result to the phone's store, until the returned function is called. @param {string} userId */
export const storeQueries = (userId) =>
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryKey, state } = event.query;
    const isStored = queryKey[0] === 'place' || ACCOUNT_KEYS.some(([name]) => name === queryKey[0]);
    if (isStored && state.dataUpdatedAt !== RESTORED_AT) writeEntry(userId, queryKey.join('/'), state.data);
  });

/** Forgets every other place, with any reply still on its way. @param {string} userId @param {string[]} placeIds */
export function keepOnlyPlaces(userId, placeIds) {
  const isWanted = (/** @type {QueryKey} */ [kind, id]) => kind !== 'place' || placeIds.includes(String(id));
  queryClient.removeQueries({ predicate: (query) => !isWanted(query.queryKey) });
  return pruneEntries(userId, (name) => isWanted(name.split('/')));
}

/** A stored value that only the phone writes. @param {QueryKey} queryKey @returns {unknown} */
export const useStoredValue = (queryKey) => useQuery({ queryKey, queryFn: skipToken }).data;
