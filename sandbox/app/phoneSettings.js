import { showSheet } from './sheet';

/** @type {typeof import('../../src/services/device/phoneSettings').openPhoneSettings} */
export async function openPhoneSettings() {
  const text = 'A phone would open its settings now. In a browser, allow location for this page.';
  await showSheet('Stand-in for Settings', text, ['Close']);
}
