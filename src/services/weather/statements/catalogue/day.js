// A day's screen shows its figures and every hour, so its note says what kind of day it is.
/** @import { DayDetail } from '../../outlook/dayDetail.js' */
/** @import { HazardKind } from '../../outlook/findings.js' */
/** @import { Scene } from '../scene.js' */
import { isWet } from '../../conditions.js';
import { LIMITS } from '../../limits.js';
import { isDry } from '../../outlook/findings.js';
import { stepsIn, usualSky } from '../../outlook/span.js';
import { joined } from '../../outlook/spells.js';
import { wakingFindings } from '../../outlook/week.js';
import { clockOn, HOUR } from '../../time.js';
import { dayStatement } from '../types.js';

/** Of the hours in which people are up. */
const MOST_OF_A_DAY = 11 * HOUR;

/**
 * What is said of each hazard if it is sure and if it is only possible, and what to do about it.
 * @type {Record<Exclude<HazardKind, 'warning'>, [sure: string | null, possible: string | null, advice?: string]>}
 */
const HAZARDS = {
  thunder: [
    'Thunderstorms {when:times}.',
    'Storms could form {when:times}.',
    'Plan to be near shelter then.',
  ],
  unstable: [null, 'Storms could form {when:times}.'],
  ice: [
    'Roads and paths could be glazed with ice {when:times}.',
    'A thin glaze of ice is possible {when:times}.',
    'Put off any trip that can wait.',
  ],
  icyRoads: [
    'Wet roads may be frozen {when:times}.',
    'There is a risk of icy roads {when:times}.',
    'Leave extra room to stop.',
  ],
  gale: ['Damaging gusts {when:times}.', null, 'Tie down anything loose.'],
  downpour: [
    'Enough rain falls {when:times} to flood low roads.',
    'Enough rain could fall {when:times} to flood low roads.',
  ],
  heat: [
    'The heat is dangerous {when:times}, feeling as hot as {value:temp}.',
    'The heat could become dangerous {when:times}.',
    'Spend those hours somewhere cool.',
  ],
  cold: [
    'The cold is dangerous {when:times}, feeling as low as {value:temp}.',
    'The cold could become dangerous {when:times}.',
    'Cover all bare skin.',
  ],
  air: ['The air is {value:air} at its worst.', 'The air could be {value:air}.'],
};

/**
 * @param {DayDetail} day
 * @param {import('../../outlook/findings.js').Kind} kind
 * @param {boolean} isPossible
 */
function timesOf({ found, rest }, kind, isPossible) {
  const { spells, worst } = found(kind);
  const told = spells.filter((spell) => spell.isPossible === isPossible);
  return (
    worst?.isPossible === isPossible && {
      at: told[0].start,
      value: worst.value,
      when: { spells: told, within: rest },
    }
  );
}

const DAY_HAZARDS = Object.entries(HAZARDS).flatMap(([name, [sure, possible, advice]], index) => {
  const kind = /** @type {HazardKind} */ (name);
  return [sure, possible].flatMap((says, doubt) => {
    if (!says) return [];
    const rule = dayStatement({
      topic: kind,
      rank: 99 - index,
      tone: 'bad',
      isHazard: true,
      says: [says],
      find: (day) => day.hazards.includes(kind) && timesOf(day, kind, doubt === 1),
      advice: advice && !doubt ? { [kind]: { says: advice } } : {},
    });
    return [[`${kind}${doubt ? 'Possible' : ''}OnDay`, rule]];
  });
});

/**
 * The wet part of the waking hours, where no hazard's sentence tells it.
 * @param {DayDetail} day
 * @param {Scene} scene
 */
function wetPartOf(day, { outlook }) {
  const waking = wakingFindings(day, outlook);
  const spells = waking('wet').spells.filter(({ isPossible }) => !isPossible);
  if (spells.length === 0 || day.hazards.some((kind) => ['thunder', 'ice', 'downpour'].includes(kind)))
    return null;
  const at = clockOn(day.date, outlook.zone);
  const [{ start }, { end, isOpen }] = [spells[0], spells[spells.length - 1]];
  const length = spells.reduce((sum, spell) => sum + spell.end - spell.start, 0);
  const isDryOver = (/** @type {number} */ from, /** @type {number} */ to) =>
    from < to && day.found('wet').spells.every((each) => each.end <= from || each.start >= to);
  return {
    at: start,
    end,
    spells,
    length,
    isMost: length >= MOST_OF_A_DAY,
    isDryBefore: start >= at(12) && isDryOver(Math.max(day.rest.start, at(6)), start),
    isDryAfter: end <= at(15) && !isOpen && isDryOver(end, at(23)),
  };
}

/**
 * @param {DayDetail} day
 * @param {Scene} scene
 */
function skyOf({ rest, isDay }, { outlook }) {
  const steps = stepsIn(outlook, rest.start, rest.end);
  const light = steps.filter(({ hour }) => hour.isDay);
  const condition = usualSky(light.length ? light : steps);
  return condition && { sky: { condition, isDay: isDay && light.length > 0 } };
}

/** @param {DayDetail} day */
const changeOf = ({ high, highBefore }) => (high === null || highBefore === null ? 0 : high - highBefore);

const WET = /** @type {const} */ ({ topic: 'wet', rank: 70, tone: 'bad' });

