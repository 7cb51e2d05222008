/** @import { DayDetail } from '../../outlook/dayDetail.js' */
/** @import { Scene } from '../scene.js' */
import { groupOf } from '../../conditions.js';
import { hasHazard, WEEK } from '../../outlook/dayDetail.js';
import { LIMITS } from '../../outlook/events.js';
import { highest } from '../../outlook/runs.js';
import { stepsIn } from '../../outlook/span.js';
import { isDryDay, LEAST, UNSETTLED } from '../../outlook/week.js';
import { HIGH_UV } from '../../scales.js';
import { clockOn, HOUR } from '../../time.js';
import { dayStatement, statement } from '../types.js';

/** In °C: a change from the day before that is felt, and a range that needs two outfits. */
const DEGREES = { change: 5, range: 12 };

/** The gust, in km/h, from which a day is blustery. */
const BLUSTERY = 50;

/**
 * What is left of the hours in which people are out.
 * @param {DayDetail} day
 * @param {Scene} scene
 */
function wakingHours({ date }, { outlook, now }) {
  const at = clockOn(date, outlook.zone);
  return { start: Math.max(now, at(7)), end: at(20) };
}

/**
 * The day's rain, if all of it is timed and none of it is a hazard.
 * @param {DayDetail} day
 */
const plainRain = ({ wet, hazards, rest }) =>
  rest.hasAmounts && !hazards.flood ? wet.filter(({ family }) => family === 'rain') : [];

/**
 * A dry stretch of at least three waking hours.
 * @param {Scene} scene
 * @param {number} start
 * @param {number} end
 */
const dryStretch = ({ span, present, now }, start, end) =>
  end - start >= 3 * HOUR && span(start, end).isDry && !(present.ending && start === now) && { start, end };

/** @param {DayDetail} day */
const changeOf = ({ high, highBefore }) => (high === null || highBefore === null ? 0 : high - highBefore);

