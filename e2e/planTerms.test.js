import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eventually, openHome } from './support/browser.js';
import { constructedReply, during, wet } from './support/forecasts.js';
import { needsChromium } from './support/programs.js';
import { DENVER } from './support/server.js';

const now = '2027-01-05T05:00Z';
const WESTERLY = () => ({ wind_speed_10m: 20, wind_direction_10m: 270, wind_gusts_10m: 37 });

async function openForm(t, hourly, settings = {}) {
  const home = await openHome(t, {
    ...{ now, places: [{ ...DENVER, timezone: 'UTC' }] },
    answers: { forecast: { body: constructedReply({ now, hourly }) } },
    prepare: (_site, user) => user.call('PATCH', '/v1/account', settings),
  });
  await home.tap('Plans');
  await home.tap('Make a plan');
  return home;
}
const savedPlan = async ({ user }) => (await user.call('GET', '/v1/plans')).body[0];
const previewMatches = (home, pattern) =>
  eventually(async () => assert.match(await home.textOf('preview'), pattern));

describe("a plan's own terms", needsChromium, () => {
  test('a weekday plan takes five taps from Home, and shows its next seven days, offline too', async (t) => {
    const home = await openForm(t, during(24, 48, wet(5)));
    await home.tap('Commute', 'radio');
    await home.tap('Weekdays', 'radio');
    await home.tap('Save plan');
    await home.see('1 of 20 plans');
    assert.deepEqual((await savedPlan(home)).weekdays, [1, 2, 3, 4, 5]);
    await home.cutOff();
    await home.page.reload();
    const days = home.page.getByRole('list', { name: 'Next 7 days' }).getByRole('listitem');
    await days.first().waitFor();
    assert.deepEqual(await days.allInnerTexts(), [
      'Today\nGood',
      'Wed\nPoor',
      'Thu\nGood',
      'Fri\nGood',
      'Mon\nGood',
    ]);
    await home.tap(/^Tomorrow 06:00–07:00: Poor\. Rain/);
    await home.see('Wednesday 6 Jan');
  });

  test("a ride has a way back, a heading and limits in its user's units, and keeps them when edited again", async (t) => {
    const home = await openForm(t, WESTERLY, { windUnit: 'mph' });
    await home.tap('Ride', 'radio');
    await home.tap('Way back', 'switch');
    await home.page.getByLabel('Back from').fill('17:00');
    await home.tap('west', 'radio');
    await previewMatches(home, /Mixed.*Gusts to 23.mph.*a headwind of 12.mph/s);
    await home.tap(/^Limits/);
    await home.tap('Gusts, Mixed: more');
    await home.tap('Gusts, Mixed: more');
    await previewMatches(home, /Good/);
    await home.tap('Save plan');
    await home.page
      .getByRole('img', { name: /06:00–07:00: Good.*headwind.*17:00–18:00: Good.*tailwind/ })
      .waitFor();

    await home.tap('Edit Ride');
    await home.tap(/^Limits/);
    assert.match(await home.page.getByRole('group', { name: 'Gusts' }).innerText(), /Mixed from\s24.mph/);
    await home.tap('Back to the usual limits');
    await home.tap('Walk', 'radio');
    await home.tap('Save plan');
    await home.see('1 of 20 plans');
    await eventually(async () => {
      const { activity, limits, heading, back } = await savedPlan(home);
      assert.deepEqual([activity, limits, heading, back], ['walk', {}, null, null]);
    });
  });

  test('a sailor names directions, and sees the wind around that time', async (t) => {
    const home = await openForm(t, WESTERLY, { windUnit: 'kn' });
    await home.tap('Sailing', 'radio');
    await home.tap('south', 'checkbox');
    await previewMatches(home, /Poor.*Wind from W, which is not one of its directions/s);
    await home.tap('west', 'checkbox');
    await previewMatches(home, /Good.*wind from W up to 11.kn/s);
    await home.tap('Save plan');
    await home.see('Around that time, with gusts');
    assert.deepEqual((await savedPlan(home)).directions, [180, 270]);
  });
});
