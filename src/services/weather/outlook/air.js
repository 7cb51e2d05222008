// Sets what a monitor measured against the model's hours.
/** @import { Reading } from '../../contract/fields.js' */
/** @import { AirHours, AirQuality } from '../../contract/forecast.js' */
import { LIMITS } from '../limits.js';
import { loadOf, POLLENS } from '../pollen.js';
import { floorTo, HOUR } from '../time.js';

const HOLDS_FOR = 3 * HOUR;

/**
 * @param {{ air: AirQuality | null, airHours?: AirHours, fetchedAt: number }} fetched
 * @param {number} now
 */
export function readAir({ air, airHours, fetchedAt }, now) {
  const { start = 0, scale = 'us', aqi: column = [], pollen = {} } = airHours ?? {};
  const modelAt = (/** @type {number} */ time) => column[Math.floor((time - start) / HOUR)] ?? null;
  const isFresh = now - fetchedAt < HOLDS_FOR;
  const measured = air?.source === 'regional' ? air.aqi : null;
  const gap = measured === null ? 0 : measured - (modelAt(fetchedAt) ?? 0);
  // Models miss smoke. One that has missed it cannot say when it ends.
  const isMissed = Number(measured) > LIMITS.aqi.us.poor && gap >= LIMITS.airApart;

  /**
   * @param {number} time
   * @returns {Reading}
   */
  function aqiAt(time) {
    const modelled = modelAt(time);
    if (measured === null || time < floorTo(fetchedAt, HOUR)) return modelled;
    if (isFresh && time === floorTo(now, HOUR)) return measured;
    if (modelled === null || modelled > measured) return modelled;
    return time < fetchedAt + HOLDS_FOR ? measured : isMissed ? null : modelled;
  }

  const thisHour = isFresh || !isMissed ? aqiAt(floorTo(now, HOUR)) : null;
  const isMeasured = isFresh && measured !== null;
  const modelled =
    thisHour === null ? null : { aqi: thisHour, source: /** @type {const} */ ('global'), agency: null };
  const end = start + column.length * HOUR;
  const kinds = POLLENS.filter((kind) => kind in pollen);

  return {
    airScale: scale,
    air: isMeasured ? air : (modelled ?? (isFresh && scale === 'us' ? air : null)),
    lastAir:
      column.length > 0 && !isMissed
        ? { aqi: Number(column.at(-1)), time: end }
        : air && { aqi: air.aqi, time: fetchedAt },
    isAirOverstated: gap <= -LIMITS.airApart,
    aqiAt,

    /** @param {number} time */
    pollenAt(time) {
      const loads = kinds.flatMap((kind) => {
        const count = /** @type {AirHours['pollen']} */ (pollen)[kind]?.[(time - start) / HOUR] ?? null;
        return count === null ? [] : loadOf(kind, count);
      });
      return loads.length > 0 ? loads : null;
    },
  };
}
