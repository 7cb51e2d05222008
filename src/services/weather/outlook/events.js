/** @import { Reading } from '../../contract/fields.js' */
/** @import { EventType, Hour, Outlook, Step, WeatherEvent } from './types.js' */
import { groupOf } from '../conditions.js';
import { familyOf } from '../falls.js';
import { clockOn, HOUR, localDate } from '../time.js';
import { highest, lowest, runsOf } from './runs.js';
import { samplesIn, spanOf, stepsIn, usualSky } from './span.js';

/** In km/h and °C. Heat and cold go by what it feels like, or by the temperature where that is further out. */
export const LIMITS = {
  strongGust: 60,
  damagingGust: 90,
  heat: 35,
  dangerousHeat: 40,
  cold: -20,
  dangerousCold: -30,
  poorAir: 100,
  badAir: 150,
};

/** A night runs between these hours of the place's clock. */
export const NIGHT = { from: 18, to: 24 + 8 };

const REFREEZES_WITHIN = 6 * HOUR;
/** On a clear, calm night the ground gets colder than the air. */
const GROUND_FROST = { low: 2, wind: 15 };

/** @typedef {import('./types.js').BareOutlook} Base */

/**
 * @param {EventType} type
 * @param {number} start
 * @param {number} end
 * @param {Partial<WeatherEvent>} [more]
 * @returns {WeatherEvent}
 */
const event = (type, start, end, more) => ({
  type,
  start,
  end,
  isPossible: false,
  value: 0,
  peakAt: start,
  ...more,
});

/**
 * @param {Base} outlook
 * @param {EventType} type
 * @param {(step: Step) => boolean} passes
 */
const fromSteps = ({ steps, now }, type, passes) =>
  runsOf(steps, (step) => step.end > now && passes(step)).map((run) =>
    event(type, run[0].start, run[run.length - 1].end, { isPossible: run.every(({ fall }) => !fall) }),
  );

/**
 * The runs of hours in which a value reaches a limit. A negative sign looks for low values.
 * @param {Base} outlook
 * @param {EventType} type
 * @param {(hour: Pick<Hour, 'temp' | 'feels' | 'gust'>) => Reading} valueOf
 * @param {number} limit
 */
function fromHours({ hours, now, present }, type, valueOf, limit, sign = 1) {
  const ahead = hours
    .filter(({ time }) => time + HOUR > now)
    // The temperatures of an hour that has begun are past; the present ones take their place.
    .map((hour) => ({
      time: hour.time,
      value: valueOf(hour.time <= now ? { ...present, gust: hour.gust } : hour),
    }));
  return runsOf(ahead, ({ value }) => value !== null && sign * value >= sign * limit).map((run) => {
    const peak = highest(run, ({ value }) => sign * Number(value)) ?? run[0];
    return event(type, run[0].time, run[run.length - 1].time + HOUR, {
      value: Number(peak.value),
      peakAt: peak.time,
    });
  });
}

/**
 * Where it drops below freezing within hours of rain, until it thaws.
 * @param {Base} outlook
 */
function icyRoads(outlook) {
  const { hours, steps } = outlook;
  const samples = samplesIn(outlook, hours[0].time, hours[hours.length - 1].time);
  const rain = steps.filter(({ fall }) => fall === 'rain');
  return runsOf(samples, ({ temp }) => temp !== null && temp < 0).flatMap((run) => {
    const start = run[0].time;
    if (!rain.some((step) => step.start < start && start - step.end <= REFREEZES_WITHIN)) return [];
    const coldest = lowest(run, ({ temp, time }) =>
      time >= outlook.now && time < start + 18 * HOUR ? temp : null,
    );
    if (!coldest) return [];
    return event('icyRoads', start, run[run.length - 1].time + HOUR, {
      value: Number(coldest.temp),
      peakAt: coldest.time,
    });
  });
}

/**
 * Frost on the night after a date, if that day was above freezing.
 * @param {Base} outlook
 * @param {string} date
 */
function frostAfter(outlook, date) {
  const at = clockOn(date, outlook.zone);
  const [from, to] = [Math.max(at(NIGHT.from), outlook.now), at(NIGHT.to)];
  if (from >= to) return [];
  const samples = samplesIn(outlook, from, to);
  const coldest = lowest(samples, ({ temp }) => temp);
  if (!coldest || Number(coldest.temp) > GROUND_FROST.low) return [];
  const dayHigh = spanOf(outlook, at(6), Math.max(at(NIGHT.from), outlook.now)).high;
  if (dayHigh !== null && dayHigh <= 0) return [];

  const peak = { value: Number(coldest.temp), peakAt: coldest.time };
  const freezing = samples.filter(({ temp }) => temp !== null && temp <= 0);
  if (freezing.length)
    return [event('frost', freezing[0].time, freezing[freezing.length - 1].time + HOUR, peak)];

  const around = stepsIn(outlook, coldest.time - 2 * HOUR, coldest.time + HOUR);
  const isCalm = around.every(
    ({ hour, fall }) => !fall && hour.wind !== null && hour.wind <= GROUND_FROST.wind,
  );
  const isClear = groupOf(usualSky(around)) === 'clear';
  return isCalm && isClear
    ? [event('frost', coldest.time, coldest.time + HOUR, { ...peak, isPossible: true })]
    : [];
}

/**
 * @param {(...values: number[]) => number} pick
 * @returns {(hour: Pick<Hour, 'temp' | 'feels'>) => Reading}
 */
const furthest =
  (pick) =>
  ({ temp, feels }) =>
    temp === null || feels === null ? (temp ?? feels) : pick(temp, feels);

/**
 * Everything on the timeline that is worth a name, and is not over.
 * @param {Base} outlook
 * @returns {WeatherEvent[]}
 */
export function eventsOf(outlook) {
  const { now, air, hours, zone, present } = outlook;
  const dates = new Set(
    hours.filter((_, index) => index % 12 === 0).map(({ time }) => localDate(time, zone)),
  );
  dates.add(localDate(now - 12 * HOUR, zone)).add(localDate(now, zone));
  return [
    ...fromSteps(outlook, 'thunder', (step) => step.hasThunder),
    ...fromSteps(outlook, 'hail', (step) => step.condition === 'hail'),
    ...fromSteps(outlook, 'ice', (step) => familyOf(step.fall ?? step.mayFall) === 'ice'),
    ...fromSteps(outlook, 'fog', (step) => (step.start <= now ? present : step).condition === 'fog'),
    ...icyRoads(outlook),
    ...[...dates].flatMap((date) => frostAfter(outlook, date)),
    ...fromHours(outlook, 'wind', ({ gust }) => gust, LIMITS.strongGust),
    ...fromHours(outlook, 'heat', furthest(Math.max), LIMITS.heat),
    ...fromHours(outlook, 'cold', furthest(Math.min), LIMITS.cold, -1),
    // Air quality is known only for the present, so it is taken to last the day.
    ...(air && air.aqi > LIMITS.poorAir ? [event('air', now, now + 24 * HOUR, { value: air.aqi })] : []),
  ]
    .filter(({ end }) => end > now)
    .map((each) => ({ ...each, start: Math.max(each.start, now), peakAt: Math.max(each.peakAt, now) }))
    .sort((a, b) => a.start - b.start);
}
