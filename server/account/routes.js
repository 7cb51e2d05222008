/** @import { Api, Context } from '../context.js' */
/** @import { AppleSettings } from '../providers/apple.js' */
import { z } from 'zod';
import { createEntitlements } from '../billing/entitlements.js';
import { createPurchases } from '../billing/purchases.js';
import { createStoreChecks } from '../billing/storeChecks.js';
import { createAppStore } from '../providers/appStore.js';
import { createAccounts } from './accounts.js';
import { addGate, bearerToken } from './gate.js';
import { createIdentity } from './identity.js';
import { accountSchema, purchaseSchema, settingsSchema, signInSchema } from './schemas.js';
import { createSessions } from './sessions.js';

const PUBLIC = /** @type {const} */ ({ access: 'public' });
const SIGNED_IN = /** @type {const} */ ({ access: 'session' });
const ACCOUNT = { 200: accountSchema };
const NO_CONTENT = { 204: z.undefined() };

/**
 * Adds the gate, then the routes that lead through it.
 * @param {Api} api
 * @param {Context} context
 * @param {AppleSettings} apple
 */
export function addAccountRoutes(api, context, apple) {
  const store = createAppStore(apple, context.clock);
  const checks = createStoreChecks(context, store);
  const entitlements = createEntitlements(context, checks, apple.store.recheckAfter);
  const purchases = createPurchases(context, { store, checks, entitlements });
  const identity = createIdentity(context, apple);
  const sessions = createSessions(context);
  const accounts = createAccounts(context, { identity, sessions, entitlements });

  addGate(api, context, { sessions: sessions.grants, subscribers: entitlements.grants });

  api.post(
    '/auth/nonce',
    { config: PUBLIC, schema: { response: { 200: z.object({ nonce: z.string() }) } } },
    async () => ({ nonce: identity.issueNonce() }),
  );

  api.post(
    '/auth/apple',
    {
      config: PUBLIC,
      schema: {
        body: signInSchema,
        response: { 200: z.object({ token: z.string(), account: accountSchema }) },
      },
    },
    ({ body }) => accounts.signIn(body),
  );

  api.delete('/session', { config: SIGNED_IN, schema: { response: NO_CONTENT } }, async (request, reply) => {
    await sessions.close(bearerToken(request));
    return reply.code(204).send();
  });

  api.get('/account', { config: SIGNED_IN, schema: { response: ACCOUNT } }, ({ userId }) =>
    accounts.read(userId),
  );

  api.patch(
    '/account',
    { config: SIGNED_IN, schema: { body: settingsSchema.partial(), response: ACCOUNT } },
    ({ userId, body }) => accounts.update(userId, body),
  );

  api.delete(
    '/account',
    { config: SIGNED_IN, schema: { response: NO_CONTENT } },
    async ({ userId }, reply) => {
      await accounts.remove(userId);
      return reply.code(204).send();
    },
  );

  api.post(
    '/purchases',
    { config: SIGNED_IN, schema: { body: purchaseSchema, response: ACCOUNT } },
    async ({ userId, body }) => {
      await purchases.claim(userId, body);
      return accounts.read(userId, await entitlements.stored(userId));
    },
  );
}
