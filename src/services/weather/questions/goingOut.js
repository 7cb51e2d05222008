// Answers about an activity: how it fares at a time, and when it fares best. They are the verdicts that a plan would get.
/** @import { Verdict } from '../../contract/plans.js' */
/** @import { Query } from '../../contract/questions.js' */
/** @import { Interval, Outlook } from '../outlook/types.js' */
/** @import { Terms } from '../plans/ownLimits.js' */
/** @import { Reader } from '../types.js' */
/** @import { Answer, Row } from './answer.js' */
/** @import { Part } from './spans.js' */
import { capitalised } from '../findingWords.js';
import { lowest } from '../outlook/runs.js';
import { ACTIVITIES } from '../plans/activities.js';
import { isByDaylight, isClearOfThunder, weightOf } from '../plans/judge.js';
import { limitsOf } from '../plans/ownLimits.js';
import { verdictOf } from '../plans/verdict.js';
import { slotOf } from '../plans/windows.js';
import { formatPlanWindow, reasonOf, VERDICT_NAMES } from '../plans/words.js';
import { ceilTo, HOUR, localHour, MINUTE, SLOT } from '../time.js';
import { titleOf } from './spans.js';

const OFFERED = 3;

/** Where there is no daylight to go by, people are out between these hours. */
const AWAKE = { from: 6, to: 22 };

export const LEADS = /** @type {const} */ ({
  good: 'yes',
  mixed: 'maybe',
  poor: 'no',
  unknown: 'unknown',
  tooEarly: 'unknown',
});

/** @typedef {{ outlook: Outlook, reader: Reader, query: Query, terms: Terms }} Outing */

/**
 * Lower is better. Among times with the same concerns, it is the drier, calmer and more comfortable one.
 * @param {Verdict} verdict
 * @param {Terms} terms
 */
export function costOf({ level, concerns, chance, feels, gust }, terms) {
  if (LEADS[level] === 'unknown') return null;
  const { heat, cold, calm } = limitsOf(terms);
  const comfortable = (cold[0] + 2 * heat[0]) / 3;
  const discomfort = Math.max(0, ...feels.map((each) => Math.abs(each - comfortable)));
  return 100 * weightOf(concerns) + (chance ?? 0) / 4 + discomfort + (calm ? 0 : (gust ?? 0) / 10);
}

/**
 * @param {Outing} outing
 * @param {Verdict} verdict
 * @returns {Row}
 */
export const rowOf = ({ reader }, verdict) => ({
  title: capitalised(formatPlanWindow(verdict, reader)),
  text: reasonOf(verdict, reader),
  level: verdict.level,
  slot: slotOf(verdict, reader.zone),
});

/**
 * The verdict of each window that fits in a part: by daylight, unless the part has no such window or was named.
 * @param {Outing} outing
 * @param {Part} part
 */
export function verdictsIn({ outlook, query, terms }, part) {
  const length = (query.minutes ?? 60) * MINUTE;
  const first = Math.max(part.start, ceilTo(outlook.now, SLOT));
  if (part.kind === 'moment')
    return [verdictOf(outlook, terms, { start: part.start, end: part.start + length })];
  /** @type {Interval[]} */
  const windows = [];
  for (
    let start = first;
    start + length <= part.end;
    start = ceilTo(start + 1 - part.start, HOUR) + part.start
  )
    windows.push({ start, end: start + length });
  const awake = windows.filter(({ start, end }) =>
    [start, end - 1].every(
      (time) => localHour(time, outlook.zone) >= AWAKE.from && localHour(time, outlook.zone) < AWAKE.to,
    ),
  );
  const light = part.kind === 'day' ? awake.filter((window) => isByDaylight(outlook, window)) : [];
  return (
    [light, awake, part.kind === 'day' ? [] : windows]
      .find((some) => some.length > 0)
      ?.map((window) => verdictOf(outlook, terms, window)) ?? []
  );
}

/**
 * The best of some verdicts that do not overlap. None is Poor, or within an hour of thunder.
 * @param {Outing} outing
 * @param {Verdict[]} verdicts
 * @param {number} count
 */
function bestOf({ outlook, terms }, verdicts, count) {
  const ranked = verdicts
    .filter(({ level }) => level === 'good' || level === 'mixed')
    .sort((a, b) => Number(costOf(a, terms)) - Number(costOf(b, terms)));
  /** @type {Verdict[]} */
  const best = [];
  for (const verdict of ranked) {
    const isApart = best.every(({ start, end }) => verdict.start >= end || verdict.end <= start);
    if (best.length < count && isApart && isClearOfThunder(outlook, verdict)) best.push(verdict);
  }
  return best;
}

/**
 * @param {Outing} outing
 * @param {Part[]} parts
 * @returns {Answer}
 */
