import { useAccess, useAccount } from '../account/useAccount';
import { usePlaces } from '../places/usePlaces';
import { useSession } from '../session';

/** @typedef {'signedOut' | 'paywall' | 'onboarding' | 'noPlaces' | 'weather'} Stage */

/**
 * Which screens may be seen, by what the phone knows now.
 * @returns {Stage}
 */
export function useStage() {
  const { session } = useSession();
  const account = useAccount();
  const access = useAccess();
  const { places } = usePlaces();
  if (!session) return 'signedOut';
  if (access !== 'granted') return 'paywall';
  if (places?.length) return 'weather';
  if (!account?.onboarded) return 'onboarding';
  return places ? 'noPlaces' : 'weather';
}
