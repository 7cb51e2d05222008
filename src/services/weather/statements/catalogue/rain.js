// The rain card times the next two hours, so these say what it does not: how much, and what follows.
/** @import { Spell } from '../../outlook/spells.js' */
/** @import { Scene } from '../scene.js' */
/** @import { Advice } from '../types.js' */
import { groupOf } from '../../conditions.js';
import { LIMITS } from '../../limits.js';
import { isDry } from '../../outlook/findings.js';
import { RAIN_WINDOW } from '../../outlook/pieces.js';
import { highest } from '../../outlook/runs.js';
import { spanOf } from '../../outlook/span.js';
import { DAY } from '../../time.js';
import { always, hazard, statement } from '../types.js';
import { isPartOfStorm } from './storms.js';

/** @param {Spell | false | undefined} spell */
const factsOf = (spell) => spell && { at: spell.start, spell, water: spell.water };

/** @typedef {NonNullable<Exclude<ReturnType<typeof factsOf>, false>>} RainFacts */

/**
 * The rain that is sure, and that no hazard's sentence tells.
 * @param {Scene} scene
 */
const plainRain = (scene) =>
  scene
    .sure('rain')
    .filter((spell) => !isPartOfStorm(spell, scene))
    .filter(
      ({ start, end }) => !scene.sure('downpour').some((each) => each.start <= start && end <= each.end),
    );

/**
 * The rain that is falling, if it is of a sort.
 * @param {(spell: Spell) => unknown} holds
 * @returns {(scene: Scene) => ReturnType<typeof factsOf>}
 */
const nowThat = (holds) => (scene) =>
  factsOf(plainRain(scene).find((spell) => spell.start <= scene.now && holds(spell)));

/** @param {Scene} scene */
const comingSoon = (scene) =>
  plainRain(scene).find(({ start }) => start > scene.now && start <= scene.now + RAIN_WINDOW);

/**
 * Once it is evening, the rain of the hours in which most people leave home.
 * @param {Scene} scene
 */
function atTomorrowsStart(scene) {
  const { hour, at, now, span } = scene;
  const spell =
    hour >= 18 &&
    plainRain(scene).find(({ start, end }) => start > now + RAIN_WINDOW && start < at(33) && end > at(30));
  if (!spell) return null;
  const { low, gust } = span(Math.max(spell.start, at(30)), Math.min(spell.end, at(33)));
  return low === null
    ? null
    : { at: spell.start, spell, low, gust, isWindy: Number(gust) >= LIMITS.gust.blustery };
}

/**
 * The wettest of the spells beyond the rain card that nothing else tells.
 * @param {Scene} scene
 */
function wettestLater(scene) {
  const told = atTomorrowsStart(scene)?.spell;
  return highest(
    plainRain(scene).filter((each) => each.start > scene.now + RAIN_WINDOW && each !== told),
    ({ water }) => water,
  );
}

/**
 * Whether this spell is the first of today's weather, after a morning of sun.
 * @param {Spell | undefined} spell
 * @param {Scene} scene
 */
const followsBrightMorning = (spell, { hour, now, at, span, found, present }) =>
  spell !== undefined &&
  present.isDay &&
  hour < 11 &&
  spell.start >= at(12) &&
  spell.start < at(22) &&
  isDry(found(now, at(12))) &&
  groupOf(span(now, at(12)).condition) === 'clear';

/**
 * The likeliest rain or snow that is only possible, where none is sure before it.
 * @param {Scene} scene
 */
function likeliest({ spells, sure, now }) {
  const possible = [...spells('rain'), ...spells('snow')].filter(({ isPossible }) => isPossible);
  // The rain card has the chance of the next two hours.
  const spell = highest(possible, ({ chance, end }) => Number(chance) + (end > now + RAIN_WINDOW ? 100 : 0));
  const isTold =
    spell && [...sure('wet'), ...spells('thunder')].some(({ start }) => start < spell.end + RAIN_WINDOW);
  return spell && !isTold && { at: spell.start, spell, chance: spell.chance };
}

/**
 * @param {Scene} scene
 * @param {'rain' | 'snow'} kind
 * @param {number} least
 */
