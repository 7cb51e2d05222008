/** @import { FastifyPluginAsync } from 'fastify' */
/** @import { Api } from '../server/context.js' */
/** @import { Services } from '../server/services.js' */
import AsyncLock from 'async-lock';
import { eq, isNotNull, min, sql } from 'drizzle-orm';
import { z } from 'zod';
import { LEAD } from '../server/briefings/briefings.js';
import { JOBS } from '../server/jobs.js';
import { checkedCells } from '../server/schema/alerts.js';
import { subscriptions } from '../server/schema/billing.js';
import { briefings } from '../server/schema/briefings.js';
import { devices } from '../server/schema/notices.js';
import { plans } from '../server/schema/plans.js';
import { rainChoices } from '../server/schema/radar.js';
import { runJob } from '../server/worker.js';
import { ceilTo, MINUTE } from '../src/services/weather/time.js';

const advanceSchema = z.object({
  advanceMinutes: z
    .number()
    .min(0)
    .max(60 * 24 * 62),
});

/**
 * When a job other than the sender next has work to do.
 * @param {Services} services
 */
async function nextWork({ context: { db } }) {
  const [[waiting], ...others] = await Promise.all([
    db
      .select({ at: min(briefings.dueAt) })
      .from(briefings)
      .where(eq(briefings.stage, 'waiting')),
    ...[briefings, checkedCells, rainChoices, plans].map((table) =>
      db.select({ at: min(table.dueAt) }).from(table),
    ),
    ...[subscriptions.checkAt, subscriptions.acknowledgeAt].map((column) =>
      db.select({ at: min(column) }).from(subscriptions),
    ),
  ]);
  const times = others.map(([{ at }]) => at?.getTime() ?? Infinity);
  return ceilTo(Math.min((waiting.at?.getTime() ?? Infinity) - LEAD.least, ...times), 1000);
}

/**
 * When the sender next has a phone to look at.
 * @param {Services} services
 */
async function nextSend({ context: { db }, sender }) {
  const at = sql`min(greatest(${devices.dueAt}, ${devices.heldUntil}))`.mapWith(devices.dueAt);
  const [first] = await db.select({ at }).from(devices).where(isNotNull(devices.dueAt));
  return (sender && first.at?.getTime()) ?? Infinity;
}

const SENDING = JOBS.filter(({ name }) => name === 'send-pushes');

/**
 * Moves a clock on, stopping to run the jobs whenever they have work, as a worker would have.
 * @param {Services} services
 * @param {(span: number) => void} advance
 * @param {number} span
 */
export async function passTime(services, advance, span) {
  /** @param {typeof JOBS} jobs */
  async function run(jobs) {
    for (const job of jobs) await runJob(services, job, new AbortController().signal);
  }
  const { clock } = services.context;
  await run(JOBS);
  for (let left = span, sinceJobs = 0; left > 0;) {
    const toJobs = Math.min(left, Math.max(MINUTE - sinceJobs, (await nextWork(services)) - clock()));
    const step = Math.min(toJobs, Math.max(1000, (await nextSend(services)) - clock()));
    advance(step);
    left -= step;
    // While a push waits, the feeds are read each minute, so that it leaves only if it is still true.
    sinceJobs = step === toJobs || sinceJobs + step >= MINUTE ? 0 : sinceJobs + step;
    await run(sinceJobs ? SENDING : JOBS);
  }
}

/** A replay's clock, which can be set and moved on. */
export function createReplayClock() {
  let offset = 0;
  const turns = new AsyncLock({ maxPending: Infinity });

  return {
    now: () => Date.now() + offset,
    offset: () => offset,
    /** @param {number} time */
    set: (time) => void (offset = time - Date.now()),

    /**
     * For the worker. They wait while the clock moves, so that none is half done when the move is answered.
     * @type {typeof JOBS}
     */
    jobs: JOBS.map((job) => ({ ...job, run: (...args) => turns.acquire('jobs', () => job.run(...args)) })),

    /**
     * @param {Services} services
     * @returns {FastifyPluginAsync}
     */
    routes: (services) => async (scope) => {
      const api = /** @type {Api} */ (scope);
      const state = () => ({ now: Date.now() + offset, clockOffset: offset });
      api.get('/clock', async () => state());
      api.post('/clock', { schema: { body: advanceSchema } }, async ({ body }) => {
        const span = Math.round(body.advanceMinutes * MINUTE);
        await turns.acquire('jobs', () => passTime(services, (step) => (offset += step), span));
        return state();
      });
    },
  };
}
