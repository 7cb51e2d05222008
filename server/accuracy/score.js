// `ai-weather score`: the accuracy benchmark's table, for any airports and dates.
/** @import { PastRun, Series } from '../providers/pastWeather.js' */
/** @import { Row } from './trials.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { indexBy } from '../../src/services/weather/outlook/runs.js';
import { addDays, floorTo, HOUR, localDate } from '../../src/services/weather/time.js';
import { ProviderError } from '../errors.js';
import { createPastWeather, priceOfRuns } from '../providers/pastWeather.js';
import { zoneAround, zoneNameAt } from '../zones.js';
import { tableOf } from './scores.js';
import { trialsOf } from './trials.js';

/** A day with fewer known hours may have missed its high or low. A model has them all, and a day has 23 to 25. */
const LEAST_HOURS = { observed: 20, forecast: 23 };

/** The archive takes one request a second. */
const ARCHIVE_PAUSE = 1100;

/**
 * The high and low of each local day that is covered well enough.
 * @param {Series} series
 * @param {(time: number) => string} dateOf
 * @param {number} leastHours
 * @returns {Map<string, Record<Row['end'], number>>}
 */
function extremesOf(series, dateOf, leastHours) {
  const known = series.flatMap(([time, temp]) => (temp === null ? [] : { time, temp, date: dateOf(time) }));
  const on = indexBy(known, ({ date }) => date);
  return new Map(
    [...new Set(known.map(({ date }) => date))].flatMap((date) => {
      const temps = on(date).map(({ temp }) => temp);
      const hours = new Set(on(date).map(({ time }) => floorTo(time, HOUR)));
      return hours.size < leastHours ? [] : [[date, { high: Math.max(...temps), low: Math.min(...temps) }]];
    }),
  );
}

/**
 * @param {string} station
 * @param {{ point: import('../../src/services/contract/fields.js').Point, series: Series }} observations
 * @param {PastRun[]} runs
 * @returns {Row[]}
 */
export function rowsOf(station, { point, series }, runs) {
  const timezone = zoneNameAt(point);
  /** @type {Record<number, string>} */
  const dates = {};
  const dateOf = (/** @type {number} */ time) =>
    (dates[time] ??= localDate(time, zoneAround(timezone, time)));
  const forecasts = runs.map((run) => ({
    ...run,
    days: extremesOf(run.series, dateOf, LEAST_HOURS.forecast),
  }));
  const atLead = indexBy(forecasts, ({ lead }) => lead);

  return [...extremesOf(series, dateOf, LEAST_HOURS.observed)].flatMap(([date, observed]) =>
    [...new Set(runs.map(({ lead }) => lead))].flatMap((lead) =>
      /** @type {const} */ (['high', 'low']).flatMap((end) => {
        const said = Object.fromEntries(
          atLead(lead).flatMap(({ model, days }) => (days.has(date) ? [[model, days.get(date)?.[end]]] : [])),
        );
        return 'local' in said
          ? /** @type {Row} */ ({ station, date, lead, end, observed: observed[end], said })
          : [];
      }),
    ),
  );
}

/**
 * Prints the table, and its progress to standard error. A station that fails is named and left out.
 * @param {{ stations: string[], from: string, to: string }} options
 * @param {NodeJS.ProcessEnv} env
 * @returns {Promise<boolean>} Whether every station was scored.
 */
export async function score({ stations, from, to }, env) {
  const apiKey = env.OPEN_METEO_API_KEY || undefined;
  const past = createPastWeather({
    apiKey,
    previousRunsUrl:
      env.PREVIOUS_RUNS_URL ||
      `https://${apiKey ? 'customer-' : ''}previous-runs-api.open-meteo.com/v1/forecast`,
    observationsUrl: env.OBSERVATIONS_URL || 'https://mesonet.agron.iastate.edu/cgi-bin/request/asos.py',
  });
  // A local day reaches into the UTC day before or after it.
  const dates = { from: addDays(from, -1), to: addDays(to, 1) };
  const calls = Math.ceil(stations.length * priceOfRuns(dates));
  console.error(`This takes up to ${calls} billed calls to Open-Meteo's previous-runs API.`);

  /** @param {string} station */
  async function trialsAt(station) {
    const observations = await past.observations(station, dates);
    if (!observations) throw new ProviderError('observations', 'none for this station and these dates');
    const rows = rowsOf(station, observations, await past.runs(observations.point, dates));
    const found = trialsOf(rows.filter(({ date }) => date >= from && date <= to));
    if (found.length === 0) throw new ProviderError('previous runs', 'no whole day to compare');
    return found;
  }

  const scored = [];
  for (const [index, station] of stations.entries()) {
    if (index > 0) await sleep(ARCHIVE_PAUSE);
    const step = `${index + 1} of ${stations.length}, ${station}`;
    try {
      const trials = await trialsAt(station);
      scored.push(trials);
      console.error(`${step}: ${trials.length} highs and lows`);
    } catch (error) {
      if (!(error instanceof ProviderError)) throw error;
      console.error(`${step} is left out. ${error.message}`);
    }
  }
  if (scored.length) console.log(tableOf(scored.flat()));
  return scored.length === stations.length;
}
