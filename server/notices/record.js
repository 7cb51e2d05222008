// How a source says what is true. Nothing else writes a notice.
/** @import { Notice, NoticePlace, NoticeSource, Stated } from '../../src/services/weather/notices/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { User } from '../userLock.js' */
import { isDeepStrictEqual } from 'node:util';
import { and, eq, getTableColumns, gt, isNull } from 'drizzle-orm';
import { SPELL_GAPS } from '../../src/services/weather/alerts/hazards.js';
import { follow } from '../../src/services/weather/notices/follow.js';
import { isSwitchedOn, urgencyOf } from '../../src/services/weather/notices/kinds.js';
import { indexBy } from '../../src/services/weather/outlook/runs.js';
import { batchesOf, isAmong, replacing } from '../batches.js';
import { workApart } from '../dueRows.js';
import { notices } from '../schema/notices.js';
import { places } from '../schema/places.js';
import { lockUsers } from '../userLock.js';
import { wakePhones } from './phones.js';

/** Their own changes wait while they are locked. */
const USERS_PER_TRANSACTION = 100;

/**
 * All that a source holds to be true at a place, or all about one subject there.
 * @typedef {{ place: NoticePlace, subject?: string, statements: Stated[] }} Report
 */

/**
 * @param {Database} db
 * @param {import('drizzle-orm').SQL | undefined} where
 */
export const readNotices = async (db, where) =>
  /** @type {Notice[]} */ (await db.select().from(notices).where(where).orderBy(notices.id));

/**
 * @param {NoticeSource} source
 * @param {number} now
 */
export const isOpenFrom = (source, now) =>
  and(eq(notices.source, source), isNull(notices.outcome), gt(notices.end, now));

/**
 * A source's open notices, as a table that its own queries can join.
 * @param {Database} db
 * @param {NoticeSource} source
 * @param {number} now
 */
export const openNotices = (db, source, now) =>
  db.select().from(notices).where(isOpenFrom(source, now)).as('open');

/**
 * Brings the notices up to date, and has a sender look at each phone that may now be owed a push.
 * @param {Database} tx Holds the owners' rows, so that two workers cannot both find something new.
 * @param {{ source: NoticeSource, owners: User[], reports: Report[] }} news
 * @param {number} now
 */
export async function record(tx, { source, owners, reports }, now) {
  const placeIds = reports.map(({ place }) => place.id);
  const recent = await readNotices(
    tx,
    and(
      isAmong(notices.placeId, placeIds),
      eq(notices.source, source),
      gt(notices.end, now - SPELL_GAPS.daily),
    ),
  );
  const recentAt = indexBy(recent, ({ placeId }) => placeId);
  const changed = reports.flatMap(({ place, subject, statements }) => {
    const before = recentAt(place.id).filter((notice) => !subject || notice.subject === subject);
    return /** @type {Notice[]} */ (follow(before, statements, place, now)).filter(
      (notice) => !before.some((each) => each.id === notice.id && isDeepStrictEqual(each, notice)),
    );
  });

  const { id, ...columns } = getTableColumns(notices);
  const upsert = { target: id, set: replacing(columns) };
  // A statement may have 65,535 parameters.
  for (const rows of batchesOf(changed, 1000))
    await tx.insert(notices).values(rows).onConflictDoUpdate(upsert);
  const changedFor = indexBy(changed, ({ userId }) => userId);
  const news = owners.flatMap((user) => {
    const wanted = changedFor(user.id).filter((notice) => isSwitchedOn(notice, user));
    return wanted.length ? { userId: user.id, urgency: Math.min(...wanted.map(urgencyOf)) } : [];
  });
  await wakePhones(tx, news, now);
}

/**
 * Asks a source about each place of these users, as it stands under their locks, and records the answers.
 * @param {Context} context
 * @param {NoticeSource} source
 * @param {string[]} userIds
 * @param {() => Promise<(place: typeof places.$inferSelect) => Stated[] | undefined>} consult Asked for each batch of
 *   users. What it gives has no answer for a place that the source has not looked at.
 * @returns {Promise<string[]>} The users whose notices could not be written.
 */
export async function recordFor(context, source, userIds, consult) {
  const { db, clock } = context;

  /** @param {string[]} some */
  async function write(some) {
    const statementsAt = await consult();
    await db.transaction(async (tx) => {
      const owners = await lockUsers(tx, some);
      const own = await tx.select().from(places).where(isAmong(places.userId, some)).orderBy(places.position);
      const reports = own.flatMap((place) => {
        const statements = statementsAt(place);
        return statements ? { place, statements } : [];
      });
      await record(tx, { source, owners, reports }, clock());
    });
  }

  const failed = [];
  for (const batch of batchesOf(userIds, USERS_PER_TRANSACTION))
    failed.push(...(await workApart(context, 'notices', batch, write)));
  return failed;
}

/**
 * Ends what was stated about something that has been changed or deleted.
 * @param {Database} tx Holds the user's row.
 * @param {{ userId: string, source: NoticeSource, subject: string }} about
 * @param {number} now
 * @returns {Promise<number[]>} The notices that it ended.
 */
export async function withdraw(tx, { userId, source, subject }, now) {
  const ended = await tx
    .update(notices)
    .set({ outcome: 'dropped' })
    .where(and(eq(notices.userId, userId), eq(notices.subject, subject), isOpenFrom(source, now)))
    .returning({ id: notices.id });
  return ended.map(({ id }) => id);
}

/**
 * Undoes `withdraw`.
 * @param {Database} tx Holds the user's row.
 * @param {number[]} ids
 */
export async function reinstate(tx, ids) {
  await tx.update(notices).set({ outcome: null }).where(isAmong(notices.id, ids));
}
