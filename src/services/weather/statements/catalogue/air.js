// Heat, air, fog and strong sun.
/** @import { Scene } from '../scene.js' */
import { LIMITS } from '../../limits.js';
import { highest } from '../../outlook/runs.js';
import { stepsIn } from '../../outlook/span.js';
import { hazard, statement } from '../types.js';

/** @param {Scene} scene */
function heatOf({ sure, now }) {
  const worst = highest(sure('heat'), ({ value }) => value);
  return (
    worst && {
      at: sure('heat')[0].start,
      spell: sure('heat')[0],
      highest: worst.value,
      isNow: sure('heat')[0].start <= now,
    }
  );
}

/**
 * The air that was measured within the last hours, if it lies in a band.
 * @param {Scene} scene
 * @param {number} over
 * @param {number} upTo
 */
const airBetween = ({ outlook: { air } }, over, upTo) =>
  air && air.aqi > over && air.aqi <= upTo && { aqi: air.aqi };

const FOR_THE_HEAT = {
  shade: { says: 'Keep to the shade, and drink plenty.' },
  hotCars: { audience: 'parents', says: 'Never leave a child in a parked car.' },
  pavement: { audience: 'pet owners', says: 'Walk the dog only in the cool hours.' },
};
const INHALER = { audience: 'people with asthma', says: 'Keep your inhaler close.' };

export const AIR = {
  heatNow: hazard({
    topic: 'heat',
    rank: 87,
    find(scene) {
      const facts = heatOf(scene);
      return facts?.isNow && facts;
    },
    says: ['The heat is dangerous now, and will feel as hot as {highest:temp}.'],
    advice: FOR_THE_HEAT,
  }),

  heat: hazard({
    topic: 'heat',
    rank: 87,
    find(scene) {
      const facts = heatOf(scene);
      return facts && !facts.isNow && facts;
    },
    says: ['The heat is dangerous {spell:span}, feeling as hot as {highest:temp}.'],
    advice: FOR_THE_HEAT,
  }),

  heatPossible: hazard({
    topic: 'heat',
    rank: 80,
    find: ({ spells, sure }) =>
      spells('heat').length > 0 &&
      !sure('heat').length && { at: spells('heat')[0].start, spells: spells('heat') },
    says: ['The heat could become dangerous {spells:spans}.'],
  }),

  warmNight: statement({
    topic: 'heat',
    rank: 50,
    tone: 'plain',
    find: ({ hour, night }) =>
      hour >= 18 && night.hasTemperatures && Number(night.low) >= LIMITS.heat.warmNight && { low: night.low },
    says: ['A warm night, no cooler than {low:temp}.'],
  }),

  muggy: statement({
    topic: 'heat',
    rank: 35,
    tone: 'plain',
    find: ({ present: { dewPoint } }) => Number(dewPoint) >= LIMITS.heat.muggyDewPoint && {},
    says: ['It is very humid.'],
    advice: { easyPace: { audience: 'runners', says: 'Ease your pace.' } },
  }),

  dangerousAir: hazard({
    topic: 'air',
    rank: 96,
    find: (scene) => airBetween(scene, LIMITS.aqi.dangerous, Infinity),
    says: ['The air is {aqi:air}.'],
    advice: { stayIndoors: { says: 'Stay indoors, with the windows shut.' } },
  }),

  unhealthyAir: hazard({
    topic: 'air',
    rank: 86,
    find: (scene) => airBetween(scene, LIMITS.aqi.bad, LIMITS.aqi.dangerous),
    says: ['The air is {aqi:air} for everyone.'],
    advice: { exerciseIndoors: { says: 'Keep exercise indoors.' }, inhaler: INHALER },
  }),

  sensitiveAir: hazard({
    topic: 'air',
    rank: 73,
    find: (scene) => airBetween(scene, LIMITS.aqi.poor, LIMITS.aqi.bad),
    says: ['The air is {aqi:air}.'],
    advice: { takeItEasy: { says: 'With heart or lung trouble, go easy outdoors.' }, inhaler: INHALER },
  }),

  airMayLast: hazard({
    topic: 'air',
    rank: 73,
    find: ({ outlook: { air }, spells }) =>
      !air && spells('air').length > 0 && { aqi: spells('air')[0].value },
    says: ['The air was {aqi:air} when last measured, and may still be.'],
  }),

  moderateAir: statement({
    topic: 'air',
    rank: 12,
    tone: 'plain',
    audience: 'people with asthma',
    find: (scene) => airBetween(scene, LIMITS.aqi.moderate, LIMITS.aqi.poor),
    says: ['Air quality is only {aqi:air}.'],
  }),

  fog: statement({
    topic: 'fog',
    rank: 65,
    tone: 'bad',
    find: ({ spells }) => spells('fog').length > 0 && { at: spells('fog')[0].start, spell: spells('fog')[0] },
    isRequired: (facts, { now }) => facts.at <= now,
    says: ['Fog {spell:span}.', 'Foggy {spell:span}.'],
    advice: { lights: { audience: 'drivers', says: 'Allow longer for the drive.' } },
  }),

  strongSun: statement({
    topic: 'sun',
    rank: 43,
    tone: 'plain',
    find({ outlook, now, at }) {
      const strong = stepsIn(outlook, now, at(21)).filter(
        ({ hour: { isDay, uv } }) => isDay && Number(uv) >= LIMITS.highUv,
      );
      const spell = strong.length > 0 && { start: strong[0].start, end: strong[strong.length - 1].end };
      return spell && { at: Math.max(spell.start, now), spell };
    },
    says: ['The sun is strong enough to burn {spell:span}.'],
    advice: { sunHats: { audience: 'parents', says: 'Put sun hats on the children.' } },
  }),
};
