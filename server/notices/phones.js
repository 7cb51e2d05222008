// The phones as a queue: each row says when a sender is next to look at it.
/** @import { Column } from 'drizzle-orm' */
/** @import { Database } from '../database.js' */
import { and, count, eq, isNotNull, lt, max, or, sql } from 'drizzle-orm';
import { URGENCY } from '../../src/services/weather/notices/kinds.js';
import { MINUTE } from '../../src/services/weather/time.js';
import { isAmong, rowsOf } from '../batches.js';
import { devices } from '../schema/notices.js';

/** A push that has waited this long makes the server's health degraded. */
const LATE_AFTER = 2 * MINUTE;

export const IS_REACHABLE = and(isNotNull(devices.token), eq(devices.permission, 'granted'));

/**
 * Whether a user has a phone that can be sent a push, as a condition for queries over many users.
 * @param {Column} userId
 */
export const hasPhone = (userId) =>
  sql`exists (select from ${devices} where ${and(eq(devices.userId, userId), IS_REACHABLE)})`;

/** @param {Column} sessionId */
export const hasToken = (sessionId) =>
  sql`exists (select from ${devices} where ${and(eq(devices.sessionId, sessionId), isNotNull(devices.token))})`;

/** With each urgency named, the index of due phones is read only where it has some. */
export const HAS_URGENCY = sql`${devices.urgency} in ${sql.raw(`(${Object.values(URGENCY)})`)}`;

/**
 * Whether a phone is one of those that pass a test. It locks them in one order, so two writers cannot each wait for the other.
 * @param {Database} db
 * @param {import('drizzle-orm').SQL | undefined} where
 */
export function isLockedBy(db, where) {
  const { sessionId } = devices;
  const locked = db.select({ sessionId }).from(devices).where(where).orderBy(sessionId).for('no key update');
  return sql`${sessionId} = any(array${locked})`;
}

/**
 * Has a sender look at these users' phones now.
 * @param {Database} tx
 * @param {{ userId: string, urgency?: number }[]} news Without an urgency, it may be anything.
 * @param {number} now
 */
export async function wakePhones(tx, news, now) {
  if (news.length === 0) return;
  const userIds = news.map(({ userId }) => userId);
  await tx
    .update(devices)
    .set({
      dueAt: sql`least(${devices.dueAt}, ${new Date(now)}::timestamptz)`,
      urgency: sql`least(${devices.urgency}, coalesce(news.urgency, ${URGENCY.warning}))`,
    })
    .from(rowsOf(news, 'news ("userId" text, urgency int)'))
    .where(
      and(
        sql`${devices.userId} = news."userId"`,
        isLockedBy(tx, and(isAmong(devices.userId, userIds), IS_REACHABLE)),
      ),
    );
}

/**
 * @param {Database} db
 * @param {number} now
 * @returns {Promise<string[]>} A sentence, if pushes are not leaving.
 */
export async function pushTrouble(db, now) {
  const late = new Date(now - LATE_AFTER);
  const [{ phones, cause }] = await db
    .select({ phones: count(), cause: max(devices.failure) })
    .from(devices)
    .where(or(lt(devices.failingSince, late), and(HAS_URGENCY, lt(devices.dueAt, late))));
  return phones
    ? [`Pushes have waited over 2 minutes (phones: ${phones}; ${cause ?? 'not yet tried'}).`]
    : [];
}

/** @type {(db: Database, sessionId: string, now: number) => Promise<boolean>} */
export const isFailing = async (db, sessionId, now) =>
  (await db.$count(
    devices,
    and(eq(devices.sessionId, sessionId), lt(devices.failingSince, new Date(now - LATE_AFTER))),
  )) > 0;
