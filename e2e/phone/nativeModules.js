// Only the native halves are replaced, so that each library's own JavaScript checks how it is called.
import { jest } from '@jest/globals';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock(
  'expo-apple-authentication/build/ExpoAppleAuthentication',
  () => require('./iphone').appleAuthentication,
);
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./iphone').secureStore);
jest.mock('expo-location/build/ExpoLocation', () => require('./iphone').location);
jest.mock('expo-location/build/LocationEventEmitter', () => ({
  LocationEventEmitter: require('./iphone').location,
}));
jest.mock('expo-iap/build/ExpoIapModule', () => {
  const { storeKit } = require('./iphone');
  return { __esModule: true, default: storeKit, getNativeModule: () => storeKit, NATIVE_ERROR_CODES: {} };
});
jest.mock('expo-localization/build/ExpoLocalization', () => ({
  ...jest.requireActual('expo-localization/build/ExpoLocalization'),
  getLocales: () => [{ temperatureUnit: 'celsius', measurementSystem: 'uk', regionCode: 'GB' }],
  getCalendars: () => [require('./iphone').calendar],
}));
jest.mock('expo-network/build/ExpoNetwork', () => require('./iphone').network);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '9.8.7', extra: require('./iphone').extra } },
}));
jest.mock(
  'expo-notifications/build/NotificationPermissionsModule',
  () => require('./iphone').notificationPermissions,
);
Object.assign(require('react-native').NativeModules, require('./iphone').firebase, { RNCWebViewModule: {} });
// Where the map's web view would load its page from.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://127.0.0.1/' }),
}));
