/** @import { NewPlace, Place, PlaceChanges, Position } from '../../src/services/contract/places.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { MAX_PLACES, PLACE_LIMIT_MESSAGE } from '../../src/services/contract/limits.js';
import { findDuplicate, hasMoved } from '../../src/services/weather/geo.js';
import { isSameRegion } from '../../src/services/weather/notices/kinds.js';
import { reorder } from '../../src/services/weather/order.js';
import { REMEMBER_FOR } from '../accessCache.js';
import { batchReads, isAnyKey } from '../batchedReads.js';
import { ApiError } from '../errors.js';
import { wakePhones } from '../notices/phones.js';
import { users } from '../schema/account.js';
import { places, UNSURVEYED } from '../schema/places.js';
import { zoneNameAt } from '../zones.js';
import { restoreDependents, setAside, takeBack } from './deleted.js';

const {
  userId: _owner,
  position: _position,
  createdAt: _createdAt,
  cell: _cell,
  agencies: _agencies,
  areaCodes: _zones,
  shapesVersion: _shapesVersion,
  height: _height,
  surveyAt: _surveyAt,
  ...shown
} = getTableColumns(places);

export const placeNotFound = () => new ApiError(404, 'place_not_found', 'That place is no longer saved.');

/**
 * @param {Database} db
 * @param {string} userId
 * @returns {Promise<Place[]>}
 */
const listOf = (db, userId) =>
  db.select(shown).from(places).where(eq(places.userId, userId)).orderBy(places.position);

/**
 * Numbers the list in one statement.
 * @param {Database} db
 * @param {string} userId
 * @param {Place[]} list
 */
async function saveOrder(db, userId, list) {
  const ids = `{${list.map((place) => place.id).join()}}`;
  await db
    .update(places)
    .set({ position: sql`array_position(${ids}::text::uuid[], ${places.id})` })
    .where(eq(places.userId, userId));
  return list;
}

/** @param {Position} position */
const columnsOf = ({ name, county, region, country, lat, lon, elevation, timezone }) => ({
  name,
  county,
  region,
  country,
  lat,
  lon,
  elevation,
  timezone: timezone ?? zoneNameAt({ lat, lon }),
});

/**
 * @param {Place} place
 * @param {string} name Empty to go back to the one on the map.
 */
function renamed(place, name) {
  const onMap = place.mapName || place.name;
  return name && name !== onMap ? { name, mapName: onMap } : { name: onMap, mapName: '' };
}

/** @typedef {ReturnType<typeof createPlaces>} Places */

/**
 * @param {Context} context
 * @param {object} hooks
 * @param {(tx: Database, point: Place) => Promise<void>} hooks.checkSoon Has a place's forecast checked for alerts.
 * @param {(tx: Database, place: Place, timezone: string) => Promise<void>} hooks.beforeMove
 */
