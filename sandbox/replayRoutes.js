/** @import { FastifyPluginAsync } from 'fastify' */
/** @import { Api, Context } from '../server/context.js' */
/** @import { Replays } from './replay.js' */
import { z } from 'zod';
import { PROVIDERS } from '../bin/options.js';
import { FEED_LIMITS } from '../server/providers/warnings/agency.js';
import { ADAPTER_IDS } from '../server/providers/warnings/index.js';
import { places, UNSURVEYED } from '../server/schema/places.js';
import { warningFeeds } from '../server/schema/warnings.js';

const schema = {
  params: z.object({ provider: z.enum(PROVIDERS, `must be one of ${PROVIDERS.join(', ')}`) }),
  querystring: z.object({ status: z.coerce.number().int().min(200).max(599).optional() }),
};

/**
 * Changes what a provider answers while a replay runs.
 * @param {Replays} replays
 * @param {Context} context
 * @param {() => Promise<void>} rebuild Builds the server anew, since its settings say which providers are replayed.
 * @returns {FastifyPluginAsync}
 */
export const replayRoutes =
  (replays, { db }, rebuild) =>
  async (scope) => {
    const api = /** @type {Api} */ (scope);
    // The bytes are served as they came, so that a broken reply can be tried too.
    api.removeAllContentTypeParsers();
    api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

    api.route({
      method: ['PUT', 'DELETE'],
      url: '/replay/:provider',
      schema,
      bodyLimit: 2 * FEED_LIMITS.maxBytes,
      async handler({ method, params: { provider }, query, body }, reply) {
        const given = { status: query.status ?? null, body: Buffer.isBuffer(body) ? body : Buffer.alloc(0) };
        const { isRelabelled, hasNewZone } = replays.replace(provider, method === 'PUT' ? given : null);
        if (hasNewZone) await db.update(places).set({ surveyAt: UNSURVEYED });
        // A skip of the clock would otherwise pass over the next read, and a short warning with it.
        if (ADAPTER_IDS.some((id) => id === provider))
          await db.update(warningFeeds).set({ dueAt: new Date(0) });
        if (isRelabelled) await rebuild();
        return reply.code(204).send();
      },
    });
  };
