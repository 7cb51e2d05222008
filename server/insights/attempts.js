/** @import { Insight } from '../../src/services/weather/insights/types.js' */
/** @import { Database } from '../database.js' */
/** @import { Ask } from './cache.js' */
/** @import { Quota } from './quota.js' */
import { and, eq } from 'drizzle-orm';
import { MINUTE } from '../../src/services/weather/time.js';
import { insightAttempts } from '../schema/insights.js';
import { places } from '../schema/places.js';
import { inputHash, lookUp, store } from './cache.js';
import { DAILY_FAILURES, limitEnd, lockQuota, refund, reserve } from './quota.js';

export const TRIES_PER_INPUT = 3;
export const RETRY_PAUSE = 30 * MINUTE;

/** After this, a call's server is taken to have died. */
const RUNNING_FOR = MINUTE / 2;

/** @param {Ask} ask */
const attemptOf = ({ placeId, facts }) =>
  and(eq(insightAttempts.placeId, placeId), eq(insightAttempts.kind, facts.kind));

/** Whether the place exists; if so it cannot go before the transaction ends. @param {Database} tx @param {Ask} ask */
const holdPlace = async (tx, { placeId }) =>
  (await tx.select({ id: places.id }).from(places).where(eq(places.id, placeId)).for('key share')).length > 0;

/**
 * Decides under the user's lock whether a call may be made, and if so counts it in advance.
 * @param {Database} db
 * @param {Ask} ask
 * @returns {Promise<Quota | 'busy' | 'declined'>} Busy while another server makes the same call.
 */
export const beginAttempt = (db, ask) =>
  db.transaction(async (tx) => {
    const { userId, placeId, facts } = ask;
    const quota = await lockQuota(tx, userId, facts.now);
    if (!quota || !(await holdPlace(tx, ask)) || (await lookUp(tx, ask)).cached) return 'declined';

    const hash = inputHash(facts);
    const [previous] = await tx.select().from(insightAttempts).where(attemptOf(ask));
    const age = previous ? Math.abs(facts.now - previous.startedAt.getTime()) : Infinity;
    if (previous?.state === 'running' && age < RUNNING_FOR) return 'busy';
    const tries = previous?.inputHash === hash && age < RETRY_PAUSE ? previous.tries : 0;
    if (limitEnd(quota, facts.now) || quota.failures >= DAILY_FAILURES || tries >= TRIES_PER_INPUT)
      return 'declined';

    const attempt = {
      inputHash: hash,
      tries: tries + 1,
      startedAt: new Date(facts.now),
      state: /** @type {const} */ ('running'),
    };
    await tx
      .insert(insightAttempts)
      .values({ placeId, kind: facts.kind, ...attempt })
      .onConflictDoUpdate({ target: [insightAttempts.placeId, insightAttempts.kind], set: attempt });
    await reserve(tx, quota);
    return quota;
  });

/** @param {Database} db @param {Ask} ask */
export const isRunning = async (db, ask) =>
  (await db.select().from(insightAttempts).where(attemptOf(ask)))[0]?.state === 'running';

/**
 * Stores the result of a call, or refunds it if there is none. The user or place may have gone meanwhile.
 * @param {Database} db @param {Ask} ask @param {Quota} reserved @param {Insight | null} insight
 */
export const endAttempt = (db, ask, reserved, insight) =>
  db.transaction(async (tx) => {
    if (!(await lockQuota(tx, ask.userId, ask.facts.now))) return;
    if (insight && (await holdPlace(tx, ask))) {
      await store(tx, ask, insight);
      await tx.delete(insightAttempts).where(attemptOf(ask));
    } else {
      await refund(tx, reserved);
      await tx.update(insightAttempts).set({ state: 'failed' }).where(attemptOf(ask));
    }
  });
