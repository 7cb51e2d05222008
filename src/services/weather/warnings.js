/** @import { AlertType } from '../contract/alerts.js' */
/** @import { WarningSummary } from '../contract/warnings.js' */
/** @import { Reader } from './types.js' */
import { daySuffix, formatHour } from './time.js';

const LEVELS = ['statement', 'advisory', 'watch', 'warning'];

/**
 * Which of our own alerts a warning's name stands for.
 * @type {[RegExp, AlertType[]][]}
 */
const SAME_HAZARDS = [
  [/tornado|thunderstorm/i, ['thunderstorm', 'hail', 'damaging_wind']],
  [/freezing (rain|drizzle)|ice storm/i, ['freezing_rain']],
  [/\bwind\b(?! chill)|hurricane|typhoon|tropical storm|blizzard/i, ['damaging_wind']],
];

/**
 * @param {Pick<WarningSummary, 'name'>} warning
 * @param {AlertType} type
 */
export const isAbout = ({ name }, type) =>
  SAME_HAZARDS.some(([pattern, types]) => types.includes(type) && pattern.test(name));

/**
 * Those that are not over, the worst first.
 * @template {Pick<WarningSummary, 'level' | 'severity' | 'start' | 'end'>} One
 * @param {One[]} warnings
 * @param {number} now
 */
export const standing = (warnings, now) => warnings.filter(({ end }) => end > now).sort(byGravity);

/**
 * Sorts the worst first.
 * @param {Pick<WarningSummary, 'level' | 'severity' | 'start'>} a
 * @param {Pick<WarningSummary, 'level' | 'severity' | 'start'>} b
 */
export const byGravity = (a, b) =>
  LEVELS.indexOf(b.level) - LEVELS.indexOf(a.level) || b.severity - a.severity || a.start - b.start;

/**
 * @template {Pick<WarningSummary, 'start' | 'end'>} One
 * @param {One[]} warnings
 * @param {number} from
 * @param {number} to
 */
export const warningsDuring = (warnings, from, to) =>
  warnings.filter(({ start, end }) => start < to && end > from);

/**
 * "until 21:00" or "from 06:00 tomorrow until 18:00 on 9 Jan". An agency's times are never rounded.
 * @param {Pick<WarningSummary, 'start' | 'end' | 'isOpen'>} warning
 * @param {Pick<Reader, 'now' | 'zone' | 'hour12'>} reader
 */
export function formatWarningTime({ start, end, isOpen }, { now, zone, hour12 }) {
  const moment = (/** @type {number} */ time) => formatHour(time, zone, hour12) + daySuffix(time, now, zone);
  return `${start > now ? `from ${moment(start)} ` : ''}until ${isOpen ? 'at least ' : ''}${moment(end)}`;
}

/**
 * "Flood Watch until 21:00".
 * @param {WarningSummary} warning
 * @param {Pick<Reader, 'now' | 'zone' | 'hour12'>} reader
 */
export const describeWarning = (warning, reader) =>
  `${warning.name[0].toUpperCase()}${warning.name.slice(1)} ${formatWarningTime(warning, reader)}`;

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
