import { startApple } from '../../sandbox/apple/index.js';
import { PLANS } from '../../src/services/contract/limits.js';
import { MINUTE } from '../../src/services/weather/time.js';
import { startServer, testClock } from './server.js';

export const SETTINGS = { units: 'metric', windUnit: 'kmh', timezone: 'UTC' };

/** A server that asks the store as seldom as production does, with a phone's steps laid out one by one. */
export async function startAccountServer(t, options = {}) {
  const clock = options.beside?.clock ?? testClock('2027-01-05T20:00Z');
  const apple = options.beside?.apple ?? (await startApple({ dir: null, clock }));
  if (!options.beside) t.after(apple.close);
  const server = await startServer(t, {
    beside: { apple, clock },
    ...options,
    apple: { store: { ...apple.settings.store, recheckAfter: MINUTE }, ...options.apple },
  });

  const anonymous = server.callWith();
  const newNonce = async () => (await anonymous('POST', '/v1/auth/nonce')).body.nonce;

  /** Every user here shares the default store account, as two people with one iPhone would. */
  async function user(subject = 'ada') {
    const session = await server.signIn({ subject, subscribed: false });
    const { call, account } = session;
    const send = ({ signedTransaction, purchaseToken }, restore = false) =>
      call('POST', '/v1/purchases', { signedTransaction, purchaseToken, restore });
    const payGoogle = (order, storeAccount) =>
      server.play.purchase(
        { productId: PLANS.monthly, accountToken: account.appAccountToken, ...order },
        storeAccount,
      );
    const pay = (order, storeAccount) =>
      apple.store.purchase(
        { productId: PLANS.monthly, appAccountToken: account.appAccountToken, ...order },
        storeAccount,
      );
    return {
      ...session,
      send,
      pay,
      payGoogle,
      buy: async (order, storeAccount) => send(await pay(order, storeAccount)),
      restore: async () => send((await apple.store.purchases())[0], true),
      entitlement: async () => (await call('GET', '/v1/account')).body.entitlement,
      contentStatus: async () => (await call('GET', '/v1/places')).status,
    };
  }

  return {
    ...server,
    anonymous,
    newNonce,
    user,
    authorize: async (subject = 'ada') => apple.appleId.authorize({ nonce: await newNonce(), subject }),
    present: (credentials) =>
      anonymous('POST', '/v1/auth/apple', { authorizationCode: 'none', settings: SETTINGS, ...credentials }),
    async subscriber(order) {
      const subscriber = await user();
      await subscriber.buy(order);
      return subscriber;
    },
  };
}

/** The status and error code of a reply, for one assertion. */
export const outcome = ({ status, body }) => [status, body.code];

const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const decode = (part) => JSON.parse(Buffer.from(part, 'base64url'));

export const claimsOf = (token) => decode(token.split('.')[1]);

/** The token with other claims under its old signature. */
export function tampered(token, changes) {
  const [header, , signature] = token.split('.');
  return [header, encode({ ...claimsOf(token), ...changes }), signature].join('.');
}

export function unsigned(token, changes = {}) {
  const header = { ...decode(token.split('.')[0]), alg: 'none' };
  return [encode(header), encode({ ...claimsOf(token), ...changes }), ''].join('.');
}
