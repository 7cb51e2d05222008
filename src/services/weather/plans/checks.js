// Which windows of a plan are checked and when, and what a check states.
/** @import { Zone } from '../../contract/fields.js' */
/** @import { PlanFields } from '../../contract/plans.js' */
/** @import { NoticePlace, Stated } from '../notices/types.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { History } from './history.js' */
/** @import { PlanWindow } from './windows.js' */
import { planPushTime } from '../notices/decide.js';
import { ceilTo, DAY, HOUR, MINUTE } from '../time.js';
import { verdictOf, CHECKED_WITHIN } from './verdict.js';
import { acceptedAge, afterCheck } from './history.js';

const CHECK_EVERY = 30 * MINUTE;

/** Beside a plan's next window, all that start this soon are checked. */
const ALL_WITHIN = 2 * DAY;

/** No forecast reaches further. */
const FORECAST_REACH = 16 * DAY;

/**
 * @typedef {object} Due
 * @property {PlanFields & { id: string, userId: string, version: number, history: History }} plan
 * @property {NoticePlace & { cell: number }} place
 * @property {Zone} ownZone Its user's.
 * @property {boolean} isPaying
 * @property {PlanWindow[]} coming
 */

/** @typedef {{ due: Due, history: History, dueAt: number, statements: Stated[] }} Result */

/**
 * The windows that are checked now. One that has begun is not, since its user can see the weather.
 * @param {Due} due
 * @param {number} now
 */
export function checkedWindows({ plan, coming, isPaying }, now) {
  if (plan.isPaused || !plan.notifies || !isPaying) return [];
  return coming
    .filter(({ start }) => start > now)
    .filter(({ start }, index) => {
      if (index > 0) return start - now <= ALL_WITHIN;
      // Further off, it is checked only once, for the verdict that its user saw on saving it.
      return start - now <= (start in plan.history ? CHECKED_WITHIN : FORECAST_REACH);
    });
}

/**
 * When to look again at a plan that has no window to check.
 * @param {Due} due
 * @param {number} now
 */
export function restsUntil({ coming: [window], isPaying }, now) {
  const checkedFrom = window.start - CHECKED_WITHIN;
  return Math.min(checkedFrom > now ? checkedFrom : window.end, now + (isPaying ? FORECAST_REACH : 3 * HOUR));
}

/**
 * @param {Due} due
 * @param {number} now
 */
export function maxAgeOf(due, now) {
  const ages = checkedWindows(due, now).map(({ start }) => {
    const { next, changed } = due.plan.history[start] ?? {};
    // A change that was found in the night is pushed in the morning.
    const leavesIn = changed ? planPushTime(start, due.ownZone, changed.at) - now : Infinity;
    return acceptedAge(start - now, Boolean(next) || (leavesIn > 0 && leavesIn <= CHECK_EVERY));
  });
  return Math.min(...ages);
}

/**
 * Checks a plan's windows, and states each verdict that has changed and stayed changed.
 * @param {Due} due
 * @param {Outlook} outlook
 * @returns {Result}
 */
export function judged(due, outlook) {
  const { now, zone, source, fetchedAt } = outlook;
  const { id: planId, activity, name, version } = due.plan;
  const found = checkedWindows(due, now).map((window) => {
    const verdict = verdictOf(outlook, due.plan, window);
    const followed = afterCheck(
      due.plan.history[window.start] ?? {},
      { level: verdict.level, fetchedAt },
      now,
    );
    return { start: window.start, verdict, followed };
  });
  const statements = found.flatMap(({ start, verdict, followed: { seen, level, changed } }) => {
    // While the newest forecast says otherwise, a push that is waiting would contradict the app.
    if (!seen || !changed || level !== verdict.level) return [];
    const facts = { planId, activity, name, seen, was: changed.was, verdict, zone, source };
    const about = { subject: planId, spell: `${version} ${start}`, start, end: start };
    return /** @satisfies {Stated} */ ({ source: 'planChange', ...about, facts });
  });
  // On the half hour, and in the order of their cells, so that neighbours share one reading of the forecast.
  const dueAt = ceilTo(now + CHECK_EVERY / 2, CHECK_EVERY) - (Math.abs(due.place.cell) % 1000);
  return {
    due,
    statements,
    dueAt,
    history: Object.fromEntries(found.map(({ start, followed }) => [start, followed])),
  };
}
