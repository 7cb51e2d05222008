import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { constructedReply } from '../../e2e/support/forecasts.js';
import { modelSays, quotaOf, setQuota, startWithPlace } from '../../e2e/support/insights.js';
import { modelChoosing } from '../../e2e/support/model.js';
import { needsPostgres, placeNumber, startServer } from '../../e2e/support/server.js';
import { perPoint } from '../../sandbox/providers.js';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { RETRY_PAUSE, TRIES_PER_INPUT } from './compositions.js';
import { DAILY_FAILURES } from './quota.js';

const MIDNIGHT = Date.parse('2027-05-13T00:00Z');

/** Slow enough for requests to overlap. */
const slowModel = (call) => sleep(300, modelChoosing()(call));

/** Places whose weather differs enough for each to need a composition of its own; up to 32. */
async function placesWithOwnOffers({ user, standIn, clock }, count) {
  function weatherAt({ lat }) {
    const has = (bit) => (Math.round(lat * 10) - 100) & (1 << bit);
    const hourly = () => ({
      wind_gusts_10m: has(0) ? 70 : 20,
      uv_index: has(1) ? 9 : 0,
      weather_code: has(2) ? 45 : 0,
    });
    const current = {
      dew_point_2m: has(3) ? 22 : 6,
      ...(has(4) && { temperature_2m: 36 }),
    };
    return constructedReply({ now: clock(), hourly, current, days: 3 });
  }
  standIn.set('forecast', ({ query }) => perPoint(query, weatherAt));
  const places = [];
  for (let n = 0; n < count; n++) places.push(await user.addPlace(placeNumber(n)));
  return places;
}

test('at 200 no call is made, and the limit ends at midnight', async (t) => {
  const server = await startWithPlace(t);
  const { ask, clock, db, modelCalls } = server;
  await setQuota(server, server.user, 200);
  assert.deepEqual([await ask(), modelCalls()], [{ status: 'limit', written: null, resetsAt: MIDNIGHT }, 0]);
  clock.set(MIDNIGHT);
  assert.deepEqual([(await ask()).status, (await quotaOf(db)).used], ['ready', 1]);
});

test('a change of time zone brings no early reset, and resets are at least 20 hours apart', async (t) => {
  const server = await startWithPlace(t);
  const { ask, clock, db, user } = server;
  await user.call('PATCH', '/v1/account', { timezone: 'America/Denver' });
  await ask();
  const denverMidnight = Date.parse('2027-05-13T06:00Z');
  assert.deepEqual((await quotaOf(db)).resetsAt, new Date(denverMidnight));
  await setQuota(server, user, 200, denverMidnight);

  await user.call('PATCH', '/v1/account', { timezone: 'Asia/Tokyo' });
  clock.set('2027-05-12T15:30Z');
  const { status, resetsAt } = await ask();
  assert.deepEqual([status, resetsAt], ['limit', denverMidnight]);

  clock.set(denverMidnight);
  assert.equal((await ask()).status, 'ready');
  // Tokyo's midnight is only nine hours after Denver's.
  assert.deepEqual((await quotaOf(db)).resetsAt, new Date(denverMidnight + 20 * HOUR));
});

test('a refused reply is refunded and retried only a few times', async (t) => {
  const { ask, clock, db, standIn, modelCalls } = await startWithPlace(t);
  standIn.set('gemini', modelSays('Heavy snow all day.'));
  for (let request = 0; request < 20; request++) assert.equal((await ask()).status, 'failed');
  assert.deepEqual([modelCalls(), (await quotaOf(db)).used], [TRIES_PER_INPUT, 0]);

  clock.advance(RETRY_PAUSE);
  standIn.set('gemini', modelChoosing());
  assert.equal((await ask()).status, 'ready');
});

test("a subscriber's failures stop all calls for the day, whatever the place", async (t) => {
  const server = await startWithPlace(t);
  server.standIn.set('gemini', { status: 500 });
  const places = await placesWithOwnOffers(server, 20);
  for (const place of places) {
    for (let request = 0; request < TRIES_PER_INPUT; request++) await server.ask('briefing', place);
  }
  assert.equal(server.modelCalls(), DAILY_FAILURES);
  server.clock.set(MIDNIGHT);
  await server.ask('briefing', places[0]);
  assert.equal(server.modelCalls(), DAILY_FAILURES + 1);
});

test('requests during the pause after a 429 are not failures, so the day goes on', async (t) => {
  const server = await startWithPlace(t);
  const places = await placesWithOwnOffers(server, 30);
  server.standIn.set('gemini', { status: 429 });
  for (const place of [...places, ...places]) await server.ask('briefing', place);
  assert.equal(server.modelCalls(), 1);

  server.standIn.set('gemini', modelChoosing());
  server.clock.advance(MINUTE);
  assert.equal((await server.ask('briefing', places[0])).status, 'ready');
});

test('the count follows the subscription through a deleted account', async (t) => {
  const server = await startWithPlace(t);
  await setQuota(server, server.user, 200);
  await server.user.call('DELETE', '/v1/account');
  const again = await server.signIn();
  assert.equal((await server.ask('briefing', await again.addPlace(), again.call)).status, 'limit');
});

test('a failure at 199 gives the last insight of the day back', needsPostgres, async (t) => {
  const server = await startWithPlace(t, { database: 'postgres' });
  await setQuota(server, server.user, 199);
  let reserved;
  server.standIn.set('gemini', async () => {
    reserved = (await quotaOf(server.db)).used;
    return { status: 503 };
  });
  assert.equal((await server.ask()).status, 'failed');
  assert.deepEqual([reserved, (await quotaOf(server.db)).used], [200, 199]);
});

async function startPair(t) {
  const server = await startWithPlace(t, { database: 'postgres' });
  const other = await startServer(t, { beside: server, gemini: true });
  server.standIn.set('gemini', slowModel);
  return { server, calls: [server.user.call, other.callWith(server.user.token)] };
}

test('identical requests to two servers share one call, also at 199', needsPostgres, async (t) => {
  const { server, calls } = await startPair(t);
  await setQuota(server, server.user, 199);
  const replies = await Promise.all(
    Array.from({ length: 10 }, (_, n) => server.ask('briefing', server.place, calls[n % 2])),
  );
  assert.ok(replies.every(({ status }) => status === 'ready'));
  assert.deepEqual([server.modelCalls(), (await quotaOf(server.db)).used], [1, 200]);
});

for (const [left, asked] of [
  [1, 2],
  [7, 30],
]) {
  test(
    `${asked} different requests to two servers with ${left} left make ${left}`,
    needsPostgres,
    async (t) => {
      const { server, calls } = await startPair(t);
      const places = await placesWithOwnOffers(server, asked);
      await setQuota(server, server.user, 200 - left);
      const replies = await Promise.all(
        places.map((place, n) => server.ask('briefing', place, calls[n % 2])),
      );
      const counted = (wanted) => replies.filter(({ status }) => status === wanted).length;
      assert.deepEqual([counted('ready'), counted('limit')], [left, asked - left]);
      assert.deepEqual([server.modelCalls(), (await quotaOf(server.db)).used], [left, 200]);
    },
  );
}
