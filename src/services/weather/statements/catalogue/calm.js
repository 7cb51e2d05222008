// What a day with no trouble is like, and the big events of the days after it.
/** @import { Kind } from '../../outlook/findings.js' */
/** @import { Spell } from '../../outlook/spells.js' */
/** @import { Scene } from '../scene.js' */
import { groupOf } from '../../conditions.js';
import { LIMITS } from '../../limits.js';
import { dayOf } from '../../outlook/days.js';
import { isDry, isInviting } from '../../outlook/findings.js';
import { highest } from '../../outlook/runs.js';
import { stepsIn, usualSky } from '../../outlook/span.js';
import { joined } from '../../outlook/spells.js';
import { DAY, HOUR, localDate } from '../../time.js';
import { always, statement } from '../types.js';

/** The briefing looks this far for an event that is worth planning for. */
const AHEAD = 5 * DAY;

/**
 * The sky that a stretch mostly has: that of its daylight, if that is an hour or more.
 * @param {Scene} scene
 * @param {number} from
 * @param {number} to
 */
function skyOver({ outlook, now }, from, to) {
  const steps = stepsIn(outlook, Math.max(from, now), to);
  const light = steps.filter(({ hour, start }) => hour.isDay && start > now);
  const isDay = light.length > 0 && (from > now || outlook.present.isDay || light[0].start < from + 5 * HOUR);
  const condition = usualSky(isDay ? light : steps);
  return condition && { condition, isDay };
}

/**
 * The rest of today, if it is known to be dry.
 * @param {Scene} scene
 */
function dryToday(scene) {
  const { hour, now, at, found, present } = scene;
  const sky = hour < 18 && !present.ending && isDry(found(now, at(24))) && skyOver(scene, now, at(21));
  return sky ? { sky, isSunny: sky.isDay && groupOf(sky.condition) === 'clear' } : null;
}

/**
 * The sky now and in the afternoon, on a dry morning.
 * @param {Scene} scene
 */
function morningAndAfternoon(scene) {
  const [morning, afternoon] =
    scene.hour < 11 && dryToday(scene)
      ? [skyOver(scene, scene.now, scene.at(12)), skyOver(scene, scene.at(13), scene.at(17))]
      : [];
  const [first, later] = [morning, afternoon].map((sky) => sky?.isDay && groupOf(sky.condition));
  return { first, later };
}

/** @param {Scene} scene */
function tomorrowOf(scene) {
  const { outlook, at, hour, found } = scene;
  const [today, day] = [12, 36].map((noon) => dayOf(outlook, localDate(at(noon), outlook.zone)));
  const sky = skyOver(scene, at(30), at(45));
  if (!day || day.high === null || hour < 12) return null;
  const change = typeof today?.high === 'number' ? day.high - today.high : 0;
  return { at: at(36), high: day.high, change, sky, isDry: isDry(found(at(30), at(45))) };
}

/**
 * The worst spell of a kind in the next days, beyond those of the next 24 hours.
 * @param {Scene} scene
 * @param {Kind} kind
 * @param {(spell: Spell) => number} amountOf
 */
function worstAhead({ found, until, now }, kind, amountOf) {
  const spells = joined(found(now, now + AHEAD + DAY / 2)(kind).spells);
  const spell = highest(
    spells.filter(({ start, isPossible }) => start >= until && start < now + AHEAD && !isPossible),
    amountOf,
  );
  return spell && { at: spell.start, middle: (spell.start + spell.end) / 2, amount: amountOf(spell) };
}

const SKY = /** @type {const} */ ({ topic: 'sky', tone: 'good' });
const LATER = /** @type {const} */ ({ tone: 'plain', rank: 59, isRequired: always });

