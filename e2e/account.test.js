import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { users } from '../server/schema/account.js';
import { DAY, HOUR, MINUTE } from '../src/services/weather/time.js';
import { eventually, openHome, openPhone } from './support/browser.js';
import { startSite } from './support/site.js';
import { constructedReply } from './support/forecasts.js';
import { needsChromium } from './support/programs.js';

const PAYWALL = 'Storm risk, explained';

async function choose(phone, button, choice) {
  await phone.tap(button);
  await phone.see(/stand-in/i);
  await phone.tap(choice);
}

async function openPaywall(t, { site, ...device } = {}) {
  site ??= await startSite(t);
  const phone = await openPhone(t, site, device);
  await choose(phone, 'Sign in with Apple', 'Continue');
  await phone.see(PAYWALL);
  return { site, ...phone };
}

describe('a newcomer', needsChromium, () => {
  test('cancelling sign-in stays quiet, and a failure says so', async (t) => {
    const phone = await openPhone(t, await startSite(t));
    await choose(phone, 'Sign in with Apple', 'Cancel');
    await phone.page.getByRole('progressbar').waitFor({ state: 'detached' });
    assert.equal(await phone.shows('Sign-in failed'), false);
    await choose(phone, 'Sign in with Apple', 'Fail');
    await phone.see('Sign-in failed, try again');
  });

  test('acceptance 1: without an entitlement there is the Paywall, Settings and no weather', async (t) => {
    const phone = await openPaywall(t);
    await choose(phone, 'Start free trial', 'Cancel');
    await choose(phone, 'Start free trial', 'Fail');
    await phone.see('The purchase did not go through');
    await phone.tap('Restore');
    await phone.see('No active subscription to restore');
    await phone.tap('Settings');
    await phone.see('No subscription');
    await phone.page.goto(`${phone.site.url}/places`);
    await phone.see(PAYWALL);
    assert.deepEqual(
      phone.requests.filter((request) => !/auth|account/.test(request)),
      [],
    );
  });

  test("acceptance 2: a trial leads to Onboarding, then to Home in the phone's units; the logs keep no secret", async (t) => {
    const phone = await openPaywall(t, {
      locale: 'en-US',
      permissions: ['geolocation'],
      geolocation: { latitude: 39.7412, longitude: -104.9843 },
      site: await startSite(t, { gemini: true, weather: { apiKey: 'meteo-secret' } }),
    });
    const { standIn, logs, apple } = phone.site;
    await choose(phone, 'Start free trial', 'Continue');
    await phone.tap('Use my location');
    await phone.see('Updated');
    await phone.see('mph');
    await phone.tap('Places');
    await phone.tap('Add a place');
    standIn.set('geocoding', { status: 500, body: { reason: 'Lisbon meteo-secret' } });
    await phone.type('Lisbon');
    await phone.see('The service is not answering');
    standIn.set('geocoding', undefined);
    for (const provider of ['forecast', 'air-quality'])
      standIn.set(provider, ({ query }) => ({ body: { current: String(query) } }));
    await phone.tap('Retry');
    await phone.tap(/^Lisbon/);
    await phone.see('No forecast, pull to retry');

    const { token } = JSON.parse((await phone.stored())['sandbox.session']);
    const [{ signedTransaction }] = await apple.store.purchases();
    assert.match(logs.join(), /forecast: invalid reply/);
    for (const secret of [
      '39.7',
      '104.9',
      '38.7',
      '-9.1',
      'Lisbon',
      'My location',
      'meteo-secret',
      'stand-in-',
      token,
      signedTransaction.slice(-30),
    ]) {
      assert.ok(!logs.join().includes(secret), secret);
    }
  });

  test('with location denied, a place is added by search', async (t) => {
    const home = await openHome(t, { places: [], permissions: [] });
    await home.tap('Use my location');
    await home.see('Location is off for this app');
    await home.tap('Search for a place');
    await home.type('Oslo');
    await home.tap(/^Oslo/);
    await home.see('Updated');
  });

  test('an unavailable store shows a retry banner', async (t) => {
    const phone = await openPaywall(t, {
      before: (page) => page.route('**/store/products', (route) => route.abort()),
    });
    await phone.see('The App Store is unavailable');
    await phone.page.unroute('**/store/products');
    await phone.tap('Retry');
    await phone.see('7 days free, then billed yearly');
  });

  test('an answer from before the purchase does not bring the Paywall back', async (t) => {
    const phone = await openPaywall(t);
    let deliver;
    await phone.page.route(
      '**/v1/account',
      async (route) => {
        const response = await route.fetch();
        deliver = () => route.fulfill({ response });
      },
      { times: 1 },
    );
    await phone.foreground();
    await eventually(() => assert.ok(deliver));
    await choose(phone, 'Start free trial', 'Continue');
    await phone.see('Use my location');
    await deliver();
    await phone.page.waitForTimeout(500);
    assert.deepEqual([await phone.shows('Use my location'), await phone.shows(PAYWALL)], [true, false]);
  });

  test('a paid purchase is confirmed until the server has it, across a relaunch, and only then finished', async (t) => {
    const phone = await openPaywall(t);
    const { faults, store } = phone.site.apple;
    const isFinished = async () => (await store.purchases())[0].finished;
    faults.store = 'fail';
    await choose(phone, 'Start free trial', 'Continue');
    await phone.see('Confirming purchase');
    await phone.page.reload();
    await phone.see('Confirming purchase');
    assert.equal(await isFinished(), false);
    delete faults.store;
    await phone.see('Use my location');
    await eventually(async () => assert.equal(await isFinished(), true));
  });
});

