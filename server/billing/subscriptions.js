/** @import { Database } from '../database.js' */
/** @import { StoreAnswer, SubscriptionKey } from '../providers/appStore.js' */
import { and, eq, lte, sql } from 'drizzle-orm';
import { subscriptions } from '../schema/billing.js';
import { nextCheck } from './access.js';

/**
 * @typedef {typeof subscriptions.$inferSelect} Subscription
 * @typedef {Omit<StoreAnswer, 'purchasedAt'> & { verifiedAt: Date }} Answer
 */

/** @param {SubscriptionKey} key */
export const idOf = ({ environment, originalTransactionId }) => `${environment} ${originalTransactionId}`;

/** @param {SubscriptionKey} key */
export const hasKey = ({ originalTransactionId, environment }) =>
  and(
    eq(subscriptions.originalTransactionId, originalTransactionId),
    eq(subscriptions.environment, environment),
  );

/**
 * Prepared, because every active user's are read again twice a minute.
 * @param {Database} db
 */
export function prepareSubscriptionsOf(db) {
  const query = db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, sql.placeholder('userId')))
    .prepare('');
  return (/** @type {string} */ userId) => query.execute({ userId });
}

/**
 * The columns that an answer sets.
 * @param {Answer} answer
 */
export function columnsOf(answer) {
  const { productId, status, expiresAt, willRenew, signedAt, verifiedAt } = answer;
  return { productId, status, expiresAt, willRenew, signedAt, verifiedAt, checkAt: nextCheck(answer) };
}

/**
 * Stores the answer, unless a later one got there first. Never changes the owner.
 * @param {Database} db
 * @param {SubscriptionKey} key
 * @param {Answer} answer
 * @returns {Promise<string | undefined>} The owner, if anything was stored.
 */
export async function recordAnswer(db, key, answer) {
  const [updated] = await db
    .update(subscriptions)
    .set(columnsOf(answer))
    .where(and(hasKey(key), lte(subscriptions.signedAt, answer.signedAt)))
    .returning({ userId: subscriptions.userId });
  return updated?.userId;
}
