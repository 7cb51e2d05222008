/** @import { Scene } from '../scene.js' */
import { LIMITS } from '../../outlook/events.js';
import { highest } from '../../outlook/runs.js';
import { HOUR } from '../../time.js';
import { statement } from '../types.js';

/** Under this chance, a thunder code with no amount means storms with little rain. */
export const LITTLE_CHANCE = 20;

/**
 * The first thunderstorm that brings rain, and whether hail may come with one.
 * @param {Scene} scene
 */
function sureStorm({ events }) {
  const storm = events('thunder').find(({ isPossible }) => !isPossible);
  const withHail = storm && events('hail').some(({ start }) => start >= storm.start && start < storm.end);
  return storm && { at: storm.start, storm, hail: withHail ? ', with hail possible' : '' };
}

/**
 * Thunder that has no amount, when there is no other.
 * @param {Scene} scene
 */
function possibleStorm(scene) {
  const storm = !sureStorm(scene) && scene.events('thunder').at(0);
  return (
    storm && {
      at: storm.start,
      storm,
      isDry: (scene.span(storm.start, storm.end).chance ?? 100) < LITTLE_CHANCE,
    }
  );
}

/** @param {Scene} scene */
function strongestWind({ events }) {
  const wind = highest(events('wind'), ({ value }) => value);
  return wind && { at: wind.start, wind, gust: wind.value, peakAt: wind.peakAt };
}

