import { createPrivateKey } from 'node:crypto';
import { createRemoteJWKSet, customFetch, decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { ProviderError } from '../errors.js';
import { createClient } from './http.js';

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
const CLOCK_TOLERANCE_SECONDS = 30;
const CLIENT_SECRET_SECONDS = 300;

const keySetSchema = z.object({ keys: z.array(z.looseObject({ kty: z.string(), kid: z.string() })).min(1) });
const identitySchema = z.object({ sub: z.string().min(1).max(255), nonce: z.string() });
const tokensSchema = z.object({ refresh_token: z.string().min(1).max(4096), id_token: z.string() });

/**
 * Unverified.
 * @param {string} token
 */
function peekClaims(token) {
  try {
    return decodeJwt(token);
  } catch {
    return {};
  }
}

/** @param {AppleSettings} settings @param {() => number} clock */
export function createAppleSignIn({ bundleId, timeout, signIn }, clock) {
  const client = createClient({ provider: PROVIDER, timeout, clock });
  const privateKey = createPrivateKey(signIn.privateKey);
  const keys = createRemoteJWKSet(new URL(`${signIn.url}/auth/keys`), {
    [customFetch]: async (url) => Response.json(await client.json(keySetSchema, url)),
  });

  /** @param {Record<string, string>} fields */
  async function signedForm(fields) {
    const now = Math.floor(clock() / 1000);
    const secret = await new SignJWT({ iss: signIn.teamId, sub: bundleId, aud: signIn.issuer })
      .setProtectedHeader({ alg: 'ES256', kid: signIn.keyId })
      .setIssuedAt(now)
      .setExpirationTime(now + CLIENT_SECRET_SECONDS)
      .sign(privateKey);
    return {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: secret, ...fields }),
    };
  }

  return {
    /**
     * Null for a bad token; a ProviderError when Apple's keys cannot be had.
     * @param {string} identityToken
     */
    async verifyIdentity(identityToken) {
      // Somebody else's token is no reason to fetch Apple's keys.
      if (peekClaims(identityToken).iss !== signIn.issuer) return null;
      try {
        const { payload } = await jwtVerify(identityToken, keys, {
          algorithms: ['RS256'],
          issuer: signIn.issuer,
          audience: bundleId,
          requiredClaims: ['exp'],
          currentDate: new Date(clock()),
          clockTolerance: CLOCK_TOLERANCE_SECONDS,
        });
        const claims = identitySchema.safeParse(payload).data;
        return claims ? { subject: claims.sub, nonce: claims.nonce } : null;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error instanceof ProviderError ? error : new ProviderError(PROVIDER, 'unusable key');
      }
    },

    /**
     * Trades a one-use code for the subject's refresh token.
     * @param {string} code
     * @param {string} subject
     */
    async exchangeCode(code, subject) {
      const form = await signedForm({ grant_type: 'authorization_code', code });
      const tokens = await client.json(tokensSchema, `${signIn.url}/auth/token`, form);
      if (peekClaims(tokens.id_token).sub !== subject) {
        throw new ProviderError(PROVIDER, 'the code belongs to another user');
      }
      return tokens.refresh_token;
    },

    /** @param {string} refreshToken */
    async revoke(refreshToken) {
      const form = await signedForm({ token: refreshToken, token_type_hint: 'refresh_token' });
      const { status } = await client.send(`${signIn.url}/auth/revoke`, form);
      if (status !== 200) throw new ProviderError(PROVIDER, `HTTP ${status}`, status);
    },
  };
}
