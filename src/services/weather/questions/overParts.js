// Puts together what a topic says of several days or places.
/** @import { Query } from '../../contract/questions.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { Preferences } from '../types.js' */
/** @import { Answer, Asker, Subject } from './answer.js' */
/** @import { Part } from './spans.js' */
/** @import { So, Told } from './topics.js' */
import { describeRanges } from '../blend/sureness.js';
import { capitalised, listed } from '../findingWords.js';
import { dayOf } from '../outlook/days.js';
import { highest, lowest } from '../outlook/runs.js';
import { spanOf } from '../outlook/span.js';
import { formatPlanWindow, reasonOf } from '../plans/words.js';
import { rainLine } from '../rainLine.js';
import { readerOf } from '../reader.js';
import { MINUTE } from '../time.js';
import { costOf, verdictsIn } from './goingOut.js';
import { titleOf } from './spans.js';
import { tell, TOPICS } from './topics.js';

/**
 * The figures of what is left of a part.
 * @param {Outlook} outlook
 * @param {Part} part
 * @param {Query} query
 */
export function spanLeft(outlook, { start, end, kind, name, date }, { topic }) {
  const day = kind === 'day' && dayOf(outlook, date);
  // "Is it raining?" is about this minute, but an umbrella is for the hour that follows.
  const isThisMinute =
    name === 'now' && ['wet', 'rain', 'snow', 'thunder', 'hail', 'fog', 'sun', 'cloud'].includes(topic);
  return day ? day.rest : spanOf(outlook, Math.max(start, outlook.now), isThisMinute ? start + MINUTE : end);
}

/** @type {(subject: Subject, part: Part, query: Query, preferences: Preferences) => Told} */
const tellAt = ({ outlook }, part, query, preferences) =>
  tell({
    outlook,
    reader: readerOf({ outlook, preferences }),
    query,
    part,
    span: spanLeft(outlook, part, query),
  });

/**
 * Which of some places, days or both has the most or the least of something.
 * @param {Query} query
 * @param {{ subject: Subject, part: Part, title: string }[]} candidates
 * @param {Asker} asker
 * @returns {Answer}
 */
export function answerWhich(query, candidates, { preferences, plan }) {
  const terms =
    plan ?? (query.topic === 'activity' && query.activity ? { activity: query.activity } : undefined);
  const rows = candidates.map(({ subject, part, title }) => {
    const [{ outlook, id: placeId }, { date }] = [subject, part];
    if (!terms || query.topic !== 'activity') {
      const { text, score = null } = tellAt(subject, part, { ...query, form: 'whether' }, preferences);
      return { title, text: `${text}.`, score, date, placeId };
    }
    const reader = readerOf({ outlook, preferences });
    const verdict = lowest(verdictsIn({ outlook, reader, query, terms }, part), (each) =>
      costOf(each, terms),
    );
    const text = verdict
      ? `${capitalised(formatPlanWindow(verdict, reader))}. ${reasonOf(verdict, reader)}`
      : 'Not known.';
    return {
      title,
      text,
      level: verdict?.level,
      score: verdict && verdict.level !== 'poor' ? -Number(costOf(verdict, terms)) : null,
      date,
      placeId,
    };
  });
  const { most = query.topic === 'activity' ? 'best' : undefined, least } = TOPICS[query.topic] ?? {};
  // Nobody asks for the best day for rain.
  const wantsLeast =
    (query.form === 'least') !== (query.topic === 'dry') ||
    (['bestDay', 'bestTime'].includes(query.form) &&
      !['weather', 'sun', 'temp', 'warm', 'hot', 'warmer', 'activity', 'snow'].includes(query.topic));
  const word = wantsLeast ? least : most;
  const sign = wantsLeast ? -1 : 1;
  const ranked = [...rows].sort((a, b) =>
    b.score === null ? -1 : a.score === null ? 1 : sign * (b.score - a.score),
  );
  const leader = highest(rows, ({ score }) => (score === null ? null : sign * score));
  const tied = rows.filter(({ score, text }) => score === leader?.score || text === leader?.text);
  const isOpen = word !== 'best' && rows.some(({ score }) => score === null);
  let text = `${listed(tied.slice(0, 3).map(({ title }) => title))}${tied.length > 3 ? ' among others' : ''} ${tied.length > 1 ? 'are' : 'is'} the ${word}${isOpen ? ' of those that are known' : ''}.`;
  if (!word) text = 'Here is each.';
  else if (!leader)
    text = word === 'best' ? 'None is both dry and safe then.' : 'The forecast does not have that for these.';
  else if (tied.length === rows.length) text = 'There is nothing between them.';
  return { text, rows: word && candidates.length > 2 && query.isEverywhere ? ranked.slice(0, 5) : rows };
}

/**
 * A topic at one place: in a line for one part, and as a list for several.
 * @param {Query} query
 * @param {Subject} subject
 * @param {Part[]} parts
 * @param {Preferences} preferences
 * @returns {Answer}
 */
export function answerTopic(query, subject, parts, preferences) {
  const { outlook } = subject;
  const told = parts.map((part) => ({ part, ...tellAt(subject, part, query, preferences) }));
  const [{ part, so, text }] = told;
  const measure = TOPICS[query.topic]?.chart;
  if (told.length === 1) {
    const { headline, details } = rainLine(outlook, preferences.hour12);
    const isRainNow =
      part.name === 'now' && ['wet', 'rain', 'snow'].includes(query.topic) && !query.threshold;
    const day =
      part.kind === 'day' &&
      measure === 'temp' &&
      TOPICS[query.topic]?.most?.match(/warm|cold/) &&
      dayOf(outlook, part.date);
    const ranges = day && describeRanges(outlook, day, preferences);
    return {
      so,
      text: `${isRainNow ? [headline, ...details].join('. ') : text}.`,
      note: ranges ? `${ranges}.` : undefined,
      chart: measure && so !== 'unknown' ? { measure, start: part.start, end: part.end } : undefined,
    };
  }
  const overall = /** @type {const} */ (['yes', 'maybe', 'unknown', 'no']).find((each) =>
    told.some((one) => one.so === each),
  );
  const when = (/** @type {So} */ each) =>
    listed(
      told
        .filter((one) => one.so === each)
        .map((one, index) => (index ? one.part.name.replace(/^on /, '') : one.part.name)),
    );
  const isFound = !query.threshold && TOPICS[query.topic]?.warned && !['hot', 'cold'].includes(query.topic);
  const subjectOf = isFound
    ? ({ wind: 'It is windy', wet: 'It is wet', dry: 'It is wet', umbrella: 'It is wet' }[
        /** @type {'wet'} */ (query.topic)
      ] ?? `${TOPICS[query.topic]?.name} is forecast`)
    : 'The answer is yes';
  const isAsked = query.form === 'whether' || query.form === 'okay' || isFound;
  const sentences = [
    when('yes') && `${subjectOf} ${when('yes')}.`,
    when('maybe') && `${when('yes') ? 'It is also' : 'It is'} possible ${when('maybe')}.`,
  ];
  const isSame = told.every((one) => one.text === text);
  const summary =
    (isAsked && sentences.filter(Boolean).join(' ')) ||
    (isAsked && overall === 'no' ? 'None of those days has it.' : 'Here is each day.');
  if (isSame) return { so: overall, text: `${text}.` };
  return {
    so: overall,
    text: summary,
    rows: told.map((one) => ({ title: titleOf(one.part), text: `${one.text}.`, date: one.part.date })),
  };
}
