/** @import { SQL } from 'drizzle-orm' */
/** @import { Context } from '../context.js' */
/** @import { Agency } from '../providers/warnings/agency.js' */
import { and, eq, inArray, isNotNull, isNull, lte, or } from 'drizzle-orm';
import PQueue from 'p-queue';
import { MINUTE } from '../../src/services/weather/time.js';
import { hasAccess } from '../billing/subscriptions.js';
import { describeError } from '../errors.js';
import { places } from '../schema/places.js';

const BATCH = 50;
const LOOKUPS_AT_ONCE = 4;
const RETRY_AFTER = 2 * MINUTE;

/**
 * Finds out, once for each position of a place, which agencies cover it and which of their zones it lies in.
 * @param {Context} context
 * @param {Agency[]} agencies
 */
export function createSurveys({ db, clock, log }, agencies) {
  const lookups = new PQueue({ concurrency: LOOKUPS_AT_ONCE });

  /**
   * @param {typeof places.$inferSelect} place
   * @param {Agency[]} covering
   */
  async function zonesOf(place, covering) {
    if (!covering.some(({ zonesAt }) => zonesAt)) return [];
    // Everyone who saves a town from Search has the very same point.
    const isTwin = and(eq(places.cell, place.cell), eq(places.lat, place.lat), eq(places.lon, place.lon));
    const [twin] = await db
      .select({ zones: places.zones })
      .from(places)
      .where(and(isTwin, isNotNull(places.zones)))
      .limit(1);
    return twin?.zones ?? (await Promise.all(covering.map(({ zonesAt }) => zonesAt?.(place) ?? []))).flat();
  }

  /** @param {typeof places.$inferSelect} place */
  async function survey(place) {
    const covering = agencies.filter(({ mayCover }) => mayCover(place));
    const zones = await zonesOf(place, covering).catch((error) => {
      log.warn(describeError(error), 'zones not found');
      return null;
    });
    await db
      .update(places)
      .set({ agencies: covering.map(({ id }) => id), zones })
      .where(and(eq(places.id, place.id), eq(places.revision, place.revision)));
  }

  /**
   * @param {SQL} where
   * @param {number} priority
   * @returns {Promise<number>} How many it took.
   */
  async function surveyBatch(where, priority) {
    const now = clock();
    const isDue = and(isNull(places.zones), or(isNull(places.surveyAt), lte(places.surveyAt, new Date(now))));
    const due = db
      .select({ id: places.id })
      .from(places)
      .where(and(isDue, where))
      .limit(BATCH)
      .for('no key update', { skipLocked: true });
    // Postponed first, so that a failure or a crash leads to another try.
    const batch = await db
      .update(places)
      .set({ surveyAt: new Date(now + RETRY_AFTER) })
      .where(inArray(places.id, due))
      .returning();
    await Promise.all(batch.map((place) => lookups.add(() => survey(place), { priority })));
    return batch.length;
  }

  return {
    /** @param {string} userId */
    ofUser: (userId) => surveyBatch(eq(places.userId, userId), 1),

    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    async allDue(signal) {
      while (!signal.aborted && (await surveyBatch(hasAccess(places.userId, clock()), 0)) > 0);
    },
  };
}
