/** @import { Point, Source } from '../../src/services/contract/fields.js' */

/**
 * @typedef {object} WeatherSettings
 * @property {string} forecastUrl
 * @property {string} geocodingUrl
 * @property {string} airQualityUrl
 * @property {string} [apiKey] Open-Meteo's.
 * @property {{ url: string, apiKey: string } | null} airNow
 * @property {(cell: Point) => Source} sourceAt What the forecast for a cell must be labelled as.
 * @property {Source} searchSource
 * @property {number} [concurrency] How many calls this process makes to Open-Meteo at once.
 * @property {number} [patience] How long a fetch may keep a user from an older forecast, in milliseconds.
 * @property {number} [timeout] Replaces each provider's own, in milliseconds.
 */

/**
 * The real providers. A key selects Open-Meteo's paid hosts, the only ones that a subscription app may use.
 * @param {{ openMeteoKey?: string, airNowKey?: string }} keys
 * @returns {WeatherSettings}
 */
export function liveWeather({ openMeteoKey, airNowKey }) {
  const prefix = openMeteoKey ? 'customer-' : '';
  return {
    forecastUrl: `https://${prefix}api.open-meteo.com/v1/forecast`,
    geocodingUrl: `https://${prefix}geocoding-api.open-meteo.com/v1/search`,
    airQualityUrl: `https://${prefix}air-quality-api.open-meteo.com/v1/air-quality`,
    apiKey: openMeteoKey,
    airNow: airNowKey
      ? { url: 'https://www.airnowapi.org/aq/observation/current/ziplatlong/', apiKey: airNowKey }
      : null,
    sourceAt: () => 'live',
    searchSource: 'live',
  };
}
