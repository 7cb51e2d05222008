/** @import { Tone } from './findingWords.js' */
/** @import { WeekDay } from './outlook/week.js' */
/** @import { Reader } from './types.js' */
import { labelOf } from './conditions.js';
import { formatDays } from './dayWords.js';
import { describeFinding, NAMES } from './findingWords.js';
import { LIMITS } from './limits.js';
import { formatSpells } from './spanWords.js';
import { addDays, weekday } from './time.js';
import { formatPrecip, formatSnow, formatTemp } from './units.js';

/** @typedef {{ label: string, tone: Tone, reason: string }} Mark */

/** @type {(label: string, tone: Tone, reason: string) => Mark} */
const mark = (label, tone, reason) => ({ label, tone, reason });

/**
 * A day's hazards, the gravest first.
 * @param {import('./outlook/dayDetail.js').DayDetail} day
 * @param {Reader} reader
 */
export const hazardMarksOf = ({ hazards, found, rest }, reader) =>
  hazards.map((kind) =>
    mark(
      String(NAMES[kind].mark),
      NAMES[kind].tone ?? 'alarm',
      describeFinding(kind, found, reader, { within: rest }),
    ),
  );

/**
 * Why a day of the week is notable, in figures, with its hazards first.
 * @param {WeekDay} day
 * @param {Reader} reader
 * @returns {Mark[]}
 */
export function marksOf(day, reader) {
  const degrees = (/** @type {number | null} */ value) => formatTemp(value, reader);

  /**
   * @param {string} total
   * @param {'rain' | 'snow'} kind
   */
  function withTimes(total, kind) {
    const { spells, certainty } = day.found(kind);
    const timed = spells.filter(({ isPossible, isShowery }) =>
      certainty === 'sure' ? !isPossible : !isShowery,
    );
    if (timed.length === 0 || !day.rest.hasAmounts) return total;
    return `${total}${certainty === 'sure' ? '' : ' possible'}, ${formatSpells(timed, reader, { within: day.rest })}`;
  }

  const night = day.daysAhead === 0 ? 'Tonight' : `${weekday(day.date)} night`;
  const marks = [
    ...hazardMarksOf(day, reader),
    day.snow >= LIMITS.snow.some && mark('Snow', 'ice', withTimes(formatSnow(day.snow, reader), 'snow')),
    day.isWettest &&
      !day.hazards.includes('downpour') &&
      mark('Wettest', 'water', withTimes(formatPrecip(day.rain, reader), 'rain')),
    day.change !== null &&
      mark(
        day.change > 0 ? 'Warmer' : 'Colder',
        day.change > 0 ? 'sun' : 'ice',
        `High of ${degrees(day.high)}, after ${degrees(day.highBefore)} ${formatDays([addDays(day.date, -1)], reader)}`,
      ),
    day.frost?.isPossible === false && mark('Frost', 'ice', `${night} falls to ${degrees(day.frost.value)}`),
    day.isBest && mark('Best day', 'good', `${labelOf(day)} and dry, ${degrees(day.high)}`),
  ];
  return marks.flatMap((each) => each || []);
}
