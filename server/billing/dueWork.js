/** @import { Context } from '../context.js' */
/** @import { Stores } from '../providers/store.js' */
/** @import { StoreChecks } from './storeChecks.js' */
/** @import { Subscription } from './subscriptions.js' */
import { MINUTE } from '../../src/services/weather/time.js';
import { workOnDue } from '../dueRows.js';
import { describeError } from '../errors.js';
import { subscriptions } from '../schema/billing.js';
import { hasKey } from './subscriptions.js';

export const RETRY_AFTER = 10 * MINUTE;

const SUBSCRIPTIONS = { table: subscriptions, batch: 8, retryAfter: RETRY_AFTER };

/**
 * Asks the store about every subscription that is due, so that its row is right even if its owner never opens the app.
 * @param {Context} context
 * @param {StoreChecks} checks
 * @param {AbortSignal} signal
 */
export const recheckDueSubscriptions = (context, checks, signal) =>
  workOnDue(context, { ...SUBSCRIPTIONS, due: 'checkAt' }, signal, (rows) =>
    Promise.all(rows.map(checks.refresh)),
  );

/**
 * Google refunds a purchase that nobody has acknowledged within three days, and the phone may never get to it.
 * @param {Context} context
 * @param {Stores} stores
 * @param {AbortSignal} signal
 */
export function acknowledgeDuePurchases(context, stores, signal) {
  /** @param {Subscription} subscription */
  async function acknowledge(subscription) {
    const store = stores[subscription.store];
    if (!store?.acknowledge) return;
    try {
      await store.acknowledge(subscription.storeId, subscription.productId);
    } catch (error) {
      // If the phone got there first, the next check finds that out and ends these tries.
      context.log.warn(describeError(error), 'purchase not acknowledged yet');
      return;
    }
    await context.db.update(subscriptions).set({ acknowledgeAt: null }).where(hasKey(subscription));
  }
  return workOnDue(context, { ...SUBSCRIPTIONS, due: 'acknowledgeAt' }, signal, (rows) =>
    Promise.all(rows.map(acknowledge)),
  );
}
