/** @import { AlertType, Hazard } from '../../contract/alerts.js' */
/** @import { Reading } from '../../contract/fields.js' */
/** @import { Interval, Outlook } from '../outlook/types.js' */
import { conditionOf, isDangerous } from '../conditions.js';
import { LIMITS } from '../outlook/events.js';
import { runsOf } from '../outlook/runs.js';
import { spanOf } from '../outlook/span.js';
import { HIGH_SCORE, stormProneSpans, stormRisk, stormScore } from '../outlook/storm.js';
import { HOUR } from '../time.js';

export const LOOK_AHEAD = 6 * HOUR;

/** Under this much CAPE, air cannot be lifted far enough for a missing lifted index to matter. */
const SOME_CAPE = 100;
const WORST_LIFTED_INDEX = -6;

/** @typedef {Interval & { isPossible: boolean }} Stretch */

/**
 * @param {Outlook} outlook
 * @param {(step: Outlook['steps'][number]) => boolean} passes
 */
const stepRuns = ({ steps, now }, passes) =>
  runsOf(steps, (step) => step.end > now && passes(step)).map((run) => ({
    start: Math.max(run[0].start, now),
    end: run[run.length - 1].end,
    isPossible: run.every(({ fall }) => !fall),
  }));

/**
 * The four dangers that begin within six hours. They are read from the outlook, so Home tells the same story.
 * @param {Outlook} outlook
 * @returns {Hazard[]}
 */
export function hazardsOf(outlook) {
  const { now, zone, source, events } = outlook;
  const cardLevel = stormRisk(outlook).peak?.level;

  /** @param {Stretch[]} stretches */
  const soon = (stretches) => stretches.filter(({ start }) => start < now + LOOK_AHEAD);

  /**
   * There is one alert for six hours, so it covers every stretch that is sure, or else every one that is possible.
   * @param {AlertType} type
   * @param {Stretch[]} stretches
   * @returns {Hazard[]}
   */
  function hazard(type, stretches, isScoreAlone = false) {
    const sure = soon(stretches).filter(({ isPossible }) => !isPossible);
    const told = sure.length ? sure : soon(stretches);
    if (told.length === 0) return [];
    const [{ start }, { end }] = [told[0], told[told.length - 1]];
    const { gust, rain } = spanOf(outlook, start, end);
    const level = type === 'thunderstorm' && (cardLevel === 'high' || cardLevel === 'severe');
    return [
      {
        type,
        start,
        end,
        isBroken: told.length > 1,
        isPossible: sure.length === 0,
        level: level ? cardLevel : null,
        isDryRisk: isScoreAlone && rain === 0,
        gust,
        rain,
        zone,
        source,
      },
    ];
  }

  const thunder = soon(events.filter(({ type }) => type === 'thunder'));
  const prone = stormProneSpans(outlook).map((span) => ({ ...span, isPossible: true }));
  const freezing = stepRuns(outlook, ({ fall, mayFall }) => (fall ?? mayFall) === 'freezingRain');
  const gales = stepRuns(outlook, ({ hour }) => (hour.gust ?? 0) >= LIMITS.damagingGust);
  return [
    ...(thunder.length ? hazard('thunderstorm', thunder) : hazard('thunderstorm', prone, true)),
    ...hazard(
      'hail',
      events.filter(({ type }) => type === 'hail'),
    ),
    ...hazard('freezing_rain', freezing),
    ...hazard(
      'damaging_wind',
      gales.map((gale) => ({ ...gale, isPossible: false })),
    ),
  ];
}

/**
 * Whether a provider's readings for one moment could give a hazard. It errs toward yes: the full forecast decides.
 * @param {Record<'code' | 'gust' | 'cape' | 'lifted' | 'wind' | 'wind80', Reading>} readings
 */
export function mayBeHazard(readings) {
  const lifted = readings.lifted ?? ((readings.cape ?? 0) >= SOME_CAPE ? WORST_LIFTED_INDEX : 0);
  return (
    isDangerous(conditionOf(readings.code, null)) ||
    (readings.gust ?? 0) >= LIMITS.damagingGust ||
    stormScore({ ...readings, lifted }) >= HIGH_SCORE
  );
}

/**
 * Whether an inbox entry is about a danger that is not over. A change to a plan is only ever news.
 * @param {{ hazard: { end: number } | null, warning?: { end: number } | null, outcome: string | null }} alert
 * @param {number} now
 */
export const isInForce = ({ hazard, warning, outcome }, now) =>
  outcome === null && now < ((hazard ?? warning)?.end ?? 0);
