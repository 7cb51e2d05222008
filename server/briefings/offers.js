/** @import { Offer } from '../../src/services/weather/statements/types.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
/** @import { Briefing } from './rows.js' */
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { offerOf } from '../../src/services/weather/statements/offer.js';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { indexBy } from '../batches.js';

/** What was fetched ahead is not fetched again. With no forecast under three hours old, there is no briefing. */
const NEED = { maxAge: 75 * MINUTE, fallbackAge: 3 * HOUR };

/**
 * What a briefing is made from.
 * @typedef {{ forecasts: Forecasts, plans: import('../plans/plans.js').Plans, warnings: import('../warnings/warnings.js').Warnings }} Sources
 */

/** @param {Briefing[]} batch */
export const cellsOf = (batch) => [...new Set(batch.flatMap(({ place }) => place?.cell ?? []))];

/**
 * What each briefing may say at its chosen minute, or now if that is past. Neighbours share the work.
 * @param {Sources} sources
 * @param {Briefing[]} batch
 * @param {number} now
 * @returns {Promise<(briefing: Briefing) => Offer | undefined>}
 */
export async function offersFor({ forecasts, plans, warnings }, batch, now) {
  const [plansAt, official] = await Promise.all([
    plans.activeAt(batch.flatMap(({ place }) => place?.id ?? [])),
    warnings.current(),
  ]);
  const asks = batch.flatMap(({ row, place }) => {
    if (!place) return [];
    const ask = {
      kind: row.kind,
      time: Math.max(now, Number(row.chosenAt)),
      plans: plansAt(place.id),
      warnings: official.at(place),
    };
    const shared = [ask.kind, ask.time, ...[...ask.plans, ...ask.warnings].map(({ id }) => id)].join();
    return { ...ask, shared, cell: place.cell, own: `${row.kind} ${place.id} ${place.cell}` };
  });
  const inCell = indexBy(asks, ({ cell }) => cell);

  const byCell = await forecasts.forJob(cellsOf(batch), NEED, (snapshot, cell) => {
    /** @type {Record<string, Offer>} */
    const offers = {};
    return inCell(cell).map((ask) => {
      offers[ask.shared] ??= offerOf(ask.kind, outlookOf(snapshot, ask.time, null, ask.warnings), ask);
      return /** @type {const} */ ([ask.own, offers[ask.shared]]);
    });
  });
  const byOwner = new Map([...byCell.values()].flat());
  // By the place, so that a user whose first place has changed since is not sent the weather of the old one.
  return ({ row, place }) => byOwner.get(`${row.kind} ${place?.id} ${place?.cell}`);
}
