// What the app says of a subscription in each of its states.
/** @import { Entitlement, Subscription } from '../contract/account.js' */
import { billersOf, standingOf } from '../contract/standing.js';
import { capitalised } from '../weather/findingWords.js';
import { formatDate, localDate, zoneOfOffset } from '../weather/time.js';
import { planName } from './plans';
import { billerOf } from './stores';

export const NEEDS_APPROVAL = 'Purchase waiting for approval. The app opens as soon as it is approved.';

const KEPT = 'Your places are kept';

/** Why a subscription that is not over gives no access. */
const HOLD_UPS = new Map([
  ['pending', NEEDS_APPROVAL],
  ['paused', 'Your subscription is paused. Resume it to get your forecast back.'],
  ['failed', 'Your last payment did not go through. Update your payment method to get your forecast back.'],
]);

/**
 * A row of Settings.
 * @param {Subscription} subscription
 * @param {number} phoneOffset Minutes ahead of UTC.
 */
export function describeSubscription(subscription, phoneOffset) {
  const day = localDate(subscription.expiresAt ?? 0, zoneOfOffset(phoneOffset));
  const date = `${formatDate(day)} ${day.slice(0, 4)}`;
  const running = `${subscription.state === 'trial' ? 'Free trial' : 'Active'} · ${planName(subscription.productId)}`;
  const [status, detail = null] = {
    none: ['No subscription'],
    ended: ['Expired', KEPT],
    unconfirmed: ['Not confirmed', `${capitalised(billerOf(subscription).name)} could not be reached`],
    pending: ['Waiting for payment', KEPT],
    paused: ['Paused', KEPT],
    failed: ['Payment failed', KEPT],
    grace: ['Payment problem', `Update your payment method by ${date}`],
    renewing: [running, `Renews on ${date}`],
    ending: [running, `Ends on ${date}`],
  }[standingOf(subscription)];
  return { status, detail };
}

/**
 * What stands between a subscription that is not over and the forecast, and where to mend it.
 * @param {Entitlement} entitlement
 */
export function describeHoldUp(entitlement) {
  const message = HOLD_UPS.get(standingOf(entitlement));
  const { name, isOnThisPhone } = billerOf(entitlement);
  return message ? { message, label: isOnThisPhone ? `Open ${name}` : `Manage with ${name}` } : null;
}

/**
 * Whether a first or a new subscription can be bought without any risk of paying twice.
 * @param {Entitlement} entitlement
 */
export function mayBuy(entitlement) {
  // The App Store lets a new purchase take the place of one whose payment failed. Google Play refuses it.
  const isReplaceable =
    standingOf(entitlement) === 'failed' &&
    entitlement.store === 'apple' &&
    billerOf(entitlement).isOnThisPhone;
  return !entitlement.active && billersOf(entitlement).length === Number(isReplaceable);
}

/** @param {Entitlement} entitlement An active one. */
export const describeHolding = (entitlement) =>
  `You already subscribe through ${billerOf(entitlement).name}, and that works on this phone too.`;

/**
 * The answer to a Restore that brought no access.
 * @param {Entitlement} entitlement
 */
export function describeRestoreOfNothing(entitlement) {
  if (entitlement.active) return describeHolding(entitlement);
  if (billersOf(entitlement).length === 0) return 'No active subscription to restore';
  const { status } = describeSubscription(entitlement, 0);
  return `Your subscription with ${billerOf(entitlement).name} is already on this account: ${status.toLowerCase()}.`;
}

/** @param {Entitlement} entitlement */
export const describeDoubleBilling = (entitlement) =>
  billersOf(entitlement).length > 1
    ? 'Both Apple and Google Play are billing you. One subscription is enough for both phones, so cancel the other.'
    : null;
