/** @import { Job } from './jobs.js' */
/** @import { Services } from './services.js' */
import { PgBoss } from 'pg-boss';
import { describeError } from './errors.js';
import { JOBS } from './jobs.js';
import { jobRuns } from './schema/jobs.js';

/** A run that has more to do stops after this long, and leaves the rest to the next. */
const LONGEST_RUN = 50_000;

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

/**
 * Runs a job once, and records that it finished, unless it was stopped with work left to do.
 * @param {Services} services
 * @param {Job} job
 * @param {AbortSignal} signal
 */
export async function runJob(services, { name, run }, signal) {
  const { db, clock, log } = services.context;
  try {
    await run(services, signal);
    if (signal.aborted) return;
    const finishedAt = new Date(clock());
    await db
      .insert(jobRuns)
      .values({ name, finishedAt })
      .onConflictDoUpdate({ target: jobRuns.name, set: { finishedAt } });
  } catch (error) {
    // It is not passed on, because pg-boss would store its message, which can hold a query's parameters.
    log.error({ job: name, ...describeError(error) }, 'job failed');
  }
}

/**
 * Works the jobs until the returned function is called. Any number of workers may share a database.
 * @param {Services} services
 * @param {Job[]} [jobs]
 * @returns {Promise<() => Promise<void>>}
 */
export async function startWorker(services, jobs = JOBS) {
  const boss = new PgBoss(services.database.jobStore);
  boss.on('error', (error) => services.context.log.error(describeError(error), 'job queue failed'));
  await boss.start();

  /** @type {Set<AbortController>} */
  const runs = new Set();
  let isStopping = false;

  /** @param {Job} job */
  async function work(job) {
    const run = new AbortController();
    const timer = setTimeout(() => run.abort(), LONGEST_RUN);
    runs.add(run);
    await runJob(services, job, run.signal);
    runs.delete(run);
    clearTimeout(timer);
    if (isStopping) return;
    if (run.signal.aborted) await boss.send(job.name);
    if (job.feeds) await boss.send(job.feeds);
  }

  for (const { name } of jobs) await boss.createQueue(name, QUEUE);
  for (const job of jobs) {
    await boss.schedule(job.name, job.cron);
    // A first run at once catches up on what fell due while no worker ran.
    await boss.send(job.name);
    await boss.work(job.name, () => work(job));
  }

  return async () => {
    isStopping = true;
    runs.forEach((run) => run.abort());
    await boss.stop({ timeout: 10_000 });
  };
}
