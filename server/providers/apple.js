import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { ProviderError } from '../errors.js';
import { createClient, withQuery } from './http.js';
import { createTokenCheck, peekClaims } from './signedTokens.js';

/**
 * Whom the server trusts as Apple, and how it proves who it is. Private keys are PKCS #8 PEM.
 * @typedef {object} AppleSettings
 * @property {string} bundleId
 * @property {number} timeout For each call, in milliseconds.
 * @property {Buffer} tokenEncryptionKey 32 bytes.
 * @property {{ url: string, issuer: string, teamId: string, keyId: string, privateKey: string }} signIn
 * @property {StoreSettings} store
 */

/**
 * @typedef {object} StoreSettings
 * @property {Record<import('./appStore.js').Environment, string>} urls
 * @property {Buffer} rootCertificate
 * @property {number} appAppleId
 * @property {string} issuerId
 * @property {string} keyId
 * @property {string} privateKey
 * @property {number} recheckAfter How long an answer serves an account read or a refusal, in milliseconds.
 */

const PROVIDER = 'Sign in with Apple';
const CLIENT_SECRET_SECONDS = 300;

const identitySchema = z.object({ sub: z.string().min(1).max(255), nonce: z.string() });
const tokensSchema = z.object({ refresh_token: z.string().min(1).max(4096), id_token: z.string() });

/**
 * Who asks Apple: the iPhone app under its bundle id, or the web flow under its Services ID and return address.
 * @typedef {{ id: string, returnUrl?: string }} Client
 */

/** @typedef {ReturnType<typeof createAppleSignIn>} AppleSignIn */

/**
 * @param {AppleSettings} settings
 * @param {() => number} clock
 */
export function createAppleSignIn({ timeout, signIn }, clock) {
  const http = createClient({ provider: PROVIDER, timeout, clock });
  const privateKey = createPrivateKey(signIn.privateKey);
  const checkToken = createTokenCheck({
    provider: PROVIDER,
    keysUrl: `${signIn.url}/auth/keys`,
    issuers: [signIn.issuer],
    client: http,
    clock,
  });

  /**
   * @param {Client} client
   * @param {Record<string, string>} fields
   */
  async function signedForm({ id }, fields) {
    const now = Math.floor(clock() / 1000);
    const secret = await new SignJWT({ iss: signIn.teamId, sub: id, aud: signIn.issuer })
      .setProtectedHeader({ alg: 'ES256', kid: signIn.keyId })
      .setIssuedAt(now)
      .setExpirationTime(now + CLIENT_SECRET_SECONDS)
      .sign(privateKey);
    return { method: 'POST', body: new URLSearchParams({ client_id: id, client_secret: secret, ...fields }) };
  }

  return {
    /**
     * Apple's own sign-in page. It is asked for no name or email.
     * @param {Required<Client>} client
     * @param {{ state: string, nonce: string }} flow
     */
    pageUrl: ({ id, returnUrl }, flow) =>
      withQuery(`${signIn.url}/auth/authorize`, {
        client_id: id,
        redirect_uri: returnUrl,
        response_type: 'code id_token',
        response_mode: 'form_post',
        ...flow,
        // Apple does not read a plus sign as a space.
      }).href.replaceAll('+', '%20'),

    /**
     * Null for a bad token; a ProviderError when Apple's keys cannot be had.
     * @param {string} identityToken
     * @param {Client} client
     */
    async verifyIdentity(identityToken, client) {
      const claims = identitySchema.safeParse(await checkToken(identityToken, client.id)).data;
      return claims ? { subject: claims.sub, nonce: claims.nonce } : null;
    },

    /**
     * Trades a one-use code for the subject's refresh token.
     * @param {string} code
     * @param {string} subject
     * @param {Client} client
     */
    async exchangeCode(code, subject, client) {
      const form = await signedForm(client, {
        grant_type: 'authorization_code',
        code,
        ...(client.returnUrl && { redirect_uri: client.returnUrl }),
      });
      const tokens = await http.json(tokensSchema, `${signIn.url}/auth/token`, form);
      if (peekClaims(tokens.id_token).sub !== subject) {
        throw new ProviderError(PROVIDER, 'the code belongs to another user');
      }
      return tokens.refresh_token;
    },

    /**
     * @param {string} refreshToken
     * @param {Client} client The one that was given the token.
     */
    async revoke(refreshToken, client) {
      const form = await signedForm(client, { token: refreshToken, token_type_hint: 'refresh_token' });
      const { status } = await http.send(`${signIn.url}/auth/revoke`, form);
      if (status !== 200) throw new ProviderError(PROVIDER, `HTTP ${status}`, status);
    },
  };
}
