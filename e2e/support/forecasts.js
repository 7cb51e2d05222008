import { forecastReplySchema } from '../../server/providers/forecastReply.js';
import { toSnapshot } from '../../server/providers/toSnapshot.js';
import { zoneAround } from '../../server/zones.js';
import { DAY, floorTo, HOUR, MINUTE, offsetAt, SLOT } from '../../src/services/weather/time.js';

const MILD_HOUR = {
  temperature_2m: 15,
  apparent_temperature: 14,
  precipitation_probability: 0,
  precipitation: 0,
  wind_speed_10m: 10,
  wind_speed_80m: 12,
  wind_gusts_10m: 20,
  uv_index: 0,
  weather_code: 0,
  cape: 0,
  lifted_index: 5,
};

const toColumns = (rows) =>
  Object.fromEntries(Object.keys(rows[0]).map((name) => [name, rows.map((row) => row[name])]));

/**
 * A constructed Open-Meteo reply: mild, clear and dry wherever nothing else is given.
 * - `hourly({hour, day})`: variables for the stamp with that local hour, on that day after today.
 * - `slots(minutes)`: the amount for the slot stamped that many minutes after the last quarter hour.
 * - `daily(day)` and `current`: variables to replace. Days are otherwise summed from their hours.
 */
export function constructedReply(options = {}) {
  const { timezone = 'UTC', latitude = 39.74, longitude = -104.98, days = 16, slotCount = 32 } = options;
  const now = new Date(options.now ?? '2027-01-05T14:00Z').getTime();
  const offset = offsetAt(now, zoneAround(timezone, now)) * MINUTE;
  const label = (time) => new Date(time + offset).toISOString().slice(0, 16);
  const midnight = floorTo(now + offset, DAY) - offset;
  const quarter = floorTo(now, SLOT);

  const hours = Array.from({ length: days * 24 }, (_, index) => ({
    time: label(midnight + index * HOUR),
    ...MILD_HOUR,
    ...options.hourly?.({ hour: index % 24, day: Math.floor(index / 24) }),
  }));
  const daily = Array.from({ length: days }, (_, day) => {
    const values = (name) => hours.slice(day * 24, day * 24 + 24).map((hour) => hour[name]);
    return {
      time: label(midnight + day * DAY).slice(0, 10),
      temperature_2m_max: Math.max(...values('temperature_2m')),
      temperature_2m_min: Math.min(...values('temperature_2m')),
      precipitation_sum: values('precipitation').reduce((sum, mm) => sum + mm, 0),
      precipitation_probability_max: Math.max(...values('precipitation_probability')),
      uv_index_max: Math.max(...values('uv_index')),
      weather_code: Math.max(...values('weather_code')),
      sunrise: label(midnight + day * DAY + 6.5 * HOUR),
      sunset: label(midnight + day * DAY + 19.5 * HOUR),
      ...options.daily?.(day),
    };
  });
  const slots = Array.from({ length: slotCount + 4 }, (_, index) => {
    const mm = options.slots?.((index - 4) * 15);
    return { time: label(quarter + (index - 4) * SLOT), precipitation: mm === undefined ? 0 : mm };
  });
  const thisHour = hours[Math.floor((now - midnight) / HOUR)];
  const sinceMidnight = (now - midnight) / HOUR;

  return {
    latitude,
    longitude,
    utc_offset_seconds: offset / 1000,
    timezone,
    current: {
      ...thisHour,
      time: label(quarter),
      relative_humidity_2m: 55,
      dew_point_2m: 6,
      cloud_cover: 10,
      wind_direction_10m: 270,
      is_day: Number(sinceMidnight >= 6.5 && sinceMidnight < 19.5),
      ...options.current,
    },
    minutely_15: toColumns(slots),
    hourly: toColumns(hours),
    daily: toColumns(daily),
  };
}

/** A reply as the real adapter reads it at that time. */
export const snapshotOf = (reply, now, source = 'sample') =>
  toSnapshot(forecastReplySchema.parse(reply), { now: new Date(now).getTime(), source, timezone: 'UTC' });

/** The snapshot of a constructed reply; its `fetchedAt` is the `now` of the options. */
export const constructedSnapshot = (options = {}) => ({
  ...snapshotOf(constructedReply(options), options.now ?? '2027-01-05T14:00Z'),
  air: options.air ?? null,
});

/** A constructed Gemini reply that ends normally with this text. */
export const modelReply = (text) => ({
  candidates: [{ content: { role: 'model', parts: [{ text }] }, finishReason: 'STOP' }],
});
