/** @import { Reading } from '../contract/fields.js' */
/** @import { SunEvent } from './outlook/hourList.js' */
/** @import { HourView } from './outlook/hours.js' */
/** @import { Span } from './outlook/span.js' */
/** @import { Preferences, Reader } from './types.js' */
import { labelOf } from './conditions.js';
import { SNOW_CM_PER_MM } from './falls.js';
import { LIMITS } from './limits.js';
import { floorTo, formatClock, formatHour, HOUR } from './time.js';
import {
  compassPoint,
  formatPercent,
  formatPrecip,
  formatSnow,
  formatTemp,
  formatWind,
  windDirection,
} from './units.js';

/** @param {Reading} chance */
export const chanceText = (chance) =>
  chance !== null && chance >= LIMITS.shown.chance ? formatPercent(chance) : '';

/**
 * The larger of an hour's rain and its snow; empty if it has neither.
 * @param {Pick<Span, 'rain' | 'snow'>} hour
 * @param {Preferences} preferences
 */
export function amountText({ rain, snow }, preferences) {
  if (snow / SNOW_CM_PER_MM > rain) return `${formatSnow(snow, preferences)} snow`;
  return rain >= LIMITS.shown.amount ? formatPrecip(rain, preferences) : '';
}

/**
 * "WSW 12 km/h".
 * @param {Pick<HourView, 'wind' | 'windDir'>} hour
 * @param {Preferences} preferences
 */
export const windText = ({ wind, windDir }, preferences) =>
  (wind === null || windDir === null ? '' : `${compassPoint(windDir)} `) + formatWind(wind, preferences);

/**
 * "Now" or "15:00".
 * @param {HourView} hour
 * @param {Reader} reader
 */
export const hourName = ({ start }, { now, zone, hour12 }) =>
  start === now ? 'Now' : formatHour(start, zone, hour12);

/**
 * "Sunset 19:30".
 * @param {SunEvent} event
 * @param {Reader} reader
 */
export const describeSun = ({ kind, time }, { zone, hour12 }) =>
  `${kind === 'sunrise' ? 'Sunrise' : 'Sunset'} ${formatClock(time, zone, hour12)}`;

/**
 * @param {Reading} temp
 * @param {Preferences} preferences
 */
export const spokenTemp = (temp, preferences) => (temp === null ? 'unknown' : formatTemp(temp, preferences));

/**
 * The one sentence that a screen reader hears for an hour or a day.
 * @param {string} when
 * @param {Pick<Span, 'condition' | 'isPossible' | 'chance'>} period
 * @param {(string | false | null)[]} figures
 */
export function sentence(when, period, figures) {
  const chance = chanceText(period.chance);
  const parts = [labelOf(period), ...figures, chance && `${chance} chance of precipitation`];
  return `${when}: ${parts.filter(Boolean).join(', ')}`;
}

/**
 * @param {HourView} hour
 * @param {Reader} reader
 * @param {{ withFeels?: boolean }} [options]
 */
export function spokenHour(hour, reader, { withFeels = false } = {}) {
  const { now, zone, hour12 } = reader;
  const when =
    hour.start === now ? `Now, ${formatHour(floorTo(now, HOUR), zone, hour12)}` : hourName(hour, reader);
  const from = hour.windDir === null ? '' : ` ${windDirection(hour.windDir).label.replace('From', 'from')}`;
  return sentence(when, hour, [
    spokenTemp(hour.temp, reader),
    withFeels && hour.feels !== null && `feels like ${formatTemp(hour.feels, reader)}`,
    hour.wind !== null && `wind ${formatWind(hour.wind, reader)}${from}`,
    hour.gust !== null && `gusts ${formatWind(hour.gust, reader)}`,
    amountText(hour, reader),
  ]);
}
