/** @import { Database } from '../database.js' */
import { and, eq, inArray, lte, notExists, or, sql } from 'drizzle-orm';
import { hasAccess } from '../billing/subscriptions.js';
import { alerts, watches } from '../schema/alerts.js';
import { places } from '../schema/places.js';
import { inForceAt } from './inbox.js';

/**
 * @param {Database} db
 * @param {number} now
 */
const placesInForce = (db, now) => db.select({ id: alerts.placeId }).from(alerts).where(inForceAt(now));

/**
 * Watches every cell that has a subscriber's place with alerts on, or with an entry that must still be followed.
 * @param {Database} db
 * @param {number} now
 */
export async function updateWatches(db, now) {
  const isWanted = and(
    or(places.alertsEnabled, inArray(places.id, placesInForce(db, now))),
    hasAccess(places.userId, now),
  );
  const inCell = eq(places.cell, watches.cell);
  const unwatched = db
    .selectDistinct({ cell: places.cell, dueAt: sql`${new Date(now)}::timestamptz`.as('due_at') })
    .from(places)
    .where(and(notExists(db.select().from(watches).where(inCell)), isWanted))
    .orderBy(places.cell);
  await db.insert(watches).select(unwatched).onConflictDoNothing();
  const unwanted = db
    .select({ cell: watches.cell })
    .from(watches)
    .where(
      and(
        lte(watches.dueAt, new Date(now)),
        notExists(db.select().from(places).where(and(inCell, isWanted))),
      ),
    )
    .for('update', { skipLocked: true });
  await db.delete(watches).where(inArray(watches.cell, unwanted));
}

/**
 * Takes the cells that are due, and postpones them a little, so that a failure or a crash leads to another try. The
 * tries fall at different times, so a cell that spoils a whole call to the provider soon has no companions.
 * @param {Database} db
 * @param {number} now
 * @param {number} count
 */
export async function claimWatches(db, now, count) {
  const due = db
    .select({ cell: watches.cell })
    .from(watches)
    .where(lte(watches.dueAt, new Date(now)))
    .orderBy(watches.dueAt, watches.cell)
    .limit(count)
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(watches)
    .set({ dueAt: sql`${new Date(now)}::timestamptz + (2 + 3 * random()) * interval '1 minute'` })
    .where(inArray(watches.cell, due))
    .returning({ cell: watches.cell });
  return claimed.map(({ cell }) => cell).sort((a, b) => a - b);
}

/**
 * @param {Database} db
 * @param {number[]} cells
 * @param {number} time
 */
export async function checkAgainAt(db, cells, time) {
  await db
    .update(watches)
    .set({ dueAt: new Date(time) })
    .where(inArray(watches.cell, cells));
}

/**
 * Those of the cells that have an inbox entry in force.
 * @param {Database} db
 * @param {number[]} cells
 * @param {number} now
 */
export async function cellsInForce(db, cells, now) {
  const rows = await db
    .selectDistinct({ cell: places.cell })
    .from(places)
    .where(and(inArray(places.cell, cells), inArray(places.id, placesInForce(db, now))));
  return new Set(rows.map(({ cell }) => cell));
}

/**
 * The subscribers who have a place in one of the cells.
 * @param {Database} db
 * @param {number[]} cells
 * @param {number} now
 */
export async function watchersOf(db, cells, now) {
  const rows = await db
    .selectDistinct({ userId: places.userId })
    .from(places)
    .where(and(inArray(places.cell, cells), hasAccess(places.userId, now)));
  return rows.map(({ userId }) => userId);
}
