/** @import { Level, Plan, Verdict } from '../../src/services/contract/plans.js' */
import { FRESH_FOR } from '../../src/services/contract/limits.js';
import { DAY, HOUR, localHour } from '../../src/services/weather/time.js';
import { zoneAround } from '../zones.js';

/** By the user's own clock. */
const QUIET = { from: 22, to: 7, unlessWithin: 2 * HOUR };
const MOST_A_DAY = 2;

/**
 * What the checks of one plan remember.
 * @typedef {object} Watch
 * @property {string} [window] What `told` and `seen` are about.
 * @property {Level} [told] The verdict that its user knows.
 * @property {{ level: Level, fetchedAt: number }} [seen] Another one, which a later forecast has yet to confirm.
 * @property {number[]} [toldAt] The latest pushes.
 * @property {Plan['change']} [change]
 */

/**
 * Whether a change may be told now. One that may not waits, and is told later if it still holds.
 * @param {Watch} watch
 * @param {{ start: number, timezone: string }} plan With its user's time zone.
 * @param {number} now
 */
export function mayTell({ toldAt = [] }, { start, timezone }, now) {
  const hour = localHour(now, zoneAround(timezone, now));
  const isQuiet = (hour >= QUIET.from || hour < QUIET.to) && start - now > QUIET.unlessWithin;
  return !isQuiet && toldAt.filter((time) => now - time < DAY).length < MOST_A_DAY;
}

/**
 * How old a forecast a check accepts. Any newer one, such as Home or the alert job has fetched, is used for nothing.
 * @param {number} lead How long it is until the plan starts.
 * @param {boolean} isConfirming A push may follow, and Home must then show the same forecast.
 */
export function acceptedAge(lead, isConfirming) {
  if (isConfirming) return FRESH_FOR;
  if (lead <= 3 * HOUR) return HOUR;
  return lead <= DAY ? 3 * HOUR : 6 * HOUR;
}

/**
 * The watch after one more check, and the verdict that its user knew if they are now to be told of another.
 * @param {Watch} watch
 * @param {{ window: string, verdict: Verdict, fetchedAt: number, isAllowed: boolean }} check
 * @param {number} now
 * @returns {{ watch: Watch, was?: Level }}
 */
export function afterCheck(
  { seen, ...watch },
  { window, verdict: { level, start }, fetchedAt, isAllowed },
  now,
) {
  if (level === 'unknown' || level === 'tooEarly') return { watch };
  const { told: was, toldAt = [] } = watch;
  if (watch.window !== window || !was || level === was) return { watch: { ...watch, window, told: level } };
  if (seen?.level !== level) return { watch: { ...watch, seen: { level, fetchedAt } } };
  // A second look at the same forecast confirms nothing.
  if (fetchedAt <= seen.fetchedAt || !isAllowed) return { watch: { ...watch, seen } };
  const change = { at: now, start, was, level };
  return { was, watch: { ...watch, told: level, toldAt: [...toldAt, now].slice(-MOST_A_DAY), change } };
}
