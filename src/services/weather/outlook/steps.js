// Decides what falls in each wet piece, and what becomes of a code that the amounts do not bear out.
/** @import { Condition, Group } from '../conditions.js' */
/** @import { HourRow, Readings } from './columns.js' */
/** @import { Piece } from './pieces.js' */
/** @import { Radar } from './radar.js' */
/** @import { Step } from './types.js' */
import { conditionOf, groupOf, isDangerous, isWet, TOO_WARM_FOR_SNOW } from '../conditions.js';
import { conditionOfFall, fallOf, familyOf, SNOW_CM_PER_MM, strengthOf } from '../falls.js';
import { floorTo, HOUR, SLOT } from '../time.js';
import { CODE_HOLDS_FOR, isInWindow, isWetRow, piecesOf, RAIN_WINDOW } from './pieces.js';
import { withRadar } from './radar.js';
import { runsOf } from './runs.js';

/** Four slots that each round to nothing can hold this much. */
const HIDDEN_IN_SLOTS = 0.4;

/** @typedef {HourRow & { pieces: Piece[], isWetAhead: boolean }} CutRow */

/**
 * The current code names this hour's weather where the hour's own code is milder.
 * @param {HourRow} row
 * @param {Readings} readings
 * @param {number} now
 */
function namedNow(row, { current }, now) {
  if (!current || row.hour.time !== floorTo(now, HOUR) || now - current.time >= CODE_HOLDS_FOR)
    return row.named;
  const seen = conditionOf(current.code, current.temp ?? row.coldest);
  return isWet(seen) && (!isWet(row.named) || (isDangerous(seen) && !isDangerous(row.named)))
    ? seen
    : row.named;
}

/**
 * Thunder and ice come with the precipitation of their hours. Only where those hours have none do they stand alone,
 * as a possibility, because a hazard is never dropped.
 * @param {CutRow[]} rows
 * @param {Group} group
 * @param {number} now
 */
const dryHoursOf = (rows, group, now) =>
  runsOf(rows, (row) => groupOf(row.named) === group && row.hour.time + HOUR > now)
    .filter((run) => !run.some((row) => row.pieces.some((piece) => piece.isWet && piece.end > now - SLOT)))
    .flat();

/**
 * @param {Piece} piece
 * @param {CutRow} row
 * @param {Condition | null} named
 * @returns {Pick<Step, 'condition' | 'fall' | 'strength' | 'snow' | 'hasThunder'>}
 */
function describeWet({ start, end, water, rate }, row, named) {
  const fall = fallOf(named, row.coldest, row.snow);
  const strength = rate === null ? (named?.startsWith('heavy') ? 'heavy' : 'light') : strengthOf(rate, fall);
  const hasThunder = groupOf(row.named) === 'thunder';

  let snow = 0;
  if (familyOf(fall) === 'snow') {
    if (row.snow && !water) snow = (row.snow * (end - start)) / HOUR;
    else snow = (water ?? 0) * (row.snow && row.precip ? row.snow / row.precip : SNOW_CM_PER_MM);
  }
  const condition = hasThunder ? row.named : conditionOfFall(fall, strength, named);
  return { condition, fall, strength, snow, hasThunder };
}

/**
 * Radar's word on what falls counts only where no code has one.
 * @param {Piece} piece
 * @param {HourRow} row
 */
const namedByRadar = ({ isSnow }, { coldest }) =>
  isSnow && (coldest ?? 0) <= TOO_WARM_FOR_SNOW ? 'snow' : null;

/**
 * The timeline.
 * @param {Readings} readings
 * @param {number} now
 * @param {Radar | null} radar
 * @returns {Step[]}
 */
export function stepsOf(readings, now, radar) {
  /** @type {CutRow[]} */
  const rows = readings.rows.map((row) => {
    const pieces = piecesOf(row, readings, now).flatMap((piece) => withRadar(piece, radar));
    const isWetAhead = pieces.some((piece) => (piece.isWet || piece.isDoubted) && piece.end > now);
    return { ...row, named: namedNow(row, readings, now), pieces, isWetAhead };
  });
  const dryHazards = new Set([...dryHoursOf(rows, 'thunder', now), ...dryHoursOf(rows, 'ice', now)]);
  const isWindowWet = rows.some(({ pieces }) =>
    pieces.some(
      ({ isWet: wet, isDoubted, start, end }) =>
        (wet || isDoubted) && end > now && start <= now + RAIN_WINDOW,
    ),
  );

  return rows.flatMap((row, index) => {
    const { hour, pieces } = row;
    const hasWetPiece = pieces.some((piece) => piece.isWet || piece.isDoubted);
    const sky = isWet(row.named) || (hasWetPiece && !row.named) ? 'overcast' : row.named;
    // A slot can be wet in an hour whose code is dry. The hours beside it then say what falls.
    const named =
      [row, rows[index + 1], rows[index - 1]].find((each) => each && isWet(each.named))?.named ?? null;
    const isDryHazard = dryHazards.has(row);
    const isDoubtful = isWetRow(readings.rows[index]) && !hasWetPiece && !isWindowWet && isInWindow(row, now);
    // The hour's chance is no longer about what is left once its rain is over, or about rain that it did not expect.
    const chance =
      hasWetPiece && (!isWetRow(row) || (!row.isWetAhead && isInWindow(row, now))) ? null : row.chance;

    return pieces.map((piece) => {
      const { start, end, water, rate, source, isDoubted, isCutOff } = piece;
      /** @type {Step} */
      const step = {
        start,
        end,
        hour,
        source,
        sky,
        chance,
        water,
        rate,
        isDoubted,
        isCutOff,
        snow: 0,
        condition: sky,
        fall: null,
        mayFall: null,
        strength: null,
        hasThunder: false,
      };
      if (piece.isWet) return Object.assign(step, describeWet(piece, row, named ?? namedByRadar(piece, row)));
      if (isDoubted) {
        const { fall, strength, condition, hasThunder } = describeWet(piece, row, named);
        return Object.assign(step, { mayFall: fall, strength, condition, hasThunder });
      }
      if (isDryHazard && groupOf(row.named) === 'thunder') {
        return Object.assign(step, { hasThunder: true, condition: row.named });
      }
      if (!isDryHazard && !isDoubtful) return step;
      step.mayFall = fallOf(named, row.coldest, row.snow);
      step.strength = (row.precip ?? 0) < 1 ? 'light' : 'moderate';
      step.condition = conditionOfFall(step.mayFall, 'light', step.strength === 'light' ? 'drizzle' : named);
      if (row.precip !== null && row.precip < HIDDEN_IN_SLOTS && step.mayFall === 'rain') {
        step.water = (row.precip * (end - start)) / HOUR;
      }
      return step;
    });
  });
}