export const DAY_NOTE = {
  daySnow: dayStatement({
    topic: 'snow',
    rank: 80,
    tone: 'plain',
    isRequired: () => true,
    find: ({ wet, snow }) => {
      const spell = highest(wet, (each) => each.snow || null);
      const kind = snow >= 10 ? 'deep snow' : snow >= 2 ? 'snow' : 'a dusting of snow';
      return snow >= LEAST.snow && { at: spell?.start, spell, snow, kind };
    },
    says: ['{kind} falls {spell:window}', 'expect {kind} {spell:window}'],
    advice: {
      noLongDrive: {
        when: ({ snow }) => snow >= 10,
        says: ['plan no long drive', 'expect the roads to be slow or shut'],
      },
      boots: {
        when: ({ snow }) => snow >= 2,
        says: ['plan on boots and extra travel time', 'leave time to clear the car'],
      },
      sledge: {
        audience: 'parents',
        when: ({ snow }) => snow >= 5,
        says: ['dig out the sledge', 'find the snow boots'],
      },
    },
  }),

  dryUntil: dayStatement({
    topic: 'rain',
    rank: 70,
    tone: 'plain',
    find: (day, scene) => {
      const waking = wakingHours(day, scene);
      const next = day.wet.find(({ end }) => end > waking.start);
      const dry = next && next.start < waking.end && dryStretch(scene, waking.start, next.start);
      // Rain before people are up would make "dry until" false.
      return dry && next === day.wet[0] && plainRain(day).includes(next) && { at: dry.start, ...dry };
    },
    says: ['it stays dry until {end:clock}', 'the rain holds off until {end:clock}'],
    advice: {
      goEarly: {
        invites: ({ start, end }) => [start, end],
        says: ['put anything outdoors before then', 'get outside early'],
      },
    },
  }),

  dryFrom: dayStatement({
    topic: 'rain',
    rank: 69,
    tone: 'good',
    find: (day, scene) => {
      const waking = wakingHours(day, scene);
      const last = day.wet.at(-1);
      if (!last || last.isOpen || !plainRain(day).includes(last)) return null;
      const dry = dryStretch(scene, last.end, day.rest.end);
      return (
        dry &&
        last.end <= waking.end - 3 * HOUR && {
          at: last.end,
          start: Math.max(last.end, waking.start),
          end: waking.end,
        }
      );
    },
    says: ['the rain is over by {at:clock}', 'it dries up from {at:clock}'],
    advice: {
      goLater: {
        when: ({ at, start }) => at === start,
        invites: ({ start, end }) => [start, end],
        says: ['put anything outdoors after that', 'wait until then to go out'],
      },
    },
  }),

  dayRain: dayStatement({
    topic: 'rain',
    rank: 65,
    tone: 'bad',
    find: (day) => {
      const spells = plainRain(day);
      const noun = spells.length > 1 ? 'the longest wet spell' : 'the rain';
      const longest = highest(spells, ({ start, end }) => end - start);
      return longest && { at: longest.start, spell: longest, noun, rain: day.rain };
    },
    says: ['{noun} lasts {spell:window}', '{noun} comes {spell:window}'],
    advice: {
      waterproofs: {
        when: ({ rain }) => rain >= 5,
        says: ['plan on waterproofs or something indoors', 'dress for a soaking if you are out then'],
      },
      packUmbrella: {
        when: ({ rain }) => rain >= LEAST.rain,
        says: ['pack an umbrella', 'take a rain jacket'],
      },
    },
  }),

  untimedRain: dayStatement({
    topic: 'rain',
    rank: 60,
    tone: 'bad',
    find: ({ rest, rain }) => !rest.hasAmounts && rain >= LEAST.rain && {},
    says: ['rain is expected, though not yet at a known time', 'it looks wet, but the timing is not known'],
  }),

  dayShowers: dayStatement({
    topic: 'rain',
    rank: 56,
    tone: 'bad',
    find: ({ wet, rain, snow, chance, low }) =>
      wet.length === 0 &&
      rain < LEAST.rain &&
      snow === 0 &&
      Number(chance) >= UNSETTLED && { what: Number(low) < 0 ? 'a wintry shower' : 'a shower' },
    says: ['{what} is possible', '{what} cannot be ruled out'],
    advice: { planB: { says: ['have a wet-weather plan', 'keep a jacket with you'] } },
  }),

  bestOfWeek: dayStatement({
    topic: 'kind of day',
    rank: 62,
    tone: 'good',
    find: (day, scene) => {
      const isBest = scene.week.some((each) => each.date === day.date && each.isBest);
      return isBest && wakingHours(day, scene);
    },
    says: ['this is the best day of the week', 'no day this week is better for being outside'],
    advice: {
      makePlans: {
        invites: ({ start, end }) => [start, end],
        says: ['make your outdoor plans for it', 'make the most of it'],
      },
    },
  }),

  staysDry: dayStatement({
    topic: 'kind of day',
    rank: 45,
    tone: 'good',
    find: (day, scene) => {
      const group = groupOf(day.condition);
      const isToday = day.daysAhead === 0;
      if (!isDryDay(day) || hasHazard(day) || (isToday && scene.present.ending) || !group || group === 'fog')
        return null;
      const clear = day.isDay ? 'mostly sunny' : 'mostly clear';
      const sky = group === 'clear' ? clear : group === 'partly' ? 'partly cloudy' : 'mostly grey';
      return { sky, rest: isToday ? ' from now on' : '', high: day.high, ...wakingHours(day, scene) };
    },
    says: ['it is {sky} with no rain{rest}', 'it stays dry{rest} under a {sky} sky'],
    advice: {
      anyTime: {
        when: ({ high }) => high !== null && high >= 10 && high < 28,
        invites: ({ start, end }) => [start, end],
        says: ['pick any hour for your plans', 'plan whatever you like outside'],
      },
      washing: {
        audience: 'people at home',
        when: ({ high }) => Number(high) >= 12,
        invites: ({ start, end }) => [start, end],
        says: ['hang the washing out', 'air the house'],
      },
    },
  }),

  dayChange: dayStatement({
    topic: 'temperature',
    rank: 58,
    tone: 'plain',
    find: (day) =>
      Math.abs(changeOf(day)) >= DEGREES.change && {
        way: changeOf(day) > 0 ? 'warmer' : 'colder',
        before: day.highBefore,
        high: day.high,
      },
    says: [
      'it is much {way} than the {before:temp} of the day before',
      'it turns much {way} after a day at {before:temp}',
    ],
    advice: {
      extraLayer: {
        when: ({ way, high }) => way === 'colder' && Number(high) < 16,
        says: ['add a layer', 'dress warmer'],
      },
    },
  }),

  warmestOfWeek: dayStatement({
    topic: 'temperature',
    rank: 50,
    tone: 'plain',
    find: ({ date, high, daysAhead }, { week }) => {
      const others = week.filter((day) => day.date !== date).flatMap((day) => day.high ?? []);
      if (high === null || daysAhead >= WEEK || others.length < WEEK - 1) return null;
      if (high >= Math.max(...others) + 1) return { most: high < 12 ? 'mildest' : 'warmest' };
      return high <= Math.min(...others) - 1 && { most: high < 12 ? 'coldest' : 'coolest' };
    },
    says: ['this is the {most} day of the week', 'it is the {most} of the seven days ahead'],
  }),

  wideRange: dayStatement({
    topic: 'clothes',
    rank: 42,
    tone: 'plain',
    find: ({ date }, { outlook, span, now }) => {
      const at = clockOn(date, outlook.zone);
      const [morning, afternoon] = [span(at(6), at(9)).low, span(at(12), at(17)).high];
      const isWide = now < at(6) && morning !== null && Number(afternoon) - morning >= DEGREES.range;
      return afternoon !== null && isWide && morning < 15 && { at: at(6), morning };
    },
    says: [
      'the morning starts at only {morning:temp} before a far milder afternoon',
      'the afternoon is far milder than the {morning:temp} start',
    ],
    advice: { layers: { says: ['wear layers that come off', 'dress for two seasons'] } },
  }),

  feelsColder: dayStatement({
    topic: 'clothes',
    rank: 48,
    tone: 'bad',
    find: (day, scene) => {
      const { start, end } = wakingHours(day, scene);
      const { low, feelsLow } = scene.span(start, end);
      const isRaw = start < end && low !== null && feelsLow !== null && feelsLow <= 3 && low - feelsLow >= 4;
      return isRaw && !day.hazards.cold && { start, end, feels: feelsLow };
    },
    says: ['it feels as cold as {feels:temp} during the day', 'the daytime cold can feel like {feels:temp}'],
    advice: {
      hatAndGloves: { says: ['plan on a hat and gloves', 'dress for more than the thermometer says'] },
    },
  }),

  blusteryDay: dayStatement({
    topic: 'wind',
    rank: 57,
    tone: 'bad',
    find: ({ gust, rest }, { now }) =>
      gust !== null &&
      gust >= BLUSTERY &&
      gust < LIMITS.damagingGust && {
        at: rest.gustAt,
        gust,
        when: rest.gustAt <= now ? 'now' : 'about {at:clock}',
      },
    says: ['the wind is at its most blustery {when}', 'strong gusts peak {when}'],
    advice: {
      noGazebo: {
        says: ['choose somewhere sheltered for any plans', 'think twice about a tent or a parasol'],
      },
      crosswind: { audience: 'cyclists', says: ['plan a sheltered route', 'expect crosswinds on the bike'] },
    },
  }),

  dayFog: dayStatement({
    topic: 'fog',
    rank: 54,
    tone: 'bad',
    find: ({ fog }) => fog && { at: fog.when?.start, when: fog.when },
    says: ['it is foggy {when:window}', 'expect fog {when:window}'],
    advice: { leaveEarly: { says: ['allow longer for a drive then', 'plan on slower roads then'] } },
  }),

  burningSun: dayStatement({
    topic: 'sun',
    rank: 46,
    tone: 'plain',
    find: ({ rest, isDay }, { outlook }) => {
      const strong = stepsIn(outlook, rest.start, rest.end).filter(
        ({ hour }) => hour.isDay && Number(hour.uv) >= HIGH_UV,
      );
      if (!isDay || strong.length === 0) return null;
      const [start, end] = [strong[0].hour.time, strong[strong.length - 1].hour.time + HOUR];
      return { at: start, when: { start, end, hasBegun: start <= rest.start } };
    },
    says: ['bare skin can burn {when:window}', 'UV is strong enough to burn {when:window}'],
    advice: { packSunscreen: { says: ['pack sunscreen', 'take a hat and sunscreen'] } },
  }),

  frostAfter: dayStatement({
    topic: 'frost',
    rank: 55,
    tone: 'bad',
    find: ({ frost }) => frost && { at: frost.start, likelihood: frost.isPossible ? 'possible' : 'forecast' },
    says: ['frost is {likelihood} overnight', 'a frosty night is {likelihood} afterwards'],
    advice: {
      coverByDusk: { says: ['cover tender plants by dusk', 'leave time to scrape the car next morning'] },
    },
  }),

  // Always true, so that there is always a note.
  nothingToAdd: statement({
    topic: 'nothing',
    rank: 0,
    tone: 'plain',
    audience: 'nobody, unless nothing else is offered',
    find: () => ({}),
    says: ['there is nothing to add to the figures below', 'the figures below are all that is known'],
  }),
};
