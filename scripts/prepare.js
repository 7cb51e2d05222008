// npm runs this after an install in the checkout and before it packs, so that the package carries the web build.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ensureInstalled, ensureWebBuild, root } from './setup.js';

const hasAppPackages = existsSync(join(root, 'node_modules/expo'));
// A global install from git packs a clone in which npm has installed nothing.
const isPacking = process.env.npm_command === 'pack' || process.env.npm_package_resolved !== undefined;

// An install without the app's packages is a server's, and a store build has no use for the sandbox.
if ((isPacking || hasAppPackages) && !process.env.EAS_BUILD) {
  ensureInstalled(hasAppPackages && !isPacking ? () => {} : undefined);
  ensureWebBuild();
}
