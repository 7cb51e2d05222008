/** @import { NextTwoHours } from './outlook/nextTwoHours.js' */
/** @import { Outlook, Spell } from './outlook/types.js' */
import { FALLS } from './falls.js';
import { nextTwoHours } from './outlook/nextTwoHours.js';
import { RAIN_WINDOW } from './outlook/pieces.js';
import { DAY, floorTo, HOUR, MINUTE, spokenTime } from './time.js';
import { formatPercent } from './units.js';

/** @param {number} span */
const minutes = (span) => Math.max(1, Math.round(span / MINUTE));

/**
 * @param {Spell} spell
 * @param {number} now
 */
function duration({ end, isOpen }, now) {
  const span = end - now;
  if (!isOpen && span <= RAIN_WINDOW) return `the next ${minutes(span)} min`;
  return span >= RAIN_WINDOW ? 'at least the next 2 hours' : `at least the next ${minutes(span)} min`;
}

/** @param {{ fall: keyof typeof FALLS }} what */
const lowerName = ({ fall }) => FALLS[fall].name.toLowerCase();

/**
 * The headline for two hours in which the slots time nothing.
 * @param {NextTwoHours} next
 */
function untimedHeadline(next) {
  if (next.state === 'unknown') return 'Rain timing unavailable';
  if (next.state === 'showers')
    return `${(next.step.hour.temp ?? 0) < 0 ? 'Snow showers' : 'Showers'} possible`;
  if (next.state !== 'possible') return 'No rain in the next 2 hours';
  const { mayFall, strength } = next.step;
  if (!mayFall) return 'Thunderstorms possible';
  return `${FALLS[mayFall][strength === 'light' || mayFall === 'coldRain' ? 'lightName' : 'name']} possible`;
}

/** @typedef {ReturnType<typeof sequelOf>} Sequel */

/**
 * What comes with a spell that is timed, and after it.
 * @param {Spell} spell
 * @param {Outlook} outlook
 */
export function sequelOf({ end, turns }, { events, spells, now }) {
  const thunder = events.find((event) => event.type === 'thunder' && !event.isPossible && event.start < end);
  const again = spells.at(1);
  return {
    thunderAt: thunder?.start ?? null,
    turns,
    again: again && again.start <= now + RAIN_WINDOW ? { fall: again.fall, time: again.start } : null,
  };
}

/**
 * The same in words, for the card and the push alike.
 * @param {Sequel & { start: number }} sequel
 * @param {Pick<import('./types.js').Reader, 'now' | 'zone' | 'hour12'>} reader
 */
export function describeSequel({ start, thunderAt, turns, again }, { now, zone, hour12 }) {
  const about = (/** @type {number} */ time) => `about ${spokenTime(time, now, zone, hour12)}`;
  return {
    thunder:
      thunderAt === null ? null : thunderAt > start ? `Thunder from ${about(thunderAt)}` : 'With thunder',
    turns: turns && `Turns to ${lowerName(turns)} ${about(turns.time)}`,
    again: again && `More ${lowerName(again)} ${about(again.time)}`,
  };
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
  const next = nextTwoHours(outlook);
  const { state, spell } = next;
  const about = (/** @type {number} */ time) => `about ${spokenTime(time, now, zone, hour12)}`;
  const said = (/** @type {(string | false | null | undefined)[]} */ parts) =>
    parts.filter((part) => !!part).map(String);

  if (state === 'now' || state === 'soon') {
    const { start, end, isOpen, fall } = spell;
    const { thunder, turns, again } = describeSequel(
      { start, ...sequelOf(spell, outlook) },
      { now, zone, hour12 },
    );
    return {
      state,
      radarTime: spell.source === 'radar' ? outlook.radar?.time : undefined,
      headline: `${FALLS[fall].name} ${state === 'now' ? `for ${duration(spell, now)}` : `starts in ${minutes(start - now)} min`}`,
      details: said([thunder, turns, !isOpen && `Ends ${about(end)}`, again]),
    };
  }

  if (next.state === 'possible' && next.step.isDoubted) {
    const { mayFall, start } = next.step;
    const name = FALLS[mayFall === 'coldRain' ? 'freezingRain' : (mayFall ?? 'rain')].name;
    const headline = `${name} possible ${start > now ? `from ${about(start)}` : 'now'}`;
    return { state, headline, details: ['It is forecast, but radar does not show it yet'] };
  }

  let later = null;
  if (spell && spell.start < now + DAY) {
    const { name } = FALLS[spell.fall];
    if (spell.start <= now) later = `${name} now`;
    else if (spell.start < floorTo(now, HOUR) + HOUR) later = `${name} is forecast this hour`;
    else if (spell.fall === 'rain' || spell.fall === 'snow')
      later = `Next ${lowerName(spell)} ${about(spell.start)}`;
    else later = `${name} from ${about(spell.start)}`;
  }
  const headline = untimedHeadline(next);
  if (present.ending && state !== 'unknown') {
    const then = state === 'dry' ? 'Then dry for at least 2 hours' : headline;
    return {
      state: 'ending',
      headline: `${FALLS[present.ending].name} is ending`,
      details: said([then, later]),
    };
  }
  const chance = next.state === 'showers' && `${formatPercent(next.step.chance)} chance`;
  const from =
    'step' in next && next.step.start > now && `${chance ? 'from' : 'From'} ${about(next.step.start)}`;
  return { state, headline, details: said([said([chance, from]).join(' '), later]) };
}
