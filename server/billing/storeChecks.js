/** @import { Context } from '../context.js' */
/** @import { createAppStore, SubscriptionKey } from '../providers/appStore.js' */
/** @import { Subscription } from './subscriptions.js' */
import { LRUCache } from 'lru-cache';
import { describeError, ProviderError } from '../errors.js';
import { isPaidUp } from './access.js';
import { recordAnswer } from './subscriptions.js';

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
  /** @type {Map<string, Promise<void>>} */
  const running = new Map();

  /** @param {string} scope */
  const pause = (scope) => pausedUntil.set(scope, clock() + PAUSE_AFTER_FAILURE);
  /** @param {string} scope */
  const isPaused = (scope) => clock() < (pausedUntil.get(scope) ?? 0);
  /** @param {SubscriptionKey} key */
  const idOf = ({ environment, originalTransactionId }) => `${environment} ${originalTransactionId}`;

  /**
   * Asks even during a pause.
   * @param {SubscriptionKey} key
   */
  async function ask(key) {
    const verifiedAt = new Date(clock());
    try {
      const standing = await store.fetchStanding(key);
      pausedUntil.delete(key.environment);
      return standing && { ...standing, verifiedAt };
    } catch (error) {
      if (error instanceof ProviderError && error.status) pausedUntil.delete(key.environment);
      else pause(key.environment);
      throw error;
    }
  }

  /** @param {Subscription} subscription */
  async function askAndRecord(subscription) {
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

  return {
    ask,

    /**
     * Brings the row up to date if the store can be asked, and leaves it as it is if not.
     * @param {Subscription} subscription
     */
    async refresh(subscription) {
      const { environment } = subscription;
      const id = idOf(subscription);
      if (!running.has(id)) {
        if (isPaused(environment) || isPaused(id)) return;
        // After a silence, one request finds out whether it is over while the others go on without waiting.
        if (pausedUntil.has(environment)) pause(environment);
        running.set(
          id,
          askAndRecord(subscription).finally(() => running.delete(id)),
        );
      }
      await running.get(id);
    },
  };
}
