/** @import { Entitlement } from '../contract/account.js' */
import { DAY, MINUTE } from '../weather/time.js';

const OFFLINE_ALLOWANCE = DAY;
/** Screens read the time to the minute, and networks correct a clock by seconds. */
const CLOCK_SLACK = 2 * MINUTE;

/** `unconfirmed`: they may well have paid, so they are asked to connect, not to buy. @typedef {'granted' | 'denied' | 'unconfirmed'} Access */

/**
 * It is measured from the server's time, so that a phone whose clock is wrong gains and loses nothing.
 * @param {Entitlement} entitlement
 * @param {number} receivedAt
 */
export const grantedUntil = ({ accessUntil, checkedAt }, receivedAt) =>
  receivedAt + Math.min((accessUntil ?? 0) - checkedAt, OFFLINE_ALLOWANCE + 1);

/**
 * What the server's last answer allows now.
 * @param {Entitlement} entitlement
 * @param {{ receivedAt: number, latestTime: number, now: number }} phone When the answer came, the latest time
 *   seen since, and the time now, all by the phone's clock.
 * @returns {Access}
 */
export function accessOf(entitlement, { receivedAt, latestTime, now }) {
  if (!entitlement.active) return entitlement.unconfirmed ? 'unconfirmed' : 'denied';
  const latest = Math.max(receivedAt, latestTime, now);
  const age = latest - receivedAt;
  if (now < latest - CLOCK_SLACK || age > OFFLINE_ALLOWANCE) return 'unconfirmed';
  if (latest < grantedUntil(entitlement, receivedAt)) return 'granted';
  return entitlement.willRenew ? 'unconfirmed' : 'denied';
}
