/** @import { Day } from './days.js' */
/** @import { EventType, Interval, Outlook } from './types.js' */
import { groupOf } from '../conditions.js';
import { floods } from '../falls.js';
import { addDays, daysBetween, localDate } from '../time.js';
import { warningsDuring } from '../warnings.js';
import { dayOf, nightAfter } from './days.js';
import { LIMITS } from './events.js';
import { episodesOf } from './spells.js';
import { stormProneSpans } from './storm.js';

/** A forecast is much less sure of the days after these. */
export const WEEK = 7;

/**
 * A part of one day, as far as it is still to come.
 * @typedef {object} Window
 * @property {number} start
 * @property {number} end
 * @property {boolean} hasBegun It starts with the day, or has started by now.
 * @property {boolean} goesOn It lasts to the day's end.
 * @property {boolean} [isOpen] The data ends first.
 * @property {boolean} [isBroken] It has breaks.
 */

/**
 * `when` is null where only the provider's summary of the day shows it.
 * @typedef {{ when: Window | null, isPossible: boolean }} Occurrence
 */

/** @typedef {ReturnType<typeof detailOf>} DayDetail */

/**
 * @template {Interval} Part
 * @param {Part} part
 * @param {Interval} day
 * @returns {Part & Window}
 */
export const within = (part, day) => ({
  ...part,
  start: Math.max(part.start, day.start),
  end: Math.min(part.end, day.end),
  hasBegun: part.start <= day.start,
  goesOn: part.end >= day.end,
});

/**
 * @param {(Interval & { isPossible?: boolean })[]} parts
 * @param {Day} day
 */
const during = (parts, { rest }) => parts.filter(({ start, end }) => end > rest.start && start < rest.end);

/**
 * @param {(Interval & { isOpen?: boolean, isBroken?: boolean })[]} parts
 * @param {Day} day
 * @param {boolean} isPossible
 * @returns {Occurrence | null} From the first of them to the last.
 */
function occurrenceFrom(parts, { rest }, isPossible) {
  if (parts.length === 0) return null;
  const { end, isOpen, isBroken } = parts[parts.length - 1];
  const whole = { start: parts[0].start, end, isOpen, isBroken: isBroken || parts.length > 1 };
  return { when: within(whole, rest), isPossible };
}

/**
 * A day's events of one type. Those that are sure go before those that may not come about.
 * @param {Outlook} outlook
 * @param {Day} day
 * @param {EventType} type
 * @returns {Occurrence | null}
 */
function occurrenceOf({ events, now }, day, type) {
  const all = during(
    events.filter((each) => each.type === type),
    day,
  );
  const sure = all.filter(({ isPossible }) => !isPossible);
  // Today's summary may be of hours that are over.
  const untimed = groupOf(day.condition) === type ? { when: null, isPossible: day.rest.start === now } : null;
  return occurrenceFrom(sure, day, false) ?? occurrenceFrom(all, day, true) ?? untimed;
}

/**
 * The temperature that reaches a limit, whether measured or felt. A negative sign looks for low values.
 * @param {number | null} temp
 * @param {number | null} feels
 * @param {number} limit
 * @param {1 | -1} sign
 */
function extremeOf(temp, feels, limit, sign) {
  const isFelt = feels !== null && (temp === null || sign * feels > sign * temp);
  const value = isFelt ? feels : temp;
  return value !== null && sign * value >= sign * limit ? { value, isFelt } : null;
}

/**
 * @param {Outlook} outlook
 * @param {Day} day
 */
export function detailOf(outlook, day) {
  const { now, zone, events, air } = outlook;
  const { rest, date } = day;
  const daysAhead = daysBetween(localDate(now, zone), date);
  const wet = episodesOf(outlook, rest.start, rest.end).map((spell) => within(spell, rest));
  const night = nightAfter(outlook, date);
  // Today's high and low may be over, and are then no hazard any more.
  const { high, low } = daysAhead === 0 ? rest : day;
  // Ice stays on the roads until a thaw, but only the day on which it forms is marked.
  const icyRoads = events.find(
    ({ type, start }) => type === 'icyRoads' && start >= rest.start && start < rest.end,
  );
  const group = groupOf(day.condition);
  const named =
    group === 'thunder' || group === 'ice'
      ? occurrenceOf(outlook, day, group)
      : occurrenceFrom(
          wet.filter(({ family }) => family === group),
          day,
          false,
        );

  return {
    ...day,
    daysAhead,
    /** When the precipitation that names the day comes, if all of it is timed. */
    when: rest.hasAmounts ? named?.when : null,
    highBefore: dayOf(outlook, addDays(date, -1))?.high ?? null,
    wet,
    night,
    frost: events.find(({ type, start }) => type === 'frost' && start >= night.start && start <= night.end),
    fog: occurrenceOf(outlook, day, 'fog'),
    hazards: {
      warning: warningsDuring(outlook.warnings, rest.start, rest.end).at(0) ?? null,
      thunder:
        occurrenceOf(outlook, day, 'thunder') ??
        occurrenceFrom(during(stormProneSpans(outlook), day), day, true),
      ice: occurrenceOf(outlook, day, 'ice'),
      icyRoads: icyRoads ?? null,
      flood: wet.find((spell) => spell.family === 'rain' && floods(spell)) ?? null,
      wind: day.gust !== null && day.gust >= LIMITS.damagingGust ? { value: day.gust } : null,
      heat: extremeOf(high, rest.feelsHigh, LIMITS.heat, 1),
      cold: extremeOf(low, rest.feelsLow, LIMITS.cold, -1),
      air: daysAhead === 0 && air && air.aqi > LIMITS.poorAir ? air : null,
    },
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

/** @param {DayDetail} day */
export const hasHazard = ({ hazards }) => Object.values(hazards).some(Boolean);
