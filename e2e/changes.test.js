// Every change that the app makes, through every mishap on the way. The screen must end up matching the server.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { users } from '../server/schema/account.js';
import { eventually, openHome, openPhone } from './support/browser.js';
import { interceptOnce, MISHAPS } from './support/network.js';
import { needsChromium } from './support/programs.js';
import { DENVER, LISBON, TOKYO } from './support/server.js';
import { startSite } from './support/site.js';

const PARIS = { latitude: 48.85, longitude: 2.35 };
const LOCATED = { permissions: ['geolocation'], geolocation: PARIS };
const FAILURE = /was not |may or may not|Already saved|failed/;

async function openPlaces(t, options) {
  const home = await openHome(t, { places: [DENVER, TOKYO, LISBON], ...options });
  await home.tap('Places');
  await home.tap('Edit');
  return home;
}

async function openSettings(t, options) {
  const home = await openHome(t, options);
  await home.tap('Settings');
  return home;
}

async function openPaywall(t, isPaid) {
  const site = await startSite(t);
  if (isPaid)
    await site.signIn({ subject: '000001.standin.0001' }).then(({ call }) => call('DELETE', '/v1/account'));
  const user = await site.signIn({ subject: 'ada', subscribed: false });
  return { site, user, ...(await openPhone(t, site, { user })) };
}

/** The server holds `made` or `before`; a failure is reported only for the latter; and Home shows the same. */
const listIs = (made, before) => async (home, isMade) => {
  const expected = isMade ? made : before;
  await eventually(async () => assert.deepEqual(await home.savedNames(), expected));
  if (!isMade) await home.see(/was not /);
  await eventually(async () => {
    assert.equal(await home.shows(FAILURE), !isMade);
    assert.deepEqual(
      await home.page.locator('[aria-label="Saved places"] [role=tab]').allTextContents(),
      expected,
    );
  });
};

const THREE = ['Denver', 'Tokyo', 'Lisbon'];

async function isSubscribed(home) {
  await home.see('Use my location');
  assert.equal((await home.user.call('GET', '/v1/account')).body.entitlement.active, true);
  await eventually(async () => assert.equal((await home.site.apple.store.purchases())[0].finished, true));
}

const CHANGES = {
  "saving a newcomer's first place": {
    async open(t) {
      const home = await openHome(t, { places: [] });
      await home.tap('Search for a place');
      await home.type('Paris');
      return home;
    },
    request: /^POST \/v1\/places /,
    act: (home) => home.tap(/^Paris/),
    check: listIs(['Paris'], []),
  },
  "saving the phone's location": {
    async open(t) {
      const home = await openPlaces(t, LOCATED);
      await home.tap('Add a place');
      return home;
    },
    request: /^POST \/v1\/places /,
    act: (home) => home.tap('Use my location'),
    check: listIs([...THREE, 'My location'], THREE),
  },
  "moving the phone's place": {
    async open(t) {
      const places = [{ name: 'Here', lat: 48.85, lon: 2.35, isDeviceLocation: true }];
      const home = await openHome(t, { places, ...LOCATED });
      await home.see('Local time 15:00');
      return home;
    },
    request: /^PUT \/v1\/places\/device /,
    act: (home) => home.context.setGeolocation({ latitude: TOKYO.lat, longitude: TOKYO.lon }),
    async check(home) {
      // A move that was lost is made again.
      await eventually(async () => assert.ok(await home.shows('Local time 23:00')), 30_000);
      assert.equal((await home.user.call('GET', '/v1/places')).body[0].lat, TOKYO.lat);
    },
  },
  'deleting a place': {
    open: openPlaces,
    request: /^DELETE /,
    act: (home) => home.tap('Delete Tokyo'),
    async check(home, isMade) {
      await listIs(['Denver', 'Lisbon'], THREE)(home, isMade);
      if (isMade) await home.see('Tokyo deleted');
    },
  },
  Undo: {
    async open(t) {
      const home = await openPlaces(t);
      await home.tap('Delete Tokyo');
      return home;
    },
    request: /^POST \/v1\/places /,
    act: (home) => home.tap('Undo'),
    check: listIs(THREE, ['Denver', 'Lisbon']),
  },
  reordering: {
    open: openPlaces,
    request: /^PUT \/v1\/places\/order /,
    act: (home) => home.tap('Move Tokyo up'),
    check: listIs(['Tokyo', 'Denver', 'Lisbon'], THREE),
  },
  'changing units': {
    open: openSettings,
    request: /^PATCH .*windUnit/,
    act: (home) => home.tap('mph', 'radio'),
    async check(home) {
      await eventually(async () => {
        assert.equal((await home.user.call('GET', '/v1/account')).body.windUnit, 'mph');
        assert.match((await home.stored())[`v1/${home.user.account.id}/unsentSettings`], /"value":{}/);
      });
      await home.page.getByRole('radio', { name: 'mph', checked: true }).waitFor();
    },
  },
  'saving a note': {
    async open(t) {
      const home = await openSettings(t, { gemini: true });
      await home.type('I cycle to work');
      return home;
    },
    request: /^PATCH .*note/,
    act: (home) => home.tap('Save note'),
    async check(home) {
      await home.see(/^Saved$/);
      assert.equal((await home.user.call('GET', '/v1/account')).body.note, 'I cycle to work');
    },
  },
  buying: {
    open: (t) => openPaywall(t, false),
    request: /^POST \/v1\/purchases /,
    act: (home) => home.tap('Start free trial').then(() => home.tap('Continue')),
    check: isSubscribed,
  },
  restoring: {
    open: (t) => openPaywall(t, true),
    request: /^POST \/v1\/purchases /,
    act: (home) => home.tap('Restore'),
    check: isSubscribed,
  },
  'signing in': {
    open: async (t) => openPhone(t, await startSite(t)),
    request: /^POST \/v1\/auth\/apple /,
    act: (phone) => phone.tap('Sign in with Apple').then(() => phone.tap('Continue')),
    async check(phone, _isMade, mishap) {
      // A session whose token never arrived is nobody's, so that sign-in did fail.
      if (mishap !== 'reply late') {
        await phone.see('Sign-in failed, try again');
        await this.act(phone);
      }
      await phone.see('Start free trial');
    },
  },
  'signing out': {
    open: openSettings,
    request: /^DELETE \/v1\/session /,
    act: (home) => home.tap('Sign out'),
    async check(home) {
      await home.see('Sign in with Apple');
      await eventually(async () => assert.equal((await home.user.call('GET', '/v1/account')).status, 401));
    },
  },
  'deleting the account': {
    open: openSettings,
    request: /^DELETE \/v1\/account /,
    act: (home) => home.tap('Delete account').then(() => home.tap('Delete')),
    async check(home, isMade) {
      await home.see(isMade ? 'Your account is deleted' : 'Your account was not deleted');
      assert.equal(await home.site.db.$count(users), isMade ? 0 : 1);
      assert.equal(await home.shows('Sign in with Apple'), isMade);
    },
  },
};

for (const [name, change] of Object.entries(CHANGES)) {
  describe(name, { ...needsChromium, concurrency: 2 }, () => {
    for (const [mishap, handle] of Object.entries(MISHAPS)) {
      test(mishap, async (t) => {
        const phone = await change.open(t);
        const happened = await interceptOnce(phone, change.request, handle);
        await change.act(phone);
        await happened();
        await change.check(phone, mishap !== 'request lost', mishap);
      });
    }
  });
}
