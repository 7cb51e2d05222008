/** @import { Session } from './device/keychain' */
import { create } from 'zustand';
import { eraseSession } from './device/keychain';
import { clearMessages } from './messages';
import { resetPreferences, storePreferences } from './preferences';
import { queryClient } from './queryClient';
import { pruneEntries } from './storage';
import { storeQueries } from './storedQueries';

/** `session` is undefined until the keychain has been read. */
export const useSession = create(() => ({ session: /** @type {Session | null | undefined} */ (undefined) }));

/** @type {(() => void)[]} */
let storing = [];

/** @param {Session} session */
export function openSession(session) {
  storing.forEach((stop) => stop());
  storing = [storeQueries(session.userId), storePreferences(session.userId)];
  clearMessages();
  useSession.setState({ session });
}

/** Leaves nothing of the account on the phone. */
export async function closeSession() {
  storing.forEach((stop) => stop());
  useSession.setState({ session: null });
  queryClient.clear();
  resetPreferences();
  clearMessages();
  await Promise.allSettled([eraseSession(), pruneEntries('', () => false)]);
}

/** Gives a test of whether the session that is open now still is. Slow work asks it before it acts. */
export function markSession() {
  const { session } = useSession.getState();
  return () => useSession.getState().session === session;
}
