import { RateLimiterMemory } from 'rate-limiter-flexible';
import { rateLimited } from './errors.js';

/**
 * So many points within so many seconds.
 * @typedef {{ points: number, duration: number }} Rate
 */

export const RATE_LIMITS = {
  /** Requests of one account, on each server. */
  account: { points: 600, duration: 60 },
  /** Requests without a valid session from one address, on each server. */
  anonymous: { points: 120, duration: 60 },
  /** Weather calls that one subscription's screens cause, on all servers. Cached answers are free. */
  providerHour: { points: 1000, duration: 3600 },
  providerDay: { points: 3000, duration: 86_400 },
  /**
   * Weather calls that jobs make for one subscription. It is apart from the screens', and more than 50 places and 20
   * plans need in any weather, so that only ceaseless change of them can reach it.
   */
  providerJobs: { points: 1000, duration: 3600 },
  /** Store notifications from one address, on each server. A store sends them in bursts, from few addresses. */
  storeNotices: { points: 3000, duration: 60 },
  /** Reports of AI texts by one subscription, on all servers. */
  reports: { points: 20, duration: 86_400 },
  /** Calls to the store that one account's purchases, or one subscription's notifications, cause on all servers. */
  storeCalls: { points: 10, duration: 60 },
  /** Map tiles of one subscription, on each server. */
  tiles: { points: 1500, duration: 60 },
  /** Radar scans that one subscription makes all servers fetch: for its map, and as many for its rain lines. */
  radarHour: { points: 3000, duration: 3600 },
  /** Places of one subscription whose warning areas are looked up, on all servers. */
  areaLookups: { points: 300, duration: 3600 },
  /** Test notifications of one account, on all servers. */
  testPushes: { points: 10, duration: 600 },
  /** Model calls for pushed briefings, on all servers together. Past this, code composes. */
  pushedBriefings: { points: 5000, duration: 86_400 },
};

/**
 * Counts requests in this process's memory. The function that it returns rejects with a 429 when a key is over.
 * @param {Rate} rate
 * @returns {(key: string) => Promise<unknown>}
 */
export function createLimiter(rate) {
  // A prefix would make a new string to look up on every request.
  const limiter = new RateLimiterMemory({ ...rate, keyPrefix: '' });
  return (key) =>
    limiter.consume(key).catch((/** @type {{ msBeforeNext: number }} */ { msBeforeNext }) => {
      throw rateLimited('Too many requests. Try again shortly.', msBeforeNext);
    });
}
