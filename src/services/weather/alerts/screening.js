// Whether a few cheap readings could give a hazard. It errs toward yes: the full forecast decides.
/** @import { Reading } from '../../contract/fields.js' */
import { conditionOf, isDangerous, TOO_WARM_FOR_SNOW } from '../conditions.js';
import { LIMITS } from '../outlook/events.js';
import { HIGH_SCORE, stormScore } from '../outlook/storm.js';
import { HOUR } from '../time.js';
import { HEAVY } from './hazards.js';

/** Under this much CAPE, air cannot be lifted far enough for a missing lifted index to matter. */
const SOME_CAPE = 100;
const WORST_LIFTED_INDEX = -6;

/** What it feels like between two hours can be this much further out than at either. */
const DEGREES_BETWEEN = 2;

/** The quarters of an hour can hold more than the hour does. */
const SHARE_OF_HEAVY = 0.8;

/** Centimetres from a millimetre of water, at most. */
const LOOSEST_SNOW = 1;

/** @typedef {Record<'code' | 'gust' | 'cape' | 'lifted' | 'wind' | 'wind80' | 'feels' | 'water', Reading>} Readings */

/** @param {Readings} readings Of one moment. */
export function mayBeHazard(readings) {
  const lifted = readings.lifted ?? ((readings.cape ?? 0) >= SOME_CAPE ? WORST_LIFTED_INDEX : 0);
  const feels = readings.feels ?? 0;
  return (
    isDangerous(conditionOf(readings.code, null)) ||
    (readings.gust ?? 0) >= LIMITS.damagingGust ||
    feels >= LIMITS.dangerousHeat - DEGREES_BETWEEN ||
    feels <= LIMITS.dangerousCold + DEGREES_BETWEEN ||
    stormScore({ ...readings, lifted }) >= HIGH_SCORE
  );
}

/** @param {Readings[]} hours In a row. */
export function mayBeHeavy(hours) {
  /**
   * @param {{ amount: number, within: number }} limit
   * @param {number[]} amounts
   */
  const reaches = ({ amount, within }, amounts) =>
    amounts.some(
      (_, first) =>
        amounts.slice(first, first + within / HOUR).reduce((sum, each) => sum + each) >=
        amount * SHARE_OF_HEAVY,
    );
  const rain = hours.map(({ water }) => water ?? 0);
  const snow = hours.map(({ water, feels }) =>
    (feels ?? 0) > TOO_WARM_FOR_SNOW ? 0 : (water ?? 0) * LOOSEST_SNOW,
  );
  return reaches(HEAVY.rain, rain) || reaches(HEAVY.snow, snow);
}
