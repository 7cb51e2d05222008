/** @import { Fall, Family } from '../falls.js' */
/** @import { Spell, Step } from './types.js' */
import { familyOf } from '../falls.js';
import { HOUR } from '../time.js';
import { highest, runsOf, totalOf } from './runs.js';
import { stepsIn } from './span.js';

/** People speak of rain with shorter breaks than this as one event. */
const LONGEST_BREAK = 2 * HOUR;

const STRENGTHS = ['light', 'moderate', 'heavy'];

/**
 * @param {Step[]} wet With those that are over.
 * @param {Step[]} steps All of them.
 * @param {number} now
 * @returns {Spell}
 */
function toSpell(wet, steps, now) {
  const ahead = wet.filter((step) => step.end > now);
  const [first, last] = [ahead[0], ahead[ahead.length - 1]];
  const fall = /** @type {Fall} */ (first.fall);
  const turn = ahead.find((step) => familyOf(step.fall) !== familyOf(fall));
  const peak = highest(ahead, (step) => STRENGTHS.indexOf(step.strength ?? '')) ?? first;
  const after = steps[steps.indexOf(last) + 1];
  return {
    start: Math.max(first.start, now),
    end: last.end,
    isOpen:
      !after ||
      last.source === 'current' ||
      (Boolean(last.isCutOff) && !after.fall) ||
      (after.water === null && !after.condition),
    isBroken: ahead.some((step, index) => index > 0 && step.start > ahead[index - 1].end),
    fall,
    family: /** @type {Family} */ (familyOf(fall)),
    turns: turn?.fall ? { fall: turn.fall, time: turn.start } : null,
    strength: peak.strength ?? 'light',
    peakAt: Math.max(peak.start, now),
    water: totalOf(wet, (step) => step.water, now, Infinity),
    snow: totalOf(wet, (step) => step.snow, now, Infinity),
    snowSoFar: totalOf(wet, (step) => step.snow, -Infinity, now),
    source: first.source,
  };
}

/**
 * @param {Step[][]} runs
 * @param {number} now
 */
const notOver = (runs, now) => runs.filter((run) => run[run.length - 1].end > now);

/**
 * The unbroken wet stretches that are not over.
 * @param {Step[]} steps
 * @param {number} now
 */
export const spellsOf = (steps, now) =>
  notOver(
    runsOf(steps, (step) => step.fall),
    now,
  ).map((run) => toSpell(run, steps, now));

/**
 * The same precipitation as people speak of it: split where it changes family, and joined across short breaks.
 * @param {import('./span.js').Timeline} outlook
 * @param {number} [from] With `to`, only what falls between these whole hours.
 * @param {number} [to]
 */
export function episodesOf(outlook, from = -Infinity, to = Infinity) {
  const { steps, now } = outlook;
  /** @type {Step[][]} */
  const episodes = [];
  for (const step of stepsIn(outlook, from, to).filter(({ fall }) => fall)) {
    const last = episodes.at(-1)?.at(-1);
    const goesOn =
      last && familyOf(last.fall) === familyOf(step.fall) && step.start - last.end < LONGEST_BREAK;
    if (goesOn) episodes[episodes.length - 1].push(step);
    else episodes.push([step]);
  }
  return notOver(episodes, now).map((run) => toSpell(run, steps, now));
}
