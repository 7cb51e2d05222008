/** @import { Snapshot } from '../contract/forecast.js' */
/** @import { Found, Place } from '../contract/places.js' */
/** @import { Query } from '../contract/questions.js' */
/** @import { Subject } from '../weather/questions/answer.js' */
import { useQueries } from '@tanstack/react-query';
import { useAccount } from '../account/useAccount';
import { kindOf, messageOf, request } from '../api';
import { FRESH_FOR } from '../contract/limits.js';
import { forecastQuery } from '../forecast/useForecast';
import { sharedOutlook } from '../forecast/useOutlook';
import { usePlaceRadar } from '../forecast/useRadar';
import { useUnchecked, useWarnings } from '../forecast/useWarnings';
import { usePlaces } from '../places/usePlaces';
import { useNow } from '../useNow';
import { fold } from '../weather/fold.js';
import { HERE } from '../weather/questions/read.js';

/** @type {never[]} */
const NO_WARNINGS = [];

/**
 * Searches for a town and fetches its forecast, unless it is open which town is meant. Nothing is saved.
 * @param {string} words
 * @param {number} [chosen]
 */
async function lookUp(words, chosen) {
  /** @type {Found} */
  const { results, unmatched, isArea } = await request('POST', '/search', { query: words });
  // The search also finds names that only begin so, or are spelt much like it.
  const exact = results.findIndex(({ name }) => ` ${fold(words)} `.startsWith(` ${fold(name)} `));
  const town = results[chosen ?? (isArea || unmatched ? -1 : exact)];
  /** @type {Snapshot | undefined} */
  const snapshot = town && (await request('POST', '/forecast', { lat: town.lat, lon: town.lon }));
  return { results: isArea ? [] : results, isArea, town, snapshot };
}

/**
 * Whether a lack of official warnings at each place can be trusted.
 * @param {Place[]} places
 * @returns {(place: Place) => Subject['cover']}
 */
export function useCover(places) {
  const { knownOf } = useWarnings();
  const unchecked = useUnchecked(places);
  const hasWarnings = useAccount()?.hasWarnings;
  return (place) => {
    const cover = hasWarnings ? knownOf(place)?.cover : null;
    return cover === null
      ? 'none'
      : cover?.status === 'ok' && !unchecked.includes(place)
        ? 'checked'
        : 'unchecked';
  };
}

/**
 * The places that a question names, each with its outlook: saved ones as Home has them, and towns through search.
 * @param {Pick<Query, 'places'>} query
 * @param {Place} usual Where it is if it names none.
 * @param {number} [chosen] Which of the first town's namesakes is meant.
 */
export function useSubjects(query, usual, chosen) {
  const now = useNow();
  const { places = [], selected = usual } = usePlaces();
  const named = query.places.map((words) =>
    words === HERE
      ? selected
      : (places.find(({ id, name }) => id === words || fold(name) === fold(words)) ?? words),
  );
  const saved =
    query.places.length > 0 ? [...new Set(named)].filter((each) => typeof each !== 'string') : [usual];
  const towns = named.filter((each) => typeof each === 'string');
  const forecasts = useQueries({ queries: saved.map(forecastQuery) });
  const lookUps = useQueries({
    queries: towns.map((words, index) => ({
      queryKey: ['town', words, index ? undefined : chosen],
      queryFn: () => lookUp(words, index ? undefined : chosen),
      staleTime: FRESH_FOR,
      gcTime: 0,
    })),
  });
  const series = usePlaceRadar(saved[0])?.series ?? null;
  const { warningsAt } = useWarnings();
  const coverOf = useCover(saved);

  const all = [
    ...saved.map((place, index) => {
      const { data, error } = forecasts[index];
      const outlook = data && sharedOutlook(data, now, index ? null : series, warningsAt(place));
      return { name: place.name, id: place.id, outlook, cover: coverOf(place), error, doubt: undefined };
    }),
    ...towns.map((words, index) => {
      const { data, error } = lookUps[index];
      const { town, snapshot, results = [], isArea } = data ?? {};
      const unsure = isArea
        ? `Which town in ${words}? Ask again with its name.`
        : results.length > 0
          ? `Which place is “${words}”?`
          : `I found no town called “${words}”.`;
      return {
        name: town
          ? [town.name, (town.region !== town.name && town.region) || town.country].filter(Boolean).join(', ')
          : words,
        id: undefined,
        outlook: snapshot && sharedOutlook(snapshot, now, null, NO_WARNINGS),
        cover: /** @type {const} */ ('unsaved'),
        error,
        doubt: data && !town ? unsure : undefined,
      };
    }),
  ];
  const failed = all.find(({ outlook, error }) => outlook === null || (!outlook && error));
  const cause =
    kindOf(failed?.error) === 'offline'
      ? 'There is no connection'
      : kindOf(failed?.error) === 'refused'
        ? messageOf(failed?.error).replace(/\.$/, '')
        : 'The service is not answering';
  return {
    label: all.map(({ name }) => name).join(' or '),
    place: towns.length === 0 && saved.length === 1 ? saved[0] : undefined,
    /** Undefined until every place has its forecast. */
    subjects: all.every(({ outlook }) => outlook) ? /** @type {Subject[]} */ (all) : undefined,
    trouble:
      all.find(({ doubt }) => doubt)?.doubt ??
      (failed && `${cause}, and this phone has no forecast for ${failed.name}.`),
    namesakes: lookUps[0]?.data?.results ?? [],
    retry: failed && (() => [...forecasts, ...lookUps].forEach(({ error, refetch }) => error && refetch())),
  };
}
