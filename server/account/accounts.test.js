import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { eq, sql } from 'drizzle-orm';
import { CompactEncrypt } from 'jose';
import { outcome, startAccountServer } from '../../e2e/support/accounts.js';
import { constructedReply } from '../../e2e/support/forecasts.js';
import { startWebSignIn } from '../../e2e/support/webSignIn.js';
import { fcmError } from '../../sandbox/fcm/errors.js';
import { savePlan } from '../../e2e/support/plans.js';
import { placeNumber } from '../../e2e/support/server.js';
import { DAY } from '../../src/services/weather/time.js';
import { payerOf } from '../allowances.js';
import { users } from '../schema/account.js';

/** Every row of every table as text, whatever tables there are. */
async function dump(db) {
  const { rows: tables } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const contents = {};
  for (const { tablename } of tables) {
    const { rows } = await db.execute(
      sql`select t::text as line from ${sql.identifier(tablename)} t order by 1`,
    );
    contents[tablename] = rows.map(({ line }) => line);
  }
  return contents;
}

test('settings change one at a time, and nothing else can be set', async (t) => {
  const { call, account } = await (await startAccountServer(t)).user();
  await call('PATCH', '/v1/account', { windUnit: 'ms' });
  await call('PATCH', '/v1/account', { timezone: 'Asia/Kolkata', id: 'bob', onboarded: true });
  const expected = { ...account, windUnit: 'ms', timezone: 'Asia/Kolkata' };
  assert.deepEqual((await call('PATCH', '/v1/account', {})).body, expected);
  for (const change of [{ units: 'kelvin' }, { windUnit: null }, { timezone: 'Mars/Olympus' }]) {
    assert.deepEqual(outcome(await call('PATCH', '/v1/account', change)), [400, 'invalid_request']);
  }
  assert.deepEqual((await call('GET', '/v1/account')).body, expected);
});

test('deletion leaves nothing of the user in any table, and all of everyone else', async (t) => {
  const server = await startAccountServer(t, { gemini: true, push: true, android: true });
  const { db, signIn, clock, runJobs, standIn, fcm } = server;
  standIn.set('forecast', {
    body: constructedReply({ now: clock(), hourly: () => ({ wind_gusts_10m: 95 }) }),
  });
  // So that each user's push is still waiting.
  fcm.answer = () => fcmError('UNAVAILABLE');
  async function useEverything(subject, n) {
    const user = await signIn({ subject });
    const place = await user.addPlace(placeNumber(n));
    await user.call('PATCH', '/v1/account', {
      note: `I am ${subject}`,
      rainSoon: { placeId: place.id, from: '07:00', to: '22:00' },
    });
    await user.call('DELETE', `/v1/places/${(await user.addPlace(placeNumber(n + 10))).id}`);
    await user.allowPush();
    await savePlan(user, place, { name: `Ride of ${subject}`, date: '2027-01-09' });
    const dropped = (await savePlan(user, place, { date: '2027-01-10' })).body.find(({ name }) => !name);
    await user.call('DELETE', `/v1/plans/${dropped.id}`);
    await user.call('POST', '/v1/reports', { kind: 'briefing', reason: 'wrong', text: `For ${subject}` });
    await startWebSignIn(server).answer({ subject });
    await runJobs();
    assert.equal((await user.call('POST', `/v1/places/${place.id}/insights/briefing`)).status, 200);
    return user;
  }
  const stayer = await useEverything('stays', 1);
  const NAMELESS = [
    'spent_nonces',
    'forecasts',
    'allowances',
    'revocations',
    'job_runs',
    'watches',
    'radar_files',
    'warning_areas',
    'warning_feeds',
  ];
  const personal = (tables) => Object.entries(tables).filter(([table]) => !NAMELESS.includes(table));
  const before = await dump(db);
  const leaver = await useEverything('leaves', 2);
  const during = await dump(db);
  for (const [table, rows] of personal(before)) {
    assert.ok(during[table].length > rows.length, `this test puts nothing of the user in ${table}`);
  }

  assert.equal((await leaver.call('DELETE', '/v1/account')).status, 204);
  const after = await dump(db);
  assert.deepEqual(personal(after), personal(before));
  const left = JSON.stringify(after);
  for (const trace of ['leaves', payerOf('leaves'), leaver.account.appAccountToken, 'Place 2']) {
    assert.ok(!left.includes(trace), trace);
  }

  // What the subscription had used outlives the account, but not for long.
  assert.ok(after.allowances.length > before.allowances.length);
  await stayer.call('DELETE', '/v1/account');
  clock.advance(30 * DAY);
  await runJobs();
  const { allowances, forecasts, revocations, watches } = await dump(db);
  assert.deepEqual([allowances, forecasts, revocations, watches], [[], [], [], []]);
});

