// Ice, snow, frost and cold.
/** @import { Spell } from '../../outlook/spells.js' */
/** @import { Scene } from '../scene.js' */
import { LIMITS } from '../../limits.js';
import { highest, lowest } from '../../outlook/runs.js';
import { samplesIn, spanOf } from '../../outlook/span.js';
import { DAY, HOUR } from '../../time.js';
import { always, hazard, statement } from '../types.js';

/**
 * The deepest snow within reach that passes a test.
 * @param {Scene} scene
 * @param {(facts: { spell: Spell, soFar: number, isDeep: boolean }) => boolean} passes
 */
function snowOf({ outlook, now, sure }, passes) {
  const all = sure('snow').map((spell) => {
    const soFar = spell.start <= now ? spanOf(outlook, now - DAY / 2, now).snow : 0;
    const { snow } = spell;
    const hourly = snow / Math.max(1, (spell.end - spell.start) / HOUR);
    const isDeep = snow >= LIMITS.snow.cover && snow + soFar >= LIMITS.snow.deep;
    return { at: spell.start, spell, snow, soFar, hourly, total: snow + soFar, isDeep };
  });
  return highest(all.filter(passes), ({ snow }) => snow);
}

/**
 * The frost of the coming or present night. Where wet roads freeze, that statement names it.
 * @param {Scene} scene
 */
function frostTonight({ spells, night }) {
  const frost = spells('frost').find(({ start }) => start <= night.end);
  return (
    frost && !spells('icyRoads').length && { at: frost.start, low: frost.value, isPossible: frost.isPossible }
  );
}

/**
 * From mid-afternoon on, there is still time to act on a frost.
 * @param {unknown} _facts
 * @param {Scene} scene
 */
const isFrostNear = (_facts, { hour }) => hour >= 15 || hour < 8;

/** @param {Scene} scene */
function coldOf({ sure, now, present }) {
  const all = sure('cold');
  const worst = lowest(all, ({ value }) => value);
  const felt = Math.min(present.feels ?? Infinity, present.temp ?? Infinity);
  return worst && { at: all[0].start, spells: all, lowest: worst.value, felt, isNow: all[0].start <= now };
}

/** @param {Spell[]} spells */
const timesOf = (spells) => spells.length > 0 && { at: spells[0].start, spells };

const FOR_THE_ICE = {
  stayOffIce: { says: 'Put off any trip that can wait.' },
  leaveTheBike: { audience: 'cyclists', says: 'Leave the bike at home.' },
};
const COVER_PLANTS = { audience: 'gardeners', says: 'Cover any tender plants.' };
const SLOW_ROADS = { says: 'The roads will be slow.' };
const STAY_PUT = { says: 'Travel only if you must.' };
const SHOVEL = { audience: 'homeowners', says: 'Clear paths in stages, before it packs down.' };
const FOR_THE_COLD = {
  coverSkin: { says: 'Cover all bare skin.' },
  pipes: { audience: 'homeowners', says: 'Protect pipes on outside walls.' },
  paws: { audience: 'pet owners', says: 'Keep dog walks to a few minutes.' },
};

