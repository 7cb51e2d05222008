/** @import { RainWatch } from '../../src/services/contract/account.js' */
/** @import { Outlook } from '../../src/services/weather/outlook/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
/** @import { Radar } from '../radar/radar.js' */
import { randomUUID } from 'node:crypto';
import { and, eq, exists, inArray, lte, sql } from 'drizzle-orm';
import { FRESH_FOR } from '../../src/services/contract/limits.js';
import { NOTICE, rainSoon, rainSoonText } from '../../src/services/weather/alerts/rainSoon.js';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { floorTo, formatClock, HOUR, MINUTE, offsetAt } from '../../src/services/weather/time.js';
import { hasAccess } from '../billing/subscriptions.js';
import { describeError } from '../errors.js';
import { IS_REACHABLE, reachableDevices } from '../push/devices.js';
import { aboutPlace } from '../push/message.js';
import { seriesIfAny } from '../radar/radar.js';
import { users } from '../schema/account.js';
import { places } from '../schema/places.js';
import { devices, pushes } from '../schema/push.js';
import { rainWatches } from '../schema/radar.js';
import { lockUsers } from '../userLock.js';
import { zoneAround } from '../zones.js';

const CHECK_EVERY = 5 * MINUTE;
const BATCH = 100;

/** Rain that comes back within this long is the same spell. */
const SAME_SPELL = 45 * MINUTE;

/**
 * Whether the user's clock is within their hours, which may run past midnight. Equal times mean all day.
 * @param {Pick<RainWatch, 'from' | 'to'> & { timezone: string }} watch
 * @param {number} now
 */
function isWithinHours({ from, to, timezone }, now) {
  const time = formatClock(now, zoneAround(timezone, now), false);
  return from < to ? from <= time && time < to : from <= time || time < to;
}

/**
 * Takes the watches that are due, and sets their next check.
 * @param {Database} db
 * @param {number} now
 */
function claimDue(db, now) {
  const { userId, placeId, from, to, dueAt, knownUntil } = rainWatches;
  const due = db
    .select({ userId })
    .from(rainWatches)
    .where(lte(dueAt, new Date(now)))
    .limit(BATCH)
    .for('update', { skipLocked: true });
  const hasPhone = exists(
    db
      .select()
      .from(devices)
      .where(and(eq(devices.userId, users.id), IS_REACHABLE)),
  );
  const { name, lat, lon, cell } = places;
  return db
    .update(rainWatches)
    .set({ dueAt: new Date(floorTo(now, MINUTE) + CHECK_EVERY) })
    .from(places)
    .innerJoin(users, eq(users.id, places.userId))
    .where(and(inArray(userId, due), eq(places.id, placeId)))
    .returning({
      ...{ userId, placeId, from, to, knownUntil, name, lat, lon, cell },
      timezone: users.timezone,
      isWanted: sql`${and(hasPhone, hasAccess(users.id, now))}`.mapWith(Boolean),
    });
}

/** @typedef {Awaited<ReturnType<typeof claimDue>>[number]} Watch */

/**
 * Pushes once before each spell of rain, by radar where there is any, and else by the slots.
 * @param {Context} context
 * @param {{ forecasts: Forecasts, radar: Radar | null }} parts
 */
export function createRainWatches({ db, clock, log }, { forecasts, radar }) {
  /**
   * @param {Watch[]} watches
   * @param {number} maxAge
   */
  async function outlooksOf(watches, maxAge) {
    const [snapshots, series] = await Promise.all([
      forecasts.forJob(
        [...new Set(watches.map(({ cell }) => cell))],
        { maxAge, fallbackAge: HOUR },
        (snapshot) => snapshot,
      ),
      Promise.all(watches.map((watch) => seriesIfAny(radar, watch))),
    ]);
    const now = floorTo(clock(), MINUTE);
    return watches.flatMap((watch, index) => {
      const snapshot = snapshots.get(watch.cell);
      return snapshot ? [{ watch, outlook: outlookOf(snapshot, now, series[index]) }] : [];
    });
  }

  /**
   * @param {Watch} watch
   * @param {Outlook} outlook
   */
  const newSpell = ({ knownUntil }, outlook) => {
    const spell = rainSoon(outlook);
    return spell && spell.start >= knownUntil.getTime() ? spell : null;
  };

  /**
   * @param {Watch} watch
   * @param {Outlook} outlook
   */
  async function settle(watch, outlook) {
    const { userId, placeId, knownUntil, name, timezone } = watch;
    const { now, spells, source } = outlook;
    const spell = newSpell(watch, outlook);
    const isRaining = spells.length > 0 && spells[0].start <= now;
    if (!spell && !isRaining) return;
    // Not from its forecast end: each check in the rain moves this on, so it ends when the rain really does.
    const until = new Date(Math.max((spell?.start ?? now) + SAME_SPELL, knownUntil.getTime()));

    await db.transaction(async (tx) => {
      await lockUsers(tx, [userId]);
      const isAsRead = and(
        eq(rainWatches.userId, userId),
        eq(rainWatches.placeId, placeId),
        eq(rainWatches.knownUntil, knownUntil),
      );
      const changed = await tx.update(rainWatches).set({ knownUntil: until }).where(isAsRead).returning();
      if (!spell || changed.length === 0) return;
      const push = {
        id: randomUUID(),
        kind: /** @type {const} */ ('rain'),
        placeId,
        dueAt: new Date(now),
        expiresAt: new Date(spell.start),
      };
      const ownOffset = offsetAt(now, zoneAround(timezone, now));
      for (const { sessionId, hour12 } of (await reachableDevices(tx, [userId]))(userId)) {
        const text = rainSoonText(spell, outlook, { hour12, ownOffset });
        const label = source === 'live' ? (outlook.radar?.source ?? source) : source;
        await tx.insert(pushes).values({ ...push, ...aboutPlace(text, name, label), deviceId: sessionId });
      }
    });
  }

  return {
    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    async checkDue(signal) {
      while (!signal.aborted) {
        const claimed = await claimDue(db, clock());
        if (claimed.length === 0) return;
        const wanted = claimed.filter((watch) => watch.isWanted && isWithinHours(watch, clock()));
        // An hourly forecast is enough to see rain coming. The push itself is made from one as fresh as Home's.
        const first = await outlooksOf(wanted, HOUR);
        const isNear = (/** @type {(typeof first)[number]} */ { watch, outlook: { spells, now } }) =>
          spells.some(
            ({ start }) =>
              start > now && start >= watch.knownUntil.getTime() && start <= now + 2 * NOTICE.most,
          );
        const fresh = await outlooksOf(
          first.filter(isNear).map(({ watch }) => watch),
          FRESH_FOR,
        );
        for (const { watch, outlook } of [...first.filter((each) => !isNear(each)), ...fresh])
          await settle(watch, outlook).catch((error) =>
            log.error(describeError(error), 'rain watch not settled'),
          );
      }
    },
  };
}
