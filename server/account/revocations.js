/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { Identity } from './identity.js' */
import { eq } from 'drizzle-orm';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { workOnDue } from '../dueRows.js';
import { describeError } from '../errors.js';
import { revocations } from '../schema/account.js';

const FIRST_WAIT = MINUTE;
const LONGEST_WAIT = 6 * HOUR;

/** @typedef {typeof revocations.$inferSelect} Revocation */
/** @typedef {ReturnType<typeof createRevocations>} Revocations */

/**
 * Has Apple revoke the tokens of deleted accounts, however many tries it takes.
 * @param {Context} context
 * @param {Identity} identity
 */
export function createRevocations(context, identity) {
  const { db, clock, log } = context;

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
    retryDue: (signal) =>
      workOnDue(context, { table: revocations, batch: 1, retryAfter: FIRST_WAIT }, signal, ([row]) =>
        attempt(row),
      ),
  };
}
