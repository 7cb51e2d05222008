/** @import { DayDetail } from './dayDetail.js' */
/** @import { Outlook } from './types.js' */
import { groupOf, isWet } from '../conditions.js';
import { LIMITS } from '../limits.js';
import { clockOn, weekday } from '../time.js';
import { detailOf, WEEK } from './dayDetail.js';
import { daysOf } from './days.js';
import { findingsOf, isDry, isInviting } from './findings.js';
import { highest } from './runs.js';

/** The wettest day has this many times the rain of the week's usual one. */
const WETTER_BY = 1.5;

/** What a day loses for its sky. A point is as much as 3 °C off the ideal high, or 10 km/h more in its gusts. */
const SKY_POINTS = { clear: 0, partly: 1, cloudy: 3, fog: 4, rain: 7, snow: 7, ice: 9, thunder: 9 };

/** By this many points, a day or a place stands out. */
export const CLEAR_LEAD = 2;

/** Rain outside these hours, short of a soaking, does not make a day wet. */
const WAKING = { from: 6, to: 23 };

/**
 * `change` is the difference from the high of the day before, where that is big.
 * @typedef {DayDetail & { isWettest: boolean, isBest: boolean, change: number | null }} WeekDay
 */

/** @param {number[]} values */
const middleOf = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** @param {{ date: string }} day */
export const isWeekend = ({ date }) => ['Saturday', 'Sunday'].includes(weekday(date));

/**
 * The findings of the hours in which people are up; of all that are left, if those are over or the night's rain is heavy.
 * @param {import('./days.js').Day} day
 * @param {Outlook} outlook
 */
export function wakingFindings({ date, rest, rain, snow, found }, outlook) {
  const at = clockOn(date, outlook.zone);
  const span = { start: Math.max(rest.start, at(WAKING.from)), end: at(WAKING.to) };
  const isHeavy = rain >= LIMITS.rain.soaking || snow >= LIMITS.snow.names;
  return isHeavy || span.start >= span.end ? found : findingsOf(outlook, span);
}

/**
 * How good a day, or a part of one, is for being outside; null if too little is known.
 * @param {Pick<DayDetail, 'condition' | 'high' | 'gust' | 'found'>} day
 */
export function comfortOf({ condition, high, gust, found }) {
  const group = groupOf(condition);
  if (!group || high === null) return null;
  const sky = Math.max(SKY_POINTS[group], isDry(found) && !isWet(condition) ? 0 : SKY_POINTS.cloudy + 1);
  return -sky - Math.abs(high - LIMITS.idealHigh) / 3 - Math.max(0, (gust ?? 0) - LIMITS.gust.gentle) / 10;
}

/**
 * @param {DayDetail[]} days
 * @param {Outlook} outlook
 */
function bestOf(days, { now, zone }) {
  const usual = middleOf(days.flatMap((day) => comfortOf(day) ?? []));
  const fine = days.filter((day) => {
    const at = clockOn(day.date, zone);
    // Its high must be one that can still be enjoyed.
    const isAhead = now < at(12) && day.highAt >= Math.max(now, at(6));
    return isAhead && isInviting(day.found) && Number(day.gust) < LIMITS.gust.spoiling;
  });
  // Of equally good days, one at the weekend is of more use.
  const best = highest([...fine.filter(isWeekend), ...fine], comfortOf);
  return best && Number(comfortOf(best)) >= usual + CLEAR_LEAD ? best : undefined;
}

/**
 * Today and the six days after it. A day is the wettest or the best only if it stands out from the rest.
 * @param {Outlook} outlook
 * @returns {WeekDay[]}
 */
export function weekOf(outlook) {
  const days = daysOf(outlook, WEEK)
    .map((day) => detailOf(outlook, day))
    .filter(({ daysAhead }) => daysAhead < WEEK);
  const amounts = days.map(({ rain }) => rain);
  const wettest = Math.max(...amounts, LIMITS.rain.some, WETTER_BY * middleOf(amounts));
  const best = bestOf(days, outlook);
  return days.map((day) => {
    // Rounded, so that floating point cannot leave an exact 8 just under its threshold.
    const change = day.high === null || day.highBefore === null ? 0 : +(day.high - day.highBefore).toFixed(6);
    return {
      ...day,
      isWettest: day.rain === wettest,
      isBest: day === best,
      change: Math.abs(change) >= LIMITS.change.big ? change : null,
    };
  });
}

/** @param {WeekDay} day */
export const isNotable = (day) =>
  day.hazards.length > 0 ||
  day.isWettest ||
  day.isBest ||
  day.change !== null ||
  day.snow >= LIMITS.snow.some ||
  day.frost?.isPossible === false;
