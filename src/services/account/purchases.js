/** @import { Account, Subscription } from '../contract/account.js' */
/** @import { Transaction } from '../device/billing' */
/** @import { Phase } from './purchaseWords' */
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { codeOf, kindOf, messageOf, request } from '../api';
import { insistOn } from '../changes';
import { PLANS } from '../contract/limits.js';
import { store } from '../device/store';
import { say, unsay } from '../messages';
import { useSession, markSession } from '../session';
import {
  describeRefusal,
  describeStoreError,
  describeTrouble,
  describeWait,
  storeIsDown,
} from './purchaseWords';
import { billerOf, canChangePlanHere } from './stores';
import { describeHolding, describeRestoreOfNothing, mayBuy } from './subscriptionWords';
import { accountResource, refreshAccount } from './useAccount';

export const PURCHASE = 'purchase';

/** A step that takes longer says what it is waiting for. */
const SLOW_AFTER = 2000;

/**
 * What is under way. `waiting` is part of the step, so it cannot outlive it.
 * @typedef {{ id: string, phase: Phase, waiting: string | null }} Step
 */

const useSteps = create(() => ({ steps: /** @type {Step[]} */ ([]) }));
useSession.subscribe(() => useSteps.setState({ steps: [] }));

/** The latest step that is under way, if any. */
export const usePurchaseStep = () => useSteps(({ steps }) => steps.at(-1));

/**
 * @template Result
 * @param {Pick<Step, 'id' | 'phase'>} step
 * @param {(waitFor: (text: string) => void) => Promise<Result>} work
 */
async function during({ id, phase }, work) {
  /** @type {Step} */
  let step = { id, phase, waiting: null };

  /** @param {string} waiting */
  function waitFor(waiting) {
    const before = step;
    step = { ...step, waiting };
    useSteps.setState(({ steps }) => ({ steps: steps.map((each) => (each === before ? step : each)) }));
  }
  const timer = setTimeout(() => step.waiting || waitFor(describeWait(phase)), SLOW_AFTER);
  useSteps.setState(({ steps }) => ({ steps: [...steps, step] }));
  try {
    return await work(waitFor);
  } finally {
    clearTimeout(timer);
    useSteps.setState(({ steps }) => ({ steps: steps.filter((each) => each !== step) }));
  }
}

const entitlementState = () => accountResource.known()?.entitlement.state;

/**
 * What is said of a purchase holds only while the subscription stays as it is.
 * @param {string | null} text
 */
function tell(text) {
  const state = entitlementState();
  if (text) say({ topic: PURCHASE, text, holds: () => entitlementState() === state });
}

/**
 * Hands a transaction to the server until it gives a verdict. Only then is it finished, because the store
 * keeps returning an unfinished one, even after a crash.
 * @param {Transaction} transaction
 * @param {boolean} restore
 * @returns {Promise<boolean>} Whether it gave access. A refusal rejects.
 */
const confirm = (transaction, restore) =>
  during({ id: transaction.id, phase: 'confirming' }, async (waitFor) => {
    /** @returns {Promise<Account>} */
    const send = () => request('POST', '/purchases', { ...transaction.proof, restore });
    try {
      const { entitlement } = await insistOn(accountResource, send, (error) =>
        waitFor(describeTrouble(error)),
      );
      // If this fails, the store hands the transaction over again at the next launch.
      await transaction.finish().catch(() => {});
      return entitlement.active;
    } catch (error) {
      if (codeOf(error) === 'invalid_transaction') await transaction.discard().catch(() => {});
      throw error;
    }
  });

/**
 * The store both announces a new purchase and returns it, so one that is being confirmed is left alone.
 * @param {Transaction} transaction
 */
async function confirmPurchase(transaction) {
  if (useSteps.getState().steps.some(({ id }) => id === transaction.id)) return;
  await confirm(transaction, false).catch((error) => {
    // A subscriber has no use for the refusal of an old transaction that the store hands over at launch.
    if (kindOf(error) === 'refused' && !accountResource.known()?.entitlement.active)
      tell(describeRefusal(error));
  });
}

