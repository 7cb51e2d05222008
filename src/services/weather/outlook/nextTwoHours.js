/** @import { Reading } from '../../contract/fields.js' */
/** @import { Fall } from '../falls.js' */
/** @import { Spell } from './spells.js' */
/** @import { Outlook, Step } from './types.js' */
import { findingsAhead } from './findings.js';
import { RAIN_WINDOW } from './pieces.js';
import { stepsIn } from './span.js';

/**
 * `now` and `soon` are timed by radar or the slots, and `spell` is theirs. Otherwise it is the next that is sure, and
 * `maybe` is what the `step` in the window may bring.
 * @typedef {{ state: 'now' | 'soon', spell: Spell } | { state: 'possible', step: Step, maybe: Spell, spell?: Spell }
 *   | { state: 'dry' | 'unknown', spell?: Spell }} NextTwoHours
 */

/** @param {{ source?: Step['source'] }} what */
const isTimed = ({ source }) => source === 'radar' || source === 'slot';

/**
 * @param {Outlook} outlook
 * @returns {NextTwoHours}
 */
export function nextTwoHours(outlook) {
  const { now } = outlook;
  const found = findingsAhead(outlook);
  const spell = found('wet').spells.find(({ isPossible }) => !isPossible);
  const window = stepsIn(outlook, now, now + RAIN_WINDOW);

  /**
   * @param {Step} step
   * @returns {NextTwoHours}
   */
  function possible(step) {
    const maybe = found(step.mayFall ? 'wet' : 'thunder').spells.find(
      ({ end }) => end > Math.max(step.start, now),
    );
    return { state: 'possible', step, spell, maybe: /** @type {Spell} */ (maybe) };
  }

  const doubted = window.find(({ isDoubted }) => isDoubted);
  if (doubted) return possible(doubted);
  const untimedFrom = window.find((step) => !isTimed(step))?.start ?? Infinity;
  if (spell && isTimed(spell) && spell.start <= now + RAIN_WINDOW && spell.start < untimedFrom)
    return { state: spell.start > now ? 'soon' : 'now', spell };
  const lingering = window.find(({ isLingering }) => isLingering);
  if (lingering) return possible(lingering);
  if (untimedFrom < Infinity) return { state: 'unknown', spell };
  const step = window.find(({ mayFall, hasThunder }) => mayFall || hasThunder);
  return step ? possible(step) : { state: 'dry', spell };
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
