// The native modules that both phones have, built from the libraries' source. Tokens come from local mode's stand-ins.
import { request } from 'node:http';
import { jest } from '@jest/globals';
import { Platform } from 'react-native';

export const extra = { serverUrl: '' };

/** React Native's preset has no network, so this is as much of fetch as the app uses. */
export const loopbackFetch = (url, { method, headers, body } = {}) =>
  new Promise((resolve, reject) => {
    const call = request(url, { method, headers, agent: false }, (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
      response.on('end', () =>
        resolve({
          status: response.statusCode,
          headers: response.headers,
          json: async () => JSON.parse(text || 'null'),
        }),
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

export function emitter() {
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
  geocodeAsync: async () => [{ latitude: 25.775, longitude: -80.188 }],
  watchPositionImplAsync: jest.fn(async () => {}),
  removeWatchAsync: async () => {},
};

export const network = emitter();

export const calendar = { timeZone: 'Europe/London', uses24hourClock: true };

let notificationStatus = 'undetermined';
const notificationAnswer = () => ({
  // Android says "denied" before it has ever asked.
  status: notificationStatus === 'undetermined' && Platform.OS === 'android' ? 'denied' : notificationStatus,
  canAskAgain: notificationStatus === 'undetermined',
});

export const notificationPermissions = {
  getPermissionsAsync: async () => notificationAnswer(),
  requestPermissionsAsync: jest.fn(async () => {
    notificationStatus = 'granted';
    return notificationAnswer();
  }),
};

export const PUSH_TOKEN = 'stand-in:token-of-the-phone';

export const messaging = {
  // As firebase.json sets it.
  isAutoInitEnabled: false,
  setAutoInitEnabled: jest.fn(async () => {}),
  getToken: jest.fn(async () => PUSH_TOKEN),
  deleteToken: jest.fn(async () => {}),
  registerForRemoteNotifications: jest.fn(async () => true),
  unregisterForRemoteNotifications: jest.fn(async () => {}),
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
