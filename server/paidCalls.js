// Every call to a provider counts against a subscriber who needs it. It is counted first, and given back if it fails.
/** @import { Spend, Taken } from './allowances.js' */
/** @import { Context } from './context.js' */
/** @import { Rate } from './rateLimits.js' */
import { giveBack, takeEach } from './allowances.js';
import { payersOf } from './billing/subscriptions.js';
import { rateLimited } from './errors.js';

/**
 * One call for each item.
 * @template Item, Result
 * @typedef {{ items: Item[], price: number, call: (item: Item) => Promise<Result> }} Calls
 */

/** @param {Error} error */
const asResult = (error) => error;

/**
 * Makes calls that one subscriber is waiting for. If the allowance cannot pay for all, none is made.
 * @template Item, Result
 * @param {Spend} spend
 * @param {string} payer
 * @param {Calls<Item, Result>} calls
 * @returns {Promise<(Result | Error)[]>}
 */
export async function callForScreen(spend, payer, { items, price, call }) {
  const refund = await spend(payer, price * items.length);
  const results = await Promise.all(items.map((item) => call(item).catch(asResult)));
  await refund(price * results.filter((result) => result instanceof Error).length);
  return results;
}

/** @typedef {ReturnType<typeof createJobCalls>} CallForJob */

/**
 * Makes a job's calls. Each counts against the first of its users who has allowance left, so that one who has none
 * costs the others no warning.
 * @param {Context} context
 * @param {string} name Of the count.
 * @param {Rate} rate
 */
export const createJobCalls =
  ({ db, clock }, name, { points, duration }) =>
  /**
   * @template Item, Result
   * @param {(item: Item) => string[]} usersOf
   * @param {Calls<Item, Result>} calls
   * @returns {Promise<(Result | Error)[]>}
   */
  async (usersOf, { items, price, call }) => {
    const now = clock();
    const allowance = { name, limit: points, resetsAt: now + duration * 1000 };
    /** @type {Map<Item, Taken>} */
    const paid = new Map();
    for (let turn = 0; ; turn++) {
      const unpaid = items.filter((item) => !paid.has(item) && turn < usersOf(item).length);
      if (unpaid.length === 0) break;
      const userIds = unpaid.map((item) => usersOf(item)[turn]);
      const payers = await payersOf(db, userIds, now);
      const owed = new Map();
      for (const payer of payers) if (payer) owed.set(payer, (owed.get(payer) ?? 0) + price);
      const counts = new Map((await takeEach(db, allowance, owed, now)).map((count) => [count.payer, count]));
      unpaid.forEach((item, index) => {
        const count = counts.get(payers[index] ?? '');
        if (count) paid.set(item, count);
      });
    }

    const refusal = rateLimited('The allowance for background work is used up.', duration * 1000);
    const results = await Promise.all(
      items.map((item) => (paid.has(item) ? call(item).catch(asResult) : refusal)),
    );
    for (const [item, count] of paid)
      if (results[items.indexOf(item)] instanceof Error) await giveBack(db, count, price);
    return results;
  };
