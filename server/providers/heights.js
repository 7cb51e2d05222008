/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { OpenMeteo } from './openMeteo.js' */
/** @import { WeatherSettings } from './settings.js' */
import { z } from 'zod';

const PER_CALL = 100;

const replySchema = z.object({ elevation: z.number().min(-500).max(9000) });

/**
 * The height of the ground in metres, which Open-Meteo gives with any forecast, also one of no variables.
 * @param {WeatherSettings} settings
 * @param {OpenMeteo} connect
 */
export function createHeights(settings, connect) {
  const ask = connect({ provider: 'heights', url: settings.forecastUrl, timeout: 6000 }).batched(
    replySchema,
    {},
    PER_CALL,
  );
  // To about 100 m. In the mountains, the middle of a 1 km cell can lie hundreds of metres higher.
  return async (/** @type {Point} */ { lat, lon }) =>
    (await ask({ lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) }, 'job')).elevation;
}
