/** @import { ErrorCode } from '../src/services/contract/errors.js' */

/** A refusal that the caller is meant to read. */
export class ApiError extends Error {
  /**
   * @param {number} status
   * @param {ErrorCode} code
   * @param {string} message
   * @param {number} [retryAfter] Seconds.
   */
  constructor(status, code, message, retryAfter) {
    super(message);
    this.status = status;
    this.code = code;
    this.retryAfter = retryAfter;
  }
}

export const unauthorized = () => new ApiError(401, 'unauthorized', 'Sign in to continue.');

/**
 * @param {string} message
 * @param {number} wait Milliseconds.
 */
export const rateLimited = (message, wait) =>
  new ApiError(429, 'rate_limited', message, Math.max(1, Math.ceil(wait / 1000)));

/** An outside service failed. The message is ours, never the service's, so that it is safe to log. */
export class ProviderError extends Error {
  /**
   * @param {string} provider
   * @param {string} reason
   * @param {number} [status] The HTTP status, if there was one.
   */
  constructor(provider, reason, status) {
    super(`${provider}: ${reason}`);
    this.status = status;
  }
}

/** The service asked us to wait, so no call was made and none may be counted. */
export class ProviderPaused extends ProviderError {
  /** @param {string} provider */
  constructor(provider) {
    super(provider, 'paused after HTTP 429', 429);
  }
}

/** SQLSTATE classes and socket errors that mean the database is away or overloaded, not that the query is wrong. */
const AWAY_CODES = /^(08|53|57|25P03|E[A-Z]+$)/;

/** The same, for the errors that have no code. These words hold nothing of a query. */
const AWAY_MESSAGES =
  /^(timeout exceeded when trying to connect|Query read timeout|Connection terminated[a-z ]*|Client has encountered a connection error|async-lock timed out)/;

/**
 * Drizzle wraps the driver's error in one of its own.
 * @param {Error} error
 * @returns {Error & Partial<Record<'code' | 'table' | 'constraint' | 'routine', string>>}
 */
const rootOf = (error) => (error.cause instanceof Error ? error.cause : error);

/** @param {Error} error */
export const isDatabaseAway = (error) =>
  AWAY_CODES.test(rootOf(error).code ?? '') ||
  [error, rootOf(error)].some(({ message }) => AWAY_MESSAGES.test(message));

/**
 * pg-boss reports a plain copy of an error's fields.
 * @param {unknown} value
 * @returns {value is Error}
 */
const isErrorLike = (value) => typeof Object(value).message === 'string';

/**
 * What may be logged of an error. Other people's messages can hold query parameters, URLs and keys.
 * @param {unknown} error
 */
export function describeError(error) {
  if (error instanceof ProviderError || error instanceof ApiError) return { cause: error.message };
  if (!isErrorLike(error)) return { cause: 'unknown' };
  const { name = 'Error', code, message, table, constraint, routine } = rootOf(error);
  return {
    cause: [name, code, AWAY_MESSAGES.exec(message)?.[0]].filter(Boolean).join(' '),
    table,
    constraint,
    routine,
    frames: error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim(),
  };
}
