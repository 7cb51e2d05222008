import { pointsOf } from '../../sandbox/providers.js';

/** Open-Meteo's price of one place in a request, in calls. It is worked out apart from the server's own count. */
export function priceOf(query) {
  const variables = ['current', 'minutely_15', 'hourly', 'daily'].flatMap(
    (block) => query.get(block)?.split(',') ?? [],
  );
  const columns = variables.length * (query.get('models')?.split(',').length ?? 1);
  return Math.max(1, (columns / 10) * Math.max(1, Number(query.get('forecast_days')) / 14));
}

/** What Open-Meteo bills for these calls to the stand-in. */
export const billFor = (calls) =>
  calls.reduce((sum, { query }) => sum + pointsOf(query).length * priceOf(query), 0);
