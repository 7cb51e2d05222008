/** @import { Context } from '../context.js' */
/** @import { AppleSettings } from '../providers/apple.js' */
import { compactDecrypt, CompactEncrypt } from 'jose';
import { ApiError, describeError } from '../errors.js';
import { createAppleSignIn } from '../providers/apple.js';
import { createNonces } from './nonces.js';

/** @typedef {ReturnType<typeof createIdentity>} Identity */

/**
 * Who Apple says a person is, and the token that ends that link.
 * @param {Context} context
 * @param {AppleSettings} settings
 */
export function createIdentity(context, settings) {
  const { clock, log } = context;
  const { tokenEncryptionKey } = settings;
  const apple = createAppleSignIn(settings, clock);
  const nonces = createNonces(context, tokenEncryptionKey);

  return {
    issueNonce: nonces.issue,
    sweepNonces: nonces.sweep,

    /**
     * The token's subject, the first time that it is shown.
     * @param {string} identityToken
     */
    async verify(identityToken) {
      const claims = await apple.verifyIdentity(identityToken);
      if (!claims || !(await nonces.spend(claims.nonce))) {
        throw new ApiError(401, 'invalid_identity_token', 'Sign-in failed, try again.');
      }
      return claims.subject;
    },

    /**
     * Encrypted, or null: nobody is kept from signing in for want of it.
     * @param {string} code
     * @param {string} subject
     */
    async fetchRefreshToken(code, subject) {
      try {
        const token = await apple.exchangeCode(code, subject);
        return await new CompactEncrypt(Buffer.from(token))
          .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
          .encrypt(tokenEncryptionKey);
      } catch (error) {
        log.warn(describeError(error), 'authorization code not exchanged');
        return null;
      }
    },

    /** @param {string} encryptedToken */
    async revoke(encryptedToken) {
      const { plaintext } = await compactDecrypt(encryptedToken, tokenEncryptionKey);
      await apple.revoke(Buffer.from(plaintext).toString());
    },
  };
}
