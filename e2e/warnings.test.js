import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isNotNull } from 'drizzle-orm';
import { devices } from '../server/schema/notices.js';
import { HOUR, MINUTE } from '../src/services/weather/time.js';
import { eventually, openHome } from './support/browser.js';
import { constructedReply } from './support/forecasts.js';
import { savePlan } from './support/plans.js';
import { callAt, CLI, launch } from './support/processes.js';
import { needsChromium, needsRecordings, recordingPath } from './support/programs.js';
import { capAlert, capPolygon } from './support/europe.js';
import { DENVER, LISBON } from './support/server.js';
import { boxAround, nwsFeature } from './support/warnings.js';

const now = Date.parse('2027-01-05T14:00Z');
const geometry = boxAround(DENVER);
const FEATURES = [
  nwsFeature({
    now,
    geometry,
    hours: 7,
    event: 'Flood Watch',
    vtec: 'NEW.KBOU.FA.A.0001',
    severity: 'Severe',
  }),
  nwsFeature({ now, geometry, description: '<img src=x onerror=alert(1)> A tornado was seen.' }),
];
const nws = ({ path }) => (path.includes('/points/') ? undefined : { body: { features: FEATURES } });

const open = (t, options) =>
  openHome(t, {
    warnings: 'replay',
    places: [{ ...DENVER, timezone: 'UTC' }, LISBON],
    answers: { nws, forecast: { body: constructedReply() } },
    async prepare(site, user) {
      await savePlan(user, (await user.call('GET', '/v1/places')).body[0], { from: '14:30', to: '15:30' });
      await site.pass(0);
    },
    ...options,
  });

describe('an official warning', needsChromium, () => {
  test('stands on Home, which counts the rest, and no card beside it is cheerful', async (t) => {
    const home = await open(t);
    await home.see(/official Tornado Warning/);
    assert.match(
      await home.textOf('warning'),
      /^Tornado Warning until 15:00\s+“Take cover now!”\s+National Weather Service .* · 1 more warning$/,
    );
    assert.match(await home.textOf('storm'), /^Tornado Warning\n/);
    assert.match(await home.textOf('briefing'), /official Tornado Warning/);
    await home.see('Official Tornado Warning.');
    assert.match(await home.textOf('next plan'), /Poor/);
  });

  test('opens its full text as text, marks Places and Radar, and enters the inbox', async (t) => {
    const home = await open(t, { radar: true });
    await home.tap(/^Tornado Warning until/);
    for (const text of ['<img src=x onerror=alert(1)> A tornado was seen.', 'Take cover now!', 'Denver, CO'])
      await home.see(text);
    await home.tap(/^Flood Watch Until/);
    await home.tap(/^Tornado Warning Until/);
    await home.tap('Show the area on Radar');
    await eventually(async () => assert.equal(await home.page.locator('path.warning-area').count(), 2));
    await home.page.goto(`${home.site.url}/places`);
    await home.page.getByRole('button', { name: /^Denver .*Tornado Warning/ }).waitFor();
    await home.tap('Back');
    await home.tap(/^Alerts/);
    await home.see('Denver: National Weather Service.');
    assert.match(await home.textOf('In force'), /Tornado Warning.*Flood Watch/s);
    await home.see('Lisbon: not covered,');
    await home.see('no substitute');
    await home.tap(/^Flood Watch.*Read the full text/);
    await home.see('Until 21:00');
  });

  test("from Europe, it is in the country's colour and the phone's language, with the credit that the terms ask for", async (t) => {
    const place = { name: 'Manchester', lat: 53.48, lon: -2.24 };
    const alert = capAlert({ now, colour: 'orange', areas: [{ polygon: [capPolygon(boxAround(place))] }] });
    const home = await open(t, {
      places: [place],
      locale: 'de-DE',
      answers: { meteoalarm: { body: { warnings: [alert] } } },
      prepare: (site) => site.pass(0),
    });
    await home.tap(/^Amber wind warning until 20:00/);
    for (const text of [
      'Es gibt Sturm.',
      'Wetterdienst · replayed, not live · issued 14:00',
      /^Time delays between this website/,
    ])
      await home.see(text);
    await home.page.getByRole('link', { name: /MeteoAlarm/ }).waitFor();
    await home.tap('Back');
    await home.tap(/^Alerts/);
    await home.see('Manchester: MeteoAlarm (United Kingdom).');
  });

  test('shows offline until it ends, and a failing source is said', async (t) => {
    const home = await open(t);
    await home.see('Tornado Warning until 15:00');
    home.site.standIn.set('nws', { status: 503 });
    await home.site.pass(MINUTE);
    await home.returnAfter(0);
    await home.see('Official warnings cannot be checked just now.');
    await home.tap(/^Alerts/);
    await home.see('Official warnings for Denver could not be checked');
    await home.cutOff();
    await home.page.goto(home.site.url);
    await home.see('Tornado Warning until 15:00');
    await home.returnAfter(HOUR);
    await home.gone(/Tornado/);
    await home.see('Flood Watch until 21:00');
  });
});

