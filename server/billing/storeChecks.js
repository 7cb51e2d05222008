/** @import { Context } from '../context.js' */
/** @import { createAppStore, SubscriptionKey } from '../providers/appStore.js' */
/** @import { Subscription } from './subscriptions.js' */
import { LRUCache } from 'lru-cache';
import { describeError, ProviderError } from '../errors.js';
import { isPaidUp } from './access.js';
import { idOf, recordAnswer } from './subscriptions.js';

export const PAUSE_AFTER_FAILURE = 30_000;

/** @typedef {ReturnType<typeof createStoreChecks>} StoreChecks */

/**
 * Asks the store about subscriptions, and leaves it alone while it fails.
 * @param {Context} context
 * @param {ReturnType<typeof createAppStore>} store
 */
export function createStoreChecks({ db, clock, log }, store) {
  /**
   * By environment when the store is silent, and by subscription when it refuses: one bad id stops no other.
   * @type {LRUCache<string, number>}
   */
  const pausedUntil = new LRUCache({ max: 10_000 });

  /** @param {string} scope */
  const pause = (scope) => pausedUntil.set(scope, clock() + PAUSE_AFTER_FAILURE);
  /** @param {string} scope */
  const isPaused = (scope) => clock() < (pausedUntil.get(scope) ?? 0);

  /**
   * Asks even during a pause.
   * @param {SubscriptionKey} key
   */
  async function ask(key) {
    const verifiedAt = new Date(clock());
    try {
      const answer = await store.fetchStatus(key);
      pausedUntil.delete(key.environment);
      return answer && { ...answer, verifiedAt };
    } catch (error) {
      if (error instanceof ProviderError && error.status) pausedUntil.delete(key.environment);
      else pause(key.environment);
      throw error;
    }
  }

  /** @param {Subscription} subscription */
  async function askAndRecord(subscription) {
    const { environment } = subscription;
    if (isPaused(environment) || isPaused(idOf(subscription))) return;
    // After a silence, one request finds out whether it is over while the others go on without waiting.
    if (pausedUntil.has(environment)) pause(environment);

    let answer;
    try {
      answer = await ask(subscription);
    } catch (error) {
      pause(idOf(subscription));
      log.warn(describeError(error), 'subscription not confirmed');
      return;
    }
    // A subscription that the store has lost keeps the time that was paid for, and then ends for certain.
    const status = isPaidUp(subscription, clock()) ? subscription.status : 'expired';
    await recordAnswer(
      db,
      subscription,
      answer ?? { ...subscription, status, verifiedAt: new Date(clock()) },
    );
  }

  /**
   * Merges simultaneous checks of one subscription. They give no value, so it keeps none.
   * @type {LRUCache<string, never, Subscription>}
   */
  const running = new LRUCache({
    max: 10_000,
    ignoreFetchAbort: true,
    fetchMethod: (_id, _stale, { context }) => askAndRecord(context),
  });

  return {
    ask,

    /**
     * Brings the row up to date if the store can be asked, and leaves it as it is if not.
     * @param {Subscription} subscription
     */
    refresh: (subscription) => running.fetch(idOf(subscription), { context: subscription }),
  };
}
