// Stands in for the part of expo-iap that the app uses, with the habits of its iOS side.
import { callStandIn } from './callStandIn';
import { showSheet } from './sheet';

/** @typedef {{ transactionId: string, signedTransaction: string, finished?: boolean }} Payment */
/** @typedef {{ id: string, displayPrice: string, period: string, trialDays: number | null }} Product */
/** @typedef {ReturnType<typeof toPurchase>} Purchase */

const EVENTS = {
  Renew: 'renew',
  'Turn off renewal': 'cancel',
  Lapse: 'lapse',
  'Enter grace': 'grace',
  'Fail a payment': 'retry',
  Refund: 'refund',
};

/** @type {Set<(purchase: Purchase) => void>} */
const purchaseListeners = new Set();
/** @type {Set<(error: Error) => void>} */
const errorListeners = new Set();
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

/**
 * @template Listener
 * @param {Set<Listener>} listeners
 */
const subscribeTo = (listeners) => (/** @type {Listener} */ listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const purchaseUpdatedListener = subscribeTo(purchaseListeners);
export const purchaseErrorListener = subscribeTo(errorListeners);

/** Connecting announces nothing: unfinished purchases must be asked for. */
export const initConnection = async () => true;
export const endConnection = async () => announced.clear();

export const getPendingTransactionsIOS = async () =>
  (await payments()).filter(({ finished }) => !finished).map(toPurchase);
export const getAvailablePurchases = async () => (await payments()).map(toPurchase);
export const restorePurchases = async () => {};
export const isEligibleForIntroOfferIOS = async () => true;

/** @param {{ purchase: Purchase }} options */
export const finishTransaction = ({ purchase }) =>
  callStandIn('/store/finish', { transactionId: purchase.id });

export async function fetchProducts() {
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
}

/**
 * Both a purchase and a failure are announced, and are the call's own result too.
 * @param {{ request: { apple: { sku: string, appAccountToken: string } } }} options
 */
export async function requestPurchase({ request: { apple } }) {
  const choice = await showSheet('Stand-in for the App Store', 'This is a stand-in. Nothing is charged.', [
    'Continue',
    'Cancel',
    'Fail',
  ]);
  if (choice !== 'Continue') {
    const error = Object.assign(new Error(choice), {
      code: choice === 'Cancel' ? 'user-cancelled' : 'purchase-error',
    });
    errorListeners.forEach((listener) => listener(error));
    throw error;
  }
  const order = { productId: apple.sku, appAccountToken: apple.appAccountToken };
  const purchase = toPurchase(await callStandIn('/store/purchase', order));
  if (!announced.has(purchase.id)) purchaseListeners.forEach((listener) => listener(purchase));
  announced.add(purchase.id);
  return purchase;
}

export async function deepLinkToSubscriptions() {
  const labels = /** @type {(keyof typeof EVENTS)[]} */ (Object.keys(EVENTS));
  const choice = await showSheet(
    'Stand-in for subscriptions',
    'Choose what happens to the stand-in subscription.',
    [...labels, 'Cancel'],
  );
  if (choice !== 'Cancel') await callStandIn('/store/subscription', { event: EVENTS[choice] });
}
