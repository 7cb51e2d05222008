/** @import { Zone } from '../../contract/fields.js' */
/** @import { Part } from './types.js' */
import { HOUR, localDate, MINUTE, offsetAt } from '../time.js';

/** In hours after today's midnight on the place's clock. */
export const PARTS = {
  early: { from: 0, to: 6, phrase: 'in the early hours' },
  morning: { from: 6, to: 12, phrase: 'this morning' },
  afternoon: { from: 12, to: 18, phrase: 'this afternoon' },
  evening: { from: 18, to: 22, phrase: 'this evening' },
  night: { from: 22, to: 30, phrase: 'tonight' },
  tomorrowMorning: { from: 30, to: 36, phrase: 'tomorrow morning' },
  tomorrowAfternoon: { from: 36, to: 42, phrase: 'tomorrow afternoon' },
  tomorrowEvening: { from: 42, to: 48, phrase: 'tomorrow evening' },
};

export const PART_NAMES = /** @type {Part[]} */ (Object.keys(PARTS));

/** @param {Part} part */
export const isTomorrow = (part) => PARTS[part].from >= PARTS.tomorrowMorning.from;

/** From the evening on, a briefing looks to tomorrow. @param {Part} part */
export const isLate = (part) => PARTS[part].from >= PARTS.evening.from;

/**
 * Gives the instant at which the zone's clock reads an hour of today. Hour 24 is the coming midnight.
 * @param {number} now @param {Zone} zone @returns {(hour: number) => number}
 */
export function dayClock(now, zone) {
  const midnight = Date.parse(localDate(now, zone));
  return (hour) => {
    const label = midnight + hour * HOUR;
    const guess = label - offsetAt(label, zone) * MINUTE;
    const other = label - offsetAt(guess, zone) * MINUTE;
    // A label that a clock change skips has no instant of its own, so it takes the later one.
    return other + offsetAt(other, zone) * MINUTE === label ? other : Math.max(guess, other);
  };
}

/** @param {number} time @param {(hour: number) => number} at @returns {Part} */
export const partAt = (time, at) => PART_NAMES.find((name) => time < at(PARTS[name].to)) ?? 'tomorrowEvening';
