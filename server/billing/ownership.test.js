import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcome, startAccountServer } from '../../e2e/support/accounts.js';
import { DAY, MINUTE } from '../../src/services/weather/time.js';

test('a transaction from before the last renewal moves nothing', async (t) => {
  const { user, apple, clock } = await startAccountServer(t);
  const [ada, ben] = [await user('ada'), await user('ben')];
  const first = await ada.pay();
  await ada.send(first);
  clock.advance(31 * DAY);

  assert.deepEqual(outcome(await ben.send(first, true)), [409, 'outdated_transaction']);
  assert.deepEqual([await ada.contentStatus(), await ben.contentStatus()], [200, 402]);
  assert.equal((await ada.send(first, true)).status, 200);

  await ada.call('DELETE', '/v1/account');
  assert.deepEqual(outcome(await ben.send(first, true)), [409, 'outdated_transaction']);
  assert.equal((await ben.send((await apple.store.purchases())[0], true)).status, 200);
});

test('a subscription moves at most 3 times in any 30 days, through deletions too', async (t) => {
  const { user, clock } = await startAccountServer(t);
  const [ada, ben] = [await user('ada'), await user('ben')];
  await ada.buy();
  const restores = async (who) => outcome(await who.restore());
  const [MOVED, REFUSED] = [
    [200, undefined],
    [409, 'moved_too_often'],
  ];

  assert.deepEqual(await restores(ben), MOVED);
  clock.advance(20 * DAY);
  assert.deepEqual([await restores(ben), await restores(ada)], [MOVED, MOVED]);
  await ada.call('DELETE', '/v1/account');
  assert.deepEqual(await restores(ben), MOVED);
  const cat = await user('cat');
  assert.deepEqual(await restores(cat), REFUSED);
  assert.equal(await ben.contentStatus(), 200);

  clock.advance(10 * DAY);
  assert.deepEqual([await restores(cat), await restores(ben)], [MOVED, REFUSED]);
});

test("the store's Retry-After is an instant, and is waited for exactly", async (t) => {
  const { user, apple, clock } = await startAccountServer(t);
  const ada = await user();
  const purchase = await ada.pay();
  const retryAt = clock() + 5000;
  apple.faults.store = (reply) => reply.code(429).header('retry-after', retryAt).send();
  for (let attempt = 0; attempt < 15; attempt++) assert.equal((await ada.send(purchase)).status, 502);
  assert.equal(apple.calls.store, 1);

  delete apple.faults.store;
  clock.set(retryAt);
  assert.equal((await ada.send(purchase)).status, 200);
});

test("one account's Restores cause at most 10 store calls a minute", async (t) => {
  const { user, apple, clock } = await startAccountServer(t);
  const ada = await user();
  const purchase = await ada.pay();
  apple.store.apply('lapse');
  const replies = await Promise.all(Array.from({ length: 100 }, () => ada.send(purchase, true)));
  assert.deepEqual([apple.calls.store, replies.filter(({ status }) => status === 429).length], [10, 90]);
  clock.advance(MINUTE);
  assert.equal((await ada.send(purchase, true)).status, 200);
});

test('access that a failed payment ended says so', async (t) => {
  const { subscriber, apple, clock } = await startAccountServer(t);
  const ada = await subscriber();
  for (const [event, paymentFailed] of [
    ['retry', true],
    ['lapse', false],
  ]) {
    apple.store.apply(event);
    clock.advance(MINUTE);
    const entitlement = await ada.entitlement();
    assert.deepEqual([entitlement.active, entitlement.paymentFailed], [false, paymentFailed]);
  }
});
