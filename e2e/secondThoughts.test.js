// Second taps, changes of mind, and screens that are left open.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR } from '../src/services/weather/time.js';
import { eventually, openHome } from './support/browser.js';
import { constructedReply, during, wet } from './support/forecasts.js';
import { hold, interceptOnce, MISHAPS } from './support/network.js';
import { savePlan } from './support/plans.js';
import { needsChromium } from './support/programs.js';
import { DENVER, LISBON, TOKYO } from './support/server.js';

const now = '2027-01-05T10:00Z';
const THREE = [DENVER, TOKYO, LISBON].map((place) => ({ ...place, timezone: 'UTC' }));
const savedPlans = async ({ user }) => (await user.call('GET', '/v1/plans')).body;
const selectedChip = ({ page }) => page.getByRole('tab', { selected: true }).first().innerText();

const open = (t, { plans = [], hourly, ...options } = {}) =>
  openHome(t, {
    now,
    places: THREE,
    answers: { forecast: { body: constructedReply({ now, slotCount: 0, hourly }) } },
    async prepare(_site, user) {
      const [place] = (await user.call('GET', '/v1/places')).body;
      for (const plan of plans) await savePlan(user, place, plan);
    },
    ...options,
  });

/** Touches the middle of a button twice, whatever has come there meanwhile. */
async function tapTwice({ page }, name, between = () => sleep(120)) {
  const button = page.getByRole('button', { name }).last();
  await button.hover();
  await sleep(500);
  const { x, y, width, height } = await button.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await tap();
  await between();
  await tap();
  await sleep(800);
}

describe('a second tap', needsChromium, () => {
  const TWO = [{ name: 'First' }, { name: 'Second', from: '18:00', to: '18:45' }];

  test('on a bin deletes one plan, also when the first is answered late', async (t) => {
    const home = await open(t, { plans: TWO });
    await home.tap('Plans');
    await interceptOnce(home, /^DELETE/, MISHAPS['reply late']);
    await tapTwice(home, 'Delete First', () =>
      home.page.waitForFunction(() => document.body.innerText.includes('First deleted')),
    );
    assert.deepEqual(
      (await savedPlans(home)).map(({ name }) => name),
      ['Second'],
    );
  });

  test('on a better time does nothing more to the plan', async (t) => {
    const home = await open(t, { plans: [{}], hourly: during(17, 18, wet(3)) });
    await home.tap('Plans');
    await tapTwice(home, /^Move to/);
    const [{ from, isPaused, notifies }] = await savedPlans(home);
    assert.deepEqual([from === '17:00', isPaused, notifies], [false, false, true]);
  });

  test('on Move up does not undo it, but Next day may be tapped quickly', async (t) => {
    const home = await open(t);
    await home.tap('Places');
    await home.tap('Edit');
    await tapTwice(home, 'Move Lisbon up');
    assert.deepEqual(await home.savedNames(), ['Denver', 'Lisbon', 'Tokyo']);
    await home.page.goto(`${home.site.url}/day`);
    await tapTwice(home, 'Next day');
    await home.see(/^Thu.* 7 Jan/);
  });

  test('on the test push sends one', async (t) => {
    const home = await open(t, { push: true });
    await home.tap('Allow notifications');
    await home.tap('Allow');
    await home.tap('Settings');
    await home.tap(/^Notifications/);
    await tapTwice(home, 'Send a test notification');
    assert.equal(home.requests.filter((line) => line.endsWith('/device/test')).length, 1);
  });
});

