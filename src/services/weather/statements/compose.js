/** @import { Composition } from '../../contract/insights.js' */
/** @import { Offer } from './types.js' */
import { DAY } from '../time.js';
import { KINDS } from './kinds.js';
import { fit, offeredFor } from './words.js';

/** Under this rank, a statement is said only where there is nothing else. */
const NOTABLE = 50;

/**
 * Code's own composition: what is required or notable, in the order in which it happens. With no trouble among it, it begins with
 * the plain state of the sky. Its wording changes with the date, and is steady within a day.
 * @param {Offer} offer
 * @param {number} [rewording] Raise it for other words on the same day.
 * @returns {Composition}
 */
export function compose(offer, rewording = 0) {
  const { now, at } = offer.scene;
  const usual = offer.statements.filter(({ statement }) => !statement.audience);
  const notable = usual.filter(({ statement, isRequired }) => isRequired || statement.rank >= NOTABLE);
  const isCalm = notable.every(
    ({ statement: { tone, topic } }) => tone !== 'bad' && topic !== 'sky' && topic !== 'figures',
  );
  const plain = isCalm && usual.find((each) => each.statement.topic === 'sky');
  const lines = (plain ? [plain, ...notable] : notable.length ? notable : usual.slice(0, 1)).map(
    ({ id, statement, advice }) => {
      const name = advice.find((each) => !statement.advice?.[each].audience);
      return {
        id,
        wording: (Math.floor(at(12) / DAY) + rewording) % statement.says.length,
        advice: name ? { id: name } : null,
      };
    },
  );
  const timeOf = (/** @type {{ id: string }} */ line) => offeredFor(offer, line).facts.at ?? now;
  return fit(lines, offer, KINDS[offer.kind].usualLength).sort((a, b) => timeOf(a) - timeOf(b));
}
