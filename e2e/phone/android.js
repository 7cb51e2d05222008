// An Android phone's own native modules, built from the libraries' source.
import { createHash, randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { AppState, Linking } from 'react-native';
import { emitter, standIn } from './common';

/** The preset's Linking and AppState only record their listeners. */
function tellListeners({ addEventListener: { mock } }, name, event) {
  for (const [index, [type, listener]] of [...mock.calls.entries()]) {
    if (type === name && mock.results[index].value.remove.mock.calls.length === 0) listener(event);
  }
}

export const openLink = (url) => tellListeners(Linking, 'url', { url });
export const comeToFront = () => tellListeners(AppState, 'change', 'active');

/** A custom tab reports only that it has opened. */
export const customTabs = { openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) };

export const crypto = {
  randomUUID,
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm.replace('-', '')).update(text).digest(encoding),
};

export const channels = { setNotificationChannelAsync: jest.fn(async () => null) };

export const toPurchase = ({ purchaseToken, productId, isPending, isSuspended, isAcknowledged }) => ({
  // A pending purchase has no order id yet.
  id: isPending ? purchaseToken : 'GPA.0000-0000-0000-00000',
  productId,
  purchaseToken,
  purchaseState: isPending ? 'pending' : 'purchased',
  isAcknowledgedAndroid: isAcknowledged,
  isSuspendedAndroid: isSuspended,
  store: 'google',
  quantity: 1,
  isAutoRenewing: true,
  transactionDate: Date.now(),
});

/** Without a count of cycles, it renews for ever. */
export const phase = (billingPeriod, pounds, billingCycleCount = 0) => ({
  billingPeriod,
  billingCycleCount,
  formattedPrice: pounds ? `£${pounds}` : 'Free',
  priceAmountMicros: String(Math.round(pounds * 1e6)),
  priceCurrencyCode: 'GBP',
  recurrenceMode: billingCycleCount ? 2 : 1,
});

/** Each offer is a list of phases, under its token. */
export const product = (id, offers) => ({
  id,
  platform: 'android',
  type: 'subs',
  subscriptionOffers: Object.entries(offers).map(([offerTokenAndroid, pricingPhaseList]) => ({
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList },
  })),
});

export const playBilling = {
  ...emitter(),
  initConnection: jest.fn(async () => true),
  endConnection: async () => true,
  fetchProducts: jest.fn(async () => [
    product('aiweather.monthly', { month: [phase('P1M', 2.49)] }),
    product('aiweather.annual', {
      year: [phase('P1Y', 19.99)],
      trial: [phase('P2W', 0, 1), phase('P1Y', 19.99)],
    }),
  ]),
  getAvailableItems: jest.fn(async ({ includeSuspendedAndroid }) =>
    (await standIn('/play/purchases'))
      .filter((held) => includeSuspendedAndroid || !held.isSuspended)
      .map(toPurchase),
  ),
  paysLater: false,
  /** A purchase is both announced and returned, and on Android the library drops neither. */
  requestPurchase: jest.fn(
    async ({ skus: [productId], obfuscatedAccountId: accountToken, purchaseToken: replaces }) => {
      const order = { productId, accountToken, replaces, isPending: playBilling.paysLater };
      const purchase = toPurchase(await standIn('/play/purchase', order));
      playBilling.emit('purchase-updated', purchase);
      return [purchase];
    },
  ),
  acknowledgePurchaseAndroid: jest.fn((purchaseToken) => standIn('/play/acknowledge', { purchaseToken })),
  deepLinkToSubscriptionsAndroid: jest.fn(async () => null),
};
