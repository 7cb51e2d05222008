/** @import { Spell } from '../../outlook/types.js' */
/** @import { Scene } from '../scene.js' */
import { highest } from '../../outlook/runs.js';
import { HOUR } from '../../time.js';
import { statement } from '../types.js';

/** In centimetres: what covers a road, and what closes one. */
const DEPTHS = { cover: 1, deep: 8 };

/**
 * The deepest snow within reach that passes a test.
 * @param {Scene} scene
 * @param {(spell: Spell) => boolean} passes
 */
function snowFacts({ falling }, passes) {
  const spell = highest(falling('snow').filter(passes), ({ snow }) => snow);
  const noun = spell?.fall === 'wintry' ? 'snow or freezing rain' : 'snow';
  return (
    spell && {
      ...spell,
      at: spell.start,
      spell,
      noun,
      total: spell.snow + spell.snowSoFar,
      hourly: spell.snow / Math.max(1, (spell.end - spell.start) / HOUR),
    }
  );
}

/** @param {Spell} spell */
const isDeep = ({ snow, snowSoFar }) => snow >= DEPTHS.cover && snow + snowSoFar >= DEPTHS.deep;

const POWDER = {
  audience: 'skiers',
  says: [
    'check the road and avalanche reports before chasing powder',
    'look at the pass conditions before you drive up',
  ],
};
const SHOVEL = {
  audience: 'homeowners',
  says: ['clear paths in stages, before it packs down', 'keep the shovel by the door'],
};