describe('a change of mind', needsChromium, () => {
  test('in the plan form keeps the date, and Back asks about any change', async (t) => {
    const home = await open(t, { plans: [{ date: '2027-01-09' }] });
    await home.tap('Plans');
    await home.tap('Edit Ride');
    await home.tap('Every week', 'radio');
    await home.tap('Once', 'radio');
    assert.match(
      await home.page.getByLabel('Day', { exact: true }).getByRole('tab', { selected: true }).innerText(),
      /^Sat$/,
    );
    await home.page.getByLabel('From', { exact: true }).fill('09:00');
    await home.tap('Back');
    await home.see('Discard your changes?');
  });

  test('a Pause that fails is told, though another change of the plan follows it', async (t) => {
    const home = await open(t, { plans: [{}] });
    await home.tap('Plans');
    const held = await hold(home, /^PATCH \/v1\/plans/);
    await home.tap('Pause Ride');
    await home.tap('Tell me if Ride changes', 'switch');
    await (await held()).abort();
    await home.see('Ride was not saved');
  });

  test("neither a compared row nor a new order after a deletion changes Home's place", async (t) => {
    const home = await open(t);
    await home.tap('Places');
    await home.page.getByLabel('Day to compare').getByRole('tab').nth(2).tap();
    await home.tap(/^Lisbon/);
    await home.tap('Make a plan');
    assert.equal(
      await home.page.getByLabel('Place', { exact: true }).getByRole('tab', { selected: true }).innerText(),
      'Lisbon',
    );
    await home.page.goto(home.site.url);
    assert.equal(await selectedChip(home), 'Denver');

    await home.tap('Places');
    await home.tap('Edit');
    await home.tap('Delete Denver');
    await home.see('Denver deleted');
    await home.tap('Move Lisbon up');
    await eventually(async () => assert.deepEqual(await home.savedNames(), ['Lisbon', 'Tokyo']));
    await home.page.goto(home.site.url);
    assert.equal(await selectedChip(home), 'Tokyo');
  });

  test('settings that have not been sent say so, and signing out asks first', async (t) => {
    const home = await open(t);
    await home.tap('Settings');
    await home.cutOff();
    await home.tap('°F', 'radio');
    await home.see('Not saved to your account yet');
    await home.tap('Sign out');
    await home.see('would be lost');
    await home.tap('Stay');
    await home.reconnect();
    await home.foreground();
    await home.gone('Not saved to your account yet');
    await home.tap('Sign out');
    await home.see('Sign in with Apple');
  });

  test('a slow position fix opens no dialog over a later search', async (t) => {
    const home = await open(t, {
      permissions: ['geolocation'],
      before: (page) =>
        page.addInitScript(() => {
          navigator.geolocation.getCurrentPosition = (found) =>
            (globalThis.fix = () => found({ coords: { latitude: 1, longitude: 2 }, timestamp: Date.now() }));
        }),
    });
    await home.page.goto(`${home.site.url}/search`);
    await home.tap(/^Save where I stand/);
    await home.page.waitForFunction(() => globalThis.fix);
    await home.type('Portland');
    await home.page.evaluate(() => globalThis.fix());
    await home.see('Oregon');
    assert.equal(await home.shows('Name this spot'), false);
  });
});

describe('a screen that is left open', needsChromium, () => {
  test('compares today once the chosen day is over', async (t) => {
    const home = await open(t);
    await home.tap('Places');
    await home.tap('Today', 'tab');
    await home.returnAfter(15 * HOUR);
    await home.see('Wed');
    assert.equal(
      await home.page.getByLabel('Day to compare').getByRole('tab', { selected: true }).innerText(),
      'Today',
    );
  });

  test('says so when a save is confirmed late, and tells a failure once', async (t) => {
    const home = await open(t);
    await home.tap('Places');
    await home.tap('Edit');
    await interceptOnce(home, /^PATCH \/v1\/places/, MISHAPS['request lost']);
    await home.tap('Rename Tokyo');
    await home.type('Edo');
    await home.tap('Save');
    await home.see('Tokyo was not renamed');
    assert.equal(await home.page.getByText('Tokyo was not renamed').count(), 1);
    await home.tap('Cancel');

    await home.tap('Add a place');
    await home.type('Portland, Maine');
    await interceptOnce(home, /^POST \/v1\/places /, MISHAPS['reply lost, then no connection']);
    await home.tap(/^Portland.*Maine/);
    await home.see('Portland was saved after all');
  });
});
