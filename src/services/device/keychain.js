import * as SecureStore from 'expo-secure-store';

/** @typedef {{ token: string, userId: string }} Session */

const KEY = 'session.v1';

/** @returns {Promise<Session | null>} */
export async function readSession() {
  const session = JSON.parse((await SecureStore.getItemAsync(KEY)) ?? 'null');
  return typeof session?.token === 'string' && typeof session.userId === 'string' ? session : null;
}

/** @param {Session} session */
export const writeSession = (session) =>
  SecureStore.setItemAsync(KEY, JSON.stringify(session), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

export const eraseSession = () => SecureStore.deleteItemAsync(KEY);

const SECRET_KEY = 'sign-in-secret';

/**
 * Kept here, because the app may be ended while its user is in the browser.
 * @param {string} secret
 */
export const keepSignInSecret = (secret) => SecureStore.setItemAsync(SECRET_KEY, secret);

/** Gives it once. */
export async function takeSignInSecret() {
  const secret = await SecureStore.getItemAsync(SECRET_KEY);
  await SecureStore.deleteItemAsync(SECRET_KEY);
  return secret;
}
