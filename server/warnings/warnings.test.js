import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constructedReply, during } from '../../e2e/support/forecasts.js';
import { GALE, THUNDER } from '../../e2e/support/pushes.js';
import { DENVER, LISBON, needsPostgres, TOKYO } from '../../e2e/support/server.js';
import { boxAround, nwsFeature, startWarningServer } from '../../e2e/support/warnings.js';
import { fcmError } from '../../sandbox/fcm/errors.js';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { FEED_LIMITS } from '../providers/warnings/agency.js';
import { MISSED_FOR } from '../../src/services/weather/warningFeed.js';

const WORK = { name: 'Work', lat: 39.7, lon: -104.9 };
const MIAMI = { name: 'Miami', lat: 25.77, lon: -80.19 };

async function start(t, { places = [DENVER], account, ...options } = {}) {
  const server = await startWarningServer(t, options);
  const ada = await server.subscriber({ places, account });
  const tornado = (fields) => nwsFeature({ now: server.clock(), geometry: boxAround(DENVER), ...fields });
  async function issue(...features) {
    server.nwsSays(features);
    server.clock.advance(MINUTE);
    await server.pass(0);
  }
  const titles = () => server.pushes().map(({ title }) => title);
  return { ...server, ada, tornado, issue, titles, names: () => server.namesFor(ada) };
}

test('an update is not pushed again, and a new warning of the same kind is', async (t) => {
  const { issue, tornado, titles, ada } = await start(t, { places: [DENVER, WORK] });
  await issue(tornado());
  await issue(tornado({ vtec: 'EXT.KBOU.TO.W.0001', hours: 2 }));
  assert.deepEqual([titles(), (await ada.inbox()).length], [['Tornado Warning · Denver and Work'], 2]);
  await issue(tornado({ vtec: 'NEW.KBOU.TO.W.0002' }));
  assert.equal(titles().length, 2);
});

test('a warning is followed into a new year, and by its references where it has no code', async (t) => {
  const { issue, tornado, titles, pass } = await start(t, { now: '2026-12-31T23:50Z' });
  const first = tornado({ vtec: null, event: 'Fire Warning' });
  await issue(tornado(), first);
  await pass(15 * MINUTE);
  await issue(
    tornado({ vtec: 'CON.KBOU.TO.W.0001' }),
    tornado({ vtec: null, event: 'Fire Warning', references: [first.properties.id] }),
  );
  assert.equal(titles().length, 2);
  await issue(tornado());
  assert.equal(titles().length, 3);
});

test('watches and advisories are shown and not pushed, and an upgrade is pushed', async (t) => {
  const { issue, tornado, titles, names, ada } = await start(t);
  const watch = tornado({ event: 'Winter Storm Watch', vtec: 'NEW.KBOU.WS.A.0001' });
  const advisory = tornado({ event: 'Wind Advisory', vtec: 'NEW.KBOU.WI.Y.0001' });
  await issue(
    advisory,
    watch,
    tornado({ event: 'Child Abduction Emergency', category: 'Rescue', vtec: null }),
  );
  assert.deepEqual(
    [await names(), titles(), (await ada.inbox()).length],
    [['Winter Storm Watch,Wind Advisory'], [], 2],
  );
  const references = [watch.properties.id];
  await issue(
    advisory,
    tornado({ event: 'Winter Storm Watch', vtec: 'UPG.KBOU.WS.A.0001', references }),
    tornado({ event: 'Winter Storm Warning', vtec: 'NEW.KBOU.WS.W.0001', references }),
  );
  assert.deepEqual(
    [await names(), titles()],
    [['Winter Storm Warning,Wind Advisory'], ['Winter Storm Warning · Denver']],
  );
});

test('with its switch off a place has the entry and no push, and a lapsed user has neither', async (t) => {
  const { issue, tornado, titles, ada, subscriber, apple, clock } = await start(t, {
    places: [{ ...DENVER, alertsEnabled: false }],
  });
  const ben = await subscriber({ subject: 'ben' });
  apple.store.apply('lapse', 'ben');
  clock.advance(MINUTE);
  await ben.call('GET', '/v1/account');
  await issue(tornado());
  assert.deepEqual([titles(), (await ada.inbox()).length], [[], 1]);
});

