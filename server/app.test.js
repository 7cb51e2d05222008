import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { eventually } from '../e2e/support/eventually.js';
import { startServer } from '../e2e/support/server.js';

test('closing finishes a request in flight, and does not wait for its keep-alive connection', async (t) => {
  const { app, signIn, standIn } = await startServer(t);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const user = await signIn();
  const { id } = await user.addPlace();
  let release;
  standIn.set('forecast', () => new Promise((resolve) => (release = resolve)));
  const agent = new Agent({ keepAlive: true });
  t.after(() => agent.destroy());
  const headers = { authorization: `Bearer ${user.token}` };
  const replied = once(request(`${url}/v1/places/${id}/forecast`, { agent, headers }).end(), 'response');
  await eventually(() => assert.ok(release));

  let isClosed = false;
  app.close().then(() => (isClosed = true));
  await eventually(() => assert.equal(app.server.listening, false));
  release();
  const [response] = await replied;
  assert.equal(JSON.parse(await text(response)).source, 'sample');
  await eventually(() => assert.ok(isClosed), 10_000);
});

test('a body that trickles in is cut off at the stated limit', async (t) => {
  const { app } = await startServer(t);
  const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  const socket = connect(port, '127.0.0.1').on('error', () => {});
  t.after(() => socket.destroy());
  let reply = '';
  socket.on('data', (chunk) => (reply += chunk));
  socket.write(
    'POST /v1/auth/apple HTTP/1.1\r\nhost: x\r\ncontent-type: application/json\r\ncontent-length: 999\r\n\r\n',
  );
  const trickle = setInterval(() => socket.write(' '), 1000);
  // Node's own defaults would allow a minute or more.
  await eventually(() => assert.match(reply, /^HTTP\/1.1 408/), 25_000).finally(() => clearInterval(trickle));
});

test("a failure is logged with its route, cause and the app's version, and nothing that the user sent", async (t) => {
  const { app, signIn, standIn, logs } = await startServer(t);
  const { token } = await signIn();
  standIn.set('geocoding', { status: 503 });
  for (const version of ['0.2.0', 'Paris 48.85']) {
    const headers = { authorization: `Bearer ${token}`, 'app-version': version };
    await app.inject({ method: 'POST', url: '/v1/search', payload: { query: 'Paris' }, headers });
  }
  const { method, route, cause, appVersion } = JSON.parse(logs[0]);
  assert.deepEqual(
    [method, route, cause, appVersion],
    ['POST', '/v1/search', 'geocoding: HTTP 503', '0.2.0'],
  );
  assert.doesNotMatch(logs.join(), /Paris/);
});
