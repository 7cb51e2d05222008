import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import axe from 'axe-core';
import { isNotNull } from 'drizzle-orm';
import { devices } from '../server/schema/notices.js';
import { DAY } from '../src/services/weather/time.js';
import { eventually, openPhone } from './support/browser.js';
import { startSite } from './support/site.js';
import { constructedReply } from './support/forecasts.js';
import { needsChromium } from './support/programs.js';
import { DENVER, TOKYO } from './support/server.js';
import { boxAround, nwsFeature } from './support/warnings.js';

const SMALL = { width: 320, height: 568 };
const USUAL = { width: 390, height: 844 };

const LONG_NAME = {
  name: 'Llanfairpwllgwyngyll-gogerychwyrndrobwll',
  region: 'Wales',
  lat: 53.22,
  lon: -4.2,
};
const STORM = {
  cape: 2500,
  lifted_index: -5,
  wind_gusts_10m: 95,
  weather_code: 96,
  precipitation: 12,
  precipitation_probability: 100,
};

/** Runs in the page: text that leaves the screen or its own box, and targets too small for a thumb. */
function findLayoutFaults() {
  const faults = [];
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  for (const element of document.querySelectorAll('#root *')) {
    if (!element.checkVisibility({ visibilityProperty: true }) || element.closest('[aria-hidden=true]'))
      continue;
    const { left, right, width, height } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent.slice(0, 40);
    if (
      element.matches(
        '[role=button], [role=tab], [role=radio], [role=link], [role=switch], input[type=time], input[type=range]',
      ) &&
      Math.min(width, height) < 43.5
    )
      faults.push(`small: ${name}`);
    if (!element.matches('[dir=auto]') || scrollsSideways(element)) continue;
    if (left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth + 1)
      faults.push(`cut off: ${name}`);
  }
  return faults;
}

