import { focusManager, onlineManager } from '@tanstack/react-query';
import { codeOf, kindOf } from './api';

const FIRST_WAIT = 2000;
const LONGEST_WAIT = 30_000;

/**
 * @param {number} span
 * @returns {Promise<undefined>}
 */
export const sleep = (span) => new Promise((resolve) => setTimeout(resolve, span));

/**
 * Waits that long, or until the network or the user comes back.
 * @param {number} span
 * @returns {Promise<void>}
 */
const waitForChance = (span) =>
  new Promise((resolve) => {
    const timer = setTimeout(end, span);
    const stops = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isBack) => isBack && end()),
    );
    function end() {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      resolve();
    }
  });

/**
 * Whether the same request may get a real answer later.
 * @param {unknown} error
 */
const isPassing = (error) =>
  kindOf(error) === 'offline' || kindOf(error) === 'server' || codeOf(error) === 'rate_limited';

/**
 * Repeats a request until the server accepts or refuses it.
 * @template Result
 * @param {() => Promise<Result>} attempt
 * @param {(error: unknown) => void} [onTrouble] Hears of each failure that leads to another attempt.
 * @returns {Promise<Result>}
 */
export async function untilAnswered(attempt, onTrouble) {
  for (let wait = FIRST_WAIT; ; wait = Math.min(wait * 2, LONGEST_WAIT)) {
    try {
      return await attempt();
    } catch (error) {
      if (!isPassing(error)) throw error;
      onTrouble?.(error);
      await waitForChance(wait);
    }
  }
}
