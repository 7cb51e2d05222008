/** @import { Reading } from '../../src/services/contract/fields.js' */
import { z } from 'zod';
import { HOUR } from '../../src/services/weather/time.js';

/** @typedef {{ min: number, max: number, unit?: string }} Quantity A value outside the range is unknown. */

const TEMPERATURE = { min: -110, max: 80, unit: '°C' };
const SPEED = { min: 0, max: 500, unit: 'km/h' };
const AMOUNT = { min: 0, max: 2000, unit: 'mm' };
const PERCENT = { min: 0, max: 100 };
const UV = { min: 0, max: 30 };

/** Every variable that we ask for. */
const VARIABLES = /** @satisfies {Record<string, Quantity>} */ ({
  temperature_2m: TEMPERATURE,
  temperature_2m_max: TEMPERATURE,
  temperature_2m_min: TEMPERATURE,
  apparent_temperature: TEMPERATURE,
  dew_point_2m: TEMPERATURE,
  wind_speed_10m: SPEED,
  wind_speed_80m: SPEED,
  wind_gusts_10m: SPEED,
  wind_direction_10m: { min: 0, max: 360 },
  precipitation: AMOUNT,
  snowfall: { min: 0, max: 200, unit: 'cm' },
  precipitation_sum: AMOUNT,
  precipitation_probability: PERCENT,
  precipitation_probability_max: PERCENT,
  relative_humidity_2m: PERCENT,
  cloud_cover: PERCENT,
  uv_index: UV,
  uv_index_max: UV,
  pressure_msl: { min: 850, max: 1100, unit: 'hPa' },
  visibility: { min: 0, max: 1e6 },
  cape: { min: 0, max: 20_000 },
  lifted_index: { min: -40, max: 80 },
  weather_code: { min: 0, max: 99 },
  is_day: { min: 0, max: 1 },
});

/** @typedef {keyof typeof VARIABLES} Variable */

/**
 * @template {z.ZodType} Schema
 * @param {(quantity: Quantity) => Schema} schemaOf
 */
const perVariable = (schemaOf) =>
  /** @type {Record<Variable, z.ZodOptional<z.ZodNullable<Schema>>>} */ (
    Object.fromEntries(
      Object.entries(VARIABLES).map(([name, quantity]) => [name, schemaOf(quantity).nullish()]),
    )
  );

/** A label carries no offset: read as UTC, it is the wall clock. @param {string} text */
const wallTime = (text) => Date.parse(`${text}Z`);

export const label = z.iso.datetime({ local: true }).transform(wallTime).pipe(z.number());
const columns = perVariable(() => z.array(z.number().nullable()));
const sunTimes = z.array(label.nullable().catch(null)).nullish();

// A column that is null throughout has the unit "undefined".
const units = z
  .object(
    perVariable(({ unit }) =>
      unit ? z.literal([unit, 'undefined'], `the unit is not ${unit}`) : z.unknown(),
    ),
  )
  .nullish();

export const forecastReplySchema = z.object({
  utc_offset_seconds: z.int().min(-50_400).max(50_400),
  timezone: z.string().nullish(),
  current_units: units,
  minutely_15_units: units,
  hourly_units: units,
  daily_units: units,
  current: z.object({ time: label, ...perVariable(() => z.number()) }).nullish(),
  minutely_15: z.object({ time: z.array(label), precipitation: columns.precipitation }).nullish(),
  hourly: z.object({ time: z.array(label), ...columns }).nullish(),
  daily: z
    .object({ time: z.array(z.iso.date()).max(400), sunrise: sunTimes, sunset: sunTimes, ...columns })
    .nullish(),
});

/** @typedef {z.output<typeof forecastReplySchema>} ForecastReply */

/** @param {Variable} variable @param {Reading | undefined} value @returns {Reading} */
export function plausible(variable, value) {
  const { min, max } = VARIABLES[variable];
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}

/** @typedef {Pick<ForecastReply, 'utc_offset_seconds'>} Offset */

/** One offset labels a whole reply, even past a clock change. @param {Offset} reply @param {number} wall */
export const instantOf = (reply, wall) => wall - reply.utc_offset_seconds * 1000;

/**
 * Hourly values lie on whole UTC hours, but where the offset has a part hour their labels leave it out.
 * @param {Offset} reply @param {number} wall
 */
export function hourlyInstantOf(reply, wall) {
  const instant = instantOf(reply, wall);
  return instant % HOUR === 0 ? instant : wall - Math.trunc(reply.utc_offset_seconds / 3600) * HOUR;
}
