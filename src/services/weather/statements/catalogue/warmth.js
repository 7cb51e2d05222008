/** @import { Group } from '../../conditions.js' */
/** @import { Scene } from '../scene.js' */
import { groupOf } from '../../conditions.js';
import { highest } from '../../outlook/runs.js';
import { samplesIn } from '../../outlook/span.js';
import { HOUR } from '../../time.js';
import { HIGH_UV } from '../../scales.js';
import { statement } from '../types.js';

/** In °C: what most people call hot, and the range in which it is pleasant to be out. */
const HOT = 29;
const PLEASANT = { low: 14, high: 27 };

/** @type {Partial<Record<Group, string>>} */
const LOOKS = { clear: 'clear', partly: 'partly cloudy', cloudy: 'cloudy' };

/**
 * How tomorrow's high differs from today's, from the afternoon on.
 * @param {Scene} scene
 */
function changeTomorrow({ days: [today, tomorrow], hour, at }) {
  if (hour < 12 || !tomorrow || today.high === null || tomorrow.high === null) return null;
  const look = tomorrow.rain + tomorrow.snow === 0 && LOOKS[groupOf(tomorrow.condition) ?? 'fog'];
  return { at: at(38), change: tomorrow.high - today.high, high: tomorrow.high, look };
}

export const WARMTH = {
  dangerousHeat: statement({
    topic: 'heat',
    rank: 91,
    tone: 'bad',
    isHazard: true,
    find({ events, span }) {
      const heat = events('heat').at(0);
      if (!heat) return null;
      const { feelsHigh } = span(heat.start, heat.end);
      const felt = feelsHigh !== null && feelsHigh >= heat.value ? 'feeling like' : 'reaching';
      return { at: heat.start, heat, peak: heat.value, felt };
    },
    says: [
      'the heat is dangerous {heat:span}, {felt} {peak:temp}',
      'expect dangerous heat {heat:span}, {felt} {peak:temp}',
    ],
    advice: {
      keepCool: {
        says: ['stay in the shade and keep drinking water', 'avoid hard effort and find somewhere cool'],
      },
      hotCar: {
        audience: 'parents',
        says: ['never leave a child in the car', 'keep children out of the sun and drinking'],
      },
      hotPavement: {
        audience: 'pet owners',
        says: ['keep paws off hot pavement', 'skip the midday dog walk'],
      },
    },
  }),

  hotDay: statement({
    topic: 'heat',
    rank: 53,
    tone: 'plain',
    find({ outlook, daytime, events, now }) {
      const hot = samplesIn(outlook, daytime.start, daytime.end).filter(
        ({ temp }) => temp !== null && temp >= HOT,
      );
      if (hot.length < 2 || events('heat').length) return null;
      const start = hot[0].time;
      return { at: Math.max(start, now), start, hot: { start, end: hot[hot.length - 1].time + HOUR } };
    },
    says: ['it is hot {hot:span}', 'the real heat lasts {hot:span}'],
    advice: {
      exerciseEarly: {
        when: ({ start }, { daytime }) => start - daytime.start >= 2 * HOUR,
        invites: ({ start }, { daytime }) => [daytime.start, start],
        says: ['do anything strenuous before that', 'get your exercise in beforehand'],
      },
      water: { says: ['carry water', 'take a bottle of water along'] },
      blinds: {
        audience: 'homeowners',
        says: ['close the blinds on the sunny side', 'shut the heat out with blinds and windows'],
      },
      waterPots: { audience: 'gardeners', says: ['water pots early or late', 'give containers a good soak'] },
    },
  }),

  warmNight: statement({
    topic: 'night',
    rank: 47,
    tone: 'bad',
    find: ({ night, hour }) =>
      hour >= 15 && night.hasTemperatures && Number(night.low) >= 21 && { at: night.start },
    says: ['the night brings little relief from the warmth', 'it stays warm right through the night'],
    advice: { fan: { says: ['set up a fan for sleeping', 'sleep under a sheet with the fan on'] } },
  }),

  coolNightAfterHeat: statement({
    topic: 'night',
    rank: 34,
    tone: 'good',
    find: ({ night, days: [today], hour }) =>
      hour >= 15 &&
      (today?.high ?? 0) >= 27 &&
      night.low !== null &&
      night.low <= 17 &&
      night.low >= 8 && { at: night.lowAt },
    says: ['the night cools off well', 'cooler air arrives overnight'],
    advice: {
      airOut: {
        invites: (_, { night }) => [night.start, night.end],
        says: ['open the windows after dark', 'let the house air overnight'],
      },
    },
  }),

  muggy: statement({
    topic: 'humidity',
    rank: 39,
    tone: 'bad',
    find: ({ present: { dewPoint, temp } }) => dewPoint !== null && dewPoint >= 19 && (temp ?? 0) >= 23 && {},
    says: ['the air is thick and sticky', 'it is very humid out'],
    advice: {
      easyPace: { audience: 'runners', says: ['run slower than usual', 'ease the pace and drink more'] },
    },
  }),

  veryDryAir: statement({
    topic: 'humidity',
    rank: 22,
    tone: 'plain',
    find: ({ present: { humidity } }) => humidity !== null && humidity <= 18 && {},
    says: ['the air is bone dry', 'the air is unusually dry'],
    advice: {
      noSparks: {
        when: (_, { daytime }) => (daytime.gust ?? 0) >= 35 && (daytime.high ?? 0) >= 15,
        says: ['take great care with anything that sparks', 'light no fires outdoors'],
      },
    },
  }),

  warmsQuickly: statement({
    topic: 'trend',
    rank: 46,
    tone: 'good',
    find({ outlook, hour, now, at, present: { temp } }) {
      const noon = samplesIn(outlook, now, at(12)).at(-1)?.temp ?? null;
      return (
        hour >= 4 &&
        hour < 10 &&
        temp !== null &&
        noon !== null &&
        temp < 14 &&
        noon - temp >= 7 && { at: at(12), noon }
      );
    },
    says: ['it climbs to {noon:temp} by midday', 'midday is far milder at {noon:temp}'],
    advice: {
      layers: {
        when: ({ noon }) => noon >= 12,
        says: ['dress in layers you can shed', 'wear something you can take off later'],
      },
    },
  }),

  bestHours: statement({
    topic: 'outdoors',
    rank: 32,
    tone: 'good',
    find({ outlook, daytime, isInviting, isLight, span, now }) {
      const windows = outlook.hours
        .filter(
          ({ time }) =>
            time >= Math.max(now, daytime.start) &&
            time + 2 * HOUR <= daytime.end &&
            isLight(time, time + 2 * HOUR),
        )
        .map(({ time }) => span(time, time + 2 * HOUR))
        .filter(
          ({ low, high, gust }) =>
            (low ?? -99) >= PLEASANT.low && (high ?? 99) <= PLEASANT.high && (gust ?? 0) < 40,
        )
        .filter(({ start, end, uv }) => (uv ?? 0) < HIGH_UV && isInviting(start, end));
      const best = highest(
        windows,
        ({ low, high }) => -Math.round(Math.abs((Number(low) + Number(high)) / 2 - 21)),
      );
      return best && best.start > now + HOUR && { at: best.start, best };
    },
    says: ['the best time to be outside is {best:span}', 'it is most pleasant outdoors {best:span}'],
    advice: {
      walk: {
        invites: ({ best }) => [best.start, best.end],
        says: ['save your walk for then', 'take your break outside then'],
      },
      playground: {
        audience: 'parents',
        invites: ({ best }) => [best.start, best.end],
        says: ['aim for the playground then', 'get the children outside then'],
      },
    },
  }),

  pleasantNow: statement({
    topic: 'outdoors',
    rank: 33,
    tone: 'good',
    find({ now, span, isLight, isInviting, hour }) {
      const { low, high, gust, start, end } = span(now, now + 2 * HOUR);
      const isMild = (low ?? -99) >= PLEASANT.low + 2 && (high ?? 99) <= PLEASANT.high && (gust ?? 0) < 35;
      return hour >= 7 && isMild && isLight(start, end) && isInviting(start, end) && {};
    },
    says: [
      'the next two hours are good ones to be outside',
      'it is comfortable outside for the next two hours',
    ],
    advice: {
      goNow: {
        invites: (_, { now }) => [now, now + 2 * HOUR],
        says: ['take your walk now', 'step out while you can'],
      },
    },
  }),

  goodForRunning: statement({
    topic: 'outdoors',
    rank: 18,
    tone: 'good',
    audience: 'runners',
    find({ outlook, daytime, isInviting, span, now }) {
      const hour = outlook.hours
        .filter(
          ({ time, feels }) =>
            time >= Math.max(now, daytime.start) &&
            time < daytime.end &&
            feels !== null &&
            feels >= 4 &&
            feels <= 17,
        )
        .find(({ time }) => (span(time, time + HOUR).gust ?? 0) < 35 && isInviting(time, time + HOUR));
      return hour && { at: hour.time, feels: hour.feels };
    },
    says: [
      'it is good running weather {at:when}, feeling like {feels:temp}',
      'a run {at:when} would be dry and feel like {feels:temp}',
    ],
  }),

  warmerTomorrow: statement({
    topic: 'tomorrow',
    rank: 49,
    tone: 'good',
    find(scene) {
      const facts = changeTomorrow(scene);
      return facts && facts.change >= 5 && facts;
    },
    says: ['tomorrow is {change:change} warmer, reaching {high:temp}', 'tomorrow jumps to {high:temp}'],
  }),

  colderTomorrow: statement({
    topic: 'tomorrow',
    rank: 51,
    tone: 'bad',
    find(scene) {
      const facts = changeTomorrow(scene);
      return facts && facts.change <= -5 && facts;
    },
    says: [
      'tomorrow is {change:change} cooler, reaching only {high:temp}',
      'tomorrow drops back to a high of {high:temp}',
    ],
    advice: {
      wrapUp: {
        when: ({ high }) => high < 12,
        says: ['get a warmer coat out', 'dig out something warmer'],
      },
    },
  }),

  sameTomorrow: statement({
    topic: 'tomorrow',
    rank: 34,
    tone: 'plain',
    find(scene) {
      const facts = changeTomorrow(scene);
      return facts && Math.abs(facts.change) < 5 && Boolean(facts.look) && facts;
    },
    says: [
      'tomorrow is {look} with a high of {high:temp}',
      'tomorrow looks {look} and tops out at {high:temp}',
    ],
  }),
};
