/** @import { Zone } from '../contract/fields.js' */

export const MINUTE = 60_000;
export const SLOT = 15 * MINUTE;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

/** @param {number} time @param {number} step */
export const floorTo = (time, step) => Math.floor(time / step) * step;

/**
 * @param {number} time
 * @param {number} step
 */
export const ceilTo = (time, step) => Math.ceil(time / step) * step;

/** Minutes ahead of UTC. @param {number} time @param {Zone} zone */
export function offsetAt(time, zone) {
  let minutes = zone.offsets[0][1];
  for (const [from, next] of zone.offsets) if (time >= from) minutes = next;
  return minutes;
}

/**
 * A zone whose clocks never change, for the phone's own, of which only the present offset is known.
 * @param {number} minutes Ahead of UTC.
 * @returns {Zone}
 */
export const zoneOfOffset = (minutes) => ({ name: '', offsets: [[0, minutes]] });

/** A date whose UTC fields read as the zone's wall clock. @param {number} time @param {Zone} zone */
const wallClock = (time, zone) => new Date(time + offsetAt(time, zone) * MINUTE);

/** The calendar date, as YYYY-MM-DD. @param {number} time @param {Zone} zone */
export const localDate = (time, zone) => wallClock(time, zone).toISOString().slice(0, 10);

/** How many days after a date an instant falls. @param {string} date @param {number} time @param {Zone} zone */
export const daysAfter = (date, time, zone) =>
  Math.floor((time + offsetAt(time, zone) * MINUTE - Date.parse(date)) / DAY);

/** @param {number} time @param {Zone} zone */
export const localHour = (time, zone) => wallClock(time, zone).getUTCHours();

/**
 * Gives the instant at which the zone's clock shows an hour of that date. Hours from 24 on fall on the days after it.
 * @param {string} date
 * @param {Zone} zone
 */
export const clockOn = (date, zone) => (/** @type {number} */ hour) => {
  const wall = Date.parse(date) + hour * HOUR;
  const [before, after] = [wall - DAY, wall + DAY].map((time) => wall - offsetAt(time, zone) * MINUTE);
  // On the night of a clock change an hour can come twice, or not at all: this gives the first, or the hour after.
  const shows = (/** @type {number} */ time) => time + offsetAt(time, zone) * MINUTE === wall;
  return shows(before) || !shows(after) ? before : after;
};

/** @param {string} date @param {number} days */
export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** @param {string} from @param {string} to */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** @param {string} date */
export const weekday = (date) => WEEKDAYS[new Date(date).getUTCDay()];

/** "9 January" or "9 Jan". @param {string} date @param {'long' | 'short'} [style] */
export function formatDate(date, style = 'long') {
  const day = new Date(date);
  const month = MONTHS[day.getUTCMonth()];
  return `${day.getUTCDate()} ${style === 'long' ? month : month.slice(0, 3)}`;
}

