import { expect, jest, test } from '@jest/globals';
import { Linking } from 'react-native';
import { appleAuthentication, keychain, location, storeKit } from '../../../e2e/phone/iphone';
import { authorize } from './appleSignIn';
import { loadPlans, manage } from './appStore';
import { readSession } from './keychain';
import { namePoint } from './location';

test("cancelling Apple's sheet is not a failure", async () => {
  appleAuthentication.requestAsync.mockRejectedValueOnce(
    Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' }),
  );
  expect(await authorize('nonce')).toBeNull();
});

test('a trial that has been used is not offered again', async () => {
  storeKit.isEligibleForIntroOfferIOS.mockResolvedValueOnce(false);
  expect((await loadPlans()).map((plan) => plan.offer)).toEqual([null, null]);
});

test("the manage link opens Apple's subscriptions page", async () => {
  await manage();
  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('a point that the phone cannot name is "My location"', async () => {
  jest.spyOn(location, 'reverseGeocodeAsync').mockRejectedValueOnce(new Error('Offline'));
  expect(await namePoint({ lat: 1, lon: 2 })).toEqual({
    lat: 1,
    lon: 2,
    name: 'My location',
    region: '',
    country: '',
  });
});

test('a keychain entry that is not a session is no session', async () => {
  keychain.set('session.v1', '{"token":7}');
  expect(await readSession()).toBeNull();
});
