// The most that one subscriber can cost us, and that reaching it costs nobody else a warning.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { billFor } from '../e2e/support/billing.js';
import { eventually } from '../e2e/support/eventually.js';
import { modelChoosing } from '../e2e/support/model.js';
import { savePlan } from '../e2e/support/plans.js';
import { GALE, startPushServer } from '../e2e/support/pushes.js';
import { DENVER } from '../e2e/support/server.js';
import { MAX_PLACES, MAX_PLANS } from '../src/services/contract/limits.js';
import { HOUR, MINUTE } from '../src/services/weather/time.js';
import { QUOTAS } from './insights/quota.js';
import { RATE_LIMITS } from './rateLimits.js';
import { allowances } from './schema/allowances.js';

const weatherBill = ({ standIn }) => billFor(['forecast', 'air-quality'].flatMap(standIn.calls));
const counted = async ({ db }) =>
  (await db.select().from(allowances).where(eq(allowances.name, 'weather for jobs'))).map(({ used }) => used);

/** Saves 50 places in the US that share nothing, with a plan at 20 of them. */
async function fillAccount(user, round) {
  const places = [];
  for (let n = 0; n < MAX_PLACES; n++)
    places.push(await user.addPlace({ name: 'Far', lat: 30 + n / 5, lon: -100 + round, timezone: 'UTC' }));
  for (const place of places.slice(0, MAX_PLANS)) await savePlan(user, place, { from: '14:30', to: '15:00' });
  return places;
}

test('the most places and plans, all in a gale, stay within the allowance and are checked on time', async (t) => {
  const server = await startPushServer(t, { hourly: () => ({ ...GALE, lifted_index: null }) });
  server.standIn.set('airnow', { body: { WebServiceError: [] } });
  const ada = await server.subscriber({
    places: [],
    account: { morningTime: '12:20', eveningTime: '12:40' },
  });
  const [first] = await fillAccount(ada, 0);
  await ada.call('PATCH', '/v1/account', { rainSoon: { placeId: first.id, from: '07:00', to: '22:00' } });
  await server.pass(59 * MINUTE);
  const [used] = await counted(server);
  assert.ok(weatherBill(server) <= used && used < RATE_LIMITS.providerJobs.points, String(used));
  const { checks } = (await ada.call('GET', '/v1/alerts')).body;
  assert.deepEqual([checks.length, checks.filter(({ isLate }) => isLate)], [MAX_PLACES, []]);
});

test('replacing every place each minute costs no more than the allowance, and no neighbour a warning', async (t) => {
  // The test's minutes pass in seconds.
  const rateLimits = { account: { points: 9999, duration: 60 } };
  const server = await startPushServer(t, { hourly: () => GALE, rateLimits });
  const greedy = await server.subscriber({ subject: 'greedy', places: [], device: null });
  for (let round = 0; round < 6; round++) {
    const places = await fillAccount(greedy, round);
    await server.pass(MINUTE);
    for (const { id } of places) await greedy.call('DELETE', `/v1/places/${id}`);
  }
  const bill = weatherBill(server);
  assert.ok(bill > 500 && bill <= RATE_LIMITS.providerJobs.points, String(bill));

  await server.subscriber({ subject: 'neighbour' });
  await greedy.addPlace(DENVER);
  await server.pass(MINUTE);
  assert.deepEqual(
    server.pushes().map(({ title }) => title),
    ['Damaging wind forecast · Denver'],
  );
});

test("joining someone's cell again and again costs them nothing, and a failed call counts nothing", async (t) => {
  const server = await startPushServer(t, { hourly: () => GALE });
  await server.subscriber();
  await server.pass(0);
  const before = await counted(server);
  const restless = await server.subscriber({ subject: 'restless', places: [] });
  for (let round = 0; round < 3; round++) {
    const { id } = await restless.addPlace(DENVER);
    await server.pass(8 * MINUTE);
    await restless.call('DELETE', `/v1/places/${id}`);
  }
  server.standIn.set('forecast', { status: 500 });
  await server.pass(20 * MINUTE);
  await eventually(async () =>
    assert.deepEqual([await counted(server), server.pushes().length], [before, 4]),
  );
});

test("changing the note and the time each minute uses a few of the model's calls, not everybody's", async (t) => {
  const server = await startPushServer(t, { gemini: true });
  server.standIn.set('gemini', modelChoosing());
  const ada = await server.subscriber();
  for (let minute = 0; minute < 15; minute++) {
    await ada.call('PATCH', '/v1/account', { note: `Note ${minute}`, morningTime: `12:${minute + 14}` });
    await server.pass(minute ? MINUTE : 10 * MINUTE);
  }
  await server.pass(HOUR);
  assert.equal(server.standIn.calls('gemini').length, QUOTAS.pushes.limit);
  assert.ok(server.pushes().some(({ title }) => title.startsWith('Morning briefing')));
});
