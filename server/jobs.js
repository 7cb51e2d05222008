/** @import { Services } from './services.js' */
import { MINUTE } from '../src/services/weather/time.js';
import { sweepAllowances } from './allowances.js';
import { recheckDueSubscriptions } from './billing/rechecks.js';
import { sweepForecasts } from './forecast/rows.js';
import { sweepCompositions } from './insights/compositions.js';

/**
 * Work that one worker does at a time. Each job finds what is due in our own tables, so a run that is missed,
 * repeated or killed loses nothing.
 * @typedef {object} Job
 * @property {string} name
 * @property {string} cron
 * @property {number} lateAfter How long it may go without a finished run before the health check says so.
 * @property {(services: Services, signal: AbortSignal) => Promise<unknown>} run
 */

const EVERY_MINUTE = { cron: '* * * * *', lateAfter: 10 * MINUTE };

/** @type {Job[]} */
export const JOBS = [
  {
    name: 'revoke-apple-tokens',
    ...EVERY_MINUTE,
    run: ({ revocations }, signal) => revocations.retryDue(signal),
  },
  {
    name: 'recheck-subscriptions',
    ...EVERY_MINUTE,
    run: ({ context, checks }, signal) => recheckDueSubscriptions(context, checks, signal),
  },
  {
    name: 'sweep',
    ...EVERY_MINUTE,
    async run({ context: { db, clock }, sessions, identity }) {
      await sessions.sweep();
      await identity.sweepNonces();
      await sweepAllowances(db, clock());
      await sweepForecasts(db, clock());
      await sweepCompositions(db, clock());
    },
  },
];
