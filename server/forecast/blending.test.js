import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billFor } from '../../e2e/support/billing.js';
import { eventually } from '../../e2e/support/eventually.js';
import { constructedModels, constructedReply, eachDay, modelsBeside } from '../../e2e/support/forecasts.js';
import { startPushServer } from '../../e2e/support/pushes.js';
import { DENVER, needsPostgres, needsRecordings, recording, startServer } from '../../e2e/support/server.js';
import { comparedSpan } from '../../src/services/weather/compare.js';
import { dayOf } from '../../src/services/weather/outlook/days.js';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { readOtherModels, temperaturesSchema } from '../providers/otherModels.js';

const now = '2027-01-05T10:00Z';
const date = '2027-01-07';
const hourly = eachDay(() => [8, 18]);
const WARMER = constructedModels(modelsBeside(hourly, 4), { now });

async function start(t, options) {
  const server = await startServer(t, { now, ...options });
  server.standIn.set('forecast', { body: constructedReply({ now, hourly }) });
  server.standIn.set('models', { body: WARMER });
  const user = await server.signIn();
  const { id } = await user.addPlace();
  async function high(call = user.call) {
    const { body } = await call('GET', `/v1/places/${id}/forecast`);
    return dayOf(outlookOf(body, server.clock()), date).high;
  }
  return { ...server, user, high };
}

test('one billed call serves the list, Home and every server for 6 hours', needsPostgres, async (t) => {
  const first = await start(t, { database: 'postgres' });
  const { user, high, standIn, clock } = first;
  const [row] = (await user.call('GET', '/v1/overviews')).body;
  assert.deepEqual([comparedSpan(row, clock(), { date, part: 'all' }).high, await high()], [21, 21]);

  const second = await startServer(t, { beside: first });
  clock.advance(6 * HOUR - MINUTE);
  assert.deepEqual([await high(second.callWith(user.token)), billFor(standIn.calls('models'))], [21, 1]);
  assert.equal(
    standIn.calls('models')[0].query.get('models'),
    'ecmwf_ifs025,ecmwf_aifs025_single,icon_seamless',
  );
  clock.advance(15 * MINUTE);
  await high();
  assert.equal(standIn.calls('models').length, 2);
});

test('a forecast never fails with the second request', async (t) => {
  const { high, standIn, clock } = await start(t);
  const withColumns = (column) => ({
    body: { ...WARMER, hourly: { time: WARMER.hourly.time, temperature_2m_icon_seamless: column } },
  });
  const { temperature_2m_icon_seamless: good } = WARMER.hourly;
  for (const [name, fault] of Object.entries({
    failing: { status: 500 },
    dropped: () => Promise.reject(new Error('dropped')),
    truncated: { body: JSON.stringify(WARMER).slice(0, 900) },
    empty: { body: {} },
    nulls: withColumns(good.map(() => null)),
    words: withColumns(good.map(String)),
    fahrenheit: { body: { ...withColumns(good).body, hourly_units: { temperature_2m_icon_seamless: '°F' } } },
  })) {
    standIn.set('models', fault);
    clock.advance(15 * MINUTE);
    assert.equal(await high(), 18, name);
  }
  // One model that is left has no suffix.
  standIn.set('models', { body: { ...WARMER, hourly: { time: WARMER.hourly.time, temperature_2m: good } } });
  clock.advance(15 * MINUTE);
  assert.equal(await high(), 20);
});

test('a forecast does not wait for it, and the next one has it', async (t) => {
  const { high, standIn, clock } = await start(t, { weather: { patience: 20 } });
  let answer;
  standIn.set('models', () => new Promise((resolve) => (answer = resolve)));
  assert.equal(await high(), 18);
  await eventually(() => answer({ body: WARMER }));
  clock.advance(15 * MINUTE);
  await eventually(async () => assert.equal(await high(), 21));
  assert.equal(standIn.calls('models').length, 1);
});

test('a push reads the same figures', async (t) => {
  const server = await startPushServer(t, { now, hourly });
  server.standIn.set('models', { body: WARMER });
  await server.subscriber({
    places: [{ ...DENVER, timezone: 'UTC' }],
    account: { eveningTime: '10:10' },
  });
  await server.pass(15 * MINUTE);
  assert.match(server.pushes()[0].body, /a high of 21°/);
});

test(
  "a recorded reply's hours are read at their true instants, and a model that we did not ask for is not",
  needsRecordings,
  () => {
    const { start: first, temps } = readOtherModels(
      temperaturesSchema.parse(JSON.parse(recording('models/incheon-hourly.json'))),
    );
    assert.deepEqual(
      [new Date(first).toISOString(), Object.keys(temps), temps.ecmwf.length, temps.ecmwf[1]],
      ['2026-06-09T15:00:00.000Z', ['ecmwf'], 72, 16.9],
    );
  },
);
