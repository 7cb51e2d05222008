// Radar is the finest data there is, for the hour that its nowcast covers.
/** @import { Source } from '../../contract/fields.js' */
/** @import { RadarSeries } from '../../contract/radar.js' */
/** @import { Piece } from './pieces.js' */
import { RADAR_FRESH_FOR } from '../../contract/limits.js';
import { rateOf } from '../reflectivity.js';
import { floorTo, HOUR, MINUTE } from '../time.js';

/** No piece of radar is longer, so that the rain line's bars follow its strength. */
const LONGEST_PIECE = 5 * MINUTE;

/** @typedef {NonNullable<ReturnType<typeof readRadar>>} Radar */

/**
 * The part of a series that is still to come; null if it is too old, or made up where the forecast is not.
 * @param {RadarSeries | null | undefined} series
 * @param {Source} source The forecast's.
 * @param {number} now
 */
export function readRadar(series, source, now) {
  if (!series || (series.source === 'sample' && source !== 'sample')) return null;
  const { time, dbz, isSnow } = series;
  // A phone's clock may be a little behind.
  if (now - time > RADAR_FRESH_FOR || time - now > 2 * MINUTE) return null;
  const first = floorTo(time, MINUTE);
  // The last value is that of the last frame, where the hour ends.
  const [start, end] = [floorTo(now, MINUTE), first + (dbz.length - 1) * MINUTE];
  const indexOf = (/** @type {number} */ minute) => Math.max(0, (minute - first) / MINUTE);
  const dbzAt = (/** @type {number} */ minute) => dbz[indexOf(minute)];
  const seesRain = dbz.slice(indexOf(start), -1).some(Boolean);
  return { time, source: series.source, start, end, isSnow, dbzAt, seesRain };
}

/**
 * @param {Piece} piece
 * @param {number} start
 * @param {number} end
 * @returns {Piece[]}
 */
function partOf(piece, start, end) {
  if (start >= end) return [];
  return [
    { ...piece, start, end, water: piece.water && (piece.water * (end - start)) / (piece.end - piece.start) },
  ];
}

/**
 * @param {Radar} radar
 * @param {number} from
 * @param {number} to
 */
function radarPieces({ dbzAt, isSnow, end: horizon }, from, to) {
  /** @type {Piece[]} */
  const pieces = [];
  for (let start = from, end = from; start < to; start = end) {
    const isWet = dbzAt(start) > 0;
    let water = 0;
    do {
      if (isWet) water += (rateOf(dbzAt(end)) * MINUTE) / HOUR;
      end += MINUTE;
    } while (end < to && end % LONGEST_PIECE !== 0 && dbzAt(end) > 0 === isWet);
    const rate = (water * HOUR) / (end - start);
    pieces.push({ start, end, water, rate, isWet, source: 'radar', isSnow, isCutOff: end === horizon });
  }
  return pieces;
}

/**
 * Radar that sees rain decides when it falls. Radar that sees none only casts doubt on the slots, since a gap in its
 * cover looks dry too.
 * @param {Piece} piece
 * @param {Radar | null} radar
 * @returns {Piece[]}
 */
export function withRadar(piece, radar) {
  if (!radar || piece.end <= radar.start) return [piece];
  if (!radar.seesRain) {
    const isDoubted = piece.isWet && piece.source === 'slot' && piece.start < radar.start + HOUR;
    return [isDoubted ? { ...piece, isWet: false, isDoubted, water: 0 } : piece];
  }
  const [from, to] = [Math.max(piece.start, radar.start), Math.min(piece.end, radar.end)];
  if (from >= to) return [piece];
  return [
    ...partOf(piece, piece.start, from),
    ...radarPieces(radar, from, to),
    ...partOf(piece, to, piece.end),
  ];
}
