/** @import { AirQuality, Point } from '../../src/services/weather/types.js' */
/** @import { Context } from '../context.js' */
/** @import { WeatherSettings } from '../providers/settings.js' */
import { HOUR } from '../../src/services/weather/time.js';
import { describeError } from '../errors.js';
import { createAirNowProvider } from '../providers/airNow.js';
import { createGlobalAirProvider } from '../providers/airQuality.js';
import { SharedCache } from '../sharedCache.js';
import { cellOf } from './cells.js';

/** About 10 km: the finest grid of the global model, and closer than most monitors stand. */
const CELLS_PER_DEGREE = 10;

/**
 * The measured value where there is one, else the modelled one, else null. It never fails.
 * @param {Context} context
 * @param {WeatherSettings} settings
 * @returns {(point: Point) => Promise<AirQuality | null>}
 */
export function createAir({ clock, log }, settings) {
  const regional = createAirNowProvider(settings, clock);
  const global = createGlobalAirProvider(settings, clock);
  /** @type {SharedCache<{ fetchedAt: number, air: AirQuality }>} */
  const cache = new SharedCache({ max: 5000, freshFor: HOUR, clock });

  /** @param {unknown} error */
  function report(error) {
    log.warn(describeError(error), 'air quality failed');
    return null;
  }

  return async (point) => {
    const cell = cellOf(point, CELLS_PER_DEGREE);
    const entry = await cache.get(cell.key, async () => {
      const air = (await regional(cell).catch(report)) ?? (await global(cell).catch(report));
      return air ? { fetchedAt: clock(), air } : undefined;
    });
    return entry?.air ?? null;
  };
}
