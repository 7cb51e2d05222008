import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { PAGE } from '../server/notices/inbox.js';
import { devices } from '../server/schema/notices.js';
import { fcmError } from '../sandbox/fcm/errors.js';
import { DAY, HOUR, MINUTE } from '../src/services/weather/time.js';
import { eventually, openHome, openPhone } from './support/browser.js';
import { constructedReply, during } from './support/forecasts.js';
import { needsChromium } from './support/programs.js';
import { AFTERNOON_GALE, GALE, NOON } from './support/pushes.js';
import { DENVER, placeNumber, TOKYO } from './support/server.js';
import { startSite } from './support/site.js';
import { perPoint } from '../sandbox/providers.js';

const galeAt =
  (isWindy, hourly = AFTERNOON_GALE) =>
  ({ query }) =>
    perPoint(query, (point) => constructedReply({ now: NOON, hourly: isWindy(point) ? hourly : undefined }));
const IN_TOKYO = galeAt(({ lat }) => lat === TOKYO.lat);

const selectedChip = ({ page }) => page.getByRole('tab', { selected: true }).innerText();
const phonesOf = async (site) =>
  (await site.db.select().from(devices)).map(({ token, permission, hour12 }) => [
    Boolean(token),
    permission,
    hour12,
  ]);
const hasPhones = (site, expected) =>
  eventually(async () => assert.deepEqual(await phonesOf(site), expected));

const open = (t, options) =>
  openHome(t, {
    push: true,
    now: NOON,
    places: [DENVER, TOKYO],
    answers: { forecast: IN_TOKYO },
    ...options,
  });

async function openAllowed(t, options) {
  const home = await open(t, options);
  await home.tap('Allow notifications');
  await home.tap('Allow');
  await hasPhones(home.site, [[true, 'granted', false]]);
  return home;
}

