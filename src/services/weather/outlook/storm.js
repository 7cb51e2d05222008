/** @import { Spell } from './spells.js' */
/** @import { StormLevel } from './stormScore.js' */
/** @import { Outlook } from './types.js' */
import { LIMITS } from '../limits.js';
import { floorTo, HOUR } from '../time.js';
import { isAbout, warningsDuring } from '../warnings.js';
import { findingsAhead } from './findings.js';
import { highest } from './runs.js';
import { spanOf } from './span.js';
import { instability, stormLevel, stormScore } from './stormScore.js';

export const STORM_HOURS = 12;

/**
 * @typedef {object} StormRisk
 * @property {{ score: number, level: StormLevel, time: number } | null} peak Null without CAPE and lifted index.
 * @property {boolean} partial Some hour or term of the window is missing.
 * @property {boolean} unstable False when the score comes from wind shear alone.
 * @property {Spell | undefined} thunder The first in the window; one that is sure goes before one that may form.
 * @property {Outlook['warnings'][number] | undefined} warning The worst official one about storms in the window.
 * @property {import('./span.js').Span} window
 */

/**
 * @param {Outlook} outlook
 * @returns {StormRisk}
 */
export function stormRisk(outlook) {
  const { now } = outlook;
  const end = floorTo(now, HOUR) + STORM_HOURS * HOUR;
  const hours = outlook.hours.filter(({ time }) => time + HOUR > now && time < end);
  const isMeasured = hours.some(({ cape, lifted }) => cape !== null || lifted !== null);
  const peak = isMeasured ? highest(hours, stormScore) : undefined;
  // Where the offset has a part hour, a reply that starts at midnight has no hour for the first minutes of the day.
  const startsLate = hours[0].time < now && hours[0].temp === null && outlook.hours[0] === hours[0];
  const thunders = findingsAhead(outlook)('thunder').spells.filter(({ start }) => start < end);
  return {
    peak: peak ? { score: stormScore(peak), level: stormLevel(stormScore(peak)), time: peak.time } : null,
    partial:
      hours.length < STORM_HOURS ||
      hours
        .slice(startsLate ? 1 : 0)
        .some((hour) => [hour.cape, hour.lifted, hour.wind, hour.wind80].includes(null)),
    unstable: hours.some((hour) => instability(hour) >= LIMITS.storm.unstable),
    thunder: thunders.find(({ isPossible }) => !isPossible) ?? thunders.at(0),
    warning: warningsDuring(outlook.warnings, now, end).find((each) => isAbout(each, 'thunderstorm')),
    window: spanOf(outlook, now, end),
  };
}
