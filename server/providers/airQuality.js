/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { AirQuality } from '../../src/services/contract/forecast.js' */
/** @import { Caller, OpenMeteo } from './openMeteo.js' */
/** @import { WeatherSettings } from './settings.js' */
import { z } from 'zod';

const replySchema = z.object({ current: z.object({ us_aqi: z.number().min(0).max(5000) }) });

/**
 * Open-Meteo's modelled, worldwide AQI.
 * @param {WeatherSettings} settings
 * @param {OpenMeteo} connect
 * @returns {(point: Point, caller: Caller) => Promise<AirQuality>}
 */
export function createGlobalAirProvider(settings, connect) {
  const endpoint = connect({ provider: 'air-quality', url: settings.airQualityUrl, timeout: 1500 });
  const ask = endpoint.batched(replySchema, { current: 'us_aqi' }, 100);
  return async (point, caller) => {
    const { current } = await ask(point, caller);
    return { aqi: Math.round(current.us_aqi), source: 'global', agency: null };
  };
}
