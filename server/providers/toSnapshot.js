/** @import { Reading, Source, Zone } from '../../src/services/contract/fields.js' */
/** @import { Snapshot } from '../../src/services/contract/forecast.js' */
/** @import { Hour } from '../../src/services/weather/types.js' */
/** @import { ForecastReply, Variable } from './forecastReply.js' */
import { conditionOf, dayCondition, isWet } from '../../src/services/weather/conditions.js';
import { hoursFrom } from '../../src/services/weather/snapshot.js';
import {
  addDays,
  DAY,
  daysAfter,
  daysBetween,
  floorTo,
  HOUR,
  localDate,
  MINUTE,
  SLOT,
} from '../../src/services/weather/time.js';
import { isZoneName } from '../../src/services/contract/fields.js';
import { zoneAround } from '../zones.js';
import { hourlyInstantOf, instantOf, plausible } from './forecastReply.js';

export const FORECAST_DAYS = 16;

/** Enough for a full 24-hour strip after a day offline. */
const SENT_HOURS = 50;
const SENT_SLOTS = 32;

/** @param {number} start @param {number} step @param {number} count */
const steps = (start, step, count) => Array.from({ length: count }, (_, index) => start + index * step);

/** Unknown values at the end need not be sent. @param {Reading[]} column */
const trimmed = (column) => column.slice(0, column.findLastIndex((value) => value !== null) + 1);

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
 * @returns {(start: number, count: number) => Snapshot['hours']}
 */
function hourReader(reply) {
  const stamps = reply.hourly?.time.map((wall) => hourlyInstantOf(reply, wall)) ?? [];
  const read = reader(reply.hourly, stamps);

  /** @param {number} time */
  function codeDuring(time) {
    const [opening, closing] = [read('weather_code', time), read('weather_code', time + HOUR)];
    const isWetCode = (/** @type {Reading} */ code) => isWet(conditionOf(code, null));
    return opening === null || isWetCode(opening) || isWetCode(closing) ? closing : opening;
  }

  return (start, count) => {
    const times = steps(start, HOUR, count).filter((time) => time <= (stamps.at(-1) ?? -Infinity));
    const column = (/** @type {Variable} */ variable, shift = 0) =>
      times.map((time) => read(variable, time + shift));
    return {
      start,
      temp: column('temperature_2m'),
      feels: trimmed(column('apparent_temperature')),
      wind: trimmed(column('wind_speed_10m')),
      wind80: trimmed(column('wind_speed_80m')),
      uv: trimmed(column('uv_index')),
      cape: trimmed(column('cape')),
      lifted: trimmed(column('lifted_index')),
      chance: trimmed(column('precipitation_probability', HOUR)),
      precip: trimmed(column('precipitation', HOUR)),
      gust: trimmed(column('wind_gusts_10m', HOUR)),
      code: trimmed(times.map(codeDuring)),
    };
  };
}

/**
 * @param {ForecastReply} reply
 * @param {Zone} zone
 * @param {number} now
 * @param {Snapshot['hours']} hours Every hour of those days.
 * @returns {Snapshot['days']}
 */
function readDays(reply, zone, now, hours) {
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

  const days = {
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
  const hoursOfDays = dates.map(() => /** @type {Hour[]} */ ([]));
  for (const hour of hoursFrom({ hours, days, zone }, hours.start))
    hoursOfDays[daysAfter(start, hour.time, zone)]?.push(hour);
  const condition = hoursOfDays.map((own, index) => dayCondition(own, days.condition[index]));
  return { ...days, condition };
}

/**
 * @param {ForecastReply} reply
 * @param {{ now: number, source: Source, timezone: string }} context `timezone` serves if the reply names none.
 * @returns {Snapshot}
 */
export function toSnapshot(reply, { now, source, timezone }) {
  const zone = zoneAround(reply.timezone && isZoneName(reply.timezone) ? reply.timezone : timezone, now);
  // A phone's clock can be a little behind ours.
  const firstHour = floorTo(now - SLOT, HOUR);
  const readHours = hourReader(reply);
  return {
    source,
    fetchedAt: now,
    zone,
    current: readCurrent(reply),
    slots: readSlots(reply, firstHour + SLOT),
    hours: readHours(firstHour, SENT_HOURS),
    days: readDays(reply, zone, now, readHours(firstHour - DAY, (FORECAST_DAYS + 2) * 24)),
    air: null,
  };
}
