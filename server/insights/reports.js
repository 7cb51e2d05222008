/** @import { Api, Context } from '../context.js' */
/** @import { Database } from '../database.js' */
import { lte } from 'drizzle-orm';
import { z } from 'zod';
import { reportSchema } from '../../src/services/contract/insights.js';
import { DAY } from '../../src/services/weather/time.js';
import { createSpending } from '../allowances.js';
import { reports } from '../schema/insights.js';

const KEPT_FOR = 90 * DAY;

/**
 * Takes a user's report of an AI text, for the operator to read.
 * @param {Api} api
 * @param {{ context: Context }} services
 */
export function addReportRoute(api, { context }) {
  const { withUser, clock, log, rateLimits } = context;
  const spend = createSpending(context, { reports: rateLimits.reports }, 'Too many reports for one day.');

  api.post(
    '/reports',
    { schema: { body: reportSchema, response: { 204: z.undefined() } } },
    async ({ userId, payer, body }, reply) => {
      await spend(payer, 1);
      await withUser(userId, async (tx) =>
        tx.insert(reports).values({ ...body, userId, createdAt: new Date(clock()) }),
      );
      log.warn({ kind: body.kind, reason: body.reason }, 'AI text reported');
      return reply.code(204).send();
    },
  );
}

/**
 * @param {Database} db
 * @param {number} now
 */
export async function sweepReports(db, now) {
  await db.delete(reports).where(lte(reports.createdAt, new Date(now - KEPT_FOR)));
}
