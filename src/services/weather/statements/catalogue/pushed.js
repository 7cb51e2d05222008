// The figures that a pushed briefing always opens with, since it has no cards beside it to show them.
/** @import { Day } from '../../outlook/days.js' */
/** @import { Span } from '../../outlook/span.js' */
/** @import { Scene } from '../scene.js' */
import { groupOf, isWet, labelOf } from '../../conditions.js';
import { capitalised } from '../../dayWords.js';
import { dayOf, isHighMisleading, nightAfter } from '../../outlook/days.js';
import { addDays, clockOn, localDate } from '../../time.js';
import { statement } from '../types.js';

/** Under this, a chance would seem to deny the rain that finer data has found. */
const CREDIBLE_CHANCE = 20;

/** From this hour, so little of the night is left that "tonight" means the next one. */
const NIGHT_IS_OVER = 5;

/** The hours of the morning in which most people first go out. */
const MORNING = { from: 7, to: 9 };

/**
 * @param {string} name
 * @param {number | null | undefined} temp
 */
const figure = (name, temp) =>
  typeof temp === 'number' ? `a ${name} of {${name}:temp}` : `an unknown ${name}`;

/** @param {Day | undefined} day */
function chanceOf(day) {
  const falls = day && day.snow > 0 && day.rain === 0 ? 'snow' : 'rain';
  const chance = day?.chance ?? null;
  if (day && day.rain + day.snow > 0 && (chance ?? 0) < CREDIBLE_CHANCE) return `some ${falls} to come`;
  if (chance === null) return `an unknown chance of ${falls}`;
  const percent = Math.round(chance);
  return `${/^(8\d?|11|18)$/.test(String(percent)) ? 'an' : 'a'} ${percent}% chance of ${falls}`;
}

export const MORNING_FIGURES = {
  todayFigures: statement({
    topic: 'figures',
    rank: 100,
    tone: 'plain',
    leads: true,
    find({ outlook }) {
      const today = dayOf(outlook, localDate(outlook.now, outlook.zone));
      const isRest = today && isHighMisleading(outlook, today);
      const { high, low } = (isRest ? today.rest : today) ?? {};
      const temperatures = `${figure('high', high)}, ${figure('low', low)}`;
      return {
        high,
        low,
        day: isRest ? 'the rest of today' : 'today',
        all: `${temperatures} and ${chanceOf(today)}`,
      };
    },
    says: ['{day} has {all}', '{day} brings {all}'],
  }),
};

/**
 * "clear at 2°" or "at 2° with rain".
 * @param {Span} morning
 */
function morningOf(morning) {
  const label = morning.hasConditions && labelOf(morning)?.toLowerCase();
  if (!label) return 'at {early:temp}';
  if (groupOf(morning.condition) === 'thunder')
    return `at {early:temp} with thunder${morning.isPossible ? ' possible' : ''}`;
  const isThing = isWet(morning.condition) || morning.condition === 'fog';
  return isThing ? `at {early:temp} with ${label}` : `${label} at {early:temp}`;
}

/**
 * The coming night and the day after it. In the small hours of the place's clock, that day is today.
 * @param {Scene} scene
 */
function nextDay({ outlook, hour, span }) {
  const isToday = hour < NIGHT_IS_OVER;
  const date = addDays(localDate(outlook.now, outlook.zone), isToday ? 0 : 1);
  const at = clockOn(date, outlook.zone);
  const morning = span(at(MORNING.from), at(MORNING.to));
  const day = dayOf(outlook, date);
  const night = nightAfter(outlook, addDays(date, -1));
  return {
    low: night.hasTemperatures ? night.low : null,
    day: isToday ? 'today' : 'tomorrow',
    early: morning.low,
    high: day?.high,
    start: morning.hasTemperatures ? `starts ${morningOf(morning)}, and ` : '',
    later: `${figure('high', day?.high)} and ${chanceOf(day)}`,
  };
}

export const EVENING_FIGURES = {
  nightAndTomorrow: statement({
    topic: 'figures',
    rank: 100,
    tone: 'plain',
    leads: true,
    find(scene) {
      const facts = nextDay(scene);
      const night = facts.low === null ? 'unknown' : '{low:temp}';
      return { ...facts, night, next: capitalised(facts.day) };
    },
    says: [
      'tonight’s low is {night}. {next} {start}has {later}',
      'the low tonight is {night}. {next} {start}brings {later}',
    ],
  }),
};
