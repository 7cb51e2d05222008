import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { PNG } from 'pngjs';
import { eventually, openHome } from './support/browser.js';
import { constructedReply } from './support/forecasts.js';
import { modelChoosing, questionIn } from './support/model.js';
import { callAt, CLI, launch, scratchFolder } from './support/processes.js';
import { needsAll, needsChromium, needsRecordings, radarEventPath } from './support/programs.js';
import { framesAt, radarShowing, showerOver } from './support/radar.js';
import { DENVER, TOKYO } from './support/server.js';
import { launchChromium, PHONE } from './support/site.js';

const SHOWER = showerOver(DENVER, 23);

const open = (t, radar, options) =>
  openHome(t, { radar: true, answers: { forecast: { body: constructedReply() }, radar }, ...options });

/** The share of the map's pixels whose colour passes a test. */
async function shareOfMap({ page }, passes) {
  const { data } = PNG.sync.read(await page.getByTestId('map').screenshot());
  let count = 0;
  for (let at = 0; at < data.length; at += 4) count += passes(data[at], data[at + 1], data[at + 2]);
  return count / (data.length / 4);
}
const isCloud = (red, green, blue) => red > 90 && Math.abs(blue - red) < 25 && Math.abs(green - red) < 25;
const isRain = (red, _green, blue) => blue > 170 && blue - red > 80;

const sliderOf = ({ page }) => page.getByRole('slider', { name: 'Time' });
const frameOf = async (phone) => (await phone.textOf('frame')).replace(/\s+/g, ' ');

