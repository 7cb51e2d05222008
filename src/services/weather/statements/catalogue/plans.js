// The reader's next plan at this place. Only its activity is named, since its own name is the reader's private text.
/** @import { Scene } from '../scene.js' */
import { ACTIVITIES } from '../../plans/activities.js';
import { dayAhead } from '../../time.js';
import { statement } from '../types.js';

/** By what counts most against the plan: what it is, and what it is if that is not sure. */
const TROUBLES = {
  warning: ['falls under an official alert'],
  thunder: ['runs into thunder', 'could run into thunder'],
  ice: ['meets freezing rain', 'could meet freezing rain'],
  icyRoads: ['is on icy roads'],
  air: ['is in unhealthy air'],
  fog: ['is foggy', 'is foggy'],
  rain: ['is wet', 'may be wet'],
  snow: ['is snowy', 'may see snow'],
  frost: ['comes before a frost', 'may come before a frost'],
  gust: ['has gusts to {value:wind}'],
  heat: ['feels as warm as {value:temp}'],
  cold: ['feels as cold as {value:temp}'],
};

/** @param {Scene} scene */
function factsOf({ plan, outlook: { now, zone } }) {
  if (!plan) return null;
  const { start } = plan.window;
  const { noun } = ACTIVITIES[plan.activity];
  return {
    at: start,
    plan: start <= now ? `the rest of your ${noun}` : `your {at:exact} ${noun}${dayAhead(start, now, zone)}`,
  };
}

/** @param {Scene} scene */
function troubleOf(scene) {
  const facts = factsOf(scene);
  const worst = scene.plan?.needsBetter && scene.plan.verdict.concerns[0];
  if (!facts || !worst) return null;
  const trouble =
    TROUBLES[/** @type {keyof typeof TROUBLES} */ (worst.type)][Number(Boolean(worst.isPossible))];
  return { ...facts, trouble, type: worst.type, value: worst.value };
}

const ABOUT_A_PLAN = { topic: 'plan', rank: 84, isRequired: () => true };

export const PLANS = {
  planIsGood: statement({
    ...ABOUT_A_PLAN,
    tone: 'good',
    find: (scene) => scene.plan?.verdict.level === 'good' && factsOf(scene),
    says: ['{plan} looks good', 'the weather suits {plan}'],
  }),

  planCanMove: statement({
    ...ABOUT_A_PLAN,
    tone: 'bad',
    find(scene) {
      const [facts, better] = [troubleOf(scene), scene.plan?.better];
      if (!facts || !better) return null;
      const { now, zone } = scene.outlook;
      const isSameDay = dayAhead(better.start, now, zone) === dayAhead(facts.at, now, zone);
      const day = isSameDay ? '' : dayAhead(better.start, now, zone) || ' today';
      const gain = facts.type === 'rain' && better.isDry ? 'dry' : 'better';
      return { ...facts, better: better.start, gain, when: `{better:exact}${day}` };
    },
    says: [
      '{plan} {trouble}, but it is {gain} if you start at {when}',
      '{plan} {trouble}, though a start at {when} is {gain}',
    ],
  }),

  planIsStuck: statement({
    ...ABOUT_A_PLAN,
    tone: 'bad',
    find: (scene) => !scene.plan?.better && troubleOf(scene),
    says: ['{plan} {trouble}', '{plan} {trouble}, with no better time near it'],
  }),
};
