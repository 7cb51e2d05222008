/** @import { Scene } from '../scene.js' */
import { LIMITS } from '../../outlook/events.js';
import { highest } from '../../outlook/runs.js';
import { UNSETTLED } from '../../outlook/week.js';
import { DAY, weekday } from '../../time.js';
import { statement } from '../types.js';

/** Further off than this, a single event is too uncertain for a briefing. */
const LOOK_AHEAD = 5.5 * DAY;

/**
 * Those that start after the hours that the other statements cover.
 * @template {{ start: number }} Item
 * @param {Item[]} items
 * @param {Scene} scene
 */
const inComingDays = (items, { now, until }) =>
  items.filter(({ start }) => start >= until && start < now + LOOK_AHEAD);

/** @param {Scene['days'][number]} day */
const isDryDay = ({ rain, snow, chance, condition, isPossible }) =>
  rain === 0 && snow === 0 && chance !== null && chance < UNSETTLED && condition !== null && !isPossible;

export const AHEAD = {
  snowAhead: statement({
    topic: 'snow ahead',
    rank: 57,
    tone: 'plain',
    find(scene) {
      const spell = highest(inComingDays(scene.episodes, scene), ({ snow }) => snow);
      return (
        spell &&
        spell.snow >= 5 && { at: spell.start, middle: (spell.start + spell.end) / 2, snow: spell.snow }
      );
    },
    says: [
      'about {snow:snow} of snow is due {middle:part}',
      'the next big snow brings about {snow:snow} {middle:part}',
    ],
    advice: {
      planPowder: {
        audience: 'skiers',
        says: ['keep the morning after free', 'plan your ski day for just after'],
      },
      winterTyres: {
        audience: 'commuters',
        says: ['get the car ready for snow', 'plan your travel around it'],
      },
    },
  }),

  galeAhead: statement({
    topic: 'wind ahead',
    rank: 56,
    tone: 'bad',
    find(scene) {
      const wind = highest(inComingDays(scene.events('wind', Infinity), scene), ({ value }) => value);
      return wind && wind.value >= LIMITS.damagingGust && { at: wind.peakAt, gust: wind.value };
    },
    says: ['gusts could reach {gust:wind} {at:part}', 'gusts of {gust:wind} are forecast {at:part}'],
  }),

  rainAhead: statement({
    topic: 'ahead',
    rank: 31,
    tone: 'bad',
    find(scene) {
      const spell = highest(
        inComingDays(scene.episodes, scene).filter(({ family }) => family === 'rain'),
        ({ water }) => water,
      );
      return spell && spell.water >= 10 && { at: spell.start, water: spell.water };
    },
    says: [
      'a wet spell of about {water:rain} sets in {at:part}',
      'some {water:rain} of rain starts {at:part}',
    ],
    advice: {
      sow: {
        audience: 'gardeners',
        says: ['get seeds and plants in before it', 'hold off heavy watering until then'],
      },
    },
  }),

  stormsAhead: statement({
    topic: 'ahead',
    rank: 29,
    tone: 'bad',
    find(scene) {
      const [storm] = inComingDays(scene.events('thunder', Infinity), scene);
      return storm && { at: storm.start };
    },
    says: ['thunder is possible {at:part}', 'storms may turn up {at:part}'],
  }),

  heatAhead: statement({
    topic: 'ahead',
    rank: 28,
    tone: 'bad',
    find(scene) {
      const [heat] = inComingDays(scene.events('heat', Infinity), scene);
      return heat && !scene.events('heat').length && { at: heat.start };
    },
    says: ['dangerous heat arrives {at:part}', 'the heat turns severe {at:part}'],
  }),

  dryRun: statement({
    topic: 'ahead',
    rank: 27,
    tone: 'good',
    find({ days, at, present }) {
      const wet = days.findIndex((day) => !isDryDay(day));
      const count = wet < 0 ? days.length : wet;
      return count >= 4 && !present.ending && { at: at(48), day: weekday(days[count - 1].date) };
    },
    says: ['no rain or snow is in sight through {day}', 'the dry spell holds through {day}'],
    advice: {
      waterGarden: {
        audience: 'gardeners',
        when: (_, { days }) => (days[0].high ?? 0) >= 18,
        says: ['give the beds a deep watering', 'keep new plants watered'],
      },
    },
  }),

  // The one statement that is always true, so that there is always a text.
  nothingMore: statement({
    topic: 'nothing',
    rank: 0,
    tone: 'plain',
    audience: 'nobody, unless nothing else is offered',
    find: () => ({}),
    says: ['the hours and days below have the details', 'the details are in the hours and days below'],
  }),
};
