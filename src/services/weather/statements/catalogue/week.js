// The list under the summary has each day's figures and times, so the summary only picks out the days.
/** @import { HazardKind } from '../../outlook/findings.js' */
/** @import { WeekDay } from '../../outlook/week.js' */
/** @import { Scene } from '../scene.js' */
import { isWet } from '../../conditions.js';
import { LIMITS } from '../../limits.js';
import { isDry } from '../../outlook/findings.js';
import { highest } from '../../outlook/runs.js';
import { isNotable, isWeekend, wakingFindings } from '../../outlook/week.js';
import { always, hazard, statement } from '../types.js';

/** @type {Record<Exclude<HazardKind, 'warning'>, [sure: string | null, possible: string | null]>} */
const HAZARDS = {
  thunder: ['Thunderstorms {dates:days}.', 'Thunder is possible {dates:days}.'],
  unstable: [null, 'Storms could form {dates:days}.'],
  ice: ['Rain could freeze on the roads {dates:days}.', 'A glaze of ice is possible {dates:days}.'],
  icyRoads: ['Wet roads may freeze {dates:days}.', 'There is a risk of icy roads {dates:days}.'],
  gale: ['Damaging gusts {dates:days}, up to {value:wind}.', null],
  downpour: ['Flooding rain {dates:days}.', 'Flooding rain is possible {dates:days}.'],
  heat: [
    'Dangerous heat {dates:days}, feeling as hot as {value:temp}.',
    'The heat could be dangerous {dates:days}.',
  ],
  cold: [
    'Dangerous cold {dates:days}, feeling as low as {value:temp}.',
    'The cold could be dangerous {dates:days}.',
  ],
  air: ['Bad air {dates:days}, {value:air} at its worst.', null],
};

/** @param {WeekDay[]} days */
const datesOf = (days) => days.length > 0 && { at: days[0].rest.start, dates: days.map(({ date }) => date) };

const WEEK_HAZARDS = Object.entries(HAZARDS).flatMap(([name, wordings], index) => {
  const kind = /** @type {HazardKind} */ (name);
  return wordings.flatMap((says, doubt) => {
    if (!says) return [];
    const rule = hazard({
      topic: kind,
      rank: 99 - 2 * index - doubt,
      says: [says],
      find({ week }) {
        const days = week.filter(
          ({ hazards, found }) => hazards.includes(kind) && found(kind).worst?.isPossible === (doubt === 1),
        );
        const values = days.map(({ found }) => Number(found(kind).worst?.value));
        return days.length > 0 && { ...datesOf(days), value: highest(values, Math.abs) };
      },
    });
    return [[`${kind}${doubt ? 'Possible' : ''}InWeek`, rule]];
  });
});

/**
 * Each day of the weekend, by its waking hours.
 * @param {Scene} scene
 */
function weekendOf({ week, outlook }) {
  // On a Sunday, the Saturday that is six days ahead belongs to another weekend.
  const days = week.filter(isWeekend).filter(({ daysAhead }, _, [first]) => daysAhead - first.daysAhead <= 1);
  return days.map((day) => {
    const found = wakingFindings(day, outlook);
    const { certainty, spells } = found('wet');
    const wet = spells.filter(({ isPossible }) => !isPossible);
    const isSummedWet = certainty === 'unknown' && isWet(day.condition);
    const state = wet.length
      ? 'wet'
      : isDry(found) && !found('unstable').worst
        ? 'dry'
        : certainty === 'unknown' && !isSummedWet
          ? 'unknown'
          : 'unsettled';
    return {
      state,
      date: day.date,
      high: day.high,
      at: day.rest.start,
      spells: wet,
      when: { spells: wet, within: day.rest },
    };
  });
}

/**
 * Every summary has one of the weekend's statements, so each has a second wording for Regenerate.
 * This one is a day of a weekend whose days differ, or that has only one left.
 * @param {0 | 1} index
 * @param {string} state
 * @param {string[]} says
 */
const weekendDay = (index, state, says) =>
  statement({
    topic: `weekend ${index}`,
    rank: 60,
    tone: 'plain',
    isRequired: always,
    says,
    find(scene) {
      const days = weekendOf(scene);
      const isWhole =
        days.length === 2 &&
        days.every((day) => day.state === days[0].state) &&
        ['dry', 'unknown'].includes(days[0].state);
      return !isWhole && days.at(index)?.state === state && days[index];
    },
  });

const WEEKEND_DAYS = Object.entries({
  dry: ['{date:day} looks dry, with {high:high}.', '{date:day} should stay dry, with {high:high}.'],
  wet: ['{spells:falls} {date:onDay} {when:times}.', 'Expect {spells:falls} {date:onDay} {when:times}.'],
  unsettled: ['{date:day} looks unsettled.', '{date:day} may not stay dry.'],
  unknown: ['Too little is known about {date:day}.', 'The forecast says little about {date:day}.'],
}).flatMap(([state, says]) =>
  /** @type {const} */ ([0, 1]).map((index) => [
    `${state}Weekend${index ? 'Second' : 'First'}`,
    weekendDay(index, state, says),
  ]),
);

