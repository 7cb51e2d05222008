import { customType, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './account.js';

/** @type {import('drizzle-orm/pg-core').CustomTypeParams<{ data: Buffer, driverData: Uint8Array }>} */
export const BYTES = {
  dataType: () => 'bytea',
  // A driver's buffer can be a view of a much larger block, which the memory cache would keep alive.
  fromDriver: (bytes) => Buffer.from(new Uint8Array(bytes).buffer),
};

/** The newest forecast of each cell, shared by all servers and workers. No row names a user. */
export const forecasts = pgTable(
  'forecasts',
  {
    key: text('key').primaryKey(),
    /** Both are null until the cell's first fetch has ended. */
    fetchedAt: instant('fetched_at'),
    gzip: customType(BYTES)('gzip'),
    /** By the database's clock. Until then one process is fetching the cell, and the others wait for it. */
    claimedUntil: instant('claimed_until').notNull(),
  },
  (table) => [index('forecasts_age').on(table.fetchedAt)],
);
