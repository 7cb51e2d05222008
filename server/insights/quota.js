/** @import { Database } from '../database.js' */
import { and, eq, sql } from 'drizzle-orm';
import { dayClock } from '../../src/services/weather/insights/parts.js';
import { users } from '../schema/account.js';
import { insightQuotas } from '../schema/insights.js';
import { zoneAround } from '../zones.js';

export const DAILY_INSIGHTS = 200;

/** Failed and refused calls are refunded to the user but still billed to us. */
export const DAILY_FAILURES = 50;

/** @typedef {typeof insightQuotas.$inferSelect} Quota */

/** When a reached limit ends; null if it is not reached. @param {Quota | undefined} quota @param {number} now */
export const limitEnd = (quota, now) =>
  quota && quota.count >= DAILY_INSIGHTS && now < quota.resetsAt.getTime() ? quota.resetsAt.getTime() : null;

/** @param {Database} db @param {string} userId @returns {Promise<Quota | undefined>} */
export const readQuota = async (db, userId) =>
  (await db.select().from(insightQuotas).where(eq(insightQuotas.userId, userId)))[0];

/**
 * Today's quota, locked until the transaction ends. The user's zone is read only when a day has run out, so
 * changing it brings no early reset.
 * @param {Database} tx
 * @param {string} userId
 * @param {number} now
 * @returns {Promise<Quota | null>} Null if the user is gone.
 */
export async function lockQuota(tx, userId, now) {
  // The user's row first, as in a deletion, so that the two cannot deadlock.
  const [user] = await tx
    .select({ timezone: users.timezone })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) return null;
  const quota = await readQuota(tx, userId);
  if (quota && now < quota.resetsAt.getTime()) return quota;
  const fresh = {
    count: 0,
    failures: 0,
    resetsAt: new Date(dayClock(now, zoneAround(user.timezone, now))(24)),
  };
  await tx
    .insert(insightQuotas)
    .values({ userId, ...fresh })
    .onConflictDoUpdate({ target: insightQuotas.userId, set: fresh });
  return { userId, ...fresh };
}

/** @param {Database} tx @param {Quota} quota */
export const reserve = (tx, { userId }) =>
  tx
    .update(insightQuotas)
    .set({ count: sql`${insightQuotas.count} + 1` })
    .where(eq(insightQuotas.userId, userId));

/** Gives back a reservation, unless its day has since ended. @param {Database} tx @param {Quota} quota */
export const refund = (tx, { userId, resetsAt }) =>
  tx
    .update(insightQuotas)
    .set({ count: sql`${insightQuotas.count} - 1`, failures: sql`${insightQuotas.failures} + 1` })
    .where(and(eq(insightQuotas.userId, userId), eq(insightQuotas.resetsAt, resetsAt)));
