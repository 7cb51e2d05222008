/** @import { Database } from '../database.js' */
/** @import { Transaction } from '../providers/appStore.js' */
/** @import { User } from '../userLock.js' */
/** @import { Answer, Subscription } from './subscriptions.js' */
import { sql } from 'drizzle-orm';
import { MOVES } from '../../src/services/contract/limits.js';
import { DAY } from '../../src/services/weather/time.js';
import { payerOf, take } from '../allowances.js';
import { ApiError } from '../errors.js';
import { subscriptions } from '../schema/billing.js';
import { columnsOf, hasKey, idOf, recordAnswer } from './subscriptions.js';

/**
 * A transaction that a user presents, with what the store says of its subscription now.
 * @typedef {{ transaction: Transaction, answer: Answer & { purchasedAt: Date }, restore: boolean }} Claim
 */

/**
 * Whether the transaction alone, with no Restore, makes the subscription this user's.
 * @param {Transaction} transaction
 * @param {string} userToken
 * @param {Subscription | undefined} known
 */
function provesOwnership({ appAccountToken, transactionReason, purchaseDate }, userToken, known) {
  // A purchase made in the App Store itself carries no token.
  if (!known) return !appAccountToken || appAccountToken === userToken;
  // The store reuses a subscription's id when its Apple account pays again, even for another of our users.
  // Renewals carry the first buyer's token for ever, so they prove nothing.
  return (
    appAccountToken === userToken && transactionReason === 'PURCHASE' && purchaseDate > known.claimedThrough
  );
}

/**
 * Counts the move of a subscription from another account, present or deleted, or refuses it.
 * @param {Database} tx
 * @param {Claim} claim
 * @param {number} now
 */
async function allowMove(tx, { transaction, answer, restore }, now) {
  if (!restore) {
    const message = 'This subscription belongs to another account. Restore purchases to move it here.';
    throw new ApiError(409, 'owned_by_another_account', message);
  }
  // Only the store account that pays now is given the latest transaction. An older one may be a kept copy.
  if (transaction.purchaseDate < answer.purchasedAt) {
    const message = 'This subscription has renewed since that purchase. Restore again to get its latest one.';
    throw new ApiError(409, 'outdated_transaction', message);
  }
  // Each move takes a count of its own for the whole span, so the limit holds in any such span.
  const payer = payerOf(idOf(transaction));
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
 * @returns {Promise<string | undefined>} The owner until now.
 */
export async function assignSubscription(tx, user, claim, now) {
  const { transaction, answer } = claim;
  const { originalTransactionId, environment, purchaseDate } = transaction;
  // The first claim has no row to lock yet.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${originalTransactionId}, 0))`);
  const [known] = await tx.select().from(subscriptions).where(hasKey(transaction)).for('update');

  const isProven = provesOwnership(transaction, user.appAccountToken, known);
  if (!isProven && known?.userId !== user.id) await allowMove(tx, claim, now);

  const claimedThrough = answer.purchasedAt > purchaseDate ? answer.purchasedAt : purchaseDate;
  const ownership = { userId: user.id, claimedThrough };
  if (known) {
    if (isProven || claim.restore) await tx.update(subscriptions).set(ownership).where(hasKey(transaction));
    await recordAnswer(tx, transaction, answer);
  } else {
    await tx
      .insert(subscriptions)
      .values({ originalTransactionId, environment, ...ownership, ...columnsOf(answer) });
  }
  return known?.userId;
}
