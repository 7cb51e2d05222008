import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eventually } from '../../e2e/support/eventually.js';
import { colorOnMap, FRAME, framesAt, radarShowing, showerOver } from '../../e2e/support/radar.js';
import { DENVER, needsPostgres, needsRecordings, recording, startServer } from '../../e2e/support/server.js';
import { drawTile } from '../../sandbox/radar/provider.js';
import { RADAR_COLORS } from '../../src/services/weather/reflectivity.js';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { libreWxrRegionAt } from '../providers/radar.js';
import { radarFiles } from '../schema/radar.js';
import { pixelOf, pointOf } from './geometry.js';
import { levelOfRainViewer } from './work/rainViewerColors.js';

const RAINVIEWER = { provider: 'rainviewer' };
const isTile = ({ path }) => path.endsWith('.png');

async function start(t, answer, { place = DENVER, radar = true, ...options } = {}) {
  const server = await startServer(t, { now: FRAME + 2 * MINUTE, radar, ...options });
  if (answer) server.standIn.set('radar', answer);
  const user = await server.signIn();
  const { id } = await user.addPlace({ name: 'Here', ...place });
  return {
    ...server,
    user,
    ask: () => user.call('GET', `/v1/places/${id}/radar`),
    map: async () => (await user.call('GET', '/v1/radar')).body,
  };
}

/** The shower takes 20 minutes to pass. */
function assertShowerFrom({ dbz }, minute) {
  const [first, last] = [dbz.findIndex(Boolean), dbz.findLastIndex(Boolean) + 1];
  assert.ok(
    Math.abs(first - minute) <= 2 && Math.abs(last - minute - 20) <= 3,
    `wet from ${first} to ${last}`,
  );
  assert.ok(dbz.slice(first, last).every(Boolean) && Math.max(...dbz) >= 38, String(dbz));
}

for (const provider of ['librewxr', 'rainviewer']) {
  test(`with ${provider}, the series times a shower to the minute, and every frame of the map agrees`, async (t) => {
    const answer = radarShowing(showerOver(DENVER, 23), { provider });
    const { ask, map, app } = await start(t, answer, { radar: { provider } });
    const { isCovered, series } = (await ask()).body;
    assert.deepEqual([isCovered, series.time, series.isSnow], [true, FRAME, false]);
    assertShowerFrom(series, 23);

    const shown = await map();
    assert.deepEqual(
      shown.frames.map(({ time, isForecast }) => [(time - FRAME) / MINUTE, isForecast]),
      Array.from({ length: 19 }, (_, index) => [10 * index - 120, index > 12]),
    );
    for (const { id, time } of shown.frames.slice(12)) {
      const dbz = series.dbz[(time - FRAME) / MINUTE];
      assert.equal(
        await colorOnMap(app, shown, id, DENVER),
        RADAR_COLORS.rain.findLast(([from]) => from <= dbz)?.[1] ?? null,
      );
    }
  });

  test(`with ${provider}, snow has its own colours in past and future frames`, async (t) => {
    const answer = radarShowing(showerOver(DENVER, -5, { core: 30 }), { provider, isSnow: true });
    const { ask, map, app } = await start(t, answer, { radar: { provider } });
    const shown = await map();
    for (const { id } of shown.frames.slice(12, 14))
      assert.ok(RADAR_COLORS.snow.flat().includes(await colorOnMap(app, shown, id, DENVER)));
    assert.equal((await ask()).body.series.isSnow, true);
  });
}

for (const [name, place] of [
  ["just past a provider's tile edge", pointOf(14 * 512 + 2, 24 * 512 + 1, 7)],
  ["just past a region's edge", pointOf(14 * 512 + 257, 24 * 512 + 255, 7)],
  ['just past longitude 180', { lat: -16.8, lon: -179.98 }],
  ['at longitude 180', { lat: 51.8, lon: 180 }],
]) {
  test(`${name}, rain comes in from the next tile`, async (t) => {
    const { ask } = await start(t, radarShowing(showerOver(place, 27), RAINVIEWER), {
      place,
      radar: RAINVIEWER,
    });
    assertShowerFrom((await ask()).body.series, 27);
  });
}

