/** @import { RainChoice } from '../../src/services/contract/account.js' */
/** @import { Database } from '../database.js' */
import { and, eq } from 'drizzle-orm';
import { places } from '../schema/places.js';
import { rainChoices } from '../schema/radar.js';

/**
 * @param {Database} db
 * @param {string} userId
 * @returns {Promise<RainChoice | null>}
 */
export async function readRainChoice(db, userId) {
  const { placeId, from, to } = rainChoices;
  return (
    (await db.select({ placeId, from, to }).from(rainChoices).where(eq(rainChoices.userId, userId)))[0] ??
    null
  );
}

/**
 * A choice on a place that is no longer saved is off, as it would be had the place gone a moment later.
 * @param {Database} tx Holds the user's row.
 * @param {string} userId
 * @param {RainChoice | null} choice
 * @param {number} now
 */
export async function saveRainChoice(tx, userId, choice, now) {
  await tx.delete(rainChoices).where(eq(rainChoices.userId, userId));
  if (!choice || !(await tx.$count(places, and(eq(places.userId, userId), eq(places.id, choice.placeId)))))
    return;
  await tx.insert(rainChoices).values({ ...choice, userId, dueAt: new Date(now) });
}
