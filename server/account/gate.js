/** @import { Entitlements } from '../billing/entitlements.js' */
/** @import { Api, Context } from '../context.js' */
/** @import { Sessions } from './sessions.js' */
import { bearerToken } from '../bearer.js';
import { ApiError, unauthorized } from '../errors.js';
import { createLimiter } from '../rateLimits.js';

/**
 * Closes every route of the scope to all but subscribers, unless its `config.access` opens it.
 * @param {Api} api
 * @param {{ context: Context, sessions: Sessions, entitlements: Entitlements }} services
 */
export function addGate(api, { context, sessions, entitlements: { subscribers } }) {
  const limitAccount = createLimiter(context.rateLimits.account);
  const limitAddress = createLimiter(context.rateLimits.anonymous);

  api.decorateRequest('userId', '');
  api.decorateRequest('sessionId', '');
  api.decorateRequest('payer', '');
  api.addHook('onRequest', async (request) => {
    const { access, url } = request.routeOptions.config;
    if (access === 'pass') return;
    if (access === 'public') {
      if (url !== '/v1/health') await limitAddress(request.ip);
      return;
    }

    const token = bearerToken(request);
    const session = sessions.valid.cached(token) ?? (await sessions.valid.load(token));
    if (!session) {
      // Counted only after the lookup, so that a noisy neighbour on one address locks nobody out.
      await limitAddress(request.ip);
      throw unauthorized();
    }
    const { userId } = session;
    await limitAccount(userId);
    request.userId = userId;
    request.sessionId = session.id;
    if (access === 'session') return;

    const subscriber = subscribers.cached(userId) ?? (await subscribers.load(userId));
    if (!subscriber) throw new ApiError(402, 'subscription_required', 'A subscription is required.');
    request.payer = subscriber.payer;
  });
}
