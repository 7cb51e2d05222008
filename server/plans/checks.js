/** @import { Stated } from '../../src/services/weather/notices/types.js' */
/** @import { Outlook } from '../../src/services/weather/outlook/types.js' */
/** @import { PlanWindow } from '../../src/services/weather/plans/windows.js' */
/** @import { Context } from '../context.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
/** @import { Warnings } from '../warnings/warnings.js' */
/** @import { PlanRow } from './plans.js' */
/** @import { Watch } from '../../src/services/weather/plans/watch.js' */
import { and, eq, sql } from 'drizzle-orm';
import { planPushTime } from '../../src/services/weather/notices/decide.js';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { verdictOf, WATCHED_FOR } from '../../src/services/weather/plans/verdict.js';
import { comingWindows } from '../../src/services/weather/plans/windows.js';
import { ceilTo, DAY, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { indexBy, isAmong, rowsOf } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { workOnDue } from '../dueRows.js';
import { record } from '../notices/record.js';
import { users } from '../schema/account.js';
import { places } from '../schema/places.js';
import { plans } from '../schema/plans.js';
import { lockUsers } from '../userLock.js';
import { zoneAround } from '../zones.js';
import { acceptedAge, afterCheck } from '../../src/services/weather/plans/watch.js';

const CHECK_EVERY = 30 * MINUTE;

/** Beside a plan's next window, all that start this soon are watched. */
const ALL_WITHIN = 2 * DAY;

/** No forecast reaches further. */
const FORECAST_REACH = 16 * DAY;

/**
 * @typedef {object} Due
 * @property {PlanRow} plan
 * @property {typeof places.$inferSelect} place
 * @property {string} timezone Its user's.
 * @property {boolean} isPaying
 * @property {PlanWindow[]} coming
 */

/** @typedef {{ due: Due, watch: Watch, dueAt: number, statements: Stated[] }} Result */

/**
 * The windows that are checked now. One that has begun is not, since its user can see the weather.
 * @param {Due} due
 * @param {number} now
 */
function watchedOf({ plan, coming, isPaying }, now) {
  if (plan.isPaused || !plan.notifies || !isPaying) return [];
  return coming
    .filter(({ start }) => start > now)
    .filter(({ start }, index) => {
      if (index > 0) return start - now <= ALL_WITHIN;
      // Further off, it is checked only once, for the verdict that its user saw on saving it.
      return start - now <= (start in plan.watch ? WATCHED_FOR : FORECAST_REACH);
    });
}

/**
 * When to look again at a plan that has no window to check.
 * @param {Due} due
 * @param {number} now
 */
function restsUntil({ coming: [window], isPaying }, now) {
  const watchedFrom = window.start - WATCHED_FOR;
  return Math.min(watchedFrom > now ? watchedFrom : window.end, now + (isPaying ? FORECAST_REACH : 3 * HOUR));
}

/**
 * @param {Due} due
 * @param {number} now
 */
function maxAgeOf(due, now) {
  const zone = zoneAround(due.timezone, now);
  const ages = watchedOf(due, now).map(({ start }) => {
    const { next, changed } = due.plan.watch[start] ?? {};
    // A change that was found in the night is pushed in the morning.
    const leavesIn = changed ? planPushTime(start, zone, changed.at) - now : Infinity;
    return acceptedAge(start - now, Boolean(next) || (leavesIn > 0 && leavesIn <= CHECK_EVERY));
  });
  return Math.min(...ages);
}

/**
 * Checks a plan's windows, and states each verdict that has changed and stayed changed.
 * @param {Due} due
 * @param {Outlook} outlook
 * @returns {Result}
 */
function judged(due, outlook) {
  const { now, zone, source, fetchedAt } = outlook;
  const { id: planId, activity, name, version } = due.plan;
  const found = watchedOf(due, now).map((window) => {
    const verdict = verdictOf(outlook, activity, window);
    const followed = afterCheck(due.plan.watch[window.start] ?? {}, { level: verdict.level, fetchedAt }, now);
    return { start: window.start, verdict, followed };
  });
  const statements = found.flatMap(({ start, verdict, followed: { seen, level, changed } }) => {
    // While the newest forecast says otherwise, a push that is waiting would contradict the app.
    if (!seen || !changed || level !== verdict.level) return [];
    const facts = { planId, activity, name, seen, was: changed.was, verdict, zone, source };
    const about = { subject: planId, spell: `${version} ${start}`, start, end: start };
    return /** @satisfies {Stated} */ ({ source: 'planChange', ...about, facts });
  });
  // On the half hour, and in the order of their cells, so that neighbours share one reading of the forecast.
  const dueAt = ceilTo(now + CHECK_EVERY / 2, CHECK_EVERY) - (Math.abs(due.place.cell) % 1000);
  return {
    due,
    statements,
    dueAt,
    watch: Object.fromEntries(found.map(({ start, followed }) => [start, followed])),
  };
}

/**
 * Watches the plans of the next seven days.
 * @param {Context} context
 * @param {{ forecasts: Forecasts, warnings: Warnings }} parts
 */
export function createPlanChecks(context, { forecasts, warnings }) {
  const { db, clock } = context;

  /**
   * @param {Due[]} batch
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
    const results = [];
    for (const maxAge of new Set(ages.map((each) => each.maxAge))) {
      const cells = ages.flatMap((each) => (each.maxAge === maxAge ? each.cell : []));
      const outlooks = await forecasts.forJob(cells, { maxAge }, (snapshot) => outlookOf(snapshot, now));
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
      const rows = results.map(({ due: { plan }, watch, dueAt }) => ({
        ...{ id: plan.id, version: plan.version },
        ...{ watch, due: new Date(dueAt) },
      }));
      const saved = await tx
        .update(plans)
        .set({ watch: sql`result.watch`, dueAt: sql`result.due` })
        .from(rowsOf(rows, 'result (id uuid, version int, watch jsonb, due timestamptz)'))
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
      return { ...row, plan, coming: comingWindows(plan, zoneAround(row.place.timezone, now), now) };
    });
    const withState = indexBy(all, (due) =>
      due.coming.length ? (watchedOf(due, now).length ? 'watched' : 'resting') : 'over',
    );

    // Unless it has been given a new date since it was read.
    for (const { plan } of withState('over'))
      await db.delete(plans).where(and(eq(plans.id, plan.id), eq(plans.version, plan.version)));
    const resting = withState('resting').map((due) => ({
      ...{ due, watch: due.plan.watch },
      ...{ dueAt: restsUntil(due, now), statements: [] },
    }));
    await save([...resting, ...(await check(withState('watched'), now))], now);
  }

  return {
    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    checkDue: (signal) =>
      workOnDue(context, { table: plans, batch: 200, retryAfter: 5 * MINUTE }, signal, settle),
  };
}