/** @param {WeekDay[]} days */
const highsOf = (days) => days.flatMap(({ high }) => high ?? []);

/** @param {Scene} scene */
const isEven = ({ week }) => highsOf(week).length > 0 && !week.some(isNotable);

/** @param {Scene} scene */
function dryWeekendOf(scene) {
  const days = weekendOf(scene);
  const highs = days.flatMap(({ high }) => high ?? []);
  const isDryThroughout = days.length === 2 && days.every(({ state }) => state === 'dry');
  return isDryThroughout && highs.length > 0 && { at: days[0].at, highs };
}

export const WEEK = {
  ...Object.fromEntries([...WEEK_HAZARDS, ...WEEKEND_DAYS]),

  dryWeekend: statement({
    topic: 'weekend 0',
    rank: 60,
    tone: 'good',
    find: (scene) => !isEven(scene) && dryWeekendOf(scene),
    isRequired: always,
    says: [
      'The weekend looks dry, with highs {highs:temps}.',
      'Expect a dry weekend, with highs {highs:temps}.',
    ],
  }),

  weekendUnknown: statement({
    topic: 'weekend 0',
    rank: 60,
    tone: 'plain',
    find(scene) {
      const days = weekendOf(scene);
      return days.length !== 1 && days.every(({ state }) => state === 'unknown') && { at: Infinity };
    },
    isRequired: always,
    says: ['Too little is known about the weekend.', 'The forecast says little about the weekend.'],
  }),

  snowInWeek: statement({
    topic: 'snow',
    rank: 78,
    tone: 'bad',
    find({ week }) {
      const days = week.filter(({ snow }) => snow >= LIMITS.snow.cover);
      const snow = days.reduce((sum, day) => sum + day.snow, 0);
      // The weekend has its own sentences.
      return (snow >= LIMITS.snow.deep || !days.every(isWeekend)) && { ...datesOf(days), snow };
    },
    isRequired: ({ snow }) => snow >= LIMITS.snow.deep,
    says: ['Snow {dates:days}, with about {snow:snow} to come.'],
  }),

  wettest: statement({
    topic: 'downpour',
    rank: 64,
    tone: 'bad',
    find({ week }) {
      const day = week.find(({ isWettest, found }) => isWettest && found('rain').certainty === 'sure');
      // The weekend has its own sentences.
      return day && !isWeekend(day) && { at: day.rest.start, date: day.date, rain: day.rain };
    },
    says: [
      '{date:day} is the wettest day, with {rain:rain}.',
      'The most rain, {rain:rain}, comes {date:onDay}.',
    ],
  }),

  warmerInWeek: statement({
    topic: 'trend',
    rank: 62,
    tone: 'plain',
    find({ week }) {
      const day = week.find(({ change }) => Number(change) > 0);
      return day && { at: day.rest.start, date: day.date, change: day.change };
    },
    says: ['It turns {change:change} warmer {date:onDay}.'],
  }),

  colderInWeek: statement({
    topic: 'trend',
    rank: 63,
    tone: 'plain',
    find({ week }) {
      const day = week.find(({ change }) => Number(change) < 0);
      return day && { at: day.rest.start, date: day.date, change: day.change };
    },
    says: ['It turns {change:change} colder {date:onDay}.'],
  }),

  frostInWeek: statement({
    topic: 'frost',
    rank: 56,
    tone: 'plain',
    find: ({ week }) => datesOf(week.filter(({ frost }) => frost?.isPossible === false)),
    says: ['Frost {dates:nights}.'],
    advice: { coverPlants: { audience: 'gardeners', says: 'Cover any tender plants.' } },
  }),

  bestDay: statement({
    topic: 'best',
    rank: 58,
    tone: 'good',
    find({ week }) {
      const day = week.find(({ isBest }) => isBest);
      return day && { at: day.rest.start, date: day.date };
    },
    says: ['{date:day} is the pick of the week.', 'The best day is {date:day}.'],
  }),

  evenToDryWeekend: statement({
    topic: 'weekend 0',
    rank: 70,
    tone: 'good',
    find: (scene) => isEven(scene) && dryWeekendOf(scene) && { at: 0, highs: highsOf(scene.week) },
    isRequired: always,
    says: [
      'An even week with highs {highs:temps}, and a dry weekend.',
      'No day stands out, with highs {highs:temps}, and the weekend looks dry.',
    ],
  }),

  evenWeek: statement({
    topic: 'sky',
    rank: 70,
    tone: 'plain',
    find: (scene) => isEven(scene) && !dryWeekendOf(scene) && { at: 0, highs: highsOf(scene.week) },
    says: [
      'An even week, with highs {highs:temps}.',
      'No day stands out this week, with highs {highs:temps}.',
    ],
  }),
};
