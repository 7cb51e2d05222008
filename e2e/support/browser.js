import assert from 'node:assert/strict';
import { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { chromium as playwright } from 'playwright-core';
import { serveWebApp } from '../../sandbox/web.js';
import { chromium } from './programs.js';
import { startServer } from './server.js';

export const launchChromium = () =>
  playwright.launch({
    executablePath: chromium,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
  });

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
};

let browser;
after(async () => (await browser)?.close());

/** The real server with the web build, listening on loopback. */
export async function startSite(t, options) {
  const server = await startServer(t, {
    ...options,
    prepare: (app, { apple }) => serveWebApp(app, apple.routes),
  });
  return { ...server, url: await server.app.listen({ host: '127.0.0.1', port: 0 }) };
}

/**
 * A phone-sized page on the site's clock. With `user`, it is signed in; an uncaught error fails the test.
 * `before(page)` runs ahead of the first load.
 */
export async function openPhone(t, site, { user, before, ...device } = {}) {
  const session = user && JSON.stringify({ token: user.token, userId: user.account.id });
  const origins = user
    ? [{ origin: site.url, localStorage: [{ name: 'sandbox.session', value: session }] }]
    : [];
  const context = await (
    await (browser ??= launchChromium())
  ).newContext({ ...PHONE, storageState: { cookies: [], origins }, ...device });
  context.setDefaultTimeout(15_000);
  const page = await context.newPage();
  const errors = [];
  const requests = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/v1/')) requests.push(`${request.method()} ${pathname}`);
  });
  site.closers.push(() => context.close());
  t.after(() => assert.deepEqual(errors, []));

  // The offset lives outside the page's own storage, and the clock keeps running for animations.
  async function setPhoneTime(time) {
    const script = `{ globalThis.trueNow ??= Date.now; Date.now = () => trueNow() + ${time - Date.now()}; }`;
    await context.addInitScript(script);
    await page.evaluate(script);
  }
  await setPhoneTime(site.clock());
  await before?.(page);
  await page.goto(site.url);

  const cdp = await context.newCDPSession(page);
  const touch = (type, point) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  const visible = (locator) => locator.filter({ visible: true });
  const foreground = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  return {
    page,
    context,
    requests,
    foreground,
    setPhoneTime,
    see: (text) => visible(page.getByText(text)).first().waitFor(),
    gone: (text) => visible(page.getByText(text)).first().waitFor({ state: 'detached' }),
    shows: async (text) => (await visible(page.getByText(text)).count()) > 0,
    tap: (name, role = 'button') =>
      page
        .getByRole(role, { name, exact: typeof name === 'string' })
        .last()
        .tap(),
    type: (text) => page.getByRole('textbox').fill(text),
    textOf: (testId) => page.getByTestId(testId).innerText(),
    labelsIn: (testId) =>
      page
        .getByTestId(testId)
        .getByRole('listitem')
        .evaluateAll((items) => items.map((item) => item.ariaLabel)),
    stored: () => page.evaluate(() => ({ ...localStorage })),
    cutOff: () => context.route('**/v1/**', (route) => route.abort()),
    reconnect: () => context.unroute('**/v1/**'),

    /** Moves both clocks on, as if the app had been in the background meanwhile. */
    async returnAfter(span) {
      site.clock.advance(span);
      await setPhoneTime(site.clock());
      await foreground();
    },

    /** Drags a finger from the middle of an element. */
    async drag(locator, dx, dy) {
      await locator.hover({ trial: true });
      const box = await locator.boundingBox();
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      await touch('touchStart', { x, y });
      await sleep(150);
      for (let step = 1; step <= 16; step++) {
        await touch('touchMove', { x: x + (dx * step) / 16, y: y + (dy * step) / 16 });
        await sleep(20);
      }
      await sleep(150);
      await touch('touchEnd');
    },
  };
}

/** Retries an assertion until it holds. */
export async function eventually(check) {
  for (const deadline = Date.now() + 15_000; ; await sleep(50)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}
