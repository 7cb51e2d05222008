/** @import { Reading, Source, Zone } from '../../src/services/contract/fields.js' */
/** @import { Snapshot } from '../../src/services/contract/forecast.js' */
/** @import { ForecastReply, Variable } from './forecastReply.js' */
import { conditionOf, isWet } from '../../src/services/weather/conditions.js';
import {
  addDays,
  clockOn,
  DAY,
  daysBetween,
  floorTo,
  HOUR,
  localDate,
  MINUTE,
  offsetAt,
  SLOT,
} from '../../src/services/weather/time.js';
import { isKnownZone, zoneAround } from '../zones.js';
import { hourlyInstantOf, instantOf, plausible } from './forecastReply.js';

export const FORECAST_DAYS = 16;

/** From the hour before last, so that the start of rain that is already falling is known. */
const SENT_SLOTS = 40;

/** @param {number} start @param {number} step @param {number} count */
const steps = (start, step, count) => Array.from({ length: count }, (_, index) => start + index * step);

/**
 * Unknown values at the end need not be sent.
 * @param {Reading[]} column
 */
export const trimmed = (column) => column.slice(0, column.findLastIndex((value) => value !== null) + 1);

/**
 * Looks values up by time, never by position.
 * @template Key
 * @param {Partial<Record<Variable, Reading[] | null>> | null | undefined} block
 * @param {Key[]} [keys] The block's times.
 */
function reader(block, keys = []) {
  const positions = new Map(keys.map((key, position) => [key, position]));
  return (/** @type {Variable} */ variable, /** @type {Key} */ key) =>
    plausible(variable, block?.[variable]?.[positions.get(key) ?? -1]);
}

/** @param {ForecastReply} reply @returns {Snapshot['current']} */
function readCurrent(reply) {
  const { current } = reply;
  if (!current) return null;
  const read = (/** @type {Variable} */ variable) => plausible(variable, current[variable]);
  return {
    time: instantOf(reply, current.time),
    temp: read('temperature_2m'),
    feels: read('apparent_temperature'),
    humidity: read('relative_humidity_2m'),
    dewPoint: read('dew_point_2m'),
    cloud: read('cloud_cover'),
    wind: read('wind_speed_10m'),
    windDir: read('wind_direction_10m'),
    gust: read('wind_gusts_10m'),
    uv: read('uv_index'),
    code: read('weather_code'),
    isDay: read('is_day'),
  };
}

/** @param {ForecastReply} reply @param {number} start @returns {Snapshot['slots']} */
function readSlots(reply, start) {
  const stamps = reply.minutely_15?.time.map((wall) => instantOf(reply, wall));
  const read = reader(reply.minutely_15, stamps);
  return {
    start,
    precip: trimmed(steps(start, SLOT, SENT_SLOTS).map((stamp) => read('precipitation', stamp))),
  };
}

/**
 * Amounts, chances, gusts and wet codes describe the hour before their stamp, so they move back into it.
 * @param {ForecastReply} reply
 * @param {{ from: number, to: number }} span
 * @returns {Snapshot['hours']}
 */
function readHours(reply, { from, to }) {
  const stamps = reply.hourly?.time.map((wall) => hourlyInstantOf(reply, wall)) ?? [];
  const read = reader(reply.hourly, stamps);

  /** @param {number} time */
  function codeDuring(time) {
    const [opening, closing] = [read('weather_code', time), read('weather_code', time + HOUR)];
    const isWetCode = (/** @type {Reading} */ code) => isWet(conditionOf(code, null));
    return opening === null || isWetCode(opening) || isWetCode(closing) ? closing : opening;
  }

  const metresPerUnit = reply.hourly_units?.visibility === 'ft' ? 0.3048 : 1;
  const start = Math.max(from, floorTo(stamps[0] ?? from, HOUR));
  const end = Math.min(to, (stamps.at(-1) ?? from) + HOUR);
  const times = steps(start, HOUR, Math.ceil((end - start) / HOUR));
  const column = (/** @type {Variable} */ variable, shift = 0) =>
    times.map((time) => read(variable, time + shift));
  return {
    start,
    temp: column('temperature_2m'),
    feels: trimmed(column('apparent_temperature')),
    wind: trimmed(column('wind_speed_10m')),
    windDir: trimmed(column('wind_direction_10m')),
    uv: trimmed(column('uv_index')),
    humidity: trimmed(column('relative_humidity_2m')),
    pressure: trimmed(column('pressure_msl')),
    visibility: trimmed(column('visibility')).map((length) => length && Math.round(length * metresPerUnit)),
    wind80: trimmed(column('wind_speed_80m')),
    cape: trimmed(column('cape')),
    lifted: trimmed(column('lifted_index')),
    chance: trimmed(column('precipitation_probability', HOUR)),
    precip: trimmed(column('precipitation', HOUR)),
    snow: trimmed(column('snowfall', HOUR)),
    gust: trimmed(column('wind_gusts_10m', HOUR)),
    code: trimmed(times.map(codeDuring)),
  };
}

