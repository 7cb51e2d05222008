/** @import { Zone } from '../../contract/fields.js' */
/** @import { Band } from '../../contract/forecast.js' */
/** @import { Outlook, SunDay } from './types.js' */
import { daysAfter, HOUR, localHour, MINUTE } from '../time.js';
import { runsOf } from './runs.js';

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

/**
 * The dark parts of a span that starts on a whole hour.
 * @param {Pick<Outlook, 'summaries' | 'zone'>} outlook
 * @param {number} from
 * @param {number} to
 */
export function nightsBetween({ summaries, zone }, from, to) {
  // A polar day or night begins with no sunrise or sunset, so every hour is looked at too.
  const hours = Array.from({ length: Math.ceil((to - from) / HOUR) }, (_, index) => from + index * HOUR);
  const cuts = [...hours, ...sunEvents(summaries, from, to - 1).map(({ time }) => time)].sort(
    (a, b) => a - b,
  );
  const parts = cuts.map((start, index) => ({ start, end: cuts[index + 1] ?? to }));
  return runsOf(parts, ({ start }) => !isDaylight(summaries, start, zone)).map((run) => ({
    start: run[0].start,
    end: run[run.length - 1].end,
  }));
}
