/** @import { Resource } from '../changes' */
/** @import { Plan } from '../contract/plans.js' */
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { request } from '../api';
import { usePreviewed } from '../changes';
import { usePlaces } from '../places/usePlaces';
import { queryClient } from '../queryClient';
import { keys, replaceData } from '../storedQueries';
import { useNow } from '../useNow';
import { comingPlans } from '../weather/plans/coming.js';

/** @returns {Promise<Plan[]>} */
const readPlans = () => request('GET', '/plans');

export const plansQuery = queryOptions({ queryKey: keys.plans, queryFn: readPlans });

/** @type {Resource<Plan[]>} */
export const plansResource = {
  read: readPlans,
  known: () => queryClient.getQueryData(keys.plans),
  accept: (plans) => replaceData(keys.plans, plans),
};

/** @param {boolean} enabled */
export function usePlansSync(enabled) {
  useQuery({ ...plansQuery, enabled, notifyOnChangeProps: [] });
}

/** The plans as last known. It causes no request. */
export function usePlans() {
  const { data, error, refetch } = useQuery({ ...plansQuery, enabled: false });
  const plans = usePreviewed(plansResource, data);
  const { places } = usePlaces();
  const now = useNow();
  const coming = useMemo(() => plans && comingPlans(plans, places ?? [], now), [plans, places, now]);
  return { coming, error, refetch };
}
