const SCHEME = 'Bearer ';

/**
 * Empty if the request has none.
 * @param {import('fastify').FastifyRequest} request
 */
export const bearerToken = ({ headers: { authorization } }) =>
  authorization?.startsWith(SCHEME) ? authorization.slice(SCHEME.length) : '';
