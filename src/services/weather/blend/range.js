// How far a high or a low is likely to be out: the range that holds 8 outcomes in 10.
/** @import { Outlook } from '../outlook/types.js' */
import { daysBetween, localDate } from '../time.js';

/**
 * In degrees. `npm run bench -- accuracy` fits these, and docs/accuracy.md says to what.
 * @typedef {object} Fit
 * @property {number} start The margin of one model for today, where no day differs from the last.
 * @property {number} perDay What each day ahead adds to that.
 * @property {number} perSwing The share that each degree of usual change from day to day adds.
 * @property {number} blendGain The share that three more models take off.
 * @property {number} perSpread What each degree between the highest and the lowest model adds.
 */

/** @type {Fit} */
export const FIT = { start: 1.07, perDay: 0.18, perSwing: 0.3, blendGain: 0.5, perSpread: 0.19 };

/** By then a forecast knows little more than the season, and so gets no worse. */
const LAST_LEAD = 12;

/** The days over which a place's changeability is measured. */
const SWING_DAYS = 8;

/**
 * What the margin of a high or low depends on.
 * @typedef {object} Doubt
 * @property {number} lead Days from the forecast's own.
 * @property {number} swing The mean change of the high from one day to the next, which is large in a continent's winter.
 * @property {number} models
 * @property {number} spread
 */

/**
 * @param {Pick<Outlook, 'summaries' | 'fetchedAt' | 'zone'>} outlook
 * @param {string} date
 * @param {'high' | 'low'} end
 * @returns {Doubt}
 */
export function doubtOf({ summaries, fetchedAt, zone }, date, end) {
  const highs = summaries.slice(0, SWING_DAYS).flatMap(({ max }) => max ?? []);
  const changes = highs.slice(1).map((high, index) => Math.abs(high - highs[index]));
  const figures = summaries.find((each) => each.date === date)?.opinions.map((each) => each[end]) ?? [];
  return {
    lead: Math.max(0, daysBetween(localDate(fetchedAt, zone), date)),
    swing: changes.reduce((sum, change) => sum + change, 0) / (changes.length || 1),
    models: Math.max(1, figures.length),
    spread: figures.length ? Math.max(...figures) - Math.min(...figures) : 0,
  };
}

/**
 * How many degrees the likely range reaches to each side.
 * @param {Doubt} doubt
 * @param {Fit} [fit]
 */
export function marginOf({ lead, swing, models, spread }, fit = FIT) {
  const alone = (fit.start + fit.perDay * Math.min(lead, LAST_LEAD)) * (1 + fit.perSwing * swing);
  return alone * (1 - (fit.blendGain * (models - 1)) / 3) + fit.perSpread * spread;
}
