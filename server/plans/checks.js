/** @import { Alert } from '../../src/services/contract/alerts.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
/** @import { Warnings } from '../warnings/warnings.js' */
/** @import { Watch } from './decide.js' */
/** @import { PlanRow } from './plans.js' */
import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, inArray, lte, sql } from 'drizzle-orm';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { verdictOf, WATCHED_FOR } from '../../src/services/weather/plans/verdict.js';
import { nextWindow } from '../../src/services/weather/plans/windows.js';
import { changeText } from '../../src/services/weather/plans/words.js';
import { ceilTo, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { indexBy } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { reachableDevices } from '../push/devices.js';
import { aboutPlace } from '../push/message.js';
import { users } from '../schema/account.js';
import { alerts } from '../schema/alerts.js';
import { places } from '../schema/places.js';
import { plans } from '../schema/plans.js';
import { pushes } from '../schema/push.js';
import { lockUsers } from '../userLock.js';
import { zoneAround } from '../zones.js';
import { acceptedAge, afterCheck, mayTell } from './decide.js';

const CHECK_EVERY = 30 * MINUTE;
const RETRY_AFTER = 5 * MINUTE;
const BATCH = 500;

/** A push that could not be delivered sooner may no longer be true. */
const PUSH_LASTS = HOUR;

/**
 * Takes the plans that are due, and postpones them a little, so that a failure or a crash leads to another try.
 * @param {Database} db
 * @param {number} now
 */
async function claimDue(db, now) {
  const due = db
    .select({ id: plans.id })
    .from(plans)
    .innerJoin(places, eq(places.id, plans.placeId))
    .where(lte(plans.dueAt, new Date(now)))
    // The plans of one cell then share one reading of its forecast.
    .orderBy(plans.dueAt, places.cell)
    .limit(BATCH)
    .for('no key update', { of: plans, skipLocked: true });
  const { name, lat, lon, cell, zones, revision, timezone } = places;
  const rows = await db
    .update(plans)
    .set({ dueAt: new Date(now + RETRY_AFTER) })
    .from(places)
    .innerJoin(users, eq(users.id, places.userId))
    .where(and(inArray(plans.id, due), eq(places.id, plans.placeId)))
    .returning({
      plan: getTableColumns(plans),
      place: { name, lat, lon, cell, zones, revision, timezone },
      user: { units: users.units, windUnit: users.windUnit, timezone: users.timezone },
      isPaying: sql`${hasAccess(users.id, now)}`.mapWith(Boolean),
    });
  return rows.map((row) => {
    const plan = /** @type {PlanRow} */ (row.plan);
    return { ...row, plan, window: nextWindow(plan, zoneAround(row.place.timezone, now), now) };
  });
}

/** @typedef {Awaited<ReturnType<typeof claimDue>>[number]} Claimed */
/** @typedef {Claimed & { window: NonNullable<Claimed['window']> }} Coming */
/** @typedef {{ claimed: Claimed, watch: Watch, dueAt: number, change?: NonNullable<Alert['planChange']> }} Result */

/**
 * When to look again at a plan that is not checked now; null for one that is.
 * @param {Coming} claimed
 * @param {number} now
 */
function restsUntil({ plan, window, isPaying }, now) {
  // Once it has begun, its user can see the weather.
  if (plan.isPaused || !plan.notifies || window.start <= now) return window.end;
  if (window.start - now > WATCHED_FOR) return window.start - WATCHED_FOR;
  return isPaying ? null : Math.min(window.end, now + 3 * HOUR);
}

/**
 * Watches the plans of the next seven days, and tells of each verdict that changes and stays changed.
 * @param {Context} context
 * @param {{ forecasts: Forecasts, warnings: Warnings }} parts
 */
export function createPlanChecks({ db, clock }, { forecasts, warnings }) {
  /**
   * @param {Coming[]} batch
   * @param {number} now
   * @returns {Promise<Result[]>} One whose forecast cannot be had is left out.
   */
  async function check(batch, now) {
    const official = await warnings.current();
    const checks = batch.map((claimed) => {
      const { plan, window, user } = claimed;
      const isAllowed = mayTell(plan.watch, { start: window.start, timezone: user.timezone }, now);
      return {
        claimed,
        isAllowed,
        maxAge: acceptedAge(window.start - now, isAllowed && Boolean(plan.watch.seen)),
      };
    });
    const inCell = indexBy(checks, ({ claimed }) => claimed.place.cell);
    const cells = [...new Set(batch.map(({ place }) => place.cell))];
    const withAge = indexBy(cells, (cell) => Math.min(...inCell(cell).map(({ maxAge }) => maxAge)));

    const results = [];
    for (const maxAge of new Set(checks.map((each) => each.maxAge))) {
      const byCell = await forecasts.forJob(withAge(maxAge), { maxAge }, (snapshot, cell) => {
        const outlook = outlookOf(snapshot, now);
        const { zone, source, fetchedAt } = outlook;
        return inCell(cell).map(({ claimed, isAllowed }) => {
          const { plan, place, window } = claimed;
          const { id: planId, activity, name } = plan;
          const verdict = verdictOf({ ...outlook, warnings: official.at(place) }, activity, window);
          // A place that has moved has other weather, which is no change in the forecast.
          const about = `${window.start} ${place.revision}`;
          const { watch, was } = afterCheck(
            plan.watch,
            { window: about, verdict, fetchedAt, isAllowed },
            now,
          );
          const change = was && { planId, activity, name, was, verdict, zone, source };
          // On the half hour, so that plans in one cell are checked together.
          return { claimed, watch, change, dueAt: ceilTo(now + CHECK_EVERY / 2, CHECK_EVERY) };
        });
      });
      results.push(...[...byCell.values()].flat());
    }
    return results;
  }

  /**
   * @param {Result[]} results
   * @param {number} now
   */
  const save = (results, now) =>
    db.transaction(async (tx) => {
      const userIds = [...new Set(results.map(({ claimed }) => claimed.plan.userId))];
      await lockUsers(tx, userIds);
      const rows = results.map(({ claimed: { plan }, watch, dueAt }) => ({
        id: plan.id,
        version: plan.version,
        watch,
        due: new Date(dueAt),
      }));
      const saved = await tx
        .update(plans)
        .set({ watch: sql`result.watch`, dueAt: sql`result.due`, version: sql`result.version + 1` })
        .from(
          sql`jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as result (id uuid, version int, watch jsonb, due timestamptz)`,
        )
        .where(sql`${plans.id} = result.id and ${plans.version} = result.version`)
        .returning({ id: plans.id });

      const savedIds = new Set(saved.map(({ id }) => id));
      const news = results.flatMap(({ claimed, change }) =>
        change && savedIds.has(claimed.plan.id) ? { ...claimed, change, id: randomUUID() } : [],
      );
      if (news.length === 0) return;
      await tx.insert(alerts).values(
        news.map(({ id, plan, place, change }) => ({
          userId: plan.userId,
          placeId: plan.placeId,
          placeName: place.name,
          revision: place.revision,
          planChange: change,
          endsAt: new Date(now),
          pushId: id,
          createdAt: new Date(now),
        })),
      );
      const devicesOf = await reachableDevices(
        tx,
        news.map(({ plan }) => plan.userId),
      );
      const outgoing = news.flatMap(({ id, plan, place, user, change }) =>
        devicesOf(plan.userId).map(({ sessionId, hour12 }) => ({
          id,
          deviceId: sessionId,
          placeId: plan.placeId,
          planId: plan.id,
          kind: /** @type {const} */ ('plan'),
          ...aboutPlace(changeText(change, { ...user, hour12, now }), place.name, change.source),
          canWait: true,
          dueAt: new Date(now),
          expiresAt: new Date(Math.min(change.verdict.end, now + PUSH_LASTS)),
        })),
      );
      if (outgoing.length) await tx.insert(pushes).values(outgoing);
    });

  /**
   * @param {Claimed[]} batch
   * @param {number} now
   */
  async function settle(batch, now) {
    // Unless it has been given a new date since it was claimed.
    for (const { plan } of batch.filter(({ window }) => !window))
      await db.delete(plans).where(and(eq(plans.id, plan.id), eq(plans.version, plan.version)));

    const coming = /** @type {Coming[]} */ (batch.filter(({ window }) => window));
    const resting = coming.flatMap((claimed) => {
      const dueAt = restsUntil(claimed, now);
      return dueAt === null ? [] : { claimed, watch: claimed.plan.watch, dueAt };
    });
    const checked = await check(
      coming.filter((claimed) => restsUntil(claimed, now) === null),
      now,
    );
    if (resting.length + checked.length > 0) await save([...resting, ...checked], now);
  }

  return {
    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    async checkDue(signal) {
      while (!signal.aborted) {
        const now = clock();
        const batch = await claimDue(db, now);
        if (batch.length === 0) return;
        await settle(batch, now);
      }
    },
  };
}
