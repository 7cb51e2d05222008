// npm runs this after an install in the checkout and before it packs, so that the package carries the web build.
import { ensureInstalled, ensureWebBuild } from './setup.js';

// A store build has no use for the sandbox, and a server install lacks the tools.
if (!process.env.EAS_BUILD && !process.env.npm_config_omit?.includes('dev')) {
  ensureInstalled(process.env.npm_command === 'pack' ? undefined : () => {});
  ensureWebBuild();
}
