/** @import { Place } from '../../contract/places.js' */
/** @import { Plan } from '../../contract/plans.js' */
import { ACTIVITIES } from './activities.js';
import { nextWindow } from './windows.js';

/** @typedef {{ plan: Plan, place: Place, window: import('./windows.js').PlanWindow }} ComingPlan */

/**
 * Each plan with its place and next window, the soonest first and the paused ones last.
 * @param {Plan[]} plans
 * @param {Place[]} places
 * @param {number} now
 * @returns {ComingPlan[]}
 */
export const comingPlans = (plans, places, now) =>
  plans
    .flatMap((plan) => {
      const place = places.find(({ id }) => id === plan.placeId);
      // A later server can have activities that this app does not know.
      const window = plan.activity in ACTIVITIES && nextWindow(plan, plan.zone, now);
      return place && window ? { plan, place, window } : [];
    })
    .sort((a, b) => Number(a.plan.isPaused) - Number(b.plan.isPaused) || a.window.start - b.window.start);

/** @param {ComingPlan[]} coming */
export const nextPlanOf = (coming) => coming.find(({ plan }) => !plan.isPaused);
