// The reader's next plan at this place. Only its activity is named, since its own name is the reader's private text.
/** @import { Scene } from '../scene.js' */
/** @import { Statement } from '../types.js' */
import { always, statement } from '../types.js';

/** By what counts most against the plan: what is said if that is sure, and if it is only possible. */
const TROUBLES = {
  warning: ['{plan:plan} falls under an official alert.'],
  thunder: ['{plan:plan} runs into thunderstorms.', '{plan:plan} could run into thunder.'],
  unstable: [null, 'Storms could form during {plan:plan}.'],
  ice: ['{plan:plan} meets freezing rain.', '{plan:plan} could meet freezing rain.'],
  icyRoads: ['The roads may be icy for {plan:plan}.'],
  air: ['The air is {value:air} for {plan:plan}.', 'The air could be {value:air} for {plan:plan}.'],
  fog: ['It will be foggy for {plan:plan}.'],
  rain: ['Rain will catch {plan:plan}.', 'Rain may catch {plan:plan}.'],
  snow: ['Snow will catch {plan:plan}.', 'Snow may catch {plan:plan}.'],
  frost: ['Frost is a risk to {plan:plan}.', 'Frost may be a risk to {plan:plan}.'],
  calm: ['The wind drops to {value:wind} during {plan:plan}.'],
  direction: ['The wind is from the wrong side for {plan:plan}.'],
  gust: ['Gusts reach {value:wind} during {plan:plan}.'],
  heat: [
    'It will feel as warm as {value:temp} for {plan:plan}.',
    'It could be dangerously hot for {plan:plan}.',
  ],
  cold: [
    'It will feel as cold as {value:temp} for {plan:plan}.',
    'It could be dangerously cold for {plan:plan}.',
  ],
};

const ABOUT_A_PLAN = { topic: 'plan', rank: 84, isRequired: always };

/** @param {Pick<Scene, 'plan'>} scene */
function factsOf({ plan }) {
  if (!plan) return null;
  const { activity, window, verdict, better, needsBetter } = (!plan.needsBetter && plan.wayBack) || plan;
  const worst = needsBetter ? verdict.concerns[0] : undefined;
  const hasChance = worst?.isPossible && Boolean(worst.fall) && Boolean(worst.value) && worst.type !== 'ice';
  const move = better && { from: window.start, to: better.start };
  return {
    at: window.start,
    plan: { activity, start: window.start },
    worst,
    hasChance,
    value: worst?.value,
    move,
    isGoodThen: better?.level === 'good',
  };
}

/**
 * @param {string} says
 * @param {(facts: NonNullable<ReturnType<typeof factsOf>>) => unknown} holds
 */
const trouble = (says, holds) =>
  statement({
    ...ABOUT_A_PLAN,
    tone: 'bad',
    find(scene) {
      const facts = factsOf(scene);
      return facts && holds(facts) ? facts : null;
    },
    says: [says],
    advice: {
      move: { when: ({ isGoodThen }) => isGoodThen, says: 'A start at {move:move} looks good.' },
      leastBad: {
        when: ({ move, isGoodThen }) => move && !isGoodThen,
        says: 'A start at {move:move} is less bad.',
      },
    },
  });

/** @type {Record<string, Statement<any>>} */
export const PLANS = {
  planIsGood: statement({
    ...ABOUT_A_PLAN,
    tone: 'good',
    find: (scene) => scene.plan?.verdict.level === 'good' && !scene.plan.wayBack && factsOf(scene),
    says: ['{plan:plan} looks good.'],
  }),
  rainChanceOnPlan: trouble(
    'There is {value:chance} of rain for {plan:plan}.',
    ({ worst, hasChance }) => hasChance && worst?.type === 'rain',
  ),
  snowChanceOnPlan: trouble(
    'There is {value:chance} of snow for {plan:plan}.',
    ({ worst, hasChance }) => hasChance && worst?.type === 'snow',
  ),
  ...Object.fromEntries(
    Object.entries(TROUBLES).flatMap(([type, wordings]) =>
      wordings.flatMap((says, doubt) => {
        const id = `${type}${doubt ? 'Possible' : ''}OnPlan`;
        return says
          ? [
              [
                id,
                trouble(
                  says,
                  ({ worst, hasChance }) =>
                    worst?.type === type && Number(Boolean(worst.isPossible)) === doubt && !hasChance,
                ),
              ],
            ]
          : [];
      }),
    ),
  ),
};
