/** @import { Reading } from '../../services/contract/fields.js' */
/** @import { Span } from '../../services/weather/outlook/span.js' */
/** @import { Preferences } from '../../services/weather/types.js' */
import { labelOf } from '../../services/weather/conditions.js';
import { formatPercent, formatTemp } from '../../services/weather/units.js';

/** A smaller chance is left off the screen. */
const WORTH_SHOWING = 10;

/** @param {Reading} chance */
export const chanceText = (chance) =>
  chance !== null && chance >= WORTH_SHOWING ? formatPercent(chance) : '';

/**
 * @param {Reading} temp
 * @param {Preferences} preferences
 */
export const spokenTemp = (temp, preferences) => (temp === null ? 'unknown' : formatTemp(temp, preferences));

/**
 * The one sentence that a screen reader hears for an hour or a day.
 * @param {string} when
 * @param {Pick<Span, 'condition' | 'isPossible' | 'chance'>} period
 * @param {(string | false | null)[]} figures
 */
export function sentence(when, period, figures) {
  const chance = chanceText(period.chance);
  const parts = [labelOf(period), ...figures, chance && `${chance} chance of precipitation`];
  return `${when}: ${parts.filter(Boolean).join(', ')}`;
}