describe('a subscriber', needsChromium, () => {
  test('acceptance 12: an expired entitlement routes to the Paywall on foreground, and the places are kept', async (t) => {
    const home = await openHome(t);
    await home.see('Updated');
    home.site.apple.store.apply('lapse');
    await home.returnAfter(MINUTE);
    await home.see(PAYWALL);
    assert.equal(await home.shows('Feels like'), false);
    await choose(home, /^(Subscribe|Start free trial)$/, 'Continue');
    await home.see('Denver');
  });

  test('grace keeps the weather under a payment banner, and a refund ends it', async (t) => {
    const home = await openHome(t);
    await home.tap('Settings');
    await home.see('Renews on');
    await choose(home, /^Manage subscription/, 'Enter grace');
    await home.see('Payment problem');
    await home.tap('Back');
    await home.see('Your payment did not go through');
    await home.see('Feels like');
    await home.tap('Update');
    await choose(home, /^Manage subscription/, 'Refund');
    await home.see(PAYWALL);
  });

  test('over 24 hours offline asks to connect, not to buy, and a clock turned back changes nothing', async (t) => {
    const home = await openHome(t);
    await home.see('Updated');
    await home.cutOff();
    await home.returnAfter(23 * HOUR);
    await home.see('Offline');
    await home.returnAfter(2 * HOUR);
    await home.see('Connect to confirm your subscription');
    assert.equal(await home.shows('/ year'), false);
    await home.setPhoneTime(home.site.clock() - DAY);
    await home.page.reload();
    await home.see('Connect to confirm your subscription');
    await home.reconnect();
    await home.tap('Try again');
    await home.see('Feels like');
  });

  test('Restore after Onboarding leads to Home', async (t) => {
    const home = await openHome(t);
    await home.see('Updated');
    const other = await home.site.signIn({ subject: 'other', subscribed: false });
    const [{ signedTransaction }] = await home.site.apple.store.purchases();
    await other.call('POST', '/v1/purchases', { signedTransaction, restore: true });
    await home.foreground();
    await home.tap('Restore');
    await home.see('Feels like');
  });

  test('units apply at once, even offline, and reach the account with the time zone', async (t) => {
    const home = await openHome(t, {
      answers: { forecast: { body: constructedReply() } },
      timezoneId: 'Asia/Tokyo',
    });
    await home.see('Updated');
    await home.cutOff();
    await home.tap('Settings');
    await home.tap('°F', 'radio');
    await home.tap('m/s', 'radio');
    await home.tap('Back');
    assert.equal(await home.textOf('temperature'), '59°');
    await home.reconnect();
    await home.page.reload();
    await eventually(async () => {
      const { units, windUnit, timezone } = (await home.user.call('GET', '/v1/account')).body;
      assert.deepEqual([units, windUnit, timezone], ['imperial', 'ms', 'Asia/Tokyo']);
    });
  });

  test('signing out leaves nothing on the phone, and ends the session', async (t) => {
    const home = await openHome(t);
    await home.see('Updated');
    await home.tap('Settings');
    await home.tap('Sign out');
    await home.see('Sign in with Apple');
    await eventually(async () => assert.equal((await home.user.call('GET', '/v1/account')).status, 401));
    assert.deepEqual(await home.stored(), {});
    await choose(home, 'Sign in with Apple', 'Continue');
    await home.see('Denver');
  });

  test('a session that ended elsewhere leads to Sign-in', async (t) => {
    const home = await openHome(t);
    await home.see('Updated');
    await home.user.call('DELETE', '/v1/session');
    await home.foreground();
    await home.see('Sign in with Apple');
  });

  test('deleting the account warns about billing, and Restore brings the purchase to a new one', async (t) => {
    const home = await openHome(t);
    await home.tap('Settings');
    await home.tap('Delete account');
    await home.see('Billing continues');
    await home.tap('Delete');
    await home.see('Sign in with Apple');
    assert.deepEqual([await home.site.db.select().from(users), await home.stored()], [[], {}]);
    await choose(home, 'Sign in with Apple', 'Continue');
    await home.tap('Restore');
    await home.see('Use my location');
  });
});

test('the Paywall promises only what the server has', needsChromium, async (t) => {
  for (const has of [true, false]) {
    const site = await startSite(t, { radar: has, push: has, warnings: has && 'sample' });
    const phone = await openPhone(t, site, { user: await site.signIn({ subscribed: false }) });
    await phone.see('Ask, and get a straight answer');
    for (const promise of ['radar map', 'a push before', 'official warnings'])
      assert.equal(await phone.shows(promise), has, promise);
  }
});
