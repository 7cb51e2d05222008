/** @import { Facts, Insight } from '../../../src/services/weather/insights/types.js' */
/** @import { Refusal } from './format.js' */
import { formatFault, tidy } from './format.js';

/**
 * @param {string} written
 * @param {Facts} facts
 * @returns {({ ok: true } & Pick<Insight, 'text' | 'claims' | 'covers'>) | ({ ok: false } & Refusal)}
 */
export function checkText(written, facts) {
  return { ok: false, ...(formatFault(tidy(written), facts) ?? { rule: 'no fact', detail: '' }) };
}
