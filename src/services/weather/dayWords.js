/** @import { DayDetail, Window } from './outlook/dayDetail.js' */
/** @import { Day } from './outlook/days.js' */
/** @import { Spell } from './outlook/types.js' */
/** @import { Preferences, Reader } from './types.js' */
import { labelOf } from './conditions.js';
import { WEEK } from './outlook/dayDetail.js';
import { LIMITS } from './outlook/events.js';
import { LEAST } from './outlook/week.js';
import { daysBetween, formatDate, formatHour, localDate, MINUTE, roundAsSpoken, weekday } from './time.js';
import { formatPrecip, formatSnow, formatWind } from './units.js';

/** @param {string} text */
export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/**
 * "Today" or "Friday".
 * @param {string} date
 * @param {Pick<Reader, 'now' | 'zone'>} reader
 */
export const dayName = (date, { now, zone }) => (date === localDate(now, zone) ? 'Today' : weekday(date));

/** @param {string[]} words */
export const listed = (words) => [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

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
 * A rain code below 0 °C is never called freezing rain for certain.
 * @param {DayDetail} day
 */
export const iceName = ({ wet, condition }) =>
  wet.some(({ fall }) => fall === 'freezingRain') || condition?.startsWith('freezing')
    ? 'Freezing rain'
    : 'Rain that may freeze';

/**
 * "22 mm rain", "13 cm snow" and "Gusts 105 km/h", for a day that has them.
 * @param {Pick<Day, 'rain' | 'snow' | 'gust'>} day
 * @param {Preferences} preferences
 */
export function dayFigures({ rain, snow, gust }, preferences) {
  const figures = [];
  if (rain >= LEAST.rain) figures.push(`${formatPrecip(rain, preferences)} rain`);
  if (snow >= LEAST.snow) figures.push(`${formatSnow(snow, preferences)} snow`);
  if (gust !== null && gust >= LIMITS.strongGust) figures.push(`Gusts ${formatWind(gust, preferences)}`);
  return figures;
}

/**
 * A time on a day that is named elsewhere, rounded as on Home.
 * @param {number} time
 * @param {Reader} reader
 */
export const clockOfDay = (time, { now, zone, hour12 }) => formatHour(roundAsSpoken(time, now), zone, hour12);

/**
 * "from 14:00 to 17:00", "until 03:00", "from 20:00 on" or "all day", on a day that is named elsewhere.
 * @param {Window} window
 * @param {Reader} reader
 */
export function formatWindow({ start, end, hasBegun, goesOn, isOpen, isBroken }, reader) {
  const isNow = start <= reader.now;
  let words;
  if (!hasBegun) {
    const from = `from ${clockOfDay(start, reader)}`;
    words = goesOn ? `${from} on` : isOpen ? from : `${from} to ${clockOfDay(end, reader)}`;
  } else if (goesOn) words = isNow ? 'for the rest of the day' : 'all day';
  else if (isOpen) words = isNow ? 'for now' : 'at first';
  else words = `until ${clockOfDay(end, reader)}`;
  return isBroken ? `on and off ${words}` : words;
}

/**
 * A day's weather with its time, so that three wet hours do not read as a wet day: "Rain from 16:00 to 19:00".
 * @param {DayDetail} day
 * @param {Reader} reader
 */
export function describeDay(day, reader) {
  const label = labelOf(day) ?? 'Conditions unavailable';
  return day.when ? `${label} ${formatWindow(day.when, reader)}` : label;
}

/**
 * "14:00 to 17:00, 6 mm". A spell whose amount is unknown has only its times.
 * @param {Spell & Window} spell
 * @param {Reader} reader
 */
export function describeWetWindow(spell, reader) {
  const when = capitalised(formatWindow(spell, reader).replace(/^from (?=.* to )/, ''));
  if (spell.family === 'snow') return spell.snow ? `${when}, ${formatSnow(spell.snow, reader)}` : when;
  const amount = spell.water ? `${when}, ${formatPrecip(spell.water, reader)}` : when;
  return spell.family === 'ice'
    ? `${amount}, ${spell.fall === 'coldRain' ? 'may freeze' : 'freezing'}`
    : amount;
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
