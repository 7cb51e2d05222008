// States the official warnings that hold for each place.
/** @import { SQL } from 'drizzle-orm' */
/** @import { Warning } from '../../src/services/contract/warnings.js' */
/** @import { Stated } from '../../src/services/weather/notices/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Warnings } from './warnings.js' */
import { createHash } from 'node:crypto';
import { setImmediate as afterThisTurn } from 'node:timers/promises';
import { and, arrayOverlaps, between, gt, sql } from 'drizzle-orm';
import PQueue from 'p-queue';
import { warningSummarySchema } from '../../src/services/contract/warnings.js';
import { indexBy } from '../../src/services/weather/outlook/runs.js';
import { isAlwaysPushed, isDangerToLife } from '../../src/services/weather/warnings.js';
import { batchesOf, isAmong } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { cellOf } from '../forecast/cells.js';
import { openNotices, recordFor } from '../notices/record.js';
import { places } from '../schema/places.js';
import { zoneAround } from '../zones.js';
import { boxOf, locationIn } from './matcher.js';

/** @typedef {Pick<import('../../src/services/weather/warningFeed.js').Message, 'shape' | 'zones' | 'sentAt'>} Placed */

const PLACES_PER_PAGE = 2000;

/** A run looks this often whether its time is up. */
const USERS_AT_A_TIME = 500;

/** @type {WeakMap<Warning, import('../../src/services/contract/warnings.js').WarningSummary & { digest: string }>} */
const summaries = new WeakMap();

/**
 * What a notice holds of a warning. The digest lets a pass over all places see which have changed.
 * @param {Warning} warning
 */
function summaryOf(warning) {
  const known = summaries.get(warning);
  if (known) return known;
  const summary = warningSummarySchema.parse(warning);
  const digest = createHash('sha256').update(JSON.stringify(summary)).digest('base64url').slice(0, 12);
  summaries.set(warning, { ...summary, digest });
  return summaryOf(warning);
}

/**
 * The places that these messages may hold for, as conditions that an index can answer. All area codes share one.
 * @param {Placed[]} messages
 */
function placesUnder(messages) {
  const zones = [...new Set(messages.flatMap(({ shape, zones: own }) => (shape ? [] : own)))];
  // The newest is the likeliest to be untold.
  const boxes = messages
    .toSorted((a, b) => b.sentAt - a.sentAt)
    .flatMap(({ shape }) => {
      if (!shape) return [];
      const [west, south, east, north] = boxOf(shape.flatMap(([outer]) => outer));
      const [first, last] = [cellOf({ lat: south, lon: west }), cellOf({ lat: north, lon: east })];
      return and(between(places.cell, first.key, last.key), between(places.lon, west, east));
    });
  return zones.length ? [...boxes, arrayOverlaps(places.areaCodes, zones)] : boxes;
}

/**
 * @param {Context} context
 * @param {Warnings} warnings
 */
