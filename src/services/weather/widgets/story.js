// The one thing that matters next, in words that stay true while a widget is not redrawn: clock times, no countdown.
/** @import { WarningSummary } from '../../contract/warnings.js' */
/** @import { Condition } from '../conditions.js' */
/** @import { Kind } from '../outlook/findings.js' */
/** @import { Spell } from '../outlook/spells.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { Reader } from '../types.js' */
import { groupOf, labelOf } from '../conditions.js';
import { describeFinding } from '../findingWords.js';
import { LIMITS } from '../limits.js';
import { daysOf, isHighMisleading } from '../outlook/days.js';
import { findingsAhead, findingsOf, HAZARDS, isDry } from '../outlook/findings.js';
import { hoursBetween } from '../outlook/hours.js';
import { nextTwoHours } from '../outlook/nextTwoHours.js';
import { RAIN_WINDOW } from '../outlook/pieces.js';
import { describeSequel, sequelOf } from '../rainLine.js';
import { floorTo, formatHour, HOUR, localHour, spokenTime } from '../time.js';
import { formatTempChange } from '../units.js';
import { describeWarning } from '../warnings.js';

/**
 * @typedef {object} Story
 * @property {'warning' | 'wet' | 'hazard' | 'calm'} kind
 * @property {string} title
 * @property {string} brief The title for one short line.
 * @property {string} detail What else is worth a line, where there is room.
 * @property {WarningSummary} [warning]
 */

/** @typedef {{ kind: Exclude<Kind, 'gaps'>, spell: Spell }} Event */

/** How many hours ahead a story looks. */
const HOURS = 12;

/** A sky that differs for fewer hours than this is no change. */
const SKY_HOLDS_FOR = 3;

/** Freezing rain and flooding rain are told as what falls. */
const DRY_HAZARDS = HAZARDS.filter((kind) => !['warning', 'ice', 'downpour'].includes(kind));

/**
 * @param {Event} event
 * @param {Reader} reader
 */
const describe = ({ kind, spell }, reader) =>
  describeFinding(kind, () => ({ spells: [spell], worst: spell }), reader);

/**
 * Without the figure after the comma, and with only the start of what has yet to begin.
 * @type {typeof describe}
 */
const describeBriefly = ({ kind, spell }, reader) =>
  describe({ kind, spell: spell.start > reader.now ? { ...spell, isOpen: true } : spell }, reader).split(
    ', ',
  )[0];

/**
 * @param {WarningSummary[]} warnings Those that stand, the worst first.
 * @param {Pick<Reader, 'now' | 'zone' | 'hour12'>} reader
 * @returns {Story}
 */
export function warningStory([warning, ...others], reader) {
  const title = describeWarning(warning, reader);
  const detail = others.length > 0 ? `${others.length} more warning${others.length > 1 ? 's' : ''}` : '';
  return { kind: 'warning', title, brief: title, detail, warning };
}

/**
 * @param {Outlook} outlook
 * @param {number} until
 * @param {Reader} reader
 */
function changeOfSky(outlook, until, reader) {
  const { now, zone, present } = outlook;
  const hours = hoursBetween(outlook, floorTo(now, HOUR) + HOUR, until);
  const isBright = (/** @type {Condition | null} */ sky) =>
    ['clear', 'partly'].includes(String(groupOf(sky)));
  const differs = (/** @type {number} */ index) =>
    hours[index]?.condition && isBright(hours[index].condition) !== isBright(present.sky);
  const first = hours.find((_, index) =>
    [...Array(SKY_HOLDS_FOR).keys()].every((after) => differs(index + after)),
  );
  return (
    first && present.sky && `${labelOf(first)} from ${spokenTime(first.start, now, zone, reader.hour12)}`
  );
}

/**
 * From noon on, since until then today's high is the one that matters.
 * @param {Outlook} outlook
 * @param {Reader} reader
 */
function changeOfWarmth(outlook, reader) {
  const [today, tomorrow] = localHour(outlook.now, outlook.zone) < 12 ? [] : daysOf(outlook, 2);
  if (!tomorrow || today.high === null || tomorrow.high === null || isHighMisleading(outlook, today))
    return null;
  const change = tomorrow.high - today.high;
  if (Math.abs(change) < LIMITS.change.felt) return null;
  return `${formatTempChange(change, reader)} ${change > 0 ? 'warmer' : 'colder'} tomorrow`;
}

/**
 * A warning, else rain, else the change ahead. Rain that is not near gives way to a hazard that comes first.
 * @param {Outlook} outlook
 * @param {Reader} reader
 * @returns {Story | null} Null where too little is known to say anything.
 */
export function storyOf(outlook, reader) {
  const { now, zone, warnings } = outlook;
  if (warnings.length > 0) return warningStory(warnings, reader);

  const until = floorTo(now, HOUR) + HOURS * HOUR;
  /** @type {(kinds: Event['kind'][]) => Event[]} */
  const eventsOf = (kinds) =>
    kinds.flatMap((kind) =>
      findingsAhead(outlook)(kind).spells.flatMap((spell) => (spell.start < until ? { kind, spell } : [])),
    );
  const hazards = eventsOf(DRY_HAZARDS);
  const hazard = hazards.find(({ spell }) => !spell.isPossible) ?? hazards.at(0);
  const wet = eventsOf(['wet']);
  const next = nextTwoHours(outlook);
  const timed = next.state === 'now' || next.state === 'soon' ? next.spell : null;
  const rain = wet.find(({ spell }) => spell === timed) ?? wet.at(0);

  /** @type {(kind: Story['kind'], event: Event, details: (string | false | null | undefined)[]) => Story} */
  const told = (kind, event, details) => ({
    kind,
    title: describe(event, reader),
    brief: describeBriefly(event, reader),
    detail: details.find(Boolean) || '',
  });

  const isDryFrom = (/** @type {number} */ start) =>
    start < until && isDry(findingsOf(outlook, { start, end: until }));

  const givesWay =
    hazard &&
    !hazard.spell.isPossible &&
    Number(rain?.spell.start) > Math.max(hazard.spell.start, now + RAIN_WINDOW);
  if (rain && !givesWay) {
    const { spell } = rain;
    const { thunder, turns } = describeSequel({ start: spell.start, ...sequelOf(spell, outlook) }, reader);
    const later = wet.filter((each) => each.spell.start > spell.start);
    const again = later.find((each) => !each.spell.isPossible) ?? later.at(0);
    return told('wet', rain, [
      thunder,
      hazard && describeBriefly(hazard, reader),
      turns,
      again && describeBriefly(again, reader),
      !spell.isOpen && isDryFrom(spell.end) && 'Then dry',
    ]);
  }

  const dry = isDryFrom(now) && `Dry until at least ${formatHour(until, zone, reader.hour12)}`;
  const event = hazard ?? eventsOf(['frost', 'fog', 'wind']).at(0);
  const other = hazards.find(({ kind }) => kind !== event?.kind);
  if (event)
    return told(hazard ? 'hazard' : 'calm', event, [
      rain && describeBriefly(rain, reader),
      other && describeBriefly(other, reader),
      dry,
    ]);
  const [title, detail = ''] = [
    changeOfWarmth(outlook, reader) ?? changeOfSky(outlook, until, reader),
    dry,
  ].flatMap((words) => words || []);
  return title ? { kind: 'calm', title, brief: title, detail } : null;
}
