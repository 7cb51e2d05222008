/** @import { WeekDay } from '../../outlook/week.js' */
/** @import { Scene } from '../scene.js' */
import { groupOf, isWet, labelOf } from '../../conditions.js';
import { isDryDay, isWeekend, LEAST, UNSETTLED } from '../../outlook/week.js';
import { HOUR } from '../../time.js';
import { statement } from '../types.js';

/**
 * A word for a day; null if too little is known.
 * @param {WeekDay} day
 */
export function wordFor(day) {
  const { warning, thunder, ice, wind } = day.hazards;
  // No word of ours may stand in for an agency's, or make light of it.
  if (warning) return null;
  if (thunder && !thunder.isPossible) return 'stormy';
  if (ice && !ice.isPossible) return 'icy';
  if (wind) return 'very windy';
  if (groupOf(day.condition) === 'snow' && day.snow >= LEAST.snow) return 'snowy';
  if (day.rain >= LEAST.rain) return 'wet';
  const group = groupOf(day.condition);
  const mayFall = thunder || isWet(day.condition) || isWet(day.rest.condition) || day.rain + day.snow > 0;
  if (mayFall || Number(day.chance) >= UNSETTLED) return 'unsettled';
  if (group === 'clear' && day.isDay) return 'sunny';
  if (isDryDay(day)) return 'dry';
  // Some of its hours are unknown, so only its sky is named.
  return labelOf(day)?.toLowerCase().replace(/^fog$/, 'foggy') ?? null;
}

/**
 * The days of the weekend that are known, and whose high is still to be enjoyed.
 * @param {Scene} scene
 */
const weekendOf = ({ week, hour, at }) =>
  week.filter(isWeekend).flatMap((day) => {
    const word = wordFor(day);
    const isOver = day.daysAhead === 0 && (hour >= 15 || day.highAt < at(6));
    return word && day.high !== null && !isOver
      ? { at: day.rest.start, date: day.date, word, high: day.high }
      : [];
  });

/**
 * A Sunday's weekend is in two parts, six days apart.
 * @param {ReturnType<typeof weekendOf>} days
 */
const areAlike = (days) =>
  days.length === 2 && days[0].word === days[1].word && days[1].at - days[0].at < 48 * HOUR;

const ALWAYS_SAID = /** @type {const} */ ({
  topic: 'weekend',
  rank: 60,
  tone: 'plain',
  isRequired: () => true,
});

export const WEEKEND = {
  weekendAlike: statement({
    ...ALWAYS_SAID,
    find(scene) {
      const days = weekendOf(scene);
      return (
        areAlike(days) && {
          ...days[0],
          dates: days.map(({ date }) => date),
          highs: days.map(({ high }) => high),
        }
      );
    },
    says: [
      'the weekend is {word}, with highs {highs:temps}',
      'the weekend looks {word} with highs {highs:temps}',
    ],
  }),

  weekendApart: statement({
    ...ALWAYS_SAID,
    find(scene) {
      const days = weekendOf(scene);
      if (days.length < 2 || areAlike(days)) return null;
      return { ...days[0], nextDate: days[1].date, nextWord: days[1].word, nextHigh: days[1].high };
    },
    says: [
      '{date:day} is {word} at {high:temp}, and {nextDate:day} {nextWord} at {nextHigh:temp}',
      '{date:day} looks {word} and reaches {high:temp}, while {nextDate:day} is {nextWord} at {nextHigh:temp}',
    ],
  }),

  weekendDay: statement({
    ...ALWAYS_SAID,
    find: (scene) => weekendOf(scene).length === 1 && weekendOf(scene)[0],
    says: ['{date:day} looks {word} at {high:temp}', '{date:day} is {word} with a high of {high:temp}'],
  }),

  weekendUnknown: statement({
    ...ALWAYS_SAID,
    find: (scene) => weekendOf(scene).length === 0 && { at: scene.until },
    says: [
      'the coming weekend is not in this forecast',
      'this forecast does not say enough about the weekend',
    ],
  }),
};
