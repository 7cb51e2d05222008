/** @import { ProductSubscriptionIOS, Purchase } from 'expo-iap' */
/** @import { Offer, Store, Transaction } from './billing' */
import * as Iap from 'expo-iap';
import { PLANS } from '../contract/limits.js';
import { connect, openListeners, storeError } from './billing';

/**
 * The store hands a transaction over at each launch until it is finished, whatever became of it.
 * @param {Purchase} purchase
 * @returns {Transaction}
 */
function toTransaction(purchase) {
  const finish = () => Iap.finishTransaction({ purchase, isConsumable: false });
  return {
    id: purchase.id,
    proof: { signedTransaction: purchase.purchaseToken ?? '' },
    finish,
    discard: finish,
  };
}

/**
 * The store describes an introductory offer even to someone who has used it.
 * @param {ProductSubscriptionIOS} product
 * @returns {Promise<Offer | null>}
 */
async function offerOf(product) {
  const offer = product.subscriptionOffers?.find((each) => each.type === 'introductory');
  const group = product.subscriptionGroupIdIOS;
  if (!offer?.period || !group || !(await Iap.isEligibleForIntroOfferIOS(group))) return null;
  return {
    price: offer.paymentMode === 'free-trial' ? null : offer.displayPrice,
    period: { unit: offer.period.unit, count: offer.period.value },
    periods: offer.periodCount ?? 1,
  };
}

/** @type {Store} */
export const store = {
  name: 'apple',

  listen({ onPurchase, onFailure }) {
    const { collect, stop } = openListeners((purchase) => {
      if (purchase.purchaseState === 'pending') onFailure(storeError('pending'));
      else onPurchase(toTransaction(purchase));
    }, onFailure);
    collect(Iap.getPendingTransactionsIOS);
    return stop;
  },

  async loadPlans() {
    await connect();
    const products = await Iap.fetchProducts({ skus: Object.values(PLANS), type: 'subs' });
    return Promise.all(
      /** @type {ProductSubscriptionIOS[]} */ (products ?? []).map(async (product) => ({
        id: product.id,
        price: product.displayPrice,
        period: {
          unit: product.subscriptionPeriodUnitIOS ?? 'unknown',
          count: Number(product.subscriptionPeriodNumberIOS ?? 1),
        },
        offer: await offerOf(product),
      })),
    );
  },

  // A transaction is announced only once, so buying a plan that is already held shows only in this result.
  async buy(sku, appAccountToken) {
    const result = await Iap.requestPurchase({ type: 'subs', request: { apple: { sku, appAccountToken } } });
    const purchases = [result ?? []].flat();
    if (purchases.some(({ purchaseState }) => purchaseState === 'pending')) throw storeError('pending');
    return purchases.map(toTransaction);
  },

  async restore() {
    await connect();
    await Iap.restorePurchases().catch((error) => {
      if (error.code !== 'ERR_UNEXPECTED') throw error;
      // The library gives this one code to whatever ends Apple's sign-in sheet, its Cancel button included.
      throw storeError(/cancel/i.test(error.message) ? 'user-cancelled' : 'restore-stopped');
    });
    return (await Iap.getAvailablePurchases()).map(toTransaction);
  },

  async manage() {
    await Iap.initConnection();
    await Iap.deepLinkToSubscriptions({});
  },
};
