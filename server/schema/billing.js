import { isNotNull } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, owner } from './account.js';

/** The store's last answer about each subscription, and its one owner. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text('store', { enum: ['apple', 'google'] }).notNull(),
    /** Apple's environment and original transaction id, or Google's purchase token. */
    storeId: text('store_id').notNull(),
    userId: owner(),
    /** Purchases made up to this instant of the store's clock went to the owner with the subscription. */
    claimedThrough: instant('claimed_through').notNull(),
    productId: text('product_id').notNull(),
    /** `replaced` is for good: another subscription continues this one, whatever the store still says of it. */
    status: text('status', {
      enum: ['trial', 'active', 'grace', 'retry', 'paused', 'pending', 'expired', 'revoked', 'replaced'],
    }).notNull(),
    /** End of the paid period, trial or grace period. */
    expiresAt: instant('expires_at').notNull(),
    willRenew: boolean('will_renew').notNull(),
    /** When the store gave the answer, which orders answers that several servers fetched. */
    signedAt: instant('signed_at').notNull(),
    /** By the server's clock. */
    verifiedAt: instant('verified_at').notNull(),
    /** When the worker next asks the store. Null once it can never give access again. */
    checkAt: instant('check_at').defaultNow(),
    /** When the worker next tries to acknowledge the purchase, while that is owed. */
    acknowledgeAt: instant('acknowledge_at'),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.storeId] }),
    index('subscriptions_user').on(table.userId),
    index('subscriptions_due').on(table.checkAt),
    index('subscriptions_unacknowledged').on(table.acknowledgeAt).where(isNotNull(table.acknowledgeAt)),
  ],
);
