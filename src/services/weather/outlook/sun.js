/** @import { Zone } from '../../contract/fields.js' */
/** @import { Band } from '../../contract/forecast.js' */
/** @import { SunDay } from './types.js' */
import { daysAfter, localHour, MINUTE } from '../time.js';

const TWILIGHT = 45 * MINUTE;

/** @param {SunDay[]} days @param {number} time @param {Zone} zone */
export function isDaylight(days, time, zone) {
  // Near the polar circles a day's sunset can fall on the next date.
  if (days.some(({ sunrise, sunset }) => sunrise && sunset && sunrise <= time && time < sunset)) return true;
  const day = days.length ? days[daysAfter(days[0].date, time, zone)] : undefined;
  if (day?.polar) return day.polar === 'day';
  if (day?.sunrise && day.sunset) return false;
  // This only picks a colour and a sun or moon; no time is ever shown from it.
  const hour = localHour(time, zone);
  return hour >= 6 && hour < 18;
}

/** @param {SunDay[]} days @param {number} now @param {boolean} isDay @returns {Band} */
export function bandAt(days, now, isDay) {
  const isNear = (/** @type {number | null} */ time) => time !== null && Math.abs(time - now) <= TWILIGHT;
  if (days.some((day) => isNear(day.sunrise))) return 'dawn';
  if (days.some((day) => isNear(day.sunset))) return 'dusk';
  return isDay ? 'day' : 'night';
}

/** Sunrises and sunsets between two instants, in order. @param {SunDay[]} days @param {number} from @param {number} to */
export const sunEvents = (days, from, to) =>
  days.flatMap((day) =>
    /** @type {const} */ (['sunrise', 'sunset']).flatMap((kind) => {
      const time = day[kind];
      return time !== null && time > from && time <= to ? [{ kind, time }] : [];
    }),
  );