export const DAY_NOTE = {
  ...Object.fromEntries(DAY_HAZARDS),

  deepSnowOnDay: dayStatement({
    topic: 'snow',
    rank: 88,
    tone: 'bad',
    isHazard: true,
    find: ({ snow }) => snow >= LIMITS.snow.deep && { snow },
    says: ['With {snow:snow} of snow to come, travel will be slow.'],
  }),

  dryThenWet: dayStatement({
    ...WET,
    find(day, scene) {
      const facts = wetPartOf(day, scene);
      return facts?.isDryBefore && facts;
    },
    says: ['Dry at first, then {spells:falls} for {length:length}.'],
  }),

  wetThenDry: dayStatement({
    ...WET,
    find(day, scene) {
      const facts = wetPartOf(day, scene);
      return facts && !facts.isDryBefore && facts.isDryAfter && facts;
    },
    says: ['Dry from {end:clock} on, after the {spells:falls}.'],
  }),

  wetDay: dayStatement({
    ...WET,
    find(day, scene) {
      const facts = wetPartOf(day, scene);
      return facts && !facts.isDryBefore && !facts.isDryAfter && facts.isMost && facts;
    },
    says: ['{spells:falls} for most of the day.'],
  }),

  partlyWet: dayStatement({
    ...WET,
    find(day, scene) {
      const facts = wetPartOf(day, scene);
      return facts && !facts.isDryBefore && !facts.isDryAfter && !facts.isMost && facts;
    },
    says: ['{spells:falls} for {length:length} of the day.'],
  }),

  mayBeWet: dayStatement({
    ...WET,
    rank: 60,
    find(day, { outlook }) {
      const { certainty, spells } = wakingFindings(day, outlook)('wet');
      const spell = certainty === 'possible' && joined(spells).find(({ chance }) => chance);
      return (
        spell &&
        !day.hazards.includes('ice') && {
          spell,
          chance: spell.chance,
          when: { spells: [spell], within: day.rest },
        }
      );
    },
    says: ['There is {chance:chance} of {spell:fall} {when:times}.'],
  }),

  wetAtNight: dayStatement({
    topic: 'sky',
    rank: 50,
    tone: 'good',
    find: (day, { outlook }) =>
      day.found('wet').certainty === 'sure' && isDry(wakingFindings(day, outlook)) && {},
    says: ['What falls comes at night, and the day itself is dry.'],
  }),

  dryAllDay: dayStatement({
    topic: 'sky',
    rank: 30,
    tone: 'good',
    find: (day, scene) => !day.found('fog').worst && isDry(day.found) && skyOf(day, scene),
    says: ['Dry and {sky:sky}.', '{sky:sky} and dry.'],
  }),

  fogOnDay: dayStatement({
    topic: 'fog',
    rank: 58,
    tone: 'plain',
    find: (day) => timesOf(day, 'fog', false),
    says: ['Fog {when:times}.'],
  }),

  fogOnFineDay: dayStatement({
    topic: 'fog',
    rank: 59,
    tone: 'good',
    find(day, scene) {
      const [fog, sky] = [timesOf(day, 'fog', false), skyOf(day, scene)];
      return fog && sky && sky.sky.condition !== 'fog' && isDry(day.found) && { ...fog, ...sky };
    },
    says: ['Fog {when:times}, and otherwise dry and {sky:sky}.'],
  }),

  windyDay: dayStatement({
    topic: 'gale',
    rank: 62,
    tone: 'bad',
    find: (day) => timesOf(day, 'wind', false),
    says: ['Very windy {when:times}.'],
  }),

  snowFellToday: dayStatement({
    topic: 'fallen',
    rank: 66,
    tone: 'plain',
    find: ({ fallen: { snow }, rest }) => snow >= LIMITS.snow.cover && { at: rest.start - 1, snow },
    says: ['About {snow:snow} of snow has fallen so far today.'],
  }),

  warmerDay: dayStatement({
    topic: 'trend',
    rank: 52,
    tone: 'plain',
    find: (day) => changeOf(day) >= LIMITS.change.marked && { at: day.rest.end, change: changeOf(day) },
    says: ['It is {change:change} warmer than the day before.'],
  }),

  colderDay: dayStatement({
    topic: 'trend',
    rank: 52,
    tone: 'plain',
    find: (day) => -changeOf(day) >= LIMITS.change.marked && { at: day.rest.end, change: changeOf(day) },
    says: ['It is {change:change} colder than the day before.'],
  }),

  frostAfter: dayStatement({
    topic: 'frost',
    rank: 55,
    tone: 'plain',
    find: ({ frost, rest }) => frost?.isPossible === false && { at: rest.end + 1 },
    says: ['A frosty night follows.'],
    advice: { coverPlants: { audience: 'gardeners', says: 'Cover any tender plants.' } },
  }),

  mostlySky: dayStatement({
    topic: 'sky',
    rank: 3,
    tone: 'plain',
    find: (day, scene) => !isWet(day.condition) && skyOf(day, scene),
    says: ['{sky:sky} for the most part.'],
  }),

  littleKnown: dayStatement({
    topic: 'sky',
    rank: 1,
    tone: 'plain',
    find: () => ({}),
    says: ['There is little more to say of this day yet.'],
  }),
};
