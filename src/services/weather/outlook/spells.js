// A spell is a stretch of one kind of weather.
/** @import { Reading } from '../../contract/fields.js' */
/** @import { WarningSummary } from '../../contract/warnings.js' */
/** @import { Fall, Strength } from '../falls.js' */
/** @import { Interval, Step } from './types.js' */
import { familyOf } from '../falls.js';
import { HOUR } from '../time.js';
import { highest, totalOf } from './runs.js';

/**
 * It holds only what lies within the span that was asked about.
 * @typedef {object} Spell
 * @property {number} start
 * @property {number} end
 * @property {boolean} isPossible The forecast does not commit to it.
 * @property {number} value At its worst: a gust, a temperature, a score, an AQI, or what falls in an hour.
 * @property {number} peakAt
 * @property {boolean} [isOpen] The data or the span ends first, so no end may be named.
 * @property {boolean} [isBroken] It has breaks.
 * @property {boolean} [isAssumed] It goes on only because nothing says that it stops.
 * @property {import('../../contract/forecast.js').AirScale} [scale] Of an AQI.
 * @property {WarningSummary} [warning]
 * @property {Fall} [fall] At its start. This and the rest are for what falls.
 * @property {Strength} [strength] At its strongest.
 * @property {number} water
 * @property {number} snow
 * @property {Reading} [chance]
 * @property {boolean} [isShowery] Only its chance speaks for it.
 * @property {boolean} [isFine] As light as drizzle throughout.
 * @property {{ fall: Fall, time: number, isFine: boolean } | null} [turns] Its first change of family, or into fine rain.
 * @property {Step['source']} [source] At its start.
 */

/** People speak of weather with shorter breaks than this as one spell. */
export const LONGEST_BREAK = 3 * HOUR;

const STRENGTHS = ['light', 'moderate', 'heavy'];

/** @param {{ strength?: Strength | null }} each */
const strengthRank = ({ strength }) => STRENGTHS.indexOf(strength ?? 'light');

/** @param {Step} step */
export const fallIn = ({ fall, mayFall }) => fall ?? mayFall;

/**
 * What falls in a run of steps.
 * @param {Step[]} run
 * @param {Interval} span
 */
export function describeFall(run, { start, end }) {
  const [first] = run;
  const fall = /** @type {Fall} */ (fallIn(first));
  const turn = run.find(
    (step, index) =>
      familyOf(fallIn(step)) !== familyOf(fall) ||
      (step.isFine && !first.isFine && run.slice(index).every(({ isFine }) => isFine)),
  );
  return {
    fall,
    strength: highest(run, strengthRank)?.strength ?? 'light',
    water: totalOf(run, ({ water }) => water, start, end),
    snow: totalOf(run, ({ snow }) => snow, start, end),
    chance: highest(run, ({ chance }) => chance)?.chance ?? null,
    isShowery: run.every(({ isShowery }) => isShowery),
    isFine: run.every(({ isFine }) => isFine),
    turns: turn
      ? { fall: /** @type {Fall} */ (fallIn(turn)), time: turn.start, isFine: Boolean(turn.isFine) }
      : null,
    source: first.source,
  };
}

/**
 * Spells of one kind as people speak of them: joined across short breaks. What is only possible stays apart from what is sure.
 * @param {Spell[]} spells By their start.
 * @param {number} [gap]
 */
export function joined(spells, gap = LONGEST_BREAK) {
  /** @type {Spell[]} */
  const all = [];
  for (const next of spells) {
    const last = all.findLast(({ isPossible }) => isPossible === next.isPossible);
    if (!last || next.start - last.end >= gap) all.push({ ...next });
    else {
      const { value, peakAt } = Math.abs(next.value) > Math.abs(last.value) ? next : last;
      Object.assign(last, {
        value,
        peakAt,
        end: next.end,
        isOpen: next.isOpen,
        isBroken: last.isBroken || next.start > last.end,
        water: last.water + next.water,
        snow: last.snow + next.snow,
        strength: highest([last, next], strengthRank)?.strength,
        chance: highest([last, next], ({ chance }) => chance ?? null)?.chance ?? null,
        isShowery: last.isShowery && next.isShowery,
        isFine: last.isFine && next.isFine,
      });
    }
  }
  return all;
}
