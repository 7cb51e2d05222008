import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { perPoint } from '../sandbox/providers.js';
import { HOUR } from '../src/services/weather/time.js';
import { eventually, openHome } from './support/browser.js';
import { constructedReply, during, wet } from './support/forecasts.js';
import { modelSays } from './support/insights.js';
import { needsChromium } from './support/programs.js';
import { DENVER, LISBON } from './support/server.js';

const now = '2027-01-05T10:00Z';

/** It rains tomorrow afternoon in Denver, and nowhere else. */
const forecast = ({ query }) =>
  perPoint(query, ({ lon }) =>
    constructedReply({ now, hourly: Math.round(lon) === -105 ? during(38, 41, wet(2)) : undefined }),
  );

async function open(t, options) {
  const places = [DENVER, { ...LISBON, name: 'Work' }].map((place) => ({ ...place, timezone: 'UTC' }));
  const home = await openHome(t, { now, places, answers: { forecast }, ...options });
  await home.tap('Denver', 'tab');
  await home.see('Updated');
  await home.tap('Ask about the weather');
  const last = home.page.getByTestId('answer').last();
  return {
    ...home,
    async ask(text) {
      await home.page.getByLabel('Your question').fill(text);
      await home.page.keyboard.press('Enter');
    },
    answers: (pattern) =>
      eventually(async () => assert.match((await last.innerText()).replace(/\s+/g, ' '), pattern)),
    change: (part) => last.getByRole('button', { name: new RegExp(`^${part}: `) }).tap(),
  };
}

describe('Ask', needsChromium, () => {
  test('answers with no request, shows its reading, follows up, and answers again when a chip changes', async (t) => {
    const home = await open(t);
    const before = home.requests.length;
    await home.ask('will it rain tmrw');
    await home.answers(/^Rain Denver Tomorrow Yes\. Rain from 14:00 to 17:00, 6 mm\./);
    assert.deepEqual(home.requests.slice(before), []);
    await home.ask('and at work?');
    await home.answers(/^Rain Work Tomorrow No\. It looks dry\./);
    await home.change('Topic');
    await home.tap('Wind');
    await home.answers(/^Wind Work Tomorrow Up to 10 km\/h/);
    await home.ask('which place is driest tomorrow');
    await home.answers(/All my places Tomorrow .*Work is the driest\./);
    await home.tap(/^Denver Rain from/);
    await home.see('Wednesday 6 Jan');
    await home.tap('Back');
    await home.tap('Share');
    await home.see(/Work is the driest.*as of 5 Jan, 10:00/s);
  });

  test('offline it answers from the stored forecast with its age, and a town waits for a connection', async (t) => {
    const home = await open(t);
    await home.cutOff();
    await home.returnAfter(5 * HOUR);
    await home.page.reload();
    await home.ask('umbrella tomorrow?');
    await home.answers(/Yes\. Rain from 14:00.*Forecast from 10:00\./);
    await home.ask('what about Tokyo');
    await home.answers(/There is no connection, and this phone has no forecast for Tokyo\./);
    await home.reconnect();
    await home.tap('Try again');
    await home.answers(/^Umbrella Tokyo, Japan Tomorrow .*No\. It looks dry/);
    assert.deepEqual(await home.savedNames(), ['Denver', 'Work']);
  });

  test('it asks where it is not sure: of a word, of a namesake, and of a whole state', async (t) => {
    const home = await open(t);
    await home.ask('will it rain for my graduation tomorrow');
    await home.answers(/not sure what “graduation” means/);
    await home.tap('Yes, answer that');
    await home.answers(/Yes\. Rain from/);
    await home.ask('rain in Portland');
    await home.answers(/^Rain Portland, Oregon .*only for saved places/);
    await home.change('Place');
    await home.tap(/^Portland, Maine/);
    await home.answers(/^Rain Portland, Maine /);
    await home.ask('rain in Texas');
    await home.answers(/Which town in Texas\?/);
    await home.ask('rain in <b>Qqqq</b>');
    await home.see('rain in <b>Qqqq</b>');
    await home.ask(`rain ${'x'.repeat(200)}`);
    await home.see('This is 5 too long');
    assert.equal(await home.page.getByTestId('turn').count(), 4);
  });

  test('a habit or a best time opens the plan form, filled in, and saves nothing by itself', async (t) => {
    const home = await open(t);
    const saved = async () =>
      (await home.user.call('GET', '/v1/plans')).body.map(({ activity, date, weekdays, from, to }) =>
        [activity, date ?? weekdays.join(''), from, to].join(' '),
      );
    await home.ask('I cycle weekdays 8 to 8:45');
    await home.see('New plan');
    await home.tap('Back');
    await home.answers(/^Ride Denver Weekdays That can be a plan/);
    assert.deepEqual(await saved(), []);
    await home.tap('Make it a plan');
    await home.tap('Save plan');
    await home.see('1 of 20 plans');
    await home.tap('Back');
    await home.ask('will it rain on my ride tomorrow');
    await home.answers(/Tomorrow 08:00–08:45 No\. It looks dry/);
    await home.ask('best time for a 90 min walk tomorrow afternoon');
    await home.answers(/The best time is tomorrow 12:00–13:30\./);
    await home.tap('Make it a plan');
    await home.tap('Save plan');
    await eventually(async () =>
      assert.deepEqual((await saved()).sort(), ['ride 12345 08:00 08:45', 'walk 2027-01-06 12:00 13:30']),
    );
  });

  test('Gemini reads only what the rules cannot, after one consent, and its failure leaves their reading', async (t) => {
    const home = await open(t, { gemini: true });
    const sent = () => home.requests.filter((request) => request.endsWith('/questions')).length;
    await home.ask('rain tomorrow?');
    await home.answers(/Yes\./);
    home.site.standIn.set(
      'gemini',
      modelSays(JSON.stringify({ topic: 'rain', form: 'whether', places: ['work'], whens: [{ days: 1 }] })),
    );
    await home.ask('Regnet es morgen bei Work oder nicht so sehr?');
    await home.see('Let Gemini read hard questions?');
    assert.equal(sent(), 0);
    await home.tap('Allow');
    await home.answers(/^Rain Work Tomorrow No\. It looks dry\..*Gemini read this question/);
    home.site.standIn.set('gemini', { status: 500 });
    await home.ask('will it rain for my graduation');
    await home.answers(/not sure what “graduation” means/);
    await home.page.goto(`${home.site.url}/settings`);
    await home.tap('Let Gemini read hard questions', 'switch');
    await home.page.goto(`${home.site.url}/ask`);
    await home.ask('Regnet es?');
    await home.answers(/could not read that/);
    assert.equal(sent(), 2);
  });
});
