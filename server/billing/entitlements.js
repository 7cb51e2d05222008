/** @import { Context } from '../context.js' */
/** @import { StoreChecks } from './storeChecks.js' */
import { DAY } from '../../src/services/weather/time.js';
import { createGrants } from '../account/grants.js';
import { entitlementOf, isDueForCheck, isPaidUp } from './access.js';
import { prepareSubscriptionsOf } from './subscriptions.js';

/** @typedef {ReturnType<typeof createEntitlements>} Entitlements */

/**
 * Reading an entitlement is what keeps it current, so nothing needs a scheduler.
 * @param {Context} context
 * @param {StoreChecks} checks
 * @param {number} recheckAfter
 */
export function createEntitlements({ db, clock }, checks, recheckAfter) {
  const subscriptionsOf = prepareSubscriptionsOf(db);

  /** @param {string} userId */
  const stored = async (userId) => entitlementOf(await subscriptionsOf(userId), clock());

  /** @param {string} userId @param {number} maxAgeIfPaidUp */
  async function read(userId, maxAgeIfPaidUp) {
    const subscriptions = await subscriptionsOf(userId);
    const now = clock();
    // A lapsed user may have paid in the App Store a moment ago.
    const maxAge = subscriptions.some((one) => isPaidUp(one, now)) ? maxAgeIfPaidUp : recheckAfter;
    const due = subscriptions.filter((one) => isDueForCheck(one, now, maxAge));
    if (due.length === 0) return entitlementOf(subscriptions, now);
    await Promise.all(due.map(checks.refresh));
    return stored(userId);
  }

  const grants = createGrants(clock, async (userId) => {
    const { active, expiresAt, accessUntil, checkedAt } = await read(userId, DAY);
    if (!active || expiresAt === null || accessUntil === null) return null;
    // Ending at the expiry makes the next request ask the store.
    return { userId, until: checkedAt < expiresAt ? expiresAt : accessUntil };
  });

  return {
    grants,
    stored,

    /**
     * What the phone is told, which the gate must then agree with.
     * @param {string} userId
     */
    async recheck(userId) {
      const entitlement = await read(userId, recheckAfter);
      grants.forget(userId);
      return entitlement;
    },
  };
}
