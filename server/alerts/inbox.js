/** @import { Alert, Hazard, Inbox } from '../../src/services/contract/alerts.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { Entry } from './decide.js' */
import { isDeepStrictEqual } from 'node:util';
import { and, desc, eq, gt, inArray, isNotNull, isNull, lt, lte, or } from 'drizzle-orm';
import { INBOX_DAYS } from '../../src/services/contract/limits.js';
import { DAY } from '../../src/services/weather/time.js';
import { batchesOf, indexBy, insertAll, replacing } from '../batches.js';
import { describeError, isDatabaseAway } from '../errors.js';
import { reachableDevices } from '../push/devices.js';
import { alerts } from '../schema/alerts.js';
import { places } from '../schema/places.js';
import { pushes } from '../schema/push.js';
import { lockUsers } from '../userLock.js';
import { decide, ONCE_IN } from './decide.js';

export const PAGE = 30;

/** Their own changes wait while they are locked. */
const USERS_PER_TRANSACTION = 100;

/** @param {number} now */
export const isOpenAt = (now) => and(isNull(alerts.outcome), gt(alerts.endsAt, new Date(now)));

/**
 * The same, of the entries that come from the forecast.
 * @param {number} now
 */
export const inForceAt = (now) => and(isNotNull(alerts.hazard), isOpenAt(now));

/**
 * Writes to many users' inboxes. If a batch fails, each gets a try alone, so that one user's fault costs the others nothing.
 * @param {Context} context
 * @param {string[]} userIds
 * @param {(userIds: string[]) => Promise<unknown>} write
 * @returns {Promise<boolean>} Whether every inbox is up to date.
 */
export async function forEachUser({ log }, userIds, write) {
  let isWhole = true;
  for (const batch of batchesOf(userIds, USERS_PER_TRANSACTION)) {
    await write(batch).catch(async () => {
      for (const userId of batch) {
        await write([userId]).catch((error) => {
          if (isDatabaseAway(error)) throw error;
          isWhole = false;
          log.error(describeError(error), 'alerts not recorded');
        });
      }
    });
  }
  return isWhole;
}

/**
 * @param {Database} db
 * @param {import('drizzle-orm').SQL | undefined} where
 */
export const readEntries = async (db, where) =>
  /** @type {Required<Entry>[]} */ (await db.select().from(alerts).where(where).orderBy(alerts.id));

/**
 * Brings these users' inboxes up to date with a check. Entries and their pushes are written together, under the
 * users' locks, so two workers cannot both find that a hazard is new.
 * @param {Context} context
 * @param {string[]} userIds
 * @param {Map<number, Hazard[]>} found By cell.
 * @param {import('./decide.js').WarningsAt} warningsAt
 */
export const recordHazards = ({ db, clock }, userIds, found, warningsAt) =>
  db.transaction(async (tx) => {
    await lockUsers(tx, userIds);
    const now = clock();
    const isRecent = or(gt(alerts.createdAt, new Date(now - ONCE_IN)), inForceAt(now));
    const recentOf = indexBy(
      await readEntries(tx, and(inArray(alerts.userId, userIds), isNotNull(alerts.hazard), isRecent)),
      (row) => row.userId,
    );
    const placesOf = indexBy(
      await tx.select().from(places).where(inArray(places.userId, userIds)),
      (row) => row.userId,
    );
    const devicesOf = await reachableDevices(tx, userIds);

    const changed = userIds.flatMap((id) =>
      decide(placesOf(id), recentOf(id), { found, warningsAt }, now).filter(
        (entry, index) => !isDeepStrictEqual(entry, recentOf(id)[index]),
      ),
    );
    const toldBy = indexBy(changed, ({ id, pushId }) => (id ? null : pushId));
    const outgoing = [...new Set(changed.flatMap(({ id, pushId }) => (!id && pushId) || []))].flatMap(
      (id) => {
        const [{ userId, placeId }] = toldBy(id);
        const expiresAt = new Date(Math.max(...toldBy(id).map(({ hazard }) => hazard.end)));
        const push = { id, placeId, kind: /** @type {const} */ ('alert'), dueAt: new Date(now), expiresAt };
        return devicesOf(userId).map(({ sessionId }) => ({ ...push, deviceId: sessionId }));
      },
    );

    const { placeName, revision, hazard, endsAt, outcome } = alerts;
    const set = replacing({ placeName, revision, hazard, endsAt, outcome });
    await insertAll(changed, (rows) =>
      tx.insert(alerts).values(rows).onConflictDoUpdate({ target: alerts.id, set }),
    );
    await insertAll(outgoing, (rows) => tx.insert(pushes).values(rows));
  });

/**
 * @param {Context} context
 * @param {string} userId
 * @param {number} [before] An entry's id.
 * @returns {Promise<Inbox>}
 */
export async function readInbox({ db, clock }, userId, before) {
  const isOwn = eq(alerts.userId, userId);
  const page = await db
    .select()
    .from(alerts)
    .where(and(isOwn, before ? lt(alerts.id, before) : undefined))
    .orderBy(desc(alerts.id))
    .limit(PAGE + 1);
  const next = page.length > PAGE ? page[PAGE - 1].id : null;
  const older =
    next && !before ? await readEntries(db, and(isOwn, lt(alerts.id, next), isOpenAt(clock()))) : [];
  const entries = [...page.slice(0, PAGE), ...older.reverse()];
  return {
    next,
    alerts: entries.map((entry) => /** @type {Alert} */ ({ ...entry, createdAt: entry.createdAt.getTime() })),
  };
}

/**
 * @param {Database} db
 * @param {number} now
 */
export async function sweepInbox(db, now) {
  await db.delete(alerts).where(lte(alerts.createdAt, new Date(now - INBOX_DAYS * DAY)));
}
