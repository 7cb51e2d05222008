/** @import { Clause, Mention } from './clauses.js' */
/** @import { Span, Spans } from './spans.js' */
import { continuesList, endsOnTerm } from './clauses.js';
import { NO_SUBJECT } from './grammar.js';
import { HEAVY_RAIN, LIGHT_RAIN, PLAIN_RAIN } from './terms/fall.js';

/**
 * One thing said of one time. Where English leaves the time open, any of the readings will do.
 * @typedef {object} Statement
 * @property {Mention} mention
 * @property {Clause} clause
 * @property {Span[]} readings
 * @property {boolean} isTimed The clause names the time itself.
 */

/** @typedef {{ clause: Clause, own: Span[], carried: Span | undefined }} Placed */

const SEQUELS = ['then', 'before', 'until', 'till', 'ahead of'];
const OPENERS = ['after', 'once'];

/** Once a text has named the rain's end, "a dry night" means what is left of it. @param {Span} span @param {Spans} spans @returns {Span} */
function afterRain(span, { instant }) {
  const [from, end, to] = [span.core[0], /** @type {const} */ ('rainEnd'), span.core[1]].map(instant);
  const isSplit =
    !['figure', 'now', 'day'].includes(span.name) &&
    span.relation !== 'throughout' &&
    from < end &&
    end < (from + to) / 2;
  return isSplit ? { ...span, core: ['rainEnd', span.core[1]] } : span;
}

/** Gives each clause the spans that it names, and the last one named before it. @param {Clause[]} clauses @param {Spans} spans @returns {Placed[]} */
export function placeClauses(clauses, spans) {
  /** @type {Span | undefined} */
  let carried;
  let hasEnded = false;
  return clauses.map((clause) => {
    const looksBack = /\b(rest of|remainder of|afterwards?|after that|(until|before) then)\b/.test(
      clause.text,
    );
    if (!clause.joiner && !carried?.tomorrow && !looksBack) carried = undefined;
    const own = spans.named(clause.times, carried).map((span) => (hasEnded ? afterRain(span, spans) : span));
    const placed = { clause, own, carried };
    hasEnded ||= clause.times.some(({ figure }) => figure === 'rainEnd');
    carried = placed.own.at(-1) ?? carried;
    return placed;
  });
}

/** The time named at the end of a list: "dry, bright and mild this afternoon". @param {Placed[]} placed @param {number} index @returns {Span[]} */
function listTime(placed, index) {
  const next = placed[index + 1];
  if (!next || !next.clause.joiner) return [];
  if (isBareTime(next.clause) && next.clause.joiner === ',') return next.own;
  if (!endsOnTerm(placed[index].clause) || !continuesList(next.clause)) return [];
  const sharesVerb = !next.clause.change || placed[index].clause.change === next.clause.change;
  return sharesVerb ? (next.own.length ? next.own : listTime(placed, index + 1)) : [];
}

