/** @import { Alert, Hazard, Inbox } from '../../src/services/contract/alerts.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { Entry } from './decide.js' */
import { isDeepStrictEqual } from 'node:util';
import { and, desc, eq, gt, inArray, isNull, lt, lte, or } from 'drizzle-orm';
import { INBOX_DAYS } from '../../src/services/contract/limits.js';
import { DAY } from '../../src/services/weather/time.js';
import { batchesOf, indexBy, replacing } from '../batches.js';
import { reachableDevices } from '../push/devices.js';
import { alerts } from '../schema/alerts.js';
import { places } from '../schema/places.js';
import { pushes } from '../schema/push.js';
import { lockUsers } from '../userLock.js';
import { decide, ONCE_IN } from './decide.js';

export const PAGE = 30;

/** A statement may have 65,535 parameters. */
const ROWS_PER_INSERT = 1000;

/** @param {number} now */
export const inForceAt = (now) => and(isNull(alerts.outcome), gt(alerts.endsAt, new Date(now)));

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
 */
export const recordHazards = ({ db, clock }, userIds, found) =>
  db.transaction(async (tx) => {
    await lockUsers(tx, userIds);
    const now = clock();
    const isRecent = or(gt(alerts.createdAt, new Date(now - ONCE_IN)), inForceAt(now));
    const recentOf = indexBy(
      await readEntries(tx, and(inArray(alerts.userId, userIds), isRecent)),
      (row) => row.userId,
    );
    const placesOf = indexBy(
      await tx.select().from(places).where(inArray(places.userId, userIds)),
      (row) => row.userId,
    );
    const devicesOf = await reachableDevices(tx, userIds);

    const changed = userIds.flatMap((id) =>
      decide(placesOf(id), recentOf(id), found, now).filter(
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
    for (const rows of batchesOf(changed, ROWS_PER_INSERT))
      await tx.insert(alerts).values(rows).onConflictDoUpdate({ target: alerts.id, set });
    for (const rows of batchesOf(outgoing, ROWS_PER_INSERT)) await tx.insert(pushes).values(rows);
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
    next && !before ? await readEntries(db, and(isOwn, lt(alerts.id, next), inForceAt(clock()))) : [];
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
