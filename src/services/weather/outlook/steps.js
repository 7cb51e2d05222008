// Decides what falls in each wet piece, how sure that is, and what becomes of a code that the amounts do not bear out.
/** @import { Condition, Group } from '../conditions.js' */
/** @import { HourRow, Readings } from './columns.js' */
/** @import { Piece } from './pieces.js' */
/** @import { Radar } from './radar.js' */
/** @import { Step } from './types.js' */
import { conditionOf, groupOf, isDangerous, isWet } from '../conditions.js';
import { conditionOfFall, fallOf, familyOf, SNOW_CM_PER_MM, strengthOf } from '../falls.js';
import { LIMITS } from '../limits.js';
import { floorTo, HOUR, SLOT } from '../time.js';
import { CODE_HOLDS_FOR, isInWindow, isWetRow, piecesOf, RAIN_WINDOW } from './pieces.js';
import { withRadar } from './radar.js';
import { runsOf } from './runs.js';

/** @typedef {HourRow & { pieces: Piece[] }} CutRow */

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
  isSnow && (coldest ?? 0) <= LIMITS.tooWarmForSnow ? 'snow' : null;

/**
 * Whether the provider has just seen a thunderstorm whose rain the slots bear out.
 * @param {Readings} readings
 * @param {number} now
 */
const hasJustThundered = ({ current, slotFrom }, now) =>
  current !== null &&
  now - current.time < SLOT &&
  groupOf(conditionOf(current.code, null)) === 'thunder' &&
  Number(slotFrom(current.time - SLOT)) >= LIMITS.wet;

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
    const pieces = piecesOf(row, readings, now);
    const { hour, coldest, precip, snow, chance } = row;
    return {
      hour,
      coldest,
      precip,
      snow,
      chance,
      named: namedNow(row, readings, now),
      pieces: radar ? pieces.flatMap((piece) => withRadar(piece, radar)) : pieces,
    };
  });
  const dryHazards = new Set([...dryHoursOf(rows, 'thunder', now), ...dryHoursOf(rows, 'ice', now)]);
  const isThunderNear = hasJustThundered(readings, now);
  let followsTimedRain = false;

  /**
   * Radar and the slots of the next two hours are believed. The end of those two hours ends no spell.
   * @param {Piece} piece
   * @param {CutRow} row
   */
  function isSure({ start, end, source, isWet: wet, isHidden }, { chance }) {
    followsTimedRain =
      wet && source !== 'hour' && !isHidden && (start <= now + RAIN_WINDOW || followsTimedRain);
    return followsTimedRain || end <= now || (chance ?? LIMITS.sureChance) >= LIMITS.sureChance;
  }

  return rows.flatMap((row, index) => {
    const { hour, pieces } = row;
    const wetPieces = pieces.filter((piece) => piece.isWet || piece.isDoubted);
    const sky = isWet(row.named) || (wetPieces.length > 0 && !row.named) ? 'overcast' : row.named;
    // A slot can be wet in an hour whose code is dry. The hours beside it then say what falls.
    const named =
      [row, rows[index + 1], rows[index - 1]].find((each) => each && isWet(each.named))?.named ?? null;
    const hasAmount = isWetRow(readings.rows[index]);
    // Finer data has taken the hour's rain to another time, or has found rain that the hour did not expect.
    const isOverruled = wetPieces.length
      ? !hasAmount || (isInWindow(row, now) && wetPieces.every(({ end }) => end <= now))
      : hasAmount &&
        (pieces.some(({ source }) => source === 'radar') ||
          Boolean(rows[index + 1]?.pieces[0].isWet && rows[index + 1].pieces[0].source !== 'hour'));
    const chance = isOverruled ? null : row.chance;
    const isOpenToRain = wetPieces.length === 0 && !isOverruled;

    return pieces.map((piece) => {
      const { start, end, water, rate, source, isDoubted, isLingering } = piece;
      const isFine = source !== 'radar' && Boolean(rate) && Number(rate) < LIMITS.drizzle;
      /** @type {Step} */
      // prettier-ignore
      const step = {
        start, end, hour, source, sky, chance, water, rate, isDoubted, isLingering, isFine,
        snow: 0, condition: sky, fall: null, mayFall: null, strength: null, hasThunder: false,
      };
      const isCertain = isSure(piece, row);
      if (piece.isWet || isDoubted || isLingering) {
        const { fall, ...wet } = describeWet(piece, row, named ?? namedByRadar(piece, row));
        return Object.assign(step, wet, piece.isWet && isCertain ? { fall } : { mayFall: fall });
      }
      if (end <= now) return step;
      // Lightning stays a danger for half an hour after the last thunder.
      if (isThunderNear && start < Number(readings.current?.time) + CODE_HOLDS_FOR)
        return Object.assign(step, { hasThunder: true, isThunderNear });
      if (dryHazards.has(row) && groupOf(row.named) === 'thunder')
        Object.assign(step, { hasThunder: true, condition: row.named });
      else if (dryHazards.has(row) || (isOpenToRain && hasAmount)) {
        step.mayFall = fallOf(named, row.coldest, row.snow);
        step.strength = (row.precip ?? 0) < LIMITS.rain.some ? 'light' : 'moderate';
        step.condition = conditionOfFall(step.mayFall, 'light', named);
      } else if (isOpenToRain && Number(chance) >= LIMITS.possibleChance)
        Object.assign(step, { mayFall: Number(row.coldest) < 0 ? 'snow' : 'rain', isShowery: true });
      return step;
    });
  });
}
