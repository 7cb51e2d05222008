// The habits of expo-iap's Android side.
/** @import { Product } from './storeSheets' */
import { callStandIn } from './callStandIn';
import {
  announceFailure,
  EVENTS,
  purchaseListeners,
  showManageSheet,
  showPurchaseSheet,
} from './storeSheets';

/** @typedef {{ purchaseToken: string, productId: string, isPending: boolean, isSuspended: boolean, isAcknowledged: boolean }} Held */

const PAY_LATER = 'Pay later';

/** @param {Held} held */
const toPurchase = ({ purchaseToken, productId, isPending, isSuspended, isAcknowledged }) => ({
  id: purchaseToken,
  productId,
  purchaseToken,
  purchaseState: isPending ? 'pending' : 'purchased',
  isSuspendedAndroid: isSuspended,
  isAcknowledgedAndroid: isAcknowledged,
});

/** @param {object[]} pricingPhaseList */
const toOffer = (pricingPhaseList) => ({
  offerTokenAndroid: `offer-${pricingPhaseList.length}`,
  pricingPhasesAndroid: { pricingPhaseList },
});

export const playBilling = {
  endConnection: async () => {},

  /** @param {{ includeSuspendedAndroid?: boolean }} [options] */
  async getAvailablePurchases(options) {
    /** @type {Held[]} */
    const held = await callStandIn('/play/purchases');
    return held.filter(({ isSuspended }) => !isSuspended || options?.includeSuspendedAndroid).map(toPurchase);
  },

  /** @param {{ purchase: { purchaseToken: string } }} options */
  finishTransaction: ({ purchase: { purchaseToken } }) => callStandIn('/play/acknowledge', { purchaseToken }),

  async fetchProducts() {
    /** @type {Product[]} */
    const products = await callStandIn('/play/products');
    return products.map(({ id, displayPrice, period, trialDays }) => {
      const billingPeriod = period === 'year' ? 'P1Y' : 'P1M';
      const renewal = {
        billingPeriod,
        formattedPrice: displayPrice,
        priceAmountMicros: '1',
        recurrenceMode: 1,
      };
      const trial = {
        billingPeriod: `P${trialDays}D`,
        billingCycleCount: 1,
        priceAmountMicros: '0',
        recurrenceMode: 2,
      };
      return {
        id,
        subscriptionOffers: [toOffer([renewal]), ...(trialDays ? [toOffer([trial, renewal])] : [])],
      };
    });
  },

  /** @param {{ request: { google: { skus: string[], obfuscatedAccountId: string, purchaseToken?: string } } }} options */
  async requestPurchase({ request: { google } }) {
    const [productId] = google.skus;
    const held = await playBilling.getAvailablePurchases({ includeSuspendedAndroid: true });
    if (held.some((purchase) => purchase.productId === productId)) throw announceFailure('already-owned');
    const isPending = (await showPurchaseSheet('Google Play', [PAY_LATER])) === PAY_LATER;
    const order = {
      productId,
      accountToken: google.obfuscatedAccountId,
      replaces: google.purchaseToken,
      isPending,
    };
    const purchase = toPurchase(await callStandIn('/play/purchase', order));
    purchaseListeners.forEach((listener) => listener(purchase));
    return [purchase];
  },

  deepLinkToSubscriptions: () => showManageSheet('/play/subscription', { ...EVENTS, Pause: 'pause' }),
};
