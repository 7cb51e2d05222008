/** @import { Database } from '../database.js' */
/** @import { WordAlerts } from '../push/outbox.js' */
import { and, inArray } from 'drizzle-orm';
import { alertText } from '../../src/services/weather/alerts/words.js';
import { offsetAt } from '../../src/services/weather/time.js';
import { indexBy } from '../batches.js';
import { aboutPlace } from '../push/message.js';
import { alerts } from '../schema/alerts.js';
import { places } from '../schema/places.js';
import { zoneAround } from '../zones.js';
import { inForceAt, readEntries } from './inbox.js';

/**
 * Words a push from its inbox entries as it leaves, so that one that had to wait tells what is forecast by then.
 * @param {Database} db
 * @returns {WordAlerts}
 */
export const createAlertWording = (db) => async (claimed, now) => {
  const placeIds = claimed.map(({ placeId }) => placeId);
  const switchedOn = db
    .select({ id: places.id })
    .from(places)
    .where(and(inArray(places.id, placeIds), places.alertsEnabled));
  const open = claimed.length
    ? await readEntries(db, and(inArray(alerts.placeId, switchedOn), inForceAt(now)))
    : [];
  const entriesOf = indexBy(open, ({ pushId }) => pushId);

  return ({ id, units, windUnit, hour12, timezone }) => {
    const hazards = entriesOf(id).map(({ hazard }) => hazard);
    if (hazards.length === 0) return null;
    const ownOffset = offsetAt(now, zoneAround(timezone, now));
    const text = alertText(hazards, { units, windUnit, hour12, now, ownOffset });
    return {
      ...aboutPlace(text, entriesOf(id)[0].placeName, hazards[0].source),
      tone: hazards.every(({ isDryRisk }) => isDryRisk) ? 'quiet' : 'loud',
      expiresAt: Math.max(...hazards.map(({ end }) => end)),
    };
  };
};
