/** @import { Database } from '../database.js' */
/** @import { Standing, SubscriptionKey } from '../providers/appStore.js' */
import { and, eq, lte, sql } from 'drizzle-orm';
import { subscriptions } from '../schema/billing.js';

/**
 * @typedef {typeof subscriptions.$inferSelect} Subscription
 * @typedef {Omit<Standing, 'purchasedAt'> & { verifiedAt: Date }} Answer
 */

/** @param {SubscriptionKey} key */
export const hasKey = ({ originalTransactionId, environment }) =>
  and(
    eq(subscriptions.originalTransactionId, originalTransactionId),
    eq(subscriptions.environment, environment),
  );

/** Prepared, because every active user's are read again twice a minute. @param {Database} db */
export function prepareSubscriptionsOf(db) {
  const query = db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, sql.placeholder('userId')))
    .prepare('');
  return (/** @type {string} */ userId) => query.execute({ userId });
}

/**
 * Stores the answer, unless a later one got there first. Never changes the owner.
 * @param {Database} db
 * @param {SubscriptionKey} key
 * @param {Answer} answer
 * @returns {Promise<string | undefined>} The owner, if anything was stored.
 */
export async function recordAnswer(
  db,
  key,
  { productId, status, expiresAt, willRenew, signedAt, verifiedAt },
) {
  const [updated] = await db
    .update(subscriptions)
    .set({ productId, status, expiresAt, willRenew, signedAt, verifiedAt })
    .where(and(hasKey(key), lte(subscriptions.signedAt, signedAt)))
    .returning({ userId: subscriptions.userId });
  return updated?.userId;
}
