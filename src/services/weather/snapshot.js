/** @import { Reading } from '../contract/fields.js' */
/** @import { AirQuality, Snapshot } from '../contract/forecast.js' */
/** @import { Conditions, Day, Hour } from './types.js' */
import { conditionNamed, conditionOf, isWet } from './conditions.js';
import { FRESH_FOR } from '../contract/limits.js';
import { bandAt, isDaylight } from './sun.js';
import { addDays, DAY, HOUR, localDate, MINUTE } from './time.js';

const CURRENT_HOLDS_FOR = HOUR;
const AIR_HOLDS_FOR = 3 * HOUR;

/** The least amount, in mm, that makes a slot or an hour wet. */
export const WET_MM = 0.1;

/** @param {{ fetchedAt: number }} fetched @param {number} now */
export const isFresh = ({ fetchedAt }, now) => Math.abs(now - fetchedAt) < FRESH_FOR;

/** Whether a reading of "now" from that time may still be shown as now. @param {number} time @param {number} now */
export const isCurrent = (time, now) => Math.abs(now - time) < CURRENT_HOLDS_FOR;

/** @param {Reading[]} column @param {number} index */
const at = (column, index) => column[index] ?? null;

/**
 * Every card reads the same columns each minute, so they are turned into rows once per snapshot.
 * @template {object} Columns
 * @template Rows
 * @param {(columns: Columns) => Rows} read
 * @returns {(columns: Columns) => Rows}
 */
function once(read) {
  const known = new WeakMap();
  return (columns) => known.get(columns) ?? known.set(columns, read(columns)).get(columns);
}

/** Every day, past ones included. */
export const allDays = once(readDays);
const allHours = once(readHours);

/** @param {Pick<Snapshot, 'days'>} snapshot @returns {Day[]} */
function readDays({ days }) {
  return days.condition.map((condition, index) => {
    const date = addDays(days.start, index);
    const [sunrise, sunset] = [days.sunrise, days.sunset].map((column) => {
      const minutes = at(column, index);
      return minutes === null ? null : Date.parse(date) + minutes * MINUTE;
    });
    const light = sunrise === null || sunset === null ? null : sunset - sunrise;
    const polar = light === 0 ? 'night' : light !== null && light >= DAY ? 'day' : null;
    return {
      date,
      condition: conditionNamed(condition),
      max: at(days.max, index),
      min: at(days.min, index),
      precip: at(days.precip, index),
      chance: at(days.chance, index),
      uv: at(days.uv, index),
      sunrise: polar ? null : sunrise,
      sunset: polar ? null : sunset,
      polar,
    };
  });
}

/** Today at the place, and the days after it. @param {Snapshot} snapshot @param {number} now */
export function daysFrom(snapshot, now) {
  const today = localDate(now, snapshot.zone);
  return allDays(snapshot).filter((day) => day.date >= today);
}

/** @param {Pick<Snapshot, 'hours' | 'days' | 'zone'>} snapshot @returns {Hour[]} */
function readHours(snapshot) {
  const { hours, zone } = snapshot;
  const days = allDays(snapshot);
  return hours.temp.map((temp, index) => {
    const time = hours.start + index * HOUR;
    const coldest = Math.min(temp ?? Infinity, at(hours.temp, index + 1) ?? Infinity);
    return {
      time,
      temp,
      feels: at(hours.feels, index),
      chance: at(hours.chance, index),
      precip: at(hours.precip, index),
      wind: at(hours.wind, index),
      wind80: at(hours.wind80, index),
      gust: at(hours.gust, index),
      uv: at(hours.uv, index),
      cape: at(hours.cape, index),
      lifted: at(hours.lifted, index),
      condition: conditionOf(at(hours.code, index), coldest),
      isDay: isDaylight(days, time, zone),
    };
  });
}

/**
 * This hour and those after it: `count` in all, or fewer where the data ends.
 * @param {Pick<Snapshot, 'hours' | 'days' | 'zone'>} snapshot @param {number} now @param {number} [count]
 * @returns {Hour[]}
 */
export function hoursFrom(snapshot, now, count = Infinity) {
  const first = Math.floor((now - snapshot.hours.start) / HOUR);
  return allHours(snapshot).slice(Math.max(first, 0), Math.max(first + count, 0));
}

/** @param {Hour} hour */
export const isWetHour = (hour) => (hour.precip === null ? isWet(hour.condition) : hour.precip >= WET_MM);

/**
 * The provider's current values while they hold, then this hour's forecast.
 * @param {Snapshot} snapshot @param {number} now @returns {Conditions}
 */
export function conditionsAt(snapshot, now) {
  const { current } = snapshot;
  const hour = hoursFrom(snapshot, now, 1).at(0);
  const days = allDays(snapshot);
  const sunIsUp = isDaylight(days, now, snapshot.zone);
  if (current && isCurrent(current.time, now)) {
    const { time, code, isDay, ...readings } = current;
    const temp = readings.temp ?? hour?.temp ?? null;
    const sunHasCrossed = sunIsUp !== isDaylight(days, time, snapshot.zone);
    return {
      ...readings,
      temp,
      condition: conditionOf(code, temp) ?? hour?.condition ?? null,
      isDay: isDay === null || sunHasCrossed ? sunIsUp : isDay === 1,
    };
  }
  return {
    temp: hour?.temp ?? null,
    feels: hour?.feels ?? null,
    wind: hour?.wind ?? null,
    gust: hour?.gust ?? null,
    uv: hour?.uv ?? null,
    condition: hour?.condition ?? null,
    isDay: sunIsUp,
    humidity: null,
    dewPoint: null,
    cloud: null,
    windDir: null,
  };
}

/** @param {Snapshot} snapshot @param {number} now @returns {AirQuality | null} */
export const airAt = (snapshot, now) => (now - snapshot.fetchedAt < AIR_HOLDS_FOR ? snapshot.air : null);

/** @param {Snapshot} snapshot @param {number} now */
export function glanceAt(snapshot, now) {
  const { temp, condition, isDay } = conditionsAt(snapshot, now);
  const { source, fetchedAt } = snapshot;
  return { source, fetchedAt, temp, condition, isDay, band: bandAt(allDays(snapshot), now, isDay) };
}

/** Whether any temperature is known for now or later. @param {Snapshot} snapshot @param {number} now */
export const hasTemperature = (snapshot, now) =>
  conditionsAt(snapshot, now).temp !== null ||
  hoursFrom(snapshot, now).some((hour) => hour.temp !== null) ||
  daysFrom(snapshot, now).some((day) => day.max !== null || day.min !== null);
