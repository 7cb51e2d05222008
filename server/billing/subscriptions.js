/** @import { Database } from '../database.js' */
/** @import { StoreAnswer, SubscriptionKey } from '../providers/store.js' */
import { and, eq, gt, inArray, lte, ne, or, sql } from 'drizzle-orm';
import { payerOf } from '../allowances.js';
import { isAmong } from '../batches.js';
import { batchReads, isAnyKey } from '../batchedReads.js';
import { subscriptions } from '../schema/billing.js';
import { nextCheck, OUTAGE_ALLOWANCE, WITH_ACCESS } from './access.js';

/**
 * @typedef {typeof subscriptions.$inferSelect} Subscription
 * @typedef {Omit<StoreAnswer, 'latest' | 'status'> & Pick<Subscription, 'status' | 'verifiedAt'>} Answer
 */

/**
 * An id of Apple's holds a space, and one of Google's never does, so the two cannot be the same.
 * @param {SubscriptionKey} key
 */
export const idOf = ({ storeId }) => storeId;

/** @param {SubscriptionKey} key */
export const hasKey = ({ store, storeId }) =>
  and(eq(subscriptions.store, store), eq(subscriptions.storeId, storeId));

/** @param {number} now */
function givesAccessAt(now) {
  const { status, expiresAt, willRenew } = subscriptions;
  return and(
    inArray(status, WITH_ACCESS),
    or(gt(expiresAt, new Date(now)), and(willRenew, gt(expiresAt, new Date(now - OUTAGE_ALLOWANCE)))),
  );
}

/**
 * Whether a user's stored entitlement is active, as a condition for queries over many users.
 * @param {import('drizzle-orm').Column} userId
 * @param {number} now
 */
export const hasAccess = (userId, now) =>
  sql`exists (select from ${subscriptions} where ${and(eq(subscriptions.userId, userId), givesAccessAt(now))})`;

/**
 * Whose allowances a job uses for each of these users. A user without access has none.
 * @param {Database} db
 * @param {string[]} userIds
 * @param {number} now
 */
export async function payersOf(db, userIds, now) {
  const { userId, store, storeId } = subscriptions;
  const rows = await db
    .select({ userId, store, storeId })
    .from(subscriptions)
    .where(and(isAmong(userId, userIds), givesAccessAt(now)))
    .orderBy(storeId);
  const payers = new Map(rows.map((row) => [row.userId, payerOf(idOf(row))]));
  return userIds.map((id) => payers.get(id));
}

/**
 * Prepared, because every active user's are read again twice a minute.
 * @param {Database} db
 */
export function prepareSubscriptionsOf(db) {
  const query = db
    .select()
    .from(subscriptions)
    .where(and(isAnyKey(subscriptions.userId), ne(subscriptions.status, 'replaced')))
    .prepare('');
  return batchReads(query, (subscription) => subscription.userId);
}

/**
 * The columns that an answer sets.
 * @param {Answer} answer
 */
function columnsOf(answer) {
  const { productId, status, expiresAt, willRenew, signedAt, verifiedAt } = answer;
  return {
    ...{ productId, status, expiresAt, willRenew, signedAt, verifiedAt },
    checkAt: answer.isFinal ? null : nextCheck(answer),
    acknowledgeAt: answer.mustAcknowledge ? verifiedAt : null,
  };
}

/**
 * Ends the subscription that this one continues. If that has no row, one is made, so that nobody can claim it later.
 * @param {Database} db
 * @param {SubscriptionKey} key
 * @param {string} userId
 * @param {Answer} answer
 * @returns {Promise<string[]>} Its owner, if there is such a subscription.
 */
async function retirePrevious(db, { store }, userId, answer) {
  const storeId = answer.previous?.storeId;
  if (!storeId || answer.status === 'pending') return [];
  const ended = /** @type {const} */ ({
    status: 'replaced',
    willRenew: false,
    checkAt: null,
    acknowledgeAt: null,
  });
  const rows = await db
    .insert(subscriptions)
    .values({ ...columnsOf(answer), ...ended, store, storeId, userId, claimedThrough: answer.verifiedAt })
    .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.storeId], set: ended })
    .returning({ userId: subscriptions.userId });
  return rows.map((row) => row.userId);
}

/**
 * @param {Database} tx
 * @param {SubscriptionKey} key
 * @param {Pick<Subscription, 'userId' | 'claimedThrough'>} ownership
 * @param {Answer} answer
 * @returns {Promise<string[]>} The users whose access may have changed.
 */
export async function insertSubscription(tx, key, ownership, answer) {
  await tx.insert(subscriptions).values({ ...key, ...ownership, ...columnsOf(answer) });
  return [ownership.userId, ...(await retirePrevious(tx, key, ownership.userId, answer))];
}

/**
 * Stores the answer, unless a later one got there first. Never changes the owner.
 * @param {Database} db
 * @param {SubscriptionKey} key
 * @param {Answer} answer
 * @returns {Promise<string[] | undefined>} The users whose access may have changed, if anything was stored.
 */
export async function recordAnswer(db, key, answer) {
  const { signedAt, status, userId } = subscriptions;
  const [updated] = await db
    .update(subscriptions)
    .set(columnsOf(answer))
    .where(and(hasKey(key), lte(signedAt, answer.signedAt), ne(status, 'replaced')))
    .returning({ userId });
  return updated && [updated.userId, ...(await retirePrevious(db, key, updated.userId, answer))];
}
