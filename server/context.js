/** @import { FastifyBaseLogger, FastifyInstance, RawReplyDefaultExpression, RawRequestDefaultExpression, RawServerDefault } from 'fastify' */
/** @import { ZodTypeProvider } from 'fastify-type-provider-zod' */
/** @import { Database } from './database.js' */

/**
 * @typedef {FastifyInstance<RawServerDefault, RawRequestDefaultExpression, RawReplyDefaultExpression,
 *   FastifyBaseLogger, ZodTypeProvider>} Api
 */

/**
 * What every part of the server is given.
 * @typedef {object} Context
 * @property {Database} db
 * @property {import('./userLock.js').WithUser} withUser
 * @property {() => number} clock
 * @property {FastifyBaseLogger} log
 * @property {typeof import('./rateLimits.js').RATE_LIMITS} rateLimits
 */

export {};
