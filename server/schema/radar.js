import { customType, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from './account.js';
import { BYTES } from './forecasts.js';
import { places } from './places.js';

/** The provider's index and tiles, and our nowcasts, shared by all servers and workers. No row names a user. */
export const radarFiles = pgTable(
  'radar_files',
  {
    key: text('key').primaryKey(),
    /** Null until it has been made. */
    bytes: customType(BYTES)('bytes'),
    /** By the database's clock. Until then one process is making it, and the others wait. */
    claimedUntil: instant('claimed_until').notNull(),
    keepUntil: instant('keep_until').notNull(),
  },
  (table) => [index('radar_files_end').on(table.keepUntil)],
);

/** Who wants a push before rain, where, and between which times on their own clock. */
export const rainChoices = pgTable(
  'rain_watches',
  {
    userId: owner().primaryKey(),
    placeId: uuid('place_id')
      .notNull()
      .references(() => places.id, { onDelete: 'cascade' }),
    from: text('from_time').notNull(),
    to: text('to_time').notNull(),
    dueAt: instant('due_at').notNull(),
  },
  (table) => [index('rain_watches_due').on(table.dueAt), index('rain_watches_place').on(table.placeId)],
);
