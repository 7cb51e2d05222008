// Whether a few cheap readings could give a hazard. It errs toward yes: the full forecast decides.
/** @import { Reading } from '../../contract/fields.js' */
import { conditionOf, groupOf, isDangerous } from '../conditions.js';
import { LIMITS } from '../limits.js';
import { stormScore } from '../outlook/stormScore.js';
import { HOUR } from '../time.js';

/** @typedef {Record<'code' | 'gust' | 'cape' | 'lifted' | 'wind' | 'wind80' | 'feels' | 'water', Reading>} Readings */

/** @param {Readings} readings Of one moment. */
export function mayBeHazard(readings) {
  const lifted =
    readings.lifted ?? ((readings.cape ?? 0) >= LIMITS.suspicion.someCape ? LIMITS.suspicion.worstLift : 0);
  const feels = readings.feels ?? 0;
  return (
    isDangerous(conditionOf(readings.code, null)) ||
    (readings.gust ?? 0) >= LIMITS.gust.damaging ||
    feels >= LIMITS.heat.dangerous - LIMITS.suspicion.degreesBetweenHours ||
    feels <= LIMITS.cold.dangerous + LIMITS.suspicion.degreesBetweenHours ||
    stormScore({ ...readings, lifted }) >= LIMITS.storm.high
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
      (_, first) => amounts.slice(first, first + within / HOUR).reduce((sum, each) => sum + each) >= amount,
    );
  const { shareOfHeavy, snowPerWater } = LIMITS.suspicion;
  const rain = hours.map(({ water }) => (water ?? 0) / shareOfHeavy);
  // The outlook never reads a rain code as snow, so cold rain need not cost a whole forecast.
  const snow = hours.map(({ water, feels, code }) =>
    (feels ?? 0) > LIMITS.tooWarmForSnow || groupOf(conditionOf(code, null)) === 'rain'
      ? 0
      : (water ?? 0) * snowPerWater,
  );
  return reaches(LIMITS.heavy.rain, rain) || reaches(LIMITS.heavy.snow, snow);
}
