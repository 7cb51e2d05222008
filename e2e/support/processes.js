import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { root } from './programs.js';

export const CLI = join(root, 'bin/ai-weather.js');

const folders = [];
const children = new Set();
process.once('exit', () => {
  children.forEach((child) => child.kill('SIGKILL'));
  folders.forEach((folder) => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
});

/** An empty folder that goes when this process does. */
export const scratchFolder = () => folders[folders.push(mkdtempSync(join(tmpdir(), 'ai-weather-'))) - 1];

/** Runs a Node program until it prints "Ready: URL" (giving `url`) or ends (giving `code`). */
export async function launch(args, { env, cwd } = {}) {
  // Optimizing PGlite's WebAssembly costs more than it gains in a test's few seconds.
  const flags = args.includes('local') ? ['--liftoff-only'] : [];
  const child = spawn(process.execPath, [...flags, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  });
  children.add(child);
  let output = '';
  const closed = once(child, 'close').then(([code]) => ({ code }));
  const ready = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const url = /^Ready: (\S+)\n/m.exec(output)?.[1];
        if (url) resolve({ url });
      });
    }
  });
  return {
    ...(await Promise.race([ready, closed])),
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed).code;
    },
  };
}

/** Calls a listening server. */
export const callAt = (url, token) => async (method, path, body) => {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
  return { status: response.status, body: response.status === 204 ? null : await response.json() };
};

/** Signs in and subscribes at a server that has the stand-in sheets' routes. */
export async function subscribeAt(url) {
  const post = async (path, body, token) => (await callAt(url, token)('POST', path, body)).body;
  const credentials = await post('/sandbox/apple/authorize', await post('/v1/auth/nonce'));
  const settings = { units: 'metric', windUnit: 'kmh', timezone: 'UTC' };
  const { token, account } = await post('/v1/auth/apple', { ...credentials, settings });
  const order = { productId: 'aiweather.monthly', appAccountToken: account.appAccountToken };
  const { signedTransaction } = await post('/sandbox/store/purchase', order);
  await post('/v1/purchases', { signedTransaction, restore: false }, token);
  return { token, account };
}

export const expo = (args, env, cwd = root) =>
  promisify(execFile)(process.execPath, [join(root, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
