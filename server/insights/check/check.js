/** @import { Claim, Facts, Hazard, Insight } from '../../../src/services/weather/insights/types.js' */
/** @import { Refusal } from './format.js' */
/** @import { Placed } from './statements.js' */
import { holds } from '../../../src/services/weather/insights/claims.js';
import { figuresIn } from '../../../src/services/weather/insights/fill.js';
import { readClauses } from './clauses.js';
import { formatFault, plain, tidy } from './format.js';
import { readingsOf } from './meaning.js';
import { misplacedTime, misusedFigure } from './roles.js';
import { createSpans } from './spans.js';
import { placeClauses, statementsOf } from './statements.js';
import { samenessClaims, timingClaims, unbrokenClaims } from './timing.js';
import { isUnread } from './unread.js';

/** @typedef {({ ok: true } & Pick<Insight, 'text' | 'claims' | 'covers'>) | ({ ok: false } & Refusal)} Verdict */

/** @param {string} rule @param {string} detail @returns {Verdict} */
const refuse = (rule, detail) => ({ ok: false, rule, detail });

/**
 * Today's low is usually past by breakfast, so "{low} tonight" is given the figure that it means.
 * @param {string} text @param {Placed[]} placed
 */
function withNightLow(text, placed) {
  const isOfNight = placed.some(({ clause, own, carried }) => {
    const span = own.at(-1) ?? carried;
    return (
      clause.text.includes('{low}') &&
      span &&
      !span.tomorrow &&
      ['night', 'evening', 'smallHours'].includes(span.name)
    );
  });
  return isOfNight ? text.replaceAll('{low}', '{tonightLow}') : text;
}

const ADMITTED_GAP =
  /\b(?:rain|precipitation|wind)(?: and (?:rain|wind))?(?: \w+)? (?:is|are) (?:unavailable|unknown|not (?:available|known))/g;

/** Owning up to missing data is no claim about the weather, if it is missing. @param {string} text @param {Facts} facts */
const withoutGaps = (text, { steps: [{ wet, wind }] }) =>
  text.replace(ADMITTED_GAP, (gap) =>
    (/rain|precip/.test(gap) && wet !== null) || (/wind/.test(gap) && wind !== null) ? gap : '',
  );

/**
 * Reads a text as claims about the weather and tests each against the facts. The claims of a text that passes
 * are returned, so that it can be tested again on later forecasts without being read again.
 * @param {string} written @param {Facts} facts @returns {Verdict}
 */
export function checkText(written, facts) {
  const tidied = tidy(written);
  const fault = formatFault(tidied, facts);
  if (fault) return { ok: false, ...fault };

  const spans = createSpans(facts);
  const placed = placeClauses(readClauses(withoutGaps(plain(tidied), facts)), spans);
  const statements = statementsOf(placed, spans);
  const text = withNightLow(tidied, placed);
  const misused =
    figuresIn(text).find((name) => !(name in facts.figures)) ??
    misusedFigure(placed, plain(tidied)) ??
    statements.map(misplacedTime).find(Boolean);
  if (misused) return refuse('misused placeholder', `{${misused}}`);

  /** @type {Claim[]} */
  const claims = [];
  for (const each of placed) {
    const timing = timingClaims(each, spans, facts);
    if (!timing.every((claim) => holds(claim, facts))) return refuse('wrong time', each.clause.text);
    const overall = [...samenessClaims(each, spans, facts), ...unbrokenClaims(each, spans, facts)];
    if (!overall.every((claim) => holds(claim, facts))) return refuse('unsupported claim', each.clause.text);
    claims.push(...timing, ...overall);
  }
  for (const statement of statements) {
    const { term, text: phrase } = statement.mention;
    const readings = term.yes ? readingsOf(statement, spans) : [];
    const supported = readings.find((reading) => reading.every((claim) => holds(claim, facts)));
    if (!supported) return refuse('unsupported claim', `"${phrase}" in "${statement.clause.text}"`);
    claims.push(...supported);
  }

  const unread = placed.find(({ clause }) => isUnread(clause));
  if (unread) return refuse('unknown wording', unread.clause.text);

  const statesFact =
    figuresIn(text).length > 0 || statements.some(({ mention }) => mention.term.family !== 'opinion');
  if (!statesFact) return refuse('no fact', '');

  /** @type {Set<Hazard>} */
  const covers = new Set(
    statements.flatMap(({ mention }) => (mention.negated ? [] : (mention.term.covers ?? []))),
  );
  if (text.includes('{gust}')) covers.add('wind');
  const omitted = facts.outline.hazards.find(({ name }) => !covers.has(name));
  return omitted ? refuse('omitted hazard', omitted.name) : { ok: true, text, claims, covers: [...covers] };
}
