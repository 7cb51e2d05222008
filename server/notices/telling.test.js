// What is told, and what is not told again, as the weather and the user change.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { during, layers, stamps, wet } from '../../e2e/support/forecasts.js';
import { savePlan } from '../../e2e/support/plans.js';
import { AFTERNOON_GALE, GALE, THUNDER } from '../../e2e/support/pushes.js';
import { DENVER, LISBON, placeNumber } from '../../e2e/support/server.js';
import { boxAround, nwsFeature, startWarningServer } from '../../e2e/support/warnings.js';
import { fcmError } from '../../sandbox/fcm/errors.js';
import { DAY, HOUR, MINUTE } from '../../src/services/weather/time.js';

const WORK = { name: 'Work', lat: 39.7, lon: -104.8 };
const CHICAGO = { name: 'Chicago', lat: 41.88, lon: -87.63 };
const HERE = { ...DENVER, isDeviceLocation: true };

async function start(t, { places = [DENVER], account, device, ...options } = {}) {
  const server = await startWarningServer(t, options);
  const ada = await server.subscriber({ places, account, device });
  const warning = (fields) =>
    nwsFeature({ now: server.clock(), geometry: boxAround(DENVER, 0.3), ...fields });
  async function issue(...features) {
    server.nwsSays(features);
    server.clock.advance(MINUTE);
    await server.pass(0);
  }
  return {
    ...{ ...server, ada, warning, issue },
    told: () => server.pushes().map(({ time, title }) => `${time.slice(6)} ${title}`),
    titles: () => server.pushes().map(({ title }) => title),
    tones: () => server.pushes().map(({ apns }) => apns.payload.aps['interruption-level']),
    fcmIsDown: (isDown) => (server.fcm.answer = () => (isDown ? fcmError('UNAVAILABLE') : undefined)),
  };
}

describe('a warning that waits for FCM', () => {
  test('goes to the place that it still covers', async (t) => {
    const { issue, warning, fcmIsDown, pass, titles } = await start(t, { places: [DENVER, WORK] });
    fcmIsDown(true);
    await issue(warning());
    await issue(warning({ vtec: 'CON.KBOU.TO.W.0001', geometry: boxAround(WORK, 0.05) }));
    fcmIsDown(false);
    await pass(MINUTE);
    assert.deepEqual(titles(), ['Tornado Warning · Work']);
  });

  test('reaches a phone that has left and returned', async (t) => {
    const { ada, issue, warning, fcmIsDown, pass, titles } = await start(t, { places: [HERE] });
    fcmIsDown(true);
    await issue(warning());
    for (const position of [LISBON, DENVER]) {
      await ada.call('PUT', '/v1/places/device', position);
      await pass(MINUTE);
    }
    fcmIsDown(false);
    await pass(MINUTE);
    assert.deepEqual(titles(), ['Tornado Warning · Denver']);
  });

  test('outlives its first end, and names the new one', async (t) => {
    const { issue, warning, fcmIsDown, pass, pushes } = await start(t);
    fcmIsDown(true);
    await issue(warning({ hours: 0.1 }));
    await issue(warning({ vtec: 'EXT.KBOU.TO.W.0001' }));
    await pass(10 * MINUTE);
    fcmIsDown(false);
    await pass(MINUTE);
    assert.deepEqual(
      pushes().map(({ body }) => body.split('.')[0]),
      ['Until 06:01 local time'],
    );
  });

  for (const seconds of [1, 660, 960]) {
    test(`is tried each 10 to 30 seconds through an outage of ${seconds} s`, async (t) => {
      const { issue, warning, fcm, clock, pass } = await start(t);
      const back = clock() + MINUTE + seconds * 1000;
      const tries = [];
      fcm.answer = () => (tries.push(clock()) && clock() < back ? fcmError('UNAVAILABLE') : undefined);
      await issue(warning());
      await pass(seconds * 1000 + MINUTE);
      const waits = tries.slice(1).map((time, index) => (time - tries[index]) / 1000);
      assert.deepEqual([fcm.accepted.length, waits[0], waits.filter((s) => s < 10 || s > 30)], [1, 10, []]);
    });
  }
});

