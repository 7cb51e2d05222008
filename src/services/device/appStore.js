/** @import { ProductSubscriptionIOS, Purchase } from 'expo-iap' */
import * as Iap from 'expo-iap';
import { PLANS } from '../contract/limits.js';

/** @typedef {{ unit: string, count: number }} Period */
/**
 * An introductory offer: `price` for each of `periods`, or free.
 * @typedef {{ price: string | null, period: Period, periods: number }} Offer
 */
/** @typedef {{ id: string, price: string, period: Period, offer: Offer | null }} Plan */
/** @typedef {{ id: string, signed: string, finish: () => Promise<unknown> }} Transaction */

const RESTRICTED = 'iap-not-available';

/** @param {string} code */
const storeError = (code) => Object.assign(new Error(code), { code });

/** Where purchasing is restricted, the library answers false. */
async function connect() {
  if (!(await Iap.initConnection())) throw storeError(RESTRICTED);
}

/** @param {Purchase} purchase @returns {Transaction} */
const toTransaction = (purchase) => ({
  id: purchase.id,
  signed: purchase.purchaseToken ?? '',
  finish: () => Iap.finishTransaction({ purchase, isConsumable: false }),
});

/**
 * Reports purchases, the unfinished ones of earlier launches included, until the returned function is called.
 * @param {{ onPurchase: (transaction: Transaction) => void, onFailure: (error: unknown) => void }} listener
 */
export function listen({ onPurchase, onFailure }) {
  let isListening = true;

  /** @param {Purchase} purchase */
  function report(purchase) {
    if (!isListening) return;
    if (purchase.purchaseState === 'pending') onFailure(storeError('pending'));
    else onPurchase(toTransaction(purchase));
  }
  const subscriptions = [
    Iap.purchaseUpdatedListener(report),
    // The library announces a restriction whenever it connects, though nobody has tried to buy.
    Iap.purchaseErrorListener((error) => error.code === RESTRICTED || onFailure(error)),
  ];
  connect()
    // Connecting collects the unfinished purchases, but does not announce them.
    .then(Iap.getPendingTransactionsIOS)
    .then((unfinished) => unfinished.forEach(report))
    // Every later call connects again, and reports the failure where someone is looking.
    .catch(() => {});
  return () => {
    isListening = false;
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
}

/**
 * `listen` hears of a transaction only once, so buying a plan that is already held shows only in this result.
 * @param {string} sku
 * @param {string} appAccountToken
 * @returns {Promise<Transaction[]>}
 */
export async function buy(sku, appAccountToken) {
  const result = await Iap.requestPurchase({ type: 'subs', request: { apple: { sku, appAccountToken } } });
  const purchases = [result ?? []].flat();
  if (purchases.some(({ purchaseState }) => purchaseState === 'pending')) throw storeError('pending');
  return purchases.map(toTransaction);
}

/** @returns {Promise<Transaction[]>} */
export async function restore() {
  await connect();
  await Iap.restorePurchases().catch((error) => {
    if (error.code !== 'ERR_UNEXPECTED') throw error;
    // The library gives this one code to whatever ends Apple's sign-in sheet, its Cancel button included.
    throw storeError(/cancel/i.test(error.message) ? 'user-cancelled' : 'restore-stopped');
  });
  return (await Iap.getAvailablePurchases()).map(toTransaction);
}

export async function manage() {
  await Iap.initConnection();
  await Iap.deepLinkToSubscriptions({});
}
