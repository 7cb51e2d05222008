/** @import { Due, Result } from '../../src/services/weather/plans/checks.js' */
/** @import { Context } from '../context.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
/** @import { Warnings } from '../warnings/warnings.js' */
/** @import { PlanRow } from './plans.js' */
import { and, eq, sql } from 'drizzle-orm';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { indexBy } from '../../src/services/weather/outlook/runs.js';
import { judged, maxAgeOf, restsUntil, checkedWindows } from '../../src/services/weather/plans/checks.js';
import { comingWindows } from '../../src/services/weather/plans/windows.js';
import { MINUTE } from '../../src/services/weather/time.js';
import { isAmong, rowsOf } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { workOnDue } from '../dueRows.js';
import { record } from '../notices/record.js';
import { users } from '../schema/account.js';
import { places } from '../schema/places.js';
import { plans } from '../schema/plans.js';
import { lockUsers } from '../userLock.js';
import { zoneAround } from '../zones.js';

/**
 * Checks the plans of the next seven days.
 * @param {Context} context
 * @param {{ forecasts: Forecasts, warnings: Warnings }} parts
 */
export function createPlanChecks(context, { forecasts, warnings }) {
  const { db, clock } = context;

  /**
   * @param {(Due & { place: typeof places.$inferSelect })[]} batch
   * @param {number} now
   * @returns {Promise<Result[]>} One whose forecast cannot be had is left out.
   */
  async function check(batch, now) {
    const official = await warnings.current();
    const inCell = indexBy(batch, ({ place }) => place.cell);
    const ages = [...new Set(batch.map(({ place }) => place.cell))].map((cell) => ({
      cell,
      maxAge: Math.min(...inCell(cell).map((due) => maxAgeOf(due, now))),
    }));
    const usersOf = (/** @type {number} */ cell) => inCell(cell).map(({ plan }) => plan.userId);
    const results = [];
    for (const maxAge of new Set(ages.map((each) => each.maxAge))) {
      const cells = ages.flatMap((each) => (each.maxAge === maxAge ? each.cell : []));
      const outlooks = await forecasts.forJob(cells, { maxAge, usersOf }, (snapshot) =>
        outlookOf(snapshot, now),
      );
      for (const [cell, outlook] of outlooks)
        results.push(
          ...inCell(cell).map((due) => judged(due, { ...outlook, warnings: official.at(due.place) })),
        );
    }
    return results;
  }

  /**
   * @param {Result[]} results
   * @param {number} now
   */
  const save = (results, now) =>
    db.transaction(async (tx) => {
      const owners = await lockUsers(tx, [...new Set(results.map(({ due }) => due.plan.userId))]);
      const rows = results.map(({ due: { plan }, history, dueAt }) => ({
        ...{ id: plan.id, version: plan.version },
        ...{ history, due: new Date(dueAt) },
      }));
      const saved = await tx
        .update(plans)
        .set({ history: sql`result.history`, dueAt: sql`result.due` })
        .from(rowsOf(rows, 'result (id uuid, version int, history jsonb, due timestamptz)'))
        .where(sql`${plans.id} = result.id and ${plans.version} = result.version`)
        .returning({ id: plans.id });
      const savedIds = new Set(saved.map(({ id }) => id));
      const reports = results.flatMap(({ due: { plan, place }, statements }) =>
        savedIds.has(plan.id) ? { place, subject: plan.id, statements } : [],
      );
      await record(tx, { source: 'planChange', owners, reports }, now);
    });

  /** @param {{ id: string }[]} batch */
  async function settle(batch) {
    const now = clock();
    const ids = batch.map(({ id }) => id);
    const rows = await db
      .select({
        plan: plans,
        place: places,
        timezone: users.timezone,
        isPaying: sql`${hasAccess(users.id, now)}`.mapWith(Boolean),
      })
      .from(plans)
      .innerJoin(places, eq(places.id, plans.placeId))
      .innerJoin(users, eq(users.id, plans.userId))
      .where(isAmong(plans.id, ids));
    const all = rows.map((row) => {
      const plan = /** @type {PlanRow} */ (row.plan);
      const ownZone = zoneAround(row.timezone, now);
      return { ...row, plan, ownZone, coming: comingWindows(plan, zoneAround(row.place.timezone, now), now) };
    });
    const withState = indexBy(all, (due) =>
      due.coming.length ? (checkedWindows(due, now).length ? 'checked' : 'resting') : 'over',
    );

    // Unless it has been given a new date since it was read.
    for (const { plan } of withState('over'))
      await db.delete(plans).where(and(eq(plans.id, plan.id), eq(plans.version, plan.version)));
    const resting = withState('resting').map((due) => ({
      ...{ due, history: due.plan.history },
      ...{ dueAt: restsUntil(due, now), statements: [] },
    }));
    await save([...resting, ...(await check(withState('checked'), now))], now);
  }

  return {
    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    checkDue: (signal) =>
      workOnDue(context, { table: plans, batch: 200, retryAfter: 5 * MINUTE }, signal, settle),
  };
}
