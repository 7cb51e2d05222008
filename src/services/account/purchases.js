/** @import { Account } from '../weather/types.js' */
/** @import { Transaction } from './plans' */
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { ApiFailure, kindOf, request } from '../api';
import * as appStore from '../device/appStore';
import { PLANS } from '../weather/limits.js';
import { useSession } from './session';
import { acceptAccount, refreshAccount } from './useAccount';

/** @typedef {'idle' | 'buying' | 'restoring' | 'confirming'} Phase */

const FIRST_RETRY = 2000;
const LONGEST_RETRY = 30_000;
const WAITING = 'Purchase waiting for approval. The app opens as soon as it is approved.';
const STORE_UNAVAILABLE = 'The App Store is unavailable, try again';

/** By the store's error code. @type {Record<string, string | null>} */
const STORE_MESSAGES = {
  'user-cancelled': null,
  pending: WAITING,
  'deferred-payment': WAITING,
  'already-owned': 'This Apple Account already has a subscription. Tap Restore to use it.',
};

/** By the server's error code. @type {Record<string, string>} */
const REFUSALS = {
  owned_by_another_account: 'This subscription belongs to another account. Tap Restore to move it here.',
  invalid_transaction: 'The App Store did not confirm this purchase.',
};

export const usePurchase = create(() => ({
  phase: /** @type {Phase} */ ('idle'),
  message: /** @type {string | null} */ (null),
}));

/** @param {Phase} phase @param {string | null} [message] */
const report = (phase, message = null) => usePurchase.setState({ phase, message });

/** @param {unknown} error @param {string} otherwise */
function reportStoreError(error, otherwise) {
  const { code = '' } = /** @type {{ code?: string }} */ (error);
  report('idle', code in STORE_MESSAGES ? STORE_MESSAGES[code] : otherwise);
}

/** @param {unknown} error */
const reportFailedPurchase = (error) => reportStoreError(error, 'The purchase did not go through, try again');

/**
 * Hands a transaction to the server until it gives a verdict. Only then is it finished, because the store
 * keeps returning an unfinished one, even after a crash.
 * @param {Transaction} transaction
 * @param {boolean} restore
 * @returns {Promise<boolean>} Whether it gave access.
 */
async function confirm(transaction, restore) {
  const { session } = useSession.getState();
  for (
    let wait = FIRST_RETRY;
    useSession.getState().session === session;
    wait = Math.min(wait * 2, LONGEST_RETRY)
  ) {
    report('confirming');
    try {
      /** @type {Account} */
      const account = await request('POST', '/purchases', { signedTransaction: transaction.signed, restore });
      acceptAccount(account);
      report('idle');
      await transaction.finish().catch(() => {});
      return account.entitlement.active;
    } catch (error) {
      if (kindOf(error) === 'signedOut') break;
      if (error instanceof ApiFailure && error.kind === 'refused' && error.code !== 'rate_limited') {
        report('idle', REFUSALS[error.code ?? ''] ?? REFUSALS.invalid_transaction);
        if (error.code === 'invalid_transaction') await transaction.finish().catch(() => {});
        return false;
      }
      await new Promise((resolve) => setTimeout(resolve, wait));
    }
  }
  return false;
}

/** Hears of purchases, renewals and approvals for as long as someone is signed in. */
export function usePurchaseListener() {
  useEffect(() => {
    const stop = appStore.listen({
      onPurchase: (transaction) => confirm(transaction, false),
      onFailure: reportFailedPurchase,
    });
    return () => {
      stop();
      report('idle');
    };
  }, []);
}

/** @param {string} productId @param {string} appAccountToken */
export async function buy(productId, appAccountToken) {
  report('buying');
  await appStore.buy(productId, appAccountToken).catch(reportFailedPurchase);
  if (usePurchase.getState().phase === 'buying') report('idle');
}

export async function restorePurchases() {
  report('restoring');
  try {
    let restored = false;
    for (const transaction of await appStore.restore())
      restored = (await confirm(transaction, true)) || restored;
    if (restored) report('idle', 'Your subscription is restored');
    else report('idle', usePurchase.getState().message ?? 'No active subscription to restore');
  } catch (error) {
    reportStoreError(error, STORE_UNAVAILABLE);
  }
}

export const manageSubscription = () =>
  appStore.manage().then(refreshAccount, (error) => reportStoreError(error, STORE_UNAVAILABLE));

/** A message belongs to the screen that caused it. */
export const clearPurchaseMessage = () => usePurchase.setState({ message: null });

/** The store's plans, annual first. */
export const usePlans = () =>
  useQuery({
    queryKey: ['plans'],
    async queryFn() {
      const plans = await appStore.loadPlans();
      const ordered = Object.values(PLANS).flatMap((id) => plans.filter((plan) => plan.id === id));
      if (ordered.length === 0) throw new Error('The store returned no plans');
      return ordered;
    },
    gcTime: 0,
  });
