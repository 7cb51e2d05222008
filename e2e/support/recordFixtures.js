// Run once for each release, with `node e2e/support/recordFixtures.js`: it writes what that version stores.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { openPhone } from './browser.js';
import { constructedReply } from './forecasts.js';
import { modelChoosing } from './model.js';
import { initdb, root } from './programs.js';
import { DENVER, TOKYO } from './server.js';
import { startSite } from './site.js';

const { version } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const folder = join(root, 'e2e/fixtures', version);

test(`record the stores of ${version}`, async (t) => {
  const now = '2027-01-05T10:00Z';
  const site = await startSite(t, {
    database: 'postgres',
    now,
    gemini: true,
    apple: { tokenEncryptionKey: Buffer.alloc(32) },
  });
  site.standIn.set('forecast', { body: constructedReply({ now }) });
  site.standIn.set('gemini', modelChoosing());
  const user = await site.signIn({
    subject: 'fixture',
    settings: { units: 'imperial', windUnit: 'ms', timezone: 'UTC' },
  });
  await user.call('PATCH', '/v1/account', { note: 'I cycle to work' });
  for (const place of [{ ...DENVER, isDeviceLocation: true }, TOKYO]) await user.addPlace(place);

  const phone = await openPhone(t, site, { user });
  await phone.see('AI briefing');
  await phone.tap('Places');
  await phone.tap(/^Tokyo .*°/);
  await phone.page.waitForTimeout(2000);

  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'phone.json'), `${JSON.stringify(await phone.stored(), null, 2)}\n`);
  const dump = execFileSync(
    join(dirname(realpathSync(initdb)), 'pg_dump'),
    ['--no-owner', '--column-inserts', site.databaseUrl],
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
