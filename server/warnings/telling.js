// States the official warnings that hold for each place.
/** @import { SQL } from 'drizzle-orm' */
/** @import { Warning } from '../../src/services/contract/warnings.js' */
/** @import { Stated } from '../../src/services/weather/notices/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Match } from './matcher.js' */
/** @import { Warnings } from './warnings.js' */
import { createHash } from 'node:crypto';
import { setImmediate as afterThisTurn } from 'node:timers/promises';
import { and, arrayOverlaps, between, gt, sql } from 'drizzle-orm';
import { warningSummarySchema } from '../../src/services/contract/warnings.js';
import { indexBy } from '../../src/services/weather/outlook/runs.js';
import { isAlwaysPushed, isDangerToLife } from '../../src/services/weather/warnings.js';
import { batchesOf, isAmong } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { cellOf } from '../forecast/cells.js';
import { openNotices, recordFor } from '../notices/record.js';
import { places } from '../schema/places.js';
import { zoneAround } from '../zones.js';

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
 * The places that a message may hold for, as a condition that an index can answer.
 * @param {Match} match
 */
function isUnder({ box, zones }) {
  if (!box) return zones.length ? arrayOverlaps(places.areaCodes, zones) : sql`false`;
  const [west, south, east, north] = box;
  const [first, last] = [cellOf({ lat: south, lon: west }), cellOf({ lat: north, lon: east })];
  return and(between(places.cell, first.key, last.key), between(places.lon, west, east));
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
   * Matches one page of places against what is in force. Only the users for whom that differs from their notices are locked.
   * @param {SQL | undefined} where
   * @param {string | null} after The last place of the page before.
   * @param {AbortSignal} signal
   * @returns {Promise<string | null>} Where the next page begins, if there is one.
   */
  async function matchPage(where, after, signal) {
    const now = clock();
    const { id, userId, lat, lon, areaCodes, revision } = places;
    const page = await db
      .select({ id, userId, lat, lon, areaCodes, revision })
      .from(places)
      .where(and(where, after ? gt(id, after) : undefined, hasAccess(userId, now)))
      .orderBy(id)
      .limit(PLACES_PER_PAGE);
    if (page.length === 0) return null;
    const open = openNotices(db, 'warning', now);
    const placeIds = page.map((place) => place.id);
    const stated = await db
      .select({ placeId: open.placeId, mark: sql`concat(${open.facts} ->> 'digest', ' ', ${open.revision})` })
      .from(open)
      .where(isAmong(open.placeId, placeIds));
    const statedAt = indexBy(stated, ({ placeId }) => placeId);

    const { at } = await warnings.current();
    const behind = page.filter((place) => {
      const marks = at(place).map((warning) => `${summaryOf(warning).digest} ${place.revision}`);
      const known = statedAt(place.id);
      return marks.length !== known.length || known.some(({ mark }) => !marks.includes(String(mark)));
    });
    for (const userIds of batchesOf([...new Set(behind.map((place) => place.userId))], USERS_AT_A_TIME)) {
      if (signal.aborted) return after;
      await recordFor(context, 'warning', userIds, consult);
    }
    // The same process may be serving requests.
    await afterThisTurn();
    return page.length < PLACES_PER_PAGE ? null : page[page.length - 1].id;
  }

  /**
   * Goes straight to the places under some warnings, so that they do not wait for a pass over all places.
   * @param {(warning: Warning) => boolean} passes
   * @param {AbortSignal} signal
   */
  async function matchUnder(passes, signal) {
    const matches = (await warnings.current()).all().filter(({ warning }) => passes(warning));
    // The newest is the likeliest to be untold.
    for (const match of matches.sort((a, b) => b.sentAt - a.sentAt)) {
      let after = null;
      while (!signal.aborted && (after = await matchPage(isUnder(match), after, signal)));
    }
  }

  /** @type {string | null} */
  let resumeAfter = null;

  return {
    /** @param {AbortSignal} signal */
    dangers: (signal) => matchUnder(isDangerToLife, signal),

    /**
     * Reads an agency's feed if it is this process's turn, and tells what is urgent in it.
     * @param {string} agencyId
     * @param {AbortSignal} signal
     * @returns {Promise<boolean>} Whether it was its turn.
     */
    async read(agencyId, signal) {
      if (!(await warnings.feeds.find(({ agency }) => agency.id === agencyId)?.readIfDue())) return false;
      await matchUnder(isDangerToLife, signal);
      await matchUnder(
        (each) => !isDangerToLife(each) && (each.level === 'warning' || isAlwaysPushed(each)),
        signal,
      );
      return true;
    },

    /**
     * Finds the rest: watches and advisories, what has been called off, and places that have moved.
     * @param {AbortSignal} signal Ends the run early; the next goes on from there.
     */
    async everywhere(signal) {
      while (!signal.aborted && (resumeAfter = await matchPage(undefined, resumeAfter, signal)));
    },
  };
}
