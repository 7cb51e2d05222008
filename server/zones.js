/** @import { Point, Zone } from '../src/services/contract/fields.js' */
import lookUpZone from '@photostructure/tz-lookup';
// Node's own zone rules are as old as its release, and have been wrong for western Canada.
import moment from 'moment-timezone';
import { isZoneName } from '../src/services/contract/fields.js';
import { DAY } from '../src/services/weather/time.js';

const DAYS_BEHIND = 3;
const DAYS_AHEAD = 18;

/** @param {string} name */
export const isKnownZone = (name) => moment.tz.zone(name) !== null;

/** @param {Point} point */
export const zoneNameAt = ({ lat, lon }) => lookUpZone(lat, lon);

/**
 * The countries that use a point's time zone. Its own is one of them, and at sea there are none.
 * @param {Point} point
 */
export const countriesAt = (point) => moment.tz.zone(zoneNameAt(point))?.countries() ?? [];

/** The lookup of zones can be several kilometres out at a border. */
const BORDER_DEGREES = 0.1;

/**
 * The same for a point and its surroundings, so that its own country is surely among them.
 * @param {Point} point
 */
export const countriesNear = ({ lat, lon }) =>
  [
    [0, 0],
    [1, 0],
    [-1, 0],
    [0, 1],
    [0, -1],
  ]
    .map(([north, east]) => ({ lat: lat + north * BORDER_DEGREES, lon: lon + east * BORDER_DEGREES }))
    .filter((point) => Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180)
    .flatMap(countriesAt);

/**
 * A phone can name its zone by an alias that only `Intl` knows, such as "IST".
 * @param {string} name
 */
const rulesOf = (name) =>
  moment.tz.zone(name) ??
  (isZoneName(name)
    ? moment.tz.zone(Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone)
    : null);

/**
 * The zone with every offset change that a forecast made now can reach. One that has no known rules counts as UTC.
 * @param {string} name
 * @param {number} now
 * @returns {Zone}
 */
export function zoneAround(name, now) {
  const { untils, offsets } = rulesOf(name) ?? { untils: [Infinity], offsets: [0] };
  const first = untils.findIndex((until) => until > now - DAYS_BEHIND * DAY);
  const last = untils.findIndex((until) => until > now + DAYS_AHEAD * DAY);
  return {
    name,
    // The package counts minutes behind UTC.
    offsets: offsets
      .slice(first, last + 1)
      .map((behind, index) => [index && untils[first + index - 1], 0 - behind]),
  };
}
