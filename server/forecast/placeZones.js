/** @import { Context } from '../context.js' */
/** @import { Cell } from './cells.js' */
import { and, eq, inArray, ne } from 'drizzle-orm';
import { describeError } from '../errors.js';
import { places } from '../schema/places.js';
import { zoneNameAt } from '../zones.js';

/**
 * Our lookup of a position's time zone can be some kilometres out at a border. Where the forecast names another, the
 * places of that cell take it, so that their warnings and plans keep the clock that Home shows.
 * @param {Context} context
 * @param {Cell} cell
 * @param {string} timezone The forecast's.
 */
export async function followForecastZone({ db, log }, cell, timezone) {
  if (timezone === zoneNameAt(cell)) return;
  // One that its user is changing just now is left to the next fetch.
  const behind = db
    .select({ id: places.id })
    .from(places)
    .where(and(eq(places.cell, cell.key), ne(places.timezone, timezone)))
    .for('no key update', { skipLocked: true });
  await db
    .update(places)
    .set({ timezone })
    .where(inArray(places.id, behind))
    .catch((error) => log.warn(describeError(error), 'time zone not corrected'));
}
