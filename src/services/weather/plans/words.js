/** @import { Concern, PlanChange, Verdict } from '../../contract/plans.js' */
/** @import { Interval } from '../outlook/types.js' */
/** @import { Reader } from '../types.js' */
import { capitalised, listed, nameOf, NAMES } from '../findingWords.js';
import { LIMITS } from '../limits.js';
import { aqiCategory, formatAqi } from '../scales.js';
import { formatRange, formatSpan } from '../spanWords.js';
import { daysBetween, formatDate, localDate, spokenPart, weekday, WEEKDAYS } from '../time.js';
import { compassPoint, formatPercent, formatPrecip, formatSnow, formatTemp, formatWind } from '../units.js';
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
  `${dayOfWindow(start, reader)} ${formatRange({ start, end }, reader)}`;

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
 * Empty for a concern of a later server, which this app has no words for.
 * @param {Concern} concern
 * @param {Verdict} verdict
 * @param {Reader} reader
 */
function describeConcern(concern, verdict, reader) {
  const { type, value = 0, isPossible, name, scale, start = 0, end = 0 } = concern;
  const degrees = formatTemp(value, reader);
  const feels = isPossible ? 'could feel' : 'feels';
  /** @type {Record<string, string>} */
  const untimed = {
    warning: `Official ${name}`,
    air: `The air ${isPossible ? (concern.isAssumed ? 'may still be' : 'could be') : 'is'} ${aqiCategory(value, scale).toLowerCase()}, ${formatAqi(value, scale)}`,
    frost: `Frost${isPossible ? ' possible' : ''} ${spokenPart(start, reader.now, reader.zone)}, down to ${degrees}`,
    gust: `Gusts to ${formatWind(value, reader)}`,
    calm: `Too little wind, down to ${formatWind(value, reader)}`,
    direction: `Wind from ${compassPoint(value)}, which is not one of its directions`,
    heat: `${value < LIMITS.idealHigh ? 'Mild' : 'Hot'}: ${feels} like ${degrees}`,
    cold: `Cold: ${feels} like ${degrees}`,
  };
  if (type in untimed || !(type in NAMES)) return untimed[type] ?? '';
  const when = formatSpan({ start, end }, reader, { within: verdict, whole: '' });
  const amount = isPossible
    ? formatPercent(value)
    : (type === 'snow' ? formatSnow : formatPrecip)(value, reader);
  const hasFigure = ['rain', 'snow', 'ice'].includes(type) && value >= LIMITS.shown.amount;
  const fall = /** @type {import('../falls.js').Fall | undefined} */ (concern.fall);
  return (
    `${nameOf(/** @type {keyof typeof NAMES} */ (type), { ...concern, fall })} ${when}`.trim() +
    (hasFigure ? `, ${amount}` : '')
  );
}

/**
 * "a headwind of 18 km/h", or "wind from SW at 12 kn".
 * @param {NonNullable<Verdict['wind']>} wind
 * @param {Reader} reader
 */
const describeWind = ({ speed, from, side }, reader) =>
  side
    ? `a ${side}wind of ${formatWind(speed, reader)}`
    : `wind ${from === null ? '' : `from ${compassPoint(from)} `}up to ${formatWind(speed, reader)}`;

/**
 * A verdict's reason: what counts against the plan, and then the figures that have not been named.
 * @param {Verdict} verdict
 * @param {Reader} reader
 */
export function reasonOf(verdict, reader) {
  const { level, concerns, isDry, chance, rain = 0, snow, feels, gust, wind } = verdict;
  if (level === 'tooEarly') return 'The forecast does not reach that far yet.';
  if (level === 'unknown') return 'Part of the forecast for that time is missing.';
  const told = concerns.slice(0, CONCERNS_TOLD);
  const hasTold = (/** @type {string[]} */ ...types) => told.some(({ type }) => types.includes(type));
  const degrees = [...new Set(feels.map((value) => formatTemp(value, reader)))].join(' to ');
  const figures = [
    degrees && !hasTold('heat', 'cold') && `feels like ${degrees}`,
    wind && !hasTold('calm', 'direction') && describeWind(wind, reader),
    gust !== null && !hasTold('gust') && `gusts to ${formatWind(gust, reader)}`,
  ];
  const sentences = [
    ...told.map((concern) => describeConcern(concern, verdict, reader)),
    isDry &&
      !hasTold('warning', 'thunder', 'unstable', 'icyRoads') &&
      (Number(chance) >= LIMITS.littleChance
        ? `probably dry, with a ${formatPercent(Number(chance))} chance of rain`
        : 'dry'),
    rain >= LIMITS.shown.amount &&
      !concerns.some(({ type }) => ['rain', 'ice', 'thunder'].includes(type)) &&
      `rain within its limit, ${formatPrecip(rain, reader)}`,
    snow >= LIMITS.shown.amount &&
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
