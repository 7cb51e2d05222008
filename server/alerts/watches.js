/** @import { Inbox } from '../../src/services/contract/alerts.js' */
/** @import { Database } from '../database.js' */
import { and, eq, inArray, lt, lte, notExists, or, sql } from 'drizzle-orm';
import { MINUTE } from '../../src/services/weather/time.js';
import { isAmong } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { openNotices } from '../notices/record.js';
import { watches } from '../schema/alerts.js';
import { places } from '../schema/places.js';

/** A check that has been owed this long has been missed. */
const LATE_AFTER = 5 * MINUTE;

/**
 * Whether a place has a hazard that must still be followed.
 * @param {Database} db
 * @param {number} now
 */
function hasHazard(db, now) {
  const open = openNotices(db, 'hazard', now);
  return sql`exists (${db.select().from(open).where(eq(open.placeId, places.id))})`;
}

/**
 * Watches every cell that has a subscriber's place with alerts on, or with a hazard that must still be followed.
 * @param {Database} db
 * @param {number} now
 */
export async function updateWatches(db, now) {
  const isWanted = and(or(places.alertsEnabled, hasHazard(db, now)), hasAccess(places.userId, now));
  const inCell = eq(places.cell, watches.cell);
  const time = sql`${new Date(now)}::timestamptz`;
  const unwatched = db
    .selectDistinct({
      cell: places.cell,
      dueAt: time.as('due_at'),
      owedAt: time.as('owed_at'),
      checkedAt: sql`null::timestamptz`.as('checked_at'),
    })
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
 * @param {Database} db
 * @param {number[]} cells
 * @param {{ at: number, next: number }} check
 */
export async function markChecked(db, cells, { at, next }) {
  await db
    .update(watches)
    .set({ checkedAt: new Date(at), dueAt: new Date(next), owedAt: new Date(next) })
    .where(isAmong(watches.cell, cells));
}

/**
 * A place that is new to a cell must not wait for that cell's next check.
 * @param {Database} tx
 * @param {number} cell
 * @param {number} now
 */
export async function checkSoon(tx, cell, now) {
  await tx
    .update(watches)
    .set({ dueAt: new Date(now) })
    .where(eq(watches.cell, cell));
}

/**
 * Those of the cells that have a hazard which must still be followed.
 * @param {Database} db
 * @param {number[]} cells
 * @param {number} now
 */
export async function cellsInForce(db, cells, now) {
  const rows = await db
    .selectDistinct({ cell: places.cell })
    .from(places)
    .where(and(isAmong(places.cell, cells), hasHazard(db, now)));
  return new Set(rows.map(({ cell }) => cell));
}

/**
 * The subscribers who have a place in one of the cells.
 * @param {Database} db
 * @param {number[]} cells
 * @param {number} now
 */
export const watchersOf = (db, cells, now) =>
  db
    .selectDistinct({ userId: places.userId, cell: places.cell })
    .from(places)
    .where(and(isAmong(places.cell, cells), hasAccess(places.userId, now)));

/**
 * @param {Database} db
 * @param {string} userId
 * @param {number} now
 * @returns {Promise<Inbox['checks']>}
 */
export async function checksOf(db, userId, now) {
  const rows = await db
    .select({ placeId: places.id, watch: watches })
    .from(places)
    .leftJoin(watches, eq(watches.cell, places.cell))
    .where(and(eq(places.userId, userId), places.alertsEnabled))
    .orderBy(places.position);
  return rows.map(({ placeId, watch }) => ({
    placeId,
    checkedAt: watch?.checkedAt?.getTime() ?? null,
    isLate: watch !== null && now - watch.owedAt.getTime() > LATE_AFTER,
  }));
}

/**
 * @param {Database} db
 * @param {number} now
 * @returns {Promise<string[]>} A sentence, if checks are being missed.
 */
export async function checkTrouble(db, now) {
  const cells = await db.$count(watches, lt(watches.owedAt, new Date(now - LATE_AFTER)));
  return cells
    ? [`Places have gone unchecked for forecast alerts (cells over 5 minutes late: ${cells}).`]
    : [];
}
