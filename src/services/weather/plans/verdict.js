/** @import { Activity, Concern, Slot, Verdict } from '../../contract/plans.js' */
/** @import { Span } from '../outlook/span.js' */
/** @import { EventType, Interval, Outlook, Step } from '../outlook/types.js' */
/** @import { Limit, Rules } from './activities.js' */
/** @import { PlanWindow, Schedule } from './windows.js' */
import { familyOf } from '../falls.js';
import { nightAfter } from '../outlook/days.js';
import { LIMITS } from '../outlook/events.js';
import { spanOf, stepsIn } from '../outlook/span.js';
import { stormProneSpans } from '../outlook/storm.js';
import { nightsBetween } from '../outlook/sun.js';
import { UNSETTLED } from '../outlook/week.js';
import { addDays, DAY, floorTo, HOUR, localDate, SLOT } from '../time.js';
import { warningsDuring } from '../warnings.js';
import { ACTIVITIES } from './activities.js';
import { instantsOf, nextWindow, slotOf } from './windows.js';

/** A verdict on a window that is further off is an early outlook, and is not watched. */
export const WATCHED_FOR = 7 * DAY;

/** How far a better time may lie from the planned one on the same day. */
const MOVE_AT_MOST = 3 * HOUR;

/**
 * @param {string} type
 * @param {number | null} value
 * @param {Limit} limit
 * @param {Partial<Concern>} [more]
 * @returns {Concern[]}
 */
function overLimit(type, value, [mixed, poor], more) {
  const sign = poor < mixed ? -1 : 1;
  if (value === null || sign * value < sign * mixed) return [];
  return [{ type, level: sign * value >= sign * poor ? 'poor' : 'mixed', value, ...more }];
}

/**
 * From the first of some parts to the last, within the span.
 * @param {Interval[]} parts
 * @param {Span} span
 */
const extentOf = (parts, { start, end }) => ({
  start: Math.max(parts[0].start, start),
  end: Math.min(parts[parts.length - 1].end, end),
});

/**
 * What no activity can ignore.
 * @param {Outlook} outlook
 * @param {Span} span
 * @param {Rules} rules
 * @returns {Concern[]}
 */
function hazardsIn(outlook, span, rules) {
  const overlaps = (/** @type {Interval} */ { start, end }) => start < span.end && end > span.start;

  /**
   * @param {EventType} type
   * @param {Concern['level']} level
   * @returns {Concern[]}
   */
  function event(type, level) {
    const found = outlook.events.filter((each) => each.type === type && overlaps(each));
    if (found.length === 0) return [];
    const isPossible = found.every((each) => each.isPossible);
    return [{ type, level, value: found[0].value, isPossible, ...extentOf(found, span) }];
  }

  const official = warningsDuring(outlook.warnings, span.start, span.end);
  const warning = official.find(({ level }) => level === 'warning') ?? official.at(0);
  const thunder = event('thunder', 'poor');
  const prone = thunder.length ? [] : stormProneSpans(outlook).filter(overlaps);
  return /** @type {Concern[]} */ ([
    ...(warning
      ? [{ type: 'warning', level: warning.level === 'warning' ? 'poor' : 'mixed', name: warning.name }]
      : []),
    ...thunder,
    ...event('ice', 'poor'),
    ...event('icyRoads', 'poor'),
    ...event('air', Number(outlook.air?.aqi) > LIMITS.badAir ? 'poor' : 'mixed'),
    // Day detail names this as thunder that is possible, and thunder is always Poor.
    ...(prone.length ? [{ type: 'thunder', level: 'poor', isPossible: true, ...extentOf(prone, span) }] : []),
    ...(rules.mindsFog ? event('fog', 'mixed') : []),
  ]);
}

/**
 * @param {Outlook} outlook
 * @param {Span} span
 * @param {Rules} rules
 * @returns {Concern[]}
 */
function fallsIn(outlook, span, rules) {
  const steps = stepsIn(outlook, span.start, span.end);

  /**
   * @param {'rain' | 'snow'} family
   * @param {(step: Step) => number} rateOf
   */
  function falling(family, rateOf) {
    const [wet, limit] = [steps.filter(({ fall }) => familyOf(fall) === family), rules[family]];
    if (wet.length === 0 || !limit) return [];
    return overLimit(family, Math.max(...wet.map(rateOf)), limit, {
      ...extentOf(wet, span),
      value: span[family],
    });
  }

  const sure = [
    ...falling('rain', ({ rate }) => rate ?? 0),
    ...falling('snow', ({ snow, start, end }) => (snow * HOUR) / (end - start)),
  ];
  if (steps.some(({ fall }) => fall)) return sure;
  const isCold = Number(span.high) < 0;
  const mayFall = steps.filter((step) => step.mayFall || Number(step.chance) >= UNSETTLED);
  const isSnow = mayFall.every((step) => (step.mayFall ? familyOf(step.mayFall) === 'snow' : isCold));
  if (mayFall.length === 0 || (isSnow && !rules.snow)) return [];
  const value = Number(span.chance) >= UNSETTLED ? Number(span.chance) : undefined;
  return [
    { type: isSnow ? 'snow' : 'rain', level: 'mixed', isPossible: true, value, ...extentOf(mayFall, span) },
  ];
}

