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
    county: text('county').notNull().default(''),
    region: text('region').notNull(),
    country: text('country').notNull(),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
    elevation: doublePrecision('elevation'),
    timezone: text('timezone').notNull(),
    isDeviceLocation: boolean('is_device_location').notNull(),
    revision: integer('revision').notNull().default(0),
    position: integer('position').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    index('places_user').on(table.userId),
    uniqueIndex('places_one_device')
      .on(table.userId)
      .where(sql`${table.isDeviceLocation}`),
  ],
);
