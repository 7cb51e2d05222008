/** @import { Point, Reading } from '../../src/services/contract/fields.js' */
/** @import { OtherModels } from '../../src/services/weather/blend/blend.js' */
/** @import { Caller, OpenMeteo } from './openMeteo.js' */
/** @import { WeatherSettings } from './settings.js' */
import { z } from 'zod';
import { HOUR } from '../../src/services/weather/time.js';
import { ProviderError } from '../errors.js';
import { forecastReplySchema, hourlyInstantOf, label } from './forecastReply.js';
import { FORECAST_DAYS } from './toSnapshot.js';

/** Open-Meteo's name for each of our models. */
export const MODEL_IDS = /** @type {const} */ ({
  local: 'best_match',
  ecmwf: 'ecmwf_ifs025',
  ecmwfAi: 'ecmwf_aifs025_single',
  icon: 'icon_seamless',
});

const { local: _local, ...OTHER_IDS } = MODEL_IDS;

/** As a request of its own this is one billed call. Added to the forecast's, the three models would cost 15. */
const REQUEST = {
  hourly: 'temperature_2m',
  models: Object.values(OTHER_IDS).join(),
  forecast_days: FORECAST_DAYS,
  timezone: 'auto',
};

const PER_CALL = 50;

/** Just beyond the lowest and the highest ever measured. */
const POSSIBLE = { least: -92, most: 58 };

/** A reply whose hourly columns are all temperatures. */
export const temperaturesSchema = z.object({
  utc_offset_seconds: forecastReplySchema.shape.utc_offset_seconds,
  hourly_units: z.record(z.string(), z.unknown()).optional(),
  hourly: z.object({ time: z.array(label).min(1) }).catchall(z.unknown()),
});

/**
 * One column, hour by hour from the reply's first. One that is broken or in another unit costs only itself.
 * @param {z.output<typeof temperaturesSchema>} reply
 * @param {string} name
 * @returns {Reading[]} Empty if the reply has none that can be used.
 */
export function temperaturesIn({ hourly, hourly_units: units }, name) {
  const column = hourly[name];
  if (!Array.isArray(column) || (units?.[name] ?? '°C') !== '°C') return [];
  const byTime = new Map(hourly.time.map((wall, index) => [wall, column[index]]));
  return hourly.time.map((_wall, index) => {
    const value = byTime.get(hourly.time[0] + index * HOUR);
    return typeof value === 'number' && value >= POSSIBLE.least && value <= POSSIBLE.most ? value : null;
  });
}

/**
 * @param {z.output<typeof temperaturesSchema>} reply
 * @returns {OtherModels}
 */
export function readOtherModels(reply) {
  // If only one model covers the place, its column loses the suffix that would name it.
  const columns = [
    ...Object.entries(OTHER_IDS).map(([model, id]) => [model, `temperature_2m_${id}`]),
    ['other', 'temperature_2m'],
  ];
  const temps = columns
    .map(([model, name]) => /** @type {const} */ ([model, temperaturesIn(reply, name)]))
    .filter(([, column]) => column.some((temp) => temp !== null));
  if (temps.length === 0) throw new ProviderError('models', 'reply holds no temperature');
  return { start: hourlyInstantOf(reply, reply.hourly.time[0]), temps: Object.fromEntries(temps) };
}

/**
 * The temperatures that the forecast is blended with.
 * @param {WeatherSettings} settings
 * @param {OpenMeteo} connect
 * @returns {(cell: Point, caller: Caller) => Promise<OtherModels>}
 */
export function createOtherModelsProvider(settings, connect) {
  const endpoint = connect({ provider: 'models', url: settings.forecastUrl, timeout: 4000 });
  const ask = endpoint.batched(temperaturesSchema, REQUEST, PER_CALL);
  return async (cell, caller) => readOtherModels(await ask(cell, caller));
}
