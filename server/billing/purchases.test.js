import assert from 'node:assert/strict';
import { test } from 'node:test';
import { claimsOf, outcome, startAccountServer, tampered, unsigned } from '../../e2e/support/accounts.js';
import { needsPostgres } from '../../e2e/support/server.js';
import { createKeys } from '../../sandbox/apple/keys.js';
import { createLedger } from '../../sandbox/apple/ledger.js';
import { createStore } from '../../sandbox/apple/store.js';
import { DAY } from '../../src/services/weather/time.js';
import { subscriptions } from '../schema/billing.js';

const INVALID = [422, 'invalid_transaction'];
const OWNED = [409, 'owned_by_another_account'];
const contentStatuses = (...people) => Promise.all(people.map((person) => person.contentStatus()));

for (const environment of ['Production', 'Sandbox']) {
  test(`a ${environment} purchase gives access at once, and may be sent twice`, async (t) => {
    const ada = await (await startAccountServer(t)).user();
    assert.equal(await ada.contentStatus(), 402);
    const purchase = await ada.pay({ environment });
    const { body } = await ada.send(purchase);
    assert.deepEqual([body.entitlement.state, await ada.contentStatus()], ['active', 200]);
    assert.deepEqual((await ada.send(purchase)).body, body);
  });
}

test('bad transactions are refused without asking the store', async (t) => {
  const { user, apple, db, clock } = await startAccountServer(t);
  const ada = await user();
  const { signedTransaction: good } = await ada.pay();
  const signed = (changes) => apple.store.sign({ ...claimsOf(good), ...changes });
  const otherKeys = await createKeys();
  const signedWith = (keys) => createStore(keys, createLedger(null, clock), clock).sign(claimsOf(good));
  const ourChain = JSON.parse(Buffer.from(good.split('.')[0], 'base64url')).x5c;

  const transactions = {
    unsigned: unsigned(good),
    'unsigned, from Xcode': unsigned(good, { environment: 'Xcode' }),
    'unsigned, from local testing': unsigned(good, { environment: 'LocalTesting' }),
    'changed after signing': tampered(good, { expiresDate: clock() + 999 * DAY }),
    'under another root': signedWith(otherKeys),
    'with the right chain and the wrong key': signedWith({ ...otherKeys, chain: ourChain }),
    'for another app': signed({ bundleId: 'com.example.other' }),
    'for another product': signed({ productId: 'aiweather.coins' }),
    refunded: signed({ revocationDate: clock() }),
    'that is no JWS': 'receipt',
  };
  for (const [name, transaction] of Object.entries(transactions)) {
    await t.test(name, async () => {
      assert.deepEqual(outcome(await ada.send({ signedTransaction: await transaction }, true)), INVALID);
    });
  }
  assert.deepEqual([apple.calls.store, await db.$count(subscriptions)], [0, 0]);
});

test('a copy from before the refund is refused, and ends the access it gave', async (t) => {
  const { user, apple } = await startAccountServer(t);
  const [ada, bob] = [await user('ada'), await user('bob')];
  const purchase = await ada.pay();
  await ada.send(purchase);
  assert.equal(await ada.contentStatus(), 200);
  apple.store.apply('refund');
  assert.deepEqual(outcome(await bob.send(purchase, true)), INVALID);
  assert.deepEqual(await contentStatuses(ada, bob), [402, 402]);
});

test('an expired subscription is stored and gives nothing', async (t) => {
  const { user, apple, db } = await startAccountServer(t);
  const ada = await user();
  const purchase = await ada.pay();
  apple.store.apply('lapse');
  const { status, body } = await ada.send(purchase);
  assert.deepEqual([status, body.entitlement.state, await ada.contentStatus()], [200, 'expired', 402]);
  assert.equal(await db.$count(subscriptions), 1);
});

test('a purchase that cannot be confirmed yet is a 502, and goes through on a retry', async (t) => {
  const { user, apple } = await startAccountServer(t, { apple: { timeout: 1000 } });
  const ada = await user();
  const first = await ada.pay();
  apple.store.apply('refund');
  const behindTheTimes = await apple.store.statuses('Sandbox', first.transactionId);
  const purchase = await ada.pay();
  const faults = [
    'fail',
    'rubbish',
    (reply) => reply.code(401).send(),
    (reply) => reply.code(404).send({ errorCode: 4040010 }),
    (reply) => reply.send(behindTheTimes),
    'hang',
  ];
  for (const fault of faults) {
    apple.faults.store = fault;
    assert.deepEqual(outcome(await ada.send(purchase)), [502, 'provider_failed'], String(fault));
  }
  delete apple.faults.store;
  assert.equal((await ada.send(purchase)).body.entitlement.active, true);
});

