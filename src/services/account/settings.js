/** @import { Account, AccountChanges } from '../contract/account.js' */
/** @import { Preferences } from '../weather/types.js' */
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { kindOf, messageOf, request } from '../api';
import { insistOn } from '../changes';
import { now } from '../device/clock';
import { phoneOffset, phoneUsesHour12 } from '../device/locale';
import { say } from '../messages';
import { usePreferenceStore } from '../preferences';
import { useNow } from '../useNow';
import { accountResource, useAccount } from './useAccount';

const unsent = () => usePreferenceStore.getState().unsentSettings;

/** Sends the choices that the server has not confirmed, for as long as that takes. They survive a restart. */
export async function sendSettings() {
  if (Object.keys(unsent()).length === 0) return;
  let sent = unsent();

  /** @returns {Promise<Account>} */
  function send() {
    // Read at each attempt, so that a repeat never carries a choice that has since been changed.
    sent = unsent();
    return request('PATCH', '/account', sent);
  }

  try {
    await insistOn(accountResource, send);
  } catch (error) {
    if (kindOf(error) === 'signedOut') return;
    say({ topic: 'settings', text: `Your settings were not saved. ${messageOf(error)}` });
  }
  if (unsent() === sent) usePreferenceStore.setState({ unsentSettings: {} });
}

/**
 * Applies at once, offline too.
 * @param {AccountChanges} change
 */
export function changeSettings(change) {
  usePreferenceStore.setState({ unsentSettings: { ...unsent(), ...change } });
  sendSettings();
}

/** @returns {Preferences} */
export function usePreferences() {
  const account = useAccount();
  const units = usePreferenceStore((state) => state.unsentSettings.units) ?? account?.units ?? 'metric';
  const windUnit = usePreferenceStore((state) => state.unsentSettings.windUnit) ?? account?.windUnit ?? 'kmh';
  const hour12 = usePreferenceStore((state) => state.hour12) ?? phoneUsesHour12();
  return useMemo(() => ({ units, windUnit, hour12 }), [units, windUnit, hour12]);
}

/** Minutes that the phone's clock is ahead of UTC. */
export const usePhoneOffset = () => usePreferenceStore((state) => state.phoneOffset) ?? phoneOffset(now());

const readPhoneSettings = () =>
  usePreferenceStore.setState({ hour12: phoneUsesHour12(), phoneOffset: phoneOffset(now()) });

/** Follows the phone's clock style and zone, which can change at any time. */
export function usePhoneSettingsChecks() {
  const minute = useNow();
  useEffect(readPhoneSettings, [minute]);
  useEffect(() => focusManager.subscribe(readPhoneSettings), []);
}
