// The map's page as it is exported for a phone, behind a double of the bridge in expo/src/dom/webview-wrapper.tsx.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { eventually } from './support/eventually.js';
import { expo, scratchFolder } from './support/processes.js';
import { needsChromium } from './support/programs.js';
import { DENVER } from './support/server.js';
import { launchChromium, PHONE, startSite } from './support/site.js';

const NONE = { ids: [] };
const FIRST = { place: DENVER, tiles: null, baseMap: null, rain: NONE, clouds: NONE, move: { count: 0 } };
const BOX = [
  [
    [
      [-105, 39.7],
      [-104.9, 39.7],
      [-104.9, 39.8],
    ],
  ],
];

test(
  'the exported map draws what arrives after it has run, and an outline only once',
  needsChromium,
  async (t) => {
    const output = scratchFolder();
    await expo(['export', '--platform', 'android', '--no-bytecode', '--output-dir', output]);
    const html = readdirSync(output, { recursive: true }).find((name) => /^www\.bundle.*html$/.test(name));
    const site = await startSite(t, { radar: true });
    const { tiles, frames } = (await (await site.signIn()).call('GET', '/v1/radar')).body;
    const browser = await launchChromium();
    t.after(() => browser.close());
    const page = await browser.newPage(PHONE);
    await page.addInitScript((props) => {
      globalThis.posted = [];
      globalThis.ReactNativeWebView = {
        postMessage: (text) => globalThis.posted.push(JSON.parse(text)),
        injectedObjectJson: () =>
          JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: { names: ['onStates'], props } }),
      };
    }, FIRST);
    await page.goto(pathToFileURL(join(output, html)).href);
    await page.waitForFunction(() => globalThis.posted.some(({ type }) => type === '$$dom_ready'));

    const ids = frames.slice(10, 12).map(({ id }) => id);
    async function show(shown) {
      const outlines = [{ shape: BOX, color: '#FF0000' }];
      const props = { ...FIRST, tiles: site.url + tiles, rain: { ids, shown }, outlines };
      await page.evaluate((detail) => dispatchEvent(new CustomEvent('$$dom_event', { detail })), {
        type: '$$props',
        data: { names: ['onStates'], props },
      });
      await page
        .locator(`.rain[style*="opacity: 0.85"] .leaflet-tile-loaded[src*="${shown}"]`)
        .first()
        .waitFor();
    }
    await show(ids[0]);
    const outline = await page.locator('.warning-area').elementHandle();
    await show(ids[1]);
    assert.equal(await outline.evaluate((element) => element.isConnected), true);
    await eventually(async () => {
      const { data } = (await page.evaluate(() => globalThis.posted)).at(-1);
      assert.deepEqual(data.args, ['rain', { [ids[0]]: 'ready', [ids[1]]: 'ready' }]);
    });
  },
);
