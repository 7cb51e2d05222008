// Stands in for the part of expo-iap that the app uses.
import { isAndroid } from './phone';
import { playBilling } from './playBilling';
import { storeKit } from './storeKit';
import { errorListeners, purchaseListeners } from './storeSheets';

export { getPendingTransactionsIOS } from './storeKit';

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
export const restorePurchases = async () => {};
export const isEligibleForIntroOfferIOS = async () => true;

export const {
  deepLinkToSubscriptions,
  endConnection,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  requestPurchase,
} = isAndroid ? playBilling : storeKit;
