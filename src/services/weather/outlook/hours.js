/** @import { Reading } from '../../contract/fields.js' */
/** @import { Span } from './span.js' */
/** @import { Outlook } from './types.js' */
import { HOUR } from '../time.js';
import { spanOf, stepsIn } from './span.js';

/**
 * @typedef {Pick<Span, 'start' | 'end' | 'condition' | 'isPossible' | 'chance' | 'rain' | 'snow' | 'gust'>
 *   & Record<'temp' | 'feels' | 'wind' | 'windDir', Reading> & { isDay: boolean }} HourView
 */

/**
 * This hour and those after it, as far as the data goes. The first is the present. If it is dry and something starts
 * later in this hour, that start has an entry of its own, so that nothing is shown as falling before it does.
 * @param {Outlook} outlook
 * @param {number} count
 * @returns {HourView[]}
 */
export function hoursOf(outlook, count) {
  const { now, present } = outlook;
  const ahead = outlook.hours.filter(({ time }) => time + HOUR > now).slice(0, count);
  const timeline = { ...outlook, hours: ahead, steps: stepsIn(outlook, now, now + count * HOUR) };
  const last = ahead.findLastIndex(({ temp }) => temp !== null);
  if (last < 0) return [];

  const views = ahead.slice(0, last + 1).map(({ time, temp, feels, wind, windDir, isDay }) => ({
    ...spanOf(timeline, Math.max(time, now), time + HOUR),
    ...{ temp, feels, wind, windDir, isDay },
  }));
  const { temp, feels, wind, windDir, isDay, condition } = present;
  const first = { ...views[0], temp, feels, wind, windDir, isDay, condition, isPossible: false };
  const onset = outlook.spells[0]?.start;
  if (!(onset > now && onset < first.end)) return [first, ...views.slice(1)];
  return [
    { ...first, end: onset, chance: null, rain: 0, snow: 0 },
    { ...views[0], start: onset, temp, feels, isDay },
    ...views.slice(1),
  ];
}
