// Every state of a subscription, from either store, as each phone words it.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { PLANS } from '../src/services/contract/limits.js';
import { MINUTE } from '../src/services/weather/time.js';
import { openPhone } from './support/browser.js';
import { needsChromium } from './support/programs.js';
import { startSite } from './support/site.js';

/** Pays as another phone would, with a store account that the phone under test does not have. */
async function payElsewhere(site, { account, call }, store) {
  const order = { productId: PLANS.monthly };
  const { signedTransaction, purchaseToken } = await (store === 'apple'
    ? site.apple.store.purchase({ ...order, appAccountToken: account.appAccountToken }, 'other')
    : site.play.purchase({ ...order, accountToken: account.appAccountToken }, 'other'));
  await call('POST', '/v1/purchases', { signedTransaction, purchaseToken, restore: false });
}

async function start(t, phoneName, before) {
  const site = await startSite(t, { android: true });
  const user = await site.signIn({ subscribed: false });
  await before?.(site, user);
  if (before) await user.addPlace();
  return { site, user, ...(await openPhone(t, site, { user, phone: phoneName })) };
}

/** Checks what Settings, Restore and the dialog about deletion say. */
async function assertSettings(phone, { status, restore, isBilled }) {
  await phone.tap('Settings');
  await phone.see(status);
  await phone.tap('Restore purchases');
  await phone.see(restore);
  const answer = await phone.page.getByText(restore).last().boundingBox();
  assert.ok(answer.y + answer.height <= phone.page.viewportSize().height);
  await phone.tap('Delete account');
  await phone.see('erased for good');
  assert.equal(await phone.shows('Billing continues'), isBilled, String(status));
  await phone.tap('Cancel');
  await phone.tap('Back');
}

const WORKS = /already subscribe through/;
const KNOWN = /is already on this account/;
const NOTHING = /No active subscription to restore/;

/** An event at the store, and all that then follows from the subscription's state. */
const STATES = [
  ['renew', { status: /^Renews on/, restore: WORKS, isBilled: true }],
  ['cancel', { status: /^Ends on/, restore: WORKS, isBilled: false }],
  ['renew', { status: /^Renews on/, restore: WORKS, isBilled: true }],
  ['grace', { status: 'Payment problem', restore: WORKS, isBilled: true }],
  [
    'retry',
    { status: 'Payment failed', restore: KNOWN, isBilled: true, paywall: 'Your last payment did not' },
  ],
  ['pause', { status: /^Paused$/, restore: KNOWN, isBilled: true, paywall: 'Your subscription is paused' }],
  [
    'lapse',
    { status: /^Expired$/, restore: NOTHING, isBilled: false, paywall: 'Your subscription has ended' },
  ],
];

for (const phoneName of ['ios', 'android']) {
  const [own, other] = phoneName === 'ios' ? ['apple', 'google'] : ['google', 'apple'];

  describe(`billing on ${phoneName}`, needsChromium, () => {
    for (const store of [own, other]) {
      test(`each message follows the state of a subscription from ${store}`, async (t) => {
        const phone = await start(t, phoneName, (site, user) => payElsewhere(site, user, store));
        for (const [event, expected] of STATES) {
          if (event === 'pause' && store === 'apple') continue;
          phone.site.clock.advance(MINUTE);
          (store === 'apple' ? phone.site.apple.store : phone.site.play).apply(event, 'other');
          await phone.returnAfter(0);
          if (expected.paywall) {
            await phone.see(expected.paywall);
            const mayBuy = event === 'lapse' || (store === 'apple' && own === 'apple');
            if (mayBuy) await phone.see('Renews automatically');
            else assert.equal(await phone.shows('Renews automatically'), false);
          }
          await assertSettings(phone, expected);
        }
      });
    }

    test('with no subscription, nothing speaks of billing', async (t) => {
      const phone = await start(t, phoneName);
      await assertSettings(phone, { status: 'No subscription', restore: NOTHING, isBilled: false });
    });

    test('a Paywall that is out of date opens no purchase', async (t) => {
      const phone = await start(t, phoneName);
      await phone.see('Start free trial');
      await payElsewhere(phone.site, phone.user, other);
      await phone.tap('Start free trial');
      await phone.see(WORKS);
      await phone.see('Use my location');
      assert.equal(await phone.shows(/stand-in/i), false);
    });

    test('someone whom both stores bill sees both, with a warning until one is cancelled', async (t) => {
      const phone = await start(t, phoneName, async (site, user) => {
        for (const store of [own, other]) await payElsewhere(site, user, store);
      });
      await phone.tap('See both');
      await phone.see('Billed by Google Play');
      await phone.see(/Billed by (Apple|the App Store)/);
      await phone.tap('Delete account');
      await phone.see(/cancel the subscription with .* and with/);
      await phone.tap('Cancel');
      phone.site.play.apply('cancel', 'other');
      await phone.returnAfter(MINUTE);
      await phone.see(/^Ends on/);
      assert.equal(await phone.shows('are billing you'), false);
    });
  });
}
