/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { Identity } from './identity.js' */
import { eq, lte } from 'drizzle-orm';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { describeError } from '../errors.js';
import { revocations } from '../schema/account.js';

const FIRST_WAIT = MINUTE;
const LONGEST_WAIT = 6 * HOUR;
const PER_RUN = 500;

/** @typedef {typeof revocations.$inferSelect} Revocation */
/** @typedef {ReturnType<typeof createRevocations>} Revocations */

/**
 * Has Apple revoke the tokens of deleted accounts, however many tries it takes.
 * @param {Context} context
 * @param {Identity} identity
 */
export function createRevocations({ db, clock, log }, identity) {
  /** @param {Revocation} revocation */
  async function attempt({ id, token, tries }) {
    try {
      await identity.revoke(token);
    } catch (error) {
      log.warn({ tries: tries + 1, ...describeError(error) }, 'Apple token not revoked yet');
      const dueAt = new Date(clock() + Math.min(FIRST_WAIT * 2 ** tries, LONGEST_WAIT));
      await db
        .update(revocations)
        .set({ tries: tries + 1, dueAt })
        .where(eq(revocations.id, id));
      return;
    }
    await db.delete(revocations).where(eq(revocations.id, id));
  }

  return {
    attempt,

    /**
     * @param {Database} tx The deletion's own transaction, so that a crash cannot lose the token.
     * @param {string} token Encrypted.
     */
    async add(tx, token) {
      const dueAt = new Date(clock() + FIRST_WAIT);
      return (await tx.insert(revocations).values({ token, dueAt }).returning())[0];
    },

    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    async retryDue(signal) {
      const due = await db
        .select()
        .from(revocations)
        .where(lte(revocations.dueAt, new Date(clock())))
        .orderBy(revocations.dueAt)
        .limit(PER_RUN);
      for (const revocation of due) if (!signal.aborted) await attempt(revocation);
    },
  };
}
