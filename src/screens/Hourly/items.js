/** @import { Entry } from '../../services/weather/outlook/hourList.js' */
/** @import { Outlook } from '../../services/weather/outlook/types.js' */
import { withSunEvents } from '../../services/weather/outlook/hourList.js';
import { hoursOf } from '../../services/weather/outlook/hours.js';
import { localDate } from '../../services/weather/time.js';

const HOURS = 168;

/**
 * `under` is the day whose name stands above the list while this item is at its top.
 * @typedef {{ key: string, date: string, under: string } & ({ type: 'day' | 'chart' } | { type: 'row', entry: Entry })} Item
 */

/**
 * The rows of the list, with a header where a new day begins.
 * @param {Outlook} outlook
 * @param {boolean} withCharts Whether each day starts with its chart.
 */
export function itemsOf(outlook, withCharts) {
  /** @type {Item[]} */
  const items = [];
  for (const entry of withSunEvents(outlook, hoursOf(outlook, HOURS))) {
    const before = items.at(-1)?.date;
    const date = entry.kind === 'hour' ? localDate(entry.time, outlook.zone) : String(before);
    if (date !== before) {
      if (before) items.push({ key: date, type: 'day', date, under: before });
      if (withCharts) items.push({ key: `chart ${date}`, type: 'chart', date, under: date });
    }
    const key = `${entry.kind} ${entry.kind === 'hour' ? entry.hour.end : entry.time}`;
    items.push({ key, type: 'row', entry, date, under: date });
  }
  return items;
}

/**
 * The row of the hour that holds a time, or else the first item.
 * @param {Item[]} items
 * @param {number} time
 */
export const indexAt = (items, time) =>
  Math.max(
    0,
    items.findIndex(
      (item) =>
        item.type === 'row' &&
        item.entry.kind === 'hour' &&
        item.entry.time <= time &&
        time < item.entry.hour.end,
    ),
  );
