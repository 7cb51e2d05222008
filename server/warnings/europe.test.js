import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { areaFilesOf, capAlert, capPolygon, coded } from '../../e2e/support/europe.js';
import { eventually } from '../../e2e/support/eventually.js';
import { needsPostgres, needsRecordings, recording } from '../../e2e/support/server.js';
import { boxAround, startWarningServer } from '../../e2e/support/warnings.js';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { MISSED_FOR } from '../../src/services/weather/warningFeed.js';
import { FEED_LIMITS } from '../providers/warnings/agency.js';

const BERLIN = { name: 'Berlin', lat: 52.52, lon: 13.41 };
const LEIPZIG = { name: 'Leipzig', lat: 51.34, lon: 12.37 };
const PARIS = { name: 'Paris', lat: 48.85, lon: 2.35 };
const LEEDS = { name: 'Leeds', lat: 53.8, lon: -1.55 };
const AREAS = { DE001: boxAround(BERLIN), DE002: boxAround(LEIPZIG), FR075: boxAround(PARIS) };

async function start(t, { places = [BERLIN], account, ...options } = {}) {
  const server = await startWarningServer(t, {
    areaFiles: areaFilesOf(AREAS, ['"FR075","FR101","NUTS3"']),
    ...options,
  });
  const ada = await server.subscriber({ places, account });
  const alert = (fields) => capAlert({ now: server.clock(), areas: [coded('DE001')], ...fields });
  async function issue(...warnings) {
    server.standIn.set('meteoalarm', { body: { warnings } });
    server.clock.advance(MINUTE);
    await server.pass(0);
  }
  return {
    ...{ ...server, ada, alert, issue },
    titles: () => server.pushes().map(({ title }) => title),
    names: () => server.namesFor(ada),
    covers: async () => (await server.shownTo(ada)).map(({ cover }) => cover?.status ?? null),
    causes: async () => (await server.callWith()('GET', '/v1/health')).body.causes,
  };
}

test('orange and red are pushed, red as danger to life, and yellow follows the switch for advisories', async (t) => {
  const { alert, issue, names, titles, ada, pass } = await start(t, { account: { pushWarnings: false } });
  await issue(
    alert({ colour: 'yellow', type: '4; Fog' }),
    alert({}),
    alert({ colour: 'red', type: '10; Rain' }),
    alert({ colour: 'green' }),
  );
  assert.deepEqual(
    [await names(), titles()],
    [['red rain warning,orange wind warning,yellow fog warning'], ['Red rain warning · Berlin']],
  );
  await ada.call('PATCH', '/v1/account', { pushWarnings: true });
  await pass(MINUTE);
  await ada.call('PATCH', '/v1/account', { pushAdvisories: true });
  await pass(MINUTE);
  assert.deepEqual(titles().slice(1), ['Orange wind warning · Berlin', 'Yellow fog warning · Berlin']);
});

test('an update is told again only when its colour rises, and green ends it', async (t) => {
  const { alert, issue, names, titles } = await start(t);
  let last;
  for (const [colour, pushes] of [
    ['orange', 1],
    ['orange', 1],
    ['red', 2],
    ['orange', 2],
    ['green', 2],
  ]) {
    await issue((last = alert({ colour, updates: last, info: { description: `Update ${Math.random()}` } })));
    assert.deepEqual(
      [await names(), titles().length],
      [[colour === 'green' ? '' : `${colour} wind warning`], pushes],
    );
  }
});

test('a warning that is still listed beside its update is not shown, and green ends only its own areas', async (t) => {
  const { alert, issue, names } = await start(t, { places: [BERLIN, LEIPZIG] });
  const areas = [coded('DE001'), coded('DE002')];
  const first = alert({ colour: 'red', areas });
  await issue(first);
  const second = alert({ areas, updates: first });
  await issue(second, first);
  assert.deepEqual(await names(), ['orange wind warning', 'orange wind warning']);
  await issue(first, second, alert({ colour: 'green', updates: second }));
  assert.deepEqual(await names(), ['', 'orange wind warning']);
});

