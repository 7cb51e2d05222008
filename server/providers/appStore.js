/** @import { AppleSettings } from './apple.js' */
import { decodeJwt } from 'jose';
import { z } from 'zod';
import { PLANS } from '../../src/services/contract/limits.js';
import { ProviderError } from '../errors.js';
import { createClient } from './http.js';

/**
 * @typedef {z.infer<typeof environmentSchema>} Environment
 * @typedef {z.infer<typeof transactionSchema>} Transaction
 * @typedef {{ originalTransactionId: string, environment: Environment }} SubscriptionKey
 */

/**
 * What the store says of a subscription now.
 * @typedef {object} StoreAnswer
 * @property {string} productId
 * @property {'trial' | 'active' | 'grace' | 'retry' | 'expired' | 'revoked'} status
 * @property {Date} expiresAt End of the paid period, trial or grace period.
 * @property {boolean} willRenew
 * @property {Date} purchasedAt Of its latest transaction.
 * @property {Date} signedAt
 */

const PROVIDER = 'App Store';
const STATUSES = /** @type {const} */ ({ 1: 'active', 2: 'expired', 3: 'retry', 4: 'grace', 5: 'revoked' });
/** The store's final "no such account, subscription or transaction" codes. */
const NOT_FOUND = [4040001, 4040005, 4040010];

// The library skips the signature in its two other environments.
const environmentSchema = z.enum(['Production', 'Sandbox']);
const instantSchema = z
  .number()
  .min(0)
  .max(Date.UTC(9999, 0))
  .transform((time) => new Date(time));

const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d{1,32}$/),
  environment: environmentSchema,
  productId: z.string().regex(/^[\w.-]+$/),
  purchaseDate: instantSchema,
  expiresDate: instantSchema,
  revocationDate: instantSchema.optional(),
  appAccountToken: z.string().toLowerCase().optional(),
  transactionReason: z.string().optional(),
  offerDiscountType: z.string().optional(),
});

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: instantSchema.optional(),
  signedDate: instantSchema,
});

const entrySchema = z.object({
  originalTransactionId: z.string(),
  status: z.literal([1, 2, 3, 4, 5]),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusesSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(entrySchema) })) });

/** @param {Transaction} transaction */
const isForPlan = ({ productId }) => Object.values(PLANS).some((plan) => plan === productId);

/**
 * @param {keyof typeof STATUSES} code
 * @param {Transaction} latest
 * @returns {StoreAnswer['status']}
 */
function statusOf(code, latest) {
  if (latest.revocationDate) return 'revoked';
  if (!isForPlan(latest)) return 'expired';
  return STATUSES[code] === 'active' && latest.offerDiscountType === 'FREE_TRIAL' ? 'trial' : STATUSES[code];
}

/**
 * @param {AppleSettings} settings
 * @param {Environment} name
 * @param {() => number} clock
 */
async function connect({ bundleId, timeout, store }, name, clock) {
  // Loading the library takes a sixth of a second, which start-up need not wait for.
  const library = await import('@apple/app-store-server-library');
  const environment = name === 'Production' ? library.Environment.PRODUCTION : library.Environment.SANDBOX;
  const http = createClient({
    provider: PROVIDER,
    timeout,
    clock,
    // The store's Retry-After is not a number of seconds, but an instant in epoch milliseconds.
    askedWait: (retryAfter) => Number(retryAfter) - clock(),
  });

  class Client extends library.AppStoreServerAPIClient {
    /**
     * The library's own has fixed hosts and no timeout.
     * @param {string} path
     * @param {URLSearchParams} query
     * @param {string} method
     * @param {unknown} _body
     * @param {Record<string, string>} headers
     * @returns {Promise<any>} As much of a response as the library reads.
     */
    async makeFetchRequest(path, query, method, _body, headers) {
      const { status, text } = await http.send(`${store.urls[name]}${path}?${query}`, { method, headers });
      return { ok: status === 200, status, json: async () => JSON.parse(text) };
    }
  }

  return {
    APIException: library.APIException,
    client: new Client(store.privateKey, store.keyId, store.issuerId, bundleId, environment),
    // Online certificate checks are off: they would make calls of their own, with a 30-second timeout.
    verifier: new library.SignedDataVerifier(
      [store.rootCertificate],
      false,
      environment,
      bundleId,
      store.appAppleId,
    ),
  };
}

/**
 * Unverified: it only picks the verifier, which checks it again.
 * @param {string} signedTransaction
 */
function claimedEnvironment(signedTransaction) {
  try {
    return environmentSchema.parse(decodeJwt(signedTransaction).environment);
  } catch {
    return null;
  }
}

/** @param {AppleSettings} settings @param {() => number} clock */
export function createAppStore(settings, clock) {
  /** @type {Partial<Record<Environment, ReturnType<typeof connect>>>} */
  const connections = {};
  /** @param {Environment} environment */
  const connection = (environment) => (connections[environment] ??= connect(settings, environment, clock));

  return {
    /**
     * Null unless the store signed it for one of this app's plans. Calls nobody.
     * @param {string} signedTransaction
     * @returns {Promise<Transaction | null>}
     */
    async verifyTransaction(signedTransaction) {
      const environment = claimedEnvironment(signedTransaction);
      if (!environment) return null;
      const { verifier } = await connection(environment);
      const payload = await verifier.verifyAndDecodeTransaction(signedTransaction).catch(() => null);
      const transaction = transactionSchema.safeParse(payload).data;
      return transaction && isForPlan(transaction) ? transaction : null;
    },

    /**
     * Null when the store knows no such subscription. A ProviderError has a status if the store replied at all.
     * @param {SubscriptionKey} key
     * @returns {Promise<StoreAnswer | null>}
     */
    async fetchStatus({ originalTransactionId, environment }) {
      const { client, verifier, APIException } = await connection(environment);
      try {
        const { data } = statusesSchema.parse(await client.getAllSubscriptionStatuses(originalTransactionId));
        const entry = data
          .flatMap((group) => group.lastTransactions)
          .find((candidate) => candidate.originalTransactionId === originalTransactionId);
        if (!entry) throw new ProviderError(PROVIDER, 'reply omits the subscription', 200);
        const latest = transactionSchema.parse(
          await verifier.verifyAndDecodeTransaction(entry.signedTransactionInfo),
        );
        const renewal = renewalSchema.parse(
          await verifier.verifyAndDecodeRenewalInfo(entry.signedRenewalInfo),
        );
        const status = statusOf(entry.status, latest);
        return {
          productId: latest.productId,
          status,
          expiresAt: (status === 'grace' && renewal.gracePeriodExpiresDate) || latest.expiresDate,
          willRenew: renewal.autoRenewStatus === 1,
          purchasedAt: latest.purchaseDate,
          signedAt: renewal.signedDate,
        };
      } catch (error) {
        if (error instanceof ProviderError) throw error;
        if (!(error instanceof APIException)) throw new ProviderError(PROVIDER, 'invalid reply', 200);
        if (NOT_FOUND.includes(Number(error.apiError))) return null;
        throw new ProviderError(PROVIDER, `HTTP ${error.httpStatusCode}`, error.httpStatusCode);
      }
    },
  };
}
