/** @import { DayDetail } from './dayDetail.js' */
/** @import { Outlook } from './types.js' */
import { groupOf, isWet } from '../conditions.js';
import { clockOn, weekday } from '../time.js';
import { detailOf, hasHazard, WEEK } from './dayDetail.js';
import { daysOf } from './days.js';
import { highest } from './runs.js';

/** Degrees Celsius from one day's high to the next. */
const BIG_CHANGE = 8;

/** From this chance on, a day or an hour is not counted on to stay dry. */
export const UNSETTLED = 40;

/** The least that counts for a day: millimetres of rain, centimetres of snow. */
export const LEAST = { rain: 1, snow: 0.1 };

/** The wettest day has this many times the rain of the week's usual one. */
const WETTER_BY = 1.5;

/** What a day loses for its sky. A point is as much as 3 °C off the ideal high, or 10 km/h more in its gusts. */
const SKY_POINTS = { clear: 0, partly: 1, cloudy: 3, fog: 4, rain: 7, snow: 7, ice: 9, thunder: 9 };
const IDEAL_HIGH = 22;
const GENTLE_GUST = 25;

/** The best day leads the week's usual one by this many points, and has no gust of this many km/h. */
export const BEST = { lead: 2, gust: 50 };

/**
 * `change` is the difference from the high of the day before, where that is big.
 * @typedef {DayDetail & { isWettest: boolean, isBest: boolean, change: number | null }} WeekDay
 */

/** @param {number[]} values */
const middleOf = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** @param {{ date: string }} day */
export const isWeekend = ({ date }) => ['Saturday', 'Sunday'].includes(weekday(date));

/**
 * Nothing falls or may fall, and that is known.
 * @param {DayDetail} day
 */
export const isDryDay = ({ rest, condition, chance, rain, snow, hasAmounts, hazards }) =>
  (rest.hasAmounts ? rest.isDry : hasAmounts && rain === 0 && snow === 0) &&
  !isWet(condition) &&
  !hazards.thunder &&
  (chance ?? 0) < UNSETTLED;

/**
 * How good a day, or a part of one, is for being outside; null if too little is known.
 * @param {Pick<DayDetail, 'condition' | 'high' | 'gust'>} day
 * @param {boolean} isDry
 */
export function comfortOf(day, isDry) {
  const group = groupOf(day.condition);
  if (!group || day.high === null) return null;
  const sky = Math.max(SKY_POINTS[group], isDry ? 0 : SKY_POINTS.cloudy + 1);
  return -sky - Math.abs(day.high - IDEAL_HIGH) / 3 - Math.max(0, (day.gust ?? 0) - GENTLE_GUST) / 10;
}

/**
 * @param {DayDetail[]} days
 * @param {Outlook} outlook
 */
function bestOf(days, { now, zone }) {
  const comfort = (/** @type {DayDetail} */ day) => comfortOf(day, isDryDay(day));
  const usual = middleOf(days.flatMap((day) => comfort(day) ?? []));
  const fine = days.filter((day) => {
    const at = clockOn(day.date, zone);
    // Its high must be one that can still be enjoyed.
    const isAhead = now < at(12) && day.highAt >= Math.max(now, at(6));
    return isAhead && isDryDay(day) && !hasHazard(day) && (day.gust ?? 0) < BEST.gust;
  });
  // Of equally good days, one at the weekend is of more use.
  const best = highest([...fine.filter(isWeekend), ...fine], comfort);
  return best && Number(comfort(best)) >= usual + BEST.lead ? best : undefined;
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
  const wettest = Math.max(...amounts, LEAST.rain, WETTER_BY * middleOf(amounts));
  const best = bestOf(days, outlook);
  return days.map((day) => {
    // Rounded, so that floating point cannot leave an exact 8 just under its threshold.
    const change = day.high === null || day.highBefore === null ? 0 : +(day.high - day.highBefore).toFixed(6);
    return {
      ...day,
      isWettest: day.rain === wettest,
      isBest: day === best,
      change: Math.abs(change) >= BIG_CHANGE ? change : null,
    };
  });
}

/** @param {WeekDay} day */
export const isNotable = (day) =>
  hasHazard(day) ||
  day.isWettest ||
  day.isBest ||
  day.change !== null ||
  day.snow >= LEAST.snow ||
  day.frost?.isPossible === false;
