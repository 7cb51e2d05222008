/** @import { Outlook } from './outlook/types.js' */
/** @import { Preferences } from './types.js' */
import { changeSinceYesterday, daysOf, isHighMisleading, nightOf } from './outlook/days.js';
import { formatHour, localDate, localHour } from './time.js';
import { formatTemp, formatTempChange } from './units.js';

/**
 * "High 12°" and "Tonight −3°".
 * @param {Outlook} outlook
 * @param {Preferences} preferences
 */
export function highAndLowOf(outlook, preferences) {
  const { now, zone } = outlook;
  const date = localDate(now, zone);
  const degrees = (/** @type {number | null} */ value = null) => formatTemp(value, preferences);
  const today = daysOf(outlook, 1).find((day) => day.date === date);

  const high =
    today && isHighMisleading(outlook, today)
      ? `Was ${degrees(today.high)} at ${formatHour(today.highAt, zone, preferences.hour12)}`
      : `High ${degrees(today?.high)}`;

  const night = nightOf(outlook);
  const low =
    localHour(now, zone) >= 12
      ? `Tonight ${degrees(night.hasTemperatures ? night.low : null)}`
      : `Low ${degrees(today?.low)}`;
  return [high, low];
}

/**
 * @param {Outlook} outlook
 * @param {Preferences} preferences
 */
export const describeHighAndLow = (outlook, preferences) => highAndLowOf(outlook, preferences).join(' · ');

/**
 * The line under the temperature.
 * @param {Outlook} outlook
 * @param {Preferences} preferences
 */
export const describeTemperatures = (outlook, preferences) =>
  `Feels like ${formatTemp(outlook.present.feels, preferences)} · ${describeHighAndLow(outlook, preferences)}`;

/**
 * @param {Outlook} outlook
 * @param {Preferences} preferences
 */
export function describeYesterday(outlook, preferences) {
  const change = changeSinceYesterday(outlook);
  if (change === null) return null;
  return `${formatTempChange(change, preferences)} ${change > 0 ? 'warmer' : 'cooler'} than this time yesterday`;
}
