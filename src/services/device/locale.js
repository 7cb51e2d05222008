/** @import { Account } from '../weather/types.js' */
import { getCalendars, getLocales } from 'expo-localization';

/** Where road speeds are in miles, for a browser, which does not say. */
const MILE_REGIONS = ['US', 'GB'];

export const phoneTimezone = () => getCalendars()[0].timeZone ?? 'UTC';

/** @param {number} time @returns {number} Minutes ahead of UTC. */
export const phoneOffset = (time) => -new Date(time).getTimezoneOffset();

/** @returns {Pick<Account, 'units' | 'windUnit' | 'timezone'>} */
export function phoneSettings() {
  const { temperatureUnit, measurementSystem, regionCode } = getLocales()[0];
  const usesMiles = measurementSystem
    ? measurementSystem !== 'metric'
    : MILE_REGIONS.includes(regionCode ?? '');
  return {
    units: temperatureUnit === 'fahrenheit' ? 'imperial' : 'metric',
    windUnit: usesMiles ? 'mph' : 'kmh',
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
