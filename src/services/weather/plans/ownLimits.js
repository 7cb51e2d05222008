// The limits of one plan: its activity's, with those that its user has changed.
/** @import { OwnLimits, PlanFields } from '../../contract/plans.js' */
/** @import { Limit } from '../limits.js' */
/** @import { Preferences } from '../types.js' */
import { ACTIVITY_LIMITS, LIMIT_RANGES } from '../limits.js';
import {
  FORCES,
  formatPrecip,
  formatSnow,
  formatTemp,
  formatWind,
  rainUnitOf,
  WIND_UNITS,
} from '../units.js';

/** @typedef {keyof OwnLimits} LimitKind */

/** @typedef {Pick<PlanFields, 'activity'> & Partial<Pick<PlanFields, 'limits' | 'directions' | 'heading'>>} Terms */

/** @param {Terms} plan */
export const limitsOf = ({ activity, limits }) => ({ ...ACTIVITY_LIMITS[activity], ...limits });

/**
 * @param {number} step
 * @param {number} [first]
 */
const ladder = (step, first = 0) => Array.from({ length: 140 }, (_, index) => first + index * step);

/** @param {Preferences} preferences */
const temperatures = ({ units }) => (units === 'imperial' ? ladder(1 / 1.8, -30) : ladder(1, -30));

/** @param {Preferences} preferences */
function speeds({ windUnit }) {
  const { kmh } = WIND_UNITS[windUnit];
  return kmh ? ladder(kmh) : FORCES;
}

/**
 * Each limit's name, whether less is worse, the figures that a user steps through, and how one is shown.
 * @type {Record<LimitKind, { name: string, falls?: boolean, steps: (preferences: Preferences) => number[],
 *   format: (value: number, preferences: Preferences) => string }>}
 */
export const LIMIT_KINDS = {
  rain: {
    name: 'Rain in an hour',
    steps: (preferences) => ladder(rainUnitOf(preferences) === 'mm' ? 0.5 : 0.508),
    format: (mm, preferences) => (mm ? formatPrecip(mm, preferences) : 'Any'),
  },
  snow: {
    name: 'Snow in an hour',
    steps: (preferences) => ladder(rainUnitOf(preferences) === 'mm' ? 0.5 : 0.508),
    format: (cm, preferences) => (cm ? formatSnow(cm, preferences) : 'Any'),
  },
  gust: { name: 'Gusts', steps: speeds, format: formatWind },
  calm: { name: 'Too little wind', falls: true, steps: speeds, format: formatWind },
  heat: { name: 'Heat, as it feels', steps: temperatures, format: formatTemp },
  cold: { name: 'Cold, as it feels', falls: true, steps: temperatures, format: formatTemp },
};

/**
 * A limit with one of its two figures a step higher or lower, which pushes the other ahead of it. Null at the end.
 * @param {{ kind: LimitKind, limit: Limit, index: number, by: 1 | -1 }} step
 * @param {Preferences} preferences
 * @returns {Limit | null}
 */
export function stepped({ kind, limit, index, by }, preferences) {
  const { steps, format, falls } = LIMIT_KINDS[kind];
  const [least, most] = LIMIT_RANGES[kind];
  const inOrder = by > 0 ? steps(preferences) : [...steps(preferences)].reverse();
  const next = inOrder.find(
    (value) =>
      by * (value - limit[index]) > 0 && format(value, preferences) !== format(limit[index], preferences),
  );
  if (next === undefined || next < least || next > most) return null;
  const [mixed, poor] = index === 0 ? [next, limit[1]] : [limit[0], next];
  return (falls ? poor > mixed : poor < mixed) ? [next, next] : [mixed, poor];
}

/**
 * Why a plan's own limits cannot be saved.
 * @param {OwnLimits} limits
 */
export function limitsProblem(limits) {
  for (const kind of /** @type {LimitKind[]} */ (Object.keys(limits))) {
    const [mixed, poor] = limits[kind] ?? [];
    const { name, falls } = LIMIT_KINDS[kind];
    const [least, most] = LIMIT_RANGES[kind];
    if (mixed === undefined || poor === undefined) continue;
    if (Math.min(mixed, poor) < least || Math.max(mixed, poor) > most)
      return `${name}: a limit lies between ${least} and ${most}, in metric units`;
    if (falls ? poor > mixed : poor < mixed) return `${name}: Poor cannot come before Mixed`;
  }
  return null;
}
