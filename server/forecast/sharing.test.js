import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from '../../e2e/support/eventually.js';
import { DENVER, needsPostgres, placeNumber, startServer } from '../../e2e/support/server.js';
import { perPoint, pointsOf } from '../../sandbox/providers.js';
import { sampleForecast } from '../../sandbox/weather/sample.js';
import { DAY, HOUR, MINUTE } from '../../src/services/weather/time.js';

const open = (call, place) => call('GET', `/v1/places/${place.id}/forecast`);
const latitudesAsked = (standIn) => standIn.calls('forecast').map(({ query }) => query.get('latitude'));

/** Holds the provider's replies until the returned function is called. */
function holdForecasts(standIn) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  standIn.set('forecast', () => released);
  return () => release(undefined);
}

test('calls that were never made use none of the allowance', async (t) => {
  const { signIn, standIn, clock } = await startServer(t);
  const user = await signIn();
  const places = [];
  for (let n = 0; n < 50; n++) places.push(await user.addPlace(placeNumber(n)));
  standIn.set('forecast', { status: 429 });
  for (let visit = 0; visit < 21; visit++) await user.call('GET', '/v1/overviews');
  assert.equal(standIn.calls('forecast').length, 1);

  standIn.set('forecast', undefined);
  clock.advance(MINUTE);
  assert.ok((await user.call('GET', '/v1/overviews')).body.every(({ snapshot }) => snapshot));
  assert.equal((await open(user.call, places[0])).status, 200);
});

test(
  'while the provider hangs, the old forecast comes without it, also after a restart',
  needsPostgres,
  async (t) => {
    const weather = { patience: 20 };
    const server = await startServer(t, { database: 'postgres', weather });
    const user = await server.signIn();
    const place = await user.addPlace();
    const old = (await open(user.call, place)).body;
    server.clock.advance(HOUR);
    const release = holdForecasts(server.standIn);

    const restarted = await startServer(t, { beside: server, weather });
    for (const call of [user.call, user.call, restarted.callWith(user.token)]) {
      assert.deepEqual((await open(call, place)).body, old);
    }
    // The fetch that they did not wait for is still the one that answers.
    release();
    await eventually(async () => assert.equal((await open(user.call, place)).body.fetchedAt, server.clock()));
    assert.equal(server.standIn.calls('forecast').length, 2);
  },
);

test('80 users on uncached cells are all served, two calls at a time', async (t) => {
  const { signIn, standIn } = await startServer(t);
  const users = [];
  for (let n = 0; n < 80; n++) {
    const user = await signIn({ subject: `user${n}` });
    users.push([user.call, await user.addPlace(placeNumber(n))]);
  }
  let [running, most] = [0, 0];
  async function slowly() {
    most = Math.max(most, ++running);
    await sleep(250);
    running--;
  }
  for (const provider of ['forecast', 'air-quality']) standIn.set(provider, slowly);

  const replies = await Promise.all(users.map(([call, place]) => open(call, place)));
  assert.ok(replies.every(({ status, body }) => status === 200 && body.air));
  assert.equal(most, 2);
  assert.equal(standIn.calls('forecast').flatMap(({ query }) => pointsOf(query)).length, 80);
  assert.ok(standIn.calls('forecast').length < 20);
});