test('pushes leave in the order of their urgency, whoever has waited longest', async (t) => {
  const { subscriber, issue, warning, fcmIsDown, pass, clock, runJobs, titles } = await start(t, {
    hourly: AFTERNOON_GALE,
    account: { morningTime: '12:05' },
  });
  await subscriber({ subject: 'bob', places: [CHICAGO] });
  fcmIsDown(true);
  await pass(10 * MINUTE);
  const flood = warning({ event: 'Flood Warning', vtec: 'NEW.KBOU.FA.W.0001' });
  await issue(flood);
  await issue(flood, warning({ geometry: boxAround(CHICAGO), hours: 0.5 }));
  fcmIsDown(false);
  clock.advance(5 * MINUTE);
  await runJobs();
  assert.deepEqual(
    [titles().slice(0, 2).sort(), titles().slice(2, 4).sort(), titles().slice(4)],
    [
      ['Flood Warning · Denver', 'Tornado Warning · Chicago'],
      ['Damaging wind forecast · Chicago', 'Damaging wind forecast · Denver'],
      ['Morning briefing · Denver'],
    ],
  );
});

describe('a forecast hazard', () => {
  for (const [hours, expected] of [
    [1 / 3, ['Severe Thunderstorm Warning · Denver', 'Damaging wind forecast · Denver']],
    [4, ['Severe Thunderstorm Warning · Denver']],
  ]) {
    test(`of five hours beside a warning of ${Math.round(hours * 60)} minutes`, async (t) => {
      const hourly = during(12, 17, { wind_gusts_10m: 110 });
      const { issue, warning, pass, titles } = await start(t, { hourly });
      await issue(warning({ event: 'Severe Thunderstorm Warning', vtec: 'NEW.KBOU.SV.W.0001', hours }));
      await pass(6 * HOUR);
      assert.deepEqual(titles(), expected);
    });
  }

  test('is pushed when the warning that stood in for it is cancelled', async (t) => {
    const { issue, warning, pass, titles } = await start(t, { hourly: during(12, 17, GALE) });
    const wind = { event: 'High Wind Warning', hours: 6 };
    await issue(warning({ ...wind, vtec: 'NEW.KBOU.HW.W.0001' }));
    await pass(HOUR);
    assert.equal(titles().length, 1);
    await issue(warning({ ...wind, vtec: 'CAN.KBOU.HW.W.0001' }));
    assert.deepEqual(titles(), ['High Wind Warning · Denver', 'Damaging wind forecast · Denver']);
  });

  test('that was only possible sounds once it is forecast, and both entries stay', async (t) => {
    const unstable = stamps(15, 16, { cape: 3000, lifted_index: -6 });
    const { ada, forecastIs, pass, titles, tones } = await start(t, { hourly: unstable });
    await pass(10 * MINUTE);
    forecastIs(layers(unstable, during(15, 17, THUNDER)));
    await pass(8 * HOUR);
    assert.deepEqual(titles(), ['Storms could form · Denver', 'Thunderstorms forecast · Denver']);
    assert.deepEqual(tones(), ['passive', 'time-sensitive']);
    assert.deepEqual(
      (await ada.inbox()).map(({ hazard }) => hazard.isPossible),
      [false, true],
    );
  });

  for (const [gust, second] of [
    [130, '13:30'],
    [119, '18:00'],
  ]) {
    test(`in a separate spell of ${gust} km/h after one of 95 has its own entry, and a push at ${second}`, async (t) => {
      const first = during(12, 13, GALE);
      const { ada, forecastIs, pass, told } = await start(t, { hourly: first });
      await pass(HOUR + MINUTE);
      forecastIs(layers(first, during(17, 20, { wind_gusts_10m: gust })));
      await pass(9 * HOUR);
      const times = told().map((each) => each.slice(0, 5));
      assert.ok(
        times.length === 2 && times[1] <= second && (gust === 130 || times[1] === second),
        times.join(),
      );
      assert.deepEqual(
        (await ada.inbox()).map(({ hazard }) => hazard.gust),
        [gust, 95],
      );
    });
  }

  test('is news again where the phone has travelled to', async (t) => {
    const { ada, pass, titles } = await start(t, { hourly: during(12, 20, GALE), places: [HERE] });
    await pass(HOUR);
    await ada.call('PUT', '/v1/places/device', CHICAGO);
    await pass(HOUR);
    assert.deepEqual(titles(), ['Damaging wind forecast · Denver', 'Damaging wind forecast · Chicago']);
  });

  test('of heat on days in a row is one spell, and is pushed only to those who ask', async (t) => {
    const hourly = ({ hour, day }) =>
      day < 3 && hour >= 14 && hour <= 17 ? { apparent_temperature: 42 } : {};
    const { ada, subscriber, pass, pushes } = await start(t, { hourly });
    const bob = await subscriber({ subject: 'bob', account: { pushExtremes: true } });
    await pass(3 * DAY);
    assert.deepEqual(
      pushes().map(({ token, title }) => [token, title]),
      [[bob.pushToken, 'Dangerous heat forecast · Denver']],
    );
    assert.equal((await ada.inbox()).length, 1);
  });
});

