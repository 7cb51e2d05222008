/** @import { Spell } from '../../outlook/types.js' */
/** @import { Reading } from '../../../contract/fields.js' */
/** @import { Scene } from '../scene.js' */
/** @import { Advice } from '../types.js' */
import { HOUR } from '../../time.js';

/** @typedef {Spell & { gust: Reading }} RainFacts */

/** In millimetres: what is worth a figure, and what soaks. */
export const AMOUNTS = { some: 1, soaking: 5 };

/** An umbrella is no use in gusts of this many km/h. */
const UMBRELLA_GUST = 45;

/**
 * Whether an episode falls in the hours in which people are out.
 * @param {RainFacts} facts
 * @param {Scene} scene
 */
const meetsPeople = ({ start, end }, { at }) =>
  [0, 24].some((day) => start < at(day + 22) && end > at(day + 6.5));

/** @type {Record<string, Advice<RainFacts>>} */
export const DRESS = {
  hood: {
    when: (facts, scene) => meetsPeople(facts, scene) && (facts.gust ?? 0) >= UMBRELLA_GUST,
    says: [
      'wear a hood rather than fight an umbrella',
      'take a hooded jacket, as it is too gusty for an umbrella',
    ],
  },
  waterproofs: {
    when: (facts, scene) => meetsPeople(facts, scene) && facts.water >= AMOUNTS.soaking,
    says: ['take a proper raincoat if you will be out', 'plan on waterproofs and sturdy shoes'],
  },
  umbrella: {
    when: (facts, scene) => meetsPeople(facts, scene) && (facts.gust ?? 0) < UMBRELLA_GUST,
    says: ['keep an umbrella with you', 'put an umbrella in your bag'],
  },
  mudguards: {
    audience: 'cyclists',
    when: meetsPeople,
    says: ['allow for longer braking on the bike', 'ride with lights and a rain shell'],
  },
  boots: {
    audience: 'parents',
    when: meetsPeople,
    says: ['send children out in raincoats', 'have the rain boots by the door'],
  },
  skipWatering: {
    audience: 'gardeners',
    when: ({ water }) => water >= AMOUNTS.soaking,
    says: ['leave the watering to the weather', 'put the hose away'],
  },
};

/** @type {Record<string, Advice<RainFacts>>} */
export const BEFORE = {
  goBefore: {
    when: ({ start }, { now, isLight }) =>
      start - now >= HOUR && start - now <= 6 * HOUR && isLight(now, start),
    invites: ({ start }, { now }) => [now, start],
    says: ['get outdoor jobs done before then', 'fit in your walk beforehand'],
  },
  ...DRESS,
  bringIn: {
    when: (facts, scene) => !meetsPeople(facts, scene),
    says: ['bring in anything that should stay dry', 'close the windows before bed'],
  },
};
