import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { HOUR } from '../src/services/weather/time.js';
import { eventually, openHome } from './support/browser.js';
import { needsChromium, root } from './support/programs.js';
import { DENVER, TOKYO } from './support/server.js';

const selectedChip = (home) => home.page.getByRole('tab', { selected: true }).innerText();

/** Changes each reply of the server to these requests. */
const rewrite = (page, glob, change) =>
  page.route(glob, async (route) => {
    const json = await (await route.fetch()).json();
    change(json);
    await route.fulfill({ json });
  });

describe('launch', needsChromium, () => {
  test('the first Home that is seen has all that is in view, answers a tap, and is the only one', async (t) => {
    const home = await openHome(t, { places: [DENVER, TOKYO] });
    await home.see('Updated');
    await home.page.addInitScript(() => {
      new MutationObserver((_changes, observer) => {
        const temperature = document.querySelector('[data-testid=temperature]');
        if (!temperature) return;
        observer.disconnect();
        const { x, y } = document.querySelector('[role=tab]').getBoundingClientRect();
        const isReachable = Boolean(document.elementFromPoint(x + 20, y + 20).closest('[role=tab]'));
        const lowest = document.querySelector('[data-testid=days]').getBoundingClientRect().bottom;
        const hasDetails = /Humidity/.test(document.body.textContent);
        globalThis.first = { temperature, isReachable, isFull: lowest > globalThis.innerHeight, hasDetails };
      }).observe(document, { childList: true, subtree: true });
    });
    await home.page.reload();
    await home.see('Updated');
    await home.page.waitForTimeout(500);
    const seen = await home.page.evaluate(() => {
      const { isFull, isReachable, temperature, hasDetails } = globalThis.first;
      return [isFull, isReachable, temperature.isConnected, hasDetails];
    });
    assert.deepEqual(seen, [true, true, true, false]);
  });

  test('a link opens its place or its screen, with Home behind it', async (t) => {
    const home = await openHome(t, { places: [DENVER, TOKYO] });
    const [, tokyo] = (await home.user.call('GET', '/v1/places')).body;
    await home.page.goto(`${home.site.url}/place/${tokyo.id}`);
    await eventually(async () => assert.equal(await selectedChip(home), 'Tokyo'));
    await home.page.goto(`${home.site.url}/place/${crypto.randomUUID()}`);
    await home.see('That place is no longer saved');
    await home.page.goto(`${home.site.url}/settings`);
    await home.tap('Back');
    await home.see('Feels like');
  });

  test('a link waits for the entitlement, and opens nothing without one', async (t) => {
    const home = await openHome(t, { places: [DENVER, TOKYO] });
    await home.see('Updated');
    home.site.clock.advance(25 * HOUR);
    await home.setPhoneTime(home.site.clock());
    await home.page.goto(`${home.site.url}/places`);
    await home.see('2 of 50 places');

    home.site.apple.store.apply('lapse');
    await home.page.reload();
    await home.see('Storm risk, explained');
    await home.page.goto(`${home.site.url}/settings`);
    await home.tap('Back');
    await home.see('Storm risk, explained');
  });
});

describe('a server that is newer than the app', needsChromium, () => {
  test("is told the app's version, and its unknown conditions show as unknown", async (t) => {
    let version;
    async function before(page) {
      page.on('request', (request) => (version ??= request.headers()['app-version']));
      await rewrite(page, '**/forecast', (snapshot) => {
        snapshot.days.condition.fill('sandstorm');
        snapshot.current.code = 6;
      });
      await rewrite(page, '**/overviews', ([{ snapshot }]) => snapshot.days.condition.fill('sandstorm'));
    }
    const home = await openHome(t, { before });
    await home.see('16 days');
    await home.tap('Places');
    await home.page.getByRole('button', { name: /^Denver .*\d°/ }).waitFor();
    assert.equal(version, JSON.parse(readFileSync(`${root}/package.json`, 'utf8')).version);
  });

  test('cannot lock the app with a forecast that it cannot draw', async (t) => {
    const home = await openHome(t, {
      before: (page) => rewrite(page, '**/forecast', (snapshot) => delete snapshot.days),
    });
    await home.see('Something went wrong');
    await home.page.unroute('**/forecast');
    await home.page.reload();
    await home.tap('Try again');
    await home.see('16 days');
  });
});
