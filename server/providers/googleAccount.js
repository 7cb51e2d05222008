/** @import { JWT } from 'google-auth-library' */
/** @import { createClient } from './http.js' */
import { z } from 'zod';
import { ProviderError } from '../errors.js';

/**
 * A Google service account, and where it trades its key for access tokens.
 * @typedef {{ projectId: string, clientEmail: string, privateKey: string, tokenUrl: string }} GoogleAccount
 */

const keyFileSchema = z.object({
  project_id: z.string().regex(/^[\w.:-]+$/),
  client_email: z.string(),
  private_key: z.string().includes('PRIVATE KEY'),
});

/**
 * The account in a key file, with Google's real token service; null if the file is not one.
 * @param {string} text
 * @returns {GoogleAccount | null}
 */
export function readGoogleAccount(text) {
  try {
    const file = keyFileSchema.parse(JSON.parse(text));
    return {
      projectId: file.project_id,
      clientEmail: file.client_email,
      privateKey: file.private_key,
      tokenUrl: 'https://oauth2.googleapis.com/token',
    };
  } catch {
    return null;
  }
}

/**
 * Access tokens for one of Google's services.
 * @param {GoogleAccount} account
 * @param {{ provider: string, scope: string, client: ReturnType<typeof createClient> }} service
 */
export function createAccessTokens({ clientEmail, privateKey, tokenUrl }, { provider, scope, client }) {
  /**
   * The library has no timeout or size limit, so it asks for its token through our client.
   * @type {typeof fetch}
   */
  async function fetchToken(_url, init) {
    const { status, text } = await client.send(tokenUrl, init);
    return new Response(text, { status, headers: { 'content-type': 'application/json' } });
  }

  /** @type {Promise<JWT> | undefined} */
  let signer;

  return {
    /** The library keeps a token until it nearly expires. Given the key, it never looks for a metadata server. */
    async header() {
      signer ??= import('google-auth-library').then(
        ({ JWT }) =>
          new JWT({
            email: clientEmail,
            key: privateKey,
            scopes: [scope],
            transporterOptions: { fetchImplementation: fetchToken },
          }),
      );
      try {
        return { authorization: `Bearer ${(await (await signer).getAccessToken()).token}` };
      } catch {
        throw new ProviderError(provider, 'no access token for the service account');
      }
    },

    /** After Google has refused the token. */
    forget: () => void (signer = undefined),
  };
}
