/** @import { Keys } from './keys.js' */
/** @import { EVENTS } from '../storeTerms.js' */
/** @import { Ledger, Subscription } from './ledger.js' */
import { createPrivateKey, createPublicKey, randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { productsFor } from '../storeTerms.js';
import { APP_APPLE_ID, BUNDLE_ID, DEFAULT_SUBJECT, STORE_ISSUER_ID } from './names.js';

const GROUP = '1';

/** @typedef {ReturnType<typeof createStore>} Store */

/**
 * Stands in for the App Store, as the phone and the server each see it.
 * @param {Keys} keys
 * @param {Ledger} ledger
 * @param {() => number} clock
 */
export function createStore(keys, ledger, clock) {
  const privateKey = createPrivateKey(keys.transactions);
  const clientKey = createPublicKey(keys.storeClient);
  let signedDate = 0;

  /** @param {Record<string, unknown>} payload */
  function sign(payload) {
    // The real store's clock never stands still or runs backwards.
    signedDate = Math.max(clock(), signedDate + 1);
    return new SignJWT({ ...payload, signedDate })
      .setProtectedHeader({ alg: 'ES256', x5c: keys.chain })
      .sign(privateKey);
  }

  /** @param {Subscription} subscription */
  const signTransaction = ({ originalTransactionId, environment, productId, appAccountToken, latest }) =>
    sign({
      transactionId: latest.transactionId,
      originalTransactionId,
      bundleId: BUNDLE_ID,
      environment,
      productId,
      subscriptionGroupIdentifier: GROUP,
      type: 'Auto-Renewable Subscription',
      inAppOwnershipType: 'PURCHASED',
      appAccountToken,
      transactionReason: latest.reason,
      purchaseDate: latest.purchaseDate,
      expiresDate: latest.expiresDate,
      revocationDate: latest.revocationDate,
      ...(latest.trial && { offerType: 1, offerDiscountType: 'FREE_TRIAL' }),
    });

  /** @param {Subscription} subscription */
  const signRenewal = ({ originalTransactionId, environment, productId, willRenew, graceEnd }) =>
    sign({
      originalTransactionId,
      environment,
      productId,
      autoRenewProductId: productId,
      autoRenewStatus: Number(willRenew),
      isInBillingRetryPeriod: graceEnd !== undefined,
      gracePeriodExpiresDate: graceEnd,
    });

  /** @param {Subscription} subscription */
  const toPurchase = async (subscription) => ({
    transactionId: subscription.latest.transactionId,
    finished: subscription.latest.finished,
    signedTransaction: await signTransaction(subscription),
  });

  return {
    sign,

    products: (account = DEFAULT_SUBJECT) => productsFor(ledger.find(account) !== undefined),

    /** @param {Parameters<Ledger['buy']>[1]} order */
    async purchase(order, account = DEFAULT_SUBJECT) {
      const { transactionId, signedTransaction } = await toPurchase(ledger.buy(account, order));
      return { transactionId, signedTransaction };
    },

    /** What is current or unfinished. */
    async purchases(account = DEFAULT_SUBJECT) {
      const subscription = ledger.find(account);
      const isListed = subscription && (ledger.isCurrent(subscription) || !subscription.latest.finished);
      return isListed ? [await toPurchase(subscription)] : [];
    },

    /** @param {string} transactionId */
    finish: (transactionId, account = DEFAULT_SUBJECT) => ledger.finish(account, transactionId),

    /** @param {(typeof EVENTS)[number]} event */
    apply: (event, account = DEFAULT_SUBJECT) => ledger.apply(account, event),

    /**
     * The request by which the store would tell of a change to this account's subscription.
     * @param {string} [account]
     * @param {object} [changes] To its `data`.
     */
    async notice(account = DEFAULT_SUBJECT, changes) {
      const subscription = ledger.find(account);
      const data = subscription && {
        appAppleId: APP_APPLE_ID,
        bundleId: BUNDLE_ID,
        environment: subscription.environment,
        signedTransactionInfo: await signTransaction(subscription),
        signedRenewalInfo: await signRenewal(subscription),
        ...changes,
      };
      const about = { notificationType: 'DID_RENEW', notificationUUID: randomUUID(), version: '2.0' };
      const payload = { signedPayload: await sign({ ...about, data }) };
      return { method: /** @type {const} */ ('POST'), url: '/v1/stores/apple', payload };
    },

    /**
     * By the machine's clock, which is the one that Apple's library signs with.
     * @param {string} token
     */
    async isOurClient(token) {
      const expected = { issuer: STORE_ISSUER_ID, audience: 'appstoreconnect-v1' };
      const verified = await jwtVerify(token, clientKey, expected).catch(() => null);
      return verified?.payload.bid === BUNDLE_ID;
    },

    /**
     * The reply to Get All Subscription Statuses, or null.
     * @param {string} environment
     * @param {string} originalTransactionId
     */
    async statuses(environment, originalTransactionId) {
      const subscription = ledger.findById(originalTransactionId);
      if (subscription?.environment !== environment) return null;
      const status = ledger.statusOf(subscription);
      const [signedTransactionInfo, signedRenewalInfo] = await Promise.all([
        signTransaction(subscription),
        signRenewal(subscription),
      ]);
      const lastTransactions = [{ originalTransactionId, status, signedTransactionInfo, signedRenewalInfo }];
      return {
        environment,
        bundleId: BUNDLE_ID,
        appAppleId: APP_APPLE_ID,
        data: [{ subscriptionGroupIdentifier: GROUP, lastTransactions }],
      };
    },
  };
}
