import { createCipheriv, createDecipheriv, createHmac, hkdfSync } from 'node:crypto';
import { floorTo, SLOT } from '../../src/services/weather/time.js';

const CIPHER = 'aes-256-gcm';
const BYTES = { nonce: 12, tag: 16, payer: 32, expiry: 6 };

/**
 * A map asks for its tiles as pictures, with no session, so their address holds a short-lived pass. Proxies log
 * addresses, and a tile's names a place, so the pass is encrypted: no two quarter hours can be told to be one person's.
 * @param {Buffer} secret
 * @param {() => number} clock
 */
export function createPasses(secret, clock) {
  const [key, nonceKey] = ['radar pass', 'radar pass nonce'].map((use) =>
    Buffer.from(hkdfSync('sha256', secret, '', use, 32)),
  );

  return {
    /**
     * It is the same for a quarter of an hour, so that a phone's cache of tiles stays of use.
     * @param {string} payer
     */
    issue(payer) {
      const body = Buffer.alloc(BYTES.payer + BYTES.expiry);
      body.write(payer, 'hex');
      body.writeUIntBE(floorTo(clock(), SLOT) + 2 * SLOT, BYTES.payer, BYTES.expiry);
      const nonce = createHmac('sha256', nonceKey).update(body).digest().subarray(0, BYTES.nonce);
      const cipher = createCipheriv(CIPHER, key, nonce);
      return Buffer.concat([nonce, cipher.update(body), cipher.final(), cipher.getAuthTag()]).toString(
        'base64url',
      );
    },

    /**
     * @param {string} pass
     * @returns {string | null} Its payer, if it is ours and has not expired.
     */
    read(pass) {
      const bytes = Buffer.from(pass, 'base64url');
      try {
        const cipher = createDecipheriv(CIPHER, key, bytes.subarray(0, BYTES.nonce), {
          authTagLength: BYTES.tag,
        }).setAuthTag(bytes.subarray(-BYTES.tag));
        const body = Buffer.concat([cipher.update(bytes.subarray(BYTES.nonce, -BYTES.tag)), cipher.final()]);
        const isInTime = clock() < body.readUIntBE(BYTES.payer, BYTES.expiry);
        return isInTime ? body.toString('hex', 0, BYTES.payer) : null;
      } catch {
        return null;
      }
    },
  };
}
