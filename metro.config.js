import { join } from 'node:path';
import { getDefaultConfig } from 'expo/metro-config.js';

const root = import.meta.dirname;
const sandbox = join(root, 'sandbox');

/** What the local web build uses in place of the phone's own modules. */
const STAND_INS = new Map(
  Object.entries({
    'src/screens/SignIn/AppleButton.js': 'AppleButton.js',
    'src/services/device/appleSignIn.js': 'appleSignIn.js',
    'src/services/device/clock.js': 'clock.js',
    'src/services/device/keychain.js': 'keychain.js',
    'src/services/device/phoneSettings.js': 'phoneSettings.js',
    'src/services/device/push.js': 'push.js',
  }).map(([real, standIn]) => [join(root, real), join(sandbox, 'app', standIn)]),
);

const config = getDefaultConfig(root);

// Metro's cache is shared by all checkouts on a machine, and what it keeps of the map's web view holds an absolute path.
config.cacheVersion = root;

// A module is evaluated when it is first used, so launch pays only for what Home touches.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  // The list's published build is CommonJS, which loads all of itself and of react-native-web when it is first used.
  const module = name === '@shopify/flash-list' ? `${name}/src` : name;
  const resolution = context.resolveRequest(context, module, platform);
  if (resolution.type !== 'sourceFile') return resolution;
  if (platform === 'web' && process.env.AI_WEATHER_SANDBOX === '1') {
    if (name === 'expo-iap') return { ...resolution, filePath: join(sandbox, 'app/expoIap.js') };
    return { ...resolution, filePath: STAND_INS.get(resolution.filePath) ?? resolution.filePath };
  }
  if (resolution.filePath.startsWith(sandbox)) throw new Error(`Only the local web build may import ${name}`);
  return resolution;
};

export default config;
