/** @import { DayDetail } from '../../outlook/dayDetail.js' */
import { groupOf } from '../../conditions.js';
import { hasHazard, WEEK } from '../../outlook/dayDetail.js';
import { LIMITS } from '../../outlook/events.js';
import { stepsIn } from '../../outlook/span.js';
import { isDryDay } from '../../outlook/week.js';
import { HIGH_UV } from '../../scales.js';
import { clockOn, HOUR } from '../../time.js';
import { dayStatement, statement } from '../types.js';
import { wakingHours } from './dayRain.js';

/** In °C: a change from the day before that is felt, and a range that needs two outfits. */
const DEGREES = { change: 5, range: 12 };

/** The gust, in km/h, from which a day is blustery. */
const BLUSTERY = 50;

/** @param {DayDetail} day */
const changeOf = ({ high, highBefore }) => (high === null || highBefore === null ? 0 : high - highBefore);

export const DAY_NOTE = {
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
