import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { ApiError } from '../../server/errors.js';
import { PLANS } from '../../src/services/contract/limits.js';
import { DAY } from '../../src/services/weather/time.js';
import { readJson, writeJson } from '../folder.js';
import { EVENTS, GRACE_DAYS, periodOf, TRIAL_DAYS } from '../storeTerms.js';

/**
 * One purchase token. It stays the same through renewals; a new plan or a return after expiry has a new one.
 * @typedef {object} Purchase
 * @property {string} token
 * @property {string} account The store account that made it.
 * @property {string} productId
 * @property {string} [accountToken]
 * @property {'PENDING' | 'PENDING_PURCHASE_CANCELED' | 'ACTIVE' | 'CANCELED' | 'IN_GRACE_PERIOD' | 'ON_HOLD' | 'PAUSED' | 'EXPIRED'} state
 * @property {number} startTime
 * @property {number} expiryTime
 * @property {boolean} isTrial
 * @property {boolean} isAcknowledged
 * @property {string} [replaces] The token of the plan that it was changed from.
 * @property {{ token: string, accountToken?: string }} [follows] The expired one, if it was made in the Play Store.
 */

/** @typedef {{ productId: string, accountToken?: string, replaces?: string, isPending?: boolean }} Order */
/** @typedef {ReturnType<typeof createLedger>} Ledger */

export const PLAY_EVENTS = /** @type {const} */ ([...EVENTS, 'pause']);

const ACKNOWLEDGE_WITHIN = 3 * DAY;

/** @param {Purchase} purchase */
export const isOver = ({ state }) => state === 'EXPIRED' || state === 'PENDING_PURCHASE_CANCELED';

/**
 * The books of the stand-in for Google Play.
 * @param {string | null} dir
 * @param {() => number} clock
 */
export function createLedger(dir, clock) {
  const path = dir === null ? null : join(dir, 'purchases.json');
  /** @type {Purchase[]} */
  const purchases = (path && readJson(path)) ?? [];
  const save = () => path && writeJson(path, purchases);

  /**
   * @param {Purchase} purchase
   * @param {Purchase['state']} state
   */
  function stop(purchase, state) {
    Object.assign(purchase, { state, expiryTime: Math.min(purchase.expiryTime, clock()) });
  }

  /**
   * With what the clock has made due.
   * @param {Purchase | undefined} purchase
   */
  function settled(purchase) {
    if (!purchase || isOver(purchase) || purchase.state === 'PENDING') return purchase;
    const now = clock();
    if (!purchase.isAcknowledged && now >= purchase.startTime + ACKNOWLEDGE_WITHIN) stop(purchase, 'EXPIRED');
    if (now < purchase.expiryTime) return purchase;
    if (purchase.state === 'CANCELED') purchase.state = 'EXPIRED';
    if (purchase.state === 'IN_GRACE_PERIOD') purchase.state = 'ON_HOLD';
    if (purchase.state === 'ACTIVE') {
      const period = periodOf(purchase.productId);
      purchase.expiryTime = now - ((now - purchase.expiryTime) % period) + period;
      purchase.isTrial = false;
    }
    return purchase;
  }

  /** @param {string | undefined} token */
  const find = (token) => settled(purchases.find((purchase) => purchase.token === token));
  /** @param {string} account */
  const ofAccount = (account) =>
    purchases
      .filter((purchase) => purchase.account === account)
      .flatMap((purchase) => settled(purchase) ?? []);

  /** @param {Purchase} purchase */
  function begin(purchase) {
    const length = purchase.isTrial ? TRIAL_DAYS * DAY : periodOf(purchase.productId);
    Object.assign(purchase, { state: 'ACTIVE', startTime: clock(), expiryTime: clock() + length });
    const replaced = find(purchase.replaces);
    if (replaced) stop(replaced, 'EXPIRED');
  }

  /**
   * @param {string} account
   * @param {Order & Pick<Purchase, 'follows'>} order
   */
  function buy(account, { isPending, ...order }) {
    const earlier = ofAccount(account);
    if (earlier.some((purchase) => purchase.productId === order.productId && !isOver(purchase)))
      throw new ApiError(409, 'invalid_request', 'This store account already has that plan.');
    /** @type {Purchase} */
    const purchase = {
      ...order,
      token: `standin.${randomBytes(48).toString('base64url')}`,
      account,
      state: 'PENDING',
      startTime: clock(),
      expiryTime: clock(),
      isTrial: earlier.length === 0 && order.productId === PLANS.annual,
      isAcknowledged: false,
    };
    if (!isPending) begin(purchase);
    purchases.push(purchase);
    save();
    return purchase;
  }

  return {
    find,
    ofAccount,
    buy,

    /** @param {Purchase} purchase */
    acknowledge(purchase) {
      purchase.isAcknowledged = true;
      save();
    },

    /**
     * @param {string} account
     * @param {(typeof PLAY_EVENTS)[number]} event
     * @returns {Purchase} The one that it changed or made.
     */
    apply(account, event) {
      const purchase = ofAccount(account).at(-1);
      if (!purchase) throw new ApiError(404, 'not_found', 'This store account has bought nothing yet.');
      const { productId, token, accountToken } = purchase;
      if (isOver(purchase))
        return event === 'renew' ? buy(account, { productId, follows: { token, accountToken } }) : purchase;

      if (purchase.state === 'PENDING') {
        if (event === 'renew') begin(purchase);
        else purchase.state = 'PENDING_PURCHASE_CANCELED';
      } else if (event === 'renew') {
        const from = purchase.state === 'IN_GRACE_PERIOD' ? clock() : Math.max(clock(), purchase.expiryTime);
        Object.assign(purchase, { state: 'ACTIVE', isTrial: false, expiryTime: from + periodOf(productId) });
      } else if (event === 'grace') {
        Object.assign(purchase, { state: 'IN_GRACE_PERIOD', expiryTime: clock() + GRACE_DAYS * DAY });
      } else if (event === 'cancel') {
        purchase.state = 'CANCELED';
      } else {
        stop(
          purchase,
          /** @type {const} */ ({ retry: 'ON_HOLD', pause: 'PAUSED', lapse: 'EXPIRED', refund: 'EXPIRED' })[
            event
          ],
        );
      }
      save();
      return purchase;
    },
  };
}
