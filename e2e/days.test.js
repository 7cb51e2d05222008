import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR } from '../src/services/weather/time.js';
import { eventually, openHome } from './support/browser.js';
import { constructedReply, during, layers, stamps, temperatures, wet } from './support/forecasts.js';
import { quotaOf, setQuota } from './support/insights.js';
import { modelChoosing } from './support/model.js';
import { needsChromium } from './support/programs.js';

const now = '2027-01-05T14:00Z';
const hourly = layers(
  temperatures({ 14: 9, 30: -3, 40: 8 }),
  during(17, 19, wet(3)),
  during(29, 31, wet(1, 73)),
  during(110, 112, wet(4, 95)),
  stamps(58, 60, { temperature_2m: null }),
);
const forecast = { body: constructedReply({ now, hourly }) };
const open = (t, more) =>
  openHome(t, { now, timezoneId: 'UTC', answers: { forecast, gemini: modelChoosing() }, ...more });
const calls = (home) => home.site.standIn.calls('gemini').length;

/** The first words of the row or chart at the top of the list, and the day above it. */
async function topOfList(home) {
  const row = await home.page.getByTestId('hourly').evaluate((list) => {
    const { left, top } = list.getBoundingClientRect();
    return document.elementFromPoint(left + 40, top + 8).closest('[role=listitem]')?.innerText;
  });
  return [(await home.textOf('day at top')).split('\n')[0], row?.split('\n')[0]];
}
const isAtTop = (home, ...expected) =>
  eventually(async () => assert.deepEqual(await topOfList(home), expected));

describe('Hourly', needsChromium, () => {
  test('opens at the hour that was tapped, and draws only the rows near it', async (t) => {
    const home = await open(t);
    await home.tap(/^03:00: /);
    await isAtTop(home, 'Wednesday 6 Jan', '03:00');
    assert.ok((await home.page.getByTestId('hourly').getByRole('listitem').count()) < 50);
    await home.tap('Back');
    await home.tap(/^Now, /);
    await isAtTop(home, 'Today 5 Jan', 'Now');
  });

  for (const [height, first] of [
    [844, '00:00'],
    [568, 'Temp'],
  ]) {
    test(`jumps to each day by its chip, ${height} points high`, async (t) => {
      const home = await open(t, { viewport: { width: 390, height } });
      await home.tap('Hour by hour');
      for (const [day, date] of [
        ['Tuesday', 12],
        ['Wednesday', 6],
        ['Monday', 11],
        ['Friday', 8],
        ['Sunday', 10],
      ]) {
        await home.tap(`${day.slice(0, 3)}, ${date} January`, 'tab');
        await isAtTop(home, `${day} ${date} Jan`, first);
      }
    });
  }

  test("keeps the day's name, chip and chart in step with the scrolling", async (t) => {
    const home = await open(t);
    await home.tap('Hour by hour');
    await isAtTop(home, 'Today 5 Jan', 'Now');
    await home.page.getByTestId('hourly').evaluate((list) => (list.scrollTop = 900));
    await home.page.getByRole('tab', { name: /^Wed/, selected: true }).waitFor();
    await home.page.getByRole('img', { name: /^Through the day: .*−3° at 06:00/ }).waitFor();
    await home.page.getByTestId('day at top').tap();
    await home.page.waitForURL('**/day/2027-01-06');
  });

  test('has a chart with nights, the freezing line and each kind of bar, which a finger reads', async (t) => {
    const home = await open(t);
    await home.tap('Hour by hour');
    const chart = home.page.getByTestId('chart');
    const drawing = chart.getByRole('img');
    await drawing.waitFor();
    const counts = (...ids) => Promise.all(ids.map((id) => chart.getByTestId(id).count()));
    assert.deepEqual(await counts('night', 'freezing', 'rain bar', 'snow bar', 'line'), [1, 1, 2, 2, 1]);

    const middleOf = async (locator) => locator.boundingBox().then(({ x, width }) => x + width / 2);
    const bar = await middleOf(chart.getByTestId('rain bar').first());
    await home.drag(drawing, bar - (await middleOf(drawing)), 0);
    assert.equal(await home.textOf('readout'), '17:00 · 7° · 90% · 3 mm · Rain');

    await home.tap(/^Thu/, 'tab');
    await eventually(async () => assert.deepEqual(await counts('night', 'freezing', 'line'), [2, 0, 2]));
  });
});

