import { boolean, customType, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './account.js';
import { BYTES } from './forecasts.js';

/** What each agency has in force, shared by all servers and workers. No row names a user. */
export const warningFeeds = pgTable('warning_feeds', {
  id: text('id').primaryKey(),
  dueAt: instant('due_at').notNull(),
  /** Of the last good feed. */
  readAt: instant('read_at'),
  /** These two are set while its reads fail. */
  failingSince: instant('failing_since'),
  failure: text('failure'),
  /** How many area codes of its standing warnings have no shape. */
  shapeless: integer('shapeless').notNull().default(0),
  /** Changes with the messages, so that a server reads them again only then. */
  version: text('version'),
  gzip: customType(BYTES)('gzip'),
});

/** @type {import('drizzle-orm/pg-core').CustomTypeParams<{ data: string }>} */
const POLYGON = { dataType: () => 'polygon' };

/** One row for each ring of the shapes that the operator has supplied. */
export const warningAreas = pgTable(
  'warning_areas',
  {
    /** Of the files that it came from. */
    version: text('version').notNull(),
    country: text('country').notNull(),
    codes: text('codes').array().notNull(),
    /** Its corners, as "(lon,lat)". */
    ring: customType(POLYGON)('ring').notNull(),
    isHole: boolean('is_hole').notNull(),
  },
  (table) => [index('warning_areas_ring').using('gist', table.ring)],
);
