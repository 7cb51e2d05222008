/** @import { Database } from '../database.js' */
/** @import { Standing, SubscriptionKey } from '../providers/appStore.js' */
import { and, eq, lte } from 'drizzle-orm';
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

/** @param {Database} db @param {string} userId */
export const subscriptionsOf = (db, userId) =>
  db.select().from(subscriptions).where(eq(subscriptions.userId, userId));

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
