// The phones' pickers take a date. A fixed one in UTC keeps clock changes and travel out of it.

/**
 * @typedef {object} TimeFieldProps
 * @property {string} label
 * @property {string} time As "HH:mm".
 * @property {boolean} hour12
 * @property {(time: string) => void} onChange
 */

export const PICKER_ZONE = 'UTC';

/** @param {string} time */
export const toDate = (time) => new Date(`2000-01-01T${time}:00Z`);

/** @param {Date} date */
export const toTime = (date) => date.toISOString().slice(11, 16);
