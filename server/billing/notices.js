/** @import { Api, Context } from '../context.js' */
/** @import { Stores, SubscriptionKey } from '../providers/store.js' */
/** @import { Entitlements } from './entitlements.js' */
/** @import { StoreChecks } from './storeChecks.js' */
import { and, eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import { storeNameSchema } from '../../src/services/contract/account.js';
import { bearerToken } from '../bearer.js';
import { ApiError } from '../errors.js';
import { createLimiter } from '../rateLimits.js';
import { users } from '../schema/account.js';
import { subscriptions } from '../schema/billing.js';
import { adoptSubscription, buyerOf } from './ownership.js';
import { hasKey, idOf, recordAnswer } from './subscriptions.js';

/** Apple's holds two more signed documents, and all three carry their certificates. */
const MAX_NOTICE_BYTES = 128 * 1024;

/**
 * Takes the stores' notifications. One can be repeated, late or out of order, so nothing in it is believed: it only
 * says which subscription to ask the store about. A store sends it again for as long as the reply is an error.
 * @param {Api} api
 * @param {{ context: Context, stores: Stores, checks: StoreChecks, entitlements: Entitlements }} services
 */
export function addNoticeRoute(api, { context, stores, checks, entitlements }) {
  const { db, withUser, clock, rateLimits } = context;
  const limitAddress = createLimiter(rateLimits.storeNotices);

  /** @param {SubscriptionKey} key */
  async function follow(key) {
    // If the store cannot be asked now, the worker asks it within a minute.
    await db
      .update(subscriptions)
      .set({ checkAt: new Date(clock()) })
      .where(and(hasKey(key), isNotNull(subscriptions.checkAt)));

    const answer = await checks.askFor(idOf(key), key);
    if (typeof answer === 'string') return;
    const owner = await recordAnswer(db, key, answer);
    if (owner) return entitlements.forget(owner);

    const token = z.uuid().safeParse(await buyerOf(db, { key, payment: answer.latest, answer })).data;
    const [buyer] = token ? await db.select().from(users).where(eq(users.appAccountToken, token)) : [];
    if (buyer)
      entitlements.forget(await withUser(buyer.id, (tx) => adoptSubscription(tx, buyer.id, key, answer)));
  }

  api.post(
    '/stores/:store',
    {
      config: { access: 'pass' },
      bodyLimit: MAX_NOTICE_BYTES,
      onRequest: async ({ ip }) => void (await limitAddress(ip)),
      schema: { params: z.object({ store: storeNameSchema }), response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      const { store } = request.params;
      const notice = await stores[store]?.readNotice({ body: request.body, bearer: bearerToken(request) });
      if (!notice) throw new ApiError(401, 'invalid_notice', 'The store did not send this for this app.');
      if (notice.storeId) await follow({ store, storeId: notice.storeId });
      return reply.code(204).send();
    },
  );
}
