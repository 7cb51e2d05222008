/** @import { Reading } from '../../contract/fields.js' */
/** @import { Fall } from '../falls.js' */
/** @import { Outlook, Spell, Step } from './types.js' */
import { HOUR } from '../time.js';
import { RAIN_WINDOW } from './pieces.js';
import { highest } from './runs.js';
import { stepsIn } from './span.js';

/** From this chance on, dry slots are not enough to say that it stays dry. */
const LIKELY = 50;

/**
 * `now` and `soon` are timed by radar or the slots. `possible` has a step in which something may fall or thunder, and `showers`
 * one with a high chance. `spell` is the present or next one.
 * @typedef {{ state: 'now' | 'soon', spell: Spell } | { state: 'possible' | 'showers', step: Step, spell?: Spell }
 *   | { state: 'dry' | 'unknown', spell?: Spell }} NextTwoHours
 */

/** @param {Pick<Step, 'source'>} what */
const isTimed = ({ source }) => source === 'radar' || source === 'slot';

/**
 * @param {Outlook} outlook
 * @returns {NextTwoHours}
 */
export function nextTwoHours(outlook) {
  const { now } = outlook;
  const spell = outlook.spells.at(0);
  const window = stepsIn(outlook, now, now + RAIN_WINDOW);
  const doubted = window.find(({ isDoubted }) => isDoubted);
  if (doubted) return { state: 'possible', step: doubted, spell };
  const untimedFrom = window.find((step) => !isTimed(step))?.start ?? Infinity;
  if (spell && isTimed(spell) && spell.start <= now + RAIN_WINDOW && spell.start < untimedFrom) {
    return { state: spell.start > now ? 'soon' : 'now', spell };
  }
  if (untimedFrom < Infinity) return { state: 'unknown', spell };

  const possible = window.find((step) => step.mayFall || step.hasThunder);
  if (possible) return { state: 'possible', step: possible, spell };
  // An hour's chance may be for rain that the slots put after the window.
  const dryHours = window.filter(({ hour }) => !spell || spell.start >= hour.time + HOUR);
  const likeliest = highest(dryHours, ({ chance }) => chance);
  if (likeliest && Number(likeliest.chance) >= LIKELY) return { state: 'showers', step: likeliest, spell };
  return { state: 'dry', spell };
}

/**
 * The window in equal bars, each with the rate at its middle in millimetres an hour.
 * @param {Outlook} outlook
 * @param {number} count
 * @returns {{ rate: Reading, fall: Fall | null }[]}
 */
export function rainBars(outlook, count) {
  const { now } = outlook;
  const window = stepsIn(outlook, now, now + RAIN_WINDOW);
  return Array.from({ length: count }, (_, index) => {
    // The first bar is the present itself, so that it agrees with the headline.
    const time = now + (index && ((index + 0.5) * RAIN_WINDOW) / count);
    const { rate, fall } = /** @type {Step} */ (window.find((step) => step.end > time));
    return { rate: rate === null || fall ? rate : 0, fall };
  });
}
