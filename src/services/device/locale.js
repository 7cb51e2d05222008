/** @import { Settings } from '../contract/account.js' */
import { getCalendars, getLocales } from 'expo-localization';
import { floorTo, MINUTE } from '../weather/time.js';

/** Where road speeds are in miles, for a browser, which does not say. */
const MILE_REGIONS = ['US', 'GB'];

export const phoneLanguage = () => getLocales()[0].languageCode ?? 'en';

export const phoneTimezone = () => getCalendars()[0].timeZone ?? 'UTC';

/**
 * Minutes ahead of UTC, worked out from the zone's name: Hermes keeps its first `getTimezoneOffset()` through travel.
 * @param {number} time
 */
export function phoneOffset(time) {
  const wallClock = new Intl.DateTimeFormat('en-US', {
    timeZone: phoneTimezone(),
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  }).format(time);
  const [month, day, year, hour, minute] = (wallClock.match(/\d+/g) ?? []).map(Number);
  return (Date.UTC(year, month - 1, day, hour, minute) - floorTo(time, MINUTE)) / MINUTE;
}

/** @returns {Settings} */
export function phoneSettings() {
  const { temperatureUnit, measurementSystem, regionCode } = getLocales()[0];
  const usesMiles = measurementSystem
    ? measurementSystem !== 'metric'
    : MILE_REGIONS.includes(regionCode ?? '');
  const usesInches = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return {
    units: temperatureUnit === 'fahrenheit' ? 'imperial' : 'metric',
    windUnit: usesMiles ? 'mph' : 'kmh',
    rainUnit: usesInches ? 'in' : 'mm',
    pressureUnit: usesInches ? 'inhg' : 'hpa',
    timezone: phoneTimezone(),
  };
}

export function phoneUsesHour12() {
  const { uses24hourClock } = getCalendars()[0];
  // A browser does not say, except through how it writes an hour.
  if (uses24hourClock === null)
    return Boolean(new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12);
  return !uses24hourClock;
}

/** Whether "2/3" is in February. */
export function phonePutsMonthFirst() {
  const format = new Intl.DateTimeFormat(getLocales()[0].languageTag, {
    month: 'numeric',
    day: 'numeric',
    timeZone: 'UTC',
  });
  return format.format(Date.UTC(2000, 11, 25)).startsWith('12');
}
