import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constructedReply } from '../../e2e/support/forecasts.js';
import { LIVE, startPushServer } from '../../e2e/support/pushes.js';
import { FRAME, radarShowing, seriesOf, showerOver } from '../../e2e/support/radar.js';
import { DENVER, needsPostgres, TOKYO } from '../../e2e/support/server.js';
import { floorTo, HOUR, MINUTE } from '../../src/services/weather/time.js';

/** Slots are wet between these minutes after 14:00. */
async function start(t, spells, { hours, account, ...options } = {}) {
  const server = await startPushServer(t, { now: FRAME, ...LIVE, ...options });
  const slots = (minutes) => (spells.some(([from, to]) => minutes > from && minutes <= to) ? 1 : 0);
  server.standIn.set('forecast', { body: constructedReply({ slots }) });
  const ada = await server.subscriber({ places: [TOKYO, DENVER], account });
  const choose = (change) =>
    ada.call('PATCH', '/v1/account', {
      rainSoon: { placeId: ada.places[1].id, from: '07:00', to: '22:00', ...hours, ...change },
    });
  return { ...server, ada, choose, times: () => server.pushes().map(({ time }) => time.slice(6)) };
}

test('it is off until asked for, and then comes by the slots, with strength and length', async (t) => {
  const { pass, choose, pushes, ada } = await start(t, [
    [30, 45],
    [120, 210],
  ]);
  await pass(HOUR);
  assert.deepEqual([ada.account.rainSoon, pushes()], [null, []]);
  await choose();
  await pass(4 * HOUR);
  assert.deepEqual(
    pushes().map(({ time, title, body, data }) => [time, title, body, data.placeId, Number(data.expiresAt)]),
    [
      [
        '01-05T15:32',
        'Rain starts about 16:02 · Denver',
        'Expect moderate rain for about 1 h 28 min. From the forecast.',
        ada.places[1].id,
        FRAME + 122 * MINUTE,
      ],
    ],
  );
});

test('it comes once for a spell with short breaks, and again for the next', async (t) => {
  const { pass, choose, times } = await start(t, [
    [45, 90],
    [120, 135],
    [240, 270],
  ]);
  await choose();
  await pass(6 * HOUR);
  assert.deepEqual(times(), ['14:17', '17:32']);
});

test("it comes only in the user's hours, on their own clock, which may run past midnight", async (t) => {
  for (const [hours, timezone, expected] of [
    [{ to: '15:00' }, 'UTC', ['14:17']],
    [{ from: '23:00', to: '01:00' }, 'Asia/Tokyo', ['14:17']],
    [{ from: '14:40' }, 'UTC', ['14:40', '17:32']],
    [{ from: '14:50' }, 'UTC', ['17:32']],
    [{ from: '09:00', to: '09:00' }, 'UTC', ['14:17', '17:32']],
  ]) {
    const { pass, choose, times } = await start(
      t,
      [
        [45, 90],
        [240, 270],
      ],
      { hours, account: { timezone } },
    );
    await choose();
    await pass(4 * HOUR);
    assert.deepEqual(times(), expected, JSON.stringify(hours));
  }
});

test('radar times it where it can, holds it back when it sees nothing, and leaves it to the slots when it fails', async (t) => {
  for (const [dbzAt, spells, expected] of [
    [
      showerOver(DENVER, 24),
      [],
      /^14:00 Rain starts about 14:2[2-5] · Denver Expect heavy rain for about (19|2[0-4]) min\. From radar at 14:00\.$/,
    ],
    [() => 0, [[15, 30]], /^$/],
    [null, [[15, 30]], /^14:00 Rain starts about 14:17 .* From the forecast\.$/],
  ]) {
    const { pass, choose, pushes, standIn, clock } = await start(t, spells, { radar: { source: 'live' } });
    const frames = () => [20, 10, 0].map((age) => floorTo(clock(), 10 * MINUTE) - age * MINUTE);
    standIn.set('radar', dbzAt ? radarShowing(dbzAt, { frames }) : { status: 500 });
    await pass(0);
    assert.equal(standIn.calls('radar').length, 0);
    await choose();
    await pass(15 * MINUTE);
    assert.match(
      pushes()
        .map(({ time, title, body }) => `${time.slice(6)} ${title} ${body}`)
        .join(),
      expected,
    );
  }
});

