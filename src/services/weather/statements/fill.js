/** @import { Reader } from '../types.js' */
/** @import { Facts } from './types.js' */
import { clockOfDay, formatDays, formatWindow } from '../dayWords.js';
import {
  DAY,
  dayAhead,
  daysBetween,
  formatHour,
  HOUR,
  localDate,
  spokenClock,
  spokenPart,
  spokenTime,
  weekday,
} from '../time.js';
import { formatPrecip, formatSnow, formatTemp, formatTempChange, formatWind, unbroken } from '../units.js';
import { formatWarningTime } from '../warnings.js';

/**
 * "until about 15:00", "from 17:00 to 19:00", or with no known end "from about 17:00".
 * @param {{ start: number, end: number, isOpen?: boolean }} interval
 * @param {Reader} reader
 */
function formatSpan({ start, end, isOpen }, { now, zone, hour12 }) {
  const time = (/** @type {number} */ instant) => spokenTime(instant, now, zone, hour12);
  if (start <= now) return isOpen ? 'for now' : `until about ${time(end)}`;
  if (isOpen) return `from about ${time(start)}`;
  const [firstDay, lastDay] = [start, end].map((instant) => dayAhead(instant, now, zone));
  // "From 18:00 to 19:00 tomorrow" would pass for one hour.
  const isLong = end - start >= DAY - HOUR;
  const today = localDate(start, zone) === localDate(now, zone) ? ' today' : ' tonight';
  const day = firstDay === lastDay ? '' : firstDay || (isLong ? today : '');
  return `from ${spokenClock(start, now, zone, hour12)}${day} to ${time(end)}`;
}

/** @type {Record<string, (value: any, reader: Reader) => string>} */
const FORMATS = {
  temp: formatTemp,
  change: formatTempChange,
  wind: formatWind,
  // Nobody says "8.2 mm" of a forecast.
  rain: (mm, reader) => formatPrecip(reader.units === 'metric' && mm >= 2 ? Math.round(mm) : mm, reader),
  snow: formatSnow,
  time: (time, { now, zone, hour12 }) => spokenTime(time, now, zone, hour12),
  /** "now" or "about 15:00". */
  when: (time, { now, zone, hour12 }) =>
    time <= now ? 'now' : `about ${spokenTime(time, now, zone, hour12)}`,
  part: (time, { now, zone }) => spokenPart(time, now, zone),
  span: formatSpan,
  /** A time that someone has set, which is not rounded. */
  exact: (time, { zone, hour12 }) => formatHour(time, zone, hour12),
  warned: formatWarningTime,
  /** Somebody else's words, in which a brace means nothing. */
  text: (text) => text,
  /** "of 14° to 16°", or "near 15°". */
  temps(/** @type {number[]} */ values, reader) {
    const [low, high] = [Math.min, Math.max].map((pick) => formatTemp(pick(...values), reader));
    return low === high ? `near ${low}` : `of ${low} to ${high}`;
  },
  // These are for a text about the week, or about a day that its screen names.
  day(date, { now, zone }) {
    const ahead = daysBetween(localDate(now, zone), date);
    // Six days ahead has the name of yesterday.
    return ahead === 0 ? 'today' : `${ahead === 6 ? 'next ' : ''}${weekday(date)}`;
  },
  days: (dates, reader) => formatDays(dates, reader),
  nights: (dates, reader) => formatDays(dates, reader, 'night'),
  clock: clockOfDay,
  window: (window, reader) => (window ? formatWindow(window, reader) : 'at some point'),
};

/**
 * Puts the facts into a wording. A fact with no format is a piece of wording itself.
 * @param {string} wording
 * @param {Facts} facts
 * @param {Reader} reader
 * @returns {string}
 */
export const fill = (wording, facts, reader) =>
  wording.replace(/\{(\w+)(?::(\w+))?\}/g, (_, name, format) =>
    format
      ? unbroken(FORMATS[format](facts[name], reader))
      : fill(/** @type {string} */ (facts[name]), facts, reader),
  );
