/** @import { Account, AccountChanges, Entitlement, Settings } from '../../src/services/contract/account.js' */
/** @import { Entitlements } from '../billing/entitlements.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { User } from '../userLock.js' */
/** @import { Identity, Person } from './identity.js' */
/** @import { Revocations } from './revocations.js' */
/** @import { Sessions } from './sessions.js' */
import { eq, sql } from 'drizzle-orm';
import { eraseAllowances, payerOf } from '../allowances.js';
import { describeError, unauthorized } from '../errors.js';
import { wakePhones } from '../notices/phones.js';
import { users, webSignIns } from '../schema/account.js';
import { compositions } from '../schema/insights.js';
import { readRainChoice, saveRainChoice } from './rainChoice.js';

/** @typedef {ReturnType<typeof createAccounts>} Accounts */

/**
 * @param {Context} context
 * @param {{ identity: Identity, sessions: Sessions, entitlements: Entitlements, revocations: Revocations,
 *   features: Pick<Account, 'hasModel' | 'hasPush' | 'hasRadar' | 'hasWarnings'>, onChange: (tx: Database, before: User, after: User) => Promise<void> }} parts
 */
export function createAccounts(
  { db, withUser, clock, log },
  { identity, sessions, entitlements, revocations, features, onChange },
) {
  /**
   * @param {Database} tx
   * @param {User} user
   * @param {Entitlement} entitlement
   * @returns {Promise<Account>}
   */
  async function toAccount(tx, { createdAt: _created, appleRefreshToken: _secret, ...shown }, entitlement) {
    return { ...shown, ...features, rainSoon: await readRainChoice(tx, shown.id), entitlement };
  }

  /**
   * @param {string} userId
   * @param {Entitlement} [entitlement] If the store has only just been asked.
   */
  async function read(userId, entitlement) {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    // Deleted through another server, while this one still remembers the session.
    if (!user) throw unauthorized();
    return toAccount(db, user, entitlement ?? (await entitlements.recheck(userId)));
  }

  /**
   * Every other row of the user goes by cascade.
   * @param {string} userId
   */
  async function remove(userId) {
    const revocation = await withUser(userId, async (tx, { appleRefreshToken }) => {
      await tx.delete(users).where(eq(users.id, userId));
      await tx.delete(webSignIns).where(eq(webSignIns.subject, userId));
      await eraseAllowances(tx, payerOf(userId));
      return appleRefreshToken && revocations.add(tx, appleRefreshToken);
    });
    sessions.valid.forgetAll();
    entitlements.subscribers.forget(userId);
    if (!revocation) return;
    // The account is gone, so nothing that fails from here on may be reported as a failed deletion.
    await revocations
      .attempt(revocation)
      .catch((error) => log.warn(describeError(error), 'revocation left to the worker'));
  }

  return {
    read,

    /**
     * @param {Person} person
     * @param {Settings} settings They apply only to a new user.
     */
    async signIn(person, settings) {
      const id = person.subject;
      const [appleRefreshToken, entitlement] = await Promise.all([
        identity.fetchRefreshToken(person),
        entitlements.recheck(id),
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
        return { token: await sessions.open(tx, id), account: await toAccount(tx, user, entitlement) };
      });
    },

    /**
     * @param {string} userId
     * @param {AccountChanges} changes
     */
    async update(userId, { rainSoon, ...changes }) {
      if (Object.keys(changes).length > 0 || rainSoon !== undefined) {
        await withUser(userId, async (tx, before) => {
          // A phone that has been offline must not mark as unread what another has read since.
          const alertsReadThrough = Math.max(before.alertsReadThrough, changes.alertsReadThrough ?? 0);
          const [after] = await tx
            .update(users)
            .set({ ...changes, alertsReadThrough })
            .where(eq(users.id, userId))
            .returning();
          await onChange(tx, before, after);
          if (rainSoon !== undefined) await saveRainChoice(tx, userId, rainSoon, clock());
          // A switch may now let through what was held back.
          await wakePhones(tx, [{ userId }], clock());
          // What was chosen by a note goes with it.
          if (changes.note !== undefined)
            await tx.delete(compositions).where(eq(compositions.userId, userId));
        });
      }
      return read(userId);
    },

    remove,

    /** @param {string} appAccountToken */
    exists: async (appAccountToken) =>
      (await db.$count(users, eq(users.appAccountToken, appAccountToken))) > 0,
  };
}
