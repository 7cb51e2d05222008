// Decides when it is wet by the forecast. Radar then has its say on the pieces.
/** @import { Reading } from '../../contract/fields.js' */
/** @import { HourRow, Readings } from './columns.js' */
/** @import { Step } from './types.js' */
import { conditionOf, isWet } from '../conditions.js';
import { WET_MM } from '../falls.js';
import { HOUR, MINUTE, SLOT } from '../time.js';

/** The rain line's reach. Within it the slots alone say whether it is wet. */
export const RAIN_WINDOW = 2 * HOUR;

/** How long the provider's current code stands for the present: its own quarter hour, and a forecast's fresh life. */
export const CODE_HOLDS_FOR = 2 * SLOT;

const QUARTERS = [0, SLOT, 2 * SLOT, 3 * SLOT];

/**
 * `isSnow` is what radar makes of it.
 * @typedef {Pick<Step, 'start' | 'end' | 'water' | 'rate' | 'source' | 'isDoubted' | 'isCutOff'> & { isWet: boolean, isSnow?: boolean }} Piece
 */

/**
 * @param {Reading} mm
 * @returns {mm is number}
 */
const isWetAmount = (mm) => mm !== null && mm >= WET_MM;

/** @param {HourRow} row */
export const isWetRow = ({ precip, snow, named }) =>
  Boolean(snow) || (precip === null ? isWet(named) : isWetAmount(precip));

/**
 * @param {HourRow} row
 * @param {number} now
 */
export const isInWindow = ({ hour: { time } }, now) => time + HOUR > now && time < now + RAIN_WINDOW;

/**
 * The share of an hour's own forecast that falls on a part of it.
 * @param {HourRow} row
 * @param {number} start
 * @param {number} length
 * @returns {Piece}
 */
function fromHour(row, start, length) {
  const wet = isWetRow(row);
  const water = row.precip === null ? null : wet ? (row.precip * length) / HOUR : 0;
  return { start, end: start + length, water, rate: water && row.precip, isWet: wet, source: 'hour' };
}

/**
 * A slot that follows a dry one starts part-way: where the line between the two amounts crosses 0.1 mm, and no later
 * than its middle.
 * @param {number} start
 * @param {number} water
 * @param {Reading} before
 * @returns {Piece[]}
 */
function fromSlot(start, water, before) {
  const end = start + SLOT;
  /** @type {Piece} */
  const dry = { start, end, water: 0, rate: 0, isWet: false, source: 'slot' };
  if (water < WET_MM) return [dry];
  const previous = before ?? 0;
  const share = isWetAmount(previous) ? 0 : Math.min((WET_MM - previous) / (water - previous), 0.5);
  // To the minute, so that a countdown and a clock time always agree.
  const onset = start + Math.round((share * SLOT) / MINUTE + 1e-9) * MINUTE;
  // The amount is that of the whole quarter hour, however late in it the rain begins.
  const wet = { ...dry, start: onset, water, rate: (water * HOUR) / SLOT, isWet: true };
  return onset > start ? [{ ...dry, end: onset }, wet] : [wet];
}

/**
 * Cuts an hour into wet and dry pieces, each by the finest data that there is for it.
 * @param {HourRow} row
 * @param {Readings} readings
 * @param {number} now
 * @returns {Piece[]}
 */
export function piecesOf(row, { slotFrom, current }, now) {
  const { time } = row.hour;
  if (!isInWindow(row, now)) {
    const own = QUARTERS.map((offset) => slotFrom(time + offset));
    const neighbours = [slotFrom(time - SLOT), slotFrom(time + HOUR)];
    // Further off, slots time an hour's rain but do not cancel it: a quarter of a light hour rounds to nothing.
    if (own.every((mm) => mm === null) || ![...own, ...neighbours].some(isWetAmount)) {
      return [fromHour(row, time, HOUR)];
    }
  }

  const seen =
    current && now - current.time < CODE_HOLDS_FOR ? conditionOf(current.code, current.temp) : null;
  return QUARTERS.flatMap((offset) => {
    const start = time + offset;
    const water = slotFrom(start);
    if (water !== null) return fromSlot(start, water, slotFrom(start - SLOT));
    const piece = fromHour(row, start, SLOT);
    const isPresent = start <= now && now < piece.end;
    if (!isPresent || !seen || isWet(seen) === piece.isWet) return piece;
    const amount = piece.isWet ? 0 : null;
    return { ...piece, isWet: !piece.isWet, water: amount, rate: amount, source: 'current' };
  });
}
