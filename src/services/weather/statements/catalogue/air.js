// Heat, air, pollen, pressure, fog and strong sun.
/** @import { Scene } from '../scene.js' */
import { LIMITS } from '../../limits.js';
import { highest } from '../../outlook/runs.js';
import { stepsIn } from '../../outlook/span.js';
import { POLLEN_LEVELS, pollenIn } from '../../pollen.js';
import { pressureSwing } from '../../pressure.js';
import { bandOf, SCALES } from '../../scales.js';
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

/** @typedef {keyof typeof LIMITS.aqi.us} AirLimit */

/**
 * The present air, if it lies in a band.
 * @param {Scene} scene
 * @param {AirLimit} over
 * @param {AirLimit} [upTo]
 */
function airBetween({ outlook: { air, airScale } }, over, upTo) {
  const limits = LIMITS.aqi[airScale];
  return air && air.aqi > limits[over] && (!upTo || air.aqi <= limits[upTo]) && { aqi: air.aqi };
}

/**
 * Bad air to come, if it gets into a worse band than the present air is in.
 * @param {Scene} scene
 * @param {boolean} isPossible
 */
function airAhead({ outlook: { air, airScale }, found, now, until }, isPossible) {
  const worst = highest(found(now, until)('air').spells, ({ value, isAssumed }) =>
    isAssumed ? null : value,
  );
  const band = (/** @type {number} */ aqi) => bandOf(SCALES[airScale], aqi).index;
  return (
    worst?.isPossible === isPossible &&
    band(worst.value) > band(air?.aqi ?? 0) && { at: worst.start, aqi: worst.value, peak: worst.peakAt }
  );
}

/**
 * The worst pollen in what is left of the day, or from the evening on in the next, if it is of one of these levels.
 * @param {Scene} scene
 * @param {string[]} levels
 */
function pollenAhead({ outlook, now, hour, at }, levels) {
  const hours = stepsIn(outlook, hour < 18 ? now : at(30), at(hour < 18 ? 22 : 46)).map((step) => step.hour);
  const [worst] = pollenIn(hours);
  const peak = hours.find(({ pollen }) => pollen?.includes(worst));
  const level = POLLEN_LEVELS[worst?.level ?? 0].toLowerCase();
  return peak && levels.includes(level) && { kind: worst.kind, level, peak: Math.max(peak.time, now) };
}

/**
 * The change of pressure that people feel, if the next day holds one in this direction.
 * @param {Scene} scene
 * @param {1 | -1} sign
 */
function pressureAhead({ outlook, now, until }, sign) {
  const swing = pressureSwing(stepsIn(outlook, now, until).map(({ hour }) => hour));
  return swing && sign * swing.change >= LIMITS.pressure.felt && { change: swing.change, by: swing.to.time };
}

const HAY_FEVER = { topic: 'pollen', audience: 'people with hay fever or a pollen allergy' };
const MIGRAINES = { topic: 'pressure', rank: 30, audience: 'people with migraines or aching joints' };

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
    find: (scene) => airBetween(scene, 'dangerous'),
    says: ['The air is {aqi:air}.'],
    advice: { stayIndoors: { says: 'Stay indoors, with the windows shut.' } },
  }),

  unhealthyAir: hazard({
    topic: 'air',
    rank: 86,
    find: (scene) => airBetween(scene, 'bad', 'dangerous'),
    says: ['The air is {aqi:air} for everyone.'],
    advice: { exerciseIndoors: { says: 'Keep exercise indoors.' }, inhaler: INHALER },
  }),

  sensitiveAir: hazard({
    topic: 'air',
    rank: 73,
    find: (scene) => airBetween(scene, 'poor', 'bad'),
    says: ['The air is {aqi:air}.'],
    advice: { takeItEasy: { says: 'With heart or lung trouble, go easy outdoors.' }, inhaler: INHALER },
  }),

  airMayLast: hazard({
    topic: 'air',
    rank: 73,
    find: ({ outlook: { air, lastAir }, spells, now }) =>
      !air &&
      lastAir &&
      lastAir.time <= now &&
      spells('air').some(({ isAssumed }) => isAssumed) && { aqi: lastAir.aqi },
    says: ['The air was {aqi:air} when last measured, and may still be.'],
  }),

  airAhead: hazard({
    topic: 'air',
    rank: 72,
    find: (scene) => airAhead(scene, false),
    says: ['The air turns {aqi:air} by {peak:time}.'],
    advice: { inhaler: INHALER },
  }),

  airAheadPossible: hazard({
    topic: 'air',
    rank: 71,
    find: (scene) => airAhead(scene, true),
    says: ['The air could turn {aqi:air} by {peak:time}.'],
  }),

  highPollen: statement({
    ...HAY_FEVER,
    rank: 45,
    tone: 'bad',
    find: (scene) => pollenAhead(scene, ['high', 'very high']),
    says: ['{kind:text} pollen is {level:text} {peak:part}.'],
    advice: { shutWindows: { says: 'Keep the windows shut then.' } },
  }),

  somePollen: statement({
    ...HAY_FEVER,
    rank: 20,
    tone: 'plain',
    find: (scene) => pollenAhead(scene, ['low', 'moderate']),
    says: ['{kind:text} pollen is {level:text} {peak:part}, and no kind is high.'],
  }),

  pressureFalls: statement({
    ...MIGRAINES,
    tone: 'bad',
    find: (scene) => pressureAhead(scene, -1),
    says: ['Pressure falls by {change:pressure} until {by:time}.'],
  }),

  pressureRises: statement({
    ...MIGRAINES,
    tone: 'bad',
    find: (scene) => pressureAhead(scene, 1),
    says: ['Pressure rises by {change:pressure} until {by:time}.'],
  }),

  moderateAir: statement({
    topic: 'air',
    rank: 12,
    tone: 'plain',
    audience: 'people with asthma',
    find: (scene) => airBetween(scene, 'moderate', 'poor'),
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
