/** @import { Claim, Test } from '../../../src/services/weather/insights/types.js' */
/** @import { Span, Spans } from './spans.js' */
/** @import { Statement } from './statements.js' */
/** @import { Bound, Meaning } from './terms/kit.js' */
import { HOUR } from '../../../src/services/weather/time.js';
import { mostly, moves } from './terms/kit.js';

/** How much of a stretch "all afternoon" must fill. */
const MOST = 0.6;

/** Keeps a bound and its opposite from both holding at the threshold. */
const MARGIN = 0.01;

/** The bounds of which one holds exactly when this one does not. @param {Bound} bound @returns {Bound[]} */
const opposites = ({ atLeast, atMost, ...rest }) => [
  ...(atLeast === undefined ? [] : [{ ...rest, atMost: atLeast - MARGIN }]),
  ...(atMost === undefined ? [] : [{ ...rest, atLeast: atMost + MARGIN }]),
];

/** Whether one moment can prove it. @param {Bound} bound */
const isEvent = ({ take, atLeast, atMost }) =>
  take === 'min' ? atLeast === undefined : take !== 'mean' && (atMost === undefined || atLeast !== undefined);

/** The same bound, met at some point instead of throughout. @param {Bound} bound @returns {Bound} */
const atSomePoint = (bound) =>
  bound.atLeast !== undefined && bound.atMost !== undefined
    ? bound
    : { ...bound, take: bound.atMost === undefined ? 'max' : 'min' };

/** @param {Statement} statement @param {Span} span @returns {Meaning} */
function meaningOf({ mention: { term, negated }, clause }, span) {
  const plain = (span.tomorrow && term.tomorrow) || term.yes || [];
  if (negated) return term.no ?? [plain[0]].flat().map(opposites);
  const { certainty } = clause;
  return (certainty !== 'yes' && term[certainty]) || plain;
}

/** @param {Bound} bound @param {Span} span @param {Statement} statement @param {Spans} spans @returns {Test[]} */
function testsOf(bound, span, { mention, clause }, spans) {
  const [from, to] = isEvent(bound) ? span.wide : span.core;
  // "Light rain from {rainStart}" is about that spell, not any that follows.
  if (bound.of === 'rate' && bound.take === 'max' && from === 'rainStart' && spans.rainEnds)
    return [{ ...bound, from, to: 'rainEnd' }];
  if (bound.take === 'rise' || bound.take === 'drop') {
    // A change is measured from what came before.
    const isAtEnd = span.name === 'now' || span.name === 'default';
    const end = !isAtEnd
      ? to
      : bound.take === 'drop' && !clause.change
        ? spans.tonight.wide[1]
        : spans.whole.wide[1];
    const lead = mention.term.family === 'trend' || span.relation === 'by' ? 12 * HOUR : 2 * HOUR;
    return [{ ...bound, from: spans.instant(from) - lead, to: spans.instant(end) + HOUR / 2 }];
  }
  if (
    /\b(most|much) of\b/.test(clause.text) &&
    (bound.of === 'wet' || bound.atMost === 0) &&
    !isEvent(bound)
  ) {
    return [{ ...mostly(bound.of, { atMost: 1 - MOST }), from, to }];
  }
  const isCold = bound.take === 'mean' && ['temp', 'feels'].includes(bound.of) && bound.atLeast === undefined;
  const isColdSpell = isCold && !mention.negated && ['night', 'morning', 'smallHours'].includes(span.name);
  const isLoose =
    (span.loose && bound.of !== 'rate' && (mention.term.family ?? 'dry') === 'dry') || isColdSpell;
  return [{ ...(isLoose ? atSomePoint(bound) : bound), from, to }];
}

/** What a statement means within one span. @param {Statement} statement @param {Span} span @param {Spans} spans @returns {Claim[]} */
function claimsIn(statement, span, spans) {
  const { mention, clause, isTimed } = statement;
  const { term, negated } = mention;
  const place = (/** @type {Meaning} */ meaning, where = span) =>
    meaning.map((entry) => [entry].flat().flatMap((bound) => testsOf(bound, where, statement, spans)));
  const meaning = meaningOf(statement, span);
  const isFigure = span.name === 'figure';

  // The placeholder's role, checked apart, already ties these to their time.
  const isPeak = isFigure && span.wide[0] === 'peakTime' && span.relation !== 'after';
  const isReadiness = isFigure && term.family === 'advice' && !negated;
  if (isPeak || isReadiness) return place(meaning, spans.whole);

  if (clause.change === 'ends' && term.family === 'dry' && isFigure && span.relation !== 'until') {
    return place(meaning, {
      ...span,
      wide: [spans.whole.wide[0], span.wide[0]],
      core: [spans.whole.wide[0], span.wide[0]],
    });
  }
  if (clause.change === 'ends' && term.changes && !negated) {
    const before = {
      ...span,
      wide: /** @type {Span['wide']} */ ([
        spans.whole.wide[0],
        span.name === 'now' ? spans.whole.wide[1] : span.wide[1],
      ]),
    };
    const existed = place(meaning.slice(0, 1), before);
    return isFigure && term.family === 'fall'
      ? existed
      : [...existed, ...place([moves(term.changes[0], 'drop', term.changes[1])])];
  }

  const claims = place(meaning);
  if (negated || !isTimed) return claims;
  if (term.atOnset && span.wide[0] === 'rainStart')
    claims.push(...place(term.atOnset, { ...span, wide: ['rainStart', 'rainStart'] }));
  if (
    span.relation === 'throughout' &&
    term.changes &&
    term.family !== 'fall' &&
    clause.certainty !== 'maybe'
  ) {
    const [event] = meaning.flat();
    if (event.take === 'max' && event.atLeast)
      claims.push(...place([mostly(event.of, { atLeast: event.atLeast * MOST })]));
  }
  if (term.family === 'fall' && clause.certainty !== 'maybe' && !isFigure) {
    const isScattered = /shower|at times|flurr/.test(clause.text);
    if (span.relation === 'throughout')
      claims.push(...place([mostly('mayFall', { atLeast: isScattered ? MOST / 2 : MOST })]));
    else if (clause.change === 'starts' && term.changes && span.name !== 'now')
      claims.push(...place([[moves(term.changes[0], 'rise', 1), moves('rate', 'rise', 2)]]));
  }
  return claims;
}

/**
 * For each reading of a statement, the claims that must all hold.
 * @param {Statement} statement @param {Spans} spans @returns {Claim[][]}
 */
export const readingsOf = (statement, spans) =>
  statement.readings.map((span) => claimsIn(statement, span, spans));
