/** @import { Term } from './terms/kit.js' */
/** @import { TimePhrase } from './timePhrases.js' */
/** @import { Found } from './words.js' */
import { ADVICE_TERMS, GO_OUT, OPINION_TERMS, UNSUPPORTED } from './terms/advice.js';
import { AIR_TERMS, SKY_TERMS, WIND_TERMS } from './terms/air.js';
import { CHANCE_TERMS } from './terms/chance.js';
import { OUTLOOK_TERMS, TREND_TERMS } from './terms/trends.js';
import { FALL_TERMS } from './terms/fall.js';
import { NAMED_LEVEL, STORM_TERMS } from './terms/storm.js';
import { TEMPERATURE_TERMS } from './terms/temperature.js';
import { REWRITES } from './rewrites.js';
import * as GRAMMAR from './grammar.js';
import { takeTimes } from './timePhrases.js';
import { createReader } from './words.js';

/** @typedef {{ term: Term, text: string, start: number, end: number, negated: boolean }} Mention */

/**
 * @typedef {object} Clause
 * @property {string} text
 * @property {string} joiner The word or mark that ties it to the clause before; empty at a sentence's start.
 * @property {TimePhrase[]} times
 * @property {Mention[]} mentions
 * @property {'yes' | 'maybe' | 'likely' | 'surely'} certainty
 * @property {'starts' | 'ends' | 'lasts' | null} change
 * @property {'before' | 'after' | null} negation Where its negating word stands, seen from what it negates.
 * @property {boolean} isUnbroken It says that there is no let-up.
 * @property {string} rest The words that nothing above accounts for.
 */

export const TERMS = [
  UNSUPPORTED,
  ...ADVICE_TERMS,
  ...CHANCE_TERMS,
  ...TREND_TERMS,
  ...FALL_TERMS,
  ...WIND_TERMS.slice(0, 2),
  ...STORM_TERMS,
  ...WIND_TERMS.slice(2),
  ...AIR_TERMS,
  ...SKY_TERMS,
  ...TEMPERATURE_TERMS,
  ...OUTLOOK_TERMS,
  ...OPINION_TERMS,
];

/**
 * A negating word turns the terms after it or, if there are none, those before. Two cancel out.
 * @param {Mention[]} mentions @param {Found[]} forward @param {Found[]} backward
 * @returns {Clause['negation']}
 */
function negate(mentions, forward, backward) {
  /** @type {Clause['negation']} */
  let negation = null;
  for (const word of [...forward, ...backward]) {
    const after = backward.includes(word) ? [] : mentions.filter(({ end }) => end > word.start);
    const before = mentions.filter(({ start }) => start < word.start);
    const targets = after.length ? after : /free/.test(word.match[0]) ? before.slice(-1) : before;
    for (const mention of targets) mention.negated = !mention.negated;
    negation = after.length || !before.length ? 'before' : 'after';
  }
  return negation;
}