export const WINTER = {
  freezingRain: hazard({
    topic: 'ice',
    rank: 97,
    find: (scene) => scene.sure('freezingRain').length > 0 && timesOf(scene.sure('ice')),
    says: ['Freezing rain could glaze roads and paths {spells:spans}.'],
    advice: FOR_THE_ICE,
  }),

  rainMayFreeze: hazard({
    topic: 'ice',
    rank: 97,
    find: (scene) => scene.sure('freezingRain').length === 0 && timesOf(scene.sure('ice')),
    says: ['What falls {spells:spans} could freeze on roads and paths.'],
    advice: FOR_THE_ICE,
  }),

  icePossible: hazard({
    topic: 'ice',
    rank: 88,
    find: (scene) => timesOf(scene.beforeSure('ice')),
    says: ['A thin glaze of ice is possible {spells:spans}.'],
    advice: { footing: { says: 'Take care on steps and bridges.' } },
  }),

  icyRoads: hazard({
    topic: 'frost',
    rank: 89,
    find: ({ sure, now }) => Number(sure('icyRoads').at(0)?.start) > now && { at: sure('icyRoads')[0].start },
    says: ['Frost after the rain means ice on wet roads from about {at:time}.'],
    advice: {
      blackIce: { says: 'Leave extra room to stop.' },
      grit: { audience: 'homeowners', says: 'Salt the steps.' },
    },
  }),

  icyRoadsNow: hazard({
    topic: 'frost',
    rank: 89,
    find: ({ sure, now }) => sure('icyRoads').at(0)?.start === now && {},
    says: ['Wet roads may have frozen.'],
    advice: { blackIce: { says: 'Leave extra room to stop.' } },
  }),

  icyRoadsPossible: hazard({
    topic: 'frost',
    rank: 82,
    find: ({ spells, sure }) => !sure('icyRoads').length && timesOf(spells('icyRoads')),
    says: ['Wet roads could freeze {spells:spans}.'],
  }),

  deepSnowNow: hazard({
    topic: 'snow',
    rank: 94,
    find: (scene) => snowOf(scene, ({ isDeep, soFar }) => isDeep && soFar >= LIMITS.snow.cover),
    says: ['Snow piles up at {hourly:snow} an hour {spell:span}, to a total of {total:snow}.'],
    advice: { stayPut: STAY_PUT, shovel: SHOVEL },
  }),

  deepSnow: hazard({
    topic: 'snow',
    rank: 93,
    find: (scene) => snowOf(scene, ({ isDeep, soFar }) => isDeep && soFar < LIMITS.snow.cover),
    says: ['About {snow:snow} of snow {spell:span}.'],
    advice: {
      slowRoads: { ...SLOW_ROADS, when: ({ at }, { now }) => at - now >= 2 * HOUR },
      stayPut: STAY_PUT,
      shovel: SHOVEL,
      powder: { audience: 'skiers', says: 'Check the road and avalanche reports first.' },
    },
  }),

  snow: statement({
    topic: 'falling snow',
    rank: 78,
    tone: 'bad',
    find: (scene) => snowOf(scene, ({ isDeep, spell }) => !isDeep && spell.snow >= LIMITS.snow.cover),
    isRequired: always,
    says: ['{spell:fall} {spell:span}, leaving about {snow:snow}.'],
    advice: { snowsuits: { audience: 'parents', says: 'Dig out the boots and mittens.' } },
  }),

  flurries: statement({
    topic: 'falling snow',
    rank: 58,
    tone: 'bad',
    find: (scene) => snowOf(scene, ({ spell }) => spell.snow < LIMITS.snow.cover),
    says: ['{spell:fall} {spell:span}, hardly enough to settle.'],
  }),

  bitterColdNow: hazard({
    topic: 'cold',
    rank: 87,
    find(scene) {
      const facts = coldOf(scene);
      return facts?.isNow && facts;
    },
    says: ['The cold is dangerous now: it feels like {felt:temp}.'],
    advice: FOR_THE_COLD,
  }),

  bitterCold: hazard({
    topic: 'cold',
    rank: 87,
    find(scene) {
      const facts = coldOf(scene);
      return facts && !facts.isNow && facts;
    },
    says: ['Dangerous cold {spells:spans}, feeling as low as {lowest:temp}.'],
    advice: FOR_THE_COLD,
  }),

  bitterColdPossible: hazard({
    topic: 'cold',
    rank: 80,
    find: ({ spells, sure }) => !sure('cold').length && timesOf(spells('cold')),
    says: ['The cold could become dangerous {spells:spans}.'],
  }),

  frost: statement({
    topic: 'frost',
    rank: 63,
    tone: 'bad',
    find(scene) {
      const facts = frostTonight(scene);
      return facts && !facts.isPossible && facts.at > scene.now && facts;
    },
    isRequired: isFrostNear,
    says: ['Frost from about {at:time}.', 'Expect a frost from about {at:time}.'],
    advice: {
      coverPlants: COVER_PLANTS,
      scrape: { audience: 'drivers', says: 'Leave time to scrape the car.' },
    },
  }),

  frostNow: statement({
    topic: 'frost',
    rank: 61,
    tone: 'bad',
    find(scene) {
      const facts = frostTonight(scene);
      return facts && !facts.isPossible && facts.at <= scene.now && facts;
    },
    isRequired: isFrostNear,
    says: ['A frost has set in.'],
    advice: { scrape: { audience: 'drivers', says: 'Leave time to scrape the car.' } },
  }),

  groundFrost: statement({
    topic: 'frost',
    rank: 55,
    tone: 'bad',
    find(scene) {
      const facts = frostTonight(scene);
      return facts && facts.isPossible && facts;
    },
    isRequired: isFrostNear,
    says: ['Frost is possible on grass and cars {at:part}.'],
    advice: { coverPlants: COVER_PLANTS },
  }),

  coldMorning: statement({
    topic: 'cold',
    rank: 67,
    tone: 'plain',
    find({ hour, now, present: { temp, feels }, spells, sure }) {
      const isCold = temp !== null && (feels ?? temp) <= 0 && !spells('cold').length;
      // Snow or ice that is falling says as much.
      const isWintry = [...sure('snow'), ...sure('ice')].some(({ start }) => start <= now);
      return hour >= 4 && hour < 10 && isCold && !isWintry && { start: { temp, feels } };
    },
    isRequired: always,
    says: ['A cold start, at {start:felt}.'],
    advice: { scarf: { audience: 'people with asthma', says: 'Breathe through a scarf.' } },
  }),

  coldStartTomorrow: statement({
    topic: 'tomorrow morning',
    rank: 50,
    tone: 'plain',
    find({ outlook, hour, at, spells }) {
      const samples = hour >= 18 && !spells('cold').length ? samplesIn(outlook, at(30), at(33)) : [];
      const start = lowest(samples, ({ temp, feels }) => (temp === null ? null : (feels ?? temp)));
      return start && Number(start.feels ?? start.temp) <= LIMITS.cold.chilly && { at: at(30), start };
    },
    says: ['You wake to {start:felt}.'],
  }),

  turningColder: statement({
    topic: 'trend',
    rank: 71,
    tone: 'plain',
    find({ outlook, now, at, hour, present: { temp } }) {
      if (hour < 5 || hour >= 14 || temp === null) return null;
      const samples = samplesIn(outlook, now, at(19));
      const end =
        samples.find((sample) => temp > LIMITS.cold.chilly && Math.round(sample.temp ?? 1) <= 0) ??
        samples.at(-1);
      const staysDown = samples.every((sample) => sample.temp !== null && sample.temp <= temp + 1);
      return (
        end &&
        staysDown &&
        temp - Number(end.temp) >= LIMITS.change.marked && { temp, low: end.temp, by: end.time }
      );
    },
    isRequired: always,
    says: ['It is {temp:temp} now, but falls to {low:temp} by {by:time}.'],
    advice: { dressForLater: { says: 'Dress for the way home.' } },
  }),
};
