import { bigserial, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from './account.js';
import { places } from './places.js';

/** The cells that are checked for alerts, and when each is next. No row names a user. */
export const watches = pgTable(
  'watches',
  { cell: integer('cell').primaryKey(), dueAt: instant('due_at').notNull() },
  (table) => [index('watches_due').on(table.dueAt)],
);

/** The inbox. */
export const alerts = pgTable(
  'alerts',
  {
    id: bigserial('id', { mode: 'number' }).primaryKey(),
    userId: owner(),
    placeId: uuid('place_id')
      .notNull()
      .references(() => places.id, { onDelete: 'cascade' }),
    /** The name and revision that the place had when the hazard was last found. */
    placeName: text('place_name').notNull(),
    revision: integer('revision').notNull(),
    /** An entry has exactly one of these three. */
    hazard: jsonb('hazard'),
    warning: jsonb('warning'),
    planChange: jsonb('plan_change'),
    /** Its end again, for queries. */
    endsAt: instant('ends_at').notNull(),
    outcome: text('outcome', { enum: ['dropped', 'renewed', 'left'] }),
    /** Null where a push about a place close by has told the same. */
    pushId: uuid('push_id'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    index('alerts_user').on(table.userId, table.id),
    index('alerts_place').on(table.placeId),
    index('alerts_end').on(table.endsAt),
    index('alerts_age').on(table.createdAt),
  ],
);
