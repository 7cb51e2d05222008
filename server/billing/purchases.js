/** @import { Purchase } from '../../src/services/contract/account.js' */
/** @import { Context } from '../context.js' */
/** @import { createAppStore, Transaction } from '../providers/appStore.js' */
/** @import { Entitlements } from './entitlements.js' */
/** @import { StoreChecks } from './storeChecks.js' */
import { createSpending, payerOf } from '../allowances.js';
import { ApiError, ProviderError, ProviderPaused } from '../errors.js';
import { givesAccess } from './access.js';
import { assignSubscription } from './ownership.js';
import { recordAnswer } from './subscriptions.js';

/** @param {string} message */
const invalidTransaction = (message) => new ApiError(422, 'invalid_transaction', message);
const refunded = () => invalidTransaction('This purchase was refunded.');

/** @typedef {ReturnType<typeof createPurchases>} Purchases */

/**
 * @param {Context} context
 * @param {{ store: ReturnType<typeof createAppStore>, checks: StoreChecks, entitlements: Entitlements }} parts
 */
export function createPurchases(context, { store, checks, entitlements }) {
  const { db, withUser, clock, rateLimits } = context;
  const spend = createSpending(
    context,
    { 'store calls': rateLimits.storeCalls },
    'Too many purchases were checked. Try again shortly.',
  );

  /**
   * @param {string} userId
   * @param {Transaction} transaction
   */
  async function askStore(userId, transaction) {
    const refund = await spend(payerOf(userId), 1);
    try {
      return await checks.ask(transaction);
    } catch (error) {
      if (error instanceof ProviderPaused) await refund(1);
      throw error;
    }
  }

  /** @param {string | undefined} owner */
  function forgetAccess(owner) {
    if (owner) entitlements.subscribers.forget(owner);
  }

  return {
    /**
     * @param {string} userId
     * @param {Purchase} purchase
     */
    async claim(userId, { signedTransaction, restore }) {
      const transaction = await store.verifyTransaction(signedTransaction);
      if (!transaction) throw invalidTransaction('The App Store did not sign this purchase for this app.');
      if (transaction.revocationDate) throw refunded();

      const answer = await askStore(userId, transaction);
      // The phone can hear of a payment before the store's API does. It must try again, not give up.
      if (!answer || (answer.purchasedAt < transaction.purchaseDate && !givesAccess(answer.status))) {
        throw new ProviderError('App Store', 'purchase not known yet');
      }
      if (answer.status === 'revoked') {
        forgetAccess(await recordAnswer(db, transaction, answer));
        throw refunded();
      }
      const claim = { transaction, answer, restore };
      forgetAccess(await withUser(userId, (tx, user) => assignSubscription(tx, user, claim, clock())));
    },
  };
}
