/** @import { Spell } from '../../outlook/types.js' */
/** @import { Scene } from '../scene.js' */
import { floods } from '../../falls.js';
import { RAIN_WINDOW } from '../../outlook/pieces.js';
import { highest } from '../../outlook/runs.js';
import { stepsIn } from '../../outlook/span.js';
import { UNSETTLED } from '../../outlook/week.js';
import { HOUR } from '../../time.js';
import { statement } from '../types.js';
import { AMOUNTS, BEFORE, DRESS } from './rainAdvice.js';

/**
 * @param {Spell} spell
 * @param {Scene} scene
 */
function factsOf(spell, { span, episodes }) {
  const { gust, low, feelsLow } = span(spell.start, spell.end);
  const kind = spell.isBroken ? 'on-and-off rain' : spell.strength === 'light' ? 'light rain' : 'rain';
  // The rain card names the next rain, so a later one must not pass for that.
  const noun = episodes.some((each) => each.family === 'rain' && each.start < spell.start)
    ? 'more rain'
    : kind;
  return { ...spell, at: spell.start, spell, gust, low, feelsLow, noun };
}

/**
 * Whether the statement about thunder already gives this episode's times.
 * @param {Spell} spell
 * @param {Scene} scene
 */
function comesWithThunder({ start, end }, { events }) {
  const storm = events('thunder').find(({ isPossible }) => !isPossible);
  return storm !== undefined && storm.start <= start && storm.end >= end;
}

/**
 * The episode in the hours in which most people leave home tomorrow, once it is evening.
 * @param {Scene} scene
 */
const atTomorrowsStart = ({ hour, at, falling, now }) =>
  hour >= 18
    ? falling('rain').find(
        (each) => each.start > now + RAIN_WINDOW && each.start < at(33) && each.end > at(30) && !floods(each),
      )
    : undefined;

/**
 * The wettest of the episodes that no other statement tells of: one that is far off, or a later one.
 * @param {Scene} scene
 */
function wettestLater(scene) {
  const { now, falling } = scene;
  const later = falling('rain').filter(
    (each) => each.start > now + RAIN_WINDOW && !floods(each) && each !== atTomorrowsStart(scene),
  );
  return highest(
    later.filter((each) => !comesWithThunder(each, scene) || each.water >= AMOUNTS.soaking),
    ({ water }) => water,
  );
}

