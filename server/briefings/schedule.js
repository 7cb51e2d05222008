/** @import { BriefingKind } from '../../src/services/contract/insights.js' */
/** @import { Database } from '../database.js' */
/** @import { User } from '../userLock.js' */
import { and, eq, sql } from 'drizzle-orm';
import { floorTo, MINUTE, nextOnClock, SLOT } from '../../src/services/weather/time.js';
import { briefings } from '../schema/briefings.js';
import { places } from '../schema/places.js';
import { zoneAround } from '../zones.js';

/** @type {BriefingKind[]} */
const KINDS = ['morning', 'evening'];

/** Google asks senders to keep out of the minutes around each quarter hour, when everybody sends. */
const BEFORE_THE_RUSH = 3 * MINUTE;

/** @param {number} chosenAt */
function dueFor(chosenAt) {
  const quarter = floorTo(chosenAt + SLOT / 2, SLOT);
  return Math.abs(chosenAt - quarter) <= MINUTE ? quarter - BEFORE_THE_RUSH : chosenAt;
}

/**
 * The first briefing after an instant.
 * @param {BriefingKind} kind
 * @param {Pick<User, 'morningTime' | 'eveningTime' | 'timezone'>} user
 * @param {number} after
 */
export function nextBriefing(kind, user, after) {
  const time = user[`${kind}Time`];
  const fresh = { stage: /** @type {const} */ ('waiting'), composition: null };
  if (time === null) return { ...fresh, occasion: null, chosenAt: null, dueAt: null };
  const zone = zoneAround(user.timezone, after);
  const { date, instant } = nextOnClock(time, zone, after);
  return {
    ...fresh,
    occasion: `${date} ${time}`,
    chosenAt: new Date(instant),
    dueAt: new Date(dueFor(instant)),
  };
}

/**
 * Keeps each user's next briefings in step with their settings. Both calls need the user's lock.
 * @param {() => number} clock
 */
export const createSchedule = (clock) => ({
  /**
   * Until a user has a phone on record, there is nothing to schedule.
   * @param {Database} tx
   * @param {User} user
   */
  async begin(tx, user) {
    const cell = sql`coalesce((select cell from ${places} where user_id = ${user.id} order by position limit 1), 0)`;
    await tx
      .insert(briefings)
      .values(KINDS.map((kind) => ({ userId: user.id, kind, cell, ...nextBriefing(kind, user, clock()) })))
      .onConflictDoNothing();
  },

  /**
   * @param {Database} tx
   * @param {User} before
   * @param {User} user
   */
  async follow(tx, before, user) {
    for (const kind of KINDS) {
      const row = and(eq(briefings.userId, user.id), eq(briefings.kind, kind));
      if (before.timezone !== user.timezone || before[`${kind}Time`] !== user[`${kind}Time`]) {
        await tx
          .update(briefings)
          .set(nextBriefing(kind, user, clock()))
          .where(row);
      } else if (before.note !== user.note) {
        // What was chosen by a note goes with it.
        await tx.update(briefings).set({ stage: 'waiting', composition: null }).where(row);
      }
    }
  },
});