describe('what was silenced is not told', () => {
  const bell = (alertsEnabled) => (ada) =>
    ada.call('PATCH', `/v1/places/${ada.places[0].id}`, { alertsEnabled });
  const switches = (isOn) => (ada) =>
    ada.call('PATCH', '/v1/account', { pushWind: isOn, pushWarnings: isOn });
  const permit = (permission) => (ada) => ada.allowPush({ token: ada.pushToken, permission });
  for (const [name, [off, on]] of Object.entries({
    "a place's bell": [bell(false), bell(true)],
    "a kind's switch": [switches(false), switches(true)],
    "the phone's permission": [permit('denied'), permit('granted')],
  })) {
    test(`${name} brings one push for each when it is turned on, and no more when turned again`, async (t) => {
      const { ada, issue, warning, pass, titles } = await start(t, { hourly: AFTERNOON_GALE });
      await off(ada);
      await issue(warning({ event: 'Flood Warning', vtec: 'NEW.KBOU.FA.W.0001', hours: 5 }));
      await pass(10 * MINUTE);
      assert.deepEqual(titles(), []);
      for (const turn of [on, off, on]) {
        await turn(ada);
        await pass(2 * MINUTE);
      }
      assert.deepEqual(titles(), ['Flood Warning · Denver', 'Damaging wind forecast · Denver']);
    });
  }
});

test('each switch silences its own kind, and none silences danger to life', async (t) => {
  const kinds = {
    pushThunder: [THUNDER, /^Thunderstorms/],
    pushIce: [wet(1, 66), /^Freezing rain/],
    pushWind: [GALE, /^Damaging wind/],
    pushHeavy: [wet(16, 65), /^Heavy rain/],
    pushExtremes: [{ apparent_temperature: -35 }, /^Dangerous cold/],
    pushWarnings: [{}, /^Flood Warning/],
    pushAdvisories: [{}, /^Dense Fog Advisory/],
  };
  const names = Object.keys(kinds);
  const places = names.map((_, n) => placeNumber(n * 10));
  const hourly = (stamp) => during(14, 16, kinds[names[stamp.lat - 10]]?.[0] ?? {})(stamp);
  const { subscriber, issue, warning, pass, pushes } = await start(t, { hourly, places: [] });
  const users = [];
  for (const name of names) {
    const account = Object.fromEntries(names.map((each) => [each, each === name]));
    users.push(await subscriber({ subject: name, account, places: [...places, DENVER] }));
  }
  await issue(
    warning(),
    warning({ event: 'Tornado Watch', vtec: 'NEW.KBOU.TO.A.0001' }),
    warning({ event: 'Flood Warning', vtec: 'NEW.KBOU.FA.W.0001' }),
    warning({ event: 'Dense Fog Advisory', vtec: 'NEW.KBOU.FG.Y.0001' }),
  );
  await pass(MINUTE);
  for (const [index, user] of users.entries()) {
    const titles = pushes().flatMap(({ token, title }) => (token === user.pushToken ? title : []));
    const others = titles.filter((title) => !title.startsWith('Tornado'));
    assert.deepEqual([titles.length, others.length, (await user.inbox()).length], [3, 1, 9], names[index]);
    assert.match(others[0], kinds[names[index]][1]);
  }
});

