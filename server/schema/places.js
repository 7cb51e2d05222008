import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, owner } from './account.js';

export const UNSURVEYED = sql`'epoch'::timestamptz`;

export const places = pgTable(
  'places',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: owner(),
    name: text('name').notNull(),
    /** What the map calls it, if the user has given it another name. */
    mapName: text('map_name').notNull().default(''),
    county: text('county').notNull().default(''),
    region: text('region').notNull(),
    country: text('country').notNull(),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
    elevation: doublePrecision('elevation'),
    timezone: text('timezone').notNull(),
    isDeviceLocation: boolean('is_device_location').notNull(),
    alertsEnabled: boolean('alerts_enabled').notNull().default(true),
    /** The key that `cellOf` gives, so that a job can go from a cell to its places. */
    cell: integer('cell')
      .notNull()
      .generatedAlwaysAs(sql`floor(lat * 100 + 0.5) * 36100 + floor(lon * 100 + 0.5)`),
    revision: integer('revision').notNull().default(0),
    /** The agencies that may warn it, and the codes of their areas that it lies in. Each is null until it is known. */
    agencies: text('agencies').array(),
    areaCodes: text('zones').array(),
    /** Of the stored shapes that gave those codes, where they do. */
    shapesVersion: text('shapes_version'),
    /** The ground's, in metres, where a warning can be for some heights only. */
    height: doublePrecision('height'),
    /** When to ask for those codes again. It starts in 1970, and goes back to that when the place moves. */
    surveyAt: instant('survey_at').notNull().default(UNSURVEYED),
    position: integer('position').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    index('places_user').on(table.userId),
    index('places_cell').on(table.cell),
    index('places_survey').on(table.surveyAt),
    index('places_zones').using('gin', table.areaCodes),
    index('places_agencies').using('gin', table.agencies),
    uniqueIndex('places_one_device')
      .on(table.userId)
      .where(sql`${table.isDeviceLocation}`),
  ],
);

/** What Undo needs to bring a deleted place back. The phone holds the place itself. */
export const deletedPlaces = pgTable('deleted_places', {
  id: uuid('id').primaryKey(),
  userId: owner(),
  revision: integer('revision').notNull(),
  /** The rows of those tables, as they were. */
  plans: jsonb('plans'),
  rainChoices: jsonb('rain_watches'),
  keepUntil: instant('keep_until').notNull(),
});
