// The constructed warnings in ../shared/cases, each as a replay of the real program.
import assert from 'node:assert/strict';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { TINTS } from '../src/components/theme.js';
import { eventually } from './support/eventually.js';
import { callAt, CLI, launch } from './support/processes.js';
import { needsAll, needsChromium, needsRecordings, recordingPath } from './support/programs.js';
import { launchChromium, PHONE } from './support/site.js';

const rgb = (color) =>
  `rgb(${color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16))
    .join(', ')})`;

async function replay(t, files) {
  const args = Object.entries(files).flatMap(([provider, name]) => [
    '--replay',
    `${provider}=${recordingPath(`../cases/${name}.json`)}`,
  ]);
  const [server, browser] = await Promise.all([
    launch([CLI, 'local', '--port', '0', ...args]),
    launchChromium(),
  ]);
  t.after(() => Promise.all([server.stop(), browser.close()]));
  const call = callAt(server.url);
  await call('POST', '/sandbox/clock', { advanceMinutes: 1 });
  const pushes = (await call('GET', '/sandbox/pushes')).body.flatMap(
    ({ message: { data, notification, apns } }) =>
      data.kind === 'warning' ? { ...notification, level: apns.payload.aps['interruption-level'] } : [],
  );
  const page = await browser.newPage(PHONE);
  await page.goto(server.url);
  await page.getByText('Updated').waitFor();
  // The stand-in's tray lies over the page.
  await page.addStyleTag({ content: '#tray { display: none !important }' });
  const textOf = async (testId) => (await page.getByTestId(testId).innerText()).replace(/\s+/g, ' ');
  async function photograph(name) {
    if (!process.env.SCREENSHOTS) return;
    mkdirSync(process.env.SCREENSHOTS, { recursive: true });
    await page.screenshot({ path: join(process.env.SCREENSHOTS, `${t.name.split(':')[0]}-${name}.png`) });
  }
  await photograph('home');
  async function openAlerts() {
    await page.getByRole('button', { name: /^Alerts/ }).tap();
    await page.getByText('Forecast alerts').waitFor();
    await photograph('alerts');
  }
  const fill = () =>
    page.getByTestId('warning').evaluate((element) => getComputedStyle(element).backgroundColor);
  return { page, pushes, textOf, fill, openAlerts };
}

describe('constructed warnings', needsAll(needsRecordings, needsChromium), () => {
  test('tornado-emergency: named so with its instruction, and nothing plays it down', async (t) => {
    const { page, pushes, textOf, fill } = await replay(t, { nws: 'tornado-emergency' });
    assert.match(await textOf('warning'), /^Tornado Emergency until 17:45 “.*Go to a basement now/);
    assert.equal(await fill(), rgb(TINTS.red.fill));
    assert.match(
      `${pushes.length} ${pushes[0].title} ${pushes[0].body}`,
      /^1 Tornado Emergency .*Go to a basement now/,
    );
    assert.doesNotMatch(
      await page.innerText('#root'),
      /could (form|build|catch)|storms are unlikely|own estimate is/,
    );
  });

  test('evacuation-listed-last: first, and in the briefing', async (t) => {
    const { pushes, textOf } = await replay(t, { nws: 'evacuation-listed-last' });
    assert.match(await textOf('warning'), /^Evacuation - Immediate .* 3 more warnings$/);
    assert.match(await textOf('briefing'), /official Evacuation - Immediate/);
    assert.match(pushes[0].title, /^Evacuation - Immediate/);
  });

  test('air-alert-three-times: one banner and one entry', async (t) => {
    const { textOf, openAlerts } = await replay(t, { nws: 'air-alert-three-times' });
    assert.match(await textOf('warning'), /^Air Quality Alert(?!.*more)/);
    await openAlerts();
    assert.equal((await textOf('In force')).match(/Air Quality Alert/g).length, 1);
  });

  for (const [name, level] of [
    ['freeze-warning-3am', 'passive'],
    ['tornado-watch', 'time-sensitive'],
  ]) {
    test(`${name}: one ${level} push`, async (t) => {
      const { pushes } = await replay(t, { nws: name });
      assert.deepEqual(
        pushes.map((push) => push.level),
        [level],
      );
    });
  }

  test('eccc-red-and-yellow: each has its colour, in tint and in word', async (t) => {
    const { page, textOf, fill, openAlerts } = await replay(t, { eccc: 'eccc-red-and-yellow' });
    assert.match(await textOf('warning'), /^Red blizzard warning .* 1 more warning$/);
    assert.equal(await fill(), rgb(TINTS.red.fill));
    await openAlerts();
    await page.getByRole('button', { name: /^Yellow cold warning/ }).tap();
    const top = page.getByRole('heading', { name: 'Yellow cold warning' }).locator('..');
    await eventually(async () =>
      assert.equal(
        await top.evaluate((element) => getComputedStyle(element).backgroundColor),
        rgb(TINTS.yellow.fill),
      ),
    );
  });

  test('harbour: Alerts says that warnings for the water are not covered', async (t) => {
    const files = { forecast: 'harbour-forecast', nws: 'harbour-gale', 'nws-points': 'harbour-points' };
    const { textOf, openAlerts } = await replay(t, files);
    await openAlerts();
    assert.match(await textOf('Official warnings'), /Warnings for the water.* are not covered/);
  });
});
