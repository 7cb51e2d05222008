/** @import { Reading } from '../contract/fields.js' */
/** @import { Preferences } from './types.js' */

export const UNKNOWN = '—';

export const WIND_UNITS = /** @type {const} */ ({
  kmh: { label: 'km/h', kmh: 1 },
  mph: { label: 'mph', kmh: 1.609344 },
  ms: { label: 'm/s', kmh: 3.6 },
});

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const ARROWS = ['↓', '↙', '←', '↖', '↑', '↗', '→', '↘'];

/** Rounded, with a true minus sign and never "−0". @param {Reading} value @param {string} [suffix] */
export function formatWhole(value, suffix = '') {
  if (value === null) return UNKNOWN;
  const size = Math.round(Math.abs(value));
  return `${value < 0 && size > 0 ? '−' : ''}${size}${suffix}`;
}

/**
 * The number that is shown for a temperature.
 * @param {number} celsius
 * @param {Pick<Preferences, 'units'>} preferences
 */
export function wholeTemp(celsius, { units }) {
  const degrees = units === 'imperial' ? celsius * 1.8 + 32 : celsius;
  return Math.sign(degrees) * Math.round(Math.abs(degrees));
}

/** @param {Reading} celsius @param {Pick<Preferences, 'units'>} preferences */
export const formatTemp = (celsius, preferences) =>
  formatWhole(celsius === null ? null : wholeTemp(celsius, preferences), '°');

/** The number alone. @param {Reading} kmh @param {Pick<Preferences, 'windUnit'>} preferences */
export const formatSpeed = (kmh, { windUnit }) =>
  formatWhole(kmh === null ? null : kmh / WIND_UNITS[windUnit].kmh);

/** @param {Reading} kmh @param {Pick<Preferences, 'windUnit'>} preferences */
export const formatWind = (kmh, preferences) =>
  kmh === null ? UNKNOWN : `${formatSpeed(kmh, preferences)} ${WIND_UNITS[preferences.windUnit].label}`;

/** @param {Reading} percent */
export const formatPercent = (percent) => formatWhole(percent, '%');

/** @param {Reading} mm @param {Pick<Preferences, 'units'>} preferences */
export function formatPrecip(mm, { units }) {
  if (mm === null) return UNKNOWN;
  if (units === 'metric') return `${Number(mm.toFixed(mm < 10 ? 1 : 0))} mm`;
  const inches = Number((mm / 25.4).toFixed(2));
  return inches === 0 && mm > 0 ? '<0.01 in' : `${inches} in`;
}

/**
 * A difference converts without the 32.
 * @param {number} celsius
 * @param {Pick<Preferences, 'units'>} preferences
 */
export const formatTempChange = (celsius, { units }) =>
  formatWhole(Math.abs(celsius) * (units === 'imperial' ? 1.8 : 1), '°');

/**
 * A depth of snow.
 * @param {number} cm
 * @param {Pick<Preferences, 'units'>} preferences
 */
export function formatSnow(cm, { units }) {
  const [depth, unit] = units === 'metric' ? [cm, 'cm'] : [cm / 2.54, 'in'];
  return depth > 0 && depth < 0.05 ? `<0.1 ${unit}` : `${Number(depth.toFixed(depth < 3 ? 1 : 0))} ${unit}`;
}

/**
 * @param {number} metres
 * @param {Pick<Preferences, 'units'>} preferences
 */
export function formatHeight(metres, { units }) {
  const figure = formatWhole(units === 'metric' ? metres : metres / 0.3048).replace(/\B(?=\d{3}$)/, ',');
  return `${figure} ${units === 'metric' ? 'm' : 'ft'}`;
}

/**
 * Wind is named for where it comes from; its arrow points where it goes, in degrees clockwise from north.
 * @param {number} degrees
 */
export const windDirection = (degrees) => ({
  label: `From ${COMPASS[Math.round(degrees / 45) % 8]}`,
  arrow: (degrees + 180) % 360,
  // The mark after it asks for the plain arrow, which a phone would otherwise draw as an emoji.
  glyph: `${ARROWS[Math.round(degrees / 45) % 8]}\ufe0e`,
});

/**
 * A figure stays on one line with its unit.
 * @param {string} text
 */
export const unbroken = (text) => text.replace(/(\d) (?=mm|cm|in\b|km\/h|mph|min\b|m\/s|[AP]M)/g, '$1\u00a0');
