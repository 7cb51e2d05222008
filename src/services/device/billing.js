// What both phones' stores have in common.
/** @import { Purchase } from 'expo-iap' */
/** @import { StoreName } from '../contract/account.js' */
import * as Iap from 'expo-iap';

/** @typedef {{ unit: string, count: number }} Period */
/**
 * An introductory offer: `price` for each of `periods`, or free.
 * @typedef {{ price: string | null, period: Period, periods: number }} Offer
 */
/** @typedef {{ id: string, price: string, period: Period, offer: Offer | null }} Plan */

/**
 * @typedef {object} Transaction
 * @property {string} id
 * @property {{ signedTransaction: string } | { purchaseToken: string }} proof For the server.
 * @property {() => Promise<unknown>} finish Once the server has stored it.
 * @property {() => Promise<unknown>} discard Once the server has refused it for good.
 */

/** @typedef {{ onPurchase: (transaction: Transaction) => void, onFailure: (error: unknown) => void }} Listener */

/**
 * This phone's store.
 * @typedef {object} Store
 * @property {StoreName} name
 * @property {(listener: Listener) => () => void} listen Reports purchases, unfinished ones too, until its result is called.
 * @property {() => Promise<Plan[]>} loadPlans
 * @property {(productId: string, appAccountToken: string) => Promise<Transaction[]>} buy
 * @property {() => Promise<Transaction[]>} restore
 * @property {(productId: string | null) => Promise<void>} manage Opens the store's own page about subscriptions.
 */

const RESTRICTED = 'iap-not-available';

/** @param {string} code */
export const storeError = (code) => Object.assign(new Error(code), { code });

/** Where purchasing is restricted, the library answers false. */
export async function connect() {
  if (!(await Iap.initConnection())) throw storeError(RESTRICTED);
}

/**
 * Passes on what the library announces, until `stop` is called.
 * @param {(purchase: Purchase) => void} onPurchase
 * @param {(error: unknown) => void} onFailure
 */
export function openListeners(onPurchase, onFailure) {
  let isListening = true;
  /** @param {Purchase} purchase */
  const report = (purchase) => isListening && onPurchase(purchase);
  const subscriptions = [
    Iap.purchaseUpdatedListener(report),
    // The library announces a restriction whenever it connects, though nobody has tried to buy.
    Iap.purchaseErrorListener((error) => error.code === RESTRICTED || onFailure(error)),
  ];

  return {
    /**
     * Passes on purchases that are not announced. A failure is left to later calls, where someone is looking.
     * @param {() => Promise<Purchase[]>} find
     */
    collect: (find) =>
      connect()
        .then(find)
        .then((found) => found.forEach(report))
        .catch(() => {}),

    stop() {
      isListening = false;
      subscriptions.forEach((subscription) => subscription.remove());
      Iap.endConnection().catch(() => {});
    },
  };
}
