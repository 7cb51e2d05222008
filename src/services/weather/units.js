/** @import { Reading } from '../contract/fields.js' */
/** @import { Preferences } from './types.js' */

export const UNKNOWN = '—';

export const WIND_UNITS = /** @type {const} */ ({
  kmh: { label: 'km/h', kmh: 1 },
  mph: { label: 'mph', kmh: 1.609344 },
  ms: { label: 'm/s', kmh: 3.6 },
  kn: { label: 'kn', kmh: 1.852 },
  bft: { label: 'Bft', kmh: null },
});

/** The km/h at which each Beaufort force begins, from 1 to 12. */
export const FORCES = [0.3, 1.6, 3.4, 5.5, 8, 10.8, 13.9, 17.2, 20.8, 24.5, 28.5, 32.7].map((ms) => ms * 3.6);

export const RAIN_UNITS = /** @type {const} */ ({ mm: { label: 'mm' }, in: { label: 'in' } });

export const PRESSURE_UNITS = /** @type {const} */ ({
  hpa: { label: 'hPa', hpa: 1, decimals: 0 },
  inhg: { label: 'inHg', hpa: 33.8639, decimals: 2 },
  mmhg: { label: 'mmHg', hpa: 1.33322, decimals: 0 },
});

/**
 * The settings that say how figures are shown, out of a user's row or the table's columns.
 * @template {Partial<Record<'units' | 'windUnit' | 'rainUnit' | 'pressureUnit', unknown>>} Some
 * @param {Some} settings
 * @returns {Pick<Some, 'units' | 'windUnit' | 'rainUnit' | 'pressureUnit'>}
 */
export const unitsOf = ({ units, windUnit, rainUnit, pressureUnit }) => ({
  units,
  windUnit,
  rainUnit,
  pressureUnit,
});

/**
 * Rain and pressure go with the temperature's unit until one of their own is chosen.
 * @param {Pick<Preferences, 'units' | 'rainUnit'>} preferences
 */
export const rainUnitOf = ({ units, rainUnit }) => rainUnit ?? (units === 'imperial' ? 'in' : 'mm');

/** @param {Pick<Preferences, 'units' | 'pressureUnit'>} preferences */
export const pressureUnitOf = ({ units, pressureUnit }) =>
  pressureUnit ?? (units === 'imperial' ? 'inhg' : 'hpa');

const COMPASS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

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

/**
 * The number alone.
 * @param {Reading} kmh
 * @param {Pick<Preferences, 'windUnit'>} preferences
 */
export function formatSpeed(kmh, { windUnit }) {
  if (kmh === null) return UNKNOWN;
  const unit = WIND_UNITS[windUnit].kmh;
  return formatWhole(unit ? kmh / unit : FORCES.filter((from) => kmh >= from).length);
}

/**
 * The number alone, also for a change.
 * @param {Reading} hpa
 * @param {Pick<Preferences, 'units' | 'pressureUnit'>} preferences
 */
export function formatPressureFigure(hpa, preferences) {
  const unit = PRESSURE_UNITS[pressureUnitOf(preferences)];
  return hpa === null ? UNKNOWN : (Math.abs(hpa) / unit.hpa).toFixed(unit.decimals);
}

/**
 * @param {Reading} hpa
 * @param {Pick<Preferences, 'units' | 'pressureUnit'>} preferences
 */
export const formatPressure = (hpa, preferences) =>
  hpa === null
    ? UNKNOWN
    : `${formatPressureFigure(hpa, preferences)} ${PRESSURE_UNITS[pressureUnitOf(preferences)].label}`;

/**
 * How far one can see. It is in miles for those whose wind or temperature is in the units that go with them.
 * @param {Reading} metres
 * @param {Pick<Preferences, 'units' | 'windUnit'>} preferences
 */
export function formatDistance(metres, { units, windUnit }) {
  if (metres === null) return UNKNOWN;
  const inMiles = units === 'imperial' || windUnit === 'mph';
  const [length, unit] = inMiles ? [metres / 1609.344, 'mi'] : [metres / 1000, 'km'];
  return length < 0.05 ? `<0.1 ${unit}` : `${Number(length.toFixed(length < 3 ? 1 : 0))} ${unit}`;
}

/** @param {Reading} kmh @param {Pick<Preferences, 'windUnit'>} preferences */
export const formatWind = (kmh, preferences) =>
  kmh === null ? UNKNOWN : `${formatSpeed(kmh, preferences)} ${WIND_UNITS[preferences.windUnit].label}`;

/** @param {Reading} percent */
export const formatPercent = (percent) => formatWhole(percent, '%');

/**
 * @param {Reading} mm
 * @param {Pick<Preferences, 'units' | 'rainUnit'>} preferences
 */
export function formatPrecip(mm, preferences) {
  if (mm === null) return UNKNOWN;
  if (rainUnitOf(preferences) === 'mm') return `${Number(mm.toFixed(mm < 10 ? 1 : 0))} mm`;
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
 * @param {Pick<Preferences, 'units' | 'rainUnit'>} preferences
 */
export function formatSnow(cm, preferences) {
  const [depth, unit] = rainUnitOf(preferences) === 'mm' ? [cm, 'cm'] : [cm / 2.54, 'in'];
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
 * The nearest of the 16 points.
 * @param {number} degrees
 */
export const compassPoint = (degrees) => COMPASS[Math.round(degrees / 22.5) % 16];

/**
 * How far apart two directions are, from 0 to 180.
 * @param {number} one
 * @param {number} other
 */
export const angleBetween = (one, other) => Math.abs(((one - other + 540) % 360) - 180);

/**
 * Whether a direction rounds to one of the eight main points.
 * @param {number} degrees
 * @param {number} point
 */
export const isNearPoint = (degrees, point) => angleBetween(degrees, point) <= 22.5;

/**
 * Wind is named for where it comes from; its arrow points where it goes, in degrees clockwise from north.
 * @param {number} degrees
 */
export const windDirection = (degrees) => ({
  label: `From ${compassPoint(degrees)}`,
  arrow: (degrees + 180) % 360,
});

/**
 * A figure stays on one line with its unit.
 * @param {string} text
 */
export const unbroken = (text) =>
  text.replace(/(\d) (?=mm|cm|in\b|km|kn\b|Bft|hPa|inHg|mph|min?\b|m\/s|[AP]M)/g, '$1\u00a0');