export function answerGoingOut(outing, parts) {
  const { outlook, reader, query, terms } = outing;
  const [part] = parts;
  const isForTheBest = ['bestTime', 'bestDay', 'eachDay', 'starts'].includes(query.form);
  const isOneWindow =
    parts.length === 1 &&
    !isForTheBest &&
    (part.kind === 'moment' ||
      part.isChosen ||
      (query.whens[0]?.to !== undefined && query.whens[0].from !== undefined));
  if (isOneWindow) {
    const verdict = part.kind === 'moment' ? verdictsIn(outing, part)[0] : verdictOf(outlook, terms, part);
    const text = `${VERDICT_NAMES[verdict.level]} for your ${ACTIVITIES[terms.activity].noun}. ${reasonOf(verdict, reader)}`;
    return {
      so: LEADS[verdict.level],
      text,
      slot: slotOf(verdict, reader.zone),
      chart: { measure: limitsOf(terms).calm ? 'wind' : 'temp', ...part },
    };
  }

  if (part.isChosen) {
    const verdicts = parts.map((each) => verdictOf(outlook, terms, each));
    const [level, ...others] = new Set(verdicts.map((verdict) => verdict.level));
    const good = verdicts.filter((verdict) => verdict.level === 'good').length;
    const text = others.length
      ? `${good || 'None'} of its ${verdicts.length} times ${good > 1 ? 'are' : 'is'} Good.`
      : `${VERDICT_NAMES[level]} each time.`;
    return {
      so: others.length ? 'maybe' : LEADS[level],
      text,
      rows: verdicts.map((verdict) => rowOf(outing, verdict)),
    };
  }

  const byPart = parts.map((each) => ({ part: each, verdicts: verdictsIn(outing, each) }));
  const all = byPart.flatMap(({ verdicts }) => verdicts);
  const isByDay = parts.length > 1 && query.form !== 'bestTime';
  const best = bestOf(
    outing,
    isByDay ? byPart.flatMap(({ verdicts }) => bestOf(outing, verdicts, 1)) : all,
    OFFERED,
  );
  const leastBad = (/** @type {Verdict[]} */ verdicts) =>
    bestOf(outing, verdicts, 1)[0] ?? lowest(verdicts, (each) => costOf(each, terms)) ?? verdicts[0];
  if (all.length === 0) return { text: 'There is not enough of that time left for it.' };
  if (best.length === 0) {
    const closest = leastBad(all);
    const why =
      closest.level === 'poor' || LEADS[closest.level] === 'unknown'
        ? reasonOf(closest, reader)
        : 'Thunder is too near.';
    return LEADS[closest.level] === 'unknown'
      ? { so: 'unknown', text: why }
      : { so: 'no', text: `There is no good time then. ${why}` };
  }

  const [first] = best;
  const when = formatPlanWindow(first, reader);
  const answer = { so: LEADS[first.level], slot: slotOf(first, reader.zone) };
  if (query.form === 'eachDay' || query.join === 'or') {
    const days = byPart
      .filter(({ verdicts }) => verdicts.length > 0)
      .map((each) => ({ ...each, verdict: leastBad(each.verdicts) }));
    const good = days.filter(({ verdict }) => verdict.level === 'good').map((each) => titleOf(each.part));
    const text =
      query.join === 'or' || good.length === 0
        ? `${first.level === 'good' ? 'The best is' : 'None is Good. The least bad is'} ${when}.`
        : `Good: ${good.join(', ')}.`;
    return { ...answer, text, rows: days.map(({ verdict }) => rowOf(outing, verdict)) };
  }
  const text =
    first.level === 'good' ? `The best time is ${when}.` : `No time is Good. The least bad is ${when}.`;
  return { ...answer, text, rows: best.map((verdict) => rowOf(outing, verdict)) };
}

/**
 * What a question fills in of the plan form: the time that was picked, or else the habit that it states.
 * @param {Query} query
 * @param {Part[]} parts
 * @param {Reader['zone']} zone
 * @param {import('../../contract/plans.js').Slot} [picked]
 */
export function planAsked({ activity = 'walk', minutes = 60, whens }, [part], zone, picked) {
  if (picked) return { activity, ...picked };
  const weekdays = whens.flatMap((when) => when.weekday ?? (when.stretch === 'weekend' ? [0, 6] : []));
  const hasClock = whens.some((when) => 'at' in when || 'from' in when);
  const slot =
    part &&
    slotOf(
      { start: part.start, end: whens[0]?.to === undefined ? part.start + minutes * MINUTE : part.end },
      zone,
    );
  return { activity, date: part?.date, ...(hasClock && slot), weekdays: weekdays.join('') || undefined };
}
