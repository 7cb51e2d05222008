/** @import { Context } from '../context.js' */
/** @import { Stores, SubscriptionKey } from '../providers/store.js' */
/** @import { Subscription } from './subscriptions.js' */
import { LRUCache } from 'lru-cache';
import { createSpending, payerOf } from '../allowances.js';
import { describeError, ProviderError, ProviderPaused } from '../errors.js';
import { isPaidUp } from './access.js';
import { idOf, recordAnswer } from './subscriptions.js';

export const PAUSE_AFTER_FAILURE = 30_000;

/** @typedef {ReturnType<typeof createStoreChecks>} StoreChecks */

/**
 * Asks the stores about subscriptions, and leaves one alone while it fails.
 * @param {Context} context
 * @param {Stores} stores
 */
export function createStoreChecks(context, stores) {
  const { db, clock, log, rateLimits } = context;
  const spend = createSpending(
    context,
    { 'store calls': rateLimits.storeCalls },
    'Too many purchases were checked. Try again shortly.',
  );

  /**
   * By host when the store is silent, and by subscription when it refuses: one bad id stops no other.
   * @type {LRUCache<string, number>}
   */
  const pausedUntil = new LRUCache({ max: 10_000 });

  /** @param {string} scope */
  const pause = (scope) => pausedUntil.set(scope, clock() + PAUSE_AFTER_FAILURE);
  /** @param {string} scope */
  const isPaused = (scope) => clock() < (pausedUntil.get(scope) ?? 0);
  /** @param {SubscriptionKey} key */
  const hostOf = ({ store, storeId }) => stores[store]?.hostOf(storeId) ?? store;

  /** @param {SubscriptionKey} key */
  async function ask(key) {
    const verifiedAt = new Date(clock());
    try {
      const answer = await stores[key.store]?.fetchStatus(key.storeId);
      if (!answer) throw new ProviderError(key.store, 'this store is not set up');
      pausedUntil.delete(hostOf(key));
      return typeof answer === 'string' ? answer : { ...answer, verifiedAt };
    } catch (error) {
      if (error instanceof ProviderError && error.status) pausedUntil.delete(hostOf(key));
      else pause(hostOf(key));
      throw error;
    }
  }

  /** @param {Subscription} subscription */
  async function askAndRecord(subscription) {
    const host = hostOf(subscription);
    if (isPaused(host) || isPaused(idOf(subscription))) return;
    // After a silence, one request finds out whether it is over while the others go on without waiting.
    if (pausedUntil.has(host)) pause(host);

    let answer;
    try {
      answer = await ask(subscription);
    } catch (error) {
      pause(idOf(subscription));
      log.warn(describeError(error), 'subscription not confirmed');
      return;
    }
    if (typeof answer === 'string') {
      // A subscription that the store has lost keeps the time that was paid for, and then ends for certain.
      const status = isPaidUp(subscription, clock()) ? subscription.status : 'expired';
      answer = { ...subscription, status, verifiedAt: new Date(clock()) };
    }
    await recordAnswer(db, subscription, answer);
  }

  /**
   * Merges simultaneous checks of one subscription. They give no value, so it keeps none.
   * @type {LRUCache<string, never, Subscription>}
   */
  const running = new LRUCache({
    max: 10_000,
    ignoreFetchAbort: true,
    fetchMethod: (_id, _stale, { context: subscription }) => askAndRecord(subscription),
  });

  return {
    /**
     * Asks even during a pause, within the caller's allowance.
     * @param {string} caller
     * @param {SubscriptionKey} key
     */
    async askFor(caller, key) {
      const refund = await spend(payerOf(caller), 1);
      try {
        return await ask(key);
      } catch (error) {
        if (error instanceof ProviderPaused) await refund(1);
        throw error;
      }
    },

    /**
     * Brings the row up to date if the store can be asked, and leaves it as it is if not.
     * @param {Subscription} subscription
     */
    refresh: (subscription) => running.fetch(idOf(subscription), { context: subscription }),
  };
}
