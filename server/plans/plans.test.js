import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { outcome } from '../../e2e/support/accounts.js';
import { constructedReply, during, wet } from '../../e2e/support/forecasts.js';
import { savePlan } from '../../e2e/support/plans.js';
import { AFTERNOON_GALE, LIVE, startPushServer } from '../../e2e/support/pushes.js';
import { DENVER, needsPostgres } from '../../e2e/support/server.js';
import { DAY, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { plans } from '../schema/plans.js';

const HOME = { ...DENVER, timezone: 'UTC', alertsEnabled: false };
const WET_EVENINGS = ({ hour }) => (hour >= 14 && hour <= 23 ? wet(3) : {});

/** Ada has one plan, which has had its first check. */
async function start(t, { plan, places = [HOME], ...options } = {}) {
  const server = await startPushServer(t, { ...LIVE, ...options });
  const ada = await server.subscriber({ places });
  const [saved] = (await savePlan(ada, ada.places[0], plan)).body;
  await server.pass(0);
  const told = () => server.pushes().map(({ time, title }) => `${time} ${title}`);
  const fullFetches = () => server.standIn.calls('forecast').filter(({ query }) => query.has('daily')).length;
  return { ...server, ada, saved, told, fullFetches };
}

describe('saving', () => {
  test("a plan's own terms are kept through other changes, and senseless ones are refused with their cause", async (t) => {
    const terms = {
      limits: { gust: [50, 70] },
      heading: 90,
      back: { from: '21:00', to: '21:30' },
      directions: [225],
    };
    const { ada, saved } = await start(t, { plan: terms });
    const change = (fields) => ada.call('PATCH', `/v1/plans/${saved.id}`, fields);
    assert.deepEqual((await change({ name: 'Club' })).body, [{ ...saved, ...terms, name: 'Club' }]);
    for (const [fields, cause] of [
      [{ limits: { gust: [50, 200] } }, /Gusts: a limit lies between/],
      [{ limits: { fog: [1, 2] } }, /fog/],
      [{ heading: 100 }, /heading/],
      [{ back: { from: '17:30', to: '18:00' } }, /The way back must start after/],
    ]) {
      const { status, body } = await change(fields);
      assert.equal(status, 400);
      assert.match(JSON.stringify(body), cause);
    }
  });

  test("a way back is checked too, by the plan's own limits, and told in its user's units", async (t) => {
    const plan = {
      from: '15:00',
      to: '15:30',
      back: { from: '21:00', to: '21:30' },
      limits: { gust: [25, 30] },
    };
    const { ada, pushes, pass, standIn, clock } = await start(t, { plan });
    await ada.call('PATCH', '/v1/account', { windUnit: 'kn' });
    standIn.set('forecast', {
      body: constructedReply({ now: clock(), hourly: during(20, 23, { wind_gusts_10m: 33 }) }),
    });
    await pass(9 * HOUR);
    assert.deepEqual(
      pushes().map(({ title }) => title.split(' · ')[0]),
      ['Ride is now poor'],
    );
    assert.match(pushes()[0].body, /21:00–21:30 was good\. Gusts to 18.kn/);
  });

  test('a change touches only its own fields, and brings no deleted plan back', async (t) => {
    const { ada, saved, subscriber } = await start(t, { plan: { name: 'Way home', notifies: false } });
    const change = (fields, { call } = ada) => call('PATCH', `/v1/plans/${saved.id}`, fields);
    assert.deepEqual((await change({ isPaused: true })).body, [{ ...saved, isPaused: true }]);
    const refused = [
      await change({ to: '17:00' }),
      await change({ paused: true }),
      await change({}, await subscriber({ subject: 'bo' })),
    ];
    await ada.call('DELETE', `/v1/plans/${saved.id}`);
    refused.push(await change({ isPaused: false }));
    assert.deepEqual(
      refused.map(({ status }) => status),
      [400, 400, 404, 404],
    );
    assert.deepEqual((await ada.call('GET', '/v1/plans')).body, []);
  });

  test('is safe to repeat, and bad input names its fault and changes nothing', async (t) => {
    const { ada, saved, subscriber } = await start(t);
    const save = (fields) => savePlan(ada, ada.places[0], fields, saved.id);
    const { body } = await save({
      name: '  <b>Ride</b> ',
      from: '7:05',
      to: '8:00',
      date: null,
      weekdays: [3, 1, 3],
    });
    assert.deepEqual(
      body.map(({ name, from, weekdays }) => [name, from, weekdays]),
      [['<b>Ride</b>', '07:05', [1, 3]]],
    );
    for (const [fields, message] of [
      [{ date: '2027-01-04' }, /already passed/],
      [{ date: '2027-02-30' }, /date that exists/],
      [{ to: '17:00' }, /same time/],
      [{ to: '24:30' }, /00:00 to 23:59/],
      [{ weekdays: [1] }, /not both/],
      [{ name: 'x'.repeat(41) }, /at most 40/],
    ]) {
      const reply = await save(fields);
      assert.deepEqual([reply.status, message.test(reply.body.message)], [400, true], reply.body.message);
    }
    const eve = await subscriber({ subject: 'eve' });
    assert.deepEqual(outcome(await savePlan(eve, eve.places[0], { date: '2027-01-09' }, saved.id)), [
      404,
      'plan_not_found',
    ]);
    assert.deepEqual(outcome(await eve.call('DELETE', `/v1/plans/${saved.id}`)), [404, 'plan_not_found']);
    assert.deepEqual((await ada.call('GET', '/v1/plans')).body, body);
  });

  test('of ten at once at 19 plans, one is saved', needsPostgres, async (t) => {
    const { ada, saved } = await start(t, { database: 'postgres' });
    for (let n = 1; n < 19; n++) await savePlan(ada, ada.places[0]);
    const replies = await Promise.all(Array.from({ length: 10 }, () => savePlan(ada, ada.places[0])));
    assert.equal(replies.filter((reply) => outcome(reply)[1] === 'plan_limit').length, 9);
    assert.equal((await savePlan(ada, ada.places[0], { name: 'Edited' }, saved.id)).body.length, 20);
  });

  test('a plan goes with its place, comes back with it, and goes once it is over', async (t) => {
    const { ada, saved, pass, db } = await start(t, { plan: { name: 'Ride home' } });
    await ada.call('DELETE', `/v1/places/${saved.placeId}`);
    assert.deepEqual((await ada.call('GET', '/v1/plans')).body, []);
    await ada.addPlace(ada.places[0]);
    assert.deepEqual((await ada.call('GET', '/v1/plans')).body, [saved]);
    await pass(6 * HOUR);
    assert.equal(await db.$count(plans), 0);
  });
});

describe('watching', () => {
  test('a change that holds for two checks gives one push and one entry, which say what changed', async (t) => {
    const { ada, saved, forecastIs, pass, pushes, told } = await start(t, { plan: { name: 'Ride home' } });
    forecastIs(WET_EVENINGS);
    await pass(6 * HOUR);
    assert.deepEqual(told(), ['01-05T14:30 Ride home is now poor · Denver']);
    const [{ body, data, android }] = pushes();
    assert.equal(body, 'Today 17:00–17:45 was good. Rain, 2.3 mm. Feels like 14°, gusts to 20 km/h.');
    assert.deepEqual([data.planId, android.notification.channel_id], [saved.id, 'plan']);
    assert.deepEqual(
      (await ada.inbox()).map(({ planChange }) => [planChange.was, planChange.verdict.level]),
      [['good', 'poor']],
    );
  });

  test('Undo brings a deleted plan back with its change and its entry, and nothing is told twice', async (t) => {
    const { ada, saved, pass, forecastIs, told } = await start(t, { plan: { from: '21:00', to: '22:00' } });
    forecastIs(WET_EVENINGS);
    await pass(4 * HOUR);
    const state = async () => [(await ada.call('GET', '/v1/plans')).body, await ada.inbox(), told()];
    const before = await state();
    assert.deepEqual([before[0][0].change.was, told().length], ['good', 1]);
    await ada.call('DELETE', `/v1/plans/${saved.id}`);
    await savePlan(ada, ada.places[0], { from: '21:00', to: '22:00' }, saved.id);
    await pass(HOUR);
    assert.deepEqual(await state(), before);
  });

  test("a one-off plan at the device's place keeps its moment if the phone's new clock has passed it", async (t) => {
    const { ada, pass } = await start(t, { places: [{ ...HOME, isDeviceLocation: true }] });
    await ada.call('PUT', '/v1/places/device', { name: 'Tokyo', lat: 35.69, lon: 139.69 });
    await pass(MINUTE);
    const [{ date, from, to }] = (await ada.call('GET', '/v1/plans')).body;
    assert.deepEqual([date, from, to], ['2027-01-06', '02:00', '02:45']);
  });

  test('a verdict that wavers is never told', async (t) => {
    const { ada, forecastIs, pass, told } = await start(t);
    for (let check = 0; check < 9; check++) {
      forecastIs(check % 2 ? undefined : WET_EVENINGS);
      await ada.call('GET', `/v1/places/${ada.places[0].id}/forecast`);
      await pass(15 * MINUTE);
      await ada.call('GET', `/v1/places/${ada.places[0].id}/forecast`);
      await pass(15 * MINUTE);
    }
    assert.deepEqual(told(), []);
  });

  test('at most two a day', async (t) => {
    const { ada, forecastIs, pass, told } = await start(t, {
      now: '2027-01-05T07:00Z',
      plan: { date: '2027-01-07' },
    });
    for (const hourly of [WET_EVENINGS, undefined, WET_EVENINGS]) {
      forecastIs(hourly);
      await pass(HOUR);
      await ada.call('GET', `/v1/places/${ada.places[0].id}/forecast`);
      await pass(2 * HOUR);
    }
    assert.equal(told().length, 2);
    await pass(DAY);
    assert.deepEqual(
      told().map((each) => each.slice(0, 5)),
      ['01-05', '01-05', '01-06'],
    );
  });

  for (const [from, to, time] of [
    ['17:00', '18:00', '07:00'],
    ['06:30', '07:30', '04:30'],
  ]) {
    test(`a change in the night to a plan at ${from} waits until ${time}`, async (t) => {
      const { forecastIs, pass, told } = await start(t, {
        now: '2027-01-05T22:00Z',
        plan: { date: '2027-01-06', from, to },
      });
      forecastIs(() => wet(3));
      await pass(12 * HOUR);
      assert.deepEqual(told(), [`01-06T${time} Ride is now poor · Denver`]);
    });
  }

  for (const [name, plan] of Object.entries({
    paused: { isPaused: true },
    'switched off': { notifies: false },
  })) {
    test(`a plan that is ${name} costs no call and sends nothing`, async (t) => {
      const { forecastIs, pass, told, fullFetches } = await start(t, { plan });
      forecastIs(WET_EVENINGS);
      await pass(DAY);
      assert.deepEqual([told(), fullFetches()], [[], 0]);
    });
  }

  test('a plan saved 8 days ahead costs one call, and its change is told once it lies within 7', async (t) => {
    const { forecastIs, pass, told, fullFetches } = await start(t, {
      plan: { date: '2027-01-13' },
      days: 16,
    });
    forecastIs(WET_EVENINGS);
    await pass(DAY);
    assert.deepEqual([told(), fullFetches()], [[], 1]);
    await pass(8 * HOUR);
    assert.deepEqual(told(), ['01-06T17:30 Ride is now poor · Denver']);
  });

  test("each of a weekly plan's windows in the next 2 days is watched", async (t) => {
    const { forecastIs, pass, pushes } = await start(t, { plan: { date: null, weekdays: [2, 3, 6] } });
    forecastIs(({ day, hour }) => (day > 0 ? WET_EVENINGS({ hour }) : {}));
    await pass(4.5 * HOUR);
    assert.deepEqual(
      pushes().map(({ body }) => body.split('.')[0]),
      ['Tomorrow 17:00–17:45 was good'],
    );
  });

  test("a change at the device's place is told though the phone moves", async (t) => {
    const { ada, forecastIs, pass, told } = await start(t, { places: [{ ...HOME, isDeviceLocation: true }] });
    forecastIs(WET_EVENINGS);
    await ada.call('PUT', '/v1/places/device', { ...HOME, lat: HOME.lat + 0.02 });
    await pass(4 * HOUR);
    assert.deepEqual(
      told().map((each) => each.slice(12)),
      ['Ride is now poor · Denver'],
    );
  });

  test("a move past the year's reach is refused, and a row that throws costs no other plan", async (t) => {
    const { ada, saved, subscriber, db, forecastIs, pass, told, logs } = await start(t);
    const weekly = { date: null, weekdays: [2], from: '23:00', to: '01:00' };
    const move = { instead: '2027-01-05', date: '9999-12-31', from: '23:00', to: '01:00' };
    assert.equal((await savePlan(ada, ada.places[0], { ...weekly, moves: [move] })).status, 400);
    const bob = await subscriber({ subject: 'bob', places: [HOME] });
    await savePlan(bob, bob.places[0]);
    await pass(0);
    await db.update(plans).set({ moves: 7 }).where(eq(plans.id, saved.id));
    forecastIs(WET_EVENINGS);
    await pass(4 * HOUR);
    assert.equal(told().length, 1);
    assert.match(logs.join(), /row failed/);
  });

  test('neither an edit, the next week nor a lapsed user is a change to tell', async (t) => {
    const { ada, saved, apple, forecastIs, pass, told } = await start(t, {
      hourly: during(19, 48, wet(3)),
      plan: { date: null, weekdays: [2, 3] },
    });
    await savePlan(ada, ada.places[0], { ...saved, activity: 'ski' }, saved.id);
    await pass(12 * HOUR);
    apple.store.apply('lapse', 'ada');
    await ada.call('GET', '/v1/account');
    forecastIs(() => ({ temperature_2m: 0, apparent_temperature: -2 }));
    await pass(12 * HOUR);
    assert.deepEqual(told(), []);
  });

  test("plans share each other's fetches, and the alert job's", async (t) => {
    const { ada, pass, fullFetches } = await start(t, {
      hourly: AFTERNOON_GALE,
      places: [{ ...HOME, alertsEnabled: true }],
    });
    for (let n = 0; n < 10; n++) await savePlan(ada, ada.places[0], {}, randomUUID());
    await pass(4 * HOUR);
    // The alert job follows the gale every half hour.
    assert.equal(fullFetches(), 9);
  });

  test('two workers tell a change once', needsPostgres, async (t) => {
    const first = await start(t, { database: 'postgres' });
    const second = await startPushServer(t, { ...LIVE, beside: first });
    first.forecastIs(WET_EVENINGS);
    for (let check = 0; check < 8; check++, first.clock.advance(30 * MINUTE))
      await Promise.all([first.runJobs(), second.runJobs()]);
    assert.deepEqual([first.told().length, (await first.ada.inbox()).length], [1, 1]);
  });
});
