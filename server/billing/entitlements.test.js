import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAccountServer } from '../../e2e/support/accounts.js';
import { PLANS } from '../../src/services/contract/limits.js';
import { DAY, HOUR, MINUTE } from '../../src/services/weather/time.js';

const MONTH = 30 * DAY;

test('a trial gives access, and renews into a paid year with no scheduler', async (t) => {
  const { subscriber, clock } = await startAccountServer(t);
  const ada = await subscriber({ productId: PLANS.annual });
  const expiresAt = clock() + 7 * DAY;
  assert.deepEqual(await ada.entitlement(), {
    active: true,
    state: 'trial',
    store: 'apple',
    held: null,
    second: null,
    productId: PLANS.annual,
    expiresAt,
    willRenew: true,
    accessUntil: expiresAt + 72 * HOUR,
    unconfirmed: false,
    paymentFailed: false,
    checkedAt: clock(),
  });
  clock.advance(20 * DAY);
  assert.equal(await ada.contentStatus(), 200);
  const renewed = await ada.entitlement();
  assert.deepEqual([renewed.state, renewed.expiresAt], ['active', expiresAt + 365 * DAY]);
});

test('a cancelled subscription runs to its last millisecond, cached or not', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  apple.store.apply('cancel');
  clock.advance(MONTH - 1);
  const { willRenew, accessUntil } = await ada.entitlement();
  assert.deepEqual([willRenew, accessUntil, await ada.contentStatus()], [false, clock() + 1, 200]);
  clock.advance(1);
  assert.equal(await ada.contentStatus(), 402);
});

test('the store is asked at expiry, however recent its last answer', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  clock.advance(MONTH - 1000);
  assert.equal(await ada.contentStatus(), 200);
  apple.store.apply('retry');
  clock.advance(1000);
  assert.equal(await ada.contentStatus(), 402);
});

test('a grace period gives full access until it ends', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  apple.store.apply('grace');
  const graceEnd = clock() + 16 * DAY;
  clock.set(graceEnd - 1);
  const { active, state, expiresAt } = await ada.entitlement();
  assert.deepEqual([active, state, expiresAt, await ada.contentStatus()], [true, 'grace', graceEnd, 200]);
  clock.advance(1);
  assert.equal(await ada.contentStatus(), 402);
});

for (const event of ['retry', 'refund', 'lapse']) {
  test(`after "${event}" there is no access, and it returns with a payment in the App Store`, async (t) => {
    const { subscriber, apple, clock } = await startAccountServer(t);
    const ada = await subscriber();
    const place = await ada.addPlace();
    apple.store.apply(event);
    clock.advance(MINUTE);
    const { active, state, accessUntil, unconfirmed } = await ada.entitlement();
    assert.deepEqual([active, state, accessUntil, unconfirmed], [false, 'expired', null, false]);
    assert.equal(await ada.contentStatus(), 402);

    apple.store.apply('renew');
    clock.advance(MINUTE);
    assert.deepEqual((await ada.call('GET', '/v1/places')).body, [place]);
  });
}

test('a lapsed user can change settings and delete the account', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  apple.store.apply('lapse');
  clock.advance(DAY);
  assert.equal(await ada.contentStatus(), 402);
  assert.equal((await ada.call('PATCH', '/v1/account', { units: 'imperial' })).body.units, 'imperial');
  assert.equal((await ada.call('DELETE', '/v1/account')).status, 204);
});

test('content requests alone ask the store once a day, which finds a refund', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  apple.store.apply('refund');
  clock.advance(DAY - MINUTE);
  assert.deepEqual([await ada.contentStatus(), apple.calls.store], [200, 1]);
  clock.advance(MINUTE);
  assert.deepEqual([await ada.contentStatus(), apple.calls.store], [402, 2]);
});

test('a burst of reads and refusals asks the store once', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  apple.store.apply('lapse');
  clock.advance(DAY);
  const burst = () =>
    Promise.all(Array.from({ length: 5 }, () => [ada.entitlement(), ada.contentStatus()]).flat());
  await burst();
  await burst();
  assert.equal(apple.calls.store, 2);
});

test('an account read that finds a refund closes the cached gate at once', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  clock.advance(MINUTE - 1);
  assert.equal(await ada.contentStatus(), 200);
  apple.store.apply('refund');
  clock.advance(1);
  assert.deepEqual([(await ada.entitlement()).active, await ada.contentStatus()], [false, 402]);
});

test('of several subscriptions, the one that lasts longest counts', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  await ada.buy({ productId: PLANS.annual }, 'second store account');
  assert.equal((await ada.entitlement()).productId, PLANS.monthly);
  apple.store.apply('refund');
  clock.advance(MINUTE);
  const { active, productId } = await ada.entitlement();
  assert.deepEqual([active, productId, await ada.contentStatus()], [true, PLANS.annual, 200]);
});