test('a feed that fails in any way keeps the last good warnings until they end, and says so', async (t) => {
  const { issue, tornado, nwsSays, pass, shownTo, ada } = await start(t);
  await issue(tornado());
  for (const reply of [
    { status: 503 },
    { status: 429, headers: { 'retry-after': '1' } },
    { body: '{"features":[{"geom' },
    { body: {} },
    { body: { features: [{}, {}] } },
    { body: `{"features":[]}${' '.repeat(FEED_LIMITS.maxBytes)}` },
  ]) {
    nwsSays(reply);
    await pass(9 * MINUTE);
    const [{ warnings, cover }] = await shownTo(ada);
    assert.deepEqual([warnings.length, cover.status], [1, 'failing']);
  }
  await pass(HOUR);
  assert.deepEqual((await shownTo(ada))[0].warnings, []);
});

test('a slow feed is given up', async (t) => {
  const { issue, tornado, nwsSays, pass, names } = await start(t, { warningsTimeout: 1500 });
  await issue(tornado());
  nwsSays(new Promise(() => {}));
  await pass(MINUTE);
  assert.deepEqual(await names(), ['Tornado Warning']);
});

test('one empty feed ends nothing, and a warning that stays away goes', async (t) => {
  const { issue, tornado, names, pass, ada, titles } = await start(t);
  const feature = tornado();
  await issue(feature);
  await issue();
  assert.deepEqual(await names(), ['Tornado Warning']);
  await pass(MISSED_FOR);
  assert.deepEqual([await names(), (await ada.inbox())[0].outcome], [[''], 'dropped']);
  await issue(feature);
  assert.deepEqual([(await ada.inbox()).map(({ outcome }) => outcome), titles().length], [[null], 1]);
});

test('a malformed warning costs only itself, and odd text stays text', async (t) => {
  const { issue, tornado, shownTo, ada, pushes } = await start(t);
  const description = "<script>alert(1)</script> {x} '); drop table alerts; --";
  await issue(
    null,
    { properties: 7 },
    tornado({ geometry: { type: 'Polygon', coordinates: [[['a']]] } }),
    tornado({ ends: 'soon' }),
    tornado({ description, event: 'Odd\0 Warning', headline: '😀'.repeat(9000) }),
  );
  assert.deepEqual(
    (await shownTo(ada))[0].warnings.map(({ text }) => text),
    [description],
  );
  assert.ok(Buffer.byteLength(JSON.stringify(pushes()[0].notification)) < 3000);
});

test('a hole in a polygon is outside it', async (t) => {
  const { issue, tornado, names } = await start(t, { places: [DENVER, WORK] });
  await issue(
    tornado({
      geometry: {
        type: 'MultiPolygon',
        coordinates: [[boxAround(DENVER).coordinates[0], boxAround(DENVER, 0.01).coordinates[0]]],
      },
    }),
  );
  assert.deepEqual(await names(), ['', 'Tornado Warning']);
});

test('a push that is still waiting when its warning is cancelled never leaves', async (t) => {
  const { issue, tornado, fcm, titles, pass } = await start(t);
  fcm.answer = () => fcmError('UNAVAILABLE');
  await issue(tornado());
  await issue(tornado({ vtec: 'CAN.KBOU.TO.W.0001' }));
  fcm.answer = () => undefined;
  await pass(20 * MINUTE);
  assert.deepEqual(titles(), []);
});

test('an agency is asked only while a subscriber has a place in its country, and NWS gets each point once, to 100 m', async (t) => {
  const { ada, subscriber, pass, standIn, shownTo, feedReads, logs } = await start(t, { places: [TOKYO] });
  await pass(5 * MINUTE);
  assert.deepEqual(
    [
      standIn.calls('nws'),
      [...standIn.calls('eccc'), ...standIn.calls('meteoalarm')],
      (await shownTo(ada))[0].cover,
    ],
    [[], [], null],
  );
  const exact = { ...DENVER, lat: 39.740123, lon: -104.984987 };
  await ada.addPlace(exact);
  await pass(0);
  await subscriber({ subject: 'ben', places: [exact] });
  await pass(0);
  assert.deepEqual(
    standIn.calls('nws').map(({ path }) => path),
    ['/nws/points/39.74,-104.985', '/nws/alerts/active'],
  );
  assert.deepEqual([feedReads()[0].userAgent, standIn.calls('eccc'), logs], ['stand-in', [], []]);
});