/**
 * @param {ForecastReply} reply
 * @param {Zone} zone
 * @param {number} now
 * @returns {Snapshot['days']}
 */
function readDays(reply, zone, now) {
  const { daily } = reply;
  const given = daily?.time ?? [];
  const today = localDate(now, zone);
  const start = given[0] > today ? given[0] : today;
  const count = given.length && Math.min(FORECAST_DAYS, daysBetween(start, given[given.length - 1]) + 1);
  const dates = Array.from({ length: count }, (_, index) => addDays(start, index));
  const read = reader(daily, given);
  const column = (/** @type {Variable} */ variable) => trimmed(dates.map((date) => read(variable, date)));
  const sunColumn = (/** @type {'sunrise' | 'sunset'} */ kind) =>
    trimmed(
      dates.map((date) => {
        const wall = daily?.[kind]?.[given.indexOf(date)] ?? null;
        if (wall === null || Math.abs(wall - Date.parse(date)) > 2 * DAY) return null;
        return (instantOf(reply, wall) - Date.parse(date)) / MINUTE;
      }),
    );

  return {
    start,
    max: column('temperature_2m_max'),
    min: column('temperature_2m_min'),
    precip: column('precipitation_sum'),
    chance: column('precipitation_probability_max'),
    uv: column('uv_index_max'),
    sunrise: sunColumn('sunrise'),
    sunset: sunColumn('sunset'),
    condition: dates.map((date) => conditionOf(read('weather_code', date), read('temperature_2m_max', date))),
  };
}

/**
 * The zone's rules, unless they give another offset than the reply does. Governments change them at short notice, and
 * the provider's may be the newer.
 * @param {ForecastReply} reply
 * @param {string} fallbackName
 * @param {number} now
 * @returns {Zone}
 */
function zoneOf(reply, fallbackName, now) {
  const zone = zoneAround(reply.timezone && isKnownZone(reply.timezone) ? reply.timezone : fallbackName, now);
  const minutes = reply.utc_offset_seconds / 60;
  // The offset is that of the moment of the reply, which is not now if a clock change or a replay lies between.
  const replied = reply.current?.time ?? reply.hourly?.time[0];
  const moments = replied === undefined ? [now] : [now, instantOf(reply, replied)];
  const agrees = moments.some((time) => offsetAt(time, zoneAround(zone.name, time)) === minutes);
  return agrees ? zone : { name: zone.name, offsets: [[0, minutes]] };
}

/**
 * @param {ForecastReply} reply
 * @param {{ now: number, source: Source, timezone: string }} context `timezone` serves if the reply names none.
 * @returns {Snapshot}
 */
export function toSnapshot(reply, { now, source, timezone }) {
  const zone = zoneOf(reply, timezone, now);
  const thisHour = floorTo(now, HOUR);
  const end = clockOn(localDate(now, zone), zone)(FORECAST_DAYS * 24);
  const hours = readHours(reply, { from: thisHour - DAY, to: end });
  const current = readCurrent(reply);
  if (current) current.humidity ??= hours.humidity[Math.round((current.time - hours.start) / HOUR)] ?? null;
  return {
    source,
    fetchedAt: now,
    zone,
    current,
    slots: readSlots(reply, thisHour - HOUR),
    hours,
    days: readDays(reply, zone, now),
    air: null,
  };
}

/**
 * A snapshot with another model's lifted index, which may have been fetched in an earlier hour.
 * @param {Snapshot} snapshot
 * @param {{ start: number, lifted: Reading[] }} other
 * @returns {Snapshot}
 */
export function withLiftedIndex(snapshot, { start, lifted }) {
  const { hours } = snapshot;
  const column = hours.temp.map((_temp, index) => lifted[index + (hours.start - start) / HOUR] ?? null);
  return { ...snapshot, hours: { ...hours, lifted: trimmed(column) } };
}
