/** @import { Context } from '../context.js' */
import { createHmac, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';
import { lte } from 'drizzle-orm';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { spentNonces } from '../schema/account.js';

export const NONCE_LIFETIME = 30 * MINUTE;
/** A server whose clock is behind must still find the nonce spent. */
const KEEP_AFTER_EXPIRY = HOUR;
const NONCE_SHAPE = /^((\d{1,15})\.[\da-f]{24})\.([\da-f]{32})$/;

/**
 * A nonce is signed, not stored, so that asking for one, which anyone may, leaves nothing behind.
 * @param {Context} context
 * @param {Buffer} secret
 */
export function createNonces({ db, clock }, secret) {
  const key = Buffer.from(hkdfSync('sha256', secret, '', 'sign-in nonce', 32));
  /** @param {string} body */
  const sign = (body) => createHmac('sha256', key).update(body).digest('hex').slice(0, 32);

  return {
    issue() {
      const body = `${Math.floor(clock()) + NONCE_LIFETIME}.${randomBytes(12).toString('hex')}`;
      return `${body}.${sign(body)}`;
    },

    /**
     * True once for each of our nonces, until it expires.
     * @param {string} nonce
     */
    async spend(nonce) {
      const [, body, expiry, signature] = NONCE_SHAPE.exec(nonce) ?? [];
      if (!body || !timingSafeEqual(Buffer.from(signature), Buffer.from(sign(body)))) return false;
      if (Number(expiry) <= clock()) return false;
      const spent = await db
        .insert(spentNonces)
        .values({ nonce, expiresAt: new Date(Number(expiry)) })
        .onConflictDoNothing()
        .returning();
      return spent.length > 0;
    },

    async sweep() {
      await db.delete(spentNonces).where(lte(spentNonces.expiresAt, new Date(clock() - KEEP_AFTER_EXPIRY)));
    },
  };
}
