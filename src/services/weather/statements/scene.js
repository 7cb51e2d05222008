/** @import { Family } from '../falls.js' */
/** @import { EventType, Outlook } from '../outlook/types.js' */
/** @import { PlanFields } from '../../contract/plans.js' */
/** @import { WeekDay } from '../outlook/week.js' */
import { dayDetail } from '../outlook/dayDetail.js';
import { daysOf, nightOf } from '../outlook/days.js';
import { lowest } from '../outlook/runs.js';
import { spanOf, stepsIn } from '../outlook/span.js';
import { episodesOf } from '../outlook/spells.js';
import { stormRisk } from '../outlook/storm.js';
import { UNSETTLED, weekOf } from '../outlook/week.js';
import { judge } from '../plans/verdict.js';
import { nextWindow } from '../plans/windows.js';
import { clockOn, HOUR, localDate, offsetAt, DAY, MINUTE } from '../time.js';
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
  const next = lowest(plans, (plan) =>
    plan.isPaused ? null : (nextWindow(plan, outlook.zone, outlook.now)?.start ?? null),
  );
  const judged = next && judge(outlook, next);
  return judged && judged.window.start < until ? judged : null;
}

/**
 * The outlook as statements ask about it.
 * @param {Outlook} outlook
 * @param {number} reach How far ahead the text looks.
 * @param {Subject} [subject]
 */
export function sceneOf(outlook, reach, { date, plans = [] } = {}) {
  const { now, zone, present, air } = outlook;
  const until = now + reach;
  const at = clockOn(localDate(now, zone), zone);
  const hour = ((now + offsetAt(now, zone) * MINUTE) % DAY) / HOUR;
  const episodes = episodesOf(outlook);
  /** @type {WeekDay[] | undefined} */
  let week;
  const day = date === undefined ? undefined : dayDetail(outlook, date);

  /**
   * What is left of a stretch of time.
   * @param {number} from
   * @param {number} to
   */
  const span = (from, to) => spanOf(outlook, Math.max(from, now), Math.max(to, now + 1));

  /**
   * @param {EventType} type
   * @param {number} [before]
   */
  const events = (type, before = until) =>
    outlook.events.filter((each) => each.type === type && each.start < before);

  return {
    outlook,
    now,
    until,
    present,
    air,
    /** The place's clock, as in 14.5 for 14:30. */
    hour,
    /** The instant of an hour on today's clock; 30 is 06:00 tomorrow. */
    at,
    span,
    events,
    episodes,
    days: daysOf(outlook, 7),
    day,
    /** The official ones of the time that the text is about. */
    warnings: warningsDuring(outlook.warnings, day?.rest.start ?? now, day?.rest.end ?? until),
    plan: nextPlan(outlook, plans, until),
    /** Worked out only for a text that asks. */
    get week() {
      return (week ??= weekOf(outlook));
    },
    night: nightOf(outlook),
    storm: stormRisk(outlook),
    /** The next stretch in which people are up and about: the rest of today, or from the evening on, tomorrow. */
    daytime: hour < 18 ? span(at(6), at(21)) : span(at(30), at(45)),

    /**
     * The precipitation within reach.
     * @param {Family} family
     */
    falling: (family) => episodes.filter((each) => each.family === family && each.start < until),

    /**
     * Whether the sun is up throughout.
     * @param {number} from
     * @param {number} to
     */
    isLight: (from, to) =>
      outlook.summaries.some(({ sunrise, sunset, polar, ...day }) =>
        polar
          ? polar === 'day' && day.date === localDate(from, zone)
          : sunrise !== null && sunset !== null && sunrise <= from && to <= sunset,
      ),

    /**
     * Whether a reader may be sent outside: it is known to stay dry, with no hazard and no bad air.
     * @param {number} from
     * @param {number} to
     */
    isInviting: (from, to) =>
      from < to &&
      stepsIn(outlook, from, to).length > 0 &&
      span(from, to).isDry &&
      (span(from, to).chance ?? 0) < UNSETTLED &&
      !(present.ending && from < now + HOUR / 4) &&
      warningsDuring(outlook.warnings, from, to).length === 0 &&
      !outlook.events.some(
        ({ type, start, end }) => type === 'air' || (type !== 'frost' && start < to && end > from),
      ),
  };
}
