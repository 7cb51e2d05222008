/** @import { Database } from '../database.js' */
/** @import { StoreAnswer, SubscriptionKey } from '../providers/appStore.js' */
import { and, eq, gt, inArray, lte, or, sql } from 'drizzle-orm';
import { subscriptions } from '../schema/billing.js';
import { nextCheck, OUTAGE_ALLOWANCE, WITH_ACCESS } from './access.js';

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
 * Whether a user's stored entitlement is active, as a condition for queries over many users.
 * @param {import('drizzle-orm').Column} userId
 * @param {number} now
 */
export function hasAccess(userId, now) {
  const { status, expiresAt, willRenew } = subscriptions;
  const isActive = and(
    eq(subscriptions.userId, userId),
    inArray(status, WITH_ACCESS),
    or(gt(expiresAt, new Date(now)), and(willRenew, gt(expiresAt, new Date(now - OUTAGE_ALLOWANCE)))),
  );
  return sql`exists (select from ${subscriptions} where ${isActive})`;
}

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
