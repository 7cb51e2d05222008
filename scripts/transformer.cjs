// Metro's transformer, with cheaper modules for the app's own code.
//
// Expo gives each export a getter, in case it is reassigned or read in a cycle. The linter allows neither here, and
// plain exports take less bytecode and less time at launch. Libraries keep their getters.
const { unstable_transformerPath: expoTransformer } = require('expo/metro-config');

const worker = require(expoTransformer);

exports.getCacheKey = worker.getCacheKey;

/** @type {(config: unknown, root: string, path: string, source: Buffer, options: { customTransformOptions?: object }) => unknown} */
exports.transform = (config, root, path, source, options) => {
  const isOurs = !path.includes('node_modules');
  const customTransformOptions = {
    ...options.customTransformOptions,
    ...(isOurs && { liveBindings: 'false' }),
  };
  return worker.transform(config, root, path, source, { ...options, customTransformOptions });
};
