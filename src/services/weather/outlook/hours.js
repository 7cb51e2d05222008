/** @import { Span } from './span.js' */
/** @import { Hour, Outlook } from './types.js' */
import { LIMITS } from '../limits.js';
import { floorTo, HOUR } from '../time.js';
import { boundsOf } from './days.js';
import { findingsAhead } from './findings.js';
import { spanOf } from './span.js';
import { isDaylight } from './sun.js';

/**
 * @typedef {Pick<Span, 'start' | 'end' | 'condition' | 'isPossible' | 'chance' | 'rain' | 'snow' | 'gust' | 'hasAmounts'>
 *   & Pick<Hour, 'temp' | 'feels' | 'wind' | 'windDir' | 'uv' | 'humidity' | 'pressure' | 'visibility' | 'aqi' | 'pollen' | 'isDay'>} HourView
 */

/**
 * The provider's figure can deny its own fog.
 * @param {HourView['condition']} condition
 * @param {HourView['visibility']} metres
 */
const visibilityIn = (condition, metres) =>
  condition === 'fog' && metres !== null ? Math.min(metres, LIMITS.fogVisibility) : metres;

/**
 * @param {Outlook} outlook
 * @param {number} time
 * @param {number} start Later than `time` for an hour that has begun.
 * @returns {HourView}
 */
function viewOf(outlook, time, start) {
  const hour = outlook.hours[(time - outlook.hours[0].time) / HOUR];
  const { temp = null, feels = null, wind = null, windDir = null } = hour ?? {};
  const isDay = hour?.isDay ?? isDaylight(outlook.summaries, time, outlook.zone);
  const { humidity = null, pressure = null, aqi = null, pollen = null } = hour ?? {};
  const span = spanOf(outlook, start, time + HOUR);
  const visibility = visibilityIn(span.condition, hour?.visibility ?? null);
  return Object.assign(span, {
    temp,
    feels,
    wind,
    windDir,
    isDay,
    humidity,
    pressure,
    visibility,
    aqi,
    pollen,
  });
}

/**
 * What is left of this hour, with the present values. If it is dry and something starts later in the hour, that start
 * has an entry of its own, so that nothing is shown as falling before it does.
 * @param {Outlook} outlook
 * @returns {HourView[]}
 */
function thisHour(outlook) {
  const { now, present } = outlook;
  const rest = viewOf(outlook, floorTo(now, HOUR), now);
  const { temp, feels, wind, windDir, uv, humidity, isDay, condition } = present;
  const first = { ...rest, temp, feels, wind, windDir, uv, humidity, isDay, condition, isPossible: false };
  first.aqi = outlook.air?.aqi ?? null;
  first.visibility = visibilityIn(present.sky, rest.visibility);
  const onset = findingsAhead(outlook)('wet').spells.find(({ isPossible }) => !isPossible)?.start ?? now;
  if (!(onset > now && onset < first.end)) return [first];
  return [
    { ...first, end: onset, chance: null, rain: 0, snow: 0 },
    { ...rest, start: onset, temp, feels, isDay },
  ];
}

/**
 * Every hour of a span, known or not.
 * @param {Outlook} outlook
 * @param {number} from
 * @param {number} to
 */
export function hoursBetween(outlook, from, to) {
  const views = [];
  for (let time = floorTo(from, HOUR); time < to; time += HOUR) {
    views.push(...(time === floorTo(outlook.now, HOUR) ? thisHour(outlook) : [viewOf(outlook, time, time)]));
  }
  return views;
}

/**
 * This hour and those after it, as far as the data goes.
 * @param {Outlook} outlook
 * @param {number} count
 */
export function hoursOf(outlook, count) {
  const { now, hours } = outlook;
  const end = floorTo(now, HOUR) + count * HOUR;
  const last = hours.findLast(({ time, temp }) => time + HOUR > now && time < end && temp !== null);
  return last ? hoursBetween(outlook, now, last.time + HOUR) : [];
}

/**
 * All of a day's hours, with those that are over.
 * @param {Outlook} outlook
 * @param {string} date
 */
export function hoursOfDate(outlook, date) {
  const { start, end } = boundsOf(date, outlook);
  return hoursBetween(outlook, start, end);
}
