import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from './account.js';
import { places } from './places.js';

const place = () =>
  uuid('place_id')
    .notNull()
    .references(() => places.id, { onDelete: 'cascade' });

const kind = () => text('kind', { enum: ['briefing', 'storm'] }).notNull();

export const insights = pgTable(
  'insights',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: owner(),
    placeId: place(),
    kind: kind(),
    inputHash: text('input_hash').notNull(),
    gist: text('gist').notNull(),
    createdAt: instant('created_at').notNull(),
    content: jsonb('content').notNull(),
  },
  (table) => [index('insights_place').on(table.placeId, table.kind), index('insights_user').on(table.userId)],
);

/** The latest call for a place and kind, so that servers neither repeat it nor retry it without end. */
export const insightAttempts = pgTable(
  'insight_attempts',
  {
    placeId: place(),
    kind: kind(),
    inputHash: text('input_hash').notNull(),
    tries: integer('tries').notNull(),
    startedAt: instant('started_at').notNull(),
    state: text('state', { enum: ['running', 'failed'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.placeId, table.kind] })],
);