export const CALM = {
  brightening: statement({
    ...SKY,
    rank: 34,
    find(scene) {
      const { first, later } = morningAndAfternoon(scene);
      return first === 'cloudy' && later === 'clear' && {};
    },
    says: ['A grey morning, then a sunny, dry afternoon.'],
  }),

  cloudingOver: statement({
    ...SKY,
    rank: 34,
    find(scene) {
      const { first, later } = morningAndAfternoon(scene);
      return first === 'clear' && later === 'cloudy' && {};
    },
    says: ['A sunny morning, then cloudier but dry.'],
  }),

  sunnyDay: statement({
    ...SKY,
    rank: 32,
    find(scene) {
      const facts = dryToday(scene);
      return facts?.isSunny && facts;
    },
    says: ['Dry and {sky:sky}.', 'It is {sky:sky} for the rest of the day.'],
    advice: {
      laundry: {
        audience: 'homeowners',
        when: (_, { hour, now, at, found }) =>
          hour >= 7 && hour < 12 && isInviting(found(now, at(17))) && !found(now, at(17))('frost').worst,
        says: 'A good day to dry washing outside.',
      },
    },
  }),

  dryDay: statement({
    ...SKY,
    rank: 30,
    find(scene) {
      const facts = dryToday(scene);
      return facts && !facts.isSunny && facts;
    },
    says: ['Dry and {sky:sky}.', '{sky:sky} and dry for the rest of the day.'],
  }),

  dryUntilTomorrow: statement({
    ...SKY,
    rank: 31,
    find(scene) {
      const { hour, now, at, found, present } = scene;
      const facts = hour >= 18 && !present.ending && isDry(found(now, at(45))) && tomorrowOf(scene);
      return facts && facts.sky && { ...facts, at: now };
    },
    says: ['Dry tonight, and {sky:sky} tomorrow with {high:high}.'],
  }),

  dryNight: statement({
    ...SKY,
    rank: 24,
    find: ({ hour, now, at, found, present }) =>
      hour >= 18 && !present.ending && isDry(found(now, at(32))) && {},
    says: ['It stays dry overnight.'],
  }),

  skyOnly: statement({
    topic: 'sky',
    rank: 2,
    tone: 'plain',
    find(scene) {
      const sky = skyOver(scene, scene.now, scene.now + 3 * HOUR);
      return sky && { sky };
    },
    says: ['{sky:sky} for the next few hours.'],
  }),

  tooLittleData: statement({
    topic: 'sky',
    rank: 1,
    tone: 'plain',
    find: (scene) => !skyOver(scene, scene.now, scene.now + 3 * HOUR) && {},
    says: ['The forecast says little about the next few hours.'],
  }),

  goodForExercise: statement({
    topic: 'outside',
    rank: 25,
    tone: 'good',
    audience: 'people who walk, run or ride',
    find({ now, at, hour, found, span }) {
      const starts = [8, 10, 12, 14, 16].filter((start) => start >= hour).map(at);
      const fine = starts.filter(
        (start) => isInviting(found(start, start + 2 * HOUR)) && !found(now, start + 2 * HOUR)('fog').worst,
      );
      const best = highest(
        fine,
        (start) => -Math.abs(Number(span(start, start + 2 * HOUR).high) - LIMITS.idealHigh),
      );
      return best !== undefined && { at: best, spell: { start: best, end: best + 2 * HOUR } };
    },
    says: ['The best time to be outside is {spell:span}.'],
  }),

  dryCommute: statement({
    topic: 'outside',
    rank: 20,
    tone: 'good',
    audience: 'commuters',
    find: ({ hour, at, found }) =>
      hour < 8 && isInviting(found(at(7), at(9))) && isInviting(found(at(16), at(19))) && {},
    says: ['Both rush hours look dry.'],
  }),

  muchWarmer: statement({
    topic: 'trend',
    rank: 50,
    tone: 'plain',
    find(scene) {
      const facts = tomorrowOf(scene);
      return facts && facts.change >= LIMITS.change.marked && facts;
    },
    says: ['Tomorrow is {change:change} warmer.'],
  }),

  muchColder: statement({
    topic: 'trend',
    rank: 51,
    tone: 'plain',
    find(scene) {
      const facts = tomorrowOf(scene);
      return facts && -facts.change >= LIMITS.change.marked && facts;
    },
    says: ['Tomorrow is {change:change} colder.'],
  }),

  snowAhead: statement({
    ...LATER,
    topic: 'snow ahead',
    find(scene) {
      const facts = worstAhead(scene, 'snow', ({ snow }) => snow);
      return facts && facts.amount >= LIMITS.snow.deep && facts;
    },
    says: ['About {amount:snow} of snow is due {middle:part}.'],
  }),

  galeAhead: statement({
    ...LATER,
    topic: 'wind ahead',
    find: (scene) => worstAhead(scene, 'gale', ({ value }) => value),
    says: ['Gusts could reach {amount:wind} {middle:part}.'],
  }),

  floodAhead: statement({
    ...LATER,
    topic: 'rain ahead',
    find(scene) {
      const facts = worstAhead(scene, 'rain', ({ water }) => water);
      return facts && facts.amount >= LIMITS.rain.flood && facts;
    },
    says: ['About {amount:rain} of rain is due {middle:part}.'],
  }),
};
