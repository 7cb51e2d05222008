/** @import { Health } from '../src/services/contract/health.js' */
/** @import { Api } from './context.js' */
/** @import { Services } from './services.js' */
import { healthSchema } from '../src/services/contract/health.js';
import { describeError } from './errors.js';
import { JOBS } from './jobs.js';
import { jobRuns } from './schema/jobs.js';

/**
 * A late job leaves the status at 200, since taking this server away from its users would not help.
 * @param {Api} api
 * @param {Services} services
 */
export function addHealthRoute(api, { context: { db, clock, log }, database }) {
  const startedAt = clock();

  /** @returns {Promise<Health['worker']>} */
  async function readWorker() {
    const runs = await db.select().from(jobRuns);
    const jobs = JOBS.map(({ name, lateAfter }) => {
      const finishedAt = runs.find((run) => run.name === name)?.finishedAt.getTime() ?? null;
      return { name, finishedAt, isLate: clock() - (finishedAt ?? startedAt) > lateAfter };
    });
    if (jobs.some(({ isLate }) => isLate)) return { status: 'late', jobs };
    return { status: jobs.every(({ finishedAt }) => finishedAt) ? 'ok' : 'unknown', jobs };
  }

  api.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: healthSchema, 503: healthSchema } } },
    async (_request, reply) => {
      // Read first: by the time that this request has a connection, those before it have stopped waiting.
      const pool = database.pool();
      try {
        const worker = await readWorker();
        const status = worker.status === 'late' ? 'degraded' : 'ok';
        return reply.send({ status, database: 'ok', pool, worker });
      } catch (error) {
        log.error({ pool, ...describeError(error) }, 'health check failed');
        const worker = { status: /** @type {const} */ ('unknown'), jobs: [] };
        return reply.code(503).send({ status: 'down', database: 'unavailable', pool, worker });
      }
    },
  );
}
