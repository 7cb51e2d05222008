/** @import { Api } from '../../server/context.js' */
/** @import { PlayStandIn } from './index.js' */
import { z } from 'zod';
import { PLANS } from '../../src/services/contract/limits.js';
import { PLAY_EVENTS } from './ledger.js';

const orderSchema = z.object({
  productId: z.enum(PLANS),
  accountToken: z.uuid().optional(),
  replaces: z.string().optional(),
  isPending: z.boolean().optional(),
});
const tokenSchema = z.object({ purchaseToken: z.string() });
const eventSchema = z.object({ event: z.enum(PLAY_EVENTS) });

/**
 * What an Android phone's own sheets do, for the web build and for people.
 * @param {PlayStandIn} play
 * @returns {import('fastify').FastifyPluginAsync}
 */
export const playRoutes = (play) => async (scope) => {
  const api = /** @type {Api} */ (scope);

  api.get('/play/products', async () => play.products());
  api.post('/play/purchase', { schema: { body: orderSchema } }, async ({ body }) => play.purchase(body));
  api.get('/play/purchases', async () => play.purchases());

  api.post('/play/acknowledge', { schema: { body: tokenSchema } }, async ({ body }, reply) => {
    play.acknowledge(body.purchaseToken);
    return reply.code(204).send();
  });

  api.post('/play/subscription', { schema: { body: eventSchema } }, async ({ body }, reply) => {
    await api.inject(await play.notice(play.apply(body.event).purchaseToken));
    return reply.code(204).send();
  });
};
