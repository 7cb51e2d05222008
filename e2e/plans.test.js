import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { perPoint } from '../sandbox/providers.js';
import { HOUR } from '../src/services/weather/time.js';
import { eventually, openHome } from './support/browser.js';
import { constructedReply, during, wet } from './support/forecasts.js';
import { savePlan } from './support/plans.js';
import { needsChromium } from './support/programs.js';
import { DENVER, LISBON } from './support/server.js';

const now = '2027-01-05T10:00Z';
const HOME = { ...DENVER, timezone: 'UTC' };
const ABROAD = { ...LISBON, timezone: 'UTC' };
const forecastWith =
  (hourly, isThere = () => true) =>
  ({ query }) =>
    perPoint(query, (point) =>
      constructedReply({ now, slotCount: 0, hourly: isThere(point) ? hourly : undefined }),
    );
const RAIN = forecastWith(during(14, 18, wet(3)));

const open = (t, { forecast = forecastWith(), plans = [], places = [HOME], ...options } = {}) =>
  openHome(t, {
    now,
    places,
    answers: { forecast },
    async prepare(_site, user) {
      const [place] = (await user.call('GET', '/v1/places')).body;
      for (const plan of plans) await savePlan(user, place, plan);
    },
    ...options,
  });
const savedPlans = async ({ user }) => (await user.call('GET', '/v1/plans')).body;
const setTime = (home, label, time) => home.page.getByLabel(label, { exact: true }).fill(time);

