/** @import { Context } from '../context.js' */
import { createLimiter } from '../rateLimits.js';

/** Open-Meteo's price of one full forecast with its air quality, in calls, rounded up. */
export const FORECAST_COST = 5;

/** @typedef {(userId: string, calls: number) => Promise<void>} Spend */

/** Keeps one account from draining the paid weather plan. @param {Context} context @returns {Spend} */
export function createSpending({ rateLimits }) {
  const message = 'Too many new places were asked for. Try again later.';
  const hourly = createLimiter(rateLimits.providerHour, message);
  const daily = createLimiter(rateLimits.providerDay, message);
  return async (userId, calls) => {
    await hourly(userId, calls);
    await daily(userId, calls);
  };
}