async function findAccessFaults(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

describe('every screen and state fits and is accessible', needsChromium, () => {
  // 357% is the largest of iOS's accessibility sizes.
  for (const percent of [100, 200, 357]) {
    test(`on a small and a usual phone, with ${percent}% text`, async (t) => {
      const site = await startSite(t, {
        now: '2027-01-05T14:00Z',
        gemini: true,
        push: true,
        radar: true,
        warnings: 'replay',
      });
      site.standIn.set('air-quality', { body: { current: { us_aqi: 220 } } });
      const body = constructedReply({
        slots: (minutes) => Math.max(0, minutes - 30) / 40,
        hourly: ({ hour, day }) => ({ temperature_2m: 12 + hour / 2 - 2 * day, ...(hour === 16 && STORM) }),
      });
      const before = (page) =>
        page.route(`${site.url}/`, async (route) => {
          const html = await (await route.fetch()).text();
          await route.fulfill({
            contentType: 'text/html',
            body: html.replace('</head>', `<style>html{font-size:${percent}%}</style></head>`),
          });
        });
      const phone = await openPhone(t, site, {
        viewport: SMALL,
        permissions: [],
        locale: 'en-US',
        before,
      });
      const faults = [];

      async function inspect(state, text) {
        await phone.see(text);
        // The small phone comes last, so that the taps are made on it.
        for (const size of [USUAL, SMALL]) {
          await phone.page.setViewportSize(size);
          await phone.settled();
          const found = await phone.page.evaluate(findLayoutFaults);
          // Roles, names and contrast are the same at every size.
          if (size === USUAL && percent === 100) found.push(...(await findAccessFaults(phone.page)));
          faults.push(...found.map((fault) => `${state} at ${size.width}: ${fault}`));
          if (!process.env.SCREENSHOTS) continue;
          await phone.page.screenshot({
            path: join(process.env.SCREENSHOTS, `${size.width}-${percent}-${state}.png`),
          });
        }
      }
      const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView());

      await phone.tap('Sign in with Apple');
      await inspect('sheet', 'Stand-in');
      await phone.tap('Fail');
      await inspect('sign-in', 'Sign-in failed');
      await phone.tap('Sign in with Apple');
      await phone.tap('Continue');
      await inspect('paywall', 'Start free trial');
      await phone.tap('Privacy');
      await inspect('privacy', 'never sold');
      await phone.tap('Close');
      await phone.tap('Start free trial');
      await phone.tap('Continue');
      await inspect('onboarding', 'Use my location');
      await phone.tap('Search for a place');
      await inspect('search-empty', 'Find a place');
      await phone.type('Lon');
      await inspect('search', 'Ontario');
      site.standIn.set('forecast', { status: 503 });
      await phone.tap(/^London England/);
      await inspect('home-error', 'pull to retry');

      site.standIn.set('forecast', { body });
      await phone.tap('Retry');
      await inspect('home', 'Updated');
      await scrollTo(phone.page.getByTestId('hours'));
      await inspect('home-days', '16 days');
      await scrollTo(phone.page.getByText('Updated'));
      await inspect('home-details', 'Updated');

      await scrollTo(phone.page.getByTestId('push offer'));
      await inspect('home-offer', 'Not now');
      await phone.tap('Alerts');
      await inspect('alerts-empty', 'No alerts');
      await phone.tap('Turn on');
      await phone.tap('Allow');
      await eventually(async () => assert.equal(await site.db.$count(devices, isNotNull(devices.token)), 1));
      await site.pass(0);
      await inspect('push', 'not an official warning. Sample');
      await phone.tap('Dismiss');
      await inspect('alerts', 'In force');
      await phone.tap('Back');

      await phone.tap('Radar');
      await phone.tap('Clouds', 'switch');
      await inspect('radar', 'Clouds at');
      await phone.page.getByRole('slider').fill('15');
      await inspect('radar-forecast', 'Forecast · in');
      await phone.tap('Back');

      await phone.tap('Ask about the weather');
      await inspect('ask-empty', 'What do you want to know?');
      for (const [name, question, answer] of [
        ['ask', 'any storms today?', 'Open today'],
        ['ask-best', 'best time for a 2h run this weekend', 'Share'],
      ]) {
        await phone.page.getByLabel('Your question').fill(question);
        await phone.tap('Send');
        await inspect(name, answer);
      }
      await phone.tap('Back');

      await phone.tap('Hour by hour');
      await inspect('hourly', 'Next 24 hours');
      await phone.tap('Wind', 'tab');
      await inspect('hourly-wind', 'with gusts');
      await phone.tap(/^Sun/, 'tab');
      await inspect('hourly-later', 'Sunday 10 Jan');
      await phone.tap('Back');
      await phone.tap('Week');
      await inspect('week', 'Regenerate');
      await scrollTo(phone.page.getByTestId('week'));
      await inspect('week-days', 'Storms');
      await phone.tap(/^Wednesday, 6 January/);
      await inspect('day', 'Through the day');
      await scrollTo(phone.page.getByText('Daylight'));
      await inspect('day-tiles', 'Daylight');
      await scrollTo(phone.page.getByTestId('day hours'));
      await inspect('day-hours', 'Sunrise');
      await phone.page.goto(site.url);

      const user = await site.signIn({ subscribed: false });
      // A push for their storm would stand over the screens that follow.
      for (const place of [LONG_NAME, TOKYO]) await user.addPlace({ ...place, alertsEnabled: false });
      await phone.page.reload();
      await phone.tap('Plans');
      await inspect('plans-empty', 'Will your plan work?');
      await phone.tap(/^Way home/);
      await inspect('plan-form', 'Save plan');
      await phone.tap('Way back', 'switch');
      await scrollTo(phone.page.getByRole('switch', { name: 'Way back' }));
      await inspect('plan-way-back', 'Way back');
      await phone.tap('Way back', 'switch');
      await phone.tap(/^Limits/);
      await scrollTo(phone.page.getByRole('group', { name: 'Gusts' }));
      await inspect('plan-limits', 'Mixed from');
      await phone.tap('Once', 'radio');
      await phone.page.getByLabel('From', { exact: true }).fill('15:00');
      await scrollTo(phone.page.getByTestId('preview'));
      await inspect('plan-preview', 'Thunder');
      await phone.tap('Save plan');
      await inspect('plans', '1 of 20 plans');
      await phone.tap('Back');

      const geometry = boxAround(DENVER);
      const features = [{}, { event: 'Flood Watch', vtec: 'NEW.KBOU.FA.A.0001', hours: 7 }].map((fields) =>
        nwsFeature({ now: site.clock(), geometry, ...fields }),
      );
      site.standIn.set('nws', ({ path }) => (path.includes('/points/') ? undefined : { body: { features } }));
      const denver = await user.addPlace({ ...DENVER, timezone: 'UTC', alertsEnabled: false });
      await site.pass(0);
      await phone.page.goto(`${site.url}/place/${denver.id}`);
      await inspect('home-warning', 'Tornado Warning until');
      await scrollTo(phone.page.getByTestId('next plan'));
      await inspect('home-plan', 'Way home');
      await phone.tap(/^Tornado Warning until/);
      await inspect('warning', 'Take cover now!');
      await phone.tap('Show the area on Radar');
      await inspect('radar-warning', 'Tornado Warning until');
      await phone.page.goto(`${site.url}/alerts`);
      await inspect('alerts-warning', 'Read the full text');
      await scrollTo(phone.page.getByTestId('Official warnings'));
      await inspect('alerts-cover', 'last checked');
      await phone.page.goto(`${site.url}/pin`);
      await inspect('pin', 'Save this spot');
      await phone.tap('Save this spot');
      await inspect('name', 'Name this spot');
      await phone.page.goto(site.url);

      await phone.tap('Places');
      await phone.tap('Sat', 'tab');
      await phone.tap('Afternoon', 'tab');
      await inspect('compare', 'gusts');
      await phone.tap('Now', 'tab');
      await inspect('places', 'Japan');
      await phone.tap('Edit');
      await phone.tap('Delete Tokyo');
      await inspect('places-edit', 'Undo');
      await phone.tap('Back');
      await phone.tap('Settings');
      await inspect('settings', 'Free trial');
      await phone.tap(/^Notifications/);
      await inspect('notifications', 'Danger to life');
      await phone.tap('Rain soon', 'switch');
      await scrollTo(phone.page.getByRole('heading', { name: 'Every day' }));
      await inspect('notifications-daily', 'Send a test');
      await phone.tap('Back');
      await phone.type('I cycle to work, and my daughter has asthma');
      await scrollTo(phone.page.locator('textarea'));
      await inspect('note', 'Save note');
      await phone.tap('Delete account');
      await inspect('delete', 'Billing continues');
      await phone.cutOff();
      await phone.returnAfter(2 * DAY);
      await inspect('unconfirmed', 'Connect to confirm');
      assert.deepEqual(faults, []);
    });
  }
});
