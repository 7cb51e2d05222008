/** @import { Snapshot } from '../../contract/forecast.js' */
/** @import { RadarSeries } from '../../contract/radar.js' */
/** @import { WarningSummary } from '../../contract/warnings.js' */
/** @import { Readings } from './columns.js' */
/** @import { Interval, Outlook, Present, Step } from './types.js' */
import { conditionOf, isWet } from '../conditions.js';
import { fallOf } from '../falls.js';
import { ceilTo, clockOn, floorTo, HOUR, localDate, MINUTE, SLOT } from '../time.js';
import { standing } from '../warnings.js';
import { readColumns } from './columns.js';
import { NIGHT } from './frost.js';
import { RAIN_WINDOW } from './pieces.js';
import { readRadar } from './radar.js';
import { stepsIn } from './span.js';
import { stepsOf } from './steps.js';
import { bandAt, isDaylight } from './sun.js';

/** Thunder, ice and frost depend on the hours around them, so a part of the timeline is built with this much more. */
const MARGIN = 26 * HOUR;

/**
 * The provider's current values while they hold, then this hour's forecast. What falls is the timeline's to say.
 * @param {Readings} readings
 * @param {Step[]} steps Those of the next two hours.
 * @param {Pick<Outlook, 'now' | 'zone'>} when
 * @returns {Present}
 */
function presentOf({ current, summaries }, steps, { now, zone }) {
  const [step] = steps;
  const { hour } = step;
  const temp = current?.temp ?? hour.temp;
  const seen = current && conditionOf(current.code, temp);
  const sunIsUp = isDaylight(summaries, now, zone);
  const sunHasCrossed = !current || sunIsUp !== isDaylight(summaries, current.time, zone);
  const isDay = sunHasCrossed || current.isDay === null ? sunIsUp : current.isDay === 1;
  const isEnding =
    current &&
    isWet(seen) &&
    now - current.time < SLOT &&
    !steps.some(({ fall, isDoubted }) => fall || isDoubted) &&
    !step.mayFall;
  const sky = isWet(seen) ? 'overcast' : (seen ?? step.sky);
  return {
    temp,
    feels: current?.feels ?? hour.feels,
    wind: current?.wind ?? hour.wind,
    windDir: current?.windDir ?? hour.windDir,
    gust: current?.gust ?? hour.gust,
    uv: current ? current.uv : hour.uv,
    humidity: current?.humidity ?? hour.humidity,
    dewPoint: current?.dewPoint ?? null,
    cloud: current?.cloud ?? null,
    condition: step.fall ? step.condition : sky,
    sky,
    isThunderNear: Boolean(step.isThunderNear),
    ending: isEnding ? fallOf(seen, temp, null) : null,
    isDay,
    band: bandAt(summaries, now, isDay),
  };
}

/**
 * Reconciles radar and a provider's current values, slots, hours and days into one account. Every card, sentence and figure is a
 * view of its result, so no two can disagree.
 * @param {Snapshot} snapshot
 * @param {number} now
 * @param {RadarSeries | null} [series]
 * @param {WarningSummary[]} [warnings] The place's.
 * @param {Interval} [bounds] Whole hours that hold now, if not all are needed.
 * @returns {Outlook}
 */
export function outlookOf(snapshot, now, series, warnings = [], bounds = undefined) {
  const { zone, source, fetchedAt } = snapshot;
  const readings = readColumns(snapshot, now, bounds);
  const { lastInstability, isBrief, summaries } = readings;
  const { air, airScale, lastAir, isAirOverstated } = readings.air;
  const radar = readRadar(series, source, readings, now);
  const steps = stepsOf(readings, now, radar);
  const near = stepsIn({ steps }, now, now + RAIN_WINDOW + 1);
  const present = presentOf(readings, near, { now, zone });
  // The present is part of this hour, so no figure for the hour may be lower than what is measured now.
  if (present.gust !== null) near[0].hour.gust = Math.max(near[0].hour.gust ?? 0, present.gust);
  // The hour's highest gust comes with its rain, if that has yet to begin.
  const onset = near.findIndex(({ fall, hour }) => fall && hour === near[0].hour);
  for (const step of near.slice(0, Math.max(0, onset)))
    step.hour = { ...step.hour, gust: present.gust ?? step.hour.gust };
  return {
    now,
    zone,
    source,
    fetchedAt,
    present,
    air,
    airScale,
    lastAir,
    isAirOverstated,
    lastInstability,
    isBrief,
    steps,
    summaries,
    radar: radar?.isFresh
      ? { time: radar.time, source: radar.source, isWet: radar.dbzAt(floorTo(radar.time, MINUTE)) > 0 }
      : null,
    hours: readings.rows.map(({ hour }) => hour),
    warnings: standing(warnings, now),
  };
}

/**
 * The outlook of one stretch alone, for a caller that reads many places.
 * @param {{ snapshot: Snapshot, series?: RadarSeries | null, warnings?: WarningSummary[] }} data
 * @param {number} now
 * @param {Interval} stretch
 * @returns {Outlook}
 */
export function outlookOver({ snapshot, series, warnings }, now, { start, end }) {
  // A gardener's plan is judged by the night that follows it too.
  const morning = clockOn(localDate(Math.max(start, now), snapshot.zone), snapshot.zone)(NIGHT.to);
  const bounds = {
    start: floorTo(start, HOUR) - MARGIN,
    end: ceilTo(Math.max(end + MARGIN / 2, morning + HOUR), HOUR),
  };
  if (bounds.start <= now + MARGIN / 2)
    return outlookOf(snapshot, now, series, warnings, { ...bounds, start: -Infinity });
  const readings = readColumns(snapshot, now, bounds);
  return {
    ...outlookOf(snapshot, now, series, warnings, { start: floorTo(now, HOUR) - HOUR, end: now }),
    hours: readings.rows.map(({ hour }) => hour),
    steps: stepsOf(readings, now, null),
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
