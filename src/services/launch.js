/** @import { Place } from './weather/types.js' */
import { openSession, useSession } from './account/session';
import { readSession } from './device/keychain';
import { selectedAmong } from './places/usePlaces';
import { queryClient } from './queryClient';
import { ACCOUNT_KEYS, keys, keysOfPlace, restoreQueries } from './storedQueries';

/** Reads what the first screen needs from the phone, and opens the session. */
export async function launch() {
  const session = await readSession().catch(() => null);
  if (!session) return useSession.setState({ session: null });

  await restoreQueries(session.userId, ACCOUNT_KEYS);
  const places = /** @type {Place[]} */ (queryClient.getQueryData(keys.places) ?? []);
  const selected = selectedAmong(places, queryClient.getQueryData(keys.selection));
  if (selected) await restoreQueries(session.userId, keysOfPlace(selected.id));
  openSession(session);
}

/** Makes every saved place ready for a switch without a request. */
export async function restoreOtherPlaces() {
  const { session } = useSession.getState();
  if (!session) return;
  const places = /** @type {Place[]} */ (queryClient.getQueryData(keys.places) ?? []);
  await restoreQueries(
    session.userId,
    places.flatMap((place) => keysOfPlace(place.id)),
  );
}
