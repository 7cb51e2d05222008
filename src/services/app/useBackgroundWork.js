import { useEffect } from 'react';
import { usePurchaseListener } from '../account/purchases';
import { sendSettings, usePhoneSettingsChecks } from '../account/settings';
import { useAccountChecks } from '../account/useAccount';
import { useInboxSync } from '../alerts/inbox';
import { usePushListener } from '../alerts/pushes';
import { useDeviceRegistration } from '../alerts/registration';
import { useWarningsSync } from '../forecast/useWarnings';
import { useFollowDevice } from '../places/devicePlace';
import { usePlaces, usePlacesSync } from '../places/usePlaces';
import { usePlansSync } from '../plans/usePlans';
import { restoreOtherPlaces } from './launch';

/**
 * What runs behind every screen while someone is signed in.
 * @param {boolean} hasAccess
 */
export function useBackgroundWork(hasAccess) {
  useAccountChecks();
  usePhoneSettingsChecks();
  usePurchaseListener();
  usePlacesSync(hasAccess);
  useFollowDevice(hasAccess);
  usePlansSync(hasAccess);
  useWarningsSync(usePlaces().places, hasAccess);
  useInboxSync(hasAccess);
  useDeviceRegistration();
  usePushListener();
  useEffect(() => {
    sendSettings();
    restoreOtherPlaces();
  }, []);
}
