/** @import { Zone } from '../../contract/fields.js' */
/** @import { PlanFields, Slot } from '../../contract/plans.js' */
import { MAX_PLAN_NAME, PLAN_NAME_MESSAGE } from '../../contract/limits.js';
import { addDays, clockOn, daysBetween, formatClock, localDate, MINUTE } from '../time.js';
import { limitsProblem } from './ownLimits.js';

/** @typedef {Pick<PlanFields, 'date' | 'weekdays' | 'from' | 'to' | 'moves'> & Partial<Pick<PlanFields, 'back'>>} Schedule */

/**
 * One time that a plan takes place. `instead` is its usual date, which for a way back is that of the way out.
 * @typedef {Slot & { start: number, end: number, instead: string, isBack?: boolean }} PlanWindow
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
 * Whether two windows are the same way of the same day, wherever each has been moved.
 * @param {Pick<PlanWindow, 'instead' | 'isBack'>} one
 * @param {Pick<PlanWindow, 'instead' | 'isBack'>} other
 */
export const isSameTurn = (one, other) => one.instead === other.instead && !one.isBack === !other.isBack;

/**
 * The windows of the next two weeks that are not over, and every one that has a date of its own, in order.
 * @param {Schedule} schedule
 * @param {Zone} zone
 * @param {number} now
 * @returns {PlanWindow[]}
 */
export function comingWindows({ date, weekdays, from, to, back, moves }, zone, now) {
  const today = localDate(now, zone);
  // From yesterday, whose window may run past midnight, to past a whole week of moved ones.
  const usualDates = date
    ? [date]
    : Array.from({ length: 16 }, (_, index) => addDays(today, index - 1)).filter((each) =>
        weekdays.includes(new Date(each).getUTCDay()),
      );
  /** @type {Omit<PlanWindow, 'start' | 'end'>[]} */
  const slots = usualDates.flatMap((each) => [
    { instead: each, date: each, from, to },
    ...(back
      ? [{ ...back, instead: each, date: addDays(each, back.from < from ? 1 : 0), isBack: true }]
      : []),
  ]);
  const usual = slots.filter((slot) => !moves.some((move) => isSameTurn(move, slot)));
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
export function movedTo(plan, window, { date, from, to }) {
  const { instead, isBack } = window;
  if (plan.date) return isBack ? { ...plan, back: { from, to } } : { ...plan, date, from, to };
  const others = plan.moves.filter((move) => !isSameTurn(move, window) && daysBetween(move.date, date) < 7);
  return { ...plan, moves: [...others, { instead, date, from, to, ...(isBack && { isBack }) }] };
}

/**
 * Why a plan cannot be saved, for the form and the server alike.
 * @param {Schedule & Pick<PlanFields, 'name'> & Partial<Pick<PlanFields, 'limits'>>} plan
 * @param {Zone} zone
 * @param {number} now
 * @returns {{ field: 'name' | 'days' | 'time' | 'back' | 'limits', message: string } | null}
 */
export function planProblem(plan, zone, now) {
  const { name, date, weekdays, back, moves, limits = {} } = plan;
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
  // All three parts must fit in a day: the way out, the wait, and the way back.
  const parts = back ? [plan, { from: plan.to, to: back.from }, back].map(lengthOf) : [];
  if (
    back &&
    (lengthOf(back) === 0 || parts[0] + parts[1] + parts[2] > MINUTES_A_DAY || parts[2] > LONGEST_NIGHT)
  )
    return { field: 'back', message: 'The way back must start after the way out, and end after it starts' };
  const message = limitsProblem(limits);
  if (message) return { field: 'limits', message };
  return nextWindow(plan, zone, now) ? null : { field: 'time', message: 'That time has already passed' };
}
