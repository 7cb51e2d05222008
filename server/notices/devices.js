/** @import { Device } from '../../src/services/contract/push.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
/** @import { Fcm } from '../providers/fcm.js' */
/** @import { User } from '../userLock.js' */
import { randomUUID } from 'node:crypto';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { MINUTE } from '../../src/services/weather/time.js';
import { createSpending, payerOf } from '../allowances.js';
import { ApiError, ProviderError, unauthorized } from '../errors.js';
import { sessions } from '../schema/account.js';
import { devices } from '../schema/notices.js';
import { toMessage } from './message.js';
import { IS_REACHABLE, wakePhones } from './phones.js';

/** @typedef {{ userId: string, sessionId: string }} Caller */

/**
 * @param {Database} db
 * @param {string[]} tokens
 */
export async function forgetTokens(db, tokens) {
  if (tokens.length) await db.delete(devices).where(inArray(devices.token, tokens));
}

const noDevice = () => new ApiError(409, 'no_device', 'This phone is not set up for notifications.');

/** @typedef {ReturnType<typeof createDevices>} Devices */

/**
 * @param {Context} context
 * @param {{ fcm: Fcm | null, onSaved: (tx: Database, user: User) => Promise<unknown> }} parts
 */
export function createDevices(context, { fcm, onSaved }) {
  const { db, withUser, clock, rateLimits } = context;
  const spend = createSpending(
    context,
    { 'test pushes': rateLimits.testPushes },
    'Too many tests. Try again shortly.',
  );

  return {
    /**
     * @param {Caller} caller
     * @param {Device & { language: string }} device
     */
    save: ({ userId, sessionId }, device) =>
      withUser(userId, async (tx, user) => {
        const { token } = device;
        if (token) {
          // A token belongs to the account that last signed in on its phone. Two that claim it take turns.
          await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${token}))`);
          await tx.delete(devices).where(and(eq(devices.token, token), ne(devices.sessionId, sessionId)));
        }
        // Closed through another server, while this one still remembers it.
        const open = await tx
          .select()
          .from(sessions)
          .where(eq(sessions.tokenHash, sessionId))
          .for('key share');
        if (open.length === 0) throw unauthorized();
        const refused = sql`case when ${devices.token} = excluded.token then ${devices.refused} else '[]' end`;
        await tx
          .insert(devices)
          .values({ ...device, sessionId, userId, since: clock() })
          .onConflictDoUpdate({ target: devices.sessionId, set: { ...device, refused } });
        await wakePhones(tx, [{ userId }], clock());
        await onSaved(tx, user);
      }),

    /**
     * Sends at once, so that the caller learns whether FCM took it.
     * @param {Caller} caller
     */
    async sendTest({ userId, sessionId }) {
      const [device] = await db
        .select()
        .from(devices)
        .where(and(eq(devices.sessionId, sessionId), IS_REACHABLE));
      if (!fcm || !device?.token) throw noDevice();
      await spend(payerOf(userId), 1);
      const now = clock();
      const { result, cause } = await fcm.send(
        toMessage(
          device.token,
          {
            title: 'Test notification',
            body: 'Alerts and briefings can reach this phone.',
            tone: 'plain',
            data: { id: randomUUID(), kind: 'test', expiresAt: String(now + 5 * MINUTE) },
          },
          now,
        ),
      );
      if (result === 'unregistered') {
        await forgetTokens(db, [device.token]);
        throw noDevice();
      }
      if (result !== 'sent') throw new ProviderError('test push', String(cause));
    },
  };
}
