/** @import { Settings } from '../contract/account.js' */

/** @typedef {import('./conditions.js').Condition} Condition */

/**
 * How figures and times are shown.
 * @typedef {Pick<Settings, 'units' | 'windUnit'> & { hour12: boolean }} Preferences
 */

export {};
