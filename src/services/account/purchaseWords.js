import { codeOf, kindOf, messageOf } from '../api';
import { capitalised } from '../weather/findingWords.js';
import { phoneStore } from './stores';
import { NEEDS_APPROVAL } from './subscriptionWords';

/** @typedef {'buying' | 'restoring' | 'confirming'} Phase */

/**
 * What a slow step is waiting for.
 * @param {Phase} phase
 */
export const describeWait = (phase) =>
  phase === 'confirming'
    ? 'Waiting for our server to confirm your purchase…'
    : `Waiting for ${phoneStore().name}…`;

export const storeIsDown = () => `${capitalised(phoneStore().name)} is unavailable`;

/**
 * By the store's error code.
 * @returns {Record<string, string | null>}
 */
const storeMessages = () => ({
  'user-cancelled': null,
  pending: NEEDS_APPROVAL,
  'deferred-payment': NEEDS_APPROVAL,
  'already-owned': `This ${phoneStore().account} already has a subscription. Tap Restore to use it.`,
  'iap-not-available': phoneStore().restricted,
  'billing-unavailable': phoneStore().restricted,
  'restore-stopped': 'Restore was stopped before it finished.',
});

/**
 * Null if there is nothing to say.
 * @param {unknown} error
 * @param {string} otherwise
 */
export function describeStoreError(error, otherwise) {
  const code = /** @type {{ code?: string } | null} */ (error)?.code ?? '';
  const messages = storeMessages();
  return code in messages ? messages[code] : otherwise;
}

/**
 * Why the server did not accept a purchase.
 * @param {unknown} error
 */
export const describeRefusal = (error) =>
  codeOf(error) === 'owned_by_another_account'
    ? 'This subscription belongs to another account. Tap Restore to move it here.'
    : messageOf(error);

/**
 * Why a purchase is not confirmed yet.
 * @param {unknown} error
 */
export function describeTrouble(error) {
  let cause = 'Our server is not answering';
  if (kindOf(error) === 'offline') cause = 'No connection';
  else if (codeOf(error) === 'provider_failed') cause = `${capitalised(phoneStore().name)} is not answering`;
  else if (codeOf(error) === 'rate_limited') cause = 'Too many tries in a minute';
  return `${cause}. Your purchase is safe, and the app keeps trying to confirm it.`;
}