test('one purchase, two accounts: it moves only on Restore, and at once', async (t) => {
  const { user } = await startAccountServer(t);
  const [ada, bob] = [await user('ada'), await user('bob')];
  const purchase = await ada.pay();
  assert.deepEqual(outcome(await bob.send(purchase)), OWNED);
  await ada.send(purchase);
  assert.deepEqual(outcome(await bob.send(purchase)), OWNED);
  assert.deepEqual(await contentStatuses(ada, bob), [200, 402]);

  assert.equal((await bob.restore()).body.entitlement.active, true);
  assert.deepEqual(await contentStatuses(ada, bob), [402, 200]);
  assert.deepEqual(outcome(await ada.send(purchase)), OWNED);
});

test("a renewal under the first buyer's token stays with whoever restored it", async (t) => {
  const { subscriber, user, apple, clock } = await startAccountServer(t);
  const [ada, bob] = [await subscriber(), await user('bob')];
  await bob.restore();
  clock.advance(31 * DAY);
  const [renewal] = await apple.store.purchases();
  assert.equal(claimsOf(renewal.signedTransaction).appAccountToken, ada.account.appAccountToken);
  assert.deepEqual(outcome(await ada.send(renewal)), OWNED);
  assert.equal((await bob.send(renewal)).status, 200);
  assert.deepEqual(await contentStatuses(ada, bob), [402, 200]);
});

test('whoever pays anew for a lapsed subscription gets it, even if its old owner hears first', async (t) => {
  const { subscriber, user, apple } = await startAccountServer(t);
  const [ada, bob] = [await subscriber(), await user('bob')];
  apple.store.apply('lapse');
  const purchase = await bob.pay();
  await ada.send(purchase);
  assert.equal((await bob.send(purchase)).status, 200);
  assert.deepEqual(await contentStatuses(ada, bob), [402, 200]);
});

test("a deleted account's purchase needs Restore, and a new payment does not", async (t) => {
  const { subscriber, user, apple } = await startAccountServer(t);
  await (await subscriber()).call('DELETE', '/v1/account');
  const second = await user();
  assert.deepEqual(outcome(await second.buy()), OWNED);
  assert.equal((await second.restore()).body.entitlement.active, true);

  await second.call('DELETE', '/v1/account');
  apple.store.apply('lapse');
  assert.equal((await (await user()).buy()).body.entitlement.active, true);
});

test('a purchase with no account token goes to the first account that sends it', async (t) => {
  const { user } = await startAccountServer(t);
  const [ada, bob] = [await user('ada'), await user('bob')];
  const purchase = await ada.pay({ appAccountToken: undefined });
  assert.equal((await ada.send(purchase)).body.entitlement.active, true);
  assert.deepEqual(outcome(await bob.send(purchase)), OWNED);
});

test('simultaneous claims on two servers leave one owner', needsPostgres, async (t) => {
  const here = await startAccountServer(t, { database: 'postgres' });
  const servers = [here, await startAccountServer(t, { beside: here })];
  const people = await Promise.all(Array.from({ length: 8 }, (_, n) => servers[n % 2].user(`user${n}`)));
  const purchase = await people[0].pay({ appAccountToken: undefined });
  async function race(restore) {
    const replies = await Promise.all(people.map((person) => person.send(purchase, restore)));
    assert.deepEqual((await contentStatuses(...people)).sort(), [200, ...Array(7).fill(402)]);
    here.clock.advance(30_000);
    return replies.map(({ status }) => status).sort();
  }
  assert.deepEqual(await race(false), [200, ...Array(7).fill(409)]);
  // Three may move it. The first owner's own Restore succeeds too if it comes before those.
  const restored = (await race(true)).filter((status) => status === 200).length;
  assert.ok(restored === 3 || restored === 4, `${restored} Restores succeeded`);
});

test(
  'another server opens at once to a buyer, and closes to the old owner in 30 seconds',
  needsPostgres,
  async (t) => {
    const here = await startAccountServer(t, { database: 'postgres' });
    const there = await startAccountServer(t, { beside: here });
    const statusThere = async ({ token }) => (await there.callWith(token)('GET', '/v1/places')).status;
    const [ada, bob] = [await here.user('ada'), await here.user('bob')];
    assert.deepEqual([await statusThere(ada), await statusThere(bob)], [402, 402]);
    await ada.buy();
    assert.equal(await statusThere(ada), 200);
    await bob.restore();
    assert.equal(await statusThere(bob), 200);
    here.clock.advance(30_000);
    assert.equal(await statusThere(ada), 402);
  },
);
