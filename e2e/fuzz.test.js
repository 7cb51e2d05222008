import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SETTINGS } from './support/accounts.js';
import { RIDE } from './support/plans.js';
import { DENVER, startServer } from './support/server.js';
import { mutationsOf, rateLimits } from './support/mutations.js';

test('no request to any route gives a 500', async (t) => {
  const routes = [];
  const prepare = (app) =>
    app.addHook('onRoute', ({ method, url }) => method !== 'HEAD' && routes.push({ method, url }));
  const { app, signIn, apple, play, runJobs, logs } = await startServer(t, {
    android: true,
    warnings: 'sample',
    rateLimits,
    prepare,
    gemini: true,
    push: true,
    radar: true,
  });
  await app.ready();
  assert.ok(routes.length > 12);

  for (const [index, { method, url }] of routes.entries()) {
    const user = await signIn({ subject: `fuzz${index}` });
    const { id } = await user.addPlace({ ...DENVER, isDeviceLocation: true });
    const [{ signedTransaction }] = await apple.store.purchases(`fuzz${index}`);
    const { nonce } = (await user.call('POST', '/v1/auth/nonce')).body;
    const valid = {
      '/v1/auth/apple': { ...(await apple.appleId.authorize({ nonce })), settings: SETTINGS },
      '/v1/account': {
        ...SETTINGS,
        note: 'I cycle to work',
        morningTime: '06:30',
        rainSoon: { placeId: id, from: '07:00', to: '22:00' },
        alertsReadThrough: 1,
      },
      '/v1/device': { token: 'stand-in:a-token-for-fuzzing', permission: 'granted', hour12: true },
      '/v1/purchases': { signedTransaction, restore: false },
      '/v1/auth/web/start': { secretHash: '0'.repeat(64) },
      '/v1/auth/web': { code: 'c'.repeat(43), secret: 's'.repeat(43), settings: SETTINGS },
      '/auth/apple/return': { state: 's', code: 'c', id_token: 'a.b.c' },
      '/delete-account/confirm': { code: 'c'.repeat(43) },
      '/v1/stores/:store': {
        ...(await apple.store.notice(`fuzz${index}`)).payload,
        ...(await play.notice('t')).payload,
      },
      '/v1/plans/:id': {
        ...RIDE,
        placeId: id,
        name: 'Ride',
        date: null,
        weekdays: [1],
        moves: [{ instead: '2027-01-11', date: '2027-01-12', from: '10:00', to: '11:00' }],
      },
      '/v1/reports': { kind: 'briefing', reason: 'wrong', text: 'Dry all day.' },
      '/v1/places/order': { ids: [id] },
      '/v1/questions': { text: 'Regnet es morgen in Köln?' },
      '/v1/search': { query: 'Portland, ME' },
    }[url] ?? {
      ...DENVER,
      timezone: 'UTC',
      isDeviceLocation: false,
      alertsEnabled: true,
      index: 0,
      mapName: '',
      plans: [{ ...RIDE, date: '2027-01-09' }],
    };
    const segment = (good) =>
      fc.oneof(
        { arbitrary: fc.constant(good), weight: 3 },
        fc.webSegment(),
        fc.constantFrom('%', '%00', good.toUpperCase(), 'x'.repeat(200)),
      );
    const requests = fc.record({
      id: segment(id),
      kind: segment('briefing'),
      store: fc.oneof(segment('apple'), segment('google')),
      payload: fc.oneof(
        { arbitrary: mutationsOf(valid), weight: 6 },
        fc.string({ unit: 'binary' }),
        fc.constant(undefined),
      ),
      type: fc.oneof(
        { arbitrary: fc.constant('application/json'), weight: 8 },
        fc.constantFrom('text/plain', 'image/png', ';'),
      ),
      query: fc.oneof(
        { arbitrary: fc.constant({}), weight: 3 },
        fc.record({ forWidget: fc.oneof(fc.constant('true'), fc.string()) }),
      ),
      token: fc.oneof({ arbitrary: fc.constant(user.token), weight: 12 }, fc.string()),
    });
    for (const { payload, type, token, query, ...params } of fc.sample(requests, {
      seed: 71 + index,
      numRuns: 150,
    })) {
      const headers = {
        authorization: `Bearer ${token}`,
        ...(payload !== undefined && { 'content-type': type }),
      };
      const response = await app.inject({
        method,
        url: url.replace(/:(\w+)/g, (_, name) => params[name] ?? params.kind),
        query,
        payload,
        headers,
      });
      assert.ok(
        response.statusCode < 500,
        `${method} ${url} ${JSON.stringify(params)} ${payload}: ${response.body}`,
      );
      if (response.statusCode >= 400) assert.deepEqual(Object.keys(response.json()), ['code', 'message']);
    }
  }
  // Whatever was accepted must not trip a job either.
  await runJobs();
  assert.deepEqual(
    logs.filter((line) => line.includes('frames')),
    [],
  );
});
