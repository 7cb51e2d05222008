// A plan's next window, with a better time where it needs one.
/** @import { Concern, Slot, Verdict } from '../../contract/plans.js' */
/** @import { Interval, Outlook } from '../outlook/types.js' */
/** @import { Terms } from './ownLimits.js' */
/** @import { PlanWindow, Schedule } from './windows.js' */
import { LIMITS } from '../limits.js';
import { WEEK } from '../outlook/dayDetail.js';
import { findingsOf } from '../outlook/findings.js';
import { lowest } from '../outlook/runs.js';
import { nightsBetween } from '../outlook/sun.js';
import { addDays, floorTo, HOUR, localDate, SLOT } from '../time.js';
import { isAbout } from '../warnings.js';
import { limitsOf } from './ownLimits.js';
import { isEarlyOutlook, verdictOf } from './verdict.js';
import { comingWindows, instantsOf, slotOf } from './windows.js';

/** How far a better time may lie from the planned one on the same day. */
const MOVE_AT_MOST = 3 * HOUR;
const EARLIEST = '05:00';
const CLEAR_OF_THUNDER = HOUR;

/** What each concern weighs when no time is Good. Getting wet is worse than a breeze. */
const WEIGHTS = { poor: 100, wet: 3, other: 1 };

/** @param {Concern} concern */
const isFall = ({ type }) => type === 'rain' || type === 'snow';

/** @param {Concern[]} concerns */
export const weightOf = (concerns) =>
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
export const isByDaylight = (outlook, { start, end }) =>
  !nightsBetween(outlook, floorTo(start, HOUR), end).some((night) => night.end > start);

/**
 * @param {Outlook} outlook
 * @param {Interval} window
 */
export function isClearOfThunder(outlook, { start, end }) {
  const around = { start: Math.max(outlook.now, start - CLEAR_OF_THUNDER), end: end + CLEAR_OF_THUNDER };
  const found = findingsOf(outlook, around);
  const isWarned = found('warning').spells.some(({ warning }) => warning && isAbout(warning, 'thunderstorm'));
  return !found('thunder').worst && !isWarned;
}

/**
 * The nearest Good window of the same length, within three hours or at that time on the next two days; else the least bad.
 * One way of a round trip keeps its day, and its order with the other.
 * @param {Outlook} outlook
 * @param {Schedule & Terms} plan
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
  ].filter(({ date }) => !plan.back || date === window.date);
  const needsLight = isByDaylight(outlook, window);
  const laterTurns = comingWindows(plan, zone, now).filter((each) => each.start !== start);
  const otherWay = laterTurns.find(({ instead }) => instead === window.instead);

  const better = [];
  for (const slot of slots) {
    // Judged as it would be once adopted, which a change of the clocks can make another length.
    const other = instantsOf(slot, zone);
    const isFree =
      other.start >= now &&
      other.end - other.start === end - start &&
      (slot.from >= EARLIEST || from < EARLIEST) &&
      (!otherWay || otherWay.start > other.start === otherWay.start > start) &&
      !laterTurns.some((turn) => turn.start < other.end && turn.end > other.start);
    if (!isFree) continue;
    const verdict = verdictOf(outlook, plan, { ...other, isBack: window.isBack });
    const weight = weightOf(concernsKept(verdict, planned));
    const isBetter =
      ['good', 'mixed'].includes(verdict.level) &&
      weight < Math.min(weightOf(planned.concerns), WEIGHTS.poor);
    if (!isBetter || !isClearOfThunder(outlook, other) || (needsLight && !isByDaylight(outlook, other)))
      continue;
    if (weight === 0) return { ...slot, ...verdict };
    better.push({ weight, time: { ...slot, ...verdict } });
  }
  return lowest(better, ({ weight }) => weight)?.time ?? null;
}

/** @typedef {ReturnType<typeof judgeWindow>} Judged */

/**
 * @param {Outlook} outlook
 * @param {Schedule & Terms} plan
 * @param {PlanWindow} window
 */
function judgeWindow(outlook, plan, window) {
  const verdict = verdictOf(outlook, plan, window);
  // That far ahead, the forecast cannot tell one afternoon from the next.
  const isEarly = isEarlyOutlook(window, outlook.now);
  const needsBetter = !isEarly && (verdict.level === 'mixed' || verdict.level === 'poor');
  const better = needsBetter ? betterTime(outlook, plan, window, verdict) : null;
  return {
    activity: plan.activity,
    limits: limitsOf(plan),
    window,
    verdict,
    needsBetter,
    better,
    isEarly,
    keepsItsDay: Boolean(plan.back),
  };
}

/**
 * The next window. Whoever sets out needs to know of trouble on the way back too, which is `wayBack`.
 * @param {Outlook} outlook
 * @param {Schedule & Terms} plan
 * @returns {(Judged & { wayBack?: Judged }) | null}
 */
export function judge(outlook, plan) {
  const [window, ...later] = comingWindows(plan, outlook.zone, outlook.now);
  if (!window) return null;
  const returning = later.find(({ instead, isBack }) => isBack && instead === window.instead);
  const wayBack = returning && judgeWindow(outlook, plan, returning);
  return { ...judgeWindow(outlook, plan, window), ...(wayBack?.needsBetter && { wayBack }) };
}

/**
 * A weekly plan's windows of the next seven days with their verdicts, by day.
 * @param {Outlook} outlook
 * @param {Schedule & Terms} plan
 */
export function weekOfPlan(outlook, plan) {
  const { now, zone } = outlook;
  const until = addDays(localDate(now, zone), WEEK);
  const judged = comingWindows(plan, zone, now)
    .filter(({ date }) => date < until)
    .map((window) => ({ window, verdict: verdictOf(outlook, plan, window) }));
  const dates = [...new Set(judged.map(({ window }) => window.date))];
  return dates.map((date) => ({ date, turns: judged.filter(({ window }) => window.date === date) }));
}
