/** @import { Keys } from './keys.js' */
import { createHash, createPrivateKey, createPublicKey, randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { BUNDLE_ID, DEFAULT_SUBJECT, ISSUER, TEAM_ID } from './names.js';

const TOKEN_SECONDS = 600;

/** @typedef {ReturnType<typeof createAppleId>} AppleId */

/**
 * Stands in for Sign in with Apple.
 * @param {Keys} keys
 * @param {() => number} clock
 */
export function createAppleId(keys, clock) {
  const privateKey = createPrivateKey(keys.identity);
  const publicKey = createPublicKey(privateKey).export({ format: 'jwk' });
  const kid = createHash('sha256').update(String(publicKey.n)).digest('hex').slice(0, 10);
  const clientKey = createPublicKey(keys.signInClient);
  /**
   * The subject of each unused code.
   * @type {LRUCache<string, string>}
   */
  const codes = new LRUCache({ max: 10_000 });
  /** @type {string[]} */
  const revokedTokens = [];

  /** @param {Record<string, unknown>} claims */
  function signIdentity(claims) {
    const iat = Math.floor(clock() / 1000);
    return new SignJWT({ iss: ISSUER, aud: BUNDLE_ID, iat, exp: iat + TOKEN_SECONDS, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(privateKey);
  }

  return {
    keySet: { keys: [{ ...publicKey, kid, use: 'sig', alg: 'RS256' }] },
    signIdentity,
    revokedTokens,

    /**
     * What Apple's sheet hands to the app.
     * @param {{ nonce: string, subject?: string }} request
     */
    async authorize({ nonce, subject = DEFAULT_SUBJECT }) {
      const authorizationCode = randomUUID();
      codes.set(authorizationCode, subject);
      return { identityToken: await signIdentity({ sub: subject, nonce }), authorizationCode };
    },

    /** @param {Record<string, string>} form */
    async isOurClient(form) {
      const expected = {
        issuer: TEAM_ID,
        subject: BUNDLE_ID,
        audience: ISSUER,
        currentDate: new Date(clock()),
      };
      const verified = await jwtVerify(form.client_secret, clientKey, expected).catch(() => null);
      return verified !== null && form.client_id === BUNDLE_ID;
    },

    /**
     * Null for a code that is unknown or used.
     * @param {string} code
     */
    async redeem(code) {
      const subject = codes.get(code);
      if (!subject) return null;
      codes.delete(code);
      return {
        access_token: randomUUID(),
        token_type: 'Bearer',
        expires_in: 3600,
        refresh_token: `refresh.${code}`,
        id_token: await signIdentity({ sub: subject }),
      };
    },
  };
}
