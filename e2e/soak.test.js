import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fcmError } from '../sandbox/fcm/errors.js';
import { DAY, HOUR, MINUTE } from '../src/services/weather/time.js';
import { constructedReply, during, layers, wet } from './support/forecasts.js';
import { savePlan } from './support/plans.js';
import { queryAt, startCluster } from './support/postgres.js';
import { AFTERNOON_GALE, LIVE } from './support/pushes.js';
import { DENVER, needsPostgres, placeNumber, startServer } from './support/server.js';
import { boxAround, nwsFeature, startWarningServer } from './support/warnings.js';

const START = '2027-01-05T00:00Z';
const STEP = 10 * MINUTE;
const HOME = { ...DENVER, name: 'Secret Cabin', timezone: 'UTC' };
const TORONTO = { name: 'Secret Flat', lat: 43.65, lon: -79.38, timezone: 'UTC', alertsEnabled: false };
const OPTIONS = { ...LIVE, gemini: true, radar: true, warnings: 'replay' };

/** Each fails for the first 20 minutes of its hour. Those that a push depends on fail just when it is due. */
const FAILING = {
  1: 'air-quality',
  2: 'geocoding',
  3: 'eccc',
  4: 'radar',
  5: 'airnow',
  6: 'store',
  7: 'fcm',
  9: 'forecast',
  12: 'nws',
  20: 'gemini',
};
const RESTART_AT = [0.5, 6.5, 7.5, 9.5, 12.5, 16, 20, 23];

async function rowCounts(url) {
  const counts = {};
  for (const { tablename } of await queryAt(
    url,
    "select tablename from pg_tables where schemaname = 'public'",
  ))
    counts[tablename] = Number((await queryAt(url, `select count(*) from ${tablename}`))[0].count);
  return counts;
}

test(
  'through a day of restarts and failing providers, two servers and two workers lose nothing, push nothing twice and leave nothing behind',
  needsPostgres,
  async (t) => {
    const cluster = await startCluster();
    const database = await cluster.createDatabase();
    const first = await startWarningServer(t, { ...OPTIONS, database, now: START, hourly: AFTERNOON_GALE });
    const { clock, standIn, fcm, apple } = first;
    const others = [];
    for (let n = 0; n < 3; n++) others.push(await startServer(t, { ...OPTIONS, beside: first }));
    const [servers, workers] = [[first, others[0]], others.slice(1)];
    const work = () => Promise.all(workers.map((worker) => worker.runJobs()));

    const users = [];
    for (const subject of ['ada', 'bea', 'cy', 'dee']) {
      const account = { morningTime: '07:05', eveningTime: '20:05' };
      const user = await first.subscriber({ subject, places: [HOME, TORONTO], account });
      await savePlan(user, user.places[0], { from: '21:00', to: '22:00' });
      users.push({ ...user, added: [] });
    }
    await work();
    const atStart = await rowCounts(database);

    function fail(name) {
      if (name === 'fcm') {
        fcm.answer = () => fcmError('UNAVAILABLE');
        return () => (fcm.answer = () => undefined);
      }
      if (name === 'store') {
        apple.faults.store = 'fail';
        return () => delete apple.faults.store;
      }
      const before = standIn.answerOf(name);
      standIn.set(name, { status: 503 });
      return () => standIn.set(name, before);
    }

    const statuses = new Set();
    async function visit(step) {
      const user = users[step % users.length];
      const call = servers[Math.floor(step / users.length) % 2].callWith(user.token);
      const added = await call('POST', '/v1/places', { ...placeNumber(step), alertsEnabled: false });
      if (added.status === 200) user.added.push(added.body.place.id);
      const { id } = user.places[0];
      for (const reply of [
        added,
        await call('GET', '/v1/account'),
        await call('GET', `/v1/places/${id}/forecast`),
        await call('POST', `/v1/places/${id}/insights/briefing`),
        await call('GET', '/v1/warnings'),
        await call('GET', '/v1/radar'),
        await call('POST', '/v1/search', { query: `Denver ${step}` }),
      ])
        statuses.add(reply.status);
    }

    async function restart(step) {
      await sleep((step * 7) % 100);
      await cluster.stop();
      await cluster.start();
    }

    let recover;
    for (let step = 0; step < DAY / STEP; step++) {
      const hour = (step * STEP) / HOUR;
      if (step % 6 === 2) recover?.();
      if (hour === 10.5) first.forecastIs(layers(AFTERNOON_GALE, during(19, 23, wet(3))));
      if (hour === 12) first.nwsSays([nwsFeature({ now: clock(), geometry: boxAround(DENVER), hours: 2 })]);
      if (step % 6 === 0) recover = FAILING[hour] && fail(FAILING[hour]);
      await Promise.all([work(), visit(step), RESTART_AT.includes(hour) && restart(step)]);
      clock.advance(STEP);
    }

    assert.deepEqual(
      [...statuses].filter((status) => status !== 502 && status !== 503),
      [200],
    );
    for (const { call, added, pushToken, inbox } of users) {
      const stored = (await call('GET', '/v1/places')).body.map(({ id }) => id);
      assert.ok(added.length > 25 && added.every((id) => stored.includes(id)));
      // A push that FCM took just before a restart is sent again with its id, and replaces the first on the phone.
      const kindById = new Map(
        first
          .pushes()
          .filter(({ token }) => token === pushToken)
          .map(({ data }) => [data.id, data.kind]),
      );
      assert.deepEqual([...kindById.values()].sort(), ['alert', 'evening', 'morning', 'plan', 'warning']);
      assert.equal((await inbox()).length, 3);
    }

    const logs = [...servers, ...workers].flatMap((each) => each.logs).join('');
    assert.match(logs, /push not sent/);
    assert.doesNotMatch(logs, /Secret|39\.7|104\.9|43\.6|stand-in-\w+-key/);
    for (const { token, pushToken } of users) assert.ok(!logs.includes(token) && !logs.includes(pushToken));

    await queryAt(database, "delete from places where name like 'Place %'");
    clock.advance(91 * DAY);
    standIn.set('forecast', { body: constructedReply({ now: new Date(clock()).toISOString() }) });
    await work();
    const atEnd = await rowCounts(database);
    assert.deepEqual(
      Object.keys(atEnd).filter((table) => atEnd[table] > atStart[table]),
      [],
    );
  },
);
