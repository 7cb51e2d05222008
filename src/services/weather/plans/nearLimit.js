/** @import { Judged } from './judge.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { Preferences } from '../types.js' */
import { doubtOf, marginOf } from '../blend/range.js';
import { LIMITS } from '../limits.js';
import { localDate } from '../time.js';
import { formatTemp, formatWind } from '../units.js';
import { VERDICT_NAMES } from './words.js';

/**
 * Says which limit would make a plan worse, if its likely range reaches one. Empty if none does.
 * @param {Outlook} outlook
 * @param {Pick<Judged, 'limits' | 'verdict'>} judged
 * @param {Preferences} preferences
 */
export function describeNearLimit(outlook, { limits, verdict: { level, start, feels, gust } }, preferences) {
  if ((level !== 'good' && level !== 'mixed') || start <= outlook.now) return '';
  const [step, worse] = level === 'good' ? [0, VERDICT_NAMES.mixed] : [1, VERDICT_NAMES.poor];
  const { heat, cold, gust: gusts } = limits;
  const marginAt = (/** @type {'high' | 'low'} */ end) =>
    marginOf(doubtOf(outlook, localDate(start, outlook.zone), end));
  const [coldest, warmest] = feels;

  // The models differ only in temperature, so for gusts "near" is a fixed share of the limit.
  const near = [
    warmest + marginAt('high') >= heat[step] &&
      `if it feels like ${formatTemp(heat[step], preferences)} or more`,
    coldest - marginAt('low') <= cold[step] &&
      `if it feels like ${formatTemp(cold[step], preferences)} or less`,
    Number(gust) / gusts[step] >= LIMITS.gust.nearShare &&
      `if gusts reach ${formatWind(gusts[step], preferences)}`,
  ].find(Boolean);
  return near ? `Close to its limit: ${worse} ${near}.` : '';
}
