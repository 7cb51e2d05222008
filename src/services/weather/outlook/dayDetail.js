/** @import { Day } from './days.js' */
/** @import { Outlook } from './types.js' */
import { addDays, daysBetween, localDate } from '../time.js';
import { boundsOf, dayOf, nightAfter } from './days.js';
import { findingsOf, hazardsIn } from './findings.js';
import { spanOf } from './span.js';

/** A forecast is much less sure of the days after these. */
export const WEEK = 7;

/** @typedef {ReturnType<typeof detailOf>} DayDetail */

/**
 * @param {Outlook} outlook
 * @param {Day} day
 */
export function detailOf(outlook, day) {
  const { now, zone } = outlook;
  const { date, found } = day;
  const night = nightAfter(outlook, date);
  const { start } = boundsOf(date, outlook);
  const { rain = 0, snow = 0 } = start < now ? spanOf(outlook, start, now) : {};
  return {
    ...day,
    daysAhead: daysBetween(localDate(now, zone), date),
    highBefore: dayOf(outlook, addDays(date, -1))?.high ?? null,
    /** So far today. */
    fallen: { rain, snow },
    night,
    frost: findingsOf(outlook, night)('frost').worst,
    hazards: hazardsIn(found),
  };
}

/**
 * All that is known of one day; undefined if it is over, or the forecast ends before it.
 * @param {Outlook} outlook
 * @param {string} date
 */
export function dayDetail(outlook, date) {
  const day = dayOf(outlook, date);
  return day && detailOf(outlook, day);
}
