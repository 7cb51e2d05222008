// What the billing rules know of a store. appStore.js and play.js each give it this shape.

/** @typedef {import('../../src/services/contract/account.js').StoreName} StoreName */

/** @typedef {{ store: StoreName, storeId: string }} SubscriptionKey */

/**
 * One charge of a subscription.
 * @typedef {object} Payment
 * @property {Date} purchasedAt
 * @property {string} [accountToken] The `appAccountToken` that it was made under. A purchase in the store itself has none.
 * @property {boolean} isRenewal
 */

/**
 * What a phone has shown of a purchase.
 * @typedef {object} Proof
 * @property {string} storeId
 * @property {Payment} [payment] Where the proof itself names one.
 * @property {boolean} [isRefunded]
 */

/**
 * What the store says of a subscription now.
 * @typedef {object} StoreAnswer
 * @property {string} productId
 * @property {'trial' | 'active' | 'grace' | 'retry' | 'paused' | 'pending' | 'expired' | 'revoked'} status
 * @property {Date} expiresAt End of the paid period, trial or grace period.
 * @property {boolean} willRenew
 * @property {Date} signedAt When the store said so.
 * @property {Payment} latest
 * @property {boolean} [isFinal] It can never give access again, so there is no more to ask.
 * @property {boolean} [mustAcknowledge]
 * @property {{ storeId?: string, accountToken?: string }} [previous] The subscription that this one continues. It ends that one.
 */

/**
 * `unknown`: the store has not heard of it, or not yet. `invalid`: it is no purchase of this app's plans.
 * @typedef {'unknown' | 'invalid'} NoAnswer
 */

/**
 * @typedef {object} Store
 * @property {string} name
 * @property {(proof: string) => Promise<Proof | null>} readProof Null unless it may be one of ours. Calls nobody.
 * @property {(storeId: string) => Promise<StoreAnswer | NoAnswer>} fetchStatus A ProviderError has a status if the store replied at all.
 * @property {(storeId: string) => string} hostOf Subscriptions with the same host fail together.
 * @property {(notice: { body: unknown, bearer: string }) => Promise<{ storeId?: string } | null>} readNotice Null unless the store sent it.
 * @property {(storeId: string, productId: string) => Promise<void>} [acknowledge]
 */

/** @typedef {Partial<Record<StoreName, Store>>} Stores */

export {};
