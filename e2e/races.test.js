// Slow replies, second thoughts and second phones.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { users } from '../server/schema/account.js';
import { HOUR, MINUTE } from '../src/services/weather/time.js';
import { eventually, openHome, openPhone } from './support/browser.js';
import { hold, interceptOnce } from './support/network.js';
import { needsChromium } from './support/programs.js';
import { DENVER, LISBON, TOKYO } from './support/server.js';
import { startSite } from './support/site.js';

const THREE = ['Denver', 'Tokyo', 'Lisbon'];
const at = ({ lat, lon }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lon },
});
const chips = (home) => home.page.locator('[aria-label="Saved places"] [role=tab]').allTextContents();
const selectedChip = (home) => home.page.getByRole('tab', { selected: true }).innerText();

async function openPlaces(t, options) {
  const home = await openHome(t, { places: [DENVER, TOKYO, LISBON], ...options });
  await home.tap('Places');
  await home.tap('Edit');
  return home;
}

/** The phone finds its position only when `page.evaluate(() => fix())` is called. */
const slowFix = (page) =>
  page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = (found) => {
      globalThis.fix = () => found({ coords: { latitude: 1, longitude: 2 }, timestamp: Date.now() });
    };
  });

async function startLocating(t) {
  const home = await openPlaces(t, { ...at(DENVER), before: slowFix });
  await home.tap('Add a place');
  await home.tap('Use my location');
  await home.page.waitForFunction(() => globalThis.fix);
  const finish = () => home.page.evaluate(() => globalThis.fix()).then(() => home.page.waitForTimeout(700));
  return { ...home, finish };
}

describe('the later choice wins', needsChromium, () => {
  test('of two units, though the first is slow', async (t) => {
    const home = await openHome(t);
    await home.tap('Settings');
    const first = await hold(home, /^PATCH .*mph/);
    await home.tap('mph', 'radio');
    const route = await first();
    await home.tap('m/s', 'radio');
    await home.page.waitForTimeout(500);
    await route.fulfill({ response: await route.fetch() });
    await eventually(async () =>
      assert.equal((await home.user.call('GET', '/v1/account')).body.windUnit, 'ms'),
    );
    await home.foreground();
    await home.page.getByRole('radio', { name: 'm/s', checked: true }).waitFor();
  });

  test('of a slow fix and a search result', async (t) => {
    const home = await startLocating(t);
    await home.type('Paris');
    await home.tap(/^Paris/);
    await eventually(async () => assert.equal(await selectedChip(home), 'Paris'));
    await home.finish();
    assert.deepEqual([await selectedChip(home), await home.savedNames()], ['Paris', [...THREE, 'Paris']]);
  });

  test('of a slow save and a chip', async (t) => {
    const home = await openPlaces(t);
    await home.tap('Add a place');
    await home.type('Paris');
    const saving = await hold(home, /^POST \/v1\/places /);
    await home.tap(/^Paris/);
    await home.tap('Back');
    await home.tap(/^Tokyo /);
    await (await saving()).continue();
    await eventually(async () => assert.deepEqual(await chips(home), [...THREE, 'Paris']));
    assert.equal(await selectedChip(home), 'Tokyo');
  });

  test('of a move and a deletion', async (t) => {
    const home = await openPlaces(t, {
      places: [{ ...DENVER, isDeviceLocation: true }, TOKYO],
      ...at(DENVER),
    });
    const moving = await hold(home, /^PUT \/v1\/places\/device /);
    await home.context.setGeolocation(at(LISBON).geolocation);
    const route = await moving();
    await home.tap('Delete Denver');
    await route.continue();
    await home.see('Denver deleted');
    assert.deepEqual([await chips(home), await home.savedNames()], [['Tokyo'], ['Tokyo']]);
  });

  test('of two searches: the first results go as soon as the text changes', async (t) => {
    const home = await openPlaces(t);
    await home.tap('Add a place');
    await home.type('Paris');
    await home.see('Île-de-France');
    await hold(home, /^POST \/v1\/search /);
    await home.type('Sydney');
    await home.see('Searching');
    assert.equal(await home.shows('Île-de-France'), false);
  });

  test('a position is never saved to the account that signs in next', async (t) => {
    const home = await startLocating(t);
    for (const button of ['Back', 'Back', 'Settings', 'Sign out', 'Sign in with Apple', 'Continue']) {
      await home.tap(button);
      await home.page.waitForTimeout(400);
    }
    await home.see('Feels like');
    await home.finish();
    assert.ok(!home.requests.includes('POST /v1/places'));
  });
});

