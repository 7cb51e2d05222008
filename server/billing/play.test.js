import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { outcome, startAccountServer } from '../../e2e/support/accounts.js';
import { needsPostgres, needsRecordings, recording } from '../../e2e/support/server.js';
import { startPlay } from '../../sandbox/play/index.js';
import { PLANS } from '../../src/services/contract/limits.js';
import { DAY, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { subscriptions } from '../schema/billing.js';
import { RETRY_AFTER } from './dueWork.js';

const MONTH = 30 * DAY;
const INVALID = [422, 'invalid_transaction'];
const OWNED = [409, 'owned_by_another_account'];
const start = (t, options) => startAccountServer(t, { android: true, ...options });

/** Ada has paid Google, and her phone has not acknowledged it. */
async function startPaid(t, order) {
  const server = await start(t);
  const ada = await server.user();
  const purchase = ada.payGoogle(order);
  await ada.send(purchase);
  return { ...server, ada, purchase };
}

/** A constructed reply about an active monthly plan. */
const activeReply = (now, changes) => ({
  startTime: new Date(now).toISOString(),
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  lineItems: [
    {
      productId: PLANS.monthly,
      expiryTime: new Date(now + MONTH).toISOString(),
      autoRenewingPlan: { autoRenewEnabled: true },
    },
  ],
  ...changes,
});

describe("Google's recorded replies", needsRecordings, () => {
  for (const [name, now, until, willRenew, acknowledged] of [
    ['active-unacknowledged', '2026-04-15T04:58Z', '2026-04-15T05:02:38.441Z', true, 1],
    ['canceled-still-paid', '2025-12-29T07:56Z', '2025-12-29T07:56:36.886Z', false, 0],
    ['expired', '2025-07-15T02:00Z', null, false, 0],
    ['expired-never-acknowledged', '2022-11-21T01:50Z', null, false, 0],
  ]) {
    test(name, async (t) => {
      const { user, play, clock, runJobs } = await start(t);
      clock.set(now);
      const ada = await user();
      play.faults.store = (reply) => reply.type('application/json').send(recording(`play/${name}.json`));
      play.faults.acknowledge = (reply) => reply.code(204).send();
      const { entitlement } = (await ada.send({ purchaseToken: 'recorded' }, true)).body;
      await runJobs();
      assert.deepEqual(
        [entitlement.active && entitlement.expiresAt, entitlement.willRenew, play.calls.acknowledge],
        [until !== null && Date.parse(until), willRenew, acknowledged],
      );
      if (!until || willRenew) return assert.equal(await ada.contentStatus(), until ? 200 : 402);
      clock.set(until);
      assert.equal(await ada.contentStatus(), 402);
    });
  }
});

test('a trial is acknowledged by the server however long Google fails, and renews unseen', async (t) => {
  const { ada, play, pass, logs, purchase, db } = await startPaid(t, { productId: PLANS.annual });
  const { state, store } = await ada.entitlement();
  assert.deepEqual([state, store], ['trial', 'google']);
  play.faults.acknowledge = 'fail';
  await pass(2 * RETRY_AFTER);
  assert.deepEqual([play.calls.acknowledge, play.purchases()[0].isAcknowledged], [3, false]);
  delete play.faults.acknowledge;
  await pass(8 * DAY);
  assert.equal(play.calls.acknowledge, 4);
  assert.equal((await db.select().from(subscriptions))[0].status, 'active');
  assert.ok(!logs.join().includes(purchase.purchaseToken));
});

for (const [event, expected] of Object.entries({
  grace: { active: true, state: 'grace', paymentFailed: true },
  cancel: { active: true, willRenew: false },
  retry: { active: false, paymentFailed: true },
  pause: { active: false, paymentFailed: false, held: 'paused' },
  refund: { active: false, paymentFailed: false, held: null },
  lapse: { active: false, unconfirmed: false },
})) {
  test(`after "${event}" the entitlement is ${JSON.stringify(expected)}`, async (t) => {
    const { ada, play, clock, runJobs } = await startPaid(t);
    await runJobs();
    play.apply(event);
    clock.advance(MINUTE);
    const entitlement = await ada.entitlement();
    assert.deepEqual(entitlement, { ...entitlement, ...expected });
    assert.equal(await ada.contentStatus(), expected.active ? 200 : 402);
    clock.set(Math.max(clock(), entitlement.expiresAt));
    assert.equal(await ada.contentStatus(), 402);
  });
}

test('an expired token is asked about no more', async (t) => {
  const { ada, play, pass } = await startPaid(t);
  play.apply('lapse');
  await pass(5 * DAY);
  await ada.entitlement();
  assert.equal(play.calls.store, 2);
});

test('a pending payment gives nothing until it is paid, which is found with the app closed', async (t) => {
  const { ada, play, pass } = await startPaid(t, { isPending: true });
  await pass(2 * HOUR);
  assert.deepEqual(
    [(await ada.entitlement()).held, await ada.contentStatus(), play.calls.acknowledge],
    ['pending', 402, 0],
  );
  play.apply('renew');
  await pass(HOUR);
  assert.deepEqual([play.purchases()[0].isAcknowledged, await ada.contentStatus()], [true, 200]);
});

test('a change of plan retires the old token once it is paid, whatever Google says of that', async (t) => {
  const { ada, user, play, purchase, clock, runJobs } = await startPaid(t);
  await runJobs();
  await ada.send(
    ada.payGoogle({ productId: PLANS.annual, replaces: purchase.purchaseToken, isPending: true }),
  );
  assert.deepEqual([(await ada.entitlement()).productId, await ada.contentStatus()], [PLANS.monthly, 200]);
  play.apply('renew');
  clock.advance(MINUTE);
  assert.equal((await ada.entitlement()).productId, PLANS.annual);

  const ben = await user('ben');
  play.faults.store = (reply) => reply.send(activeReply(clock()));
  assert.deepEqual(outcome(await ben.send(purchase, true)), [409, 'outdated_transaction']);
  assert.equal(await ben.contentStatus(), 402);
});

test('a change of plan that is never paid leaves the old one', async (t) => {
  const { ada, play, purchase, clock } = await startPaid(t);
  await ada.send(
    ada.payGoogle({ productId: PLANS.annual, replaces: purchase.purchaseToken, isPending: true }),
  );
  play.apply('lapse');
  clock.advance(MINUTE);
  assert.deepEqual([(await ada.entitlement()).productId, await ada.contentStatus()], [PLANS.monthly, 200]);
});

test('a token of another package or product, or of nothing, is refused', async (t) => {
  const { user, play, clock, db } = await start(t);
  const ada = await user();
  for (const purchaseToken of ['', '..', '../orders/1', 'a?b', 'made-up'])
    assert.deepEqual(outcome(await ada.send({ purchaseToken }, true)), INVALID);
  assert.equal(play.calls.store, 1);

  const lineItems = [{ ...activeReply(clock()).lineItems[0], productId: 'aiweather.coins' }];
  play.faults.store = (reply) => reply.send(activeReply(clock(), { lineItems }));
  assert.deepEqual(outcome(await ada.send({ purchaseToken: 'coins' }, true)), INVALID);
  assert.equal(await db.$count(subscriptions), 0);

  const elsewhere = await startPlay({ dir: null, clock });
  t.after(elsewhere.close);
  const settings = { ...elsewhere.settings, packageName: 'com.example.other' };
  const { user: otherUser } = await start(t, {
    beside: { clock, apple: (await start(t)).apple, play: { settings } },
  });
  const ben = await otherUser();
  assert.deepEqual(outcome(await ben.send(elsewhere.purchase({ productId: PLANS.monthly }), true)), INVALID);
});

test('a purchase that Google cannot confirm yet is to be tried again', async (t) => {
  const { user, play } = await start(t);
  const ada = await user();
  const purchase = ada.payGoogle();
  for (const fault of [
    'fail',
    'rubbish',
    (reply) => reply.code(404).send(),
    (reply) => reply.code(401).send(),
  ]) {
    play.faults.store = fault;
    assert.equal((await ada.send(purchase)).status, 502);
  }
  delete play.faults.store;
  assert.deepEqual([(await ada.send(purchase)).status, play.calls.token], [200, 2]);
});

test('while Google is away, access lasts 72 hours past the expiry', async (t) => {
  const { ada, play, clock, runJobs } = await startPaid(t);
  await runJobs();
  play.faults.store = 'fail';
  clock.advance(MONTH + 72 * HOUR - 1);
  assert.equal(await ada.contentStatus(), 200);
  clock.advance(1);
  assert.deepEqual([await ada.contentStatus(), (await ada.entitlement()).unconfirmed], [402, true]);
});

test('a purchase has one owner, and moves only by Restore, from a deleted account too, 3 times in 30 days', async (t) => {
  const { ada, user, purchase } = await startPaid(t);
  const ben = await user('ben');
  assert.deepEqual(outcome(await ben.send(purchase)), OWNED);
  await ben.send(purchase, true);
  assert.deepEqual([await ada.contentStatus(), await ben.contentStatus()], [402, 200]);
  assert.deepEqual(outcome(await ada.send(purchase)), OWNED);

  await ben.call('DELETE', '/v1/account');
  const cat = await user('cat');
  assert.deepEqual(outcome(await cat.send(purchase)), OWNED);
  assert.deepEqual(
    [(await cat.send(purchase, true)).status, (await ada.send(purchase, true)).status],
    [200, 200],
  );
  assert.deepEqual(outcome(await cat.send(purchase, true)), [409, 'moved_too_often']);
});

test('of two accounts that restore one purchase at once, one has it', needsPostgres, async (t) => {
  const { user } = await start(t, { database: 'postgres' });
  const people = [await user('ada'), await user('ben')];
  const purchase = people[0].payGoogle();
  await Promise.all(people.map((person) => person.send(purchase, true)));
  assert.deepEqual((await Promise.all(people.map((person) => person.contentStatus()))).sort(), [200, 402]);
});

test('with both stores, the entitlement names the one that gives access, or may yet charge', async (t) => {
  const { ada, apple, play, clock } = await startPaid(t);
  await ada.buy();
  play.apply('retry');
  clock.advance(MINUTE);
  assert.equal((await ada.entitlement()).store, 'apple');
  apple.store.apply('lapse');
  clock.advance(MINUTE);
  const { store, paymentFailed } = await ada.entitlement();
  assert.deepEqual([store, paymentFailed], ['google', true]);
});