/** "14:05" or "2:05 PM". @param {number} time @param {Zone} zone @param {boolean} hour12 */
export function formatClock(time, zone, hour12) {
  const clock = wallClock(time, zone);
  const hour = clock.getUTCHours();
  const minute = String(clock.getUTCMinutes()).padStart(2, '0');
  if (!hour12) return `${String(hour).padStart(2, '0')}:${minute}`;
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Like formatClock, but "2 PM" on the hour. @param {number} time @param {Zone} zone @param {boolean} hour12 */
export const formatHour = (time, zone, hour12) => formatClock(time, zone, hour12).replace(':00 ', ' ');

/**
 * What must follow a clock time to say which day it is on: "", " tomorrow", " yesterday" or " on 3 Jan".
 * @param {number} time @param {number} now @param {Zone} zone
 */
export function daySuffix(time, now, zone) {
  const date = localDate(time, zone);
  const days = daysBetween(localDate(now, zone), date);
  if (days === 0) return '';
  if (Math.abs(days) === 1) return days > 0 ? ' tomorrow' : ' yesterday';
  return ` on ${formatDate(date, 'short')}`;
}

/** "23:00 yesterday". @param {number} time @param {number} now @param {Zone} zone @param {boolean} hour12 */
export const formatMoment = (time, now, zone, hour12) =>
  formatClock(time, zone, hour12) + daySuffix(time, now, zone);

/**
 * The place's clock, with its weekday where the phone is on another date.
 * @param {number} now @param {Zone} zone @param {number} phoneOffset Minutes ahead of UTC. @param {boolean} hour12
 */
export function formatPlaceClock(now, zone, phoneOffset, hour12) {
  const date = localDate(now, zone);
  const sameDate = date === localDate(now, zoneOfOffset(phoneOffset));
  return formatClock(now, zone, hour12) + (sameDate ? '' : ` ${weekday(date).slice(0, 3)}`);
}

/** Nobody is told the minute of something that is further off. */
const TO_THE_MINUTE = 2 * HOUR;

/**
 * @param {number} time
 * @param {number} now
 */
export const roundAsSpoken = (time, now) => (time - now > TO_THE_MINUTE ? floorTo(time, SLOT) : time);

/** Before this hour it is still the night that began yesterday evening. */
const MORNING = 5;

/**
 * What must follow the clock time of something that lies ahead: "", " tomorrow" or " on Friday".
 * @param {number} time
 * @param {number} now
 * @param {Zone} zone
 */
export function dayAhead(time, now, zone) {
  const days = daysAfter(localDate(now, zone), time, zone);
  const isComingNight = days === 1 && localHour(time, zone) < MORNING && localHour(now, zone) >= MORNING;
  if (days <= 0 || isComingNight) return '';
  return days === 1 ? ' tomorrow' : ` on ${weekday(localDate(time, zone))}`;
}

/**
 * A coming time as people say it, without its day: "14:49" when it is close, else "10:30" or "midnight".
 * @param {number} time
 * @param {number} now
 * @param {Zone} zone
 * @param {boolean} hour12
 */
export function spokenClock(time, now, zone, hour12) {
  const rounded = roundAsSpoken(time, now);
  const isMidnight = formatClock(rounded, zone, false) === '00:00' && !dayAhead(time, now, zone);
  return isMidnight ? 'midnight' : formatHour(rounded, zone, hour12);
}

/**
 * The same with its day: "10:30 tomorrow".
 * @type {typeof spokenClock}
 */
export const spokenTime = (time, now, zone, hour12) =>
  spokenClock(time, now, zone, hour12) + dayAhead(time, now, zone);

/**
 * The part of the day that an instant falls in: "this afternoon", "tonight", "on Friday night".
 * @param {number} time
 * @param {number} now
 * @param {Zone} zone
 */
export function spokenPart(time, now, zone) {
  const hour = localHour(time, zone);
  const date = addDays(localDate(time, zone), hour < MORNING ? -1 : 0);
  const days = daysBetween(localDate(now, zone), date);
  if (days < 0) return 'before morning';
  const part =
    hour < MORNING || hour >= 21 ? 'night' : hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  if (days === 0) return part === 'night' ? 'tonight' : `this ${part}`;
  return days === 1 ? `tomorrow ${part}` : `on ${weekday(date)} ${part}`;
}

/**
 * When a clock next shows a time of day, which it does once on each date.
 * @param {string} time As "07:00".
 * @param {Zone} zone
 * @param {number} after
 */
export function nextOnClock(time, zone, after) {
  const [hour, minute] = time.split(':').map(Number);
  for (let date = localDate(after, zone); ; date = addDays(date, 1)) {
    const wanted = clockOn(date, zone)(hour + minute / 60);
    // A time that the clocks skip falls at the moment that they do.
    const instant =
      formatClock(wanted, zone, false) === time
        ? wanted
        : Math.max(...zone.offsets.map(([from]) => (from <= wanted ? from : 0)));
    if (instant > after) return { date, instant };
  }
}
