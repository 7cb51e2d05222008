/** @import { FastifyPluginAsync } from 'fastify' */
/** @import { Api } from '../../server/context.js' */
/** @import { FcmStandIn } from './index.js' */
import { z } from 'zod';
import { FCM_ERRORS, fcmError } from './errors.js';

const faultSchema = z.object({ error: z.enum(Object.keys(FCM_ERRORS)), times: z.int().min(0).default(1) });
const phoneSchema = z.object({ token: z.string() });

/**
 * For people and outside checks, and for the web build in place of a phone's connection to FCM.
 * @param {FcmStandIn} fcm
 * @returns {FastifyPluginAsync}
 */
export const fcmRoutes = (fcm) => async (scope) => {
  const api = /** @type {Api} */ (scope);
  const delivered = new WeakSet();

  api.get('/pushes', async () => fcm.accepted);

  api.post('/fcm/fault', { schema: { body: faultSchema } }, async ({ body: { error, times } }, reply) => {
    fcm.answer = () => (times-- > 0 ? fcmError(error) : undefined);
    return reply.code(204).send();
  });

  api.post('/fcm/deliveries', { schema: { body: phoneSchema } }, async ({ body }) => {
    const waiting = fcm.accepted.filter((push) => push.message.token === body.token && !delivered.has(push));
    waiting.forEach((push) => delivered.add(push));
    return waiting.map(({ message }) => message);
  });

  api.post('/fcm/unregister', { schema: { body: phoneSchema } }, async ({ body }, reply) => {
    fcm.unregistered.add(body.token);
    return reply.code(204).send();
  });
};