test('a missing frame is skipped on the map, and does not change the timing', async (t) => {
  const { ask, map } = await start(
    t,
    radarShowing(showerOver(DENVER, 23), { frames: framesAt(40, 30, 20, 0) }),
  );
  assertShowerFrom((await ask()).body.series, 23);
  assert.deepEqual(
    (await map()).frames.slice(0, 4).map(({ time }) => time),
    framesAt(40, 30, 20, 0),
  );
});

test('with the newest frame over 20 minutes old, or too few frames, there is no nowcast', async (t) => {
  const { ask, map, clock, standIn } = await start(t, radarShowing(showerOver(DENVER, 23)));
  clock.set(FRAME + 20 * MINUTE);
  assert.ok((await ask()).body.series);
  clock.advance(MINUTE);
  assert.ok(!(await map()).frames.some(({ isForecast }) => isForecast));
  // For another hour, the phone can still say that rain was last seen.
  assert.equal((await ask()).body.series.time, FRAME);
  clock.set(FRAME + 81 * MINUTE);
  assert.deepEqual((await ask()).body, { isCovered: true, series: null });
  standIn.set(
    'radar',
    radarShowing(() => 0, { frames: framesAt(-70, -80) }),
  );
  clock.advance(MINUTE);
  assert.equal((await ask()).body.series, null);
});

test("without cover there is no series: by RainViewer's mask, or by LibreWXR's countries", async (t) => {
  const masked = radarShowing(showerOver(DENVER, 0), { ...RAINVIEWER, isCovered: ({ lon }) => lon < -105.2 });
  const sydney = { lat: -33.87, lon: 151.21 };
  for (const server of [
    await start(t, masked, { radar: RAINVIEWER }),
    await start(t, radarShowing(showerOver(sydney, 0)), { place: sydney }),
  ])
    assert.deepEqual((await server.ask()).body, { isCovered: false, series: null });
});

test('LibreWXR covers no far-off place that only shares a country or a time zone with its radars', () => {
  const places = {
    ...{
      Abidjan: [5.35, -4.02],
      Panama: [8.98, -79.52],
      Tenerife: [28.46, -16.25],
      Funchal: [32.67, -16.92],
    },
    ...{
      Nicosia: [35.17, 33.36],
      Heraklion: [35.34, 25.13],
      Iqaluit: [63.75, -68.52],
      Azores: [37.74, -25.67],
    },
    ...{
      Reykjavik: [64.15, -21.94],
      Valletta: [35.9, 14.51],
      Toronto: [43.65, -79.38],
      Honolulu: [21.3, -157.86],
    },
  };
  assert.deepEqual(
    Object.entries(places).flatMap(([name, [lat, lon]]) => (libreWxrRegionAt({ lat, lon }) ? name : [])),
    ['Reykjavik', 'Valletta', 'Toronto', 'Honolulu'],
  );
});

test("LibreWXR's tiles come from its configured address, whatever host its index names", async (t) => {
  const answer = radarShowing(showerOver(DENVER, 23));
  const { ask } = await start(t, (call) =>
    isTile(call) ? answer(call) : { body: { ...JSON.parse(answer(call).body), host: 'localhost:8080' } },
  );
  assertShowerFrom((await ask()).body.series, 23);
});

test("in Europe, LibreWXR's series starts when its frame was really seen", async (t) => {
  const place = { lat: 52.09, lon: 5.12 };
  const { ask } = await start(t, radarShowing(showerOver(place, 23)), { place });
  const { time, lag } = (await ask()).body.series;
  assert.deepEqual([time, lag], [FRAME - 7 * MINUTE, 7 * MINUTE]);
});

test('a frame that is a copy of the one before is left out, and its replacement is fetched', async (t) => {
  const answer = radarShowing(showerOver(DENVER, 23));
  const copied = (call) => ({ ...call, path: call.path.replace(FRAME / 1000, FRAME / 1000 - 600) });
  const { ask, standIn, clock } = await start(t, (call) => answer(copied(call)));
  const late = (await ask()).body.series;
  assert.equal(late.time, FRAME - 10 * MINUTE);
  assertShowerFrom(late, 33);

  standIn.set('radar', answer);
  clock.advance(MINUTE + 1);
  const { series } = (await ask()).body;
  assert.equal(series.time, FRAME);
  assertShowerFrom(series, 23);
});

