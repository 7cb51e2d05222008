import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, owner, sessions } from './account.js';
import { places } from './places.js';
import { plans } from './plans.js';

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
  },
  (table) => [index('devices_user').on(table.userId)],
);

/** The pushes that have yet to reach FCM. Each is written in the transaction of what it tells. */
export const pushes = pgTable(
  'pushes',
  {
    /** Shared by all phones of one user. A phone replaces a push with a later one of the same id. */
    id: uuid('id').notNull(),
    deviceId: text('device_id')
      .notNull()
      .references(() => devices.sessionId, { onDelete: 'cascade' }),
    placeId: uuid('place_id')
      .notNull()
      .references(() => places.id, { onDelete: 'cascade' }),
    planId: uuid('plan_id').references(() => plans.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: ['warning', 'alert', 'plan', 'rain', 'morning', 'evening'] }).notNull(),
    /** An alert has neither: it is worded as it leaves, from its inbox entries as they then stand. */
    title: text('title'),
    body: text('body'),
    /** Briefings come in their thousands, and must not hold up a warning. */
    canWait: boolean('can_wait').notNull().default(false),
    dueAt: instant('due_at').notNull(),
    expiresAt: instant('expires_at').notNull(),
    tries: integer('tries').notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.deviceId] }),
    index('pushes_due').on(table.canWait, table.dueAt),
    index('pushes_device').on(table.deviceId),
    index('pushes_place').on(table.placeId),
    index('pushes_plan').on(table.planId),
  ],
);
