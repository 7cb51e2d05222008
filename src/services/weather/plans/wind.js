/** @import { Concern, Verdict } from '../../contract/plans.js' */
/** @import { Span } from '../outlook/span.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { Terms } from './ownLimits.js' */
import { LIMITS } from '../limits.js';
import { highest, lowest } from '../outlook/runs.js';
import { stepsIn } from '../outlook/span.js';
import { angleBetween, isNearPoint } from '../units.js';
import { limitsOf } from './ownLimits.js';

/**
 * @param {number} from Where the wind comes from.
 * @param {number} heading
 */
function sideOf(from, heading) {
  const angle = angleBetween(from, heading);
  return angle <= LIMITS.direction.along ? 'head' : angle >= 180 - LIMITS.direction.along ? 'tail' : 'cross';
}

/**
 * The hours' wind, if it comes from where a plan does not want it.
 * @param {Outlook['hours']} hours
 * @param {number[]} directions
 * @returns {Concern | undefined}
 */
function wrongSideOf(hours, directions) {
  const wrong = hours.filter(
    ({ windDir }) => windDir !== null && !directions.some((point) => isNearPoint(windDir, point)),
  );
  const strongest = directions.length > 0 ? highest(wrong, ({ wind }) => wind) : undefined;
  const level = wrong.length === hours.length ? 'poor' : 'mixed';
  return strongest && { type: 'direction', level, value: Number(strongest.windDir) };
}

/**
 * What the wind means for a plan that needs one, names its directions or has a heading.
 * @param {Outlook} outlook
 * @param {Span} span
 * @param {Terms} plan
 * @param {boolean} [isBack]
 */
export function windDuring(outlook, { start, end, wind: speed, windDir: from }, plan, isBack) {
  const { heading = null, directions = [] } = plan;
  const needsWind = limitsOf(plan).calm !== undefined || directions.length > 0;
  const hours = needsWind ? stepsIn(outlook, start, end).map(({ hour }) => hour) : [];
  const hasSide = heading !== null && from !== null && Number(speed) >= LIMITS.direction.from;
  const side = hasSide ? sideOf(from, (heading + (isBack ? 180 : 0)) % 360) : undefined;
  return {
    /** @type {Verdict['wind']} */
    wind: speed !== null && (needsWind || side) ? { speed, from, side } : undefined,
    lightest: lowest(hours, ({ wind }) => wind)?.wind,
    wrongSide: wrongSideOf(hours, directions),
    isWindKnown: hours.every(
      ({ wind, windDir }) => wind !== null && (windDir !== null || !directions.length),
    ),
  };
}
