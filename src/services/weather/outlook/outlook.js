/** @import { Snapshot } from '../../contract/forecast.js' */
/** @import { RadarSeries } from '../../contract/radar.js' */
/** @import { WarningSummary } from '../../contract/warnings.js' */
/** @import { Readings } from './columns.js' */
/** @import { BareOutlook, Interval, Outlook, Present, Step } from './types.js' */
import { conditionOf, isWet } from '../conditions.js';
import { fallOf } from '../falls.js';
import { ceilTo, floorTo, HOUR, localDate, MINUTE, SLOT } from '../time.js';
import { standing } from '../warnings.js';
import { readColumns } from './columns.js';
import { eventsOf } from './events.js';
import { readRadar } from './radar.js';
import { spellsOf } from './spells.js';
import { stepsOf } from './steps.js';
import { bandAt, isDaylight } from './sun.js';

/** What falls in an hour is named by the hours around it, so a part of the timeline is built with this much more. */
const MARGIN = 12 * HOUR;

/**
 * The provider's current values while they hold, then this hour's forecast. What falls is the timeline's to say.
 * @param {Readings} readings
 * @param {Step} step The one that holds now.
 * @param {Pick<Outlook, 'now' | 'zone'>} when
 * @returns {Present}
 */
function presentOf({ current, summaries }, step, { now, zone }) {
  const { hour } = step;
  const temp = current?.temp ?? hour.temp;
  const seen = current && conditionOf(current.code, temp);
  const sunIsUp = isDaylight(summaries, now, zone);
  const sunHasCrossed = !current || sunIsUp !== isDaylight(summaries, current.time, zone);
  const isDay = sunHasCrossed || current.isDay === null ? sunIsUp : current.isDay === 1;
  const isEnding = current && isWet(seen) && !step.fall && !step.isDoubted && now - current.time < SLOT;
  return {
    temp,
    feels: current?.feels ?? hour.feels,
    wind: current?.wind ?? hour.wind,
    windDir: current?.windDir ?? hour.windDir,
    gust: current?.gust ?? hour.gust,
    uv: current ? current.uv : hour.uv,
    humidity: current?.humidity ?? null,
    dewPoint: current?.dewPoint ?? null,
    cloud: current?.cloud ?? null,
    condition: step.fall ? step.condition : isWet(seen) ? 'overcast' : (seen ?? step.sky),
    ending: isEnding ? fallOf(seen, temp, null) : null,
    isDay,
    band: bandAt(summaries, now, isDay),
  };
}

/**
 * The timeline without its events, for a caller that needs none of them.
 * @param {Snapshot} snapshot
 * @param {number} now
 * @param {RadarSeries | null} [series]
 * @param {Interval} [bounds] Whole hours that hold now.
 * @returns {BareOutlook}
 */
export function timelineOf(snapshot, now, series, bounds) {
  const { zone, source, fetchedAt } = snapshot;
  const readings = readColumns(snapshot, now, bounds);
  const radar = readRadar(series, source, now);
  const steps = stepsOf(readings, now, radar);
  const step = /** @type {Step} */ (steps.find(({ end }) => end > now));
  const present = presentOf(readings, step, { now, zone });
  // The present is part of this hour, so no figure for the hour may be lower than what is measured now.
  if (present.gust !== null) step.hour.gust = Math.max(step.hour.gust ?? 0, present.gust);
  const hours = readings.rows.map(({ hour }) => hour);
  return {
    now,
    zone,
    source,
    fetchedAt,
    radar: radar && {
      time: radar.time,
      source: radar.source,
      isWet: radar.dbzAt(floorTo(radar.time, MINUTE)) > 0,
    },
    present,
    air: readings.air,
    hours,
    steps,
    summaries: readings.summaries,
  };
}

/** @param {number} now */
const hoursAround = (now) => ({ start: floorTo(now, HOUR) - HOUR, end: floorTo(now, HOUR) + HOUR });

/**
 * The timeline of one stretch alone, for a caller that reads many places.
 * @param {Snapshot} snapshot
 * @param {number} now
 * @param {RadarSeries | null | undefined} series
 * @param {Interval} stretch
 * @returns {BareOutlook}
 */
export function timelineOver(snapshot, now, series, { start, end }) {
  const bounds = { start: floorTo(start, HOUR) - 2 * MARGIN, end: ceilTo(end, HOUR) + MARGIN };
  if (bounds.start <= now) return timelineOf(snapshot, now, series, bounds);
  const readings = readColumns(snapshot, now, { ...bounds, start: bounds.start + MARGIN });
  const hours = readings.rows.map(({ hour }) => hour);
  return {
    ...timelineOf(snapshot, now, series, hoursAround(now)),
    hours,
    steps: stepsOf(readings, now, null),
  };
}

/**
 * Reconciles radar and a provider's current values, slots, hours and days into one account. Every card, sentence and figure is a
 * view of its result, so no two can disagree.
 * @param {Snapshot} snapshot
 * @param {number} now
 * @param {RadarSeries | null} [series]
 * @param {WarningSummary[]} [warnings] The place's.
 * @returns {Outlook}
 */
export function outlookOf(snapshot, now, series, warnings = []) {
  const timeline = timelineOf(snapshot, now, series);
  return {
    ...timeline,
    spells: spellsOf(timeline.steps, now),
    events: eventsOf(timeline),
    warnings: standing(warnings, now),
  };
}

/**
 * Whether any temperature is known for now or later.
 * @param {Snapshot} snapshot
 * @param {number} now
 */
export function hasTemperature(snapshot, now) {
  const { current, rows, summaries } = readColumns(snapshot, now);
  const today = localDate(now, snapshot.zone);
  return (
    typeof current?.temp === 'number' ||
    rows.some(({ hour }) => hour.time + HOUR > now && hour.temp !== null) ||
    summaries.some(({ date, max, min }) => date >= today && (max ?? min) !== null)
  );
}
