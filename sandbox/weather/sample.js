/** @import { Point } from '../../src/services/contract/fields.js' */
import SunCalc from 'suncalc';
import { zoneAround, zoneNameAt } from '../../server/zones.js';
import { fold } from '../../src/services/weather/fold.js';
import { DAY, floorTo, HOUR, MINUTE, offsetAt, SLOT } from '../../src/services/weather/time.js';
import { CITIES } from './cities.js';
import { tenths, weatherModel } from './model.js';

/** @type {[RegExp, string][]} */
const UNITS = [
  [/temperature|dew_point/, '°C'],
  [/speed|gusts/, 'km/h'],
  [/probability|humidity|cloud/, '%'],
  [/precipitation/, 'mm'],
  [/snowfall/, 'cm'],
  [/direction/, '°'],
  [/pressure/, 'hPa'],
  [/visibility/, 'm'],
  [/cape/, 'J/kg'],
  [/code/, 'wmo code'],
  [/time|sun/, 'iso8601'],
];

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** @param {number} count @param {number} start @param {number} step */
const steps = (count, start, step) => Array.from({ length: count }, (_, index) => start + index * step);

/** Open-Meteo's forecast reply for one point, with what the query asks for. @param {Point} point @param {URLSearchParams} query @param {number} now */
export function sampleForecast(point, query, now) {
  const model = weatherModel(point);
  const timezone = zoneNameAt(point);
  const offset = offsetAt(now, zoneAround(timezone, now)) * MINUTE;
  const label = (/** @type {number} */ time) => new Date(time + offset).toISOString().slice(0, 16);
  const midnight = floorTo(now + offset, DAY) - offset;
  const days = Number(query.get('forecast_days') ?? 7);
  // The hours that are asked for may reach past the days.
  const hoursAhead = Math.max(days * 24, Number(query.get('forecast_hours')));
  // As at the real provider, hourly labels leave out the offset's part hour.
  const hours = steps(hoursAhead + 2 * 24, midnight - DAY, HOUR).map((time) => ({
    ...model.at(time + (offset % HOUR)),
    time: label(time),
  }));

  /** @param {number} start */
  function day(start) {
    const own = hours.slice((start - midnight + DAY) / HOUR).slice(0, 24);
    const highest = (/** @type {keyof ReturnType<typeof model.at>} */ name) =>
      Math.max(...own.map((hour) => hour[name]));
    const { sunrise, sunset } = SunCalc.getTimes(new Date(start + DAY / 2), point.lat, point.lon);
    return {
      time: label(start).slice(0, 10),
      temperature_2m_max: highest('temperature_2m'),
      temperature_2m_min: Math.min(...own.map((hour) => hour.temperature_2m)),
      precipitation_sum: tenths(own.reduce((sum, hour) => sum + hour.precipitation, 0)),
      precipitation_probability_max: highest('precipitation_probability'),
      uv_index_max: highest('uv_index'),
      weather_code: highest('weather_code'),
      sunrise: label(sunrise.getTime() || start),
      sunset: label(sunset.getTime() || start + own[0].is_day * DAY),
    };
  }

  const thisHour = 24 + Math.floor((now - midnight) / HOUR);
  const quarter = floorTo(now, SLOT);
  const past = Number(query.get('past_minutely_15') ?? 0);
  const stamps = query.has('forecast_minutely_15')
    ? steps(past + Number(query.get('forecast_minutely_15')), quarter - past * SLOT, SLOT)
    : steps(days * 96, midnight, SLOT);

  /** @type {Record<string, Record<string, unknown>[]>} */
  const blocks = {
    current: [{ ...model.at(quarter, model.slot(quarter + SLOT) * 4), time: label(quarter) }],
    minutely_15: stamps.map((time) => ({ time: label(time), precipitation: model.slot(time) })),
    hourly: query.has('forecast_hours')
      ? hours.slice(
          thisHour - Number(query.get('past_hours')),
          thisHour + Number(query.get('forecast_hours')),
        )
      : hours.slice(24, -24),
    daily: steps(days, midnight, DAY).map(day),
  };

  /** @type {Record<string, unknown>} */
  const reply = { latitude: point.lat, longitude: point.lon, utc_offset_seconds: offset / 1000, timezone };
  for (const [block, rows] of Object.entries(blocks).filter(([name]) => query.has(name))) {
    const names = ['time', ...String(query.get(block)).split(',')];
    const byName = (/** @type {(name: string) => unknown} */ value) =>
      Object.fromEntries(names.map((name) => [name, value(name)]));
    reply[`${block}_units`] = byName((name) => UNITS.find(([pattern]) => pattern.test(name))?.[1] ?? '');
    reply[block] = byName((name) => (block === 'current' ? rows[0][name] : rows.map((row) => row[name])));
  }
  return reply;
}

/**
 * The air-quality reply for one point.
 * @param {Point} point
 * @param {URLSearchParams} query
 * @param {number} now
 */
export function sampleAirQuality(point, query, now) {
  const { airAt } = weatherModel(point);
  const past = Number(query.get('past_hours'));
  const times = steps(past + Number(query.get('forecast_hours')), floorTo(now, HOUR) - past * HOUR, HOUR);
  const hours = times.map(airAt);
  const columns = String(query.get('hourly'))
    .split(',')
    .map((name) => [name, hours.map((hour) => hour[name])]);
  return {
    current: { us_aqi: hours[past].us_aqi },
    hourly: {
      time: times.map((time) => new Date(time).toISOString().slice(0, 16)),
      ...Object.fromEntries(columns),
    },
  };
}

/** Like the real search: names only, and two characters must match exactly. @param {string} typed */
export function sampleSearch(typed) {
  const text = fold(typed);
  const results = CITIES.filter((city) =>
    text.length > 2 ? fold(city.name).startsWith(text) : fold(city.name) === text,
  ).map((city) => ({
    name: city.name,
    latitude: city.lat,
    longitude: city.lon,
    timezone: zoneNameAt(city),
    admin1: city.region || undefined,
    country: countryNames.of(city.countryCode),
    country_code: city.countryCode,
  }));
  return results.length ? { results } : {};
}
