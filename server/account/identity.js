/** @import { Context } from '../context.js' */
/** @import { AppleSettings } from '../providers/apple.js' */
/** @import { AndroidSettings } from '../providers/play.js' */
import { compactDecrypt, CompactEncrypt } from 'jose';
import { ApiError, describeError } from '../errors.js';
import { createAppleSignIn } from '../providers/apple.js';
import { createNonces } from './nonces.js';
import { createWebSignIn } from './webSignIn.js';

/** @typedef {import('../providers/apple.js').Client} Client */

/**
 * Someone whom Apple has just vouched for.
 * @typedef {{ subject: string, authorizationCode: string, client: Client }} Person
 */

export const signInFailed = () => new ApiError(401, 'invalid_identity_token', 'Sign-in failed, try again.');

/** @typedef {ReturnType<typeof createIdentity>} Identity */

/**
 * Who Apple says a person is, and the token that ends that link.
 * @param {Context} context
 * @param {AppleSettings} settings
 * @param {AndroidSettings | null} android
 */
export function createIdentity(context, settings, android) {
  const { clock, log } = context;
  const { tokenEncryptionKey } = settings;
  const apple = createAppleSignIn(settings, clock);
  const nonces = createNonces(context, tokenEncryptionKey);
  const iphone = { id: settings.bundleId };

  return {
    issueNonce: nonces.issue,
    sweepNonces: nonces.sweep,
    web: android && createWebSignIn(context, apple, android),

    /**
     * Whom the answer of an iPhone's sheet names, the first time that it is shown.
     * @param {{ identityToken: string, authorizationCode: string }} credentials
     * @returns {Promise<Person>}
     */
    async verify({ identityToken, authorizationCode }) {
      const claims = await apple.verifyIdentity(identityToken, iphone);
      if (!claims || !(await nonces.spend(claims.nonce))) throw signInFailed();
      return { subject: claims.subject, authorizationCode, client: iphone };
    },

    /**
     * Encrypted, or null: nobody is kept from signing in for want of it.
     * @param {Person} person
     */
    async fetchRefreshToken({ authorizationCode, subject, client }) {
      try {
        const token = await apple.exchangeCode(authorizationCode, subject, client);
        return await new CompactEncrypt(Buffer.from(token))
          .setProtectedHeader({ alg: 'dir', enc: 'A256GCM', client: client.id })
          .encrypt(tokenEncryptionKey);
      } catch (error) {
        log.warn(describeError(error), 'authorization code not exchanged');
        return null;
      }
    },

    /** @param {string} encryptedToken */
    async revoke(encryptedToken) {
      const { plaintext, protectedHeader } = await compactDecrypt(encryptedToken, tokenEncryptionKey);
      // Tokens that 0.1 stored name no client.
      await apple.revoke(Buffer.from(plaintext).toString(), {
        id: String(protectedHeader.client ?? iphone.id),
      });
    },
  };
}
