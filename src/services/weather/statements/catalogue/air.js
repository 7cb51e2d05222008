import { LIMITS } from '../../outlook/events.js';
import { stepsIn } from '../../outlook/span.js';
import { aqiCategory, HIGH_UV } from '../../scales.js';
import { statement } from '../types.js';

/** From this AQI on, the air is "very unhealthy". */
const DANGEROUS_AIR = 200;

/** @param {number} aqi */
const factsOf = (aqi) => ({ aqi, category: aqiCategory(aqi).toLowerCase() });

const INHALER = {
  audience: 'people with asthma',
  says: ['keep your inhaler within reach', 'follow your asthma plan and keep your inhaler close'],
};

export const AIR = {
  dangerousAir: statement({
    topic: 'air',
    rank: 99,
    tone: 'bad',
    isHazard: true,
    find: ({ air }) => air && air.aqi > DANGEROUS_AIR && factsOf(air.aqi),
    says: ['the air is {category} for everyone', 'the air outside is {category} to breathe'],
    advice: {
      stayIndoors: {
        says: ['stay indoors with the windows shut', 'stay indoors and run an air filter if you have one'],
      },
    },
  }),

  unhealthyAir: statement({
    topic: 'air',
    rank: 86,
    tone: 'bad',
    isHazard: true,
    find: ({ air }) => air && air.aqi > LIMITS.badAir && air.aqi <= DANGEROUS_AIR && factsOf(air.aqi),
    says: ['the air is {category} for everyone', 'the air outside is {category} to breathe'],
    advice: {
      exerciseIndoors: {
        says: ['keep exercise indoors and the windows shut', 'cut your time outside short'],
      },
      inhaler: INHALER,
    },
  }),

  sensitiveAir: statement({
    topic: 'air',
    rank: 73,
    tone: 'bad',
    find: ({ air }) => air && air.aqi > LIMITS.poorAir && air.aqi <= LIMITS.badAir && factsOf(air.aqi),
    isRequired: () => true,
    says: ['the air is {category}', 'air quality is {category}'],
    advice: {
      takeItEasy: {
        says: [
          'limit hard effort outdoors if you have heart or lung trouble',
          'keep children and anyone with asthma from long effort outside',
        ],
      },
      inhaler: INHALER,
    },
  }),

  moderateAir: statement({
    topic: 'air',
    rank: 12,
    tone: 'plain',
    audience: 'people with asthma',
    find: ({ air }) => air && air.aqi > 50 && air.aqi <= LIMITS.poorAir && factsOf(air.aqi),
    says: ['air quality is only {category}', 'the air is rated {category}'],
    advice: {
      watchSymptoms: { says: ['ease off if your chest feels tight', 'keep an eye on any symptoms'] },
    },
  }),

  cleanAir: statement({
    topic: 'air',
    rank: 10,
    tone: 'good',
    audience: 'people with asthma',
    find: ({ air }) => air && air.aqi <= 50 && factsOf(air.aqi),
    says: ['air quality is {category}', 'the air is rated {category}'],
  }),

  strongSun: statement({
    topic: 'uv',
    rank: 43,
    tone: 'bad',
    find({ outlook, daytime }) {
      const strong = stepsIn(outlook, daytime.start, daytime.end).filter(
        ({ hour }) => hour.isDay && (hour.uv ?? 0) >= HIGH_UV,
      );
      return (
        strong.length > 0 && {
          at: Math.max(strong[0].start, outlook.now),
          uv: { start: strong[0].start, end: strong[strong.length - 1].end },
        }
      );
    },
    says: ['UV is strong enough to burn {uv:span}', 'bare skin can burn quickly {uv:span}'],
    advice: {
      sunscreen: { says: ['use sunscreen', 'wear a hat and sunscreen'] },
      shade: {
        audience: 'parents',
        says: ['keep small children in the shade', 'put sun hats on the children'],
      },
      goggles: {
        audience: 'skiers',
        says: ['wear goggles and sunscreen on the snow', 'protect your eyes and face on the slopes'],
      },
    },
  }),
};
