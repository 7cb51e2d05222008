/** @import { Concern, PlanChange, Verdict } from '../../contract/plans.js' */
/** @import { Interval } from '../outlook/types.js' */
/** @import { Reader } from '../types.js' */
import { capitalised, clockOfDay, listed } from '../dayWords.js';
import { aqiCategory } from '../scales.js';
import { daysBetween, formatDate, formatHour, localDate, spokenPart, weekday, WEEKDAYS } from '../time.js';
import { formatPercent, formatPrecip, formatSnow, formatTemp, formatWind } from '../units.js';
import { titleOf } from './activities.js';

export const VERDICT_NAMES = {
  good: 'Good',
  mixed: 'Mixed',
  poor: 'Poor',
  unknown: 'Unknown',
  tooEarly: 'Too early to say',
};

/** More would bury the worst. */
const CONCERNS_TOLD = 2;

/** What rounds to a tenth of a millimetre, or of a centimetre. */
const LEAST_TOLD = 0.05;

/**
 * "today", "tomorrow", "Saturday" or "Sat 16 Jan".
 * @param {number} time
 * @param {Pick<Reader, 'now' | 'zone'>} reader
 */
function dayOfWindow(time, { now, zone }) {
  const date = localDate(time, zone);
  const ahead = daysBetween(localDate(now, zone), date);
  if (Math.abs(ahead) <= 1) return ['yesterday', 'today', 'tomorrow'][ahead + 1];
  return ahead > 0 && ahead < 7 ? weekday(date) : `${weekday(date).slice(0, 3)} ${formatDate(date, 'short')}`;
}

/**
 * "today 17:00–17:45".
 * @param {Interval} window
 * @param {Pick<Reader, 'now' | 'zone' | 'hour12'>} reader
 */
export const formatPlanWindow = ({ start, end }, reader) =>
  `${dayOfWindow(start, reader)} ${[start, end].map((time) => formatHour(time, reader.zone, reader.hour12)).join('–')}`;

/**
 * "weekdays" or "Mon, Wed and Fri".
 * @param {number[]} weekdays In order, from Sunday.
 */
export function formatWeekdays(weekdays) {
  const usual = { '0123456': 'every day', 12345: 'weekdays', '06': 'weekends' }[weekdays.join('')];
  const fromMonday = [...weekdays].sort((a, b) => ((a + 6) % 7) - ((b + 6) % 7));
  return usual ?? `every ${listed(fromMonday.map((day) => WEEKDAYS[day].slice(0, 3)))}`;
}

/**
 * When in the window something comes: " from 17:10", " until 17:30", or nothing if it lasts throughout.
 * @param {Concern} concern
 * @param {Verdict} verdict
 * @param {Reader} reader
 */
function timeIn({ start = 0, end = Infinity }, verdict, reader) {
  const from = start > Math.max(verdict.start, reader.now) ? ` from ${clockOfDay(start, reader)}` : '';
  return end < verdict.end ? `${from} until ${clockOfDay(end, reader)}` : from;
}

/**
 * Empty for a concern of a later server, which this app has no words for.
 * @param {Concern} concern
 * @param {Verdict} verdict
 * @param {Reader} reader
 */
function describeConcern(concern, verdict, reader) {
  const { type, value = 0, isPossible, name, start = 0 } = concern;
  const when = (isPossible ? ' possible' : '') + timeIn(concern, verdict, reader);
  const amount = type === 'snow' ? formatSnow(value, reader) : formatPrecip(value, reader);
  const figure = value < LEAST_TOLD ? '' : `, ${isPossible ? formatPercent(value) : amount}`;
  /** @type {Record<string, string>} */
  const words = {
    warning: `Official ${name}`,
    thunder: `Thunder${when}`,
    ice: `Freezing rain${when}`,
    icyRoads: `Icy roads${when}`,
    fog: `Fog${when}`,
    air: `The air is ${aqiCategory(value).toLowerCase()}, US AQI ${value}`,
    rain: `Rain${when}${figure}`,
    snow: `Snow${when}${figure}`,
    frost: `Frost${isPossible ? ' possible' : ''} ${spokenPart(start, reader.now, reader.zone)}, down to ${formatTemp(value, reader)}`,
    gust: `Gusts to ${formatWind(value, reader)}`,
    heat: `${value < 20 ? 'Mild' : 'Hot'}: feels like ${formatTemp(value, reader)}`,
    cold: `Cold: feels like ${formatTemp(value, reader)}`,
  };
  return words[type] ?? '';
}

/**
 * A verdict's reason: what counts against the plan, and then the figures that have not been named.
 * @param {Verdict} verdict
 * @param {Reader} reader
 */
export function reasonOf(verdict, reader) {
  const { level, concerns, isDry, snow, feels, gust } = verdict;
  if (level === 'tooEarly') return 'The forecast does not reach that far yet.';
  if (level === 'unknown') return 'Part of the forecast for that time is missing.';
  const told = concerns.slice(0, CONCERNS_TOLD);
  const hasTold = (/** @type {string[]} */ ...types) => told.some(({ type }) => types.includes(type));
  const degrees = [...new Set(feels.map((value) => formatTemp(value, reader)))].join(' to ');
  const figures = [
    degrees && !hasTold('heat', 'cold') && `feels like ${degrees}`,
    gust !== null && !hasTold('gust') && `gusts to ${formatWind(gust, reader)}`,
  ];
  const sentences = [
    ...told.map((concern) => describeConcern(concern, verdict, reader)),
    isDry && !hasTold('warning', 'thunder', 'icyRoads') && 'dry',
    snow >= LEAST_TOLD &&
      !concerns.some(({ type }) => type === 'snow') &&
      `fresh snow, ${formatSnow(snow, reader)}`,
    figures.filter(Boolean).join(', '),
  ];
  return sentences.flatMap((text) => (text ? `${capitalised(text)}.` : [])).join(' ');
}

/**
 * What a push and an inbox entry say of a changed verdict.
 * @param {PlanChange} change
 * @param {Omit<Reader, 'zone'>} reader
 */
export function changeText(change, reader) {
  const { verdict, was, zone } = change;
  const atPlace = { ...reader, zone };
  return {
    headline: `${titleOf(change)} is now ${verdict.level}`,
    body: `${capitalised(formatPlanWindow(verdict, atPlace))} was ${was}. ${reasonOf(verdict, atPlace)}`,
  };
}
