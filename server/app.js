/** @import { FastifyInstance } from 'fastify' */
/** @import { Api } from './context.js' */
/** @import { Services } from './services.js' */
import formBody from '@fastify/formbody';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { addGate } from './account/gate.js';
import { addAccountRoutes } from './account/routes.js';
import { addWebRoutes } from './account/webRoutes.js';
import { addAlertRoutes } from './alerts/routes.js';
import { addNoticeRoute } from './billing/notices.js';
import { createErrorHandler } from './errorReplies.js';
import { ApiError } from './errors.js';
import { addForecastRoutes } from './forecast/routes.js';
import { addHealthRoute } from './health.js';
import { addReportRoute } from './insights/reports.js';
import { addInsightRoutes } from './insights/routes.js';
import { addPushRoutes } from './notices/routes.js';
import { addPlaceRoutes } from './places/routes.js';
import { addPlanRoutes } from './plans/routes.js';
import { addRadarRoutes } from './radar/routes.js';
import { addWarningRoutes } from './warnings/routes.js';

const API_ROUTES = [
  addAccountRoutes,
  addNoticeRoute,
  addPlaceRoutes,
  addForecastRoutes,
  addInsightRoutes,
  addReportRoute,
  addRadarRoutes,
  addPushRoutes,
  addAlertRoutes,
  addPlanRoutes,
  addWarningRoutes,
  addHealthRoute,
];

const MAX_BODY_BYTES = 32 * 1024;

/** How long a request may take to arrive. */
const REQUEST_TIMEOUT = 15_000;

/**
 * A phone's HTTP cache would keep an account's replies after it has signed out.
 * @type {import('fastify').onRequestHookHandler}
 */
const keepOutOfCaches = (_request, reply, done) => {
  reply.header('cache-control', 'no-store');
  done();
};

/**
 * On closing, Node ends only the connections that are idle at that moment, and stops timing out the others.
 * @param {FastifyInstance} app
 */
function closePromptly(app) {
  app.addHook('preClose', async () => {
    const idle = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    const rest = setTimeout(() => app.server.closeAllConnections(), REQUEST_TIMEOUT).unref();
    app.server.once('close', () => {
      clearInterval(idle);
      clearTimeout(rest);
    });
  });
}

/**
 * Builds the HTTP app without listening.
 * @param {Services} services
 * @param {string[] | false} [trustProxy] Addresses of the proxies whose forwarding headers count.
 */
export function buildApp(services, trustProxy = false) {
  const handleError = createErrorHandler(services.database.pool);
  const app = Fastify({
    loggerInstance: services.context.log,
    trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT,
    // Node applies the longer of the two timeouts to a body, and by default looks only every 30 seconds.
    http: { headersTimeout: REQUEST_TIMEOUT, connectionsCheckingInterval: 500 },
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
  closePromptly(app);

  app.register(async (scope) => {
    const site = /** @type {Api} */ (scope);
    site.addHook('onRequest', keepOutOfCaches);
    addGate(site, services);
    site.register(async (api) => API_ROUTES.forEach((add) => add(api, services)), { prefix: '/v1' });

    const { web } = services.identity;
    // Only the pages take forms, which any site can make a browser post.
    if (web) site.register(async (pages) => addWebRoutes(pages.register(formBody), services, web));
  });
  return app;
}
