// The one state of a subscription, from which the app and the server's pages word all that they say about billing.
/** @import { Entitlement, StoreName, Subscription } from './account.js' */

/** @typedef {'none' | 'ended' | 'unconfirmed' | 'pending' | 'paused' | 'failed' | 'grace' | 'renewing' | 'ending'} Standing */

/**
 * @param {Subscription} subscription
 * @returns {Standing}
 */
export function standingOf({ state, unconfirmed, held, paymentFailed, willRenew }) {
  if (state === 'none' || state === 'grace') return state;
  if (unconfirmed) return 'unconfirmed';
  if (state === 'expired') return held ?? (paymentFailed ? 'failed' : 'ended');
  return willRenew ? 'renewing' : 'ending';
}

/** @type {Standing[]} */
const NEVER_CHARGED_AGAIN = ['none', 'ended', 'ending'];

/**
 * The stores that may charge this user again.
 * @param {Entitlement} entitlement
 * @returns {StoreName[]}
 */
export const billersOf = (entitlement) =>
  [entitlement, entitlement.second].flatMap((each) =>
    each?.store && !NEVER_CHARGED_AGAIN.includes(standingOf(each)) ? each.store : [],
  );

/**
 * What deleting an account means for its billing. Null if there is none.
 * @param {StoreName[]} billers
 */
export function billingAfterDeletion(billers) {
  const names = billers.map((store) => (store === 'apple' ? 'Apple' : 'Google Play')).join(' and with ');
  return names ? `Billing continues until you cancel the subscription with ${names}.` : null;
}
