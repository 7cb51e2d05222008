import assert from 'node:assert/strict';
import { createPublicKey } from 'node:crypto';
import { test } from 'node:test';
import { decodeProtectedHeader, generateKeyPair, SignJWT } from 'jose';
import {
  claimsOf,
  outcome,
  SETTINGS,
  startAccountServer,
  tampered,
  unsigned,
} from '../../e2e/support/accounts.js';
import { DAY, MINUTE } from '../../src/services/weather/time.js';
import { spentNonces, users } from '../schema/account.js';
import { NONCE_LIFETIME } from './nonces.js';

const REFUSED = [401, 'invalid_identity_token'];

test("a first sign-in creates the user with the phone's settings, and a later one keeps them", async (t) => {
  const { authorize, present, clock } = await startAccountServer(t);
  const settings = { units: 'imperial', windUnit: 'mph', timezone: 'America/Denver' };
  const first = await present({ ...(await authorize('ada')), settings });
  const { appAccountToken, entitlement, ...user } = first.body.account;
  assert.deepEqual(user, {
    id: 'ada',
    onboarded: false,
    note: null,
    hasModel: false,
    hasPush: false,
    hasRadar: false,
    hasWarnings: false,
    morningTime: '07:00',
    eveningTime: '20:00',
    rainSoon: null,
    pushWarnings: true,
    pushAdvisories: false,
    pushThunder: true,
    pushIce: true,
    pushWind: true,
    pushHeavy: true,
    pushExtremes: false,
    alertsReadThrough: 0,
    rainUnit: null,
    pressureUnit: null,
    ...settings,
  });
  assert.match(appAccountToken, /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  assert.deepEqual([entitlement.active, entitlement.state, entitlement.checkedAt], [false, 'none', clock()]);

  const second = await present({ ...(await authorize('ada')), settings: SETTINGS });
  assert.deepEqual(second.body.account, first.body.account);
  assert.notEqual(second.body.token, first.body.token);
});

test('bad identity tokens are refused and create nobody', async (t) => {
  const { apple, authorize, present, newNonce, clock, db } = await startAccountServer(t);
  const { identityToken: good } = await authorize();
  const signed = (changes) => apple.appleId.signIdentity({ ...claimsOf(good), ...changes });
  const forged = (key, header) =>
    new SignJWT(claimsOf(good)).setProtectedHeader({ ...decodeProtectedHeader(good), ...header }).sign(key);
  const stranger = (await generateKeyPair('RS256')).privateKey;
  const publicPem = createPublicKey({ key: apple.appleId.keySet.keys[0], format: 'jwk' }).export({
    type: 'spki',
    format: 'pem',
  });

  const tokens = {
    expired: signed({ exp: clock() / 1000 - 60 }),
    'without an expiry': signed({ exp: undefined }),
    unsigned: unsigned(good),
    'changed after signing': tampered(good, { sub: 'eve' }),
    'signed by another key': forged(stranger),
    'signed by an unknown key id': forged(stranger, { kid: 'unknown' }),
    'signed with the public key as an HMAC secret': forged(Buffer.from(publicPem), { alg: 'HS256' }),
    'for another app': signed({ aud: 'com.example.other' }),
    'from another issuer': signed({ iss: 'https://other.invalid' }),
    'without a subject': signed({ sub: undefined }),
    'without a nonce': signed({ nonce: undefined }),
    'with a made-up nonce': signed({ nonce: 'mine' }),
    'with a prolonged nonce': signed({ nonce: `9${await newNonce()}` }),
    'that is no JWT': 'a.b.c',
    'that is empty': '',
  };
  for (const [name, token] of Object.entries(tokens)) {
    await t.test(name, async () =>
      assert.deepEqual(outcome(await present({ identityToken: await token })), REFUSED),
    );
  }
  assert.equal(await db.$count(users), 0);
  assert.equal((await present({ identityToken: good })).status, 200);
});

test('a token signs in once, even when it is sent five times together', async (t) => {
  const { authorize, present } = await startAccountServer(t);
  const credentials = await authorize();
  const replies = await Promise.all(Array.from({ length: 5 }, () => present(credentials)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401, 401, 401]);
  assert.deepEqual(outcome(await present(credentials)), REFUSED);
});

test('a nonce expires', async (t) => {
  const { apple, newNonce, present, clock } = await startAccountServer(t);
  const [early, late] = [await newNonce(), await newNonce()];
  clock.advance(NONCE_LIFETIME - MINUTE);
  assert.equal((await present(await apple.appleId.authorize({ nonce: early }))).status, 200);
  clock.advance(MINUTE);
  assert.deepEqual(outcome(await present(await apple.appleId.authorize({ nonce: late }))), REFUSED);
});

test('nonces do not pile up', async (t) => {
  const { newNonce, user, clock, db, runJobs } = await startAccountServer(t);
  await Promise.all(Array.from({ length: 20 }, newNonce));
  assert.equal(await db.$count(spentNonces), 0);
  await Promise.all([user('ada'), user('bob')]);
  clock.advance(DAY);
  await user('ada');
  await runJobs();
  assert.equal(await db.$count(spentNonces), 1);
});

test('a rotated key is fetched, but unknown keys cannot make the server hammer Apple', async (t) => {
  const { apple, authorize, present } = await startAccountServer(t);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const [current] = apple.appleId.keySet.keys;
  apple.faults.keys = (reply) => reply.send({ keys: [{ ...current, kid: 'previous' }] });
  const credentials = await authorize();
  for (let attempt = 0; attempt < 3; attempt += 1)
    assert.deepEqual(outcome(await present(credentials)), REFUSED);
  assert.equal(apple.calls.keys, 1);

  delete apple.faults.keys;
  t.mock.timers.tick(MINUTE);
  assert.equal((await present(credentials)).status, 200);
});

for (const fault of ['hang', 'fail', 'rubbish']) {
  test(`Apple's keys (${fault}): 502, and the same token works once they are back`, async (t) => {
    const { apple, authorize, present } = await startAccountServer(t, { apple: { timeout: 1000 } });
    const credentials = await authorize();
    apple.faults.keys = fault;
    assert.deepEqual(outcome(await present(credentials)), [502, 'provider_failed']);
    delete apple.faults.keys;
    assert.equal((await present(credentials)).status, 200);
  });

  test(`Apple's token endpoint (${fault}): sign-in succeeds and keeps the earlier refresh token`, async (t) => {
    const { apple, authorize, present, db } = await startAccountServer(t, { apple: { timeout: 1000 } });
    await present(await authorize());
    const [before] = await db.select().from(users);
    assert.ok(before.appleRefreshToken);
    apple.faults.token = fault;
    assert.equal((await present(await authorize())).status, 200);
    assert.deepEqual(await db.select().from(users), [before]);
  });
}

test("another person's authorization code is not stored", async (t) => {
  const { authorize, present, db } = await startAccountServer(t);
  const { authorizationCode } = await authorize('bob');
  assert.equal((await present({ ...(await authorize('ada')), authorizationCode })).status, 200);
  assert.equal((await db.select().from(users))[0].appleRefreshToken, null);
});
