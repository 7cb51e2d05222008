/** @import { Notice, Recipient, Told } from '../../src/services/weather/notices/types.js' */
/** @import { Database } from '../database.js' */
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { MOST_UNCOVERED } from '../../src/services/weather/notices/decide.js';
import { indexBy } from '../../src/services/weather/outlook/runs.js';
import { offsetAt } from '../../src/services/weather/time.js';
import { unitsOf } from '../../src/services/weather/units.js';
import { isAmong } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { quotedIn } from '../languages.js';
import { users } from '../schema/account.js';
import { notices } from '../schema/notices.js';
import { places } from '../schema/places.js';
import { rainChoices } from '../schema/radar.js';
import { zoneAround } from '../zones.js';
import { readNotices } from './record.js';

/** @typedef {typeof import('../schema/notices.js').devices.$inferSelect} Device */
/** @typedef {Awaited<ReturnType<typeof readRecipients>>[number]} Phone */

/**
 * All that it takes to decide on a push for each of these phones, and to word it.
 * @param {Database} db
 * @param {Device[]} devices
 * @param {number} now
 */
export async function readRecipients(db, devices, now) {
  const userIds = devices.map(({ userId }) => userId);
  const { placeId, from, to } = rainChoices;
  const owners = await db
    .select({
      user: users,
      rainSoon: { placeId, from, to },
      isPaying: sql`${hasAccess(users.id, now)}`.mapWith(Boolean),
    })
    .from(users)
    .leftJoin(rainChoices, eq(rainChoices.userId, users.id))
    .where(isAmong(users.id, userIds));
  const own = await db.select().from(places).where(isAmong(places.userId, userIds)).orderBy(places.position);
  const placeIds = own.map(({ id }) => id);
  // A warning that has just ended may still stand in for the last of a storm.
  const isRecent = and(isNull(notices.outcome), gt(notices.end, now - MOST_UNCOVERED));
  const recent = await readNotices(db, and(isAmong(notices.placeId, placeIds), isRecent));
  const devicesOf = indexBy(devices, ({ userId }) => userId);
  const placesOf = indexBy(own, ({ userId }) => userId);
  const noticesOf = indexBy(recent, ({ userId }) => userId);

  return owners.flatMap(({ user, rainSoon, isPaying }) =>
    devicesOf(user.id).map((device) => {
      const zone = zoneAround(user.timezone, now);
      const isRefused = (/** @type {Notice} */ { id }) =>
        /** @type {number[]} */ (device.refused).includes(id);
      return {
        device,
        isPaying,
        notices: noticesOf(user.id).flatMap((notice) =>
          isRefused(notice) ? [] : quotedIn(notice, device.language),
        ),
        refused: noticesOf(user.id).filter(isRefused),
        /** @satisfies {Recipient} */
        recipient: {
          settings: { ...user, rainSoon },
          zone,
          places: placesOf(user.id),
          since: device.since,
          told: /** @type {Told[]} */ (device.told),
        },
        reader: { ...unitsOf(user), hour12: device.hour12, now, ownOffset: offsetAt(now, zone) },
      };
    }),
  );
}
