/** @import { Resource } from '../changes' */
/** @import { Account } from '../contract/account.js' */
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { request } from '../api';
import { now } from '../device/clock';
import { phoneTimezone } from '../device/locale';
import { usePreferenceStore } from '../preferences';
import { queryClient } from '../queryClient';
import { keys, replaceData, RESTORED_AT } from '../storedQueries';
import { useNow } from '../useNow';
import { HOUR, MINUTE } from '../weather/time.js';
import { accessOf, grantedUntil } from './access';

/** @typedef {{ account: Account, receivedAt: number }} Answer */

/** @returns {Answer | undefined} */
const lastAnswer = () => queryClient.getQueryData(keys.account);

/**
 * @param {Account} account
 * @returns {Answer}
 */
function received(account) {
  usePreferenceStore.setState({ latestTime: now() });
  // An answer from before the first place was saved can arrive after it.
  const onboarded = account.onboarded || Boolean(lastAnswer()?.account.onboarded);
  return { account: { ...account, onboarded }, receivedAt: now() };
}

/**
 * Learns the entitlement, and tells the server the phone's time zone on the way.
 * @returns {Promise<Account>}
 */
const readAccount = () => request('PATCH', '/account', { timezone: phoneTimezone() });

export const accountQuery = queryOptions({
  queryKey: keys.account,
  queryFn: async () => received(await readAccount()),
});

/** @type {Resource<Account>} */
export const accountResource = {
  read: readAccount,
  known: () => lastAnswer()?.account,
  accept: (account) => replaceData(keys.account, received(account)),
};

export const refreshAccount = () => queryClient.refetchQueries(accountQuery);

export function markOnboarded() {
  const answer = lastAnswer();
  if (answer?.account.onboarded === false) {
    queryClient.setQueryData(keys.account, { ...answer, account: { ...answer.account, onboarded: true } });
  }
}

/** The last known account, without causing a request. */
export const useAccount = () =>
  useQuery({ ...accountQuery, enabled: false, select: (answer) => answer.account }).data;

/** Whether the entitlement is being checked, or is about to be for the first time since launch. */
export function useIsCheckingAccount() {
  const { isFetching, dataUpdatedAt, errorUpdateCount } = useQuery({ ...accountQuery, enabled: false });
  return isFetching || (dataUpdatedAt <= RESTORED_AT && errorUpdateCount === 0);
}

/** The entitlement as it stands this minute. */
export function useAccess() {
  const minute = useNow();
  const { data } = useQuery({ ...accountQuery, enabled: false });
  return usePreferenceStore(({ latestTime }) =>
    data
      ? accessOf(data.account.entitlement, { receivedAt: data.receivedAt, latestTime, now: minute })
      : 'unconfirmed',
  );
}

/** Until when the last answer gives access, by the phone's clock. 0 if it gives none now. */
export function accessEnd() {
  const answer = lastAnswer();
  if (!answer) return 0;
  const { account, receivedAt } = answer;
  const phone = { receivedAt, latestTime: usePreferenceStore.getState().latestTime, now: now() };
  return accessOf(account.entitlement, phone) === 'granted'
    ? grantedUntil(account.entitlement, receivedAt)
    : 0;
}

/** Checks the entitlement on launch, on foreground, while the app stays open, and as soon as it is in doubt. */
export function useAccountChecks() {
  const isInDoubt = useAccess() === 'unconfirmed';
  const minute = useNow();
  useQuery({ ...accountQuery, refetchInterval: isInDoubt ? MINUTE / 2 : HOUR, notifyOnChangeProps: [] });
  useEffect(() => {
    if (isInDoubt) queryClient.refetchQueries(accountQuery, { cancelRefetch: false });
  }, [isInDoubt]);
  useEffect(() => {
    usePreferenceStore.setState(({ latestTime }) => ({ latestTime: Math.max(latestTime, minute) }));
  }, [minute]);
}
