// What the two stand-in stores sell, and what can happen to a subscription in either.
import { PLANS } from '../src/services/contract/limits.js';
import { DAY } from '../src/services/weather/time.js';

export const EVENTS = /** @type {const} */ (['renew', 'lapse', 'grace', 'retry', 'refund', 'cancel']);
export const TRIAL_DAYS = 7;
export const GRACE_DAYS = 16;

/** @param {string} productId */
export const periodOf = (productId) => (productId === PLANS.annual ? 365 : 30) * DAY;

/**
 * The prices are made up.
 * @param {boolean} hasBought Whether this store account has ever had a subscription.
 */
export const productsFor = (hasBought) => [
  { id: PLANS.annual, displayPrice: '$29.99', period: 'year', trialDays: hasBought ? null : TRIAL_DAYS },
  { id: PLANS.monthly, displayPrice: '$3.99', period: 'month', trialDays: null },
];
