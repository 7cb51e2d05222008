/** @import { Account, AccountChanges } from '../contract/account.js' */
/** @import { Preferences } from '../weather/types.js' */
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { kindOf, messageOf, request } from '../api';
import { insistOn } from '../changes';
import { now } from '../device/clock';
import { phoneOffset, phoneUsesHour12 } from '../device/locale';
import { say } from '../messages';
import { usePreferenceStore } from '../preferences';
import { useNow } from '../useNow';
import { accountResource, useAccount } from './useAccount';

const USUAL_WAIT = 1500;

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

/**
 * A setting as it was last chosen, whether or not the server has it yet. Undefined while it is unknown.
 * @template {keyof AccountChanges} Name
 * @param {Name} name
 */
export function useSetting(name) {
  const stored = useAccount()?.[name];
  const chosen = usePreferenceStore((state) => state.unsentSettings[name]);
  return /** @type {Account[Name] | undefined} */ (chosen === undefined ? stored : chosen);
}

/** Having read the inbox is nothing that a user would miss. */
export const useHasUnsentSettings = () =>
  usePreferenceStore(({ unsentSettings }) =>
    Object.keys(unsentSettings).some((name) => name !== 'alertsReadThrough'),
  );

/** What to say while a choice looks saved and is not. The usual short wait goes unmentioned. */
export function useUnsentNote() {
  const hasUnsent = useHasUnsentSettings();
  const [isOverdue, setOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(hasUnsent), hasUnsent ? USUAL_WAIT : 0);
    return () => clearTimeout(timer);
  }, [hasUnsent]);
  return hasUnsent && isOverdue && 'Not saved to your account yet. The app keeps trying.';
}

/**
 * @param {Partial<Omit<Preferences, 'hour12'>>} settings
 * @param {boolean} hour12
 * @returns {Preferences}
 */
const preferencesOf = ({ units = 'metric', windUnit = 'kmh', rainUnit, pressureUnit }, hour12) => ({
  units,
  windUnit,
  rainUnit,
  pressureUnit,
  hour12,
});

export function usePreferences() {
  const units = useSetting('units');
  const windUnit = useSetting('windUnit');
  const rainUnit = useSetting('rainUnit');
  const pressureUnit = useSetting('pressureUnit');
  const hour12 = usePreferenceStore((state) => state.hour12) ?? phoneUsesHour12();
  return useMemo(
    () => preferencesOf({ units, windUnit, rainUnit, pressureUnit }, hour12),
    [units, windUnit, rainUnit, pressureUnit, hour12],
  );
}

/** The same, outside React. */
export const knownPreferences = () =>
  preferencesOf({ ...accountResource.known(), ...unsent() }, phoneUsesHour12());

/** Minutes that the phone's clock is ahead of UTC. */
export const usePhoneOffset = () => usePreferenceStore((state) => state.phoneOffset) ?? phoneOffset(now());

/** What it takes to word an alert or a warning for this phone. */
export const useReader = () => ({ ...usePreferences(), now: useNow(), ownOffset: usePhoneOffset() });

const readPhoneSettings = () =>
  usePreferenceStore.setState({ hour12: phoneUsesHour12(), phoneOffset: phoneOffset(now()) });

/** Follows the phone's clock style and zone, which can change at any time. */
export function usePhoneSettingsChecks() {
  const minute = useNow();
  useEffect(readPhoneSettings, [minute]);
  useEffect(() => focusManager.subscribe(readPhoneSettings), []);
}
