import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { openPglite } from '../sandbox/database.js';
import { places } from '../server/schema/places.js';
import { openPhone } from './support/browser.js';
import { quotaOf } from './support/insights.js';
import { createDatabase } from './support/postgres.js';
import { scratchFolder } from './support/processes.js';
import { needsChromium, needsPostgres } from './support/programs.js';
import { startServer } from './support/server.js';
import { startSite } from './support/site.js';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const now = '2027-01-05T10:30Z';

for (const version of readdirSync(FIXTURES)) {
  const dump = readFileSync(join(FIXTURES, version, 'database.sql'), 'utf8');
  const phoneStore = JSON.parse(readFileSync(join(FIXTURES, version, 'phone.json'), 'utf8'));

  describe(`what ${version} stored`, () => {
    test('opens whole on PostgreSQL', needsPostgres, async (t) => {
      const database = await createDatabase();
      const client = new pg.Client(database);
      await client.connect();
      await client.query(dump);
      await client.end();

      const server = await startServer(t, {
        database,
        now,
        apple: { tokenEncryptionKey: Buffer.alloc(32) },
      });

      const call = server.callWith(JSON.parse(phoneStore['sandbox.session']).token);
      const { body: saved } = await call('GET', '/v1/places');
      assert.deepEqual(
        saved.map((place) => [place.name, place.isDeviceLocation]),
        [
          ['Denver', true],
          ['Tokyo', false],
        ],
      );
      assert.equal((await quotaOf(server.db)).used, 2);
      const { units, windUnit, onboarded, entitlement } = (await call('GET', '/v1/account')).body;
      assert.deepEqual([units, windUnit, onboarded, entitlement.state], ['imperial', 'ms', true, 'active']);
      const { morningTime, eveningTime } = (await call('GET', '/v1/account')).body;
      assert.deepEqual(
        [morningTime, eveningTime, saved.map((place) => place.alertsEnabled)],
        ['07:00', '20:00', [true, true]],
      );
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
      assert.match(await phone.textOf('briefing'), /^Briefing/);
      await phone.see('16 days');
      assert.deepEqual(await phone.page.getByRole('tab').allInnerTexts(), ['Denver', 'Tokyo']);
      assert.equal(await phone.page.getByRole('tab', { selected: true }).innerText(), 'Tokyo');
    });
  });
}
