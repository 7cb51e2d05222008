/** @import { Candidate } from '../providers/geocoding.js' */
import { fold } from '../../src/services/weather/fold.js';
import { COUNTRY_ALIASES, REGION_CODES } from './abbreviations.js';

/**
 * How well the words after a name describe a place; 0 if they do not.
 * @param {Candidate} place
 * @param {string} typedRest
 */
export function describedBy(place, typedRest) {
  const rest = fold(typedRest);
  if (!rest) return 0;
  const region = fold(place.region);

  /** @param {(string | undefined)[]} names */
  function match(names) {
    const given = names.filter((name) => name);
    if (given.some((name) => ` ${rest} `.includes(` ${name} `))) return 4;
    // Still being typed, or short for the name: "Talbot" for "Talbot County".
    return given.some((name) => ` ${name}`.includes(` ${rest}`)) ? 1 : 0;
  }
  // Newspapers shorten a state by leaving letters out, as in "Fla." and "Penna.".
  const isContraction =
    place.countryCode === 'US' &&
    /^[a-z]{3,5}$/.test(rest) &&
    new RegExp(`^${[...rest].join('.*')}`).test(region);
  // A region outweighs a country: "CA" after a city is California more often than Canada.
  return (
    1.5 * (match([region, REGION_CODES.get(place.countryCode)?.get(region)]) || Number(isContraction) / 2) +
    match([fold(place.country), fold(place.countryCode), ...(COUNTRY_ALIASES.get(place.countryCode) ?? [])]) +
    0.5 * match(place.districts.map(fold))
  );
}

/** Regions and countries whose name people also use for one city. */
const ALSO_CITIES =
  /^(new york|ny|la|washington( dc)?|dc|quebec|singapore|monaco|luxembourg|hong kong|macao|gibraltar|san marino|djibouti)$/;

const AREAS = new Set([
  ...[...REGION_CODES.values()].flatMap((codes) => [...codes].flat()),
  ...[...COUNTRY_ALIASES.values()].flat(),
  ...['england', 'scotland', 'wales', 'northern ireland'],
]);

/**
 * Whether the words name a state or a country, which has no one weather.
 * @param {string} typed
 * @param {Candidate[]} found
 */
export function isArea(typed, found) {
  const name = fold(typed);
  return !ALSO_CITIES.test(name) && (AREAS.has(name) || found.some(({ country }) => fold(country) === name));
}
