/** @import { SQL } from 'drizzle-orm' */
/** @import { Database } from '../database.js' */
import { and, eq, getTableColumns, inArray, lte, sql } from 'drizzle-orm';
import { unitsOf } from '../../src/services/weather/units.js';
import { replacing } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { hasPhone } from '../notices/phones.js';
import { users } from '../schema/account.js';
import { briefings } from '../schema/briefings.js';
import { locationIn } from '../warnings/matcher.js';
import { places } from '../schema/places.js';
import { lockUsers } from '../userLock.js';

const BATCH = 200;

/** @typedef {typeof briefings.$inferSelect} Row */

/**
 * A briefing with its user, and with the first place if it can be sent at all.
 * @typedef {Awaited<ReturnType<typeof readBriefings>>[number]} Briefing
 */

/** @param {number} time */
export const isDueBy = (time) => lte(briefings.dueAt, new Date(time));

/**
 * The earliest briefings that pass a test, neighbours together.
 * @param {Database} db
 * @param {SQL | undefined} where
 * @param {number} now
 */
export function readBriefings(db, where, now) {
  const first = db
    .select()
    .from(places)
    .where(and(eq(places.userId, users.id), hasPhone(users.id), hasAccess(users.id, now)))
    .orderBy(places.position)
    .limit(1)
    .as('first');
  const { id, userId, name, revision, isDeviceLocation, alertsEnabled, cell } = first;
  const { timezone, morningTime, eveningTime, note } = users;
  return db
    .select({
      row: getTableColumns(briefings),
      user: { ...unitsOf(users), timezone, morningTime, eveningTime, note },
      place: { id, userId, name, revision, isDeviceLocation, alertsEnabled, cell, ...locationIn(first) },
    })
    .from(briefings)
    .innerJoin(users, eq(users.id, briefings.userId))
    .leftJoinLateral(first, sql`true`)
    .where(where)
    .orderBy(briefings.dueAt, briefings.cell)
    .limit(BATCH);
}

/** @param {Briefing} briefing */
export const keyOf = ({ row }) => `${row.userId} ${row.kind} ${row.occasion}`;

/**
 * Changes the briefings of a batch that still pass its test, as they stand under their users' locks. So a change of
 * settings, or another worker, that came since the batch was read is never overwritten.
 * @param {Database} db
 * @param {{ batch: Briefing[], where: SQL | undefined, now: number }} read
 * @param {(current: Briefing[], tx: Database, owners: import('../userLock.js').User[]) => Row[] | Promise<Row[]>} change
 */
export const changeBriefings = (db, { batch, where, now }, change) =>
  db.transaction(async (tx) => {
    const userIds = batch.map(({ row }) => row.userId);
    const owners = await lockUsers(tx, userIds);
    const keys = new Set(batch.map(keyOf));
    const current = await readBriefings(tx, and(where, inArray(briefings.userId, userIds)), now);
    const rows = await change(
      current.filter((briefing) => keys.has(keyOf(briefing))),
      tx,
      owners,
    );
    if (rows.length === 0) return;
    const { userId, kind, ...rest } = getTableColumns(briefings);
    await tx
      .insert(briefings)
      .values(rows)
      .onConflictDoUpdate({ target: [userId, kind], set: replacing(rest) });
  });
