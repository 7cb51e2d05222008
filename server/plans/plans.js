/** @import { Plan, PlanToSave } from '../../src/services/contract/plans.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { History } from '../../src/services/weather/plans/history.js' */
import { and, eq, sql } from 'drizzle-orm';
import { MAX_PLANS, PLAN_LIMIT_MESSAGE } from '../../src/services/contract/limits.js';
import { planToSaveSchema } from '../../src/services/contract/plans.js';
import { indexBy } from '../../src/services/weather/outlook/runs.js';
import { changeOf } from '../../src/services/weather/plans/history.js';
import { comingWindows, nextWindow, planProblem, slotOf } from '../../src/services/weather/plans/windows.js';
import { isAmong } from '../batches.js';
import { ApiError } from '../errors.js';
import { withdraw } from '../notices/record.js';
import { placeNotFound } from '../places/places.js';
import { places } from '../schema/places.js';
import { plans } from '../schema/plans.js';
import { zoneAround } from '../zones.js';
import { restoreHistory, setAside } from './deleted.js';

/** @typedef {Omit<typeof plans.$inferSelect, 'moves' | 'back' | 'limits' | 'history'> & Pick<Plan, 'moves' | 'back' | 'limits'> & { history: History }} PlanRow */

const notFound = () => new ApiError(404, 'plan_not_found', 'That plan is no longer saved.');

/**
 * The plans that are not over, oldest first.
 * @param {Database} db
 * @param {import('drizzle-orm').SQL | undefined} where
 * @param {number} now
 */
async function readPlans(db, where, now) {
  const rows = await db
    .select({ plan: plans, place: places })
    .from(plans)
    .innerJoin(places, eq(places.id, plans.placeId))
    .where(where)
    .orderBy(plans.createdAt, plans.id);
  return rows.flatMap(({ place, ...row }) => {
    const plan = /** @type {PlanRow} */ (row.plan);
    const zone = zoneAround(place.timezone, now);
    return nextWindow(plan, zone, now) ? { ...plan, place, zone, change: changeOf(plan.history) } : [];
  });
}

/**
 * @param {Database} db
 * @param {string} userId
 * @param {number} now
 * @returns {Promise<Plan[]>}
 */
const listOf = (db, userId, now) => readPlans(db, eq(plans.userId, userId), now);

/**
 * @param {Database} tx It holds the user's lock.
 * @param {string} userId
 * @param {string} id
 * @param {PlanToSave} fields
 * @param {number} now
 */
async function write(tx, userId, id, fields, now) {
  const [place] = await tx
    .select()
    .from(places)
    .where(and(eq(places.id, fields.placeId), eq(places.userId, userId)));
  if (!place) throw placeNotFound();
  const problem = planProblem(fields, zoneAround(place.timezone, now), now);
  if (problem) throw new ApiError(400, 'invalid_plan', problem.message);
  if ((await listOf(tx, userId, now)).filter((plan) => plan.id !== id).length >= MAX_PLANS)
    throw new ApiError(409, 'plan_limit', PLAN_LIMIT_MESSAGE);

  const dueAt = new Date(now);
  const saved = await tx
    .insert(plans)
    .values({ ...fields, id, userId, dueAt, createdAt: dueAt })
    .onConflictDoUpdate({
      target: plans.id,
      // Its user has just seen its verdict, so the next check starts from that.
      set: { ...fields, dueAt, history: {}, version: sql`${plans.version} + 1` },
      setWhere: eq(plans.userId, userId),
    })
    .returning({ id: plans.id });
  if (saved.length === 0) throw notFound();
  await withdraw(tx, { userId, source: 'planChange', subject: id }, now);
}

/**
 * A plan follows its place's clock. But a one-off plan whose time has passed on the clock that the phone has just
 * moved to would vanish unseen, so it keeps its moment instead.
 * @param {Database} tx It holds the user's lock.
 * @param {{ id: string, timezone: string }} place Before it moves.
 * @param {string} timezone The one that it moves to.
 * @param {number} now
 */
export async function keepPlansThroughMove(tx, place, timezone, now) {
  if (timezone === place.timezone) return;
  const zone = zoneAround(timezone, now);
  for (const plan of await readPlans(tx, eq(plans.placeId, place.id), now)) {
    const [window, back = null] = comingWindows(plan, plan.zone, now);
    if (!window || nextWindow(plan, zone, now)) continue;
    await tx
      .update(plans)
      .set({
        ...slotOf(window, zone),
        back: back && slotOf(back, zone),
        dueAt: new Date(now),
        version: plan.version + 1,
      })
      .where(eq(plans.id, plan.id));
  }
}

/** @typedef {ReturnType<typeof createPlans>} Plans */

/** @param {Context} context */
export const createPlans = ({ db, withUser, clock }) => ({
  /** @param {string} userId */
  list: (userId) => listOf(db, userId, clock()),

  /**
   * The plans that are not paused, each with its place, by their user.
   * @param {string[]} userIds
   */
  async activeOf(userIds) {
    const rows = userIds.length
      ? await readPlans(db, and(isAmong(plans.userId, userIds), eq(plans.isPaused, false)), clock())
      : [];
    return indexBy(rows, ({ userId }) => userId);
  },

  /**
   * Makes the plan, replaces it, or undoes its deletion.
   * @param {string} userId
   * @param {string} id
   * @param {PlanToSave} fields
   */
  save: (userId, id, fields) =>
    withUser(userId, async (tx) => {
      await write(tx, userId, id, fields, clock());
      await restoreHistory(tx, { userId, id, fields });
      return listOf(tx, userId, clock());
    }),

  /**
   * Changes only these fields, so that what another phone has changed or deleted stays so.
   * @param {string} userId
   * @param {string} id
   * @param {Partial<PlanToSave>} changes
   */
  change: (userId, id, changes) =>
    withUser(userId, async (tx) => {
      const saved = (await listOf(tx, userId, clock())).find((plan) => plan.id === id);
      if (!saved) throw notFound();
      await write(tx, userId, id, planToSaveSchema.parse({ ...saved, ...changes }), clock());
      return listOf(tx, userId, clock());
    }),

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
      await setAside(tx, removed[0], clock());
      return listOf(tx, userId, clock());
    }),
});
