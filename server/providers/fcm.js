/** @import { JWT } from 'google-auth-library' */
import { z } from 'zod';
import { MINUTE } from '../../src/services/weather/time.js';
import { ProviderError } from '../errors.js';
import { createClient } from './http.js';

export const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const TIMEOUT = 5000;

/** What FCM asks a sender to wait after a 429 that names no time. */
const QUOTA_WAIT = MINUTE;

/**
 * @typedef {object} FcmSettings
 * @property {string} projectId
 * @property {string} clientEmail
 * @property {string} privateKey
 * @property {string} url
 * @property {string} tokenUrl
 * @property {number} [timeout] Milliseconds.
 */

/**
 * What became of a message. `unregistered`: the app is gone from that phone. `refused`: it will never be accepted.
 * `failed`: it may be later, and no sooner than `wait`. The cause holds no token, so it is safe to log.
 * @typedef {{ result: 'sent' | 'unregistered' | 'refused' | 'failed', cause?: string, wait?: number }} Delivery
 */

const accountFileSchema = z.object({
  project_id: z.string().regex(/^[\w.:-]+$/),
  client_email: z.string(),
  private_key: z.string().includes('PRIVATE KEY'),
});

/**
 * The real service, for a service account's key file; null if it is not one.
 * @param {string} text
 * @returns {FcmSettings | null}
 */
export function productionFcm(text) {
  try {
    const account = accountFileSchema.parse(JSON.parse(text));
    return {
      projectId: account.project_id,
      clientEmail: account.client_email,
      privateKey: account.private_key,
      url: 'https://fcm.googleapis.com',
      tokenUrl: 'https://oauth2.googleapis.com/token',
    };
  } catch {
    return null;
  }
}

/**
 * FCM's own code for an error. Its messages can quote the request, so nothing else is read.
 * @param {string} text
 */
const errorCodeIn = (text) => /"errorCode"\s*:\s*"([A-Z_]{1,40})"/.exec(text)?.[1];

/** @typedef {ReturnType<typeof createFcm>} Fcm */

/**
 * Firebase Cloud Messaging, through HTTP v1.
 * @param {FcmSettings} settings
 * @param {() => number} clock
 */
export function createFcm({ projectId, clientEmail, privateKey, url, tokenUrl, timeout = TIMEOUT }, clock) {
  // A 429 can be about one phone, so it must not pause the pushes to all others.
  const client = createClient({ provider: 'fcm', timeout, clock, pauses: false });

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

  /** The library keeps a token until it nearly expires. Given the key, it never looks for a metadata server. */
  async function accessToken() {
    signer ??= import('google-auth-library').then(
      ({ JWT }) =>
        new JWT({
          email: clientEmail,
          key: privateKey,
          scopes: [FCM_SCOPE],
          transporterOptions: { fetchImplementation: fetchToken },
        }),
    );
    try {
      return (await (await signer).getAccessToken()).token;
    } catch {
      throw new ProviderError('fcm', 'no access token for the service account');
    }
  }

  /**
   * @param {string | null} header Seconds, or a date.
   */
  const waitIn = (header) => Number(header) * 1000 || Date.parse(header ?? '') - clock() || 0;

  /**
   * @param {object} message
   * @returns {Promise<Delivery>}
   */
  async function post(message) {
    const { status, text, headers } = await client.send(`${url}/v1/projects/${projectId}/messages:send`, {
      method: 'POST',
      headers: { authorization: `Bearer ${await accessToken()}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message }),
    });
    if (status === 200) return { result: 'sent' };
    const code = errorCodeIn(text);
    const cause = `fcm: HTTP ${status} ${code ?? ''}`.trim();
    if (status === 404 && code === 'UNREGISTERED') return { result: 'unregistered' };
    if (status === 400 || code === 'SENDER_ID_MISMATCH') return { result: 'refused', cause };
    // With a code, it is the operator's APNs key that was refused, and our token is good.
    if (status === 401 && !code) signer = undefined;
    return {
      result: 'failed',
      cause,
      wait: waitIn(headers.get('retry-after')) || (status === 429 ? QUOTA_WAIT : 0),
    };
  }

  return {
    /**
     * It never rejects.
     * @param {object} message
     * @returns {Promise<Delivery>}
     */
    send: (message) =>
      post(message).catch((error) => ({
        result: 'failed',
        cause: error instanceof ProviderError ? error.message : 'fcm: not sent',
      })),
  };
}
