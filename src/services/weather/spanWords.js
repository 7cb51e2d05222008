// How a stretch of time is said, wherever it is said.
/** @import { Spell } from './outlook/spells.js' */
/** @import { Interval } from './outlook/types.js' */
/** @import { Zone } from '../contract/fields.js' */
/** @import { Reader } from './types.js' */
import { highest } from './outlook/runs.js';
import { joined } from './outlook/spells.js';
import {
  DAY,
  dayAhead,
  daySuffix,
  formatClock,
  formatHour,
  HOUR,
  localDate,
  offsetAt,
  roundAsSpoken,
  spokenClock,
} from './time.js';

/** @typedef {Pick<Reader, 'now' | 'zone' | 'hour12'>} Listener */

/**
 * @typedef {object} Manner
 * @property {Interval} [within] The day or window that is named elsewhere. Its edges are not said, nor is its day.
 * @property {string} [whole] What to say of a span that fills that.
 * @property {boolean} [isExact] Somebody else has set its times, so they are not rounded.
 * @property {boolean} [isOver] It is told whole, and not from now.
 */

/**
 * What must follow a time that is not on the reader's own clock.
 * @param {Zone} zone
 * @param {{ now: number, ownOffset: number }} reader
 */
export const localTimeMark = (zone, { now, ownOffset }) =>
  offsetAt(now, zone) === ownOffset ? '' : ' local time';

/**
 * "until about 15:00", "from 17:00 to 19:00 tomorrow", "on and off from 20:00" or "all day".
 * @param {Interval & { isOpen?: boolean, isBroken?: boolean }} span
 * @param {Listener} listener
 * @param {Manner} [manner]
 */
export function formatSpan({ start, end, isOpen, isBroken }, { now, zone, hour12 }, manner = {}) {
  const { within, isExact, isOver } = manner;

  // That is said with the day that it closes. "12 AM yesterday" would be the start of that day.
  const endsAtMidnight = (!isExact || Boolean(isOver || within)) && formatClock(end, zone, false) === '00:00';

  /** @param {number} time */
  function dayOf(time) {
    if (within && time >= within.start && time <= within.end) return '';
    return isExact || isOver ? daySuffix(time, now, zone) : dayAhead(time, now, zone);
  }

  /** @param {number} time */
  function clock(time) {
    if (time === end && endsAtMidnight) return 'midnight';
    if (isExact || isOver) return formatHour(time, zone, hour12);
    return within ? formatHour(roundAsSpoken(time, now), zone, hour12) : spokenClock(time, now, zone, hour12);
  }

  const [firstDay, lastDay] = [dayOf(start), dayOf(isOver || endsAtMidnight ? end - 1 : end)];
  const until = clock(end) + lastDay;
  const hasBegun = !isOver && start <= Math.max(now, within?.start ?? now);
  const goesOn = within !== undefined && end >= within.end;

  function words() {
    if (isExact)
      return `${hasBegun ? '' : `from ${clock(start)}${firstDay} `}until ${isOpen ? 'at least ' : ''}${until}`;
    if (hasBegun && goesOn) return manner.whole ?? (start <= now ? 'for the rest of the day' : 'all day');
    if (hasBegun && isOpen) return start <= now ? 'for now' : 'at first';
    if (hasBegun) return `until ${within ? '' : 'about '}${until}`;
    if (goesOn || isOpen) return `from ${clock(start)}${firstDay}`;
    // "From 18:00 to 19:00 tomorrow" would pass for one hour.
    const today = localDate(start, zone) === localDate(now, zone) ? ' today' : ' tonight';
    const day = firstDay === lastDay ? '' : firstDay || (isOver || end - start >= DAY - HOUR ? today : '');
    return `from ${clock(start)}${day} to ${until}`;
  }
  return isBroken ? `on and off ${words()}`.trim() : words();
}

/**
 * The first spell and the worst of the others: "until 01:00, and again from 23:00".
 * @param {Spell[]} spells
 * @param {Listener} listener
 * @param {Manner} [manner]
 */
export function formatSpells(spells, listener, manner) {
  const [first, ...others] = joined(spells);
  const worst = highest(others, ({ value, water }) => water || Math.abs(value));
  return [first, ...(worst ? [worst] : [])]
    .map((spell) => formatSpan(spell, listener, manner))
    .join(others.length > 1 ? ', and again later, chiefly ' : ', and again ');
}

/**
 * "17:00–17:45", for times that someone has chosen.
 * @param {Interval} span
 * @param {Pick<Reader, 'zone' | 'hour12'>} listener
 */
export const formatRange = ({ start, end }, { zone, hour12 }) =>
  [start, end].map((time) => formatHour(time, zone, hour12)).join('–');
