/** @import { Place } from '../weather/types.js' */

/** "Colorado, United States", leaving out what is missing. @param {Pick<Place, 'region' | 'country'>} place */
export const whereabouts = ({ region, country }) => [region, country].filter(Boolean).join(', ');

/** The part that says most about a place in one word. @param {Place} place */
export const area = ({ name, region, country }) => (region && region !== name ? region : country);

/** The name, with its area if another saved place has the same one. @param {Place} place @param {Place[]} places */
export const distinctName = (place, places) =>
  area(place) &&
  !place.isDeviceLocation &&
  places.some((other) => other !== place && other.name === place.name && area(other) !== area(place))
    ? `${place.name}, ${area(place)}`
    : place.name;
