/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { Delivery, Fcm } from '../providers/fcm.js' */
/** @import { Content } from './message.js' */
import { and, eq, lte, sql } from 'drizzle-orm';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { indexBy } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { describeError } from '../errors.js';
import { users } from '../schema/account.js';
import { devices, pushes } from '../schema/push.js';
import { forgetTokens, IS_REACHABLE } from './devices.js';
import { toMessage } from './message.js';

/** Each lane sends a batch at once. With several, one slow reply holds up only its own. */
const LANES = 3;
const BATCH = 100;

/** If a worker dies while it sends, another tries after this long. */
const LEASE = 2 * MINUTE;

const WAITS = { first: MINUTE, longest: 15 * MINUTE, longestAsked: HOUR };

/** @typedef {Awaited<ReturnType<typeof claimDue>>[number]} Claimed */

/**
 * Gives the words of each alert push, or nothing if it has no more to tell.
 * @typedef {(claimed: Claimed[], now: number) => Promise<(push: Claimed) => Content | null>} WordAlerts
 */

/** @param {Pick<Claimed, 'id' | 'deviceId'>[]} rows */
const isAmong = (rows) =>
  sql`(${pushes.id}, ${pushes.deviceId}) in (select * from unnest(${sql.param(rows.map(({ id }) => id))}::uuid[], ${sql.param(rows.map(({ deviceId }) => deviceId))}::text[]))`;

/**
 * @param {Database} db
 * @param {number} now
 */
function claimDue(db, now) {
  const due = db
    .select({ id: pushes.id, deviceId: pushes.deviceId })
    .from(pushes)
    .where(lte(pushes.dueAt, new Date(now)))
    .orderBy(pushes.canWait, pushes.dueAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  const { id, deviceId, placeId, planId, kind, title, body, expiresAt, tries } = pushes;
  const { units, windUnit, timezone } = users;
  return db
    .update(pushes)
    .set({ dueAt: new Date(now + LEASE), tries: sql`${tries} + 1` })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(and(sql`(${id}, ${deviceId}) in ${due}`, eq(devices.sessionId, deviceId)))
    .returning({
      ...{ id, deviceId, placeId, planId, kind, title, body, expiresAt, tries, units, windUnit, timezone },
      token: devices.token,
      hour12: devices.hour12,
      isWanted: sql`${and(IS_REACHABLE, hasAccess(users.id, now))}`.mapWith(Boolean),
    });
}

/**
 * Sends what is due in the `pushes` table. A row goes only once FCM has answered, so a crash leads to a resend, which
 * replaces the first on the phone.
 * @param {Context} context
 * @param {{ fcm: Fcm, wordAlerts: WordAlerts }} parts
 */
export function createOutbox({ db, clock, log }, { fcm, wordAlerts }) {
  /**
   * @param {Claimed} push
   * @param {(push: Claimed) => Content | null} alertContent
   * @returns {Promise<Delivery | null>} Null if it is no longer to be sent.
   */
  async function deliver(push, alertContent) {
    const { token, title, body } = push;
    /** @type {Content | null} */
    const content =
      title && body
        ? {
            title,
            body,
            tone: push.kind === 'warning' ? 'loud' : 'plain',
            expiresAt: push.expiresAt.getTime(),
          }
        : alertContent(push);
    const now = clock();
    if (!token || !push.isWanted || !content || content.expiresAt <= now) return null;
    return fcm.send(toMessage({ ...push, token }, content, now));
  }

  /** @param {Claimed[]} batch */
  async function sendBatch(batch) {
    const alertContent = await wordAlerts(
      batch.filter(({ kind }) => kind === 'alert'),
      clock(),
    );
    const ended = await Promise.all(
      batch.map(async (push) => {
        /** @type {Delivery | null} */
        const delivery = await deliver(push, alertContent).catch((error) => ({
          result: 'refused',
          cause: describeError(error).cause,
        }));
        const backOff = Math.min(WAITS.first * 2 ** (push.tries - 1), WAITS.longest);
        const wait = Math.max(backOff, Math.min(delivery?.wait ?? 0, WAITS.longestAsked));
        return { ...push, ...delivery, retryAfter: delivery?.result === 'failed' ? wait : null };
      }),
    );

    const withWait = indexBy(ended, ({ retryAfter }) => retryAfter);
    for (const wait of new Set(ended.map(({ retryAfter }) => retryAfter))) {
      const rows = isAmong(withWait(wait));
      if (wait === null) await db.delete(pushes).where(rows);
      else
        await db
          .update(pushes)
          .set({ dueAt: new Date(clock() + wait) })
          .where(rows);
    }
    await forgetTokens(
      db,
      ended.flatMap(({ result, token }) => (result === 'unregistered' && token) || []),
    );
    const withCause = indexBy(ended, ({ cause }) => cause);
    for (const cause of new Set(ended.flatMap(({ cause }) => cause ?? [])))
      log.warn({ cause, pushes: withCause(cause).length }, 'push not sent');
  }

  /** @param {AbortSignal} signal */
  async function runLane(signal) {
    while (!signal.aborted) {
      const batch = await claimDue(db, clock());
      if (batch.length === 0) return;
      await sendBatch(batch);
    }
  }

  return {
    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    async sendDue(signal) {
      const lanes = await Promise.allSettled(Array.from({ length: LANES }, () => runLane(signal)));
      for (const lane of lanes) if (lane.status === 'rejected') throw lane.reason;
    },
  };
}

/**
 * For a server that has no FCM settings, and so never sends.
 * @param {Database} db
 * @param {number} now
 */
export async function sweepPushes(db, now) {
  await db.delete(pushes).where(lte(pushes.expiresAt, new Date(now - 24 * HOUR)));
}
