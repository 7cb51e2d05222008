import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR } from '../src/services/weather/time.js';
import { eventually, openHome } from './support/browser.js';
import { constructedReply, modelReply } from './support/forecasts.js';
import { setQuota } from './support/insights.js';
import { needsChromium } from './support/programs.js';
import { DENVER, TOKYO } from './support/server.js';

const TEXT = 'It stays dry with a high of {high}, so enjoy a walk.';
const forecast = { body: constructedReply({ now: '2027-01-05T10:00Z' }) };
const open = (t, gemini, more) =>
  openHome(t, { now: '2027-01-05T10:00Z', gemini: true, answers: { forecast, gemini }, ...more });
const calls = (home) => home.site.standIn.calls('gemini').length;

const spendQuota = (site, user) => setQuota(site, user, 200, site.clock() + DAY / 2);

describe('the briefing', needsChromium, () => {
  for (const [length, text] of [
    ['short', TEXT],
    [
      'long',
      'It stays dry and mild with a high of {high}, so this is a good chance to get outside for a long walk, a bike ride or some work in the garden. Skies are clear and winds are light, and you can leave the umbrella at home.',
    ],
  ]) {
    test(`shows its template at once, and nothing moves when a ${length} text arrives`, async (t) => {
      let release;
      const home = await open(
        t,
        () => new Promise((resolve) => (release = () => resolve({ body: modelReply(text) }))),
      );
      await home.see('Updated');
      await eventually(() => assert.ok(release));
      assert.match(await home.textOf('briefing'), /^Briefing\s+\w.{30}/);
      const before = await home.page.getByTestId('hours').boundingBox();
      release();
      await home.see('AI briefing');
      await home.see('with a high of 15°');
      if (length === 'long') await home.see('Read more');
      assert.deepEqual(await home.page.getByTestId('hours').boundingBox(), before);
    });
  }

  test('changes units with no call, and is written only for the place on screen', async (t) => {
    const home = await open(t, { body: modelReply(TEXT) }, { places: [DENVER, TOKYO] });
    await home.see('with a high of 15°, so enjoy');
    await home.tap('Settings');
    await home.tap('°F', 'radio');
    await home.tap('Back');
    await home.see('with a high of 59°, so enjoy');
    assert.equal(calls(home), 1);
  });

  test('at a count of 200, shows the limit note and makes no call', async (t) => {
    const home = await open(t, { body: modelReply(TEXT) }, { prepare: spendQuota });
    await home.see('Daily AI limit reached');
    assert.deepEqual([calls(home), await home.shows('AI briefing')], [0, false]);
  });

  test('at the limit, a text that is no longer true stands under "Earlier"', async (t) => {
    const home = await open(t, { body: modelReply(TEXT) });
    await home.see('AI briefing');
    await spendQuota(home.site, home.user);
    const wet = {
      now: '2027-01-05T11:00Z',
      slots: () => 1,
      hourly: () => ({ precipitation: 4, precipitation_probability: 90, weather_code: 63 }),
    };
    home.site.standIn.set('forecast', { body: constructedReply(wet) });
    await home.returnAfter(HOUR);
    await home.see('Daily AI limit reached');
    assert.match(await home.textOf('briefing'), /^Briefing[^]*rain[^]*Earlier · 10:00\s+It stays dry/i);
    assert.equal(calls(home), 1);
  });

  test('never shows a false text or an error', async (t) => {
    const home = await open(t, { body: modelReply('Heavy snow is on the way, so stay at home.') });
    await eventually(async () => assert.match(JSON.stringify(await home.stored()), /failed/));
    assert.doesNotMatch(await home.textOf('briefing'), /snow|AI|fail|error/);
  });
});
