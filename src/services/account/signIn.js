/** @import { Account } from '../weather/types.js' */
import { request } from '../api';
import { authorize } from '../device/appleSignIn';
import { writeSession } from '../device/keychain';
import { phoneSettings } from '../device/locale';
import { closeSession, openSession } from './session';
import { acceptAccount } from './useAccount';

/** Resolves without a session if the person cancels. */
export async function signIn() {
  /** @type {{ nonce: string }} */
  const { nonce } = await request('POST', '/auth/nonce');
  const credential = await authorize(nonce);
  if (!credential) return;
  /** @type {{ token: string, account: Account }} */
  const { token, account } = await request('POST', '/auth/apple', {
    ...credential,
    settings: phoneSettings(),
  });
  const session = { token, userId: account.id };
  // If the keychain refuses, the session lasts until the app closes.
  await writeSession(session).catch(() => {});
  openSession(session);
  acceptAccount(account);
}

/** Works offline too: the token is then only forgotten, and expires on the server. */
export function signOut() {
  request('DELETE', '/session').catch(() => {});
  return closeSession();
}

export async function deleteAccount() {
  await request('DELETE', '/account');
  await closeSession();
}
