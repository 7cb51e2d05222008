// A deleted plan is set aside for a while, so that Undo brings it back with its verdicts and what was told of them.
/** @import { PlanToSave } from '../../src/services/contract/plans.js' */
/** @import { Database } from '../database.js' */
import { isDeepStrictEqual } from 'node:util';
import { and, eq, lte } from 'drizzle-orm';
import { planToSaveSchema } from '../../src/services/contract/plans.js';
import { reinstate, withdraw } from '../notices/record.js';
import { UNDO_LASTS } from '../places/deleted.js';
import { deletedPlans, plans } from '../schema/plans.js';

/**
 * @param {Database} tx Holds the user's row.
 * @param {typeof plans.$inferSelect} plan One that has just been deleted.
 * @param {number} now
 */
export async function setAside(tx, plan, now) {
  const { id, userId } = plan;
  const notices = await withdraw(tx, { userId, source: 'planChange', subject: id }, now);
  await tx
    .insert(deletedPlans)
    .values({ id, userId, plan, notices, keepUntil: new Date(now + UNDO_LASTS) })
    .onConflictDoNothing();
}

/**
 * Gives a plan that has just been saved its past back, if it is a deleted one unchanged.
 * @param {Database} tx Holds the user's row.
 * @param {{ userId: string, id: string, fields: PlanToSave }} saved
 */
export async function restoreHistory(tx, { userId, id, fields }) {
  const isIt = and(eq(deletedPlans.id, id), eq(deletedPlans.userId, userId));
  const [deleted] = await tx.delete(deletedPlans).where(isIt).returning();
  if (!deleted || !isDeepStrictEqual(planToSaveSchema.parse(deleted.plan), fields)) return;
  const { history, version, createdAt } = /** @type {typeof plans.$inferSelect} */ (deleted.plan);
  await tx
    .update(plans)
    .set({ history, version, createdAt: new Date(createdAt) })
    .where(eq(plans.id, id));
  await reinstate(tx, /** @type {number[]} */ (deleted.notices));
}

/**
 * @param {Database} db
 * @param {number} now
 */
export async function sweepDeletedPlans(db, now) {
  await db.delete(deletedPlans).where(lte(deletedPlans.keepUntil, new Date(now)));
}
