/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
import { createHash, randomBytes } from 'node:crypto';
import { and, desc, eq, inArray, lte, sql } from 'drizzle-orm';
import { DAY } from '../../src/services/weather/time.js';
import { createAccessCache } from '../accessCache.js';
import { batchReads, isAnyKey } from '../batchedReads.js';
import { hasAccess } from '../billing/subscriptions.js';
import { hasToken } from '../notices/phones.js';
import { sessions } from '../schema/account.js';

/** Counted from the last use. */
export const SESSION_LIFETIME = 180 * DAY;
export const MAX_SESSIONS = 10;
const TOKEN_SHAPE = /^[\w-]{43}$/;

/** @param {string} token */
const hash = (token) => createHash('sha256').update(token).digest('hex');

/** @typedef {ReturnType<typeof createSessions>} Sessions */

/** @param {Context} context */
export function createSessions({ db, clock }) {
  // Every active session is read again twice a minute.
  const withHash = batchReads(
    db.select().from(sessions).where(isAnyKey(sessions.tokenHash)).prepare(''),
    (session) => session.tokenHash,
  );

  const valid = createAccessCache(clock, async (token) => {
    if (!TOKEN_SHAPE.test(token)) return undefined;
    const now = clock();
    const [session] = await withHash(hash(token));
    if (!session || session.expiresAt.getTime() <= now) return undefined;
    const { tokenHash: id, userId } = session;
    const renewed = now + SESSION_LIFETIME;
    // Sliding at most daily keeps writes off the usual path.
    if (renewed - session.expiresAt.getTime() < DAY) {
      return { id, userId, until: session.expiresAt.getTime() };
    }
    await db
      .update(sessions)
      .set({ expiresAt: new Date(renewed) })
      .where(eq(sessions.tokenHash, id));
    return { id, userId, until: renewed };
  });

  return {
    /** The sessions that are open, by token. */
    valid,

    /**
     * Makes room by ending the longest unused.
     * @param {Database} tx Holds the user's row.
     * @param {string} userId
     */
    async open(tx, userId) {
      const surplus = tx
        .select({ tokenHash: sessions.tokenHash })
        .from(sessions)
        .where(eq(sessions.userId, userId))
        .orderBy(desc(sessions.expiresAt))
        .offset(MAX_SESSIONS - 1);
      await tx.delete(sessions).where(inArray(sessions.tokenHash, surplus));
      const token = randomBytes(32).toString('base64url');
      await tx
        .insert(sessions)
        .values({ tokenHash: hash(token), userId, expiresAt: new Date(clock() + SESSION_LIFETIME) });
      return token;
    },

    /** @param {string} token */
    async close(token) {
      await db.delete(sessions).where(eq(sessions.tokenHash, hash(token)));
      valid.forget(token);
    },

    /** An expired session opens nothing. Its row stays while a subscriber's phone is still sent pushes through it. */
    async sweep() {
      const isPushedTo = and(hasToken(sessions.tokenHash), hasAccess(sessions.userId, clock()));
      await db
        .delete(sessions)
        .where(and(lte(sessions.expiresAt, new Date(clock())), sql`not ${isPushedTo}`));
    },
  };
}
