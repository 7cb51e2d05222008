// Answers a query from the outlooks of its places.
/** @import { Plan, Slot, Verdict } from '../../contract/plans.js' */
/** @import { Query } from '../../contract/questions.js' */
/** @import { Seen } from '../looks.js' */
/** @import { MeasureId } from '../measures.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { Preferences, Reader } from '../types.js' */
/** @import { Part } from './spans.js' */
/** @import { So } from './topics.js' */
import { describeModels, describeRanges } from '../blend/sureness.js';
import { describeChange, lookBefore, lookOfDay } from '../looks.js';
import { WEEK } from '../outlook/dayDetail.js';
import { datesOf, dayOf } from '../outlook/days.js';
import { comingWindows } from '../plans/windows.js';
import { formatPlanWindow, reasonOf, VERDICT_NAMES } from '../plans/words.js';
import { readerOf } from '../reader.js';
import { DAY, formatDate } from '../time.js';
import { formatPercent, rainUnitOf, pressureUnitOf } from '../units.js';
import { describeWarning, isDangerToLife, warningsDuring } from '../warnings.js';
import { answerPast, answerWhen } from './changes.js';
import { answerGoingOut, verdictsIn } from './goingOut.js';
import { answerTopic, answerWhich, spanLeft } from './overParts.js';
import { spansOf, titleOf } from './spans.js';
import { opposite } from './topics.js';

/** @typedef {{ title: string, text: string, level?: Verdict['level'], slot?: Slot, date?: string, placeId?: string }} Row */

/**
 * @typedef {object} Answer
 * @property {So} [so] The yes, no or maybe that comes first.
 * @property {string} text
 * @property {string} [note] How sure it is.
 * @property {Row[]} [rows]
 * @property {{ measure: MeasureId, start: number, end: number }} [chart]
 * @property {Slot} [slot] A time to make a plan of.
 * @property {string[]} [warnings] The official ones of that time, whatever was asked.
 */

/**
 * A place that a question is about. `cover` says whether a lack of official warnings can be trusted.
 * @typedef {{ name: string, id?: string, outlook: Outlook, cover: 'checked' | 'unchecked' | 'none' | 'unsaved', seen?: Seen }} Subject
 */

/** @typedef {{ preferences: Preferences, plan?: Plan }} Asker */

/** What the app does not know, in one honest line each. */
export const DECLINED = /** @type {Partial<Record<Query['topic'], string>>} */ ({
  other: 'I only know the weather forecast, and could not read that as a question about it.',
  climate: 'The app holds a forecast for 16 days, and no climate records.',
  sea: 'The app has no forecast of waves, tides or the water.',
  roads:
    'The app does not know the state of roads, or what is closed. It can say whether snow or ice is forecast.',
});

const NO_WARNINGS = {
  checked: 'There is no official warning for that time.',
  unchecked: 'Official warnings could not be checked just now.',
  none: 'The app has no official warnings for this country.',
  unsaved: 'Official warnings are read only for saved places.',
};

/** What each unit that can be asked for changes. */
const UNITS = /** @type {Record<NonNullable<Query['unit']>, Partial<Preferences>>} */ ({
  ...{
    c: { units: 'metric' },
    f: { units: 'imperial' },
    hpa: { pressureUnit: 'hpa' },
    inhg: { pressureUnit: 'inhg' },
  },
  ...{ mm: { rainUnit: 'mm' }, cm: { rainUnit: 'mm' }, in: { rainUnit: 'in' } },
  ...Object.fromEntries(['kmh', 'mph', 'ms', 'kn', 'bft'].map((windUnit) => [windUnit, { windUnit }])),
});

/**
 * @param {Preferences} preferences
 * @param {Query} query
 * @returns {Preferences}
 */
export const inUnitOf = (preferences, { unit }) =>
  unit
    ? {
        ...preferences,
        rainUnit: rainUnitOf(preferences),
        pressureUnit: pressureUnitOf(preferences),
        ...UNITS[unit],
      }
    : preferences;

/**
 * The parts that a question is about: its plan's windows on the days that it names, or else the times that it names.
 * @param {Query} query
 * @param {Pick<Reader, 'now' | 'zone' | 'hour12'>} clock
 * @param {Plan} [plan]
 * @returns {Part[]}
 */
