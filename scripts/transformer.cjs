// Metro's transformer, with cheaper modules.
//
// Expo gives each export a getter, in case it is reassigned or read in a cycle. The linter allows neither in our code, and
// plain exports take less bytecode and less time at launch.
const { unstable_transformerPath: expoTransformer } = require('expo/metro-config');

const worker = require(expoTransformer);

/** These reassign no export either, and the browser tests run them this way. Other libraries keep their getters. */
const PLAIN = /node_modules.(@react-navigation|@tanstack|lucide-react-native|react-native-paper)\b/;

exports.getCacheKey = worker.getCacheKey;

/** @type {(config: unknown, root: string, path: string, source: Buffer, options: { customTransformOptions?: object }) => unknown} */
exports.transform = (config, root, path, source, options) => {
  const isPlain = !path.includes('node_modules') || PLAIN.test(path);
  const customTransformOptions = {
    ...options.customTransformOptions,
    ...(isPlain && { liveBindings: 'false' }),
  };
  return worker.transform(config, root, path, source, { ...options, customTransformOptions });
};
