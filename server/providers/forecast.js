/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { Snapshot } from '../../src/services/contract/forecast.js' */
/** @import { Caller, OpenMeteo } from './openMeteo.js' */
/** @import { WeatherSettings } from './settings.js' */
import { hasTemperature } from '../../src/services/weather/outlook/outlook.js';
import { ProviderError } from '../errors.js';
import { zoneNameAt } from '../zones.js';
import { forecastReplySchema } from './forecastReply.js';
import { priceOf } from './openMeteo.js';
import { sunDays } from './sunTimes.js';
import { FORECAST_DAYS, toSnapshot } from './toSnapshot.js';

export const FULL = {
  // The present humidity is the hour's, which keeps the price at four calls.
  current:
    'temperature_2m,apparent_temperature,dew_point_2m,cloud_cover,wind_speed_10m,' +
    'wind_direction_10m,wind_gusts_10m,uv_index,weather_code,is_day',
  minutely_15: 'precipitation',
  // Spare slots on both sides, because a part-hour offset shifts the window.
  past_minutely_15: 8,
  forecast_minutely_15: 32,
  hourly:
    'temperature_2m,apparent_temperature,precipitation_probability,precipitation,wind_speed_10m,wind_speed_80m,' +
    'wind_gusts_10m,uv_index,weather_code,cape,lifted_index,snowfall,wind_direction_10m,' +
    'relative_humidity_2m,pressure_msl,visibility',
  // Past hours are free, where past days would be billed.
  past_hours: 24,
  forecast_hours: FORECAST_DAYS * 24,
  daily:
    'temperature_2m_max,temperature_2m_min,precipitation_sum,precipitation_probability_max,uv_index_max,' +
    'sunrise,sunset,weather_code',
  forecast_days: FORECAST_DAYS,
};

/** What Places compares. Ten variables are the most that one billed call holds, and hours cost nothing. */
const BRIEF = {
  current: 'temperature_2m,weather_code,wind_gusts_10m',
  minutely_15: FULL.minutely_15,
  past_minutely_15: FULL.past_minutely_15,
  forecast_minutely_15: FULL.forecast_minutely_15,
  hourly: 'temperature_2m,precipitation_probability,precipitation,wind_gusts_10m,weather_code,snowfall',
  past_hours: FULL.past_hours,
  forecast_hours: FULL.forecast_hours,
};

/** The default models of the UK, Benelux and the Nordics have no lifted index; this one has. */
const LIFTED_INDEX = { hourly: 'lifted_index', models: 'gfs_seamless', forecast_days: FORECAST_DAYS };

/** A whole forecast is about 35 kB, and a reply may have 2 MB. */
const FULL_PER_CALL = 25;
const BRIEF_PER_CALL = 50;
const SMALL_PER_CALL = 100;

export const FULL_PRICE = Math.ceil(priceOf(FULL));

/**
 * Open-Meteo's forecast: all of it, or what Places compares.
 * @param {WeatherSettings} settings
 * @param {OpenMeteo} connect
 * @param {() => number} clock
 */
export function createForecastProvider(settings, connect, clock) {
  const endpoint = connect({ provider: 'forecast', url: settings.forecastUrl, timeout: 6000 });

  /**
   * @param {Record<string, string | number>} variables
   * @param {number} perCall
   */
  function request(variables, perCall) {
    const ask = endpoint.batched(forecastReplySchema, { ...variables, timezone: 'auto' }, perCall);
    return async (/** @type {Point} */ cell, /** @type {Caller} */ caller) => {
      const now = clock();
      const reply = await ask(cell, caller);
      if (variables === BRIEF) reply.daily ??= sunDays(cell, reply, { now, days: FORECAST_DAYS });
      const snapshot = toSnapshot(reply, {
        now,
        source: settings.sourceAt(cell),
        timezone: zoneNameAt(cell),
      });
      return { reply, snapshot };
    };
  }
  const askFull = request(FULL, FULL_PER_CALL);
  const askBrief = request(BRIEF, BRIEF_PER_CALL);
  const askLiftedIndex = request(LIFTED_INDEX, SMALL_PER_CALL);

  /** @param {Snapshot} snapshot */
  function usable(snapshot) {
    if (hasTemperature(snapshot, snapshot.fetchedAt)) return snapshot;
    throw new ProviderError('forecast', 'reply holds no current or future temperature');
  }

  return {
    /**
     * @param {Point} cell
     * @param {Caller} caller
     */
    async full(cell, caller) {
      const { reply, snapshot } = await askFull(cell, caller);
      const lacksLiftedIndex = Boolean(reply.hourly?.lifted_index) && snapshot.hours.lifted.length === 0;
      return { snapshot: usable(snapshot), lacksLiftedIndex };
    },

    /**
     * @param {Point} cell
     * @param {Caller} caller
     */
    async liftedIndex(cell, caller) {
      const { start, lifted } = (await askLiftedIndex(cell, caller)).snapshot.hours;
      return { start, lifted };
    },

    /**
     * @param {Point} cell
     * @param {Caller} caller
     */
    brief: async (cell, caller) => usable((await askBrief(cell, caller)).snapshot),
  };
}
