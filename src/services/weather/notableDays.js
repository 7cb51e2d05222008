/** @import { Occurrence } from './outlook/dayDetail.js' */
/** @import { WeekDay } from './outlook/week.js' */
/** @import { Reader } from './types.js' */
import { labelOf } from './conditions.js';
import { clockOfDay, describeWetWindow, formatDays, formatWindow, iceName } from './dayWords.js';
import { highest } from './outlook/runs.js';
import { LEAST } from './outlook/week.js';
import { aqiCategory } from './scales.js';
import { addDays, weekday } from './time.js';
import { formatPrecip, formatSnow, formatTemp, formatWind } from './units.js';
import { formatWarningTime } from './warnings.js';

/** @typedef {{ label: string, tone: 'alarm' | 'sun' | 'water' | 'ice' | 'good', reason: string }} Mark */

/**
 * @param {Mark['label']} label
 * @param {Mark['tone']} tone
 * @param {Mark['reason']} reason
 * @returns {Mark}
 */
const mark = (label, tone, reason) => ({ label, tone, reason });

/**
 * Why a day of the week is notable, in figures, with its hazards first.
 * @param {WeekDay} day
 * @param {Reader} reader
 * @returns {Mark[]}
 */
export function marksOf(day, reader) {
  const { warning, thunder, ice, icyRoads, flood, wind, heat, cold, air } = day.hazards;
  const degrees = (/** @type {number | null} */ value) => formatTemp(value, reader);

  /**
   * @param {string} name
   * @param {Occurrence} occurrence
   */
  const timed = (name, { when, isPossible }) =>
    `${name} ${isPossible ? 'possible ' : ''}${when ? formatWindow(when, reader) : 'at some point'}`;

  /**
   * The day's total, and when most of it falls.
   * @param {string} total
   * @param {boolean} isSnow
   */
  function withWindow(total, isSnow) {
    const spells = day.wet.filter(({ family }) => (family === 'snow') === isSnow);
    const largest = highest(spells, ({ water }) => water);
    if (!largest || !day.rest.hasAmounts) return total;
    return `${total}, ${spells.length > 1 ? 'the most ' : ''}${formatWindow(largest, reader)}`;
  }

  const night = day.daysAhead === 0 ? 'Tonight' : `${weekday(day.date)} night`;
  const marks = [
    warning && mark('Official', 'alarm', `${warning.name} ${formatWarningTime(warning, reader)}`),
    thunder && mark('Storms', 'sun', timed('Thunder', thunder)),
    ice && mark('Ice', 'ice', timed(iceName(day), ice)),
    icyRoads &&
      mark(
        'Icy roads',
        'ice',
        icyRoads.start <= reader.now
          ? 'Wet roads have frozen'
          : `Wet roads freeze about ${clockOfDay(icyRoads.start, reader)}`,
      ),
    wind && mark('Gale', 'alarm', `Gusts to ${formatWind(wind.value, reader)}`),
    heat && mark('Heat', 'alarm', `${heat.isFelt ? 'Feels like' : 'Reaches'} ${degrees(heat.value)}`),
    cold && mark('Bitter cold', 'ice', `${cold.isFelt ? 'Feels like' : 'Down to'} ${degrees(cold.value)}`),
    air && mark('Bad air', 'alarm', `${aqiCategory(air.aqi)}, US AQI ${air.aqi}`),
    day.snow >= LEAST.snow && mark('Snow', 'ice', withWindow(formatSnow(day.snow, reader), true)),
    day.isWettest
      ? mark('Wettest', 'water', withWindow(formatPrecip(day.rain, reader), false))
      : flood && mark('Downpour', 'water', describeWetWindow(flood, reader)),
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
