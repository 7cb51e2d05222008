/** @import { Keys } from './keys.js' */
import { createHash, createPrivateKey, createPublicKey, randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { ApiError } from '../../server/errors.js';
import { BUNDLE_ID, DEFAULT_SUBJECT, ISSUER, SERVICES_ID, TEAM_ID } from './names.js';

const TOKEN_SECONDS = 600;

export const CHOICES = /** @type {const} */ (['Continue', 'Cancel', 'Fail']);

const pageQuerySchema = z.strictObject({
  client_id: z.literal(SERVICES_ID),
  redirect_uri: z.url({ protocol: /^https?$/ }),
  response_type: z.literal('code id_token'),
  response_mode: z.literal('form_post'),
  state: z.string(),
  nonce: z.string(),
});

/** @typedef {{ subject: string, clientId: string, returnUrl?: string }} Grant */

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
   * What each unused code was given for.
   * @type {LRUCache<string, Grant>}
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

  /**
   * @param {Grant} grant
   * @param {string} nonce
   */
  async function issue(grant, nonce) {
    const authorizationCode = randomUUID();
    codes.set(authorizationCode, grant);
    const identityToken = await signIdentity({ sub: grant.subject, aud: grant.clientId, nonce });
    return { identityToken, authorizationCode };
  }

  /** @param {string} clientId */
  const tokenPrefix = (clientId) => (clientId === SERVICES_ID ? 'web-refresh.' : 'refresh.');

  return {
    keySet: { keys: [{ ...publicKey, kid, use: 'sig', alg: 'RS256' }] },
    signIdentity,
    revokedTokens,

    /**
     * What Apple's sheet hands to the app.
     * @param {{ nonce: string, subject?: string }} request
     */
    authorize: ({ nonce, subject = DEFAULT_SUBJECT }) => issue({ subject, clientId: BUNDLE_ID }, nonce),

    /**
     * The form that Apple's page has the browser post.
     * @param {string} url The page's address.
     * @param {(typeof CHOICES)[number]} choice
     * @returns {Promise<{ action: string, fields: Record<string, string> }>}
     */
    async answerPage(url, choice, subject = DEFAULT_SUBJECT) {
      const query = pageQuerySchema.safeParse(Object.fromEntries(new URL(url).searchParams)).data;
      if (!query) throw new ApiError(400, 'invalid_request', 'Apple would refuse this address.');
      const { redirect_uri: action, state, nonce } = query;
      if (choice !== 'Continue')
        return {
          action,
          fields: { state, error: choice === 'Cancel' ? 'user_cancelled_authorize' : 'server_error' },
        };
      const issued = await issue({ subject, clientId: SERVICES_ID, returnUrl: action }, nonce);
      return { action, fields: { state, code: issued.authorizationCode, id_token: issued.identityToken } };
    },

    /**
     * Apple accepts any token, but revokes only one that this client was given.
     * @param {Record<string, string>} form
     */
    revoke({ token, client_id: clientId }) {
      if (token.startsWith(tokenPrefix(clientId))) revokedTokens.push(token);
    },

    /** @param {Record<string, string>} form */
    async isOurClient(form) {
      const expected = {
        issuer: TEAM_ID,
        subject: form.client_id,
        audience: ISSUER,
        currentDate: new Date(clock()),
      };
      const verified = await jwtVerify(form.client_secret, clientKey, expected).catch(() => null);
      return verified !== null && [BUNDLE_ID, SERVICES_ID].includes(form.client_id);
    },

    /**
     * Null for a code that is unknown, used or another client's.
     * @param {Record<string, string>} form
     */
    async redeem({ code, client_id: clientId, redirect_uri: returnUrl }) {
      const grant = codes.get(code);
      if (grant?.clientId !== clientId || grant.returnUrl !== returnUrl) return null;
      codes.delete(code);
      return {
        access_token: randomUUID(),
        token_type: 'Bearer',
        expires_in: 3600,
        refresh_token: tokenPrefix(clientId) + code,
        id_token: await signIdentity({ sub: grant.subject, aud: clientId }),
      };
    },
  };
}
