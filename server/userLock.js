/** @import { Database } from './database.js' */
import AsyncLock from 'async-lock';
import { eq, inArray } from 'drizzle-orm';
import { DATABASE_TIMEOUT } from './database.js';
import { unauthorized } from './errors.js';
import { users } from './schema/account.js';

/** @typedef {typeof users.$inferSelect} User */

/**
 * Runs a change in a transaction that holds the user's row, so that changes on any server see each other's result.
 * @typedef {<Result>(userId: string, change: (tx: Database, user: User) => Promise<Result>) => Promise<Result>} WithUser
 */

/**
 * One user's changes wait for each other in memory. Waiting in the database, they could take every connection.
 * @param {Database} db
 * @returns {WithUser}
 */
export function createUserLock(db) {
  const turns = new AsyncLock({ timeout: DATABASE_TIMEOUT, maxPending: Infinity });
  return (userId, change) =>
    turns.acquire(userId, () =>
      db.transaction(async (tx) => {
        const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
        // Deleted through another server, while this one still remembers the session.
        if (!user) throw unauthorized();
        return change(tx, user);
      }),
    );
}

/**
 * Takes the same lock for many users, as a job does. It is always in one order, so two jobs cannot each wait for the other.
 * @param {Database} tx
 * @param {string[]} userIds
 */
export const lockUsers = (tx, userIds) =>
  tx.select().from(users).where(inArray(users.id, userIds)).orderBy(users.id).for('no key update');