test('a warning is told again when the agency raises it, and not when it lowers it', async (t) => {
  const { ada, issue, warning, titles } = await start(t);
  const update = (threat) => {
    const feature = warning({ vtec: 'CON.KBOU.TO.W.0001' });
    feature.properties.parameters.tornadoDamageThreat = threat && [threat];
    return feature;
  };
  await issue(warning());
  for (const threat of ['CATASTROPHIC', undefined, 'CATASTROPHIC']) await issue(update(threat));
  assert.deepEqual(titles(), ['Tornado Warning · Denver', 'Tornado Emergency · Denver']);
  assert.equal((await ada.inbox()).filter(({ outcome }) => outcome === null).length, 1);
});

test('Undo brings a place back with its id and its inbox, and nothing is pushed again', async (t) => {
  const { ada, pass, titles } = await start(t, { hourly: AFTERNOON_GALE });
  await pass(0);
  const before = await ada.inbox();
  await ada.call('DELETE', `/v1/places/${ada.places[0].id}`);
  await pass(MINUTE);
  assert.deepEqual(await ada.inbox(), []);
  assert.equal((await ada.addPlace(ada.places[0])).id, ada.places[0].id);
  await pass(HOUR);
  assert.deepEqual([await ada.inbox(), titles().length], [before, 1]);
});

test("nobody can take over a stranger's deleted place", async (t) => {
  const { ada, subscriber, pass } = await start(t, { hourly: AFTERNOON_GALE });
  await pass(0);
  await ada.call('DELETE', `/v1/places/${ada.places[0].id}`);
  const eve = await subscriber({ subject: 'eve', places: [ada.places[0]] });
  assert.notEqual(eve.places[0].id, ada.places[0].id);
  assert.deepEqual(await eve.inbox(), []);
});

test('an entry has the name that its place has now', async (t) => {
  const { ada, pass } = await start(t, { hourly: AFTERNOON_GALE });
  await pass(6 * HOUR);
  await ada.call('PATCH', `/v1/places/${ada.places[0].id}`, { name: 'Home' });
  assert.equal((await ada.inbox())[0].placeName, 'Home');
});

describe('zones', () => {
  const inZone = (zone) => ({ geometry: null, zones: [zone], hours: 40 * 24 });

  test('hold for a phone that has moved 2 km, until its new ones are known', async (t) => {
    const { ada, issue, warning, standIn, pass, namesFor } = await start(t, { places: [HERE] });
    await issue(warning(inZone('forecast/XXZ000')));
    const healthy = standIn.answerOf('nws');
    standIn.set('nws', (call) => (call.path.includes('/points/') ? { status: 500 } : healthy(call)));
    await ada.call('PUT', '/v1/places/device', { ...DENVER, lat: DENVER.lat + 0.02 });
    await pass(10 * MINUTE);
    assert.deepEqual([await namesFor(ada), (await ada.inbox())[0].outcome], [['Tornado Warning'], null]);
  });

  test('are asked for again each month', async (t) => {
    let zone = 'forecast/XXZ000';
    const { issue, warning, clock, pass, titles } = await start(t, { zonesOf: () => [zone] });
    await pass(0);
    zone = 'forecast/XXZ001';
    clock.advance(31 * DAY);
    await issue(warning(inZone(zone)));
    assert.deepEqual(titles(), ['Tornado Warning · Denver']);
  });
});

test('a warning that ends in the year 10000, or a point that Open-Meteo refuses, costs nobody else', async (t) => {
  const { subscriber, issue, warning, standIn, pass, titles } = await start(t, { hourly: AFTERNOON_GALE });
  await subscriber({ subject: 'bob', places: [LISBON] });
  const healthy = standIn.answerOf('forecast');
  standIn.set('forecast', (call) =>
    call.query.get('latitude').includes(String(LISBON.lat)) ? { status: 400 } : healthy(call),
  );
  await issue(
    warning({ event: 'Flood Watch', vtec: 'NEW.KBOU.FA.A.0001', ends: '9999-12-31T23:59:00-06:00' }),
    warning({ hours: 0.5 }),
  );
  await pass(MINUTE);
  assert.deepEqual(titles(), ['Tornado Warning · Denver', 'Damaging wind forecast · Denver']);
});

