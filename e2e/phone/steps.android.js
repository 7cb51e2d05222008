// What a person does differently on an Android phone.
import { expect, jest } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { CHANNELS } from '../../src/services/contract/limits.js';
import { channels, comeToFront, customTabs, openLink, playBilling } from './android';
import { loopbackFetch, standIn } from './common';
import { emit, press } from './gestures';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

/** Android brings the app to the front before it hands over the link, so the browser reports a dismissal. */
async function answerAtApple(choice) {
  customTabs.openBrowserAsync.mockClear();
  await press('Sign in with Apple');
  await waitFor(() => expect(customTabs.openBrowserAsync).toHaveBeenCalled());
  const [[url]] = customTabs.openBrowserAsync.mock.calls;
  const { action, fields } = await standIn('/apple/web', { url, choice });
  const { headers } = await loopbackFetch(action, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams(fields)),
  });
  await act(async () => comeToFront());
  await act(async () => openLink(headers.location));
}

async function goBack() {
  expect(screen.queryByText(/iPhone|App Store/)).toBeNull();
  await emit(DeviceEventEmitter, 'hardwareBackPress');
  expect(exitApp).not.toHaveBeenCalled();
}

export const steps = {
  goBack,

  async signIn() {
    await answerAtApple('Fail');
    await screen.findByText('Sign-in failed, try again');
    await answerAtApple('Continue');
  },

  async startTrial() {
    await screen.findByText('2 weeks free, then billed yearly');
    playBilling.paysLater = true;
    await press('Start free trial');
    await screen.findByText(/Purchase waiting for approval/);
    playBilling.paysLater = false;
    expect(playBilling.requestPurchase).toHaveBeenCalledWith(
      expect.objectContaining({
        type: 'subs',
        subscriptionOffers: [{ sku: 'aiweather.annual', offerToken: 'trial' }],
      }),
    );
    expect(playBilling.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
    await standIn('/play/subscription', { event: 'renew' });
    await act(async () => comeToFront());
  },

  async pickMorningTime(date) {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    await press(/^Morning.*07:00/);
    await act(async () => open.mock.calls[0][0].onValueChange({}, date));
  },

  checkAfterPurchase() {
    const made = new Set(channels.setNotificationChannelAsync.mock.calls.map(([id]) => id));
    expect([...made]).toEqual(Object.keys(CHANNELS));
  },

  async inSettings() {
    expect((await standIn('/play/purchases'))[0].isAcknowledged).toBe(true);
    expect(screen.getByText('Billed by Google Play')).toBeTruthy();
    await press('Manage subscription');
    await waitFor(() =>
      expect(playBilling.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
        skuAndroid: 'aiweather.annual',
        packageNameAndroid: 'com.example.app',
      }),
    );
    for (const [button, title] of [
      ['Delete account', 'Delete your account?'],
      ['Change plan', 'Switch to Monthly?'],
    ]) {
      await press(button);
      await screen.findByText(title);
      await goBack();
      await waitFor(() => expect(screen.queryByText(title)).toBeNull());
    }
  },
};
