// An iPhone's native modules, built from the libraries' types. Tokens come from local mode's stand-ins.
import { request } from 'node:http';
import { jest } from '@jest/globals';

export const extra = { serverUrl: '' };

/** React Native's preset has no network, so this is as much of fetch as the app uses. */
export const loopbackFetch = (url, { method, headers, body } = {}) =>
  new Promise((resolve, reject) => {
    const call = request(url, { method, headers, agent: false }, (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
      response.on('end', () =>
        resolve({ status: response.statusCode, json: async () => JSON.parse(text || 'null') }),
      );
    });
    call.on('error', reject).end(body);
  });

export async function standIn(path, body) {
  const init = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  return (await loopbackFetch(`${extra.serverUrl}/sandbox${path}`, init)).json();
}

function emitter() {
  const listeners = new Set();
  return {
    emit: (name, event) =>
      [...listeners].filter((each) => each.name === name).forEach(({ listener }) => listener(event)),
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
  };
}

export const appleAuthentication = {
  requestAsync: jest.fn(async ({ nonce }) => ({
    user: 'apple-user',
    ...(await standIn('/apple/authorize', { nonce })),
  })),
};

export const keychain = new Map();

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
};

let permission = 'undetermined';

export const location = {
  ...emitter(),
  getForegroundPermissionsAsync: async () => ({ status: permission }),
  requestForegroundPermissionsAsync: async () => ({ status: (permission = 'granted') }),
  hasServicesEnabledAsync: async () => true,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 51.51, longitude: -0.13 } }),
  reverseGeocodeAsync: async ({ latitude }) => [
    { city: latitude > 52 ? 'Cambridge' : 'London', region: 'England', country: 'United Kingdom' },
  ],
  watchPositionImplAsync: jest.fn(async () => {}),
  removeWatchAsync: async () => {},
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

export const network = emitter();

export const calendar = { timeZone: 'Europe/London', uses24hourClock: true };

let notificationStatus = 'undetermined';
const notificationAnswer = () => ({
  status: notificationStatus,
  canAskAgain: notificationStatus === 'undetermined',
});

export const notificationPermissions = {
  getPermissionsAsync: async () => notificationAnswer(),
  requestPermissionsAsync: jest.fn(async () => {
    notificationStatus = 'granted';
    return notificationAnswer();
  }),
};

export const PUSH_TOKEN = 'stand-in:token-of-the-iphone';

export const messaging = {
  // As firebase.json sets it.
  isAutoInitEnabled: false,
  setAutoInitEnabled: jest.fn(async () => {}),
  getToken: jest.fn(async () => PUSH_TOKEN),
  deleteToken: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
};

const ignore = () => {};

/** React Native Firebase's native modules, by their names. */
export const firebase = {
  NativeRNFBTurboMessaging: messaging,
  NativeRNFBTurboUtils: {},
  NativeRNFBTurboApp: {
    NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: { messagingSenderId: '123456' } }],
    FIREBASE_RAW_JSON: '{}',
    eventsNotifyReady: ignore,
    eventsAddListener: ignore,
    eventsRemoveListener: ignore,
    addListener: ignore,
    removeListeners: ignore,
  },
};
