/** @import { Reading } from '../../contract/fields.js' */
/** @import { Condition } from '../conditions.js' */
/** @import { Span, Timeline } from './span.js' */
/** @import { DaySummary, Outlook, SunDay } from './types.js' */
import { groupOf, isDangerous, worstOf } from '../conditions.js';
import { SNOW_CM_PER_MM } from '../falls.js';
import { clockOn, DAY, localDate, localHour } from '../time.js';
import { NIGHT } from './events.js';
import { mostTelling, sampleAt, spanOf, stepsIn, usualSky } from './span.js';

/** This much names the day at any hour: millimetres of rain, centimetres of snow. */
const NAMES_THE_DAY = { rain: 5, snow: 2 };

/** In daylight a smaller amount does, but not a trace. */
const NAMES_THE_DAYLIGHT = 0.5;

/** A smaller difference from yesterday is not felt. */
const FELT_CHANGE = 3;

/**
 * The high and low are the calendar day's. All else is, for today, of the hours that remain.
 * @typedef {SunDay & Pick<Span, 'high' | 'highAt' | 'low' | 'chance' | 'rain' | 'snow' | 'gust' | 'uv' | 'condition' | 'isPossible'>
 *   & { isDay: boolean }} Day
 */

/** @typedef {Timeline & Pick<Outlook, 'zone' | 'summaries'>} Calendar */

/**
 * The provider names a day after its worst hour, so a dawn mist becomes a foggy day. This follows the daylight hours,
 * but never hides a hazard or a large amount.
 * @param {Calendar} outlook
 * @param {Span} span
 * @returns {Condition | null}
 */
function conditionOfDay(outlook, span) {
  const steps = stepsIn(outlook, span.start, span.end);
  const isLarge = span.rain >= NAMES_THE_DAY.rain || span.snow >= NAMES_THE_DAY.snow;
  // Today's row stands under the rain line and the hours, and must show whatever they do.
  const isToday = span.start === outlook.now;
  if (isDangerous(span.condition) || isLarge || (isToday && mostTelling(steps))) return span.condition;

  const daylight = steps.some(({ hour }) => hour.isDay) ? steps.filter(({ hour }) => hour.isDay) : steps;
  const wet = daylight.filter(({ fall }) => fall);
  const water = wet.reduce((sum, step) => sum + (step.water ?? NAMES_THE_DAYLIGHT), 0);
  return water >= NAMES_THE_DAYLIGHT ? span.condition : usualSky(daylight);
}

/**
 * @param {Calendar} outlook
 * @param {DaySummary} summary
 * @returns {Day}
 */
function toDay(outlook, summary) {
  const { date, sunrise, sunset, polar } = summary;
  const at = clockOn(date, outlook.zone);
  // Midnight's temperature belongs to the next day.
  const whole = spanOf(outlook, at(0), at(24) - 1);
  const rest = at(0) <= outlook.now ? spanOf(outlook, outlook.now, at(24) - 1) : whole;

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
    gust: rest.gust,
    uv: whole.hasTemperatures ? (whole.uv ?? summary.uv) : summary.uv,
  };
}

/**
 * Today at the place, and the days after it.
 * @param {Calendar} outlook
 * @param {number} [count]
 */
export function daysOf(outlook, count = Infinity) {
  const today = localDate(outlook.now, outlook.zone);
  return outlook.summaries
    .filter(({ date }) => date >= today)
    .slice(0, count)
    .map((summary) => toDay(outlook, summary));
}

/**
 * The coming night, or what is left of the present one.
 * @param {Calendar} outlook
 */
export function nightOf(outlook) {
  const { now, zone } = outlook;
  const at = clockOn(localDate(localHour(now, zone) < NIGHT.to - 24 ? now - DAY / 2 : now, zone), zone);
  return spanOf(outlook, Math.max(now, at(NIGHT.from)), at(NIGHT.to));
}

/**
 * How much warmer it is than at this time yesterday; null if that is unknown or too little to feel.
 * @param {Timeline} outlook
 */
export function changeSinceYesterday(outlook) {
  const [today, yesterday] = [outlook.present.temp, sampleAt(outlook, outlook.now - DAY).temp];
  if (today === null || yesterday === null) return null;
  const change = Math.round((today - yesterday) * 1e6) / 1e6;
  return Math.abs(change) >= FELT_CHANGE ? change : null;
}