test('a user goes before waiting jobs, and one bad cell in a batch costs only itself', async (t) => {
  const { services, signIn, standIn, clock } = await startServer(t, { weather: { concurrency: 1 } });
  const user = await signIn();
  const place = await user.addPlace();
  const forJob = (n) =>
    services.forecasts.snapshot(placeNumber(n), { maxAge: HOUR, usersOf: () => [user.account.id] });
  const release = holdForecasts(standIn);
  const first = forJob(0);
  await eventually(() => assert.equal(latitudesAsked(standIn).length, 1));
  const jobs = Promise.allSettled([1, 2, 3].map(forJob));
  await sleep(300);
  const opened = open(user.call, place);
  await eventually(() => assert.equal(standIn.calls('airnow').length, 1));

  standIn.set('forecast', ({ query }) =>
    perPoint(query, (point) =>
      point.lat === 10.2 ? { error: true } : sampleForecast(point, query, clock()),
    ),
  );
  release();
  await Promise.all([first, opened]);
  assert.deepEqual(
    (await jobs).map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(
    latitudesAsked(standIn).map((batch) => batch.split(',').sort().join()),
    ['10', '39.74', '10.1,10.2,10.3'],
  );
});

test('a caller gets nothing older than it accepts', async (t) => {
  const { services, standIn, clock } = await startServer(t);
  const ageOf = async (need) =>
    clock() - (await services.forecasts.snapshot(DENVER, { ...need, payer: 'a' })).fetchedAt;
  await ageOf({ maxAge: HOUR });
  clock.advance(40 * MINUTE);
  assert.equal(await ageOf({ maxAge: HOUR }), 40 * MINUTE);

  standIn.set('forecast', { status: 500 });
  await assert.rejects(ageOf({ maxAge: 30 * MINUTE }), /HTTP 500/);
  assert.equal(await ageOf({ maxAge: 30 * MINUTE, fallbackAge: HOUR }), 40 * MINUTE);
  standIn.set('forecast', undefined);
  assert.equal(await ageOf({ maxAge: 30 * MINUTE }), 0);
});

test('three servers make one fetch of a cell, and share one allowance', needsPostgres, async (t) => {
  const rateLimits = { providerHour: { points: 10, duration: 3600 } };
  const first = await startServer(t, { database: 'postgres', rateLimits });
  const user = await first.signIn();
  const servers = [
    first,
    ...(await Promise.all([1, 2].map(() => startServer(t, { beside: first, rateLimits })))),
  ];
  const calls = servers.map((server) => server.callWith(user.token));
  first.standIn.set('forecast', () => sleep(200));

  const place = await user.addPlace();
  const replies = await Promise.all([...calls, ...calls].map((call) => open(call, place)));
  assert.ok(replies.every(({ status }) => status === 200));
  assert.equal(first.standIn.calls('forecast').length, 1);
  assert.equal((await open(calls[1], await user.addPlace(placeNumber(1)))).status, 200);
  const refusal = await open(calls[2], await user.addPlace(placeNumber(2)));
  assert.deepEqual([refusal.status, refusal.headers['retry-after']], [429, '3600']);
});

test('accounts that restore one purchase share its allowance', async (t) => {
  const { signIn, apple } = await startServer(t, {
    rateLimits: { providerHour: { points: 10, duration: 3600 } },
  });
  const { signedTransaction } = await apple.store.purchase({ productId: 'aiweather.monthly' });
  const statuses = [];
  for (let n = 0; n < 3; n++) {
    const user = await signIn({ subject: `user${n}`, subscribed: false });
    await user.call('POST', '/v1/purchases', { signedTransaction, restore: true });
    statuses.push((await open(user.call, await user.addPlace(placeNumber(n)))).status);
  }
  assert.deepEqual(statuses, [200, 200, 429]);
});

test("someone else's spent allowance is no reason to refuse a cell", async (t) => {
  const { signIn } = await startServer(t, { rateLimits: { providerHour: { points: 5, duration: 3600 } } });
  const [spent, other] = [await signIn({ subject: 'spent' }), await signIn({ subject: 'other' })];
  await open(spent.call, await spent.addPlace(placeNumber(1)));
  const places = [await spent.addPlace(), await other.addPlace()];
  const [, reply] = await Promise.all([open(spent.call, places[0]), open(other.call, places[1])]);
  assert.equal(reply.status, 200);
});

test('old forecasts and counts are swept', async (t) => {
  const { signIn, runJobs, clock, db } = await startServer(t);
  const user = await signIn();
  await open(user.call, await user.addPlace());
  async function rowsAfter(span) {
    clock.advance(span);
    await runJobs();
    const counts =
      'select (select count(*)::int from forecasts) as forecasts, (select count(*)::int from allowances) as counts';
    return (await db.execute(counts)).rows[0];
  }
  assert.deepEqual(await rowsAfter(2 * HOUR), { forecasts: 4, counts: 2 });
  // The one that is left is of the alert check that has just run.
  assert.deepEqual(await rowsAfter(2 * DAY), { forecasts: 0, counts: 1 });
});