describe('Plans', needsChromium, () => {
  test('a plan is made, the forecast turns wet, and exactly one push arrives and opens that plan', async (t) => {
    const home = await open(t, {
      push: true,
      plans: [{ name: 'Earlier', from: '11:00', to: '23:00', notifies: false }],
    });
    await home.user.call('PATCH', '/v1/account', { morningTime: null, eveningTime: null });
    await home.tap('Allow notifications');
    await home.tap('Allow');
    await home.tap('Plans');
    await home.tap('Make a plan');
    await home.tap('Ride', 'radio');
    await setTime(home, 'From', '17:00');
    await home.tap('Save plan');
    await home.see('2 of 20 plans');
    await home.tap('Back');
    await home.site.pass(0);

    home.site.standIn.set('forecast', RAIN);
    await home.site.pass(4 * HOUR);
    await home.returnAfter(0);
    await home.tap(/^Ride is now poor/);
    const card = home.page
      .getByTestId('plan')
      .filter({ has: home.page.getByRole('button', { name: 'Edit Ride' }) });
    await card.getByText('Poor', { exact: true }).waitFor();
    await card.getByText(/Changed at \d\d:\d\d: it was good/).waitFor();
    await card.getByTestId('marked').waitFor();
    await home.site.pass(3 * HOUR);
    assert.equal(home.site.fcm.accepted.length, 1);
    await home.tap('Back');
    await home.tap(/^Alerts/);
    await home.tap(/^Ride is now poor/);
    await home.see('2 of 20 plans');
  });

  test('Pause keeps what another phone has edited, and does not bring back what it has deleted', async (t) => {
    const home = await open(t, { plans: [{}] });
    const saved = async () => (await home.user.call('GET', '/v1/plans')).body;
    const [{ id }] = await saved();
    await home.tap('Plans');
    await home.see('1 of 20 plans');
    await home.user.call('PATCH', `/v1/plans/${id}`, { from: '16:00' });
    await home.tap('Pause Ride');
    await home.see('16:00–17:45');
    assert.deepEqual(
      (await saved()).map(({ from, isPaused }) => [from, isPaused]),
      [['16:00', true]],
    );

    await home.user.call('DELETE', `/v1/plans/${id}`);
    await home.tap('Resume Ride');
    await home.see('That plan is no longer saved');
    assert.deepEqual(await saved(), []);
  });

  test('Home and the briefing speak of the next plan, and one tap adopts a better time', async (t) => {
    const home = await open(t, { forecast: RAIN, plans: [{ name: '<b>Ride</b> home' }] });
    await home.see(/Rain will catch your 17:00 ride/);
    assert.match(
      await home.textOf('next plan'),
      /<b>Ride<\/b> home\s+Denver · today 17:00–17:45\s+Poor\s+Rain, 2.3 mm/,
    );
    await home.page.getByTestId('next plan').tap();
    await home.tap(/^Move to today 18:00–18:45/);
    await home.see(/^Good$/);
    await home.tap('Undo');
    await home.see(/^Poor$/);
    await eventually(async () => assert.equal((await savedPlans(home))[0].from, '17:00'));
  });

  test('a starter takes two taps, and a plan can be edited, paused, and deleted with Undo', async (t) => {
    const home = await open(t);
    await home.tap('Plans');
    await home.tap(/^Morning run/);
    await home.tap('Save plan');
    await home.see('tomorrow 06:30–07:30 · every Mon, Wed and Fri');
    await home.tap('Edit Morning run');
    await home.tap('Wednesday', 'checkbox');
    await home.tap('Save plan');
    await home.see('Friday 06:30–07:30 · every Mon and Fri');
    await home.tap('Tell me if Morning run changes', 'switch');
    await home.tap('Pause Morning run');
    await home.see('Paused');
    await eventually(async () =>
      assert.deepEqual(
        (await savedPlans(home)).map((plan) => [plan.isPaused, plan.notifies]),
        [[true, false]],
      ),
    );
    const before = await savedPlans(home);
    await home.tap('Delete Morning run');
    await home.see('Will your plan work?');
    await home.tap('Undo');
    await home.see('Paused');
    assert.deepEqual(await savedPlans(home), before);
  });

  test('a plan is begun from a day or an hour', async (t) => {
    const home = await open(t);
    await home.page.goto(`${home.site.url}/day/2027-01-09`);
    await home.tap('Make a plan');
    await home.see('Saturday 10:00–11:00');
    await home.tap('Back');
    await home.page
      .getByRole('listitem', { name: /^15:00/ })
      .last()
      .tap();
    await home.tap('Save plan');
    await home.see('1 of 20 plans');
    await home.see('Saturday 15:00–16:00');
  });

  test('bad input, a 21st plan and no connection each get a message, and lose nothing that was typed', async (t) => {
    const home = await open(t, { plans: Array(20).fill({}) });
    const name = home.page.getByLabel('Name (optional)');
    await home.tap('Plans');
    await home.tap('Make a plan');
    await name.fill('x'.repeat(41));
    await home.see('A name has at most 40 characters');
    await name.fill('Lunch run');
    await setTime(home, 'From', '08:00');
    await home.see('That time has already passed');
    await setTime(home, 'Until', '08:00');
    await home.see('It starts and ends at the same time');
    await setTime(home, 'Until', '12:00');
    await home.tap('Save plan');
    await eventually(async () => assert.equal(await home.page.getByText('Limit of 20 plans').count(), 1));
    await home.cutOff();
    await home.tap('Save plan');
    await home.see(/No connection/);
    await home.tap('Back');
    await home.tap('Keep editing');
    assert.equal(await name.inputValue(), 'Lunch run');
    await home.tap('Back');
    await home.tap('Discard');
    await home.see('20 of 20 plans');
  });

  test('offline, a verdict comes from the stored forecast, with its age', async (t) => {
    const home = await open(t, { forecast: RAIN, plans: [{}] });
    await home.see(/^Poor$/);
    await home.cutOff();
    await home.returnAfter(2 * HOUR);
    await home.page.reload();
    await home.tap('Plans');
    await home.see('These are the plans that this phone last had');
    assert.match(await home.textOf('plan'), /Poor\s+Rain, 2.3 mm[^]*Forecast from 10:00/);
  });

  test('deleting a place names its plans, and Undo restores both', async (t) => {
    const home = await open(t, {
      places: [HOME, ABROAD],
      plans: [{ name: 'Ride home' }, { activity: 'walk', from: '19:00', to: '20:00' }],
    });
    await home.see('Ride home');
    await home.tap('Places');
    await home.tap('Edit');
    await home.tap('Delete Denver');
    await home.see(/^Denver deleted, with its plans (Ride home and Walk|Walk and Ride home)$/);
    await home.tap('Undo');
    await home.tap('Back');
    await home.tap('Plans');
    await home.see('2 of 20 plans');
  });
});

