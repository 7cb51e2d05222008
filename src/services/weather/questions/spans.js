// Makes hours on a place's clock of a time as it was said.
/** @import { Query, When } from '../../contract/questions.js' */
/** @import { Reader } from '../types.js' */
import { PARTS } from '../compare.js';
import { capitalised } from '../findingWords.js';
import { boundsOf } from '../outlook/days.js';
import { NIGHT } from '../outlook/frost.js';
import { formatRange } from '../spanWords.js';
import {
  addDays,
  clockOn,
  daysBetween,
  formatDate,
  formatHour,
  HOUR,
  localDate,
  localHour,
  MINUTE,
  weekday,
} from '../time.js';
import { hasDay } from './readTime.js';

/**
 * A stretch that is answered in one line. It is at most a day or a night long.
 * @typedef {object} Part
 * @property {number} start
 * @property {number} end
 * @property {string} date That of the evening, for a night.
 * @property {string} name As in a sentence: "tomorrow morning".
 * @property {'day' | 'moment' | 'night' | 'hours'} kind A moment stands for the hour that begins with it.
 * @property {boolean} [isChosen] It is a window of one of the asker's plans.
 */

/** @typedef {Pick<Reader, 'now' | 'zone' | 'hour12'>} Clock */

const HOURS_OF = { ...PARTS, night: { hours: [NIGHT.from, NIGHT.to] }, daytime: { hours: [6, 18] } };

/** Until this hour, "tonight" is the night that is under way. From the other, a question with no time looks to tomorrow. */
const [NIGHT_LASTS_UNTIL, LOOKS_AHEAD_FROM] = [6, 18];

/** On another day, an hour before this one is after noon: "tomorrow at 3". */
const EARLIEST_MORNING = 7;

/** No forecast has more days than this. */
const MOST_DAYS = 17;

/** @param {string} date */
const dayNumber = (date) => new Date(date).getUTCDay();

/**
 * "today", "on Friday" or "on Fri 22 Jan".
 * @param {string} date
 * @param {string} today
 */
export function nameOfDate(date, today) {
  const ahead = daysBetween(today, date);
  if (Math.abs(ahead) <= 1) return ['yesterday', 'today', 'tomorrow'][ahead + 1];
  const year = Math.abs(ahead) > 300 ? ` ${date.slice(0, 4)}` : '';
  return `on ${ahead > 0 && ahead < 7 ? weekday(date) : `${weekday(date).slice(0, 3)} ${formatDate(date, 'short')}${year}`}`;
}

/**
 * The next date that fits, or none if the calendar has no such day.
 * @param {When} when
 * @param {string} today
 */
function datesNamed({ date, month, year }, today) {
  const [thisYear, thisMonth] = today.split('-').map(Number);
  const tries = month
    ? year
      ? [[year, month]]
      : [0, 1].map((more) => [thisYear + more, month])
    : [0, 1, 2].map((more) => [thisYear, thisMonth + more]);
  return tries
    .map(([y, m]) => new Date(Date.UTC(y, m - 1, date)))
    .filter((each) => each.getUTCDate() === date)
    .map((each) => each.toISOString().slice(0, 10))
    .filter((each) => year || each >= today)
    .slice(0, 1);
}

/**
 * @param {When} when
 * @param {string} today
 * @returns {string[]}
 */
function datesOf(when, today) {
  const { days, stretch, isNext, count = 1 } = when;
  /** @type {(first: number, length: number) => string[]} */
  const from = (first, length) =>
    Array.from({ length: Math.min(length, MOST_DAYS) }, (_, index) => addDays(today, first + index));
  const toMonday = 7 - ((dayNumber(today) + 6) % 7);
  if (when.date) return datesNamed(when, today);
  if (when.weekday !== undefined)
    return from(
      isNext ? toMonday + ((when.weekday + 6) % 7) : (when.weekday - dayNumber(today) + 7) % 7,
      count,
    );
  if (stretch === 'weekend') return from(toMonday - 2 + (isNext ? 7 : 0), 2).filter((date) => date >= today);
  // On a Sunday, "this week" is the one that is about to begin.
  if (stretch === 'week') return isNext ? from(toMonday, 7) : from(0, toMonday > 1 ? toMonday : 7);
  return from(days ?? 0, count);
}

