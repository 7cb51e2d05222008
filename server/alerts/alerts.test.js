import assert from 'node:assert/strict';
import { test } from 'node:test';
import { during, layers, stamps } from '../../e2e/support/forecasts.js';
import { AFTERNOON_GALE, GALE, LIVE, startPushServer, THUNDER } from '../../e2e/support/pushes.js';
import { DENVER, LISBON, placeNumber, TOKYO } from '../../e2e/support/server.js';
import { pointsOf } from '../../sandbox/providers.js';
import { CITIES } from '../../sandbox/weather/cities.js';
import { DAY, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { cellAt, cellOf } from '../forecast/cells.js';
import { places } from '../schema/places.js';
import { PAGE } from '../notices/inbox.js';

const clockOf = (time) => new Date(time).toISOString().slice(11, 16);
const summary = ({ hazard, outcome }) => [hazard.type, clockOf(hazard.start), clockOf(hazard.end), outcome];
const near = (place, km) => ({ name: 'Here', lat: place.lat + km / 111, lon: place.lon });

test('acceptance 10: a 95 km/h gust gives one push and one entry, however often the job runs', async (t) => {
  const { subscriber, pass, pushes } = await startPushServer(t, { hourly: AFTERNOON_GALE, ...LIVE });
  const ada = await subscriber();
  await pass(6 * HOUR);
  assert.deepEqual((await ada.inbox()).map(summary), [['damaging_wind', '15:00', '17:00', null]]);
  const [push, ...more] = pushes();
  assert.deepEqual(more, []);
  assert.deepEqual(
    [push.time, push.title, push.body, push.data.placeId],
    [
      '01-05T12:00',
      'Damaging wind forecast · Denver',
      'Damaging wind from 15:00 to 17:00, with gusts to 95 km/h. This is a forecast, not an official warning.',
      ada.places[0].id,
    ],
  );
  assert.deepEqual(
    [push.android.ttl, push.apns.headers['apns-expiration'], push.apns.payload.aps],
    [
      '18000s',
      String(Date.parse('2027-01-05T17:00Z') / 1000),
      { sound: 'default', 'interruption-level': 'time-sensitive' },
    ],
  );
});

test('a hazard is told within 30 minutes of coming 6 hours close, and once', async (t) => {
  const { subscriber, pass, pushes } = await startPushServer(t, { hourly: during(24 + 3, 24 + 5, GALE) });
  await subscriber();
  await pass(DAY);
  const [{ time }, ...more] = pushes();
  assert.ok(time > '01-05T21:00' && time <= '01-05T21:30', time);
  assert.deepEqual(more, []);
});

test('a gale that stays the same gets one push and one entry, however long it lasts', async (t) => {
  const server = await startPushServer(t, { now: '2027-01-05T11:59Z', hourly: during(17, 44, GALE) });
  const ada = await server.subscriber();
  await server.pass(34 * HOUR);
  assert.deepEqual(
    [server.pushes().map(({ time }) => time), (await ada.inbox()).map(summary)],
    [['01-05T11:59'], [['damaging_wind', '17:00', '20:00', null]]],
  );
});

test('thunder, hail and wind in one run give three entries and one push', async (t) => {
  const hourly = during(15, 16, { ...THUNDER, ...GALE, weather_code: 96 });
  const { subscriber, pass, pushes } = await startPushServer(t, { hourly });
  const ada = await subscriber();
  await pass(HOUR);
  assert.deepEqual([(await ada.inbox()).length, pushes().length], [3, 1]);
});

test('a score of 50 with no rain is sent without sound, also where the lifted index needs a second request', async (t) => {
  const unstable = { cape: 1500, lifted_index: -6 };
  const { subscriber, pass, pushes, standIn } = await startPushServer(t, {
    hourly: stamps(15, 16, unstable),
  });
  const whole = standIn.answerOf('forecast');
  standIn.set('forecast', (call) => {
    const reply = JSON.parse(whole(call).body);
    if (!call.query.has('models')) reply.hourly.lifted_index.fill(null);
    return { body: reply };
  });
  await subscriber();
  await pass(0);
  const [{ title, apns, android }] = pushes();
  assert.deepEqual(
    [title, apns.payload.aps.sound, android.notification.channel_id, android.notification.default_sound],
    ['Storms could form · Denver', undefined, 'quiet', false],
  );
});

test('the entry follows a hazard that wavers, moves, vanishes, returns and ends early, with no new push', async (t) => {
  const { subscriber, pass, pushes, forecastIs } = await startPushServer(t, { hourly: AFTERNOON_GALE });
  const ada = await subscriber();
  await pass(0);
  async function after(hourly, span = 30 * MINUTE) {
    forecastIs(hourly);
    await pass(span);
    const [entry, ...more] = await ada.inbox();
    assert.deepEqual(more, []);
    return [...summary(entry).slice(1), entry.hazard.gust];
  }
  assert.deepEqual(await after(during(15, 17, { wind_gusts_10m: 119 })), ['15:00', '17:00', null, 119]);
  assert.deepEqual(await after(during(16, 18, GALE)), ['16:00', '18:00', null, 95]);
  assert.deepEqual(await after(undefined), ['16:00', '18:00', 'dropped', 95]);
  assert.deepEqual(await after(during(15, 18, GALE), 2 * HOUR), ['15:00', '18:00', null, 95]);
  assert.deepEqual(await after(undefined), ['15:00', '16:00', null, 95]);
  assert.equal(pushes().length, 1);
});

test("the device's place within 5 km of a saved one shares its push, and further off has its own", async (t) => {
  const { subscriber, pass, pushes } = await startPushServer(t, { hourly: AFTERNOON_GALE });
  const device = (km) => ({ ...near(DENVER, km), isDeviceLocation: true });
  const close = await subscriber({ subject: 'close', places: [device(4.9), DENVER] });
  const far = await subscriber({ subject: 'far', places: [device(5.2), DENVER] });
  const fixed = await subscriber({ subject: 'fixed', places: [near(DENVER, 3), DENVER] });
  await pass(HOUR);
  const count = (user) => pushes().filter(({ token }) => token === user.pushToken).length;
  assert.deepEqual([count(close), count(far), count(fixed), (await close.inbox()).length], [1, 2, 2, 2]);
});

test("a device's place that keeps moving is told once, and its entry closes when it leaves the storm", async (t) => {
  const hourly = (stamp) => stamp.lat < 41 && during(12, 18, GALE)(stamp);
  const { subscriber, pass, pushes } = await startPushServer(t, { hourly });
  const ada = await subscriber({ places: [{ ...DENVER, isDeviceLocation: true }] });
  for (const km of [15, 30, 45, 300]) {
    await pass(10 * MINUTE);
    await ada.call('PUT', '/v1/places/device', { ...near(DENVER, km), name: `At ${km}` });
  }
  await pass(10 * MINUTE);
  const entries = (await ada.inbox()).map(({ placeName, outcome }) => [placeName, outcome]);
  assert.deepEqual([entries, pushes().length], [[['At 45', 'left']], 1]);
});

test('a place whose switch is off gets nothing, and is not even screened', async (t) => {
  const { subscriber, pass, pushes, standIn } = await startPushServer(t, { hourly: AFTERNOON_GALE });
  const ada = await subscriber();
  const turn = (alertsEnabled) => ada.call('PATCH', `/v1/places/${ada.places[0].id}`, { alertsEnabled });
  assert.deepEqual([ada.places[0].alertsEnabled, (await turn(false)).body[0].alertsEnabled], [true, false]);
  await pass(HOUR);
  assert.deepEqual([await ada.inbox(), pushes(), standIn.calls('forecast')], [[], [], []]);
  await turn(true);
  await pass(MINUTE);
  assert.equal(pushes().length, 1);
});

test('a calm cell costs one lean call in 55 minutes, shared by its users and batched with others', async (t) => {
  const { subscriber, pass, standIn } = await startPushServer(t);
  for (const subject of ['ada', 'bob']) await subscriber({ subject, places: [DENVER, TOKYO, LISBON] });
  await pass(2 * HOUR);
  const calls = standIn.calls('forecast').map(({ query }) => {
    const variables = ['current', 'minutely_15', 'hourly', 'daily'].flatMap(
      (block) => query.get(block)?.split(',') ?? [],
    );
    return [pointsOf(query).length, variables.length <= 10];
  });
  assert.deepEqual(calls, Array(3).fill([3, true]));
});

test('no alert comes from a forecast over an hour old', async (t) => {
  const { subscriber, pass, pushes, standIn, clock } = await startPushServer(t, { hourly: AFTERNOON_GALE });
  const ada = await subscriber();
  await ada.call('GET', `/v1/places/${ada.places[0].id}/forecast`);
  const healthy = standIn.answerOf('forecast');
  standIn.set('forecast', (call) => (call.query.has('daily') ? { status: 503 } : healthy(call)));
  clock.advance(61 * MINUTE);
  await pass(10 * MINUTE);
  assert.deepEqual([await ada.inbox(), pushes()], [[], []]);
  standIn.set('forecast', healthy);
  await pass(5 * MINUTE);
  assert.equal(pushes().length, 1);
});

test('one bad cell or user stops nobody else, and no log names a place', async (t) => {
  const { subscriber, pass, pushes, standIn, db, logs } = await startPushServer(t, {
    hourly: AFTERNOON_GALE,
  });
  const healthy = standIn.answerOf('forecast');
  standIn.set('forecast', (call) => {
    const replies = [JSON.parse(healthy(call).body)].flat();
    const isBad = (index) => pointsOf(call.query)[index].lat === TOKYO.lat;
    return { body: replies.map((reply, index) => (isBad(index) ? { hourly: 'broken' } : reply)) };
  });
  await db.execute("alter table notices add check (user_id <> 'bob')");
  const ada = await subscriber({ places: [TOKYO, DENVER] });
  await subscriber({ subject: 'bob' });
  const eve = await subscriber({ subject: 'eve' });
  await pass(10 * MINUTE);
  assert.deepEqual(
    pushes()
      .map(({ token }) => token)
      .sort(),
    [ada.pushToken, eve.pushToken].sort(),
  );
  assert.match(logs.join(), /cells not checked.*row failed/s);
  assert.doesNotMatch(logs.join(), /Denver|Tokyo|39\.74|35\.69|stand-in:/);
});

test("a place's name stays text, and the longest fits a push", async (t) => {
  const { subscriber, pass, pushes } = await startPushServer(t, { hourly: AFTERNOON_GALE });
  const names = ['{gust:wind} $& <b>"x"</b>\\', '🌩'.repeat(60)];
  await subscriber({ places: names.map((name, n) => ({ ...placeNumber(n), name })) });
  await pass(0);
  assert.deepEqual(
    pushes()
      .map(({ title }) => title.split(' · ')[1])
      .sort(),
    names.toSorted(),
  );
});

test('the inbox is newest first, in pages, for 30 days, and an entry goes with its place', async (t) => {
  const hourly = layers(during(13, 14, THUNDER), (stamp) => stamp.lat === 10 && during(13, 18, GALE)(stamp));
  const { subscriber, pass, clock, runJobs, forecastIs } = await startPushServer(t, { hourly });
  const ada = await subscriber({ places: [placeNumber(0)] });
  const bob = await subscriber({ subject: 'bob', places: [] });
  await pass(0);
  for (let n = 1; n <= PAGE + 5; n++) await ada.addPlace(placeNumber(n));
  await pass(3 * HOUR);

  const first = (await ada.call('GET', '/v1/alerts')).body;
  const second = (await ada.call('GET', `/v1/alerts?before=${first.next}`)).body;
  const ids = [...first.alerts.slice(0, PAGE), ...second.alerts].map(({ id }) => id);
  assert.deepEqual([ids, ids.length, second.next], [ids.toSorted((a, b) => b - a), PAGE + 7, null]);
  // It is older than a page, but still in force.
  assert.deepEqual(first.alerts.slice(PAGE).map(summary), [['damaging_wind', '13:00', '18:00', null]]);
  assert.deepEqual(await bob.inbox(), []);
  assert.match((await ada.call('GET', '/v1/alerts?before=x')).body.message, /^before: /);

  await ada.call('DELETE', `/v1/places/${ada.places[0].id}`);
  assert.equal((await ada.call('GET', `/v1/alerts?before=${first.next}`)).body.alerts.length, 5);
  forecastIs(undefined);
  clock.advance(30 * DAY - 4 * HOUR);
  await runJobs();
  assert.equal((await ada.inbox()).length, PAGE);
  clock.advance(HOUR);
  await runJobs();
  assert.deepEqual(await ada.inbox(), []);
});

test('the read mark never goes back', async (t) => {
  const ada = await (await startPushServer(t)).subscriber();
  const mark = async (id) =>
    (await ada.call('PATCH', '/v1/account', { alertsReadThrough: id })).body.alertsReadThrough;
  assert.deepEqual([await mark(7), await mark(3)], [7, 7]);
});

test('sample weather has a place for each alert at any hour, and its pushes say that they are samples', async (t) => {
  for (const now of ['2027-01-05T00:10Z', '2027-07-05T15:40Z']) {
    const { subscriber, pass, pushes, standIn } = await startPushServer(t, { now });
    standIn.set('forecast', undefined);
    const ada = await subscriber({ places: CITIES.filter(({ hazard }) => hazard) });
    await pass(0);
    const types = new Set((await ada.inbox()).map(({ hazard }) => hazard.type));
    assert.deepEqual([...types].sort(), ['damaging_wind', 'freezing_rain', 'hail', 'thunderstorm']);
    for (const { body } of pushes()) assert.match(body, /Sample weather, not a real forecast\.$/);
  }
});

test("the database's cell of a place is the forecast's", async (t) => {
  const { subscriber, db } = await startPushServer(t);
  const points = [
    [90, 180],
    [-90, -180],
    [0.005, -0.005],
    [-33.865, 151.215],
    [39.745, -104.985],
    [10.125, -179.999],
  ];
  await subscriber({ places: points.map(([lat, lon]) => ({ name: 'Edge', lat, lon })) });
  const rows = await db.select().from(places);
  assert.equal(rows.length, points.length);
  for (const row of rows) assert.equal(JSON.stringify(cellAt(row.cell)), JSON.stringify(cellOf(row)));
});
