/** @import { Context } from '../context.js' */
/** @import { StoreChecks } from './storeChecks.js' */
import { DAY } from '../../src/services/weather/time.js';
import { createAccessCache } from '../accessCache.js';
import { payerOf } from '../allowances.js';
import { bestOf, entitlementOf, isDueForCheck, isPaidUp } from './access.js';
import { idOf, prepareSubscriptionsOf } from './subscriptions.js';

/** @typedef {ReturnType<typeof createEntitlements>} Entitlements */

/**
 * What users' subscriptions allow. A read asks the store when the stored answer is too old for it.
 * @param {Context} context
 * @param {StoreChecks} checks
 * @param {number} recheckAfter
 */
export function createEntitlements({ db, clock }, checks, recheckAfter) {
  const subscriptionsOf = prepareSubscriptionsOf(db);

  /**
   * @param {string} userId
   * @param {number} maxAgeIfPaidUp
   */
  async function checkedSubscriptions(userId, maxAgeIfPaidUp) {
    const subscriptions = await subscriptionsOf(userId);
    const now = clock();
    // A lapsed user may have paid in the store a moment ago.
    const maxAge = subscriptions.some((one) => isPaidUp(one, now)) ? maxAgeIfPaidUp : recheckAfter;
    const due = subscriptions.filter((one) => isDueForCheck(one, now, maxAge));
    if (due.length === 0) return subscriptions;
    await Promise.all(due.map(checks.refresh));
    return subscriptionsOf(userId);
  }

  const subscribers = createAccessCache(clock, async (userId) => {
    const best = bestOf(await checkedSubscriptions(userId, DAY), clock());
    if (!best) return undefined;
    const { active, expiresAt, accessUntil, checkedAt } = entitlementOf([best], clock());
    if (!active || expiresAt === null || accessUntil === null) return undefined;
    // Ending at the expiry makes the next request ask the store.
    return { payer: payerOf(idOf(best)), until: checkedAt < expiresAt ? expiresAt : accessUntil };
  });

  return {
    /** Who has access, by user id, and whose allowances they use. */
    subscribers,

    /** @param {string[]} [userIds] Those whose subscriptions have changed. */
    forget: (userIds = []) => userIds.forEach(subscribers.forget),

    /** @param {string} userId */
    stored: async (userId) => entitlementOf(await subscriptionsOf(userId), clock()),

    /**
     * What the phone is told, which the gate must then agree with.
     * @param {string} userId
     */
    async recheck(userId) {
      const subscriptions = await checkedSubscriptions(userId, recheckAfter);
      subscribers.forget(userId);
      return entitlementOf(subscriptions, clock());
    },
  };
}
