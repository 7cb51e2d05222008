/** @import { FastifyInstance } from 'fastify' */
/** @import { Account, Settings } from '../../src/services/contract/account.js' */
/** @import { AppleId } from './appleId.js' */
/** @import { Store } from './store.js' */
import { PLANS } from '../../src/services/contract/limits.js';
import { DEFAULT_SUBJECT } from './names.js';

/** @type {Settings} */
const DEFAULT_SETTINGS = { units: 'metric', windUnit: 'kmh', timezone: 'UTC' };

/** @param {AppleId} appleId @param {Store} store */
export function createSignIn(appleId, store) {
  let phones = 0;

  /**
   * Does what a phone does, through the server's own routes.
   * @param {Pick<FastifyInstance, 'inject'>} app
   * @param {{ subject?: string, subscribed?: boolean, settings?: Partial<Settings> }} [options]
   * @returns {Promise<{ token: string, account: Account }>}
   */
  return async function signIn(app, { subject = DEFAULT_SUBJECT, subscribed = true, settings } = {}) {
    phones += 1;
    // An address for each phone, or a crowd would run into the limit for one.
    const remoteAddress = `127.1.${(phones >> 8) & 255}.${phones & 255}`;

    /**
     * @param {string} url
     * @param {object} [body]
     * @param {string} [token]
     */
    async function post(url, body, token) {
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      const response = await app.inject({ method: 'POST', url, body, headers, remoteAddress });
      if (response.statusCode !== 200)
        throw new Error(`${url} gave ${response.statusCode}: ${response.body}`);
      return response.json();
    }

    const { nonce } = await post('/v1/auth/nonce');
    const credentials = await appleId.authorize({ nonce, subject });
    const { token, account } = await post('/v1/auth/apple', {
      ...credentials,
      settings: { ...DEFAULT_SETTINGS, ...settings },
    });
    if (!subscribed || account.entitlement.active) return { token, account };

    const order = { productId: PLANS.monthly, appAccountToken: account.appAccountToken };
    const { transactionId, signedTransaction } = await store.purchase(order, subject);
    // As a Restore, since the store account may still hold the plan of a deleted user.
    const subscriber = await post('/v1/purchases', { signedTransaction, restore: true }, token);
    store.finish(transactionId, subject);
    return { token, account: subscriber };
  };
}
