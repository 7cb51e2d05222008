import { customType, pgTable, text } from 'drizzle-orm/pg-core';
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
  /** Changes with the messages, so that a server reads them again only then. */
  version: text('version'),
  gzip: customType(BYTES)('gzip'),
});
