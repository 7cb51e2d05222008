// A plan's next window, with a better time where it needs one.
/** @import { Activity, Concern, Slot, Verdict } from '../../contract/plans.js' */
/** @import { Interval, Outlook } from '../outlook/types.js' */
/** @import { PlanWindow, Schedule } from './windows.js' */
import { LIMITS } from '../limits.js';
import { findingsOf } from '../outlook/findings.js';
import { lowest } from '../outlook/runs.js';
import { nightsBetween } from '../outlook/sun.js';
import { addDays, floorTo, HOUR, SLOT } from '../time.js';
import { verdictOf, CHECKED_WITHIN } from './verdict.js';
import { comingWindows, instantsOf, nextWindow, slotOf } from './windows.js';

/** How far a better time may lie from the planned one on the same day. */
const MOVE_AT_MOST = 3 * HOUR;
const EARLIEST = '05:00';
const CLEAR_OF_THUNDER = HOUR;

/** What each concern weighs when no time is Good. Getting wet is worse than a breeze. */
const WEIGHTS = { poor: 100, wet: 3, other: 1 };

/** @param {Concern} concern */
const isFall = ({ type }) => type === 'rain' || type === 'snow';

/** @param {Concern[]} concerns */
const weightOf = (concerns) =>
  concerns.reduce(
    (sum, each) =>
      sum + WEIGHTS[each.level === 'poor' ? 'poor' : isFall(each) && !each.isPossible ? 'wet' : 'other'],
    0,
  );

/**
 * The concerns of another time, with those of the plan that it does not clearly escape: a hazard whose data merely ends,
 * and rain whose chance is hardly lower.
 * @param {Verdict} other
 * @param {Verdict} planned
 */
function concernsKept(other, planned) {
  const isUnsure = [...planned.concerns, ...other.concerns].some((each) => isFall(each) && each.isPossible);
  const isAsLikely = isUnsure && (planned.chance ?? 100) - (other.chance ?? 0) < LIMITS.littleChance;
  const kept = planned.concerns.filter((each) => each.isAssumed || (isFall(each) && isAsLikely));
  const isOutweighed = (/** @type {Concern} */ concern) =>
    kept.some((each) => each.type === concern.type && weightOf([each]) >= weightOf([concern]));
  return [...kept, ...other.concerns.filter((each) => !isOutweighed(each))];
}

/**
 * @param {Outlook} outlook
 * @param {Interval} window
 */
const isByDaylight = (outlook, { start, end }) =>
  !nightsBetween(outlook, floorTo(start, HOUR), end).some((night) => night.end > start);

/**
 * The nearest Good window of the same length, within three hours or at that time on the next two days; else the least bad.
 * @param {Outlook} outlook
 * @param {Schedule & { activity: Activity }} plan
 * @param {PlanWindow} window
 * @param {Verdict} planned
 * @returns {(Slot & Verdict) | null}
 */
function betterTime(outlook, plan, window, planned) {
  const { now, zone } = outlook;
  const { start, end, from, to } = window;
  const shifts = Array.from({ length: MOVE_AT_MOST / SLOT }, (_, index) => (index + 1) * SLOT);
  const slots = [
    ...shifts.flatMap((by) => [by, -by]).map((by) => slotOf({ start: start + by, end: end + by }, zone)),
    ...[1, 2].map((days) => ({ date: addDays(window.date, days), from, to })),
  ];
  const needsLight = isByDaylight(outlook, window);
  const laterTurns = comingWindows(plan, zone, now).filter((each) => each.start !== start);

  const better = [];
  for (const slot of slots) {
    // Judged as it would be once adopted, which a change of the clocks can make another length.
    const other = instantsOf(slot, zone);
    const isFree =
      other.start >= now &&
      other.end - other.start === end - start &&
      (slot.from >= EARLIEST || from < EARLIEST) &&
      !laterTurns.some((turn) => turn.start < other.end && turn.end > other.start);
    if (!isFree) continue;
    const verdict = verdictOf(outlook, plan.activity, other);
    const weight = weightOf(concernsKept(verdict, planned));
    const isBetter =
      ['good', 'mixed'].includes(verdict.level) &&
      weight < Math.min(weightOf(planned.concerns), WEIGHTS.poor);
    const around = {
      start: Math.max(now, other.start - CLEAR_OF_THUNDER),
      end: other.end + CLEAR_OF_THUNDER,
    };
    if (
      !isBetter ||
      findingsOf(outlook, around)('thunder').worst ||
      (needsLight && !isByDaylight(outlook, other))
    )
      continue;
    if (weight === 0) return { ...slot, ...verdict };
    better.push({ weight, time: { ...slot, ...verdict } });
  }
  return lowest(better, ({ weight }) => weight)?.time ?? null;
}

/** @typedef {NonNullable<ReturnType<typeof judge>>} Judged */

/**
 * @param {Outlook} outlook
 * @param {Schedule & { activity: Activity }} plan
 */
export function judge(outlook, plan) {
  const window = nextWindow(plan, outlook.zone, outlook.now);
  if (!window) return null;
  const verdict = verdictOf(outlook, plan.activity, window);
  // That far ahead, the forecast cannot tell one afternoon from the next.
  const isEarly = window.start - outlook.now > CHECKED_WITHIN;
  const needsBetter = !isEarly && (verdict.level === 'mixed' || verdict.level === 'poor');
  const better = needsBetter ? betterTime(outlook, plan, window, verdict) : null;
  return { activity: plan.activity, window, verdict, needsBetter, better, isEarly };
}
