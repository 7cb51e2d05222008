/** @import { Reader, WeatherView } from './types.js' */

/**
 * @param {WeatherView} view
 * @returns {Reader}
 */
export const readerOf = ({ outlook: { now, zone, airScale }, preferences }) => ({
  now,
  zone,
  airScale,
  ...preferences,
});