/** @param {string} text @param {string} joiner @returns {Clause} */
function readClause(text, joiner) {
  const reader = createReader(text);
  const has = (/** @type {RegExp} */ pattern) => reader.take(pattern).length > 0;
  const [outing] = /\{/.test(text) ? createReader(text).take(GO_OUT.pattern) : [];
  has(GRAMMAR.IDLE_PHRASES);
  const persists = has(GRAMMAR.NEVER_ENDS);
  const leftOpen = has(GRAMMAR.NOT_RULED_OUT);
  // "The rain has stopped" denies it, but "once the rain has stopped" does not.
  const over = /^(once|when|after|until)$/.test(joiner) ? [] : reader.take(GRAMMAR.ALREADY_OVER);
  const times = takeTimes(reader);
  const backward = [...over, ...reader.take(GRAMMAR.DENIALS_AFTER)];
  const forward = reader.take(GRAMMAR.DENIALS);
  const ends = has(GRAMMAR.ENDS);
  const hedged = has(GRAMMAR.MODAL_HEDGES) || leftOpen || GRAMMAR.HEDGES.test(text);
  const likely = has(GRAMMAR.LIKELY);

  /** @type {Mention[]} */
  const mentions = TERMS.flatMap((term) =>
    reader
      .take(term.pattern)
      .map(({ start, end, match }) => ({ term, start, end, text: match[0], negated: false })),
  );
  if (text.includes('{level}'))
    mentions.push({ term: NAMED_LEVEL, start: 0, end: 0, text: '{level}', negated: false });
  if (outing && !mentions.length && times.some(({ figure }) => figure && /^(rain|dry)/.test(figure))) {
    mentions.push({ ...outing, term: GO_OUT, text: outing.match[0], negated: false });
  }
  mentions.sort((a, b) => a.start - b.start);

  const starts = has(GRAMMAR.STARTS);
  const lasts = has(GRAMMAR.LASTS) || persists;
  return {
    text,
    joiner,
    times,
    mentions,
    negation: negate(mentions, forward, backward),
    certainty: hedged ? 'maybe' : likely ? 'likely' : GRAMMAR.SURELY.test(text) ? 'surely' : 'yes',
    change: ends ? 'ends' : starts ? 'starts' : lasts ? 'lasts' : null,
    isUnbroken: persists,
    rest: reader.rest().replace(GRAMMAR.FILLERS, ' ').trim(),
  };
}

/** Whether a clause only adds an item to the list that the one before began. @param {Clause} clause */
export const continuesList = ({ joiner, text, mentions }) =>
  (joiner === 'and' || joiner === ',') &&
  mentions.length > 0 &&
  !text.slice(0, mentions[0].start).replace(GRAMMAR.FILLERS, '').trim();

/** Whether a clause stops at a term, as a list's earlier items do. @param {Clause} clause */
export const endsOnTerm = ({ text, mentions }) =>
  mentions.length > 0 && !text.slice(mentions.at(-1)?.end).trim();

/** "No rain, snow or ice" and "rain and hail are unlikely" say one thing of every item. @param {Clause[]} clauses */
function shareAlongLists(clauses) {
  const deny = (/** @type {Clause} */ clause, /** @type {Clause['negation']} */ negation) => {
    clause.negation = negation;
    for (const mention of clause.mentions) mention.negated = true;
  };
  clauses.forEach((clause, index) => {
    const previous = clauses[index - 1];
    if (!previous || !(continuesList(clause) || clause.joiner === 'with')) return;
    if (
      previous.certainty === 'maybe' &&
      clause.certainty === 'yes' &&
      !clause.change &&
      !/\b(is|are|will)\b/.test(clause.text)
    )
      clause.certainty = 'maybe';
    const isAlternative = clause.joiner === ',' && /\bn?or\b/.test(clause.text);
    if (isAlternative && previous.negation === 'before' && !clause.negation && endsOnTerm(previous))
      deny(clause, 'before');
  });
  for (let index = clauses.length - 1; index > 0; index--) {
    const [previous, clause] = [clauses[index - 1], clauses[index]];
    if (!continuesList(clause) || !endsOnTerm(previous)) continue;
    const areNouns =
      previous.mentions.every(({ term }) => term.changes || term.family) && !/y$/.test(previous.text);
    if (!areNouns) continue;
    if (previous.certainty === 'yes') previous.certainty = clause.certainty;
    if (clause.negation === 'after' && !previous.negation && !/\b(is|isn't|stays)\b/.test(clause.text))
      deny(previous, 'after');
    if (!previous.rest) previous.change ??= clause.change;
  }
}

/** @param {string} text Lower case but for its placeholders. @returns {Clause[]} */
export function readClauses(text) {
  const regular = REWRITES.reduce((sofar, [pattern, form]) => sofar.replace(pattern, form), text);
  const clauses = regular.split(/[.!]+/).flatMap((sentence) => {
    const found = [];
    let joiner = '';
    for (const [index, piece] of sentence.split(GRAMMAR.JOINERS).entries()) {
      // Of ", and then", the last word says how the clauses relate.
      if (index % 2) joiner = /\w/.test(piece) ? piece : piece === ',' ? ',' : ';';
      else if (piece.trim())
        found.push(readClause(piece.trim(), found.length || /^(after|once)$/.test(joiner) ? joiner : ''));
    }
    return found;
  });
  shareAlongLists(clauses);
  return clauses;
}
