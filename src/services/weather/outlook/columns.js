// The only file that knows how a snapshot is laid out.
/** @import { Reading } from '../../contract/fields.js' */
/** @import { Snapshot } from '../../contract/forecast.js' */
/** @import { Condition } from '../conditions.js' */
/** @import { DaySummary, Hour, Interval } from './types.js' */
import { isCurrent } from '../age.js';
import { conditionNamed, conditionOf, groupOf } from '../conditions.js';
import { LIMITS } from '../limits.js';
import { addDays, DAY, floorTo, HOUR, MINUTE, SLOT } from '../time.js';
import { readAir } from './air.js';
import { stormScore } from './stormScore.js';
import { isDaylight } from './sun.js';

/**
 * An hour with what the provider says falls in it, before that is set against finer data.
 * @typedef {{ hour: Hour, named: Condition | null, coldest: Reading } & Record<'precip' | 'snow' | 'chance', Reading>} HourRow
 */

/**
 * A column ends with its last known value.
 * @param {Reading[]} column
 * @param {number} index
 */
const at = (column, index) => column[index] ?? null;

/**
 * @param {Snapshot} snapshot
 * @returns {DaySummary[]}
 */
function readDays({ days, blend }) {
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
      opinions: blend?.days[index]?.map(([model, high, low]) => ({ model, high, low })) ?? [],
    };
  });
}

/**
 * What an hour's code means at its temperature. Ice that the blend has warmed away stays as possibly freezing.
 * @param {Reading} code
 * @param {Reading} coldest
 * @param {number} shift
 * @returns {{ named: Condition | null, isIceDoubted: boolean }}
 */
function conditionAt(code, coldest, shift) {
  const named = conditionOf(code, coldest);
  if (coldest === null || shift <= 0) return { named, isIceDoubted: false };
  const unblended = conditionOf(code, coldest - shift);
  if (groupOf(unblended) !== 'ice') return { named, isIceDoubted: false };
  if (unblended !== named || coldest <= LIMITS.tooWarmForIce)
    return { named: unblended, isIceDoubted: false };
  return { named: named === 'freezingDrizzle' ? 'coldDrizzle' : 'coldRain', isIceDoubted: true };
}

/**
 * Every hour that the snapshot has within the bounds, and the present ones even if it has none.
 * @param {Snapshot} snapshot
 * @param {{ summaries: DaySummary[], air: ReturnType<typeof readAir> }} others
 * @param {number} now
 * @param {Interval} bounds On whole hours.
 * @returns {HourRow[]}
 */
function readHours({ hours, zone, blend }, { summaries, air }, now, bounds) {
  const thisHour = floorTo(now, HOUR);
  const first = Math.max(bounds.start, Math.min(thisHour, Math.max(hours.start, thisHour - DAY)));
  const dataEnd = hours.start + hours.temp.length * HOUR;
  const end = Math.max(Math.min(dataEnd, bounds.end), thisHour + 3 * HOUR, first + HOUR);
  const rows = [];
  for (let time = first; time < end; time += HOUR) {
    const index = (time - hours.start) / HOUR;
    const [temp, nextTemp] = [at(hours.temp, index), at(hours.temp, index + 1)];
    const coldest = temp === null || nextTemp === null ? (temp ?? nextTemp) : Math.min(temp, nextTemp);
    const shift = blend?.shift[index] ?? 0;
    const { named, isIceDoubted } = conditionAt(at(hours.code, index), coldest, shift);
    rows.push({
      hour: {
        time,
        temp,
        feels: at(hours.feels, index),
        wind: at(hours.wind, index),
        windDir: at(hours.windDir, index),
        wind80: at(hours.wind80, index),
        gust: at(hours.gust, index),
        uv: at(hours.uv, index),
        cape: at(hours.cape, index),
        lifted: at(hours.lifted, index),
        humidity: at(hours.humidity, index),
        pressure: at(hours.pressure, index),
        visibility: at(hours.visibility, index),
        aqi: air.aqiAt(time),
        pollen: air.pollenAt(time),
        isDay: isDaylight(summaries, time, zone),
        shift,
        isIceDoubted,
      },
      named,
      coldest,
      precip: at(hours.precip, index),
      snow: coldest !== null && coldest > LIMITS.tooWarmForSnow ? null : at(hours.snow, index),
      chance: at(hours.chance, index),
    });
  }
  return rows;
}

/**
 * The storm score where its data ends.
 * @param {Snapshot} snapshot
 */
function lastInstabilityOf({ hours }) {
  const length = Math.min(...[hours.cape, hours.lifted].map((column) => column.length || Infinity));
  if (length === Infinity) return null;
  const [cape, lifted, wind, wind80] = [hours.cape, hours.lifted, hours.wind, hours.wind80].map((column) =>
    at(column, length - 1),
  );
  return { time: hours.start + length * HOUR, score: stormScore({ cape, lifted, wind, wind80 }) };
}

/** @typedef {ReturnType<typeof readColumns>} Readings */

/**
 * What each of the provider's series says, not yet reconciled.
 * @param {Snapshot} snapshot
 * @param {number} now
 * @param {Interval} [bounds] The whole hours that the caller looks at.
 */
export function readColumns(snapshot, now, bounds = { start: -Infinity, end: Infinity }) {
  const { slots, current } = snapshot;
  const air = readAir(snapshot, now);
  const summaries = readDays(snapshot);
  return {
    summaries,
    rows: readHours(snapshot, { summaries, air }, now, bounds),
    /** The amount of the 15 minutes that begin then. */
    slotFrom: (/** @type {number} */ start) => at(slots.precip, (start + SLOT - slots.start) / SLOT),
    current: current && isCurrent(current.time, now) ? current : null,
    air,
    lastInstability: lastInstabilityOf(snapshot),
    isBrief: snapshot.hours.feels.length + snapshot.hours.wind.length === 0,
  };
}
