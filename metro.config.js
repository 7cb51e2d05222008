import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getDefaultConfig } from 'expo/metro-config.js';

const root = import.meta.dirname;
const sandbox = join(root, 'sandbox');

/** What the local web build uses in place of the phone's own modules. */
const STAND_INS = new Map(
  Object.entries({
    'src/services/device/appleSignIn.ios.js': 'appleSignIn.js',
    'src/services/device/browser.js': 'browser.js',
    'src/services/device/clock.js': 'clock.js',
    'src/services/device/keychain.js': 'keychain.js',
    'src/services/device/phoneSettings.js': 'phoneSettings.js',
    'src/services/device/push.js': 'push.js',
    'src/services/device/share.js': 'share.js',
    'src/services/device/store.ios.js': 'store.js',
    'src/services/device/widgets.ios.js': 'widgets/standIn.js',
    'src/screens/Widgets/show.ios.js': 'widgets/standIn.js',
  }).map(([real, standIn]) => [join(root, real), join(sandbox, 'app', standIn)]),
);

/** And in place of these libraries. */
const STAND_IN_PACKAGES = new Map([
  ['expo-apple-authentication', join(sandbox, 'app/appleSheet.js')],
  ['expo-iap', join(sandbox, 'app/expoIap.js')],
]);

const config = getDefaultConfig(root);

// Metro's cache is shared by all checkouts on a machine. What it keeps of the map's web view holds an absolute path, and
// what it keeps of the app's config holds the version.
config.cacheVersion = `${root} ${JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')).version}`;

config.transformerPath = join(root, 'scripts/transformer.cjs');

// A module is evaluated when it is first used, so launch pays only for what Home touches.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  // The list's published build is CommonJS, which loads all of itself and of react-native-web when it is first used.
  const module = name === '@shopify/flash-list' ? `${name}/src` : name;
  // Where the app has only a file for each phone, a browser takes the iPhone's.
  const isOurs = platform === 'web' && !context.originModulePath.startsWith(join(root, 'node_modules'));
  const sourceExts = isOurs ? [...context.sourceExts, 'ios.js'] : context.sourceExts;
  const resolution = context.resolveRequest({ ...context, sourceExts }, module, platform);
  if (resolution.type !== 'sourceFile') return resolution;
  if (platform === 'web' && process.env.AI_WEATHER_SANDBOX === '1') {
    const standIn = STAND_IN_PACKAGES.get(name) ?? STAND_INS.get(resolution.filePath);
    // A stand-in may build on the file that it replaces.
    return standIn && standIn !== context.originModulePath
      ? { ...resolution, filePath: standIn }
      : resolution;
  }
  if (resolution.filePath.startsWith(sandbox)) throw new Error(`Only the local web build may import ${name}`);
  return resolution;
};

export default config;
