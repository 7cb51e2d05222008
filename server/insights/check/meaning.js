/** @import { Claim, Test } from '../../../src/services/weather/insights/types.js' */
/** @import { Span, Spans } from './spans.js' */
/** @import { Statement } from './statements.js' */
/** @import { Bound, Meaning } from './terms/kit.js' */
import { HOUR } from '../../../src/services/weather/time.js';
import { mostly, moves, never } from './terms/kit.js';

/** How much of a stretch "all afternoon" must fill. */
const MOST = 0.6;

/** "Winds strengthen tonight" is about tonight; "windier tonight" compares it with the day. */
const IN_PROGRESS = /strengthen|intensif|build|increas|picks? up/;

const STAYS = /\b(stay|remain)(s|ing)?\b/;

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
function meaningOf({ mention: { term, negated }, clause, isTimed }, span) {
  const isOfPart = isTimed && span.name !== 'day';
  if (
    term.quoted &&
    (term.isTopic || !(isOfPart || clause.change)) &&
    clause.text.includes(`{${term.quoted[0]}}`)
  )
    return term.quoted[1];
  const plain = (span.tomorrow && term.tomorrow) || (isOfPart && term.inPart) || term.yes || [];
  if (negated) return term.no ?? [plain[0]].flat().map(opposites);
  // Of a storm that fades, only the risk need have been there.
  const certainty =
    term.family === 'storm' && clause.change === 'ends' && !clause.mentions.length
      ? 'maybe'
      : clause.certainty;
  // "Rain should end" says nothing of how likely the rain is.
  if (certainty === 'likely' && term.family === 'fall' && /\bshould\b/.test(clause.text)) return plain;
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
    // Every day warms from its dawn, so that is no ground for "milder tonight".
    const isWarming = bound.of === 'temp' && bound.take === 'rise' && span.name === 'night';
    const lead =
      (!isWarming && mention.term.family === 'trend' && !IN_PROGRESS.test(mention.text)) ||
      span.relation === 'by'
        ? 12 * HOUR
        : 2 * HOUR;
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
    (span.loose &&
      !STAYS.test(clause.text) &&
      bound.of !== 'rate' &&
      (mention.term.family ?? 'dry') === 'dry') ||
    isColdSpell;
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
      core: /** @type {Span['core']} */ ([spans.whole.wide[0], isFigure ? span.wide[0] : span.core[1]]),
      wide: /** @type {Span['wide']} */ ([
        spans.whole.wide[0],
        span.name === 'now' ? spans.whole.wide[1] : span.wide[1],
      ]),
    };
    const existed = place(term.family === 'fall' ? meaning : meaning.slice(0, 1), before);
    if (term.family === 'fall' && span.relation === 'by' && !isFigure && !/paus|eas/.test(clause.text)) {
      const end = spans.instant(span.wide[1]) + HOUR;
      existed.push([{ ...never('wet'), from: end, to: end + 2 * HOUR }]);
    }
    return isFigure && term.family === 'fall'
      ? existed
      : [
          ...existed,
          ...place([
            [
              moves(term.changes[0], 'drop', term.changes[1]),
              ...(term.family === 'storm' ? [moves('score', 'drop', 15)] : []),
            ],
          ]),
        ];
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
    const fillsRest =
      /\b(rest|remainder) of\b/.test(clause.text) && (clause.change === 'lasts' || STAYS.test(clause.text));
    if (fillsRest) {
      const from = span.core[0] === 'rainEnd' ? 'rainStart' : span.core[0];
      claims.push(
        ...place([mostly('mayFall', { atLeast: isScattered ? MOST / 2 : MOST })], {
          ...span,
          core: [from, span.core[1]],
        }),
      );
    } else if (span.relation === 'throughout')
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
