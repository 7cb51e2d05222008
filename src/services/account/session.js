/** @import { Session } from '../device/keychain' */
import { create } from 'zustand';
import { eraseSession } from '../device/keychain';
import { queryClient } from '../queryClient';
import { pruneEntries } from '../storage';
import { storeQueries } from '../storedQueries';

/** `session` is undefined until the keychain has been read. */
export const useSession = create(() => ({ session: /** @type {Session | null | undefined} */ (undefined) }));

let stopStoring = () => {};

/** @param {Session} session */
export function openSession(session) {
  stopStoring();
  stopStoring = storeQueries(session.userId);
  useSession.setState({ session });
}

/** Leaves nothing of the account on the phone. */
export async function closeSession() {
  stopStoring();
  useSession.setState({ session: null });
  queryClient.clear();
  await Promise.allSettled([eraseSession(), pruneEntries('', () => false)]);
}