describe('Radar', needsChromium, () => {
  test('acceptance 9: the start of the scrubber is about 2 hours ago, and the switch lays clouds over the map', async (t) => {
    const home = await open(t, radarShowing(SHOWER, { clouds: framesAt(180, 120, 60, 0) }));
    await home.tap('Radar');
    await home.see('Latest · now');
    await eventually(async () => assert.ok((await shareOfMap(home, isRain)) > 0.002));
    await home.drag(sliderOf(home), -190, 0);
    assert.deepEqual(
      [await frameOf(home), await sliderOf(home).getAttribute('aria-valuetext')],
      ['12:00 2 h ago', '12:00'],
    );

    assert.ok((await shareOfMap(home, isCloud)) < 0.1);
    await home.tap('Clouds', 'switch');
    await eventually(async () => assert.ok((await shareOfMap(home, isCloud)) > 0.7));
    await home.see('Clouds at 12:00');
  });

  test('Home, Places, the briefing and the map tell one story', async (t) => {
    const prepare = (site) => site.standIn.set('gemini', modelChoosing('rainSoon'));
    const home = await open(t, radarShowing(SHOWER), { gemini: true, prepare });
    await home.see(/^Rain starts in 2[2-4] min$/);
    await home.see('AI briefing');
    await eventually(() =>
      assert.ok(
        home.site.standIn.calls('gemini').some((call) => questionIn(call).schema.properties.rainSoon),
      ),
    );
    assert.match(await home.textOf('briefing'), /rain/);
    await home.tap('Radar 14:00');
    await home.see(/^Denver · Rain starts in 2[2-4] min$/);
    await sliderOf(home).fill('15');
    assert.deepEqual(
      [await frameOf(home), await sliderOf(home).getAttribute('aria-valuetext')],
      ['14:30 Forecast · in 30 min', '14:30, forecast'],
    );
    await home.tap('Precipitation', 'switch');
    await eventually(async () => assert.equal(await shareOfMap(home, isRain), 0));
  });

  test('a row of Places is wet when radar makes Home so', async (t) => {
    const home = await open(t, radarShowing(showerOver(DENVER, -2)));
    await home.see(/^Rain for the next/);
    await home.tap('Places');
    await home.page.getByRole('button', { name: /^Denver.*rain/i }).waitFor();
  });

  test('Home does not wait for radar, and the map then shows with "Radar unavailable" until it is back', async (t) => {
    let fail;
    const home = await open(t, () => new Promise((resolve) => (fail = resolve)));
    await home.see('No rain in the next 2 hours');
    await eventually(() => fail({ status: 503 }));
    await home.tap('Radar');
    await home.see('Radar unavailable');
    await home.page.locator('.leaflet-tile-loaded[src*="/names/"]').first().waitFor();
    home.site.standIn.set('radar', radarShowing(SHOWER));
    home.site.clock.advance(20_000);
    await home.tap('Retry');
    await home.see('Latest');
    await home.gone('Radar unavailable');
  });

  test('offline it says so; without clouds or cover, it says that', async (t) => {
    const home = await open(
      t,
      radarShowing(() => 0),
      { places: [{ name: 'Sydney', lat: -33.87, lon: 151.21 }, TOKYO] },
    );
    await home.tap('Radar');
    await home.see('No radar cover at Sydney');
    await home.tap('Clouds unavailable', 'switch');
    assert.equal(await home.page.getByRole('switch', { name: 'Clouds unavailable' }).isChecked(), false);
    await home.tap('Back');
    await home.gone('Precipitation');
    await home.cutOff();
    await home.tap('Radar');
    await home.see('Radar unavailable');
  });

  test('playback shows only whole frames, one at a time, and stops when the app is hidden', async (t) => {
    const home = await open(t, radarShowing(SHOWER, { frames: framesAt(30, 20, 10, 0) }));
    await home.tap('Radar');
    await home.see('Latest');
    await home.gone('Loading radar');
    await home.tap('Play');
    // Every drawn frame of the page, until playback has gone round.
    const { flickers, shown } = await home.page.evaluate(async () => {
      const seen = { flickers: 0, shown: new Set() };
      while (seen.shown.size < 10) {
        await new Promise(requestAnimationFrame);
        const visible = [...document.querySelectorAll('.leaflet-layer.rain')].filter(
          ({ style }) => style.opacity !== '0',
        );
        const tiles = [...(visible[0]?.querySelectorAll('img') ?? [])];
        if (visible.length !== 1 || !tiles.every((tile) => tile.classList.contains('leaflet-tile-loaded')))
          seen.flickers++;
        seen.shown.add(tiles[0]?.src.split('/').at(-4));
      }
      return { ...seen, shown: seen.shown.size };
    });
    assert.deepEqual([flickers, shown], [0, 10]);
    await home.page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await home.page.getByRole('button', { name: 'Play' }).waitFor();
  });

  test('after a pan on a slow link it says that it is loading and playback waits, and Retry asks again', async (t) => {
    const home = await open(t, radarShowing(SHOWER, { frames: framesAt(30, 20, 10, 0) }));
    await home.tap('Radar');
    await home.see('Latest');
    await home.gone('Loading radar');
    const held = [];
    await home.page.route('**/tiles/*/rain-*/**', (route) => held.push(route));
    await home.tap('Zoom out');
    await home.tap('Zoom out');
    await home.tap('Play');
    await home.see('Loading radar');
    await home.page.waitForTimeout(1200);
    assert.match(await frameOf(home), /Latest/);

    await home.tap('Pause');
    await Promise.all(held.splice(0).map((route) => route.abort().catch(() => {})));
    await home.see('Radar unavailable');
    // Its own next try is two seconds away.
    await home.page.evaluate(() => {
      for (let timer = setTimeout(() => {}); timer > 0; timer--) clearTimeout(timer);
    });
    await home.page.unroute('**/tiles/*/rain-*/**');
    await home.tap('Retry');
    await home.gone('Radar unavailable');
  });

  test("Home's refresh asks radar again", async (t) => {
    const home = await open(t, radarShowing(SHOWER));
    await home.see(/^Rain starts in/);
    const asked = () => home.requests.filter((line) => line.endsWith('/radar')).length;
    const before = asked();
    await home.tap(/Refresh/);
    await eventually(() => assert.equal(asked(), before + 1));
  });

  test('the map pans and zooms, and its button comes back to the place', async (t) => {
    const home = await open(
      t,
      radarShowing(() => 0),
    );
    await home.tap('Radar');
    await home.see('Latest');
    const map = home.page.getByTestId('map');
    async function offCentre() {
      const [marker, box] = [await map.locator('path').boundingBox(), await map.boundingBox()];
      return Math.hypot(
        marker.x + marker.width / 2 - box.x - box.width / 2,
        marker.y + marker.height / 2 - box.y - box.height / 2,
      );
    }
    await eventually(async () => assert.ok((await offCentre()) < 3));
    await home.drag(map, 90, 40);
    assert.ok((await offCentre()) > 60);
    await home.tap('Zoom in');
    await map.locator('img[src*="/outlines/9/"]').first().waitFor();
    await home.tap('Back to Denver');
    await eventually(async () => assert.ok((await offCentre()) < 3));
  });

  test('Settings turns the rain-soon push on, for a place and its hours', async (t) => {
    const home = await open(
      t,
      radarShowing(() => 0),
      { push: true, places: [DENVER, TOKYO] },
    );
    const saved = async () => (await home.user.call('GET', '/v1/account')).body.rainSoon;
    const [, tokyo] = (await home.user.call('GET', '/v1/places')).body;
    await home.tap('Settings');
    await home.tap(/^Notifications/);
    await home.tap('Rain soon', 'switch');
    await home.tap('Tokyo', 'tab');
    await home.page.getByLabel('Rain soon, until').fill('18:30');
    await eventually(async () =>
      assert.deepEqual(await saved(), { placeId: tokyo.id, from: '07:00', to: '18:30' }),
    );
    await home.tap('Rain soon', 'switch');
    await eventually(async () => assert.equal(await saved(), null));
  });
});

