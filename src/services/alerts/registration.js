/** @import { Device } from '../contract/push.js' */
import { focusManager, onlineManager, queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePreferences } from '../account/settings';
import { useAccount } from '../account/useAccount';
import { kindOf, messageOf, request } from '../api';
import { openPhoneSettings } from '../device/phoneSettings';
import { askPushPermission, fetchPushToken, forgetPushToken, readPushPermission } from '../device/push';
import { say, unsay } from '../messages';
import { usePreferenceStore } from '../preferences';
import { queryClient } from '../queryClient';
import { markSession } from '../session';
import { MINUTE } from '../weather/time.js';

const TEST_PUSH = 'test push';

/** Null if this server sends no pushes, or until the phone has first been asked. */
export function usePushPermission() {
  const hasPush = useAccount()?.hasPush;
  return usePreferenceStore((state) => (hasPush ? state.pushPermission : null));
}

/** @param {() => Promise<Device['permission'] | null>} learn */
async function learnPermission(learn) {
  const isSameSession = markSession();
  const pushPermission = await learn().catch(() => null);
  if (pushPermission && isSameSession()) usePreferenceStore.setState({ pushPermission });
}

/** Whatever the answer, the offer on Home is not made again. */
export const endPushOffer = () => usePreferenceStore.setState({ wasOfferedPush: true });

/** A phone asks only once or twice. After that, only its settings can allow them. */
export async function turnOnPushes() {
  if (usePreferenceStore.getState().pushPermission === 'denied') return openPhoneSettings();
  await learnPermission(askPushPermission);
  endPushOffer();
}

/**
 * A token that is still being ended must not be handed out again.
 * @type {Promise<unknown>}
 */
let forgetting = Promise.resolve();

/**
 * @param {Device['permission'] | null} permission
 * @param {boolean} hour12
 */
const deviceQuery = (permission, hour12) =>
  queryOptions({
    queryKey: ['device', permission, hour12],
    async queryFn({ signal }) {
      await forgetting;
      const token = permission === 'granted' ? await fetchPushToken() : null;
      // The session or the permission has changed meanwhile.
      if (signal.aborted) return null;
      return request('PUT', '/device', { token, permission, hour12 });
    },
    refetchInterval: ({ state }) => (state.error ? MINUTE : false),
    gcTime: 0,
  });

export const registerAgain = () => queryClient.invalidateQueries({ queryKey: ['device'] });

/** Keeps the server told of this phone: at launch, on foreground, and when something about it changes. */
export function useDeviceRegistration() {
  const permission = usePushPermission();
  const { hour12 } = usePreferences();
  useEffect(() => {
    learnPermission(readPushPermission);
    return focusManager.subscribe((isFocused) => isFocused && learnPermission(readPushPermission));
  }, []);
  useQuery({ ...deviceQuery(permission, hour12), enabled: permission !== null, notifyOnChangeProps: [] });
}

/** A phone that signed out offline is still known to the server, so its token is ended at the first chance. */
export function useForgetPushToken() {
  useEffect(() => {
    function forget(isChance = true) {
      if (isChance) forgetting = forgetting.then(forgetPushToken).catch(() => {});
    }
    forget();
    const stops = [focusManager, onlineManager].map((manager) => manager.subscribe(forget));
    return () => stops.forEach((stop) => stop());
  }, []);
}

/** @param {boolean} hour12 */
export async function sendTestPush(hour12) {
  unsay(TEST_PUSH);
  try {
    await queryClient.fetchQuery(deviceQuery('granted', hour12));
    await request('POST', '/device/test');
    say({ topic: TEST_PUSH, text: 'Sent. It should arrive within seconds.' });
  } catch (error) {
    if (kindOf(error) === 'signedOut') return;
    const isRefused = kindOf(error) === 'refused';
    say({
      topic: TEST_PUSH,
      text: `The test ${isRefused ? 'was not' : 'may not have been'} sent. ${messageOf(error)}`,
    });
  }
}