export const SNOW_AND_ICE = {
  freezingRain: statement({
    topic: 'ice',
    rank: 98,
    tone: 'bad',
    isHazard: true,
    find({ falling }) {
      const spell = falling('ice').at(0);
      const noun = spell?.fall === 'coldRain' ? 'rain that may freeze on contact' : 'freezing rain';
      return spell && { at: spell.start, spell, noun };
    },
    says: ['{noun} could glaze roads and paths {spell:span}', 'expect {noun} {spell:span}'],
    advice: {
      testYourFooting: {
        when: ({ spell }) => spell.water > 0 && spell.water < 0.5,
        says: ['test your footing on steps and paths', 'slow down on bridges and ramps'],
      },
      stayOffIce: { says: ['put off any trip that can wait', 'avoid driving, and treat every path as ice'] },
      leaveTheBike: {
        audience: 'cyclists',
        says: ['leave the bike at home', 'find another way than two wheels'],
      },
    },
  }),

  freezingDrizzlePossible: statement({
    topic: 'ice',
    rank: 88,
    tone: 'bad',
    isHazard: true,
    find({ events, falling }) {
      const ice = events('ice').at(0);
      return ice && falling('ice').length === 0 && { at: ice.start, ice };
    },
    says: [
      'a little freezing drizzle is possible {ice:span}',
      'freezing drizzle could leave a thin glaze {ice:span}',
    ],
    advice: {
      testYourFooting: { says: ['test your footing on steps and paths', 'slow down on bridges and ramps'] },
    },
  }),

  icyRoads: statement({
    topic: 'frost',
    rank: 89,
    tone: 'bad',
    isHazard: true,
    find({ events, now }) {
      const ice = events('icyRoads').at(0);
      return ice && { at: ice.start, from: ice.start > now ? 'from about {at:time}' : 'now' };
    },
    says: [
      'frost after the rain means ice on wet roads {from}',
      'wet roads can turn to ice in the frost {from}',
    ],
    advice: {
      blackIce: {
        says: [
          'drive as if every dark patch were black ice',
          'leave extra room to stop, above all on bridges',
        ],
      },
      grit: {
        audience: 'homeowners',
        says: ['salt the steps and the path', 'put grit down outside your door'],
      },
      runIndoors: {
        audience: 'runners',
        says: ['move your run indoors', 'keep your run for after the thaw'],
      },
    },
  }),

  deepSnowNow: statement({
    topic: 'deep snow',
    rank: 94,
    tone: 'bad',
    isHazard: true,
    find: (scene) =>
      snowFacts(
        scene,
        (spell) => isDeep(spell) && spell.start <= scene.now && spell.snowSoFar >= DEPTHS.cover,
      ),
    says: [
      'about {hourly:snow} of {noun} an hour keeps falling {spell:span}, for a total of {total:snow}',
      'the {noun} piles up at about {hourly:snow} an hour {spell:span}, to a total of {total:snow}',
    ],
    advice: {
      stayPut: { says: ['travel only if you must', 'stay off the roads if you can'] },
      shovel: SHOVEL,
      powder: POWDER,
    },
  }),

  deepSnow: statement({
    topic: 'deep snow',
    rank: 93,
    tone: 'bad',
    isHazard: true,
    find: (scene) =>
      snowFacts(
        scene,
        (spell) => isDeep(spell) && (spell.start > scene.now || spell.snowSoFar < DEPTHS.cover),
      ),
    says: [
      'some {snow:snow} of {noun} will pile up {spell:span}',
      'a big fall of {noun} leaves {snow:snow} {spell:span}',
    ],
    advice: {
      travelFirst: {
        when: ({ start }, { now }) => start - now >= 2 * HOUR,
        invites: ({ start }, { now }) => [now, start],
        says: ['finish your travel before it starts', 'get your shopping in beforehand'],
      },
      stayPut: { says: ['travel only if you must', 'plan to stay off the roads'] },
      shovel: SHOVEL,
      powder: POWDER,
    },
  }),

  snowNow: statement({
    topic: 'falling now',
    rank: 76,
    tone: 'bad',
    find: (scene) =>
      snowFacts(scene, (spell) => spell.start <= scene.now && spell.snow >= DEPTHS.cover && !isDeep(spell)),
    isRequired: () => true,
    says: [
      'the {noun} that is falling will add about {snow:snow}',
      'another {snow:snow} of {noun} is still to come down',
    ],
    advice: {
      slowRoads: { says: ['allow extra time on the roads', 'expect slow traffic, and leave early'] },
      grip: { audience: 'runners', says: ['run in trail shoes', 'shorten your stride'] },
    },
  }),

  flurriesNow: statement({
    topic: 'falling now',
    rank: 64,
    tone: 'plain',
    find: (scene) => snowFacts(scene, (spell) => spell.start <= scene.now && spell.snow < DEPTHS.cover),
    says: ['some {noun} is falling now', 'there is {noun} in the air at the moment'],
    advice: { goodShoes: { says: ['wear shoes with some grip', 'watch for slick patches'] } },
  }),

  snowComing: statement({
    topic: 'snow later',
    rank: 78,
    tone: 'bad',
    find: (scene) =>
      snowFacts(scene, (spell) => spell.start > scene.now && spell.snow >= DEPTHS.cover && !isDeep(spell)),
    isRequired: () => true,
    says: ['{noun} leaves about {snow:snow} {spell:span}', 'expect {snow:snow} of {noun} {spell:span}'],
    advice: {
      slowRoads: {
        says: ['allow extra time on the roads once it starts', 'plan on slower travel from then on'],
      },
      snowsuits: {
        audience: 'parents',
        says: ['dig out the boots and mittens', 'have the snow gear ready for the children'],
      },
      powder: POWDER,
    },
  }),

  flurries: statement({
    topic: 'snow later',
    rank: 58,
    tone: 'plain',
    find: (scene) => snowFacts(scene, (spell) => spell.start > scene.now && spell.snow < DEPTHS.cover),
    says: ['a little {noun} falls {spell:span}', 'there is a touch of {noun} {spell:span}'],
    advice: { goodShoes: { says: ['wear shoes with some grip', 'watch for slick patches afterwards'] } },
  }),

  blowingSnow: statement({
    topic: 'drifts',
    rank: 65,
    tone: 'bad',
    find({ falling, span }) {
      const spell = falling('snow').find(
        ({ snow, start, end }) => snow >= 2 && (span(start, end).gust ?? 0) >= 50,
      );
      return spell && { at: spell.start + 1, gust: span(spell.start, spell.end).gust };
    },
    says: ['gusts of {gust:wind} will blow the snow about', 'the snow will drift in gusts of {gust:wind}'],
    advice: {
      whiteout: {
        says: ['be ready to lose sight of the road in open country', 'keep a blanket and water in the car'],
      },
    },
  }),
};