export const RAIN = {
  floodingRain: statement({
    topic: 'heavy rain',
    rank: 90,
    tone: 'bad',
    isHazard: true,
    find(scene) {
      const spell = highest(scene.falling('rain').filter(floods), ({ water }) => water);
      return (
        spell && {
          ...factsOf(spell, scene),
          when: comesWithThunder(spell, scene) ? 'in the storms' : '{spell:span}',
        }
      );
    },
    says: [
      'about {water:rain} of rain will come down {when}',
      'expect a drenching {when}, with some {water:rain} of rain',
    ],
    advice: {
      floodedRoads: { says: ['never drive into standing water', 'stay away from underpasses and low roads'] },
      drains: {
        audience: 'homeowners',
        says: ['make sure that drains and gutters are clear', 'check the drains around the house'],
      },
    },
  }),

  rainNow: statement({
    topic: 'falling now',
    rank: 72,
    tone: 'bad',
    find(scene) {
      const spell = scene.falling('rain').find(({ start }) => start <= scene.now);
      return spell && !floods(spell) && spell.water >= AMOUNTS.some && factsOf(spell, scene);
    },
    says: [
      'it is raining, with about {water:rain} still to come',
      'this rain has another {water:rain} or so in it',
    ],
    advice: {
      waitItOut: {
        when: ({ end, isOpen }, { now, isLight }) =>
          !isOpen && end - now <= RAIN_WINDOW && isLight(end, end + HOUR),
        invites: ({ end }) => [end, end + HOUR],
        says: ['wait until {end:time} if you can', 'hold off going out until {end:time}'],
      },
      ...DRESS,
    },
  }),

  lightRainNow: statement({
    topic: 'falling now',
    rank: 70,
    tone: 'plain',
    find(scene) {
      const spell = scene.falling('rain').find(({ start }) => start <= scene.now);
      return spell && spell.water < AMOUNTS.some && factsOf(spell, scene);
    },
    says: ['some rain is falling now', 'it is wet out at the moment'],
    advice: DRESS,
  }),

  rainSoon: statement({
    topic: 'rain soon',
    rank: 68,
    tone: 'bad',
    find(scene) {
      const { now } = scene;
      const spell = scene.falling('rain').find(({ start }) => start > now && start <= now + RAIN_WINDOW);
      return spell && !floods(spell) && spell.water >= AMOUNTS.some && factsOf(spell, scene);
    },
    isRequired: ({ water }) => water >= AMOUNTS.soaking,
    says: ['the coming rain should add up to about {water:rain}', 'about {water:rain} of rain is on its way'],
    advice: {
      beBack: {
        when: ({ start, source }, { now, isLight }) =>
          source === 'slot' && start - now >= HOUR / 2 && isLight(now, start),
        invites: ({ start }, { now }) => [now, start],
        says: ['be back by {start:time} to stay dry', 'run any quick errand before {start:time}'],
      },
      ...DRESS,
    },
  }),

  showerSoon: statement({
    topic: 'rain soon',
    rank: 60,
    tone: 'plain',
    find(scene) {
      const { now } = scene;
      const spell = scene.falling('rain').find(({ start }) => start > now && start <= now + RAIN_WINDOW);
      return spell && spell.water > 0 && spell.water < AMOUNTS.some && !spell.isOpen && factsOf(spell, scene);
    },
    says: ['the rain that is nearly here will barely wet the ground', 'the next rain is only a sprinkle'],
  }),

  wetStartTomorrow: statement({
    topic: 'tomorrow morning',
    rank: 66,
    tone: 'bad',
    find(scene) {
      const spell = atTomorrowsStart(scene);
      if (!spell) return null;
      const { low, gust } = scene.span(
        Math.max(spell.start, scene.at(30)),
        Math.min(spell.end, scene.at(33)),
      );
      const gusts = (gust ?? 0) >= 40 ? ' and gusts of {gust:wind}' : '';
      return low !== null && { ...factsOf(spell, scene), low, gust, gusts };
    },
    isRequired: () => true,
    says: [
      'the morning starts wet at {low:temp}, with rain {spell:span}{gusts}',
      'you wake to {low:temp}, with rain {spell:span}{gusts}',
    ],
    advice: {
      layOut: { says: ['put your rain gear out tonight', 'leave a little extra time for the morning trip'] },
      ...DRESS,
    },
  }),

  soakingLater: statement({
    topic: 'rain later',
    rank: 74,
    tone: 'bad',
    find(scene) {
      const spell = wettestLater(scene);
      if (!spell || spell.water < AMOUNTS.soaking) return null;
      // Another statement may tell of a wetter one, beside which this is not the main event.
      const wetter = scene.falling('rain').find(({ water }) => water > spell.water);
      return {
        ...factsOf(spell, scene),
        name: wetter ? 'a spell of rain' : 'the main rain',
        wet: wetter && wetter.start < spell.start ? 'wet again' : 'properly wet',
      };
    },
    isRequired: () => true,
    says: [
      '{name} brings {water:rain} {spell:span}',
      'expect {water:rain} of rain {spell:span}',
      'it turns {wet} {spell:span}, with {water:rain} of rain',
    ],
    advice: { waterproofs: DRESS.waterproofs, ...BEFORE },
  }),

  rainLater: statement({
    topic: 'rain later',
    rank: 62,
    tone: 'bad',
    find(scene) {
      const spell = wettestLater(scene);
      return spell && spell.water < AMOUNTS.soaking && factsOf(spell, scene);
    },
    says: ['{noun} falls {spell:span}', 'expect {noun} {spell:span}', 'there is {noun} {spell:span}'],
    advice: BEFORE,
  }),

  showersPossible: statement({
    topic: 'rain later',
    rank: 52,
    tone: 'bad',
    find({ outlook, now, daytime, episodes, events }) {
      const step = highest(stepsIn(outlook, now, daytime.end), ({ chance }) => chance);
      const isTold = [...episodes, ...events('thunder'), ...events('ice')].some(
        ({ start }) => start < daytime.end + HOUR,
      );
      if (!step || isTold || Number(step.chance) < UNSETTLED) return null;
      const noun = (step.hour.temp ?? 0) < 0 ? 'a snow shower' : 'a shower';
      return { at: Math.max(step.start, now), chance: step.chance, noun };
    },
    says: ['{noun} could catch you out {at:part}', 'there is a real chance of {noun} {at:part}'],
    advice: { justInCase: { says: ['take a jacket in case', 'keep a wet-weather plan in reserve'] } },
  }),

  rainOnRideHome: statement({
    topic: 'commute',
    rank: 45,
    tone: 'bad',
    audience: 'commuters',
    find: ({ hour, at, span }) => hour < 15 && span(at(16), at(19)).rain >= 0.5 && { at: at(16) },
    says: ['the trip home will meet some rain', 'rain falls during the evening rush'],
    advice: {
      packForLater: { says: ['pack rain gear before you leave', 'take your waterproofs with you now'] },
    },
  }),
};

export const PUSHED_RAIN = {
  // A push has opened with the morning's temperature already.
  rainTomorrowMorning: statement({
    ...RAIN.wetStartTomorrow,
    says: ['there is rain {spell:span}{gusts}', 'expect rain {spell:span}{gusts}'],
  }),
};
