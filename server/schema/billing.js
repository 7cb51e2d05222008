import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, owner } from './account.js';

/** The store's last answer about each subscription, and its one owner. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    originalTransactionId: text('original_transaction_id').notNull(),
    /** Part of the key, since each environment numbers its own transactions. */
    environment: text('environment', { enum: ['Production', 'Sandbox'] }).notNull(),
    userId: owner(),
    /** Purchases made up to this instant of the store's clock went to the owner with the subscription. */
    claimedThrough: instant('claimed_through').notNull(),
    productId: text('product_id').notNull(),
    status: text('status', { enum: ['trial', 'active', 'grace', 'retry', 'expired', 'revoked'] }).notNull(),
    /** End of the paid period, trial or grace period. */
    expiresAt: instant('expires_at').notNull(),
    willRenew: boolean('will_renew').notNull(),
    /** By the store's clock, which orders answers that several servers fetched. */
    signedAt: instant('signed_at').notNull(),
    /** By the server's clock. */
    verifiedAt: instant('verified_at').notNull(),
    /** When the worker next asks the store. */
    checkAt: instant('check_at').notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.originalTransactionId, table.environment] }),
    index('subscriptions_user').on(table.userId),
    index('subscriptions_due').on(table.checkAt),
  ],
);
