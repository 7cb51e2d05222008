import { fail, parseCommand } from '../bin/options.js';
import { ensureInstalled, ensureWebBuild } from './setup.js';

process.argv.splice(2, 0, 'local');

try {
  // Paths are relative to where npm was called, and a bad option is reported before the long steps.
  process.chdir(process.env.INIT_CWD ?? '.');
  if (parseCommand(process.argv.slice(2), process.cwd()).command === 'local') {
    ensureInstalled();
    ensureWebBuild();
  }
} catch (error) {
  fail(error);
}

await import('../bin/ai-weather.js');
