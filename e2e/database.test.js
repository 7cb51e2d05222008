import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from './support/eventually.js';
import { lockTable, queryAt, startCluster } from './support/postgres.js';
import { needsPostgres, placeNumber, startServer } from './support/server.js';

const NO_LIMIT = { points: 1e9, duration: 60 };

/** Short, so that a stall need not last long to outlast it. */
const databaseTimeout = 1000;
const STALL = 2 * (databaseTimeout + 1000) + 500;

async function subscribers({ signIn }, count) {
  const users = [];
  for (let n = 0; n < count; n++) users.push(await signIn({ subject: `user${n}` }));
  return users;
}

const reorder = (user) => user.call('PUT', '/v1/places/order', { ids: [] });

describe('on PostgreSQL', needsPostgres, () => {
  test('writes that are acknowledged after a stalled transaction hold', async (t) => {
    const server = await startServer(t, { database: 'postgres', databaseTimeout });
    const [stalled, deleting, leaving] = await subscribers(server, 3);
    await reorder(stalled);
    const unlock = await lockTable(server.databaseUrl, 'places');
    const { status } = await reorder(stalled).finally(unlock);
    assert.equal(status, 503);

    assert.equal((await deleting.call('DELETE', '/v1/account')).status, 204);
    assert.equal((await leaving.call('DELETE', '/v1/session')).status, 204);
    const left = await queryAt(
      server.databaseUrl,
      'select id, (select count(*)::int from sessions where user_id = id) as sessions from users order by id',
    );
    assert.deepEqual(left, [
      { id: 'user0', sessions: 1 },
      { id: 'user2', sessions: 0 },
    ]);
  });

  test('after 20 restarts and 5 stalls under writers, every acknowledged write is there and no connection has leaked', async (t) => {
    const cluster = await startCluster();
    const database = await cluster.createDatabase();
    const server = await startServer(t, { database, databaseTimeout, rateLimits: { account: NO_LIMIT } });
    const users = await subscribers(server, 12);
    const [added, deleted, unsure, statuses] = [new Set(), new Set(), new Set(), new Set()];
    let [isDone, count] = [false, 0];

    async function write(user) {
      const own = [];
      while (!isDone) {
        const id = own.length > 3 && own[0];
        const { status, body } = await (id
          ? user.call('DELETE', `/v1/places/${id}`)
          : user.call('POST', '/v1/places', placeNumber(count++)));
        statuses.add(status);
        if (id) (status === 200 ? deleted : unsure).add(id);
        if (id && status !== 503) own.shift();
        if (!id && status === 200) own.push(added.add(body.place.id) && body.place.id);
        await sleep(status === 200 ? 2 : 20);
      }
    }
    const writers = Promise.all(users.map(write));
    async function seeProgress() {
      const before = added.size;
      await eventually(() => assert.ok(added.size > before + 12));
    }

    try {
      for (let restart = 0; restart < 20; restart++) {
        await seeProgress();
        await cluster.stop();
        await cluster.start();
      }
      for (let stall = 0; stall < 5; stall++) {
        await seeProgress();
        const resume = stall % 2 ? await lockTable(database, 'places') : cluster.freeze();
        await sleep(STALL);
        await resume();
      }
      await seeProgress();
    } finally {
      isDone = true;
      await writers;
    }

    const stored = new Set((await queryAt(database, 'select id from places')).map(({ id }) => id));
    const wrong = [...added].filter((id) =>
      deleted.has(id) ? stored.has(id) : !unsure.has(id) && !stored.has(id),
    );
    assert.deepEqual(wrong, []);
    // A 404 answers the repeat of a deletion whose first reply was a 503.
    assert.deepEqual([...statuses].filter((status) => status !== 404).sort(), [200, 503]);

    await eventually(async () => {
      const { pool } = (await server.callWith()('GET', '/v1/health')).body;
      assert.deepEqual([pool.open - pool.idle, pool.waiting], [0, 0]);
      const stuck = "select pid from pg_stat_activity where state like 'idle in transaction%'";
      assert.deepEqual(await queryAt(database, stuck), []);
    });
  });

  test("one account's flood of changes takes one connection, and others are served", async (t) => {
    const server = await startServer(t, { database: 'postgres' });
    const [flooder, other] = await subscribers(server, 2);
    await reorder(flooder);
    const unlock = await lockTable(server.databaseUrl, 'places');
    const flood = Promise.all(Array.from({ length: 540 }, () => reorder(flooder)));
    await sleep(500);
    const { status } = await other.call('GET', '/v1/account');
    const waiting = await queryAt(
      server.databaseUrl,
      "select pid from pg_stat_activity where wait_event_type = 'Lock'",
    );
    await unlock();
    assert.deepEqual([status, waiting.length], [200, 1]);
    assert.ok((await flood).every((reply) => [200, 503].includes(reply.status)));
  });

  test('a full pool gives 503, and the health check and the log say why', async (t) => {
    const server = await startServer(t, { database: 'postgres', databaseTimeout });
    const [user] = await subscribers(server, 1);
    await user.addPlace();
    const unlock = await lockTable(server.databaseUrl, 'places');
    const reads = Promise.all(Array.from({ length: 40 }, () => user.call('GET', '/v1/places')));
    await eventually(() => assert.equal(server.services.database.pool().waiting, 30));
    const health = await server.callWith()('GET', '/v1/health');
    const replies = await reads.finally(unlock);

    assert.deepEqual(new Set(replies.map(({ body }) => body.code)), new Set(['database_unavailable']));
    assert.deepEqual(health.body.pool, { max: 10, open: 10, idle: 0, waiting: 30 });
    const failures = server.logs
      .map((line) => JSON.parse(line))
      .filter(({ route }) => route === '/v1/places');
    assert.ok(failures.some(({ cause, pool }) => /trying to connect/.test(cause) && pool.waiting > 0));
    assert.ok(failures.some(({ cause }) => /57014/.test(cause)));
  });
});
