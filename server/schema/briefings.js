import { index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, owner } from './account.js';

/** Each user's next morning and evening briefing. */
export const briefings = pgTable(
  'briefings',
  {
    userId: owner(),
    kind: text('kind', { enum: ['morning', 'evening'] }).notNull(),
    /** Its date and chosen time on the user's clock, as "2027-01-05 07:00". All three are null while it is off. */
    occasion: text('occasion'),
    chosenAt: instant('chosen_at'),
    dueAt: instant('due_at'),
    stage: text('stage', { enum: ['waiting', 'fetched', 'composed'] }).notNull(),
    /** The model's, if it answered in time. */
    composition: jsonb('composition'),
    /** Where the first place last was. It only brings neighbours into one batch, so it may be out of date. */
    cell: integer('cell').notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind] }),
    index('briefings_due').on(table.dueAt, table.cell),
    index('briefings_stage').on(table.stage, table.dueAt, table.cell),
  ],
);
