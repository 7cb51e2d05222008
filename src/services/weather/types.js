/** @import { Settings } from '../contract/account.js' */
/** @import { Reading } from '../contract/fields.js' */
/** @import { CurrentField, DayField, HourField } from '../contract/forecast.js' */

/** @typedef {import('./conditions.js').Condition} Condition */

/** How figures and times are shown. @typedef {Pick<Settings, 'units' | 'windUnit'> & { hour12: boolean }} Preferences */

/**
 * @typedef {Record<CurrentField, Reading> & { condition: Condition | null, isDay: boolean }} Conditions
 * @typedef {Record<HourField, Reading> & { time: number, condition: Condition | null, isDay: boolean }} Hour
 * @typedef {Record<DayField, Reading> & { date: string, condition: Condition | null, polar: 'day' | 'night' | null }} Day
 *   Sun times are instants, and null on a polar day or night.
 */

export {};
