import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../src/services/weather/time.js';
import { eventually, openHome } from './support/browser.js';
import { constructedReply, during, stamps, wet } from './support/forecasts.js';
import { modelSays, setQuota } from './support/insights.js';
import { modelChoosing, questionIn } from './support/model.js';
import { needsChromium } from './support/programs.js';
import { DENVER, TOKYO } from './support/server.js';

const now = '2027-01-05T10:00Z';
const RAIN_AT_FIVE = { body: constructedReply({ now, hourly: during(17, 19, wet(4)) }) };
const open = (t, gemini, more) =>
  openHome(t, { now, gemini: true, answers: { forecast: RAIN_AT_FIVE, gemini }, ...more });
const calls = (home) => home.site.standIn.calls('gemini').length;

describe('the briefing', needsChromium, () => {
  test("is code's own until the model's comes, moves nothing, and follows the units with no call", async (t) => {
    let answer;
    const home = await open(
      t,
      (call) => new Promise((resolve) => (answer = () => resolve(modelChoosing('skyOnly')(call)))),
    );
    await home.see(/8\smm/);
    assert.equal(await home.shows('AI briefing'), false);
    const top = async () => (await home.page.getByTestId('hours').boundingBox()).y;
    const before = await top();
    await eventually(() => answer());
    await home.see('AI briefing');
    await home.see('Allow for longer braking');
    assert.equal(await top(), before);

    await home.tap('Settings');
    await home.tap('°F', 'radio');
    await home.tap('Back');
    assert.match(await home.textOf('briefing'), /^AI briefing[^]*0\.31\sin/);
    assert.equal(calls(home), 1);
  });

  test("is code's own, and not labelled AI, when the model sends prose", async (t) => {
    const home = await open(t, modelSays('Lovely all day, so go out at five.'));
    await eventually(() => assert.equal(calls(home), 1));
    await home.page.waitForTimeout(500);
    assert.match(await home.textOf('briefing'), /^Briefing[^]*8\smm/);
    assert.equal(await home.shows('Lovely'), false);
  });

  test('is asked for only for the place on screen, and not at all without a model', async (t) => {
    const home = await open(t, modelChoosing(), { places: [DENVER, TOKYO] });
    await home.see('AI briefing');
    assert.equal(home.requests.filter((request) => request.includes('/insights/')).length, 1);

    const plain = await openHome(t, { now });
    await plain.tap('Settings');
    await plain.see('Restore purchases');
    assert.deepEqual(
      [
        plain.requests.some((request) => request.includes('/insights/')),
        await plain.shows('What matters to you'),
      ],
      [false, false],
    );
  });

  test('at the limit is the last one with its time, until that is no longer true', async (t) => {
    const home = await open(t, modelChoosing());
    await home.see('AI briefing');
    await setQuota(home.site, home.user, 200, home.site.clock() + DAY / 2);
    home.site.standIn.set('forecast', {
      body: constructedReply({ now: '2027-01-05T13:05Z', hourly: during(17, 19, wet(4)) }),
    });
    await home.returnAfter(3 * HOUR + 5 * MINUTE);
    await home.see('10:00 · Daily AI limit reached');
    assert.match(await home.textOf('briefing'), /^AI briefing[^]*8\smm/);

    home.site.standIn.set('forecast', { body: constructedReply({ now: '2027-01-05T13:25Z' }) });
    await home.returnAfter(20 * MINUTE);
    await eventually(async () =>
      assert.match(await home.textOf('briefing'), /^Briefing\s+Daily AI limit reached(?![^]*mm)/),
    );
    assert.equal(calls(home), 1);
  });
});

describe('the note', needsChromium, () => {
  test('is sent only once it is saved, changes the choice, and is withdrawn by clearing it', async (t) => {
    const model = (call) => modelChoosing(questionIn(call).facts.readerNote ? 'skyOnly' : '')(call);
    const home = await open(t, model);
    const savedNote = async () => (await home.user.call('GET', '/v1/account')).body.note;
    await home.see('AI briefing');
    await home.tap('Settings');
    await home.see('this note is sent to Google’s Gemini');
    await home.type('x'.repeat(302));
    await home.see('Too long by 2');
    await home.type('I cycle to work');
    await home.tap('Back');
    await home.tap('Settings');
    assert.deepEqual(
      [await home.page.getByRole('textbox').inputValue(), await savedNote()],
      ['I cycle to work', null],
    );

    await home.tap('Save note');
    await home.see(/^Saved$/);
    await home.tap('Back');
    await home.see('Sunny for the next few hours');

    await home.tap('Settings');
    await home.tap('Clear note');
    await eventually(async () => assert.equal(await savedNote(), null));
    await home.tap('Back');
    await home.gone('Sunny for the next few hours');
    await eventually(async () => assert.doesNotMatch(JSON.stringify(await home.stored()), /I cycle/));
  });
});

describe('the storm card', needsChromium, () => {
  const forecast = {
    body: constructedReply({ now, hourly: stamps(16, 16, { cape: 2500, lifted_index: -6 }) }),
  };

  for (const [name, gemini, isAi] of [
    ["the model's composition", modelChoosing(), true],
    ["code's when the model fails", { status: 500 }, false],
  ]) {
    test(`shows ${name}, and still says that it is no official warning`, async (t) => {
      const home = await open(t, gemini, { answers: { forecast, gemini } });
      await eventually(() => assert.equal(calls(home), 2));
      await eventually(async () => assert.equal(await home.shows('Composed by AI'), isAi));
      assert.match(await home.textOf('storm'), /could form[^]*not an official warning/i);
    });
  }
});