test('a warning that vanishes stands for ten minutes, and one that is issued again is not told twice', async (t) => {
  const { alert, issue, names, titles, pass } = await start(t);
  await issue(alert({}));
  await issue(alert({}));
  await issue();
  assert.deepEqual([await names(), titles().length], [['orange wind warning'], 1]);
  await pass(MISSED_FOR);
  assert.deepEqual(await names(), ['']);
});

test('an identifier that is reused is an update only for the same hazard, area and time', async (t) => {
  const { alert, issue, names, titles, pass } = await start(t, { places: [BERLIN, LEIPZIG] });
  const identifier = 'reused';
  const others = [
    alert({ identifier, type: '3; Thunderstorm', hours: 1 }),
    alert({ identifier, areas: [coded('DE002')], hours: 1 }),
  ];
  await issue(alert({ identifier, hours: 1 }), ...others);
  await issue(alert({ identifier, hours: 1, info: { description: 'Changed.' } }), ...others);
  assert.deepEqual([(await names()).map((each) => each.split(',').length), titles().length], [[2, 1], 3]);
  await pass(2 * HOUR);
  await issue(alert({ identifier }));
  assert.deepEqual([await names(), titles().length], [['orange wind warning', ''], 4]);
});

test('a warning that is split by time or colour loses no part, and tomorrow’s does not replace today’s', async (t) => {
  const { alert, issue, names } = await start(t);
  const first = alert({ colour: 'yellow', hours: 12 });
  await issue(first);
  const parts = [
    alert({ colour: 'yellow', updates: first, hours: 4 }),
    alert({ updates: first, from: 4, hours: 4 }),
  ];
  await issue(...parts);
  await issue(...parts, alert({ colour: 'red', updates: parts[1], from: 24 }));
  assert.deepEqual(await names(), ['red wind warning,yellow wind warning,orange wind warning']);
});

test('a warning holds only at its heights, and everywhere if a place’s height cannot be had', async (t) => {
  const summit = { name: 'Summit', lat: 52.6, lon: 13.5, elevation: 1200 };
  const { alert, issue, names, standIn, ada, pass } = await start(t, { places: [BERLIN, summit] });
  await issue(
    alert({ areas: [coded('DE001', { altitude: 3280.84, ceiling: 9842.52 })] }),
    alert({ type: '10; Rain', areas: [coded('DE001', { altitude: 0, ceiling: 1968 })] }),
  );
  assert.deepEqual(
    [await names(), standIn.calls('heights').length],
    [['orange rain warning', 'orange wind warning'], 1],
  );
  standIn.set('heights', { status: 503 });
  await ada.addPlace({ name: 'Valley', lat: 52.4, lon: 13.3 });
  await pass(0);
  assert.equal((await names())[2].split(',').length, 2);
  standIn.set('heights', undefined);
  await pass(2 * MINUTE);
  assert.equal((await names())[2], 'orange rain warning');
});

test('each phone gets the agency’s words in its own language, or else in English', async (t) => {
  const { alert, issue, ada, pushes } = await start(t);
  const get = async (path, language) =>
    (await ada.call('GET', path, undefined, { 'accept-language': language })).body;
  await ada.call(
    'PUT',
    '/v1/device',
    { token: ada.pushToken, permission: 'granted', hour12: false },
    { 'accept-language': 'de' },
  );
  await issue(alert({}));
  assert.match(pushes()[0].body, /: Bleiben Sie drinnen!/);
  assert.equal((await get('/v1/alerts', 'de')).alerts[0].warning.quote, 'Bleiben Sie drinnen!');
  for (const [language, expected] of [
    ['DE-at,en;q=0.8', 'Es gibt Sturm.'],
    ['ja', 'There is a storm.'],
    ['constructor', 'There is a storm.'],
  ])
    assert.equal((await get('/v1/warnings', language)).warnings[0].text, expected);
});

