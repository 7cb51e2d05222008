/** @import { Insight } from '../../src/services/weather/insights/types.js' */
/** @import { Taken } from '../allowances.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { Ask } from './cache.js' */
import { and, eq } from 'drizzle-orm';
import { MINUTE } from '../../src/services/weather/time.js';
import { users } from '../schema/account.js';
import { insightAttempts } from '../schema/insights.js';
import { places } from '../schema/places.js';
import { inputHash, lookUp, store } from './cache.js';
import { refund, reserve } from './quota.js';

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
 * @param {Context} context
 * @param {Ask} ask
 * @returns {Promise<Taken | 'busy' | 'declined'>} Busy while another server makes the same call.
 */
export const beginAttempt = ({ withUser }, ask) =>
  withUser(ask.userId, async (tx, { timezone }) => {
    const { payer, placeId, facts } = ask;
    if (!(await holdPlace(tx, ask)) || (await lookUp(tx, ask)).cached) return 'declined';

    const hash = inputHash(facts);
    const [previous] = await tx.select().from(insightAttempts).where(attemptOf(ask));
    const age = previous ? Math.abs(facts.now - previous.startedAt.getTime()) : Infinity;
    if (previous?.state === 'running' && age < RUNNING_FOR) return 'busy';
    const tries = previous?.inputHash === hash && age < RETRY_PAUSE ? previous.tries : 0;
    const reserved = tries < TRIES_PER_INPUT && (await reserve(tx, { payer, timezone }, facts.now));
    if (!reserved) return 'declined';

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
    return reserved;
  });

/** @param {Database} db @param {Ask} ask */
export const isRunning = async (db, ask) =>
  (await db.select().from(insightAttempts).where(attemptOf(ask)))[0]?.state === 'running';

/**
 * Stores the result of a call, or refunds it if there is none. The user or place may have gone meanwhile.
 * @param {Database} db
 * @param {Ask} ask
 * @param {Taken} reserved
 * @param {Insight | 'failed' | 'notCalled'} result
 */
export async function endAttempt(db, ask, reserved, result) {
  if (typeof result === 'string')
    await refund(db, reserved, { wasCalled: result === 'failed', now: ask.facts.now });
  await db.transaction(async (tx) => {
    // The user's row first, as in a deletion, so that the two cannot deadlock.
    await tx.select().from(users).where(eq(users.id, ask.userId)).for('key share');
    if (!(await holdPlace(tx, ask))) return;
    if (typeof result !== 'string') await store(tx, ask, result);
    if (result === 'failed') await tx.update(insightAttempts).set({ state: 'failed' }).where(attemptOf(ask));
    else await tx.delete(insightAttempts).where(attemptOf(ask));
  });
}
