import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './account.js';

/** When each job last ran to its end, on any worker. */
export const jobRuns = pgTable('job_runs', {
  name: text('name').primaryKey(),
  finishedAt: instant('finished_at').notNull(),
});