function fallen({ outlook, now, spells }, kind, least) {
  const amount = spanOf(outlook, now - DAY, now)[kind];
  return amount >= least && !spells(kind).some(({ start }) => start <= now) && { at: now - 1, amount };
}

/** @type {Record<string, Advice<RainFacts>>} */
const FOR_THE_WET = {
  braking: { audience: 'cyclists', says: 'Allow for longer braking on the bike.' },
  raincoats: { audience: 'parents', says: 'Send the children out in raincoats.' },
  skipWatering: {
    audience: 'gardeners',
    when: ({ water }) => water >= LIMITS.rain.soaking,
    says: 'The garden will not need watering.',
  },
};

const isSoaking = (/** @type {RainFacts} */ { water }) => water >= LIMITS.rain.soaking;

export const RAIN = {
  floodingRain: hazard({
    topic: 'heavy rain',
    rank: 90,
    find: (scene) =>
      factsOf(
        highest(
          scene.sure('downpour').filter((spell) => !isPartOfStorm(spell, scene)),
          ({ water }) => water,
        ),
      ),
    says: ['About {water:rain} of rain {spell:span}, enough to flood low roads.'],
    advice: {
      floodedRoads: { says: 'Never drive into standing water.' },
      drains: { audience: 'homeowners', says: 'Check that the drains are clear.' },
    },
  }),

  rainNow: statement({
    topic: 'falling now',
    rank: 72,
    tone: 'bad',
    find: nowThat(({ isOpen, isFine, water }) => !isOpen && !isFine && water >= LIMITS.rain.some),
    says: ['About {water:rain} of this rain is still to fall.'],
    advice: FOR_THE_WET,
  }),

  rainGoesOn: statement({
    topic: 'falling now',
    rank: 72,
    tone: 'bad',
    find: nowThat(({ isOpen }) => isOpen),
    says: ['It is not yet clear when this rain will stop.'],
    advice: FOR_THE_WET,
  }),

  drizzleNow: statement({
    topic: 'falling now',
    rank: 51,
    tone: 'bad',
    find: nowThat(({ isOpen, isFine, water }) => !isOpen && isFine && water >= LIMITS.rain.some),
    says: ['The drizzle is slow to clear, but adds up to only {water:rain}.'],
  }),

  lightRainNow: statement({
    topic: 'falling now',
    rank: 51,
    tone: 'bad',
    find: nowThat(({ isOpen, water }) => !isOpen && water < LIMITS.rain.some),
    says: ['It is damp out, but this rain will not add up to much.'],
  }),

  rainSoon: statement({
    topic: 'rain soon',
    rank: 68,
    tone: 'bad',
    find(scene) {
      const spell = comingSoon(scene);
      return spell && spell.water >= LIMITS.rain.some && factsOf(spell);
    },
    isRequired: isSoaking,
    says: ['About {water:rain} of rain is on the way.'],
    advice: FOR_THE_WET,
  }),

  showerSoon: statement({
    topic: 'rain soon',
    rank: 52,
    tone: 'bad',
    find(scene) {
      const spell = comingSoon(scene);
      return spell && spell.water < LIMITS.rain.some && factsOf(spell);
    },
    says: ['A little rain is on the way.'],
  }),

  dryAfterwards: statement({
    topic: 'after',
    rank: 50,
    tone: 'good',
    find({ sure, now, at, hour, found }) {
      const [first] = sure('wet');
      const isSoonOver = first && !first.isOpen && first.start <= now + RAIN_WINDOW && first.end < at(20);
      return isSoonOver && hour >= 5 && isDry(found(first.end, at(24))) && { at: first.end };
    },
    says: ['After {at:time} it stays dry for the rest of the day.'],
  }),

  wetStartTomorrow: statement({
    topic: 'tomorrow morning',
    rank: 66,
    tone: 'bad',
    find(scene) {
      const facts = atTomorrowsStart(scene);
      return facts && !facts.isWindy && facts;
    },
    isRequired: always,
    says: ['You wake to {low:temp}, with {spell:fall} {spell:span}.'],
  }),

  wildStartTomorrow: statement({
    topic: 'tomorrow morning',
    rank: 66,
    tone: 'bad',
    find(scene) {
      const facts = atTomorrowsStart(scene);
      return facts?.isWindy && facts;
    },
    isRequired: always,
    says: ['You wake to {low:temp}, with {spell:fall} {spell:span} and gusts of {gust:wind}.'],
  }),

  soakingLater: statement({
    topic: 'rain later',
    rank: 74,
    tone: 'bad',
    find(scene) {
      const facts = factsOf(wettestLater(scene));
      return facts && isSoaking(facts) && facts;
    },
    isRequired: always,
    says: [
      'Expect {water:rain} of rain {spell:span}.',
      'Properly wet {spell:span}, with {water:rain} of rain.',
    ],
    advice: FOR_THE_WET,
  }),

  brightThenWet: statement({
    topic: 'rain later',
    rank: 63,
    tone: 'plain',
    find(scene) {
      const facts = factsOf(wettestLater(scene));
      // Beside a hazard, even half a sentence of sun would make light of it.
      const isAlone =
        scene.spells('wet').length === 1 && !scene.spells('gale').length && !scene.spells('air').length;
      return facts && !isSoaking(facts) && isAlone && followsBrightMorning(facts.spell, scene) && facts;
    },
    says: ['A bright morning, then {spell:fall} {spell:span}.'],
    advice: FOR_THE_WET,
  }),

  rainLater: statement({
    topic: 'rain later',
    rank: 62,
    tone: 'bad',
    find(scene) {
      const facts = factsOf(wettestLater(scene));
      return facts && !isSoaking(facts) && facts;
    },
    says: ['{spell:fall} {spell:span}.', 'Expect {spell:fall} {spell:span}.'],
    advice: FOR_THE_WET,
  }),

  rainPossible: statement({
    topic: 'rain later',
    rank: 54,
    tone: 'bad',
    find(scene) {
      const facts = likeliest(scene);
      return facts && Boolean(facts.chance) && facts;
    },
    says: ['There is {chance:chance} of {spell:fall} {at:part}.'],
  }),

  // Finer data has found what the hour did not expect, so the hour's chance says nothing.
  rainMayCome: statement({
    topic: 'rain later',
    rank: 54,
    tone: 'bad',
    find(scene) {
      const facts = likeliest(scene);
      return facts && !facts.chance && facts;
    },
    says: ['There may be {spell:fall} {spell:span}.'],
  }),

  snowFell: statement({
    topic: 'fallen',
    rank: 60,
    tone: 'plain',
    find: (scene) => fallen(scene, 'snow', LIMITS.snow.names),
    isRequired: ({ amount }) => amount >= LIMITS.snow.deep,
    says: ['About {amount:snow} of snow has fallen since this time yesterday.'],
  }),

  rainFell: statement({
    topic: 'fallen',
    rank: 50,
    tone: 'plain',
    find: (scene) => fallen(scene, 'rain', LIMITS.rain.flood),
    says: ['About {amount:rain} of rain has fallen since this time yesterday.'],
  }),
};

/** A push has no rain card beside it, and has already given the morning's temperature. */
export const PUSHED_RAIN = {
  rainNow: { ...RAIN.rainNow, says: ['{spell:fall} {spell:span}, with about {water:rain} to come.'] },
  drizzleNow: { ...RAIN.drizzleNow, says: ['Drizzle {spell:span}.'] },
  lightRainNow: { ...RAIN.lightRainNow, says: ['{spell:fall} {spell:span}.'] },
  rainSoon: { ...RAIN.rainSoon, says: ['About {water:rain} of rain {spell:span}.'] },
  showerSoon: { ...RAIN.showerSoon, says: ['A little rain {spell:span}.'] },
  wetStartTomorrow: { ...RAIN.wetStartTomorrow, says: ['Expect {spell:fall} {spell:span}.'] },
  wildStartTomorrow: {
    ...RAIN.wildStartTomorrow,
    says: ['Expect {spell:fall} {spell:span}, with gusts of {gust:wind}.'],
  },
};
