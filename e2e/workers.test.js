import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { JOBS } from '../server/jobs.js';
import { recordFor } from '../server/notices/record.js';
import { devices, notices } from '../server/schema/notices.js';
import { startWorker } from '../server/worker.js';
import { hazardsOf } from '../src/services/weather/alerts/hazards.js';
import { MINUTE } from '../src/services/weather/time.js';
import { eventually } from './support/eventually.js';
import { constructedOutlook, during } from './support/forecasts.js';
import { createDatabase, startRelay } from './support/postgres.js';
import { launch, scratchFolder } from './support/processes.js';
import { root } from './support/programs.js';
import { AFTERNOON_GALE, GALE, startPushServer } from './support/pushes.js';
import { seeded } from './support/randomWeather.js';
import { DENVER, needsPostgres, placeNumber } from './support/server.js';

async function twoWorkers(t, options) {
  const first = await startPushServer(t, { database: 'postgres', hourly: AFTERNOON_GALE, ...options });
  const second = await startPushServer(t, { beside: first });
  return { ...first, second, runBoth: () => Promise.all([first.runJobs(), second.runJobs()]) };
}

describe('two workers on PostgreSQL', needsPostgres, () => {
  test('at 11:59 and 12:01 they make one entry and one push for each place, and one briefing', async (t) => {
    const { subscriber, runBoth, clock, pushes, db, logs, second } = await twoWorkers(t, {
      now: '2027-01-05T11:59Z',
    });
    for (let n = 0; n < 12; n++)
      await subscriber({
        subject: `user${n}`,
        places: [DENVER, placeNumber(n)],
        account: { morningTime: '12:10' },
      });
    for (const minutes of [0, 2, 5, 4, 1, 30, 30]) {
      clock.advance(minutes * MINUTE);
      await runBoth();
    }
    const sent = pushes().map(({ token, title }) => token + title);
    assert.deepEqual(
      [await db.$count(notices, eq(notices.source, 'hazard')), sent.length, new Set(sent).size],
      [24, 36, 36],
    );
    assert.deepEqual([...logs, ...second.logs], []);
  });

  test('finding the same storm at once, in one cell or in two close by, they tell it once', async (t) => {
    const { subscriber, services, second, db, clock, pushes } = await twoWorkers(t);
    const here = { ...DENVER, lat: DENVER.lat + 0.02, isDeviceLocation: true };
    const [facts] = hazardsOf(constructedOutlook({ now: clock(), hourly: AFTERNOON_GALE }));
    const gale = { source: 'hazard', subject: facts.type, start: facts.start, end: facts.end, facts };
    const ids = [];
    for (let n = 0; n < 10; n++)
      ids.push((await subscriber({ subject: `user${n}`, places: [DENVER, here] })).account.id);
    const find = ({ context }, place, userIds) =>
      recordFor(
        context,
        'hazard',
        userIds,
        async () =>
          ({ lat }) =>
            lat === place.lat ? [gale] : undefined,
      );
    await Promise.all(
      [DENVER, here].flatMap((place) => [
        find(services, place, ids),
        find(second.services, place, ids.toReversed()),
      ]),
    );
    const { signal } = new AbortController();
    await Promise.all([services, second.services].map(({ sender }) => sender.sendDue(signal)));
    assert.deepEqual([await db.$count(notices), pushes().length], [20, 10]);
  });

  test('users who sign out, delete a place or leave during a run cost the others nothing', async (t) => {
    const { subscriber, runBoth, clock, pushes, logs, second } = await twoWorkers(t);
    const users = [];
    for (let n = 0; n < 16; n++)
      users.push(await subscriber({ subject: `user${n}`, account: { morningTime: '12:05' } }));
    clock.advance(5 * MINUTE);
    const leaving = users.slice(4).map(async (user, n) => {
      await sleep(n * 15);
      return (
        await user.call('DELETE', ['/v1/session', '/v1/account', `/v1/places/${user.places[0].id}`][n % 3])
      ).status;
    });
    await runBoth();
    assert.ok((await Promise.all(leaving)).every((status) => status < 300));
    for (const { pushToken } of users.slice(0, 4))
      assert.equal(pushes().filter(({ token }) => token === pushToken).length, 2);
    assert.deepEqual([...logs, ...second.logs], []);
  });

  test('of several accounts that claim one token at once, one has it', async (t) => {
    const { signIn, second, db } = await twoWorkers(t);
    const users = [];
    for (let n = 0; n < 6; n++) users.push(await signIn({ subject: `user${n}` }));
    const device = { token: 'stand-in:one-and-the-same-phone', permission: 'granted', hour12: false };
    const replies = await Promise.all(
      users.map((user, n) => (n % 2 ? user.call : second.callWith(user.token))('PUT', '/v1/device', device)),
    );
    assert.deepEqual(
      [replies.map(({ status }) => status), await db.$count(devices)],
      [Array(6).fill(204), 1],
    );
  });

  test('when all open connections hang and new ones work, a worker goes on with its jobs and its pushes', async (t) => {
    const relay = await startRelay(t, await createDatabase());
    const server = await startPushServer(t, {
      database: relay.url,
      databaseTimeout: 1000,
      clock: Date.now,
      now: Date.now(),
      hourly: () => GALE,
    });
    const { services, closers, subscriber, pushes } = server;
    const checks = JOBS.filter(({ name }) => name === 'check-alerts');
    // The first has the second run at once, through pg-boss.
    const feeder = { name: 'feeder', every: 500, feeds: 'check-alerts', run: async () => {} };
    closers.push(
      await startWorker(services, [feeder, ...checks, ...JOBS.filter(({ name }) => name === 'send-pushes')]),
    );
    const ada = await subscriber({ places: [] });
    relay.hang();
    await eventually(async () => assert.ok(await ada.addPlace()));
    await eventually(() => assert.equal(pushes().length, 1));
  });

  test('killing a worker 20 times during a run loses no alert and makes no second entry', async (t) => {
    const server = await startPushServer(t, { database: 'postgres', hourly: during(16, 18, GALE) });
    const { subscriber, standIn, fcm, clock, db, pushes } = server;
    const clockFile = join(scratchFolder(), 'offset');
    const env = {
      ONLY: 'jobs',
      CLOCK_FILE: clockFile,
      WEATHER: JSON.stringify(standIn.weather),
      PUSH: JSON.stringify(fcm.settings),
    };
    const folder = scratchFolder();
    async function launchWorker() {
      // These stand for the time that passes until the dead worker's claims and its place in the queue have run out.
      clock.advance(6 * MINUTE);
      writeFileSync(clockFile, String(clock() - Date.now()));
      await db.execute('update forecasts set claimed_until = now()');
      await db.execute('delete from pgboss.job').catch(() => {});
      return launch([join(root, 'e2e/support/postgresServer.js'), server.databaseUrl, folder], { env });
    }

    let onCall = () => {};
    const forecast = standIn.answerOf('forecast');
    standIn.set(
      'forecast',
      (call) => (onCall(call.query.has('daily') ? 'forecast' : 'screen'), forecast(call)),
    );
    fcm.answer = () => onCall('push');
    const random = seeded(11);
    const KILLS = 20;

    for (let kill = 0; kill < KILLS; kill++) {
      await subscriber({ subject: `user${kill}`, places: [0, 1, 2].map((n) => placeNumber(3 * kill + n)) });
      // While it screens, while it writes what a forecast showed, and while FCM takes a push.
      const [step, longest] = [
        ['screen', 10],
        ['forecast', 250],
        ['push', 5],
      ][kill % 3];
      const reached = new Promise((resolve) => (onCall = (name) => void (name === step && resolve())));
      const worker = await launchWorker();
      await reached;
      await sleep(random() * longest);
      await worker.stop('SIGKILL');
    }

    const worker = await launchWorker();
    t.after(() => worker.stop('SIGKILL'));
    await eventually(async () =>
      assert.equal((await db.select().from(devices)).flatMap(({ told }) => told).length, 3 * KILLS),
    );
    const entries = await db.select().from(notices);
    assert.deepEqual(
      [entries.length, new Set(entries.map(({ placeId }) => placeId)).size],
      [3 * KILLS, 3 * KILLS],
    );
    // A push that was sent again has the id of the first, so a phone shows one.
    const shown = new Set(pushes().map(({ android, data }) => `${data.placeId} ${android.notification.tag}`));
    assert.deepEqual([...shown].sort(), entries.map(({ placeId, id }) => `${placeId} ${id}.0`).sort());
    assert.ok(pushes().length > shown.size, 'no kill fell between a send and its record');
  });
});
