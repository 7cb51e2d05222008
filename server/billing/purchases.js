/** @import { Purchase } from '../../src/services/contract/account.js' */
/** @import { Context } from '../context.js' */
/** @import { Stores } from '../providers/store.js' */
/** @import { Entitlements } from './entitlements.js' */
/** @import { StoreChecks } from './storeChecks.js' */
import { ApiError, ProviderError } from '../errors.js';
import { givesAccess } from './access.js';
import { assignSubscription } from './ownership.js';
import { recordAnswer } from './subscriptions.js';

/** @param {string} message */
const invalidTransaction = (message) => new ApiError(422, 'invalid_transaction', message);
const notOurs = () => invalidTransaction('The store does not know this as a purchase of this app.');
const refunded = () => invalidTransaction('This purchase was refunded.');

/** @typedef {ReturnType<typeof createPurchases>} Purchases */

/**
 * @param {Context} context
 * @param {{ stores: Stores, checks: StoreChecks, entitlements: Entitlements }} parts
 */
export const createPurchases = ({ db, withUser, clock }, { stores, checks, entitlements }) => ({
  /**
   * @param {string} userId
   * @param {Purchase} purchase
   */
  async claim(userId, { signedTransaction, purchaseToken, restore }) {
    /** @type {keyof Stores} */
    const name = purchaseToken === undefined ? 'apple' : 'google';
    const store = stores[name];
    // The operator may only have left out a setting, so the phone must keep the purchase and try again.
    if (!store) throw new ProviderError(name, 'this store is not set up');
    const proof = await store.readProof(purchaseToken ?? signedTransaction ?? '');
    if (!proof) throw notOurs();
    if (proof.isRefunded) throw refunded();

    const key = { store: name, storeId: proof.storeId };
    const answer = await checks.askFor(userId, key);
    if (answer === 'invalid') throw notOurs();
    // The phone can hear of a payment before the store's API does. It must try again, not give up.
    const notKnownYet = new ProviderError(store.name, 'purchase not known yet');
    if (answer === 'unknown') throw notKnownYet;
    const { payment = answer.latest } = proof;
    if (answer.latest.purchasedAt < payment.purchasedAt && !givesAccess(answer.status)) throw notKnownYet;

    if (answer.status === 'revoked') {
      entitlements.forget(await recordAnswer(db, key, answer));
      throw refunded();
    }
    const claim = { key, payment, answer, restore };
    entitlements.forget(await withUser(userId, (tx, user) => assignSubscription(tx, user, claim, clock())));
  },
});
