import { expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { calendar, keychain, location, messaging, network } from '../../../e2e/phone/common';
import '../queryClient';
import { readSession } from './keychain';
import { phoneOffset } from './locale';
import { currentPoint, namePoint } from './location';
import { fetchPushToken, forgetPushToken, listenToPushes } from './push';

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

test('the push that started the app is opened, but not again after a new sign-in', async () => {
  messaging.getInitialNotification.mockResolvedValue({ data: { id: '1', placeId: 'tokyo' } });
  const onOpen = jest.fn();
  const stop = listenToPushes({ onOpen, onArrive: jest.fn(), onNewToken: jest.fn() });
  await waitFor(() => expect(onOpen).toHaveBeenCalledWith(expect.objectContaining({ placeId: 'tokyo' })));
  stop();
  listenToPushes({ onOpen, onArrive: jest.fn(), onNewToken: jest.fn() })();
  expect(messaging.getInitialNotification).toHaveBeenCalledTimes(1);
});

test('a push token that could not be ended offline is ended at the next try, and then left alone', async () => {
  await fetchPushToken();
  messaging.deleteToken.mockRejectedValueOnce(new Error('offline'));
  await expect(forgetPushToken()).rejects.toThrow('offline');
  await forgetPushToken();
  await forgetPushToken();
  expect(messaging.deleteToken).toHaveBeenCalledTimes(2);
});
