import { readPushPermission, setPushPermission } from './push';
import { showSheet } from './sheet';

/** @type {typeof import('../../src/services/device/phoneSettings').openPhoneSettings} */
export async function openPhoneSettings() {
  const text = 'A phone would open its settings now. For location, allow it for this page in the browser.';
  const isAllowed = (await readPushPermission()) === 'granted';
  const change = isAllowed ? 'Turn notifications off' : 'Turn notifications on';
  if ((await showSheet('Stand-in for Settings', text, ['Close', change])) !== change) return;
  setPushPermission(!isAllowed);
  document.dispatchEvent(new Event('visibilitychange'));
}
