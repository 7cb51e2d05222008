// Run once for each release, with `node e2e/support/recordFixtures.js`: it writes what that version stores.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { openPhone } from './browser.js';
import { constructedReply, during } from './forecasts.js';
import { modelChoosing } from './model.js';
import { savePlan } from './plans.js';
import { initdb, root } from './programs.js';
import { GALE } from './pushes.js';
import { DENVER, TOKYO } from './server.js';
import { startSite } from './site.js';
import { boxAround, nwsFeature } from './warnings.js';

const { version } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const folder = join(root, 'e2e/fixtures', version);

test(`record the stores of ${version}`, async (t) => {
  const now = '2027-01-05T10:00Z';
  const site = await startSite(t, {
    database: 'postgres',
    now,
    gemini: true,
    push: true,
    radar: true,
    warnings: 'replay',
    apple: { tokenEncryptionKey: Buffer.alloc(32) },
  });
  site.standIn.set('forecast', { body: constructedReply({ now, hourly: during(14, 16, GALE) }) });
  const features = [nwsFeature({ now: Date.parse(now), geometry: boxAround(DENVER), hours: 3 })];
  site.standIn.set('nws', ({ path }) => (path.includes('/points/') ? undefined : { body: { features } }));
  site.standIn.set('gemini', modelChoosing());
  const user = await site.signIn({
    subject: 'fixture',
    settings: { units: 'imperial', windUnit: 'ms', timezone: 'UTC' },
  });
  await user.addPlace({ ...DENVER, isDeviceLocation: true });
  const tokyo = await user.addPlace(TOKYO);
  await user.call('PATCH', '/v1/account', {
    note: 'I cycle to work',
    morningTime: '06:30',
    eveningTime: null,
    rainSoon: { placeId: tokyo.id, from: '08:00', to: '18:00' },
  });
  await savePlan(user, tokyo, { name: 'Way home', date: null, weekdays: [1, 2, 3, 4, 5] });
  await user.allowPush();
  await site.pass(0);

  const phone = await openPhone(t, site, { user });
  await phone.see('AI briefing');
  await phone.tap('Places');
  await phone.tap(/^Tokyo .*°/);
  await phone.page.waitForTimeout(2000);

  mkdirSync(folder, { recursive: true });
  const save = (name, value) => writeFileSync(join(folder, name), `${JSON.stringify(value, null, 2)}\n`);
  save('phone.json', await phone.stored());
  const replies = {};
  for (const path of ['/v1/account', '/v1/places', '/v1/plans', '/v1/alerts'])
    replies[path] = (await user.call('GET', path)).body;
  save('replies.json', replies);
  const dump = execFileSync(
    join(dirname(realpathSync(initdb)), 'pg_dump'),
    // Radar's tiles are large, and kept for only four hours.
    ['--no-owner', '--column-inserts', '--exclude-table-data=radar_files', site.databaseUrl],
    { encoding: 'utf8' },
  );
  // Only the statements: the rest is for psql, or belongs to one version of PostgreSQL.
  writeFileSync(
    join(folder, 'database.sql'),
    dump
      .replace(/^(--|\\|SET |SELECT pg_catalog.set_config).*\n/gm, '')
      .replace(/\n{2,}/g, '\n')
      .trimStart(),
  );
});
