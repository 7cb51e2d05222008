// Everything that a subscriber's launch does not need in order to paint Home. It is loaded right after.
import { useEffect } from 'react';
import { usePurchaseListener } from '../services/account/purchases';
import { restoreOtherPlaces } from '../services/launch';
import { useFollowDevice } from '../services/places/devicePlace';

export { Onboarding } from './Onboarding';
export { Paywall } from './Paywall/Paywall';
export { Places } from './Places/Places';
export { Search } from './Search';
export { Settings } from './Settings/Settings';
export { SignIn } from './SignIn/SignIn';

/** What runs behind every screen while someone is signed in. @param {{ userId: string }} props */
export function Background({ userId }) {
  usePurchaseListener();
  useFollowDevice();
  useEffect(() => {
    restoreOtherPlaces(userId);
  }, [userId]);
  return null;
}
