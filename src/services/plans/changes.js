/** @import { Plan } from '../contract/plans.js' */
import { codeOf, messageOf, request } from '../api';
import { isPending, makeChange } from '../changes';
import { say } from '../messages';
import { titleOf } from '../weather/plans/activities.js';
import { plansResource as resource } from './usePlans';

const PLAN_CHANGES = 'plan';

/** @param {Pick<Plan, 'id'>} plan */
export const changeOf = ({ id }) => `${PLAN_CHANGES} ${id}`;

/**
 * All that a user sets.
 * @param {Plan} plan
 */
const settingsOf = ({ placeId, activity, name, date, weekdays, from, to, moves, isPaused, notifies }) => ({
  ...{ placeId, activity, name: name.trim(), date, weekdays, from, to, isPaused, notifies },
  moves: moves.map((move) => ({ instead: move.instead, date: move.date, from: move.from, to: move.to })),
});

/**
 * @param {Plan} a
 * @param {Plan} b
 */
const isSamePlan = (a, b) => a.id === b.id && JSON.stringify(settingsOf(a)) === JSON.stringify(settingsOf(b));

/**
 * Makes a plan, or changes it.
 * @param {Plan} plan
 * @param {{ onMade?: () => void, isUndo?: boolean }} [options]
 * @returns {Promise<boolean>} Whether it is known to be saved.
 */
export const savePlan = (plan, { onMade, isUndo = false } = {}) =>
  makeChange({
    resource,
    topic: changeOf(plan),
    send: () => request('PUT', `/plans/${plan.id}`, settingsOf(plan)),
    isMade: (/** @type {Plan[]} */ plans) => plans.some((each) => isSamePlan(each, plan)),
    preview: (plans) => plans.map((each) => (each.id === plan.id ? plan : each)),
    onMade,
    words: { subject: titleOf(plan), verb: isUndo ? 'restored' : 'saved' },
    explain: (error) => ['invalid_plan', 'plan_limit'].includes(codeOf(error) ?? '') && messageOf(error),
    retry: isUndo ? () => savePlan(plan, { isUndo }) : undefined,
  });

/**
 * @param {Plan} plan
 * @param {string} text
 */
const offerUndo = (plan, text) =>
  say({ topic: changeOf(plan), text, undo: () => savePlan(plan, { isUndo: true }) });

/**
 * @param {Plan} plan
 * @param {Plan} moved The same at a better time.
 * @param {string} when That time, in words.
 */
export const movePlan = (plan, moved, when) =>
  savePlan(moved, { onMade: () => offerUndo(plan, `${titleOf(plan)} moved to ${when}`) });

/** @param {Plan} plan */
export function removePlan(plan) {
  if (isPending(changeOf(plan))) return;
  makeChange({
    resource,
    topic: changeOf(plan),
    send: () => request('DELETE', `/plans/${plan.id}`),
    isMade: (/** @type {Plan[]} */ plans) => !plans.some(({ id }) => id === plan.id),
    onMade: () => offerUndo(plan, `${titleOf(plan)} deleted`),
    words: { subject: titleOf(plan), verb: 'deleted' },
  });
}
