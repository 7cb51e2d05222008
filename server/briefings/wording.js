/** @import { WordBriefing } from '../../src/services/weather/notices/words.js' */
/** @import { Place, Sources } from './offers.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { judge } from '../../src/services/weather/plans/judge.js';
import { compose } from '../../src/services/weather/statements/compose.js';
import { isTrue } from '../../src/services/weather/statements/offer.js';
import { otherPlansOf, planSentence } from '../../src/services/weather/statements/otherPlans.js';
import { textOf } from '../../src/services/weather/statements/words.js';
import { unitsOf } from '../../src/services/weather/units.js';
import { cellsOf } from '../forecast/cells.js';
import { OLDEST_FORECAST, readOffers } from './offers.js';

const HEADLINES = { morning: 'Morning briefing', evening: 'Evening briefing' };

/** Other pushes wait with a briefing whose forecast is being fetched. */
const LONGEST_WAIT = 2000;

/**
 * A briefing is written from a stored forecast, but an upgrade can drop that before the briefing has left.
 * @param {Sources} sources
 * @param {Place[]} briefed
 * @param {number} now
 */
async function readOrFetchOffers(sources, briefed, now) {
  const offers = await readOffers(sources, briefed, now);
  const { cells, usersOf } = cellsOf(briefed.filter((place) => !offers.outlookAt(place, now).outlook));
  if (cells.length === 0) return offers;
  const fetched = sources.forecasts.fetchAhead(cells, { maxAge: OLDEST_FORECAST, usersOf });
  await Promise.race([fetched, sleep(LONGEST_WAIT, undefined, { ref: false })]);
  return readOffers(sources, briefed, now);
}

/**
 * Words the model's composition if it is still true, and else code's, and then the day's other plans.
 * @param {Sources} sources
 * @returns {(briefed: Place[], now: number) => Promise<WordBriefing>}
 */
export const createBriefingWording = (sources) => async (briefed, now) => {
  const { offerAt, outlookAt, plansOf } = await readOrFetchOffers(sources, briefed, now);
  /**
   * Neighbours with the same settings share a text.
   * @type {Map<object, Record<string, string>>}
   */
  const written = new Map();

  return ({ subject, placeId, facts: { composition, chosenAt } }, reader) => {
    const place = /** @type {Place} */ (briefed.find(({ id }) => id === placeId));
    const kind = subject === 'morning' ? 'morning' : 'evening';
    const [time, preferences] = [Math.max(now, chosenAt), { ...unitsOf(reader), hour12: reader.hour12 }];
    const offer = offerAt(kind, place, time);
    if (!offer) throw new Error('The briefing has no forecast');
    const texts = written.get(offer) ?? {};
    written.set(offer, texts);
    const text = (texts[JSON.stringify([composition, preferences])] ??= textOf(
      composition && isTrue(composition, offer) ? composition : compose(offer),
      offer,
      preferences,
    ));
    const plans = otherPlansOf(plansOf(place.userId), place.id, time).map((plan) => {
      const { outlook } = outlookAt(plan.place, time);
      const name = plan.placeId === place.id ? null : plan.place.name;
      return outlook && planSentence(judge(outlook, plan), { outlook, preferences }, name);
    });
    const body = [text, ...plans].filter(Boolean).join(' ');
    return { headline: HEADLINES[kind], body, source: offer.scene.outlook.source };
  };
};
