/** @import { Existence } from '../contract/account.js' */
import { kindOf, messageOf, request, requestAs } from '../api';
import { makeChange } from '../changes';
import { say } from '../messages';
import { closeSession, useSession, markSession } from '../session';
import { accountResource } from './useAccount';

export const DELETION = 'deletion';

/** @param {unknown} error */
const explain = (error) => kindOf(error) === 'signedOut' && 'Sign in again to delete your account';

/** @param {string} appAccountToken */
function deleteKnownAccount(appAccountToken) {
  const isSameSession = markSession();
  return makeChange({
    topic: DELETION,
    resource: {
      /** @returns {Promise<Existence>} */
      read: () => requestAs(undefined, 'POST', '/account/exists', { appAccountToken }),
      known: () => undefined,
      accept: ({ exists }) => void (!exists && isSameSession() && closeSession()),
    },
    send: () => request('DELETE', '/account').then(() => ({ exists: false })),
    isMade: ({ exists }) => !exists,
    onMade: () => say({ topic: DELETION, text: 'Your account is deleted' }),
    words: { subject: 'Your account', verb: 'deleted' },
    explain,
    // A deletion ends the session, and its outcome is still owed to the person at the Sign-in screen.
    isWanted: () => isSameSession() || !useSession.getState().session,
  });
}

export async function deleteAccount() {
  try {
    const { appAccountToken } = accountResource.known() ?? (await accountResource.read());
    await deleteKnownAccount(appAccountToken);
  } catch (error) {
    say({ topic: DELETION, text: explain(error) || `Your account was not deleted. ${messageOf(error)}` });
  }
}
