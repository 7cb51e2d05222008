import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { modelSays, quotaOf, setQuota, startWithPlace } from '../../e2e/support/insights.js';
import { needsPostgres, placeNumber, startServer } from '../../e2e/support/server.js';
import { HOUR } from '../../src/services/weather/time.js';
import { insights } from '../schema/insights.js';
import { RETRY_PAUSE, TRIES_PER_INPUT } from './attempts.js';
import { DAILY_FAILURES } from './quota.js';

const MIDNIGHT = Date.parse('2027-05-13T00:00Z');

/** Slow enough for requests to overlap. */
const slowly = (reply) => () => sleep(300, reply);

const addPlaces = ({ user }, count) =>
  Promise.all(Array.from({ length: count }, (_, n) => user.addPlace(placeNumber(n))));

test('at 200 no call is made, the last insight is given, and the limit ends at midnight', async (t) => {
  const server = await startWithPlace(t);
  const { ask, clock, db, modelCalls } = server;
  const { insight } = await ask();
  await setQuota(server, server.user, 200);
  clock.advance(4 * HOUR);
  assert.deepEqual(await ask(), { status: 'limit', insight, resetsAt: MIDNIGHT });
  assert.equal(modelCalls(), 1);

  clock.set(MIDNIGHT);
  assert.equal((await ask()).status, 'ready');
  assert.equal((await quotaOf(db)).used, 1);
});

test('a change of time zone brings no early reset, and applies after the stored one', async (t) => {
  const server = await startWithPlace(t);
  const { ask, clock, db, user } = server;
  const moveTo = async (timezone) =>
    assert.equal((await user.call('PATCH', '/v1/account', { timezone })).status, 200);
  await moveTo('America/Denver');
  await ask();
  const denverMidnight = Date.parse('2027-05-13T06:00Z');
  assert.deepEqual((await quotaOf(db)).resetsAt, new Date(denverMidnight));
  await setQuota(server, user, 200, denverMidnight);

  await moveTo('Asia/Tokyo');
  clock.set('2027-05-12T15:30Z');
  const { status, resetsAt } = await ask();
  assert.deepEqual([status, resetsAt], ['limit', denverMidnight]);

  clock.set(denverMidnight);
  assert.equal((await ask()).status, 'ready');
  // Tokyo's midnight is only nine hours after Denver's.
  assert.deepEqual((await quotaOf(db)).resetsAt, new Date(denverMidnight + 20 * HOUR));
});

test('a refused text is refunded and retried only a few times', async (t) => {
  const { ask, clock, db, standIn, modelCalls } = await startWithPlace(t);
  standIn.set('gemini', modelSays('Heavy snow all day.'));
  for (let request = 0; request < 20; request++) assert.equal((await ask()).status, 'failed');
  assert.deepEqual([modelCalls(), (await quotaOf(db)).used], [TRIES_PER_INPUT, 0]);

  clock.advance(RETRY_PAUSE);
  standIn.set('gemini', modelSays('It stays dry.'));
  assert.equal((await ask()).status, 'ready');
});

test("a user's failures stop all calls for the day, whatever the place", async (t) => {
  const server = await startWithPlace(t);
  server.standIn.set('gemini', { status: 500 });
  for (const place of await addPlaces(server, 20)) {
    for (let request = 0; request < TRIES_PER_INPUT; request++) await server.ask('briefing', place);
  }
  assert.equal(server.modelCalls(), DAILY_FAILURES);
  server.clock.set(MIDNIGHT);
  await server.ask();
  assert.equal(server.modelCalls(), DAILY_FAILURES + 1);
});

test('a text is not replaced minutes before the rain that would end its replacement', async (t) => {
  const { ask, clock, setWeather, modelCalls } = await startWithPlace(t);
  await ask();
  setWeather({ slots: (minutes) => (minutes > 15 ? 0.5 : 0) });
  clock.advance(HOUR);
  assert.deepEqual(await ask(), { status: 'none', insight: null, resetsAt: null });
  assert.equal(modelCalls(), 1);
});

test('a new insight clears out those that have expired', async (t) => {
  const { ask, clock, db } = await startWithPlace(t);
  await ask();
  clock.advance(3 * HOUR);
  const { insight } = await ask();
  assert.deepEqual(
    (await db.select().from(insights)).map(({ content }) => content),
    [insight],
  );
});

test('two requests at a count of 199 make one call', needsPostgres, async (t) => {
  const server = await startWithPlace(t, { database: 'postgres' });
  const places = await addPlaces(server, 2);
  await setQuota(server, server.user, 199);
  server.standIn.set('gemini', slowly(modelSays('It stays dry.')));
  const replies = await Promise.all(places.map((place) => server.ask('briefing', place)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), ['limit', 'ready']);
  assert.deepEqual([server.modelCalls(), (await quotaOf(server.db)).used], [1, 200]);
});

test('a failure at 199 gives the last insight of the day back', needsPostgres, async (t) => {
  const server = await startWithPlace(t, { database: 'postgres' });
  await setQuota(server, server.user, 199);
  server.standIn.set('gemini', async () => {
    server.reserved = (await quotaOf(server.db)).used;
    return { status: 503 };
  });
  assert.equal((await server.ask()).status, 'failed');
  assert.deepEqual([server.reserved, (await quotaOf(server.db)).used], [200, 199]);
});

async function startPair(t) {
  const server = await startWithPlace(t, { database: 'postgres' });
  const other = await startServer(t, { beside: server, gemini: true });
  server.standIn.set('gemini', slowly(modelSays('It stays dry.')));
  return { server, calls: [server.user.call, other.callWith(server.user.token)] };
}

test('identical requests to two servers share one call', needsPostgres, async (t) => {
  const { server, calls } = await startPair(t);
  const replies = await Promise.all(
    Array.from({ length: 10 }, (_, n) => server.ask('briefing', server.place, calls[n % 2])),
  );
  assert.deepEqual(new Set(replies.map(({ insight }) => insight.text)), new Set(['It stays dry.']));
  assert.deepEqual([server.modelCalls(), (await quotaOf(server.db)).used], [1, 1]);
});

test('the quota is exact under concurrent requests to two servers', needsPostgres, async (t) => {
  const { server, calls } = await startPair(t);
  const places = await addPlaces(server, 30);
  await setQuota(server, server.user, 193);
  const replies = await Promise.all(places.map((place, n) => server.ask('briefing', place, calls[n % 2])));
  const counted = (wanted) => replies.filter(({ status }) => status === wanted).length;
  assert.deepEqual([counted('ready'), counted('limit')], [7, 23]);
  assert.deepEqual([server.modelCalls(), (await quotaOf(server.db)).used], [7, 200]);
});

test('requests during the pause after a 429 are not failures, so the day goes on', async (t) => {
  const server = await startWithPlace(t);
  const places = await addPlaces(server, 49);
  server.standIn.set('gemini', { status: 429 });
  for (const place of [server.place, ...places]) await server.ask('briefing', place);
  assert.equal(server.modelCalls(), 1);

  server.standIn.set('gemini', modelSays('It stays dry.'));
  server.clock.advance(HOUR / 60);
  assert.equal((await server.ask()).status, 'ready');
});

test('the count follows the subscription through a deleted account', async (t) => {
  const server = await startWithPlace(t);
  await setQuota(server, server.user, 200);
  await server.user.call('DELETE', '/v1/account');
  const again = await server.signIn();
  assert.equal((await server.ask('briefing', await again.addPlace(), again.call)).status, 'limit');
});
