/** @import { Place } from '../../src/services/weather/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { NewPlace, Position } from './schemas.js' */
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { findDuplicate, hasMoved } from '../../src/services/weather/geo.js';
import { MAX_PLACES, PLACE_LIMIT_MESSAGE } from '../../src/services/weather/limits.js';
import { reorder } from '../../src/services/weather/order.js';
import { MINUTE } from '../../src/services/weather/time.js';
import { ApiError } from '../errors.js';
import { users } from '../schema/account.js';
import { places } from '../schema/places.js';
import { zoneNameAt } from '../zones.js';

const { userId: _owner, position: _position, createdAt: _createdAt, ...shown } = getTableColumns(places);

const notFound = () => new ApiError(404, 'place_not_found', 'That place is no longer saved.');

/** @param {Database} db @param {string} userId @returns {Promise<Place[]>} */
const listOf = (db, userId) =>
  db.select(shown).from(places).where(eq(places.userId, userId)).orderBy(places.position);

/** Numbers the list in one statement. @param {Database} db @param {string} userId @param {Place[]} list */
async function saveOrder(db, userId, list) {
  const ids = `{${list.map((place) => place.id).join()}}`;
  await db
    .update(places)
    .set({ position: sql`array_position(${ids}::text::uuid[], ${places.id})` })
    .where(eq(places.userId, userId));
  return list;
}

/** @typedef {ReturnType<typeof createPlaces>} Places */

/** @param {Context} context */
export function createPlaces({ db, clock }) {
  /**
   * A place never changes, so the only thing that can be out of date here is a deletion on another server.
   * @type {LRUCache<string, { userId: string, place: Place }>}
   */
  const known = new LRUCache({ max: 20_000, ttl: 10 * MINUTE, ttlResolution: 1000 });
  const byId = db
    .select(shown)
    .from(places)
    .where(and(eq(places.userId, sql.placeholder('userId')), eq(places.id, sql.placeholder('id'))))
    .prepare('');

  /**
   * Runs a change with the user's row locked, so that simultaneous changes see each other's result.
   * @template Result
   * @param {string} userId
   * @param {(tx: Database, list: Place[]) => Promise<Result>} change
   */
  const withList = (userId, change) =>
    db.transaction(async (tx) => {
      const [user] = await tx
        .select({ id: users.id })
        .from(users)
        .where(eq(users.id, userId))
        .for('no key update');
      if (!user) throw new ApiError(401, 'unauthorized', 'Sign in again.');
      return change(tx, await listOf(tx, userId));
    });

  /** @param {Database} tx @param {string} userId @param {string} id */
  async function erase(tx, userId, id) {
    await tx.delete(places).where(and(eq(places.userId, userId), eq(places.id, id)));
    known.delete(id);
  }

  /** @param {Database} tx @param {string} userId @param {Place[]} list @param {NewPlace} fields */
  async function insert(tx, userId, list, { index = list.length, ...fields }) {
    const timezone = fields.timezone ?? zoneNameAt(fields);
    const [place] = await tx
      .insert(places)
      .values({ ...fields, timezone, userId, position: index, createdAt: new Date(clock()) })
      .returning(shown);
    return { place, places: await saveOrder(tx, userId, list.toSpliced(index, 0, place)) };
  }

  /** @param {Database} tx @param {string} userId @param {Place[]} list @param {Place} device @param {Position} position */
  async function moveDevice(tx, userId, list, device, position) {
    if (!hasMoved(device, position)) return { place: device, places: list };
    await erase(tx, userId, device.id);
    const index = list.indexOf(device);
    return insert(tx, userId, list.toSpliced(index, 1), { ...position, isDeviceLocation: true, index });
  }

  return {
    /** @param {string} userId */
    list: (userId) => listOf(db, userId),

    /** @param {string} userId @param {string} id */
    async find(userId, id) {
      const cached = known.get(id);
      if (cached?.userId === userId) return cached.place;
      const [place] = await byId.execute({ userId, id });
      if (!place) throw notFound();
      known.set(place.id, { userId, place });
      return place;
    },

    /** @param {string} userId @param {NewPlace} fields */
    add: (userId, fields) =>
      withList(userId, async (tx, list) => {
        const device = fields.isDeviceLocation && list.find((place) => place.isDeviceLocation);
        if (device) return moveDevice(tx, userId, list, device, fields);
        if (list.length >= MAX_PLACES) throw new ApiError(409, 'place_limit', PLACE_LIMIT_MESSAGE);
        const twin = !fields.isDeviceLocation && findDuplicate(list, fields);
        if (twin) throw new ApiError(409, 'duplicate_place', `Already saved as ${twin.name}`);
        if (list.length === 0) await tx.update(users).set({ onboarded: true }).where(eq(users.id, userId));
        return insert(tx, userId, list, fields);
      }),

    /** Unlike `add`, this never brings a deleted device place back. @param {string} userId @param {Position} position */
    move: (userId, position) =>
      withList(userId, async (tx, list) => {
        const device = list.find((place) => place.isDeviceLocation);
        if (!device) throw notFound();
        return moveDevice(tx, userId, list, device, position);
      }),

    /** @param {string} userId @param {string[]} ids */
    reorder: (userId, ids) => withList(userId, (tx, list) => saveOrder(tx, userId, reorder(list, ids))),

    /** @param {string} userId @param {string} id */
    remove: (userId, id) =>
      withList(userId, async (tx, list) => {
        const place = list.find((each) => each.id === id.toLowerCase());
        if (!place) throw notFound();
        await erase(tx, userId, place.id);
        return list.filter((each) => each !== place);
      }),
  };
}