test('a speck that stays put is no more on the map than in the rain line', async (t) => {
  const mast = ({ lat, lon }) => (Math.hypot(lat - DENVER.lat, lon - DENVER.lon) < 0.012 ? 30 : 0);
  const { ask, map, app } = await start(t, radarShowing(mast));
  const shown = await map();
  assert.ok(!(await ask()).body.series.dbz.some(Boolean));
  for (const index of [0, 12])
    assert.equal(await colorOnMap(app, shown, shown.frames[index].id, DENVER), null);
});

test("a tile's address does not show whose it is", async (t) => {
  const { map, clock } = await start(t, undefined);
  const passAt = async () => Buffer.from((await map()).tiles.split('/').at(-1), 'base64url');
  const first = await passAt();
  assert.deepEqual(await passAt(), first);
  clock.advance(15 * MINUTE);
  const second = await passAt();
  for (let at = 0; at + 4 <= first.length; at++) assert.ok(!second.includes(first.subarray(at, at + 4)));
});

test('tiles that fail count nothing against the subscriber', async (t) => {
  const good = radarShowing(() => 0);
  const { map, app, clock, standIn } = await start(
    t,
    (call) => (isTile(call) ? { status: 500 } : good(call)),
    {
      rateLimits: { radarHour: { points: 3, duration: 3600 } },
    },
  );
  const { tiles, frames } = await map();
  const statusOf = async (x) => (await app.inject(`${tiles}/${frames[12].id}/7/${2 * x}/48`)).statusCode;
  for (let x = 0; x < 5; x++) assert.equal(await statusOf(x), 502);
  standIn.set('radar', good);
  clock.advance(MINUTE);
  const statuses = [];
  for (let x = 0; x < 4; x++) statuses.push(await statusOf(x));
  assert.deepEqual(statuses, [200, 200, 200, 429]);
});

const RAIN_TILE = drawTile((x) => (x % 7 ? 0x505050ff + (x % 3) * 0x01010100 : 0));
const notice = (color) => drawTile((x, y) => (y > 200 && y < 230 && x % 9 < 5 ? 0xffffffff : color));

for (const provider of ['librewxr', 'rainviewer']) {
  test(`with ${provider}, a corrupt, oversized or placeholder tile (constructed) is never read as rain`, async (t) => {
    const { ask, map, app, standIn, clock, logs } = await start(t, undefined, { radar: { provider } });
    const good = radarShowing(() => 0, { provider });
    const huge = Buffer.from(RAIN_TILE);
    huge.writeUInt32BE(60_000, 16);
    const flipped = Buffer.from(RAIN_TILE);
    flipped[200] ^= 0xff;
    for (const [name, body] of Object.entries({
      empty: '',
      page: '<html>Not found</html>',
      truncated: RAIN_TILE.subarray(0, 300),
      flipped,
      huge,
      small: drawTile(() => 0x505050ff, 256),
      long: Buffer.concat([RAIN_TILE, Buffer.alloc(3e6)]),
      'notice on grey': notice(0x505050c0),
      'notice alone': notice(0),
      flat: drawTile(() => (provider === 'librewxr' ? 0x505050ff : 0x00a3e0ff)),
    })) {
      standIn.set('radar', (call) => (/v2\/radar.*png$/.test(call.path) ? { body } : good(call)));
      clock.advance(MINUTE);
      const shown = await map();
      assert.deepEqual(
        [(await ask()).status, await colorOnMap(app, shown, shown.frames[12].id, DENVER)],
        [502, 502],
        name,
      );
    }
    assert.doesNotMatch(logs.join(), /\/512\/|39\.7|tiles\/[\w-]{20}/);
  });
}

