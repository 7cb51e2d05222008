/** @import { Point, Snapshot } from '../../src/services/weather/types.js' */
/** @import { ForecastReply } from './forecastReply.js' */
/** @import { WeatherSettings } from './settings.js' */
import { z } from 'zod';
import { hasTemperature } from '../../src/services/weather/snapshot.js';
import { ProviderError } from '../errors.js';
import { zoneNameAt } from '../zones.js';
import { forecastReplySchema } from './forecastReply.js';
import { createClient, withQuery } from './http.js';
import { FORECAST_DAYS, toSnapshot } from './toSnapshot.js';

const FULL = {
  current:
    'temperature_2m,apparent_temperature,relative_humidity_2m,dew_point_2m,cloud_cover,wind_speed_10m,' +
    'wind_direction_10m,wind_gusts_10m,uv_index,weather_code,is_day',
  minutely_15: 'precipitation',
  // Spare slots on both sides, because a part-hour offset shifts the window.
  past_minutely_15: 8,
  forecast_minutely_15: 32,
  hourly:
    'temperature_2m,apparent_temperature,precipitation_probability,precipitation,wind_speed_10m,wind_speed_80m,' +
    'wind_gusts_10m,uv_index,weather_code,cape,lifted_index',
  daily:
    'temperature_2m_max,temperature_2m_min,precipitation_sum,precipitation_probability_max,uv_index_max,' +
    'sunrise,sunset,weather_code',
  forecast_days: FORECAST_DAYS,
};

/** What a row of the Places list shows. The sun times choose its sky. */
const BRIEF = { current: 'temperature_2m,weather_code,is_day', daily: 'sunrise,sunset', forecast_days: 1 };

/** The default models of the UK, Benelux and the Nordics have no lifted index; this one has. */
const LIFTED_INDEX = { hourly: 'lifted_index', models: 'gfs_seamless', forecast_days: 4 };

// One coordinate is answered with an object, several with an array.
const repliesSchema = z.preprocess(
  (body) => (Array.isArray(body) ? body : [body]),
  z.array(forecastReplySchema),
);

/** Open-Meteo's forecast. @param {WeatherSettings} settings @param {() => number} clock */
export function createForecastProvider(settings, clock) {
  const client = createClient({ provider: 'forecast', timeout: settings.timeout ?? 6000, clock });

  /** @param {Point[]} cells @param {Record<string, string | number>} variables */
  async function ask(cells, variables) {
    const url = withQuery(settings.forecastUrl, {
      latitude: cells.map((cell) => cell.lat).join(),
      longitude: cells.map((cell) => cell.lon).join(),
      ...variables,
      timezone: 'auto',
      apikey: settings.apiKey,
    });
    const replies = await client.json(repliesSchema, url);
    if (replies.length !== cells.length)
      throw new ProviderError('forecast', 'reply has the wrong number of places');
    return replies;
  }

  /** @param {ForecastReply} reply @param {Point} cell @param {number} now */
  const read = (reply, cell, now) =>
    toSnapshot(reply, { now, source: settings.sourceAt(cell), timezone: zoneNameAt(cell) });

  return {
    /** @param {Point} cell @returns {Promise<Snapshot>} */
    async full(cell) {
      const now = clock();
      const [reply] = await ask([cell], FULL);
      const snapshot = read(reply, cell, now);
      if (!hasTemperature(snapshot, now)) {
        throw new ProviderError('forecast', 'reply holds no current or future temperature');
      }
      if (reply.hourly?.lifted_index && snapshot.hours.lifted.length === 0) {
        // Without it the storm card says "partial data", which is no reason to lose the forecast.
        const [second] = await ask([cell], LIFTED_INDEX).catch(() => []);
        if (second) snapshot.hours.lifted = read(second, cell, now).hours.lifted;
      }
      return snapshot;
    },

    /**
     * Current conditions alone, in one request; null for a cell without a temperature.
     * @param {Point[]} cells
     * @returns {Promise<(Snapshot | null)[]>}
     */
    async brief(cells) {
      const now = clock();
      const replies = await ask(cells, BRIEF);
      return replies
        .map((reply, index) => read(reply, cells[index], now))
        .map((snapshot) => (hasTemperature(snapshot, now) ? snapshot : null));
    },
  };
}
