// What differs from one kind of notice to another.
/** @import { Switch } from '../../contract/account.js' */
/** @import { AlertType } from '../../contract/alerts.js' */
/** @import { Point } from '../../contract/fields.js' */
/** @import { Content, Grade } from './types.js' */
import { spellGapOf } from '../alerts/hazards.js';
import { metresBetween } from '../geo.js';
import { HOUR, MINUTE } from '../time.js';
import { isAlwaysPushed, isDangerToLife, LEVELS } from '../warnings.js';

/** The order in which pushes leave. */
export const URGENCY = { danger: 0, warning: 1, rain: 2, hazard: 3, planChange: 4, briefing: 5 };

/** @param {Content} notice */
export const urgencyOf = ({ source, facts }) =>
  source === 'warning' && isDangerToLife(facts) ? URGENCY.danger : URGENCY[source];

/** @type {Record<AlertType, Switch>} */
const HAZARD_SWITCHES = {
  thunderstorm: 'pushThunder',
  hail: 'pushThunder',
  freezing_rain: 'pushIce',
  damaging_wind: 'pushWind',
  heavy_rain: 'pushHeavy',
  heavy_snow: 'pushHeavy',
  dangerous_heat: 'pushExtremes',
  dangerous_cold: 'pushExtremes',
};

/**
 * Whether the switch for a hazard or a warning lets it through. The other sources are silent until they are asked for.
 * @param {Content} notice
 * @param {Record<Switch, boolean>} switches
 */
export function isSwitchedOn({ source, facts }, switches) {
  if (source === 'hazard') return switches[HAZARD_SWITCHES[facts.type]];
  if (source !== 'warning' || isAlwaysPushed(facts)) return true;
  return facts.level === 'warning' ? switches.pushWarnings : switches.pushAdvisories;
}

/** @type {import('../../contract/plans.js').Verdict['level'][]} */
export const VERDICTS = ['good', 'mixed', 'poor'];

/**
 * @param {Content} notice
 * @returns {Grade}
 */
export function gradeOf({ source, facts }) {
  if (source === 'warning')
    return { level: LEVELS.indexOf(facts.level), severity: facts.severity, threat: facts.threat ?? 0 };
  if (source === 'planChange') return { verdict: VERDICTS.indexOf(facts.verdict.level) };
  if (source === 'rain') return { lasting: Number(!facts.isBrief) };
  // Hail is always worded as possible, so a second push would say nothing new.
  if (source === 'briefing' || facts.type === 'hail') return {};
  return facts.type === 'damaging_wind' ? { gust: facts.gust ?? 0 } : { sure: Number(!facts.isPossible) };
}

/** In km/h. Every other measure counts in whole steps. */
const CLEARLY_STRONGER = 25;

/**
 * @param {Grade} grade
 * @param {Grade} before
 */
export const isClearlyWorse = (grade, before) =>
  Object.keys(grade).some((name) => grade[name] - before[name] >= (name === 'gust' ? CLEARLY_STRONGER : 1));

/** Rain that comes back within this long is the same spell. */
const RAIN_GAP = 45 * MINUTE;

/** A hazard that has not begun may shift this far from where it was, and still be the same one. */
export const LONGEST_SHIFT = 6 * HOUR;

/**
 * Whether two spans of one subject are close enough to be one spell. Only the weather's own are judged by their time.
 * @param {Pick<Content, 'source'> & { subject: string, start: number, end: number }} one
 * @param {{ start: number, end: number }} other
 * @param {number} [gap] Replaces the subject's own.
 */
export function isOneSpell({ source, subject, start, end }, other, gap) {
  if (source !== 'hazard' && source !== 'rain') return false;
  return (
    Math.max(start - other.end, other.start - end) <
    (gap ?? (source === 'rain' ? RAIN_GAP : spellGapOf(subject)))
  );
}

/** The device's place and a saved one this close have the same weather, so one push serves both. */
const SAME_WEATHER_METRES = 5000;

/** Further than this from where it was told, the same kind of weather is news. */
const SAME_REGION_METRES = 50_000;

/** @type {(a: Point, b: Point) => boolean} */
export const hasSameWeather = (a, b) => metresBetween(a, b) <= SAME_WEATHER_METRES;

/** @type {(a: Point, b: Point) => boolean} */
export const isSameRegion = (a, b) => metresBetween(a, b) <= SAME_REGION_METRES;

/**
 * @param {{ outcome: string | null, end: number }} notice
 * @param {number} now
 */
export const isOpen = ({ outcome, end }, now) => outcome === null && now < end;
