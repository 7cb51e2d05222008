/** @import { Inbox } from '../../src/services/contract/alerts.js' */
/** @import { Database } from '../database.js' */
import { and, desc, eq, inArray, lt, lte, notExists, or, sql } from 'drizzle-orm';
import { MINUTE } from '../../src/services/weather/time.js';
import { isAmong } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { openNotices } from '../notices/record.js';
import { checkedCells } from '../schema/alerts.js';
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
 * Lists every cell that has a subscriber's place with alerts on, or with a hazard that must still be followed.
 * @param {Database} db
 * @param {number} now
 */
export async function updateCheckedCells(db, now) {
  const isWanted = and(or(places.alertsEnabled, hasHazard(db, now)), hasAccess(places.userId, now));
  const inCell = eq(places.cell, checkedCells.cell);
  const time = sql`${new Date(now)}::timestamptz`;
  const unchecked = db
    .selectDistinct({
      cell: places.cell,
      dueAt: time.as('due_at'),
      owedAt: time.as('owed_at'),
      checkedAt: sql`null::timestamptz`.as('checked_at'),
    })
    .from(places)
    .where(and(notExists(db.select().from(checkedCells).where(inCell)), isWanted))
    .orderBy(places.cell);
  await db.insert(checkedCells).select(unchecked).onConflictDoNothing();
  const unwanted = db
    .select({ cell: checkedCells.cell })
    .from(checkedCells)
    .where(
      and(
        lte(checkedCells.dueAt, new Date(now)),
        notExists(db.select().from(places).where(and(inCell, isWanted))),
      ),
    )
    .for('update', { skipLocked: true });
  await db.delete(checkedCells).where(inArray(checkedCells.cell, unwanted));
}

/**
 * @param {Database} db
 * @param {number[]} cells
 * @param {{ at: number, next: number }} check
 */
export async function markChecked(db, cells, { at, next }) {
  await db
    .update(checkedCells)
    .set({ checkedAt: new Date(at), dueAt: new Date(next), owedAt: new Date(next) })
    .where(isAmong(checkedCells.cell, cells));
}

/**
 * A place that is new to a cell must not wait for that cell's next check.
 * @param {Database} tx
 * @param {number} cell
 * @param {number} now
 */
export async function checkSoon(tx, cell, now) {
  await tx
    .update(checkedCells)
    .set({ dueAt: new Date(now) })
    .where(eq(checkedCells.cell, cell));
}

/**
 * Undoes `checkSoon`.
 * @param {Database} db
 * @param {number[]} cells
 */
export async function keepSchedule(db, cells) {
  await db.update(checkedCells).set({ dueAt: checkedCells.owedAt }).where(isAmong(checkedCells.cell, cells));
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
 * The subscribers who have a place in one of the cells. Those who are alerted there come first, and pay for it.
 * @param {Database} db
 * @param {number[]} cells
 * @param {number} now
 */
export const subscribersIn = (db, cells, now) =>
  db
    .select({ userId: places.userId, cell: places.cell })
    .from(places)
    .where(and(isAmong(places.cell, cells), hasAccess(places.userId, now)))
    .orderBy(desc(places.alertsEnabled), desc(places.createdAt));

/**
 * @param {Database} db
 * @param {string} userId
 * @param {number} now
 * @returns {Promise<Inbox['checks']>}
 */
export async function checksOf(db, userId, now) {
  const rows = await db
    .select({ placeId: places.id, check: checkedCells })
    .from(places)
    .leftJoin(checkedCells, eq(checkedCells.cell, places.cell))
    .where(and(eq(places.userId, userId), places.alertsEnabled))
    .orderBy(places.position);
  return rows.map(({ placeId, check }) => ({
    placeId,
    checkedAt: check?.checkedAt?.getTime() ?? null,
    isLate: check !== null && now - check.owedAt.getTime() > LATE_AFTER,
  }));
}

/**
 * @param {Database} db
 * @param {number} now
 * @returns {Promise<string[]>} A sentence, if checks are being missed.
 */
export async function checkTrouble(db, now) {
  const cells = await db.$count(checkedCells, lt(checkedCells.owedAt, new Date(now - LATE_AFTER)));
  return cells
    ? [`Places have gone unchecked for forecast alerts (cells over 5 minutes late: ${cells}).`]
    : [];
}
