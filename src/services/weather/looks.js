// How a day or a plan looked when its user saw it, and what has changed since.
/** @import { Findings, HazardKind } from './outlook/findings.js' */
/** @import { Interval, Outlook } from './outlook/types.js' */
/** @import { Reader } from './types.js' */
import { capitalised, listed, NAMES } from './findingWords.js';
import { LIMITS } from './limits.js';
import { findingsOf, hazardsIn, isDry, isKnown } from './outlook/findings.js';
import { spanOf } from './outlook/span.js';
import { wakingFindings } from './outlook/week.js';
import { daysBetween, formatDate, localDate, weekday } from './time.js';
import { formatTempChange } from './units.js';

/**
 * Rain and hazards are kept with their ends, so that what has merely passed is no change.
 * @typedef {object} Look
 * @property {string} seenOn The place's date.
 * @property {number} end When the day or plan is over.
 * @property {number | null} high
 * @property {number | null} low
 * @property {number | null} wetUntil Null unless it is clearly wet.
 * @property {boolean} isDry
 * @property {Partial<Record<HazardKind, number>> | null} hazards Null where too little is known.
 */

/** @typedef {Record<string, { earlier?: Look, latest: Look }>} Seen By the day's date or the plan's window. */

/**
 * @param {Outlook} outlook
 * @param {Pick<import('./outlook/span.js').Span, 'end' | 'high' | 'low'>} figures
 * @param {{ found: Findings, waking: Findings, isLarge: boolean }} weather
 * @returns {Look}
 */
function lookOf({ now, zone }, { end, high, low }, { found, waking, isLarge }) {
  const wet = waking('wet').spells.filter(({ isPossible }) => !isPossible);
  // Official warnings and the air are not forecast, and storms are one hazard however sure they are.
  const hazards = hazardsIn(found).flatMap((kind) =>
    kind === 'warning' || kind === 'air'
      ? []
      : [[kind === 'unstable' ? 'thunder' : kind, found(kind).spells.at(-1)?.end]],
  );
  return {
    ...{ seenOn: localDate(now, zone), end, high, low },
    wetUntil: isLarge ? (wet.at(-1)?.end ?? null) : null,
    isDry: isDry(waking),
    hazards: isKnown(found) ? Object.fromEntries(hazards) : null,
  };
}

/**
 * @param {Outlook} outlook
 * @param {import('./outlook/days.js').Day} day
 * @returns {[key: string, look: Look]}
 */
export function lookOfDay(outlook, day) {
  const { date, found, rest, rain, snow, high, low } = day;
  const isLarge = rain >= LIMITS.rain.some || snow >= LIMITS.snow.cover;
  const figures = { end: rest.end, high, low };
  return [date, lookOf(outlook, figures, { found, waking: wakingFindings(day, outlook), isLarge })];
}

/**
 * @param {Outlook} outlook
 * @param {Interval} window
 * @returns {[key: string, look: Look]}
 */
export function lookOfWindow(outlook, { start, end }) {
  const span = spanOf(outlook, Math.max(start, outlook.now), end);
  const found = findingsOf(outlook, span);
  // Once it has begun, its temperatures are those of another stretch than the one that was seen.
  const figures = { end, high: start > outlook.now ? span.high : null, low: null };
  return [`${start}-${end}`, lookOf(outlook, figures, { found, waking: found, isLarge: true })];
}

/** Sixteen days, and the windows of the plans at one place. Editing a plan leaves its old window behind. */
const MOST_KEPT = 60;

/**
 * What has been seen, after these have been. What is over is forgotten.
 * @param {Seen} seen
 * @param {[key: string, look: Look][]} looks
 * @param {number} now
 * @returns {Seen}
 */
export function afterSeeing(seen, looks, now) {
  const others = Object.entries(seen).filter(
    ([key, { latest }]) => latest.end > now && !looks.some(([own]) => own === key),
  );
  const renewed = looks.map(([key, latest]) => [key, { earlier: lookBefore(seen, [key, latest]), latest }]);
  return Object.fromEntries([...others, ...renewed].slice(-MOST_KEPT));
}

/**
 * How the same day or window last looked on an earlier day.
 * @param {Seen} seen
 * @param {[key: string, look: Look]} present
 */
export function lookBefore(seen, [key, { seenOn }]) {
  const { latest, earlier } = seen[key] ?? {};
  return [latest, earlier].find((look) => look && look.seenOn < seenOn);
}

/**
 * "3° warmer and drier than it looked on Monday." Empty if nothing that matters has changed.
 * @param {Look} before
 * @param {Look} look
 * @param {Reader} reader
 */
export function describeChange(before, look, reader) {
  const daysAgo = daysBetween(before.seenOn, look.seenOn);
  const day = daysAgo < 7 ? weekday(before.seenOn) : formatDate(before.seenOn);
  const when = daysAgo === 1 ? 'yesterday' : `on ${day}`;

  /** @param {'high' | 'low'} end */
  function warmth(end) {
    const [was, is] = [before[end], look[end]];
    // Rounded, so that floating point cannot leave an exact 3 just under its threshold.
    const change = was === null || is === null ? 0 : Number((is - was).toFixed(6));
    if (Math.abs(change) < LIMITS.change.felt) return '';
    return `${formatTempChange(change, reader)} ${change > 0 ? 'warmer' : 'colder'}${end === 'low' ? ' at its low' : ''}`;
  }
  const isWetter = before.isDry && look.wetUntil !== null;
  const isDrier = look.isDry && Number(before.wetUntil) > reader.now;
  const differences = [warmth('high') || warmth('low'), isWetter && 'wetter', isDrier && 'drier'].flatMap(
    (words) => words || [],
  );

  /** @type {(one: Look, other: Look) => string[]} */
  const hazardsOnlyIn = (one, other) =>
    Object.entries(one.hazards ?? {}).flatMap(([kind, end]) =>
      other.hazards && !(kind in other.hazards) && end > reader.now
        ? (NAMES[/** @type {HazardKind} */ (kind)]?.name ?? [])
        : [],
    );
  const [added, gone] = [hazardsOnlyIn(look, before), hazardsOnlyIn(before, look)];
  const sentences = [
    added.length > 0 && `the risk of ${listed(added)} is new since ${daysAgo === 1 ? when : day}`,
    gone.length > 0 && `the risk of ${listed(gone)} that showed ${when} has gone`,
    differences.length > 0 &&
      `${listed(differences)} than it looked ${added.length + gone.length ? 'then' : when}`,
  ];
  return sentences.flatMap((text) => (text ? `${capitalised(text)}.` : [])).join(' ');
}
