import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { startProviders } from '../sandbox/providers.js';
import { callAt, CLI, launch, scratchFolder, subscribeAt } from './support/processes.js';
import { DENVER } from './support/server.js';

/** Loaded into the server: it names each outside host, and sends the request to loopback or nowhere. */
const FENCE = `
  const { fetch } = globalThis;
  const PATHS = { forecast: 'forecast', search: 'geocoding', 'air-quality': 'air-quality' };
  globalThis.fetch = async (address, init) => {
    const url = new URL(address.url ?? address);
    if (url.hostname === '127.0.0.1') return fetch(address, init);
    console.log('HOST ' + url.hostname);
    if (!process.env.INTERNET) throw new Error('No internet');
    return fetch(process.env.INTERNET + '/' + PATHS[url.pathname.split('/').at(-1)] + url.search);
  };`;

/** Opens a forecast and its briefing in local mode, and reports where the server tried to go. */
async function useLocalMode(t, args, env) {
  const fence = join(scratchFolder(), 'fence.mjs');
  writeFileSync(fence, FENCE);
  const server = await launch(
    ['--import', fence, CLI, 'local', '--port', '0', '--data', scratchFolder(), ...args],
    { env },
  );
  t.after(() => server.stop());
  const call = callAt(server.url, (await subscribeAt(server.url)).token);
  const { place } = (await call('POST', '/v1/places', DENVER)).body;
  const { source } = (await call('GET', `/v1/places/${place.id}/forecast`)).body;
  await call('POST', `/v1/places/${place.id}/insights/briefing`);
  await server.stop();
  return {
    source,
    output: server.output(),
    hosts: [...new Set(server.output().match(/(?<=^HOST ).+/gm))].sort(),
  };
}

test("with the internet, the weather is live from Open-Meteo's free hosts, and a key brings in Gemini", async (t) => {
  const internet = await startProviders({ clock: Date.now });
  t.after(internet.close);
  const { source, hosts } = await useLocalMode(t, [], {
    INTERNET: new URL(internet.geminiUrl).origin,
    GEMINI_API_KEY: 'key',
  });
  assert.equal(source, 'live');
  assert.deepEqual(hosts, [
    'air-quality-api.open-meteo.com',
    'api.open-meteo.com',
    'generativelanguage.googleapis.com',
    'geocoding-api.open-meteo.com',
  ]);
});

test('without it, local mode says so and labels its weather as sample', async (t) => {
  const { source, output } = await useLocalMode(t, []);
  assert.equal(source, 'sample');
  assert.match(output, /Open-Meteo cannot be reached/);
});

test('--offline contacts nothing, whatever keys are set', async (t) => {
  const keys = { GEMINI_API_KEY: 'key', AIRNOW_API_KEY: 'key', OPEN_METEO_API_KEY: 'key' };
  const { source, hosts } = await useLocalMode(t, ['--offline'], keys);
  assert.deepEqual([source, hosts], ['sample', []]);
});
