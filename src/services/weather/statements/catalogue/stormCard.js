/** @import { Scene } from '../scene.js' */
import { LIMITS } from '../../outlook/events.js';
import { statement } from '../types.js';
import { LITTLE_CHANCE } from './thunderAndWind.js';

/**
 * The risk of a window that has no thunder in it.
 * @param {Scene} scene
 */
const withoutThunder = ({ storm: { thunder, peak, unstable }, now }) =>
  !thunder && peak && { level: peak.level, at: Math.max(peak.time, now), unstable };

const WHEN_IT_THUNDERS = {
  says: ['go indoors as soon as you hear thunder', 'take the first rumble as your signal to go inside'],
};

/** Exactly one of those that lead is true at any time. */
export const STORM_CARD = {
  stormOverhead: statement({
    topic: 'verdict',
    rank: 100,
    tone: 'bad',
    leads: true,
    isHazard: true,
    find: ({ storm: { thunder }, now }) =>
      thunder && !thunder.isPossible && thunder.start <= now && { thunder },
    says: ['thunderstorms are in the area {thunder:span}', 'lightning is a danger {thunder:span}'],
    advice: {
      shelter: {
        says: [
          'stay inside until 30 minutes after the last thunder',
          'shelter in a building or a closed car',
        ],
      },
    },
  }),

  stormForecast: statement({
    topic: 'verdict',
    rank: 100,
    tone: 'bad',
    leads: true,
    isHazard: true,
    find: ({ storm: { thunder }, now }) =>
      thunder && !thunder.isPossible && thunder.start > now && { thunder },
    says: ['a thunderstorm is forecast {thunder:span}', 'thunder and lightning are likely {thunder:span}'],
    advice: { whenItThunders: WHEN_IT_THUNDERS },
  }),

  stormMayForm: statement({
    topic: 'verdict',
    rank: 100,
    tone: 'bad',
    doubtsStorms: true,
    leads: true,
    isHazard: true,
    find({ storm: { thunder }, span }) {
      if (!thunder?.isPossible) return null;
      const isDry = (span(thunder.start, thunder.end).chance ?? 100) < LITTLE_CHANCE;
      return { thunder, rain: isDry ? ', with little rain' : '' };
    },
    says: ['storms could form {thunder:span}{rain}', 'thunderstorms could form {thunder:span}{rain}'],
    advice: { whenItThunders: WHEN_IT_THUNDERS },
  }),

  primed: statement({
    topic: 'verdict',
    rank: 90,
    tone: 'bad',
    doubtsStorms: true,
    leads: true,
    find(scene) {
      const risk = withoutThunder(scene);
      return risk && risk.unstable && (risk.level === 'high' || risk.level === 'severe') && risk;
    },
    says: [
      'storms could form {at:part}, though none is forecast yet',
      'strong storms could form if anything sets them off {at:part}',
    ],
    advice: {
      watchTheSky: { says: ['head for shelter if clouds start to tower', 'keep an eye on the sky'] },
    },
  }),

  somewhatUnstable: statement({
    topic: 'verdict',
    rank: 90,
    tone: 'plain',
    leads: true,
    find(scene) {
      const risk = withoutThunder(scene);
      return risk && risk.unstable && risk.level === 'elevated' && risk;
    },
    says: [
      'an isolated storm could form {at:part}',
      'a stray storm could form {at:part}, though none is forecast',
    ],
  }),

  windOnly: statement({
    topic: 'verdict',
    rank: 90,
    tone: 'plain',
    leads: true,
    find(scene) {
      const risk = withoutThunder(scene);
      return risk && !risk.unstable && risk.level !== 'low' && risk;
    },
    says: [
      'it is windy, but thunderstorms are unlikely in such stable air',
      'thunderstorms are unlikely, as the score comes from windy air alone',
    ],
  }),

  quiet: statement({
    topic: 'verdict',
    rank: 90,
    tone: 'good',
    leads: true,
    find(scene) {
      const risk = withoutThunder(scene);
      return risk && risk.level === 'low' && {};
    },
    says: [
      'thunderstorms are unlikely in the next 12 hours',
      'little in the next 12 hours points to thunder',
    ],
  }),

  unmeasured: statement({
    topic: 'verdict',
    rank: 90,
    tone: 'plain',
    leads: true,
    find: ({ storm: { thunder, peak } }) => !thunder && !peak && {},
    says: [
      'this forecast lacks the data that storm risk is worked out from',
      'there is too little data here to judge the risk of storms',
    ],
  }),

  hail: statement({
    topic: 'hail',
    rank: 80,
    tone: 'bad',
    find({ events, storm }) {
      const hail = events('hail', storm.window.end).at(0);
      return hail && { at: hail.start };
    },
    isRequired: () => true,
    says: ['hail is possible', 'there could be hail'],
  }),

  stormGusts: statement({
    topic: 'wind',
    rank: 70,
    tone: 'bad',
    find({ storm: { window, thunder, peak } }) {
      const matters = thunder || (peak && peak.level !== 'low') || (window.gust ?? 0) >= LIMITS.strongGust;
      return matters && window.gust !== null && window.gust >= 35 && { at: window.gustAt, gust: window.gust };
    },
    isRequired: () => true,
    says: ['gusts reach {gust:wind} {at:when}', 'the strongest gusts are {gust:wind} {at:when}'],
  }),

  downpour: statement({
    topic: 'rain',
    rank: 60,
    tone: 'bad',
    find({ storm: { thunder }, span }) {
      const rain = thunder ? span(thunder.start, thunder.end).rain : 0;
      return thunder && rain >= 5 && { at: thunder.start, rain };
    },
    says: ['about {rain:rain} of rain falls in the storm', 'the storm drops about {rain:rain} of rain'],
  }),

  muchEnergy: statement({
    topic: 'why',
    rank: 50,
    tone: 'bad',
    find: ({ storm: { peak, unstable } }) => peak && peak.score >= 50 && unstable && {},
    says: ['the air holds plenty of energy for storms', 'there is a lot of fuel in the air'],
  }),

  littleEnergy: statement({
    topic: 'why',
    rank: 50,
    tone: 'good',
    find: ({ storm: { peak, thunder, partial } }) => thunder && peak?.level === 'low' && !partial && {},
    says: ['the air holds little fuel for a strong storm', 'there is not much energy for a strong storm'],
  }),
};