describe('the list', needsChromium, () => {
  test("after two moves that fail, shows the server's order and says so on the screen that is open", async (t) => {
    const home = await openPlaces(t);
    const held = [await hold(home, /^PUT /)];
    await home.tap('Move Lisbon up');
    const first = await held[0]();
    await interceptOnce(home, /^PUT /, (route) => route.abort());
    await home.tap('Move Lisbon up');
    await home.tap('Back');
    assert.deepEqual(await chips(home), ['Lisbon', 'Denver', 'Tokyo']);
    await first.abort();
    await home.see('The order was not saved');
    await eventually(async () => assert.deepEqual(await chips(home), THREE));
  });

  test('loses one place to a double tap', async (t) => {
    const home = await openPlaces(t);
    const bin = home.page.getByRole('button', { name: 'Delete Denver' });
    await bin.hover();
    await bin.evaluate(async (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      element.click();
      await new Promise((resolve) => setTimeout(resolve, 250));
      document
        .elementFromPoint(x + width / 2, y + height / 2)
        .closest('[role=button]')
        ?.click();
    });
    await home.see('Denver deleted');
    await home.page.waitForTimeout(700);
    assert.deepEqual(await home.savedNames(), ['Tokyo', 'Lisbon']);
  });

  test('gets back each of several deleted places', async (t) => {
    const home = await openPlaces(t);
    for (const name of ['Tokyo', 'Denver']) await home.tap(`Delete ${name}`);
    for (const name of ['Denver', 'Tokyo']) {
      await home.see(`${name} deleted`);
      await home.tap('Undo');
    }
    await eventually(async () => assert.deepEqual(await home.savedNames(), THREE));
  });

  test('fetches the weather of a place that was saved after Back', async (t) => {
    const home = await openPlaces(t);
    await home.tap('Add a place');
    await home.type('Paris');
    const saving = await hold(home, /^POST \/v1\/places /);
    await home.tap(/^Paris/);
    await home.tap('Back');
    await (await saving()).continue();
    await home.page.getByRole('button', { name: /^Paris .*\d°/ }).waitFor();
  });

  test('names itself as the cause when it cannot be loaded, and recovers by itself', async (t) => {
    const fail = (route) =>
      route.fulfill({ status: 503, json: { code: 'database_unavailable', message: '' } });
    const home = await openHome(t, { before: (page) => page.route('**/v1/places', fail) });
    await home.see('Your places could not be loaded');
    await home.tap('Places');
    await home.see('Your places could not be loaded');
    assert.equal(await home.shows(/0 of 50|weather service/), false);
    await home.page.unroute('**/v1/places');
    await home.see('1 of 50 places');
  });
});

describe("the device's place", needsChromium, () => {
  const places = [{ ...DENVER, name: 'My location', isDeviceLocation: true }];

  test('is the last known location on a phone that has never given its own', async (t) => {
    const home = await openHome(t, { places, permissions: [] });
    await home.see('Location is off on this phone');
    assert.deepEqual([await chips(home), await home.shows('My location')], [['Last known location'], false]);
    await home.tap('Turn on');
    await home.see('Stand-in for Settings');
  });

  test("is each phone's own, and never passes another phone's off as that", async (t) => {
    const denver = await openHome(t, { places, ...at(DENVER) });
    await denver.see('Local time 07:00');
    const tokyo = await openPhone(t, denver.site, { user: denver.user, ...at(TOKYO) });
    await tokyo.see('Local time 23:00');
    assert.equal(await selectedChip(tokyo), 'My location');

    const moving = await hold(denver, /^PUT \/v1\/places\/device /);
    await denver.foreground();
    await denver.see('Local time 23:00');
    assert.equal(await selectedChip(denver), 'Last known location');
    await (await moving()).continue();
    await denver.see('Local time 07:00');
    assert.equal(await selectedChip(denver), 'My location');
  });
});