describe('a briefing', () => {
  test('that is switched off while it waits is not sent', async (t) => {
    const { ada, fcmIsDown, pass, titles } = await start(t, { account: { morningTime: '12:05' } });
    fcmIsDown(true);
    await pass(10 * MINUTE);
    await ada.call('PATCH', '/v1/account', { morningTime: null });
    fcmIsDown(false);
    await pass(HOUR);
    assert.deepEqual(titles(), []);
  });

  test("tells the day's plans at the other places too", async (t) => {
    const hourly = (stamp) => (stamp.lat === WORK.lat ? during(16, 19, wet(3))(stamp) : {});
    const places = [DENVER, WORK].map((place) => ({ ...place, timezone: 'UTC' }));
    const { ada, pass, pushes } = await start(t, { hourly, places, account: { morningTime: '12:20' } });
    await savePlan(ada, ada.places[1]);
    await pass(30 * MINUTE);
    assert.match(pushes()[0].body, /17:00 ride at Work/);
  });

  test('comes on time from a stored forecast while the provider hangs', async (t) => {
    const { ada, standIn, clock, services, told } = await start(t, { account: { morningTime: '13:20' } });
    await ada.call('GET', `/v1/places/${ada.places[0].id}/forecast`);
    standIn.hang('forecast');
    clock.advance(80 * MINUTE);
    const calls = standIn.calls('forecast').length;
    const { signal } = new AbortController();
    await services.briefings.writeDue(signal);
    await services.sender.sendDue(signal);
    assert.deepEqual(
      [told(), standIn.calls('forecast').length],
      [['13:20 Morning briefing · Denver'], calls],
    );
  });
});

describe('an outage', () => {
  for (const [name, cause, minutes, fail] of [
    [
      'FCM refuses all',
      /^Pushes have waited.*HTTP 403/,
      2,
      ({ fcm }) => (fcm.answer = () => fcmError('SENDER_ID_MISMATCH')),
    ],
    ['FCM is down', /^Pushes have waited.*HTTP 503/, 2, ({ fcmIsDown }) => fcmIsDown(true)],
    [
      'NWS fails',
      /^National Weather Service has not been read.*500/,
      5,
      ({ nwsSays }) => nwsSays({ status: 500 }),
    ],
    [
      'Open-Meteo fails',
      /^Places have gone unchecked/,
      5,
      ({ standIn }) => standIn.set('forecast', { status: 500 }),
    ],
  ]) {
    test(`makes health degraded after ${minutes} minutes when ${name}`, async (t) => {
      const server = await start(t, { hourly: AFTERNOON_GALE });
      const health = async () => (await server.callWith()('GET', '/v1/health')).body;
      fail(server);
      await server.pass((minutes - 1) * MINUTE);
      assert.deepEqual((await health()).causes, []);
      await server.pass(MINUTE + 1000);
      const { status, causes } = await health();
      assert.deepEqual([status, causes.length], ['degraded', 1]);
      assert.match(causes[0], cause);

      server.fcmIsDown(false);
      server.forecastIs(AFTERNOON_GALE);
      await server.issue(server.warning());
      await server.pass(5 * MINUTE);
      assert.equal((await health()).status, 'ok');
    });
  }

  test('shows in when each place was last checked', async (t) => {
    const { ada, standIn, pass, clock } = await start(t);
    const checks = async () => (await ada.call('GET', '/v1/alerts')).body.checks;
    const [placeId, checkedAt] = [ada.places[0].id, clock()];
    assert.deepEqual(await checks(), [{ placeId, checkedAt: null, isLate: false }]);
    await pass(0);
    standIn.set('forecast', { status: 500 });
    await pass(59 * MINUTE);
    assert.deepEqual(await checks(), [{ placeId, checkedAt, isLate: false }]);
    await pass(2 * MINUTE);
    assert.deepEqual(await checks(), [{ placeId, checkedAt, isLate: true }]);
  });
});
