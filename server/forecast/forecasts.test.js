import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { constructedReply } from '../../e2e/support/forecasts.js';
import { DENVER, placeNumber, startServer } from '../../e2e/support/server.js';
import { comparedSpan } from '../../src/services/weather/compare.js';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { SERVER, take } from '../allowances.js';
import { liveWeather } from '../providers/settings.js';
import { cellOf } from './cells.js';

async function start(t, options) {
  const server = await startServer(t, options);
  const user = await server.signIn();
  const { id } = await user.addPlace();
  const url = `/v1/places/${id}/forecast`;
  return {
    ...server,
    user,
    url,
    forecast: () => user.call('GET', url),
    fetches: () => server.standIn.calls('forecast').length,
  };
}

test('a forecast is shared for 15 minutes, and its age counts from the provider fetch', async (t) => {
  const { forecast, fetches, clock, signIn } = await start(t);
  const { fetchedAt, source } = (await forecast()).body;
  assert.deepEqual([fetchedAt, source], [clock(), 'sample']);

  clock.advance(14 * MINUTE);
  const neighbour = await signIn({ subject: 'neighbour' });
  const near = await neighbour.addPlace({ ...DENVER, lat: DENVER.lat + 0.003 });
  assert.equal((await neighbour.call('GET', `/v1/places/${near.id}/forecast`)).body.fetchedAt, fetchedAt);
  assert.equal(fetches(), 1);

  clock.advance(MINUTE);
  assert.equal((await forecast()).body.fetchedAt, clock());
});

test('simultaneous requests for one cell make one fetch, of a rounded position', async (t) => {
  const { user, standIn } = await start(t);
  const { id } = await user.addPlace({ name: 'Exact', lat: 48.85661, lon: 2.35222 });
  const replies = await Promise.all(
    Array.from({ length: 100 }, () => user.call('GET', `/v1/places/${id}/forecast`)),
  );
  assert.ok(replies.every(({ status }) => status === 200));
  assert.deepEqual(
    standIn.calls('forecast').map(({ query }) => [query.get('latitude'), query.get('longitude')]),
    [['48.86', '2.35']],
  );
});

test('the forecast is compressed for a client that accepts it, and kept out of HTTP caches', async (t) => {
  const { app, user, url, forecast } = await start(t);
  const response = await app.inject({
    url,
    headers: { authorization: `Bearer ${user.token}`, 'accept-encoding': 'gzip, br' },
  });
  assert.equal(response.headers['cache-control'], 'no-store');
  assert.deepEqual(JSON.parse(gunzipSync(response.rawPayload)), (await forecast()).body);
});

test('a place that was never opened can be compared on the 14th day', async (t) => {
  const { signIn, clock } = await startServer(t);
  const user = await signIn();
  await user.addPlace(DENVER);
  const [overview] = (await user.call('GET', '/v1/overviews')).body;
  const { high } = comparedSpan(overview, clock(), { date: '2027-01-18', part: 'evening' });
  assert.equal(typeof high, 'number');
});

test('a bad reply never replaces a good forecast, and the next good one does', async (t) => {
  const { forecast, standIn, clock } = await start(t, { weather: { timeout: 1000 } });
  const good = (await forecast()).body;
  clock.advance(20 * MINUTE);
  const reply = constructedReply({ now: clock() });
  const faults = {
    hanging: () => new Promise(() => {}),
    dropped: () => Promise.reject(new Error('dropped')),
    failing: { status: 503, body: { error: true, reason: 'Busy' } },
    truncated: { body: JSON.stringify(reply).slice(0, 4000) },
    empty: { body: '' },
    page: { body: '<html>Gateway</html>' },
    oversized: { body: { ...reply, padding: 'x'.repeat(3e6) } },
    wrongUnit: { body: { ...reply, hourly_units: { wind_gusts_10m: 'm/s' } } },
    wrongType: { body: { ...reply, current: { ...reply.current, temperature_2m: '15' } } },
    twoPlaces: { body: [reply, reply] },
    onlyPast: { body: constructedReply({ now: clock() - 72 * HOUR, days: 2 }) },
    noTemperature: {
      body: constructedReply({
        now: clock(),
        hourly: () => ({ temperature_2m: null }),
        daily: () => ({ temperature_2m_max: null, temperature_2m_min: null }),
      }),
    },
  };
  for (const [name, fault] of Object.entries(faults)) {
    standIn.set('forecast', fault);
    assert.deepEqual((await forecast()).body, good, name);
  }
  standIn.set('forecast', undefined);
  assert.equal((await forecast()).body.fetchedAt, clock());
});

