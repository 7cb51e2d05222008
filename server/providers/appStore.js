/** @import { AppleSettings } from './apple.js' */
/** @import { Payment, Store, StoreAnswer } from './store.js' */
import { z } from 'zod';
import { isPlanId } from '../../src/services/contract/limits.js';
import { ProviderError } from '../errors.js';
import { createClient } from './http.js';
import { peekClaims } from './signedTokens.js';

/**
 * @typedef {z.infer<typeof environmentSchema>} Environment
 * @typedef {z.infer<typeof transactionSchema>} Transaction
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

const noticeSchema = z.object({ signedPayload: z.string() });

/**
 * Each environment numbers its own transactions, so a subscription's id holds both.
 * @param {Transaction} transaction
 */
const storeIdOf = ({ environment, originalTransactionId }) => `${environment} ${originalTransactionId}`;

/** @param {string} storeId */
const partsOf = (storeId) => /** @type {[Environment, string]} */ (storeId.split(' '));

/**
 * @param {Transaction} transaction
 * @returns {Payment}
 */
const toPayment = ({ purchaseDate, appAccountToken, transactionReason }) => ({
  purchasedAt: purchaseDate,
  accountToken: appAccountToken || undefined,
  isRenewal: transactionReason !== 'PURCHASE',
});

/**
 * @param {keyof typeof STATUSES} code
 * @param {Transaction} latest
 * @returns {StoreAnswer['status']}
 */
function statusOf(code, latest) {
  if (latest.revocationDate) return 'revoked';
  if (!isPlanId(latest.productId)) return 'expired';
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
 * @param {AppleSettings} settings
 * @param {() => number} clock
 * @returns {Store}
 */
export function createAppStore(settings, clock) {
  /** @type {Partial<Record<Environment, ReturnType<typeof connect>>>} */
  const connections = {};
  /** @param {Environment} environment */
  const connection = (environment) => (connections[environment] ??= connect(settings, environment, clock));

  /**
   * The environment that a signed document claims only picks the verifier, which checks it again.
   * @param {unknown} claimed
   */
  async function verifierFor(claimed) {
    const environment = environmentSchema.safeParse(claimed).data;
    return environment && (await connection(environment)).verifier;
  }

  /** @type {Store['readProof']} */
  async function readProof(signedTransaction) {
    const verifier = await verifierFor(peekClaims(signedTransaction).environment);
    const payload = await verifier?.verifyAndDecodeTransaction(signedTransaction).catch(() => null);
    const transaction = transactionSchema.safeParse(payload).data;
    if (!transaction || !isPlanId(transaction.productId)) return null;
    const isRefunded = transaction.revocationDate !== undefined;
    return { storeId: storeIdOf(transaction), payment: toPayment(transaction), isRefunded };
  }

  return {
    name: PROVIDER,
    hostOf: (storeId) => partsOf(storeId)[0],
    readProof,

    async readNotice({ body }) {
      const signedPayload = noticeSchema.safeParse(body).data?.signedPayload ?? '';
      const { data, summary } = /** @type {Record<string, { environment?: unknown } | undefined>} */ (
        peekClaims(signedPayload)
      );
      const verifier = await verifierFor((data ?? summary)?.environment);
      const notice = await verifier?.verifyAndDecodeNotification(signedPayload).catch(() => null);
      if (!notice) return null;
      // A test notification, or one about many subscriptions, holds no transaction.
      return { storeId: (await readProof(notice.data?.signedTransactionInfo ?? ''))?.storeId };
    },

    async fetchStatus(storeId) {
      const [environment, originalTransactionId] = partsOf(storeId);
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
          latest: toPayment(latest),
          signedAt: renewal.signedDate,
        };
      } catch (error) {
        if (error instanceof ProviderError) throw error;
        if (!(error instanceof APIException)) throw new ProviderError(PROVIDER, 'invalid reply', 200);
        if (NOT_FOUND.includes(Number(error.apiError))) return 'unknown';
        throw new ProviderError(PROVIDER, `HTTP ${error.httpStatusCode}`, error.httpStatusCode);
      }
    },
  };
}