describe('comparing places', needsChromium, () => {
  test('a day and a part of it change every row with no request, mark the best, and open that day', async (t) => {
    const forecast = forecastWith(during(4 * 24 + 13, 4 * 24 + 15, wet(2)), ({ lat }) => lat === DENVER.lat);
    const home = await open(t, { places: [HOME, ABROAD], forecast });
    await home.tap('Places');
    await home.page.getByRole('button', { name: /^Lisbon.*High 15° · Low 15° · Dry for 24 hours/ }).waitFor();
    const asked = home.requests.length;
    await home.tap('Sat', 'tab');
    await home.tap('Morning', 'tab');
    await home.see('06:00–12:00');
    assert.equal(await home.shows(/^Best$/), false);
    await home.tap('Afternoon', 'tab');
    await home.see('Rain from 13:00 to 15:00 · 4 mm · gusts 20 km/h');
    await home.page.getByRole('button', { name: /^Lisbon Best/ }).waitFor();
    await home.tap('Tue 19', 'tab');
    await home.gone(/^Best$/);
    assert.equal(home.requests.length, asked);
    await home.tap('Sat', 'tab');
    await home.tap(/^Denver Colorado/);
    await home.see('Saturday 9 Jan');
    await home.see('13:00 to 15:00, 4 mm');
  });
});

describe('named spots', needsChromium, () => {
  async function openSearch(t, options) {
    const home = await open(t, options);
    await home.tap('Places');
    await home.tap('Add a place');
    return home;
  }
  async function name(home, text) {
    await home.page.getByLabel('Name', { exact: true }).fill(text);
    await home.tap('Save');
  }

  test('a long map link is read whole, and a short one or a long text says what to do', async (t) => {
    const home = await open(t);
    await home.tap('Places');
    await home.tap(/^Add/);
    await home.type(
      `https://maps.example/maps/place/${'Lake+'.repeat(30)}/@46.5,-92.9,9z/data=!3d46.7867!4d-92.1005`,
    );
    await home.see('46.7867° N, 92.1005° W');
    await home.type('https://short.example/AbCd');
    await home.see('copy its coordinates');
    await home.type('Lake '.repeat(30));
    await home.see('at most 120 characters');
    assert.ok(!home.requests.some((request) => request.includes('/search')));
  });

  test('coordinates are saved under a name without going to the geocoder, and the 0.5 km rule keeps what was typed', async (t) => {
    const home = await openSearch(t);
    await home.type('95.1, 10');
    await home.see('Latitude goes from −90 to 90');
    await home.type('39.741 N, 104.981 W');
    await home.tap(/^39.7410° N/);
    await name(home, 'Work');
    await home.see('Already saved as Denver');
    assert.equal(await home.page.getByLabel('Name', { exact: true }).inputValue(), 'Work');
    await home.tap('Cancel');
    await home.page.getByLabel('Search for a place').fill('39,7 -104,9');
    await home.tap(/^39.7000° N/);
    await name(home, '  Work <i>  ');
    await home.page.getByRole('tab', { name: 'Work <i>', selected: true }).waitFor();
    assert.deepEqual(home.site.standIn.calls('geocoding'), []);
  });

  test('where I stand becomes a fixed place, and any place can be renamed and named back', async (t) => {
    const home = await openSearch(t, {
      permissions: ['geolocation'],
      geolocation: { latitude: 39.8, longitude: -105.1 },
    });
    await home.tap(/^Save where I stand/);
    await name(home, 'Allotment');
    await home.tap('Places');
    await home.tap('Edit');
    await home.tap('Rename Denver');
    await name(home, 'Home');
    await home.page.getByRole('button', { name: /^Home Denver/ }).waitFor();
    const places = (await home.user.call('GET', '/v1/places')).body;
    assert.deepEqual(
      places.map((place) => [place.name, place.isDeviceLocation]),
      [
        ['Home', false],
        ['Allotment', false],
      ],
    );
    await home.tap('Rename Home');
    await name(home, '');
    await eventually(async () => assert.deepEqual(await home.savedNames(), ['Denver', 'Allotment']));
  });

  test('a pin is dropped where the map is tapped', async (t) => {
    const home = await openSearch(t, { radar: true });
    await home.tap('Drop a pin on the map');
    await home.see('39.7400° N, 104.9800° W');
    await home.page.getByTestId('map').tap({ position: { x: 60, y: 60 } });
    await home.gone('39.7400° N');
    await home.tap('Save this spot');
    await name(home, 'Trailhead');
    await home.page.getByRole('tab', { name: 'Trailhead', selected: true }).waitFor();
    const [, { lat, lon }] = (await home.user.call('GET', '/v1/places')).body;
    assert.ok(lat > 39.9 && lat < 40.2 && lon < -105.1 && lon > -105.3, `${lat}, ${lon}`);
  });
});
