import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { outcome, SETTINGS } from '../../e2e/support/accounts.js';
import { startServer, testClock } from '../../e2e/support/server.js';
import { createAppleSignIn } from '../../server/providers/apple.js';
import { createAppStore } from '../../server/providers/appStore.js';
import { PLANS } from '../../src/services/contract/limits.js';
import { startApple } from './index.js';
import { BUNDLE_ID } from './names.js';

const IPHONE = { id: BUNDLE_ID };

const prepare = (app, { apple }) => void app.register(apple.routes, { prefix: '/sandbox' });

test('the sheets take a person from sign-in through a trial to each kind of ending', async (t) => {
  const { callWith } = await startServer(t, { prepare });
  const sheet = (method, path, body) => callWith()(method, `/sandbox${path}`, body);
  const trials = async () => (await sheet('GET', '/store/products')).body.map(({ trialDays }) => trialDays);
  const finished = async () => (await sheet('GET', '/store/purchases')).body.map((one) => one.finished);
  const apply = (event) => sheet('POST', '/store/subscription', { event });
  assert.deepEqual(outcome(await apply('renew')), [404, 'not_found']);

  const { body: nonce } = await callWith()('POST', '/v1/auth/nonce');
  const { body: credentials } = await sheet('POST', '/apple/authorize', nonce);
  const { body: session } = await callWith()('POST', '/v1/auth/apple', {
    ...credentials,
    settings: SETTINGS,
  });
  const call = callWith(session.token);
  assert.deepEqual(await trials(), [7, null]);

  const order = { productId: PLANS.annual, appAccountToken: session.account.appAccountToken };
  const { body: purchase } = await sheet('POST', '/store/purchase', order);
  const { body: account } = await call('POST', '/v1/purchases', { ...purchase, restore: false });
  assert.deepEqual(
    [account.entitlement.state, await trials(), await finished()],
    ['trial', [null, null], [false]],
  );
  await sheet('POST', '/store/finish', purchase);
  assert.deepEqual(await finished(), [true]);

  for (const [event, state, willRenew, listed] of [
    ['cancel', 'trial', false, [true]],
    ['grace', 'grace', true, [true]],
    ['retry', 'expired', false, []],
    ['lapse', 'expired', false, []],
    ['renew', 'active', true, [false]],
    ['refund', 'expired', false, [false]],
  ]) {
    await apply(event);
    const { entitlement } = (await call('GET', '/v1/account')).body;
    assert.deepEqual(
      [entitlement.state, entitlement.willRenew, await finished()],
      [state, willRenew, listed],
      event,
    );
  }
});

for (const now of ['1972-01-01T00:00Z', '2098-01-01T00:00Z']) {
  test(`sign-in and purchase verify at ${now}`, async (t) => {
    const { account } = await (await startServer(t, { now })).signIn();
    assert.equal(account.entitlement.active, true);
  });
}

test('a restart keeps the keys and the subscriptions, with no need for a clean stop', async (t) => {
  const dir = mkdtempSync(join(tmpdir(), 'stand-in-apple-'));
  t.after(() => rmSync(dir, { recursive: true }));
  const clock = testClock('2027-01-05T20:00Z');
  const first = await startApple({ dir, clock });
  t.after(first.close);
  const { identityToken } = await first.appleId.authorize({ nonce: 'n' });
  const { signedTransaction } = await first.store.purchase({ productId: PLANS.annual });
  first.store.apply('grace');

  const second = await startApple({ dir, clock });
  t.after(second.close);
  const store = createAppStore(second.settings, clock);
  assert.equal((await store.fetchStatus((await store.readProof(signedTransaction)).storeId)).status, 'grace');
  assert.ok(await createAppleSignIn(second.settings, clock).verifyIdentity(identityToken, IPHONE));
  assert.deepEqual(second.settings.tokenEncryptionKey, first.settings.tokenEncryptionKey);
});

test('the stand-ins refuse a server that holds the wrong keys', async (t) => {
  const clock = testClock('2027-01-05T20:00Z');
  const apple = await startApple({ dir: null, clock });
  t.after(apple.close);
  const { signIn, store } = apple.settings;
  const swapped = {
    ...apple.settings,
    signIn: { ...signIn, privateKey: store.privateKey },
    store: { ...store, privateKey: signIn.privateKey },
  };
  const { authorizationCode } = await apple.appleId.authorize({ nonce: 'n', subject: 'ada' });
  const { signedTransaction } = await apple.store.purchase({ productId: PLANS.monthly });
  await assert.rejects(
    createAppleSignIn(swapped, clock).exchangeCode(authorizationCode, 'ada', IPHONE),
    /HTTP 400/,
  );
  await assert.rejects(createAppleSignIn(swapped, clock).revoke('token', IPHONE), /HTTP 400/);
  const appStore = createAppStore(swapped, clock);
  await assert.rejects(
    appStore.fetchStatus((await appStore.readProof(signedTransaction)).storeId),
    /HTTP 401/,
  );
});
