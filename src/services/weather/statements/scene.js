/** @import { PlanFields } from '../../contract/plans.js' */
/** @import { Kind } from '../outlook/findings.js' */
/** @import { Spell } from '../outlook/spells.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { WeekDay } from '../outlook/week.js' */
import { dayDetail } from '../outlook/dayDetail.js';
import { nightOf } from '../outlook/days.js';
import { findingsAhead, findingsOf } from '../outlook/findings.js';
import { RAIN_WINDOW } from '../outlook/pieces.js';
import { lowest } from '../outlook/runs.js';
import { spanOf } from '../outlook/span.js';
import { joined } from '../outlook/spells.js';
import { stormRisk } from '../outlook/storm.js';
import { weekOf } from '../outlook/week.js';
import { judge } from '../plans/judge.js';
import { nextWindow } from '../plans/windows.js';
import { clockOn, DAY, HOUR, localDate, MINUTE, offsetAt } from '../time.js';
import { warningsDuring } from '../warnings.js';

/** @typedef {ReturnType<typeof sceneOf>} Scene */

/**
 * What a text is about, besides the weather.
 * @typedef {object} Subject
 * @property {string} [date] The day, if it is about one.
 * @property {PlanFields[]} [plans] The reader's, at this place.
 */

/**
 * The soonest of the plans that are not paused, if it starts by then.
 * @param {Outlook} outlook
 * @param {PlanFields[]} plans
 * @param {number} until
 */
function nextPlan(outlook, plans, until) {
  const startOf = (/** @type {PlanFields} */ plan) =>
    plan.isPaused ? null : (nextWindow(plan, outlook.zone, outlook.now)?.start ?? null);
  const next = lowest(plans, startOf);
  return next && Number(startOf(next)) < until ? judge(outlook, next) : null;
}

/**
 * The findings as statements ask about them.
 * @param {Outlook} outlook
 * @param {number} reach How far ahead the text looks.
 * @param {Subject} [subject]
 */
export function sceneOf(outlook, reach, { date, plans = [] } = {}) {
  const { now, zone, present } = outlook;
  const until = now + reach;
  const at = clockOn(localDate(now, zone), zone);
  const day = date === undefined ? undefined : dayDetail(outlook, date);
  const rest = (/** @type {number} */ from, /** @type {number} */ to) => ({
    start: Math.max(from, now),
    end: Math.max(to, now + 1),
  });
  /** @type {Partial<Record<Kind, Spell[]>>} */
  const known = {};
  /** @type {WeekDay[] | undefined} */
  let week;

  /** @param {Kind} kind */
  function joinedAhead(kind) {
    const { spells } = findingsAhead(outlook)(kind);
    // The rain card has timed this one, so it keeps that start and that end.
    const timed = spells.find(
      ({ fall, isPossible, start }) => fall && !isPossible && start <= now + RAIN_WINDOW,
    );
    const all = [...(timed ? [timed] : []), ...joined(spells.filter((spell) => spell !== timed))];
    return all.filter(({ start }) => start < until).sort((a, b) => a.start - b.start);
  }

  /**
   * The spells of a kind that begin within reach, as people speak of them.
   * @param {Kind} kind
   */
  const spells = (kind) => (known[kind] ??= joinedAhead(kind));

  return {
    outlook,
    now,
    until,
    present,
    day,
    spells,
    /** The place's clock, as in 14.5 for 14:30. */
    hour: ((now + offsetAt(now, zone) * MINUTE) % DAY) / HOUR,
    /** The instant of an hour on today's clock; 30 is 06:00 tomorrow. */
    at,
    /** @param {Kind} kind */
    sure: (kind) => spells(kind).filter(({ isPossible }) => !isPossible),
    /** The possible ones that come before any that is sure. @param {Kind} kind */
    beforeSure: (kind) =>
      spells(kind).filter((_, index, all) => all.slice(0, index + 1).every((each) => each.isPossible)),
    /** The figures of what is left of a stretch of time. @type {(from: number, to: number) => import('../outlook/span.js').Span} */
    span: (from, to) => spanOf(outlook, rest(from, to).start, rest(from, to).end),
    /** Its findings. @type {(from: number, to: number) => import('../outlook/findings.js').Findings} */
    found: (from, to) => findingsOf(outlook, rest(from, to)),
    /** The official ones of the time that the text is about. */
    warnings: warningsDuring(outlook.warnings, day?.rest.start ?? now, day?.rest.end ?? until),
    plan: nextPlan(outlook, plans, until),
    /** Worked out only for a text that asks. */
    get week() {
      return (week ??= weekOf(outlook));
    },
    night: nightOf(outlook),
    storm: stormRisk(outlook),
  };
}
