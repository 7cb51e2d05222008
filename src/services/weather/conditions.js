/** @import { Reading } from '../contract/fields.js' */
import { LIMITS } from './limits.js';

/** @typedef {'clear' | 'partly' | 'cloudy' | 'fog' | 'rain' | 'snow' | 'ice' | 'thunder'} Group */
/** @typedef {keyof typeof CONDITIONS} Condition */

/** From mildest to most serious, with the WMO codes of each. */
export const CONDITIONS =
  /** @satisfies {Record<string, { label: string, group: Group, codes: number[] }>} */ ({
    clear: { label: 'Clear', group: 'clear', codes: [0] },
    mostlyClear: { label: 'Mostly clear', group: 'clear', codes: [1] },
    partlyCloudy: { label: 'Partly cloudy', group: 'partly', codes: [2] },
    overcast: { label: 'Overcast', group: 'cloudy', codes: [3] },
    fog: { label: 'Fog', group: 'fog', codes: [45, 48] },
    drizzle: { label: 'Drizzle', group: 'rain', codes: [51, 53, 55] },
    showers: { label: 'Showers', group: 'rain', codes: [80, 81] },
    rain: { label: 'Rain', group: 'rain', codes: [61, 63] },
    heavyRain: { label: 'Heavy rain', group: 'rain', codes: [65, 82] },
    wintry: { label: 'Snow or freezing rain', group: 'snow', codes: [] },
    snowShowers: { label: 'Snow showers', group: 'snow', codes: [85] },
    snow: { label: 'Snow', group: 'snow', codes: [71, 73, 77] },
    heavySnow: { label: 'Heavy snow', group: 'snow', codes: [75, 86] },
    coldDrizzle: { label: 'Possibly freezing drizzle', group: 'ice', codes: [] },
    coldRain: { label: 'Possibly freezing rain', group: 'ice', codes: [] },
    freezingDrizzle: { label: 'Freezing drizzle', group: 'ice', codes: [56, 57] },
    freezingRain: { label: 'Freezing rain', group: 'ice', codes: [66, 67] },
    thunder: { label: 'Thunderstorm', group: 'thunder', codes: [95] },
    heavyThunder: { label: 'Heavy thunderstorm', group: 'thunder', codes: [97] },
    hail: { label: 'Thunderstorm, hail possible', group: 'thunder', codes: [96, 99] },
  });

const CONDITION_NAMES = /** @type {Condition[]} */ (Object.keys(CONDITIONS));

/** @type {Map<Reading, Condition>} */
const BY_CODE = new Map(
  CONDITION_NAMES.flatMap((name) => CONDITIONS[name].codes.map((code) => [code, name])),
);

/**
 * A later server can name a condition that this app does not know, which is then unknown.
 * @param {string | null} name
 */
export const conditionNamed = (name) => CONDITION_NAMES.find((each) => each === name) ?? null;

/** @param {Condition | null} condition @returns {Group | null} */
export const groupOf = (condition) => (condition ? CONDITIONS[condition].group : null);

const SEVERITIES = Object.fromEntries(CONDITION_NAMES.map((name, index) => [name, index]));

/** @param {Condition} condition */
export const severity = (condition) => SEVERITIES[condition];

/** Whether something falls from the sky. @param {Condition | null} condition */
export const isWet = (condition) => condition !== null && severity(condition) >= severity('drizzle');

/** Thunder or ice. @param {Condition | null} condition */
export const isDangerous = (condition) =>
  condition !== null && severity(condition) >= severity('coldDrizzle');

/**
 * Models report plain rain far below freezing, and snow far above it, so the temperature has a say.
 * @param {Reading} code
 * @param {Reading} temp
 * @returns {Condition | null}
 */
export function conditionOf(code, temp) {
  const condition = BY_CODE.get(code) ?? null;
  if (temp === null) return condition;
  if (groupOf(condition) === 'snow' && temp > LIMITS.tooWarmForSnow) return 'rain';
  if (groupOf(condition) === 'rain' && temp < 0) return condition === 'drizzle' ? 'coldDrizzle' : 'coldRain';
  return condition;
}

/**
 * @param {(Condition | null)[]} conditions
 * @returns {Condition | null}
 */
export const worstOf = (conditions) => CONDITION_NAMES.findLast((name) => conditions.includes(name)) ?? null;

/** @param {{ condition: Condition | null, isPossible?: boolean }} weather */
export function labelOf({ condition, isPossible }) {
  if (!condition) return null;
  const { label } = CONDITIONS[condition];
  return isPossible && !/possibl/i.test(label) ? `${label} possible` : label;
}