test('any one missing column leaves the forecast standing', async (t) => {
  const { forecast, standIn, clock } = await start(t, {
    rateLimits: { providerHour: { points: 9999, duration: 60 } },
  });
  for (const block of ['current', 'minutely_15', 'hourly', 'daily']) {
    for (const column of Object.keys(constructedReply()[block]).filter((name) => name !== 'time')) {
      clock.advance(15 * MINUTE);
      const body = constructedReply({ now: clock() });
      delete body[block][column];
      standIn.set('forecast', { body });
      assert.equal((await forecast()).body.fetchedAt, clock(), `${block}.${column}`);
    }
  }
});

test('after a 429 the provider is left alone, for longer each time', async (t) => {
  const { forecast, fetches, standIn, clock } = await start(t);
  standIn.set('forecast', { status: 429, body: { error: true } });
  const fetchesAfter = async (seconds) => {
    clock.advance(seconds * 1000);
    assert.equal((await forecast()).status, 502);
    return fetches();
  };
  assert.deepEqual(
    [await fetchesAfter(0), await fetchesAfter(29), await fetchesAfter(1), await fetchesAfter(59)],
    [1, 1, 2, 2],
  );
  standIn.set('forecast', undefined);
  clock.advance(1000);
  assert.equal((await forecast()).status, 200);
});

test('a second model supplies a lifted index that the first lacks', async (t) => {
  const { forecast, standIn, clock } = await start(t);
  standIn.set('forecast', ({ query }) => ({
    body: constructedReply({
      now: clock(),
      hourly: () => ({ lifted_index: query.get('models') === 'gfs_seamless' ? -4 : null }),
    }),
  }));
  assert.equal((await forecast()).body.hours.lifted[1], -4);
});

test('air quality that hangs, fails or is rubbish costs only itself', async (t) => {
  const { forecast, standIn, clock } = await start(t, { weather: { timeout: 1000 } });
  for (const fault of [
    () => new Promise(() => {}),
    { status: 500 },
    { body: '{"curr' },
    { body: { current: { us_aqi: null } } },
  ]) {
    standIn.set('airnow', fault);
    standIn.set('air-quality', fault);
    clock.advance(15 * MINUTE);
    const { air, fetchedAt } = (await forecast()).body;
    assert.deepEqual([air, fetchedAt], [null, clock()]);
  }
  standIn.set('airnow', { body: [{ nowcastAQI: -1 }] });
  standIn.set('air-quality', { body: { current: { us_aqi: 612 } } });
  clock.advance(15 * MINUTE);
  assert.equal((await forecast()).body.air.aqi, 612);
});

test('air quality is asked for once an hour', async (t) => {
  const { forecast, standIn, clock } = await start(t);
  for (let quarter = 0; quarter < 5; quarter++, clock.advance(15 * MINUTE)) await forecast();
  assert.equal(standIn.calls('airnow').length, 2);
});