/** As in "dry today and tomorrow". @param {Clause} clause */
const isBareTime = ({ mentions, times, rest, text, change }) =>
  !mentions.length && times.length > 0 && !rest && !change && !/\{(?!\w+(?:Start|End|Time))/.test(text);

/** The ways to read a clause that names no time. @param {Placed[]} placed @param {number} index @param {Mention} mention @param {Spans} spans @returns {Span[]} */
function impliedTimes(placed, index, { term, negated }, spans) {
  const { clause, carried } = placed[index];
  const previous = placed[index - 1];
  const rest = placed.slice(index + 1);
  const sentenceEnd = rest.findIndex((each) => !each.clause.joiner);
  const ahead = sentenceEnd < 0 ? rest : rest.slice(0, sentenceEnd);

  if (term.family === 'advice') {
    if (negated) return [carried?.tomorrow ? carried : spans.whole];
    return [spans.whole, ...(carried ? [carried] : []), ...(ahead[0]?.own ?? [])];
  }
  const listed = listTime(placed, index);
  const opener = placed
    .slice(0, index + 1)
    .findLast((each) => !continuesList(each.clause) || each.own.length);
  if (opener && !opener.own.length && SEQUELS.includes(opener.clause.joiner) && !listed.length) {
    return [spans.following(carried)];
  }
  if (listed.length) return carried && continuesList(clause) ? [carried, ...listed] : listed;
  if (carried && clause.joiner === 'when' && carried.name === 'figure' && carried.relation === 'until') {
    return [spans.following(carried)];
  }
  if (carried && continuesList(clause) && (!clause.rest || isBareTime(previous.clause))) {
    return previous.clause.change === 'ends' ? [spans.following(), carried] : [carried];
  }
  if (carried && previous.clause.times.some(({ name }) => name === 'otherwise')) return [carried];
  if (carried?.tomorrow && clause.joiner) return [carried, spans.tomorrow];

  const readings = [spans.whole, ...(carried ? [carried] : [])];
  const sequel = ahead.find((each) => !continuesList(each.clause) || each.clause.change);
  if (sequel && SEQUELS.includes(sequel.clause.joiner) && clause.change !== 'starts') {
    const liesAhead =
      term.family === 'fall' || term.family === 'storm' || /in(doors|side)|shelter|cover/.test(clause.text);
    return liesAhead && !negated && sequel.clause.joiner !== 'then'
      ? readings
      : [spans.first, ...readings.slice(1)];
  }
  if (
    clause.joiner === 'leaving' ||
    (previous && clause.joiner && OPENERS.includes(previous.clause.joiner))
  ) {
    readings.push(spans.following(carried));
  }
  if (ahead[0] && OPENERS.includes(ahead[0].clause.joiner)) readings.push(spans.following(ahead[0].own[0]));
  if (!carried && ahead[0]?.clause.joiner === 'with')
    readings.push(...ahead[0].own.filter((span) => span.name === 'day'));

  // "It is cold" may be about now. So may "it is dry", if the text goes on to say what changes.
  const changesLater = rest.some(
    (each) =>
      each.clause.change ||
      each.clause.mentions.some((other) => other.term.family === 'fall' && !other.negated && each.own.length),
  );
  const isOfRain = term.yes?.flat().some(({ of }) => of === 'notDry' || of === 'wet');
  // "Winds are light" or "the air is stable" reassures about more than now, unless the text goes on to qualify it.
  const reassures =
    term.yes
      ?.flat()
      .every(({ of, take, atLeast }) => take === 'max' && atLeast === undefined && of !== 'notDry') &&
    !rest.some((each) => each.own.length);
  const isFuture = /\b(will|stay(s|ing)?|remain(s|ing)?|ahead|expect)\b/.test(clause.text);
  if (
    OPENERS.includes(clause.joiner) ||
    (!isFuture && (changesLater || (!isOfRain && !negated && term.family !== 'opinion' && !reassures)))
  )
    readings.push(spans.first);
  if (
    !negated &&
    [clause, ahead[0]?.clause].some((each) => /\{(low|tonightLow)\}/.test(each?.text ?? '')) &&
    !isOfRain
  )
    readings.push(spans.tonight);
  return readings;
}

/** What a clause without a subject of its own is about: "rain arrives, then clears". @param {Placed[]} placed @param {number} index @returns {Mention[]} */
function borrowedMentions(placed, index) {
  const { clause } = placed[index];
  const earlier = placed.slice(0, index).map((each) => each.clause);
  const negated = clause.negation !== null;
  if (isBareTime(clause) && clause.joiner) {
    const source = earlier.findLast((each) => !isBareTime(each));
    return source?.mentions.map((mention) => ({ ...mention, negated: mention.negated !== negated })) ?? [];
  }
  const opensOnVerb =
    clause.joiner &&
    /^(sticks|hangs|lasts|lingers|continues|persists|clears|ends|eases|returns)\b/.test(clause.text);
  if (!clause.change || !(opensOnVerb || NO_SUBJECT.test(clause.rest))) return [];
  const subject = earlier
    .flatMap((each) => each.mentions)
    .findLast(({ term, negated }) => term.changes && !negated);
  const namesRain = clause.times.some(({ figure }) => figure?.startsWith('rain'));
  // Rain that "is heavy now and lasts all night" need not be heavy all night.
  if (subject?.term === HEAVY_RAIN && clause.change === 'lasts')
    return [{ ...subject, term: PLAIN_RAIN, negated }];
  if (subject && (!namesRain || subject.term.family === 'fall')) return [{ ...subject, negated }];
  return namesRain ? [{ term: PLAIN_RAIN, text: clause.text, start: 0, end: 0, negated }] : [];
}

/**
 * In "a wet morning precedes a sunny afternoon", each term belongs to the time nearest it.
 * @param {Mention} mention @param {Clause} clause @param {Span[]} own
 */
function spansOf(mention, { mentions, times }, own) {
  const parts = times.filter(({ hours, name }) => hours && name !== 'day');
  if (mentions.length < 2 || own.length < 2 || parts.length !== own.length) return own;
  const distances = parts.map(({ start, text }) =>
    Math.max(start - mention.end, mention.start - start - text.length),
  );
  return [own[distances.indexOf(Math.min(...distances))]];
}

/** @param {Placed[]} placed @param {Spans} spans @returns {Statement[]} */
export function statementsOf(placed, spans) {
  const namesWetTime = placed.some(
    ({ clause, own }) =>
      clause.text.includes('{rainStart}') ||
      (own.some(({ name, tomorrow }) => name !== 'day' && !tomorrow) &&
        clause.mentions.some(
          ({ term, negated }) => !negated && (term.family === 'fall' || term.covers?.includes('heavyRain')),
        )),
  );
  // "A dry day, with rain this evening" means the daytime.
  const withDaytime = (/** @type {Statement} */ statement) => {
    const { readings, mention, clause } = statement;
    const isOfToday =
      readings.some(({ name, tomorrow }) => name === 'day' && !tomorrow) &&
      !/\b(all|throughout|whole|entire)\b/.test(clause.text);
    return namesWetTime && isOfToday && mention.term.family !== 'fall'
      ? { ...statement, readings: [...readings, spans.daytime] }
      : statement;
  };
  const turnsHeavy = placed.some(({ clause }) =>
    clause.mentions.some(({ term, negated }) => term === HEAVY_RAIN && !negated),
  );
  return placed
    .flatMap(({ clause, own }, index) =>
      (clause.mentions.length ? clause.mentions : borrowedMentions(placed, index)).flatMap((said) => {
        const mention = turnsHeavy && said.term === LIGHT_RAIN ? { ...said, term: PLAIN_RAIN } : said;
        const isEvent = (/** @type {Mention} */ { term }) =>
          term.family === 'fall' || term.family === 'storm';
        // In "sunshine sparks storms from {thunderTime}", the time is the storms' alone.
        if (own[0]?.name === 'figure' && !said.term.family && clause.mentions.some(isEvent)) {
          return [{ mention, clause, readings: [own[0], spans.whole, spans.first], isTimed: false }];
        }
        return own.length
          ? spansOf(said, clause, own).map((span) => ({
              mention,
              clause,
              readings: [span],
              isTimed: /** @type {boolean} */ (true),
            }))
          : [{ mention, clause, readings: impliedTimes(placed, index, mention, spans), isTimed: false }];
      }),
    )
    .map(withDaytime);
}
