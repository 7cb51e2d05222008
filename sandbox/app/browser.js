/** @import * as Browser from '../../src/services/device/browser' */
import { showAppleSheet } from './appleSheet';
import { callStandIn } from './callStandIn';

/** @type {Set<(link: string) => void>} */
const listeners = new Set();

/**
 * Does what Apple's page, the browser and Android do: posts Apple's form, and hands the redirect to the app.
 * @type {typeof Browser.openBrowser}
 */
export async function openBrowser(url) {
  const { action, fields } = await callStandIn('/apple/web', { url, choice: await showAppleSheet() });
  const reply = await fetch(new URL(action).pathname, { method: 'POST', body: new URLSearchParams(fields) });
  listeners.forEach((listener) => listener(reply.url));
}

/** @type {typeof Browser.listenToLinks} */
export function listenToLinks(listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
