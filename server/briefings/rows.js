/** @import { SQL } from 'drizzle-orm' */
/** @import { Database } from '../database.js' */
import { and, eq, exists, getTableColumns, inArray, lte, sql } from 'drizzle-orm';
import { replacing } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { IS_REACHABLE } from '../push/devices.js';
import { users } from '../schema/account.js';
import { briefings } from '../schema/briefings.js';
import { places } from '../schema/places.js';
import { devices } from '../schema/push.js';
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
  const hasPhone = exists(
    db
      .select()
      .from(devices)
      .where(and(eq(devices.userId, users.id), IS_REACHABLE)),
  );
  const first = db
    .select({
      id: places.id,
      name: places.name,
      cell: places.cell,
      lat: places.lat,
      lon: places.lon,
      zones: places.zones,
    })
    .from(places)
    .where(and(eq(places.userId, users.id), hasPhone, hasAccess(users.id, now)))
    .orderBy(places.position)
    .limit(1)
    .as('first');
  const { units, windUnit, timezone, morningTime, eveningTime, note } = users;
  return db
    .select({
      row: getTableColumns(briefings),
      user: { units, windUnit, timezone, morningTime, eveningTime, note },
      place: {
        id: first.id,
        name: first.name,
        cell: first.cell,
        lat: first.lat,
        lon: first.lon,
        zones: first.zones,
      },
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
 * @param {(current: Briefing[], tx: Database) => Row[] | Promise<Row[]>} change
 */
export const changeBriefings = (db, { batch, where, now }, change) =>
  db.transaction(async (tx) => {
    const userIds = batch.map(({ row }) => row.userId);
    await lockUsers(tx, userIds);
    const keys = new Set(batch.map(keyOf));
    const current = await readBriefings(tx, and(where, inArray(briefings.userId, userIds)), now);
    const rows = await change(
      current.filter((briefing) => keys.has(keyOf(briefing))),
      tx,
    );
    if (rows.length === 0) return;
    const { userId, kind, ...rest } = getTableColumns(briefings);
    await tx
      .insert(briefings)
      .values(rows)
      .onConflictDoUpdate({ target: [userId, kind], set: replacing(rest) });
  });
