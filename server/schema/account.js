import { bigint, boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { DEFAULT_SWITCHES, DEFAULT_TIMES } from '../../src/services/contract/limits.js';

/** @param {string} name */
export const instant = (name) => timestamp(name, { withTimezone: true });

export const users = pgTable('users', {
  id: text('id').primaryKey(),
  createdAt: instant('created_at').notNull(),
  appAccountToken: uuid('app_account_token').notNull().unique().defaultRandom(),
  units: text('units', { enum: ['metric', 'imperial'] }).notNull(),
  windUnit: text('wind_unit', { enum: ['kmh', 'mph', 'ms', 'kn', 'bft'] }).notNull(),
  rainUnit: text('rain_unit', { enum: ['mm', 'in'] }),
  pressureUnit: text('pressure_unit', { enum: ['hpa', 'inhg', 'mmhg'] }),
  timezone: text('timezone').notNull(),
  onboarded: boolean('onboarded').notNull().default(false),
  /** What matters to the user, in their own words. It goes to the model with each question. */
  note: text('note'),
  morningTime: text('morning_time').default(DEFAULT_TIMES.morningTime),
  eveningTime: text('evening_time').default(DEFAULT_TIMES.eveningTime),
  pushWarnings: boolean('push_warnings').notNull().default(DEFAULT_SWITCHES.pushWarnings),
  pushAdvisories: boolean('push_advisories').notNull().default(DEFAULT_SWITCHES.pushAdvisories),
  pushThunder: boolean('push_thunder').notNull().default(DEFAULT_SWITCHES.pushThunder),
  pushIce: boolean('push_ice').notNull().default(DEFAULT_SWITCHES.pushIce),
  pushWind: boolean('push_wind').notNull().default(DEFAULT_SWITCHES.pushWind),
  pushHeavy: boolean('push_heavy').notNull().default(DEFAULT_SWITCHES.pushHeavy),
  pushExtremes: boolean('push_extremes').notNull().default(DEFAULT_SWITCHES.pushExtremes),
  alertsReadThrough: bigint('alerts_read_through', { mode: 'number' }).notNull().default(0),
  /** Encrypted. Kept only to be revoked when the account is deleted. */
  appleRefreshToken: text('apple_refresh_token'),
});

/** Every row that belongs to a user goes when the user does. */
export const owner = () =>
  text('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: owner(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [index('sessions_user').on(table.userId), index('sessions_expiry').on(table.expiresAt)],
);

/** Nonces that have signed someone in, kept until they would be refused as expired anyway. */
export const spentNonces = pgTable('spent_nonces', {
  nonce: text('nonce').primaryKey(),
  expiresAt: instant('expires_at').notNull(),
});

/** The encrypted Apple tokens of deleted accounts, until Apple has revoked them. No row names a user. */
export const revocations = pgTable('revocations', {
  id: uuid('id').primaryKey().defaultRandom(),
  token: text('token').notNull(),
  tries: integer('tries').notNull().default(0),
  dueAt: instant('due_at').notNull(),
});

/** Apple's web flows that are under way: first at Apple's page, and then with a code that waits to be used. */
export const webSignIns = pgTable('web_sign_ins', {
  stateHash: text('state_hash').primaryKey(),
  nonce: text('nonce').notNull(),
  /** Of the secret that the app holds. Null if the deletion page began the flow. */
  secretHash: text('secret_hash'),
  codeHash: text('code_hash').unique(),
  subject: text('subject'),
  /** Apple's own. It is of no use without the server's key, and lasts five minutes. */
  authorizationCode: text('authorization_code'),
  expiresAt: instant('expires_at').notNull(),
});
