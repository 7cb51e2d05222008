/** @import { Reading } from '../contract/fields.js' */
/** @import { Condition } from './conditions.js' */
import { groupOf } from './conditions.js';
import { LIMITS } from './limits.js';

/** Where the provider gives no depth. */
export const SNOW_CM_PER_MM = 0.7;

/**
 * What can fall. `coldRain` is a rain code below 0 °C; `wintry` is an amount below 0 °C with no code to name it.
 * @satisfies {Record<string, { name: string, lightName: string, family: Family }>}
 */
export const FALLS = {
  rain: { name: 'Rain', lightName: 'Drizzle', family: 'rain' },
  snow: { name: 'Snow', lightName: 'Light snow', family: 'snow' },
  wintry: { name: 'Snow or freezing rain', lightName: 'Light snow or freezing drizzle', family: 'snow' },
  coldRain: { name: 'Possibly freezing rain', lightName: 'Freezing drizzle', family: 'ice' },
  freezingRain: { name: 'Freezing rain', lightName: 'Freezing drizzle', family: 'ice' },
};

/** @typedef {keyof typeof FALLS} Fall */
/** @typedef {'rain' | 'snow' | 'ice'} Family */
/** @typedef {'light' | 'moderate' | 'heavy'} Strength */

/**
 * @param {Fall | null} fall
 * @returns {Family | null}
 */
export const familyOf = (fall) => fall && FALLS[fall].family;

/**
 * @param {Condition | null} condition
 * @param {Reading} temp
 * @param {Reading} snow The provider's depth for the same hour.
 * @returns {Fall}
 */
export function fallOf(condition, temp, snow) {
  if (condition === 'coldRain' || condition === 'coldDrizzle') return 'coldRain';
  if (groupOf(condition) === 'ice') return 'freezingRain';
  if (groupOf(condition) === 'rain') return 'rain';
  if (groupOf(condition) === 'snow' || snow) return 'snow';
  return temp !== null && temp < 0 ? 'wintry' : 'rain';
}

/** @param {Fall} fall */
const ratesOf = (fall) => LIMITS.rates[familyOf(fall) === 'snow' ? 'snow' : 'rain'];

/**
 * @param {number} rate Millimetres of water an hour.
 * @param {Fall} fall
 * @returns {Strength}
 */
export function strengthOf(rate, fall) {
  const { moderate, heavy } = ratesOf(fall);
  if (rate < moderate) return 'light';
  return rate > heavy ? 'heavy' : 'moderate';
}

/**
 * A bar's height from 0 to 1: light, moderate and heavy take a third each.
 * @param {number} rate
 * @param {Fall} fall
 */
export function barHeight(rate, fall) {
  const { moderate, heavy } = ratesOf(fall);
  if (rate < moderate) return rate / moderate / 3;
  if (rate <= heavy) return (1 + (rate - moderate) / (heavy - moderate)) / 3;
  return Math.min(1, (1 + rate / heavy) / 3);
}

/**
 * The condition that shows a fall. Its strength comes from the amount, and only its character from the code.
 * @param {Fall} fall
 * @param {Strength} strength
 * @param {Condition | null} named
 * @returns {Condition}
 */
export function conditionOfFall(fall, strength, named) {
  const isDrizzle = strength === 'light' && Boolean(named?.toLowerCase().endsWith('drizzle'));
  if (fall === 'wintry') return 'wintry';
  if (fall === 'coldRain') return isDrizzle ? 'coldDrizzle' : 'coldRain';
  if (fall === 'freezingRain') return isDrizzle ? 'freezingDrizzle' : 'freezingRain';
  if (fall === 'snow') return strength === 'heavy' ? 'heavySnow' : named === 'snowShowers' ? named : 'snow';
  if (strength === 'heavy') return 'heavyRain';
  return isDrizzle ? 'drizzle' : named === 'showers' ? named : 'rain';
}
