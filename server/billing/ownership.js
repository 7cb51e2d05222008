/** @import { Database } from '../database.js' */
/** @import { Payment, StoreAnswer, SubscriptionKey } from '../providers/store.js' */
/** @import { User } from '../userLock.js' */
import { eq, sql } from 'drizzle-orm';
import { MOVES } from '../../src/services/contract/limits.js';
import { DAY } from '../../src/services/weather/time.js';
import { payerOf, take } from '../allowances.js';
import { ApiError } from '../errors.js';
import { users } from '../schema/account.js';
import { subscriptions } from '../schema/billing.js';
import { hasKey, idOf, insertSubscription, recordAnswer } from './subscriptions.js';

/** @typedef {StoreAnswer & { verifiedAt: Date }} Answer */

/**
 * A payment that a user presents, with what the store says of its subscription now.
 * @typedef {{ key: SubscriptionKey, payment: Payment, answer: Answer, restore?: boolean }} Claim
 */

/** @param {string} message */
const outdated = (message) => new ApiError(409, 'outdated_transaction', message);

/**
 * The `appAccountToken` of the account that a payment was made for. One that was made in the store itself has none of
 * its own, and is for whoever held the subscription that it continues.
 * @param {Database} db
 * @param {Claim} claim
 */
export async function buyerOf(db, { key, payment, answer: { previous } }) {
  if (payment.accountToken || !previous?.storeId) return payment.accountToken ?? previous?.accountToken;
  const [holder] = await db
    .select({ token: users.appAccountToken })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(hasKey({ ...key, storeId: previous.storeId }));
  return holder?.token ?? previous.accountToken;
}

/**
 * Locks a subscription, and gives its row if it has one.
 * @param {Database} tx
 * @param {SubscriptionKey} key
 */
async function lockSubscription(tx, key) {
  // The first claim has no row to lock yet.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${idOf(key)}, 0))`);
  const rows = await tx.select().from(subscriptions).where(hasKey(key)).for('update');
  return rows.at(0);
}

/**
 * Counts the move of a subscription from another account, present or deleted, or refuses it.
 * @param {Database} tx
 * @param {Claim} claim
 * @param {number} now
 */
async function allowMove(tx, { key, payment, answer, restore }, now) {
  if (!restore) {
    const message = 'This subscription belongs to another account. Restore purchases to move it here.';
    throw new ApiError(409, 'owned_by_another_account', message);
  }
  // Only the store account that pays now is given the latest transaction. An older one may be a kept copy.
  if (payment.purchasedAt < answer.latest.purchasedAt)
    throw outdated('This subscription has renewed since that purchase. Restore again to get its latest one.');
  // Each move takes a count of its own for the whole span, so the limit holds in any such span.
  const payer = payerOf(idOf(key));
  for (let move = 1; move <= MOVES.count; move++) {
    if (await take(tx, { payer, name: `move ${move}`, limit: 1, resetsAt: now + MOVES.days * DAY }, 1, now))
      return;
  }
  const message = `This subscription has changed accounts ${MOVES.count} times in ${MOVES.days} days. Try again later.`;
  throw new ApiError(409, 'moved_too_often', message);
}

/**
 * Stores the subscription as this user's, if they may have it.
 * @param {Database} tx
 * @param {User} user
 * @param {Claim} claim
 * @param {number} now
 * @returns {Promise<string[]>} The users whose access may have changed.
 */
export async function assignSubscription(tx, user, claim, now) {
  const { key, payment, answer } = claim;
  const known = await lockSubscription(tx, key);
  if (known?.status === 'replaced')
    throw outdated('That purchase has been replaced by a newer one. Restore again to get it.');

  const buyer = await buyerOf(tx, claim);
  // Apple reuses a subscription's id when its account pays again, even for another of our users.
  // Renewals carry the first buyer's token for ever, so they prove nothing.
  const isProven = known
    ? buyer === user.appAccountToken && !payment.isRenewal && payment.purchasedAt > known.claimedThrough
    : !buyer || buyer === user.appAccountToken;
  if (!isProven && known?.userId !== user.id) await allowMove(tx, claim, now);

  const claimedThrough = new Date(Math.max(Number(answer.latest.purchasedAt), Number(payment.purchasedAt)));
  const ownership = { userId: user.id, claimedThrough };
  if (!known) return insertSubscription(tx, key, ownership, answer);
  if (isProven || claim.restore) await tx.update(subscriptions).set(ownership).where(hasKey(key));
  return [known.userId, ...((await recordAnswer(tx, key, answer)) ?? [])];
}

/**
 * Stores a subscription that only its store has told of as its buyer's. It never moves one.
 * @param {Database} tx
 * @param {string} userId
 * @param {SubscriptionKey} key
 * @param {Answer} answer
 * @returns {Promise<string[]>} The users whose access may have changed.
 */
export async function adoptSubscription(tx, userId, key, answer) {
  if (await lockSubscription(tx, key)) return (await recordAnswer(tx, key, answer)) ?? [];
  return insertSubscription(tx, key, { userId, claimedThrough: answer.latest.purchasedAt }, answer);
}
