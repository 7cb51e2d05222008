import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eventually, openHome } from './support/browser.js';
import { needsChromium } from './support/programs.js';
import { DENVER, LISBON, placeNumber, TOKYO } from './support/server.js';

const FIFTY = Array.from({ length: 50 }, (_, n) => placeNumber(n));
const found = (...results) => ({ body: { results } });
const rowOf = (home, name) => home.page.getByRole('button', { name: new RegExp(`^${name} `) });
const selectedChip = (home) => home.page.getByRole('tab', { selected: true }).innerText();

async function openPlaces(t, options) {
  const home = await openHome(t, { places: [DENVER, TOKYO, LISBON], ...options });
  await home.see('Updated');
  await home.tap('Places');
  await home.page.getByRole('button', { name: /°/ }).first().waitFor();
  return home;
}

async function openSearch(t, options) {
  const home = await openPlaces(t, options);
  await home.tap('Add a place');
  return home;
}

describe('Search', needsChromium, () => {
  test('acceptance 3: a 51st place shows the limit, and the count stays at 50', async (t) => {
    const home = await openSearch(t, { places: FIFTY });
    await home.type('Paris');
    await home.tap(/^Paris/);
    assert.equal(await home.page.getByRole('alert').innerText(), 'Limit of 50 places reached');
    assert.equal((await home.savedNames()).length, 50);
  });

  test('acceptance 4: a point 300 m from a saved place is refused as a duplicate', async (t) => {
    const geocoding = found({ name: 'Civic Center', latitude: DENVER.lat + 0.0027, longitude: DENVER.lon });
    const home = await openSearch(t, { answers: { geocoding } });
    await home.type('Civic');
    await home.tap('Civic Center');
    await home.see('Already saved as Denver');
    assert.equal((await home.savedNames()).length, 3);
  });

  test('it waits for two characters and a pause, and a tap saves', async (t) => {
    const home = await openSearch(t);
    await home.type('p');
    await home.see('Keep typing');
    await home.page.waitForTimeout(500);
    await home.type('po');
    await eventually(() => assert.ok(home.requests.includes('POST /v1/search')));
    await home.see('Keep typing');
    await home.type('pox');
    await home.see('No places found');
    await home.page.getByRole('textbox').evaluate(async (input) => {
      for (const letter of ['', ...'portland me']) {
        if (!letter) input.select();
        document.execCommand('insertText', false, letter);
        await new Promise(requestAnimationFrame);
      }
    });
    await home.tap('Portland Maine, United States');
    await eventually(async () => assert.equal(await selectedChip(home), 'Portland'));
    assert.equal(home.requests.filter((request) => request === 'POST /v1/search').length, 3);
  });

  test('a reply that arrives after a newer one is dropped', async (t) => {
    let release;
    const geocoding = async ({ query }) => {
      if (query.get('name') === 'Slow') await new Promise((resolve) => (release = resolve));
      return found({ name: `${query.get('name')}ville`, latitude: 1, longitude: 1 });
    };
    const home = await openSearch(t, { answers: { geocoding } });
    await home.type('Slow');
    await eventually(() => assert.ok(release));
    await home.type('Quick');
    await home.see('Quickville');
    await Promise.all([home.page.waitForResponse('**/search'), release()]);
    await home.page.waitForTimeout(200);
    assert.deepEqual([await home.shows('Quickville'), await home.shows('Slowville')], [true, false]);
  });

  test('namesakes are told apart, here and in Places, and words that match nothing are named', async (t) => {
    const twin = (admin2, latitude, more) => ({
      name: 'Au',
      admin1: 'Tyrol',
      admin2,
      latitude,
      longitude: 11,
      ...more,
    });
    const geocoding = found(twin('Imst', 47), twin('Schwaz', 47.5, { feature_code: 'MT', elevation: 2100 }));
    const home = await openSearch(t, { answers: { geocoding } });
    await home.type('Au, Texas');
    await home.see('No match in “Texas”');
    await home.tap('Au Imst, Tyrol');
    for (const button of ['Places', 'Add a place']) await home.tap(button);
    await home.type('Au');
    await home.tap('Au Schwaz, Tyrol · Mountain, 2,100 m');
    await eventually(async () => assert.equal(await selectedChip(home), 'Au, Schwaz'));
    await home.tap('Places');
    await home.see('Imst, Tyrol · 15:00');
    await home.see('Schwaz, Tyrol · Mountain, 2,100 m');
  });

  test('offline it says so, keeps the text and can retry', async (t) => {
    const home = await openSearch(t);
    await home.cutOff();
    await home.type('Paris');
    await home.see('No connection, try again');
    await home.reconnect();
    await home.tap('Retry');
    await home.see('Île-de-France, France');
  });

  test('"Use my location" saves a place that follows moves of over 1 km', async (t) => {
    const home = await openSearch(t, {
      permissions: ['geolocation'],
      geolocation: { latitude: 48.85, longitude: 2.35 },
    });
    await home.tap('Use my location');
    await home.see('Local time 15:00');
    await home.context.setGeolocation({ latitude: 48.855, longitude: 2.35 });
    await home.page.waitForTimeout(500);
    assert.ok(!home.requests.includes('PUT /v1/places/device'));
    await home.context.setGeolocation({ latitude: 35.69, longitude: 139.69 });
    await home.see('Local time 23:00');
    assert.equal(await selectedChip(home), 'My location');
    await eventually(async () =>
      assert.equal(Object.keys(await home.stored()).filter((key) => key.endsWith('/forecast')).length, 2),
    );
  });
});

