/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { AirQuality } from '../../src/services/contract/forecast.js' */
/** @import { Context } from '../context.js' */
/** @import { Caller, OpenMeteo } from '../providers/openMeteo.js' */
/** @import { WeatherSettings } from '../providers/settings.js' */
import { LRUCache } from 'lru-cache';
import { HOUR } from '../../src/services/weather/time.js';
import { SERVER, take } from '../allowances.js';
import { describeError } from '../errors.js';
import { createAirNowProvider, isInAirNowCover } from '../providers/airNow.js';
import { createGlobalAirProvider } from '../providers/airQuality.js';
import { cellOf } from './cells.js';

/** About 10 km: the finest grid of the global model, and closer than most monitors stand. */
const CELLS_PER_DEGREE = 10;

/** Half of what an AirNow key is allowed, so that jobs never use up the calls that users need. */
const JOB_CALLS_AN_HOUR = 250;

/**
 * The measured value where there is one, else the modelled one, else null. It never fails.
 * @param {Context} context
 * @param {WeatherSettings} settings
 * @param {OpenMeteo} openMeteo
 * @returns {(point: Point, caller: Caller) => Promise<AirQuality | null>}
 */
export function createAir({ db, clock, log }, settings, openMeteo) {
  const regional = createAirNowProvider(settings, clock);
  const global = createGlobalAirProvider(settings, openMeteo);

  /** @param {unknown} error */
  function report(error) {
    log.warn(describeError(error), 'air quality failed');
    return undefined;
  }

  /**
   * @param {Point} cell
   * @param {Caller} caller
   */
  async function measured(cell, caller) {
    if (caller === 'job' && isInAirNowCover(cell)) {
      const allowance = { payer: SERVER, name: 'airnow', limit: JOB_CALLS_AN_HOUR, resetsAt: clock() + HOUR };
      if (!(await take(db, allowance, 1, clock()))) return null;
    }
    return regional(cell);
  }

  /** @type {LRUCache<number, AirQuality, { cell: Point, caller: Caller }>} */
  const cache = new LRUCache({
    max: 5000,
    // The library keeps an entry through the last millisecond of its life.
    ttl: HOUR - 1,
    ttlResolution: 0,
    perf: { now: clock },
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: { cell, caller } }) =>
      (await measured(cell, caller).catch(report)) ?? global(cell, caller).catch(report),
  });

  return async (point, caller) => {
    const cell = cellOf(point, CELLS_PER_DEGREE);
    return (await cache.fetch(cell.key, { context: { cell, caller } })) ?? null;
  };
}
