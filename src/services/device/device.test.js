import { expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  appleAuthentication,
  calendar,
  connectRestricted,
  keychain,
  location,
  messaging,
  network,
  storeKit,
  toPurchase,
} from '../../../e2e/phone/iphone';
import '../queryClient';
import { authorize } from './appleSignIn';
import { buy, listen, loadPlans, manage, restore } from './appStore';
import { readSession } from './keychain';
import { phoneOffset } from './locale';
import { currentPoint, namePoint } from './location';
import { fetchPushToken, forgetPushToken, listenToPushes } from './push';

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

const PURCHASE = toPurchase({ transactionId: '7', signedTransaction: 'signed' });

function startListening() {
  const listener = { onPurchase: jest.fn(), onFailure: jest.fn() };
  return { ...listener, stop: listen(listener) };
}

test('a transaction that was announced before is still returned by a second Subscribe', async () => {
  const { onPurchase, stop } = startListening();
  const again = async () => (storeKit.emit('purchase-updated', PURCHASE), PURCHASE);
  storeKit.requestPurchase.mockImplementationOnce(again).mockImplementationOnce(again);
  await buy('aiweather.annual', 'token');
  expect(await buy('aiweather.annual', 'token')).toMatchObject([{ id: '7', signed: 'signed' }]);
  expect(onPurchase).toHaveBeenCalledTimes(1);
  stop();
});

test('an unfinished purchase is found on connecting', async () => {
  storeKit.getPendingTransactionsIOS.mockResolvedValueOnce([PURCHASE]);
  const { onPurchase, stop } = startListening();
  await waitFor(() => expect(onPurchase).toHaveBeenCalledWith(expect.objectContaining({ signed: 'signed' })));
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

test("the phone's offset follows its zone's name after travel", () => {
  const offsets = ['Asia/Kolkata', 'America/Denver', 'Europe/London'].map((timeZone) => {
    calendar.timeZone = timeZone;
    return ['2027-01-05T07:00:30Z', '2027-07-04T23:10Z'].map((time) => phoneOffset(Date.parse(time)));
  });
  expect(offsets).toEqual([
    [330, 330],
    [-420, -360],
    [0, 60],
  ]);
});

test("queries hear of the phone's network", () => {
  const heard = [];
  const stop = onlineManager.subscribe((isOnline) => heard.push(isOnline));
  for (const isConnected of [false, true]) network.emit('onNetworkStateChanged', { isConnected });
  expect(heard).toEqual([false, true]);
  stop();
});

test('a fix that never comes is given up', async () => {
  jest.useFakeTimers();
  jest.spyOn(location, 'getCurrentPositionAsync').mockReturnValueOnce(new Promise(() => {}));
  const point = currentPoint();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await point).toBeNull();
  jest.useRealTimers();
});

test('the push that started the app is opened', async () => {
  messaging.getInitialNotification.mockResolvedValueOnce({ data: { id: '1', placeId: 'tokyo' } });
  const onOpen = jest.fn();
  const stop = listenToPushes({ onOpen, onArrive: jest.fn(), onNewToken: jest.fn() });
  await waitFor(() => expect(onOpen).toHaveBeenCalledWith(expect.objectContaining({ placeId: 'tokyo' })));
  stop();
});

test('a push token that could not be ended offline is ended at the next try, and then left alone', async () => {
  await fetchPushToken();
  messaging.deleteToken.mockRejectedValueOnce(new Error('offline'));
  await expect(forgetPushToken()).rejects.toThrow('offline');
  await forgetPushToken();
  await forgetPushToken();
  expect(messaging.deleteToken).toHaveBeenCalledTimes(2);
});
