import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, owner } from './account.js';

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
    /** The agencies that may warn it, and its zones in theirs. Each is null until it is known. */
    agencies: text('agencies').array(),
    zones: text('zones').array(),
    /** When to try again for its zones. Null until the first try. */
    surveyAt: instant('survey_at'),
    position: integer('position').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    index('places_user').on(table.userId),
    index('places_cell').on(table.cell),
    index('places_unsurveyed')
      .on(table.surveyAt)
      .where(sql`${table.zones} is null`),
    uniqueIndex('places_one_device')
      .on(table.userId)
      .where(sql`${table.isDeviceLocation}`),
  ],
);
