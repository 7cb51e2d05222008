/** @import { Api } from '../context.js' */
/** @import { Devices } from './devices.js' */
import { z } from 'zod';
import { deviceSchema } from '../../src/services/contract/push.js';
import { languageOfCaller } from '../languages.js';

const NO_CONTENT = { 204: z.undefined() };

/**
 * @param {Api} api
 * @param {{ devices: Devices }} services
 */
export function addPushRoutes(api, { devices }) {
  // Open to a lapsed user too, so that signing in on a phone always takes its token from the account before.
  api.put(
    '/device',
    { config: { access: 'session' }, schema: { body: deviceSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await devices.save(request, { ...request.body, language: languageOfCaller(request) });
      return reply.code(204).send();
    },
  );

  api.post('/device/test', { schema: { response: NO_CONTENT } }, async (request, reply) => {
    await devices.sendTest(request);
    return reply.code(204).send();
  });
}
