// What the two stand-in stores share: the library's listeners, and the sheets.
import { callStandIn } from './callStandIn';
import { showSheet } from './sheet';

/** @typedef {{ id: string, displayPrice: string, period: string, trialDays: number | null }} Product */

export const EVENTS = {
  Renew: 'renew',
  'Turn off renewal': 'cancel',
  Lapse: 'lapse',
  'Enter grace': 'grace',
  'Fail a payment': 'retry',
  Refund: 'refund',
};

/** @type {Set<(purchase: object) => void>} */
export const purchaseListeners = new Set();
/** @type {Set<(error: Error) => void>} */
export const errorListeners = new Set();

/**
 * A failure is announced, and is the call's own result too.
 * @param {string} code
 */
export function announceFailure(code) {
  const error = Object.assign(new Error(code), { code });
  errorListeners.forEach((listener) => listener(error));
  return error;
}

/**
 * Rejects as the library does, unless the person goes on.
 * @param {string} storeName
 * @param {string[]} [otherWays]
 */
export async function showPurchaseSheet(storeName, otherWays = []) {
  const choices = ['Continue', ...otherWays, 'Cancel', 'Fail'];
  const choice = await showSheet(
    `Stand-in for ${storeName}`,
    'This is a stand-in. Nothing is charged.',
    choices,
  );
  if (choice === 'Cancel' || choice === 'Fail')
    throw announceFailure(choice === 'Cancel' ? 'user-cancelled' : 'purchase-error');
  return choice;
}

/**
 * @param {string} path
 * @param {Record<string, string>} events By their labels.
 */
export async function showManageSheet(path, events) {
  const text = 'Choose what happens to the stand-in subscription.';
  const choice = await showSheet('Stand-in for subscriptions', text, [...Object.keys(events), 'Cancel']);
  if (choice !== 'Cancel') await callStandIn(path, { event: events[choice] });
}
