/** @import { RainWatch } from '../../src/services/contract/account.js' */
/** @import { Database } from '../database.js' */
import { and, eq } from 'drizzle-orm';
import { places } from '../schema/places.js';
import { rainWatches } from '../schema/radar.js';

/**
 * @param {Database} db
 * @param {string} userId
 * @returns {Promise<RainWatch | null>}
 */
export async function readRainWatch(db, userId) {
  const { placeId, from, to } = rainWatches;
  return (
    (await db.select({ placeId, from, to }).from(rainWatches).where(eq(rainWatches.userId, userId)))[0] ??
    null
  );
}

/**
 * A watch on a place that is no longer saved is off, as it would be had the place gone a moment later.
 * @param {Database} tx Holds the user's row.
 * @param {string} userId
 * @param {RainWatch | null} watch
 * @param {number} now
 */
export async function saveRainWatch(tx, userId, watch, now) {
  await tx.delete(rainWatches).where(eq(rainWatches.userId, userId));
  if (!watch || !(await tx.$count(places, and(eq(places.userId, userId), eq(places.id, watch.placeId)))))
    return;
  await tx.insert(rainWatches).values({ ...watch, userId, dueAt: new Date(now) });
}
