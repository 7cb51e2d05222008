import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { needsRecordings, recording } from '../../e2e/support/server.js';
import { nwsFeature, startWarningServer } from '../../e2e/support/warnings.js';
import { MINUTE } from '../../src/services/weather/time.js';

const JULY = '2026-07-15T20:00Z';
const at = (lat, lon) => ({ name: `${lat}`, lat, lon });
const feedOf = (name) => ({ body: recording(`nws/${name}.json`) });

async function start(t, name, places, { now = JULY, ...options } = {}) {
  const server = await startWarningServer(t, { now, ...options });
  if (name) server.nwsSays(feedOf(name));
  const ada = await server.subscriber({ places });
  await server.pass(0);
  return { ...server, ada, names: () => server.namesFor(ada) };
}

describe("NWS's recordings", needsRecordings, () => {
  test('polygon-thunderstorm: only the polygon decides, and the text is unchanged', async (t) => {
    const places = [at(41.2, -76), at(40.96, -75.99)];
    const { ada, shownTo, names, pushes, clock } = await start(t, 'polygon-thunderstorm', places, {
      zonesOf: () => ['county/PAC079'],
    });
    assert.deepEqual(await names(), ['Severe Thunderstorm Warning', '']);
    const [
      {
        warnings: [warning],
      },
    ] = await shownTo(ada);
    const { description, instruction } = JSON.parse(feedOf('polygon-thunderstorm').body).features[0]
      .properties;
    assert.deepEqual(
      [warning.id, warning.text, warning.instructions],
      ['KBGM.SV.W.0113.2026', description, instruction],
    );
    const [push, ...more] = pushes();
    assert.deepEqual(
      [push.title, push.apns.payload.aps['interruption-level'], more],
      ['Severe Thunderstorm Warning · 41.2', 'time-sensitive', []],
    );
    assert.match(
      push.body,
      /^Until 16:30 local time\. National Weather Service: For your protection move to an interior room/,
    );
    clock.set('2026-07-15T20:30Z');
    assert.deepEqual(await names(), ['', '']);
  });

  test('update-thunderstorm: a first push only to a place not yet told', async (t) => {
    const { nwsSays, subscriber, pass, pushes, clock, ada } = await start(t, null, [at(31.43, -110.85)], {
      now: '2026-07-15T19:29Z',
    });
    const geometry = {
      type: 'Polygon',
      coordinates: [
        [
          [-110.86, 31.42],
          [-110.84, 31.42],
          [-110.85, 31.435],
        ],
      ],
    };
    nwsSays([nwsFeature({ now: clock(), geometry, vtec: 'NEW.KTWC.SV.W.0047' })]);
    const ben = await subscriber({ subject: 'ben', places: [at(31.43, -110.8)] });
    await pass(MINUTE);
    nwsSays(feedOf('update-thunderstorm'));
    await pass(15 * MINUTE);
    assert.deepEqual(
      pushes().map(({ token }) => token),
      [ada.pushToken, ben.pushToken],
    );
    assert.deepEqual(
      (await ada.inbox()).map(({ warning }) => warning.end),
      [Date.parse('2026-07-15T20:15Z')],
    );
  });

  test('zones-only-heat: by zone type and code, until the hazard ends though the message has expired', async (t) => {
    const zonesOf = ({ lat }) => [lat === 33.72 ? 'forecast/CAZ061' : 'fire/CAZ061'];
    const { names, nwsSays, pass, clock } = await start(
      t,
      'zones-only-heat',
      [at(33.72, -116.2), at(33.9, -116.9)],
      { zonesOf },
    );
    assert.deepEqual(await names(), ['Extreme Heat Warning', '']);
    await pass(Date.parse('2026-07-16T05:00Z') - clock());
    nwsSays(feedOf('empty'));
    await pass(Date.parse('2026-07-17T02:59Z') - clock());
    assert.deepEqual(await names(), ['Extreme Heat Warning', '']);
    clock.advance(MINUTE);
    assert.deepEqual(await names(), ['', '']);
  });

  for (const [name, now, zone] of [
    ['cancelled-but-typed-alert', JULY, 'forecast/MNZ043'],
    ['cancel-tornado', '2022-03-30T02:34Z', 'county/MOC025'],
    ['test-message', '2026-10-23T20:25Z', 'county/MDC031'],
    ['empty', JULY, 'forecast/NYZ072'],
  ]) {
    test(`${name}: nothing is shown or pushed`, async (t) => {
      const { ada, shownTo, pushes, logs } = await start(t, name, [at(40, -90)], {
        now,
        zonesOf: () => [zone],
      });
      const [{ warnings, cover }] = await shownTo(ada);
      assert.deepEqual([warnings, cover.status, pushes(), await ada.inbox(), logs], [[], 'ok', [], [], []]);
    });
  }

  test('cancel-tornado: it ends the warning in its own two counties only', async (t) => {
    const zones = ['county/MOC025', 'county/MOC063', 'county/MOC049'];
    const places = [at(39, -94), at(40, -94), at(41, -94)];
    const { nwsSays, pass, clock, names, ada } = await start(t, null, places, {
      now: '2022-03-30T02:28Z',
      zonesOf: ({ lat }) => [zones[lat - 39]],
    });
    nwsSays([nwsFeature({ now: clock(), zones, vtec: 'NEW.KEAX.TO.W.0006' })]);
    await pass(4 * MINUTE);
    nwsSays(feedOf('cancel-tornado'));
    await pass(2 * MINUTE);
    assert.deepEqual(await names(), ['', '', 'Tornado Warning']);
    assert.deepEqual(
      (await ada.inbox()).map(({ outcome }) => outcome),
      [null, 'dropped', 'dropped'],
    );
  });
});

