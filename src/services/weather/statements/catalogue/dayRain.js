/** @import { DayDetail } from '../../outlook/dayDetail.js' */
/** @import { Scene } from '../scene.js' */
import { highest } from '../../outlook/runs.js';
import { LEAST, UNSETTLED } from '../../outlook/week.js';
import { clockOn, HOUR } from '../../time.js';
import { dayStatement } from '../types.js';

/**
 * What is left of the hours in which people are out.
 * @param {DayDetail} day
 * @param {Scene} scene
 */
export function wakingHours({ date }, { outlook, now }) {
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

export const DAY_RAIN = {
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
};
