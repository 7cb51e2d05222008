import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import Slider from '@react-native-community/slider';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { hide as hideSplash } from 'expo-splash-screen';
import { AccessibilityInfo, DeviceEventEmitter, RefreshControl } from 'react-native';
import { WebView } from 'react-native-webview';
import { App } from '../../App';
import {
  appleAuthentication,
  extra,
  failsWith,
  keychain,
  location,
  loopbackFetch,
  messaging,
  PUSH_TOKEN,
  standIn,
  storeKit,
  toPurchase,
} from '../../e2e/phone/iphone';
import { queryClient } from '../services/queryClient';

const data = mkdtempSync(join(tmpdir(), 'ai-weather-'));
const requests = [];
let server;

configure({ asyncUtilTimeout: 60_000 });

beforeAll(async () => {
  // Replies from a real server arrive outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = spawn(process.execPath, [
    'bin/ai-weather.js',
    'local',
    '--offline',
    '--port',
    '0',
    '--data',
    data,
  ]);
  await new Promise((resolve) =>
    createInterface(server.stdout).on(
      'line',
      (line) => line.startsWith('Ready: ') && resolve((extra.serverUrl = line.slice(7))),
    ),
  );
  globalThis.fetch = (url, init) => requests.push(url) && loopbackFetch(url, init);
});

afterAll(async () => {
  queryClient.clear();
  server.kill();
  await once(server, 'close');
  rmSync(data, { recursive: true });
});

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
const pressApple = () => act(async () => screen.UNSAFE_getByType(AppleAuthenticationButton).props.onPress());
const emit = (module, name, event) => act(async () => module.emit(name, event));

test('on the iOS modules, a newcomer goes through every screen against the real server', async () => {
  render(<App />);
  await screen.findByText('Ai Weather Forecast');
  expect(hideSplash).toHaveBeenCalled();
  appleAuthentication.requestAsync.mockRejectedValueOnce(
    Object.assign(new Error('Unknown'), { code: 'ERR_REQUEST_UNKNOWN' }),
  );
  await pressApple();
  await screen.findByText('Sign-in failed, try again');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Sign-in failed, try again');
  await pressApple();

  await screen.findByText('2 weeks free, then billed yearly');
  expect(appleAuthentication.requestAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ nonce: expect.any(String), requestedScopes: [] }),
  );
  expect(screen.getByText('£19.99 / year')).toBeTruthy();
  storeKit.requestPurchase.mockImplementationOnce(failsWith('deferred-payment'));
  await press('Start free trial');
  await waitFor(() => expect(storeKit.requestPurchase).toHaveBeenCalled());
  const [[{ type, request }]] = storeKit.requestPurchase.mock.calls;
  expect([type, request.apple.sku]).toEqual(['subs', 'aiweather.annual']);
  await screen.findByText(/Purchase waiting for approval/);
  const purchase = toPurchase(
    await standIn('/store/purchase', {
      productId: request.apple.sku,
      appAccountToken: request.apple.appAccountToken,
    }),
  );
  await emit(storeKit, 'purchase-updated', purchase);

  // Firebase hears nothing of this phone until its user agrees.
  await screen.findByText('Allow notifications');
  expect([messaging.getToken.mock.calls, messaging.setAutoInitEnabled.mock.calls]).toEqual([[], []]);
  await press('Allow notifications');
  await waitFor(() => expect(messaging.getToken).toHaveBeenCalledWith('[DEFAULT]', '123456'));
  const [morning] = screen.UNSAFE_getAllByType(DateTimePicker);
  await act(async () => morning.props.onValueChange({}, new Date('2000-01-01T06:30Z')));
  await waitFor(() => expect(queryClient.getQueryData(['account']).account.morningTime).toBe('06:30'));

  await press('Use my location');
  expect(storeKit.finishTransaction).toHaveBeenCalledWith(purchase, false);
  await screen.findByText(/^Updated \d\d:\d\d/);
  expect(screen.getByRole('tab', { name: 'London' })).toBeTruthy();
  expect(screen.getByLabelText(/^Gusts: \d+ mph/)).toBeTruthy();
  const { token } = JSON.parse([...keychain.values()][0]);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

  const forecasts = () => requests.filter((url) => url.includes('/forecast')).length;
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await waitFor(() => expect(forecasts()).toBe(2));
  const [watchId] = location.watchPositionImplAsync.mock.calls.at(-1);
  await emit(location, 'Expo.locationChanged', {
    watchId,
    location: { coords: { latitude: 52.2, longitude: 0.12 } },
  });
  await screen.findByRole('tab', { name: 'Cambridge' });

  await press(/^Radar$/);
  await screen.findByText(/^Latest/);
  const { initialProps } = screen.UNSAFE_getByType(WebView).props.injectedJavaScriptObject;
  expect([initialProps.props.place, initialProps.names]).toEqual([{ lat: 52.2, lon: 0.12 }, ['onStates']]);
  const slider = screen.UNSAFE_getByType(Slider);
  await act(async () => slider.props.onValueChange(0));
  await screen.findByText(/^2 h.* ago$/);
  expect(screen.getByLabelText('Time').props.accessibilityValue.text).toMatch(/^\d\d:\d\d$/);
  await press('Back');

  await press('Hour by hour');
  await screen.findByLabelText(/^Next 24 hours: lowest/);
  await screen.findAllByLabelText(/feels like/);
  await press('Back');
  await press('Week');
  await press('Regenerate');
  await press(/^Today, /);
  await press('Next day');
  await screen.findByText('The night after');
  await press('Back');
  await waitFor(() => expect(screen.queryByText('The night after')).toBeNull());
  await press('Back');

  await press('Places');
  await screen.findByText(/^My location · \d\d:\d\d/);
  await press('Add a place');
  fireEvent.changeText(await screen.findByLabelText('Search for a place'), 'Tokyo');
  await press(/Tokyo, Japan/);
  await screen.findByRole('tab', { name: 'Tokyo', selected: true });

  await press('Settings');
  await press('Send a test notification');
  await screen.findByText(/^Sent/);
  const [{ message }] = (await standIn('/pushes')).filter((push) => push.message.data.kind === 'test');
  expect(message.token).toBe(PUSH_TOKEN);
  await emit(DeviceEventEmitter, 'rnfb_messaging_message_received', message);
  await screen.findByText('Alerts and briefings can reach this phone.');
  const [{ id: placeId }] = queryClient.getQueryData(['places']);
  await emit(DeviceEventEmitter, 'rnfb_messaging_notification_opened', {
    data: { ...message.data, placeId },
  });
  await screen.findByRole('tab', { name: 'Cambridge', selected: true });
  await press(/^Alerts/);
  await screen.findByText(/^We watch your 2 places/);
  await press('Back');

  await press('Places');
  await press('Edit');
  await press('Delete Tokyo');
  await screen.findByText('Tokyo deleted');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Tokyo deleted. Undo is available.',
  );
  await press('Back');

  await press('Settings');
  await screen.findByText('Free trial · Annual');
  await press('Restore purchases');
  await screen.findByText('Your subscription is restored');
  expect(storeKit.syncIOS).toHaveBeenCalled();
  await press('Sign out');
  await screen.findByText('Ai Weather Forecast');
  await waitFor(async () => expect([keychain.size, await AsyncStorage.getAllKeys()]).toEqual([0, []]));
  await waitFor(() => expect(messaging.setAutoInitEnabled).toHaveBeenLastCalledWith(false));
  expect(messaging.deleteToken).toHaveBeenCalledTimes(1);
});
