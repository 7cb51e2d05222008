/** @import { Outlook, Spell } from '../outlook/types.js' */
/** @import { Preferences } from '../types.js' */
import { formatLength } from '../dayWords.js';
import { FALLS } from '../falls.js';
import { nextTwoHours } from '../outlook/nextTwoHours.js';
import { formatClock, MINUTE, offsetAt } from '../time.js';

/** A push comes no sooner and no later than this before the rain. */
export const NOTICE = { least: 10 * MINUTE, most: 30 * MINUTE };

/**
 * The rain that Home is counting down to, if a push about it is due.
 * @param {Outlook} outlook
 */
export function rainSoon(outlook) {
  const { state, spell } = nextTwoHours(outlook);
  if (state !== 'soon') return null;
  const wait = spell.start - outlook.now;
  return wait >= NOTICE.least && wait <= NOTICE.most ? spell : null;
}

/**
 * It names a time, and not a countdown, which would be wrong a minute later.
 * @param {Spell} spell
 * @param {Outlook} outlook
 * @param {Pick<Preferences, 'hour12'> & { ownOffset: number }} reader
 */
export function rainSoonText(
  { start, end, isOpen, fall, strength, source },
  { now, zone, radar },
  { hour12, ownOffset },
) {
  const clock = (/** @type {number} */ time) => formatClock(time, zone, hour12);
  const { name } = FALLS[fall];
  const basis = source === 'radar' && radar ? `From radar at ${clock(radar.time)}.` : 'From the forecast.';
  return {
    headline: `${name} starts about ${clock(start)}${offsetAt(now, zone) === ownOffset ? '' : ' local time'}`,
    body: `Expect ${strength} ${name.toLowerCase()} for ${isOpen ? 'at least' : 'about'} ${formatLength(end - start)}. ${basis}`,
  };
}
