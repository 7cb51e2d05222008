/** @import { Context } from '../context.js' */
/** @import { Stores } from '../providers/store.js' */
/** @import { StoreChecks } from './storeChecks.js' */
/** @import { Subscription } from './subscriptions.js' */
import { lte, sql } from 'drizzle-orm';
import { MINUTE } from '../../src/services/weather/time.js';
import { describeError } from '../errors.js';
import { subscriptions } from '../schema/billing.js';
import { hasKey } from './subscriptions.js';

/** How many are worked on at once. */
const BATCH = 8;
export const RETRY_AFTER = 10 * MINUTE;

/**
 * @param {Context} context
 * @param {'checkAt' | 'acknowledgeAt'} column Says when the work is due. Work that succeeds sets it anew.
 * @param {(subscription: Subscription) => Promise<unknown>} work
 * @param {AbortSignal} signal Ends the run early; the next goes on from there.
 */
async function workOnDue({ db, clock }, column, work, signal) {
  const { store, storeId, [column]: dueAt } = subscriptions;
  const now = clock();
  const due = db
    .select({ store, storeId })
    .from(subscriptions)
    .where(lte(dueAt, new Date(now)))
    .orderBy(dueAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });

  while (!signal.aborted) {
    // Postponed first, so that a failure or a crash leads to another try.
    const batch = await db
      .update(subscriptions)
      .set({ [column]: new Date(now + RETRY_AFTER) })
      .where(sql`(${store}, ${storeId}) in ${due}`)
      .returning();
    if (batch.length === 0) return;
    await Promise.all(batch.map(work));
  }
}

/**
 * Asks the store about every subscription that is due, so that its row is right even if its owner never opens the app.
 * @param {Context} context
 * @param {StoreChecks} checks
 * @param {AbortSignal} signal
 */
export const recheckDueSubscriptions = (context, checks, signal) =>
  workOnDue(context, 'checkAt', checks.refresh, signal);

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
  return workOnDue(context, 'acknowledgeAt', acknowledge, signal);
}