export const THUNDER_AND_WIND = {
  thunderNow: statement({
    topic: 'thunder',
    rank: 100,
    tone: 'bad',
    isHazard: true,
    find(scene) {
      const facts = sureStorm(scene);
      return facts && facts.at <= scene.now && facts;
    },
    says: ['thunderstorms continue {storm:span}{hail}', 'it stays stormy {storm:span}{hail}'],
    advice: { postpone: { says: ['put outdoor plans on hold', 'let any errand wait'] } },
  }),

  thunderComing: statement({
    topic: 'thunder',
    rank: 97,
    tone: 'bad',
    isHazard: true,
    find(scene) {
      const facts = sureStorm(scene);
      return facts && facts.at > scene.now && facts;
    },
    says: ['thunderstorms are due {storm:span}{hail}', 'expect thunderstorms {storm:span}{hail}'],
    advice: {
      coverTheCar: {
        when: ({ hail }) => hail,
        says: ['get the car under cover beforehand', 'park under a roof if you can'],
      },
      finishBefore: {
        when: ({ at }, { now, isLight }) => at - now >= HOUR && isLight(now, at),
        invites: ({ at }, { now }) => [now, at],
        says: [
          'wrap up anything outdoors well before then',
          'plan to be off the water and the hills before then',
        ],
      },
      planAround: {
        says: ['keep that time free of outdoor plans', 'move anything outdoors to another time'],
      },
      pets: {
        audience: 'pet owners',
        says: ['have nervous pets indoors in good time', 'bring pets in before the first rumble'],
      },
      thunderAsthma: {
        audience: 'people with asthma',
        says: ['keep your inhaler close, as storms stir up pollen', 'shut the windows before the storm'],
      },
    },
  }),

  dryThunder: statement({
    topic: 'thunder',
    rank: 85,
    tone: 'bad',
    doubtsStorms: true,
    isHazard: true,
    find(scene) {
      const facts = possibleStorm(scene);
      return facts && facts.isDry && facts;
    },
    says: [
      'storms could form {storm:span}, with little rain',
      'a thunderstorm could form {storm:span}, though with little rain',
    ],
    advice: {
      offRidges: { says: ['keep off ridges and open water then', 'stay within reach of shelter then'] },
    },
  }),

  thunderPossible: statement({
    topic: 'thunder',
    rank: 85,
    tone: 'bad',
    doubtsStorms: true,
    isHazard: true,
    find(scene) {
      const facts = possibleStorm(scene);
      return facts && !facts.isDry && facts;
    },
    says: ['a thunderstorm could form {storm:span}', 'thunderstorms could form {storm:span}'],
    advice: {
      offRidges: { says: ['keep off ridges and open water then', 'stay within reach of shelter then'] },
    },
  }),

  unstableAir: statement({
    topic: 'thunder',
    rank: 80,
    tone: 'bad',
    doubtsStorms: true,
    isHazard: true,
    find: ({ storm: { peak, unstable }, events, now }) =>
      peak &&
      peak.score >= 50 &&
      unstable &&
      events('thunder').length === 0 && { at: Math.max(peak.time, now) },
    says: ['storms could build {at:part}', 'the air is primed for storms {at:part}'],
    advice: { indoorOption: { says: ['have an indoor option ready', 'keep outdoor plans flexible'] } },
  }),

  damagingWind: statement({
    topic: 'wind',
    rank: 95,
    tone: 'bad',
    isHazard: true,
    find(scene) {
      const facts = strongestWind(scene);
      return facts && facts.gust >= LIMITS.damagingGust && facts;
    },
    says: [
      'damaging gusts reach {gust:wind} {peakAt:when}',
      'the wind is strong enough to break branches {peakAt:when}, at {gust:wind}',
    ],
    advice: {
      tieDown: {
        when: ({ at }, { now }) => at - now >= HOUR,
        says: ['tie down or bring in anything loose', 'secure the bins and garden furniture beforehand'],
      },
      awayFromTrees: { says: ['keep away from trees and scaffolding', 'do not walk or park under trees'] },
      charge: {
        audience: 'homeowners',
        says: ['charge your phone in case the power fails', 'have a torch ready for a power cut'],
      },
    },
  }),

  strongWind: statement({
    topic: 'wind',
    rank: 69,
    tone: 'bad',
    find(scene) {
      const facts = strongestWind(scene);
      return facts && facts.gust < LIMITS.damagingGust && facts;
    },
    isRequired: () => true,
    says: ['it blows hard {wind:span}, with gusts to {gust:wind}', 'gusts reach {gust:wind} {peakAt:part}'],
    advice: {
      weighDown: {
        says: ['weigh down anything light outside', 'take in the parasol and anything else that can fly'],
      },
      crosswinds: {
        audience: 'cyclists',
        says: ['beware of crosswinds on bridges and at gaps', 'choose a sheltered route for the ride'],
      },
      lifts: {
        audience: 'skiers',
        says: ['check that the upper lifts are running', 'expect wind holds on the lifts'],
      },
      stakes: { audience: 'gardeners', says: ['stake tall plants', 'move pots out of the wind'] },
    },
  }),

  breezy: statement({
    topic: 'wind',
    rank: 42,
    tone: 'plain',
    find({ daytime: { gust, gustAt }, events, falling, hour }) {
      // A wet start to tomorrow names its own gusts.
      const isTold =
        events('wind').length > 0 ||
        (hour >= 18 && falling('rain').some(({ start, end }) => start <= gustAt && gustAt < end));
      return gust !== null && gust >= 40 && !isTold && { at: gustAt, gust };
    },
    says: ['it is blustery {at:part}, with gusts to {gust:wind}', 'gusts get up to {gust:wind} {at:part}'],
    advice: {
      headwind: {
        audience: 'cyclists',
        says: ['allow a few more minutes for a headwind', 'ride out into the wind and home with it'],
      },
      windproof: {
        when: (_, { daytime }) => (daytime.high ?? 99) < 16,
        says: ['make your outer layer a windproof one', 'take something windproof'],
      },
    },
  }),

  calm: statement({
    topic: 'wind',
    rank: 14,
    tone: 'good',
    find: ({ daytime: { gust, start }, hour, events }) =>
      gust !== null &&
      gust < 20 &&
      !events('wind').length && { at: start, when: hour < 18 ? 'today' : 'tomorrow' },
    says: ['there is hardly any wind {when}', 'the wind stays light {when}'],
    advice: {
      ride: {
        audience: 'cyclists',
        invites: (_, { daytime }) => [daytime.start, daytime.end],
        says: ['take the long way on the bike', 'make it a day for a ride'],
      },
    },
  }),
};