describe('Places', needsChromium, () => {
  test('50 places load with one request, scroll by touch, and a tap opens one', async (t) => {
    const home = await openPlaces(t, { places: FIFTY });
    assert.deepEqual(home.requests.filter((request) => /overviews|forecast/.test(request)).slice(1), [
      'GET /v1/overviews',
    ]);
    const top = async () => (await rowOf(home, 'Place 6').boundingBox()).y;
    const before = await top();
    await home.drag(rowOf(home, 'Place 5'), 0, -300);
    assert.ok((await top()) < before - 200);
    await home.tap(/^Place 6 \d\d:00 \w.* \d+°/);
    await eventually(async () => assert.equal(await selectedChip(home), 'Place 6'));
  });

  test('a touch drag reorders, and so do the buttons', async (t) => {
    const home = await openPlaces(t);
    await home.drag(home.page.getByTestId('drag Denver'), 0, 200);
    await eventually(async () => assert.deepEqual(await home.savedNames(), ['Tokyo', 'Lisbon', 'Denver']));
    await home.tap('Edit');
    await home.tap('Move Lisbon up');
    await eventually(async () => assert.deepEqual(await home.savedNames(), ['Lisbon', 'Tokyo', 'Denver']));
  });

  test('a tap on the handle leaves the list usable', async (t) => {
    const home = await openPlaces(t);
    await home.page.getByTestId('drag Denver').tap();
    await home.tap(/^Tokyo /);
    await eventually(async () => assert.equal(await selectedChip(home), 'Tokyo'));
  });

  test('a swipe deletes, and Undo puts the place back where it was', async (t) => {
    const home = await openPlaces(t);
    await home.drag(rowOf(home, 'Tokyo'), -170, 0);
    await home.see('Tokyo deleted');
    assert.deepEqual(await home.savedNames(), ['Denver', 'Lisbon']);
    await home.tap('Undo');
    await home.see('Japan · 23:00');
    assert.deepEqual(await home.savedNames(), ['Denver', 'Tokyo', 'Lisbon']);
  });

  test('deleting the current place selects the first, and deleting the last opens Search', async (t) => {
    const home = await openPlaces(t);
    await home.tap(/^Lisbon /);
    await home.tap('Places');
    await home.tap('Edit');
    await home.tap('Delete Lisbon');
    await home.see('Lisbon deleted');
    await home.tap('Back');
    assert.equal(await selectedChip(home), 'Denver');
    await home.tap('Places');
    await home.tap('Edit');
    await home.tap('Delete Denver');
    await home.see('Denver deleted');
    await home.tap('Delete Tokyo');
    await home.see('Find a place');
    await home.tap('Undo');
    await eventually(async () => assert.equal(await selectedChip(home), 'Tokyo'));
  });

  test('offline, the list stays as it was, and a failure is reported once it is known', async (t) => {
    const home = await openPlaces(t);
    await home.cutOff();
    await home.tap('Edit');
    await home.tap('Delete Tokyo');
    await home.see('No connection. Tokyo may or may not have been deleted');
    await home.tap('Move Tokyo up');
    await home.see('The order may or may not have been saved');
    await home.reconnect();
    await home.foreground();
    await home.see(/The order was not saved|Tokyo was not deleted/);
    await home.tap('Back');
    assert.deepEqual(await home.page.getByRole('tab').allInnerTexts(), ['Denver', 'Tokyo', 'Lisbon']);
  });
});