test("it goes with its place, takes no stranger's place, and names a bad field", async (t) => {
  const { ada, choose, subscriber } = await start(t, []);
  assert.equal((await choose({ from: '6:00' })).body.rainSoon.from, '06:00');
  assert.match((await choose({ to: '25:00' })).body.message, /^rainSoon\.to: /);
  await ada.call('DELETE', `/v1/places/${ada.places[1].id}`);
  assert.equal((await ada.call('GET', '/v1/account')).body.rainSoon, null);
  const bob = await subscriber({ subject: 'bob' });
  assert.equal((await choose({ placeId: bob.places[0].id })).body.rainSoon, null);
});

test('two workers send it once', needsPostgres, async (t) => {
  const first = await start(t, [[15, 60]], { database: 'postgres' });
  const second = await startPushServer(t, { beside: first, ...LIVE });
  await first.choose();
  for (let round = 0; round < 3; round++) {
    await Promise.all([first.runJobs(), second.runJobs()]);
    first.clock.advance(5 * MINUTE);
  }
  assert.deepEqual(first.times(), ['14:00']);
});

test('switching it off and on, or to another place and back, brings nothing twice', async (t) => {
  const { ada, choose, pass, times } = await start(t, [[30, 90]]);
  await choose();
  await pass(5 * MINUTE);
  await ada.call('PATCH', '/v1/account', { rainSoon: null });
  await pass(MINUTE);
  await choose();
  await pass(MINUTE);
  await choose({ placeId: ada.places[0].id });
  await choose();
  await pass(30 * MINUTE);
  assert.equal(times().length, 1);
});

test('with the forecast provider down for over an hour, radar still brings the push', async (t) => {
  const { ada, choose, pass, pushes, standIn, clock } = await start(t, [], {
    now: FRAME - 90 * MINUTE,
    radar: { source: 'live' },
  });
  await ada.call('GET', `/v1/places/${ada.places[1].id}/forecast`);
  standIn.set('forecast', { status: 500 });
  clock.set(FRAME);
  standIn.set('radar', radarShowing(showerOver(DENVER, 24)));
  await choose();
  await pass(MINUTE);
  assert.match(pushes()[0].body, /From radar at 14:00\.$/);
});

for (const [name, startsAt, expected] of [
  ['a start that jumps from 31 to 8 minutes is pushed', (minute) => (minute < 10 ? 40 : 18), ['14:10']],
  [
    'a start that keeps slipping is told again, 45 minutes after the one that was told',
    (minute) => minute + 20,
    ['14:00', '14:50'],
  ],
]) {
  test(name, async (t) => {
    const { choose, pass, times, services, clock } = await start(t, [], { radar: { source: 'live' } });
    services.radar.at = async () => {
      const time = floorTo(clock(), 10 * MINUTE);
      const minute = (time - FRAME) / MINUTE;
      return { isCovered: true, series: seriesOf(startsAt(minute) - minute, 61, { time, source: 'live' }) };
    };
    await choose();
    await pass(expected.length > 1 ? HOUR : 17 * MINUTE);
    assert.deepEqual(times(), expected);
  });
}

test('a few minutes of light rain name the rain behind them, and do not use up its push', async (t) => {
  const { choose, pass, pushes, services } = await start(t, [], { radar: { source: 'live' } });
  const series = seriesOf(30, 61, { source: 'live' });
  series.dbz.fill(20, 5, 9);
  services.radar.at = async () => ({ isCovered: true, series });
  await choose();
  await pass(19 * MINUTE);
  const [first, second, ...more] = pushes().map(({ title, body }) => `${title} ${body}`);
  assert.match(first, /about 14:05 .* for about 4 min\. More rain .*14:30/);
  assert.deepEqual([/about (\S+) ·/.exec(second)[1], more], ['14:30', []]);
});
