import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { messaging } from '../../../e2e/phone/common';
import { appleAuthentication, connectRestricted, storeKit, toPurchase } from '../../../e2e/phone/iphone';
import { appleSignIn } from './appleSignIn';
import { fetchPushToken, forgetPushToken } from './push';
import { store } from './store';

const { buy, listen, loadPlans, manage, restore } = store;

test("cancelling Apple's sheet is not a failure", async () => {
  appleAuthentication.requestAsync.mockRejectedValueOnce(
    Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' }),
  );
  expect(await appleSignIn.begin(async () => ({ nonce: 'nonce' }))).toBeNull();
});

test('a trial that has been used is not offered again', async () => {
  storeKit.isEligibleForIntroOfferIOS.mockResolvedValueOnce(false);
  expect((await loadPlans()).map((plan) => plan.offer)).toEqual([null, null]);
});

test("the manage link opens Apple's subscriptions page", async () => {
  await manage();
  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

const PURCHASE = toPurchase({ transactionId: '7', signedTransaction: 'signed' });

const proof = { signedTransaction: 'signed' };

function startListening() {
  const listener = { onPurchase: jest.fn(), onFailure: jest.fn() };
  return { ...listener, stop: listen(listener) };
}

test('a transaction that was announced before is still returned by a second Subscribe', async () => {
  const { onPurchase, stop } = startListening();
  const again = async () => (storeKit.emit('purchase-updated', PURCHASE), PURCHASE);
  storeKit.requestPurchase.mockImplementationOnce(again).mockImplementationOnce(again);
  await buy('aiweather.annual', 'token');
  expect(await buy('aiweather.annual', 'token')).toMatchObject([{ id: '7', proof }]);
  expect(onPurchase).toHaveBeenCalledTimes(1);
  stop();
});

test('an unfinished purchase is found on connecting', async () => {
  storeKit.getPendingTransactionsIOS.mockResolvedValueOnce([PURCHASE]);
  const { onPurchase, stop } = startListening();
  await waitFor(() => expect(onPurchase).toHaveBeenCalledWith(expect.objectContaining({ proof })));
  stop();
});

test('restricted purchasing is no failed purchase, and is named when the plans are asked for', async () => {
  storeKit.initConnection.mockImplementationOnce(connectRestricted).mockImplementationOnce(connectRestricted);
  const { onFailure, stop } = startListening();
  await expect(loadPlans()).rejects.toMatchObject({ code: 'iap-not-available' });
  expect(onFailure).not.toHaveBeenCalled();
  stop();
});

test.each([
  ['UnexpectedException: Request Canceled', 'user-cancelled'],
  ['UnexpectedException: The operation could not be completed', 'restore-stopped'],
])('a Restore that ends with "%s" is %s', async (message, code) => {
  storeKit.syncIOS.mockRejectedValueOnce(Object.assign(new Error(message), { code: 'ERR_UNEXPECTED' }));
  await expect(restore()).rejects.toMatchObject({ code });
});

test('an iPhone that signs out offline takes no push from then on, and does again after a sign-in', async () => {
  await fetchPushToken();
  messaging.deleteToken.mockRejectedValueOnce(new Error('offline'));
  await expect(forgetPushToken()).rejects.toThrow('offline');
  expect(messaging.unregisterForRemoteNotifications).toHaveBeenCalledTimes(1);
  // Firebase remarks that an app seldom needs to register by itself.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await fetchPushToken();
  expect(messaging.registerForRemoteNotifications).toHaveBeenCalledTimes(1);
});
