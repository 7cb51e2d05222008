/** @import { Context } from '../context.js' */
/** @import { StoreChecks } from './storeChecks.js' */
import { lte, sql } from 'drizzle-orm';
import { MINUTE } from '../../src/services/weather/time.js';
import { subscriptions } from '../schema/billing.js';

/** How many are asked about at once. */
const BATCH = 8;
export const RETRY_CHECK_AFTER = 10 * MINUTE;

/**
 * Asks the store about every subscription that is due, so that its row is right even if its owner never opens the app.
 * @param {Context} context
 * @param {StoreChecks} checks
 * @param {AbortSignal} signal Ends the run early; the next goes on from there.
 */
export async function recheckDueSubscriptions({ db, clock }, checks, signal) {
  const { originalTransactionId, environment, checkAt } = subscriptions;
  const now = clock();
  const due = db
    .select({ originalTransactionId, environment })
    .from(subscriptions)
    .where(lte(checkAt, new Date(now)))
    .orderBy(checkAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });

  while (!signal.aborted) {
    // Postponed first, so that a failure or a crash leads to another try. The store's answer sets the real time.
    const batch = await db
      .update(subscriptions)
      .set({ checkAt: new Date(now + RETRY_CHECK_AFTER) })
      .where(sql`(${originalTransactionId}, ${environment}) in ${due}`)
      .returning();
    if (batch.length === 0) return;
    await Promise.all(batch.map(checks.refresh));
  }
}
