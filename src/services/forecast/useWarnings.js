/** @import { Place } from '../contract/places.js' */
/** @import { Outline, Warning, Warnings } from '../contract/warnings.js' */
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAccount } from '../account/useAccount';
import { request } from '../api';
import { queryClient } from '../queryClient';
import { keys, pointId, useAskAgainFor } from '../storedQueries';
import { MINUTE } from '../weather/time.js';
import { requestAbout } from './useForecast';

/** @type {Warning[]} */
const NONE = [];

export const warningsQuery = queryOptions({
  queryKey: keys.warnings,
  queryFn: () => /** @type {Promise<Warnings>} */ (request('GET', '/warnings')),
});

/**
 * Keeps the warnings of every place up to date, as often as the server reads them.
 * @param {Place[] | undefined} places
 * @param {boolean} hasAccess
 */
export function useWarningsSync(places, hasAccess) {
  const enabled = Boolean(useAccount()?.hasWarnings && hasAccess && places?.length);
  const { data, refetch } = useQuery({
    ...warningsQuery,
    enabled,
    refetchInterval({ state }) {
      const covers = state.data?.places.flatMap(({ cover }) => cover ?? []);
      if (covers?.some(({ status }) => status === 'starting')) return MINUTE / 6;
      return covers?.length === 0 ? 15 * MINUTE : MINUTE;
    },
  });
  useAskAgainFor(enabled ? places : undefined, data?.places, refetch);
}

/** @param {Warnings | undefined} data */
const byPointOf = (data) =>
  new Map(
    data?.places.map((each) => [
      pointId(each),
      { ...each, warnings: each.warnings.map((index) => data.warnings[index]) },
    ]),
  );

export const knownWarnings = () => byPointOf(queryClient.getQueryData(keys.warnings));

/** What the phone last heard, which holds offline too. It causes no request. */
export function useWarnings() {
  const { data, error } = useQuery({ ...warningsQuery, enabled: false });
  const byPoint = useMemo(() => byPointOf(data), [data]);

  /** With those that have ended since, which `standing` leaves out. */
  const warningsAt = useCallback(
    (/** @type {Place | undefined} */ place) => {
      const found = place && byPoint.get(pointId(place))?.warnings;
      return found?.length ? found : NONE;
    },
    [byPoint],
  );
  return { warningsAt, knownOf: (/** @type {Place} */ place) => byPoint.get(pointId(place)), error };
}

/** One request that fails is no outage, when the one before it is this recent. */
const GOOD_FOR = 5 * MINUTE;

/**
 * Those of the places where a lack of warnings may only be a lack of word.
 * @param {Place[]} places
 */
export function useUnchecked(places) {
  const { knownOf } = useWarnings();
  const { error, errorUpdatedAt, dataUpdatedAt } = useQuery({ ...warningsQuery, enabled: false });
  const isOutOfTouch = error !== null && errorUpdatedAt - dataUpdatedAt > GOOD_FOR;
  return places.filter((place) => {
    const cover = knownOf(place)?.cover;
    return cover !== null && (isOutOfTouch || cover?.status === 'failing');
  });
}

/**
 * The areas of a place's warnings, for the map.
 * @param {Place} place
 * @param {Warning[]} warnings Those in force.
 */
export function useOutlines(place, warnings) {
  const drawn = warnings.filter(({ hasOutline }) => hasOutline).map(({ id }) => id);
  const { data } = useQuery({
    queryKey: ['outlines', pointId(place), drawn],
    async queryFn() {
      /** @type {Outline[]} */
      const outlines = await requestAbout('GET', place, 'outlines');
      return outlines.flatMap(({ id, shape }) =>
        warnings.flatMap((warning) => (warning.id === id ? { shape, warning } : [])),
      );
    },
    enabled: drawn.length > 0,
    // A storm's area shrinks as it moves on.
    refetchInterval: MINUTE,
    gcTime: 0,
  });
  return data;
}
