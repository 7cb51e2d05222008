// Stands in for the phone's notifications: a permission sheet, a token of the FCM stand-in, and a notification tray.
/** @import * as Real from '../../src/services/device/push' */
import { callStandIn } from './callStandIn';
import { replay } from './replay';
import { showSheet } from './sheet';
import { clearTray, showInTray } from './tray';

const POLL_EVERY = 1000;

// A replay's phone must not displace the one that belongs to the data folder.
const phone = replay ? sessionStorage : localStorage;
const [PERMISSION, TOKEN] = ['sandbox.notifications', 'sandbox.push-token'];

if (replay?.pushToken) {
  phone.setItem(PERMISSION, 'granted');
  phone.setItem(TOKEN, replay.pushToken);
}

/** @type {typeof Real.readPushPermission} */
export const readPushPermission = async () =>
  /** @type {'granted' | 'denied' | null} */ (phone.getItem(PERMISSION)) ?? 'undetermined';

/** @param {boolean} isAllowed */
export const setPushPermission = (isAllowed) => phone.setItem(PERMISSION, isAllowed ? 'granted' : 'denied');

/** @type {typeof Real.askPushPermission} */
export async function askPushPermission() {
  const text = 'This is a stand-in. Ai Weather Forecast would like to send you notifications.';
  const choice = await showSheet('Stand-in for the notification prompt', text, ['Allow', 'Don’t allow']);
  if (choice !== 'Cancel') setPushPermission(choice === 'Allow');
  return (await readPushPermission()) ?? 'undetermined';
}

/** @type {typeof Real.fetchPushToken} */
export async function fetchPushToken() {
  const token = phone.getItem(TOKEN) ?? `stand-in:${crypto.randomUUID()}`;
  phone.setItem(TOKEN, token);
  return token;
}

/** @type {typeof Real.forgetPushToken} */
export async function forgetPushToken() {
  const token = phone.getItem(TOKEN);
  if (!token) return;
  clearTray();
  await callStandIn('/fcm/unregister', { token });
  phone.removeItem(TOKEN);
}

/** @type {typeof Real.listenToPushes} */
export function listenToPushes({ onArrive, onOpen }) {
  // What waits at the start came while the app was closed.
  let wasClosed = true;

  async function collect() {
    const isOpen = !wasClosed && document.visibilityState === 'visible';
    const token = phone.getItem(TOKEN);
    const messages = token ? await callStandIn('/fcm/deliveries', { token }).catch(() => []) : [];
    wasClosed = false;
    for (const { data, notification } of messages) {
      const push = { ...data, ...notification };
      if (isOpen) onArrive(push);
      else showInTray(push, () => onOpen(push));
    }
  }

  collect();
  const timer = setInterval(collect, POLL_EVERY);
  return () => clearInterval(timer);
}
