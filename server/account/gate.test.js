import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcome, startAccountServer } from '../../e2e/support/accounts.js';
import { RIDE, savePlan } from '../../e2e/support/plans.js';
import { placeNumber } from '../../e2e/support/server.js';

const PUBLIC = [
  'GET /v1/health',
  'HEAD /v1/health',
  'POST /v1/account/exists',
  'POST /v1/auth/apple',
  'POST /v1/auth/nonce',
  'POST /v1/auth/web',
  'POST /v1/auth/web/start',
  ...['/.well-known/assetlinks.json', '/delete-account', '/signed-in'].flatMap((url) => [
    `GET ${url}`,
    `HEAD ${url}`,
  ]),
  'POST /auth/apple/return',
  'POST /delete-account',
  'POST /delete-account/confirm',
].sort();
const SIGNED_IN = [
  'DELETE /v1/account',
  'DELETE /v1/session',
  'GET /v1/account',
  'HEAD /v1/account',
  'PATCH /v1/account',
  'POST /v1/purchases',
  'PUT /v1/device',
];
/** These take a signature in place of a session, which radar.test.js and notices.test.js try. */
const SIGNED = ['/v1/tiles/:pass/:id/:z/:x/:y', '/v1/stores/:store'];

/** Routes are collected as they are added, so that a new one is walked without anyone asking. */
async function startWithRoutes(t) {
  const routes = [];
  const prepare = (app) =>
    app.addHook('onRoute', ({ method, url, schema }) => {
      if (SIGNED.includes(url)) return;
      for (const verb of [method].flat()) routes.push({ name: `${verb} ${url}`, method: verb, url, schema });
    });
  const server = await startAccountServer(t, {
    prepare,
    gemini: true,
    push: true,
    radar: true,
    android: true,
    warnings: 'sample',
    rateLimits: { anonymous: { points: 1000, duration: 60 } },
  });
  await server.app.ready();
  return { ...server, routes };
}

const urlFor = (route, place) => route.url.replace(':kind', 'briefing').replace(/:\w+/g, place.id);

test('every route needs a session and a subscription, unless it is listed here', async (t) => {
  const { routes, app, signIn, user, apple, standIn, clock } = await startWithRoutes(t);
  const lapsed = await signIn({ subject: 'lapsed' });
  const place = await lapsed.addPlace();
  apple.store.apply('lapse', 'lapsed');
  clock.advance(25 * 3_600_000);
  const [signedOut, unpaid] = [await signIn({ subject: 'left' }), await user('unpaid')];
  await signedOut.call('DELETE', '/v1/session');

  async function reachedWith(authorization, refusal) {
    const reached = [];
    for (const route of routes) {
      const headers = authorization ? { authorization: await authorization(route) } : {};
      const { statusCode } = await app.inject({ method: route.method, url: urlFor(route, place), headers });
      if (statusCode !== refusal) reached.push(route.name);
    }
    return reached.sort();
  }
  const bearer = (session) => async (route) => {
    const endsSession = route.method === 'DELETE' && SIGNED_IN.includes(route.name);
    return `Bearer ${(endsSession ? await user('passing') : session).token}`;
  };

  assert.ok(routes.length > PUBLIC.length + SIGNED_IN.length);
  for (const header of [null, () => `Bearer ${'A'.repeat(43)}`, () => `Bearer ${signedOut.token}`]) {
    assert.deepEqual(await reachedWith(header, 401), PUBLIC);
  }
  for (const session of [unpaid, lapsed]) {
    assert.deepEqual(await reachedWith(bearer(session), 402), [...PUBLIC, ...SIGNED_IN].sort());
  }
  assert.equal(standIn.calls('forecast').length, 0);
});

