/** @import { Alert, Inbox } from '../../src/services/contract/alerts.js' */
/** @import { Notice } from '../../src/services/weather/notices/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
import { and, desc, eq, inArray, lt, lte, or } from 'drizzle-orm';
import { INBOX_DAYS } from '../../src/services/contract/limits.js';
import { DAY, HOUR } from '../../src/services/weather/time.js';
import { isAmong } from '../batches.js';
import { quotedIn } from '../languages.js';
import { notices } from '../schema/notices.js';
import { places } from '../schema/places.js';
import { isOpenFrom } from './record.js';

export const PAGE = 30;

const IS_ENTRY = inArray(notices.source, ['hazard', 'warning', 'planChange']);

/** Longer than any gap within a spell of rain. */
const OTHERS_KEPT_FOR = 3 * HOUR;

/**
 * @param {{ notice: typeof notices.$inferSelect, place: typeof places.$inferSelect }} row
 * @param {string} language
 * @returns {Alert}
 */
function toEntry({ notice, place }, language) {
  const { id, placeId, createdAt, source, facts, start, end, outcome } = quotedIn(
    /** @type {Notice} */ (notice),
    language,
  );
  return {
    ...{ id, placeId, createdAt },
    // The map's name for the device's place changes as it moves, and an entry is about where it was.
    placeName: place.mapName || place.revision === notice.revision ? place.name : notice.placeName,
    hazard: source === 'hazard' ? { ...facts, start, end } : null,
    warning: source === 'warning' ? facts : null,
    planChange: source === 'planChange' ? facts : null,
    outcome: source === 'planChange' ? null : outcome,
  };
}

/**
 * @param {Context} context
 * @param {{ userId: string, language: string }} reader
 * @param {number} [before] An entry's id.
 * @returns {Promise<Pick<Inbox, 'alerts' | 'next'>>}
 */
export async function readInbox({ db, clock }, { userId, language }, before) {
  /** @param {import('drizzle-orm').SQL | undefined} where */
  const entries = (where) =>
    db
      .select({ notice: notices, place: places })
      .from(notices)
      .innerJoin(places, eq(places.id, notices.placeId))
      .where(and(eq(notices.userId, userId), where))
      .orderBy(desc(notices.id));
  const page = await entries(and(IS_ENTRY, before ? lt(notices.id, before) : undefined)).limit(PAGE + 1);
  const next = page.length > PAGE ? page[PAGE - 1].notice.id : null;
  const isInForce = or(isOpenFrom('hazard', clock()), isOpenFrom('warning', clock()));
  const older = next && !before ? await entries(and(lt(notices.id, next), isInForce)) : [];
  return { next, alerts: [...page.slice(0, PAGE), ...older].map((row) => toEntry(row, language)) };
}

/**
 * @param {Database} db
 * @param {string[]} deletedPlaceIds Of the places that can no longer be brought back.
 * @param {number} now
 */
export async function sweepNotices(db, deletedPlaceIds, now) {
  await db.delete(notices).where(isAmong(notices.placeId, deletedPlaceIds));
  await db
    .delete(notices)
    .where(and(inArray(notices.source, ['rain', 'briefing']), lte(notices.end, now - OTHERS_KEPT_FOR)));
  await db.delete(notices).where(and(lte(notices.createdAt, now - INBOX_DAYS * DAY), lte(notices.end, now)));
}
