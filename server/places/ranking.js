/** @import { Candidate } from '../providers/geocoding.js' */
import { COUNTRY_ALIASES, REGION_CODES } from './abbreviations.js';

/** Letters that Unicode does not treat as a plain letter with an accent, but that people type as one. */
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th' };

/**
 * Lower case, without accents or punctuation.
 * @param {string} text
 */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}.'’]/gu, '')
    .toLowerCase()
    .replace(/[øłđðıßæœþ]/g, (letter) => PLAIN_LETTERS[/** @type {keyof typeof PLAIN_LETTERS} */ (letter)])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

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
