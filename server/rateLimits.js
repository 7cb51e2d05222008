import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from './errors.js';

/** Each server counts for itself. */
export const RATE_LIMITS = {
  /** Requests of one account. */
  account: { points: 600, duration: 60 },
  /** Requests without a valid session, from one address. */
  anonymous: { points: 120, duration: 60 },
  /** Billed weather calls that one account causes. Cached answers are free. */
  providerHour: { points: 1000, duration: 3600 },
  providerDay: { points: 3000, duration: 86_400 },
};

/** @typedef {(key: string, points?: number) => Promise<unknown>} Limiter Rejects with a 429 when the key is over. */

/** @param {{ points: number, duration: number }} limit @param {string} message @returns {Limiter} */
export function createLimiter(limit, message) {
  const limiter = new RateLimiterMemory(limit);
  return (key, points = 1) =>
    limiter.consume(key, points).catch((/** @type {{ msBeforeNext: number }} */ { msBeforeNext }) => {
      throw new ApiError(429, 'rate_limited', message, Math.ceil(msBeforeNext / 1000));
    });
}
