import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcome, startAccountServer } from '../../e2e/support/accounts.js';
import { startCluster } from '../../e2e/support/postgres.js';
import { needsPostgres } from '../../e2e/support/server.js';
import { DAY, MINUTE } from '../../src/services/weather/time.js';
import { sessions } from '../schema/account.js';
import { MAX_SESSIONS, SESSION_LIFETIME } from './sessions.js';

const accountStatus = async ({ call }) => (await call('GET', '/v1/account')).status;

test('the database holds no usable token', async (t) => {
  const { user, db, callWith } = await startAccountServer(t);
  const { token } = await user();
  const [row] = await db.select().from(sessions);
  assert.ok(!JSON.stringify(row).includes(token));
  assert.deepEqual(outcome(await callWith(row.tokenHash)('GET', '/v1/account')), [401, 'unauthorized']);
});

test('signing out ends that session at once, and no other', async (t) => {
  const { subscriber, user } = await startAccountServer(t);
  const [phone, tablet] = [await subscriber(), await user()];
  assert.equal(await phone.contentStatus(), 200);
  assert.equal((await phone.call('DELETE', '/v1/session')).status, 204);
  assert.deepEqual([await phone.contentStatus(), await tablet.contentStatus()], [401, 200]);
});

test('a session slides while it is used, expires when it is not, and is then swept away', async (t) => {
  const { user, clock, db, runJobs } = await startAccountServer(t);
  const [used, idle] = [await user('ada'), await user('bob')];
  clock.advance(SESSION_LIFETIME - DAY);
  assert.equal(await accountStatus(used), 200);
  clock.advance(DAY);
  assert.deepEqual([await accountStatus(used), await accountStatus(idle)], [200, 401]);
  await user('cat');
  await runJobs();
  assert.deepEqual((await db.select().from(sessions)).map(({ userId }) => userId).sort(), ['ada', 'cat']);
});

test('one sign-in too many ends the longest unused session', async (t) => {
  const { user, clock, db } = await startAccountServer(t);
  const phones = [];
  while (phones.length <= MAX_SESSIONS) {
    phones.push(await user());
    clock.advance(MINUTE);
  }
  assert.equal(await db.$count(sessions), MAX_SESSIONS);
  assert.deepEqual(await Promise.all(phones.map(accountStatus)), [401, ...Array(MAX_SESSIONS).fill(200)]);
});

test('simultaneous first sign-ins make one user and keep the bound', needsPostgres, async (t) => {
  const { user, db } = await startAccountServer(t, { database: 'postgres' });
  const phones = await Promise.all(Array.from({ length: MAX_SESSIONS + 5 }, () => user()));
  assert.equal(new Set(phones.map(({ account }) => account.appAccountToken)).size, 1);
  assert.equal(await db.$count(sessions), MAX_SESSIONS);
});

for (const url of ['/v1/session', '/v1/account']) {
  test(
    `DELETE ${url} holds at once here and within 30 seconds on another server`,
    needsPostgres,
    async (t) => {
      const here = await startAccountServer(t, { database: 'postgres' });
      const there = await startAccountServer(t, { beside: here });
      const ada = await here.subscriber();
      const statusThere = async () => (await there.callWith(ada.token)('GET', '/v1/places')).status;
      assert.deepEqual([await ada.contentStatus(), await statusThere()], [200, 200]);
      await ada.call('DELETE', url);
      assert.equal(await ada.contentStatus(), 401);
      here.clock.advance(30_000);
      assert.equal(await statusThere(), 401);
    },
  );
}

test('a server that still remembers a deleted user stores nothing for them', needsPostgres, async (t) => {
  const here = await startAccountServer(t, { database: 'postgres' });
  const there = await startAccountServer(t, { beside: here });
  const ada = await here.user();
  const callThere = there.callWith(ada.token);
  await callThere('GET', '/v1/account');
  const { signedTransaction } = await ada.pay();
  await ada.call('DELETE', '/v1/account');
  assert.equal((await callThere('PATCH', '/v1/account', { units: 'imperial' })).status, 401);
  assert.equal((await callThere('POST', '/v1/purchases', { signedTransaction, restore: true })).status, 401);
});

test(
  'a database outage is a 503, never a refusal, and a warm gate needs no database',
  needsPostgres,
  async (t) => {
    const cluster = await startCluster();
    const prepare = (app) =>
      app.addHook('onRoute', function addProbe({ url }) {
        if (url === '/v1/auth/nonce') this.get('/probe', async () => ({}));
      });
    const server = await startAccountServer(t, { database: await cluster.createDatabase(), prepare });
    const [warm, sessionOnly, cold] = [
      await server.subscriber(),
      await server.user('bob'),
      await server.user('cat'),
    ];
    const probe = async ({ call }) => (await call('GET', '/v1/probe')).status;
    const probeAll = () => Promise.all([warm, sessionOnly, cold].map(probe));
    await Promise.all([warm, sessionOnly].map(probe));
    const credentials = await server.authorize();

    await cluster.stop();
    assert.deepEqual(await probeAll(), [200, 503, 503]);
    assert.equal((await server.present(credentials)).status, 503);
    await cluster.start();
    assert.deepEqual(await probeAll(), [200, 402, 402]);
  },
);
