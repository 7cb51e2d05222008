import { index, integer, pgTable } from 'drizzle-orm/pg-core';
import { instant } from './account.js';

/** The cells that are checked for alerts. No row names a user. */
export const checkedCells = pgTable(
  'watches',
  {
    cell: integer('cell').primaryKey(),
    /** The next try. */
    dueAt: instant('due_at').notNull(),
    /** Since when a check is owed. Unlike `dueAt`, a failed try does not move it. */
    owedAt: instant('owed_at').notNull().defaultNow(),
    checkedAt: instant('checked_at'),
  },
  (table) => [index('watches_due').on(table.dueAt), index('watches_owed').on(table.owedAt)],
);
