/** @import { Context } from '../context.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../src/services/weather/time.js';
import { SERVER } from '../allowances.js';
import { ProviderPaused } from '../errors.js';
import { allowances } from '../schema/allowances.js';

/**
 * Shares of the provider's limit for a minute: what may be called at once, and how much of that only a rain line may
 * use. The rest is spread over the minute.
 */
const AT_ONCE = 0.4;
const KEPT_FOR_RAIN_LINES = 0.16;

/** By then a map has long been closed or moved. */
const LONGEST_WAIT = 2 * MINUTE;

const POLL_EVERY = 100;

/**
 * Keeps all servers together under the radar provider's limit. A call that does not fit waits for its turn.
 * @param {Context} context
 * @param {number} callsAMinute
 */
export function createTurns({ db, clock }, callsAMinute) {
  const gap = Math.ceil(MINUTE / (callsAMinute * (1 - AT_ONCE)));

  /** @type {Map<string, { since: number, end: (error?: unknown) => void }>} */
  const waiting = new Map();
  /** @type {LRUCache<string, true>} */
  const urgent = new LRUCache({ max: 5000 });
  let isServing = false;

  /**
   * The row holds the time at which the calls so far would have ended, had they been evenly spaced.
   * @param {number} share How far that may lie ahead, as a share of a minute's calls.
   */
  async function takeTurn(share) {
    const [now, first] = [new Date(clock()), new Date(clock() + gap)];
    const next = sql`greatest(${allowances.resetsAt}, ${now}) + ${gap} * interval '1 millisecond'`;
    const taken = await db
      .insert(allowances)
      .values({ payer: SERVER, name: 'radar turns', used: 0, resetsAt: first, keepUntil: first })
      .onConflictDoUpdate({
        target: [allowances.payer, allowances.name],
        set: { resetsAt: next, keepUntil: next },
        setWhere: sql`${next} <= ${new Date(clock() + share * callsAMinute * gap)}`,
      })
      .returning({ name: allowances.name });
    return taken.length > 0;
  }

  /** Of the map's tiles the newest goes first, since that is the one in view. */
  async function serve() {
    isServing = true;
    while (waiting.size) {
      const keys = [...waiting.keys()];
      const key = keys.find((each) => urgent.has(each)) ?? keys[keys.length - 1];
      const share = AT_ONCE - (urgent.has(key) ? 0 : KEPT_FOR_RAIN_LINES);
      const hasTurn = await takeTurn(share).catch((error) => waiting.forEach(({ end }) => end(error)));
      if (hasTurn) waiting.get(key)?.end();
      else await sleep(POLL_EVERY);
      for (const { since, end } of waiting.values())
        if (clock() - since > LONGEST_WAIT) end(new ProviderPaused('radar'));
    }
    isServing = false;
  }

  return {
    /**
     * Marks a file that a rain line needs, which may already be waiting for the map's sake.
     * @param {string} key
     */
    hurry: (key) => void urgent.set(key, true),

    /**
     * @param {string} key Of a file that nothing else in this process is waiting for.
     * @returns {Promise<void>}
     */
    wait: (key) =>
      new Promise((resolve, reject) => {
        const end = (/** @type {unknown} */ error) => {
          waiting.delete(key);
          return error ? reject(error) : resolve();
        };
        waiting.set(key, { since: clock(), end });
        if (!isServing) serve();
      }),
  };
}
