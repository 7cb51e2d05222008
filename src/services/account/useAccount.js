/** @import { Account, Preferences } from '../weather/types.js' */
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { request } from '../api';
import { now } from '../device/clock';
import { phoneTimezone, phoneUsesHour12 } from '../device/locale';
import { queryClient } from '../queryClient';
import { keys, RESTORED_AT, useStoredValue } from '../storedQueries';
import { useNow } from '../useNow';
import { HOUR, MINUTE } from '../weather/time.js';
import { accessOf } from './access';

/** @typedef {Partial<Pick<Account, 'units' | 'windUnit'>>} Settings */
/** @typedef {{ account: Account, receivedAt: number }} Answer */

/** @param {Account} account @returns {Answer} */
function received(account) {
  queryClient.setQueryData(keys.latestTime, now());
  return { account, receivedAt: now() };
}

/** Sends the time zone and any change made offline, and learns the entitlement. @param {{ signal: AbortSignal }} query */
async function syncAccount({ signal }) {
  const unsent = /** @type {Settings | undefined} */ (queryClient.getQueryData(keys.unsentSettings));
  /** @type {Account} */
  const account = await request('PATCH', '/account', { ...unsent, timezone: phoneTimezone() });
  const answer = received(account);
  // Both change in one step, so that the units do not flicker.
  if (!signal.aborted && queryClient.getQueryData(keys.unsentSettings) === unsent) {
    queryClient.setQueryData(keys.account, answer);
    queryClient.setQueryData(keys.unsentSettings, {});
  }
  return answer;
}

const accountQuery = queryOptions({ queryKey: keys.account, queryFn: syncAccount });

/** Takes an account that another call returned, in place of any older answer on its way. @param {Account} account */
export function acceptAccount(account) {
  queryClient.cancelQueries(accountQuery);
  queryClient.setQueryData(keys.account, received(account));
}

export const refreshAccount = () => queryClient.refetchQueries(accountQuery);

export function markOnboarded() {
  queryClient.setQueryData(
    accountQuery.queryKey,
    (answer) => answer && { ...answer, account: { ...answer.account, onboarded: true } },
  );
}

/** Applies at once; the server hears of it now, or at the next check. @param {Settings} change */
export function changeSettings(change) {
  queryClient.setQueryData(keys.unsentSettings, (/** @type {Settings | undefined} */ unsent) => ({
    ...unsent,
    ...change,
  }));
  refreshAccount();
}

/** The last known account, without causing a request. */
export function useAccount() {
  const { data, isFetching, dataUpdatedAt, errorUpdateCount } = useQuery({ ...accountQuery, enabled: false });
  const isAboutToCheck = dataUpdatedAt <= RESTORED_AT && errorUpdateCount === 0;
  return { account: data?.account, isChecking: isFetching || isAboutToCheck };
}

/** @returns {Preferences} */
export function usePreferences() {
  const { account } = useAccount();
  const unsent = /** @type {Settings | undefined} */ (useStoredValue(keys.unsentSettings));
  const units = unsent?.units ?? account?.units ?? 'metric';
  const windUnit = unsent?.windUnit ?? account?.windUnit ?? 'kmh';
  // Asking for the clock style is slow enough to delay launch, so the last answer serves until the next.
  const hour12 = Boolean(useStoredValue(keys.hour12) ?? phoneUsesHour12());
  return useMemo(() => ({ units, windUnit, hour12 }), [units, windUnit, hour12]);
}

/** The entitlement as it stands this minute. */
export function useAccess() {
  const minute = useNow();
  const { data } = useQuery({ ...accountQuery, enabled: false });
  const latestTime = Number(useStoredValue(keys.latestTime) ?? 0);
  if (!data) return 'unconfirmed';
  return accessOf(data.account.entitlement, { receivedAt: data.receivedAt, latestTime, now: minute });
}

/** Checks the entitlement and the clock style on launch, on foreground and while the app stays open. */
export function useAccountChecks() {
  const access = useAccess();
  const minute = useNow();
  useQuery({
    ...accountQuery,
    refetchInterval: access === 'unconfirmed' ? MINUTE / 2 : HOUR,
    notifyOnChangeProps: [],
  });
  useQuery({ queryKey: keys.hour12, queryFn: phoneUsesHour12 });
  useEffect(() => {
    if (minute > Number(queryClient.getQueryData(keys.latestTime) ?? 0)) {
      queryClient.setQueryData(keys.latestTime, minute);
    }
  }, [minute]);
}
