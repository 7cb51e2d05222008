import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fail } from '../bin/options.js';
import { ensureInstalled, ensureWebBuild, filesIn, root } from './setup.js';

/** A file that leaves a server open never ends. With this limit, in milliseconds, it fails by name instead. */
const LONGEST_FILE = 20 * 60_000;

/**
 * Runs a test runner, showing its output and returning it too.
 * @param {string[]} args
 */
async function runTests(args) {
  const child = spawn(process.execPath, args, { cwd: root, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      process.stdout.write(text);
    });
  }
  const [code] = await once(child, 'close');
  return { code, output };
}

try {
  ensureInstalled();
  ensureWebBuild();
} catch (error) {
  fail(error);
}

const files = filesIn([
  'src/services/contract',
  'src/services/weather',
  'server',
  'sandbox',
  'bench',
  'e2e',
]).filter((file) => file.endsWith('.test.js'));
const concurrency = Math.max(2, availableParallelism() - 1);
const results = [
  await runTests(['node_modules/jest/bin/jest.js']),
  await runTests([
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${concurrency}`,
    `--test-timeout=${LONGEST_FILE}`,
    ...files,
  ]),
];

// Node marks a skipped test or suite with this sign, and Jest counts them in its summary.
const hasSkips = results.some(({ output }) => /^\s*﹣ |^Tests:.* skipped/m.test(output));
if (results.some(({ code }) => code !== 0)) fail(new Error('Tests failed'));
if (hasSkips && process.env.NO_SKIPS) fail(new Error('Tests were skipped, which NO_SKIPS forbids'));
