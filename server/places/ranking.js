/** @import { Candidate } from '../providers/geocoding.js' */
import { COUNTRY_ALIASES, REGION_CODES } from './abbreviations.js';

/** Lower case, without accents or punctuation. @param {string} text */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}.'’]/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** How well the words after a place's name describe it. @param {Candidate} place @param {string} rest Folded. */
function describedBy(place, rest) {
  if (!rest) return 0;
  const region = fold(place.region);
  /** @param {(string | undefined)[]} names */
  function match(names) {
    const given = names.filter((name) => name);
    if (given.some((name) => ` ${rest} `.includes(` ${name} `))) return 4;
    return given.some((name) => name?.startsWith(rest)) ? 1 : 0;
  }
  // A region outweighs a country: "CA" after a city is California more often than Canada.
  return (
    1.5 * match([region, REGION_CODES.get(place.countryCode)?.get(region)]) +
    match([fold(place.country), fold(place.countryCode), ...(COUNTRY_ALIASES.get(place.countryCode) ?? [])]) +
    0.5 * match([fold(place.county)])
  );
}

/**
 * Above 0 where the query names the place and then describes it, as in "portland me".
 * @param {Candidate} place
 * @param {string} query
 */
export function relevance(place, query) {
  const [typed, name] = [fold(query), fold(place.name)];
  if (typed.startsWith(`${name} `)) return 2 * describedBy(place, typed.slice(name.length + 1));
  return describedBy(place, fold(query.split(',').slice(1).join(' ')));
}
