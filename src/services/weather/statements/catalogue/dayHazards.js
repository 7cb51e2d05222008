import { iceName } from '../../dayWords.js';
import { aqiCategory } from '../../scales.js';
import { dayStatement } from '../types.js';

export const DAY_HAZARDS = {
  dayThunder: dayStatement({
    topic: 'thunder',
    rank: 97,
    tone: 'bad',
    isHazard: true,
    find: ({ hazards: { thunder } }) =>
      thunder && {
        at: thunder.when?.start,
        when: thunder.when,
        likelihood: thunder.isPossible ? 'possible' : 'forecast',
      },
    says: ['thunderstorms are {likelihood} {when:window}', 'thunder is {likelihood} {when:window}'],
    advice: {
      beIndoors: {
        when: ({ when }) => when,
        says: ['plan to be near shelter then', 'keep outdoor plans clear of that time'],
      },
      checkNearer: { says: ['keep outdoor plans flexible', 'have an indoor option ready'] },
    },
  }),

  dayIce: dayStatement({
    topic: 'ice',
    rank: 98,
    tone: 'bad',
    isHazard: true,
    find: (day) => {
      const { ice } = day.hazards;
      return ice && { at: ice.when?.start, when: ice.when, what: iceName(day).toLowerCase() };
    },
    says: ['{what} could glaze roads and paths {when:window}', '{what} is a risk {when:window}'],
    advice: {
      noDriving: { says: ['plan not to drive if you can help it', 'move any trip that can be moved'] },
    },
  }),

  dayIcyRoads: dayStatement({
    topic: 'icy roads',
    rank: 88,
    tone: 'bad',
    isHazard: true,
    find: ({ hazards: { icyRoads } }, { now }) =>
      icyRoads && { at: icyRoads.start, from: icyRoads.start <= now ? 'now' : 'from about {at:clock}' },
    says: ['wet roads are icy {from}', 'frost after rain means ice underfoot {from}'],
    advice: { slowTrips: { says: ['allow longer for any trip', 'wear shoes with grip'] } },
  }),

  dayGale: dayStatement({
    topic: 'wind',
    rank: 95,
    tone: 'bad',
    isHazard: true,
    find: ({ hazards, rest }) => hazards.wind && { at: rest.gustAt, gust: hazards.wind.value },
    says: ['damaging gusts reach {gust:wind}', 'a gale gusts to {gust:wind}'],
    advice: {
      noWoods: { says: ['plan nothing among trees or on the water', 'expect delays if you travel'] },
    },
  }),

  dayFlood: dayStatement({
    topic: 'rain',
    rank: 90,
    tone: 'bad',
    isHazard: true,
    find: ({ hazards: { flood } }) => flood && { at: flood.start, spell: flood },
    says: [
      'enough rain falls {spell:window} to flood low roads',
      'the rain {spell:window} could flood low ground',
    ],
    advice: { highRoad: { says: ['plan a route without underpasses', 'keep away from streams and fords'] } },
  }),

  dayHeat: dayStatement({
    topic: 'temperature',
    rank: 89,
    tone: 'bad',
    isHazard: true,
    find: ({ hazards: { heat } }) =>
      heat && { peak: heat.value, felt: heat.isFelt ? ', feeling like {peak:temp}' : '' },
    says: ['the heat is dangerous{felt}', 'it gets dangerously hot{felt}'],
    advice: {
      coolPlans: {
        says: ['plan nothing strenuous for the hottest hours', 'spend the hottest hours somewhere cool'],
      },
    },
  }),

  dayCold: dayStatement({
    topic: 'temperature',
    rank: 87,
    tone: 'bad',
    isHazard: true,
    find: ({ hazards: { cold } }) =>
      cold && { peak: cold.value, felt: cold.isFelt ? ', feeling like {peak:temp}' : '' },
    says: ['the cold is dangerous{felt}', 'it gets bitterly cold{felt}'],
    advice: { shortOutings: { says: ['keep any time outside short', 'leave no skin uncovered'] } },
  }),

  dayAir: dayStatement({
    topic: 'air',
    rank: 84,
    tone: 'bad',
    isHazard: true,
    find: ({ hazards: { air } }) => air && { category: aqiCategory(air.aqi).toLowerCase() },
    says: ['the air is {category}', 'air quality is {category}'],
    advice: {
      exerciseIndoors: { says: ['move hard exercise indoors', 'go easy on anything strenuous outside'] },
    },
  }),
};
