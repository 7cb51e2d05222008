// The habits of expo-iap's iOS side.
/** @import { Product } from './storeSheets' */
import { callStandIn } from './callStandIn';
import { EVENTS, purchaseListeners, showManageSheet, showPurchaseSheet } from './storeSheets';

/** @typedef {{ transactionId: string, signedTransaction: string, finished?: boolean }} Payment */

/** The library announces each transaction only once for each connection. */
const announced = new Set();

/** @param {Payment} payment */
const toPurchase = ({ transactionId, signedTransaction }) => ({
  id: transactionId,
  purchaseToken: signedTransaction,
  purchaseState: 'purchased',
});

/** @returns {Promise<Payment[]>} */
const payments = () => callStandIn('/store/purchases');

export const getPendingTransactionsIOS = async () =>
  (await payments()).filter(({ finished }) => !finished).map(toPurchase);

export const storeKit = {
  endConnection: async () => announced.clear(),
  getAvailablePurchases: async () => (await payments()).map(toPurchase),

  /** @param {{ purchase: { id: string } }} options */
  finishTransaction: ({ purchase }) => callStandIn('/store/finish', { transactionId: purchase.id }),

  async fetchProducts() {
    /** @type {Product[]} */
    const products = await callStandIn('/store/products');
    return products.map(({ id, displayPrice, period, trialDays }) => ({
      id,
      displayPrice,
      subscriptionGroupIdIOS: '1',
      subscriptionPeriodUnitIOS: period,
      subscriptionOffers: trialDays
        ? [{ type: 'introductory', paymentMode: 'free-trial', period: { unit: 'day', value: trialDays } }]
        : [],
    }));
  },

  /**
   * A purchase is announced, and is the call's own result too.
   * @param {{ request: { apple: { sku: string, appAccountToken: string } } }} options
   */
  async requestPurchase({ request: { apple } }) {
    await showPurchaseSheet('the App Store');
    const order = { productId: apple.sku, appAccountToken: apple.appAccountToken };
    const purchase = toPurchase(await callStandIn('/store/purchase', order));
    if (!announced.has(purchase.id)) purchaseListeners.forEach((listener) => listener(purchase));
    announced.add(purchase.id);
    return purchase;
  },

  deepLinkToSubscriptions: () => showManageSheet('/store/subscription', EVENTS),
};
