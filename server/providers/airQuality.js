/** @import { AirQuality, Point } from '../../src/services/weather/types.js' */
/** @import { WeatherSettings } from './settings.js' */
import { z } from 'zod';
import { createClient, withQuery } from './http.js';

const replySchema = z.object({ current: z.object({ us_aqi: z.number().min(0).max(5000) }) });

/** Open-Meteo's modelled, worldwide AQI. @param {WeatherSettings} settings @param {() => number} clock */
export function createGlobalAirProvider(settings, clock) {
  const client = createClient({ provider: 'air-quality', timeout: settings.timeout ?? 1500, clock });

  /** @param {Point} point @returns {Promise<AirQuality>} */
  return async ({ lat, lon }) => {
    const query = { latitude: lat, longitude: lon, current: 'us_aqi', apikey: settings.apiKey };
    const { current } = await client.json(replySchema, withQuery(settings.airQualityUrl, query));
    return { aqi: Math.round(current.us_aqi), source: 'global', agency: null };
  };
}
