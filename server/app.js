/** @import { Api, Context } from './context.js' */
import { sql } from 'drizzle-orm';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { addAccountRoutes } from './account/routes.js';
import { ApiError, handleError } from './errors.js';
import { createForecasts } from './forecast/forecasts.js';
import { addForecastRoutes } from './forecast/routes.js';
import { addInsightRoutes } from './insights/routes.js';
import { createPlaces } from './places/places.js';
import { addPlaceRoutes } from './places/routes.js';
import { createSearch } from './places/search.js';
import { RATE_LIMITS } from './rateLimits.js';
import { createSpending } from './forecast/spending.js';

const MAX_BODY_BYTES = 32 * 1024;

/**
 * @typedef {object} AppOptions
 * @property {Context['db']} db
 * @property {Context['clock']} clock
 * @property {import('./providers/settings.js').WeatherSettings} weather
 * @property {import('./providers/apple.js').AppleSettings} apple
 * @property {import('./providers/gemini.js').GeminiSettings | null} gemini
 * @property {{ level: string, stream?: { write: (line: string) => void } }} logger
 * @property {string | false} [trustProxy] Addresses of the proxies whose forwarding headers count.
 * @property {Context['rateLimits']} [rateLimits]
 */

/** A phone's HTTP cache would keep an account's replies after it has signed out. @type {import('fastify').onRequestHookHandler} */
const keepOutOfCaches = (_request, reply, done) => {
  reply.header('cache-control', 'no-store');
  done();
};

/** Builds the server without listening or calling any provider. @param {AppOptions} options */
export function buildApp({
  db,
  clock,
  weather,
  apple,
  gemini,
  logger,
  trustProxy = false,
  rateLimits = RATE_LIMITS,
}) {
  const app = Fastify({
    logger,
    trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 15_000,
    frameworkErrors: (error, request, reply) =>
      handleError(
        /** @type {typeof error} */ (Object.assign(error, { message: 'url: not a valid path' })),
        request,
        reply,
      ),

    // Request lines would put addresses and URLs in the log, so no request needs a logger of its own.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (log) => log,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'No such route.');
  });

  const context = { db, clock, log: app.log, rateLimits };
  const spend = createSpending(context);
  const places = createPlaces(context);
  const forecasts = createForecasts(context, weather, spend);

  app.register(
    async (scope) => {
      const api = /** @type {Api} */ (scope);
      api.addHook('onRequest', keepOutOfCaches);
      // Before the other routes, because it puts the gate in front of every route in this scope.
      addAccountRoutes(api, context, apple);
      addPlaceRoutes(api, places, createSearch(context, weather, spend));
      addForecastRoutes(api, places, forecasts);
      addInsightRoutes(api, context, { places, forecasts, gemini });
      api.get(
        '/health',
        {
          config: { access: 'public' },
          schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
        },
        async () => {
          await db.execute(sql`select 1`);
          return /** @type {const} */ ({ status: 'ok' });
        },
      );
    },
    { prefix: '/v1' },
  );
  return app;
}
