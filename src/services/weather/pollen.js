/** @import { Pollen } from '../contract/forecast.js' */
/** @import { Outlook } from './outlook/types.js' */
import { LIMITS } from './limits.js';
import { highest } from './outlook/runs.js';

export const POLLENS = /** @type {Pollen[]} */ (Object.keys(LIMITS.pollen));

export const POLLEN_LEVELS = ['None', 'Low', 'Moderate', 'High', 'Very high'];

/**
 * How much of one kind is in the air. `level` is a place in the list of levels. `load` grows smoothly up to it, so that
 * kinds can be compared and drawn.
 * @typedef {{ kind: Pollen, level: number, load: number }} PollenLoad
 */

/**
 * @param {Pollen} kind
 * @param {number} count
 * @returns {PollenLoad}
 */
export function loadOf(kind, count) {
  const ends = [0, ...LIMITS.pollen[kind], 2 * LIMITS.pollen[kind][2]];
  const level = ends.slice(0, -1).filter((end) => count > end).length;
  const share = level && Math.min(1, (count - ends[level - 1]) / (ends[level] - ends[level - 1]));
  return { kind, level, load: level && level - 1 + share };
}

/**
 * Each kind that these hours have any of, at its peak, the worst first.
 * @param {Pick<Outlook['hours'][number], 'pollen'>[]} hours
 */
export function pollenIn(hours) {
  const all = hours.flatMap(({ pollen }) => pollen ?? []);
  return POLLENS.flatMap(
    (kind) => highest(all, (each) => (each.kind === kind && each.load) || null) ?? [],
  ).sort((a, b) => b.load - a.load);
}