test('other codes are matched by the table, a harbour by the nearest shape, and a hole is outside', async (t) => {
  const hollow = {
    type: 'Polygon',
    coordinates: [...boxAround(BERLIN).coordinates, ...boxAround(BERLIN, 0.05).coordinates],
  };
  const areaFiles = areaFilesOf({ ...AREAS, DE001: hollow, DE003: boxAround(BERLIN, 0.05) }, [
    'FR075,FR101,NUTS3',
  ]);
  const harbour = { name: 'Harbour', lat: BERLIN.lat + 0.21, lon: BERLIN.lon };
  const { alert, issue, names } = await start(t, { areaFiles, places: [PARIS, harbour, BERLIN] });
  await issue(alert({}), alert({ type: '4; Fog', areas: [coded('NUTS3/FR101')] }));
  assert.deepEqual(await names(), ['orange fog warning', 'orange wind warning', '']);
});

test(
  'without shapes, polygons work and the rest is not covered, until the operator supplies them',
  needsPostgres,
  async (t) => {
    const first = await start(t, {
      areaFiles: undefined,
      places: [LEEDS, BERLIN, PARIS],
      database: 'postgres',
    });
    const drawn = first.alert({ areas: [{ polygon: [capPolygon(boxAround(LEEDS))] }] });
    const feeds = { 'united-kingdom': [drawn], germany: [first.alert({})], france: [] };
    first.standIn.set('meteoalarm', ({ path }) => ({ body: { warnings: feeds[path.split('feeds-')[1]] } }));
    await first.pass(0);
    assert.deepEqual(
      [await first.names(), await first.covers()],
      [
        ['amber wind warning', '', ''],
        ['ok', null, null],
      ],
    );
    assert.deepEqual(await first.causes(), ['MeteoAlarm (Germany) names 1 area code with no shape.']);

    // Only the worker has the file, and no table of other codes.
    const worker = await startWarningServer(t, { beside: first, areaFiles: areaFilesOf(AREAS) });
    await worker.pass(MINUTE);
    assert.deepEqual(
      [await first.names(), await first.covers()],
      [
        ['amber wind warning', 'orange wind warning', ''],
        ['ok', 'ok', null],
      ],
    );
    assert.deepEqual([await first.causes(), first.titles().length], [[], 2]);

    const broken = areaFilesOf({});
    writeFileSync(broken.shapes, '{"features":[{"prop');
    const next = await startWarningServer(t, { beside: first, areaFiles: broken });
    await next.pass(0);
    assert.match(next.logs.join(), /METEOALARM_AREAS_FILE/);
    await first.ada.addPlace(LEIPZIG);
    assert.equal((await first.covers())[3], 'ok');
  },
);

test('while a warning on land names a code with no shape, its country is not shown as calm', async (t) => {
  const { alert, issue, covers, causes } = await start(t);
  await issue(alert({ type: '7; coastalevent', areas: [coded('DE800')] }));
  assert.deepEqual([await covers(), await causes()], [['ok'], []]);
  await issue(alert({ areas: [coded('DE998'), coded('DE999')] }));
  assert.deepEqual(
    [await covers(), await causes()],
    [['failing'], ['MeteoAlarm (Germany) names 2 area codes with no shape.']],
  );
});

test('only the countries with a subscriber’s place are read, and a slow one delays no other', async (t) => {
  const basel = { name: 'Basel', lat: 47.56, lon: 7.59 };
  const { alert, standIn, runJobs, ada, services } = await start(t, { places: [BERLIN, basel] });
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  standIn.set('meteoalarm', ({ path }) =>
    path.endsWith('switzerland') ? slow : { body: { warnings: [alert({})] } },
  );
  await services.warnings.surveyDue(new AbortController().signal);
  const running = runJobs();
  await eventually(async () => assert.equal((await ada.inbox()).length, 1));
  release({ status: 500 });
  await running;
  assert.deepEqual(
    standIn
      .calls('meteoalarm')
      .map(({ path }) => path)
      .sort(),
    ['germany', 'switzerland'].map((name) => `/meteoalarm/api/v1/warnings/feeds-${name}`),
  );
});

