/** @import { Composition, Line } from '../../contract/insights.js' */
/** @import { Preferences } from '../types.js' */
/** @import { Offer, Offered } from './types.js' */
import { readerOf } from '../reader.js';
import { fill } from './fill.js';
import { KINDS } from './kinds.js';

/**
 * Lengths are measured in one fixed setting with long figures, so that a change of units changes no choice.
 * @type {Preferences}
 */
const MEASURED_IN = { units: 'imperial', windUnit: 'kmh', hour12: false };

/**
 * @param {Offer} offer
 * @param {Pick<Line, 'id'>} line
 */
export const offeredFor = ({ statements }, { id }) =>
  /** @type {Offered} */ (statements.find((each) => each.id === id));

/**
 * @param {Line} line
 * @param {Offer} offer
 * @param {Preferences} preferences
 */
function write(line, offer, preferences) {
  const { statement, facts } = offeredFor(offer, line);
  const advice = line.advice && statement.advice?.[line.advice.id].says;
  const reader = readerOf({ outlook: offer.scene.outlook, preferences });
  return [statement.says[line.wording], ...(advice ? [advice] : [])]
    .map((each) => fill(each, facts, reader))
    .join(' ');
}

/**
 * Cuts a composition down to its kind's limits, and puts its hazards first. It keeps what is required, and then takes the rest
 * in the composer's order for as long as it fits and repeats nothing. It keeps one piece of advice, or two for two hazards.
 * @param {Composition} composition
 * @param {Offer} offer
 * @param {number} [maxLength]
 * @returns {Composition}
 */
export function fit(composition, offer, maxLength = KINDS[offer.kind].maxLength) {
  const statementOf = (/** @type {Line} */ line) => offeredFor(offer, line).statement;
  const lengthOf = (/** @type {Line} */ line) =>
    write({ ...line, advice: null }, offer, MEASURED_IN).length + 1;
  const kept = composition.filter((line) => offeredFor(offer, line).isRequired);
  let length = kept.length < composition.length ? kept.reduce((sum, line) => sum + lengthOf(line), 0) : 0;
  for (const line of composition) {
    const isNew = !kept.some((each) => statementOf(each).topic === statementOf(line).topic);
    const more = isNew && kept.length < KINDS[offer.kind].maxStatements ? lengthOf(line) : Infinity;
    if (more === Infinity || (kept.length > 0 && length + more > maxLength)) continue;
    kept.push(line);
    length += more;
  }

  /** @param {Line} line */
  function precedence(line) {
    const { isHazard, leads, rank } = statementOf(line);
    return isHazard ? 100 + rank : Number(Boolean(leads));
  }
  const lines = composition
    .filter((line) => kept.includes(line))
    .sort((a, b) => precedence(b) - precedence(a));
  const hazards = lines.filter((line) => statementOf(line).isHazard);
  const advised = (hazards.length > 1 ? hazards : lines)
    .filter(({ advice }) => advice)
    .slice(0, hazards.length > 1 ? 2 : 1);
  return lines.map((line) => {
    const isFirstOfItsKind = advised.find(({ advice }) => advice?.id === line.advice?.id) === line;
    return isFirstOfItsKind ? line : { ...line, advice: null };
  });
}

/**
 * Words a composition that is true of the offer.
 * @param {Composition} composition
 * @param {Offer} offer
 * @param {Preferences} preferences
 */
export const textOf = (composition, offer, preferences) =>
  fit(composition, offer)
    .map((line) => write(line, offer, preferences))
    .join(' ');
