/** @import { Snapshot } from './forecast.js' */
import { decode, encode } from 'vlq';

/** A caller that puts this in its `Accept` header gets a forecast's hours compacted. */
export const COMPACT = 'hours=compact';

/**
 * A snapshot in which a column of hours may be a string: Base64 VLQ numbers, as in a source map. The first says how
 * many decimals the values have. Each of the rest is the step from the value before, with the point left out. Weather
 * changes little in an hour, so most steps take one character.
 * @typedef {Omit<Snapshot, 'hours'> & { hours: Record<string, unknown> }} CompactSnapshot
 */

const DECIMALS = [0, 1, 2, 3];

/** The library works in 32 bits, which a step and its sign must fit. */
const LARGEST = 2 ** 28;

/**
 * A column that would not come back exactly, such as one with an unknown value, stays as it is.
 * @param {unknown} column
 */
function compactColumn(column) {
  if (!Array.isArray(column)) return column;
  for (const decimals of DECIMALS) {
    const scale = 10 ** decimals;
    const whole = column.map((value) => Math.round(value * scale));
    if (whole.every((value, index) => Math.abs(value) < LARGEST && value / scale === column[index]))
      return encode([decimals, ...whole.map((value, index) => value - (whole[index - 1] ?? 0))]);
  }
  return column;
}

/** @param {unknown} column */
function expandColumn(column) {
  if (typeof column !== 'string') return column;
  const [decimals, ...steps] = decode(column);
  const scale = 10 ** decimals;
  let whole = 0;
  return steps.map((step) => (whole += step) / scale);
}

/**
 * @param {Record<string, unknown>} hours
 * @param {(column: unknown) => unknown} change
 */
const withEach = (hours, change) =>
  Object.fromEntries(Object.entries(hours).map(([name, column]) => [name, change(column)]));

/**
 * @param {Snapshot} plain
 * @returns {CompactSnapshot}
 */
export const compact = (plain) => ({ ...plain, hours: withEach(plain.hours, compactColumn) });

/**
 * Also takes a snapshot that is plain already.
 * @param {CompactSnapshot} sent
 */
export const expand = (sent) =>
  /** @type {Snapshot} */ ({ ...sent, hours: withEach(sent.hours, expandColumn) });