describe("Canada's recording", needsRecordings, () => {
  const [feature] = JSON.parse(
    needsRecordings.skip ? '{"features":[]}' : recording('eccc/freezing-rain.json'),
  ).features;
  const changed = (properties) => ({ ...feature, properties: { ...feature.properties, ...properties } });

  test('it holds at its place until the event ends, is followed under a new id, and ends when told to', async (t) => {
    const { standIn, subscriber, pass, shownTo, namesFor, pushes, feedReads } = await startWarningServer(t, {
      now: '2026-03-05T22:30Z',
    });
    standIn.set('eccc', { body: recording('eccc/freezing-rain.json') });
    const ada = await subscriber({ places: [at(43.38, -79.8), at(45.42, -75.7)] });
    await pass(0);
    const [
      {
        warnings: [warning],
        cover,
      },
      ottawa,
    ] = await shownTo(ada);
    assert.deepEqual(
      [warning.text, warning.end, cover.agency, ottawa.warnings, feedReads()],
      [
        feature.properties.alert_text_en,
        Date.parse('2026-03-06T06:00Z'),
        'Environment and Climate Change Canada',
        [],
        [],
      ],
    );

    const [inFrench] = (await ada.call('GET', '/v1/warnings', undefined, { 'accept-language': 'fr-CA' })).body
      .warnings;
    assert.deepEqual(
      [inFrench.text, inFrench.quote],
      [feature.properties.alert_text_fr, 'Pluie verglaçante en perspective.'],
    );

    standIn.set('eccc', {
      body: { features: [changed({ id: '2_fea1-1271', publication_datetime: '2026-03-05T22:31:00Z' })] },
    });
    await pass(MINUTE);
    assert.deepEqual(
      pushes().map(({ title }) => title),
      ['Yellow freezing rain warning · 43.38'],
    );
    standIn.set('eccc', {
      body: {
        features: [
          changed({ id: '3_fea1-1271', status_en: 'ended', publication_datetime: '2026-03-05T22:32:00Z' }),
        ],
      },
    });
    await pass(MINUTE);
    assert.deepEqual(await namesFor(ada), ['', '']);
  });

  test('every page is read, and a failed one spoils the whole feed', async (t) => {
    const { standIn, subscriber, pass, shownTo } = await startWarningServer(t, { now: '2026-03-05T22:30Z' });
    const first = {
      body: {
        features: [
          changed({
            id: '1_a',
            alert_code: 'X',
            feature_id: 'a',
            event_end_datetime: '2026-03-05T22:00:00Z',
          }),
        ],
        links: [{ rel: 'next', href: 'http://elsewhere.invalid' }],
      },
    };
    const pages = (second) =>
      standIn.set('eccc', ({ query }) => (query.get('offset') === '0' ? first : second));
    const ada = await subscriber({ places: [at(43.38, -79.8)] });
    for (const [second, status] of [
      [{ body: { features: [feature] } }, 'ok'],
      [{ status: 500 }, 'failing'],
    ]) {
      pages(second);
      await pass(15 * MINUTE);
      const [{ warnings, cover }] = await shownTo(ada);
      assert.deepEqual([warnings.length, cover.status], [1, status]);
    }
  });
});
