/** @import { Nonce, SignedIn } from '../contract/account.js' */
import { requestAs } from '../api';
import { authorize } from '../device/appleSignIn';
import { writeSession } from '../device/keychain';
import { phoneSettings } from '../device/locale';
import { closeSession, openSession, useSession } from '../session';
import { untilAnswered } from '../waiting';
import { accountResource } from './useAccount';

/** Resolves without a session if the person cancels. */
export async function signIn() {
  /** @type {Nonce} */
  const { nonce } = await requestAs(undefined, 'POST', '/auth/nonce');
  const credential = await authorize(nonce);
  if (!credential) return;
  /** @type {SignedIn} */
  const { token, account } = await requestAs(undefined, 'POST', '/auth/apple', {
    ...credential,
    settings: phoneSettings(),
  });
  const session = { token, userId: account.id };
  // If the keychain refuses, the session lasts until the app closes.
  await writeSession(session).catch(() => {});
  openSession(session);
  accountResource.accept(account);
}

/** Works offline too. If the app closes before the server has heard of it, the forgotten token expires there. */
export function signOut() {
  const token = useSession.getState().session?.token;
  // A refusal means that the session is over already.
  untilAnswered(() => requestAs(token, 'DELETE', '/session')).catch(() => {});
  return closeSession();
}
