/** @import { Account, Entitlement } from '../../src/services/weather/types.js' */
/** @import { Entitlements } from '../billing/entitlements.js' */
/** @import { Context } from '../context.js' */
/** @import { Identity } from './identity.js' */
/** @import { Sessions } from './sessions.js' */
import { eq, sql } from 'drizzle-orm';
import { users } from '../schema/account.js';
import { unauthorized } from './gate.js';

/** @typedef {Pick<Account, 'units' | 'windUnit' | 'timezone'>} Settings */

/**
 * @param {typeof users.$inferSelect} user
 * @param {Entitlement} entitlement
 * @returns {Account}
 */
function toAccount({ id, appAccountToken, units, windUnit, timezone, onboarded }, entitlement) {
  return { id, appAccountToken, units, windUnit, timezone, onboarded, entitlement };
}

/**
 * @param {Context} context
 * @param {{ identity: Identity, sessions: Sessions, entitlements: Entitlements }} parts
 */
export function createAccounts({ db, clock }, { identity, sessions, entitlements }) {
  /** @param {string} userId @param {Entitlement} [entitlement] If the store has only just been asked. */
  async function read(userId, entitlement) {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    // Deleted through another server, while this one still remembers the session.
    if (!user) throw unauthorized();
    return toAccount(user, entitlement ?? (await entitlements.recheck(userId)));
  }

  return {
    read,

    /** @param {{ identityToken: string, authorizationCode: string, settings: Settings }} credentials */
    async signIn({ identityToken, authorizationCode, settings }) {
      const id = await identity.verify(identityToken);
      const [appleRefreshToken, entitlement] = await Promise.all([
        identity.fetchRefreshToken(authorizationCode, id),
        entitlements.recheck(id),
        sessions.sweep(),
      ]);
      return db.transaction(async (tx) => {
        const [user] = await tx
          .insert(users)
          .values({ ...settings, id, createdAt: new Date(clock()), appleRefreshToken })
          .onConflictDoUpdate({
            target: users.id,
            set: { appleRefreshToken: appleRefreshToken ?? sql`${users.appleRefreshToken}` },
          })
          .returning();
        return { token: await sessions.open(tx, id), account: toAccount(user, entitlement) };
      });
    },

    /** @param {string} userId @param {Partial<Settings>} changes */
    async update(userId, changes) {
      if (Object.keys(changes).length > 0) await db.update(users).set(changes).where(eq(users.id, userId));
      return read(userId);
    },

    /**
     * Every other row of the user goes by cascade.
     * @param {string} userId
     */
    async remove(userId) {
      const [user] = await db.delete(users).where(eq(users.id, userId)).returning();
      sessions.grants.forgetUser(userId);
      entitlements.grants.forget(userId);
      if (user?.appleRefreshToken) await identity.revoke(user.appleRefreshToken);
    },
  };
}
