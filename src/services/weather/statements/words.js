/** @import { Composition, Line } from '../../contract/insights.js' */
/** @import { Preferences } from '../types.js' */
/** @import { Offer, Offered } from './types.js' */
import { capitalised } from '../dayWords.js';
import { readerOf } from '../reader.js';
import { fill } from './fill.js';
import { KINDS } from './kinds.js';

/**
 * Lengths are measured in the settings that make the longest text, so that a change of units changes no choice. Either
 * clock can be the longer: "2:30 PM" is, and "2 PM" is not.
 * @type {Preferences[]}
 */
const LONGEST = [true, false].map((hour12) => ({ units: 'imperial', windUnit: 'kmh', hour12 }));

const LINKS = { so: ', so ', colon: ': ', apart: null };

/**
 * @param {Offer} offer
 * @param {Pick<Line, 'id'>} line
 */
const offeredFor = ({ statements }, { id }) =>
  /** @type {Offered} */ (statements.find((each) => each.id === id));

/** @param {string} text */
const sentence = (text) => `${capitalised(text)}.`;

/**
 * The composer's order, except that what leads comes first, and that the night and tomorrow are told as they happen.
 * @param {Composition} lines
 * @param {Offer} offer
 */
function inReadingOrder(lines, offer) {
  const timeOf = (/** @type {Line} */ line) => offeredFor(offer, line).facts.at ?? 0;
  const later = lines.filter((line) => timeOf(line) >= offer.scene.at(22));
  const byTime = [...later].sort((a, b) => timeOf(a) - timeOf(b));
  /** @param {Line} line */
  function leads(line) {
    const { statement } = offeredFor(offer, line);
    return statement.leads ? statement.rank : 0;
  }
  return lines.map((line) => byTime[later.indexOf(line)] ?? line).sort((a, b) => leads(b) - leads(a));
}

/**
 * @param {Composition} lines
 * @param {Offer} offer
 * @param {Preferences} preferences
 */
function write(lines, offer, preferences) {
  const reader = readerOf({ outlook: offer.scene.outlook, preferences });
  /** @type {string[]} */
  const sentences = [];
  /**
   * The tone of the last sentence, while that is one plain clause that another can join.
   * @type {string | null}
   */
  let openTone = null;

  for (const line of inReadingOrder(lines, offer)) {
    const { statement, facts } = offeredFor(offer, line);
    const clause = fill(statement.says[line.wording], facts, reader);
    const advice =
      line.advice &&
      fill(String(statement.advice?.[line.advice.id].says[line.advice.wording]), facts, reader);
    const isPlain = !/, | and | but /.test(clause);
    const repeatsItself = clause.includes('tomorrow') && Boolean(sentences.at(-1)?.includes('tomorrow'));

    /** @type {boolean} */
    const joins = line.joinsPrevious && openTone !== null && isPlain && !repeatsItself;
    if (joins) {
      const isContrast = [openTone, statement.tone].sort().join() === 'bad,good';
      // An order does not read well as the second half of a statement.
      const second = clause.replace(/^expect /, 'you can expect ');
      sentences.push(`${sentences.pop()}, ${isContrast ? 'but' : 'and'} ${second}`);
    } else sentences.push(clause);

    const chosen = LINKS[line.advice?.link ?? 'apart'];
    // The same link twice makes a text drone, so the second time it is the other one.
    const link =
      chosen &&
      [chosen, LINKS.so, LINKS.colon].find((each) => !sentences.some((said) => said.includes(each)));
    if (advice && link && !joins) sentences.push(sentences.pop() + link + advice);
    else if (advice) sentences.push(advice);
    openTone = isPlain && !joins && !advice ? statement.tone : null;
  }
  return sentences.map(sentence).join(' ');
}

/**
 * Cuts a composition down to its kind's limits. It keeps what is required, then the hazards' advice, and then takes
 * the rest in the composer's order for as long as it fits and repeats nothing.
 * @param {Composition} composition
 * @param {Offer} offer
 * @param {number} [maxLength]
 * @returns {Composition}
 */
export function fit(composition, offer, maxLength = KINDS[offer.kind].maxLength) {
  const { maxStatements, maxAdvice } = KINDS[offer.kind];
  const statementOf = (/** @type {Line} */ line) => offeredFor(offer, line).statement;
  const required = composition.filter((line) => offeredFor(offer, line).isRequired);
  let kept = new Map(required.map((line) => [line, /** @type {Line} */ ({ ...line, advice: null })]));
  const linesOf = (chosen = kept) => composition.flatMap((line) => chosen.get(line) ?? []);

  /**
   * @param {Line} line
   * @param {Line} form
   */
  function addIfItFits(line, form, limit = maxLength) {
    const more = new Map(kept).set(line, form);
    if (LONGEST.every((settings) => write(linesOf(more), offer, settings).length <= limit)) kept = more;
  }

  /** @param {Line} line */
  function addAdvice(line, limit = maxLength) {
    const given = linesOf().flatMap(({ advice }) => advice?.id ?? []);
    if (line.advice && given.length < maxAdvice && !given.includes(line.advice.id))
      addIfItFits(line, line, limit);
  }

  const hazards = required.filter((line) => statementOf(line).isHazard);
  hazards.sort((a, b) => statementOf(b).rank - statementOf(a).rank);
  hazards.forEach((line, index) => addAdvice(line, index === 0 ? Infinity : maxLength));
  for (const line of composition) {
    const isNew = !linesOf().some((each) => statementOf(each).topic === statementOf(line).topic);
    if (isNew && kept.size < maxStatements) addIfItFits(line, { ...line, advice: null });
    if (kept.has(line)) addAdvice(line);
  }
  return linesOf();
}

/**
 * Words a composition that is true of the offer.
 * @param {Composition} composition
 * @param {Offer} offer
 * @param {Preferences} preferences
 */
export const textOf = (composition, offer, preferences) => write(fit(composition, offer), offer, preferences);
