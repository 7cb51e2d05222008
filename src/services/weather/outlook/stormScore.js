// The specification's formula.
/** @import { Hour } from './types.js' */
import { LIMITS } from '../limits.js';

/** @typedef {'low' | 'elevated' | 'high' | 'severe'} StormLevel */
/** @typedef {Pick<Hour, 'cape' | 'lifted' | 'wind' | 'wind80'>} StormInputs */

/** @param {number} value */
const share = (value) => Math.min(Math.max(value, 0), 1);

/** @param {StormInputs} hour */
export const instability = ({ cape, lifted }) =>
  40 * share((cape ?? 0) / 2500) + 30 * share(-(lifted ?? 0) / 6);

/** @param {StormInputs} hour */
export function stormScore(hour) {
  const shear = hour.wind === null || hour.wind80 === null ? 0 : Math.abs(hour.wind80 - hour.wind);
  // Floating point would leave an exact 50 just under its band.
  return Math.round((instability(hour) + 30 * share(shear / 40)) * 1e6) / 1e6;
}

/** @type {(score: number) => StormLevel} */
export const stormLevel = (score) =>
  /** @type {const} */ (['severe', 'high', 'elevated']).find((level) => score >= LIMITS.storm[level]) ??
  'low';
