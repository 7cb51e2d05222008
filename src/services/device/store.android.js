/** @import { ProductSubscriptionAndroid, Purchase, PurchaseAndroid, SubscriptionOffer } from 'expo-iap' */
/** @import { Period, Plan, Store, Transaction } from './billing' */
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { AppState } from 'react-native';
import { isPlanId, PLANS } from '../contract/limits.js';
import { connect, openListeners, storeError } from './billing';

/** Play's `recurrenceMode` of a phase that renews until it is cancelled. */
const RENEWS_FOR_EVER = 1;

const doNothing = async () => {};

/** @param {Purchase} purchase */
const isOpen = (purchase) => !(/** @type {PurchaseAndroid} */ (purchase).isAcknowledgedAndroid);

/**
 * A pending purchase goes to the server too, which can then acknowledge it if it is paid while the app is closed.
 * @param {Purchase} purchase
 * @returns {Transaction}
 */
const toTransaction = (purchase) => ({
  id: `${purchase.purchaseState} ${purchase.purchaseToken}`,
  proof: { purchaseToken: purchase.purchaseToken ?? '' },
  finish:
    isOpen(purchase) && purchase.purchaseState === 'purchased'
      ? () => Iap.finishTransaction({ purchase, isConsumable: false })
      : doNothing,
  // Left unacknowledged, it is refunded.
  discard: doNothing,
});

/** This Google account's subscriptions, the paused ones and those on hold included. */
const heldPurchases = async () =>
  (await Iap.getAvailablePurchases({ includeSuspendedAndroid: true })).filter(({ productId }) =>
    isPlanId(productId),
  );

/**
 * @param {string} duration As Play writes it: "P1Y", "P7D" or "P4W2D".
 * @returns {Period}
 */
function toPeriod(duration) {
  const [years, months, weeks, days] = [...'YMWD'].map((unit) =>
    Number(duration.match(`(\\d+)${unit}`)?.[1] ?? 0),
  );
  if (days) return { unit: 'day', count: weeks * 7 + days };
  if (weeks) return { unit: 'week', count: weeks };
  return months ? { unit: 'month', count: years * 12 + months } : { unit: 'year', count: years };
}

/** @param {SubscriptionOffer} offer */
const phasesOf = (offer) => offer.pricingPhasesAndroid?.pricingPhaseList ?? [];

/**
 * Of the offers that this person may have, the cheapest start. The Paywall can state one phase before the usual price.
 * @param {ProductSubscriptionAndroid} product
 */
const bestOffer = ({ subscriptionOffers }) =>
  subscriptionOffers
    .filter(
      (offer) => phasesOf(offer).length <= 2 && phasesOf(offer).at(-1)?.recurrenceMode === RENEWS_FOR_EVER,
    )
    .sort((a, b) => Number(phasesOf(a)[0].priceAmountMicros) - Number(phasesOf(b)[0].priceAmountMicros))
    .at(0);

/** @returns {Promise<(Plan & { offerToken: string })[]>} */
async function loadPlans() {
  await connect();
  const products = await Iap.fetchProducts({ skus: Object.values(PLANS), type: 'subs' });
  return /** @type {ProductSubscriptionAndroid[]} */ (products ?? []).flatMap((product) => {
    const offer = bestOffer(product);
    if (!offer?.offerTokenAndroid) return [];
    const [renewal, start] = [...phasesOf(offer)].reverse();
    return {
      id: product.id,
      offerToken: offer.offerTokenAndroid,
      price: renewal.formattedPrice,
      period: toPeriod(renewal.billingPeriod),
      offer: start
        ? {
            price: Number(start.priceAmountMicros) === 0 ? null : start.formattedPrice,
            period: toPeriod(start.billingPeriod),
            periods: Math.max(1, start.billingCycleCount),
          }
        : null,
    };
  });
}

/** @type {Store} */
export const store = {
  name: 'google',
  loadPlans,

  listen({ onPurchase, onFailure }) {
    const { collect, stop } = openListeners((purchase) => onPurchase(toTransaction(purchase)), onFailure);
    // A purchase that is paid, or made in the Play Store, while the app is away is never announced.
    const collectOpen = () => collect(async () => (await heldPurchases()).filter(isOpen));
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && collectOpen());
    collectOpen();
    return () => {
      foreground.remove();
      stop();
    };
  },

  async buy(sku, obfuscatedAccountId) {
    const plan = (await loadPlans()).find(({ id }) => id === sku);
    if (!plan) throw storeError('item-unavailable');
    // Unless it is told which plan this one replaces, Play bills both.
    const other = (await heldPurchases()).find(({ productId }) => productId !== sku);
    const google = {
      skus: [sku],
      subscriptionOffers: [{ sku, offerToken: plan.offerToken }],
      obfuscatedAccountId,
      ...(other && {
        purchaseToken: other.purchaseToken,
        subscriptionProductReplacementParams: {
          oldProductId: other.productId,
          replacementMode: /** @type {const} */ ('with-time-proration'),
        },
      }),
    };
    return [(await Iap.requestPurchase({ type: 'subs', request: { google } })) ?? []]
      .flat()
      .map(toTransaction);
  },

  async restore() {
    await connect();
    return (await heldPurchases()).map(toTransaction);
  },

  async manage(productId) {
    await Iap.initConnection();
    await Iap.deepLinkToSubscriptions({
      skuAndroid: productId,
      packageNameAndroid: Constants.expoConfig?.android?.package,
    });
  },
};