describe('a replayed radar event', needsAll(needsChromium, needsRecordings), () => {
  async function replay(t, ...args) {
    const [server, browser] = await Promise.all([
      launch([CLI, 'local', '--port', '0', ...args]),
      launchChromium(),
    ]);
    t.after(() => Promise.all([server.stop(), browser.close()]));
    const page = await browser.newPage(PHONE);
    await page.goto(server.url);
    const { session } = JSON.parse(await page.locator('#replay').textContent());
    return { page, call: callAt(server.url, session.token) };
  }
  const STORMS = ['--replay', `radar=${radarEventPath('mch-2016-07-11')}`];

  test('sets the clock, lies at its bounds, and shows only frames up to the clock', async (t) => {
    const { page, call } = await replay(t, ...STORMS);
    await page.getByText(/^Rain for the next \d+\smin/).waitFor();
    const newest = async () =>
      (await call('GET', '/v1/radar')).body.frames.findLast(({ isForecast }) => !isForecast).time;
    assert.equal(await newest(), Date.parse('2016-07-11T22:50Z'));
    await call('POST', '/sandbox/clock', { advanceMinutes: 25 });
    assert.equal(await newest(), Date.parse('2016-07-11T23:10Z'));
    const { place } = (await call('POST', '/v1/places', DENVER)).body;
    assert.equal((await call('GET', `/v1/places/${place.id}/radar`)).body.isCovered, false);
  });

  test('times the rain of a replayed forecast, which sample radar never does', async (t) => {
    const file = join(scratchFolder(), 'reply.json');
    for (const [forecast, more, expected] of [
      [{ now: '2016-07-11T22:30Z', latitude: 46.65, longitude: 7.49 }, STORMS, /Radar 22:30/],
      // Sample radar has a storm over this city then.
      [{ now: '2027-01-05T17:00Z', latitude: 35.47, longitude: -97.52 }, [], /^No rain in the next 2 hours$/],
    ]) {
      writeFileSync(file, JSON.stringify(constructedReply(forecast)));
      const { page, call } = await replay(t, '--replay', `forecast=${file}`, ...more);
      const [{ id }] = (await call('GET', '/v1/places')).body;
      assert.ok((await call('GET', `/v1/places/${id}/radar`)).body.series.dbz.some(Boolean));
      await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('/radar')));
      await page.getByTestId('rain').getByText(expected).waitFor();
    }
  });
});
