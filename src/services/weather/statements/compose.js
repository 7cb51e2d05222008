/** @import { Composition } from '../../contract/insights.js' */
/** @import { Offer } from './types.js' */
import { localDate } from '../time.js';
import { KINDS } from './kinds.js';
import { fit } from './words.js';

/** The rank from which a statement comes first, and that under which it only fills a text out. */
const NOTABLE = 55;
const SMALL_TALK = 30;

/**
 * Advice seldom stands apart by choice, because it already does so after two joined statements.
 * @type {NonNullable<Composition[number]['advice']>['link'][]}
 */
const LINKS = ['apart', 'so', 'colon', 'so', 'colon'];

/**
 * A number that looks random, and is always the same for one text.
 * @param {string} text
 */
function hash(text) {
  let sum = 0;
  for (const letter of text) sum = Math.imul(sum ^ letter.charCodeAt(0), 0x9e3779b1) >>> 1;
  return sum >>> 7;
}

/**
 * Code's own composition: the highest ranks, the notable ones first, each in the order in which they happen. Its
 * wording changes with the date, and is steady within a day.
 * @param {Offer} offer
 * @param {number} [rewording] Raise it for other words on the same day.
 * @returns {Composition}
 */
export function compose(offer, rewording = 0) {
  const { now, zone } = offer.scene.outlook;
  const date = localDate(now, zone);
  const pick = (/** @type {string} */ what, /** @type {number} */ count) =>
    (hash(`${what} ${date}`) + rewording) % count;

  // Good news beside a hazard makes light of it.
  const hasHazard = offer.statements.some(({ statement }) => statement.isHazard);
  const candidates = offer.statements
    .filter(
      ({ statement, isRequired }) =>
        isRequired || !(statement.audience || (hasHazard && statement.tone === 'good')),
    )
    .map(({ id, statement, advice }) => {
      const name = advice.find((each) => !statement.advice?.[each].audience);
      const says = name === undefined ? [] : (statement.advice?.[name].says ?? []);
      return {
        id,
        wording: pick(id, statement.says.length),
        joinsPrevious: pick(`join ${id}`, 5) > 0,
        advice: name
          ? { id: name, wording: pick(name, says.length), link: LINKS[pick(`link ${id}`, LINKS.length)] }
          : null,
      };
    });

  const offeredFor = (/** @type {{ id: string }} */ { id }) =>
    offer.statements.find((each) => each.id === id);
  const lines = fit(candidates, offer, KINDS[offer.kind].usualLength);
  // Small talk is for a text that has little else to say.
  return lines
    .filter(
      (line, index) =>
        index < 2 || offeredFor(line)?.isRequired || Number(offeredFor(line)?.statement.rank) >= SMALL_TALK,
    )
    .map((line) => ({
      line,
      isMinor: Number(offeredFor(line)?.statement.rank) < NOTABLE,
      at: offeredFor(line)?.facts.at ?? now,
    }))
    .sort((a, b) => Number(a.isMinor) - Number(b.isMinor) || a.at - b.at)
    .map(({ line }) => line);
}