/**
 * @param {Outlook} outlook
 * @param {Span} span
 * @returns {Concern[]}
 */
function frostAround(outlook, { start }) {
  const until = nightAfter(outlook, localDate(start, outlook.zone)).end;
  const frost = outlook.events.find(
    (each) => each.type === 'frost' && each.end > start && each.start <= until,
  );
  if (!frost) return [];
  const { isPossible, value } = frost;
  return [
    {
      type: 'frost',
      level: isPossible ? 'mixed' : 'poor',
      isPossible,
      value,
      start: Math.max(frost.start, start),
    },
  ];
}

/**
 * How an activity fares in what is left of a window.
 * @param {Outlook} outlook
 * @param {Activity} activity
 * @param {Interval} window
 * @returns {Verdict}
 */
export function verdictOf(outlook, activity, { start, end }) {
  const rules = ACTIVITIES[activity];
  const span = spanOf(outlook, Math.max(start, outlook.now), end);
  const [coldest, warmest] = [span.feelsLow ?? span.low, span.feelsHigh ?? span.high];
  const found = [
    ...hazardsIn(outlook, span, rules),
    ...fallsIn(outlook, span, rules),
    ...(rules.mindsFrost ? frostAround(outlook, span) : []),
    ...overLimit('gust', span.gust, rules.gust),
    ...overLimit('heat', warmest, rules.heat),
    ...overLimit('cold', coldest, rules.cold),
  ];
  const concerns = ['poor', 'mixed'].flatMap((level) => found.filter((each) => each.level === level));

  const steps = stepsIn(outlook, span.start, end);
  const isKnown =
    steps.length > 0 &&
    steps[steps.length - 1].end >= end &&
    steps.every(
      ({ water, fall, hour }) => (water !== null || fall) && hour.gust !== null && hour.temp !== null,
    );
  const isBeyond = !outlook.hours.some(({ time, temp }) => time >= end && temp !== null);
  const doubt = isBeyond && start - outlook.now > WATCHED_FOR ? 'tooEarly' : 'unknown';
  // What is known can rule a plan out, but only a whole forecast can let it pass.
  const worst = concerns.at(0)?.level ?? 'good';
  return {
    level: isKnown || worst === 'poor' ? worst : doubt,
    start,
    end,
    concerns,
    isDry: span.isDry && Number(span.chance) < UNSETTLED,
    snow: span.snow,
    feels: coldest === null || warmest === null ? [] : [coldest, warmest],
    gust: span.gust,
  };
}

/**
 * @param {Outlook} outlook
 * @param {Interval} window
 */
const isByDaylight = (outlook, { start, end }) =>
  !nightsBetween(outlook, floorTo(start, HOUR), end).some((night) => night.end > start);

/**
 * The nearest Good window of the same length: within three hours, or else at that time on one of the next two days.
 * @param {Outlook} outlook
 * @param {Activity} activity
 * @param {PlanWindow} window
 * @returns {(Slot & Verdict) | null}
 */
function betterTime(outlook, activity, window) {
  const { now, zone } = outlook;
  const { start, end, from, to } = window;
  const shifts = Array.from({ length: MOVE_AT_MOST / SLOT }, (_, index) => (index + 1) * SLOT);
  const slots = [
    ...shifts
      .flatMap((shift) => [shift, -shift])
      .map((by) => slotOf({ start: start + by, end: end + by }, zone)),
    ...[1, 2].map((days) => ({ date: addDays(window.date, days), from, to })),
  ];
  const needsLight = isByDaylight(outlook, window);
  for (const slot of slots) {
    // Judged as it would be once adopted, which a change of the clocks can make another length.
    const other = instantsOf(slot, zone);
    if (other.start < now || other.end - other.start !== end - start) continue;
    const verdict = verdictOf(outlook, activity, other);
    if (verdict.level === 'good' && (!needsLight || isByDaylight(outlook, other)))
      return { ...slot, ...verdict };
  }
  return null;
}

/** @typedef {NonNullable<ReturnType<typeof judge>>} Judged */

/**
 * A plan's next window, with its verdict and, where it needs one, a better time.
 * @param {Outlook} outlook
 * @param {Schedule & { activity: Activity }} plan
 */
export function judge(outlook, plan) {
  const window = nextWindow(plan, outlook.zone, outlook.now);
  if (!window) return null;
  const verdict = verdictOf(outlook, plan.activity, window);
  const needsBetter = verdict.level === 'mixed' || verdict.level === 'poor';
  return {
    activity: plan.activity,
    window,
    verdict,
    needsBetter,
    better: needsBetter ? betterTime(outlook, plan.activity, window) : null,
    isEarly: window.start - outlook.now > WATCHED_FOR,
  };
}
