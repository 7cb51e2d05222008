/** @import { EVENTS } from '../storeTerms.js' */
import { randomInt } from 'node:crypto';
import { join } from 'node:path';
import { ApiError } from '../../server/errors.js';
import { PLANS } from '../../src/services/contract/limits.js';
import { DAY } from '../../src/services/weather/time.js';
import { readJson, writeJson } from '../folder.js';
import { GRACE_DAYS, periodOf, TRIAL_DAYS } from '../storeTerms.js';

/**
 * A store account's one subscription, with its latest transaction.
 * @typedef {object} Subscription
 * @property {string} originalTransactionId
 * @property {'Production' | 'Sandbox'} environment
 * @property {string} productId
 * @property {string} [appAccountToken]
 * @property {boolean} willRenew
 * @property {number} [graceEnd] Set while a renewal is unpaid.
 * @property {Payment} latest
 */

/**
 * @typedef {object} Payment
 * @property {string} transactionId
 * @property {'PURCHASE' | 'RENEWAL'} reason
 * @property {number} purchaseDate
 * @property {number} expiresDate
 * @property {number} [revocationDate]
 * @property {boolean} trial
 * @property {boolean} finished
 */

/** @typedef {ReturnType<typeof createLedger>} Ledger */

export const STATUS = { active: 1, expired: 2, retry: 3, grace: 4, revoked: 5 };

const newId = () => String(2e15 + randomInt(2 ** 47));

/**
 * @param {Payment['reason']} reason
 * @param {number} purchaseDate
 * @param {number} expiresDate
 * @returns {Payment}
 */
function newPayment(reason, purchaseDate, expiresDate) {
  return { transactionId: newId(), reason, purchaseDate, expiresDate, trial: false, finished: false };
}

/**
 * The stand-in store's books.
 * @param {string | null} dir
 * @param {() => number} clock
 */
export function createLedger(dir, clock) {
  const path = dir === null ? null : join(dir, 'subscriptions.json');
  /** @type {Map<string, Subscription>} */
  const accounts = new Map(path ? readJson(path) : []);
  const save = () => path && writeJson(path, [...accounts]);

  /**
   * Payments keep their order on a clock that stands still.
   * @param {Subscription} [previous]
   */
  const paymentDate = (previous) => Math.max(clock(), (previous?.latest.purchaseDate ?? 0) + 1);

  /** @param {Subscription} subscription */
  function statusOf({ latest, graceEnd }) {
    if (latest.revocationDate !== undefined) return STATUS.revoked;
    if (graceEnd !== undefined) return clock() < graceEnd ? STATUS.grace : STATUS.retry;
    return clock() < latest.expiresDate ? STATUS.active : STATUS.expired;
  }

  /** @param {Subscription} subscription */
  const isCurrent = (subscription) => [STATUS.active, STATUS.grace].includes(statusOf(subscription));

  /**
   * With the renewals that the clock has made due.
   * @param {Subscription | undefined} subscription
   */
  function settled(subscription) {
    if (!subscription?.willRenew || statusOf(subscription) !== STATUS.expired) return subscription;
    const period = periodOf(subscription.productId);
    const start = clock() - ((clock() - subscription.latest.expiresDate) % period);
    subscription.latest = newPayment('RENEWAL', start, start + period);
    save();
    return subscription;
  }

  /** @param {string} account */
  const find = (account) => settled(accounts.get(account));

  return {
    find,
    statusOf,
    isCurrent,

    /** @param {string} originalTransactionId */
    findById: (originalTransactionId) =>
      settled([...accounts.values()].find((one) => one.originalTransactionId === originalTransactionId)),

    /**
     * Buying the plan that is already held charges nothing and gives its transaction again.
     * @param {string} account
     * @param {{ productId: string, appAccountToken?: string, environment?: Subscription['environment'] }} order
     */
    buy(account, { productId, appAccountToken, environment = 'Sandbox' }) {
      const previous = find(account);
      if (previous?.productId === productId && isCurrent(previous)) return previous;
      const trial = !previous && productId === PLANS.annual;
      const end = clock() + (trial ? TRIAL_DAYS * DAY : periodOf(productId));
      const latest = { ...newPayment('PURCHASE', paymentDate(previous), end), trial };
      const originalTransactionId = previous?.originalTransactionId ?? latest.transactionId;
      const subscription = {
        originalTransactionId,
        environment,
        productId,
        appAccountToken,
        willRenew: true,
        latest,
      };
      accounts.set(account, subscription);
      save();
      return subscription;
    },

    /** @param {string} account @param {string} transactionId */
    finish(account, transactionId) {
      const latest = accounts.get(account)?.latest;
      if (latest?.transactionId !== transactionId) return;
      latest.finished = true;
      save();
    },

    /** @param {string} account @param {(typeof EVENTS)[number]} event */
    apply(account, event) {
      const subscription = find(account);
      if (!subscription) throw new ApiError(404, 'not_found', 'This store account has bought nothing yet.');
      const now = clock();
      const { latest } = subscription;
      subscription.willRenew = event === 'renew' || event === 'grace' || event === 'retry';
      subscription.graceEnd = undefined;
      if (event === 'renew') {
        const start = latest.revocationDate === undefined ? Math.max(now, latest.expiresDate) : now;
        subscription.latest = newPayment(
          'RENEWAL',
          paymentDate(subscription),
          start + periodOf(subscription.productId),
        );
      } else if (event === 'refund') {
        latest.revocationDate = now;
      } else if (event !== 'cancel') {
        latest.expiresDate = Math.min(latest.expiresDate, now);
        latest.revocationDate = undefined;
        if (event !== 'lapse') subscription.graceEnd = now + (event === 'grace' ? GRACE_DAYS * DAY : 0);
      }
      save();
    },
  };
}
