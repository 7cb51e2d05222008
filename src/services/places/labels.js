/** @import { FoundPlace, Place } from '../contract/places.js' */
/** @import { Preferences } from '../weather/types.js' */
import { UNNAMED } from '../device/location';
import { formatHeight } from '../weather/units.js';

export const LAST_KNOWN = 'Last known location';

/**
 * @param {FoundPlace} place
 * @param {FoundPlace[]} others
 */
const namesakesOf = (place, others) => others.filter((other) => other !== place && other.name === place.name);

/**
 * The county, if it takes that to tell the place from another in the list.
 * @param {FoundPlace} place
 * @param {FoundPlace[]} others
 */
const countyIfNeeded = (place, others) =>
  namesakesOf(place, others).some((other) => other.region === place.region) ? place.county : '';

/**
 * The part that says most about a place in one word.
 * @param {FoundPlace} place
 */
const area = ({ name, region, country }) => (region && region !== name ? region : country);

/**
 * @param {(string | false | undefined)[]} parts
 * @param {FoundPlace} place
 * @param {Preferences} preferences
 */
function withHeight(parts, { elevation }, preferences) {
  const height = typeof elevation === 'number' && `Mountain, ${formatHeight(elevation, preferences)}`;
  return [parts.filter(Boolean).join(', '), height].filter(Boolean).join(' · ');
}

/**
 * "Colorado, United States", leaving out what is missing.
 * @param {FoundPlace} place
 * @param {FoundPlace[]} results
 * @param {Preferences} preferences
 */
export const describeResult = (place, results, preferences) =>
  withHeight([countyIfNeeded(place, results), place.region, place.country], place, preferences);

/**
 * What stands under a saved place's name.
 * @param {Place} place
 * @param {Place[]} places
 * @param {boolean} isHere
 * @param {Preferences} preferences
 */
export function describeSaved(place, places, isHere, preferences) {
  if (!place.isDeviceLocation)
    return withHeight(
      place.mapName ? [place.mapName] : [countyIfNeeded(place, places), area(place)],
      place,
      preferences,
    );
  if (place.name === UNNAMED) return '';
  return isHere ? UNNAMED : LAST_KNOWN;
}

/**
 * @param {Place} place
 * @param {boolean} isHere
 */
export const nameOf = (place, isHere) =>
  place.isDeviceLocation && place.name === UNNAMED && !isHere ? LAST_KNOWN : place.name;

/**
 * The name, with what tells it from another saved place of that name.
 * @param {Place} place
 * @param {Place[]} places
 * @param {boolean} isHere
 */
export function distinctName(place, places, isHere) {
  if (place.isDeviceLocation) return nameOf(place, isHere);
  const isShared = namesakesOf(place, places).some((other) => area(other) !== area(place));
  const part = countyIfNeeded(place, places) || (isShared && area(place));
  return part ? `${place.name}, ${part}` : place.name;
}
