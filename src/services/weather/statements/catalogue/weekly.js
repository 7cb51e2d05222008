/** @import { WeekDay } from '../../outlook/week.js' */
/** @import { Scene } from '../scene.js' */
import { WEEK } from '../../outlook/dayDetail.js';
import { LIMITS } from '../../outlook/events.js';
import { highest, lowest } from '../../outlook/runs.js';
import { isDryDay, isNotable, LEAST } from '../../outlook/week.js';
import { clockOn } from '../../time.js';
import { statement } from '../types.js';
import { wordFor } from './weekend.js';
import { daysWhere } from './weekHazards.js';

/** A week whose highs differ by this many degrees Celsius is not a steady one. */
const TREND = 6;

/** @param {Scene} scene */
const highsOf = ({ week }) => week.flatMap(({ high }) => high ?? []);

/** @param {Scene} scene */
const isWhole = (scene) => highsOf(scene).length === WEEK;

/** @param {WeekDay} day */
const isWindy = ({ gust }) => Number(gust) >= LIMITS.strongGust;

/** @param {WeekDay} day */
const changeFacts = ({ rest, date, high, highBefore }) => ({
  at: rest.start,
  date,
  dates: [date],
  high,
  highBefore,
});

/**
 * @param {{ date: string }} facts
 * @param {Scene} scene
 * @returns {[number, number]}
 */
const afternoonOf = ({ date }, { outlook }) => [
  clockOn(date, outlook.zone)(12),
  clockOn(date, outlook.zone)(17),
];

