/** @import { AppleId } from './appleId.js' */
/** @import { Store } from './store.js' */
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { createFaults } from '../faults.js';
import { CHOICES } from './appleId.js';

/** @param {string} text */
const escaped = (text) => text.replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`);

/**
 * Apple's page, with a form for each thing that can happen there.
 * @param {AppleId} appleId
 * @param {string} url
 */
async function signInPage(appleId, url) {
  let html = `<!doctype html><meta name="viewport" content="width=device-width"><h1>Stand-in for Apple sign-in</h1>`;
  for (const choice of CHOICES) {
    const { action, fields } = await appleId.answerPage(url, choice);
    const inputs = Object.entries(fields).map(
      ([name, value]) => `<input type="hidden" name="${name}" value="${escaped(value)}">`,
    );
    html += `<form method="post" action="${escaped(action)}">${inputs.join('')}<p><button>${choice}</button></form>`;
  }
  return html;
}

/**
 * The endpoints that the server calls, on a loopback port.
 * @param {AppleId} appleId
 * @param {Store} store
 */
export async function listen(appleId, store) {
  const { faults, calls, endpoint } = createFaults(['keys', 'token', 'revoke', 'store']);
  const app = Fastify({ forceCloseConnections: true });
  app.register(formBody);

  app.get('/auth/authorize', async (request, reply) =>
    reply.type('text/html').send(await signInPage(appleId, `http://127.0.0.1${request.url}`)),
  );

  app.get('/auth/keys', endpoint('keys'), async () => appleId.keySet);

  app.post('/auth/token', endpoint('token'), async (request, reply) => {
    const form = /** @type {Record<string, string>} */ (request.body ?? {});
    if (!(await appleId.isOurClient(form))) return reply.code(400).send({ error: 'invalid_client' });
    const tokens = form.grant_type === 'authorization_code' && (await appleId.redeem(form));
    return tokens || reply.code(400).send({ error: 'invalid_grant' });
  });

  app.post('/auth/revoke', endpoint('revoke'), async (request, reply) => {
    const form = /** @type {Record<string, string>} */ (request.body ?? {});
    if (!(await appleId.isOurClient(form))) return reply.code(400).send({ error: 'invalid_client' });
    appleId.revoke(form);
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
