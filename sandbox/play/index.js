/** @import { AndroidSettings } from '../../server/providers/play.js' */
/** @import { Order, PLAY_EVENTS, Purchase } from './ledger.js' */
import { createPrivateKey, createPublicKey, randomUUID } from 'node:crypto';
import { SignJWT } from 'jose';
import { PLAY_NOTICE_PATH } from '../../server/providers/play.js';
import { BUNDLE_ID, DEFAULT_SUBJECT, ISSUER, SERVICES_ID } from '../apple/names.js';
import { newRsaKey } from '../googleTokens.js';
import { productsFor } from '../storeTerms.js';
import { createLedger, isOver } from './ledger.js';
import { listen } from './listener.js';

const SENDER = 'notifier@stand-in.example';

/** @type {Promise<string> | undefined} */
let keyOfThisProcess;

/**
 * What the phone's billing library knows of a purchase.
 * @param {Purchase} purchase
 */
const toPhone = ({ token, productId, state, isAcknowledged }) => ({
  purchaseToken: token,
  productId,
  isPending: state === 'PENDING',
  isSuspended: state === 'PAUSED' || state === 'ON_HOLD',
  isAcknowledged,
});

/** @typedef {Awaited<ReturnType<typeof startPlay>>} PlayStandIn */

/**
 * Starts the stand-in for Google Play, as the phone and the server each see it.
 * @param {object} options
 * @param {string | null} options.dir Keeps the purchases. With null they last as long as the process.
 * @param {() => number} options.clock
 */
export async function startPlay({ dir, clock }) {
  const ledger = createLedger(dir, clock);
  const privateKey = createPrivateKey(await (keyOfThisProcess ??= newRsaKey()));
  const key = { ...createPublicKey(privateKey).export({ format: 'jwk' }), kid: 'stand-in', alg: 'RS256' };
  const { url, account, faults, calls, close } = await listen(ledger, { keys: [key] }, clock);

  /** @type {AndroidSettings} */
  const settings = {
    // Local mode puts its own address here once it has a port.
    publicUrl: 'https://weather.invalid',
    servicesId: SERVICES_ID,
    packageName: BUNDLE_ID,
    certificates: [Array(32).fill('00').join(':')],
    play: {
      account,
      url,
      notices: { keysUrl: `${url}/certs`, issuers: [ISSUER], sender: SENDER },
      timeout: 4000,
    },
  };

  return {
    settings,
    faults,
    calls,
    close,

    products: (buyer = DEFAULT_SUBJECT) => productsFor(ledger.ofAccount(buyer).length > 0),

    /** @param {Order} order */
    purchase: (order, buyer = DEFAULT_SUBJECT) => toPhone(ledger.buy(buyer, order)),

    purchases: (buyer = DEFAULT_SUBJECT) =>
      ledger
        .ofAccount(buyer)
        .filter((purchase) => !isOver(purchase))
        .map(toPhone),

    /** @param {string} token */
    acknowledge(token) {
      const purchase = ledger.find(token);
      if (purchase && purchase.state !== 'PENDING') ledger.acknowledge(purchase);
    },

    /** @param {(typeof PLAY_EVENTS)[number]} event */
    apply: (event, buyer = DEFAULT_SUBJECT) => toPhone(ledger.apply(buyer, event)),

    /**
     * The request that Pub/Sub would push about a purchase.
     * @param {string} purchaseToken
     * @param {{ claims?: object, content?: object }} [changes]
     */
    async notice(purchaseToken, { claims, content } = {}) {
      const iat = Math.floor(clock() / 1000);
      const aud = settings.publicUrl + PLAY_NOTICE_PATH;
      const sender = { email: SENDER, email_verified: true };
      const token = await new SignJWT({ iss: ISSUER, aud, ...sender, iat, exp: iat + 3600, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: key.kid })
        .sign(privateKey);
      const notification = {
        version: '1.0',
        packageName: BUNDLE_ID,
        eventTimeMillis: String(clock()),
        subscriptionNotification: { version: '1.0', notificationType: 2, purchaseToken },
        ...content,
      };
      const data = Buffer.from(JSON.stringify(notification)).toString('base64');
      return {
        method: /** @type {const} */ ('POST'),
        url: PLAY_NOTICE_PATH,
        headers: { authorization: `Bearer ${token}` },
        payload: {
          message: { data, messageId: randomUUID() },
          subscription: 'projects/stand-in/subscriptions/play',
        },
      };
    },
  };
}
