// When a plan's verdict counts as changed.
/** @import { Level, Plan, Verdict } from '../../contract/plans.js' */
import { FRESH_FOR } from '../../contract/limits.js';
import { DAY, HOUR } from '../time.js';

/**
 * What the checks have found for one window of a plan.
 * @typedef {object} Followed
 * @property {Level} [seen] The first verdict, which is the one that its user saw.
 * @property {Level} [level] The verdict that holds.
 * @property {{ at: number, was: Level }} [changed] How that came to hold.
 * @property {{ level: Level, fetchedAt: number }} [next] Another one, which a later forecast has yet to confirm.
 */

/** @typedef {Record<string, Followed>} History By the start of each window. */

/**
 * How old a forecast a check accepts. Any newer one, such as Home or the alert job has fetched, is used for nothing.
 * @param {number} lead How long it is until the plan starts.
 * @param {boolean} mayPush A push may follow, and Home must then show the same forecast.
 */
export function acceptedAge(lead, mayPush) {
  if (mayPush) return FRESH_FOR;
  if (lead <= 3 * HOUR) return HOUR;
  return lead <= DAY ? 3 * HOUR : 6 * HOUR;
}

/**
 * A window after one more check.
 * @param {Followed} followed
 * @param {{ level: Verdict['level'], fetchedAt: number }} check
 * @param {number} now
 * @returns {Followed}
 */
export function afterCheck({ next, ...followed }, { level, fetchedAt }, now) {
  if (level === 'unknown' || level === 'tooEarly' || level === followed.level) return followed;
  if (!followed.level) return { seen: level, level };
  if (next?.level !== level) return { ...followed, next: { level, fetchedAt } };
  // A second look at the same forecast confirms nothing.
  if (fetchedAt <= next.fetchedAt) return { ...followed, next };
  return { ...followed, level, changed: { at: now, was: followed.level } };
}

/**
 * The change to the soonest window that has had one.
 * @param {History} history
 * @returns {Plan['change']}
 */
export function changeOf(history) {
  const changes = Object.entries(history).flatMap(([start, { changed, level }]) =>
    changed && level ? { ...changed, level, start: Number(start) } : [],
  );
  return changes.sort((a, b) => a.start - b.start).at(0) ?? null;
}
