import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { WebView as ExpoWebView } from '@expo/dom-webview';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Slider from '@react-native-community/slider';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { hide as hideSplash } from 'expo-splash-screen';
import { AccessibilityInfo, DeviceEventEmitter, Platform, RefreshControl } from 'react-native';
import { WebView } from 'react-native-webview';
import { App } from '../../App';
import {
  extra,
  keychain,
  location,
  loopbackFetch,
  messaging,
  PUSH_TOKEN,
  standIn,
} from '../../e2e/phone/common';
import { emit, press } from '../../e2e/phone/gestures';
import { steps } from '../../e2e/phone/steps';
import { shownWidgets, wakeForWidgets } from '../../e2e/phone/widgets';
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

test('on the phone’s own modules, a newcomer goes through every screen against the real server', async () => {
  render(<App />);
  await screen.findByText('Ai Weather Forecast');
  expect(hideSplash).toHaveBeenCalled();
  await steps.signIn();
  await steps.startTrial();

  // Firebase hears nothing of this phone until its user agrees.
  await screen.findByText('Allow notifications');
  expect([messaging.getToken.mock.calls, messaging.setAutoInitEnabled.mock.calls]).toEqual([[], []]);
  await press('Allow notifications');
  await waitFor(() => expect(messaging.getToken).toHaveBeenCalledWith('[DEFAULT]', '123456'));
  await steps.pickMorningTime(new Date('2000-01-01T06:30Z'));
  await waitFor(() => expect(queryClient.getQueryData(['account']).account.morningTime).toBe('06:30'));

  await press('Use my location');
  steps.checkAfterPurchase();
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
  const isAndroid = Platform.OS === 'android';
  const { initialProps } = screen.UNSAFE_getByType(isAndroid ? ExpoWebView : WebView).props
    .injectedJavaScriptObject;
  expect([initialProps.props.place, initialProps.names]).toEqual([{ lat: 52.2, lon: 0.12 }, ['onStates']]);
  const slider = screen.UNSAFE_getByType(Slider);
  expect('accessibilityIncrements' in slider.props).toBe(!isAndroid);
  await act(async () => slider.props.onValueChange(0));
  await screen.findByText(/^2 h.* ago$/);
  expect(screen.getByLabelText('Time').props.accessibilityValue.text).toMatch(/^\d\d:\d\d$/);
  await steps.goBack();

  await press('Ask about the weather');
  fireEvent.changeText(await screen.findByLabelText('Your question'), 'how warm is it on 7/1');
  fireEvent(screen.getByLabelText('Your question'), 'submitEditing');
  await screen.findByLabelText('Topic: Warmth');
  await steps.goBack();

  await press('Hour by hour');
  await screen.findByLabelText(/^Next 24 hours: \w/);
  await screen.findAllByLabelText(/feels like/);
  await steps.goBack();
  await press('Week');
  await press('Regenerate');
  await press(/^Today, /);
  await press('Next day');
  await screen.findByText('The night after');
  await steps.goBack();
  await waitFor(() => expect(screen.queryByText('The night after')).toBeNull());
  await steps.goBack();

  await press('Places');
  await screen.findByText(/^My location · \d\d:\d\d/);
  await press('Add a place');
  fireEvent.changeText(await screen.findByLabelText('Search for a place'), 'Tokyo');
  await press(/Tokyo, Japan/);
  await screen.findByRole('tab', { name: 'Tokyo', selected: true });

  await press('Plans');
  await press(/^Weekend walk/);
  await press('Save plan');
  await screen.findByText('1 of 20 plans');
  await press('Delete Weekend walk');
  await screen.findByText('Will your plan work?');
  await steps.goBack();

  await press('Places');
  await press('Today', 'tab');
  await screen.findByText('Tap a place to see that day.');
  await press('Add a place');
  await press('Drop a pin on the map');
  await screen.findByText('Save this spot');
  await steps.goBack();
  const field = await screen.findByLabelText('Search for a place');
  fireEvent.changeText(field, '100 Biscayne Boulevard, Miami');
  fireEvent(field, 'submitEditing');
  expect((await screen.findByLabelText('Name')).props.value).toBe('100 Biscayne Boulevard');
  await press('Save');
  // The worker reads the agency at its next minute.
  fireEvent.press(await screen.findByText(/^Sample Flood Warning until/, {}, { timeout: 150_000 }));
  await screen.findByText('There is nothing to do.');
  await steps.goBack();

  await press('Settings');
  await press(/^Notifications/);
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
  await screen.findByText(/^We look 6 hours ahead/);
  await steps.goBack();

  await press('Places');
  await press('Edit');
  await press('Delete Tokyo');
  await screen.findByText('Tokyo deleted');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Tokyo deleted. Undo is available.',
  );
  await steps.goBack();

  await press('Settings');
  await waitFor(() => expect(shownWidgets()[0].texts[0]).toBe('Cambridge'));
  await press('100 Biscayne Boulevard', 'tab');
  await waitFor(() => expect(shownWidgets()[0].link).toMatch(/^aiweather:..warning.placeId=/));
  requests.length = 0;
  await wakeForWidgets();
  expect(requests.filter((url) => url.endsWith('/forecast?forWidget=true'))).toHaveLength(1);
  expect(shownWidgets()[0].label).toMatch(/^100 Biscayne Boulevard. Sample Flood Warning until/);
  await screen.findByText('Free trial · Annual');
  await press('Restore purchases');
  await screen.findByText('Your subscription is restored');
  await steps.inSettings();
  await press('Sign out');
  await screen.findByText('Ai Weather Forecast');
  await waitFor(async () => expect([keychain.size, await AsyncStorage.getAllKeys()]).toEqual([0, []]));
  await waitFor(() => expect(shownWidgets()[0].label).toBe('Open the app to see your weather'));
  await waitFor(() => expect(messaging.setAutoInitEnabled).toHaveBeenLastCalledWith(false));
  expect(messaging.deleteToken).toHaveBeenCalledTimes(1);
});
