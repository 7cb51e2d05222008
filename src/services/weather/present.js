// The sky as it is now, for Home and the widgets.
/** @import { Outlook, Present } from './outlook/types.js' */
import { groupOf, isWet, labelOf } from './conditions.js';
import { FALLS } from './falls.js';
import { LIMITS } from './limits.js';

/** @param {Present} present */
export function describeSky(present) {
  if (present.isThunderNear) return 'Thunder nearby';
  if (present.ending) return `${FALLS[present.ending].name} ending`;
  return labelOf(present) ?? 'Conditions unavailable';
}

/**
 * What decides the colours behind the weather. Air that is bad enough for a banner is a haze, whatever the clouds do.
 * @param {Outlook} outlook
 * @returns {[group: import('./conditions.js').Group | null, isDay: boolean, band: Present['band']]}
 */
export function backdropOf({ present: { condition, isDay, band }, air, airScale }) {
  const isHazy = air !== null && air.aqi > LIMITS.aqi[airScale].bad && !isWet(condition);
  return [isHazy ? 'fog' : groupOf(condition), isDay, band];
}
