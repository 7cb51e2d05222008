/** @import { Snapshot } from '../contract/forecast.js' */
/** @import { Hour } from './types.js' */
import { groupOf } from './conditions.js';
import { hoursFrom } from './snapshot.js';

export const STORM_HOURS = 12;

/** Under this many points from CAPE and lift, the air is too stable for storms whatever the shear adds. */
const UNSTABLE_POINTS = 10;

/** @typedef {'low' | 'elevated' | 'high' | 'severe'} StormLevel */

/**
 * @typedef {object} StormRisk
 * @property {{ score: number, level: StormLevel, time: number } | null} peak Null without CAPE and lifted index.
 * @property {boolean} partial Some hour or term of the window is missing.
 * @property {boolean} unstable False when the score comes from wind shear alone.
 * @property {number | null} thunderTime The first hour with a thunder code.
 */

/** @typedef {Pick<Hour, 'cape' | 'lifted' | 'wind' | 'wind80'>} StormInputs */

/** @param {number} value */
const share = (value) => Math.min(Math.max(value, 0), 1);

/** @param {StormInputs} hour */
const instability = ({ cape, lifted }) => 40 * share((cape ?? 0) / 2500) + 30 * share(-(lifted ?? 0) / 6);

/** @param {StormInputs} hour */
export const isUnstable = (hour) => instability(hour) >= UNSTABLE_POINTS;

/** @param {StormInputs} hour */
export function stormScore(hour) {
  const shear = hour.wind === null || hour.wind80 === null ? 0 : Math.abs(hour.wind80 - hour.wind);
  // Floating point would leave an exact 50 just under its band.
  return Math.round((instability(hour) + 30 * share(shear / 40)) * 1e6) / 1e6;
}

export const HIGH_SCORE = 50;

/** @param {number} score @returns {StormLevel} */
export const stormLevel = (score) =>
  score < 25 ? 'low' : score < HIGH_SCORE ? 'elevated' : score < 75 ? 'high' : 'severe';

/** @param {Snapshot} snapshot @param {number} now @returns {StormRisk} */
export function stormRisk(snapshot, now) {
  const hours = hoursFrom(snapshot, now, STORM_HOURS);
  const scores = hours.map(stormScore);
  const score = Math.max(...scores);
  const measurable = hours.some((hour) => hour.cape !== null || hour.lifted !== null);
  return {
    peak: measurable ? { score, level: stormLevel(score), time: hours[scores.indexOf(score)].time } : null,
    partial:
      hours.length < STORM_HOURS ||
      hours.some((hour) => [hour.cape, hour.lifted, hour.wind, hour.wind80].includes(null)),
    unstable: hours.some(isUnstable),
    thunderTime: hours.find((hour) => groupOf(hour.condition) === 'thunder')?.time ?? null,
  };
}
