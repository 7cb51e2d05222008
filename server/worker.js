/** @import { Job } from './jobs.js' */
/** @import { Services } from './services.js' */
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { PgBoss } from 'pg-boss';
import { MINUTE } from '../src/services/weather/time.js';
import { describeError } from './errors.js';
import { JOBS } from './jobs.js';
import { jobRuns } from './schema/jobs.js';

/** A run that has more to do stops after this long, and leaves the rest to the next. */
const LONGEST_RUN = 50_000;

/** How long stopping waits for the runs that are under way. */
const STOP_WAIT = 10_000;

const QUEUE = /** @type {const} */ ({
  // One run at a time and at most one waiting, however many workers there are.
  policy: 'stately',
  // The next scheduled run is the retry.
  retryLimit: 0,
  // Without these, a killed worker's run would block its queue for 15 minutes.
  heartbeatSeconds: 30,
  expireInSeconds: 120,
  deleteAfterSeconds: 3600,
});

/** How often pg-boss looks for a run whose worker has died. */
const SUPERVISION = { superviseIntervalSeconds: 10, monitorIntervalSeconds: 10 };

/**
 * Runs a job once, and records that it finished, unless it was stopped with work left to do.
 * @param {Services} services
 * @param {Job} job
 * @param {AbortSignal} signal
 * @param {Map<string, number>} [recorded] When each job was last recorded, so that one that runs every second is not.
 * @returns {Promise<boolean>} Whether it may have left work for the job that it feeds.
 */
export async function runJob(services, { name, run }, signal, recorded = new Map()) {
  const { db, clock, log } = services.context;
  try {
    const hasResults = (await run(services, signal)) !== false;
    if (signal.aborted || clock() - (recorded.get(name) ?? -Infinity) < MINUTE / 2) return hasResults;
    recorded.set(name, clock());
    const finishedAt = new Date(clock());
    await db
      .insert(jobRuns)
      .values({ name, finishedAt })
      .onConflictDoUpdate({ target: jobRuns.name, set: { finishedAt } });
    return hasResults;
  } catch (error) {
    // It is not passed on, because pg-boss would store its message, which can hold a query's parameters.
    log.error({ job: name, ...describeError(error) }, 'job failed');
    return true;
  }
}

/**
 * Works the jobs until the returned function is called. Any number of workers may share a database.
 * @param {Services} services
 * @param {Job[]} [jobs]
 * @returns {Promise<() => Promise<void>>}
 */
export async function startWorker(services, jobs = JOBS) {
  const boss = new PgBoss({ ...services.database.jobStore, ...SUPERVISION });
  const report = (/** @type {unknown} */ error) =>
    services.context.log.error(describeError(error), 'job queue failed');
  boss.on('error', report);
  await boss.start();

  const stopping = new AbortController();
  // Each lane of each job listens while it rests.
  setMaxListeners(0, stopping.signal);
  /** @type {Set<AbortController>} */
  const runs = new Set();
  const recorded = new Map();

  /** @param {Job} job */
  async function work(job) {
    const run = new AbortController();
    const timer = setTimeout(() => run.abort(), LONGEST_RUN);
    runs.add(run);
    const hasResults = await runJob(services, job, run.signal, recorded);
    runs.delete(run);
    clearTimeout(timer);
    if (stopping.signal.aborted) return;
    if (run.signal.aborted && job.cron) await boss.send(job.name);
    if (job.feeds && hasResults) await boss.send(job.feeds);
  }

  /** @param {Job} job */
  async function repeat(job) {
    while (!stopping.signal.aborted) {
      await work(job).catch(report);
      // Uneven rests keep the lanes from all looking at the same moment.
      await sleep(Number(job.every) * (0.5 + Math.random()), undefined, { signal: stopping.signal }).catch(
        () => {},
      );
    }
  }

  const scheduled = jobs.filter(({ cron }) => cron);
  for (const { name } of scheduled) await boss.createQueue(name, QUEUE);
  const loops = jobs.flatMap((job) =>
    job.every ? Array.from({ length: job.lanes ?? 1 }, () => repeat(job)) : [],
  );
  for (const job of scheduled) {
    await boss.schedule(job.name, String(job.cron));
    // A first run at once catches up on what fell due while no worker ran.
    await boss.send(job.name);
    await boss.work(job.name, () => work(job));
  }

  return async () => {
    stopping.abort();
    runs.forEach((run) => run.abort());
    await Promise.all([
      boss.stop({ timeout: STOP_WAIT }),
      Promise.race([Promise.all(loops), sleep(STOP_WAIT, undefined, { ref: false })]),
    ]);
  };
}
