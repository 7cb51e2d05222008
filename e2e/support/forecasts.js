import { forecastReplySchema } from '../../server/providers/forecastReply.js';
import { readOtherModels, temperaturesSchema } from '../../server/providers/otherModels.js';
import { toSnapshot } from '../../server/providers/toSnapshot.js';
import { zoneAround } from '../../server/zones.js';
import { blended } from '../../src/services/weather/blend/blend.js';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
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
  Object.fromEntries(
    [...new Set(rows.flatMap(Object.keys))].map((name) => [name, rows.map((row) => row[name] ?? null)]),
  );

/**
 * A constructed Open-Meteo reply: mild, clear and dry wherever nothing else is given.
 * - `hourly({hour, day})`: variables for the stamp with that local hour, on that day after today.
 * - `slots(minutes)`: the amount for the slot stamped that many minutes after the last quarter hour.
 * - `hasYesterday`: the hours start a day earlier, with a `day` of -1.
 * - `daily(day)` and `current`: variables to replace. Days are otherwise summed from their hours.
 */
export function constructedReply(options = {}) {
  const { timezone = 'UTC', latitude = 39.74, longitude = -104.98, days = 16, slotCount = 32 } = options;
  const now = new Date(options.now ?? '2027-01-05T14:00Z').getTime();
  const offset = offsetAt(now, zoneAround(timezone, now)) * MINUTE;
  const label = (time) => new Date(time + offset).toISOString().slice(0, 16);
  const midnight = floorTo(now + offset, DAY) - offset;
  const quarter = floorTo(now, SLOT);

  const hourAt = (index) => ({
    time: label(midnight + index * HOUR),
    ...MILD_HOUR,
    ...options.hourly?.({ hour: (index + 24) % 24, day: Math.floor(index / 24) }),
  });
  const hours = Array.from({ length: days * 24 }, (_, index) => hourAt(index));
  const yesterday = options.hasYesterday ? Array.from({ length: 24 }, (_, hour) => hourAt(hour - 24)) : [];
  const daily = Array.from({ length: days }, (_, day) => {
    const values = (name) => hours.slice(day * 24, day * 24 + 24).map((hour) => hour[name]);
    const temps = values('temperature_2m').filter((temp) => temp !== null);
    return {
      time: label(midnight + day * DAY).slice(0, 10),
      temperature_2m_max: temps.length ? Math.max(...temps) : null,
      temperature_2m_min: temps.length ? Math.min(...temps) : null,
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
    hourly: toColumns([...yesterday, ...hours]),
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
  airHours: options.airHours,
});

/** The air model's four days from midnight on the usual day. Each column is a function of the hours since then. */
export function airHoursOf({ aqi = () => 20, scale = 'us', ...pollen }) {
  const column = (valueAt) => Array.from({ length: 96 }, (_, hour) => valueAt(hour));
  return {
    ...{ start: Date.parse('2027-01-05'), scale, aqi: column(aqi) },
    pollen: Object.fromEntries(Object.entries(pollen).map(([kind, valueAt]) => [kind, column(valueAt)])),
  };
}

/** The outlook of a constructed reply, read at `readAt` or else when it was fetched. */
export function constructedOutlook(options = {}, readAt) {
  const snapshot = constructedSnapshot(options);
  return outlookOf(snapshot, readAt === undefined ? snapshot.fetchedAt : new Date(readAt).getTime());
}

/** Variables for the stamps that close the local hours `from` to `to`. Hours from 24 on are on later days. */
export const during =
  (from, to, variables) =>
  ({ hour, day }) =>
    day * 24 + hour > from && day * 24 + hour <= to ? variables : {};

/** Variables for the stamps from `from` to `to`, both included. */
export const stamps = (from, to, variables) => during(from - 1, to, variables);

/** Several `hourly` options as one; later ones win. */
export const layers =
  (...all) =>
  (stamp) =>
    Object.assign({}, ...all.map((layer) => layer(stamp)));

/** Temperatures on straight lines through `{hour: degrees}`, feeling `chill` degrees colder. */
export function temperatures(points, chill = 1) {
  const known = Object.entries(points)
    .map(([hour, degrees]) => [Number(hour), degrees])
    .sort((a, b) => a[0] - b[0]);
  return ({ hour, day }) => {
    const at = day * 24 + hour;
    const [before, after] = [
      known.findLast(([each]) => each <= at) ?? known[0],
      known.find(([each]) => each >= at) ?? known.at(-1),
    ];
    const share = after[0] === before[0] ? 0 : (at - before[0]) / (after[0] - before[0]);
    const degrees = Math.round((before[1] + (after[1] - before[1]) * share) * 10) / 10;
    return { temperature_2m: degrees, apparent_temperature: degrees - chill };
  };
}

export const wet = (precipitation, weather_code = 61) => ({
  precipitation,
  weather_code,
  precipitation_probability: 90,
});

/**
 * A constructed reply to the second request. `models` gives each of Open-Meteo's models an `hourly` option, of which
 * only the temperature counts.
 */
export function constructedModels(models, options = {}) {
  const replies = Object.entries(models).map(([model, hourly]) => [
    model,
    constructedReply({ ...options, hourly }),
  ]);
  const [[, { latitude, longitude, utc_offset_seconds, timezone, hourly }]] = replies;
  const columns = replies.map(([model, reply]) => [`temperature_2m_${model}`, reply.hourly.temperature_2m]);
  return {
    latitude,
    longitude,
    utc_offset_seconds,
    timezone,
    hourly: { time: hourly.time, ...Object.fromEntries(columns) },
  };
}

/** The three models, each so many degrees from an `hourly` option. */
export function modelsBeside(hourly, ...differences) {
  const ids = ['ecmwf_ifs025', 'ecmwf_aifs025_single', 'icon_seamless'];
  const moved = (degrees) => (stamp) => ({ temperature_2m: (hourly(stamp).temperature_2m ?? 15) + degrees });
  return Object.fromEntries(ids.map((id, index) => [id, moved(differences[index] ?? differences[0])]));
}

/** The outlook of a constructed reply, blended with constructed models. */
export function blendedOutlook(options, models) {
  const others = readOtherModels(temperaturesSchema.parse(constructedModels(models, options)));
  const snapshot = blended(constructedSnapshot(options), others);
  return outlookOf(snapshot, snapshot.fetchedAt);
}

/** Days with their low at 05:00 and their high at 15:00, each given by the day's number. */
export const eachDay = (lowAndHighOf) =>
  temperatures(
    Object.fromEntries(
      Array.from({ length: 18 }, (_, index) => index - 1).flatMap((day) =>
        lowAndHighOf(day).map((degrees, end) => [day * 24 + (end ? 15 : 5), degrees]),
      ),
    ),
  );
