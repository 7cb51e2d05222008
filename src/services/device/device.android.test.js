import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { comeToFront, openLink, phase, playBilling, product, toPurchase } from '../../../e2e/phone/android';
import { messaging } from '../../../e2e/phone/common';
import { launch } from '../app/launch';
import { appleSignIn } from './appleSignIn';
import { eraseSession, keepSignInSecret, writeSession } from './keychain';
import { fetchPushToken } from './push';
import { store } from './store';

const LINK = 'https://weather.example/signed-in';
const held = (purchaseToken, rest) => toPurchase({ purchaseToken, productId: 'aiweather.monthly', ...rest });

/** What the sign-in makes of the link that started the app. */
function answerTo(link) {
  Linking.getInitialURL.mockResolvedValueOnce(link);
  return new Promise((resolve) => {
    const stop = appleSignIn.listen((read) => (stop(), resolve(read())));
  });
}

test('a sign-in goes on though Android ended the app meanwhile, and its link works once', async () => {
  await keepSignInSecret('secret');
  expect(await answerTo(`${LINK}?code=c0-de`)).toEqual({
    path: '/auth/web',
    fields: { code: 'c0-de', secret: 'secret' },
  });
  expect(await answerTo(`${LINK}?code=c0-de`)).toBeNull();
});

test('cancelling at Apple is not a failure, and other links are no answer', async () => {
  await keepSignInSecret('secret');
  expect(await answerTo(`${LINK}?error=cancelled`)).toBeNull();
  const onAnswer = jest.fn();
  const stop = appleSignIn.listen(onAnswer);
  openLink('aiweather://signed-in?code=code');
  expect(onAnswer).not.toHaveBeenCalled();
  stop();
});

test('a plan states the very offer that is bought', async () => {
  playBilling.fetchProducts.mockResolvedValueOnce([
    product('aiweather.monthly', {
      base: [phase('P1M', 2.49)],
      threePhases: [phase('P1W', 0, 1), phase('P1M', 1, 2), phase('P1M', 2.49)],
      cheaper: [phase('P4W2D', 0.99, 3), phase('P1M', 2.49)],
    }),
    product('aiweather.annual', { prepaid: [phase('P1Y', 15, 1)] }),
  ]);
  expect(await store.loadPlans()).toEqual([
    {
      id: 'aiweather.monthly',
      offerToken: 'cheaper',
      price: '£2.49',
      period: { unit: 'month', count: 1 },
      offer: { price: '£0.99', period: { unit: 'day', count: 30 }, periods: 3 },
    },
  ]);
});

test('buying the other plan replaces the one that is held, even on hold', async () => {
  playBilling.getAvailableItems.mockResolvedValueOnce([held('old', { isSuspended: true })]);
  playBilling.requestPurchase.mockResolvedValueOnce([]);
  await store.buy('aiweather.annual', 'account');
  expect(playBilling.getAvailableItems).toHaveBeenLastCalledWith(
    expect.objectContaining({ includeSuspendedAndroid: true }),
  );
  expect(playBilling.requestPurchase.mock.lastCall[0]).toMatchObject({
    obfuscatedAccountId: 'account',
    purchaseToken: 'old',
    subscriptionProductReplacementParams: { oldProductId: 'aiweather.monthly' },
  });
});

test('a purchase that was paid while the app was away is found, and a refused one is never acknowledged', async () => {
  playBilling.getAvailableItems
    .mockResolvedValueOnce([])
    .mockResolvedValueOnce([held('done', { isAcknowledged: true }), held('new')]);
  const onPurchase = jest.fn();
  const stop = store.listen({ onPurchase, onFailure: jest.fn() });
  comeToFront();
  await waitFor(() => expect(onPurchase).toHaveBeenCalledTimes(1));
  const [transaction] = onPurchase.mock.lastCall;
  expect(transaction.proof).toEqual({ purchaseToken: 'new' });
  await transaction.discard();
  expect(playBilling.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
  stop();
});

test('a push that reaches a closed app ends the token only if nobody is signed in', async () => {
  const registered = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  await launch();
  const [, taskOf] = registered.mock.calls.find(
    ([name]) => name === 'ReactNativeFirebaseMessagingHeadlessTask',
  );
  await fetchPushToken();
  await writeSession({ token: 'token', userId: 'ada' });
  await taskOf()({ data: {} });
  expect(messaging.deleteToken).not.toHaveBeenCalled();
  await eraseSession();
  await taskOf()({ data: {} });
  expect(messaging.deleteToken).toHaveBeenCalledTimes(1);
});
