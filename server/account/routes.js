/** @import { Entitlements } from '../billing/entitlements.js' */
/** @import { Purchases } from '../billing/purchases.js' */
/** @import { Api } from '../context.js' */
/** @import { Accounts } from './accounts.js' */
/** @import { Identity } from './identity.js' */
/** @import { Sessions } from './sessions.js' */
import { z } from 'zod';
import {
  accountChangesSchema,
  accountSchema,
  existenceQuerySchema,
  existenceSchema,
  nonceSchema,
  purchaseSchema,
  signedInSchema,
  signInSchema,
  webFlowSchema,
  webSignInSchema,
  webStartSchema,
} from '../../src/services/contract/account.js';
import { bearerToken } from '../bearer.js';
import { ApiError } from '../errors.js';
import { signInFailed } from './identity.js';

const PUBLIC = /** @type {const} */ ({ access: 'public' });
const SIGNED_IN = /** @type {const} */ ({ access: 'session' });
const ACCOUNT = { 200: accountSchema };
const NO_CONTENT = { 204: z.undefined() };

/**
 * @param {Api} api
 * @param {{ accounts: Accounts, identity: Identity, sessions: Sessions, purchases: Purchases, entitlements: Entitlements }} services
 */
export function addAccountRoutes(api, { accounts, identity, sessions, purchases, entitlements }) {
  api.post('/auth/nonce', { config: PUBLIC, schema: { response: { 200: nonceSchema } } }, async () => ({
    nonce: identity.issueNonce(),
  }));

  api.post(
    '/auth/apple',
    { config: PUBLIC, schema: { body: signInSchema, response: { 200: signedInSchema } } },
    async ({ body }) => accounts.signIn(await identity.verify(body), body.settings),
  );

  function webSignIn() {
    if (!identity.web) throw new ApiError(404, 'not_found', 'This server is not set up for Android.');
    return identity.web;
  }

  api.post(
    '/auth/web/start',
    { config: PUBLIC, schema: { body: webStartSchema, response: { 200: webFlowSchema } } },
    async ({ body }) => ({ url: await webSignIn().begin(body.secretHash) }),
  );

  api.post(
    '/auth/web',
    { config: PUBLIC, schema: { body: webSignInSchema, response: { 200: signedInSchema } } },
    async ({ body }) => {
      const person = await webSignIn().redeem(body.code, body.secret);
      if (!person) throw signInFailed();
      return accounts.signIn(person, body.settings);
    },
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
    { config: SIGNED_IN, schema: { body: accountChangesSchema, response: ACCOUNT } },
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

  // A deletion ends the session, so a phone that missed its reply must be able to ask without one.
  api.post(
    '/account/exists',
    { config: PUBLIC, schema: { body: existenceQuerySchema, response: { 200: existenceSchema } } },
    async ({ body }) => ({ exists: await accounts.exists(body.appAccountToken) }),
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
