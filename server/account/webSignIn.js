/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { AppleSignIn } from '../providers/apple.js' */
/** @import { AndroidSettings } from '../providers/play.js' */
/** @import { Client, Person } from './identity.js' */
import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import { MINUTE } from '../../src/services/weather/time.js';
import { webSignIns } from '../schema/account.js';

/** Where Apple posts its answer. */
export const RETURN_PATH = '/auth/apple/return';

/** How long a person has at Apple's page, the app to use its code, and a person to confirm a deletion. */
export const LIFETIMES = { atApple: 30 * MINUTE, forApp: MINUTE, forDeletion: 4 * MINUTE };

const newSecret = () => randomBytes(32).toString('base64url');

/** @param {string} text */
const hash = (text) => createHash('sha256').update(text).digest('hex');

/** @typedef {ReturnType<typeof createWebSignIn>} WebSignIn */

/**
 * Apple's web flow. Apple answers the browser, not the app, so the server keeps the answer and hands back a code.
 * That code is worth nothing without the secret of the app that began the flow.
 * @param {Context} context
 * @param {AppleSignIn} apple
 * @param {AndroidSettings} settings
 */
export function createWebSignIn({ db, clock }, apple, settings) {
  /** @returns {Required<Client>} */
  const client = () => ({ id: settings.servicesId, returnUrl: settings.publicUrl + RETURN_PATH });
  const isOpen = () => gt(webSignIns.expiresAt, new Date(clock()));

  return {
    settings,

    /**
     * Gives the address of Apple's page.
     * @param {string | null} secretHash Null for the page that deletes an account, whose code can open no session.
     */
    async begin(secretHash) {
      const [state, nonce] = [newSecret(), newSecret()];
      const expiresAt = new Date(clock() + LIFETIMES.atApple);
      await db.insert(webSignIns).values({ stateHash: hash(state), nonce, secretHash, expiresAt });
      return apple.pageUrl(client(), { state, nonce });
    },

    /**
     * Takes Apple's answer, once. Null if the state is not that of an open flow, and no code unless Apple vouches.
     * @param {{ state: string, id_token?: string, code?: string }} form
     * @returns {Promise<{ isForApp: boolean, code?: string } | null>}
     */
    async answer({ state, id_token: identityToken = '', code: authorizationCode = '' }) {
      const [flow] = await db
        .delete(webSignIns)
        .where(and(eq(webSignIns.stateHash, hash(state)), isNull(webSignIns.codeHash), isOpen()))
        .returning();
      if (!flow) return null;
      const isForApp = flow.secretHash !== null;
      const claims = await apple.verifyIdentity(identityToken, client());
      if (claims?.nonce !== flow.nonce) return { isForApp };

      const code = newSecret();
      await db.insert(webSignIns).values({
        ...flow,
        codeHash: hash(code),
        subject: claims.subject,
        authorizationCode,
        expiresAt: new Date(clock() + (isForApp ? LIFETIMES.forApp : LIFETIMES.forDeletion)),
      });
      return { isForApp, code };
    },

    /**
     * Whose account a code of the deletion page may delete. The code goes with that account, and not before, so that
     * a second tap never finds it spent while the account is still there.
     * @param {string} code
     */
    async deleterOf(code) {
      const isIt = and(eq(webSignIns.codeHash, hash(code)), isNull(webSignIns.secretHash), isOpen());
      return (await db.select().from(webSignIns).where(isIt)).at(0)?.subject;
    },

    /**
     * Who a code of the app stands for. Any try uses it up.
     * @param {string} code
     * @param {string} secret
     * @returns {Promise<Person | null>}
     */
    async redeem(code, secret) {
      const [flow] = await db
        .delete(webSignIns)
        .where(and(eq(webSignIns.codeHash, hash(code)), isOpen()))
        .returning();
      if (!flow?.subject || flow.secretHash !== hash(secret)) return null;
      return { subject: flow.subject, authorizationCode: flow.authorizationCode ?? '', client: client() };
    },
  };
}

/**
 * @param {Database} db
 * @param {number} now
 */
export async function sweepWebSignIns(db, now) {
  await db.delete(webSignIns).where(lte(webSignIns.expiresAt, new Date(now)));
}
