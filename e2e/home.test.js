import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR, MINUTE } from '../src/services/weather/time.js';
import { eventually, openHome } from './support/browser.js';
import { constructedReply, during, layers, stamps, temperatures, wet } from './support/forecasts.js';
import { needsChromium } from './support/programs.js';
import { DENVER, TOKYO } from './support/server.js';

const withForecast = (options, more) => ({
  now: options.now,
  answers: { forecast: { body: constructedReply(options) } },
  ...more,
});
const forecastRequests = ({ requests }) => requests.filter((request) => request.endsWith('/forecast')).length;

describe('Home', needsChromium, () => {
  test('acceptance 5: rain 45 minutes away, counting down, with the hours on the first screen', async (t) => {
    const home = await openHome(
      t,
      withForecast({ slots: (minutes) => (minutes >= 45 && minutes <= 210 ? 0.4 : 0) }),
    );
    await home.see('Rain starts in 34 min');
    await home.see('Ends about 17:30');
    assert.ok((await home.page.getByRole('listitem').first().boundingBox()).y < 780);
    await home.returnAfter(10 * MINUTE);
    await home.see('Rain starts in 24 min');
  });

  test('acceptance 6: a severe storm peaking at 16:00 stands open above the briefing', async (t) => {
    const severe = {
      cape: 2500,
      lifted_index: -6,
      wind_speed_10m: 10,
      wind_speed_80m: 50,
      wind_gusts_10m: 95,
    };
    const home = await openHome(t, withForecast({ hourly: ({ hour }) => (hour === 16 ? severe : {}) }));
    await home.see('Storm risk severe · peak 16:00');
    assert.match(await home.textOf('storm'), /95.km\/h/);
    const top = async (id) => (await home.page.getByTestId(id).boundingBox()).y;
    assert.ok((await top('storm')) < (await top('briefing')));
  });

  test('acceptance 8: offline the next morning, the stored forecast shows with its update time', async (t) => {
    const home = await openHome(
      t,
      withForecast({ now: '2027-01-07T23:00Z', hourly: ({ hour }) => ({ temperature_2m: hour }) }),
    );
    await home.see('Updated 23:00');
    await home.cutOff();
    await home.setPhoneTime(Date.parse('2027-01-08T07:00Z'));
    await home.page.reload();
    await home.see('Updated 23:00 yesterday');
    await home.see('Offline · forecast from 23:00 yesterday');
    await home.see('Sample weather');
    assert.equal(await home.textOf('temperature'), '7°');
    assert.match((await home.labelsIn('days'))[0], /^Today, 8 January/);
    assert.match((await home.labelsIn('hours'))[0], /^Now, 07:00/);
  });

  test('with nothing stored it says so, and a pull tries again', async (t) => {
    const home = await openHome(t, { answers: { forecast: { status: 503 } } });
    await home.see('No forecast, pull to retry');
    home.site.standIn.set('forecast', undefined);
    await home.drag(home.page.getByText('No forecast, pull to retry'), 0, 160);
    await home.see('Updated');
  });

  test('a stored forecast is refetched after 15 minutes, on open or foreground, and not before', async (t) => {
    const home = await openHome(t, withForecast({}));
    await home.see('Updated 14:00');
    await home.returnAfter(13 * MINUTE);
    await home.page.reload();
    await home.see('Updated 14:00');
    assert.equal(forecastRequests(home), 1);
    await home.returnAfter(3 * MINUTE);
    await home.see('Updated 14:16');
    await home.setPhoneTime(home.site.clock.advance(HOUR));
    await home.page.reload();
    await home.see('Updated 15:16');
  });

  test('after a launch, another stored place is one tap away with no request', async (t) => {
    const home = await openHome(t, { places: [DENVER, TOKYO] });
    await home.see('Local time 07:00');
    await home.tap('Tokyo', 'tab');
    await home.see('Local time 23:00');
    await home.page.reload();
    await home.see('Local time 23:00');
    await home.see('Updated');
    await home.tap('Denver', 'tab');
    await home.see('Local time 07:00');
    assert.equal(forecastRequests(home), 2);
  });

  test("every time is the place's, and every figure has its tile", async (t) => {
    const options = {
      now: '2027-01-05T15:00-05:00',
      timezone: 'America/Los_Angeles',
      current: { dew_point_2m: -0.3, uv_index: null },
    };
    const home = await openHome(
      t,
      withForecast(options, {
        timezoneId: 'America/New_York',
        prepare: (site) => site.standIn.set('air-quality', { status: 500 }),
      }),
    );
    await home.see('Updated 12:00');
    await home.see('Local time 12:00');
    const [hours, days] = [await home.labelsIn('hours'), await home.labelsIn('days')];
    assert.deepEqual(
      [hours.length, hours[0]],
      [24, 'Now, 12:00: Clear, 15°, wind 10 km/h from W, gusts 20 km/h'],
    );
    assert.deepEqual([days.length, days[4]], [7, 'Saturday, 9 January: Clear, low 15°, high 15°']);
    assert.deepEqual(
      await home.page
        .getByRole('group')
        .evaluateAll((tiles) => tiles.map((tile) => tile.innerText.replace(/\s+/g, ' '))),
      [
        'Air quality —',
        'UV index —',
        'Gusts 20 km/h Breezy · From W · Wind 10 km/h Small branches move',
        'Humidity 55% Moderate Wet things dry readily',
        'Dew point 0° Crisp Far from sticky',
        'Cloud cover 10% Mostly clear Most of the sky is open',
        'Moon 4% lit Waning crescent New moon on 7 Jan',
      ],
    );
  });

  test('bad air stands at the top, and thunder shows on the closed storm card at any level', async (t) => {
    const options = { hourly: during(18, 19, wet(3, 95)) };
    const prepare = (site) => site.standIn.set('air-quality', { body: { current: { us_aqi: 151 } } });
    const home = await openHome(t, withForecast(options, { prepare }));
    await home.see('Storm risk low · thunder 18:00');
    assert.match(await home.textOf('air'), /^Unhealthy air\s+US AQI 151/);
    const top = async (id) => (await home.page.getByTestId(id).boundingBox()).y;
    assert.ok((await top('air')) < (await top('temperature')));
    await home.page.getByRole('group', { name: /^Air quality: 151 US AQI, Unhealthy/ }).waitFor();
  });

  test("tonight's low, yesterday, and the days' snow and dangers are shown", async (t) => {
    const hourly = layers(
      temperatures({ '-10': 2, 14: -2, 30: -9 }),
      during(50, 60, wet(3, 75)),
      stamps(84, 84, { wind_gusts_10m: 105 }),
    );
    const home = await openHome(t, withForecast({ hourly, hasYesterday: true }));
    await home.see('Tonight −9°');
    await home.see('4° cooler than this time yesterday');
    await home.see('Updated');
    assert.match(
      await home.textOf('days'),
      /Today[^]*Thu\s+21.cm[^]*Deep snow, 21.cm\s+Fri[^]*Damaging wind\s+Sat/,
    );
  });

  test('a sideways swipe on the temperature changes place', async (t) => {
    const home = await openHome(t, { places: [DENVER, TOKYO] });
    await home.see('Local time 07:00');
    await home.drag(home.page.getByTestId('now'), -120, 0);
    await home.see('Local time 23:00');
    await home.drag(home.page.getByTestId('now'), 120, 0);
    await home.see('Local time 07:00');
  });

  test("the clock style is the phone's", async (t) => {
    await (await openHome(t, withForecast({}, { locale: 'en-US' }))).see('Updated 2:00 PM');
  });

  test('a damaged store does not stop the app from opening', async (t) => {
    const home = await openHome(t, withForecast({}));
    for (const damage of ['text.slice(0, 40)', '"null"', 'text.replaceAll("15", "51").replace("[", "[7,")']) {
      await home.see('Updated');
      await home.page.evaluate(
        `for (const [key, text] of Object.entries(localStorage)) if (key.startsWith('v1/')) localStorage.setItem(key, ${damage})`,
      );
      await home.page.reload();
      await eventually(async () => assert.equal(await home.textOf('temperature'), '15°'));
    }
  });

  test('a full store does not stop the app from opening', async (t) => {
    const refuseWrites = () => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    };
    await (await openHome(t, { before: (page) => page.addInitScript(refuseWrites) })).see('Updated');
  });
});
