// The figures that a pushed briefing always gives, since it has no cards beside it to show them.
/** @import { Day } from '../../outlook/days.js' */
/** @import { Scene } from '../scene.js' */
import { dayOf, isHighMisleading, nightAfter } from '../../outlook/days.js';
import { addDays, clockOn, localDate } from '../../time.js';
import { statement } from '../types.js';

/** From this hour, so little of the night is left that "tonight" means the next one. */
const NIGHT_IS_OVER = 5;

/** The hours of the morning in which most people first go out. */
const MORNING = { from: 7, to: 9 };

const FIGURES = /** @type {const} */ ({ topic: 'figures', rank: 100, tone: 'plain', leads: true });

/** @param {Day | undefined} day */
const oddsOf = (day) => ({
  chance: day?.chance ?? null,
  isSnow: day !== undefined && day.rain === 0 && (day.snow > 0 || Number(day.rest.high) < 0),
  isSure: day?.found('wet').certainty === 'sure' || (day?.chance === null && day.rain + day.snow > 0),
});

/** @param {Scene} scene */
function todayOf({ outlook }) {
  const today = dayOf(outlook, localDate(outlook.now, outlook.zone));
  const isRest = today !== undefined && isHighMisleading(outlook, today);
  const { high = null, low = null } = (isRest ? today.rest : today) ?? {};
  return { high, low, isRest, odds: oddsOf(today) };
}

export const MORNING_FIGURES = {
  todayFigures: statement({
    ...FIGURES,
    find: (scene) => !todayOf(scene).isRest && todayOf(scene),
    says: ['Today has {high:high}, {low:low} and {odds:odds}.'],
  }),

  restFigures: statement({
    ...FIGURES,
    find: (scene) => todayOf(scene).isRest && todayOf(scene),
    says: ['The rest of today has {high:high}, {low:low} and {odds:odds}.'],
  }),
};

export const EVENING_FIGURES = {
  nightAndTomorrow: statement({
    ...FIGURES,
    find({ outlook, hour, span }) {
      const date = addDays(localDate(outlook.now, outlook.zone), hour < NIGHT_IS_OVER ? 0 : 1);
      const at = clockOn(date, outlook.zone);
      const { condition, isPossible, low, hasConditions, hasTemperatures } = span(
        at(MORNING.from),
        at(MORNING.to),
      );
      const [night, day] = [nightAfter(outlook, addDays(date, -1)), dayOf(outlook, date)];
      const morning = {
        condition: hasConditions ? condition : null,
        isPossible,
        low: hasTemperatures ? low : null,
      };
      return {
        date,
        morning,
        low: night.hasTemperatures ? night.low : null,
        high: day?.high ?? null,
        odds: oddsOf(day),
      };
    },
    says: [
      'Tonight has {low:low}. {date:nextDay} starts {morning:start}, and has {high:high} and {odds:odds}.',
    ],
  }),
};
