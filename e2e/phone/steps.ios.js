// What a person does differently on an iPhone.
import { expect } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { AccessibilityInfo } from 'react-native';
import { standIn } from './common';
import { emit, press } from './gestures';
import { appleAuthentication, failsWith, storeKit, toPurchase } from './iphone';

const pressApple = () => act(async () => screen.UNSAFE_getByType(AppleAuthenticationButton).props.onPress());
let purchase;

export const steps = {
  async signIn() {
    appleAuthentication.requestAsync.mockRejectedValueOnce(
      Object.assign(new Error('Unknown'), { code: 'ERR_REQUEST_UNKNOWN' }),
    );
    await pressApple();
    await screen.findByText('Sign-in failed, try again');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Sign-in failed, try again');
    await pressApple();
  },

  async startTrial() {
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
    purchase = toPurchase(
      await standIn('/store/purchase', {
        productId: request.apple.sku,
        appAccountToken: request.apple.appAccountToken,
      }),
    );
    await emit(storeKit, 'purchase-updated', purchase);
  },

  pickMorningTime: (date) =>
    act(async () => screen.UNSAFE_getAllByType(DateTimePicker)[0].props.onValueChange({}, date)),
  checkAfterPurchase: () => expect(storeKit.finishTransaction).toHaveBeenCalledWith(purchase, false),
  goBack: () => press('Back'),
  inSettings: async () => expect(storeKit.syncIOS).toHaveBeenCalled(),
};
