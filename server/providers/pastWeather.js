// What the models said of past days, and what stations then observed. Only `ai-weather score` asks for these.
/** @import { Point, Reading } from '../../src/services/contract/fields.js' */
/** @import { Model } from '../../src/services/contract/forecast.js' */
import { addDays, daysBetween, HOUR } from '../../src/services/weather/time.js';
import { ProviderError } from '../errors.js';
import { hourlyInstantOf } from './forecastReply.js';
import { createClient, withQuery } from './http.js';
import { priceOf } from './openMeteo.js';
import { MODEL_IDS, temperaturesIn, temperaturesSchema } from './otherModels.js';

/** @typedef {{ from: string, to: string }} Dates Both are included, and are days in UTC. */
/** @typedef {[time: number, temp: Reading][]} Series */
/** @typedef {{ model: Model, lead: number, series: Series }} PastRun */
/** @typedef {{ previousRunsUrl: string, observationsUrl: string, apiKey?: string }} PastSettings */

export const LEADS = [1, 2, 3, 4, 5, 6, 7];

/** A quarter of a year of 28 columns is about 400 kB. */
const DAYS_PER_REQUEST = 92;

const RUNS = {
  hourly: LEADS.map((lead) => `temperature_2m_previous_day${lead}`).join(),
  models: Object.values(MODEL_IDS).join(),
};

/** @param {Dates} dates */
const lengthOf = ({ from, to }) => daysBetween(from, to) + 1;

/**
 * @param {Dates} dates
 * @returns {Dates[]}
 */
const partsOf = (dates) =>
  Array.from({ length: Math.ceil(lengthOf(dates) / DAYS_PER_REQUEST) }, (_, index) => {
    const from = addDays(dates.from, index * DAYS_PER_REQUEST);
    return { from, to: [addDays(from, DAYS_PER_REQUEST - 1), dates.to].sort()[0] };
  });

/**
 * Open-Meteo's price for one station.
 * @param {Dates} dates
 */
export const priceOfRuns = (dates) =>
  partsOf(dates).reduce((sum, part) => sum + priceOf({ ...RUNS, forecast_days: lengthOf(part) }), 0);

/**
 * @param {import('zod').output<typeof temperaturesSchema>} reply
 * @returns {PastRun[]}
 */
export function readRuns(reply) {
  const start = hourlyInstantOf(reply, reply.hourly.time[0]);
  return Object.entries(MODEL_IDS).flatMap(([model, id]) =>
    LEADS.map((lead) => ({
      model: /** @type {Model} */ (model),
      lead,
      series: temperaturesIn(reply, `temperature_2m_previous_day${lead}_${id}`).map(
        (temp, hour) => /** @type {Series[number]} */ ([start + hour * HOUR, temp]),
      ),
    })),
  );
}

/**
 * The Iowa Environmental Mesonet's table of an airport's reports.
 * @param {string} text
 * @returns {{ point: Point, series: Series } | null} Null if it has none.
 */
export function readObservations(text) {
  const [names, ...rows] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const [valid, lat, lon, temp] = ['valid', 'lat', 'lon', 'tmpc'].map((name) => names.indexOf(name));
  if (Math.min(valid, lat, lon, temp) < 0)
    throw new ProviderError('observations', 'reply is not its usual table');
  /** @type {Series} */
  const series = [];
  for (const row of rows) {
    const [time, degrees] = [Date.parse(`${row[valid]?.replace(' ', 'T')}Z`), parseFloat(row[temp])];
    // A missing value is "M", and a faulty sensor can report anything.
    if (time && Math.abs(degrees) < 70) series.push([time, degrees]);
  }
  return series.length ? { point: { lat: Number(rows[0][lat]), lon: Number(rows[0][lon]) }, series } : null;
}

/** @param {PastSettings} settings */
export function createPastWeather({ previousRunsUrl, observationsUrl, apiKey }) {
  const limits = { timeout: 120_000, maxBytes: 50_000_000, clock: Date.now };
  const runs = createClient({ provider: 'previous runs', ...limits });
  const archive = createClient({ provider: 'observations', ...limits });

  return {
    /**
     * @param {string} station
     * @param {Dates} dates
     */
    async observations(station, { from, to }) {
      const span = { sts: `${from}T00:00:00Z`, ets: `${addDays(to, 1)}T00:00:00Z`, tz: 'UTC' };
      // Routine and special reports. The five-minute ones would be twelve times the size.
      const query = { station, ...span, data: 'tmpc', latlon: 'yes', report_type: '3,4' };
      const { status, text } = await archive.send(withQuery(observationsUrl, query));
      if (status !== 200) throw new ProviderError('observations', `HTTP ${status}`, status);
      return readObservations(text);
    },

    /**
     * @param {Point} point
     * @param {Dates} dates
     */
    async runs({ lat, lon }, dates) {
      /** @type {PastRun[][]} */
      const parts = [];
      for (const { from, to } of partsOf(dates)) {
        const query = {
          latitude: lat,
          longitude: lon,
          ...RUNS,
          start_date: from,
          end_date: to,
          apikey: apiKey,
        };
        parts.push(readRuns(await runs.json(temperaturesSchema, withQuery(previousRunsUrl, query))));
      }
      return parts[0].map((run, index) => ({ ...run, series: parts.flatMap((part) => part[index].series) }));
    },
  };
}
