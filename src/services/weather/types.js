/** @import { Settings } from '../contract/account.js' */
/** @import { Zone } from '../contract/fields.js' */

/** @typedef {import('./conditions.js').Condition} Condition */

/**
 * How figures and times are shown.
 * @typedef {Omit<Settings, 'timezone'> & { hour12: boolean }} Preferences
 */

/**
 * Someone who reads about a place at a moment.
 * @typedef {Preferences & { now: number, zone: Zone, airScale?: import('../contract/forecast.js').AirScale }} Reader
 */

/**
 * What a view of the weather is drawn from.
 * @typedef {{ outlook: import('./outlook/types.js').Outlook, preferences: Preferences }} WeatherView
 */

export {};
