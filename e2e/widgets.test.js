// The widgets as their likeness shows them, beside the real app and server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../src/services/weather/time.js';
import { openHome } from './support/browser.js';
import { constructedReply, during, layers, wet } from './support/forecasts.js';
import { savePlan } from './support/plans.js';
import { DENVER } from './support/server.js';

const KESWICK = { name: 'Keswick', lat: 54.6, lon: -3.13 };
const DESK = { viewport: { width: 1240, height: 840 }, isMobile: false };

async function openWidgets(t, options) {
  const phone = await openHome(t, { ...DESK, ...options });
  const { page, site } = phone;
  await page.goto(`${site.url}/sandbox/widgets`);
  const widget = (name = 'Weather systemSmall') => page.getByTitle(name);
  return {
    ...phone,
    widget,
    app: page.frameLocator('#app'),
    shows: (text, name) => widget(name).getByText(text).first().waitFor(),
    wake: () => page.evaluate(() => document.getElementById('refresh').onclick()),
    async passTime(span) {
      site.clock.advance(span);
      await page.frame('app').evaluate((time) => void (Date.now = () => time), site.clock());
    },
  };
}

test('they follow the chosen place and units, open what they show, and are cleared at sign-out', async (t) => {
  const { app, widget, shows, user } = await openWidgets(t, {
    places: [DENVER, KESWICK],
    answers: { forecast: { body: constructedReply() } },
    prepare: async (_site, user) =>
      savePlan(user, (await user.call('GET', '/v1/places')).body[0], { name: 'Club' }),
  });
  await shows('Denver');
  await shows('15°');
  await widget('Plan android').click();
  await app.getByText('1 of 20 plans').waitFor();

  await widget().click();
  await app.getByRole('button', { name: 'Settings' }).click();
  await app.getByRole('tablist', { name: 'Place for widgets' }).getByRole('tab', { name: 'Keswick' }).click();
  await app.getByRole('radio', { name: '°F' }).click();
  await shows('Keswick', 'Hours android');
  await shows('59°');
  await widget().click();
  await app.getByRole('tab', { name: 'Keswick', selected: true }).waitFor();

  // Deleted on another phone.
  await user.call('DELETE', `/v1/places/${(await user.call('GET', '/v1/places')).body[1].id}`);
  await widget().click();
  await shows('Denver');

  await app.getByRole('button', { name: 'Settings' }).click();
  await app.getByRole('button', { name: 'Sign out' }).click();
  for (const name of ['Weather systemMedium', 'Plan android'])
    await shows('Open the app to see your weather.', name);
});

test('the background pays for a forecast only every three hours, and a lapse clears the widgets', async (t) => {
  const { app, shows, site, wake, passTime, requests } = await openWidgets(t, {
    places: [DENVER, KESWICK],
  });
  await app.getByRole('tab', { name: 'Keswick' }).click();
  await app.getByTestId('updated').waitFor();
  await shows('07:00');
  const paid = () =>
    site.standIn
      .calls('forecast')
      .filter(({ query }) => query.has('current') && Number(query.get('latitude')) < 50).length;
  const before = paid();
  await passTime(2 * HOUR + 59 * MINUTE);
  await wake();
  assert.equal(paid(), before);
  await passTime(2 * MINUTE);
  await wake();
  assert.equal(paid(), before + 1);
  await shows(/· 10:01/);

  site.apple.store.apply('lapse');
  await passTime(MINUTE);
  await wake();
  await shows('Open the app to see your weather.');
  requests.length = 0;
  await wake();
  assert.deepEqual(requests, ['PATCH /v1/account']);
});

test('long names, a 12-hour clock and a storm fit, at every time of the timeline', async (t) => {
  const hourly = layers(
    () => ({ temperature_2m: -24.5 }),
    during(17, 20, wet(3, 66)),
    during(21, 24, { wind_gusts_10m: 110 }),
  );
  const { page, shows } = await openWidgets(t, {
    locale: 'en-US',
    timezoneId: 'Europe/Paris',
    places: [{ ...DENVER, name: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch' }],
    answers: { forecast: { body: constructedReply({ hourly, slotCount: 8 }) } },
    async prepare(_site, user) {
      const [place] = (await user.call('GET', '/v1/places')).body;
      await savePlan(user, place, {
        name: 'The long way home past the old gasworks',
        from: '10:15',
        to: '12:45',
      });
    },
  });
  await shows('Poor', 'Plan android');
  const last = Number(await page.locator('#time').getAttribute('max'));
  for (let index = 0; index <= last; index++) {
    await page.locator('#time').fill(String(index));
    const outside = await page.locator('.widget').evaluateAll((widgets) =>
      widgets.flatMap((widget) => {
        const frame = widget.getBoundingClientRect();
        return [...widget.querySelectorAll('div')]
          .filter(
            (part) =>
              part.getBoundingClientRect().bottom > frame.bottom + 1 ||
              part.getBoundingClientRect().right > frame.right + 1,
          )
          .map((part) => `${widget.title}: ${part.textContent}`);
      }),
    );
    assert.deepEqual(outside, []);
  }
  assert.ok(last > 12);
});