test('a place whose zones cannot be found is said to be unchecked, gets polygon warnings, and is tried again', async (t) => {
  const { ada, standIn, tornado, shownTo, pass, nwsSays, titles } = await start(t);
  standIn.set('nws', ({ path }) =>
    path.includes('/points/') ? { status: 500 } : { body: { features: [tornado()] } },
  );
  await pass(0);
  assert.deepEqual([(await shownTo(ada))[0].cover.status, titles().length], ['failing', 1]);
  nwsSays([]);
  await pass(2 * MINUTE);
  assert.equal((await shownTo(ada))[0].cover.status, 'ok');
});

test("the device's place leaves a warning behind, and is not told twice when it returns", async (t) => {
  const { ada, issue, tornado, titles, names } = await start(t, {
    places: [{ ...DENVER, isDeviceLocation: true }, MIAMI],
  });
  const feature = tornado();
  for (const [position, shown, outcome] of [
    [DENVER, 'Tornado Warning', null],
    [LISBON, '', 'left'],
    [DENVER, 'Tornado Warning', null],
  ]) {
    await ada.call('PUT', '/v1/places/device', position);
    await issue(feature);
    assert.deepEqual(
      [await names(), (await ada.inbox()).map((entry) => entry.outcome)],
      [[shown, ''], [outcome]],
    );
  }
  assert.equal(titles().length, 1);
});

for (const [event, vtec, weather, pushed] of [
  ['Severe Thunderstorm Warning', 'NEW.KBOU.SV.W.0001', THUNDER, 1],
  ['Flood Warning', 'NEW.KBOU.FA.W.0001', GALE, 2],
]) {
  test(`beside a ${event}, our own alert is pushed only if it is about another hazard`, async (t) => {
    const { issue, tornado, titles, ada } = await start(t, { hourly: during(13, 14, weather) });
    await issue(tornado({ event, vtec, hours: 3 }));
    assert.deepEqual([titles().length, (await ada.inbox()).length], [pushed, 2]);
  });
}

test('a pushed briefing leads with the warning', async (t) => {
  const { issue, tornado, pass, pushes } = await start(t, { account: { morningTime: '12:20' } });
  await issue(tornado());
  await pass(30 * MINUTE);
  assert.match(pushes().at(-1).body, /^(An|There is an) official Tornado Warning.*high of/);
});

test('the sample warning says what it is, and never touches a replayed forecast', async (t) => {
  for (const [source, expected] of [
    ['sample', 'Sample Flood Warning'],
    ['replay', ''],
  ]) {
    const { standIn, pass, names, pushes } = await start(t, {
      places: [MIAMI],
      warnings: 'sample',
      weather: { sourceAt: () => source },
    });
    standIn.set('nws', undefined);
    await pass(0);
    assert.deepEqual([await names(), pushes().length], [[expected], expected ? 1 : 0]);
    assert.doesNotMatch(pushes()[0]?.body ?? '', /National Weather Service/);
  }
});

test(
  'two workers read a feed once a minute between them, and tell each warning once',
  needsPostgres,
  async (t) => {
    const first = await start(t, { database: 'postgres' });
    const second = await startWarningServer(t, { beside: first });
    await first.shownTo(first.ada);
    first.nwsSays([first.tornado()]);
    for (let minute = 0; minute < 3; minute++, first.clock.advance(MINUTE))
      await Promise.all([first.runJobs(), second.runJobs()]);
    const { body } = await second.callWith(first.ada.token)('GET', '/v1/warnings');
    assert.deepEqual([first.feedReads().length, first.titles().length, body.warnings.length], [3, 1, 1]);
  },
);

test("a warning keeps the forecast's clock where that differs from the position's", async (t) => {
  const { ada, standIn, shownTo } = await start(t);
  const body = { ...constructedReply(), timezone: 'America/Chicago', utc_offset_seconds: -6 * 3600 };
  standIn.set('forecast', { body });
  const [before] = await shownTo(ada);
  const { zone } = (await ada.call('GET', `/v1/places/${before.id}/forecast`)).body;
  const [after] = await shownTo(ada);
  assert.deepEqual([before.zone.name, after.zone], ['America/Denver', zone]);
  assert.equal(zone.name, 'America/Chicago');
});
