import { FRESH_FOR } from '../contract/limits.js';
import { HOUR } from './time.js';

/**
 * @param {{ fetchedAt: number }} fetched
 * @param {number} now
 */
export const isFresh = ({ fetchedAt }, now) => Math.abs(now - fetchedAt) < FRESH_FOR;

/**
 * Whether a reading of "now" from that time may still be shown as now.
 * @param {number} time
 * @param {number} now
 */
export const isCurrent = (time, now) => Math.abs(now - time) < HOUR;