test('anyone who holds its token can ask whether an account still exists', async (t) => {
  const { user, anonymous } = await startAccountServer(t);
  const { call, account } = await user();
  const ask = async () =>
    (await anonymous('POST', '/v1/account/exists', { appAccountToken: account.appAccountToken })).body;
  assert.deepEqual(await ask(), { exists: true });
  await call('DELETE', '/v1/account');
  await user();
  assert.deepEqual(await ask(), { exists: false });
});

test("an account that is made again cannot open the old one's places", async (t) => {
  const { signIn } = await startAccountServer(t);
  const first = await signIn();
  const url = `/v1/places/${(await first.addPlace()).id}/forecast`;
  assert.equal((await first.call('GET', url)).status, 200);
  await first.call('DELETE', '/v1/account');
  assert.deepEqual(outcome(await (await signIn()).call('GET', url)), [404, 'place_not_found']);
});

test('deletion ends every session for good, even when the same person signs up again', async (t) => {
  const { subscriber, user } = await startAccountServer(t);
  const [phone, tablet] = [await subscriber(), await user()];
  assert.equal(await tablet.contentStatus(), 200);
  await phone.call('DELETE', '/v1/account');
  const again = await user();
  assert.deepEqual(
    await Promise.all([phone, tablet, again].map((one) => one.contentStatus())),
    [401, 401, 402],
  );
  assert.notEqual(again.account.appAccountToken, phone.account.appAccountToken);
});

test("Apple's refresh token is stored encrypted and revoked on deletion", async (t) => {
  const { apple, authorize, present, callWith, db } = await startAccountServer(t);
  const credentials = await authorize();
  const { token } = (await present(credentials)).body;
  const stored = JSON.stringify(await dump(db));
  await callWith(token)('DELETE', '/v1/account');
  assert.deepEqual(apple.appleId.revokedTokens, [`refresh.${credentials.authorizationCode}`]);
  assert.ok(!stored.includes(credentials.authorizationCode));
});

for (const fault of ['hang', 'fail']) {
  test(`deletion succeeds while Apple is down (${fault})`, async (t) => {
    const { apple, user, db, logs } = await startAccountServer(t, { apple: { timeout: 1000 } });
    const { call } = await user();
    apple.faults.revoke = fault;
    assert.equal((await call('DELETE', '/v1/account')).status, 204);
    assert.equal(await db.$count(users), 0);
    assert.match(logs.join(), /Apple token not revoked/);
  });
}

test('deletion succeeds after the encryption key has changed', async (t) => {
  const { apple, user, db } = await startAccountServer(t);
  const { call } = await user('ada');
  const appleRefreshToken = await new CompactEncrypt(Buffer.from('old'))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(randomBytes(32));
  await db.update(users).set({ appleRefreshToken }).where(eq(users.id, 'ada'));
  assert.equal((await call('DELETE', '/v1/account')).status, 204);
  assert.deepEqual([await db.$count(users), apple.calls.revoke], [0, 0]);
});

test('no token, code, subject or transaction id reaches the log, even when everything fails', async (t) => {
  const { apple, authorize, present, user, logs, clock } = await startAccountServer(t);
  const ada = await user('subject-of-ada');
  const purchase = await ada.pay();
  await ada.send(purchase);
  Object.assign(apple.faults, { token: 'rubbish', revoke: 'fail', store: 'rubbish' });
  clock.advance(3_600_000);
  const credentials = await authorize('subject-of-ada');
  await present(credentials);
  await ada.send(purchase);
  await ada.call('DELETE', '/v1/account');

  assert.equal(logs.length, 4);
  const secrets = [ada.token, ada.account.id, ada.account.appAccountToken, purchase.transactionId];
  for (const secret of [...secrets, credentials.authorizationCode, 'eyJ'])
    assert.ok(!logs.join().includes(secret));
});
