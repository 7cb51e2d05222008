import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAccountServer } from '../e2e/support/accounts.js';
import { eventually } from '../e2e/support/eventually.js';
import { needsPostgres, startServer } from '../e2e/support/server.js';
import { DAY, HOUR, MINUTE } from '../src/services/weather/time.js';
import { describeError } from './errors.js';
import { JOBS } from './jobs.js';
import { runJob, startWorker } from './worker.js';

const rowsOf = async (db, table) => (await db.execute(`select * from ${table}`)).rows;

test("Apple's token is revoked however long Apple is down, and is then forgotten", async (t) => {
  const { user, apple, clock, runJobs, db } = await startAccountServer(t);
  const ada = await user();
  apple.faults.revoke = 'fail';
  assert.equal((await ada.call('DELETE', '/v1/account')).status, 204);
  await runJobs();
  assert.equal(apple.calls.revoke, 1);
  for (let day = 0; day < 40; day++) {
    clock.advance(DAY);
    await runJobs();
  }
  assert.doesNotMatch(JSON.stringify(await rowsOf(db, 'revocations')), /refresh\.|"ada"/);

  delete apple.faults.revoke;
  clock.advance(6 * HOUR);
  await runJobs();
  assert.deepEqual([apple.appleId.revokedTokens.length, await rowsOf(db, 'revocations')], [1, []]);
});

test('a payer who never opens the app is rechecked at expiry and daily', async (t) => {
  const { subscriber, apple, clock, runJobs, services } = await startAccountServer(t);
  await subscriber();
  const stored = () => services.entitlements.stored('ada');
  async function callsAt(time) {
    const before = apple.calls.store;
    clock.set(time);
    await runJobs();
    return apple.calls.store - before;
  }
  const { expiresAt } = await stored();
  assert.deepEqual([await callsAt(clock() + 23 * HOUR), await callsAt(clock() + HOUR)], [0, 1]);
  assert.deepEqual([await callsAt(expiresAt - HOUR), await callsAt(expiresAt - MINUTE)], [1, 0]);
  assert.equal(await callsAt(expiresAt), 1);
  assert.equal((await stored()).expiresAt, expiresAt + 30 * DAY);

  apple.store.apply('refund');
  apple.faults.store = 'fail';
  assert.deepEqual([await callsAt(clock() + DAY), await callsAt(clock() + MINUTE)], [1, 0]);
  assert.equal((await stored()).active, true);
  delete apple.faults.store;
  assert.equal(await callsAt(clock() + 10 * MINUTE), 1);
  assert.equal((await stored()).active, false);
});

test('two workers check each due subscription once', needsPostgres, async (t) => {
  const first = await startServer(t, { database: 'postgres' });
  const second = await startServer(t, { beside: first });
  for (let n = 0; n < 30; n++) await first.signIn({ subject: `user${n}` });
  const before = first.apple.calls.store;
  first.clock.advance(DAY);
  await Promise.all([first.runJobs(), second.runJobs()]);
  assert.equal(first.apple.calls.store - before, 30);
});

for (const [database, needs] of [
  ['pglite', {}],
  ['postgres', needsPostgres],
]) {
  test(
    `on ${database}, a worker runs and schedules the jobs, and health says when they are late`,
    needs,
    async (t) => {
      const { services, callWith, clock, closers, db, logs } = await startServer(t, { database });
      async function health() {
        const { status, body } = await callWith()('GET', '/v1/health');
        return [status, body.status, body.worker.status];
      }
      assert.deepEqual(await health(), [200, 'ok', 'unknown']);
      clock.advance(11 * MINUTE);
      assert.deepEqual(await health(), [200, 'degraded', 'late']);

      closers.push(await startWorker(services));
      await eventually(async () => assert.deepEqual(await health(), [200, 'ok', 'ok']));
      clock.advance(11 * MINUTE);
      assert.equal((await health())[2], 'late');
      assert.equal((await rowsOf(db, 'pgboss.schedule')).length, JOBS.filter(({ cron }) => cron).length);
      assert.deepEqual(logs, []);
    },
  );
}

test("a failed job is logged without its query's values, and does not count as a run", async (t) => {
  const { services, db, logs } = await startServer(t);
  await runJob(services, { name: 'broken', run: () => db.execute("select 'Denver' from nowhere") });
  const [{ job, cause }] = logs.map((line) => JSON.parse(line));
  assert.deepEqual([job, cause, await rowsOf(db, 'job_runs')], ['broken', 'error 42P01', []]);
  assert.doesNotMatch(logs.join(), /Denver/);
});

test("pg-boss's plain copy of an error is logged by its cause", () => {
  const { message, stack } = new Error('Query read timeout');
  assert.equal(describeError({ message, stack, queue: 'sweep' }).cause, 'Error Query read timeout');
});

test('a run that is stopped with work left does not count, so a backlog shows as late', async (t) => {
  const { services, db } = await startServer(t);
  await runJob(services, { name: 'behind', run: async () => {} }, AbortSignal.abort());
  assert.deepEqual(await rowsOf(db, 'job_runs'), []);
});
