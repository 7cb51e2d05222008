import { createHmac, hkdfSync, timingSafeEqual } from 'node:crypto';
import { floorTo, SLOT } from '../../src/services/weather/time.js';

const PASS_SHAPE = /^(([\w-]{43})\.(\d{1,15}))\.([\w-]{22})$/;

/**
 * A map asks for its tiles as pictures, with no session, so their address holds a short-lived signed pass.
 * @param {Buffer} secret
 * @param {() => number} clock
 */
export function createPasses(secret, clock) {
  const key = Buffer.from(hkdfSync('sha256', secret, '', 'radar pass', 32));
  /** @param {string} body */
  const sign = (body) => createHmac('sha256', key).update(body).digest('base64url').slice(0, 22);

  return {
    /**
     * It is the same for a quarter of an hour, so that a phone's cache of tiles stays of use.
     * @param {string} payer
     */
    issue(payer) {
      const body = `${Buffer.from(payer, 'hex').toString('base64url')}.${floorTo(clock(), SLOT) + 2 * SLOT}`;
      return `${body}.${sign(body)}`;
    },

    /**
     * @param {string} pass
     * @returns {string | null} Its payer, if it is ours and has not expired.
     */
    read(pass) {
      const [, body, payer, expiry, signature] = PASS_SHAPE.exec(pass) ?? [];
      const isGood =
        body && timingSafeEqual(Buffer.from(signature), Buffer.from(sign(body))) && clock() < Number(expiry);
      return isGood ? Buffer.from(payer, 'base64url').toString('hex') : null;
    },
  };
}