describe('notifications', needsChromium, () => {
  test('Onboarding asks with a reason and takes both times, and the briefing then comes', async (t) => {
    const site = await startSite(t, { push: true, now: '2027-01-05T05:00Z' });
    const user = await site.signIn();
    const phone = await openPhone(t, site, { user, locale: 'en-US' });
    await phone.see('Get a warning before thunder');
    const field = (name) => phone.page.getByLabel(`${name} briefing time`);
    assert.deepEqual(
      [await field('Morning').inputValue(), await field('Evening').inputValue()],
      ['07:00', '20:00'],
    );
    await field('Morning').fill('06:30');
    await phone.tap('Evening briefing', 'switch');
    await phone.tap('Allow notifications');
    await phone.tap('Allow');
    await phone.see('Notifications are on');
    await phone.tap('Search for a place');
    await phone.type('Lisbon');
    await phone.tap(/^Lisbon/);
    await phone.see('Updated');
    assert.equal(await phone.shows('Not now'), false);
    await hasPhones(site, [[true, 'granted', true]]);

    await site.pass(DAY);
    await phone.see('Morning briefing · Lisbon');
    assert.equal(site.fcm.accepted.length, 1);
  });

  test('someone who has not been asked gets no push, and is asked once', async (t) => {
    const home = await open(t);
    await home.tap('Not now');
    await hasPhones(home.site, [[false, 'undetermined', false]]);
    await home.site.pass(DAY);
    await home.setPhoneTime(home.site.clock());
    await home.page.reload();
    await home.tap('Alerts, 1 unread');
    await home.see('Notifications are off');
    assert.deepEqual([home.site.fcm.accepted, await home.page.getByTestId('push offer').count()], [[], 0]);
  });

  test('a push shows as a banner over any screen, and its tap opens Home with the same story', async (t) => {
    const home = await openAllowed(t, { answers: { forecast: galeAt(() => false) } });
    // The phone holds a calm forecast that it still takes for fresh.
    await home.tap('Tokyo', 'tab');
    await home.see('Updated');
    await home.tap('Denver', 'tab');
    await home.tap('Settings');
    home.site.standIn.set('forecast', IN_TOKYO);
    home.site.clock.advance(16 * MINUTE);
    await home.site.pass(0);
    await home.tap(/^Damaging wind forecast · Tokyo.*15:00 to 17:00, with gusts to 95/);
    await home.see(/95\skm\/h/);
    assert.match(await home.textOf('briefing'), /95\skm\/h/);
    assert.deepEqual(
      [await selectedChip(home), await home.shows('Units'), await home.page.getByTestId('push').count()],
      ['Tokyo', false, 0],
    );
  });

  test('a push that came while the app was closed opens its place too', async (t) => {
    const home = await openAllowed(t);
    await home.page.goto('about:blank');
    await home.site.pass(0);
    await home.page.goto(home.site.url);
    await home.tap(/^Stand-in notification Damaging wind forecast · Tokyo/);
    await eventually(async () => assert.equal(await selectedChip(home), 'Tokyo'));
  });

  test('the inbox has what is in force and then the past, with unread marks, also offline', async (t) => {
    const home = await open(t, { prepare: (site) => site.pass(0) });
    await home.tap('Alerts, 1 unread');
    await home.see('From 15:00 to 17:00, with gusts to 95 km/h.');
    assert.match(await home.textOf('In force'), /Damaging wind forecast\s+12:00\s+Tokyo · from the forecast/);
    await home.tap(/Unread/);
    await eventually(async () => assert.equal(await selectedChip(home), 'Tokyo'));

    home.site.standIn.set(
      'forecast',
      galeAt(({ lat }) => lat === DENVER.lat, during(22, 23, GALE)),
    );
    await home.site.pass(6 * HOUR);
    await home.returnAfter(0);
    await home.page.getByRole('button', { name: 'Alerts, 1 unread' }).waitFor();
    await home.cutOff();
    await home.page.reload();
    await home.tap('Alerts, 1 unread');
    await home.see('No connection. There may be newer alerts and official warnings.');
    assert.match(await home.textOf('In force'), /Denver/);
    assert.match(await home.textOf('Earlier'), /Tokyo · no longer forecast/);
    assert.equal(await home.page.getByRole('img', { name: 'Unread' }).count(), 1);
    await home.tap('Back');
    await home.page.getByRole('button', { name: 'Alerts', exact: true }).waitFor();

    await home.reconnect();
    await home.foreground();
    await eventually(async () =>
      assert.equal((await home.user.call('GET', '/v1/account')).body.alertsReadThrough, 2),
    );
  });

  test('older alerts come a page at a time', async (t) => {
    const places = Array.from({ length: PAGE + 4 }, (_, n) => placeNumber(n));
    const home = await open(t, {
      places,
      answers: { forecast: galeAt(() => true) },
      prepare: (site) => site.pass(6 * HOUR),
    });
    await home.tap(/^Alerts/);
    const count = () => home.page.getByTestId('Earlier').getByRole('listitem').count();
    await eventually(async () => assert.equal(await count(), PAGE));
    await home.tap('Show older alerts');
    await home.gone('Show older alerts');
    assert.equal(await count(), PAGE + 4);
  });

  test("a place's switch is saved, comes back with Undo, and is put back if it cannot be saved", async (t) => {
    const home = await open(t);
    const saved = async () =>
      (await home.user.call('GET', '/v1/places')).body.map((place) => place.alertsEnabled);
    const isOn = (name) => home.page.getByRole('switch', { name: `Alerts for ${name}` }).isChecked();
    await home.tap('Places');
    await home.page.getByRole('button', { name: /^Denver.*Your briefings/ }).waitFor();
    await home.tap('Alerts for Tokyo', 'switch');
    await eventually(async () => assert.deepEqual(await saved(), [true, false]));
    await home.tap('Edit');
    await home.tap('Delete Tokyo');
    await home.tap('Undo');
    await eventually(async () => assert.deepEqual(await saved(), [true, false]));
    await home.cutOff();
    await home.tap('Alerts for Denver', 'switch');
    await home.see(/The alert switch for Denver may or may not/);
    assert.deepEqual([await isOn('Denver'), await isOn('Tokyo')], [true, false]);
  });

  test('Settings has a banner while permission is denied, and Notifications the times and a test', async (t) => {
    const home = await open(t);
    await home.tap('Allow notifications');
    await home.tap('Don’t allow');
    await hasPhones(home.site, [[false, 'denied', false]]);
    await home.tap('Settings');
    await home.tap('Open settings');
    await home.tap('Turn notifications on');
    await home.gone('Notifications are off');
    await home.tap(/^Notifications/);
    await home.tap('Send a test notification');
    await home.see('Alerts and briefings can reach this phone.');
    await home.tap('Dismiss');

    const evening = async () => (await home.user.call('GET', '/v1/account')).body.eveningTime;
    await home.page.getByLabel('Evening briefing time').fill('21:15');
    await home.tap('Evening briefing', 'switch');
    await eventually(async () => assert.equal(await evening(), null));
    await home.tap('Evening briefing', 'switch');
    await eventually(async () => assert.equal(await evening(), '21:15'));
  });

  test('each kind has a switch that is saved, and Rain soon comes back on as it was', async (t) => {
    const home = await openAllowed(t, { warnings: 'replay', answers: { forecast: galeAt(() => false) } });
    const account = async () => (await home.user.call('GET', '/v1/account')).body;
    await home.site.pass(0);
    await home.tap('Alerts');
    await home.see('Denver and Tokyo: last checked at 12:00.');
    await home.tap('Notifications');
    await home.see('Both places were checked in the last hour.');
    const names = {
      pushWarnings: 'Other warnings',
      pushAdvisories: 'Watches and advisories',
      pushThunder: 'Thunderstorms and hail',
      pushIce: 'Freezing rain',
      pushWind: 'Damaging wind',
      pushHeavy: 'Heavy rain or snow',
      pushExtremes: 'Dangerous heat or cold',
    };
    for (const [name, label] of Object.entries(names)) {
      const wasOn = await home.page.getByRole('switch', { name: label }).isChecked();
      assert.equal(wasOn, name !== 'pushAdvisories' && name !== 'pushExtremes');
      await home.tap(label, 'switch');
      await eventually(async () => assert.equal((await account())[name], !wasOn));
    }

    await home.tap('Rain soon', 'switch');
    await home.tap('Tokyo', 'tab');
    await home.page.getByLabel('Rain soon, from').fill('09:30');
    await home.tap('Rain soon', 'switch');
    await eventually(async () => assert.equal((await account()).rainSoon, null));
    await home.tap('Rain soon', 'switch');
    const [, { id: placeId }] = (await home.user.call('GET', '/v1/places')).body;
    await eventually(async () =>
      assert.deepEqual((await account()).rainSoon, { placeId, from: '09:30', to: '22:00' }),
    );
  });

  test('Alerts and Notifications say what is not being watched, and nothing under them is marked as read', async (t) => {
    const home = await openAllowed(t);
    home.site.fcm.answer = () => fcmError('UNAVAILABLE');
    await home.tap('Alerts');
    await home.tap('Notifications');
    await home.site.pass(0);
    home.site.standIn.set('forecast', { status: 500 });
    await home.site.pass(70 * MINUTE);
    await home.returnAfter(0);
    await home.see('The forecast for Denver and Tokyo cannot be checked for alerts just now.');
    await home.see('Notifications are not reaching this phone');
    assert.equal(await home.shows('checked in the last hour'), false);
    assert.equal((await home.user.call('GET', '/v1/account')).body.alertsReadThrough, 0);
    await home.tap('Back');
    await home.see('Denver: last checked at 12:00.');
  });

  test('a phone that signs out where the server cannot hear it is sent nothing more', async (t) => {
    const home = await openAllowed(t);
    await home.cutOff();
    await home.tap('Settings');
    await home.tap('Sign out');
    await eventually(() => assert.equal(home.site.fcm.unregistered.size, 1));
    await home.site.pass(0);
    assert.deepEqual([home.site.fcm.accepted, await phonesOf(home.site)], [[], []]);
  });

  test('a server with no FCM settings promises no push', async (t) => {
    const home = await open(t, { push: false });
    await home.see('Updated');
    await home.tap('Settings');
    await home.see('Units');
    assert.equal(
      await home.page.getByText(/otification[s ](are|on)|Morning briefing|Allow notif/).count(),
      0,
    );
  });
});
