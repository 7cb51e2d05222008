/** @import { WeekDay } from '../../outlook/week.js' */
/** @import { Scene } from '../scene.js' */
import { iceName } from '../../dayWords.js';
import { WEEK } from '../../outlook/dayDetail.js';
import { highest, lowest } from '../../outlook/runs.js';
import { aqiCategory } from '../../scales.js';
import { statement } from '../types.js';

/**
 * The days of the week that pass a test, if there are any.
 * @param {Scene} scene
 * @param {(day: WeekDay) => unknown} passes
 */
export function daysWhere({ week }, passes) {
  const days = week.filter(passes);
  // What follows an amount. The whole week is worded as "every day", which says it already.
  const each = days.length > 1 && days.length < WEEK ? ' a day' : '';
  return days.length > 0 && { at: days[0].rest.start, days, dates: days.map(({ date }) => date), each };
}

export const WEEK_HAZARDS = {
  weekThunder: statement({
    topic: 'thunder',
    rank: 97,
    tone: 'bad',
    isHazard: true,
    find(scene) {
      const found = daysWhere(scene, ({ hazards }) => hazards.thunder);
      const isSure = found && found.days.every(({ hazards }) => !hazards.thunder?.isPossible);
      return found && { ...found, likelihood: isSure ? 'forecast' : 'possible' };
    },
    says: ['thunderstorms are {likelihood} {dates:days}', 'thunder is {likelihood} {dates:days}'],
    advice: {
      indoorFallback: { says: ['have an indoor fallback for any plans', 'keep outdoor plans flexible'] },
      noRidges: {
        audience: 'hikers',
        says: ['plan no ridge walks for then', 'save the summits for another day'],
      },
    },
  }),

  weekIce: statement({
    topic: 'ice',
    rank: 98,
    tone: 'bad',
    isHazard: true,
    find(scene) {
      const found = daysWhere(scene, ({ hazards }) => hazards.ice);
      const isNamed = found && found.days.every((day) => iceName(day) === 'Freezing rain');
      return found && { ...found, what: isNamed ? 'freezing rain' : 'rain that may freeze' };
    },
    says: ['{what} could glaze the roads {dates:days}', '{what} is a risk {dates:days}'],
    advice: {
      moveTrips: { says: ['move any trip that can be moved', 'plan to travel as little as you can then'] },
    },
  }),

  weekIcyRoads: statement({
    topic: 'icy roads',
    rank: 88,
    tone: 'bad',
    isHazard: true,
    find: (scene) => daysWhere(scene, ({ hazards }) => hazards.icyRoads),
    says: ['wet roads turn to ice {dates:days}', 'a freeze follows the rain {dates:days}'],
    advice: { grit: { says: ['have some grit ready', 'allow longer for the drive then'] } },
  }),

  weekGale: statement({
    topic: 'wind',
    rank: 95,
    tone: 'bad',
    isHazard: true,
    find(scene) {
      const found = daysWhere(scene, ({ hazards }) => hazards.wind);
      return found && { ...found, gust: highest(found.days, ({ gust }) => gust)?.gust };
    },
    says: [
      'damaging gusts of up to {gust:wind} are forecast {dates:days}',
      'gales gust to as much as {gust:wind} {dates:days}',
    ],
    advice: {
      secureEarly: { says: ['secure anything loose in good time', 'expect delays if you travel then'] },
    },
  }),

  weekHeat: statement({
    topic: 'heat',
    rank: 89,
    tone: 'bad',
    isHazard: true,
    find(scene) {
      const found = daysWhere(scene, ({ hazards }) => hazards.heat);
      const worst = found && highest(found.days, ({ hazards }) => Number(hazards.heat?.value))?.hazards.heat;
      return (
        found && worst && { ...found, peak: worst.value, verb: worst.isFelt ? 'feeling like' : 'reaching' }
      );
    },
    says: [
      'the heat is dangerous {dates:days}, {verb} {peak:temp} at its worst',
      'expect dangerous heat {dates:days}, {verb} {peak:temp} at its peak',
    ],
    advice: { earlyEffort: { says: ['plan no hard effort for the afternoons', 'look in on anyone frail'] } },
  }),

  weekCold: statement({
    topic: 'cold',
    rank: 87,
    tone: 'bad',
    isHazard: true,
    find(scene) {
      const found = daysWhere(scene, ({ hazards }) => hazards.cold);
      const worst = found && lowest(found.days, ({ hazards }) => Number(hazards.cold?.value))?.hazards.cold;
      return (
        found && worst && { ...found, peak: worst.value, verb: worst.isFelt ? 'feeling like' : 'reaching' }
      );
    },
    says: [
      'the cold is dangerous {dates:days}, {verb} {peak:temp} at its worst',
      'expect bitter cold {dates:days}, {verb} {peak:temp} at its lowest',
    ],
    advice: { pipes: { says: ['protect any exposed pipes', 'keep a blanket in the car'] } },
  }),

  weekFlood: statement({
    topic: 'heavy rain',
    rank: 86,
    tone: 'bad',
    isHazard: true,
    find(scene) {
      const found = daysWhere(scene, ({ hazards }) => hazards.flood);
      if (!found) return null;
      const rain = highest(found.days, (day) => day.rain)?.rain;
      return { ...found, rain, amount: found.days.length > 1 ? 'up to {rain:rain}{each}' : '{rain:rain}' };
    },
    says: ['downpours bring {amount} {dates:days}', 'expect a soaking of {amount} {dates:days}'],
    advice: {
      drains: { says: ['check that drains and gutters are clear', 'plan a route that avoids low roads'] },
    },
  }),

  weekAir: statement({
    topic: 'air',
    rank: 84,
    tone: 'bad',
    isHazard: true,
    find({ week }) {
      const air = week.at(0)?.hazards.air;
      return air && { category: aqiCategory(air.aqi).toLowerCase() };
    },
    says: ['the air is {category} today', 'air quality is {category} for now'],
  }),
};
