/** @import { InsightReply, Written } from '../../contract/insights.js' */
/** @import { Preferences } from '../types.js' */
/** @import { Offer } from './types.js' */
import { compose } from './compose.js';
import { KINDS } from './kinds.js';
import { isTrue } from './offer.js';
import { textOf } from './words.js';

/**
 * Whether a model's composition may be shown as the text of this moment.
 * @param {Written | null | undefined} written
 * @param {Offer} offer
 */
export const isCurrentText = (written, offer) =>
  Boolean(written) &&
  Math.abs(offer.scene.now - Number(written?.writtenAt)) < KINDS[offer.kind].life &&
  isTrue(written?.composition ?? [], offer);

/**
 * What a card shows: the model's composition while it is true, worded from this outlook, and else code's own.
 * @param {Offer} offer
 * @param {InsightReply | undefined} reply Its `written` is the last that the phone has had, however old.
 * @param {Preferences} preferences
 * @param {number} [rewording] Raise it for other words from code.
 */
export function presentText(offer, reply, preferences, rewording) {
  const ownText = textOf(compose(offer, rewording), offer, preferences);
  const limitReached = reply?.status === 'limit' && offer.scene.now < (reply.resetsAt ?? 0);
  const standsIn = KINDS[offer.kind].keepsLast && (limitReached || reply?.status === 'failed');
  const written = reply?.written;
  const hasHazard = offer.statements.some(({ statement }) => statement.isHazard);
  if (!written || !(standsIn ? isTrue(written.composition, offer) : isCurrentText(written, offer))) {
    return { text: ownText, ownText, hasHazard, isAi: false, writtenAt: null, limitReached };
  }
  const text = textOf(written.composition, offer, preferences);
  return {
    text,
    ownText,
    hasHazard,
    isAi: true,
    writtenAt: standsIn ? written.writtenAt : null,
    limitReached,
  };
}
