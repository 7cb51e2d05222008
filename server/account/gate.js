/** @import { FastifyRequest } from 'fastify' */
/** @import { Api, Context } from '../context.js' */
/** @import { createGrants } from './grants.js' */
import { ApiError } from '../errors.js';
import { createLimiter } from '../rateLimits.js';

const SCHEME = 'Bearer ';
const TOO_MANY = 'Too many requests. Try again shortly.';

export const unauthorized = () => new ApiError(401, 'unauthorized', 'Sign in to continue.');

/** @param {FastifyRequest} request */
export const bearerToken = ({ headers: { authorization } }) =>
  authorization?.startsWith(SCHEME) ? authorization.slice(SCHEME.length) : '';

/**
 * Closes every route of the scope to all but subscribers, unless its `config.access` opens it.
 * @param {Api} api
 * @param {Context} context
 * @param {Record<'sessions' | 'subscribers', ReturnType<typeof createGrants>>} grants By token, and by user.
 */
export function addGate(api, { rateLimits }, { sessions, subscribers }) {
  const limitAccount = createLimiter(rateLimits.account, TOO_MANY);
  const limitAddress = createLimiter(rateLimits.anonymous, TOO_MANY);
  const healthUrl = `${api.prefix}/health`;

  api.decorateRequest('userId', '');
  api.addHook('onRequest', async (request) => {
    const { access, url } = request.routeOptions.config;
    if (access === 'public') {
      if (url !== healthUrl) await limitAddress(request.ip);
      return;
    }

    const token = bearerToken(request);
    const session = sessions.cached(token) ?? (await sessions.load(token));
    if (!session) {
      // Counted only after the lookup, so that a noisy neighbour on one address locks nobody out.
      await limitAddress(request.ip);
      throw unauthorized();
    }
    const { userId } = session;
    await limitAccount(userId);
    if (access !== 'session' && !(subscribers.cached(userId) ?? (await subscribers.load(userId)))) {
      throw new ApiError(402, 'subscription_required', 'A subscription is required.');
    }
    request.userId = userId;
  });
}
