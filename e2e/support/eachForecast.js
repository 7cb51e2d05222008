import assert from 'node:assert/strict';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { offerOf } from '../../src/services/weather/statements/offer.js';
import { snapshotOf } from './forecasts.js';
import { homeOf } from './home.js';
import { HOUR, readReply } from './oracle.js';
import { randomPlan, warningOf } from './plans.js';
import { randomForecast } from './randomWeather.js';

export const FORECASTS = Number(process.env.FORECASTS ?? 3000);

/** Checks seeded forecasts, each with the oracle's reading of it, and names the seed of one that fails. */
export function eachForecast(count, check) {
  for (let seed = 1; seed <= count; seed++) {
    const { reply, now, aqi, random } = randomForecast(seed);
    const snapshot = { ...snapshotOf(reply, now), air: { aqi } };
    const outlook = outlookOf(snapshot, now);
    const home = homeOf(outlook);
    const { date } = random.pick(home.days.slice(0, 7));
    const plan = randomPlan(random, outlook, 20);
    const name = random.pick(['Tornado Warning', 'Wind Advisory']);
    const level = name === 'Wind Advisory' ? 'advisory' : 'warning';
    const warning = warningOf(now + random.pick([-1, 3]) * HOUR, now + 5 * HOUR, {
      name,
      level,
      severity: level === 'warning' ? 4 : 2,
    });
    const warned = { ...outlook, warnings: [warning] };
    const offers = () => [
      seed % 4
        ? offerOf('briefing', outlook, { plans: [plan] })
        : offerOf(random.pick(['briefing', 'storm', 'morning']), warned, { plans: [plan] }),
      ...Object.values(home.offers),
      offerOf(seed % 2 ? 'morning' : 'evening', outlook),
      offerOf('weekly', outlook),
      offerOf('day', outlook, { date }),
    ];
    try {
      check({
        home,
        offers,
        date,
        plan,
        warning,
        reply,
        snapshot,
        outlook,
        now,
        aqi,
        random,
        current: reply.current,
        oracle: readReply(reply, now),
      });
    } catch (error) {
      const where = `seed ${seed} at ${new Date(now).toISOString()}`;
      assert.fail(`${where}: ${error.message}\n${home.rain}\n${home.briefing}`);
    }
  }
}
