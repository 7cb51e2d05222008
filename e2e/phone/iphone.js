// An iPhone's own native modules, built from the libraries' source.
import { jest } from '@jest/globals';
import { emitter, standIn } from './common';

export const appleAuthentication = {
  requestAsync: jest.fn(async ({ nonce }) => ({
    user: 'apple-user',
    ...(await standIn('/apple/authorize', { nonce })),
  })),
};

export const toPurchase = ({ transactionId, signedTransaction }) => ({
  id: transactionId,
  transactionId,
  productId: 'aiweather.annual',
  purchaseToken: signedTransaction,
  purchaseState: 'purchased',
  store: 'apple',
  storeId: 'apple',
  quantity: 1,
  isAutoRenewing: true,
  transactionDate: Date.now(),
});

const product = (id, displayPrice, unit, subscriptionOffers) => ({
  id,
  displayPrice,
  platform: 'ios',
  type: 'subs',
  subscriptionGroupIdIOS: 'group',
  subscriptionPeriodUnitIOS: unit,
  subscriptionPeriodNumberIOS: '1',
  subscriptionOffers,
});

export const storeKit = {
  ...emitter(),
  initConnection: jest.fn(async () => true),
  endConnection: async () => true,
  fetchProducts: async () => [
    product('aiweather.monthly', '£2.49', 'month', []),
    product('aiweather.annual', '£19.99', 'year', [
      {
        type: 'introductory',
        paymentMode: 'free-trial',
        displayPrice: '£0.00',
        period: { unit: 'week', value: 2 },
        periodCount: 1,
      },
    ]),
  ],
  isEligibleForIntroOfferIOS: jest.fn(async () => true),
  /** A purchase is both announced and returned. The library's JavaScript drops a second announcement of it. */
  requestPurchase: jest.fn(async ({ request: { apple } }) => {
    const order = { productId: apple.sku, appAccountToken: apple.appAccountToken };
    const purchase = toPurchase(await standIn('/store/purchase', order));
    storeKit.emit('purchase-updated', purchase);
    return purchase;
  }),
  /** Connecting announces none of these. */
  getPendingTransactionsIOS: jest.fn(async () => []),
  finishTransaction: jest.fn(async () => true),
  syncIOS: jest.fn(async () => true),
  getAvailableItems: async () => (await standIn('/store/purchases')).map(toPurchase),
};

/** What the native side does with a failure: it announces it, and rejects with it. */
export const failsWith = (code) => async () => {
  storeKit.emit('purchase-error', { code, message: code });
  throw Object.assign(new Error(code), { code });
};

/** Connecting where purchases are restricted. */
export async function connectRestricted() {
  storeKit.emit('purchase-error', { code: 'iap-not-available', message: 'Payments are not allowed' });
  return false;
}
