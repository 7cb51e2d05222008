/** @import { GoogleAccount } from './googleAccount.js' */
/** @import { NoAnswer, Store, StoreAnswer } from './store.js' */
import { z } from 'zod';
import { isPlanId } from '../../src/services/contract/limits.js';
import { ProviderError } from '../errors.js';
import { createAccessTokens } from './googleAccount.js';
import { createClient, parseJson } from './http.js';
import { createTokenCheck } from './signedTokens.js';

/**
 * @typedef {object} PlaySettings
 * @property {GoogleAccount} account
 * @property {string} url
 * @property {{ keysUrl: string, issuers: string[], sender: string }} notices `sender` is the service account that Pub/Sub pushes as.
 * @property {number} timeout For each call, in milliseconds.
 */

/**
 * What the server needs to serve Android phones.
 * @typedef {object} AndroidSettings
 * @property {string} publicUrl This server's own address.
 * @property {string} servicesId Apple's client id for its web flow.
 * @property {string} packageName
 * @property {string[]} certificates SHA-256 fingerprints of those that sign the app.
 * @property {PlaySettings} play
 */

export const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
export const PLAY_NOTICE_PATH = '/v1/stores/google';

const PROVIDER = 'Google Play';

/**
 * The real service. Its hosts are fixed, so that no setting can make a server trust anyone else.
 * @param {GoogleAccount} account
 * @param {string} [sender]
 * @returns {PlaySettings}
 */
export const productionPlay = (account, sender = account.clientEmail) => ({
  account,
  url: 'https://androidpublisher.googleapis.com',
  notices: {
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    sender,
  },
  timeout: 4000,
});

/** It goes into a URL's path, so it holds nothing that means something there. */
const tokenSchema = z.string().regex(/^\w[\w.-]{0,2047}$/);
const instantSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));
const accountIdsSchema = z.object({ obfuscatedExternalAccountId: z.string().toLowerCase().optional() });

// Google leaves out every field that is false or empty.
const purchaseSchema = z.object({
  subscriptionState: z.string().transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string().optional(),
  startTime: instantSchema.optional(),
  linkedPurchaseToken: tokenSchema.optional(),
  externalAccountIdentifiers: accountIdsSchema.optional(),
  outOfAppPurchaseContext: z
    .object({
      expiredPurchaseToken: tokenSchema.optional(),
      expiredExternalAccountIdentifiers: accountIdsSchema.optional(),
    })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: instantSchema.optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      deferredItemReplacement: z.object({}).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});

/** @type {Map<string, StoreAnswer['status']>} */
const STATUSES = new Map([
  ['ACTIVE', 'active'],
  // Renewal is off, and the time that was paid for runs on.
  ['CANCELED', 'active'],
  ['IN_GRACE_PERIOD', 'grace'],
  ['ON_HOLD', 'retry'],
  ['PAUSED', 'paused'],
  ['PENDING', 'pending'],
]);

/** A token never comes back from these: a new subscription has a new one. */
const FINAL_STATES = ['EXPIRED', 'PENDING_PURCHASE_CANCELED'];

/** @type {Record<number, NoAnswer>} 400 is another app's token, or none at all, and 410 one that expired long ago. */
const NO_ANSWERS = { 400: 'invalid', 404: 'unknown', 410: 'invalid' };

/**
 * @param {z.output<typeof purchaseSchema>} purchase
 * @param {Date} askedAt
 * @returns {StoreAnswer | NoAnswer}
 */
function toAnswer(purchase, askedAt) {
  const { subscriptionState: state, outOfAppPurchaseContext: outOfApp } = purchase;
  // A change of plan that waits for the next renewal is a second item, with no expiry yet.
  const [item] = purchase.lineItems
    .filter(({ productId }) => isPlanId(productId))
    .sort((a, b) => Number(b.expiryTime ?? 0) - Number(a.expiryTime ?? 0));
  if (!item) return 'invalid';

  const status = STATUSES.get(state) ?? 'expired';
  const isPaid = (status === 'active' || status === 'grace') && item.expiryTime !== undefined;
  const renews = item.autoRenewingPlan?.autoRenewEnabled || item.deferredItemReplacement;
  const previous = {
    storeId: purchase.linkedPurchaseToken ?? outOfApp?.expiredPurchaseToken,
    accountToken: outOfApp?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId,
  };
  return {
    productId: item.productId,
    status: status === 'active' && item.offerPhase?.freeTrial ? 'trial' : status,
    expiresAt: item.expiryTime ?? askedAt,
    willRenew: isPaid && state !== 'CANCELED' && Boolean(renews),
    signedAt: askedAt,
    latest: {
      purchasedAt: purchase.startTime ?? askedAt,
      accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      // A token stands for all of a subscription's payments, so showing it proves no new one.
      isRenewal: true,
    },
    isFinal: FINAL_STATES.includes(state),
    mustAcknowledge: isPaid && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    // A change of plan that was never paid for leaves the old one as it was.
    previous: state === 'PENDING_PURCHASE_CANCELED' ? undefined : previous,
  };
}

const pushSchema = z.object({ message: z.object({ data: z.base64() }) });
const aboutSchema = z.object({ purchaseToken: tokenSchema }).optional();
const noticeSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: aboutSchema,
  voidedPurchaseNotification: aboutSchema,
});

/**
 * Undefined if Pub/Sub's message holds no notification of Play's.
 * @param {unknown} body
 */
function noticeIn(body) {
  try {
    const { data } = pushSchema.parse(body).message;
    return noticeSchema.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
  } catch {
    return undefined;
  }
}

/**
 * @param {AndroidSettings} settings
 * @param {() => number} clock
 * @returns {Store}
 */
export function createPlay(settings, clock) {
  const { packageName, play } = settings;
  const client = createClient({ provider: PROVIDER, timeout: play.timeout, clock });
  const tokens = createAccessTokens(play.account, { provider: PROVIDER, scope: PLAY_SCOPE, client });
  const checkSender = createTokenCheck({ provider: PROVIDER, ...play.notices, client, clock });

  /**
   * @param {string} path
   * @param {RequestInit} [init]
   */
  async function call(path, init) {
    const url = `${play.url}/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
    const headers = { ...(await tokens.header()), 'content-type': 'application/json' };
    const reply = await client.send(url, { ...init, headers });
    if (reply.status === 401) tokens.forget();
    return reply;
  }

  return {
    name: PROVIDER,
    hostOf: () => PROVIDER,
    readProof: async (token) => (tokenSchema.safeParse(token).success ? { storeId: token } : null),

    async fetchStatus(token) {
      const askedAt = new Date(clock());
      const reply = await call(`subscriptionsv2/tokens/${token}`);
      return NO_ANSWERS[reply.status] ?? toAnswer(parseJson(PROVIDER, purchaseSchema, reply), askedAt);
    },

    async acknowledge(token, productId) {
      const path = `subscriptions/${productId}/tokens/${token}:acknowledge`;
      const { status } = await call(path, { method: 'POST', body: '{}' });
      if (status >= 300) throw new ProviderError(PROVIDER, `HTTP ${status}`, status);
    },

    async readNotice({ body, bearer }) {
      const claims = await checkSender(bearer, settings.publicUrl + PLAY_NOTICE_PATH);
      // Anyone can have Google sign a token for our address, but only in the name of an account of their own.
      if (claims?.email !== play.notices.sender || claims.email_verified !== true) return null;
      const notice = noticeIn(body);
      if (notice?.packageName !== packageName) return {};
      return {
        storeId: (notice.subscriptionNotification ?? notice.voidedPurchaseNotification)?.purchaseToken,
      };
    },
  };
}
