import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { openPglite } from '../sandbox/database.js';
import { places } from '../server/schema/places.js';
import { HOUR } from '../src/services/weather/time.js';
import { openPhone } from './support/browser.js';
import { during } from './support/forecasts.js';
import { quotaOf } from './support/insights.js';
import { createDatabase, queryAt } from './support/postgres.js';
import { scratchFolder } from './support/processes.js';
import { needsChromium, needsPostgres } from './support/programs.js';
import { GALE } from './support/pushes.js';
import { DENVER, startServer } from './support/server.js';
import { startSite } from './support/site.js';
import { boxAround, nwsFeature, startWarningServer } from './support/warnings.js';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const now = '2027-01-05T10:30Z';

/** A reply without the fields that are newer than an earlier one. */
function cutTo(earlier, reply) {
  if (!earlier || !reply || typeof earlier !== 'object') return reply;
  if (Array.isArray(reply)) return reply.map((item, index) => cutTo(earlier[index], item));
  return Object.fromEntries(Object.keys(earlier).map((key) => [key, cutTo(earlier[key], reply[key])]));
}

/** Version 0.1.0 recorded no replies. What it did not have starts from its default. */
const REPLIES_OF_FIRST = {
  '/v1/account': {
    ...{ units: 'imperial', windUnit: 'ms', onboarded: true, entitlement: { state: 'active' } },
    ...{ morningTime: '07:00', eveningTime: '20:00' },
  },
  '/v1/places': [
    { name: 'Denver', isDeviceLocation: true, alertsEnabled: true },
    { name: 'Tokyo', isDeviceLocation: false, alertsEnabled: true },
  ],
  '/v1/plans': [],
};

for (const version of readdirSync(FIXTURES)) {
  const read = (name) => readFileSync(join(FIXTURES, version, name), 'utf8');
  const isFirst = version === '0.1.0';
  const dump = read('database.sql');
  const phoneStore = JSON.parse(read('phone.json'));
  const replies = isFirst ? REPLIES_OF_FIRST : JSON.parse(read('replies.json'));

  describe(`what ${version} stored`, () => {
    test('opens whole on PostgreSQL', needsPostgres, async (t) => {
      const database = await createDatabase();
      const client = new pg.Client(database);
      await client.connect();
      await client.query(dump);
      await client.end();

      const server = await startServer(t, {
        database,
        now: '2027-01-05T10:00Z',
        ...{ gemini: true, push: true, radar: true, warnings: 'replay' },
        apple: { tokenEncryptionKey: Buffer.alloc(32) },
      });

      const call = server.callWith(JSON.parse(phoneStore['sandbox.session']).token);
      for (const [path, earlier] of Object.entries(replies))
        assert.deepEqual(cutTo(earlier, (await call('GET', path)).body), earlier, path);
      assert.equal((await quotaOf(server.db)).used, 2);
      await call('DELETE', '/v1/account');
      assert.equal(server.apple.appleId.revokedTokens.length, 1);
    });

    test('opens in local mode', async () => {
      const folder = scratchFolder();
      const old = await PGlite.create(folder);
      await old.exec(dump);
      await old.close();
      const { db, close } = await openPglite(folder);
      const rows = await db.select().from(places).orderBy(places.position);
      await close();
      assert.deepEqual(
        rows.map((place) => place.name),
        ['Denver', 'Tokyo'],
      );
    });

    test('opens on a phone that is offline', needsChromium, async (t) => {
      const site = await startSite(t, { now });
      const localStorage = Object.entries(phoneStore).map(([name, value]) => ({ name, value }));
      const phone = await openPhone(t, site, {
        storageState: { cookies: [], origins: [{ origin: site.url, localStorage }] },
        before: (page) => page.route('**/v1/**', (route) => route.abort()),
      });
      await phone.see('Updated 10:00');
      assert.equal(await phone.textOf('temperature'), '59°');
      // What a model chose from an earlier catalogue gives way to code's own text.
      const briefing = { '0.1.0': /^Briefing/, '0.2.0': /^Briefing\sDamaging gusts/ }[version];
      assert.match(await phone.textOf('briefing'), briefing ?? /^AI briefing\sDamaging gusts/);
      await phone.see('16 days');
      assert.deepEqual(await phone.page.getByRole('tab').allInnerTexts(), ['Denver', 'Tokyo']);
      assert.equal(await phone.page.getByRole('tab', { selected: true }).innerText(), 'Tokyo');
      if (isFirst) return;
      await phone.see('Way home');
      await phone.tap('Places');
      await phone.page.getByRole('button', { name: /^Denver .*\d°/ }).waitFor();
      await phone.tap('Back');
      await phone.tap(/^Alerts/);
      await phone.see('Tornado Warning');
      await phone.see('Damaging wind forecast');
    });
  });
}

test(
  'after an upgrade from 0.2.0, a phone is sent what was waiting for it, and nothing that it had',
  needsPostgres,
  async (t) => {
    const database = await createDatabase();
    await queryAt(database, readFileSync(join(FIXTURES, '0.2.0/database.sql'), 'utf8'));
    // The fixture's entries were all pushed. Here the gale at Tokyo, and a briefing, have yet to reach the second phone.
    await queryAt(
      database,
      `update devices set token = 'stand-in:told-of-everything', permission = 'granted';
     insert into sessions select 'second', user_id, expires_at from sessions limit 1;
     insert into devices values ('second', 'fixture', 'stand-in:still-waiting', 'granted', false);
     insert into pushes (id, device_id, place_id, kind, due_at, expires_at)
       select push_id, 'second', place_id, 'alert', created_at, ends_at from alerts where place_name = 'Tokyo'
       union all select gen_random_uuid(), 'second', id, 'morning', '2027-01-05 10:00Z', '2027-01-05 11:00Z' from places where name = 'Denver'`,
    );
    const start = '2027-01-05T10:00Z';
    const server = await startWarningServer(t, { database, now: start, hourly: during(14, 16, GALE) });
    server.nwsSays([nwsFeature({ now: Date.parse(start), geometry: boxAround(DENVER), hours: 3 })]);
    await server.pass(7 * HOUR);
    assert.deepEqual(
      server.pushes().map(({ token, title }) => `${token} ${title}`),
      [
        'stand-in:still-waiting Damaging wind forecast · Tokyo',
        'stand-in:still-waiting Morning briefing · Denver',
      ],
    );
    assert.deepEqual(
      await queryAt(
        database,
        "select id::int from notices where source in ('hazard', 'warning') order by id",
      ),
      [{ id: 1 }, { id: 2 }, { id: 3 }],
    );
  },
);