describe('a message', needsChromium, () => {
  test('about a Restore ends with the subscription', async (t) => {
    const home = await openHome(t, {
      async prepare(site) {
        const other = await site.signIn({ subject: 'other', subscribed: false });
        const [{ signedTransaction }] = await site.apple.store.purchases();
        await other.call('POST', '/v1/purchases', { signedTransaction, restore: true });
      },
    });
    await home.tap('Restore');
    await home.see('Feels like');
    home.site.apple.store.apply('refund');
    await home.foreground();
    await home.see('Storm risk, explained');
    assert.equal(await home.shows('restored'), false);
  });

  test('says that a payment failed, and leads to the store', async (t) => {
    const home = await openHome(t);
    await home.see('Updated');
    home.site.apple.store.apply('retry');
    await home.foreground();
    await home.see('Your last payment did not go through');
    await home.tap('Open the App Store');
    await home.tap('Renew');
    await home.see('Feels like');
  });

  test('says what a purchase or Restore is waiting for', async (t) => {
    const site = await startSite(t);
    const phone = await openPhone(t, site, { user: await site.signIn({ subscribed: false }) });
    await phone.see('Start free trial');
    let answer;
    await phone.page.route('**/store/purchases', (route) => (answer = () => route.continue()));
    await phone.tap('Restore');
    await phone.see('Waiting for the App Store');
    await answer();
    await phone.see('No active subscription to restore');

    site.apple.faults.store = 'fail';
    await phone.tap('Start free trial');
    await phone.tap('Continue');
    await phone.see('The App Store is not answering. Your purchase is safe');
    await phone.cutOff();
    await phone.see('No connection. Your purchase is safe');
    delete site.apple.faults.store;
    await phone.reconnect();
    await phone.foreground();
    await phone.see('Use my location');
    assert.equal(await phone.shows('Your purchase is safe'), false);
  });

  test('shows a deletion in progress, with no Cancel', async (t) => {
    const home = await openHome(t);
    const deleting = await hold(home, /^DELETE /);
    for (const button of ['Settings', 'Delete account', 'Delete']) await home.tap(button);
    await home.see('Deleting your account');
    assert.equal(await home.page.getByRole('button', { name: 'Cancel' }).count(), 0);
    await (await deleting()).continue();
    await home.see('Your account is deleted');
  });

  test('asks to sign in again to delete an account whose session has ended', async (t) => {
    const home = await openHome(t);
    await home.see('Updated');
    for (const button of ['Settings', 'Delete account']) await home.tap(button);
    await home.user.call('DELETE', '/v1/session');
    await home.tap('Delete');
    await home.see('Sign in again to delete your account');
    assert.equal(await home.site.db.$count(users), 1);
  });

  test('to connect is not shown to a phone that is online when its clock is set back', async (t) => {
    const home = await openHome(t);
    await home.see('Updated');
    const checks = () => home.requests.filter((request) => request === 'PATCH /v1/account').length;
    // The minute ticks over with no foreground, which would cause a check of its own.
    await home.setPhoneTime(home.site.clock() + MINUTE - 1500);
    await home.foreground();
    await eventually(() => assert.equal(checks(), 2));
    await home.page.waitForTimeout(300);
    await home.setPhoneTime(home.site.clock() - 3 * HOUR);
    await eventually(() => assert.equal(checks(), 3));
    await home.see('Feels like');
  });
});
