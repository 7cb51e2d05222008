/** @import { BriefingKind } from '../../src/services/contract/insights.js' */
/** @import { Outlook } from '../../src/services/weather/outlook/types.js' */
/** @import { Offer } from '../../src/services/weather/statements/types.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
/** @import { Located } from '../warnings/matcher.js' */
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { offerOf } from '../../src/services/weather/statements/offer.js';
import { otherPlansOf } from '../../src/services/weather/statements/otherPlans.js';
import { HOUR } from '../../src/services/weather/time.js';
import { cellsOf } from '../forecast/cells.js';

/** With no forecast under this old, there is no briefing. */
export const OLDEST_FORECAST = 3 * HOUR;

/**
 * What a briefing is made from.
 * @typedef {{ forecasts: Forecasts, plans: import('../plans/plans.js').Plans, warnings: import('../warnings/warnings.js').Warnings }} Sources
 */

/** @typedef {Located & { id: string, userId: string, cell: number }} Place */

/**
 * The cells that briefings about these places need: their own, and those of their readers' other plans.
 * @param {Sources} sources
 * @param {Place[]} places
 * @param {number} now
 */
export async function readNeeds({ plans }, places, now) {
  const plansOf = await plans.activeOf(places.map(({ userId }) => userId));
  const others = places.flatMap(({ id, userId }) => otherPlansOf(plansOf(userId), id, now));
  const all = [...places, ...others.map(({ place }) => place)];
  return { plansOf, ...cellsOf(all) };
}

/**
 * Reads what briefings about these places may say. It never waits for a provider, and neighbours share the work.
 * @param {Sources} sources
 * @param {Place[]} places
 * @param {number} now
 */
export async function readOffers(sources, places, now) {
  const { plansOf, cells } = await readNeeds(sources, places, now);
  const official = await sources.warnings.current();
  const snapshots = await sources.forecasts.stored(cells, OLDEST_FORECAST, (snapshot) => snapshot);
  /** @type {Record<string, Outlook | undefined>} */
  const outlooks = {};
  /** @type {Record<string, Offer>} */
  const offers = {};

  /**
   * @param {Place} place
   * @param {number} time
   */
  function outlookAt(place, time) {
    const [snapshot, warnings] = [snapshots.get(place.cell), official.at(place)];
    const key = [place.cell, time, ...warnings.map(({ id }) => id)].join();
    return { key, outlook: (outlooks[key] ??= snapshot && outlookOf(snapshot, time, null, warnings)) };
  }

  return {
    plansOf,
    outlookAt,

    /**
     * @param {BriefingKind} kind
     * @param {Place} place
     * @param {number} time
     */
    offerAt(kind, place, time) {
      const { key, outlook } = outlookAt(place, time);
      const plans = plansOf(place.userId).filter(({ placeId }) => placeId === place.id);
      return (
        outlook &&
        (offers[[kind, key, ...plans.map(({ id }) => id)].join()] ??= offerOf(kind, outlook, { plans }))
      );
    },
  };
}
