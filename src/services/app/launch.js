import { onBackgroundPush } from '../device/backgroundPushes';
import { readSession } from '../device/keychain';
import { forgetPushToken } from '../device/push';
import { knownPlaces, selectedAmong } from '../places/usePlaces';
import { restorePreferences, usePreferenceStore } from '../preferences';
import { openSession, useSession, markSession } from '../session';
import { ACCOUNT_KEYS, keys, keysOfPlace, restoreQueries } from '../storedQueries';
import { migrateStore } from './migration';

/** A phone that signed out offline is still known to the server. A push shows that there is a connection again. */
async function refusePushIfSignedOut() {
  if (!useSession.getState().session && !(await readSession())) await forgetPushToken();
}

/** Reads what the first screen needs from the phone, and opens the session. */
export async function launch() {
  onBackgroundPush(refusePushIfSignedOut);
  const session = await readSession().catch(() => null);
  if (!session) return useSession.setState({ session: null });

  const { userId } = session;
  await migrateStore(userId);
  await Promise.all([restoreQueries(userId, ACCOUNT_KEYS), restorePreferences(userId)]);
  const selected = selectedAmong(knownPlaces() ?? [], usePreferenceStore.getState().selection);
  if (selected) await restoreQueries(userId, keysOfPlace(selected));
  openSession(session);
}

/** Makes every saved place ready for a switch without a request. */
export async function restoreOtherPlaces() {
  const { session } = useSession.getState();
  if (session)
    await restoreQueries(
      session.userId,
      [keys.overviews, ...(knownPlaces() ?? []).flatMap(keysOfPlace)],
      markSession(),
    );
}
