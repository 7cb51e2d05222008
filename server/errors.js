/** @import { FastifyError, FastifyReply, FastifyRequest } from 'fastify' */
import { DrizzleQueryError } from 'drizzle-orm';

/** A refusal that the caller is meant to read. */
export class ApiError extends Error {
  /** @param {number} status @param {string} code @param {string} message @param {number} [retryAfter] Seconds. */
  constructor(status, code, message, retryAfter) {
    super(message);
    this.status = status;
    this.code = code;
    this.retryAfter = retryAfter;
  }
}

/** An outside service failed. The message is ours, never the service's, so that it is safe to log. */
export class ProviderError extends Error {
  /** @param {string} provider @param {string} reason @param {number} [status] The HTTP status, if there was one. */
  constructor(provider, reason, status) {
    super(`${provider}: ${reason}`);
    this.status = status;
  }
}

/**
 * What may be logged of an error. Other people's messages can hold query parameters, URLs and keys.
 * @param {unknown} error
 */
export function describeError(error) {
  if (error instanceof ProviderError || error instanceof ApiError) return { cause: error.message };
  if (!(error instanceof Error)) return { cause: 'unknown' };
  const root = /** @type {NodeJS.ErrnoException} */ (error.cause instanceof Error ? error.cause : error);
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim();
  return { cause: `${root.name} ${root.code ?? ''}`.trim(), frames };
}

/** SQLSTATE classes and socket errors that mean the database is away, not that the query is wrong. */
const DATABASE_AWAY = /^(08|53|57|E[A-Z]+$)/;

/** @param {Error} error */
function isDatabaseAway(error) {
  const root = /** @type {NodeJS.ErrnoException} */ (
    error instanceof DrizzleQueryError ? error.cause : error
  );
  return DATABASE_AWAY.test(root?.code ?? '') || /connection|query read timeout/i.test(root?.message ?? '');
}

/** @param {FastifyError} error @returns {ApiError} */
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

/** @param {FastifyError} error @param {FastifyRequest} request @param {FastifyReply} reply */
export function handleError(error, request, reply) {
  const { status, code, message, retryAfter } = toApiError(error);
  // The route's pattern, never its URL.
  if (status >= 500)
    request.log.error({ route: request.routeOptions.url, status, ...describeError(error) }, 'request failed');
  if (retryAfter) reply.header('retry-after', retryAfter);
  return reply.code(status).send({ code, message });
}
