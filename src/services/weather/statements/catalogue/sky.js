/** @import { Group } from '../../conditions.js' */
/** @import { Step } from '../../outlook/types.js' */
/** @import { Scene } from '../scene.js' */
import { groupOf } from '../../conditions.js';
import { stepsIn } from '../../outlook/span.js';
import { sunEvents } from '../../outlook/sun.js';
import { HOUR } from '../../time.js';
import { statement } from '../types.js';

/**
 * The daylight that is left today, if there are some hours of it.
 * @param {Scene} scene
 */
function daylightLeft({ outlook, now, at, isLight }) {
  const steps = stepsIn(outlook, now, at(24)).filter(({ start, end }) => isLight(Math.max(start, now), end));
  return steps.length && steps[steps.length - 1].end - Math.max(steps[0].start, now) >= 2 * HOUR
    ? steps
    : null;
}

/**
 * @param {Step[]} steps
 * @param {...Group} groups
 */
const areAll = (steps, ...groups) =>
  steps.every(({ condition }) => groups.some((group) => groupOf(condition) === group));

/**
 * When the sky changes from one look to another for the rest of the daylight.
 * @param {Scene} scene
 * @param {Group[]} from
 * @param {Group[]} to
 */
function skyChange(scene, from, to) {
  const steps = daylightLeft(scene);
  if (!steps || !from.some((group) => groupOf(scene.present.condition) === group)) return null;
  const index = steps.findIndex((step) => !areAll([step], ...from));
  const lastsLong = index > 0 && steps[steps.length - 1].end - steps[index].start >= 2 * HOUR;
  return lastsLong && areAll(steps.slice(index), ...to) && { at: steps[index].start };
}

/**
 * Whether the present sky, where it is day, is one of these too.
 * @param {Scene} scene
 * @param {...Group} groups
 */
const agreesNow = ({ present }, ...groups) =>
  !present.isDay || groups.some((group) => groupOf(present.condition) === group);

