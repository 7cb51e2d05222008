/** @import { Services } from './services.js' */
import { MINUTE } from '../src/services/weather/time.js';
import { sweepWebSignIns } from './account/webSignIn.js';
import { sweepInbox } from './alerts/inbox.js';
import { readAndTell } from './alerts/officialEntries.js';
import { sweepAllowances } from './allowances.js';
import { acknowledgeDuePurchases, recheckDueSubscriptions } from './billing/dueWork.js';
import { sweepForecasts } from './forecast/rows.js';
import { sweepCompositions } from './insights/compositions.js';
import { sweepReports } from './insights/reports.js';
import { AGENCY_IDS } from './providers/warnings/index.js';
import { sweepPushes } from './push/outbox.js';
import { sweepRadarFiles } from './radar/files.js';

/**
 * Work that one worker does at a time. Each job finds what is due in our own tables, so a run that is missed,
 * repeated or killed loses nothing.
 * @typedef {object} Job
 * @property {string} name
 * @property {string} cron
 * @property {number} lateAfter How long it may go without a finished run before the health check says so.
 * @property {string} [feeds] The job that takes over its results, and so need not wait for its own next minute.
 * @property {(services: Services, signal: AbortSignal) => Promise<unknown>} run
 */

const EVERY_MINUTE = { cron: '* * * * *', lateAfter: 10 * MINUTE };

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
  ...AGENCY_IDS.map((id) => ({
    name: `read-${id}`,
    ...EVERY_MINUTE,
    feeds: 'send-pushes',
    run: (/** @type {Services} */ { context, warnings }) => readAndTell(context, warnings, id),
  })),
  {
    name: 'check-alerts',
    ...LONG,
    feeds: 'send-pushes',
    run: ({ alertChecks }, signal) => alertChecks.checkDue(signal),
  },
  {
    name: 'check-plans',
    ...LONG,
    feeds: 'send-pushes',
    run: ({ planChecks }, signal) => planChecks.checkDue(signal),
  },
  {
    name: 'check-rain',
    ...EVERY_MINUTE,
    feeds: 'send-pushes',
    run: async ({ rainWatches }, signal) => rainWatches?.checkDue(signal),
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
    feeds: 'send-pushes',
    run: async ({ briefings }, signal) => briefings?.writeDue(signal),
  },
  { name: 'send-pushes', ...EVERY_MINUTE, run: async ({ outbox }, signal) => outbox?.sendDue(signal) },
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
      await sweepInbox(db, clock());
      await sweepPushes(db, clock());
      await sweepRadarFiles(db, clock());
    },
  },
];
