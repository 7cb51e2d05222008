/** @import { Plan } from '../contract/plans.js' */
import { hashKey } from '@tanstack/react-query';
import { codeOf, messageOf, request } from '../api';
import { makeChange } from '../changes';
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
function settingsOf(plan) {
  const { placeId, activity, name, date, weekdays, from, to, back, moves } = plan;
  const { heading, limits, directions, isPaused, notifies } = plan;
  return {
    ...{ placeId, activity, name: name.trim(), date, weekdays, from, to, back },
    ...{ heading, limits, directions, isPaused, notifies },
    moves: moves.map((move) => ({
      instead: move.instead,
      date: move.date,
      from: move.from,
      to: move.to,
      isBack: move.isBack,
    })),
  };
}

/**
 * The settings in which a plan differs from an earlier state of it.
 * @param {Plan} plan
 * @param {Plan} before
 */
function differences(plan, before) {
  const old = new Map(Object.entries(settingsOf(before)));
  return Object.entries(settingsOf(plan)).filter(
    ([name, value]) => hashKey([value]) !== hashKey([old.get(name)]),
  );
}

/**
 * @param {Plan} plan
 * @param {Plan} before
 */
export const isChanged = (plan, before) => differences(plan, before).length > 0;

/**
 * Only a later change of the same settings replaces an earlier one, and with it the news of its failure.
 * @param {Plan} plan
 * @param {Plan} [before]
 */
const topicOf = (plan, before) =>
  before ? `${changeOf(plan)} ${differences(plan, before).map(([name]) => name)}` : changeOf(plan);

/**
 * Makes a plan. Given the state that it was changed from, sends only the difference, so that another phone's changes stay.
 * @param {Plan} plan
 * @param {{ before?: Plan, onMade?: () => void, isUndo?: boolean }} [options]
 * @returns {Promise<boolean>} Whether it is known to be saved.
 */
export function savePlan(plan, { before, onMade, isUndo = false } = {}) {
  const sent = before ? Object.fromEntries(differences(plan, before)) : settingsOf(plan);
  const holdsIt = (/** @type {Plan} */ each) =>
    each.id === plan.id && !differences(each, plan).some(([name]) => name in sent);
  return makeChange({
    resource,
    topic: topicOf(plan, before),
    send: () => request(before ? 'PATCH' : 'PUT', `/plans/${plan.id}`, sent),
    isMade: (/** @type {Plan[]} */ plans) => plans.some(holdsIt),
    preview: (plans) => plans.map((each) => (each.id === plan.id ? { ...each, ...sent } : each)),
    onMade,
    words: { subject: titleOf(plan), verb: isUndo ? 'restored' : 'saved' },
    explain: (error) => ['invalid_plan', 'plan_limit'].includes(codeOf(error) ?? '') && messageOf(error),
    retry: isUndo ? () => savePlan(plan, { before, isUndo }) : undefined,
  });
}

/**
 * @param {Plan} plan
 * @param {string} text
 * @param {Plan} [before] What it has become, unless it was deleted.
 */
const offerUndo = (plan, text, before) =>
  say({ topic: topicOf(plan, before), text, undo: () => savePlan(plan, { before, isUndo: true }) });

/**
 * @param {Plan} plan
 * @param {Plan} moved The same at a better time.
 * @param {string} when That time, in words.
 */
export const movePlan = (plan, moved, when) =>
  savePlan(moved, {
    before: plan,
    onMade: () => offerUndo(plan, `${titleOf(plan)} moved to ${when}`, moved),
  });

/** @param {Plan} plan */
export function removePlan(plan) {
  makeChange({
    resource,
    topic: changeOf(plan),
    send: () => request('DELETE', `/plans/${plan.id}`),
    isMade: (/** @type {Plan[]} */ plans) => !plans.some(({ id }) => id === plan.id),
    onMade: () => offerUndo(plan, `${titleOf(plan)} deleted`),
    words: { subject: titleOf(plan), verb: 'deleted' },
  });
}
