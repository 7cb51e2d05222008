// The card's title gives the level and its peak. These say how real the risk is, and what to do.
/** @import { Scene } from '../scene.js' */
import { LIMITS } from '../../limits.js';
import { always, hazard, statement } from '../types.js';

/**
 * The risk of a window that has no thunder in it.
 * @param {Scene} scene
 */
const withoutThunder = ({ storm: { thunder, peak, unstable }, now }) =>
  thunder || !peak ? null : { level: peak.level, at: Math.max(peak.time, now), unstable };

/** @param {Scene} scene */
function thunderOf({ storm: { thunder }, spells, span, now }) {
  if (!thunder) return null;
  const { isPossible, start, end } = thunder;
  const told = spells('thunder').filter((spell) => spell.isPossible === isPossible);
  return {
    spells: told,
    isPossible,
    isNow: start <= now,
    isDry: (span(start, end).chance ?? 100) < LIMITS.littleChance,
  };
}

/**
 * @param {(facts: NonNullable<ReturnType<typeof thunderOf>>) => boolean} holds
 * @returns {(scene: Scene) => ReturnType<typeof thunderOf>}
 */
const thunderThat = (holds) => (scene) => {
  const facts = thunderOf(scene);
  return facts && holds(facts) ? facts : null;
};

/**
 * @param {(facts: NonNullable<ReturnType<typeof withoutThunder>>) => boolean} holds
 * @returns {(scene: Scene) => ReturnType<typeof withoutThunder>}
 */
const riskThat = (holds) => (scene) => {
  const facts = withoutThunder(scene);
  return facts && holds(facts) ? facts : null;
};

/** Exactly one of these is true at any time. */
const VERDICT = { topic: 'verdict', rank: 100, leads: true };
const WHEN_IT_THUNDERS = { whenItThunders: { says: 'Go indoors as soon as you hear thunder.' } };

export const STORM_CARD = {
  stormOverhead: hazard({
    ...VERDICT,
    find: thunderThat(({ isPossible, isNow }) => !isPossible && isNow),
    says: ['Lightning is a danger {spells:spans}.'],
    advice: { shelter: { says: 'Stay inside until 30 minutes after the last thunder.' } },
  }),

  stormForecast: hazard({
    ...VERDICT,
    find: thunderThat(({ isPossible, isNow }) => !isPossible && !isNow),
    says: ['Thunder and lightning are likely {spells:spans}.'],
    advice: WHEN_IT_THUNDERS,
  }),

  stormMayForm: hazard({
    ...VERDICT,
    doubtsStorms: true,
    find: thunderThat(({ isPossible, isDry }) => isPossible && !isDry),
    says: ['Thunderstorms could form {spells:spans}.'],
    advice: WHEN_IT_THUNDERS,
  }),

  dryStormMayForm: hazard({
    ...VERDICT,
    doubtsStorms: true,
    find: thunderThat(({ isPossible, isDry }) => isPossible && isDry),
    says: ['Thunderstorms could form {spells:spans}, with little rain.'],
    advice: WHEN_IT_THUNDERS,
  }),

  primed: statement({
    ...VERDICT,
    tone: 'bad',
    doubtsStorms: true,
    find: riskThat(({ unstable, level }) => unstable && (level === 'high' || level === 'severe')),
    says: ['No storm is forecast yet, but strong ones could form {at:part}.'],
    advice: { watchTheSky: { says: 'Head for shelter if clouds start to tower.' } },
  }),

  somewhatUnstable: statement({
    ...VERDICT,
    tone: 'plain',
    find: riskThat(({ unstable, level }) => unstable && level === 'elevated'),
    says: ['A stray storm could form {at:part}, though none is forecast.'],
  }),

  windOnly: statement({
    ...VERDICT,
    tone: 'plain',
    find: riskThat(({ unstable, level }) => !unstable && level !== 'low'),
    says: ['It is windy, but thunderstorms are unlikely in such stable air.'],
  }),

  quiet: statement({
    ...VERDICT,
    tone: 'good',
    find: riskThat(({ level }) => level === 'low'),
    says: ['Thunderstorms are unlikely in the next 12 hours.'],
  }),

  unmeasured: statement({
    ...VERDICT,
    tone: 'plain',
    find: ({ storm: { thunder, peak } }) => !thunder && !peak && {},
    says: ['This forecast lacks the data to judge the risk of storms.'],
  }),

  hail: statement({
    topic: 'hail',
    rank: 80,
    tone: 'bad',
    find: ({ spells }) => spells('hail').length > 0 && { at: spells('hail')[0].start },
    isRequired: always,
    says: ['Hail is possible {at:part}.'],
  }),

  stormGusts: statement({
    topic: 'wind',
    rank: 70,
    tone: 'bad',
    find({ storm: { window, thunder, peak } }) {
      const { gust, gustAt } = window;
      const matters = thunder || (peak && peak.level !== 'low') || Number(gust) >= LIMITS.gust.strong;
      return matters && Number(gust) >= LIMITS.gust.notable && { at: gustAt, gust };
    },
    isRequired: always,
    says: ['Gusts could reach {gust:wind} {at:part}.'],
  }),

  muchEnergy: statement({
    topic: 'why',
    rank: 40,
    tone: 'bad',
    find: ({ storm: { peak, thunder } }) => thunder && Number(peak?.score) >= LIMITS.storm.high && {},
    says: ['The air holds enough energy for strong ones.'],
  }),
};
