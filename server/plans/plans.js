/** @import { Plan, PlanFields, PlanToSave } from '../../src/services/contract/plans.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { Watch } from './decide.js' */
import { randomUUID } from 'node:crypto';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { MAX_PLANS, PLAN_LIMIT_MESSAGE } from '../../src/services/contract/limits.js';
import { nextWindow, planProblem } from '../../src/services/weather/plans/windows.js';
import { indexBy } from '../batches.js';
import { ApiError } from '../errors.js';
import { placeNotFound } from '../places/places.js';
import { places } from '../schema/places.js';
import { plans } from '../schema/plans.js';
import { zoneAround } from '../zones.js';

/** @typedef {Omit<typeof plans.$inferSelect, 'moves' | 'watch'> & { moves: Plan['moves'], watch: Watch }} PlanRow */

const notFound = () => new ApiError(404, 'plan_not_found', 'That plan is no longer saved.');
const tooMany = () => new ApiError(409, 'plan_limit', PLAN_LIMIT_MESSAGE);

/**
 * A user's plans that are not over, oldest first.
 * @param {Database} db
 * @param {string} userId
 * @param {number} now
 * @returns {Promise<Plan[]>}
 */
async function listOf(db, userId, now) {
  const rows = await db
    .select({ plan: plans, timezone: places.timezone })
    .from(plans)
    .innerJoin(places, eq(places.id, plans.placeId))
    .where(eq(plans.userId, userId))
    .orderBy(plans.createdAt, plans.id);
  return rows.flatMap((row) => {
    const plan = /** @type {PlanRow} */ (row.plan);
    const zone = zoneAround(row.timezone, now);
    return nextWindow(plan, zone, now) ? { ...plan, zone, change: plan.watch.change ?? null } : [];
  });
}

/** @typedef {ReturnType<typeof createPlans>} Plans */

/** @param {Context} context */
export const createPlans = ({ db, withUser, clock }) => ({
  /** @param {string} userId */
  list: (userId) => listOf(db, userId, clock()),

  /**
   * The plans that are not paused, by their place.
   * @param {string[]} placeIds
   */
  async activeAt(placeIds) {
    const rows = await db
      .select()
      .from(plans)
      .where(and(inArray(plans.placeId, placeIds), eq(plans.isPaused, false)))
      .orderBy(plans.createdAt, plans.id);
    return indexBy(/** @type {PlanRow[]} */ (rows), ({ placeId }) => placeId);
  },

  /**
   * Makes the plan, or replaces it.
   * @param {string} userId
   * @param {string} id
   * @param {PlanToSave} fields
   */
  save: (userId, id, fields) =>
    withUser(userId, async (tx) => {
      const now = clock();
      const [place] = await tx
        .select()
        .from(places)
        .where(and(eq(places.id, fields.placeId), eq(places.userId, userId)));
      if (!place) throw placeNotFound();
      const problem = planProblem(fields, zoneAround(place.timezone, now), now);
      if (problem) throw new ApiError(400, 'invalid_plan', problem.message);
      if ((await listOf(tx, userId, now)).filter((plan) => plan.id !== id).length >= MAX_PLANS)
        throw tooMany();

      const dueAt = new Date(now);
      // Its user has just seen its verdict, so the next check starts from that.
      const watch = sql`${plans.watch} - 'window' - 'seen'`;
      const saved = await tx
        .insert(plans)
        .values({ ...fields, id, userId, dueAt, createdAt: dueAt })
        .onConflictDoUpdate({
          target: plans.id,
          set: { ...fields, dueAt, watch, version: sql`${plans.version} + 1` },
          setWhere: eq(plans.userId, userId),
        })
        .returning({ id: plans.id });
      if (saved.length === 0) throw notFound();
      return listOf(tx, userId, now);
    }),

  /**
   * Gives a place that is being restored its plans back. Those that have passed meanwhile are left out.
   * @param {Database} tx Holds the user's row.
   * @param {string} userId
   * @param {{ id: string, timezone: string }} place
   * @param {PlanFields[]} restored
   */
  async restore(tx, userId, place, restored) {
    const now = clock();
    const valid = restored.filter((fields) => !planProblem(fields, zoneAround(place.timezone, now), now));
    if (valid.length === 0) return;
    if ((await listOf(tx, userId, now)).length + valid.length > MAX_PLANS) throw tooMany();
    const shared = { userId, placeId: place.id, dueAt: new Date(now), createdAt: new Date(now) };
    await tx.insert(plans).values(valid.map((fields) => ({ ...fields, ...shared, id: randomUUID() })));
  },

  /**
   * @param {string} userId
   * @param {string} id
   */
  remove: (userId, id) =>
    withUser(userId, async (tx) => {
      const removed = await tx
        .delete(plans)
        .where(and(eq(plans.id, id), eq(plans.userId, userId)))
        .returning();
      if (removed.length === 0) throw notFound();
      return listOf(tx, userId, clock());
    }),
});
