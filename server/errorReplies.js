/** @import { FastifyError, FastifyReply, FastifyRequest } from 'fastify' */
/** @import { OpenDatabase } from './database.js' */
import { VERSION_HEADER } from '../src/services/contract/limits.js';
import { ApiError, describeError, isDatabaseAway, ProviderError } from './errors.js';

const VERSION_SHAPE = /^\d{1,4}\.\d{1,4}\.\d{1,4}$/;

/**
 * @param {FastifyError} error
 * @returns {ApiError}
 */
function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof ProviderError) {
    return new ApiError(502, 'provider_failed', 'An outside service failed. Try again shortly.');
  }
  if (error.validation) {
    const faults = error.validation.slice(0, 5).map((fault) => {
      const field = fault.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
      return `${field}: ${fault.message}`;
    });
    return new ApiError(400, 'invalid_request', faults.join('; '));
  }
  if (error.statusCode && error.statusCode < 500)
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  if (isDatabaseAway(error))
    return new ApiError(503, 'database_unavailable', 'The server is busy. Try again shortly.');
  return new ApiError(500, 'internal', 'Something went wrong on the server.');
}

/**
 * Answers any error as `{code, message}`, and logs those that are the server's.
 * @param {OpenDatabase['pool']} pool
 * @returns {(error: FastifyError, request: FastifyRequest, reply: FastifyReply) => FastifyReply}
 */
export const createErrorHandler = (pool) => (error, request, reply) => {
  const { status, code, message, retryAfter } = toApiError(error);
  if (status >= 500) {
    const details = {
      method: request.method,
      // The route's pattern, never its URL.
      route: request.routeOptions.url,
      status,
      appVersion: VERSION_SHAPE.exec(String(request.headers[VERSION_HEADER]))?.[0],
      pool: code === 'database_unavailable' ? pool() : undefined,
    };
    request.log.error({ ...details, ...describeError(error) }, 'request failed');
  }
  if (retryAfter) reply.header('retry-after', retryAfter);
  return reply.code(status).send({ code, message });
};
