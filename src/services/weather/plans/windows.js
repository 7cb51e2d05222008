/** @import { Zone } from '../../contract/fields.js' */
/** @import { PlanFields, Slot } from '../../contract/plans.js' */
import { MAX_PLAN_NAME, PLAN_NAME_MESSAGE } from '../../contract/limits.js';
import { addDays, clockOn, daysBetween, formatClock, localDate, MINUTE } from '../time.js';

/** @typedef {Pick<PlanFields, 'date' | 'weekdays' | 'from' | 'to' | 'moves'>} Schedule */

/**
 * One time that a plan takes place. `instead` is its usual date.
 * @typedef {Slot & { start: number, end: number, instead: string }} PlanWindow
 */

const MINUTES_A_DAY = 24 * 60;

/** A longer window through midnight is far more likely to be an end that was set before its start. */
const LONGEST_NIGHT = 12 * 60;
const FURTHEST_DAYS = 366;

/** @param {string} time */
const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/**
 * In minutes, by the wall clock.
 * @param {Pick<Slot, 'from' | 'to'>} slot
 */
export const lengthOf = ({ from, to }) => (minutesOf(to) - minutesOf(from) + MINUTES_A_DAY) % MINUTES_A_DAY;

/**
 * @param {string} time
 * @param {number} minutes
 */
export const addMinutes = (time, minutes) =>
  new Date((minutesOf(time) + minutes) * MINUTE).toISOString().slice(11, 16);

/**
 * @param {Slot} slot
 * @param {Zone} zone
 */
export function instantsOf(slot, zone) {
  const at = clockOn(slot.date, zone);
  const [start, end] = [0, lengthOf(slot)].map((after) =>
    Math.round(at((minutesOf(slot.from) + after) / 60)),
  );
  // When the clocks go forward, a window that starts in the missing hour would end before it began.
  return { start, end: end > start ? end : start + lengthOf(slot) * MINUTE };
}

/**
 * @param {{ start: number, end: number }} interval
 * @param {Zone} zone
 * @returns {Slot}
 */
export const slotOf = ({ start, end }, zone) => ({
  date: localDate(start, zone),
  from: formatClock(start, zone, false),
  to: formatClock(end, zone, false),
});

/**
 * The windows of the next two weeks that are not over, and every one that has a date of its own, in order.
 * @param {Schedule} schedule
 * @param {Zone} zone
 * @param {number} now
 * @returns {PlanWindow[]}
 */
export function comingWindows({ date, weekdays, from, to, moves }, zone, now) {
  const today = localDate(now, zone);
  // From yesterday, whose window may run past midnight, to past a whole week of moved ones.
  const usualDates = date
    ? [date]
    : Array.from({ length: 16 }, (_, index) => addDays(today, index - 1)).filter((each) =>
        weekdays.includes(new Date(each).getUTCDay()),
      );
  const usual = usualDates
    .filter((each) => !moves.some(({ instead }) => instead === each))
    .map((each) => ({ instead: each, date: each, from, to }));
  const windows = [...usual, ...moves].map((slot) => ({ ...slot, ...instantsOf(slot, zone) }));
  return windows.filter(({ end }) => end > now).sort((a, b) => a.start - b.start);
}

/**
 * The first window that is not over. Null once a plan that happens once is past.
 * @param {Schedule} schedule
 * @param {Zone} zone
 * @param {number} now
 */
export const nextWindow = (schedule, zone, now) => comingWindows(schedule, zone, now).at(0) ?? null;

/**
 * The plan with one window at another time. A weekly plan keeps its usual time on all other days.
 * @template {Schedule} Some
 * @param {Some} plan
 * @param {PlanWindow} window
 * @param {Slot} slot
 * @returns {Some}
 */
export function movedTo(plan, { instead }, { date, from, to }) {
  if (plan.date) return { ...plan, date, from, to };
  const others = plan.moves.filter((move) => move.instead !== instead && daysBetween(move.date, date) < 7);
  return { ...plan, moves: [...others, { instead, date, from, to }] };
}

/**
 * Why a plan cannot be saved, for the form and the server alike.
 * @param {Schedule & { name: string }} plan
 * @param {Zone} zone
 * @param {number} now
 * @returns {{ field: 'name' | 'days' | 'time', message: string } | null}
 */
export function planProblem(plan, zone, now) {
  const { name, date, weekdays, moves } = plan;
  if (name.trim().length > MAX_PLAN_NAME) return { field: 'name', message: PLAN_NAME_MESSAGE };
  if (!date && weekdays.length === 0)
    return { field: 'days', message: 'Choose a date, or at least one weekday' };
  if (date && weekdays.length + moves.length > 0)
    return { field: 'days', message: 'A plan has either a date or weekdays, not both' };
  if (
    [plan, ...moves].some((each) => each.date && daysBetween(localDate(now, zone), each.date) > FURTHEST_DAYS)
  )
    return { field: 'days', message: 'That is more than a year away' };
  if ([plan, ...moves].some((slot) => lengthOf(slot) === 0))
    return { field: 'time', message: 'It starts and ends at the same time' };
  if (plan.to < plan.from && plan.to !== '00:00' && lengthOf(plan) > LONGEST_NIGHT)
    return {
      field: 'time',
      message: 'It ends before it starts. Through midnight, a plan lasts at most 12 hours',
    };
  return nextWindow(plan, zone, now) ? null : { field: 'time', message: 'That time has already passed' };
}
