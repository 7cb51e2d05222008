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
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./common').secureStore);
jest.mock('expo-location/build/ExpoLocation', () => require('./common').location);
jest.mock('expo-location/build/LocationEventEmitter', () => ({
  LocationEventEmitter: require('./common').location,
}));
jest.mock('expo-iap/build/ExpoIapModule', () => {
  const isAndroid = require('react-native').Platform.OS === 'android';
  const store = isAndroid ? require('./android').playBilling : require('./iphone').storeKit;
  return { __esModule: true, default: store, getNativeModule: () => store, NATIVE_ERROR_CODES: {} };
});
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => require('./android').customTabs);
jest.mock('expo-crypto/build/ExpoCrypto', () => require('./android').crypto);
jest.mock('expo-notifications/build/NotificationChannelManager', () => require('./android').channels);
jest.mock('expo-localization/build/ExpoLocalization', () => ({
  ...jest.requireActual('expo-localization/build/ExpoLocalization'),
  getLocales: () => [{ temperatureUnit: 'celsius', measurementSystem: 'uk', regionCode: 'GB' }],
  getCalendars: () => [require('./common').calendar],
}));
jest.mock('expo-widgets/build/ExpoWidgets', () => require('./widgets').widgetKit);
jest.mock('expo-task-manager/build/ExpoTaskManager', () => require('./widgets').taskManager);
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => require('./widgets').backgroundTask);
jest.mock('expo-network/build/ExpoNetwork', () => require('./common').network);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    expoConfig: {
      version: '9.8.7',
      android: { package: 'com.example.app' },
      extra: require('./common').extra,
    },
  },
}));
jest.mock(
  'expo-notifications/build/NotificationPermissionsModule',
  () => require('./common').notificationPermissions,
);
Object.assign(require('react-native').NativeModules, require('./common').firebase, {
  AndroidWidget: require('./widgets').launcher,
  RNCWebViewModule: {},
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
// Where the map's web view would load its page from.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://127.0.0.1/' }),
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
// The preset acts as Expo Go, in which the app never runs.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
// The native view of Expo's web view, with the functions that DomWebViewModule.kt gives it.
jest.mock('../../node_modules/expo-modules-core/src/NativeViewManagerAdapter.native.tsx', () => {
  const { Component } = require('react');
  const actual = jest.requireActual(
    '../../node_modules/expo-modules-core/src/NativeViewManagerAdapter.native.tsx',
  );
  class DomWebView extends Component {
    injectJavaScript = async () => {};
    reload = async () => {};
    render = () => null;
  }
  return {
    requireNativeViewManager: (name, ...rest) =>
      name === 'ExpoDomWebViewModule' ? DomWebView : actual.requireNativeViewManager(name, ...rest),
  };
});
