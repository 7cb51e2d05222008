/** @import { Point, Zone } from '../src/services/contract/fields.js' */
import lookUpZone from '@photostructure/tz-lookup';
import { LRUCache } from 'lru-cache';
import { DAY, floorTo, MINUTE } from '../src/services/weather/time.js';

const DAYS_BEHIND = 2;
const DAYS_AHEAD = 18;

/** @type {LRUCache<string, Intl.DateTimeFormat>} */
const formats = new LRUCache({
  max: 600,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
});

/** @type {LRUCache<string, Zone>} */
const zones = new LRUCache({ max: 1200 });

/** @param {Point} point */
export const zoneNameAt = ({ lat, lon }) => lookUpZone(lat, lon);

/** @param {string} name @param {number} time */
function offsetMinutes(name, time) {
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(formats.memo(name).format(time));
  return match ? Number(`${match[1]}1`) * (Number(match[2]) * 60 + Number(match[3])) || 0 : 0;
}

/** The zone with every offset change that a forecast made now can reach. @param {string} name @param {number} now @returns {Zone} */
export function zoneAround(name, now) {
  const today = floorTo(now, DAY);
  const key = `${name} ${today}`;
  const known = zones.get(key);
  if (known) return known;

  let offset = offsetMinutes(name, today - DAYS_BEHIND * DAY);
  /** @type {Zone} */
  const zone = { name, offsets: [[0, offset]] };
  for (let day = today - DAYS_BEHIND * DAY; day < today + DAYS_AHEAD * DAY; day += DAY) {
    if (offsetMinutes(name, day + DAY) === offset) continue;
    let change = day;
    while (offsetMinutes(name, change) === offset) change += 15 * MINUTE;
    offset = offsetMinutes(name, change);
    zone.offsets.push([change, offset]);
  }
  zones.set(key, zone);
  return zone;
}
