/** @import { NextTwoHours } from './outlook/nextTwoHours.js' */
/** @import { Spell } from './outlook/spells.js' */
/** @import { Outlook } from './outlook/types.js' */
/** @import { Listener } from './spanWords.js' */
import { FALLS } from './falls.js';
import { capitalised, nameOf, nameOfFall } from './findingWords.js';
import { findingsAhead } from './outlook/findings.js';
import { nextTwoHours } from './outlook/nextTwoHours.js';
import { RAIN_WINDOW } from './outlook/pieces.js';
import { LONGEST_BREAK } from './outlook/spells.js';
import { formatSpan } from './spanWords.js';
import { DAY, floorTo, HOUR, MINUTE, spokenTime } from './time.js';
import { formatPercent } from './units.js';
import { isAbout, warningsDuring } from './warnings.js';

const FALLING = /** @type {const} */ (['thunderstorm', 'freezing_rain', 'heavy_rain', 'heavy_snow']);

/** @param {number} span */
const minutes = (span) => Math.max(1, Math.round(span / MINUTE));

/** @type {(time: number, listener: Listener) => string} */
const about = (time, { now, zone, hour12 }) => `about ${spokenTime(time, now, zone, hour12)}`;

/** @param {(string | false | null | undefined)[]} parts */
const said = (parts) => parts.flatMap((part) => part || []);

/**
 * @param {Spell} spell
 * @param {number} now
 */
function duration({ end, isOpen }, now) {
  const span = end - now;
  if (!isOpen && span <= RAIN_WINDOW) return `the next ${minutes(span)} min`;
  return span >= RAIN_WINDOW ? 'at least the next 2 hours' : `at least the next ${minutes(span)} min`;
}

/** @typedef {ReturnType<typeof sequelOf>} Sequel */

/**
 * What comes with a spell that is timed, and after it.
 * @param {Spell} spell
 * @param {Outlook} outlook
 */
export function sequelOf({ start, end, turns }, outlook) {
  const [thunders, wet] = /** @type {const} */ (['thunder', 'wet']).map((kind) =>
    findingsAhead(outlook)(kind).spells.filter(({ isPossible }) => !isPossible),
  );
  const thunder = thunders.find((each) => each.start < end && each.end > start);
  const again = wet.find((each) => each.start > start && each.start < end + LONGEST_BREAK);
  return {
    thunderAt: thunder?.start ?? null,
    turns: turns ?? null,
    again: again ? { fall: again.fall, isFine: again.isFine, time: again.start } : null,
  };
}

/**
 * The same in words, for the card and the push alike.
 * @param {Sequel & { start: number }} sequel
 * @param {Listener} listener
 */
export const describeSequel = ({ start, thunderAt, turns, again }, listener) => ({
  thunder:
    thunderAt !== null && (thunderAt > start ? `Thunder from ${about(thunderAt, listener)}` : 'With thunder'),
  turns:
    turns && `${turns.isFine ? 'Eases' : 'Turns'} to ${nameOfFall(turns)} ${about(turns.time, listener)}`,
  again: again && `More ${nameOfFall(again)} ${about(again.time, listener)}`,
});

/**
 * @param {Spell} spell
 * @param {Listener} listener
 */
function describeLater(spell, listener) {
  const { now } = listener;
  const name = nameOfFall(spell);
  if (spell.start <= now) return `${capitalised(name)} now`;
  if (spell.start < floorTo(now, HOUR) + HOUR) return `${capitalised(name)} is forecast this hour`;
  const isPlain = !spell.isFine && (spell.fall === 'rain' || spell.fall === 'snow');
  return `${isPlain ? `Next ${name}` : `${capitalised(name)} from`} ${about(spell.start, listener)}`;
}

/**
 * The headline and first detail for two hours in which nothing is sure.
 * @param {NextTwoHours} next
 * @param {Listener} listener
 */
function describeUnsure(next, listener) {
  if (next.state !== 'possible')
    return [next.state === 'dry' ? 'No rain in the next 2 hours' : 'Rain timing unavailable'];
  const { step, maybe } = next;
  const headline = step.mayFall ? capitalised(nameOf('wet', maybe)) : 'Thunderstorms possible';
  const from = step.start > listener.now && `from ${about(step.start, listener)}`;
  if (step.isDoubted)
    return [`${headline} ${from || 'now'}`, 'It is forecast, but radar does not show it yet'];
  if (step.isLingering) return [`${headline} ${from || 'now'}`, 'Radar last saw rain, and is late'];
  const chance = maybe.chance ? `${formatPercent(maybe.chance)} chance` : null;
  return [headline, capitalised(said([chance, formatSpan(maybe, listener)]).join(' '))];
}

/**
 * The rain card's words.
 * @param {Outlook} outlook
 * @param {boolean} hour12
 * @returns {{ state: NextTwoHours['state'] | 'ending', headline: string, details: string[], radarTime?: number }}
 *   The last is that of the radar frame, where radar has timed the rain.
 */
export function rainLine(outlook, hour12) {
  const { now, zone, present } = outlook;
  const listener = { now, zone, hour12 };
  const next = nextTwoHours(outlook);
  const { state, spell } = next;

  if (state === 'now' || state === 'soon') {
    const { start, end, isOpen } = spell;
    const { thunder, turns, again } = describeSequel({ start, ...sequelOf(spell, outlook) }, listener);
    const when = state === 'now' ? `for ${duration(spell, now)}` : `starts in ${minutes(start - now)} min`;
    return {
      state,
      radarTime: spell.source === 'radar' ? outlook.radar?.time : undefined,
      headline: `${capitalised(nameOfFall(spell))} ${when}`,
      details: said([
        present.isThunderNear ? 'Thunder nearby now' : thunder,
        turns,
        !isOpen && `Ends ${about(end, listener)}`,
        again,
      ]),
    };
  }

  // An agency that warns of rain, snow or ice knows what our forecast does not.
  const isDoubtful =
    state === 'dry' &&
    warningsDuring(outlook.warnings, now, now + RAIN_WINDOW).some((warning) =>
      FALLING.some((type) => isAbout(warning, type)),
    );
  const [headline, detail] = isDoubtful
    ? ['Dry for now, by our own forecast']
    : describeUnsure(next, listener);
  const isTold = next.state === 'possible' && next.step.isDoubted;
  const later = spell && !isTold && spell.start < now + DAY && describeLater(spell, listener);
  if (!present.ending || state === 'unknown') return { state, headline, details: said([detail, later]) };
  const then = state === 'dry' && !isDoubtful ? 'Then dry for at least 2 hours' : headline;
  return {
    state: 'ending',
    headline: `${FALLS[present.ending].name} is ending`,
    details: said([then, later]),
  };
}
