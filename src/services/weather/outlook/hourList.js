/** @import { HourView } from './hours.js' */
/** @import { Outlook } from './types.js' */
import { sunEvents } from './sun.js';

/** @typedef {{ kind: 'sunrise' | 'sunset', time: number }} SunEvent */
/** @typedef {{ kind: 'hour', time: number, hour: HourView } | SunEvent} Entry */

/**
 * The hours, with each sunrise and sunset after the hour in which it falls.
 * @param {Outlook} outlook
 * @param {HourView[]} hours
 * @returns {Entry[]}
 */
export function withSunEvents({ summaries }, hours) {
  if (hours.length === 0) return [];
  /** @type {Entry[]} */
  const entries = hours.map((hour) => ({ kind: 'hour', time: hour.start, hour }));
  const sun = sunEvents(summaries, hours[0].start, hours[hours.length - 1].end - 1);
  return [...entries, ...sun].sort((a, b) => a.time - b.time);
}
