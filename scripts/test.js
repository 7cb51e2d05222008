import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { fail } from '../bin/options.js';
import { ensureInstalled, ensureWebBuild, filesIn, root } from './setup.js';

/** A file that leaves a server open never ends. With this limit, in milliseconds, it fails by name instead. */
const LONGEST_FILE = 15 * 60_000;

/** The longest files start first, so that no core is left waiting for one at the end. */
const LONGEST = /e2e.(stories|soak|look|faults|fuzz|cli|radar|agreement|workers)\b/;

async function runJest() {
  const jest = spawn(process.execPath, ['node_modules/jest/bin/jest.js', '--maxWorkers=2'], {
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  const [report, [code]] = await Promise.all([text(jest.stderr), once(jest, 'close')]);
  return { report, hasFailures: code !== 0, hasSkips: /^Tests:.* skipped/m.test(report) };
}

async function runNodeTests() {
  const folders = ['e2e', 'server', 'sandbox', 'bench', 'src/services/contract', 'src/services/weather'];
  const files = filesIn(folders)
    .filter((file) => file.endsWith('.test.js'))
    .sort((a, b) => Number(LONGEST.test(b)) - Number(LONGEST.test(a)));
  const result = { hasFailures: false, hasSkips: false };
  const events = run({ files, concurrency: availableParallelism() + 1, timeout: LONGEST_FILE })
    .on('test:fail', () => (result.hasFailures = true))
    .on('test:pass', ({ skip }) => (result.hasSkips ||= Boolean(skip)));
  await pipeline(events, new spec(), process.stdout, { end: false });
  return result;
}

try {
  ensureInstalled();
  ensureWebBuild();
} catch (error) {
  fail(error);
}

process.chdir(root);
// It needs the packages that have only now been installed.
const { shareTestCluster } = await import(import.meta.resolve('../e2e/support/postgres.js'));
await shareTestCluster();
const results = await Promise.all([runJest(), runNodeTests()]);
console.log(results[0].report);

if (results.some(({ hasFailures }) => hasFailures)) fail(new Error('Tests failed'));
if (process.env.NO_SKIPS && results.some(({ hasSkips }) => hasSkips))
  fail(new Error('Tests were skipped, which NO_SKIPS forbids'));
