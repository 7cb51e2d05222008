/** @import { ProductSubscriptionIOS, Purchase } from 'expo-iap' */
/** @import { Offer, Plan, StoreListener, Transaction } from '../account/plans' */
import * as Iap from 'expo-iap';
import { PLANS } from '../weather/limits.js';

/** @param {Purchase} purchase @returns {Transaction} */
const toTransaction = (purchase) => ({
  signed: purchase.purchaseToken ?? '',
  finish: () => Iap.finishTransaction({ purchase, isConsumable: false }),
});

/** Unfinished purchases arrive as soon as the connection opens. @param {StoreListener} listener */
export function listen({ onPurchase, onFailure }) {
  const subscriptions = [
    Iap.purchaseUpdatedListener((purchase) =>
      purchase.purchaseState === 'pending'
        ? onFailure({ code: 'pending' })
        : onPurchase(toTransaction(purchase)),
    ),
    Iap.purchaseErrorListener(onFailure),
  ];
  // Every later call connects again, and reports the failure where someone is looking.
  Iap.initConnection().catch(() => {});
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    Iap.endConnection().catch(() => {});
  };
}

/** The store describes an introductory offer even to someone who has used it. @param {ProductSubscriptionIOS} product @returns {Promise<Offer | null>} */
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

/** @returns {Promise<Plan[]>} */
export async function loadPlans() {
  await Iap.initConnection();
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
}

/** The result comes through `listen`. @param {string} sku @param {string} appAccountToken */
export async function buy(sku, appAccountToken) {
  await Iap.requestPurchase({ type: 'subs', request: { apple: { sku, appAccountToken } } });
}

/** @returns {Promise<Transaction[]>} */
export async function restore() {
  await Iap.initConnection();
  await Iap.restorePurchases();
  return (await Iap.getAvailablePurchases()).map(toTransaction);
}

export async function manage() {
  await Iap.initConnection();
  await Iap.deepLinkToSubscriptions({});
}
