/** @import * as Keychain from '../../src/services/device/keychain' */
// Loaded here because launch starts here, before navigation rewrites the page's address.
import './phone';
import { replay } from './replay';

// A replay's throwaway account must not displace the session that belongs to the data folder.
const KEY = replay ? 'sandbox.replay-session' : 'sandbox.session';

/** @type {typeof Keychain.readSession} */
export async function readSession() {
  const session = replay?.session ?? JSON.parse(localStorage.getItem(KEY) ?? 'null');
  return typeof session?.token === 'string' && typeof session.userId === 'string' ? session : null;
}

/** @type {typeof Keychain.writeSession} */
export const writeSession = async (session) => localStorage.setItem(KEY, JSON.stringify(session));

/** @type {typeof Keychain.eraseSession} */
export const eraseSession = async () => localStorage.removeItem(KEY);

const SECRET_KEY = 'sandbox.sign-in-secret';

/** @type {typeof Keychain.keepSignInSecret} */
export const keepSignInSecret = async (secret) => localStorage.setItem(SECRET_KEY, secret);

/** @type {typeof Keychain.takeSignInSecret} */
export async function takeSignInSecret() {
  const secret = localStorage.getItem(SECRET_KEY);
  localStorage.removeItem(SECRET_KEY);
  return secret;
}
