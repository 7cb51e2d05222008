/** @import { Snapshot } from '../../src/services/contract/forecast.js' */
/** @import { Context } from '../context.js' */
/** @import { OpenMeteo } from '../providers/openMeteo.js' */
/** @import { WeatherSettings } from '../providers/settings.js' */
/** @import { Need } from './cache.js' */
/** @import { Cell } from './cells.js' */
/** @import { CallEach } from './forecasts.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { blended } from '../../src/services/weather/blend/blend.js';
import { HOUR } from '../../src/services/weather/time.js';
import { createOtherModelsProvider } from '../providers/otherModels.js';
import { createExtra } from './extras.js';

/** How long a forecast that has come waits for the other models. A job's calls go one at a time, and nobody is looking. */
const GRACE = { screen: 400, job: 3000 };

/** @typedef {(cells: Cell[], need: Need) => Promise<(Snapshot | Error)[]>} FetchSnapshots */

/**
 * Gives a function that makes any way to fetch snapshots blend them. All share one request for each cell.
 * @param {Context} context
 * @param {{ settings: WeatherSettings, openMeteo: OpenMeteo, callEach: CallEach }} parts
 * @returns {(fetchSnapshots: FetchSnapshots) => FetchSnapshots}
 */
export function createBlending(context, { settings, openMeteo, callEach }) {
  const call = createOtherModelsProvider(settings, openMeteo);
  const otherModels = createExtra(context, {
    ...{ name: 'other models', sourceAt: settings.sourceAt, maxAge: 6 * HOUR, fallbackAge: 12 * HOUR },
    fetchAll: (cells, need) => callEach(need, { items: cells, price: 1, call }),
  });

  return (fetchSnapshots) => async (cells, need) => {
    const fetching = fetchSnapshots(cells, need);
    const tooLate = fetching.then(async (results) => {
      if (results.every((result) => result instanceof Error)) return;
      await sleep(settings.patience ?? GRACE[need.payer ? 'screen' : 'job'], undefined, { ref: false });
    });
    const [snapshots, others] = await Promise.all([
      fetching,
      otherModels(
        cells,
        need,
        tooLate.catch(() => {}),
      ),
    ]);
    return snapshots.map((snapshot, index) =>
      snapshot instanceof Error ? snapshot : blended(snapshot, others[index]),
    );
  };
}
