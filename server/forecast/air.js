/** @import { Snapshot } from '../../src/services/contract/forecast.js' */
/** @import { Context } from '../context.js' */
/** @import { OpenMeteo } from '../providers/openMeteo.js' */
/** @import { WeatherSettings } from '../providers/settings.js' */
/** @import { Need } from './cache.js' */
/** @import { Cell } from './cells.js' */
/** @import { CallEach } from './forecasts.js' */
import { HOUR } from '../../src/services/weather/time.js';
import { SERVER, take } from '../allowances.js';
import { rateLimited } from '../errors.js';
import { createAirNowProvider, isInAirNowCover } from '../providers/airNow.js';
import { createGlobalAirProvider, modelledAirAt } from '../providers/airQuality.js';
import { createExtra } from './extras.js';

/** Half of what an AirNow key is allowed, so that jobs never use up the calls that users need. */
const JOB_CALLS_AN_HOUR = 250;

/**
 * Air quality, for cells of about 10 km: the finest grid of the global model, and closer than most monitors stand.
 * @param {Context} context
 * @param {{ settings: WeatherSettings, openMeteo: OpenMeteo, callEach: CallEach }} parts
 */
export function createAir(context, { settings, openMeteo, callEach }) {
  const { db, clock } = context;
  const askMonitor = createAirNowProvider(settings, clock);
  const askModel = createGlobalAirProvider(settings, openMeteo);
  const grid = { sourceAt: settings.sourceAt, perDegree: 10 };

  /** @param {Cell} cell */
  async function askMonitorForJob(cell) {
    const share = { payer: SERVER, name: 'airnow', limit: JOB_CALLS_AN_HOUR, resetsAt: clock() + HOUR };
    if (await take(db, share, 1, clock())) return askMonitor(cell);
    throw rateLimited('Jobs have used their share of AirNow.', HOUR);
  }

  const monitors = createExtra(context, {
    ...grid,
    name: 'measured air',
    maxAge: HOUR,
    // While AirNow cannot be asked, its last value is still better than a model that misses smoke.
    fallbackAge: 3 * HOUR,
    fetchAll: (cells, need) =>
      callEach(need, { items: cells, price: 1, call: need.payer ? askMonitor : askMonitorForJob }),
  });
  const model = createExtra(context, {
    ...grid,
    name: 'modelled air',
    // The model runs twice a day, and its hours say what the present is.
    maxAge: 6 * HOUR,
    fallbackAge: 12 * HOUR,
    fetchAll: (cells, need) => callEach(need, { items: cells, price: 1, call: askModel }),
  });

  /**
   * @param {Cell[]} cells
   * @param {Need} need
   */
  async function measured(cells, need) {
    const covered = settings.airNow ? cells.filter(isInAirNowCover) : [];
    const values = await monitors(covered, need);
    return cells.map((cell) => values[covered.indexOf(cell)] ?? null);
  }

  return {
    measured,

    /**
     * The present air as measured, else as modelled, with the model's hours.
     * @param {Cell[]} cells
     * @param {Need} need
     * @returns {Promise<Pick<Snapshot, 'air' | 'airHours'>[]>}
     */
    async best(cells, need) {
      const [values, modelled] = await Promise.all([measured(cells, need), model(cells, need)]);
      return modelled.map((each, index) => ({
        air: values[index] ?? (each && modelledAirAt(each, clock())),
        airHours: each?.airHours,
      }));
    },
  };
}