/**
 * The hour of the 24 that a bare one such as "5" means.
 * @param {number} hour
 * @param {When} when
 * @param {number | null} present The clock's, if the day is today.
 */
function settled(hour, { part, isBare }, present) {
  const early = hour % 12;
  if (part === 'night')
    return hour < NIGHT.to - 24 && (!isBare || early < 5) ? hour + 24 : isBare ? (early || 12) + 12 : hour;
  if (!isBare) return hour;
  if (part) return part === 'morning' ? early : early + 12;
  const isMorning =
    present === null
      ? early >= EARLIEST_MORNING
      : early >= present && (early >= EARLIEST_MORNING || present < EARLIEST_MORNING);
  return isMorning ? early : early + 12;
}

/**
 * @param {When} when
 * @param {string} date
 * @param {Clock} clock
 * @returns {Part}
 */
function partOn(when, date, clock) {
  const { now, zone, hour12 } = clock;
  const today = localDate(now, zone);
  const [at, day] = [clockOn(date, zone), nameOfDate(date, today)];
  const present = date === today ? (now - at(0)) / HOUR : null;
  const { part } = when;
  if (when.at !== undefined) {
    const start = Math.round(at(settled(when.at, when, present)));
    return {
      start,
      end: start + HOUR,
      date,
      name: `${nameOfDate(localDate(start - 1, zone), today)} at ${formatHour(start, zone, hour12)}`,
      kind: 'moment',
    };
  }
  if (when.from !== undefined || when.to !== undefined) {
    const [first, last] = HOURS_OF[part ?? 'all'].hours;
    // A stretch that has begun is still the one that is meant.
    const from =
      when.from === undefined
        ? first
        : settled(when.from, when, present && when.to !== undefined ? present - 3 : present);
    let to =
      when.to === undefined ? last : when.from === undefined ? settled(when.to, when, present) : when.to;
    while (to <= from) to += when.isBare ? 12 : 24;
    const span = { start: Math.round(at(from)), end: Math.round(at(to)) };
    return { ...span, date, name: `${day} ${formatRange(span, clock)}`, kind: 'hours' };
  }
  if (!part) return { ...boundsOf(date, clock), date, name: day, kind: 'day' };
  const [start, end] = HOURS_OF[part].hours.map(at);
  const near =
    part === 'night'
      ? { today: 'tonight', yesterday: end > now ? 'tonight' : 'last night' }
      : { today: `this ${part}` };
  const name =
    part === 'daytime' ? `${day} by day` : (near[/** @type {'today'} */ (day)] ?? `${day} ${part}`);
  return { start, end, date, name, kind: part === 'night' ? 'night' : 'hours' };
}

/**
 * @param {When} when
 * @param {Clock} clock
 * @param {boolean} isPast
 * @returns {Part[]}
 */
function partsOf(when, clock, isPast) {
  const { now, zone, hour12 } = clock;
  const today = localDate(now, zone);
  if (when.isFar) return [];
  if (when.forMinutes) {
    const span = { start: now, end: now + when.forMinutes * MINUTE };
    if (when.forMinutes > 24 * 60)
      return partsOf({ count: Math.ceil(when.forMinutes / 1440) + 1 }, clock, false);
    return [
      {
        ...span,
        date: today,
        name: `until ${formatHour(span.end, zone, hour12)}${localDate(span.end, zone) === today ? '' : ' tomorrow'}`,
        kind: 'hours',
      },
    ];
  }
  if (
    when.inMinutes !== undefined &&
    Object.keys(when).every((field) => field === 'inMinutes' || (field === 'days' && !when.days))
  ) {
    const start = now + when.inMinutes * MINUTE;
    const date = localDate(start, zone);
    const name = start === now ? 'now' : `${nameOfDate(date, today)} at ${formatHour(start, zone, hour12)}`;
    return [{ start, end: start + HOUR, date, name, kind: 'moment' }];
  }
  if (hasDay(when)) return datesOf(when, today).map((date) => partOn(when, date, clock));
  // With no day, it is the first such time that is not over, or for the past the last that has begun.
  const isSmallHours = when.part === 'night' && localHour(now, zone) < NIGHT_LASTS_UNTIL;
  const tries = [-1, 0, 1].map((days) => partOn(when, addDays(today, days), clock));
  const found = isPast
    ? tries.findLast(({ start }) => start < now)
    : tries.slice(isSmallHours ? 0 : 1).find(({ end }) => end > now);
  return found ? [found] : [];
}

