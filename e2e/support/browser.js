import assert from 'node:assert/strict';
import { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DENVER } from './server.js';
import { launchChromium, PHONE, signedInState, startSite } from './site.js';

export { eventually } from './eventually.js';

/** The app keeps a figure with its unit by a no-break space, which Playwright allows for only in a string. */
const anySpace = (text) =>
  text instanceof RegExp ? new RegExp(text.source.replaceAll(' ', '\\s'), text.flags) : text;

/** Runs in the page: ends once it has not changed for three frames. */
async function stopsChanging() {
  let stillFor = 0;
  const observer = new MutationObserver(() => (stillFor = 0));
  observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
  while (stillFor++ < 3) await new Promise(requestAnimationFrame);
  observer.disconnect();
}

/** A test's page is gone before optimized code would pay off. */
const NO_OPTIMIZER = '--js-flags=--max-optimized-bytecode-size=0';

let browser;
after(async () => (await browser)?.close());

/**
 * A phone-sized page on the site's clock. With `user`, it is signed in; an uncaught error fails the test.
 * `before(page)` runs ahead of the first load.
 */
export async function openPhone(t, site, { user, before, phone, ...device } = {}) {
  const context = await (
    await (browser ??= launchChromium(NO_OPTIMIZER))
  ).newContext({ ...PHONE, storageState: user && signedInState(site, user), ...device });
  context.setDefaultTimeout(15_000);
  const page = await context.newPage();
  const errors = [];
  const requests = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/v1/')) requests.push(`${request.method()} ${pathname}`);
  });
  site.closers.push(async () => {
    // A route's handler that is still at work would fail on the closed context, after its test has ended.
    for (const each of [...context.pages(), context]) await each.unrouteAll({ behavior: 'ignoreErrors' });
    await context.close();
  });
  t.after(() => assert.deepEqual(errors, []));

  // The offset lives outside the page's own storage, and the clock keeps running for animations.
  async function setPhoneTime(time) {
    const script = `{ globalThis.trueNow ??= Date.now; Date.now = () => trueNow() + ${time - Date.now()}; }`;
    await context.addInitScript(script);
    await page.evaluate(script);
  }
  await setPhoneTime(site.clock());
  await before?.(page);
  await page.goto(phone ? `${site.url}/?phone=${phone}` : site.url);

  const cdp = await context.newCDPSession(page);
  const touch = (type, point) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  const withText = (text) => page.getByText(anySpace(text)).filter({ visible: true });
  const foreground = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  const taps = [];

  /** As a person does, it pauses before it taps the same spot again: sooner, that would be a double tap. */
  async function tap(name, role = 'button') {
    const target = page.getByRole(role, { name, exact: typeof name === 'string' }).last();
    await target.tap({ trial: true });
    const { x, y, width, height } = (await target.boundingBox({ timeout: 1000 }).catch(() => null)) ?? {};
    const spot = { x: x + width / 2, y: y + height / 2 };
    if (taps.slice(-2).some((last) => Math.hypot(last.x - spot.x, last.y - spot.y) < 30)) await sleep(450);
    taps.push(spot);
    await target.tap();
  }

  return {
    page,
    context,
    requests,
    foreground,
    setPhoneTime,
    see: (text) => withText(text).first().waitFor(),
    gone: (text) => withText(text).first().waitFor({ state: 'detached' }),
    shows: async (text) => (await withText(text).count()) > 0,
    settled: () => page.evaluate(stopsChanging),
    tap,
    type: (text) => page.getByRole('textbox').and(page.locator(':not([type=time])')).fill(text),
    textOf: async (testId) => (await page.getByTestId(testId).innerText()).replaceAll('\u00a0', ' '),
    async labelsIn(testId) {
      await page.getByTestId(testId).waitFor();
      return page
        .getByTestId(testId)
        .getByRole('listitem')
        .evaluateAll((items) =>
          items.map((item) => item.ariaLabel ?? item.querySelector('[role=img]').ariaLabel),
        );
    },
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

/** A subscriber with these places, looking at Home. `answers` sets providers' replies first. */
export async function openHome(
  t,
  {
    places = [DENVER],
    answers = {},
    now = '2027-01-05T14:00Z',
    gemini,
    push,
    radar,
    warnings,
    prepare,
    ...device
  } = {},
) {
  const site = await startSite(t, {
    now,
    gemini,
    push,
    radar,
    warnings,
    android: device.phone === 'android',
  });
  for (const [provider, answer] of Object.entries(answers)) site.standIn.set(provider, answer);
  const user = await site.signIn();
  for (const place of places) await user.addPlace(place);
  await prepare?.(site, user);
  const phone = await openPhone(t, site, { user, ...device });
  const savedNames = async () => (await user.call('GET', '/v1/places')).body.map((place) => place.name);
  return { site, user, savedNames, ...phone };
}
