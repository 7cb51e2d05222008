/** @import { Stated } from '../../src/services/weather/notices/types.js' */
/** @import { Outlook } from '../../src/services/weather/outlook/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
/** @import { Radar } from '../radar/radar.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import { FRESH_FOR } from '../../src/services/contract/limits.js';
import { isWithinHours, RAIN_NOTICE, rainSoon } from '../../src/services/weather/alerts/rainSoon.js';
import { findingsAhead } from '../../src/services/weather/outlook/findings.js';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { floorTo, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { isAmong } from '../batches.js';
import { hasAccess, payersOf } from '../billing/subscriptions.js';
import { workOnDue } from '../dueRows.js';
import { cellsOf } from '../forecast/cells.js';
import { KEPT_FOR } from '../forecast/rows.js';
import { hasPhone } from '../notices/phones.js';
import { recordFor } from '../notices/record.js';
import { seriesIfAny } from '../radar/radar.js';
import { users } from '../schema/account.js';
import { places } from '../schema/places.js';
import { rainChoices } from '../schema/radar.js';
import { zoneAround } from '../zones.js';

/** With rain near, a new radar frame can bring its start much closer. */
const CHECK_EVERY = { usual: 5 * MINUTE, near: MINUTE };

/** Radar must not wait longer for a forecast provider that hangs. */
const PATIENCE = 5000;

/** @param {Outlook} outlook */
const isNear = (outlook) =>
  findingsAhead(outlook)('wet').spells.some(
    ({ start, isPossible }) => !isPossible && start > outlook.now && start <= outlook.now + 2 * RAIN_NOTICE,
  );

/**
 * Rain that is coming is news until it starts. Rain that is falling is stated too, so that a short break begins no new spell.
 * @param {Outlook} outlook
 * @returns {Stated[]}
 */
function statementsOf(outlook) {
  const { now, fetchedAt } = outlook;
  const facts = rainSoon(outlook);
  if (!facts || (!facts.radarTime && now - fetchedAt > HOUR)) return [];
  const end = facts.start > now ? facts.start : now + CHECK_EVERY.usual;
  return [{ source: 'rain', subject: 'rain', start: facts.start, end, facts }];
}

/**
 * States the rain that is about to start, by radar where there is any, and else by the slots.
 * @param {Context} context
 * @param {{ forecasts: Forecasts, radar: Radar | null }} parts
 */
export function createRainChecks(context, { forecasts, radar }) {
  const { db, clock } = context;

  /**
   * @param {(typeof places.$inferSelect)[]} chosen
   * @param {number} maxAge
   */
  async function outlooksOf(chosen, maxAge) {
    const { cells, usersOf } = cellsOf(chosen);
    const payers = await payersOf(
      db,
      chosen.map(({ userId }) => userId),
      clock(),
    );
    const [series] = await Promise.all([
      Promise.all(chosen.map((place, index) => seriesIfAny(radar, place, payers[index]))),
      Promise.race([
        forecasts.fetchAhead(cells, { maxAge, usersOf }),
        sleep(PATIENCE, undefined, { ref: false }),
      ]),
    ]);
    const snapshots = await forecasts.stored(cells, KEPT_FOR, (snapshot) => snapshot);
    const now = floorTo(clock(), MINUTE);
    return chosen.flatMap((place, index) => {
      const snapshot = snapshots.get(place.cell);
      return snapshot ? [{ place, outlook: outlookOf(snapshot, now, series[index]) }] : [];
    });
  }

  /** @param {(typeof rainChoices.$inferSelect)[]} batch */
  async function check(batch) {
    const now = clock();
    const userIds = batch.map(({ userId }) => userId);
    const rows = await db
      .select({ choice: rainChoices, place: places, timezone: users.timezone })
      .from(rainChoices)
      .innerJoin(places, eq(places.id, rainChoices.placeId))
      .innerJoin(users, eq(users.id, rainChoices.userId))
      .where(and(isAmong(users.id, userIds), hasPhone(users.id), hasAccess(users.id, now)));
    const chosen = rows.flatMap(({ choice, place, timezone }) =>
      isWithinHours(choice, zoneAround(timezone, now), now) ? place : [],
    );
    // An hourly forecast is enough to see rain coming. The push itself is made from one as fresh as Home's.
    const first = await outlooksOf(chosen, HOUR);
    const near = first.flatMap(({ place, outlook }) => (isNear(outlook) ? place : []));
    const found = [...first, ...(await outlooksOf(near, FRESH_FOR))];
    const statedAt = new Map(
      found.map(({ place, outlook }) => [`${place.id} ${place.revision}`, statementsOf(outlook)]),
    );
    const owners = first.map(({ place }) => place.userId);
    await recordFor(
      context,
      'rain',
      owners,
      async () => (place) => statedAt.get(`${place.id} ${place.revision}`),
    );
    const soon = near.map(({ userId }) => userId);
    await db
      .update(rainChoices)
      .set({ dueAt: new Date(floorTo(now, MINUTE) + CHECK_EVERY.near) })
      .where(isAmong(rainChoices.userId, soon));
  }

  return {
    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    checkDue: (signal) =>
      workOnDue(context, { table: rainChoices, batch: 100, retryAfter: CHECK_EVERY.usual }, signal, check),
  };
}
