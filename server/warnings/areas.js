// The shapes of the areas that warnings name by a code. They are kept in the database, so that no process holds them.
/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { Context } from '../context.js' */
/** @import { AreaFiles } from '../providers/warnings/areaFiles.js' */
import { and, arrayOverlaps, eq, inArray, ne, sql } from 'drizzle-orm';
import { lowest } from '../../src/services/weather/outlook/runs.js';
import { batchesOf } from '../batches.js';
import { ProviderError } from '../errors.js';
import { readAreas, versionOf } from '../providers/warnings/areaFiles.js';
import { places, UNSURVEYED } from '../schema/places.js';
import { warningAreas } from '../schema/warnings.js';

/** In degrees, about 3 km. A shape is coarser than the coast, so a harbour can lie outside all of them. */
const REACH = 0.03;

const RINGS_AT_ONCE = 100;
const PLACES_AT_ONCE = 2000;

/** @typedef {ReturnType<typeof createAreas>} Areas */

/**
 * @param {Context} context
 * @param {AreaFiles} [files]
 */
export function createAreas({ db }, files) {
  const { codes, country, ring, isHole, version } = warningAreas;
  let isLoaded = false;

  /** Empty while there are no shapes. */
  const storedVersion = async () =>
    (await db.select({ version }).from(warningAreas).limit(1)).at(0)?.version ?? '';

  /**
   * @param {AreaFiles} given
   * @param {string} wanted Their version.
   */
  const replace = (given, wanted) =>
    db.transaction(async (tx) => {
      await tx.delete(warningAreas);
      let isEmpty = true;
      for await (const { shape, ...area } of readAreas(given)) {
        const rows = shape.flatMap((rings) =>
          rings.map((corners, index) => ({
            ...{ ...area, version: wanted, isHole: index > 0 },
            ring: corners.map(([lon, lat]) => `(${lon},${lat})`).join(),
          })),
        );
        for (const batch of batchesOf(rows, RINGS_AT_ONCE)) await tx.insert(warningAreas).values(batch);
        isEmpty = false;
      }
      if (isEmpty) throw new ProviderError('METEOALARM_AREAS_FILE', 'holds no area');
    });

  return {
    /** Stores the files' shapes, unless they are stored already. A file that cannot be read leaves the last good ones. */
    async load() {
      if (!files || isLoaded) return;
      const wanted = await versionOf(files);
      if ((await storedVersion()) !== wanted) await replace(files, wanted);
      isLoaded = true;
    },

    /** Has the places surveyed again whose codes came from other shapes than are stored now. */
    async recallPlaces() {
      const outdated = db
        .select({ id: places.id })
        .from(places)
        .where(ne(places.shapesVersion, await storedVersion()))
        .limit(PLACES_AT_ONCE)
        .for('no key update', { skipLocked: true });
      const recall = () =>
        db
          .update(places)
          .set({ surveyAt: UNSURVEYED, shapesVersion: null })
          .where(inArray(places.id, outdated))
          .returning({ id: places.id });
      while ((await recall()).length === PLACES_AT_ONCE);
    },

    /**
     * The codes of a country's areas that hold a point, or else of the nearest within reach.
     * @param {Point} point
     * @param {string} countryCode
     */
    async codesAt({ lat, lon }, countryCode) {
      const shapesVersion = await storedVersion();
      const point = sql`point(${lon}, ${lat})`;
      const around = sql`polygon(box(point(${lon - REACH}, ${lat - REACH}), point(${lon + REACH}, ${lat + REACH})))`;
      const near = await db
        .select({
          codes,
          isInside:
            sql`sum(case when not ${ring} @> ${point} then 0 when ${isHole} then -1 else 1 end) > 0`.mapWith(
              Boolean,
            ),
          distance: sql`min(${ring} <-> ${point})`.mapWith(Number),
        })
        .from(warningAreas)
        .where(and(eq(country, countryCode), sql`${ring} && ${around}`))
        .groupBy(codes);
      const inside = near.filter(({ isInside }) => isInside);
      const found = inside.length ? inside : [lowest(near, ({ distance }) => distance)];
      return { areaCodes: found.flatMap((area) => area?.codes ?? []), shapesVersion };
    },

    /**
     * Those of the codes that no area has.
     * @param {string[]} wanted
     */
    async shapeless(wanted) {
      const rows = wanted.length
        ? await db.selectDistinct({ codes }).from(warningAreas).where(arrayOverlaps(codes, wanted))
        : [];
      const known = new Set(rows.flatMap((row) => row.codes));
      return [...new Set(wanted)].filter((code) => !known.has(code));
    },
  };
}