export const SKY = {
  fogNow: statement({
    topic: 'fog',
    rank: 59,
    tone: 'bad',
    find({ events, now }) {
      const fog = events('fog').at(0);
      return fog && fog.start <= now && { fog };
    },
    says: ['the fog hangs on {fog:span}', 'it stays foggy {fog:span}'],
    advice: {
      dippedLights: { says: ['drive with dipped lights and a longer gap', 'slow down and use your lights'] },
      beSeen: {
        audience: 'cyclists',
        says: ['wear something bright and use both lights', 'assume that drivers cannot see you'],
      },
    },
  }),

  fogComing: statement({
    topic: 'fog',
    rank: 54,
    tone: 'bad',
    find({ events, now, present }) {
      const fog = events('fog').at(0);
      return fog && fog.start > now && present.condition !== 'fog' && { at: fog.start, fog };
    },
    says: ['fog settles in {fog:span}', 'expect fog {fog:span}'],
    advice: { slowDrive: { says: ['allow longer for any drive then', 'plan on a slower drive then'] } },
  }),

  sunnyDay: statement({
    topic: 'sky',
    rank: 35,
    tone: 'good',
    find(scene) {
      const steps = daylightLeft(scene);
      return steps && scene.present.isDay && areAll(steps, 'clear') && agreesNow(scene, 'clear') && {};
    },
    says: [
      'there is sunshine until dusk',
      'it is sunny for the rest of the day',
      'sunshine lasts the rest of the day',
    ],
    advice: {
      sunglasses: {
        audience: 'commuters',
        says: ['keep sunglasses in the car', 'have sunglasses ready for the low sun'],
      },
    },
  }),

  clearDayAhead: statement({
    topic: 'sky',
    rank: 33,
    tone: 'good',
    find({ outlook, daytime, present, hour }) {
      const steps = stepsIn(outlook, daytime.start, daytime.end).filter((step) => step.hour.isDay);
      const isAhead = !present.isDay && hour < 12;
      return (
        isAhead &&
        daytime.isDry &&
        steps.length >= 4 &&
        areAll(steps, 'clear') && { at: steps[0].start + 3 * HOUR }
      );
    },
    says: ['skies stay clear all day', 'the day ahead has hardly a cloud'],
  }),

  greyDay: statement({
    topic: 'sky',
    rank: 26,
    tone: 'plain',
    find(scene) {
      const steps = daylightLeft(scene);
      return steps && areAll(steps, 'cloudy') && agreesNow(scene, 'cloudy') && {};
    },
    says: ['the cloud is here for the day', 'it stays grey until dark'],
  }),

  mixedSky: statement({
    topic: 'sky',
    rank: 25,
    tone: 'good',
    find(scene) {
      const steps = daylightLeft(scene);
      const isMixed = steps && areAll(steps, 'clear', 'partly') && !areAll(steps, 'clear');
      return isMixed && scene.present.isDay && agreesNow(scene, 'clear', 'partly') && {};
    },
    says: ['the sun shares the day with some cloud', 'it stays bright under passing cloud'],
  }),

  clearing: statement({
    topic: 'sky',
    rank: 37,
    tone: 'good',
    find: (scene) => skyChange(scene, ['cloudy', 'fog'], ['clear', 'partly']),
    says: ['the sun breaks through about {at:time}', 'it brightens from about {at:time}'],
  }),

  cloudingOver: statement({
    topic: 'sky',
    rank: 32,
    tone: 'bad',
    find: (scene) => scene.present.isDay && skyChange(scene, ['clear', 'partly'], ['cloudy']),
    says: ['cloud takes over about {at:time}', 'it turns grey from about {at:time}'],
    advice: {
      catchTheSun: {
        invites: ({ at }, { now }) => [now, at],
        says: ['catch the sun before then', 'get your daylight in first'],
      },
    },
  }),

  darkSoon: statement({
    topic: 'light',
    rank: 23,
    tone: 'plain',
    find({ outlook, now }) {
      const [next] = sunEvents(outlook.summaries, now, now + 3 * HOUR);
      return next?.kind === 'sunset' && { at: next.time };
    },
    says: ['the daylight is nearly done', 'there is not much daylight left'],
    advice: {
      lights: {
        says: ['take a light if you are out past {at:time}', 'wear something reflective after {at:time}'],
      },
    },
  }),

  starryNight: statement({
    topic: 'sky',
    rank: 19,
    tone: 'good',
    find({ outlook, hour, now, at, present }) {
      const steps = stepsIn(outlook, Math.max(now, at(21)), at(25));
      const isClear = steps.length > 0 && areAll(steps, 'clear') && steps.every((step) => !step.hour.isDay);
      return hour >= 17 && isClear && groupOf(present.condition) === 'clear' && {};
    },
    says: ['the sky stays clear past midnight', 'it is a clear night'],
    advice: {
      stars: {
        audience: 'stargazers',
        invites: (_, { now, at }) => [Math.max(now, at(21)), at(25)],
        says: ['step out for the stars', 'get the telescope out'],
      },
    },
  }),

  polarNight: statement({
    topic: 'light',
    rank: 16,
    tone: 'plain',
    find: ({ days: [today], hour }) => today?.polar === 'night' && hour < 18 && {},
    says: ['the sun does not rise today', 'there is no sunrise today'],
    advice: { lights: { says: ['wear something reflective', 'keep a reflector on your coat'] } },
  }),

  midnightSun: statement({
    topic: 'light',
    rank: 16,
    tone: 'plain',
    find: ({ days: [today], hour }) => today?.polar === 'day' && hour >= 18 && {},
    says: ['the sun does not set tonight', 'it stays light all night'],
    advice: { curtains: { says: ['draw the curtains to sleep', 'keep an eye mask by the bed'] } },
  }),
};
