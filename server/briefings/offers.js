/** @import { Offer } from '../../src/services/weather/statements/types.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
/** @import { Briefing } from './rows.js' */
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { offerOf } from '../../src/services/weather/statements/offer.js';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { indexBy } from '../batches.js';

/** What was fetched ahead is not fetched again. With no forecast under three hours old, there is no briefing. */
const NEED = { maxAge: 75 * MINUTE, fallbackAge: 3 * HOUR };

/** @param {Briefing[]} batch */
export const cellsOf = (batch) => [...new Set(batch.flatMap(({ place }) => place?.cell ?? []))];

/**
 * What each briefing may say at its chosen minute, or now if that is past. Neighbours share the work.
 * @param {Forecasts} forecasts
 * @param {Briefing[]} batch
 * @param {number} now
 * @returns {Promise<(briefing: Briefing) => Offer | undefined>}
 */
export async function offersFor(forecasts, batch, now) {
  const timeOf = (/** @type {Briefing} */ { row }) => Math.max(now, Number(row.chosenAt));
  const nameOf = (/** @type {Briefing} */ briefing) => `${briefing.row.kind} ${timeOf(briefing)}`;
  const inCell = indexBy(batch, ({ place }) => place?.cell);

  const byCell = await forecasts.forJob(cellsOf(batch), NEED, (snapshot, cell) => {
    /** @type {Map<string, Offer>} */
    const offers = new Map();
    for (const briefing of inCell(cell)) {
      if (offers.has(nameOf(briefing))) continue;
      offers.set(nameOf(briefing), offerOf(briefing.row.kind, outlookOf(snapshot, timeOf(briefing))));
    }
    return offers;
  });
  return (briefing) => byCell.get(briefing.place?.cell ?? NaN)?.get(nameOf(briefing));
}
