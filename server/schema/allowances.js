import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './account.js';

/** What each payer has used of what is limited. No row names a user. */
export const allowances = pgTable(
  'allowances',
  {
    payer: text('payer').notNull(),
    name: text('name').notNull(),
    used: integer('used').notNull(),
    resetsAt: instant('resets_at').notNull(),
    keepUntil: instant('keep_until').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.payer, table.name] }),
    index('allowances_end').on(table.keepUntil),
  ],
);
