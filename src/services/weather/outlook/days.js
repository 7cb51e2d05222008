/** @import { Reading } from '../../contract/fields.js' */
/** @import { Condition } from '../conditions.js' */
/** @import { Findings } from './findings.js' */
/** @import { Span, Timeline } from './span.js' */
/** @import { DaySummary, Outlook, SunDay } from './types.js' */
import { groupOf, isDangerous, worstOf } from '../conditions.js';
import { SNOW_CM_PER_MM } from '../falls.js';
import { LIMITS } from '../limits.js';
import { ceilTo, clockOn, DAY, HOUR, localDate, localHour } from '../time.js';
import { findingsOf } from './findings.js';
import { NIGHT } from './frost.js';
import { mostTelling, sampleAt, spanOf, stepsIn, usualSky } from './span.js';

/**
 * The high, the low and the UV index are the calendar day's. All else is of `rest`, which for today is the hours that
 * remain. Without `hasAmounts`, more may fall than `rain` and `snow` say.
 * @typedef {SunDay & Pick<Span, 'high' | 'highAt' | 'low' | 'chance' | 'rain' | 'snow' | 'gust' | 'uv' | 'condition' | 'isPossible'>
 *   & { isDay: boolean, hasAmounts: boolean, rest: Span, found: Findings }} Day
 */

/**
 * The provider names a day after its worst hour, so a dawn mist becomes a foggy day. This follows the daylight hours,
 * but never hides a hazard or a large amount.
 * @param {Outlook} outlook
 * @param {Span} span
 * @returns {Condition | null}
 */
function conditionOfDay(outlook, span) {
  const steps = stepsIn(outlook, span.start, span.end);
  const isLarge = span.rain >= LIMITS.rain.soaking || span.snow >= LIMITS.snow.names;
  // Today's row stands under the rain line and the hours, and must show whatever they do.
  const isToday = span.start === outlook.now;
  if (isDangerous(span.condition) || isLarge || (isToday && mostTelling(steps))) return span.condition;

  const daylight = steps.some(({ hour }) => hour.isDay) ? steps.filter(({ hour }) => hour.isDay) : steps;
  const wet = daylight.filter(({ fall, mayFall }) => fall ?? mayFall);
  const water = wet.reduce((sum, step) => sum + (step.water ?? (step.fall ? LIMITS.rain.trace : 0)), 0);
  return water >= LIMITS.rain.trace ? span.condition : usualSky(daylight);
}

/**
 * A day is the hours that start in it, so that its totals are theirs even where hours fall on the half hour. Today
 * always holds the present.
 * @param {string} date Not yet over.
 * @param {Pick<Outlook, 'now' | 'zone'>} outlook
 */
export function boundsOf(date, { now, zone }) {
  const at = clockOn(date, zone);
  const start = ceilTo(at(0), HOUR);
  return { start: at(0) <= now ? Math.min(start, now) : start, end: ceilTo(at(24), HOUR) };
}

/**
 * @param {Outlook} outlook
 * @param {DaySummary} summary
 * @returns {Day}
 */
function toDay(outlook, summary) {
  const { date, sunrise, sunset, polar } = summary;
  const { start, end } = boundsOf(date, outlook);
  const isToday = date === localDate(outlook.now, outlook.zone);
  // The temperature at the end belongs to the next day.
  const whole = spanOf(outlook, start, end - 1);
  const rest = { ...(isToday ? spanOf(outlook, outlook.now, end - 1) : whole), end };

  /**
   * Where hours are missing the summary fills in, but cannot undo the hours that are there.
   * @param {(...values: number[]) => number} pick
   * @param {Reading} own
   * @param {Reading} summed
   */
  const extreme = (pick, own, summed) =>
    whole.hasTemperatures ? own : summed === null ? null : pick(own ?? summed, summed);

  const known = mostTelling(stepsIn(outlook, rest.start, rest.end))?.condition ?? null;
  const condition = rest.hasConditions ? conditionOfDay(outlook, rest) : worstOf([summary.condition, known]);
  const summed = rest.hasAmounts ? 0 : (summary.precip ?? 0);
  const isSnow = groupOf(condition) === 'snow';
  return {
    date,
    sunrise,
    sunset,
    polar,
    high: extreme(Math.max, whole.high, summary.max),
    highAt: whole.highAt,
    low: extreme(Math.min, whole.low, summary.min),
    condition,
    isPossible: rest.isPossible && condition === rest.condition,
    isDay: polar !== 'night' && (sunset === null || sunset > outlook.now),
    rain: Math.max(rest.rain, isSnow ? 0 : summed),
    snow: Math.max(rest.snow, isSnow ? summed * SNOW_CM_PER_MM : 0),
    chance: rest.hasAmounts ? rest.chance : summary.chance,
    hasAmounts: rest.hasAmounts || summary.precip !== null,
    gust: rest.gust,
    uv: whole.hasTemperatures ? (whole.uv ?? summary.uv) : summary.uv,
    rest,
    found: findingsOf(outlook, rest),
  };
}

/** @param {Outlook} outlook */
function summariesAhead({ summaries, now, zone }) {
  const today = localDate(now, zone);
  return summaries.filter(({ date }) => date >= today);
}

/** @param {Outlook} outlook */
export const datesOf = (outlook) => summariesAhead(outlook).map(({ date }) => date);

/**
 * Today at the place, and the days after it.
 * @param {Outlook} outlook
 * @param {number} [count]
 */
export const daysOf = (outlook, count = Infinity) =>
  summariesAhead(outlook)
    .slice(0, count)
    .map((summary) => toDay(outlook, summary));

/**
 * @param {Outlook} outlook
 * @param {string} date
 * @returns {Day | undefined} Unless it is over, or the forecast ends before it.
 */
export function dayOf(outlook, date) {
  const summary = summariesAhead(outlook).find((each) => each.date === date);
  return summary && toDay(outlook, summary);
}

/**
 * What is left of the night that follows a date.
 * @param {Outlook} outlook
 * @param {string} date
 */
export function nightAfter(outlook, date) {
  const at = clockOn(date, outlook.zone);
  return spanOf(outlook, Math.max(outlook.now, at(NIGHT.from)), at(NIGHT.to));
}

/**
 * The coming night, or what is left of the present one.
 * @param {Outlook} outlook
 */
export function nightOf(outlook) {
  const { now, zone } = outlook;
  return nightAfter(outlook, localDate(localHour(now, zone) < NIGHT.to - 24 ? now - DAY / 2 : now, zone));
}

/**
 * How much warmer it is than at this time yesterday; null if that is unknown or too little to feel.
 * @param {Timeline} outlook
 */
export function changeSinceYesterday(outlook) {
  const [today, yesterday] = [outlook.present.temp, sampleAt(outlook, outlook.now - DAY).temp];
  if (today === null || yesterday === null) return null;
  const change = Math.round((today - yesterday) * 1e6) / 1e6;
  return Math.abs(change) >= LIMITS.change.felt ? change : null;
}

/**
 * Whether today's high is long past, and far above anything that people will feel.
 * @param {Outlook} outlook
 * @param {Day} today
 */
export function isHighMisleading(outlook, { date, high, highAt }) {
  const at = clockOn(date, outlook.zone);
  if (high === null || highAt >= Math.min(outlook.now, at(6))) return false;
  const waking = spanOf(outlook, at(6), at(24) - 1);
  const isKnown = spanOf(outlook, highAt, highAt + 1).high !== null && waking.hasTemperatures;
  return isKnown && high - Number(waking.high) >= LIMITS.change.felt;
}
