#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { fail, HELP, parseCommand } from './options.js';

/** @param {Promise<{ ready: string, close: () => Promise<void> }>} starting */
async function runUntilSignal(starting) {
  const [{ ready, close }, { default: closeWithGrace }] = await Promise.all([
    starting,
    import('close-with-grace'),
  ]);
  closeWithGrace({ delay: 25_000, skip: ['uncaughtException', 'unhandledRejection'], logger: false }, close);
  console.log(`Ready: ${ready}`);
}

try {
  const parsed = parseCommand(process.argv.slice(2), process.cwd());
  if (parsed.command === 'local') {
    const { startLocal } = await import('../sandbox/local.js');
    await runUntilSignal(startLocal(parsed.options, process.env));
  } else if (parsed.command === 'serve' || parsed.command === 'worker') {
    const { startProduction } = await import('../server/main.js');
    await runUntilSignal(startProduction(parsed.command, process.env));
  } else if (parsed.command === 'score') {
    const { score } = await import('../server/accuracy/score.js');
    if (!(await score(parsed.options, process.env))) process.exitCode = 1;
  } else if (parsed.command === 'version') {
    console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8')).version);
  } else console.log(HELP);
} catch (error) {
  fail(error);
}
