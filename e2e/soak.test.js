import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fcmError } from '../sandbox/fcm/errors.js';
import { DAY, HOUR, MINUTE } from '../src/services/weather/time.js';
import { capAlert, capPolygon } from './support/europe.js';
import { eventually } from './support/eventually.js';
import { startFleet } from './support/fleet.js';
import { constructedReply, during, layers, wet } from './support/forecasts.js';
import { savePlan } from './support/plans.js';
import { queryAt, startCluster } from './support/postgres.js';
import { callAt } from './support/processes.js';
import { AFTERNOON_GALE } from './support/pushes.js';
import { DENVER, needsPostgres, placeNumber } from './support/server.js';
import { boxAround, nwsFeature, startWarningServer } from './support/warnings.js';

const START = '2027-01-05T00:00Z';
const STEP = 20 * MINUTE;
const HOME = { ...DENVER, name: 'Secret Cabin', timezone: 'UTC' };
const TORONTO = { name: 'Secret Flat', lat: 43.65, lon: -79.38, timezone: 'UTC', alertsEnabled: false };
const LEEDS = { name: 'Secret Shed', lat: 53.8, lon: -1.55, timezone: 'UTC' };
const OPTIONS = { gemini: true, radar: true, warnings: 'replay' };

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
  14: 'meteoalarm',
  15: 'models',
  20: 'gemini',
};

/** The steps at which PostgreSQL crashes, and a worker is killed. */
const CRASHES = [1, 19, 22, 28, 37, 48, 60, 69];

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
    const fleet = await startFleet(first);

    const users = [];
    for (const subject of ['ada', 'bea', 'cy', 'dee']) {
      const account = { morningTime: '07:00', eveningTime: '20:00' };
      const user = await first.subscriber({ subject, places: [HOME, TORONTO, LEEDS], account });
      await savePlan(user, user.places[0], { from: '21:00', to: '22:00' });
      users.push({ ...user, added: [] });
    }
    await fleet.work();
    // A feed is first read once a place in its country has been surveyed.
    await eventually(async () => {
      clock.advance(MINUTE);
      fleet.setClocks();
      await fleet.work();
      const read = await queryAt(database, 'select id from warning_feeds order by id');
      assert.deepEqual(
        read.map(({ id }) => id),
        ['eccc replay', 'meteoalarm-gb replay', 'nws replay'],
      );
    });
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
      const call = callAt(fleet.urls[Math.floor(step / users.length) % 2], user.token);
      const added = await call('POST', '/v1/places', { ...placeNumber(step), alertsEnabled: false });
      if (added.status === 200) user.added.push(added.body.place.id);
      const { id } = user.places[0];
      for (const reply of [
        added,
        await call('GET', '/v1/account'),
        await call('GET', `/v1/places/${id}/forecast`),
        await call('GET', `/v1/places/${id}/forecast?forWidget=true`),
        await call('POST', `/v1/places/${id}/insights/briefing`),
        await call('POST', '/v1/questions', { text: 'Regnet es in der Secret Cabin?' }),
        await call('GET', '/v1/warnings'),
        await call('GET', '/v1/radar'),
        await call('POST', '/v1/search', { query: `Denver ${step}` }),
      ])
        statuses.add(reply.status);
    }

    async function crash(step) {
      await sleep((step * 70) % 1500);
      await Promise.all([cluster.stop(), fleet.killWorker()]);
      await cluster.start();
      await fleet.replaceWorker();
    }

    let recover;
    for (let step = 0; step < DAY / STEP; step++) {
      const hour = (step * STEP) / HOUR;
      const isOnTheHour = Number.isInteger(hour);
      if (hour === 11) first.forecastIs(layers(AFTERNOON_GALE, during(19, 23, wet(3))));
      if (hour === 12) first.nwsSays([nwsFeature({ now: clock(), geometry: boxAround(DENVER), hours: 2 })]);
      if (hour === 14) {
        const areas = [{ areaDesc: 'Yorkshire', polygon: [capPolygon(boxAround(LEEDS))] }];
        standIn.set('meteoalarm', { body: { warnings: [capAlert({ now: clock(), colour: 'red', areas })] } });
      }
      recover?.();
      recover = isOnTheHour && FAILING[hour] ? fail(FAILING[hour]) : undefined;
      fleet.setClocks();
      await Promise.all([fleet.work(), visit(step), CRASHES.includes(step) && crash(step)]);
      // FCM stays down until a briefing has met it.
      if (FAILING[hour] === 'fcm')
        await eventually(() => assert.match(fleet.output(), /push not sent/), 60_000);
      clock.advance(STEP);
    }

    assert.deepEqual(
      [...statuses].filter((status) => status !== 502 && status !== 503),
      [200],
    );
    for (const { call, added, pushToken, inbox } of users) {
      const stored = (await call('GET', '/v1/places')).body.map(({ id }) => id);
      assert.ok(added.length > 12 && added.every((id) => stored.includes(id)));
      // A push that FCM took just before a restart is sent again with its id, and replaces the first on the phone.
      const kindById = new Map(
        first
          .pushes()
          .filter(({ token }) => token === pushToken)
          .map(({ data }) => [data.id, data.kind]),
      );
      assert.deepEqual([...kindById.values()].sort(), [
        'alert',
        'alert',
        'evening',
        'morning',
        'plan',
        'warning',
        'warning',
      ]);
      assert.equal((await inbox()).length, 5);
    }

    const logs = fleet.output();
    assert.doesNotMatch(logs, /Secret|Regnet|39\.7|104\.9|43\.6|53\.8|stand-in-\w+-key/);
    for (const { token, pushToken } of users) assert.ok(!logs.includes(token) && !logs.includes(pushToken));

    await queryAt(database, "delete from places where name like 'Place %'");
    clock.advance(91 * DAY);
    standIn.set('forecast', { body: constructedReply({ now: new Date(clock()).toISOString() }) });
    // A run that was under way as the clock moved has swept by the old time.
    await eventually(async () => {
      clock.advance(MINUTE);
      fleet.setClocks();
      await fleet.work();
      const atEnd = await rowCounts(database);
      assert.deepEqual(
        Object.keys(atEnd).filter((table) => atEnd[table] > atStart[table]),
        [],
      );
    });
  },
);