test("no route shows or changes another user's data", async (t) => {
  const { routes, signIn } = await startWithRoutes(t);
  const ada = await signIn({ subject: 'subject-of-ada' });
  const place = await ada.addPlace({ ...placeNumber(1), name: 'Home of Ada' });
  const second = await ada.addPlace(placeNumber(2));
  await ada.allowPush();
  await savePlan(ada, place, { date: '2027-01-09' }, place.id);
  const viewOfAda = () =>
    Promise.all(
      ['/v1/account', '/v1/places', '/v1/plans'].map(async (url) => (await ada.call('GET', url)).body),
    );
  const before = await viewOfAda();

  const candidates = [
    {
      ...placeNumber(3),
      id: place.id,
      ids: [second.id, place.id],
      userId: ada.account.id,
      query: 'Denver',
      alertsEnabled: false,
    },
    { ...RIDE, date: '2027-01-09', placeId: place.id },
    { kind: 'briefing', reason: 'wrong', text: 'Dry all day.', userId: ada.account.id },
    { token: 'stand-in:the-phone-of-eve', permission: 'granted', hour12: true, userId: ada.account.id },
    { units: 'imperial', windUnit: 'ms', hour12: true, id: ada.account.id, userId: ada.account.id },
  ];
  const aboutOneself = ['POST /v1/purchases', ...PUBLIC];
  for (const route of routes.filter(({ name }) => !aboutOneself.includes(name))) {
    const fitting = (schema) => candidates.findLast((candidate) => schema?.safeParse(candidate).success);
    const { body, querystring } = route.schema;
    const query = querystring ? `?${new URLSearchParams(fitting(querystring))}` : '';
    // Ada goes first where it is harmless, so that whatever is cached is hers.
    if (route.method !== 'DELETE' && !body) {
      assert.ok((await ada.call(route.method, urlFor(route, place) + query)).status < 300, route.name);
    }
    const eve = await signIn({ subject: 'eve' });
    await eve.allowPush();
    const reply = await eve.call(route.method, urlFor(route, place) + query, fitting(body));

    assert.ok(
      [200, 204, 404].includes(reply.status),
      `${route.name} gave ${reply.status}, so it was not tried`,
    );
    if (route.url.includes(':') && route.method !== 'DELETE') assert.equal(reply.status, 404, route.name);
    for (const secret of [place.id, place.name, ada.account.id, ada.account.appAccountToken]) {
      assert.ok(!JSON.stringify(reply.body).includes(secret), `${route.name} shows ${secret}`);
    }
    assert.deepEqual(await viewOfAda(), before, route.name);
  }
});

test('an account over its limit gets a 429, and other accounts do not', async (t) => {
  const { user } = await startAccountServer(t, { rateLimits: { account: { points: 3, duration: 60 } } });
  const [ada, bob] = [await user('ada'), await user('bob')];
  for (let n = 0; n < 3; n += 1) assert.equal((await ada.call('GET', '/v1/account')).status, 200);
  const refusal = await ada.call('GET', '/v1/account');
  assert.deepEqual(outcome(refusal), [429, 'rate_limited']);
  assert.ok(refusal.headers['retry-after'] > 0);
  assert.equal((await bob.call('GET', '/v1/account')).status, 200);
});

test('an address over its limit loses sign-in, but not the health check or a valid session', async (t) => {
  const server = await startAccountServer(t, { rateLimits: { anonymous: { points: 3, duration: 60 } } });
  const { anonymous, callWith } = server;
  const ada = await server.user();
  const guess = callWith('A'.repeat(43));
  const statuses = [];
  for (let n = 0; n < 2; n += 1) {
    statuses.push(
      (await anonymous('POST', '/v1/auth/nonce')).status,
      (await guess('GET', '/v1/account')).status,
    );
  }
  assert.deepEqual(statuses, [200, 401, 200, 429]);
  assert.equal((await anonymous('POST', '/v1/auth/nonce')).status, 429);
  assert.equal((await anonymous('GET', '/v1/health')).status, 200);
  assert.equal((await ada.call('GET', '/v1/account')).status, 200);
});