test('a feed that is malformed, huge or cut off keeps the last good warnings, and one bad entry costs only itself', async (t) => {
  const { alert, issue, standIn, pass, names, covers } = await start(t);
  await issue(alert({ areas: [{ polygon: ['north,south'] }] }), alert({ colour: 'blue' }), null, alert({}));
  assert.deepEqual([await names(), await covers()], [['orange wind warning'], ['ok']]);
  for (const body of [
    '{"warnings":[{"ale',
    '<html>',
    {},
    { warnings: [{}, {}] },
    `{"warnings":[]}${' '.repeat(FEED_LIMITS.maxBytes)}`,
  ]) {
    standIn.set('meteoalarm', { body });
    await pass(11 * MINUTE);
    assert.deepEqual([await names(), await covers()], [['orange wind warning'], ['failing']]);
  }
});

describe("MeteoAlarm's recordings", needsRecordings, () => {
  const at = (lat, lon, rest) => ({ name: `${lat}`, lat, lon, ...rest });
  async function replay(t, name, now, places, areas = AREAS) {
    const server = await start(t, { now, places, areaFiles: areaFilesOf(areas) });
    server.standIn.set('meteoalarm', { body: recording(`meteoalarm/${name}.json`) });
    await server.pass(0);
    return server;
  }

  test('uk-polygon: Plymouth is in and Cardiff out', async (t) => {
    const { names, shownTo, ada } = await replay(t, 'uk-polygon', '2026-10-26T09:00Z', [
      at(50.37, -4.14),
      at(51.48, -3.18),
    ]);
    assert.deepEqual(await names(), ['yellow wind warning', '']);
    const [{ agency, issuedAt, relay }] = (await shownTo(ada))[0].warnings;
    assert.deepEqual(
      [agency, issuedAt, relay],
      ['UK Met Office', Date.parse('2026-10-26T08:39:49Z'), 'meteoalarm'],
    );
  });

  test('austria-update, with the real shapes: Dornbirn and not Feldkirch', async (t) => {
    const { features } = JSON.parse(recording('meteoalarm/geocodes-cut.json'));
    const areas = Object.fromEntries(features.map(({ properties, geometry }) => [properties.code, geometry]));
    const { names, covers } = await replay(
      t,
      'austria-update',
      '2026-10-05T06:50Z',
      [at(47.413, 9.742), at(47.238, 9.598)],
      areas,
    );
    assert.deepEqual(
      [await names(), await covers()],
      [
        ['yellow thunderstorm warning', ''],
        ['ok', 'ok'],
      ],
    );
  });

  test('germany: orange by its colour, only above 1,000 m, and no test message', async (t) => {
    const places = [at(50.44, 12.96, { elevation: 1214 }), at(50.58, 13)];
    const { names, titles } = await replay(t, 'germany-geocodes-only', '2026-04-20T08:00Z', places, {
      DE343: boxAround(places[0]),
    });
    assert.deepEqual(
      [await names(), titles()],
      [['orange wind warning', ''], ['Orange wind warning · 50.44']],
    );
  });

  test('netherlands-green is no warning, and italy has neither green nor what has expired', async (t) => {
    const assen = at(52.99, 6.56);
    const dutch = await replay(t, 'netherlands-green', '2026-03-07T08:00Z', [assen], {
      NL018: boxAround(assen),
    });
    assert.deepEqual([await dutch.names(), await dutch.covers()], [[''], ['ok']]);
    const { services, clock } = await replay(t, 'italy-all-levels', '2026-07-31T12:30Z', [at(41.89, 12.51)]);
    const standing = (await services.warnings.current()).all().map(({ warning }) => warning);
    assert.deepEqual(standing.map(({ colour }) => colour).sort(), [
      'orange',
      'orange',
      'red',
      'yellow',
      'yellow',
      'yellow',
    ]);
    assert.ok(standing.every(({ end }) => end > clock()));
  });
});
