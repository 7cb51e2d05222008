/** @import { StoreListener, Transaction } from '../../src/services/account/plans' */
/** @import * as AppStore from '../../src/services/device/appStore' */
import { callStandIn } from './callStandIn';
import { showSheet } from './sheet';

/** @typedef {{ transactionId: string, signedTransaction: string, finished?: boolean }} Purchase */
/** @typedef {{ id: string, displayPrice: string, period: string, trialDays: number | null }} Product */

const EVENTS = {
  Renew: 'renew',
  'Turn off renewal': 'cancel',
  Lapse: 'lapse',
  'Enter grace': 'grace',
  Refund: 'refund',
};

/** @type {StoreListener | null} */
let listener = null;

/** @param {Purchase} purchase @returns {Transaction} */
const toTransaction = ({ transactionId, signedTransaction }) => ({
  signed: signedTransaction,
  finish: () => callStandIn('/store/finish', { transactionId }),
});

/** @returns {Promise<Purchase[]>} */
const purchases = () => callStandIn('/store/purchases');

/** @type {typeof AppStore.listen} */
export function listen(next) {
  listener = next;
  purchases().then(
    (all) =>
      all.filter((each) => !each.finished).forEach((each) => listener?.onPurchase(toTransaction(each))),
    () => {},
  );
  return () => void (listener = null);
}

/** @type {typeof AppStore.loadPlans} */
export async function loadPlans() {
  /** @type {Product[]} */
  const products = await callStandIn('/store/products');
  return products.map(({ id, displayPrice, period, trialDays }) => ({
    id,
    price: displayPrice,
    period: { unit: period, count: 1 },
    offer: trialDays ? { price: null, period: { unit: 'day', count: trialDays }, periods: 1 } : null,
  }));
}

/** @type {typeof AppStore.buy} */
export async function buy(productId, appAccountToken) {
  const choice = await showSheet('Stand-in for the App Store', 'This is a stand-in. Nothing is charged.', [
    'Continue',
    'Cancel',
    'Fail',
  ]);
  if (choice !== 'Continue')
    return listener?.onFailure({ code: choice === 'Cancel' ? 'user-cancelled' : 'purchase-error' });
  const purchase = await callStandIn('/store/purchase', { productId, appAccountToken });
  listener?.onPurchase(toTransaction(purchase));
}

/** @type {typeof AppStore.restore} */
export const restore = async () => (await purchases()).map(toTransaction);

/** @type {typeof AppStore.manage} */
export async function manage() {
  const labels = /** @type {(keyof typeof EVENTS)[]} */ (Object.keys(EVENTS));
  const choice = await showSheet(
    'Stand-in for subscriptions',
    'Choose what happens to the stand-in subscription.',
    [...labels, 'Cancel'],
  );
  if (choice !== 'Cancel') await callStandIn('/store/subscription', { event: EVENTS[choice] });
}
