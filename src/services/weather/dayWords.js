/** @import { Day } from './outlook/days.js' */
/** @import { Preferences, Reader } from './types.js' */
import { groupOf, labelOf } from './conditions.js';
import { SNOW_CM_PER_MM } from './falls.js';
import { capitalised, listed, nameOf } from './findingWords.js';
import { LIMITS } from './limits.js';
import { WEEK } from './outlook/dayDetail.js';
import { hazardsIn } from './outlook/findings.js';
import { formatSpells } from './spanWords.js';
import { daysBetween, formatDate, formatHour, localDate, MINUTE, roundAsSpoken, weekday } from './time.js';
import { formatPercent, formatPrecip, formatSnow, formatWind } from './units.js';

/**
 * "Today" or "Friday".
 * @param {string} date
 * @param {Pick<Reader, 'now' | 'zone'>} reader
 */
export const dayName = (date, { now, zone }) => (date === localDate(now, zone) ? 'Today' : weekday(date));

/**
 * "today and on Friday", "from Tuesday to Friday" or "every day"; or the same for the nights after those dates.
 * @param {string[]} dates In order, and within a week from today.
 * @param {Pick<Reader, 'now' | 'zone'>} reader
 * @param {'day' | 'night'} [part]
 */
export function formatDays(dates, { now, zone }, part = 'day') {
  if (dates.length === WEEK) return `every ${part}`;
  const present = dates[0] === localDate(now, zone) && `to${part}`;
  const last = dates[dates.length - 1];
  if (dates.length > 2 && daysBetween(dates[0], last) === dates.length - 1) {
    return `each ${part} from ${present || weekday(dates[0])} to ${weekday(last)}`;
  }
  const names = dates.slice(present ? 1 : 0).map(weekday);
  const nights = names.length > 1 ? ' nights' : ' night';
  const later = names.length > 0 && `on ${listed(names)}${part === 'night' ? nights : ''}`;
  return [present, later].filter(Boolean).join(' and ');
}

/**
 * "22 mm rain", "13 cm snow" and "Gusts 105 km/h", for a day that has them.
 * @param {Pick<Day, 'rain' | 'snow' | 'gust'>} day
 * @param {Preferences} preferences
 */
export function dayFigures({ rain, snow, gust }, preferences) {
  const figures = [];
  if (rain >= LIMITS.rain.some) figures.push(`${formatPrecip(rain, preferences)} rain`);
  if (snow >= LIMITS.snow.some) figures.push(`${formatSnow(snow, preferences)} snow`);
  if (gust !== null && gust >= LIMITS.gust.strong) figures.push(`Gusts ${formatWind(gust, preferences)}`);
  return figures;
}

/**
 * "9 mm" or "13 cm", for a day on which that is likely. Else empty, and its chance says more.
 * @param {Day} day
 * @param {Preferences} preferences
 */
export function sureAmountOf({ rain, snow, found }, preferences) {
  if (found('wet').certainty !== 'sure') return '';
  if (snow >= LIMITS.snow.some && snow / SNOW_CM_PER_MM > rain) return formatSnow(snow, preferences);
  return rain >= LIMITS.rain.some ? formatPrecip(rain, preferences) : '';
}

/**
 * "Thunderstorms", "Bitter cold" and whatever else makes a day dangerous. Unstable air alone does not.
 * @param {Day} day
 * @param {Preferences} preferences
 */
export function dangersOf({ found, snow }, preferences) {
  const names = hazardsIn(found).flatMap((kind) => {
    const { worst } = found(kind);
    return worst && kind !== 'unstable' ? capitalised(worst.warning?.name ?? nameOf(kind, worst)) : [];
  });
  return snow >= LIMITS.snow.deep ? [...names, `Deep snow, ${formatSnow(snow, preferences)}`] : names;
}

/**
 * A time on a day that is named elsewhere, rounded as on Home.
 * @param {number} time
 * @param {Reader} reader
 */
export const clockOfDay = (time, { now, zone, hour12 }) => formatHour(roundAsSpoken(time, now), zone, hour12);

/**
 * A day's weather with its time, so that three wet hours do not read as a wet day: "Rain from 16:00 to 19:00".
 * @param {Day} day
 * @param {Reader} reader
 */
export function describeDay(day, reader) {
  const label = labelOf(day) ?? 'Conditions unavailable';
  const kind = /** @type {const} */ (['thunder', 'ice', 'snow', 'rain']).find(
    (each) => each === groupOf(day.condition),
  );
  const spells = kind && day.rest.hasAmounts ? day.found(kind).spells : [];
  const told = spells.filter(({ isPossible, isShowery }) => isPossible === day.isPossible && !isShowery);
  if (told.length === 0) return label;
  const chance = day.isPossible && day.chance ? `, ${formatPercent(day.chance)}` : '';
  const times = formatSpells(told, reader, { within: day.rest });
  // Not every one of the day's storms need bring the hail.
  return day.condition === 'hail'
    ? `${labelOf({ ...day, condition: 'thunder' })} ${times}${chance}, with a risk of hail`
    : `${label} ${times}${chance}`;
}

/**
 * "14 h 44 min".
 * @param {number} span
 */
export function formatLength(span) {
  const minutes = Math.round(span / MINUTE);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

/**
 * "Wed" for "Wednesday"; "Today" stays whole.
 * @param {string} name
 */
export const shortDayName = (name) => (name === 'Today' ? name : name.slice(0, 3));

/**
 * A chip for a date: "Today", "Sat", and from a week ahead "Sat 16".
 * @param {string} date
 * @param {string} today
 */
export function dateChoice(date, today) {
  if (date === today) return { id: date, name: 'Today' };
  const ahead = daysBetween(today, date);
  const [number, month] = formatDate(date, 'short').split(' ');
  const name = [weekday(date).slice(0, 3), (ahead >= WEEK || ahead < 0) && number, ahead > 2 * WEEK && month];
  return { id: date, name: name.filter(Boolean).join(' ') };
}
