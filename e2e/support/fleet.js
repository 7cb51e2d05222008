import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { serialize } from 'node:v8';
import { PgBoss } from 'pg-boss';
import { JOBS } from '../../server/jobs.js';
import { jobRuns } from '../../server/schema/jobs.js';
import { eventually } from './eventually.js';
import { launch, scratchFolder } from './processes.js';
import { root } from './programs.js';

/** This one rests for 15 seconds, and has work only if the reader of a feed has died. */
const AWAITED = JOBS.filter(({ name }) => name !== 'match-dangers');

/** Two servers and two workers, each a process, on the database, clock and stand-ins of a test server. */
export async function startFleet({ databaseUrl, db, services, clock, standIn, fcm, apple, closers }) {
  const clockFile = join(scratchFolder(), 'offset');
  const writeClock = () => writeFileSync(clockFile, String(clock() - Date.now()));
  const env = {
    CLOCK_FILE: clockFile,
    APPLE: serialize(apple.settings).toString('base64'),
    WEATHER: JSON.stringify({ ...standIn.weather, patience: 60_000 }),
    PUSH: JSON.stringify(fcm.settings),
    RADAR: JSON.stringify(standIn.radar),
    GEMINI: JSON.stringify({ apiKey: 'stand-in-gemini-key', model: 'test', baseUrl: standIn.geminiUrl }),
    WARNINGS: JSON.stringify(standIn.warnings(() => 'replay')),
  };
  const started = [];
  async function start(ONLY) {
    const args = [join(root, 'e2e/support/postgresServer.js'), databaseUrl, scratchFolder()];
    const child = await launch(args, { env: { ...env, ONLY } });
    started.push(child);
    assert.ok(child.url, child.output());
    return child;
  }

  writeClock();
  const servers = await Promise.all([start('http'), start('http')]);
  const workers = [await start('jobs'), await start('jobs')];
  const boss = new PgBoss({ ...services.database.jobStore, supervise: false, schedule: false });
  await boss.on('error', () => {}).start();
  closers.push(() =>
    Promise.all([boss.stop({ graceful: false }), ...started.map(({ stop }) => stop('SIGKILL'))]),
  );

  return {
    urls: servers.map(({ url }) => url),
    output: () => started.map(({ output }) => output()).join(''),
    killWorker: () => workers.shift().stop('SIGKILL'),

    async replaceWorker() {
      // This stands for the half minute until pg-boss gives up the runs that the crash cut short.
      await eventually(() => db.execute("delete from pgboss.job where state = 'active'"));
      workers.push(await start('jobs'));
    },

    setClocks() {
      writeClock();
      for (const { pid } of [...servers, ...workers]) process.kill(pid, 'SIGUSR2');
    },

    /** Queues the scheduled jobs, as pg-boss does each minute, and waits until every job has run at this time. */
    work: () =>
      eventually(async () => {
        const runs = await db.select().from(jobRuns);
        const hasRun = ({ name }) => runs.some((run) => run.name === name && run.finishedAt >= clock());
        const left = AWAITED.filter((job) => !hasRun(job));
        for (const { name, cron } of left) if (cron) await boss.send(name);
        assert.deepEqual(
          left.map(({ name }) => name),
          [],
        );
      }, 90_000),
  };
}
