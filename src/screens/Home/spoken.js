/** @import { Reading } from '../../services/contract/fields.js' */
/** @import { Condition, Preferences } from '../../services/weather/types.js' */
import { CONDITIONS } from '../../services/weather/conditions.js';
import { WET_MM } from '../../services/weather/snapshot.js';
import { formatPercent, formatPrecip, formatTemp } from '../../services/weather/units.js';

/** A smaller chance is left off the screen. */
const WORTH_SHOWING = 10;

/** @param {Reading} chance */
export const chanceText = (chance) =>
  chance !== null && chance >= WORTH_SHOWING ? formatPercent(chance) : '';

/** @param {Reading} mm @param {Preferences} preferences */
export const amountText = (mm, preferences) =>
  mm !== null && mm >= WET_MM ? formatPrecip(mm, preferences) : '';

/** @param {Reading} temp @param {Preferences} preferences */
export const spokenTemp = (temp, preferences) => (temp === null ? 'unknown' : formatTemp(temp, preferences));

/**
 * The one sentence that a screen reader hears for an hour or a day.
 * @param {string} when
 * @param {{ condition: Condition | null, chance: Reading, precip: Reading }} period
 * @param {string[]} figures
 * @param {Preferences} preferences
 */
export function sentence(when, { condition, chance, precip }, figures, preferences) {
  const parts = [
    condition && CONDITIONS[condition].label,
    ...figures,
    chanceText(chance) && `${chanceText(chance)} chance of precipitation`,
    amountText(precip, preferences),
  ];
  return `${when}: ${parts.filter(Boolean).join(', ')}`;
}
