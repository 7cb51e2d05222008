/** @import { Composition, Written } from '../../src/services/contract/insights.js' */
/** @import { Database } from '../database.js' */
import { and, eq, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { DAY, MINUTE } from '../../src/services/weather/time.js';
import { compositions } from '../schema/insights.js';

export const TRIES_PER_INPUT = 3;
export const RETRY_PAUSE = 30 * MINUTE;

const NOW = sql`clock_timestamp()`;
/** After this, a call's server is taken to have died. */
const CALL_ENDS = sql`${NOW} + interval '12 seconds'`;

/** @param {string} hash */
const rowOf = (hash) => eq(compositions.inputHash, hash);

/**
 * @param {Database} db
 * @param {string} hash
 * @param {number} now
 * @returns {Promise<{ written: Written | null, isPaused: boolean }>}
 */
export async function readComposition(db, hash, now) {
  const [row] = await db.select().from(compositions).where(rowOf(hash));
  return {
    written: row?.writtenAt
      ? { composition: /** @type {Composition} */ (row.lines), writtenAt: row.writtenAt.getTime() }
      : null,
    isPaused: row?.failures >= TRIES_PER_INPUT && now - row.triedAt.getTime() < RETRY_PAUSE,
  };
}

/**
 * Claims the call for an input, unless another request is making it or has just stored a newer answer.
 * @param {Database} db
 * @param {{ hash: string, userId: string | null, seen: Written | null }} input
 * @param {number} now
 */
export async function claimCall(db, { hash, userId, seen }, now) {
  const { writtenAt, runningUntil } = compositions;
  const claimed = await db
    .insert(compositions)
    .values({ inputHash: hash, userId, triedAt: new Date(now), runningUntil: CALL_ENDS })
    .onConflictDoUpdate({
      target: compositions.inputHash,
      set: { runningUntil: CALL_ENDS },
      setWhere: and(
        lte(runningUntil, NOW),
        or(isNull(writtenAt), eq(writtenAt, new Date(seen?.writtenAt ?? 0))),
      ),
    })
    .returning({ hash: compositions.inputHash });
  return claimed.length > 0;
}

/**
 * @param {Database} db
 * @param {string} hash
 * @param {Composition | 'failed' | 'notCalled'} result
 * @param {number} now
 */
export async function endCall(db, hash, result, now) {
  const { failures, triedAt } = compositions;
  const time = new Date(now);
  const inARow = sql`case when ${triedAt} > ${new Date(now - RETRY_PAUSE)} then ${failures} + 1 else 1 end`;
  let outcome = {};
  if (result === 'failed') outcome = { triedAt: time, failures: inARow };
  else if (result !== 'notCalled') outcome = { triedAt: time, failures: 0, lines: result, writtenAt: time };
  await db
    .update(compositions)
    .set({ ...outcome, runningUntil: NOW })
    .where(rowOf(hash));
}

/**
 * @param {Database} db
 * @param {number} now
 */
export async function sweepCompositions(db, now) {
  const { triedAt, runningUntil } = compositions;
  await db.delete(compositions).where(and(lt(triedAt, new Date(now - DAY)), lte(runningUntil, NOW)));
}
