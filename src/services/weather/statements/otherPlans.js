// The plans that a briefing's own statements leave out: those at the reader's other places, and all but the next.
/** @import { PlanFields } from '../../contract/plans.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { judge } from '../plans/judge.js' */
/** @import { Preferences } from '../types.js' */
/** @import { Zone } from '../../contract/fields.js' */
import { nextWindow } from '../plans/windows.js';
import { readerOf } from '../reader.js';
import { PLANS } from './catalogue/plans.js';
import { fill } from './fill.js';
import { KINDS } from './kinds.js';

/** A lock screen has no room for more. */
const MOST_TOLD = 3;

/**
 * The plans that start within a briefing's reach, the soonest first, without the one that it tells itself.
 * @template {PlanFields & { placeId: string, zone: Zone }} Plan
 * @param {Plan[]} plans All of the reader's.
 * @param {string} placeId The briefing's.
 * @param {number} now
 */
export function otherPlansOf(plans, placeId, now) {
  const coming = plans
    .map((plan) => ({ plan, start: (!plan.isPaused && nextWindow(plan, plan.zone, now)?.start) || Infinity }))
    .filter(({ start }) => start < now + KINDS.briefing.reach)
    .sort((a, b) => a.start - b.start)
    .map(({ plan }) => plan);
  const own = coming.find((plan) => plan.placeId === placeId);
  return coming.filter((plan) => plan !== own).slice(0, MOST_TOLD);
}

/**
 * "Your 17:00 ride at Work looks good." Empty while the plan has no verdict.
 * @param {ReturnType<typeof judge>} judged
 * @param {{ outlook: Outlook, preferences: Preferences }} view Of the plan's own place.
 * @param {string | null} placeName Null where the briefing is about that place.
 */
export function planSentence(judged, view, placeName) {
  const scene = /** @type {import('./scene.js').Scene} */ ({ plan: judged });
  for (const { find, says } of Object.values(PLANS)) {
    const facts = find(scene);
    if (facts) return fill(says[0], { ...facts, plan: { ...facts.plan, placeName } }, readerOf(view));
  }
  return '';
}
