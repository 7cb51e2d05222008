import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, owner, users } from './account.js';

/** The model's composition for each list of choices, shared by every user and place that is offered that list. */
export const compositions = pgTable(
  'compositions',
  {
    inputHash: text('input_hash').primaryKey(),
    /** Set where the input held this user's note, so that the row goes with the note or the account. */
    userId: text('user_id').references(() => users.id, { onDelete: 'cascade' }),
    lines: jsonb('lines'),
    writtenAt: instant('written_at'),
    /** The latest call, so that servers neither repeat it nor retry it without end. */
    triedAt: instant('tried_at').notNull(),
    failures: integer('failures').notNull().default(0),
    /** By the database's clock. */
    runningUntil: instant('running_until').notNull(),
  },
  (table) => [index('compositions_user').on(table.userId), index('compositions_age').on(table.triedAt)],
);

/** AI texts that users have reported, as they read on the screen. */
export const reports = pgTable(
  'reports',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: owner(),
    kind: text('kind').notNull(),
    reason: text('reason').notNull(),
    text: text('text').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index('reports_user').on(table.userId)],
);
