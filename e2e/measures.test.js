import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eventually, openHome, openPhone } from './support/browser.js';
import { constructedReply, during, layers, wet } from './support/forecasts.js';
import { needsChromium } from './support/programs.js';
import { DENVER } from './support/server.js';
import { startSite } from './support/site.js';

const BERLIN = { name: 'Berlin', lat: 52.52, lon: 13.41 };
const IN_JUNE = '2027-06-10T09:00Z';
const tile = (home, name) => home.page.getByRole('group', { name }).last();
const chosenChart = (home) =>
  home.page.getByRole('tablist', { name: 'Chart' }).getByRole('tab', { selected: true }).innerText();
const withForecast = (options) => ({
  now: options.now,
  answers: { forecast: { body: constructedReply(options) } },
});

describe('more weather', needsChromium, () => {
  test('in Europe each tile opens its own chart, whose first hour has the same figure, offline too', async (t) => {
    const home = await openHome(t, { now: IN_JUNE, places: [BERLIN] });
    await home.see('European AQI');
    await home.cutOff();
    await home.page.reload();
    for (const [name, chart] of [
      [/^Air quality/, 'Air'],
      [/^Pressure/, 'Pressure'],
      [/^UV/, 'UV'],
      [/^Humidity/, 'Humidity'],
      [/^Visibility/, 'Visibility'],
    ]) {
      const [figure] = (await tile(home, name).getAttribute('aria-label')).match(/\d+/);
      await home.tap(name);
      assert.equal(await chosenChart(home), chart);
      const first = home.page.getByTestId('hourly').getByRole('listitem', { name: /^Now/ });
      assert.match(await first.getAttribute('aria-label'), new RegExp(`\\. ${chart}: \\D*${figure}\\b`));
      await home.tap('Back');
    }
    const [, kind, level] = (await tile(home, /^Pollen/).getAttribute('aria-label')).match(
      /, (\w+) ([a-z ]+),/,
    );
    await home.tap(/^Pollen/);
    await home.see(`${kind} is the worst, and ${level} `);
    await home.tap(/^Wed/, 'tab');
    await home.see('There is no forecast of this for these hours.');
  });

  test('what the provider lacks has no tile, and a tile of a day shows its chart', async (t) => {
    const home = await openHome(t, withForecast({ hourly: () => ({ wind_direction_10m: 250 }) }));
    await home.see('US AQI');
    await tile(home, /^Moon: 5% lit, Waning crescent, New moon on 7 Jan/).waitFor();
    assert.equal(await tile(home, /^(Pollen|Pressure|Visibility)/).count(), 0);
    await home.tap(/^Saturday, 9 January/);
    await home.tap(/^Wind: /);
    assert.equal(await chosenChart(home), 'Wind');
    await eventually(async () => assert.ok((await home.page.getByTestId('shape').boundingBox()).y < 400));
    await home.see('it stays near WSW');
    await home.tap('Next day');
    assert.equal(await chosenChart(home), 'Wind');
  });

  test('seven days unfold to 16 in place, and a dangerous one is marked', async (t) => {
    const home = await openHome(
      t,
      withForecast({ hourly: layers(during(60, 62, wet(3, 95)), during(250, 252, { wind_gusts_10m: 100 })) }),
    );
    const days = home.page.getByRole('list', { name: 'Daily forecast' }).getByRole('listitem');
    const marked = async () =>
      (await days.allInnerTexts())
        .filter((text) => /[a-z]$/.test(text))
        .map((text) => text.replace(/\n.*\n/s, ': '));
    await home.see('Updated');
    assert.deepEqual([await days.count(), await marked()], [7, ['Thu: Thunderstorms']]);
    await home.tap('Show 16 days');
    assert.deepEqual(
      [await days.count(), await marked()],
      [16, ['Thu: Thunderstorms', 'Fri 15: Damaging wind']],
    );
    await home.tap('Show 7 days');
    assert.equal(await days.count(), 7);
  });

  test('the sky is that of the words under it, with the moon by night', async (t) => {
    const home = await openHome(t, withForecast({}));
    await home.page.getByTestId('sky clear day').waitFor();
    await home.returnAfter(7 * 3_600_000);
    await home.page.getByTestId('sky clear night').getByTestId('moon').waitFor();
    const snow = {
      now: home.site.clock() + 3_600_000,
      hourly: () => ({ ...wet(1, 73), temperature_2m: -3 }),
      slots: () => 0.3,
    };
    home.site.standIn.set('forecast', { body: constructedReply(snow) });
    await home.returnAfter(3_600_000);
    await home.page.getByTestId('sky snow night').waitFor();
    assert.match(await home.textOf('now'), /Snow/);
  });

  test('a newcomer in the UK has °C, mph, mm and hPa, and each unit changes by itself', async (t) => {
    const site = await startSite(t);
    const phone = await openPhone(t, site, { locale: 'en-GB' });
    await phone.tap('Sign in with Apple');
    await phone.tap('Continue');
    await phone.see('Storm risk, explained');
    const user = await site.signIn();
    await user.addPlace(DENVER);
    await phone.page.reload();
    await phone.see('Updated');
    await phone.tap('Settings');
    const chosen = () => phone.page.getByRole('radio', { checked: true }).allInnerTexts();
    assert.deepEqual(await chosen(), ['°C', 'mph', 'mm', 'hPa']);
    for (const unit of ['°F', 'Bft', 'mmHg']) await phone.tap(unit, 'radio');
    assert.deepEqual(await chosen(), ['°F', 'Bft', 'mm', 'mmHg']);
    await phone.tap('Back');
    await tile(phone, /^Pressure: 7\d\d mmHg/).waitFor();
    await tile(phone, /^Gusts: \d+ Bft/).waitFor();
  });
});
