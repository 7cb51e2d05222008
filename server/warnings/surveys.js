/** @import { Context } from '../context.js' */
/** @import { Agency } from '../providers/warnings/agency.js' */
import { and, eq, gt } from 'drizzle-orm';
import PQueue from 'p-queue';
import { DAY, MINUTE } from '../../src/services/weather/time.js';
import { hasAccess } from '../billing/subscriptions.js';
import { workOnDue } from '../dueRows.js';
import { describeError } from '../errors.js';
import { createJobCalls } from '../paidCalls.js';
import { places } from '../schema/places.js';

const LOOKUPS_AT_ONCE = 4;

/** NWS renumbers some of its areas twice a year. */
const HOLDS_FOR = 30 * DAY;

const PLACES = { table: places, due: /** @type {const} */ ('surveyAt'), batch: 50, retryAfter: 2 * MINUTE };

/** @typedef {typeof places.$inferSelect} Place */

/**
 * Finds out which agencies cover each place, which of their areas it lies in, and where it matters, how high.
 * @param {Context} context
 * @param {object} parts
 * @param {Agency[]} parts.agencies
 * @param {import('./areas.js').Areas} parts.areas
 * @param {(place: Place) => Promise<number>} parts.heightAt
 * @param {import('../paidCalls.js').CallForJob} parts.callForJob
 * @param {(placeIds: string[]) => Promise<unknown>} parts.onSurveyed
 */
export function createSurveys(context, { agencies, areas, heightAt, callForJob, onSurveyed }) {
  const { db, clock, log } = context;
  const lookups = new PQueue({ concurrency: LOOKUPS_AT_ONCE });
  const callFor = createJobCalls(context, 'area lookups', context.rateLimits.areaLookups);

  /**
   * @param {Place} place
   * @param {Agency[]} covering
   */
  async function areaCodesOf(place, covering) {
    const country = covering.find(({ shapesOf }) => shapesOf)?.shapesOf;
    if (country) return { ...(await areas.codesAt(place, country)), surveyAt: new Date(clock() + HOLDS_FOR) };
    // Everyone who saves a town from Search has the very same point.
    const isTwin = and(eq(places.cell, place.cell), eq(places.lat, place.lat), eq(places.lon, place.lon));
    const [twin] = await db
      .select({ areaCodes: places.areaCodes, surveyAt: places.surveyAt })
      .from(places)
      .where(and(isTwin, gt(places.surveyAt, new Date(clock() + DAY))))
      .limit(1);
    if (twin) return twin;
    const items = covering.flatMap(({ areaCodesAt }) => areaCodesAt ?? []);
    const answers = await callFor(() => [place.userId], { items, price: 1, call: (ask) => ask(place) });
    const areaCodes = answers.flatMap((answer) => {
      if (answer instanceof Error) throw answer;
      return answer;
    });
    return { areaCodes, surveyAt: new Date(clock() + HOLDS_FOR) };
  }

  /**
   * @param {Place} place
   * @param {Agency[]} covering
   * @param {number | Error | undefined} height
   */
  async function survey(place, covering, height) {
    const found = await areaCodesOf(place, covering).catch((error) => {
      log.warn(describeError(error), 'area codes not found');
      return null;
    });
    // Without its height it gets every warning of its area, and is soon tried again.
    const known = height instanceof Error ? { height: null, surveyAt: place.surveyAt } : { height };
    await db
      .update(places)
      .set({ agencies: covering.map(({ id }) => id), ...found, ...known })
      .where(and(eq(places.id, place.id), eq(places.revision, place.revision)));
  }

  /**
   * @param {Place[]} batch
   * @param {number} priority
   */
  async function surveyAll(batch, priority) {
    const covering = batch.map((place) => agencies.filter(({ mayCover }) => mayCover(place)));
    const items = batch.filter(
      ({ elevation }, index) => elevation === null && covering[index].some(({ shapesOf }) => shapesOf),
    );
    const heights = callForJob(({ userId }) => [userId], { items, price: 1, call: heightAt });
    await Promise.all([
      heights,
      ...batch.map(async (place, index) => {
        const height = items.includes(place) ? (await heights)[items.indexOf(place)] : undefined;
        await lookups.add(() => survey(place, covering[index], height), { priority });
      }),
    ]);
    await onSurveyed(batch.map(({ id }) => id));
  }

  return {
    /** @param {string} userId */
    ofUser: (userId) =>
      workOnDue(
        context,
        { ...PLACES, where: () => eq(places.userId, userId) },
        new AbortController().signal,
        (batch) => surveyAll(batch, 1),
      ),

    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    allDue: (signal) =>
      workOnDue(context, { ...PLACES, where: (now) => hasAccess(places.userId, now) }, signal, (batch) =>
        surveyAll(batch, 0),
      ),
  };
}
