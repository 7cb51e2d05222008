import { MINUTE } from './time.js';

export const MAX_PLACES = 50;
export const PLACE_LIMIT_MESSAGE = `Limit of ${MAX_PLACES} places reached`;
export const DUPLICATE_METRES = 500;
export const MOVE_METRES = 1000;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_TEXT_LENGTH = 120;
export const FRESH_FOR = 15 * MINUTE;

/** The App Store product ids of the two plans. */
export const PLANS = /** @type {const} */ ({ annual: 'aiweather.annual', monthly: 'aiweather.monthly' });
