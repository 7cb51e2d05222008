import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrationsFolder, openPostgres } from '../server/database.js';
import { createDatabase, startCluster } from './support/postgres.js';
import { callAt, CLI, launch, scratchFolder, subscribeAt } from './support/processes.js';
import { needsPostgres, root } from './support/programs.js';
import { placeNumber } from './support/server.js';

const KILLS = 20;
const onPostgres = (databaseUrl) => [
  join(root, 'e2e/support/postgresServer.js'),
  databaseUrl,
  scratchFolder(),
];

/** Adds, reverses and deletes places until the server dies. It gives the two lists that may then be stored. */
async function writeUntilKilled(call, stored, counter) {
  let list = stored;
  for (;;) {
    const n = counter.next++;
    const names = list.map((place) => place.name);
    let [request, intended] = [
      ['POST', '/v1/places', placeNumber(n)],
      [...names, `Place ${n}`],
    ];
    if (n % 3 === 0)
      [request, intended] = [
        ['PUT', '/v1/places/order', { ids: list.map(({ id }) => id).reverse() }],
        names.toReversed(),
      ];
    else if (list.length > 10) [request, intended] = [['DELETE', `/v1/places/${list[0].id}`], names.slice(1)];
    const reply = await call(...request).catch(() => null);
    if (!reply) return [names.join(), intended.join()];
    assert.equal(reply.status, 200);
    list = reply.body.places ?? reply.body;
  }
}

async function killDuringWrites(t, args) {
  let server = await launch(args);
  t.after(() => server.stop());
  const { token } = await subscribeAt(server.url);
  const counter = { next: 1 };
  let stored = [];
  for (let kill = 0; kill < KILLS; kill++) {
    const killing = sleep(120 + kill * 7).then(() => server.stop('SIGKILL'));
    const [possible] = await Promise.all([
      writeUntilKilled(callAt(server.url, token), stored, counter),
      killing,
    ]);
    server = await launch(args);
    assert.ok(server.url, server.output());
    stored = (await callAt(server.url, token)('GET', '/v1/places')).body;
    assert.ok(possible.includes(stored.map((place) => place.name).join()), `after kill ${kill + 1}`);
  }
  assert.ok(counter.next > 2 * KILLS, 'writes were acknowledged between the kills');
}

test(`kill -9 during writes, ${KILLS} times, in local mode`, (t) =>
  killDuringWrites(t, [CLI, 'local', '--offline', '--port', '0', '--data', scratchFolder()]));

test(`kill -9 during writes, ${KILLS} times, on PostgreSQL`, needsPostgres, async (t) =>
  killDuringWrites(t, onPostgres(await createDatabase())),
);

test('servers that start together on one PostgreSQL migrate once', needsPostgres, async () => {
  const url = await createDatabase();
  const servers = await Promise.all([1, 2, 3, 4].map(() => openPostgres(url)));
  const { rows } = await servers[0].db.execute(sql`select hash from drizzle.__drizzle_migrations`);
  await Promise.all(servers.map((server) => server.close()));
  assert.equal(rows.length, readMigrationFiles({ migrationsFolder }).length);
});

test(
  'when PostgreSQL crashes under writes, the server answers 503, stays up and recovers',
  needsPostgres,
  async (t) => {
    const cluster = await startCluster();
    const server = await launch(onPostgres(await cluster.createDatabase()));
    t.after(() => server.stop());
    const call = callAt(server.url, (await subscribeAt(server.url)).token);
    const { place } = (await call('POST', '/v1/places', placeNumber(0))).body;
    const forecast = () => call('GET', `/v1/places/${place.id}/forecast`);
    const good = await forecast();

    for (let crash = 0; crash < 3; crash++) {
      let isDown = false;
      const statuses = new Set();
      const writers = Array.from({ length: 12 }, async () => {
        while (!isDown) statuses.add((await call('PUT', '/v1/places/order', { ids: [place.id] })).status);
      });
      await sleep(200);
      await cluster.stop();
      isDown = true;
      await Promise.all(writers);
      assert.deepEqual([...statuses].sort(), [200, 503]);
      const health = await call('GET', '/v1/health');
      assert.deepEqual([health.status, health.body.database], [503, 'unavailable']);
      if (crash === 0) assert.deepEqual(await forecast(), good);
      await cluster.start();
      assert.deepEqual((await call('GET', '/v1/places')).body, [place]);
    }
    assert.equal((await call('POST', '/v1/places', placeNumber(1))).status, 200);
    assert.doesNotMatch(server.output(), /Place 0|select|params/i);
  },
);