export function partsAsked(query, clock, plan) {
  const parts = spansOf(query, clock);
  if (!plan || query.form === 'bestTime' || parts.some(({ kind }) => kind === 'moment')) return parts;
  const ways = comingWindows(plan, clock.zone, clock.now).filter(
    ({ isBack = false }) => isBack === (query.isBack ?? isBack),
  );
  const named = ways.filter(({ start, end }) => parts.some((part) => start < part.end && end > part.start));
  const windows = query.whens.length > 0 || query.form === 'eachDay' ? named : ways.slice(0, 1);
  const chosen = windows.map((window) => ({
    ...window,
    name: formatPlanWindow(window, clock),
    kind: /** @type {const} */ ('hours'),
    isChosen: true,
  }));
  return chosen.length > 0 ? chosen : parts;
}

/**
 * How sure a day is, or what has changed about it.
 * @param {Query} query
 * @param {Subject} subject
 * @param {Part} part
 * @param {Reader} reader
 * @returns {Answer}
 */
function answerAboutForecast(query, { outlook, seen }, part, reader) {
  const day = dayOf(outlook, part.date) ?? dayOf(outlook, datesOf(outlook)[0]);
  if (!day) return { text: 'The forecast does not have that day.' };
  if (query.topic === 'changed') {
    const look = lookOfDay(outlook, day);
    const before = seen && lookBefore(seen, look);
    if (!before)
      return {
        text: 'This phone has not shown that day on an earlier one, so there is nothing to compare it with.',
      };
    const change = describeChange(before, look[1], reader);
    return change
      ? { so: 'yes', text: change }
      : { so: 'no', text: `Nothing that matters has changed since ${formatDate(before.seenOn)}.` };
  }
  const { chance } = spanLeft(outlook, part, query);
  const ranges = describeRanges(outlook, day, reader);
  const lines = [
    chance !== null && `The chance of rain or snow is ${formatPercent(chance)} at its highest.`,
    ranges && `${ranges}, 8 times in 10.`,
    describeModels(outlook, day, reader)?.sentence,
  ];
  return { text: lines.filter(Boolean).join(' ') || 'The forecast does not say how sure that is.' };
}

/**
 * @param {Query} query
 * @param {Subject[]} subjects
 * @param {Asker} asker
 * @returns {Answer}
 */
