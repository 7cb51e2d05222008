/** @import { Point, Reading } from '../../src/services/contract/fields.js' */
/** @import { AirHours, AirQuality } from '../../src/services/contract/forecast.js' */
/** @import { Caller, OpenMeteo } from './openMeteo.js' */
/** @import { WeatherSettings } from './settings.js' */
import { z } from 'zod';
import { POLLENS } from '../../src/services/weather/pollen.js';
import { HOUR } from '../../src/services/weather/time.js';
import { zoneNameAt } from '../zones.js';
import { label } from './forecastReply.js';
import { trimmed } from './toSnapshot.js';

/** The zones of the places that go by the European index. */
const EUROPE =
  /^(Europe\/|Arctic\/|Africa\/Ceuta|Asia\/(Nicosia|Famagusta)|Atlantic\/(Azores|Canary|Faroe|Madeira|Reykjavik))/;

const HOURLY = ['us_aqi', 'european_aqi', ...POLLENS.map((kind) => `${kind}_pollen`)];

/** Nine variables, which are one billed call. With no zone named, the times are in UTC. */
const REQUEST = { current: 'us_aqi', hourly: HOURLY.join(), past_hours: 24, forecast_hours: 120 };

const reading = z.number().min(0).max(50_000).nullable().catch(null);

const replySchema = z
  .object({
    current: z.object({ us_aqi: z.number().min(0).max(5000).nullable().catch(null) }).nullish(),
    hourly: z
      .object({ time: z.array(label).min(1).max(400) })
      .catchall(z.array(reading))
      .nullish(),
  })
  .refine(({ current, hourly }) => typeof current?.us_aqi === 'number' || hourly, 'holds no air quality');

/**
 * What the model says of one point. `usAqi` has the hours of `airHours`, on the index that a snapshot's `air` is in.
 * @typedef {{ current: Reading, usAqi: Reading[], airHours?: AirHours }} ModelledAir
 */

/**
 * @param {z.output<typeof replySchema>} reply
 * @param {Point} point
 * @returns {ModelledAir}
 */
function readReply({ current, hourly }, point) {
  if (!hourly) return { current: current?.us_aqi ?? null, usAqi: [] };
  const [start] = hourly.time;
  const positions = hourly.time.map((_time, index) => hourly.time.indexOf(start + index * HOUR));

  /** @param {string} name */
  const column = (name) =>
    trimmed(positions.map((position) => hourly[name]?.[position] ?? null)).map(
      (value) => value && Math.round(value),
    );
  const scale = EUROPE.test(zoneNameAt(point)) && column('european_aqi').length > 0 ? 'european' : 'us';
  const kinds = POLLENS.map((kind) => /** @type {const} */ ([kind, column(`${kind}_pollen`)]));
  const pollen = Object.fromEntries(kinds.filter(([, counts]) => counts.some(Boolean)));
  return {
    current: null,
    usAqi: column('us_aqi'),
    airHours: { start, scale, aqi: column(`${scale}_aqi`), pollen },
  };
}

/**
 * @param {ModelledAir} modelled
 * @param {number} now
 * @returns {AirQuality | null}
 */
export function modelledAirAt({ current, usAqi, airHours }, now) {
  const aqi = airHours ? (usAqi[Math.floor((now - airHours.start) / HOUR)] ?? null) : current;
  return aqi === null ? null : { aqi: Math.round(aqi), source: 'global', agency: null };
}

/**
 * Open-Meteo's modelled air, worldwide, with pollen for Europe.
 * @param {WeatherSettings} settings
 * @param {OpenMeteo} connect
 * @returns {(point: Point, caller: Caller) => Promise<ModelledAir>}
 */
export function createGlobalAirProvider(settings, connect) {
  const endpoint = connect({ provider: 'air-quality', url: settings.airQualityUrl, timeout: 1500 });
  const ask = endpoint.batched(replySchema, REQUEST, 50);
  return async (point, caller) => readReply(await ask(point, caller), point);
}