test('when the provider fails, the map still has its outlines, and the provider is not pestered', async (t) => {
  const { ask, map, app, standIn } = await start(t, { status: 503 });
  const { frames, clouds, tiles } = await map();
  assert.deepEqual([frames, clouds, (await ask()).status, standIn.calls('radar').length], [[], [], 502, 1]);
  assert.match((await app.inject(`${tiles}/names/7/26/48`)).body, />Denver</);
  assert.match((await app.inject(`${tiles}/outlines/5/6/12`)).body, /d="M[\d.-]+ /);
});

test('the map fills land, sea and lakes in their own tones, also across longitude 180', async (t) => {
  const { map, app } = await start(t, { status: 503 });
  const { tiles } = await map();
  async function toneAt([lat, lon]) {
    const { x, y } = pixelOf({ lat, lon }, 6);
    const { body } = await app.inject(`${tiles}/land/6/${Math.floor(x / 256)}/${Math.floor(y / 256)}`);
    // A point is inside if a line from it to the right crosses the path an odd number of times.
    const crossings = (ring) =>
      ring.filter(([x1, y1], index) => {
        const [x2, y2] = ring.at(index - 1);
        return y1 > y % 256 !== y2 > y % 256 && x % 256 < x1 + (((y % 256) - y1) * (x2 - x1)) / (y2 - y1);
      });
    const cornersOf = (ring) =>
      [...ring.matchAll(/([\d.-]+) ([\d.-]+)/g)].map(([, ...pair]) => pair.map(Number));
    const covers = ([, path = '']) =>
      !path.startsWith('M') || path.split('z').map(cornersOf).flatMap(crossings).length % 2;
    return [...body.matchAll(/(?:d="(M[^"]+)"|height="256") fill="(#\w+)"/g)].findLast(covers)[2];
  }
  const [land, sea, lake] = await Promise.all(
    [
      [39.7, -105],
      [40, -40],
      [47.6, -87.5],
    ].map(toneAt),
  );
  assert.equal(new Set([land, sea, lake]).size, 3);
  const others = [
    [67, 179],
    [67, -179],
    [-82, 10],
    [50.3, -5],
    [60, 179],
    [60, -179],
    [-60, 10],
    [49.8, -5],
  ];
  assert.deepEqual(await Promise.all(others.map(toneAt)), [...Array(4).fill(land), ...Array(4).fill(sea)]);
});

test('tiles are for subscribers, for a short time and at a limited rate', async (t) => {
  const rateLimits = { tiles: { points: 8, duration: 60 } };
  const { map, app, clock, signIn, standIn } = await start(
    t,
    radarShowing(() => 0),
    { rateLimits },
  );
  assert.equal(
    (await (await signIn({ subject: 'bob', subscribed: false })).call('GET', '/v1/radar')).status,
    402,
  );
  const { tiles, frames } = await map();
  const statusOf = async (url) => (await app.inject(url)).statusCode;
  const tile = `${frames[12].id}/7/26/48`;
  const altered = tiles.slice(0, -30) + (tiles.at(-30) === 'A' ? 'B' : 'A') + tiles.slice(-29);
  assert.deepEqual(
    [
      await statusOf(`${tiles}/${tile}`),
      await statusOf(`${altered}/${tile}`),
      await statusOf(`/v1/tiles/x/${tile}`),
    ],
    [200, 403, 403],
  );
  // Beyond the provider's zoom, off the world, or not in its index.
  for (const path of [
    `${frames[12].id}/8/52/96`,
    `${frames[12].id}/7/128/48`,
    'outlines/2/1/1',
    'rain-1/7/26/48',
    `${frames[3].id}-1/7/26/48`,
  ])
    assert.equal(await statusOf(`${tiles}/${path}`), 404, path);
  assert.equal(standIn.calls('radar').filter(isTile).length, 1);
  assert.deepEqual(
    [
      await statusOf(`${tiles}/${tile}`),
      await statusOf(`${tiles}/${tile}`),
      await statusOf(`${tiles}/${tile}`),
    ],
    [200, 200, 429],
  );
  clock.advance(30 * MINUTE);
  assert.equal(await statusOf(`${tiles}/${tile}`), 403);
});

test("tiles past RainViewer's 100 calls a minute wait their turn, behind any rain line", async (t) => {
  const times = [];
  const [blank, index] = [drawTile(() => 0), radarShowing(() => 0)];
  const { map, ask, app, clock, standIn } = await start(t, undefined, { radar: RAINVIEWER });
  standIn.set('radar', (call) => (times.push(clock()), isTile(call) ? { body: blank } : index(call)));
  const { tiles, frames } = await map();
  const asked = Array.from({ length: 110 }, (_, n) =>
    app.inject(`${tiles}/${frames[12].id}/7/${2 * (n % 60)}/${2 * Math.floor(n / 60)}`),
  );
  await eventually(() => assert.equal(times.length, 24));
  assert.equal((await ask()).status, 200);

  for (let made = 40; made < asked.length + 17; made += 5) {
    await eventually(() => assert.ok(times.length >= made - 16));
    clock.advance(5000);
  }
  clock.advance(20_000);
  assert.deepEqual([...new Set((await Promise.all(asked)).map(({ statusCode }) => statusCode))], [200]);
  const busiest = Math.max(
    ...times.map((from) => times.filter((time) => time >= from && time <= from + MINUTE).length),
  );
  assert.ok(busiest > 70 && busiest <= 100, String(busiest));
});

test(
  'two servers fetch each tile once, and make one nowcast, for all their users',
  needsPostgres,
  async (t) => {
    const first = await start(t, radarShowing(showerOver(DENVER, 23)), { database: 'postgres' });
    const second = await startServer(t, { beside: first, radar: true });
    assert.equal(first.standIn.calls('radar').length, 0);
    await Promise.all(
      [first, second].flatMap(({ services }) =>
        [0, 1, 2, 3].map((n) => services.radar.at({ ...DENVER, lat: DENVER.lat + n / 50 })),
      ),
    );
    const paths = first.standIn.calls('radar').map(({ path }) => path);
    const nowcasts = (await first.db.select().from(radarFiles)).filter(({ key }) => key.includes('nowcast'));
    // The index, four scans of three frames, and the one before the wet scan, to see that it is no copy.
    assert.deepEqual([paths.length, new Set(paths).size, nowcasts.length], [14, 14, 1]);
    first.clock.advance(5 * HOUR);
    await first.runJobs();
    assert.equal(await first.db.$count(radarFiles), 0);
  },
);

test("a provider's own nowcast frames, and entries that are malformed, are never fetched (constructed)", async (t) => {
  const { map, ask, standIn } = await start(t, (call) => {
    const reply = radarShowing(() => 0)(call);
    if (isTile(call)) return reply;
    const index = JSON.parse(reply.body);
    const next = (FRAME + 10 * MINUTE) / 1000;
    index.radar.nowcast = [{ time: next, path: `/v2/radar/${next}` }];
    index.radar.past.push({ time: FRAME / 1000 + 30, path: '/../secret?' }, null);
    return { body: { ...index, satellite: null } };
  });
  assert.deepEqual([(await ask()).body.series.time, (await map()).frames.length], [FRAME, 19]);
  assert.doesNotMatch(
    standIn
      .calls('radar')
      .map(({ path }) => path)
      .join(),
    new RegExp(`secret|${FRAME / 1000 + 600}`),
  );
});

describe('recordings', needsRecordings, () => {
  test("RainViewer's index gives 13 past frames, our own six, and no clouds", async (t) => {
    const body = recording('radar/rainviewer-2026-11-16.json');
    const { map } = await start(t, { body }, { radar: RAINVIEWER, now: JSON.parse(body).generated * 1000 });
    const { frames, clouds } = await map();
    const past = frames.filter(({ isForecast }) => !isForecast).map(({ time }) => time / 1000);
    assert.deepEqual(
      [past, frames.length, clouds],
      [JSON.parse(body).radar.past.map(({ time }) => time), 19, []],
    );
  });

  test("every colour of RainViewer's table reads as its own reflectivity and kind", () => {
    const rows = recording('radar/rainviewer-universal-blue.csv').trim().split(/\r?\n/).slice(1);
    assert.ok(rows.length > 150);
    for (const [kind, dbz, color] of rows.map((row) => row.split(',')))
      assert.equal(
        levelOfRainViewer(parseInt(color.slice(1), 16)),
        Number(dbz) + 32 + (kind === 'snow' ? 128 : 0),
        `${kind} ${dbz}`,
      );
  });
});
