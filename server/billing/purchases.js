/** @import { Context } from '../context.js' */
/** @import { createAppStore, Transaction } from '../providers/appStore.js' */
/** @import { Entitlements } from './entitlements.js' */
/** @import { StoreChecks } from './storeChecks.js' */
/** @import { Answer, Subscription } from './subscriptions.js' */
import { eq, sql } from 'drizzle-orm';
import { unauthorized } from '../account/gate.js';
import { ApiError, ProviderError } from '../errors.js';
import { users } from '../schema/account.js';
import { subscriptions } from '../schema/billing.js';
import { givesAccess } from './access.js';
import { hasKey, recordAnswer } from './subscriptions.js';

/** @param {string} message */
const invalidTransaction = (message) => new ApiError(422, 'invalid_transaction', message);
const refunded = () => invalidTransaction('This purchase was refunded.');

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
 * @param {Context} context
 * @param {{ store: ReturnType<typeof createAppStore>, checks: StoreChecks, entitlements: Entitlements }} parts
 */
export function createPurchases({ db }, { store, checks, entitlements }) {
  /**
   * @param {string} userId
   * @param {Transaction} transaction
   * @param {Answer & { purchasedAt: Date }} answer
   * @param {boolean} restore
   * @returns {Promise<string | undefined>} The owner until now.
   */
  function assign(userId, transaction, { purchasedAt, ...answer }, restore) {
    const { originalTransactionId, environment } = transaction;
    return db.transaction(async (tx) => {
      const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('key share');
      if (!user) throw unauthorized();
      // The first claim has no row to lock yet.
      await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${originalTransactionId}, 0))`);
      const [known] = await tx.select().from(subscriptions).where(hasKey(transaction)).for('update');

      const takes = restore || provesOwnership(transaction, user.appAccountToken, known);
      if (!takes && known?.userId !== userId) {
        throw new ApiError(
          409,
          'owned_by_another_account',
          'This subscription belongs to another account. Restore purchases to move it here.',
        );
      }
      const claimedThrough = purchasedAt > transaction.purchaseDate ? purchasedAt : transaction.purchaseDate;
      const ownership = { userId, claimedThrough };
      if (known) {
        if (takes) await tx.update(subscriptions).set(ownership).where(hasKey(transaction));
        await recordAnswer(tx, transaction, answer);
      } else {
        await tx
          .insert(subscriptions)
          .values({ originalTransactionId, environment, ...ownership, ...answer });
      }
      return known?.userId;
    });
  }

  /** @param {string | undefined} owner */
  function forgetAccess(owner) {
    if (owner) entitlements.grants.forget(owner);
  }

  return {
    /** @param {string} userId @param {{ signedTransaction: string, restore: boolean }} purchase */
    async claim(userId, { signedTransaction, restore }) {
      const transaction = await store.verifyTransaction(signedTransaction);
      if (!transaction) throw invalidTransaction('The App Store did not sign this purchase for this app.');
      if (transaction.revocationDate) throw refunded();

      const answer = await checks.ask(transaction);
      // The phone can hear of a payment before the store's API does. It must try again, not give up.
      if (!answer || (answer.purchasedAt < transaction.purchaseDate && !givesAccess(answer.status))) {
        throw new ProviderError('App Store', 'purchase not known yet');
      }
      if (answer.status === 'revoked') {
        forgetAccess(await recordAnswer(db, transaction, answer));
        throw refunded();
      }
      forgetAccess(await assign(userId, transaction, answer, restore));
    },
  };
}
