/** @import { Entitlement } from '../../src/services/weather/types.js' */
/** @import { Subscription } from './subscriptions.js' */
import { HOUR } from '../../src/services/weather/time.js';

/** How long a renewal is taken on trust while the store cannot confirm it. */
export const OUTAGE_ALLOWANCE = 72 * HOUR;

/** @typedef {Pick<Subscription, 'productId' | 'status' | 'expiresAt' | 'willRenew' | 'verifiedAt'>} Facts */

/** @param {Subscription['status']} status */
export const givesAccess = (status) => status === 'trial' || status === 'active' || status === 'grace';

/**
 * Whether the store's last answer covers this instant by itself.
 * @param {Facts} subscription
 * @param {number} now
 */
export const isPaidUp = ({ status, expiresAt }, now) => givesAccess(status) && now < expiresAt.getTime();

/**
 * @param {Facts} subscription
 * @param {number} now
 * @param {number} maxAge
 */
export function isDueForCheck({ status, expiresAt, verifiedAt }, now, maxAge) {
  const endedSince = givesAccess(status) && verifiedAt < expiresAt && expiresAt.getTime() <= now;
  return endedSince || Math.abs(now - verifiedAt.getTime()) >= maxAge;
}

/**
 * @param {Facts} subscription
 * @param {number} now
 * @returns {Entitlement}
 */
function entitlementFrom({ productId, status, expiresAt, willRenew, verifiedAt }, now) {
  const shared = { productId, expiresAt: expiresAt.getTime(), checkedAt: now };
  if (!givesAccess(status)) {
    return {
      ...shared,
      active: false,
      state: 'expired',
      willRenew: false,
      accessUntil: null,
      unconfirmed: false,
    };
  }
  const accessUntil = shared.expiresAt + (willRenew ? OUTAGE_ALLOWANCE : 0);
  const active = now < accessUntil;
  // With renewal off, the end was foretold by the store itself.
  const unconfirmed = !active && willRenew && verifiedAt.getTime() < accessUntil;
  return { ...shared, active, state: active ? status : 'expired', willRenew, accessUntil, unconfirmed };
}

/** @param {Entitlement} a @param {Entitlement} b */
const bestFirst = (a, b) =>
  Number(b.active) - Number(a.active) ||
  Number(b.unconfirmed) - Number(a.unconfirmed) ||
  (b.accessUntil ?? 0) - (a.accessUntil ?? 0) ||
  (b.expiresAt ?? 0) - (a.expiresAt ?? 0);

/**
 * The best that any of a user's subscriptions gives.
 * @param {Facts[]} subscriptions
 * @param {number} now
 * @returns {Entitlement}
 */
export function entitlementOf(subscriptions, now) {
  const [best] = subscriptions.map((subscription) => entitlementFrom(subscription, now)).sort(bestFirst);
  return (
    best ?? {
      active: false,
      state: 'none',
      productId: null,
      expiresAt: null,
      willRenew: false,
      accessUntil: null,
      unconfirmed: false,
      checkedAt: now,
    }
  );
}
