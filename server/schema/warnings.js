import { boolean, customType, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './account.js';
import { BYTES } from './forecasts.js';

/** What each agency has in force, shared by all servers and workers. No row names a user. */
export const warningFeeds = pgTable('warning_feeds', {
  id: text('id').primaryKey(),
  dueAt: instant('due_at').notNull(),
  /** Of the last good feed. */
  readAt: instant('read_at'),
  isFailing: boolean('is_failing').notNull().default(false),
  /** Changes with the messages, so that a server reads them again only then. */
  version: text('version'),
  gzip: customType(BYTES)('gzip'),
});
