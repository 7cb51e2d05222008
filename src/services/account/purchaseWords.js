import { codeOf, kindOf, messageOf } from '../api';

/** What a slow step is waiting for. */
export const SLOW = {
  buying: 'Waiting for the App Store…',
  restoring: 'Waiting for the App Store…',
  confirming: 'Waiting for our server to confirm your purchase…',
};

const NEEDS_APPROVAL = 'Purchase waiting for approval. The app opens as soon as it is approved.';

/**
 * By the store's error code.
 * @type {Record<string, string | null>}
 */
const STORE_MESSAGES = {
  'user-cancelled': null,
  pending: NEEDS_APPROVAL,
  'deferred-payment': NEEDS_APPROVAL,
  'already-owned': 'This Apple Account already has a subscription. Tap Restore to use it.',
  'iap-not-available': 'Purchases are turned off on this phone. Allow them in Settings, under Screen Time.',
  'restore-stopped': 'Restore was stopped before it finished.',
};

/**
 * Null if there is nothing to say.
 * @param {unknown} error
 * @param {string} otherwise
 */
export function describeStoreError(error, otherwise) {
  const code = /** @type {{ code?: string } | null} */ (error)?.code ?? '';
  return code in STORE_MESSAGES ? STORE_MESSAGES[code] : otherwise;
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
  else if (codeOf(error) === 'provider_failed') cause = 'The App Store is not answering';
  else if (codeOf(error) === 'rate_limited') cause = 'Too many tries in a minute';
  return `${cause}. Your purchase is safe, and the app keeps trying to confirm it.`;
}
