/** @import { Entitlement, Subscription as Access } from '../../src/services/contract/account.js' */
/** @import { Subscription } from './subscriptions.js' */
import { standingOf } from '../../src/services/contract/standing.js';
import { DAY, HOUR } from '../../src/services/weather/time.js';

/** How long a renewal is taken on trust while the store cannot confirm it. */
export const OUTAGE_ALLOWANCE = 72 * HOUR;

/** @typedef {Pick<Subscription, 'store' | 'productId' | 'status' | 'expiresAt' | 'willRenew' | 'verifiedAt'>} Facts */

/** @type {Subscription['status'][]} */
export const WITH_ACCESS = ['trial', 'active', 'grace'];

/**
 * @param {Subscription['status']} status
 * @returns {status is 'trial' | 'active' | 'grace'}
 */
export const givesAccess = (status) => WITH_ACCESS.includes(status);

/**
 * Whether the store's last answer covers this instant by itself.
 * @param {Facts} subscription
 * @param {number} now
 */
export const isPaidUp = ({ status, expiresAt }, now) => givesAccess(status) && now < expiresAt.getTime();

/**
 * @param {Subscription} subscription
 * @param {number} now
 * @param {number} maxAge
 */
export function isDueForCheck({ status, expiresAt, verifiedAt, checkAt }, now, maxAge) {
  if (checkAt === null) return false;
  const endedSince = givesAccess(status) && verifiedAt < expiresAt && expiresAt.getTime() <= now;
  return endedSince || Math.abs(now - verifiedAt.getTime()) >= maxAge;
}

/**
 * When the worker should next ask the store: as the period ends, and at least daily.
 * @param {Omit<Facts, 'store'>} subscription
 */
export function nextCheck({ status, expiresAt, verifiedAt }) {
  if (status === 'pending') return new Date(verifiedAt.getTime() + HOUR);
  const inADay = verifiedAt.getTime() + DAY;
  if (!givesAccess(status)) return new Date(inADay);
  // The store can go on reporting the old period for a while after it has ended.
  if (expiresAt <= verifiedAt) return new Date(verifiedAt.getTime() + HOUR);
  return new Date(Math.min(expiresAt.getTime(), inADay));
}

/**
 * @param {Facts} subscription
 * @param {number} now
 * @returns {Access}
 */
function entitlementFrom({ store, productId, status, expiresAt, willRenew, verifiedAt }, now) {
  const paymentFailed = status === 'grace' || status === 'retry';
  const held = status === 'paused' || status === 'pending' ? status : null;
  const shared = { store, productId, expiresAt: expiresAt.getTime(), paymentFailed, held, checkedAt: now };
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

/**
 * One that a store may yet charge for comes before one that is over, so that nobody is asked to pay twice.
 * @param {Access} entitlement
 */
const mayReturn = ({ paymentFailed, held }) => Number(paymentFailed || held !== null);

/**
 * @param {Access} a
 * @param {Access} b
 */
const bestFirst = (a, b) =>
  Number(b.active) - Number(a.active) ||
  Number(b.unconfirmed) - Number(a.unconfirmed) ||
  (b.active ? Number(b.accessUntil) - Number(a.accessUntil) : mayReturn(b) - mayReturn(a)) ||
  (b.expiresAt ?? 0) - (a.expiresAt ?? 0);

/**
 * The one of a user's subscriptions that gives the most.
 * @template {Facts} One
 * @param {One[]} subscriptions
 * @param {number} now
 * @returns {One | undefined}
 */
export const bestOf = (subscriptions, now) =>
  subscriptions.toSorted((a, b) => bestFirst(entitlementFrom(a, now), entitlementFrom(b, now)))[0];

/**
 * @param {Facts[]} subscriptions
 * @param {number} now
 * @returns {Entitlement}
 */
export function entitlementOf(subscriptions, now) {
  const best = bestOf(subscriptions, now);
  if (best) {
    const others = subscriptions.filter(({ store }) => store !== best.store);
    const other = bestOf(others, now);
    const second = other && entitlementFrom(other, now);
    return {
      ...entitlementFrom(best, now),
      second: second && standingOf(second) !== 'ended' ? second : null,
    };
  }
  return {
    active: false,
    state: 'none',
    store: null,
    held: null,
    productId: null,
    expiresAt: null,
    willRenew: false,
    accessUntil: null,
    unconfirmed: false,
    paymentFailed: false,
    second: null,
    checkedAt: now,
  };
}
