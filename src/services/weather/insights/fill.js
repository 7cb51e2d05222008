/** @import { Zone } from '../../contract/fields.js' */
/** @import { Preferences } from '../types.js' */
/** @import { Figure, Figures } from './types.js' */
import { daySuffix, formatHour, MINUTE } from '../time.js';
import { formatPercent, formatTemp, formatWhole, formatWind } from '../units.js';

export const FIGURE_TYPES = /** @type {const} */ ({
  temp: 'temperature',
  feelsLike: 'temperature',
  high: 'temperature',
  low: 'temperature',
  tonightLow: 'temperature',
  tomorrowHigh: 'temperature',
  tomorrowLow: 'temperature',
  gust: 'speed',
  uv: 'index',
  aqi: 'index',
  rainChance: 'percent',
  rainStart: 'time',
  rainEnd: 'time',
  dryStart: 'time',
  dryEnd: 'time',
  sunrise: 'time',
  sunset: 'time',
  thunderTime: 'time',
  peakTime: 'time',
  level: 'level',
});

/** The `level` figure is a position in this list. */
export const LEVELS = ['low', 'elevated', 'high', 'severe'];

const PLACEHOLDER = /\{(\w+)\}/g;
const NAMES_THE_DAY = /tomorrow|tonight|overnight/i;

/** @param {string} text */
export const figuresIn = (text) =>
  /** @type {Figure[]} */ ((text.match(PLACEHOLDER) ?? []).map((each) => each.slice(1, -1)));

/**
 * Puts the figures into a text, in the user's units and clock style.
 * @param {string} text
 * @param {{ figures: Figures, now: number, zone: Zone }} facts
 * @param {Preferences} preferences
 */
export const fill = (text, { figures, now, zone }, preferences) =>
  text.replace(/[^.!;]+/g, (sentence) => {
    let dayIsNamed = NAMES_THE_DAY.test(sentence.replace(PLACEHOLDER, ''));
    return sentence.replace(PLACEHOLDER, (_, /** @type {Figure} */ name) => {
      const value = figures[name] ?? null;
      const type = FIGURE_TYPES[name];
      if (type === 'temperature') return formatTemp(value, preferences);
      if (type === 'speed') return formatWind(value, preferences);
      if (type === 'percent') return formatPercent(value);
      if (type === 'index' || value === null) return formatWhole(value);
      if (type === 'level') return LEVELS[value];
      const time = Math.round(value / MINUTE) * MINUTE;
      const suffix = dayIsNamed ? '' : daySuffix(time, now, zone);
      dayIsNamed ||= suffix !== '';
      return formatHour(time, zone, preferences.hour12) + suffix;
    });
  });