test('the model is asked every six hours, and the present air is its figure for this hour', async (t) => {
  const { forecast, standIn, clock } = await start(t);
  const figures = new Set();
  for (let hour = 0; hour < 7; hour++, clock.advance(HOUR)) {
    const { air, airHours } = (await forecast()).body;
    assert.equal(air.aqi, airHours.aqi[Math.floor((clock() - airHours.start) / HOUR)]);
    figures.add(air.aqi);
  }
  assert.deepEqual([standIn.calls('air-quality').length, figures.size > 2], [2, true]);
});

test('a modelled AQI never replaces the measured one, though jobs have used their share of AirNow', async (t) => {
  const { forecast, user, standIn, clock, services, db } = await start(t);
  standIn.set('airnow', { body: [{ nowcastAQI: 180, reportingAgency: 'Colorado' }] });
  const { key } = cellOf(DENVER);
  async function airForJob() {
    await take(db, { payer: SERVER, name: 'airnow', limit: 250, resetsAt: clock() + HOUR }, 250, clock());
    const need = { maxAge: 15 * MINUTE, usersOf: () => [user.account.id] };
    return (await services.forecasts.forJob([key], need, ({ air }) => air.source)).get(key);
  }
  // With nothing measured yet, the job makes do, and a screen then completes its forecast.
  assert.deepEqual([await airForJob(), (await forecast()).body.air.aqi], ['global', 180]);
  clock.advance(2 * HOUR);
  assert.deepEqual([await airForJob(), (await forecast()).body.air.aqi], ['regional', 180]);
  assert.deepEqual([standIn.calls('airnow').length, standIn.calls('forecast').length], [1, 2]);
});

test('the Places list asks once, for what it shows, of the cells that are not cached', async (t) => {
  const { user, forecast, standIn } = await start(t);
  for (let n = 1; n < 50; n++) await user.addPlace(placeNumber(n));
  const home = (await forecast()).body;
  const [{ body }] = await Promise.all([
    user.call('GET', '/v1/overviews'),
    user.call('GET', '/v1/overviews'),
  ]);
  assert.equal(body.filter(({ snapshot }) => snapshot.current.temp !== null).length, 50);
  assert.equal(body[0].snapshot.current.temp, home.current.temp);
  const [, { query }, ...more] = standIn.calls('forecast');
  assert.deepEqual([query.get('latitude').split(',').length, query.has('daily'), more], [49, false, []]);
});

test('without weather, a row keeps its clock', async (t) => {
  const { user, standIn } = await start(t);
  standIn.set('forecast', { status: 500 });
  const [{ zone, snapshot }] = (await user.call('GET', '/v1/overviews')).body;
  assert.deepEqual([zone.name, snapshot], ['America/Denver', null]);
});

test('one account cannot drain the weather plan, and keeps what is cached', async (t) => {
  const { user, forecast, fetches, signIn } = await start(t, {
    rateLimits: { providerDay: { points: 14, duration: 86_400 } },
  });
  const open = async (who, n) =>
    (await who.call('GET', `/v1/places/${(await who.addPlace(placeNumber(n))).id}/forecast`)).status;
  assert.deepEqual(
    [(await forecast()).status, await open(user, 1), await open(user, 2), fetches()],
    [200, 200, 429, 2],
  );
  assert.equal((await user.call('POST', '/v1/search', { query: 'Paris' })).status, 429);
  assert.equal((await forecast()).status, 200);
  assert.equal(await open(await signIn({ subject: 'other' }), 2), 200);
});

test('a key selects the paid hosts, and is sent', async (t) => {
  const { forecastUrl, geocodingUrl, airQualityUrl } = liveWeather({ openMeteoKey: 'key' });
  for (const url of [forecastUrl, geocodingUrl, airQualityUrl])
    assert.match(url, /^https:\/\/customer-[a-z-]+\.open-meteo\.com\//);
  const { forecast, standIn } = await start(t, { weather: { apiKey: 'key' } });
  await forecast();
  assert.deepEqual(
    ['forecast', 'air-quality'].map((provider) => standIn.calls(provider)[0].query.get('apikey')),
    ['key', 'key'],
  );
});