/**
 * The parts that a question is about. There are none for a time that cannot be placed on the calendar.
 * @param {Query} query
 * @param {Clock} clock
 * @returns {Part[]}
 */
export function spansOf({ whens, join, isPast = false, form }, clock) {
  const { now, zone } = clock;
  if (whens.length === 0) {
    if (['starts', 'stops', 'bestDay', 'eachDay'].includes(form) && !isPast)
      return partsOf({ count: 7 }, clock, false);
    if (isPast)
      return [
        {
          start: now - 24 * HOUR,
          end: now,
          date: localDate(now, zone),
          name: 'in the last 24 hours',
          kind: 'hours',
        },
      ];
    if (localHour(now, zone) < LOOKS_AHEAD_FROM) return partsOf({ days: 0 }, clock, false);
    return [{ part: /** @type {const} */ ('night') }, { days: 1 }].flatMap((when) =>
      partsOf(when, clock, false),
    );
  }
  // A habit's hours do not depend on what time it is today, so they are taken from next week.
  const parts = whens.flatMap((when) =>
    partsOf(form === 'plan' && 'weekday' in when ? { ...when, isNext: true } : when, clock, isPast),
  );
  if (join !== 'to' || parts.length < 2) return parts;
  const [first, last] = [parts[0], parts[parts.length - 1]];
  const days = daysBetween(first.date, last.date);
  const between = partsOf(
    { days: daysBetween(localDate(now, zone), first.date), count: (days < 0 ? days + 7 : days) + 1 },
    clock,
    false,
  );
  return between.flatMap((part) => {
    const span = {
      start: Math.max(part.start, first.start),
      end: days < 0 ? part.end : Math.min(part.end, last.end),
    };
    if (span.start >= span.end) return [];
    return span.start === part.start && span.end === part.end
      ? part
      : { ...part, ...span, name: `${part.name} ${formatRange(span, clock)}`, kind: 'hours' };
  });
}

/**
 * A part as a heading.
 * @param {Pick<Part, 'name'>} part
 */
export const titleOf = ({ name }) => capitalised(name.replace(/^on /, ''));

/**
 * What the chip for the time says.
 * @param {Part[]} parts
 * @param {Query['join']} join
 */
export function labelOfParts(parts, join) {
  if (parts.length === 0) return 'Another time';
  const [first, last] = [parts[0], parts[parts.length - 1]].map(titleOf);
  if (parts.length === 1) return first;
  const link = join === 'or' ? 'or' : parts.length === 2 ? 'and' : 'to';
  return `${first} ${link} ${last.replace(/^To/, 'to')}`;
}

/**
 * The other time that the same words can mean: this Friday for "next Friday", and the other half of the day for "at 7".
 * @param {Query} query
 * @param {Clock} clock
 * @returns {When[]}
 */
export function otherMeanings({ whens: [when, second] }, clock) {
  if (!when || second) return [];
  const [part] = partsOf(when, clock, false);
  if (when.isNext) return [{ ...when, isNext: false }];
  if (!when.isBare || when.at === undefined || !part) return [];
  const days = daysBetween(localDate(clock.now, clock.zone), part.date);
  return [{ days, at: (when.at % 12) + (localHour(part.start, clock.zone) < 12 ? 12 : 0) }];
}
