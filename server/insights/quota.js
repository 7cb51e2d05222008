/** @import { Taken } from '../allowances.js' */
/** @import { Database } from '../database.js' */
import { clockOn, HOUR, localDate } from '../../src/services/weather/time.js';
import { giveBack, readAllowance, take } from '../allowances.js';
import { zoneAround } from '../zones.js';

/** A day's model calls of one subscription: for its screens, and apart from those for its two pushed briefings. */
export const QUOTAS = {
  screens: { name: 'insights', limit: 200 },
  pushes: { name: 'pushed insights', limit: 6 },
};

/** Failed and refused calls are refunded to the user but still billed to us. */
export const DAILY_FAILURES = 50;

/** However the time zone is changed, two resets are at least this far apart. */
const SHORTEST_DAY = 20 * HOUR;

const FAILURES = 'insight failures';

/**
 * When a count that has reached its limit starts again; null if it has not.
 * @param {Database} db
 * @param {string} payer
 * @param {string} name
 * @param {number} limit
 * @param {number} now
 */
async function fullUntil(db, payer, name, limit, now) {
  const count = await readAllowance(db, payer, name);
  return count && count.used >= limit && now < count.resetsAt.getTime() ? count.resetsAt.getTime() : null;
}

/**
 * When a reached limit ends; null if it is not reached.
 * @param {Database} db
 * @param {string} payer
 * @param {number} now
 */
export const limitEnd = (db, payer, now) =>
  fullUntil(db, payer, QUOTAS.screens.name, QUOTAS.screens.limit, now);

/**
 * Counts a call in advance, unless a limit is reached. The zone is read only when a day has run out, so changing
 * it brings no early reset.
 * @param {Database} db
 * @param {{ payer: string, timezone: string }} user
 * @param {{ name: string, limit: number }} quota
 * @param {number} now
 */
export async function reserve(db, { payer, timezone }, quota, now) {
  if (await fullUntil(db, payer, FAILURES, DAILY_FAILURES, now)) return undefined;
  const lastReset = (await readAllowance(db, payer, quota.name))?.resetsAt.getTime() ?? 0;
  const zone = zoneAround(timezone, now);
  const midnight = clockOn(localDate(now, zone), zone)(24);
  const resetsAt = Math.max(midnight, lastReset + SHORTEST_DAY);
  return take(db, { ...quota, payer, resetsAt, keepUntil: resetsAt + SHORTEST_DAY }, 1, now);
}

/**
 * Gives back a reservation that led to no insight.
 * @param {Database} db
 * @param {Taken} reserved
 * @param {{ wasCalled: boolean, now: number }} attempt
 */
export async function refund(db, reserved, { wasCalled, now }) {
  await giveBack(db, reserved, 1);
  const { payer, resetsAt } = reserved;
  if (wasCalled)
    await take(db, { payer, name: FAILURES, limit: DAILY_FAILURES, resetsAt: resetsAt.getTime() }, 1, now);
}
