/** @import { RainChoice } from '../../contract/account.js' */
/** @import { Source, Zone } from '../../contract/fields.js' */
/** @import { Spell } from '../outlook/spells.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { Sequel } from '../rainLine.js' */
/** @import { AlertReader } from './words.js' */
import { formatLength } from '../dayWords.js';
import { capitalised, nameOfFall } from '../findingWords.js';
import { nextTwoHours } from '../outlook/nextTwoHours.js';
import { describeSequel, sequelOf } from '../rainLine.js';
import { localTimeMark } from '../spanWords.js';
import { formatClock, MINUTE } from '../time.js';

/** A push comes no sooner than this before the rain. */
export const RAIN_NOTICE = 30 * MINUTE;

/** Light rain that is shorter than this does not use up the push for the rain behind it. */
const BRIEF = 15 * MINUTE;

/**
 * @typedef {Pick<Spell, 'start' | 'end' | 'isOpen' | 'fall' | 'isFine' | 'strength'> & Sequel &
 *   { isBrief: boolean, hasBegun: boolean, radarTime: number | null, zone: Zone, source: Source }} RainFacts
 */

/**
 * The rain that Home says is falling, or is counting down to from half an hour.
 * @param {Outlook} outlook
 * @returns {RainFacts | null}
 */
export function rainSoon(outlook) {
  const { now, zone, radar } = outlook;
  const { state, spell } = nextTwoHours(outlook);
  if ((state !== 'soon' && state !== 'now') || spell.start > now + RAIN_NOTICE) return null;
  const { start, end, isOpen, fall, isFine, strength } = spell;
  const seenBy = spell.source === 'radar' ? radar : null;
  return {
    start,
    end,
    isOpen,
    fall,
    isFine,
    strength,
    zone,
    ...sequelOf(spell, outlook),
    isBrief: strength === 'light' && !isOpen && end - start < BRIEF,
    hasBegun: start <= now && (seenBy?.isWet ?? true),
    radarTime: seenBy?.time ?? null,
    source: outlook.source === 'live' ? (radar?.source ?? 'live') : outlook.source,
  };
}

/**
 * Whether the user's clock is within their hours, which may run past midnight. Equal times mean all day.
 * @param {Pick<RainChoice, 'from' | 'to'>} choice
 * @param {Zone} zone
 * @param {number} now
 */
export function isWithinHours({ from, to }, zone, now) {
  const time = formatClock(now, zone, false);
  return from < to ? from <= time && time < to : from <= time || time < to;
}

/**
 * It names a time, and not a countdown, which would be wrong a minute later.
 * @param {RainFacts} rain
 * @param {AlertReader} reader
 */
export function rainSoonText(rain, reader) {
  const { start, end, isOpen, isFine, strength, radarTime, zone } = rain;
  const clock = (/** @type {number} */ time) => formatClock(time, zone, reader.hour12);
  const name = nameOfFall(rain);
  const sentences = [
    `Expect ${isFine ? name : `${strength} ${name}`} for ${isOpen ? 'at least' : 'about'} ${formatLength(end - start)}`,
    ...Object.values(describeSequel(rain, { ...reader, zone })).flatMap((words) => words || []),
    radarTime ? `From radar at ${clock(radarTime)}` : 'From the forecast',
  ];
  return {
    headline: `${capitalised(name)} starts about ${clock(start)}${localTimeMark(zone, reader)}`,
    body: `${sentences.join('. ')}.`,
  };
}
