// Decides when it is wet by the forecast. Radar then has its say on the pieces.
/** @import { Reading } from '../../contract/fields.js' */
/** @import { HourRow, Readings } from './columns.js' */
/** @import { Step } from './types.js' */
import { conditionOf, isWet } from '../conditions.js';
import { LIMITS } from '../limits.js';
import { HOUR, MINUTE, SLOT } from '../time.js';

/** The rain line's reach. */
export const RAIN_WINDOW = 2 * HOUR;

/** How long the provider's current code stands for the present: its own quarter hour, and a forecast's fresh life. */
export const CODE_HOLDS_FOR = 2 * SLOT;

const QUARTERS = [0, SLOT, 2 * SLOT, 3 * SLOT];

/**
 * `isSnow` is what radar makes of it. `isHidden` is rain that the hour has and its quarters round away.
 * @typedef {Pick<Step, 'start' | 'end' | 'water' | 'rate' | 'source' | 'isDoubted' | 'isLingering'> & { isWet: boolean, isSnow?: boolean, isHidden?: boolean }} Piece
 */

/**
 * @param {Reading} mm
 * @returns {mm is number}
 */
const isWetAmount = (mm) => mm !== null && mm >= LIMITS.wet;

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
 * @param {number} scale What the amount is multiplied by, once it is timed.
 * @returns {Piece[]}
 */
function fromSlot(start, water, before, scale) {
  const end = start + SLOT;
  /** @type {Piece} */
  const dry = { start, end, water: 0, rate: 0, isWet: false, source: 'slot' };
  if (water < LIMITS.wet) return [dry];
  const previous = before ?? 0;
  const share = isWetAmount(previous) ? 0 : Math.min((LIMITS.wet - previous) / (water - previous), 0.5);
  // To the minute, so that a countdown and a clock time always agree.
  const onset = start + Math.round((share * SLOT) / MINUTE + 1e-9) * MINUTE;
  // The amount is that of the whole quarter hour, however late in it the rain begins.
  const wet = {
    ...dry,
    start: onset,
    water: water * scale,
    rate: (water * scale * HOUR) / SLOT,
    isWet: true,
  };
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
  const own = QUARTERS.map((offset) => slotFrom(time + offset));
  const isNear = isInWindow(row, now);
  if (!own.some(isWetAmount)) {
    const isHidden = !own.includes(null) && isWetRow(row) && Number(row.precip ?? Infinity) < LIMITS.drizzle;
    // The quarters of a light hour round to nothing, so the hour decides.
    if (isHidden) return [{ ...fromHour(row, time, HOUR), source: 'slot', isHidden }];
    // Further off, dry slots do not cancel an hour's rain, unless they only put it a little later.
    if (!isNear && (own.includes(null) || !isWetAmount(slotFrom(time + HOUR))))
      return [fromHour(row, time, HOUR)];
  }
  // The slots time it, and the hour gives the amount.
  const sum = own.reduce((/** @type {number} */ total, mm) => total + (isWetAmount(mm) ? mm : 0), 0);
  const scale = !own.includes(null) && sum > 0 && isWetAmount(row.precip) ? row.precip / sum : 1;

  const seen =
    current && now - current.time < CODE_HOLDS_FOR ? conditionOf(current.code, current.temp) : null;
  return QUARTERS.flatMap((offset) => {
    const start = time + offset;
    const water = slotFrom(start);
    if (water !== null) return fromSlot(start, water, slotFrom(start - SLOT), scale);
    const piece = fromHour(row, start, SLOT);
    const isPresent = start <= now && now < piece.end;
    if (!isPresent || !seen || isWet(seen) === piece.isWet) return piece;
    const amount = piece.isWet ? 0 : null;
    return { ...piece, isWet: !piece.isWet, water: amount, rate: amount, source: 'current' };
  });
}
