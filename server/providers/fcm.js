/** @import { GoogleAccount } from './googleAccount.js' */
import { MINUTE } from '../../src/services/weather/time.js';
import { ProviderError } from '../errors.js';
import { createAccessTokens } from './googleAccount.js';
import { createClient } from './http.js';

export const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const TIMEOUT = 5000;

/** What FCM asks a sender to wait after a 429 that names no time. */
const QUOTA_WAIT = MINUTE;

/**
 * The timeout is in milliseconds.
 * @typedef {GoogleAccount & { url: string, timeout?: number }} FcmSettings
 */

/**
 * What became of a message. `unregistered`: the app is gone from that phone. `refused`: it will never be accepted.
 * `failed`: it may be later, and no sooner than `wait`. The cause holds no token, so it is safe to log.
 * @typedef {{ result: 'sent' | 'unregistered' | 'refused' | 'failed', cause?: string, wait?: number }} Delivery
 */

/**
 * The real service.
 * @param {GoogleAccount} account
 * @returns {FcmSettings}
 */
export const productionFcm = (account) => ({ ...account, url: 'https://fcm.googleapis.com' });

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
export function createFcm({ url, timeout = TIMEOUT, ...account }, clock) {
  // A 429 can be about one phone, so it must not pause the pushes to all others.
  const client = createClient({ provider: 'fcm', timeout, clock, pauses: false });
  const tokens = createAccessTokens(account, { provider: 'fcm', scope: FCM_SCOPE, client });

  /**
   * @param {string | null} header Seconds, or a date.
   */
  const waitIn = (header) => Number(header) * 1000 || Date.parse(header ?? '') - clock() || 0;

  /**
   * @param {object} message
   * @returns {Promise<Delivery>}
   */
  async function post(message) {
    const { status, text, headers } = await client.send(
      `${url}/v1/projects/${account.projectId}/messages:send`,
      {
        method: 'POST',
        headers: { ...(await tokens.header()), 'content-type': 'application/json' },
        body: JSON.stringify({ message }),
      },
    );
    if (status === 200) return { result: 'sent' };
    const code = errorCodeIn(text);
    const cause = `fcm: HTTP ${status} ${code ?? ''}`.trim();
    if (status === 404 && code === 'UNREGISTERED') return { result: 'unregistered' };
    if (status === 400 || code === 'SENDER_ID_MISMATCH') return { result: 'refused', cause };
    // With a code, it is the operator's APNs key that was refused, and our token is good.
    if (status === 401 && !code) tokens.forget();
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