function answerAhead(query, subjects, asker) {
  const { preferences, plan } = asker;
  const [subject] = subjects;
  const { outlook } = subject;
  const reader = readerOf({ outlook, preferences });
  const all = partsAsked(query, reader, plan);
  const last = datesOf(outlook).at(-1);
  const parts = all.filter(({ end, date }) => end > outlook.now && last !== undefined && date <= last);
  const isSunTime = query.topic === 'sunrise' || query.topic === 'sunset';
  if (all.length === 0 && query.whens.some(({ date }) => date))
    return { text: 'The calendar has no such day.' };
  if (
    all.length > 0 &&
    !isSunTime &&
    (query.isPast || all.every(({ end }) => end <= outlook.now)) &&
    all[0].start < outlook.now &&
    all[0].name !== 'now'
  )
    return answerPast({ outlook, reader, query }, { start: all[0].start, end: all[all.length - 1].end });
  if (parts.length === 0)
    return {
      text: `The forecast reaches ${last ? formatDate(last) : 'no further'}, and holds no climate records.`,
    };

  const span = { start: Math.max(outlook.now, parts[0].start), end: parts[parts.length - 1].end };
  const warnings = subjects.flatMap(({ name, outlook: each }) =>
    warningsDuring(each.warnings, span.start, span.end).map(
      (warning) =>
        `${subjects.length > 1 ? `${name}: ` : ''}${describeWarning(warning, readerOf({ outlook: each, preferences }))}`,
    ),
  );
  const notes = [
    parts.length < all.length &&
      all[all.length - 1].date > String(last) &&
      `The forecast reaches ${formatDate(String(last))}.`,
    span.start > outlook.now + WEEK * DAY && !isSunTime && 'This is an early outlook, and may well change.',
  ];

  /** @returns {Answer} */
  function ofItsKind() {
    if (query.topic === 'warning' || query.topic === 'cyclone') {
      const danger = warningsDuring(outlook.warnings, span.start, span.end).find(isDangerToLife);
      if (danger && query.topic === 'cyclone')
        return { text: `There is an official ${danger.name}. Follow its instructions.` };
      const own =
        query.topic === 'cyclone' ? 'The app does not forecast tornadoes, hurricanes or floods itself. ' : '';
      const covers = [...new Set(subjects.map(({ cover }) => cover))];
      const so =
        warnings.length > 0 ? 'yes' : covers.every((cover) => cover === 'checked') ? 'no' : 'unknown';
      const text =
        warnings.length > 0
          ? `The official ${warnings.length > 1 ? 'warnings are' : 'warning is'} shown here.`
          : NO_WARNINGS[covers.find((cover) => cover !== 'checked') ?? 'checked'];
      return { so: own ? undefined : so, text: own + text };
    }
    if (query.topic === 'sure' || query.topic === 'changed')
      return answerAboutForecast(query, subject, parts[0], reader);
    if (subjects.length > 1) {
      const candidates = subjects.flatMap((each) =>
        partsAsked(query, readerOf({ outlook: each.outlook, preferences }))
          .filter(({ end }) => end > outlook.now)
          .map((part) => ({
            subject: each,
            part,
            title: parts.length > 1 ? `${each.name} ${part.name}` : each.name,
          })),
      );
      return answerWhich(query, candidates, asker);
    }
    const terms = plan ?? { activity: query.activity ?? 'walk' };
    const isForATime =
      query.form === 'bestTime' && (query.activity || ['weather', 'dry'].includes(query.topic));
    if (
      query.topic === 'activity' ||
      isForATime ||
      (query.activity && ['weather', 'dry'].includes(query.topic) && query.form === 'bestDay')
    )
      return answerGoingOut({ outlook, reader, query, terms }, parts);
    if (isSunTime)
      return answerTopic(
        query,
        subject,
        query.whens.length > 0
          ? parts
          : [nextSunPart(query.topic === 'sunrise' ? 'sunrise' : 'sunset', parts, outlook)],
        preferences,
      );
    const timed =
      (query.form === 'starts' || query.form === 'stops') && answerWhen({ outlook, reader, query }, parts);
    if (timed) return timed;
    if (
      parts.length > 1 &&
      (query.join === 'or' ||
        (query.whens.length > 0 && ['most', 'least'].includes(query.form)) ||
        query.form === 'bestDay')
    )
      return answerWhich(
        query,
        parts.map((part) => ({ subject, part, title: titleOf(part) })),
        asker,
      );
    const answered = answerTopic(query, subject, parts, preferences);
    const [verdict] =
      query.activity && parts.length === 1 && parts[0].kind === 'moment'
        ? verdictsIn({ outlook, reader, query, terms }, parts[0])
        : [];
    return verdict
      ? {
          ...answered,
          note: `All in all it is ${VERDICT_NAMES[verdict.level]} for that. ${reasonOf(verdict, reader)}`,
        }
      : answered;
  }
  const answered = ofItsKind();
  return { ...answered, warnings, note: [answered.note, ...notes].filter(Boolean).join(' ') || undefined };
}

/**
 * With no day named, the sunrise or sunset that is meant is the next.
 * @param {'sunrise' | 'sunset'} kind
 * @param {Part[]} parts
 * @param {Outlook} outlook
 */
const nextSunPart = (kind, parts, { summaries, now }) =>
  parts.find(
    ({ date, kind: own }) =>
      own === 'day' && (summaries.find((day) => day.date === date)?.[kind] ?? Infinity) > now,
  ) ?? parts[0];

/**
 * @param {Query} query
 * @param {Subject[]} subjects At least one.
 * @param {Asker} asker
 * @returns {Answer}
 */
export function answerOf(query, subjects, asker) {
  const declined = DECLINED[query.topic];
  if (declined) return { text: declined };
  if (query.form === 'plan') return { text: 'That can be a plan. Nothing is saved until you save its form.' };
  const cannotCompare =
    query.isPast || ['sure', 'changed'].includes(query.topic) || ['starts', 'stops'].includes(query.form);
  if (subjects.length > 1 && cannotCompare) {
    const answers = subjects.map((subject) => ({ subject, ...answerOf(query, [subject], asker) }));
    return {
      text: 'Here is each place.',
      rows: answers.map(({ subject, text }) => ({ title: subject.name, text })),
      warnings: answers.flatMap(({ subject, warnings = [] }) =>
        warnings.map((each) => `${subject.name}: ${each}`),
      ),
    };
  }
  const { so, ...answered } = answerAhead(query, subjects, {
    ...asker,
    preferences: inUnitOf(asker.preferences, query),
  });
  const isTurned =
    query.topic === 'dry' ||
    (query.form === 'okay' && !['activity', 'sun', 'warm', 'weather', 'changed'].includes(query.topic));
  const isAsked = query.form === 'whether' || query.form === 'okay';
  return { ...answered, so: isAsked && so !== 'unknown' ? (isTurned ? opposite(so) : so) : undefined };
}
