import assert from 'node:assert/strict';
import { test } from 'node:test';
import { claimsOf, startAccountServer, tampered } from '../../e2e/support/accounts.js';
import { DAY, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { PAUSE_AFTER_FAILURE } from './storeChecks.js';

const MONTH = 30 * DAY;
const QUICK_TIMEOUT = { apple: { timeout: 1000 } };

/** The store's present answer about the default account, to be sent later or altered. */
async function captureAnswer({ store }) {
  const [{ signedTransaction }] = await store.purchases();
  return store.statuses('Sandbox', claimsOf(signedTransaction).originalTransactionId);
}

for (const fault of ['hang', 'fail', 'rubbish']) {
  test(`store down (${fault}): access lasts 72 hours past expiry, and returns with the store`, async (t) => {
    const { subscriber, apple, clock } = await startAccountServer(t, QUICK_TIMEOUT);
    const ada = await subscriber();
    apple.faults.store = fault;
    clock.advance(MONTH + 72 * HOUR - 1);
    assert.equal(await ada.contentStatus(), 200);
    clock.advance(1);
    assert.equal(await ada.contentStatus(), 402);
    const { active, unconfirmed, accessUntil } = await ada.entitlement();
    assert.deepEqual([active, unconfirmed, accessUntil], [false, true, clock()]);

    delete apple.faults.store;
    clock.advance(PAUSE_AFTER_FAILURE);
    assert.equal(await ada.contentStatus(), 200);
  });
}

test('store down with renewal off: access ends at the expiry, and that is certain', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  apple.store.apply('cancel');
  clock.advance(MINUTE);
  const { expiresAt } = await ada.entitlement();
  apple.faults.store = 'fail';
  clock.set(expiresAt - 1);
  assert.equal(await ada.contentStatus(), 200);
  clock.advance(1);
  assert.deepEqual([await ada.contentStatus(), (await ada.entitlement()).unconfirmed], [402, false]);
});

test('a hanging store holds up one request in each pause, not everyone', async (t) => {
  const { signIn, apple, clock } = await startAccountServer(t, QUICK_TIMEOUT);
  const people = [];
  for (const subject of ['a', 'b', 'c', 'd']) people.push(await signIn({ subject }));
  const read = async ({ call }) => assert.ok((await call('GET', '/v1/account')).body.entitlement.active);
  apple.faults.store = 'hang';
  apple.calls.store = 0;
  clock.advance(DAY);
  for (const person of people) await read(person);
  assert.equal(apple.calls.store, 1);

  clock.advance(PAUSE_AFTER_FAILURE);
  await Promise.all(people.map(read));
  assert.equal(apple.calls.store, 2);

  delete apple.faults.store;
  clock.advance(PAUSE_AFTER_FAILURE);
  for (const person of people) await read(person);
  assert.equal(apple.calls.store, 6);
});

test("one subscription's error pauses only that subscription", async (t) => {
  const { signIn, apple, clock } = await startAccountServer(t);
  const [ada, bob] = [await signIn({ subject: 'ada' }), await signIn({ subject: 'bob' })];
  apple.store.apply('refund', 'bob');
  clock.advance(MINUTE);
  apple.faults.store = 'fail';
  await ada.call('GET', '/v1/account');
  delete apple.faults.store;
  await ada.call('GET', '/v1/account');
  assert.equal(apple.calls.store, 3);
  assert.equal((await bob.call('GET', '/v1/account')).body.entitlement.active, false);
});

test('an answer that the store did not sign changes nothing', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  const { expiresAt } = await ada.entitlement();
  const answer = await captureAnswer(apple);
  const [entry] = answer.data[0].lastTransactions;
  entry.signedTransactionInfo = tampered(entry.signedTransactionInfo, { expiresDate: expiresAt + MONTH });
  for (const body of [answer, {}, { data: [] }, null]) {
    apple.faults.store = (reply) => reply.send(JSON.stringify(body));
    clock.advance(MINUTE);
    assert.equal((await ada.entitlement()).expiresAt, expiresAt);
  }
  assert.equal(apple.calls.store, 5);
});

test('a late answer does not undo a newer purchase', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  apple.store.apply('lapse');
  const stale = await captureAnswer(apple);
  clock.advance(MINUTE);
  apple.faults.store = async (reply) => {
    delete apple.faults.store;
    await ada.buy();
    return reply.send(stale);
  };
  assert.deepEqual([(await ada.entitlement()).active, apple.calls.store], [true, 3]);
});

test('a subscription that the store has lost runs out, and the user may then buy again', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  apple.faults.store = (reply) => reply.code(404).send({ errorCode: 4040010 });
  clock.advance(MONTH - 1);
  assert.equal(await ada.contentStatus(), 200);
  clock.advance(1);
  const { active, unconfirmed } = await ada.entitlement();
  assert.deepEqual([active, unconfirmed], [false, false]);
});
