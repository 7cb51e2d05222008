import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { describe, test } from 'node:test';
import { isNotNull } from 'drizzle-orm';
import { during } from '../../e2e/support/forecasts.js';
import { AFTERNOON_GALE, GALE, NOON, startPushServer } from '../../e2e/support/pushes.js';
import { needsRecordings, recording, startServer } from '../../e2e/support/server.js';
import { fcmError } from '../../sandbox/fcm/errors.js';
import { DAY, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { hasAccess } from '../billing/subscriptions.js';
import { createFcm } from '../providers/fcm.js';
import { users } from '../schema/account.js';
import { subscriptions } from '../schema/billing.js';
import { devices } from '../schema/notices.js';

const inGale = (t, options) => startPushServer(t, { hourly: AFTERNOON_GALE, ...options });

const secondsToEach = (fcm) => fcm.accepted.map(({ at }) => (at - Date.parse(NOON)) / 1000);

/** Answers the first messages with these, and counts all. */
function answerWith(fcm, ...replies) {
  const tries = [];
  fcm.answer = (message) => replies[tries.push(message) - 1];
  return tries;
}

describe("FCM's recorded errors", needsRecordings, () => {
  for (const [name, tries, deviceCount, logged] of [
    ['404-unregistered', 1, 0, /^$/],
    ['400-invalid-token', 1, 1, /HTTP 400 INVALID_ARGUMENT/],
    ['401-apns-key', 2, 1, /HTTP 401 THIRD_PARTY_AUTH_ERROR/],
  ]) {
    test(name, async (t) => {
      const { subscriber, pass, fcm, db, logs } = await inGale(t);
      const ada = await subscriber();
      const sent = answerWith(fcm, {
        status: parseInt(name),
        body: JSON.parse(recording(`fcm/${name}.json`)),
      });
      await pass(10 * MINUTE);
      assert.deepEqual(
        [sent.length, await db.$count(devices), (await ada.inbox()).length],
        [tries, deviceCount, 1],
      );
      assert.match(logs.join(), logged);
      assert.equal(fcm.accessTokens.size, 1);
    });
  }
});

for (const [name, reply, waits] of [
  ['a 404 that is not about the phone', fcmError('NOT_FOUND'), [10]],
  ['a 503', fcmError('UNAVAILABLE'), [10]],
  ['a 429', fcmError('QUOTA_EXCEEDED'), [60]],
  ['a 429 with Retry-After', { ...fcmError('QUOTA_EXCEEDED'), headers: { 'retry-after': '420' } }, [420]],
  ['a page from a proxy', { status: 502, body: '<html>' }, [10]],
  ["another sender's token", fcmError('SENDER_ID_MISMATCH'), []],
]) {
  test(`after ${name} (constructed), the phone is kept and the others are not held up`, async (t) => {
    const { subscriber, pass, fcm, db } = await inGale(t);
    await subscriber();
    await subscriber({ subject: 'bob' });
    const tries = answerWith(fcm, reply);
    await pass(20 * MINUTE);
    assert.deepEqual(secondsToEach(fcm), [0, ...waits]);
    assert.equal(await db.$count(devices), 2);
    // A resend replaces whatever did arrive.
    const ids = tries
      .filter(({ token }) => token === tries[0].token)
      .flatMap(({ android, apns, data }) => [
        android.notification.tag,
        apns.headers['apns-collapse-id'],
        data.id,
      ]);
    assert.equal(new Set(ids).size, 1);
  });
}

test('a reply that never comes, or an access token that is withdrawn, only delays a push', async (t) => {
  const { subscriber, pass, fcm } = await inGale(t, { push: { timeout: 1500 } });
  await subscriber();
  answerWith(fcm, new Promise(() => {}));
  await pass(0);
  fcm.accessTokens.clear();
  await pass(5 * MINUTE);
  const [seconds, ...more] = secondsToEach(fcm);
  assert.ok(seconds >= 20 && seconds <= 30 && more.length === 0, String(seconds));
});

test('a push that waited tells what is forecast by then, and one whose event is over or gone is dropped', async (t) => {
  for (const [hourly, wait, bodies] of [
    [during(16, 18, { wind_gusts_10m: 110 }), HOUR, [/from 16:00 to 18:00, with gusts to 110 km\/h/]],
    [AFTERNOON_GALE, 5 * HOUR, []],
    [undefined, HOUR, []],
  ]) {
    const { subscriber, pass, fcm, pushes, forecastIs, db } = await inGale(t);
    const ada = await subscriber();
    fcm.answer = () => fcmError('INTERNAL');
    await pass(0);
    forecastIs(hourly);
    await pass(wait);
    fcm.answer = () => undefined;
    await pass(20 * MINUTE);
    assert.deepEqual(
      [
        pushes().length,
        (await ada.inbox()).length,
        await db.$count(devices, isNotNull(devices.failingSince)),
      ],
      [bodies.length, 1, 0],
    );
    bodies.forEach((body) => assert.match(pushes()[0].body, body));
  }
});

test('with permission denied, no device or no FCM settings, the entry exists and nothing is sent', async (t) => {
  const { subscriber, pass, pushes } = await inGale(t);
  const denied = await subscriber({ device: { permission: 'denied' } });
  const none = await subscriber({ subject: 'bob', device: null });
  await pass(HOUR);
  assert.deepEqual([(await denied.inbox()).length, (await none.inbox()).length, pushes()], [1, 1, []]);

  const bare = await inGale(t, { push: false });
  const ada = await bare.subscriber({ device: null });
  await bare.pass(0);
  assert.deepEqual([ada.account.hasPush, (await ada.inbox()).length, bare.logs], [false, 1, []]);
});

for (const [name, act] of Object.entries({
  'signed out': (ada) => ada.call('DELETE', '/v1/session'),
  deleted: (ada) => ada.call('DELETE', '/v1/account'),
  lapsed: (ada, { apple }) => (apple.store.apply('lapse', 'ada'), ada.call('GET', '/v1/account')),
  refunded: (ada, { apple }) => (apple.store.apply('refund', 'ada'), ada.call('GET', '/v1/account')),
})) {
  test(`a user who is ${name} gets no push, not even one that was waiting`, async (t) => {
    const server = await startPushServer(t, { hourly: during(12, 40, GALE) });
    const ada = await server.subscriber({ account: { eveningTime: '20:00' } });
    const tries = answerWith(server.fcm, fcmError('UNAVAILABLE'));
    await server.pass(0);
    await act(ada, server);
    await server.pass(12 * HOUR);
    assert.equal(tries.length, 1);
  });
}

test('a payer who has not opened the app for many renewals still gets alerts', async (t) => {
  const { subscriber, pushes, clock, standIn, runJobs } = await startPushServer(t);
  await subscriber({ places: [{ name: 'Punta Arenas', lat: -53.16, lon: -70.91 }] });
  standIn.set('forecast', undefined);
  for (const days of [45, 150, 1]) {
    const before = pushes().length;
    clock.advance(days * DAY);
    await runJobs();
    assert.match(pushes()[before].title, /amaging wind/);
  }
});

test('jobs and the gate agree on who has access', async (t) => {
  const { signIn, db, clock, services } = await startServer(t);
  await signIn({ subject: 'ada' });
  for (const status of subscriptions.status.enumValues) {
    for (const [hours, willRenew] of [1, 0, -71, -72].flatMap((each) => [
      [each, true],
      [each, false],
    ])) {
      await db.update(subscriptions).set({ status, willRenew, expiresAt: new Date(clock() + hours * HOUR) });
      const found = await db.select().from(users).where(hasAccess(users.id, clock()));
      assert.equal(
        found.length === 1,
        (await services.entitlements.stored('ada')).active,
        `${status} ${hours}`,
      );
    }
  }
});

test('each phone gets one push in its own clock style, and a token belongs to the last account to sign in', async (t) => {
  const { subscriber, pass, pushes, signIn } = await inGale(t);
  const ada = await subscriber();
  const tablet = await (await signIn({ subject: 'ada' })).allowPush({ hour12: true });
  const shared = await (await signIn({ subject: 'ada' })).allowPush();
  await (await signIn({ subject: 'bob', subscribed: false })).allowPush({ token: shared });
  await pass(HOUR);
  const times = Object.fromEntries(pushes().map(({ token, body }) => [token, /from (.+?) to/.exec(body)[1]]));
  assert.deepEqual([times, pushes().length], [{ [ada.pushToken]: '15:00', [tablet]: '3 PM' }, 2]);
});

test('a malformed token is refused by name, and changes nothing', async (t) => {
  const { subscriber, db } = await startPushServer(t);
  const ada = await subscriber();
  for (const token of [
    '',
    'short',
    'a'.repeat(1025),
    'has a space in the middle',
    `${'a'.repeat(20)}\0`,
    7,
    undefined,
  ]) {
    const { status, body } = await ada.call('PUT', '/v1/device', {
      token,
      permission: 'granted',
      hour12: false,
    });
    assert.deepEqual([status, body.message.split(':')[0]], [400, 'token']);
  }
  assert.equal((await db.select().from(devices))[0].token, ada.pushToken);
});

test('a test notification goes to this phone only, reports a failure, and is limited', async (t) => {
  const { subscriber, signIn, pushes, fcm } = await startPushServer(t);
  const ada = await subscriber();
  const other = await signIn({ subject: 'ada' });
  const send = async (user = ada) => (await user.call('POST', '/v1/device/test')).status;
  assert.equal(await send(other), 409);
  await other.allowPush();
  assert.deepEqual([await send(), pushes().map(({ token }) => token)], [204, [ada.pushToken]]);
  answerWith(fcm, fcmError('UNAVAILABLE'));
  assert.equal(await send(), 502);
  for (let count = 2; count < 10; count++) await send();
  assert.equal(await send(), 429);
});

test('the stand-in refuses a stranger’s key, and what FCM would refuse', async (t) => {
  const { fcm, clock } = await startPushServer(t);
  const good = { token: 'stand-in:phone', notification: { title: 'a', body: 'b' } };
  const resultOf = async (message, settings) =>
    (await createFcm({ ...fcm.settings, ...settings }, clock).send({ ...good, ...message })).result;
  const stranger = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  assert.deepEqual([await resultOf({}), await resultOf({}, { privateKey: stranger })], ['sent', 'failed']);
  for (const message of [
    { data: { count: 1 } },
    { data: { long: 'x'.repeat(4096) } },
    { apns: { headers: { 'apns-collapse-id': 'x'.repeat(65) } } },
    { android: { ttl: '-1s' } },
    { colour: 'red' },
  ])
    assert.equal(await resultOf(message), 'refused', JSON.stringify(message).slice(0, 60));
});
