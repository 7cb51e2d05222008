/** @import { FastifyPluginAsync } from 'fastify' */
/** @import { Api } from '../../server/context.js' */
/** @import { AppleId } from './appleId.js' */
/** @import { Store } from './store.js' */
import { z } from 'zod';
import { PLANS } from '../../src/services/contract/limits.js';
import { EVENTS } from '../storeTerms.js';
import { CHOICES } from './appleId.js';

const authorizeSchema = z.object({
  nonce: z.string().max(256),
  subject: z
    .string()
    .regex(/^[\w.-]{1,64}$/)
    .optional(),
});
const webSchema = z.object({ url: z.url(), choice: z.enum(CHOICES) });
const orderSchema = z.object({ productId: z.enum(PLANS), appAccountToken: z.uuid().optional() });
const finishSchema = z.object({ transactionId: z.string() });
const eventSchema = z.object({ event: z.enum(EVENTS) });

/**
 * What Apple's own sheets do, for the web build and for people.
 * @param {AppleId} appleId
 * @param {Store} store
 * @returns {FastifyPluginAsync}
 */
export const sheetRoutes = (appleId, store) => async (scope) => {
  const api = /** @type {Api} */ (scope);

  api.post('/apple/authorize', { schema: { body: authorizeSchema } }, ({ body }) => appleId.authorize(body));
  api.post('/apple/web', { schema: { body: webSchema } }, ({ body }) =>
    appleId.answerPage(body.url, body.choice),
  );
  api.get('/store/products', async () => store.products());
  api.post('/store/purchase', { schema: { body: orderSchema } }, ({ body }) => store.purchase(body));
  api.get('/store/purchases', () => store.purchases());

  api.post('/store/finish', { schema: { body: finishSchema } }, async ({ body }, reply) => {
    store.finish(body.transactionId);
    return reply.code(204).send();
  });

  api.post('/store/subscription', { schema: { body: eventSchema } }, async ({ body }, reply) => {
    store.apply(body.event);
    await api.inject(await store.notice());
    return reply.code(204).send();
  });
};
