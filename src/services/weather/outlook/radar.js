// Radar is the finest data there is, for the hour that its nowcast covers.
/** @import { Source } from '../../contract/fields.js' */
/** @import { RadarSeries } from '../../contract/radar.js' */
/** @import { Piece } from './pieces.js' */
import { RADAR_FRESH_FOR } from '../../contract/limits.js';
import { LIMITS } from '../limits.js';
import { rateOf } from '../reflectivity.js';
import { floorTo, HOUR, MINUTE, SLOT } from '../time.js';

/** No piece of radar is longer, so that the rain line's bars follow its strength. */
const LONGEST_PIECE = 5 * MINUTE;

/** @typedef {NonNullable<ReturnType<typeof readRadar>>} Radar */

/**
 * From then on, a series no longer times the rain.
 * @param {RadarSeries} series
 */
export const staleAfter = ({ time, lag = 0 }) => time + RADAR_FRESH_FOR + lag;

/**
 * The part of a series that is still to come; null if it is made up where the forecast is not.
 * @param {RadarSeries | null | undefined} series
 * @param {Source} source The forecast's.
 * @param {import('./columns.js').Readings} readings
 * @param {number} now
 */
export function readRadar(series, source, { slotFrom }, now) {
  // A phone's clock may be a little behind.
  if (!series || (series.source === 'sample' && source !== 'sample') || series.time - now > 2 * MINUTE)
    return null;
  const { time, lag = 0, dbz, isSnow } = series;
  const first = floorTo(time, MINUTE);
  // The last value is that of the last frame, where the hour ends.
  const [start, end] = [floorTo(now, MINUTE), first + (dbz.length - 1) * MINUTE];
  const indexOf = (/** @type {number} */ minute) => Math.max(0, (minute - first) / MINUTE);
  const dbzAt = (/** @type {number} */ minute) => dbz[indexOf(minute)];
  const isFresh = now <= staleAfter(series);
  const seesRain = dbz.slice(indexOf(start), -1).some(Boolean);

  // Rain does not stop because radar's hour ends, or because its next frame is late. Wet slots know when it does.
  const lastHeard = isFresh ? end - MINUTE : first + RADAR_FRESH_FOR + lag;
  const wetAfter = dbz.slice(indexOf(lastHeard), -1).findIndex(Boolean);
  const from = isFresh ? end : lastHeard + wetAfter * MINUTE;
  const isTakenOver = Number(slotFrom(floorTo(Math.max(from, now), SLOT))) >= LIMITS.wet;
  const lingers = wetAfter < 0 || isTakenOver ? null : { start: from, end: lastHeard + LIMITS.goesOn.radar };
  return { time, source: series.source, start, end, isSnow, dbzAt, seesRain, isFresh, lingers };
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
function radarPieces({ dbzAt, isSnow }, from, to) {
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
    pieces.push({ start, end, water, rate, isWet, source: 'radar', isSnow });
  }
  return pieces;
}

/**
 * Radar that sees rain decides when it falls. Radar that sees none only casts doubt on the slots, since a gap in its
 * cover looks dry too.
 * @param {Radar} radar
 * @param {Piece} piece
 * @returns {Piece[]}
 */
function timedBy(radar, piece) {
  if (!radar.isFresh) return [piece];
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

/**
 * @param {Piece} piece
 * @param {Radar | null} radar
 * @returns {Piece[]}
 */
export function withRadar(piece, radar) {
  if (!radar || piece.end <= radar.start) return [piece];
  const { lingers, isSnow } = radar;
  return timedBy(radar, piece).flatMap((each) => {
    if (!lingers || each.isWet || each.end <= lingers.start || each.start >= lingers.end) return each;
    const [from, to] = [Math.max(each.start, lingers.start), Math.min(each.end, lingers.end)];
    const lingering = partOf({ ...each, isLingering: true, isSnow }, from, to);
    return [...partOf(each, each.start, from), ...lingering, ...partOf(each, to, each.end)];
  });
}
