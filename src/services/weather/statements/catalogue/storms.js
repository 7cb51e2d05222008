// Thunder and wind. What to do in a storm is the storm card's to say.
/** @import { Spell } from '../../outlook/spells.js' */
/** @import { Scene } from '../scene.js' */
import { LIMITS } from '../../limits.js';
import { highest } from '../../outlook/runs.js';
import { HOUR } from '../../time.js';
import { always, hazard, statement } from '../types.js';

/**
 * A storm, with what it brings that is worth a name.
 * @param {Spell} spell
 * @param {Scene} scene
 */
function stormOf(spell, scene) {
  const found = scene.found(spell.start, spell.end);
  const { rain } = scene.span(spell.start, spell.end);
  const storm = {
    hasHail: Boolean(found('hail').worst),
    water: rain >= LIMITS.rain.soaking ? rain : 0,
    gust: found('wind').worst?.value ?? 0,
  };
  return { at: spell.start, spell, storm };
}

/** @param {ReturnType<typeof stormOf>} facts */
const severityOf = ({ storm: { hasHail, water, gust } }) => Number(hasHail) * 1000 + gust + water;

/**
 * The first storm that is sure, and the worst of the later ones.
 * @param {Scene} scene
 */
export function stormsTold(scene) {
  const [first, ...later] = scene.sure('thunder').map((spell) => stormOf(spell, scene));
  return first ? [first, ...[highest(later, severityOf)].flatMap((worst) => worst ?? [])] : [];
}

/**
 * Whether a storm's own sentence already tells all of this spell.
 * @param {Spell} spell
 * @param {Scene} scene
 */
export const isPartOfStorm = ({ start, end }, scene) =>
  stormsTold(scene).some(({ spell }) => spell.start <= start && end <= spell.end);

/** @param {Scene} scene */
function possibleStorm(scene) {
  const spell = scene.sure('thunder').length === 0 && scene.spells('thunder').at(0);
  if (!spell) return null;
  const { chance } = scene.span(spell.start, spell.end);
  return { at: spell.start, spells: scene.spells('thunder'), isDry: (chance ?? 100) < LIMITS.littleChance };
}

/**
 * @param {Scene} scene
 * @param {'gale' | 'wind'} kind
 */
function windOf(scene, kind) {
  const spells = scene.spells(kind).filter((spell) => !isPartOfStorm(spell, scene));
  return (
    spells.length > 0 && { at: spells[0].start, spells, gust: Math.max(...spells.map(({ value }) => value)) }
  );
}

/** @type {import('../types.js').Advice<ReturnType<typeof stormOf>>} */
const COVER_THE_CAR = {
  when: ({ storm, at }, { now }) => storm.hasHail && at - now >= HOUR,
  says: 'Get the car under cover first.',
};

export const STORMS = {
  thunder: hazard({
    topic: 'thunder',
    rank: 99,
    find: (scene) => !scene.present.isThunderNear && stormsTold(scene).at(0),
    says: ['{storm:storm} {spell:span}.', 'Expect {storm:storm} {spell:span}.'],
    advice: {
      coverTheCar: COVER_THE_CAR,
      pets: {
        audience: 'pet owners',
        when: ({ at }, { now }) => at > now,
        says: 'Bring nervous pets in before then.',
      },
      inhaler: {
        audience: 'people with asthma',
        says: 'Keep your inhaler close.',
      },
    },
  }),

  thunderNearby: hazard({
    topic: 'thunder',
    rank: 99,
    find: (scene) => scene.present.isThunderNear && stormsTold(scene).at(0),
    says: ['There is thunder nearby, and the risk lasts {spell:span}.'],
  }),

  laterStorm: hazard({
    topic: 'thunder',
    rank: 98,
    find(scene) {
      const [first, later] = stormsTold(scene);
      return later && severityOf(later) <= severityOf(first) && later;
    },
    says: ['More {storm:storm} follow {spell:span}.'],
  }),

  worseStorm: hazard({
    topic: 'thunder',
    rank: 98,
    find(scene) {
      const [first, later] = stormsTold(scene);
      return later && severityOf(later) > severityOf(first) && later;
    },
    says: ['Worse comes later: {storm:storm} {spell:span}.'],
    advice: { coverTheCar: COVER_THE_CAR },
  }),

  earlierStorm: hazard({
    topic: 'thunder',
    rank: 98,
    doubtsStorms: true,
    find({ sure, beforeSure }) {
      const [spell] = beforeSure('thunder');
      return spell && sure('thunder').length > 0 && { at: spell.start, spell };
    },
    says: ['Storms could also form earlier, {spell:span}.'],
  }),

  dryThunder: hazard({
    topic: 'thunder',
    rank: 85,
    doubtsStorms: true,
    find(scene) {
      const facts = possibleStorm(scene);
      return facts?.isDry && facts;
    },
    says: ['Storms could form {spells:spans}, with little rain.'],
  }),

  thunderPossible: hazard({
    topic: 'thunder',
    rank: 85,
    doubtsStorms: true,
    find(scene) {
      const facts = possibleStorm(scene);
      return facts && !facts.isDry && facts;
    },
    says: ['Storms could form {spells:spans}.'],
  }),

  unstableAir: hazard({
    topic: 'thunder',
    rank: 80,
    doubtsStorms: true,
    find: ({ spells }) =>
      !spells('thunder').length && spells('unstable').length > 0 && { at: spells('unstable')[0].start },
    says: ['Storms could build {at:part}.', 'The air is primed for storms {at:part}.'],
  }),

  damagingWind: hazard({
    topic: 'wind',
    rank: 95,
    find: (scene) => windOf(scene, 'gale'),
    says: ['Damaging gusts of up to {gust:wind} {spells:spans}.'],
    advice: {
      tieDown: { when: ({ at }, { now }) => at - now >= HOUR, says: 'Tie down anything loose first.' },
      awayFromTrees: { says: 'Keep away from trees.' },
      charge: { audience: 'homeowners', says: 'Charge your phone in case the power fails.' },
    },
  }),

  strongWind: statement({
    topic: 'wind',
    rank: 69,
    tone: 'bad',
    find: (scene) => !scene.spells('gale').length && windOf(scene, 'wind'),
    isRequired: always,
    says: ['Very windy {spells:spans}, with gusts to {gust:wind}.'],
    advice: {
      crosswinds: { audience: 'cyclists', says: 'Beware of crosswinds on bridges.' },
      lifts: { audience: 'skiers', says: 'Check that the upper lifts are running.' },
    },
  }),

  blustery: statement({
    topic: 'wind',
    rank: 50,
    tone: 'plain',
    find({ hour, now, at, span, spells }) {
      const { gust, gustAt } = span(now, at(21));
      return (
        hour < 18 && !spells('wind').length && Number(gust) >= LIMITS.gust.blustery && { at: gustAt, gust }
      );
    },
    says: ['Blustery {at:part}, with gusts to {gust:wind}.'],
    advice: { headwind: { audience: 'cyclists', says: 'Allow a few minutes for a headwind.' } },
  }),
};
