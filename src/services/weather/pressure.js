/** @import { Reading } from '../contract/fields.js' */
/** @import { Outlook } from './outlook/types.js' */
import { LIMITS } from './limits.js';
import { floorTo, HOUR } from './time.js';

/**
 * The present pressure, and how it has changed in the three hours before, which is how a barometer is read.
 * @param {Outlook} outlook
 */
export function pressureNow({ hours, now }) {
  const [pressure, before] = [0, 3].map(
    (ago) => hours.find(({ time }) => time === floorTo(now, HOUR) - ago * HOUR)?.pressure ?? null,
  );
  if (pressure === null || before === null) return { pressure, change: null, trend: null };
  const change = pressure - before;
  const size = Math.abs(change);
  const way = `${change < 0 ? 'Falling' : 'Rising'}${size >= LIMITS.pressure.fast ? ' fast' : ''}`;
  return { pressure, change, trend: size < LIMITS.pressure.trend ? 'Steady' : way };
}

/**
 * The largest rise or fall in these hours. Null if none has a pressure.
 * @template {{ pressure: Reading }} Some
 * @param {Some[]} hours
 */
export function pressureSwing(hours) {
  const known = hours.filter(({ pressure }) => pressure !== null);
  if (known.length === 0) return null;
  const values = known.map(({ pressure }) => Number(pressure));
  const ends = [values.indexOf(Math.min(...values)), values.indexOf(Math.max(...values))];
  const [first, last] = ends.sort((a, b) => a - b);
  return { from: known[first], to: known[last], change: values[last] - values[first] };
}
