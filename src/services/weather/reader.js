/** @import { Reader, WeatherView } from './types.js' */

/**
 * @param {WeatherView} view
 * @returns {Reader}
 */
export const readerOf = ({ outlook: { now, zone }, preferences }) => ({ now, zone, ...preferences });
