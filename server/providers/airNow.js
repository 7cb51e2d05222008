/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { AirQuality } from '../../src/services/contract/forecast.js' */
/** @import { WeatherSettings } from './settings.js' */
import { z } from 'zod';
import { createClient, withQuery } from './http.js';

/** South, north, west and east edges around the US and its territories, with a margin. */
const COVERAGE = [
  [23.5, 50, -126, -65.5],
  [51, 72, -180, -129],
  [18, 23, -161, -154],
  [17, 19, -68.5, -64],
];

const row = z.object({
  nowcastAQI: z.number().max(5000).nullish(),
  reportingAgency: z.string().max(200).nullish(),
});

// Having no monitor nearby is reported as an error object under status 200.
const replySchema = z.union([
  z.array(row),
  z.object({ WebServiceError: z.unknown().nonoptional() }).transform(() => []),
]);

/** @param {Point} point */
export const isInAirNowCover = ({ lat, lon }) =>
  COVERAGE.some(([south, north, west, east]) => lat >= south && lat <= north && lon >= west && lon <= east);

/** AirNow's measured AQI; null where it has none. @param {WeatherSettings} settings @param {() => number} clock */
export function createAirNowProvider({ airNow, timeout = 1500 }, clock) {
  const client = createClient({ provider: 'airnow', timeout, clock });

  /** @param {Point} point @returns {Promise<AirQuality | null>} */
  return async ({ lat, lon }) => {
    if (!airNow) return null;
    const query = { format: 'application/json', latitude: lat, longitude: lon, API_KEY: airNow.apiKey };
    const rows = await client.json(replySchema, withQuery(airNow.url, query));
    const [worst] = rows
      .map(({ nowcastAQI, reportingAgency }) => ({ aqi: nowcastAQI ?? -1, agency: reportingAgency || null }))
      .filter(({ aqi }) => aqi >= 0)
      .sort((a, b) => b.aqi - a.aqi);
    return worst ? { aqi: Math.round(worst.aqi), source: 'regional', agency: worst.agency } : null;
  };
}
