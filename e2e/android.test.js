import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { users } from '../server/schema/account.js';
import { reports } from '../server/schema/insights.js';
import { MAX_PLACES } from '../src/services/contract/limits.js';
import { MINUTE } from '../src/services/weather/time.js';
import { openHome, openPhone } from './support/browser.js';
import { modelChoosing } from './support/model.js';
import { needsChromium } from './support/programs.js';
import { DENVER, placeNumber } from './support/server.js';
import { startSite } from './support/site.js';

const PAYWALL = 'Storm risk, explained';
const WITH_MODEL = { gemini: true, answers: { gemini: modelChoosing() } };
const LOCATION = { permissions: ['geolocation'], geolocation: { latitude: 39.74, longitude: -104.98 } };

async function choose(phone, button, choice, sheet = /stand-in/i) {
  await phone.tap(button);
  await phone.see(sheet);
  await phone.tap(choice);
}

const assertNoApple = async (phone) =>
  assert.doesNotMatch(await phone.page.innerText('body'), /iPhone|App Store/);

async function openPaywall(t) {
  const site = await startSite(t, { android: true });
  const phone = await openPhone(t, site, { phone: 'android', ...LOCATION });
  await choose(phone, 'Sign in with Apple', 'Continue');
  await phone.see('Start free trial');
  return { site, ...phone };
}

describe('on Android', needsChromium, () => {
  test('cancelling sign-in stays quiet, and a failure says so', async (t) => {
    const phone = await openPhone(t, await startSite(t, { android: true }), { phone: 'android' });
    await choose(phone, 'Sign in with Apple', 'Cancel');
    await phone.page.getByRole('progressbar').waitFor({ state: 'detached' });
    assert.equal(await phone.shows('Sign-in failed'), false);
    await choose(phone, 'Sign in with Apple', 'Fail');
    await phone.see('Sign-in failed, try again');
    assert.deepEqual([...new Set(phone.requests)], ['POST /v1/auth/web/start']);
    await assertNoApple(phone);
  });

  test('acceptance 1: without an entitlement there is the Paywall, and no way to Home', async (t) => {
    const phone = await openPaywall(t);
    await choose(phone, 'Start free trial', 'Cancel', 'Stand-in for Google Play');
    await choose(phone, 'Start free trial', 'Fail');
    await phone.see('The purchase did not go through');
    await phone.tap('Restore');
    await phone.see('No active subscription to restore');
    await phone.page.goto(`${phone.site.url}/places`);
    await choose(phone, 'Start free trial', 'Cancel', 'Stand-in for Google Play');
    await assertNoApple(phone);
  });

  test('acceptance 2 and 12: a trial leads to Onboarding and Home, and its end to the Paywall', async (t) => {
    const phone = await openPaywall(t);
    const { play } = phone.site;
    await choose(phone, 'Start free trial', 'Continue');
    await phone.tap('Use my location');
    await phone.see('Updated');
    assert.equal(play.purchases()[0].isAcknowledged, true);

    await phone.tap('Settings');
    await phone.see('Billed by Google Play');
    await phone.tap('Change plan');
    await choose(phone, 'Switch', 'Continue');
    await phone.see('Active · Monthly');
    assert.equal(play.purchases().length, 1);
    await phone.tap('Delete account');
    await phone.see('cancel the subscription with Google Play');
    await assertNoApple(phone);
    await phone.tap('Cancel');
    await phone.tap('Back');

    play.apply('lapse');
    await phone.returnAfter(MINUTE);
    await phone.see(PAYWALL);
  });

  test('a pending payment and a pause each say so, and offer no second purchase', async (t) => {
    const phone = await openPaywall(t);
    await choose(phone, 'Start free trial', 'Pay later');
    await phone.see('Purchase waiting for approval');
    assert.equal(await phone.shows('Renews automatically'), false);
    await choose(phone, 'Open Google Play', 'Renew');
    await phone.tap('Use my location');
    await phone.see('Updated');
    await phone.tap('Settings');
    await choose(phone, /^Manage subscription/, 'Pause');
    await phone.see(/^Paused$|Your subscription is paused/);
    await phone.page.goto(phone.site.url);
    await phone.see('Your subscription is paused');
    assert.equal(await phone.shows('Renews automatically'), false);
  });

  test('a purchase is acknowledged only once the server has stored it', async (t) => {
    const phone = await openPaywall(t);
    const { play } = phone.site;
    play.faults.store = 'fail';
    await choose(phone, 'Start free trial', 'Continue');
    await phone.see('Google Play is not answering');
    await phone.see('Confirming purchase');
    assert.equal(play.purchases()[0].isAcknowledged, false);
    delete play.faults.store;
    await phone.see('Use my location');
  });

  test('someone who pays Apple is not asked to pay Google, even when a payment fails', async (t) => {
    const site = await startSite(t, { android: true });
    await (await site.signIn()).addPlace();
    const phone = await openPhone(t, site, { phone: 'android' });
    await choose(phone, 'Sign in with Apple', 'Continue');
    await phone.see('Updated');
    await phone.tap('Settings');
    await phone.see('Billed by Apple');
    await assertNoApple(phone);
    await phone.tap('Back');

    site.apple.store.apply('retry');
    await phone.returnAfter(MINUTE);
    await phone.see('Manage with Apple');
    assert.equal(await phone.shows('Renews automatically'), false);
  });

  test('an AI text can be reported', async (t) => {
    const phone = await openHome(t, { phone: 'android', ...WITH_MODEL });
    await phone.see('AI briefing');
    await phone.page.getByTestId('briefing').getByRole('button', { name: 'Report this text' }).tap();
    await phone.tap('It is wrong');
    await phone.see('Your report was sent');
    const [{ kind, reason, text }] = await phone.site.db.select().from(reports);
    assert.deepEqual([kind, reason], ['briefing', 'wrong']);
    assert.ok((await phone.textOf('briefing')).includes(text.replaceAll('\u00a0', ' ')));
  });

  test("fifty places take under half of Android's 6 MB, and no entry nears its 2 MB", async (t) => {
    const places = [DENVER, ...Array.from({ length: MAX_PLACES - 1 }, (_, n) => placeNumber(n))];
    const phone = await openHome(t, { phone: 'android', places, ...WITH_MODEL, radar: true });
    await phone.see('AI briefing');
    await phone.tap('Places');
    await phone.see(/^Place 3$/);
    await phone.page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.endsWith('overviews')),
    );
    const entries = Object.entries(await phone.stored()).map(([key, value]) => [
      key,
      Buffer.byteLength(key + value),
    ]);
    assert.ok(entries.some(([key]) => key.endsWith('/forecast')));
    // One place has been opened, and each of the others would add as much.
    const total = entries.reduce(
      (sum, [key, size]) => sum + size * (key.includes('/place/') ? MAX_PLACES : 1),
      0,
    );
    assert.ok(total < 3e6 && entries.every(([, size]) => size < 1e6), String(total));
  });

  test('the page about deletion deletes an account without the app', async (t) => {
    const site = await startSite(t, { android: true });
    await site.signIn();
    const phone = await openPhone(t, site);
    await phone.page.goto(`${site.url}/delete-account`);
    await choose(phone, 'Sign in with Apple', 'Continue');
    await phone.see('This cannot be undone');
    assert.equal(await site.db.$count(users), 1);
    await phone.tap('Delete my account');
    await phone.see('Your account is deleted');
    assert.equal(await site.db.$count(users), 0);
  });
});
