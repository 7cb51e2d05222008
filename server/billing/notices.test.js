import assert from 'node:assert/strict';
import { test } from 'node:test';
import { claimsOf, startAccountServer, tampered, unsigned } from '../../e2e/support/accounts.js';
import { createKeys } from '../../sandbox/apple/keys.js';
import { createLedger } from '../../sandbox/apple/ledger.js';
import { createStore } from '../../sandbox/apple/store.js';
import { MINUTE } from '../../src/services/weather/time.js';
import { subscriptions } from '../schema/billing.js';

/** The same steps in either store. `happen` gives the notification about the event. */
async function start(t, store) {
  const server = await startAccountServer(t, { android: true });
  const { apple, play, app } = server;
  const ada = await server.user();
  const isApple = store === 'apple';
  return {
    ...server,
    ada,
    standIn: isApple ? apple : play,
    pay: async (who = ada) => (isApple ? who.pay() : who.payGoogle()),
    noticeOf: ({ purchaseToken }) => (isApple ? apple.store.notice() : play.notice(purchaseToken)),
    happen: (event) =>
      isApple
        ? (apple.store.apply(event), apple.store.notice())
        : play.notice(play.apply(event).purchaseToken),
    deliver: async (notice) => (await app.inject(await notice)).statusCode,
  };
}

for (const store of ['apple', 'google']) {
  test(`${store}: a refund ends access at once, and repeats and wrong order change nothing`, async (t) => {
    const { ada, pay, happen, deliver } = await start(t, store);
    await ada.send(await pay());
    const renewal = await happen('renew');
    assert.equal(await ada.contentStatus(), 200);
    const refund = await happen('refund');
    for (const notice of [refund, renewal, refund, renewal])
      assert.deepEqual([await deliver(notice), await ada.contentStatus()], [204, 402]);
  });

  test(`${store}: if the store cannot be asked, the worker asks within a minute`, async (t) => {
    const { ada, pay, happen, deliver, standIn, pass } = await start(t, store);
    await ada.send(await pay());
    standIn.faults.store = 'fail';
    assert.equal(await deliver(happen('refund')), 502);
    delete standIn.faults.store;
    await pass(MINUTE);
    assert.equal(await ada.contentStatus(), 402);
  });

  test(`${store}: a purchase that the phone never reported, and a return made in the store, are found`, async (t) => {
    const { ada, user, pay, noticeOf, happen, deliver, db } = await start(t, store);
    const purchase = await pay();
    await deliver(noticeOf(purchase));
    assert.equal(await ada.contentStatus(), 200);

    const ben = await user('ben');
    await ben.send(purchase, true);
    await deliver(happen('lapse'));
    await deliver(happen('renew'));
    const active = (await db.select().from(subscriptions)).filter(({ status }) => status === 'active');
    assert.deepEqual(
      active.map(({ userId }) => userId),
      ['ben'],
    );
  });

  test(`${store}: word of a purchase with no owner is accepted and stores nothing`, async (t) => {
    const { ada, pay, noticeOf, deliver, db } = await start(t, store);
    const purchase = await pay();
    await ada.call('DELETE', '/v1/account');
    assert.deepEqual([await deliver(noticeOf(purchase)), await db.$count(subscriptions)], [204, 0]);
  });

  test(`${store}: one notification sent again and again causes 10 calls a minute`, async (t) => {
    const { pay, noticeOf, deliver, standIn } = await start(t, store);
    const notice = await noticeOf(await pay());
    for (let n = 0; n < 15; n++) await deliver(notice);
    assert.equal(standIn.calls.store, 10);
  });
}

test('a notification that Apple did not sign for this app is refused', async (t) => {
  const { apple, pay, deliver, clock } = await start(t, 'apple');
  await pay();
  const good = await apple.store.notice();
  const { signedPayload } = good.payload;
  const stranger = createStore(await createKeys(), createLedger(null, clock), clock);
  const { data } = claimsOf(signedPayload);
  for (const forged of [
    undefined,
    'text',
    unsigned(signedPayload),
    unsigned(signedPayload, { data: { ...data, environment: 'Xcode' } }),
    tampered(signedPayload, { notificationType: 'REFUND' }),
    await stranger.sign(claimsOf(signedPayload)),
    (await apple.store.notice(undefined, { bundleId: 'com.example.other' })).payload.signedPayload,
  ])
    assert.equal(await deliver({ ...good, payload: { signedPayload: forged } }), 401);
  assert.equal(await deliver(apple.store.notice(undefined, { signedTransactionInfo: undefined })), 204);
  assert.equal(apple.calls.store, 0);
});

test('a notification that Google did not sign for our sender and address is refused', async (t) => {
  const { play, pay, deliver, clock, ada } = await start(t, 'google');
  const { purchaseToken } = await pay();
  const good = await play.notice(purchaseToken);
  const token = good.headers.authorization.slice('Bearer '.length);
  for (const forged of ['', unsigned(token), tampered(token, { iat: 1 }), ada.token])
    assert.equal(await deliver({ ...good, headers: { authorization: `Bearer ${forged}` } }), 401);
  for (const claims of [
    { email: 'someone@else.example' },
    { email_verified: false },
    { aud: 'https://elsewhere.example' },
    { iss: 'https://accounts.google.com' },
    { exp: clock() / 1000 - 60 },
  ])
    assert.equal(await deliver(play.notice(purchaseToken, { claims })), 401);

  for (const content of [
    { packageName: 'com.example.other' },
    { subscriptionNotification: undefined, testNotification: {} },
  ])
    assert.equal(await deliver(play.notice(purchaseToken, { content })), 204);
  assert.equal(play.calls.store, 0);

  const content = { subscriptionNotification: undefined, voidedPurchaseNotification: { purchaseToken } };
  assert.deepEqual([await deliver(play.notice(purchaseToken, { content })), play.calls.store], [204, 1]);
});
