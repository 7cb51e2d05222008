/** @import { FastifyReply, FastifyRequest } from 'fastify' */
/** @import { AppleId } from './appleId.js' */
/** @import { Store } from './store.js' */
import Fastify from 'fastify';

/**
 * @typedef {'keys' | 'token' | 'revoke' | 'store'} Endpoint
 * @typedef {(reply: FastifyReply) => unknown} Interception The endpoint answers after it, unless it has replied.
 */

const FAULTS = {
  hang: () => new Promise(() => {}),
  /** @type {Interception} */
  fail: (reply) => reply.code(500).send(),
  /** @type {Interception} */
  rubbish: (reply) => reply.type('application/json').send('{"data":[{"lastTransa'),
};

/**
 * The endpoints that the server calls, on a loopback port.
 * @param {AppleId} appleId
 * @param {Store} store
 */
export async function listen(appleId, store) {
  /** @type {Partial<Record<Endpoint, keyof typeof FAULTS | Interception>>} */
  const faults = {};
  /** @type {Record<Endpoint, number>} */
  const calls = { keys: 0, token: 0, revoke: 0, store: 0 };

  /** @param {Endpoint} name */
  const endpoint = (name) => ({
    /** @param {FastifyRequest} _request @param {FastifyReply} reply */
    async preHandler(_request, reply) {
      calls[name] += 1;
      const fault = faults[name];
      await (typeof fault === 'string' ? FAULTS[fault] : fault)?.(reply);
    },
  });

  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );

  app.get('/auth/keys', endpoint('keys'), async () => appleId.keySet);

  app.post('/auth/token', endpoint('token'), async (request, reply) => {
    const form = /** @type {Record<string, string>} */ (request.body ?? {});
    if (!(await appleId.isOurClient(form))) return reply.code(400).send({ error: 'invalid_client' });
    const tokens = form.grant_type === 'authorization_code' && (await appleId.redeem(form.code));
    return tokens || reply.code(400).send({ error: 'invalid_grant' });
  });

  app.post('/auth/revoke', endpoint('revoke'), async (request, reply) => {
    const form = /** @type {Record<string, string>} */ (request.body ?? {});
    if (!(await appleId.isOurClient(form))) return reply.code(400).send({ error: 'invalid_client' });
    appleId.revokedTokens.push(form.token);
    return reply.send();
  });

  app.get('/:environment/inApps/v1/subscriptions/:id', endpoint('store'), async (request, reply) => {
    const { environment, id } = /** @type {Record<string, string>} */ (request.params);
    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    if (!(await store.isOurClient(token))) return reply.code(401).send();
    const statuses = await store.statuses(environment, id);
    return statuses ?? reply.code(404).send({ errorCode: 4040010, errorMessage: 'No such transaction.' });
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, faults, calls, close: () => app.close() };
}
