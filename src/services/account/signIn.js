/** @import { SignedIn } from '../contract/account.js' */
/** @import { Credential } from '../device/appleSignIn.ios' */
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { requestAs } from '../api';
import { appleSignIn } from '../device/appleSignIn';
import { writeSession } from '../device/keychain';
import { phoneSettings } from '../device/locale';
import { closeSession, openSession, useSession } from '../session';
import { untilAnswered } from '../waiting';
import { accountResource } from './useAccount';

/**
 * @param {string} path
 * @param {object} [body]
 * @returns {Promise<any>}
 */
const post = (path, body) => requestAs(undefined, 'POST', path, body);

/**
 * Resolves without a session if there is no credential.
 * @param {() => Promise<Credential | null>} getCredential
 */
async function signInWith(getCredential) {
  const credential = await getCredential();
  if (!credential) return;
  /** @type {SignedIn} */
  const { token, account } = await post(credential.path, { ...credential.fields, settings: phoneSettings() });
  const session = { token, userId: account.id };
  // If the keychain refuses, the session lasts until the app closes.
  await writeSession(session).catch(() => {});
  openSession(session);
  accountResource.accept(account);
}

/** For the Sign-in screen. An answer that comes by a link takes over from the tap that asked for it. */
export function useSignIn() {
  const { mutate, isPending, isError } = useMutation({ mutationFn: signInWith });
  useEffect(() => appleSignIn.listen(mutate), [mutate]);
  return { signIn: () => isPending || mutate(() => appleSignIn.begin(post)), isPending, isError };
}

/** Works offline too. If the app closes before the server has heard of it, the forgotten token expires there. */
export function signOut() {
  const token = useSession.getState().session?.token;
  // A refusal means that the session is over already.
  untilAnswered(() => requestAs(token, 'DELETE', '/session')).catch(() => {});
  return closeSession();
}
