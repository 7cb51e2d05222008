/** @import { Snapshot } from '../../src/services/contract/forecast.js' */
/** @import { Context } from '../context.js' */
/** @import { createForecastProvider } from '../providers/forecast.js' */
/** @import { WeatherSettings } from '../providers/settings.js' */
/** @import { createAir } from './air.js' */
/** @import { Need } from './cache.js' */
/** @import { Cell } from './cells.js' */
/** @import { CallEach } from './forecasts.js' */
import { HOUR } from '../../src/services/weather/time.js';
import { FULL_PRICE } from '../providers/forecast.js';
import { withLiftedIndex } from '../providers/toSnapshot.js';
import { createExtra } from './extras.js';
import { followForecastZone } from './placeZones.js';

/**
 * Fetches forecasts, and completes each with what takes a request of its own.
 * @param {Context} context
 * @param {{ settings: WeatherSettings, provider: ReturnType<typeof createForecastProvider>,
 *   air: ReturnType<typeof createAir>, callEach: CallEach }} parts
 * @returns {(cells: Cell[], need: Need) => Promise<(Snapshot | Error)[]>}
 */
export function createWholeForecast(context, { settings: { sourceAt }, provider, air, callEach }) {
  const liftedIndex = createExtra(context, {
    ...{ name: 'lifted index', sourceAt, maxAge: HOUR, fallbackAge: 6 * HOUR },
    fetchAll: (cells, need) => callEach(need, { items: cells, price: 1, call: provider.liftedIndex }),
  });

  return async (cells, need) => {
    const [replies, airs] = await Promise.all([
      callEach(need, { items: cells, price: FULL_PRICE, call: provider.full }),
      air.best(cells, need),
    ]);
    const lacking = cells.filter((_cell, index) => {
      const reply = replies[index];
      return !(reply instanceof Error) && reply.lacksLiftedIndex;
    });
    const seconds = await liftedIndex(lacking, need);

    return Promise.all(
      replies.map(async (reply, index) => {
        if (reply instanceof Error) return reply;
        const [{ snapshot }, cell] = [reply, cells[index]];
        const second = seconds[lacking.indexOf(cell)];
        await followForecastZone(context, cell, snapshot.zone.name);
        return { ...(second ? withLiftedIndex(snapshot, second) : snapshot), ...airs[index] };
      }),
    );
  };
}