/** @param {unknown} error */
const reportFailedPurchase = (error) =>
  tell(describeStoreError(error, 'The purchase did not go through, try again'));

/** Hears of purchases, renewals and approvals for as long as someone is signed in. */
export function usePurchaseListener() {
  useEffect(() => store.listen({ onPurchase: confirmPurchase, onFailure: reportFailedPurchase }), []);
}

/**
 * Runs a step that waits for the store, and drops its result if the account has changed meanwhile.
 * @param {'buying' | 'restoring'} phase
 * @param {() => Promise<Transaction[]>} ask
 * @param {(error: unknown) => void} onError
 */
async function askStore(phase, ask, onError) {
  const isSameSession = markSession();
  unsay(PURCHASE);
  try {
    const transactions = await during({ id: phase, phase }, ask);
    return isSameSession() ? transactions : null;
  } catch (error) {
    if (isSameSession()) onError(error);
    return null;
  }
}

/** What this phone knows may be out of date: the user may just have paid on their other one. */
async function freshAccount() {
  const account = await accountResource.read();
  accountResource.accept(account);
  return account;
}

/**
 * @param {string} productId
 * @param {{ isPlanChange?: boolean }} [options]
 */
export async function buy(productId, { isPlanChange = false } = {}) {
  async function buyIfSafe() {
    const { entitlement, appAccountToken } = await freshAccount();
    if (isPlanChange ? canChangePlanHere(entitlement) : mayBuy(entitlement))
      return store.buy(productId, appAccountToken);
    // The Paywall gives the reason of any hold-up. With access it closes, so this is said over the next screen.
    if (entitlement.active) say({ topic: 'subscription', text: describeHolding(entitlement) });
    return [];
  }
  const bought = await askStore('buying', buyIfSafe, (error) =>
    kindOf(error) ? tell(`Nothing was bought. ${messageOf(error)}`) : reportFailedPurchase(error),
  );
  await Promise.all((bought ?? []).map(confirmPurchase));
}

/** @param {unknown} error */
const reportStoreDown = (error) => tell(describeStoreError(error, `${storeIsDown()}, try again`));

export async function restorePurchases() {
  const transactions = await askStore('restoring', store.restore, reportStoreDown);
  if (!transactions) return;
  const results = await Promise.allSettled(transactions.map((transaction) => confirm(transaction, true)));
  const refusal = results.find((result) => result.status === 'rejected')?.reason;
  if (results.some((result) => result.status === 'fulfilled' && result.value))
    tell('Your subscription is restored');
  else if (kindOf(refusal) === 'refused') tell(describeRefusal(refusal));
  else if (!refusal) {
    const account = await during({ id: 'restored', phase: 'confirming' }, freshAccount).catch(
      accountResource.known,
    );
    if (account) tell(describeRestoreOfNothing(account.entitlement));
  }
}

/**
 * Opens the page of the store that bills a subscription, which may be the other phone's.
 * @param {Subscription} [subscription]
 */
export function manageSubscription(subscription = accountResource.known()?.entitlement) {
  const { isOnThisPhone, manageUrl } = billerOf(subscription);
  const opened = isOnThisPhone ? store.manage(subscription?.productId ?? null) : Linking.openURL(manageUrl);
  return opened.then(refreshAccount, reportStoreDown);
}

/** The store's plans, annual first. */
export const useStorePlans = () =>
  useQuery({
    queryKey: ['store plans'],
    async queryFn() {
      const plans = await store.loadPlans();
      const ordered = Object.values(PLANS).flatMap((id) => plans.filter((plan) => plan.id === id));
      if (ordered.length === 0) throw new Error('The store returned no plans');
      return ordered;
    },
    gcTime: 0,
  });
