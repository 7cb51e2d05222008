import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { URGENCY } from '../../src/services/weather/notices/kinds.js';
import { instant, owner, sessions } from './account.js';

/** @param {string} name */
const milliseconds = (name) => bigint(name, { mode: 'number' }).notNull();

/** What the sources hold to be true for each place. src/services/weather/notices/types.js explains the columns. */
export const notices = pgTable(
  'notices',
  {
    id: bigserial('id', { mode: 'number' }).primaryKey(),
    userId: owner(),
    /** No foreign key, so that Undo finds a deleted place's notices still here. */
    placeId: uuid('place_id').notNull(),
    placeName: text('place_name').notNull(),
    revision: integer('revision').notNull(),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
    source: text('source', { enum: ['hazard', 'warning', 'planChange', 'rain', 'briefing'] }).notNull(),
    subject: text('subject').notNull(),
    spell: text('spell').notNull(),
    start: milliseconds('starts_at'),
    end: milliseconds('ends_at'),
    facts: jsonb('facts').notNull(),
    firstGrade: jsonb('first_grade').notNull(),
    outcome: text('outcome', { enum: ['dropped', 'renewed', 'left'] }),
    createdAt: milliseconds('created_at'),
  },
  (table) => [
    index('notices_user').on(table.userId, table.id),
    index('notices_place').on(table.placeId, table.end),
    index('notices_end').on(table.source, table.end),
  ],
);

/** One row for each phone. It goes with the phone's session, so a phone that has signed out is sent nothing. */
export const devices = pgTable(
  'devices',
  {
    sessionId: text('session_id')
      .primaryKey()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    userId: owner(),
    token: text('token').unique(),
    permission: text('permission', { enum: ['granted', 'denied', 'undetermined'] }).notNull(),
    hour12: boolean('hour12').notNull(),
    /** The one that an agency is quoted in, if it has sent that. */
    language: text('language').notNull().default('en'),
    since: milliseconds('since').default(0),
    /** The one record of what this phone has been told. */
    told: jsonb('told').notNull().default([]),
    /** The ids of the notices whose push FCM will never accept for this token. */
    refused: jsonb('refused').notNull().default([]),
    /** When a sender next looks whether this phone is owed a push, and how urgent that may be. */
    dueAt: instant('due_at'),
    urgency: integer('urgency').notNull().default(URGENCY.briefing),
    /** No news brings a look before this: a sender has the phone in hand, or FCM must be given a rest. */
    heldUntil: instant('held_until'),
    /** These three are about the tries that have failed in a row. */
    tries: integer('tries').notNull().default(0),
    failingSince: instant('failing_since'),
    failure: text('failure'),
  },
  (table) => [
    index('devices_user').on(table.userId),
    index('devices_due').on(table.urgency, table.dueAt).where(isNotNull(table.dueAt)),
    index('devices_failing').on(table.failingSince).where(isNotNull(table.failingSince)),
  ],
);