export function createTelling(context, warnings) {
  const { db, clock } = context;

  /** Each batch is recorded from the newest feed, so that a long pass cannot undo what a later read has found. */
  async function consult() {
    const { at } = await warnings.current();
    return (/** @type {typeof places.$inferSelect} */ place) =>
      at(place).map(
        (warning) =>
          /** @satisfies {Stated} */ ({
            source: 'warning',
            ...{ subject: warning.id, spell: warning.id, start: warning.start, end: warning.end },
            facts: { ...summaryOf(warning), zone: zoneAround(place.timezone, clock()) },
          }),
      );
  }

  /**
   * Some places, each with the marks of the warnings that its notices hold.
   * @param {SQL | undefined} where
   * @param {string | null} after The last place of the page before.
   */
  async function readPage(where, after) {
    const now = clock();
    const { id, userId, revision } = places;
    const page = await db
      .select({ id, userId, revision, ...locationIn(places) })
      .from(places)
      .where(and(where, after ? gt(id, after) : undefined, hasAccess(userId, now)))
      .orderBy(id)
      .limit(PLACES_PER_PAGE);
    if (page.length === 0) return [];
    // Not as a join, whose plan is ruinous just after a storm has filled the table.
    const open = openNotices(db, 'warning', now);
    const { placeId, facts } = open;
    const stated = await db
      .select({
        placeId,
        marks: sql`string_agg(concat(${facts} ->> 'digest', ' ', ${open.revision}), ',')`.mapWith(String),
      })
      .from(open)
      .where(
        isAmong(
          placeId,
          page.map((place) => place.id),
        ),
      )
      .groupBy(placeId);
    const marksAt = new Map(stated.map((row) => [row.placeId, row.marks]));
    return page.map((place) => Object.assign(place, { marks: marksAt.get(place.id) }));
  }

  /**
   * Only the users for whom what is in force differs from their notices are locked.
   * @param {Awaited<ReturnType<typeof readPage>>} page
   * @param {AbortSignal} signal
   */
  async function matchPage(page, signal) {
    const { at } = await warnings.current();
    const behind = page.filter((place) => {
      const marks = at(place).map((warning) => `${summaryOf(warning).digest} ${place.revision}`);
      const known = place.marks?.split(',') ?? [];
      return marks.length !== known.length || known.some((mark) => !marks.includes(mark));
    });
    for (const userIds of batchesOf([...new Set(behind.map((place) => place.userId))], USERS_AT_A_TIME))
      if (!signal.aborted) await recordFor(context, 'warning', userIds, consult);
  }

  /**
   * Matches places against what is in force, page by page.
   * @param {SQL | undefined} where
   * @param {AbortSignal} signal
   * @param {string | null} [after]
   * @returns {Promise<string | null>} Where to go on from, if the signal has ended it early.
   */
  async function matchPlaces(where, signal, after = null) {
    for (let page = await readPage(where, after); page.length > 0;) {
      const last = page[page.length - 1].id;
      // The database finds the next page while this one is matched.
      const [next] = await Promise.all([
        page.length < PLACES_PER_PAGE ? [] : readPage(where, last),
        matchPage(page, signal),
      ]);
      if (signal.aborted) return after;
      [page, after] = [next, last];
      // The same process may be serving requests.
      await afterThisTurn();
    }
    return null;
  }

  /**
   * Goes straight to the places under some messages, so that they do not wait for a pass over all places.
   * @param {Placed[]} messages
   * @param {AbortSignal} signal
   */
  async function matchUnder(messages, signal) {
    for (const where of placesUnder(messages)) if (!signal.aborted) await matchPlaces(where, signal);
  }

  // Many countries are read in the same second, and must not take all of the database's connections.
  const [urgent, others] = [new PQueue({ concurrency: 3 }), new PQueue({ concurrency: 2 })];

  /**
   * Tells what a read has changed: danger to life at once, then other warnings, then the rest.
   * @param {import('./feeds.js').Changes} changes
   * @param {AbortSignal} signal
   */
  async function tell({ added, removed }, signal) {
    const withRank = indexBy(added, ({ content }) => {
      if (isDangerToLife(content)) return 'danger';
      return content.level === 'warning' || isAlwaysPushed(content) ? 'urgent' : 'other';
    });
    await matchUnder(withRank('danger'), signal);
    await urgent.add(() => matchUnder(withRank('urgent'), signal));
    await others.add(() => matchUnder([...removed, ...withRank('other')], signal));
  }

  /** @type {string | null} */
  let resumeAfter = null;

  return {
    /** @param {AbortSignal} signal */
    dangers: async (signal) =>
      matchUnder(
        (await warnings.current()).all().filter(({ warning }) => isDangerToLife(warning)),
        signal,
      ),

    /**
     * For places that are new or have moved.
     * @param {string[]} placeIds
     */
    places: (placeIds) => matchPlaces(isAmong(places.id, placeIds), new AbortController().signal),

    /**
     * Reads those of an adapter's feeds whose turn this process gets, side by side, and tells what has changed in each.
     * @param {string} adapterId
     * @param {AbortSignal} signal
     * @returns {Promise<boolean>} Whether the signal has left some of it to the pass over all places.
     */
    async read(adapterId, signal) {
      const claimed = await warnings.feeds.claim(
        warnings.agencies.filter(({ id }) => id.startsWith(adapterId)),
      );
      await Promise.all(claimed.map(async (agency) => tell(await warnings.feeds.read(agency), signal)));
      return signal.aborted;
    },

    /**
     * Finds whatever is left, as after a worker has died or a subscription has been renewed.
     * @param {AbortSignal} signal Ends the run early; the next goes on from there.
     */
    async everywhere(signal) {
      resumeAfter = await matchPlaces(undefined, signal, resumeAfter);
    },
  };
}
