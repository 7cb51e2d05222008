// How sure a day is, what has changed about it, and sharing it.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { DAY, HOUR } from '../src/services/weather/time.js';
import { openHome } from './support/browser.js';
import {
  constructedModels,
  constructedReply,
  during,
  eachDay,
  layers,
  modelsBeside,
  wet,
} from './support/forecasts.js';
import { savePlan } from './support/plans.js';
import { callAt, CLI, launch, scratchFolder } from './support/processes.js';
import { needsChromium } from './support/programs.js';
import { DENVER } from './support/server.js';

const now = '2027-01-05T10:00Z';
const MILD = eachDay(() => [8, 18]);
const MODELS = constructedModels(modelsBeside(MILD, 1, 2, 5), { now });
const SATURDAY = /^Saturday, 9 January/;

const open = (t, models = { body: MODELS }) =>
  openHome(t, {
    now,
    places: [{ ...DENVER, timezone: 'UTC' }],
    answers: { forecast: { body: constructedReply({ now, hourly: MILD }) }, models },
    async prepare(_site, user) {
      const [place] = (await user.call('GET', '/v1/places')).body;
      await savePlan(user, place, { date: '2027-01-09', from: '14:00', to: '16:00' });
    },
  });
const shared = async ({ page }) =>
  page
    .getByRole('dialog', { name: /share sheet/ })
    .locator('p')
    .innerText();

describe('a day', needsChromium, () => {
  test("shows its range, a band and each model's figures, and shares them", async (t) => {
    const home = await open(t);
    await home.tap(/^Saturday, 9 January.*low 10°, high 20°/);
    await home.see('High likely 18° to 22°, low 8° to 12°');
    await home.page.getByTestId('band').waitFor();
    assert.match(
      (await home.textOf('models')).replace(/\s+/g, ' '),
      /5° apart.* Local 8° 18° ECMWF 9° 19° ECMWF AI 10° 20° ICON 13° 23°/,
    );
    await home.tap('Share this day');
    assert.deepEqual((await shared(home)).split('\n'), [
      'Denver, Saturday 9 January',
      '20° / 10°. Clear.',
      'High likely 18° to 22°, low 8° to 12°.',
      'Sample weather, not a real forecast.',
      'In °C, as of 5 Jan, 10:00. Ai Weather Forecast, with data from Open-Meteo.com',
    ]);
  });

  test('without the other models is the local one, and says so', async (t) => {
    const home = await open(t, { status: 500 });
    await home.tap(/^Saturday, 9 January.*high 18/);
    await home.see('This day rests on one model');
  });

  test('and a plan say what has changed since an earlier day, across a relaunch and until sign-out', async (t) => {
    const home = await open(t, { status: 500 });
    await home.page.waitForFunction(() =>
      Object.entries(localStorage).some(
        ([key, text]) => key.endsWith('/seen') && /"\d+-\d+"/.test(text) && text.includes('01-09'),
      ),
    );
    const warmAndWet = layers(
      eachDay(() => [8, 22]),
      during(4 * 24 + 13, 4 * 24 + 17, wet(2)),
    );
    home.site.standIn.set('forecast', {
      body: { ...constructedReply({ now, hourly: warmAndWet }), current: null },
    });
    home.site.clock.advance(DAY + HOUR);
    await home.setPhoneTime(home.site.clock());
    await home.page.reload();
    const CHANGE = '4° warmer and wetter than it looked yesterday.';
    await home.page.getByTestId('next plan').getByText(CHANGE).waitFor();
    for (let visit = 0; visit < 2; visit++) {
      await home.tap(SATURDAY);
      await home.page.getByTestId('changed').getByText(CHANGE).waitFor();
      await home.page.goto(home.site.url);
    }
    await home.tap('Plans');
    await home.tap('Share Ride');
    assert.match(await shared(home), /^Ride: Denver, Saturday 9 January, 14:00–16:00\nPoor\. Rain, 4 mm\./);
    await home.tap('Close');
    await home.page.goto(`${home.site.url}/settings`);
    await home.tap('Sign out');
    await home.page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.endsWith('/seen')));
  });
});

test('a replayed forecast is blended only with replayed models, and sample weather with sample ones', async (t) => {
  const fileOf = (name, reply) => {
    const path = join(scratchFolder(), name);
    writeFileSync(path, JSON.stringify(reply));
    return `${name}=${path}`;
  };
  const forecast = ['--replay', fileOf('forecast', constructedReply({ now, hourly: MILD }))];
  const blends = [];
  for (const args of [forecast, [...forecast, '--replay', fileOf('models', MODELS)]]) {
    const server = await launch([CLI, 'local', '--port', '0', ...args]);
    t.after(() => server.stop());
    const [, replay] = /id="replay"[^>]*>(.*?)</.exec(await (await fetch(server.url)).text());
    const call = callAt(server.url, JSON.parse(replay).session.token);
    const { places } = (await call('POST', '/v1/places', { name: 'Paris', lat: 48.85, lon: 2.35 })).body;
    for (const { id } of places)
      blends.push((await call('GET', `/v1/places/${id}/forecast`)).body.blend?.days[3]);
  }
  const [alone, sample, replayed] = blends;
  assert.deepEqual([alone, replayed.at(-1)], [undefined, ['icon', 23, 13]]);
  assert.equal(new Set(sample.map(([, high]) => high)).size, 4);
});
