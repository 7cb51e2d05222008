import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from './account.js';
import { places } from './places.js';

export const plans = pgTable(
  'plans',
  {
    /** The phone makes it, so that saving can be repeated. */
    id: uuid('id').primaryKey(),
    userId: owner(),
    placeId: uuid('place_id')
      .notNull()
      .references(() => places.id, { onDelete: 'cascade' }),
    activity: text('activity', {
      enum: ['run', 'ride', 'commute', 'walk', 'event', 'garden', 'ski', 'field', 'sail'],
    }).notNull(),
    name: text('name').notNull(),
    date: text('date'),
    weekdays: integer('weekdays').array().notNull(),
    from: text('from_time').notNull(),
    to: text('to_time').notNull(),
    moves: jsonb('moves').notNull(),
    back: jsonb('back'),
    heading: integer('heading'),
    limits: jsonb('limits').notNull().default({}),
    directions: integer('directions').array().notNull().default([]),
    isPaused: boolean('is_paused').notNull(),
    notifies: boolean('notifies').notNull(),
    /** What the checks remember from one to the next; see plans/history.js. */
    history: jsonb('watch').notNull().default({}),
    /** Raised by every edit, so that a check which began before it cannot undo it. */
    version: integer('version').notNull().default(0),
    dueAt: instant('due_at').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    index('plans_user').on(table.userId),
    index('plans_place').on(table.placeId),
    index('plans_due').on(table.dueAt),
  ],
);

/** What Undo needs to bring a deleted plan back as it was. */
export const deletedPlans = pgTable('deleted_plans', {
  id: uuid('id').primaryKey(),
  userId: owner(),
  /** Its row, and the ids of the notices that ended with it. */
  plan: jsonb('plan').notNull(),
  notices: jsonb('notices').notNull(),
  keepUntil: instant('keep_until').notNull(),
});
