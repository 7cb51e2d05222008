// A deleted place is set aside for a while, so that Undo brings back the same place with all that hung on it.
/** @import { Database } from '../database.js' */
import { and, eq, lte, sql } from 'drizzle-orm';
import { MAX_PLANS, PLAN_LIMIT_MESSAGE } from '../../src/services/contract/limits.js';
import { MINUTE } from '../../src/services/weather/time.js';
import { ApiError } from '../errors.js';
import { deletedPlaces } from '../schema/places.js';
import { plans } from '../schema/plans.js';
import { rainChoices } from '../schema/radar.js';

/** Undo is offered for seconds, but may have to wait for a connection. */
export const UNDO_LASTS = 10 * MINUTE;

/** The tables whose rows go with a place. */
const DEPENDENTS = /** @type {const} */ ([
  ['plans', plans],
  ['rainChoices', rainChoices],
]);

/**
 * @param {Database} tx Holds the user's row.
 * @param {{ id: string, userId: string, revision: number }} place One that is about to be deleted.
 * @param {number} now
 */
export async function setAside(tx, { id, userId, revision }, now) {
  const rows = DEPENDENTS.map(([name, table]) => [
    name,
    sql`(select jsonb_agg(${table}) from ${table} where ${table.placeId} = ${id})`,
  ]);
  const keepUntil = new Date(now + UNDO_LASTS);
  await tx.insert(deletedPlaces).values({ id, userId, revision, keepUntil, ...Object.fromEntries(rows) });
}

/**
 * @param {Database} tx Holds the user's row.
 * @param {string} userId
 * @param {string} id
 */
export async function takeBack(tx, userId, id) {
  const isIt = and(eq(deletedPlaces.id, id), eq(deletedPlaces.userId, userId));
  return (await tx.delete(deletedPlaces).where(isIt).returning()).at(0);
}

/**
 * A rain-soon choice that has been set since stays as it is.
 * @param {Database} tx Holds the user's row.
 * @param {typeof deletedPlaces.$inferSelect} deleted Its place has been saved again.
 */
export async function restoreDependents(tx, deleted) {
  for (const [name, table] of DEPENDENTS) {
    const rows = sql`jsonb_populate_recordset(null::${table}, ${JSON.stringify(deleted[name] ?? [])}::text::jsonb)`;
    await tx.execute(sql`insert into ${table} select * from ${rows} on conflict do nothing`);
  }
  if (deleted.plans && (await tx.$count(plans, eq(plans.userId, deleted.userId))) > MAX_PLANS)
    throw new ApiError(409, 'plan_limit', PLAN_LIMIT_MESSAGE);
}

/**
 * @param {Database} db
 * @param {number} now
 * @returns {Promise<string[]>} The ids of the places that are now gone for good.
 */
export async function sweepDeletedPlaces(db, now) {
  const gone = await db
    .delete(deletedPlaces)
    .where(lte(deletedPlaces.keepUntil, new Date(now)))
    .returning();
  return gone.map(({ id }) => id);
}