describe("a warning's push, with the app open", needsChromium, () => {
  async function openCalm(t) {
    const home = await open(t, {
      push: true,
      answers: { forecast: { body: constructedReply() } },
      prepare: null,
    });
    await home.tap('Allow notifications');
    await home.tap('Allow');
    await eventually(async () =>
      assert.equal(await home.site.db.$count(devices, isNotNull(devices.token)), 1),
    );
    async function issue(...features) {
      home.site.standIn.set('nws', ({ path }) =>
        path.includes('/points/') ? undefined : { body: { features } },
      );
      await home.site.pass(MINUTE);
    }
    return { ...home, issue };
  }
  const flood = nwsFeature({ now, geometry, event: 'Flood Warning', vtec: 'NEW.KBOU.FA.W.0002' });

  test('shows one at a time, worst first, covers nothing, and follows the warning', async (t) => {
    const home = await openCalm(t);
    await home.tap('Settings');
    await home.issue(FEATURES[1]);
    await home.issue(FEATURES[1], flood);
    await home.see('1 more behind this one');
    assert.match(await home.textOf('push'), /^Tornado Warning · Denver\s+Until 15:00\./);
    const [banner, back] = await Promise.all(
      [home.page.getByTestId('push'), home.page.getByRole('button', { name: 'Back' })].map((each) =>
        each.boundingBox(),
      ),
    );
    assert.ok(banner.y + banner.height <= back.y);

    const later = (minutes, vtec, hours) =>
      nwsFeature({ now: now + minutes * MINUTE, geometry, vtec, hours });
    await home.issue(later(2, 'EXT.KBOU.TO.W.0001', 2), flood);
    await home.returnAfter(0);
    await home.see(/^Until 16:02\./);
    await home.issue(later(3, 'CAN.KBOU.TO.W.0001'), flood);
    await home.returnAfter(0);
    await home.see('Flood Warning · Denver');
    assert.equal(await home.shows(/Tornado|behind this one/), false);
  });

  for (const screen of [null, 'Settings']) {
    test(`tapped on ${screen ?? 'Home'}, brings the warning into view`, async (t) => {
      const home = await openCalm(t);
      await home.page.getByText('Updated').evaluate((element) => element.scrollIntoView());
      if (screen) await home.tap(screen);
      await home.issue(FEATURES[1]);
      await home.tap(/^Tornado Warning · Denver/);
      await eventually(async () => assert.ok((await home.page.getByTestId('warning').boundingBox()).y > 0));
    });
  }
});

test("a briefing on Home tells the day's plan at another place", needsChromium, async (t) => {
  const home = await openHome(t, {
    places: [DENVER, { ...LISBON, timezone: 'UTC' }],
    answers: { forecast: { body: constructedReply() } },
    prepare: async (_site, user) => savePlan(user, (await user.call('GET', '/v1/places')).body[1]),
  });
  await home.see('Your 17:00 ride at Lisbon looks good.');
});

describe('a replayed feed', needsRecordings, () => {
  for (const [agency, file, name, pushes = 1] of [
    ['nws', 'polygon-thunderstorm', 'Severe Thunderstorm Warning'],
    ['nws', 'zones-only-heat', 'Extreme Heat Warning'],
    ['eccc', 'freezing-rain', 'yellow freezing rain warning'],
    ['meteoalarm', 'uk-polygon', 'yellow wind warning', 0],
  ]) {
    test(`${file} opens on a place under it, and is pushed unless it is an advisory`, async (t) => {
      const server = await launch([
        CLI,
        'local',
        '--port',
        '0',
        '--replay',
        `${agency}=${recordingPath(`${agency}/${file}.json`)}`,
      ]);
      t.after(() => server.stop());
      const [, token] = /"token":"([^"]+)"/.exec(await (await fetch(server.url)).text());
      await eventually(async () => {
        const { warnings } = (await callAt(server.url, token)('GET', '/v1/warnings')).body;
        assert.deepEqual(
          warnings.map((warning) => [warning.name, warning.source]),
          [[name, 'replay']],
        );
        const { body } = await callAt(server.url)('GET', '/sandbox/pushes');
        assert.equal(body.filter(({ message }) => message.data.kind === 'warning').length, pushes);
      });
    });
  }
});
