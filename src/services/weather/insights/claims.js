/** @import { Claim, Facts, Figure, Insight, Test } from './types.js' */
import { MINUTE } from '../time.js';
import { figuresIn } from './fill.js';
import { meanOf, stepsIn } from './timeline.js';

/** How far a phone's clock may run behind the server's. */
const CLOCK_SLACK = 10 * MINUTE;

/** The largest climb from any value to a later one. @param {number[]} values */
function rise(values) {
  let lowest = Infinity;
  return Math.max(...values.map((value) => value - (lowest = Math.min(lowest, value))));
}

/** @type {Record<Exclude<Test['take'], 'mean'>, (values: number[]) => number>} */
const SUMMARIES = {
  max: (values) => Math.max(...values),
  min: (values) => Math.min(...values),
  rise,
  drop: (values) => rise(values.map((value) => -value)),
};

/** @param {Test} test @param {Facts} facts */
function passes({ of, take, atLeast = -Infinity, atMost = Infinity, from, to, byDay }, { steps, figures }) {
  const instant = (/** @type {number | Figure} */ edge) => (typeof edge === 'number' ? edge : figures[edge]);
  const [start, end] = [instant(from), instant(to)];
  if (start === undefined || end === undefined || start > end) return false;
  // A span from a time to itself is that moment, or now if it has begun.
  const moment = Math.max(start, steps[0].time);
  const during = (from === to ? stepsIn(steps, moment, moment + 1) : stepsIn(steps, start, end)).filter(
    (step) => !byDay || step.daylight,
  );
  const known = during.map((step) => step[of]).filter((value) => typeof value === 'number');
  // One known hour can show that something happens, but it takes them all to show that nothing does.
  const needsAll = take === 'min' ? atLeast > -Infinity : take === 'mean' || atMost < Infinity;
  if (!known.length || (needsAll && known.length < during.length)) return false;
  const summary = take === 'mean' ? meanOf(during, (step) => step[of]) : SUMMARIES[take](known);
  return atLeast <= summary && summary <= atMost;
}

/** @param {Claim} claim @param {Facts} facts */
export const holds = (claim, facts) => claim.some((test) => passes(test, facts));

/** Whether an insight has not expired and would still pass the check on these facts. @param {Insight} insight @param {Facts} facts */
export const isTrueNow = (insight, facts) =>
  insight.source === facts.source &&
  facts.now >= insight.writtenAt - CLOCK_SLACK &&
  facts.now < insight.expiresAt &&
  figuresIn(insight.text).every((name) => name in facts.figures) &&
  facts.outline.hazards.every(({ name }) => insight.covers.includes(name)) &&
  insight.claims.every((claim) => holds(claim, facts));