describe('Day detail', needsChromium, () => {
  const skyOf = (home) =>
    home.page
      .getByTestId('sky')
      .last()
      .evaluate((sky) => getComputedStyle(sky).backgroundImage);

  test('opens under its own sky, and a swipe or a tap leads to the next day', async (t) => {
    const home = await open(t);
    await home.tap(/^Saturday, 9 January/);
    await home.see('Thunderstorm from 14:00 to 16:00');
    const stormy = await skyOf(home);
    await home.drag(home.page.getByTestId('top'), -150, 0);
    await home.see('Sunday 10 Jan');
    assert.notEqual(await skyOf(home), stormy);

    // A finger on the chart reads it, and does not turn the page.
    await home.drag(home.page.getByTestId('chart').getByRole('img'), -120, 0);
    assert.match(await home.textOf('readout'), /^0\d:00 · 8°/);
    await home.tap('Next day');
    await home.see('Monday 11 Jan');
    await home.tap('Next day');
    await home.see('in 7 days');
    await home.tap('Back');
    await home.see('Updated');
  });

  test('says when its day is over, and leads to today', async (t) => {
    const home = await open(t);
    await home.tap(/^Today, /);
    await home.see('Today 5 Jan');
    await home.returnAfter(11 * HOUR);
    await home.see('That day is not in the forecast');
    await home.tap('Show today');
    await home.see('Today 6 Jan');
  });

  test('asks for a note only for the day that is open, and stores none', async (t) => {
    const home = await open(t, { gemini: true });
    await home.see('AI briefing');
    const asked = () => home.requests.filter((request) => /insights\/(day|weekly)/.test(request)).length;
    assert.equal(asked(), 0);
    await home.tap(/^Saturday, 9 January/);
    await home.see('AI note');
    assert.match(await home.textOf('note'), /[Tt]hunder.* from 14:00 to 16:00/);
    assert.equal(asked(), 1);
    assert.deepEqual(
      Object.keys(await home.stored()).filter((name) => name.includes('/day')),
      [],
    );
  });
});

describe('the week', needsChromium, () => {
  test('at a count of 200, Regenerate makes no call and shows the limit note', async (t) => {
    const home = await open(t, { gemini: true });
    await home.see('AI briefing');
    await home.tap('Week');
    await home.see('AI summary');
    const [before, text] = [calls(home), (await home.textOf('summary')).split('\n').at(-2)];
    await setQuota(home.site, home.user, 200, home.site.clock() + DAY / 4);
    await home.tap('Regenerate');
    await home.see('14:00 · Daily AI limit reached');
    assert.deepEqual([calls(home), (await quotaOf(home.site.db)).used], [before, 200]);
    assert.ok((await home.textOf('summary')).includes(text));
  });

  test('Regenerate skips the cache, counts 1, and says when it fails', async (t) => {
    const home = await open(t, { gemini: true });
    await home.see('AI briefing');
    await home.tap('Week');
    await home.see('AI summary');
    assert.doesNotMatch(await home.textOf('summary'), /Frost/);
    home.site.standIn.set('gemini', modelChoosing('frostInWeek'));
    await home.tap('Regenerate');
    await home.see(/Frost tonight/);
    assert.deepEqual([calls(home), (await quotaOf(home.site.db)).used], [3, 3]);

    home.site.standIn.set('gemini', { status: 500 });
    await home.tap('Regenerate');
    await home.see('The AI gave no new text, so this one stays.');
    await home.cutOff();
    await home.tap('Regenerate');
    await home.see('No connection, try again');
    assert.match(await home.textOf('summary'), /^AI summary[^]*Frost tonight/);
    assert.equal((await quotaOf(home.site.db)).used, 3);
  });

  test('with no model, Regenerate rewords and asks nothing', async (t) => {
    const home = await open(t);
    await home.tap('Week');
    const before = await home.textOf('summary');
    await home.tap('Regenerate');
    await eventually(async () => assert.notEqual(await home.textOf('summary'), before));
    assert.match(await home.textOf('summary'), /^Summary/);
    assert.ok(!home.requests.some((request) => request.includes('/insights/')));
  });
});

describe('all three', needsChromium, () => {
  const SCREENS = [
    ['Hour by hour', 'Next 24 hours'],
    [/^Saturday, 9 January/, 'Through the day'],
    ['Week', 'Regenerate'],
  ];

  test('open with no request, and name their place', async (t) => {
    const home = await open(t);
    await home.see('Updated');
    await home.page.waitForTimeout(1000);
    const before = home.requests.length;
    for (const [button, text] of SCREENS) {
      await home.tap(button);
      await home.see(text);
      assert.match(await home.page.getByRole('main').last().innerText(), /^.+\nDenver( · in 4 days)?\n/);
      await home.tap('Back');
    }
    assert.deepEqual(home.requests.slice(before), []);
  });

  test('work offline after a relaunch, and say how old the forecast is', async (t) => {
    const home = await open(t);
    await home.see('Updated');
    await home.cutOff();
    await home.returnAfter(12 * HOUR);
    await home.page.reload();
    for (const [button, text] of SCREENS) {
      await home.tap(button);
      await home.see(text);
      await home.see(/^Denver · .*Offline · forecast from 14:00 yesterday/);
      await home.tap('Back');
    }
  });

  test('open from a link with nothing stored, and recover from a failure', async (t) => {
    const home = await open(t, { answers: { forecast: { status: 503 } } });
    for (const path of ['hourly', 'week', 'day/2027-01-09']) {
      await home.page.goto(`${home.site.url}/${path}`);
      await home.see('No forecast to show');
    }
    home.site.standIn.set('forecast', forecast);
    await home.tap('Retry');
    await home.see('Saturday 9 Jan');
    await home.page.goto(`${home.site.url}/day/soon`);
    await home.see('That day is not in the forecast');
  });
});
