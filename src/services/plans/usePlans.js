/** @import { Resource } from '../changes' */
/** @import { Place } from '../contract/places.js' */
/** @import { Plan } from '../contract/plans.js' */
/** @import { PlanWindow } from '../weather/plans/windows.js' */
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { request } from '../api';
import { usePreviewed } from '../changes';
import { usePlaces } from '../places/usePlaces';
import { queryClient } from '../queryClient';
import { keys, replaceData } from '../storedQueries';
import { useNow } from '../useNow';
import { ACTIVITIES } from '../weather/plans/activities.js';
import { nextWindow } from '../weather/plans/windows.js';

/** @typedef {{ plan: Plan, place: Place, window: PlanWindow }} ComingPlan */

/** @returns {Promise<Plan[]>} */
const readPlans = () => request('GET', '/plans');

const plansQuery = queryOptions({ queryKey: keys.plans, queryFn: readPlans });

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

/** The plans as last known, the soonest first and the paused ones last. It causes no request. */
export function usePlans() {
  const { data, error, refetch } = useQuery({ ...plansQuery, enabled: false });
  const plans = usePreviewed(plansResource, data);
  const { places } = usePlaces();
  const now = useNow();
  const coming = useMemo(
    () =>
      plans
        ?.flatMap((plan) => {
          const place = places?.find(({ id }) => id === plan.placeId);
          // A later server can have activities that this app does not know.
          const window = plan.activity in ACTIVITIES && nextWindow(plan, plan.zone, now);
          return place && window ? { plan, place, window } : [];
        })
        .sort((a, b) => Number(a.plan.isPaused) - Number(b.plan.isPaused) || a.window.start - b.window.start),
    [plans, places, now],
  );
  return { coming, error, refetch };
}