export const WEEKLY = {
  evenWeek: statement({
    topic: 'week',
    rank: 70,
    tone: 'plain',
    leads: true,
    find(scene) {
      const highs = highsOf(scene);
      const windy = scene.week.filter(isWindy).length;
      if (!isWhole(scene) || scene.week.some(isNotable) || (windy > 0 && windy < WEEK)) return null;
      const isSteady = Math.max(...highs) - Math.min(...highs) < TREND;
      return { highs, verdict: isSteady ? 'it is an even week' : 'the week holds no surprises' };
    },
    says: ['no day stands out this week, with highs {highs:temps}', '{verdict}, with highs {highs:temps}'],
  }),

  weekSnow: statement({
    topic: 'snow',
    rank: 80,
    tone: 'plain',
    isRequired: () => true,
    find(scene) {
      const found = daysWhere(scene, ({ snow }) => snow >= LEAST.snow);
      if (!found) return null;
      const snow = found.days.reduce((sum, day) => sum + day.snow, 0);
      return { ...found, snow, altogether: found.days.length > 1 ? ' altogether' : '' };
    },
    says: [
      'about {snow:snow} of snow is due {dates:days}',
      'snow falls {dates:days}, about {snow:snow}{altogether}',
    ],
    advice: {
      shovel: {
        when: ({ snow }) => snow >= 5,
        says: ['have the shovel ready', 'get your errands done beforehand'],
      },
      bookSkiing: {
        audience: 'skiers',
        when: ({ snow }) => snow >= 10,
        says: ['book your ski day for just after', 'wax your skis'],
      },
    },
  }),

  wettestDay: statement({
    topic: 'rain',
    rank: 68,
    tone: 'bad',
    find(scene) {
      // Where it floods, that statement has the amount.
      const found = daysWhere(scene, ({ isWettest, hazards }) => isWettest && !hazards.flood);
      return found && { ...found, rain: found.days[0].rain };
    },
    says: [
      'it is wettest {dates:days}, with {rain:rain}{each}',
      'the most rain, {rain:rain}{each}, falls {dates:days}',
    ],
    advice: {
      indoorJobs: {
        when: ({ rain, at }, { now }) => rain >= 5 && at > now,
        says: ['save indoor jobs for then', 'plan something indoors for then'],
      },
      skipWatering: {
        audience: 'gardeners',
        when: ({ rain }) => rain >= 5,
        says: ['let the rain do the watering', 'sow just before it'],
      },
    },
  }),

  bestDay: statement({
    topic: 'best day',
    rank: 72,
    // Beside a hazard on another day, this is still worth saying.
    tone: 'plain',
    find({ week }) {
      const day = week.find(({ isBest }) => isBest);
      return day && { at: day.rest.start, date: day.date, word: wordFor(day), high: day.high };
    },
    says: [
      '{date:day} is the best day, {word} at {high:temp}',
      'the pick of the week is {date:day}, {word} at {high:temp}',
    ],
    advice: {
      saveForThen: {
        invites: afternoonOf,
        says: ['save your outdoor plans for then', 'make that your day outside'],
      },
      gardenDay: {
        audience: 'gardeners',
        invites: afternoonOf,
        says: ['save the garden for then', 'do the mowing then'],
      },
      longRun: {
        audience: 'runners and cyclists',
        invites: afternoonOf,
        says: ['put your long session there', 'plan your longest outing for then'],
      },
    },
  }),

  turnsColder: statement({
    topic: 'colder',
    rank: 66,
    tone: 'bad',
    find({ week }) {
      const day = lowest(week, ({ change }) => (Number(change) < 0 ? change : null));
      return day && changeFacts(day);
    },
    says: [
      'highs drop from {highBefore:temp} to {high:temp} {dates:days}',
      '{date:day} turns much colder, from {highBefore:temp} to {high:temp}',
    ],
    advice: {
      coatOut: {
        when: ({ high }) => Number(high) < 12,
        says: ['get the warm coat out', 'have warmer clothes ready'],
      },
    },
  }),

  turnsWarmer: statement({
    topic: 'warmer',
    rank: 64,
    tone: 'plain',
    find({ week }) {
      const day = highest(week, ({ change }) => (Number(change) > 0 ? change : null));
      return day && changeFacts(day);
    },
    says: [
      'highs jump from {highBefore:temp} to {high:temp} {dates:days}',
      '{date:day} turns much warmer, from {highBefore:temp} to {high:temp}',
    ],
  }),

  frostNights: statement({
    topic: 'frost',
    rank: 62,
    tone: 'bad',
    find(scene) {
      const found = daysWhere(scene, ({ frost }) => frost?.isPossible === false);
      const coldest = found && lowest(found.days, ({ frost }) => Number(frost?.value));
      return found && coldest && { ...found, at: found.days[0].night.start, low: coldest.frost?.value };
    },
    says: [
      'there is frost {dates:nights}, down to {low:temp}',
      'it freezes {dates:nights}, as low as {low:temp}',
    ],
    advice: {
      fleece: { says: ['have covers ready for tender plants', 'keep the ice scraper in the car'] },
    },
  }),

  windyDays: statement({
    topic: 'wind',
    rank: 55,
    tone: 'bad',
    find(scene) {
      const found = daysWhere(scene, isWindy);
      const gust = found && highest(found.days, (day) => day.gust)?.gust;
      return found && Number(gust) < LIMITS.damagingGust && { ...found, gust };
    },
    says: [
      'it is windy {dates:days}, with gusts to {gust:wind}',
      'strong gusts of up to {gust:wind} come {dates:days}',
    ],
  }),

  dryWeek: statement({
    topic: 'rain',
    rank: 56,
    tone: 'good',
    find: (scene) => isWhole(scene) && scene.week.every(isDryDay) && !scene.present.ending && {},
    says: ['no rain or snow is in sight all week', 'it stays dry all week'],
    advice: {
      waterWeekly: {
        audience: 'gardeners',
        when: (_, scene) => Math.max(...highsOf(scene)) >= 18,
        says: ['plan on watering', 'do not count on rain for the garden'],
      },
    },
  }),

  wetWeek: statement({
    topic: 'wet week',
    rank: 55,
    tone: 'bad',
    find: ({ week }) =>
      week.filter(({ rain }) => rain >= LEAST.rain).length >= 4 && {
        rain: week.reduce((sum, { rain }) => sum + rain, 0),
      },
    says: [
      'it rains on most days, about {rain:rain} altogether',
      'a wet week brings about {rain:rain} of rain',
    ],
    advice: { keepUmbrella: { says: ['leave the umbrella in your bag', 'keep your rain gear by the door'] } },
  }),

  weekTrend: statement({
    topic: 'trend',
    rank: 40,
    tone: 'plain',
    find(scene) {
      const highs = highsOf(scene);
      const [first, last] = [highs[0], highs[highs.length - 1]];
      const isGradual = isWhole(scene) && scene.week.every(({ change }) => change === null);
      return (
        isGradual &&
        Math.abs(last - first) >= TREND && { first, last, way: last > first ? 'warmer' : 'colder' }
      );
    },
    says: [
      'the week ends {way} than it starts, at {last:temp} against {first:temp}',
      "highs go from {first:temp} today to {last:temp} at the week's end",
    ],
  }),
};
