/** @import { AlertType } from '../contract/alerts.js' */
/** @import { WarningSummary } from '../contract/warnings.js' */
/** @import { Reader } from './types.js' */
import { formatSpan } from './spanWords.js';

export const LEVELS = ['statement', 'advisory', 'watch', 'warning'];

/** What an agency adds to a warning that is worse than most of its kind. */
export const THREATS = { considerable: 1, particularlyDangerous: 2, emergency: 3 };

/** The orders to leave or to stay in, which agencies give no severity. */
export const PROTECTIVE_ORDER = /evacuation|shelter.in.place/i;

const DEADLY =
  /(?<!outage )emergency|tornado|flash flood|tsunami|extreme wind|hurricane(?! force)|typhoon|storm surge|civil danger|nuclear|radiological|hazardous materials/i;

/** @typedef {Pick<WarningSummary, 'name' | 'level' | 'severity' | 'start' | 'threat' | 'colour'>} Ranked */

/** @param {Ranked} warning */
export const isDangerToLife = ({ name, level, threat = 0, colour }) =>
  colour === 'red' ||
  (level === 'warning' &&
    (threat >= THREATS.particularlyDangerous || DEADLY.test(name) || PROTECTIVE_ORDER.test(name)));

/**
 * No switch holds these back.
 * @param {Ranked} warning
 */
export const isAlwaysPushed = (warning) =>
  isDangerToLife(warning) ||
  (warning.level !== 'statement' && /tornado|hurricane(?! force)|typhoon|tsunami/i.test(warning.name));

/**
 * Which of our own alerts a warning's name stands for.
 * @type {[RegExp, AlertType[]][]}
 */
const SAME_HAZARDS = [
  [/tornado|thunderstorm/i, ['thunderstorm', 'hail', 'damaging_wind']],
  [/freezing (rain|drizzle)|ice storm/i, ['freezing_rain']],
  [/\bwind\b(?! chill)|hurricane|typhoon|tropical storm|blizzard/i, ['damaging_wind']],
  [/flash flood|rainfall|(?<!freezing )\brain\b/i, ['heavy_rain']],
  [/winter storm|blizzard|snow/i, ['heavy_snow']],
  [/\bheat\b/i, ['dangerous_heat']],
  [/\bcold\b|wind chill/i, ['dangerous_cold']],
];

/**
 * @param {Pick<WarningSummary, 'name'>} warning
 * @param {AlertType} type
 */
export const isAbout = ({ name }, type) =>
  SAME_HAZARDS.some(([pattern, types]) => types.includes(type) && pattern.test(name));

/**
 * Those that are not over, the worst first.
 * @template {Ranked & { end: number }} One
 * @param {One[]} warnings
 * @param {number} now
 */
export const standing = (warnings, now) => warnings.filter(({ end }) => end > now).sort(byGravity(now));

/**
 * Sorts danger to life first, and then what is in force before what is to come.
 * @param {number} now
 * @returns {(a: Ranked, b: Ranked) => number}
 */
export const byGravity = (now) => (a, b) =>
  Number(isDangerToLife(b)) - Number(isDangerToLife(a)) ||
  Number(b.start <= now) - Number(a.start <= now) ||
  LEVELS.indexOf(b.level) - LEVELS.indexOf(a.level) ||
  (b.threat ?? 0) - (a.threat ?? 0) ||
  Number(PROTECTIVE_ORDER.test(b.name)) - Number(PROTECTIVE_ORDER.test(a.name)) ||
  b.severity - a.severity ||
  a.start - b.start;

/**
 * @template {Pick<WarningSummary, 'start' | 'end'>} One
 * @param {One[]} warnings
 * @param {number} from
 * @param {number} to
 */
export const warningsDuring = (warnings, from, to) =>
  warnings.filter(({ start, end }) => start < to && end > from);

/**
 * "Flood Watch until 21:00".
 * @param {WarningSummary} warning
 * @param {Pick<Reader, 'now' | 'zone' | 'hour12'>} reader
 */
export const describeWarning = (warning, reader) =>
  `${warning.name[0].toUpperCase()}${warning.name.slice(1)} ${formatSpan(warning, reader, { isExact: true })}`;

/**
 * Who issued it. A made-up one is never put down to an agency.
 * @param {Pick<WarningSummary, 'agency' | 'source'>} warning
 */
export function creditOf({ agency, source }) {
  if (source === 'sample') return 'Sample, not a real warning';
  return source === 'live' ? agency : `${agency} · replayed, not live`;
}

/**
 * NWS breaks its lines for a teleprinter, which a phone's narrower lines would make ragged. No word is touched.
 * @param {string} text
 */
export const rewrapped = (text) => text.trim().replace(/^(.{45,}[^.:!?\n])\n(?![\n*-])/gm, '$1 ');