export function createPlaces({ db, withUser, clock }, { checkSoon, beforeMove }) {
  /**
   * Each entry serves only the session that read it, so an account that is deleted and made again sees none.
   * @type {LRUCache<string, { sessionId: string, place: Place }>}
   */
  const known = new LRUCache({ max: 20_000, ttl: REMEMBER_FOR, ttlResolution: 1000, ttlAutopurge: true });
  const withId = batchReads(
    db.select({ owner: places.userId, place: shown }).from(places).where(isAnyKey(places.id)).prepare(''),
    ({ place }) => place.id,
  );

  /**
   * @template Result
   * @param {string} userId
   * @param {(tx: Database, list: Place[]) => Promise<Result>} change
   */
  const withList = (userId, change) => withUser(userId, async (tx) => change(tx, await listOf(tx, userId)));

  /**
   * Has what is true at a place told without delay, once it is new, has moved or has its bell on again.
   * @template {{ place: Place }} Saved
   * @param {Database} tx
   * @param {string} userId
   * @param {Saved} saved
   */
  async function toldSoon(tx, userId, saved) {
    await checkSoon(tx, saved.place);
    await wakePhones(tx, [{ userId }], clock());
    return saved;
  }

  /**
   * The place stays the same one, with a new revision.
   * @param {Database} tx
   * @param {string} userId
   * @param {Place[]} list
   * @param {Place} device
   * @param {Position} position
   */
  async function moved(tx, userId, list, device, position) {
    if (!hasMoved(device, position)) return { place: device, places: list };
    // A name that the user has given stays.
    const names = device.mapName ? { name: device.name, mapName: position.name } : {};
    // The old area codes hold until the new ones are known, so that a short move cannot make a warning vanish.
    const areaCodes = isSameRegion(device, position) ? {} : { agencies: null, areaCodes: null, height: null };
    const columns = columnsOf(position);
    await beforeMove(tx, device, columns.timezone);
    const [place] = await tx
      .update(places)
      .set({
        ...columns,
        ...names,
        ...areaCodes,
        surveyAt: UNSURVEYED,
        revision: device.revision + 1,
      })
      .where(eq(places.id, device.id))
      .returning(shown);
    return toldSoon(tx, userId, { place, places: list.with(list.indexOf(device), place) });
  }

  return {
    /** @param {string} userId */
    list: (userId) => listOf(db, userId),

    /**
     * @param {{ userId: string, sessionId: string }} caller
     * @param {string} id
     * @param {number} [revision] The one that the caller knows.
     */
    async find({ userId, sessionId }, id, revision) {
      const cached = known.get(id);
      // Any server can move the device's place, so memory serves that one only for the revision that is asked for.
      const isRight =
        revision === undefined ? !cached?.place.isDeviceLocation : cached?.place.revision === revision;
      if (cached?.sessionId === sessionId && isRight) return cached.place;

      const [row] = await withId(id);
      if (row?.owner !== userId) throw placeNotFound();
      const { place } = row;
      known.set(id, { sessionId, place });
      if (revision === undefined || revision === place.revision) return place;
      throw new ApiError(409, 'place_moved', 'That place has moved.');
    },

    /**
     * @param {string} userId
     * @param {NewPlace} fields
     */
    add: (userId, fields) =>
      withList(userId, async (tx, list) => {
        const { isDeviceLocation, alertsEnabled, mapName, index = list.length } = fields;
        const device = isDeviceLocation && list.find((place) => place.isDeviceLocation);
        if (device) return moved(tx, userId, list, device, fields);
        if (list.length >= MAX_PLACES) throw new ApiError(409, 'place_limit', PLACE_LIMIT_MESSAGE);
        const twin = !isDeviceLocation && findDuplicate(list, fields);
        if (twin) throw new ApiError(409, 'duplicate_place', `Already saved as ${twin.name}`);

        if (list.length === 0) await tx.update(users).set({ onboarded: true }).where(eq(users.id, userId));
        const deleted = fields.id ? await takeBack(tx, userId, fields.id) : undefined;
        const [place] = await tx
          .insert(places)
          .values({
            id: deleted?.id,
            revision: deleted?.revision,
            ...columnsOf(fields),
            isDeviceLocation,
            alertsEnabled,
            mapName,
            userId,
            position: index,
            createdAt: new Date(clock()),
          })
          .returning(shown);
        if (deleted) await restoreDependents(tx, deleted);
        return toldSoon(tx, userId, {
          place,
          places: await saveOrder(tx, userId, list.toSpliced(index, 0, place)),
        });
      }),

    /**
     * Unlike `add`, this never brings a deleted device place back.
     * @param {string} userId
     * @param {Position} position
     */
    move: (userId, position) =>
      withList(userId, async (tx, list) => {
        const device = list.find((place) => place.isDeviceLocation);
        if (!device) throw placeNotFound();
        return moved(tx, userId, list, device, position);
      }),

    /**
     * @param {string} userId
     * @param {string} id
     * @param {PlaceChanges} changes
     */
    update: (userId, id, { name, ...rest }) =>
      withList(userId, async (tx, list) => {
        const saved = list.find((place) => place.id === id);
        if (!saved) throw placeNotFound();
        const changes = { ...rest, ...(name !== undefined && renamed(saved, name)) };
        await tx.update(places).set(changes).where(eq(places.id, id));
        if (changes.alertsEnabled) await toldSoon(tx, userId, { place: saved });
        return list.map((place) => (place.id === id ? { ...place, ...changes } : place));
      }),

    /**
     * @param {string} userId
     * @param {string[]} ids
     */
    reorder: (userId, ids) => withList(userId, (tx, list) => saveOrder(tx, userId, reorder(list, ids))),

    /**
     * @param {string} userId
     * @param {string} id
     */
    async remove(userId, id) {
      const rest = await withList(userId, async (tx, list) => {
        const saved = list.find((place) => place.id === id);
        if (!saved) throw placeNotFound();
        await setAside(tx, { ...saved, userId }, clock());
        await tx.delete(places).where(eq(places.id, id));
        return list.filter((place) => place.id !== id);
      });
      // After the commit, since a read before it would bring the place back into memory.
      known.delete(id);
      return rest;
    },
  };
}
