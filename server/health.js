/** @import { Health } from '../src/services/contract/health.js' */
/** @import { Api } from './context.js' */
/** @import { Services } from './services.js' */
import { healthSchema } from '../src/services/contract/health.js';
import { checkTrouble } from './alerts/checkedCells.js';
import { describeError } from './errors.js';
import { JOBS } from './jobs.js';
import { pushTrouble } from './notices/phones.js';
import { jobRuns } from './schema/jobs.js';

/**
 * Being degraded leaves the status at 200, since taking this server away from its users would not help.
 * @param {Api} api
 * @param {Services} services
 */
export function addHealthRoute(api, { context: { db, clock, log }, database, warnings, sender }) {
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
        const causes = [
          ...(sender ? await pushTrouble(db, clock()) : []),
          ...(await warnings.current()).troubles,
          ...(await checkTrouble(db, clock())),
          ...worker.jobs.flatMap(({ name, isLate }) => (isLate ? `The job ${name} is late.` : [])),
        ];
        return reply.send({
          status: causes.length ? 'degraded' : 'ok',
          causes,
          database: 'ok',
          pool,
          worker,
        });
      } catch (error) {
        log.error({ pool, ...describeError(error) }, 'health check failed');
        const worker = { status: /** @type {const} */ ('unknown'), jobs: [] };
        return reply.code(503).send({ status: 'down', causes: [], database: 'unavailable', pool, worker });
      }
    },
  );
}
