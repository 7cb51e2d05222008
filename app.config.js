import { existsSync, readFileSync } from 'node:fs';

const NIGHT = '#0E1422';
const APP_ID = 'com.aiweatherforecast.app';

/** Libraries and Expo's template ask for these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
].map((name) => `android.permission.${name}`);

const DESCRIPTIONS = {
  weather: 'The weather now, and when the rain comes.',
  plan: 'Whether your next plan will work.',
};

const IPHONE_WIDGETS = [
  {
    name: 'Weather',
    displayName: 'Weather',
    description: DESCRIPTIONS.weather,
    ios: {
      supportedFamilies: [
        'systemSmall',
        'systemMedium',
        'accessoryInline',
        'accessoryCircular',
        'accessoryRectangular',
      ],
      contentMarginsDisabled: true,
    },
  },
  {
    name: 'Plan',
    displayName: 'Next plan',
    description: DESCRIPTIONS.plan,
    ios: { supportedFamilies: ['systemSmall'], contentMarginsDisabled: true },
  },
];

const ANDROID_WIDGETS = [
  { name: 'Weather', label: 'Weather', description: DESCRIPTIONS.weather, cells: 2 },
  { name: 'Hours', label: 'Weather and hours', description: DESCRIPTIONS.weather, cells: 4 },
  { name: 'Plan', label: 'Next plan', description: DESCRIPTIONS.plan, cells: 2 },
].map(({ cells, ...widget }) => ({
  ...widget,
  targetCellWidth: cells,
  targetCellHeight: 2,
  minWidth: `${70 * cells - 30}dp`,
  minHeight: '110dp',
  resizeMode: 'horizontal|vertical',
  previewImage: `./assets/widget-${widget.name.toLowerCase()}.png`,
  // Android allows no less.
  updatePeriodMillis: 30 * 60_000,
}));

/**
 * The link by which Apple's web flow returns. Android opens it in the app once the server has vouched for the app.
 * @param {string} serverUrl
 */
const handBackLink = (serverUrl) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host: new URL(serverUrl).hostname, path: '/signed-in' }],
});

/** A store build must talk to a real server, over HTTPS. @param {NodeJS.ProcessEnv} env */
function checkProduction(env) {
  if (env.AI_WEATHER_SANDBOX)
    throw new Error('A production build cannot use the sandbox: unset AI_WEATHER_SANDBOX.');
  if (!/^https:\/\/[^/\s]+/.test(env.AI_WEATHER_SERVER_URL ?? '')) {
    throw new Error('A production build needs AI_WEATHER_SERVER_URL to be an https:// address.');
  }
  checkFirebase(env);
}

/** Google's two config files, by the setting that names each. */
const FIREBASE_FILES = { ios: 'GOOGLE_SERVICES_PLIST', android: 'GOOGLE_SERVICES_JSON' };
const FIREBASE_APP_ID = /1:\d{6,}:(ios|android):[0-9a-f]{16,}/;

/**
 * A stub passes the build, and then no push ever arrives.
 * @param {NodeJS.ProcessEnv} env
 */
function checkFirebase(env) {
  // EAS hands over its secret files only on the machine that builds.
  for (const [platform, name] of Object.entries(FIREBASE_FILES)) {
    const path = env[name];
    if (!path && env.EAS_BUILD_PLATFORM !== platform) continue;
    if (!path || !existsSync(path) || !FIREBASE_APP_ID.test(readFileSync(path, 'utf8')))
      throw new Error(`A production build needs ${name} to name the app's real Firebase config file.`);
  }
}

/** @param {import('expo/config').ConfigContext} context @returns {import('expo/config').ExpoConfig} */
export default function configure({ projectRoot }) {
  const { env } = process;
  if (env.AI_WEATHER_PROFILE === 'production') checkProduction(env);
  const serverUrl = (env.AI_WEATHER_SERVER_URL ?? '').replace(/\/+$/, '');
  const bundleIdentifier = env.APPLE_BUNDLE_ID ?? APP_ID;
  const hasFirebase = Object.values(FIREBASE_FILES).some((name) => env[name]);
  return {
    name: 'Ai Weather Forecast',
    slug: 'ai-weather-forecast',
    version: JSON.parse(readFileSync(`${projectRoot}/package.json`, 'utf8')).version,
    scheme: 'aiweather',
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier,
      usesAppleSignIn: true,
      supportsTablet: false,
      googleServicesFile: env[FIREBASE_FILES.ios],
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: env.ANDROID_PACKAGE ?? APP_ID,
      googleServicesFile: env[FIREBASE_FILES.android],
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: '#16448A',
      },
      // A backup would copy the user's places and last position to Google.
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS,
      intentFilters: serverUrl ? [handBackLink(serverUrl)] : [],
    },
    web: { output: 'single', favicon: './assets/icon.png', themeColor: NIGHT },
    plugins: [
      'expo-apple-authentication',
      // A build made with the iOS 27 tools does not launch without a scene manifest. Firebase does not link statically.
      ['expo-build-properties', { ios: { enableSceneSupport: true, useFrameworks: 'dynamic' } }],
      // Before Firebase's, which would otherwise write the same entries of Android's manifest.
      ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1D5AA4' }],
      ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/messaging'] : []),
      '@react-native-community/datetimepicker',
      'expo-iap',
      'expo-localization',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Your location is used only to fetch the forecast for where you are.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // The library always links CoreMotion, and App Store Connect refuses a build that does so without a reason.
          motionUsagePermission: 'Motion data is not used. The location library includes support for it.',
        },
      ],
      [
        'expo-widgets',
        {
          bundleIdentifier: `${bundleIdentifier}.widgets`,
          groupIdentifier: `group.${bundleIdentifier}`,
          widgets: IPHONE_WIDGETS,
        },
      ],
      'expo-background-task',
      ['react-native-android-widget', { widgets: ANDROID_WIDGETS }],
      './scripts/guardWidgetImages.cjs',
      ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: NIGHT }],
    ],
    extra: { serverUrl },
  };
}
