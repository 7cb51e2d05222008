/** @import { Services } from './services.js' */
import { MINUTE } from '../src/services/weather/time.js';
import { sweepWebSignIns } from './account/webSignIn.js';
import { sweepAllowances } from './allowances.js';
import { acknowledgeDuePurchases, recheckDueSubscriptions } from './billing/dueWork.js';
import { sweepForecasts } from './forecast/rows.js';
import { sweepCompositions } from './insights/compositions.js';
import { sweepReports } from './insights/reports.js';
import { sweepNotices } from './notices/inbox.js';
import { sweepDeletedPlaces } from './places/deleted.js';
import { sweepDeletedPlans } from './plans/deleted.js';
import { ADAPTER_IDS } from './providers/warnings/index.js';
import { sweepRadarFiles } from './radar/files.js';

/**
 * Each job finds what is due in our own tables, so a run that is missed,
 * repeated or killed loses nothing.
 * @typedef {object} Job
 * @property {string} name
 * @property {string} [cron] When one worker does it.
 * @property {number} [every] Or, for what cannot wait: every worker does it, with this long a rest between runs.
 * @property {number} [lanes] How many such runs a worker has going at once.
 * @property {number} lateAfter How long it may go without a finished run before the health check says so.
 * @property {string} [feeds] The job that takes over its results, and so need not wait for its own next turn. A run that
 *   gives `false` had none.
 * @property {(services: Services, signal: AbortSignal) => Promise<unknown>} run
 */

const LATE_AFTER = 10 * MINUTE;
const EVERY_MINUTE = { cron: '* * * * *', lateAfter: LATE_AFTER };

/** These may have work for many minutes on end. */
const LONG = { ...EVERY_MINUTE, lateAfter: 30 * MINUTE };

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
    name: 'acknowledge-purchases',
    ...EVERY_MINUTE,
    run: ({ context, stores }, signal) => acknowledgeDuePurchases(context, stores, signal),
  },
  { name: 'survey-places', ...LONG, run: ({ warnings }, signal) => warnings.surveyDue(signal) },
  // A job for each, so that a slow agency delays only its own warnings.
  ...ADAPTER_IDS.map((id) => ({
    name: `read-${id}`,
    every: 3000,
    // One adapter can have many agencies, and a new one need not wait while another is slow.
    lanes: 2,
    lateAfter: LATE_AFTER,
    feeds: 'match-warnings',
    run: (/** @type {Services} */ { telling }, /** @type {AbortSignal} */ signal) => telling.read(id, signal),
  })),
  // In case the worker that read the feed has died, and for a phone whose new position is not yet surveyed.
  {
    name: 'match-dangers',
    every: 15_000,
    lateAfter: LATE_AFTER,
    run: ({ telling }, signal) => telling.dangers(signal),
  },
  {
    name: 'match-warnings',
    ...LONG,
    cron: '*/5 * * * *',
    run: ({ telling }, signal) => telling.everywhere(signal),
  },
  { name: 'check-alerts', ...LONG, run: ({ alertChecks }, signal) => alertChecks.checkDue(signal) },
  { name: 'check-plans', ...LONG, run: ({ planChecks }, signal) => planChecks.checkDue(signal) },
  {
    name: 'check-rain',
    ...EVERY_MINUTE,
    run: async ({ rainChecks }, signal) => rainChecks?.checkDue(signal),
  },
  {
    name: 'fetch-for-briefings',
    ...LONG,
    feeds: 'compose-briefings',
    run: async ({ briefings }, signal) => briefings?.fetchAhead(signal),
  },
  {
    name: 'compose-briefings',
    ...LONG,
    run: async ({ briefings }, signal) => briefings?.composeAhead(signal),
  },
  {
    name: 'write-briefings',
    ...EVERY_MINUTE,
    run: async ({ briefings }, signal) => briefings?.writeDue(signal),
  },
  {
    name: 'send-pushes',
    every: 1000,
    // With several, one slow reply from FCM holds up only its own batch.
    lanes: 4,
    lateAfter: LATE_AFTER,
    run: async ({ sender }, signal) => sender?.sendDue(signal),
  },
  {
    name: 'sweep',
    ...EVERY_MINUTE,
    async run({ context: { db, clock }, sessions, identity }) {
      await sessions.sweep();
      await identity.sweepNonces();
      await sweepWebSignIns(db, clock());
      await sweepReports(db, clock());
      await sweepAllowances(db, clock());
      await sweepForecasts(db, clock());
      await sweepCompositions(db, clock());
      await sweepNotices(db, await sweepDeletedPlaces(db, clock()), clock());
      await sweepDeletedPlans(db, clock());
      await sweepRadarFiles(db, clock());
    },
  },
];
