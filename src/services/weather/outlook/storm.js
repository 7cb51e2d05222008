/** @import { Hour, Outlook, WeatherEvent } from './types.js' */
import { floorTo, HOUR } from '../time.js';
import { isAbout, warningsDuring } from '../warnings.js';
import { highest, runsOf } from './runs.js';
import { spanOf } from './span.js';

export const STORM_HOURS = 12;

/** Under this many points from CAPE and lift, the air is too stable for storms whatever the shear adds. */
const UNSTABLE_POINTS = 10;

/** @typedef {'low' | 'elevated' | 'high' | 'severe'} StormLevel */

/**
 * @typedef {object} StormRisk
 * @property {{ score: number, level: StormLevel, time: number } | null} peak Null without CAPE and lifted index.
 * @property {boolean} partial Some hour or term of the window is missing.
 * @property {boolean} unstable False when the score comes from wind shear alone.
 * @property {WeatherEvent | undefined} thunder The first in the window; one that is sure goes before one that may form.
 * @property {Outlook['warnings'][number] | undefined} warning The worst official one about storms in the window.
 * @property {import('./span.js').Span} window
 */

/** @typedef {Pick<Hour, 'cape' | 'lifted' | 'wind' | 'wind80'>} StormInputs */

/** @param {number} value */
const share = (value) => Math.min(Math.max(value, 0), 1);

/** @param {StormInputs} hour */
const instability = ({ cape, lifted }) => 40 * share((cape ?? 0) / 2500) + 30 * share(-(lifted ?? 0) / 6);

/** @param {StormInputs} hour */
const isUnstable = (hour) => instability(hour) >= UNSTABLE_POINTS;

/** @param {StormInputs} hour */
export function stormScore(hour) {
  const shear = hour.wind === null || hour.wind80 === null ? 0 : Math.abs(hour.wind80 - hour.wind);
  // Floating point would leave an exact 50 just under its band.
  return Math.round((instability(hour) + 30 * share(shear / 40)) * 1e6) / 1e6;
}

export const HIGH_SCORE = 50;

/** @param {number} score @returns {StormLevel} */
export const stormLevel = (score) =>
  score < 25 ? 'low' : score < HIGH_SCORE ? 'elevated' : score < 75 ? 'high' : 'severe';

/** @param {Hour} hour */
const isMeasured = ({ cape, lifted }) => cape !== null || lifted !== null;

/** @param {number} now */
const windowEnd = (now) => floorTo(now, HOUR) + STORM_HOURS * HOUR;

/** @param {Outlook} outlook */
const hoursInWindow = ({ hours, now }) =>
  hours.filter(({ time }) => time + HOUR > now && time < windowEnd(now));

/**
 * When the storm card's score is high, whether or not thunder is forecast.
 * @param {Outlook} outlook
 */
export const stormProneSpans = (outlook) =>
  runsOf(hoursInWindow(outlook), (hour) => stormScore(hour) >= HIGH_SCORE).map((run) => ({
    start: Math.max(run[0].time, outlook.now),
    end: run[run.length - 1].time + HOUR,
  }));

/**
 * @param {Outlook} outlook
 * @returns {StormRisk}
 */
export function stormRisk(outlook) {
  const { now } = outlook;
  const end = windowEnd(now);
  const hours = hoursInWindow(outlook);
  const peak = hours.some(isMeasured) ? highest(hours, stormScore) : undefined;
  // Where the offset has a part hour, a reply that starts at midnight has no hour for the first minutes of the day.
  const startsLate = hours[0].time < now && hours[0].temp === null && outlook.hours[0] === hours[0];
  const thunders = outlook.events.filter(({ type, start }) => type === 'thunder' && start < end);
  return {
    peak: peak ? { score: stormScore(peak), level: stormLevel(stormScore(peak)), time: peak.time } : null,
    partial:
      hours.length < STORM_HOURS ||
      hours
        .slice(startsLate ? 1 : 0)
        .some((hour) => [hour.cape, hour.lifted, hour.wind, hour.wind80].includes(null)),
    unstable: hours.some(isUnstable),
    thunder: thunders.find(({ isPossible }) => !isPossible) ?? thunders.at(0),
    warning: warningsDuring(outlook.warnings, now, end).find((each) => isAbout(each, 'thunderstorm')),
    window: spanOf(outlook, now, end),
  };
}
