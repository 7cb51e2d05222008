/** @import { Day } from './outlook/days.js' */
/** @import { Preferences } from './types.js' */
import { LIMITS } from './outlook/events.js';
import { formatPrecip, formatSnow, formatWind } from './units.js';

/** The least that a day's row gives a figure for: millimetres of rain, centimetres of snow. */
const LEAST = { rain: 1, snow: 0.1 };

/**
 * "22 mm rain", "13 cm snow" and "Gusts 105 km/h", for a day that has them.
 * @param {Day} day
 * @param {Preferences} preferences
 */
export function dayFigures({ rain, snow, gust }, preferences) {
  const figures = [];
  if (rain >= LEAST.rain) figures.push(`${formatPrecip(rain, preferences)} rain`);
  if (snow >= LEAST.snow) figures.push(`${formatSnow(snow, preferences)} snow`);
  if (gust !== null && gust >= LIMITS.strongGust) figures.push(`Gusts ${formatWind(gust, preferences)}`);
  return figures;
}
