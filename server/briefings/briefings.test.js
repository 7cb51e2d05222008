import assert from 'node:assert/strict';
import { test } from 'node:test';
import { during, layers, temperatures, wet } from '../../e2e/support/forecasts.js';
import { modelChoosing, modelReply, questionIn } from '../../e2e/support/model.js';
import { LIVE, startPushServer } from '../../e2e/support/pushes.js';
import { DENVER, TOKYO } from '../../e2e/support/server.js';
import { DAY, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { allowances } from '../schema/allowances.js';
import { runJob } from '../worker.js';
import { JOBS } from '../jobs.js';

const DAWN = '2027-01-05T05:00Z';
const WINTER_DAY = layers(
  temperatures({ 0: 5, 6: 3, 14: 12, 20: 6, 30: -3, 32: -1, 38: 9, 48: 4 }),
  during(1, 3, wet(1)),
  during(14, 16, { precipitation_probability: 40 }),
  during(37, 39, { precipitation_probability: 30 }),
);

async function start(t, account, options) {
  const server = await startPushServer(t, { now: DAWN, hourly: WINTER_DAY, ...LIVE, ...options });
  const ada = await server.subscriber({ account, places: [DENVER, TOKYO] });
  const times = () => server.pushes().map(({ time }) => time);
  return { ...server, ada, times, change: (changes) => ada.call('PATCH', '/v1/account', changes) };
}

test('acceptance 11: at 06:30 ± 5 comes the high, the low and the chance of the hours that remain', async (t) => {
  const { pass, pushes, ada, standIn, clock } = await start(t, { morningTime: '06:30' });
  await pass(85 * MINUTE);
  assert.deepEqual(pushes(), []);
  // The forecast is fetched ahead, so the provider no longer matters.
  standIn.set('forecast', { status: 503 });
  await pass(10 * MINUTE);
  const [push, ...more] = pushes();
  assert.deepEqual(
    [push.time, push.title, push.data.placeId, more],
    ['01-05T06:27', 'Morning briefing · Denver', ada.places[0].id, []],
  );
  assert.match(push.body, /^Today (has|brings) a high of 12°, a low of 3° and a 40% chance of rain\./);
  assert.ok(Number(push.data.expiresAt) > clock());
});

test("the evening has tonight's low, then tomorrow morning, then the day, in the user's units", async (t) => {
  const { pass, pushes, times } = await start(t, { eveningTime: '20:10', units: 'imperial' });
  await pass(DAY);
  assert.deepEqual(times(), ['01-05T20:10']);
  assert.match(
    pushes()[0].body,
    /^Tonight has a low of 27°\. Tomorrow starts clear at 28°, and has a high of 48° and a 30% chance of rain\./,
  );
});

test('both come by default, each day, on the clock of the user and for the place that is first by then', async (t) => {
  const server = await startPushServer(t, { now: DAWN });
  const user = await server.signIn({ settings: { timezone: 'Asia/Kolkata' } });
  const ids = [(await user.addPlace(DENVER)).id, (await user.addPlace(TOKYO)).id];
  await user.allowPush();
  await server.pass(9 * HOUR + 25 * MINUTE);
  await user.call('PUT', '/v1/places/order', { ids: ids.toReversed() });
  await server.pass(DAY + 10 * MINUTE);
  assert.deepEqual(
    server.pushes().map(({ time, title }) => `${time} ${title}`),
    [
      '01-05T14:29 Evening briefing · Tokyo',
      '01-06T01:27 Morning briefing · Tokyo',
      '01-06T14:27 Evening briefing · Tokyo',
    ],
  );
});

for (const [name, now, morningTime, expected] of [
  [
    '02:40 on the night that it does not exist comes at 03:00',
    '2027-03-14T04:00Z',
    '02:40',
    ['03-14T06:57', '03-15T06:40'],
  ],
  [
    '01:40 on the night that it comes twice comes once',
    '2027-11-07T04:00Z',
    '01:40',
    ['11-07T05:40', '11-08T06:40'],
  ],
]) {
  test(name, async (t) => {
    const { pass, times } = await start(t, { morningTime, timezone: 'America/New_York' }, { now });
    await pass(28 * HOUR);
    assert.deepEqual(times(), expected);
  });
}

test('a later time today comes again, but never within 3 hours', async (t) => {
  const { pass, times, change } = await start(t, { morningTime: '07:00' });
  await pass(118 * MINUTE);
  // It has come three minutes early, and 07:00 is still ahead.
  await change({ morningTime: null });
  await change({ morningTime: '07:00' });
  await pass(HOUR);
  await change({ morningTime: '09:10' });
  await pass(2 * HOUR);
  await change({ morningTime: '10:10' });
  await pass(HOUR);
  await change({ morningTime: '06:10' });
  await pass(DAY);
  assert.deepEqual(times(), ['01-05T06:57', '01-05T10:10', '01-06T06:10']);
});

test('after a flight west or east it comes at the new local time, and not twice for one date', async (t) => {
  const { pass, times, change } = await start(t, { morningTime: '07:10' });
  await pass(3 * HOUR);
  await change({ timezone: 'America/New_York' });
  await pass(30 * HOUR);
  await change({ timezone: 'Asia/Tokyo' });
  await pass(12 * HOUR);
  assert.deepEqual(times(), ['01-05T07:10', '01-06T12:10', '01-06T22:10']);
});

test('after an outage it is sent up to an hour late, and else skipped', async (t) => {
  const { pass, times, clock } = await start(t, { morningTime: '07:00' });
  for (const time of ['01-05T07:59', '01-06T08:01', '01-08T07:30']) {
    clock.set(`2027-${time}Z`);
    await pass(0);
  }
  assert.deepEqual(times(), ['01-05T07:59', '01-08T07:30']);
});

test('with the provider down, a forecast under 3 hours old will do, and an older one gives no push', async (t) => {
  const { pass, times, standIn, ada, change } = await start(t, { morningTime: '07:50' });
  await ada.call('GET', `/v1/places/${ada.places[0].id}/forecast`);
  standIn.set('forecast', { status: 503 });
  await pass(175 * MINUTE);
  await change({ morningTime: '08:10' });
  await pass(3 * HOUR);
  assert.deepEqual(times(), ['01-05T07:50']);
});

test('a time is cleaned, or refused by name', async (t) => {
  const { change } = await start(t, {});
  assert.equal((await change({ morningTime: ' 6:30 ' })).body.morningTime, '06:30');
  for (const eveningTime of ['24:00', '7', '07:60', '7pm', '', '07:00:00', 700, false]) {
    const { status, body } = await change({ eveningTime, units: 'imperial' });
    assert.deepEqual([status, /^eveningTime: .*HH:mm/.test(body.message)], [400, true], String(eveningTime));
  }
  const { morningTime, eveningTime, units } = (await change({})).body;
  assert.deepEqual([morningTime, eveningTime, units], ['06:30', null, 'metric']);
});

test('nothing is fetched or composed for a user who cannot be sent it', async (t) => {
  const { subscriber, pass, standIn } = await startPushServer(t, { now: DAWN, gemini: true });
  await subscriber({ account: { morningTime: '06:00' }, device: { permission: 'denied' } });
  await subscriber({ subject: 'bob', account: { morningTime: '06:00' }, places: [] });
  await pass(2 * HOUR);
  assert.deepEqual(
    [standIn.calls('forecast').filter(({ query }) => query.has('daily')), standIn.calls('gemini')],
    [[], []],
  );
});

test("the model composes ahead by the user's note, apart from the screens' quota, until the server's budget is spent", async (t) => {
  const options = { gemini: true, rateLimits: { pushedBriefings: { points: 1, duration: 86_400 } } };
  const server = await start(t, { morningTime: '07:10', eveningTime: '20:10', note: 'I run' }, options);
  server.standIn.set('gemini', modelChoosing('rainPossible'));
  await server.pass(127 * MINUTE);
  const [call] = server.standIn.calls('gemini');
  assert.equal(questionIn(call).facts.readerNote, 'I run');
  assert.doesNotMatch(call.body, /Denver|39\.7/);
  await server.pass(14 * HOUR);
  assert.deepEqual(
    [server.times(), server.standIn.calls('gemini').length],
    [['01-05T07:10', '01-05T20:10'], 1],
  );
  assert.match(server.pushes()[0].body, /^Today has a high of 12°.* shower/);
  const counts = await server.db.select().from(allowances);
  assert.deepEqual(
    counts.flatMap(({ name, used }) => (/insight|briefing/.test(name) ? `${name} ${used}` : [])).sort(),
    ['briefings 1', 'pushed insights 1'],
  );
});

test('when the model fails, answers in prose or is still thinking, code composes on time', async (t) => {
  for (const answer of [{ status: 500 }, { body: modelReply('Lovely day!') }, 'slow']) {
    const { pass, times, pushes, standIn, services, clock } = await start(
      t,
      { morningTime: '07:10' },
      { gemini: true },
    );
    const run = (name) =>
      runJob(
        services,
        JOBS.find((job) => job.name === name),
        new AbortController().signal,
      );
    if (answer === 'slow') {
      let finish;
      const asked = new Promise((resolve) =>
        standIn.set('gemini', () => new Promise((end) => resolve((finish = end)))),
      );
      clock.advance(126 * MINUTE);
      const composing = run('fetch-for-briefings').then(() => run('compose-briefings'));
      await asked;
      clock.advance(4 * MINUTE);
      await run('write-briefings').then(() => run('send-pushes'));
      finish({ status: 500 });
      await composing;
    } else standIn.set('gemini', answer);
    await pass(3 * HOUR);
    assert.deepEqual([times(), standIn.calls('gemini').length], [['01-05T07:10'], 1]);
    assert.match(pushes()[0].body, /high of 12°, a low of 3° and a 40% chance/);
  }
});

test("at 07:30 on the place's clock, tonight is the night to come", async (t) => {
  const { pass, pushes } = await start(t, { eveningTime: '20:40', timezone: 'Etc/GMT-13' });
  await pass(3 * HOUR);
  assert.match(pushes()[0].body, /^Tonight has a low of −3°\. Tomorrow starts/);
});
