/** @import { Outlook } from './outlook/types.js' */
/** @import { Preferences } from './types.js' */
import { changeSinceYesterday, daysOf, nightOf } from './outlook/days.js';
import { spanOf } from './outlook/span.js';
import { clockOn, formatHour, localDate, localHour } from './time.js';
import { formatTemp, formatTempChange } from './units.js';

/** A high that came before people were up, and this far above the rest of the day, would mislead as "High". */
const MISLEADS_FROM = 3;

/**
 * The line under the temperature: "Feels like 7° · High 12° · Tonight −3°".
 * @param {Outlook} outlook
 * @param {Preferences} preferences
 */
export function describeTemperatures(outlook, preferences) {
  const { now, zone, present } = outlook;
  const date = localDate(now, zone);
  const at = clockOn(date, zone);
  const degrees = (/** @type {number | null} */ value = null) => formatTemp(value, preferences);
  const today = daysOf(outlook, 1).find((day) => day.date === date);

  let high = `High ${degrees(today?.high)}`;
  if (today && today.high !== null && today.highAt < Math.min(now, at(6))) {
    const waking = spanOf(outlook, at(6), at(24) - 1);
    const isKnown = spanOf(outlook, today.highAt, today.highAt + 1).high !== null && waking.hasTemperatures;
    if (isKnown && today.high - Number(waking.high) >= MISLEADS_FROM) {
      high = `Was ${degrees(today.high)} at ${formatHour(today.highAt, zone, preferences.hour12)}`;
    }
  }

  const night = nightOf(outlook);
  const low =
    localHour(now, zone) >= 12
      ? `Tonight ${degrees(night.hasTemperatures ? night.low : null)}`
      : `Low ${degrees(today?.low)}`;
  return `Feels like ${degrees(present.feels)} · ${high} · ${low}`;
}

/**
 * @param {Outlook} outlook
 * @param {Preferences} preferences
 */
export function describeYesterday(outlook, preferences) {
  const change = changeSinceYesterday(outlook);
  if (change === null) return null;
  return `${formatTempChange(change, preferences)} ${change > 0 ? 'warmer' : 'cooler'} than this time yesterday`;
}
