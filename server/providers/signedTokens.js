/** @import { createClient } from './http.js' */
import { createRemoteJWKSet, customFetch, decodeJwt, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { ProviderError } from '../errors.js';

const CLOCK_TOLERANCE_SECONDS = 30;

const keySetSchema = z.object({ keys: z.array(z.looseObject({ kty: z.string(), kid: z.string() })).min(1) });

/**
 * A token's claims, unverified.
 * @param {string} token
 */
export function peekClaims(token) {
  try {
    return decodeJwt(token);
  } catch {
    return {};
  }
}

/**
 * Checks the tokens that a provider signs with its published keys.
 * @param {object} options
 * @param {string} options.provider
 * @param {string} options.keysUrl
 * @param {string[]} options.issuers
 * @param {ReturnType<typeof createClient>} options.client
 * @param {() => number} options.clock
 * @returns {(token: string, audience: string) => Promise<import('jose').JWTPayload | null>} Null for a bad token; a
 *   ProviderError when the keys cannot be had.
 */
export function createTokenCheck({ provider, keysUrl, issuers, client, clock }) {
  const keys = createRemoteJWKSet(new URL(keysUrl), {
    [customFetch]: async (url) => Response.json(await client.json(keySetSchema, url)),
  });

  return async (token, audience) => {
    // Somebody else's token is no reason to fetch the keys.
    if (!issuers.some((issuer) => issuer === peekClaims(token).iss)) return null;
    try {
      const { payload } = await jwtVerify(token, keys, {
        algorithms: ['RS256'],
        issuer: issuers,
        audience,
        requiredClaims: ['exp'],
        currentDate: new Date(clock()),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error instanceof ProviderError ? error : new ProviderError(provider, 'unusable key');
    }
  };
}
