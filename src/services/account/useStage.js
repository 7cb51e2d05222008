import { usePlacesSync } from '../places/usePlaces';
import { useAccess, useAccount, useAccountChecks } from './useAccount';

/** Which screens a signed-in person may see. @typedef {'paywall' | 'onboarding' | 'noPlaces' | 'weather'} Stage */

/** @returns {Stage} */
export function useStage() {
  useAccountChecks();
  const { account } = useAccount();
  const isGranted = useAccess() === 'granted';
  const places = usePlacesSync(isGranted);
  if (!isGranted) return 'paywall';
  if (places?.length) return 'weather';
  if (!account?.onboarded) return 'onboarding';
  return places ? 'noPlaces' : 'weather';
}
